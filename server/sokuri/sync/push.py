"""Applies a device's changes. The newest write wins and a tie keeps the stored state, so a replay changes nothing."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import ValidationError

from sokuri.core.errors import ApiError, ErrorCode
from sokuri.core.exception_handler import format_detail
from sokuri.sync.lookups import find_records, find_tombstones
from sokuri.sync.models import SyncedModel, Tombstone
from sokuri.sync.push_limit import enforce_push_limit
from sokuri.sync.serializers import DeletedReferenceError, SyncedSerializer
from sokuri.sync.writes import RecordWriter, write_records


@dataclass(frozen=True)
class Change:
    """A pushed record with its unvalidated `data`, or a deletion if `data` is None."""

    id: UUID
    changed_at: datetime
    data: dict[str, Any] | None


@dataclass(frozen=True)
class Rejection:
    id: UUID
    code: ErrorCode
    detail: str


@dataclass(frozen=True)
class PushResult:
    """The stored state of each pushed id that was not rejected, whichever write won."""

    records: list[SyncedModel]
    deletions: list[Tombstone]
    rejections: list[Rejection]


def push_changes(serializer: SyncedSerializer[Any], changes: list[Change]) -> PushResult:
    """Apply `changes` for the user in the context of `serializer`, and reject each invalid one separately."""
    user = serializer.context["user"]
    model = serializer.get_model()
    record_ids = {change.id for change in changes}
    rejections = []
    with write_records(user.id) as writer:
        enforce_push_limit(writer.counter, len(changes))
        batch = PushBatch(
            serializer=serializer,
            writer=writer,
            record_by_id={record.id: record for record in find_records(model, record_ids)},
            deleted_at_by_id={
                tombstone.record_id: tombstone.deleted_at for tombstone in find_tombstones(user, model, record_ids)
            },
        )
        for change in changes:
            try:
                batch.apply_change(change)
            except ValidationError as error:
                rejections.append(Rejection(change.id, ErrorCode.INVALID_INPUT, format_detail(error)))
            except ApiError as error:
                rejections.append(Rejection(change.id, error.code, error.detail))
        accepted_ids = record_ids - {rejection.id for rejection in rejections}
        records = [record for record_id in accepted_ids if (record := batch.find_own_record(record_id))]
        return PushResult(
            records=records,
            deletions=find_tombstones(user, model, accepted_ids - {record.id for record in records}),
            rejections=rejections,
        )


@dataclass(frozen=True)
class PushBatch:
    """The stored state of the pushed ids, kept current as changes are applied."""

    serializer: SyncedSerializer[Any]
    writer: RecordWriter
    # Includes other users' records, whose ids a push must not take.
    record_by_id: dict[UUID, SyncedModel]
    deleted_at_by_id: dict[UUID, datetime]

    def apply_change(self, change: Change) -> None:
        changed_at = min(change.changed_at, timezone.now())
        record = self.find_own_record(change.id)
        stored_at = record.updated_at if record else self.deleted_at_by_id.get(change.id)
        if stored_at and stored_at >= changed_at:
            return
        if change.data is not None:
            self.save_record(change.id, change.data, changed_at)
            return
        self.delete_record(change.id, changed_at)
        if stored_at is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"id={change.id} does not exist.")

    def save_record(self, record_id: UUID, data: dict[str, Any], updated_at: datetime) -> None:
        record = self.find_own_record(record_id)
        self.serializer.instance = record
        try:
            values = self.serializer.run_validation(data)
        except DeletedReferenceError:
            self.delete_record(record_id, updated_at)
            return
        # After validation, so that the reply does not reveal whether another user has a record with a derived id.
        if record is None and record_id in self.record_by_id:
            raise ApiError(ErrorCode.NOT_FOUND, f"id={record_id} does not exist.")
        record = record or self.serializer.get_model()(user=self.serializer.context["user"])
        self.serializer.apply_values(record, {**values, "updated_at": updated_at})
        self.writer.save(record)
        self.record_by_id[record_id] = record
        if self.deleted_at_by_id.pop(record_id, None):
            Tombstone.objects.filter(user=record.user_id, entity=record.entity, record_id=record_id).delete()

    def delete_record(self, record_id: UUID, deleted_at: datetime) -> None:
        if record := self.find_own_record(record_id):
            self.writer.delete(record, deleted_at=deleted_at)
            del self.record_by_id[record_id]
        else:
            # The creation may still arrive, from a delayed request or another device, and must then lose.
            self.writer.save_tombstone(self.serializer.get_model().entity, record_id, deleted_at=deleted_at)
        self.deleted_at_by_id[record_id] = deleted_at

    def find_own_record(self, record_id: UUID) -> SyncedModel | None:
        record = self.record_by_id.get(record_id)
        return record if record and record.user_id == self.writer.counter.user_id else None
