"""Finds the newest posts that contain a text.

A GIN index returns its matches unordered, so ordering them would read every match of a frequent word. A search
therefore reads the index one segment at a time, newest first, and stops when its page is full.
"""

from typing import Any

from django.db.models import Func, Subquery
from django.db.models.expressions import RawSQL

from sokuri.accounts.models import User
from sokuri.core.compiled_queries import CompiledQuery, Parameter
from sokuri.feed.access import select_visible_posts
from sokuri.feed.models import SEGMENT_KEYS, SEGMENT_SIZE, Post
from sokuri.feed.paging import FETCH_SIZE, scan_newest_ids, sort_newest_ids
from sokuri.feed.search_text import compute_query_keys


class SegmentScan(Func):
    """`SegmentScan(newest_id, subquery)` runs `subquery` for each `segment`, from that of `newest_id` down to 0.

    It stops after FETCH_SIZE ids. The ORM has no lateral join.
    """

    def as_sql(self, compiler: Any, *args: Any, **kwargs: Any) -> tuple[str, tuple[Any, ...]]:
        (id_sql, id_parameters), (query_sql, query_parameters) = map(compiler.compile, self.get_source_expressions())
        segments_sql = f"generate_series({id_sql} / {SEGMENT_SIZE}, 0, -1) AS segment"
        sql = f"(SELECT id FROM {segments_sql}, LATERAL {query_sql} AS matches LIMIT {FETCH_SIZE})"
        return sql, (*id_parameters, *query_parameters)


NEWEST_ID = scan_newest_ids(Post.objects.filter(id__lt=Parameter("cursor")))[:1]
SEGMENT_MATCH_IDS = sort_newest_ids(
    select_visible_posts(Parameter("viewer_id"))
    .alias(segment_keys=SEGMENT_KEYS)
    .filter(
        segment_keys__contains=RawSQL("ARRAY[segment]", []),
        search_keys__contains=Parameter("search_keys"),
        search_text__contains=Parameter("query"),
        id__lt=Parameter("cursor"),
    )
)
MATCH_IDS = CompiledQuery(
    sort_newest_ids(Post.objects.filter(id__in=SegmentScan(Subquery(NEWEST_ID), Subquery(SEGMENT_MATCH_IDS))))
)


def search_post_ids(viewer: User, query: str, cursor: int) -> list[int]:
    """Return the newest FETCH_SIZE ids below `cursor` that match the normalized `query`."""
    return MATCH_IDS.fetch_column(
        viewer_id=viewer.id, query=query, search_keys=compute_query_keys(query), cursor=cursor
    )
