import json
import logging
from http import HTTPStatus
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404
from redis import RedisError
from rest_framework.exceptions import APIException
from rest_framework.response import Response

from sokuri.core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHENTICATED,
    HTTPStatus.FORBIDDEN: ErrorCode.FORBIDDEN,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
}


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Render an exception in the API's one error format. Returning None leaves it to `handler500`."""
    match exception:
        case ApiError():
            return build_error_response(exception.code, exception.detail, exception.status)
        case APIException():
            code = CODE_BY_STATUS.get(exception.status_code, ErrorCode.INVALID_INPUT)
            return build_error_response(code, format_detail(exception), exception.status_code)
        case Http404():
            return build_error_response(ErrorCode.NOT_FOUND, "The resource does not exist.", HTTPStatus.NOT_FOUND)
        case RequestDataTooBig():
            return build_error_response(
                ErrorCode.REQUEST_TOO_LARGE, str(exception), HTTPStatus.REQUEST_ENTITY_TOO_LARGE
            )
        case OperationalError() | InterfaceError() | RedisError():
            logger.error("A backing service is unavailable: %s", type(exception).__qualname__)
            detail = "PostgreSQL or Redis is unavailable."
            return build_error_response(ErrorCode.SERVICE_UNAVAILABLE, detail, HTTPStatus.SERVICE_UNAVAILABLE)
    return None


def format_detail(exception: APIException) -> str:
    detail = exception.detail
    text = detail if isinstance(detail, str) else json.dumps(detail, ensure_ascii=False)
    # A message can quote the input, and UTF-8 cannot encode a lone surrogate in it.
    return text.encode(errors="backslashreplace").decode()


def build_error_response(code: ErrorCode, detail: str, status: int) -> Response:
    headers = {"WWW-Authenticate": "Bearer"} if status == HTTPStatus.UNAUTHORIZED else None
    return Response({"code": code, "detail": detail}, status=status, headers=headers)
