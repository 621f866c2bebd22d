import re

import pytest
from django.core.management import call_command

from sokuri.foods.table import get_foods
from sokuri.products.alternatives import find_alternatives
from sokuri.products.brands import get_brands
from sokuri.products.data_files import read_product_data
from sokuri.products.ingredients import get_ingredients
from sokuri.products.mfds.classification import get_rules
from sokuri.products.models import Product
from tests.products.factories import ProductFactory

pytestmark = pytest.mark.usefixtures("catalog")


def find_products(name, brand=""):
    return [alternative.product for alternative in find_alternatives(name=name, brand=brand, grams=0).products]


def test_catalog_has_the_minimum_coverage():
    ingredient_names = Product.objects.values_list("ingredient", flat=True)

    assert Product.objects.count() >= 600
    assert len({get_ingredients()[name].food_id for name in ingredient_names}) >= 120
    assert Product.objects.values("brand").distinct().count() >= 40


def test_every_product_has_a_listed_brand():
    assert not Product.objects.exclude(brand__in=get_brands()).exists()


def test_every_product_has_a_source():
    assert [
        product.name for product in Product.objects.all() if not re.fullmatch(r"kca|mfds:P[\d-]+", product.source)
    ] == []


def test_every_stated_package_size_is_parsed():
    stated_size_count = sum(bool(row["package_size"]) for row in read_product_data("catalog.csv"))

    assert Product.objects.exclude(package_size="").count() == stated_size_count


def test_companies_and_parent_brands_are_listed():
    brands = get_brands()

    assert {name for brand in brands.values() for name in (brand.company, brand.parent_brand) if name} <= set(brands)


def test_ingredients_refer_to_listed_foods():
    assert {ingredient.food_id for ingredient in get_ingredients().values()} <= set(get_foods())


def test_kinds_and_mfds_rules_refer_to_listed_ingredients():
    kinds = {kind for ingredient in get_ingredients().values() for kind in ingredient.kinds}

    assert kinds | {rule.ingredient for rule in get_rules()} <= set(get_ingredients())


def test_no_food_has_two_general_ingredients():
    food_ids = [ingredient.food_id for ingredient in get_ingredients().values() if not ingredient.keywords]

    assert len(food_ids) == len(set(food_ids))


@pytest.mark.parametrize(
    ("name", "brand", "expected_brand"),
    [
        ("고추장", "CJ", "해찬들"),
        ("고추장", "씨제이", "해찬들"),
        ("설탕", "제일제당", "백설"),
        ("고추장", "대상", "청정원"),
        ("고추장", "순창", "청정원"),
        ("참기름", "ottogi", "오뚜기"),
    ],
)
def test_first_product_is_from_the_typed_brand(name, brand, expected_brand):
    assert find_products(name, brand)[0].brand == expected_brand


@pytest.mark.parametrize(
    ("name", "brand", "expected_name"),
    [
        ("고추장", "청정원", "순창 100% 현미 태양초 찰고추장"),
        ("된장", "해찬들", "재래식 된장"),
        ("우유", "서울우유", "흰우유"),
        ("스팸", "스팸", "클래식"),
    ],
)
def test_everyday_product_is_first_for_a_small_need(name, brand, expected_name):
    assert find_alternatives(name=name, brand=brand, grams=45).products[0].product.name == expected_name


@pytest.mark.parametrize("name", ["계란", "Eggs"])
def test_synonym_finds_the_same_products(name):
    assert find_products(name) == find_products("달걀") != []


@pytest.mark.parametrize(
    ("name", "brand", "expected_ingredients"),
    [
        ("간장", "샘표", {"진간장", "양조간장"}),
        ("진간장", "샘표", {"진간장"}),
        ("국간장", "샘표", {"국간장"}),
        ("고추장", "해찬들", {"고추장"}),
        ("초고추장", "해찬들", {"초고추장"}),
        ("우유", "서울우유", {"우유"}),
        ("참치캔", "동원", {"참치캔"}),
        ("고추참치", "동원", {"고추참치"}),
        ("두부(찌개용)", "풀무원", {"찌개두부"}),
        ("콩나물 한줌", "CJ", {"콩나물"}),
        ("만두", "비비고", {"만두"}),
        ("소라", "동원", set()),
        ("막장", "해찬들", set()),
        ("고추장불고기", "해찬들", set()),
        ("딸기우유", "서울우유", set()),
    ],
)
def test_results_are_the_ingredient_or_its_kinds(name, brand, expected_ingredients):
    assert {product.ingredient for product in find_products(name, brand)} == expected_ingredients


def test_reloading_changes_nothing():
    expected_rows = list(Product.objects.order_by("id").values())

    call_command("load_catalog", verbosity=0)

    assert list(Product.objects.order_by("id").values()) == expected_rows


def test_reloading_deletes_a_curated_product_that_left_the_file():
    product = ProductFactory()

    call_command("load_catalog", verbosity=0)

    assert not Product.objects.filter(id=product.id).exists()


def test_reloading_keeps_imported_products():
    product = ProductFactory(catalog_index=None)

    call_command("load_catalog", verbosity=0)

    assert Product.objects.filter(id=product.id).exists()
