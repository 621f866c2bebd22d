"""Base classes for the serializers that apps register with the sync endpoint."""

from typing import Any, ClassVar, TypeVar, cast
from uuid import UUID, uuid5

from django.db import models
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from sokuri.core.errors import ApiError, ErrorCode
from sokuri.core.validation import TextField
from sokuri.sync.lookups import find_tombstones, is_record_owner
from sokuri.sync.models import SyncedModel

RecordT = TypeVar("RecordT", bound=SyncedModel)


class DeletedReferenceError(Exception):
    """A pushed record requires a record that its user has deleted."""


class SyncedSerializer(serializers.ModelSerializer[RecordT]):
    """The wire form of one entity. The context holds the owner as "user"."""

    serializer_field_mapping = {**serializers.ModelSerializer.serializer_field_mapping, models.CharField: TextField}

    # Fields that identify a record. If set, the id must be the UUIDv5 of their values joined by "/", in the namespace
    # of the user id, so that two offline devices create the same record.
    natural_key_fields: ClassVar[tuple[str, ...]] = ()

    id = serializers.UUIDField()
    updated_at = serializers.DateTimeField()

    @classmethod
    def get_model(cls) -> type[SyncedModel]:
        return cast(type[SyncedModel], cls.Meta.model)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if self.natural_key_fields:
            natural_key = "/".join(str(attrs[field_name]) for field_name in self.natural_key_fields)
            if attrs["id"] != uuid5(self.context["user"].id, natural_key):
                raise serializers.ValidationError(f"id must be derived from {self.natural_key_fields}.")
        return attrs

    def apply_values(self, record: RecordT, values: dict[str, Any]) -> None:
        """Copy validated `values` to `record`. An entity with server-computed fields extends this."""
        for field_name, value in values.items():
            setattr(record, field_name, value)


@extend_schema_field(OpenApiTypes.UUID)
class OwnedRecordIdField(serializers.UUIDField):
    """The id of another record of the same user. Another user's id is refused like an unknown one."""

    def __init__(self, model: type[SyncedModel], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.model = model

    def to_internal_value(self, data: Any) -> UUID | None:  # type: ignore[override]
        record_id = super().to_internal_value(data)
        user = self.context["user"]
        if is_record_owner(user, self.model, record_id):
            return record_id
        if not find_tombstones(user, self.model, [record_id]):
            raise ApiError(ErrorCode.NOT_FOUND, f"{self.field_name}={record_id} does not exist.")
        if self.allow_null:
            return None
        raise DeletedReferenceError
