from typing import Any

from rest_framework import serializers

from sokuri.core.validation import TextField
from sokuri.feed.paging import FIRST_CURSOR
from sokuri.feed.posts import PostRow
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
    ingredient_count = serializers.IntegerField()


class LikeStateSerializer(serializers.Serializer[Any]):
    is_liked = serializers.BooleanField()
    like_count = serializers.IntegerField()


class PostSerializer(LikeStateSerializer):
    """A public diary entry, under the entry's id."""

    id = serializers.UUIDField()
    author = AuthorSerializer()
    published_at = serializers.DateTimeField()
    dish_name = serializers.CharField()
    photo_key = serializers.CharField(allow_null=True)
    rating = serializers.IntegerField()
    note = serializers.CharField()
    recipe = PostRecipeSerializer(allow_null=True)

    def to_representation(self, instance: PostRow) -> dict[str, Any]:
        """The row's values need no conversion, and visiting each field would dominate a page."""
        recipe = {
            "id": instance["entry__recipe_id"],
            "title": instance["entry__recipe__title"],
            "servings": instance["entry__recipe__servings"],
            "kcal_total": instance["entry__recipe__kcal_total"],
            "ingredient_count": instance["ingredient_count"],
        }
        return {
            "is_liked": instance["is_liked"],
            "like_count": instance["like_count"],
            "id": instance["entry_id"],
            "author": {"id": instance["author_id"], "display_name": instance["author__display_name"]},
            "published_at": instance["published_at"],
            "dish_name": instance["entry__dish_name"],
            "photo_key": instance["entry__photo_id"],
            "rating": instance["entry__rating"],
            "note": instance["entry__note"],
            "recipe": recipe if recipe["id"] else None,
        }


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
