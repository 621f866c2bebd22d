from typing import Any

from rest_framework import serializers

from sokuri.diary.models import DiaryEntry
from sokuri.media.fields import validate_key_owner
from sokuri.media.models import KEY_LENGTH
from sokuri.recipes.models import Recipe
from sokuri.sync.registry import register_entity
from sokuri.sync.serializers import OwnedRecordIdField, SyncedSerializer


@register_entity
class DiaryEntrySerializer(SyncedSerializer[DiaryEntry]):
    recipe_id = OwnedRecordIdField(Recipe, allow_null=True, default=None)
    photo_key = serializers.CharField(source="photo_id", max_length=KEY_LENGTH, allow_null=True, default=None)
    photo_changed_at = serializers.DateTimeField(allow_null=True, default=None)
    rating = serializers.IntegerField(min_value=1, max_value=5)

    class Meta:
        model = DiaryEntry
        fields = [
            "id",
            "recipe_id",
            "dish_name",
            "photo_key",
            "photo_changed_at",
            "rating",
            "note",
            "is_public",
            "hidden",
            "cooked_on",
            "created_at",
            "updated_at",
        ]
        read_only_fields = ["hidden"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Keep the stored photo unless the user changed it later: the device may not have pulled it yet."""
        stored_at = self.instance.photo_changed_at if isinstance(self.instance, DiaryEntry) else None
        pushed_at = attrs["photo_changed_at"]
        if stored_at and (pushed_at is None or pushed_at <= stored_at):
            del attrs["photo_id"], attrs["photo_changed_at"]
        elif attrs["photo_id"]:
            validate_key_owner(attrs["photo_id"], self.context["user"], field_name="photo_key")
        return super().validate(attrs)
