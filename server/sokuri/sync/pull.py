from dataclasses import dataclass
from operator import attrgetter

from sokuri.accounts.models import User
from sokuri.sync.models import RevisionCounter, SyncedModel, Tombstone

PAGE_SIZE = 500


@dataclass(frozen=True)
class ChangePage:
    records: list[SyncedModel]
    deletions: list[Tombstone]
    cursor: str
    has_more: bool


def pull_changes(user: User, model: type[SyncedModel], *, since: int) -> ChangePage:
    """Return the user's changes to `model` after revision `since`, oldest first."""
    # The upper bound keeps the two queries consistent: a write that commits between them belongs to the next pull.
    latest_revision = RevisionCounter.objects.filter(user=user).values_list("revision", flat=True).first() or 0
    if since >= latest_revision:
        return ChangePage(records=[], deletions=[], cursor=str(latest_revision), has_more=False)
    revision_filter = {"user": user, "revision__gt": since, "revision__lte": latest_revision}
    records = model._default_manager.filter(**revision_filter).order_by("revision")
    tombstones = Tombstone.objects.filter(entity=model.entity, **revision_filter).order_by("revision")
    changes: list[SyncedModel | Tombstone] = [*records[: PAGE_SIZE + 1], *tombstones[: PAGE_SIZE + 1]]
    page = sorted(changes, key=attrgetter("revision"))[:PAGE_SIZE]
    has_more = len(changes) > PAGE_SIZE
    return ChangePage(
        records=[change for change in page if isinstance(change, SyncedModel)],
        deletions=[change for change in page if isinstance(change, Tombstone)],
        cursor=str(page[-1].revision if has_more else latest_revision),
        has_more=has_more,
    )
