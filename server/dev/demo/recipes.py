"""Builds the demo recipes and import jobs with the extractor and the nutrition code that an import uses."""

from datetime import timedelta
from io import BytesIO
from typing import Any

from django.utils import timezone

from dev.samples.catalog import read_text
from dev.samples.drawing import draw_thumbnail
from sokuri.accounts.models import User
from sokuri.extraction.document import Origin, SourceDocument, TextBlock
from sokuri.extraction.recipe import extract_recipe
from sokuri.imports.drafts import build_draft, build_recipe
from sokuri.imports.models import ImportJob, ImportStatus
from sokuri.media.images import store_image
from sokuri.recipes.models import Platform, Recipe

# No worker receives a demo job, so a running one keeps its status until this deadline.
RUNNING_JOB_LIFETIME = timedelta(days=7)

Row = dict[str, Any]


def store_picture(user: User, row: Row) -> str | None:
    """Return the media key of the drawn `picture` of `row`, if it has one."""
    if "picture" not in row:
        return None
    dish, garnishes, *colors = row["picture"]
    return store_image(user.id, BytesIO(draw_thumbnail(dish, tuple(garnishes), *colors))).key


def build_demo_recipe(user: User, row: Row) -> Recipe:
    origin = Origin.PHOTO_TEXT if row.get("platform") == Platform.PHOTO else Origin.DESCRIPTION
    text = row.get("text") or read_text(row["sample"])
    extracted = extract_recipe(SourceDocument(row["title"], [TextBlock(origin, text)]))
    recipe = build_recipe(ImportJob(user=user), extracted)
    recipe.title = row["title"]
    recipe.platform = row.get("platform")
    recipe.source_url = row.get("source_url")
    recipe.thumbnail_id = store_picture(user, row)
    return recipe


def create_import_job(user: User, row: Row, recipe_by_key: dict[str, Recipe]) -> None:
    if "recipe" in row:
        recipe = recipe_by_key[row["recipe"]]
        values = {name: getattr(recipe, name) for name in ("title", "platform", "source_url", "thumbnail_id")}
        ImportJob.objects.create(user=user, status=ImportStatus.DONE, recipe=recipe, **values)
        return
    ImportJob.objects.create(
        user=user,
        title=row["title"],
        platform=row["platform"],
        source_url=row.get("source_url"),
        status=row.get("status", ImportStatus.FAILED),
        error=row.get("error"),
        attempt_count=row.get("attempt_count", 1),
        draft=build_draft(build_demo_recipe(user, row)) if "sample" in row else None,
        deadline_at=timezone.now() + RUNNING_JOB_LIFETIME,
    )
