from http import HTTPStatus
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sokuri.accounts.authentication import get_user
from sokuri.core.validation import validate_input
from sokuri.diary.photos import attach_photo
from sokuri.media.models import KEY_LENGTH


class PhotoAttachmentSerializer(serializers.Serializer[Any]):
    photo_key = serializers.CharField(max_length=KEY_LENGTH)
    chosen_at = serializers.DateTimeField(help_text="The entry's photoChangedAt when the user chose this photo.")


class DiaryPhotoView(APIView):
    @extend_schema(
        operation_id="attach_diary_photo", request=PhotoAttachmentSerializer, responses={HTTPStatus.NO_CONTENT: None}
    )
    def put(self, request: Request, entry_id: UUID) -> Response:
        """Attaches an uploaded photo without changing any other field. A later choice of photo is kept."""
        attach_photo(get_user(request), entry_id, **validate_input(PhotoAttachmentSerializer, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)
