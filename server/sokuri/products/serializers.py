from typing import Any

from rest_framework import serializers

from sokuri.core.validation import TextField
from sokuri.products.alternatives import Relation

MAX_NEED_GRAMS = 1e9


class AlternativesQuerySerializer(serializers.Serializer[Any]):
    name = TextField(max_length=200, help_text="The ingredient, in Korean or English.")
    brand = TextField(max_length=100, allow_blank=True, default="", help_text="A brand or a company, as typed.")
    grams = serializers.FloatField(
        min_value=0,
        max_value=MAX_NEED_GRAMS,
        default=0,
        help_text="The quantity needed. Milliliters count as grams.",
    )


class ProductSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(source="product.id")
    brand = serializers.CharField(source="product.brand")
    name = serializers.CharField(source="product.name", help_text="The shelf name, without the brand.")
    package_size = serializers.CharField(
        source="product.package_size", help_text='Display text such as "500 g"; empty if unknown.'
    )
    relation = serializers.ChoiceField([relation.value for relation in Relation])
    covers_need = serializers.BooleanField(help_text="False only if one package is known to hold less than `grams`.")


class AlternativesSerializer(serializers.Serializer[Any]):
    brand = serializers.CharField(allow_null=True, help_text="The display name of the recognized brand.")
    suggested_brands = serializers.ListField(
        child=serializers.CharField(), help_text="The brands that make the ingredient, best known first."
    )
    products = ProductSerializer(
        many=True, help_text="In rank order. Empty if neither the named brand nor its company makes the ingredient."
    )
