from http import HTTPStatus

from django.http import HttpResponse
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sokuri.accounts.authentication import get_user
from sokuri.core.downloads import DownloadView
from sokuri.core.errors import ApiError, ErrorCode
from sokuri.core.rate_limits import enforce_rate_limit
from sokuri.core.validation import validate_input
from sokuri.media.access import can_read_media
from sokuri.media.images import read_image_file, store_image
from sokuri.media.models import KEY_LENGTH
from sokuri.media.processing import validate_byte_count
from sokuri.media.serializers import MediaFileSerializer, MediaQuerySerializer, MediaUploadSerializer

UPLOAD_RATE = "120/h"
MULTIPART_OVERHEAD_BYTES = 10_000


class MediaUploadView(APIView):
    parser_classes = [CamelCaseMultiPartParser]

    @extend_schema(
        operation_id="upload_media", request=MediaUploadSerializer, responses={HTTPStatus.CREATED: MediaFileSerializer}
    )
    def post(self, request: Request) -> Response:
        """Stores an image. It is deleted after a day unless a record refers to its key."""
        user = get_user(request)
        enforce_rate_limit(request, group="media-upload", rate=UPLOAD_RATE, key=str(user.id))
        validate_byte_count(int(request.headers.get("Content-Length") or 0) - MULTIPART_OVERHEAD_BYTES)
        values = validate_input(MediaUploadSerializer, request.data)
        media_file = store_image(user.id, values["file"], upload_id=values["upload_id"])
        return Response(MediaFileSerializer(media_file).data, status=HTTPStatus.CREATED)


class MediaFileView(DownloadView):
    @extend_schema(
        operation_id="get_media",
        parameters=[
            MediaQuerySerializer,
            OpenApiParameter("key", {"type": "string", "maxLength": KEY_LENGTH}, OpenApiParameter.PATH),
        ],
        responses={(HTTPStatus.OK, "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, key: str) -> HttpResponse:
        """Returns the image to its owner, and to others while a visible public entry uses it or its recipe."""
        size = validate_input(MediaQuerySerializer, request.query_params)["size"]
        if not can_read_media(get_user(request), key):
            raise ApiError(ErrorCode.NOT_FOUND, "key does not name a readable image.")
        # An HTTP cache would serve the image after access has ended.
        headers = {"Cache-Control": "private, no-store"}
        return HttpResponse(read_image_file(key, size), content_type="image/jpeg", headers=headers)
