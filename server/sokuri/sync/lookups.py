"""Reads of records and tombstones by id, which every push makes."""

from collections.abc import Collection
from functools import cache
from uuid import UUID

from django.db.models import F

from sokuri.accounts.models import User
from sokuri.core.compiled_queries import CompiledQuery, IsAnyOf, Parameter
from sokuri.sync.models import SyncedModel, Tombstone

TOMBSTONES = CompiledQuery(
    Tombstone.objects.filter(
        IsAnyOf(F("record_id"), Parameter("ids")), user=Parameter("user_id"), entity=Parameter("entity")
    )
)


def find_records(model: type[SyncedModel], record_ids: Collection[UUID]) -> list[SyncedModel]:
    """Return the records with `record_ids`, whichever user owns them."""
    return compile_record_query(model).fetch_models(ids=list(record_ids))


def is_record_owner(user: User, model: type[SyncedModel], record_id: UUID) -> bool:
    return user.id in compile_owner_query(model).fetch_column(record_id=record_id)


def find_tombstones(user: User, model: type[SyncedModel], record_ids: Collection[UUID]) -> list[Tombstone]:
    return TOMBSTONES.fetch_models(user_id=user.id, entity=model.entity, ids=list(record_ids)) if record_ids else []


@cache
def compile_record_query(model: type[SyncedModel]) -> CompiledQuery[SyncedModel]:
    return CompiledQuery(model._default_manager.filter(IsAnyOf(F("id"), Parameter("ids"))))


@cache
def compile_owner_query(model: type[SyncedModel]) -> CompiledQuery[SyncedModel]:
    return CompiledQuery(model._default_manager.filter(id=Parameter("record_id")).values("user"))
