"""The only write path for synced records."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from uuid import UUID

from django.db import transaction

from sokuri.core.compiled_queries import CompiledQuery, Parameter
from sokuri.sync.events import publish_change
from sokuri.sync.models import RevisionCounter, SyncedModel, Tombstone

LOCKED_COUNTER = CompiledQuery(RevisionCounter.objects.select_for_update().filter(user=Parameter("user_id")))


class RecordWriter:
    """Writes one user's records while `write_records` holds that user's revision lock."""

    def __init__(self, counter: RevisionCounter) -> None:
        self.counter = counter
        self.changed_entities: set[str] = set()

    def save(self, record: SyncedModel, *, update_fields: list[str] | None = None) -> None:
        record.revision = self.allocate_revision(record.entity)
        record.save(force_insert=record._state.adding, update_fields=update_fields and [*update_fields, "revision"])

    def delete(self, record: SyncedModel, *, deleted_at: datetime) -> None:
        """Delete `record`. A synced record that refers to it is detached if the reference is nullable, else deleted."""
        for relation in record._meta.related_objects:
            model = relation.related_model
            if not (isinstance(model, type) and issubclass(model, SyncedModel)):
                continue
            for dependent in model._default_manager.filter(**{relation.field.name: record}):
                if relation.field.null:
                    setattr(dependent, relation.field.name, None)
                    self.save(dependent, update_fields=[relation.field.name])
                else:
                    self.delete(dependent, deleted_at=dependent.updated_at)
        self.save_tombstone(record.entity, record.id, deleted_at=deleted_at)
        record.delete()

    def save_tombstone(self, entity: str, record_id: UUID, *, deleted_at: datetime) -> None:
        Tombstone.objects.update_or_create(
            user_id=self.counter.user_id,
            entity=entity,
            record_id=record_id,
            defaults={"deleted_at": deleted_at, "revision": self.allocate_revision(entity)},
        )

    def allocate_revision(self, entity: str) -> int:
        """Revisions follow the clock, so that after a restore from backup they still exceed every device's cursor."""
        self.changed_entities.add(entity)
        self.counter.revision = max(self.counter.revision + 1, time.time_ns() // 1000)
        return self.counter.revision


@contextmanager
def write_records(user_id: UUID) -> Iterator[RecordWriter]:
    """Open a transaction that holds the user's revision lock. Read the records to change inside it; do not nest it."""
    with transaction.atomic():
        writer = RecordWriter(lock_counter(user_id))
        yield writer
        writer.counter.save()
        for entity in writer.changed_entities:
            publish_change(user_id, entity)


def lock_counter(user_id: UUID) -> RevisionCounter:
    """Lock the user's counter, which their first write creates."""
    if counters := LOCKED_COUNTER.fetch_models(user_id=user_id):
        return counters[0]
    return RevisionCounter.objects.select_for_update().get_or_create(user_id=user_id)[0]
