from typing import Any

from rest_framework import serializers

from sokuri.core.validation import TextField
from sokuri.feed.paging import FIRST_CURSOR
from sokuri.feed.shared_recipes import SHARED_FIELD_NAMES
from sokuri.recipes.models import MAX_TITLE_LENGTH, Recipe
from sokuri.recipes.serializers import RecipeSerializer


class PageQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.RegexField(r"^[0-9]{0,18}$", default="", allow_blank=True, help_text="A page's nextCursor.")

    def validate_cursor(self, cursor: str) -> int:
        return int(cursor) if cursor else FIRST_CURSOR


class FeedQuerySerializer(PageQuerySerializer):
    q = TextField(max_length=MAX_TITLE_LENGTH, default="", allow_blank=True, help_text="Part of a dish name or note.")


class AuthorSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    display_name = serializers.CharField()


class PostRecipeSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    title = serializers.CharField()
    servings = serializers.IntegerField()
    kcal_total = serializers.FloatField()
    ingredient_count = serializers.SerializerMethodField()

    def get_ingredient_count(self, recipe: Recipe) -> int:
        return len(recipe.ingredients)


class LikeStateSerializer(serializers.Serializer[Any]):
    is_liked = serializers.BooleanField()
    like_count = serializers.IntegerField()


class PostSerializer(LikeStateSerializer):
    """A public diary entry, under the entry's id."""

    id = serializers.UUIDField(source="entry_id")
    author = AuthorSerializer()
    published_at = serializers.DateTimeField()
    dish_name = serializers.CharField(source="entry.dish_name")
    photo_key = serializers.CharField(source="entry.photo_id", allow_null=True)
    rating = serializers.IntegerField(source="entry.rating")
    note = serializers.CharField(source="entry.note")
    recipe = PostRecipeSerializer(source="entry.recipe", allow_null=True)


class PostPageSerializer(serializers.Serializer[Any]):
    results = PostSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class AuthorPageSerializer(serializers.Serializer[Any]):
    results = AuthorSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class LikedPostCountSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField()


class SharedRecipeSerializer(RecipeSerializer):
    """The recipe of a public entry, as others see it."""

    class Meta:
        model = Recipe
        fields = ["id", "thumbnail_key", *SHARED_FIELD_NAMES]
