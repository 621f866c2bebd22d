import unicodedata

import pytest

from tests.products.factories import ProductFactory

URL = "/products/alternatives"


def test_response_describes_the_brand_and_each_product(owner_client):
    product = ProductFactory()

    response = owner_client.get(URL, {"name": "고추장", "brand": "haechandle", "grams": 600})

    assert response.json() == {
        "brand": "해찬들",
        "suggestedBrands": ["해찬들"],
        "products": [
            {
                "id": product.id,
                "brand": "해찬들",
                "name": "태양초 고추장",
                "packageSize": "500 g",
                "relation": "brand",
                "coversNeed": False,
            }
        ],
    }


def test_anonymous_request_is_refused(anonymous_client):
    assert anonymous_client.get(URL, {"name": "고추장"}).status_code == 401


def test_every_user_sees_the_same_catalog(owner_client, other_client):
    ProductFactory()

    assert other_client.get(URL, {"name": "고추장"}).json() == owner_client.get(URL, {"name": "고추장"}).json()


@pytest.mark.parametrize("query", [{}, {"brand": ""}, {"brand": "  "}, {"brand": "", "grams": ""}])
def test_brand_and_grams_are_optional(owner_client, query):
    ProductFactory()

    assert len(owner_client.get(URL, {"name": "고추장", **query}).json()["products"]) == 1


def test_decomposed_hangul_gives_the_same_response(owner_client):
    ProductFactory()
    query = {"name": "고추장", "brand": "해찬들"}
    decomposed_query = {key: unicodedata.normalize("NFD", value) for key, value in query.items()}

    assert owner_client.get(URL, decomposed_query).json() == owner_client.get(URL, query).json()


@pytest.mark.parametrize(
    "query",
    [
        {"name": ""},
        {"name": "가" * 201},
        {"name": "고추\0장"},
        {"brand": "a" * 101},
        {"grams": "-1"},
        {"grams": "nan"},
        {"grams": "inf"},
        {"grams": "많이"},
    ],
)
def test_invalid_query_is_refused(owner_client, query):
    response = owner_client.get(URL, {"name": "고추장", **query})

    assert (response.status_code, response.json()["code"]) == (400, "invalid_input")


@pytest.mark.parametrize("grams", ["5e-324", "0.001", "1000000000"])
def test_extreme_need_is_accepted(owner_client, grams):
    ProductFactory()

    assert owner_client.get(URL, {"name": "고추장", "grams": grams}).status_code == 200


@pytest.mark.parametrize("products_per_brand", [1, 20])
def test_query_count_is_constant(owner_client, django_assert_num_queries, products_per_brand):
    for brand in ["해찬들", "백설", "샘표"]:
        ProductFactory.create_batch(products_per_brand, brand=brand)

    with django_assert_num_queries(3):
        owner_client.get(URL, {"name": "고추장", "brand": "해찬들", "grams": 30})
