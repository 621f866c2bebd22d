"""Keyset paging in descending id order. A cursor is the last id of a page, so changes never shift the next page."""

from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from django.db.models import F, QuerySet

PAGE_SIZE = 20
# The extra row shows whether another page exists.
FETCH_SIZE = PAGE_SIZE + 1
FIRST_CURSOR = 2**63 - 1

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    results: list[ItemT]
    next_cursor: int | None


def get_next_cursor(fetched_ids: list[int]) -> int | None:
    """Return the cursor after the first PAGE_SIZE of `fetched_ids`, or None if no id follows them."""
    return fetched_ids[PAGE_SIZE - 1] if len(fetched_ids) > PAGE_SIZE else None


def scan_newest_ids(rows: QuerySet[Any]) -> QuerySet[Any, int]:
    return rows.order_by("-id").values_list("id", flat=True)[:FETCH_SIZE]


def sort_newest_ids(rows: QuerySet[Any]) -> QuerySet[Any, int]:
    """Like `scan_newest_ids`, for a selective filter: ordering by an expression rules out a scan of the primary key."""
    return rows.order_by(-F("id")).values_list("id", flat=True)[:FETCH_SIZE]
