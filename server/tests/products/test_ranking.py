import pytest

from sokuri.products.alternatives import MAX_OTHER_BRANDS, MAX_PRODUCTS_PER_RELATION, find_alternatives
from tests.products.factories import ProductFactory

pytestmark = pytest.mark.django_db


def find_gochujang(brand="해찬들", grams=0):
    return find_alternatives(name="고추장", brand=brand, grams=grams)


def list_relations(alternatives):
    return [(alternative.product.brand, alternative.relation) for alternative in alternatives.products]


def list_package_grams(alternatives):
    return [alternative.product.package_grams for alternative in alternatives.products]


def create_packages(*package_grams):
    for grams in package_grams:
        ProductFactory(package_grams=grams)


def create_brands(*brands):
    for brand in brands:
        ProductFactory(brand=brand)


def test_named_brand_precedes_its_company_and_other_brands():
    create_brands("샘표", "백설", "해찬들")

    assert list_relations(find_gochujang()) == [("해찬들", "brand"), ("백설", "company"), ("샘표", "other")]


def test_company_finds_its_brands():
    create_brands("청정원", "해찬들")

    assert list_relations(find_gochujang("제일제당")) == [("해찬들", "company"), ("청정원", "other")]


def test_brand_includes_the_brands_printed_below_it():
    create_brands("매일", "상하치즈")

    assert list_relations(find_gochujang("상하목장")) == [("상하치즈", "brand"), ("매일", "company")]


def test_product_line_finds_its_brand():
    create_brands("종가", "청정원")

    assert list_relations(find_gochujang("순창")) == [("청정원", "brand"), ("종가", "company")]


def test_imported_manufacturer_is_found_by_name():
    ProductFactory(brand="기순도 전통장", catalog_index=None)

    assert list_relations(find_gochujang("기순도")) == [("기순도 전통장", "brand")]


def test_smallest_package_that_covers_the_need_is_first():
    create_packages(2000, 200, 1000, 500)

    assert list_package_grams(find_gochujang(grams=500)) == [500, 1000, 2000, 200]


def test_largest_package_is_first_if_none_covers_the_need():
    create_packages(200, 1000, 500)

    assert list_package_grams(find_gochujang(grams=3000)) == [1000, 500, 200]


def test_unknown_size_precedes_only_the_packages_that_are_too_small():
    create_packages(200, None, 1000)

    assert list_package_grams(find_gochujang(grams=500)) == [1000, None, 200]


@pytest.mark.parametrize(("package_grams", "expected"), [(499, False), (500, True), (None, True)])
def test_only_a_package_known_to_be_too_small_is_flagged(package_grams, expected):
    create_packages(package_grams)

    assert find_gochujang(grams=500).products[0].covers_need is expected


def test_catalog_order_applies_without_a_need():
    create_packages(1000, 200, 500)

    assert list_package_grams(find_gochujang()) == [1000, 200, 500]


def test_curated_product_precedes_a_smaller_imported_one():
    ProductFactory(package_grams=100, catalog_index=None)
    ProductFactory(package_grams=500)

    assert list_package_grams(find_gochujang(grams=30)) == [500, 100]


def test_empty_brand_lists_every_brand_as_other():
    create_brands("해찬들", "청정원")

    assert list_relations(find_gochujang("")) == [("해찬들", "other"), ("청정원", "other")]


def test_best_known_brand_is_first_without_a_named_brand():
    ProductFactory(brand="해찬들", package_grams=500)
    ProductFactory(brand="샘표", package_grams=170)

    assert list_package_grams(find_gochujang("", grams=30)) == [500, 170]


def test_package_that_is_too_small_is_last_without_a_named_brand():
    ProductFactory(brand="해찬들", package_grams=500)
    ProductFactory(brand="샘표", package_grams=1000)

    assert list_package_grams(find_gochujang("", grams=800)) == [1000, 500]


@pytest.mark.parametrize(("brand", "expected_brand"), [("nongshim", "농심"), ("우리동네 방앗간", None)])
def test_brand_without_the_ingredient_gives_only_suggestions(brand, expected_brand):
    create_brands("해찬들")

    alternatives = find_gochujang(brand)

    assert (alternatives.brand, alternatives.suggested_brands, alternatives.products) == (
        expected_brand,
        ["해찬들"],
        [],
    )


def test_ingredient_outside_the_catalog_gives_only_the_brand():
    create_brands("해찬들")

    alternatives = find_alternatives(name="양파", brand="cj", grams=0)

    assert (alternatives.brand, alternatives.suggested_brands, alternatives.products) == ("CJ", [], [])


def test_suggestions_list_curated_brands_before_imported_ones():
    ProductFactory.create_batch(3, brand="기순도 전통장", catalog_index=None)
    create_brands("청정원", "해찬들", "해찬들")

    assert find_gochujang("").suggested_brands == ["청정원", "해찬들", "기순도 전통장"]


def test_named_brand_is_limited_to_its_best_products():
    ProductFactory.create_batch(MAX_PRODUCTS_PER_RELATION, package_grams=1000)
    ProductFactory(package_grams=200)

    assert list_package_grams(find_gochujang(grams=30)) == [200] + [1000] * (MAX_PRODUCTS_PER_RELATION - 1)


def test_one_other_brand_does_not_fill_the_list():
    create_brands(*["청정원"] * 20, "샘표")

    assert [brand for brand, _ in list_relations(find_gochujang(""))] == ["청정원", "청정원", "샘표"]


def test_other_brands_are_limited():
    create_brands(*(f"Manufacturer {index}" for index in range(MAX_OTHER_BRANDS + 1)))

    assert len(find_gochujang("").products) == MAX_OTHER_BRANDS
