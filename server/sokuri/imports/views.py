from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sokuri.accounts.authentication import get_user
from sokuri.core.validation import validate_input
from sokuri.imports.jobs import build_job, get_job, list_jobs, retry_job, set_dismissed, submit_job
from sokuri.imports.serializers import (
    CreateImportSerializer,
    ImportJobPageSerializer,
    ImportJobQuerySerializer,
    ImportJobSerializer,
)


class ImportListView(APIView):
    @extend_schema(
        operation_id="list_imports", parameters=[ImportJobQuerySerializer], responses=ImportJobPageSerializer
    )
    def get(self, request: Request) -> Response:
        """Lists the user's imports, newest first."""
        query = validate_input(ImportJobQuerySerializer, request.query_params)
        return Response(ImportJobPageSerializer(list_jobs(get_user(request), cursor=query.get("cursor"))).data)

    @extend_schema(
        operation_id="create_import",
        request=CreateImportSerializer,
        responses={200: ImportJobSerializer, 201: ImportJobSerializer},
    )
    def post(self, request: Request) -> Response:
        """Answers 201 with a new job, or 200 with the existing job for a replayed request or a duplicate link."""
        user = get_user(request)
        serializer = CreateImportSerializer(data=request.data, context={"user": user})
        serializer.is_valid(raise_exception=True)
        job, is_new = submit_job(build_job(user, **serializer.validated_data))
        return Response(ImportJobSerializer(job).data, status=HTTPStatus.CREATED if is_new else HTTPStatus.OK)


class ImportView(APIView):
    @extend_schema(operation_id="get_import", responses=ImportJobSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(ImportJobSerializer(get_job(get_user(request), id)).data)

    @extend_schema(operation_id="dismiss_import", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        """Removes the job from the list. Its recipe stays, and it still counts toward the daily limit."""
        set_dismissed(get_job(get_user(request), id), is_dismissed=True)
        return Response(status=HTTPStatus.NO_CONTENT)


class RetryImportView(APIView):
    @extend_schema(operation_id="retry_import", request=None, responses=ImportJobSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        return Response(ImportJobSerializer(retry_job(get_user(request), id)).data)
