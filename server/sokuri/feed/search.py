"""Finds the newest posts that contain a text.

A frequent word is fastest in a scan and a rare one in the GIN index. The planner's estimates cannot tell them apart,
so a search scans the newest posts, and then reads the index one segment at a time until its page is full.
"""

from sokuri.accounts.models import User
from sokuri.core.compiled_queries import CompiledQuery, Parameter
from sokuri.feed.access import select_visible_posts
from sokuri.feed.models import SEGMENT_KEYS, SEGMENT_SIZE, Post
from sokuri.feed.paging import FETCH_SIZE, scan_newest_ids, sort_newest_ids
from sokuri.feed.search_text import compute_query_keys

SCAN_SIZE = 10_000

NEWEST_ID = CompiledQuery(scan_newest_ids(Post.objects.filter(id__lt=Parameter("cursor")))[:1])
MATCHES = select_visible_posts(Parameter("viewer_id")).filter(search_text__contains=Parameter("query"))
SCANNED_IDS = CompiledQuery(
    scan_newest_ids(MATCHES.filter(id__lt=Parameter("cursor"), id__gt=Parameter("boundary_id")))
)
INDEXED_IDS = CompiledQuery(
    sort_newest_ids(
        MATCHES.alias(segment_keys=SEGMENT_KEYS).filter(
            segment_keys__contains=Parameter("segment_keys"),
            search_keys__contains=Parameter("search_keys"),
            id__lte=Parameter("boundary_id"),
        )
    )
)


def search_post_ids(viewer: User, query: str, cursor: int) -> list[int]:
    """Return at least FETCH_SIZE ids below `cursor` that match the normalized `query`, or else all of them."""
    boundary_id = max(NEWEST_ID.fetch_column(cursor=cursor), default=0) - SCAN_SIZE
    values = {"viewer_id": viewer.id, "query": query, "boundary_id": boundary_id}
    post_ids = SCANNED_IDS.fetch_column(cursor=cursor, **values)
    search_keys = compute_query_keys(query)
    for segment in range(boundary_id // SEGMENT_SIZE, -1, -1):
        if len(post_ids) >= FETCH_SIZE:
            break
        post_ids += INDEXED_IDS.fetch_column(segment_keys=[segment], search_keys=search_keys, **values)
    return post_ids
