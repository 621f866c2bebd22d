import pytest
from django.db.models import F

from sokuri.core.compiled_queries import CompiledQuery, IsAnyOf, Parameter
from sokuri.recipes.models import Recipe
from tests.factories import RecipeFactory

pytestmark = pytest.mark.django_db

RECIPES_BY_TITLE = Recipe.objects.filter(title=Parameter("title"))


def test_each_call_binds_its_own_values():
    recipes = [RecipeFactory(title=title) for title in ["김치찌개", "된장국"]]
    query = CompiledQuery(RECIPES_BY_TITLE.values("id"))

    assert [query.fetch_column(title=recipe.title) for recipe in recipes] == [[recipe.id] for recipe in recipes]


def test_value_with_sql_syntax_stays_text():
    title = "100%s' OR ''='"
    RecipeFactory(title=title)
    RecipeFactory()

    assert CompiledQuery(RECIPES_BY_TITLE.values("title")).fetch_rows(title=title) == [{"title": title}]


def test_models_have_converted_fields():
    recipe = RecipeFactory(steps=["볶아요."])

    assert CompiledQuery(RECIPES_BY_TITLE).fetch_models(title=recipe.title)[0].steps == ["볶아요."]


@pytest.mark.parametrize(("titles", "expected"), [([], []), (["된장국", "잡채"], ["된장국"])])
def test_is_any_of_selects_the_listed_values(titles, expected):
    RecipeFactory(title="김치찌개")
    RecipeFactory(title="된장국")
    query = CompiledQuery(Recipe.objects.filter(IsAnyOf(F("title"), Parameter("titles"))).values("title"))

    assert query.fetch_column(titles=titles) == expected
