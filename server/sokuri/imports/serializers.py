from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from sokuri.core.validation import TextField
from sokuri.imports.jobs import CURSOR_PATTERN
from sokuri.imports.models import ImportJob, ImportStatus
from sokuri.media.fields import OwnedMediaKeyField
from sokuri.recipes.serializers import IngredientSerializer

MAX_SHARE_TEXT_LENGTH = 5000
MAX_RECIPE_TEXT_LENGTH = 20_000
MAX_CURSOR_LENGTH = 50
SOURCE_FIELDS = {"url", "photo_key", "text"}


class CreateImportSerializer(serializers.Serializer[Any]):
    """Exactly one of url, photoKey and text is required."""

    id = serializers.UUIDField(help_text="Chosen by the client, so that a replayed request returns the same job.")
    url = TextField(
        max_length=MAX_SHARE_TEXT_LENGTH, required=False, allow_blank=True, help_text="A link, or text that has one."
    )
    photo_key = OwnedMediaKeyField(required=False)
    text = TextField(max_length=MAX_RECIPE_TEXT_LENGTH, required=False, help_text="A pasted recipe.")
    failed_job_id = serializers.UUIDField(
        required=False, help_text="With text: the job whose source URL, title and thumbnail carry over."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(SOURCE_FIELDS & attrs.keys()) != 1:
            raise serializers.ValidationError("Exactly one of url, photoKey and text is required.")
        if "failed_job_id" in attrs and "text" not in attrs:
            raise serializers.ValidationError("failedJobId requires text.")
        return attrs


class ImportDraftSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    servings = serializers.IntegerField()
    ingredients = IngredientSerializer(many=True)
    steps = serializers.ListField(child=serializers.CharField())


class ImportJobSerializer(serializers.ModelSerializer[ImportJob]):
    thumbnail_key = serializers.CharField(source="thumbnail_id", allow_null=True)
    recipe_id = serializers.UUIDField(allow_null=True, help_text="Null again once the recipe is deleted.")
    can_retry = serializers.BooleanField()
    draft = serializers.SerializerMethodField(help_text="All that a failed job found.")

    class Meta:
        model = ImportJob
        fields = [
            "id",
            "status",
            "platform",
            "source_url",
            "title",
            "thumbnail_key",
            "error",
            "attempt_count",
            "can_retry",
            "recipe_id",
            "draft",
            "created_at",
        ]

    @extend_schema_field(ImportDraftSerializer(allow_null=True))
    def get_draft(self, job: ImportJob) -> Any:
        return job.draft if job.status == ImportStatus.FAILED else None


class ImportJobPageSerializer(serializers.Serializer[Any]):
    results = ImportJobSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class ImportJobQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.RegexField(
        CURSOR_PATTERN, max_length=MAX_CURSOR_LENGTH, required=False, help_text="The nextCursor of the previous page."
    )
