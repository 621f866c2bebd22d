from typing import Any

from rest_framework import serializers

from sokuri.foods.units import Dimension
from sokuri.fridge.models import FridgeCategory


class UnitWeightSerializer(serializers.Serializer[Any]):
    unit_id = serializers.CharField()
    grams = serializers.FloatField()


class FoodSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    name_ko = serializers.CharField(help_text="The name that a Korean shop sells it under.")
    name_en = serializers.CharField()
    aliases = serializers.ListField(child=serializers.CharField())
    category = serializers.ChoiceField(FridgeCategory.choices)
    illustration = serializers.CharField()
    default_unit = serializers.CharField(help_text="A unit id.")
    grams_per_ml = serializers.FloatField()
    unit_weights = UnitWeightSerializer(many=True)
    is_purchasable = serializers.BooleanField()


class UnitSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    dimension = serializers.ChoiceField([dimension.value for dimension in Dimension])
    size = serializers.FloatField(allow_null=True, help_text="Grams of a mass unit, or milliliters of a volume unit.")
    name_ko = serializers.CharField()
    name_en = serializers.CharField()
    spellings = serializers.ListField(child=serializers.CharField())


class LexiconSerializer(serializers.Serializer[Any]):
    foods = FoodSerializer(many=True, help_text="The most frequently used first.")
    units = UnitSerializer(many=True)
    preparation_words = serializers.ListField(child=serializers.CharField())
