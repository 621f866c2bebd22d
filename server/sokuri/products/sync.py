from rest_framework import serializers

from sokuri.core.validation import TextField
from sokuri.products.models import BrandPref, CartHandoff
from sokuri.sync.registry import register_entity
from sokuri.sync.serializers import SyncedSerializer


@register_entity
class BrandPrefSerializer(SyncedSerializer[BrandPref]):
    natural_key_fields = ("ingredient_key",)

    class Meta:
        model = BrandPref
        fields = ["id", "ingredient_key", "ingredient_name", "brand", "product_name", "package_size", "updated_at"]


@register_entity
class CartHandoffSerializer(SyncedSerializer[CartHandoff]):
    items = serializers.ListField(child=TextField(max_length=310), max_length=500)

    class Meta:
        model = CartHandoff
        fields = ["id", "retailer", "items", "created_at", "updated_at"]
