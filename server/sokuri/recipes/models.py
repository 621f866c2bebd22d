from django.db import models
from django.utils import timezone

from sokuri.media.models import MediaFile
from sokuri.sync.models import SyncedModel

MAX_TITLE_LENGTH = 120
MAX_URL_LENGTH = 600
MAX_SERVINGS = 20
MAX_INGREDIENT_COUNT = 100
MAX_STEP_COUNT = 60
MAX_STEP_LENGTH = 2000


class Platform(models.TextChoices):
    YOUTUBE = "shortVideoA"
    INSTAGRAM = "shortVideoB"
    TIKTOK = "shortVideoC"
    BLOG = "blog"
    PHOTO = "photo"
    TEXT = "text"


class Recipe(SyncedModel):
    entity = "recipes"

    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    source_url = models.URLField(max_length=MAX_URL_LENGTH, null=True)  # noqa: DJ001
    # Null for a recipe that the user typed in.
    platform = models.CharField(max_length=20, choices=Platform, null=True)  # noqa: DJ001
    thumbnail = models.ForeignKey(MediaFile, on_delete=models.SET_NULL, null=True, related_name="recipes")
    servings = models.PositiveSmallIntegerField()
    is_servings_estimated = models.BooleanField(default=False)
    # A recipe and its ingredients are one record, in the shape of IngredientSerializer.
    ingredients = models.JSONField(default=list)
    steps = models.JSONField(default=list)
    kcal_total = models.FloatField(default=0)
    protein_g = models.FloatField(default=0)
    fat_g = models.FloatField(default=0)
    carb_g = models.FloatField(default=0)
    nutrition_complete = models.BooleanField(default=False)
    # Not a foreign key: a saved copy is independent of its original.
    saved_from_recipe_id = models.UUIDField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta(SyncedModel.Meta):
        indexes = [
            *SyncedModel.Meta.indexes,
            models.Index(fields=["saved_from_recipe_id"], name="recipe_saved_from"),
            models.Index(fields=["source_url"], name="recipe_source_url"),
        ]
