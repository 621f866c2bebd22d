"""The stable error codes of the API. The app translates `code`; `detail` is for developers."""

from http import HTTPStatus

from django.db import models


class ErrorCode(models.TextChoices):
    INVALID_INPUT = "invalid_input"
    UNAUTHENTICATED = "unauthenticated"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "not_found"
    REQUEST_TOO_LARGE = "request_too_large"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    SERVER_ERROR = "server_error"

    ACCOUNT_DELETED = "account_deleted"
    CODE_INCORRECT = "code_incorrect"
    CODE_EXPIRED = "code_expired"
    MAIL_UNAVAILABLE = "mail_unavailable"
    SOCIAL_SIGN_IN_FAILED = "social_sign_in_failed"

    LINK_MISSING = "link_missing"
    LINK_NOT_HTTPS = "link_not_https"
    SOURCE_UNSUPPORTED = "source_unsupported"
    IMPORT_LIMIT_REACHED = "import_limit_reached"
    RETRY_NOT_ALLOWED = "retry_not_allowed"

    IMAGE_UNSUPPORTED = "image_unsupported"
    IMAGE_CORRUPT = "image_corrupt"
    IMAGE_TOO_LARGE = "image_too_large"

    OWN_ENTRY = "own_entry"


STATUS_BY_CODE = {
    ErrorCode.UNAUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.ACCOUNT_DELETED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.FORBIDDEN: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.RETRY_NOT_ALLOWED: HTTPStatus.CONFLICT,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.IMAGE_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.IMPORT_LIMIT_REACHED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.SERVER_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.MAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ApiError(Exception):
    """An expected failure, answered as `{code, detail}`. A code absent from STATUS_BY_CODE has status 400."""

    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.status = STATUS_BY_CODE.get(code, HTTPStatus.BAD_REQUEST)
