from rest_framework import serializers

from sokuri.diary.models import DiaryEntry
from sokuri.media.fields import OwnedMediaKeyField
from sokuri.recipes.models import Recipe
from sokuri.sync.registry import register_entity
from sokuri.sync.serializers import OwnedRecordIdField, SyncedSerializer


@register_entity
class DiaryEntrySerializer(SyncedSerializer[DiaryEntry]):
    recipe_id = OwnedRecordIdField(Recipe, allow_null=True, default=None)
    photo_key = OwnedMediaKeyField(source="photo_id", allow_null=True, default=None)
    rating = serializers.IntegerField(min_value=1, max_value=5)

    class Meta:
        model = DiaryEntry
        fields = [
            "id",
            "recipe_id",
            "dish_name",
            "photo_key",
            "rating",
            "note",
            "is_public",
            "hidden",
            "cooked_on",
            "created_at",
            "updated_at",
        ]
        read_only_fields = ["hidden"]
