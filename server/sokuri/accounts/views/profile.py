from http import HTTPStatus

from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sokuri.accounts.authentication import get_user
from sokuri.accounts.deletion import request_deletion
from sokuri.accounts.export import stream_archive
from sokuri.accounts.models import User
from sokuri.accounts.serializers import ProfileSerializer
from sokuri.core.downloads import DownloadView
from sokuri.core.rate_limits import enforce_rate_limit
from sokuri.sync.events import publish_change

EXPORT_RATE = "10/d"


class ProfileView(APIView):
    @extend_schema(operation_id="get_profile", responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(ProfileSerializer(get_user(request)).data)

    @extend_schema(operation_id="update_profile", request=ProfileSerializer, responses=ProfileSerializer)
    def patch(self, request: Request) -> Response:
        user = get_user(request)
        serializer = ProfileSerializer(user, data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        # Saving the whole row could overwrite a concurrent change to another field, such as a deletion request.
        User.objects.filter(pk=user.pk).update(**serializer.validated_data)
        user.refresh_from_db()
        publish_change(user.id, "profile")
        return Response(ProfileSerializer(user).data)


class DeletionView(APIView):
    @extend_schema(operation_id="request_deletion", request=None, responses={202: None})
    def post(self, request: Request) -> Response:
        """Signs out every device at once. A scheduled task then purges the user's rows and files."""
        request_deletion(get_user(request))
        return Response(status=HTTPStatus.ACCEPTED)


class ExportView(DownloadView):
    @extend_schema(operation_id="export_data", responses={(200, "application/zip"): OpenApiTypes.BINARY})
    def get(self, request: Request) -> StreamingHttpResponse:
        """Returns the user's records and photos, with each recipe also as schema.org JSON."""
        user = get_user(request)
        enforce_rate_limit(request, group="export", rate=EXPORT_RATE, key=str(user.id))
        headers = {"Cache-Control": "no-store", "Content-Disposition": 'attachment; filename="sokuri-export.zip"'}
        return StreamingHttpResponse(stream_archive(user), content_type="application/zip", headers=headers)
