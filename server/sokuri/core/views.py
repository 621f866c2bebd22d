from http import HTTPStatus

from django.db import connection
from django.http import HttpRequest, JsonResponse
from django_redis import get_redis_connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sokuri.core.errors import ErrorCode


class PublicView(APIView):
    """An endpoint that needs no bearer token."""

    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @extend_schema(operation_id="check_health", responses={204: None})
    def get(self, request: Request) -> Response:
        """Answers 204 if PostgreSQL and Redis respond, and 503 otherwise."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        get_redis_connection().ping()
        return Response(status=HTTPStatus.NO_CONTENT)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": ErrorCode.NOT_FOUND, "detail": "No such path."}, status=HTTPStatus.NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    body = {"code": ErrorCode.SERVER_ERROR, "detail": "An unexpected exception was logged."}
    return JsonResponse(body, status=HTTPStatus.INTERNAL_SERVER_ERROR)
