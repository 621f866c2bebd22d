from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.db.models import Exists, ManyToOneRel, OuterRef, QuerySet
from django.utils import timezone

from sokuri.core.errors import ApiError
from sokuri.media.models import MediaFile

# A device uploads an image first and refers to it in a later request.
UNUSED_MEDIA_RETENTION = timedelta(days=1)


@shared_task
def delete_unused_media() -> None:
    for key in list(find_unused_media().values_list("key", flat=True)):
        # A file store failure is logged where it occurs, and keeps the row for the next run.
        with suppress(ApiError), transaction.atomic():
            # The row lock blocks a new reference, and the second query sees any that was committed before the lock.
            if MediaFile.objects.select_for_update().filter(key=key).first():
                find_unused_media().filter(key=key).delete()


def find_unused_media() -> QuerySet[MediaFile]:
    """Return the files past the retention that no foreign key of any model refers to."""
    media_files = MediaFile.objects.filter(created_at__lt=timezone.now() - UNUSED_MEDIA_RETENTION)
    for relation in MediaFile._meta.get_fields(include_hidden=True):
        if isinstance(relation, ManyToOneRel):
            references = relation.field.model._base_manager.filter(**{relation.field.name: OuterRef("key")})
            media_files = media_files.filter(~Exists(references))
    return media_files
