from typing import Any

from rest_framework import serializers

from sokuri.core.validation import TextField
from sokuri.media.fields import OwnedMediaKeyField
from sokuri.recipes.models import MAX_INGREDIENT_COUNT, MAX_SERVINGS, MAX_STEP_COUNT, MAX_STEP_LENGTH, Recipe
from sokuri.recipes.nutrition import update_nutrition
from sokuri.sync.serializers import SyncedSerializer

MAX_AMOUNT = 100_000


class IngredientSerializer(serializers.Serializer[Any]):
    name = TextField(max_length=100)
    amount = serializers.FloatField(min_value=0, max_value=MAX_AMOUNT, allow_null=True, default=None)
    amount_max = serializers.FloatField(min_value=0, max_value=MAX_AMOUNT, allow_null=True, default=None)
    unit = TextField(max_length=30, allow_blank=True, default="")
    group = TextField(max_length=60, allow_blank=True, default="")
    note = TextField(max_length=200, allow_blank=True, default="")
    original_text = TextField(max_length=300, allow_blank=True, default="")
    needs_review = serializers.BooleanField(default=False)
    food_id = serializers.CharField(read_only=True, allow_null=True)
    fdc_id = serializers.IntegerField(read_only=True, allow_null=True)
    grams = serializers.FloatField(read_only=True, allow_null=True)
    kcal = serializers.FloatField(read_only=True, allow_null=True)

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        """Stored ingredients already have this shape, and converting each field would dominate a pull."""
        return instance


class RecipeSerializer(SyncedSerializer[Recipe]):
    thumbnail_key = OwnedMediaKeyField(source="thumbnail_id", allow_null=True, default=None)
    servings = serializers.IntegerField(min_value=1, max_value=MAX_SERVINGS)
    ingredients = serializers.ListField(child=IngredientSerializer(), max_length=MAX_INGREDIENT_COUNT)
    steps = serializers.ListField(child=TextField(max_length=MAX_STEP_LENGTH), max_length=MAX_STEP_COUNT)

    class Meta:
        model = Recipe
        read_only_fields = ["kcal_total", "protein_g", "fat_g", "carb_g", "nutrition_complete", "saved_from_recipe_id"]
        fields = [
            "id",
            "title",
            "source_url",
            "platform",
            "thumbnail_key",
            "servings",
            "is_servings_estimated",
            "ingredients",
            "steps",
            "created_at",
            "updated_at",
            *read_only_fields,
        ]

    def validate_source_url(self, source_url: str | None) -> str | None:
        if source_url is not None and not source_url.startswith("https://"):
            raise serializers.ValidationError("source_url must use https.")
        return source_url

    def apply_values(self, record: Recipe, values: dict[str, Any]) -> None:
        super().apply_values(record, values)
        update_nutrition(record)
