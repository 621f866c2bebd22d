from django.db import models
from django.utils import timezone

from sokuri.media.models import MediaFile
from sokuri.recipes.models import MAX_TITLE_LENGTH, Recipe
from sokuri.sync.models import SyncedModel


class DiaryEntry(SyncedModel):
    entity = "diary-entries"

    recipe = models.ForeignKey(Recipe, on_delete=models.SET_NULL, null=True, related_name="diary_entries")
    dish_name = models.CharField(max_length=MAX_TITLE_LENGTH)
    photo = models.ForeignKey(MediaFile, on_delete=models.SET_NULL, null=True, related_name="diary_entries")
    # When the user last chose or removed the photo. It decides conflicts over `photo`, independently of `updated_at`.
    photo_changed_at = models.DateTimeField(null=True)
    rating = models.PositiveSmallIntegerField()
    note = models.CharField(max_length=1000, blank=True)
    is_public = models.BooleanField(default=False)
    # Set by moderation only.
    hidden = models.BooleanField(default=False)
    cooked_on = models.DateField()
    created_at = models.DateTimeField(default=timezone.now)
