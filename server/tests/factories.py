from datetime import date

import factory

from sokuri.accounts.models import User
from sokuri.diary.models import DiaryEntry
from sokuri.recipes.models import Recipe
from sokuri.recipes.nutrition import update_nutrition
from sokuri.sync.writes import write_records


def build_ingredient(name, amount=None, unit="", **overrides):
    defaults = {"amount_max": None, "group": "", "note": "", "original_text": "", "needs_review": False}
    return {"name": name, "amount": amount, "unit": unit, **defaults, **overrides}


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"cook{index}@example.com")
    display_name = factory.Sequence(lambda index: f"Cook {index}")


class SyncedFactory(factory.django.DjangoModelFactory):
    user = factory.SubFactory(UserFactory)

    @classmethod
    def _create(cls, model_class, **values):
        record = model_class(**values)
        if isinstance(record, Recipe):
            update_nutrition(record)
        with write_records(record.user_id) as writer:
            writer.save(record)
        return record


class RecipeFactory(SyncedFactory):
    class Meta:
        model = Recipe

    title = "김치찌개"
    servings = 2
    ingredients = factory.LazyFunction(
        lambda: [build_ingredient("돼지고기", 200, "g"), build_ingredient("양파", 1, "개")]
    )
    steps = factory.LazyFunction(lambda: ["돼지고기를 볶아요.", "물을 붓고 15분 끓여요."])


class DiaryEntryFactory(SyncedFactory):
    class Meta:
        model = DiaryEntry

    dish_name = "김치찌개"
    rating = 4
    cooked_on = date(2027, 1, 12)
