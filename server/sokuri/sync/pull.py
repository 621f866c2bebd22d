from dataclasses import dataclass
from functools import cache
from operator import attrgetter
from typing import Any

from django.db.models import Q

from sokuri.accounts.models import User
from sokuri.core.compiled_queries import CompiledQuery, Parameter
from sokuri.sync.models import RevisionCounter, SyncedModel, Tombstone

PAGE_SIZE = 500

LATEST_REVISION = CompiledQuery(RevisionCounter.objects.filter(user=Parameter("user_id")).values("revision"))


@dataclass(frozen=True)
class ChangePage:
    records: list[SyncedModel]
    deletions: list[Tombstone]
    cursor: str
    has_more: bool


def pull_changes(user: User, model: type[SyncedModel], *, since: int) -> ChangePage:
    """Return the user's changes to `model` after revision `since`, oldest first."""
    # The upper bound keeps the two queries consistent: a write that commits between them belongs to the next pull.
    latest_revision = max(LATEST_REVISION.fetch_column(user_id=user.id), default=0)
    if since >= latest_revision:
        return ChangePage(records=[], deletions=[], cursor=str(latest_revision), has_more=False)
    values = {"user_id": user.id, "since": since, "latest_revision": latest_revision}
    queries = compile_change_queries(model, row_count=PAGE_SIZE + 1)
    changes = [change for query in queries for change in query.fetch_models(**values)]
    page = sorted(changes, key=attrgetter("revision"))[:PAGE_SIZE]
    has_more = len(changes) > PAGE_SIZE
    return ChangePage(
        records=[change for change in page if isinstance(change, SyncedModel)],
        deletions=[change for change in page if isinstance(change, Tombstone)],
        cursor=str(page[-1].revision if has_more else latest_revision),
        has_more=has_more,
    )


@cache
def compile_change_queries(model: type[SyncedModel], *, row_count: int) -> list[CompiledQuery[Any]]:
    """Return the queries for the oldest `row_count` changed records, and for as many tombstones."""
    is_changed = Q(
        user=Parameter("user_id"), revision__gt=Parameter("since"), revision__lte=Parameter("latest_revision")
    )
    return [
        CompiledQuery(rows.filter(is_changed).order_by("revision")[:row_count])
        for rows in (model._default_manager.all(), Tombstone.objects.filter(entity=model.entity))
    ]
