"""Creates the accounts of accounts.toml, with dates relative to today."""

import tomllib
from collections.abc import Iterator
from datetime import date, timedelta
from pathlib import Path
from typing import Any
from uuid import uuid5
from zoneinfo import ZoneInfo

from django.utils import timezone

from dev.demo.recipes import Row, build_demo_recipe, create_import_job, store_picture
from sokuri.accounts.models import Feedback, User
from sokuri.diary.models import DiaryEntry
from sokuri.feed.likes import set_like
from sokuri.feed.models import Post
from sokuri.fridge.models import FridgeItem
from sokuri.plans.models import PlanSlot
from sokuri.products.models import BrandPref
from sokuri.recipes.models import Recipe
from sokuri.sync.models import SyncedModel
from sokuri.sync.writes import write_records

TIME_ZONE = ZoneInfo("Asia/Seoul")


def read_table(name: str) -> dict[str, Any]:
    return tomllib.loads((Path(__file__).parent / f"{name}.toml").read_text(encoding="utf-8"))


def seed_accounts() -> list[User]:
    """Replace the demo accounts and return them, the main one first."""
    accounts = read_table("accounts")["accounts"]
    User.objects.filter(email__in=[account["email"] for account in accounts]).delete()
    users = [create_account(account) for account in accounts]
    for post in Post.objects.filter(author__in=users):
        for user in users:
            if user.id != post.author_id:
                set_like(user, post.entry_id, is_liked=True)
    return users


def create_account(account: Row) -> User:
    user = User.objects.create(email=account["email"], display_name=account["display_name"])
    cooked_keys = {row["recipe"] for row in account["diary"]}
    recipe_by_key = {
        key: build_demo_recipe(user, row)
        for key, row in reversed(read_table("recipes").items())
        if account.get("has_every_recipe") or key in cooked_keys
    }
    with write_records(user.id) as writer:
        for record in [*recipe_by_key.values(), *build_records(user, account, recipe_by_key)]:
            record.user = user
            record.updated_at = timezone.now()
            writer.save(record)
    for row in account.get("imports", []):
        create_import_job(user, row, recipe_by_key)
    for row in account.get("feedback", []):
        Feedback.objects.create(user=user, **row)
    return user


def build_records(user: User, account: Row, recipe_by_key: dict[str, Recipe]) -> Iterator[SyncedModel]:
    today = timezone.localdate(timezone=TIME_ZONE)
    for row in account.get("fridge", []):
        yield build_fridge_item(row, today)
    for row in account.get("plan", []):
        yield build_plan_slot(user, row, recipe_by_key[row["recipe"]], today)
    for row in account.get("brands", []):
        yield BrandPref(id=uuid5(user.id, row["ingredient_key"]), **row)
    for row in account["diary"]:
        yield build_diary_entry(user, row, recipe_by_key[row["recipe"]], today)


def build_fridge_item(row: Row, today: date) -> FridgeItem:
    return FridgeItem(
        name=row["name"],
        category=row["category"],
        quantity=row["quantity"],
        unit=row["unit"],
        expires_on=today + timedelta(days=row["days_left"]) if "days_left" in row else None,
    )


def build_plan_slot(user: User, row: Row, recipe: Recipe, today: date) -> PlanSlot:
    slot_date = today + timedelta(days=row["weekday"] - today.weekday())
    return PlanSlot(
        id=uuid5(user.id, f"{slot_date}/{row['meal']}"),
        date=slot_date,
        meal=row["meal"],
        recipe=recipe,
        remind=row.get("remind", False),
    )


def build_diary_entry(user: User, row: Row, recipe: Recipe, today: date) -> DiaryEntry:
    photo_key = store_picture(user, row)
    return DiaryEntry(
        recipe=recipe,
        dish_name=recipe.title,
        photo_id=photo_key,
        photo_changed_at=timezone.now() if photo_key else None,
        rating=row["rating"],
        note=row.get("note", ""),
        is_public=row.get("is_public", False),
        cooked_on=today - timedelta(days=row["days_ago"]),
    )
