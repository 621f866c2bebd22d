from collections import defaultdict
from pathlib import Path

import pytest

from sokuri.foods.data_files import read_rows
from sokuri.foods.matching import match_food
from sokuri.foods.table import get_foods
from sokuri.foods.text import create_key
from sokuri.foods.units import Dimension, get_units
from sokuri.fridge.models import FridgeCategory

ILLUSTRATION_DIRECTORY = Path(__file__).parents[3] / "assets" / "illustrations"
# Their energy is alcohol, which is not a macronutrient.
ALCOHOLIC_FOOD_IDS = {
    *("soju", "sake", "rum", "beer", "makgeolli", "white_wine", "red_wine"),
    *("vanilla_extract", "almond_extract"),
}
# Their sources apply lower energy factors, because sweeteners, seaweed and cocoa are only partly digested.
INDIGESTIBLE_FOOD_IDS = {
    *("allulose", "stevia", "erythritol", "saccharin"),
    *("cocoa_powder", "dried_laver", "gamtae", "dried_wakame", "maesaengi"),
}


@pytest.fixture(scope="module")
def foods():
    return list(get_foods().values())


def test_ids_are_unique():
    assert len(read_rows("foods.csv")) == len(get_foods())


def test_no_alias_belongs_to_two_foods(foods):
    food_ids_by_alias = defaultdict(set)
    for food in foods:
        for alias in food.aliases:
            food_ids_by_alias[create_key(alias)].add(food.id)

    assert {alias: food_ids for alias, food_ids in food_ids_by_alias.items() if len(food_ids) > 1} == {}


def test_every_alias_matches_its_own_food(foods):
    assert [alias for food in foods for alias in food.aliases if match_food(alias) is not food] == []


def test_kcal_does_not_exceed_the_energy_of_the_macronutrients(foods):
    inconsistent_ids = {food.id for food in foods if food.per_100_g.kcal > compute_energy(food, 4) * 1.15 + 25}

    assert inconsistent_ids == ALCOHOLIC_FOOD_IDS


def test_kcal_is_not_below_the_energy_of_the_macronutrients(foods):
    inconsistent_ids = {food.id for food in foods if food.per_100_g.kcal < compute_energy(food, 2) * 0.8 - 10}

    assert inconsistent_ids == INDIGESTIBLE_FOOD_IDS


def test_every_food_cites_a_source_row(foods):
    assert [food.id for food in foods if food.source not in ("usda", "rda", "mfds") or not food.source_id] == []


def test_categories_are_fridge_categories(foods):
    assert {food.category for food in foods} == set(FridgeCategory.values)


def test_illustrations_exist(foods):
    stems = {path.stem for path in ILLUSTRATION_DIRECTORY.iterdir()}

    assert {food.illustration for food in foods if food.illustration} - stems == set()


def test_unit_weights_refer_to_counted_units(foods):
    dimensions = {get_units()[unit_id].dimension for food in foods for unit_id in food.grams_by_unit}

    assert dimensions == {Dimension.COUNT}


def test_default_unit_has_a_weight(foods):
    assert [food.id for food in foods if food.default_unit not in ("g", "ml", *food.grams_by_unit)] == []


def compute_energy(food, kcal_per_carb_gram):
    """Carbohydrate yields 4 kcal per gram, or 2 if it is fiber."""
    nutrients = food.per_100_g
    return 4 * nutrients.protein_g + 9 * nutrients.fat_g + kcal_per_carb_gram * nutrients.carb_g
