"""The recipe behind a post, which others can read for as long as they can see the post."""

from io import BytesIO
from uuid import UUID, uuid5

from django.db.models import Q

from sokuri.accounts.models import User
from sokuri.core.errors import ApiError, ErrorCode
from sokuri.feed.access import select_visible_posts
from sokuri.media.images import find_image_file, store_image
from sokuri.media.models import ImageSize, MediaFile
from sokuri.recipes.models import Recipe
from sokuri.sync.writes import write_records

# What a post shares of its recipe, apart from the thumbnail.
SHARED_FIELD_NAMES = [
    "title",
    "source_url",
    "platform",
    "servings",
    "is_servings_estimated",
    "ingredients",
    "steps",
    "kcal_total",
    "protein_g",
    "fat_g",
    "carb_g",
    "nutrition_complete",
]


def get_shared_recipe(viewer: User, entry_id: UUID) -> Recipe:
    posts = select_visible_posts(viewer).filter(entry=entry_id)
    recipe = Recipe.objects.filter(id__in=posts.values("entry__recipe")).first()
    if recipe is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"entry_id={entry_id} does not exist or has no recipe.")
    return recipe


def save_shared_recipe(viewer: User, entry_id: UUID) -> Recipe:
    """Return the recipe or copy that `viewer` already has, or else create an independent copy."""
    original = get_shared_recipe(viewer, entry_id)
    owned_recipes = Recipe.objects.filter(Q(id=original.id) | Q(saved_from_recipe_id=original.id), user=viewer)
    if owned_recipe := owned_recipes.first():
        return owned_recipe
    copy = Recipe(
        user=viewer,
        saved_from_recipe_id=original.id,
        thumbnail=copy_image(original.thumbnail_id, viewer) if original.thumbnail_id else None,
        **{field_name: getattr(original, field_name) for field_name in SHARED_FIELD_NAMES},
    )
    with write_records(viewer.id) as writer:
        if concurrent_copy := owned_recipes.first():
            return concurrent_copy
        writer.save(copy)
        return copy


def copy_image(key: str, owner: User) -> MediaFile | None:
    """Return None if the file is missing. `upload_id` derives from `key`, so that repeated calls share one copy."""
    jpeg = find_image_file(key, ImageSize.DISPLAY)
    return store_image(owner.id, BytesIO(jpeg), upload_id=uuid5(owner.id, key)) if jpeg else None
