"""All of a user's records and photos as one ZIP archive."""

import json
from collections.abc import Iterator
from io import RawIOBase
from typing import Any
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from django.db.models import F
from djangorestframework_camel_case.util import camelize
from rest_framework.utils.encoders import JSONEncoder

from sokuri.accounts.models import Feedback, User
from sokuri.accounts.serializers import ProfileSerializer
from sokuri.feed.models import Block, Like
from sokuri.imports.models import ImportJob
from sokuri.media.images import find_image_file
from sokuri.media.models import ImageSize, MediaFile
from sokuri.moderation.models import Report
from sokuri.recipes.models import Recipe
from sokuri.recipes.schema_org import build_schema_org_recipe
from sokuri.sync.registry import serializer_by_entity

IMPORT_FIELD_NAMES = ["platform", "source_url", "text", "title", "status", "error", "draft", "recipe_id", "created_at"]


class ChunkBuffer(RawIOBase):
    """An unseekable file, to which ZipFile writes strictly in order."""

    def __init__(self) -> None:
        self.chunks: list[bytes] = []

    def write(self, chunk: Any) -> int:
        self.chunks.append(bytes(chunk))
        return len(chunk)

    def drain(self) -> bytes:
        chunks, self.chunks = self.chunks, []
        return b"".join(chunks)


def stream_archive(user: User) -> Iterator[bytes]:
    """Yield the archive one member at a time, so that memory use does not grow with the number of photos."""
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w") as archive:
        for path, document in collect_documents(user):
            text = json.dumps(document, cls=JSONEncoder, ensure_ascii=False, indent=2)
            archive.writestr(path, text, ZIP_DEFLATED)
            yield buffer.drain()
        for key in MediaFile.objects.filter(user=user).values_list("key", flat=True):
            if jpeg := find_image_file(key, ImageSize.DISPLAY):
                archive.writestr(get_photo_path(key), jpeg, ZIP_STORED)
                yield buffer.drain()
    yield buffer.drain()


def collect_documents(user: User) -> Iterator[tuple[str, Any]]:
    yield "profile.json", camelize(ProfileSerializer(user).data)
    for entity, serializer_class in serializer_by_entity.items():
        records = serializer_class.get_model()._default_manager.filter(user=user)
        yield f"records/{entity}.json", camelize(serializer_class(records, many=True).data)
    for name, rows in collect_activity(user).items():
        yield f"records/{name}.json", camelize(list(rows))
    for recipe in Recipe.objects.filter(user=user):
        image_path = recipe.thumbnail_id and f"../{get_photo_path(recipe.thumbnail_id)}"
        yield f"recipes/{recipe.id}.json", build_schema_org_recipe(recipe, image_path=image_path)


def collect_activity(user: User) -> dict[str, Any]:
    return {
        "blocks": Block.objects.filter(user=user).values(display_name=F("author__display_name")),
        "feedback": Feedback.objects.filter(user=user).values("category", "text", "created_at"),
        "imports": ImportJob.objects.filter(user=user).values(*IMPORT_FIELD_NAMES, photo_key=F("photo")),
        "likes": Like.objects.filter(user=user).values(entry_id=F("post__entry_id")),
        "reports": Report.objects.filter(reporter=user).values("reason", "created_at", entry_id=F("case__entry_id")),
        "social-identities": user.social_identities.values("issuer", "subject"),
    }


def get_photo_path(key: str) -> str:
    return f"photos/{key}.jpg"
