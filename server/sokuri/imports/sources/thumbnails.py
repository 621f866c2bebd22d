import logging
from io import BytesIO
from uuid import UUID

from sokuri.core.errors import ApiError
from sokuri.imports.errors import ImportFailedError
from sokuri.imports.sources.client import HttpClient, check_status
from sokuri.imports.sources.transport import OutboundRequest
from sokuri.media.images import store_image
from sokuri.media.models import MediaFile

logger = logging.getLogger(__name__)

THUMBNAIL_TIMEOUT_SECONDS = 5
# A browser's default also accepts AVIF, which the media store does not.
ACCEPTED_TYPES = "image/jpeg,image/png,image/webp"


def store_thumbnail(user_id: UUID, url: str, client: HttpClient) -> MediaFile | None:
    """Store a copy of the image at `url`, since such URLs expire. A failure leaves the recipe without a thumbnail."""
    headers = {"Accept": ACCEPTED_TYPES, "Referer": client.referer}
    try:
        response = client.fetch(OutboundRequest(url, headers=headers, timeout_seconds=THUMBNAIL_TIMEOUT_SECONDS))
        return store_image(user_id, BytesIO(check_status(response).body))
    except (ImportFailedError, ApiError) as error:
        logger.info("Skipped a thumbnail after code=%s", error.code)
        return None
