from sokuri.recipes.serializers import RecipeSerializer
from sokuri.sync.registry import register_entity

register_entity(RecipeSerializer)
