from rest_framework import serializers

from sokuri.fridge.models import FridgeItem
from sokuri.sync.registry import register_entity
from sokuri.sync.serializers import SyncedSerializer


@register_entity
class FridgeItemSerializer(SyncedSerializer[FridgeItem]):
    quantity = serializers.FloatField(min_value=0, max_value=100_000)

    class Meta:
        model = FridgeItem
        fields = ["id", "name", "category", "quantity", "unit", "expires_on", "updated_at"]
