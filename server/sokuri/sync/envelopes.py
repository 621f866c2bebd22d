"""The request and response bodies that wrap an entity's records."""

from typing import Any

from django.utils import timezone
from rest_framework import serializers

from sokuri.core.errors import ErrorCode
from sokuri.sync.push import Change

MAX_BATCH_SIZE = 100


class PullQuerySerializer(serializers.Serializer[Any]):
    since = serializers.RegexField(r"^[0-9]{1,18}$", default="0", help_text="The `cursor` of the previous pull.")


class DeletionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="record_id")
    deleted_at = serializers.DateTimeField()


class RejectionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    code = serializers.ChoiceField(ErrorCode.choices)
    detail = serializers.CharField()


class PullResultSerializer(serializers.Serializer[Any]):
    deletions = DeletionSerializer(many=True)
    cursor = serializers.CharField()
    has_more = serializers.BooleanField()
    server_time = serializers.DateTimeField(default=timezone.now, help_text="Lets a device correct its clock.")


class PushResultSerializer(serializers.Serializer[Any]):
    deletions = DeletionSerializer(many=True)
    rejections = RejectionSerializer(many=True)


class RecordVersionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    updated_at = serializers.DateTimeField()


class PushSerializer(serializers.Serializer[Any]):
    """Validates what orders the changes. The entity's serializer validates each record's content separately."""

    records = serializers.ListField(child=RecordVersionSerializer(), max_length=MAX_BATCH_SIZE)
    deletions = serializers.ListField(child=DeletionSerializer(), max_length=MAX_BATCH_SIZE)


def parse_changes(body: Any) -> list[Change]:
    serializer = PushSerializer(data=body)
    serializer.is_valid(raise_exception=True)
    versions, deletions = serializer.validated_data["records"], serializer.validated_data["deletions"]
    return [
        *(
            Change(version["id"], version["updated_at"], data)
            for version, data in zip(versions, body["records"], strict=True)
        ),
        *(Change(deletion["record_id"], deletion["deleted_at"], None) for deletion in deletions),
    ]
