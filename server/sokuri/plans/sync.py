from sokuri.plans.models import PlanSlot
from sokuri.recipes.models import Recipe
from sokuri.sync.registry import register_entity
from sokuri.sync.serializers import OwnedRecordIdField, SyncedSerializer


@register_entity
class PlanSlotSerializer(SyncedSerializer[PlanSlot]):
    natural_key_fields = ("date", "meal")

    recipe_id = OwnedRecordIdField(Recipe)

    class Meta:
        model = PlanSlot
        fields = ["id", "date", "meal", "recipe_id", "remind", "updated_at"]
