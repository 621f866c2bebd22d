import gzip
import json

LEXICON_PATH = "/foods/lexicon"


def test_anonymous_request_is_refused(anonymous_client):
    assert anonymous_client.get(LEXICON_PATH).status_code == 401


def test_every_user_gets_the_same_lexicon(owner_client, other_client):
    assert owner_client.get(LEXICON_PATH).json() == other_client.get(LEXICON_PATH).json()


def test_food_has_names_and_unit_weights(owner_client):
    foods = owner_client.get(LEXICON_PATH).json()["foods"]

    tofu = next(food for food in foods if food["id"] == "tofu")
    assert (tofu["nameKo"], tofu["nameEn"], tofu["defaultUnit"]) == ("두부", "Tofu", "block")
    assert {"unitId": "block", "grams": 300} in tofu["unitWeights"]


def test_unit_has_size_and_spellings(owner_client):
    units = owner_client.get(LEXICON_PATH).json()["units"]

    tablespoon = next(unit for unit in units if unit["id"] == "tbsp")
    assert (tablespoon["dimension"], tablespoon["size"]) == ("volume", 15)
    assert {"큰술", "T"} <= set(tablespoon["spellings"])


def test_response_is_compressed_for_a_client_that_accepts_gzip(owner_client):
    response = owner_client.get(LEXICON_PATH, headers={"Accept-Encoding": "gzip, br"})

    assert response["Content-Encoding"] == "gzip"
    assert json.loads(gzip.decompress(response.content)) == owner_client.get(LEXICON_PATH).json()
