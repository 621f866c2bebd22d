from uuid import uuid4, uuid5

import pytest

from tests.factories import RecipeFactory

SLOTS_URL = "/sync/plan-slots"
EARLIER_TIME = "2020-01-01T00:00:00Z"
LATER_TIME = "2020-01-02T00:00:00Z"


@pytest.fixture
def recipe(user):
    return RecipeFactory(user=user, updated_at=EARLIER_TIME)


def build_slot(recipe, date="2027-03-01", meal="dinner", **overrides):
    return {
        "id": str(uuid5(recipe.user_id, f"{date}/{meal}")),
        "date": date,
        "meal": meal,
        "recipeId": str(recipe.id),
        "remind": False,
        "updatedAt": EARLIER_TIME,
        **overrides,
    }


def push_slot(client, slot):
    """Return the rejection codes."""
    response = client.put(SLOTS_URL, {"records": [slot], "deletions": []})
    return [rejection["code"] for rejection in response.json()["rejections"]]


def pull_slots(client):
    return client.get(SLOTS_URL).json()["records"]


def delete_recipe(client, recipe):
    client.put("/sync/recipes", {"records": [], "deletions": [{"id": str(recipe.id), "deletedAt": LATER_TIME}]})


@pytest.mark.parametrize("time_zone", ["UTC", "Asia/Seoul", "America/Los_Angeles"])
def test_date_is_independent_of_time_zones(owner_client, recipe, settings, time_zone):
    settings.TIME_ZONE = time_zone

    push_slot(owner_client, build_slot(recipe, date="2027-03-01", updatedAt="2020-03-01T00:30:00+09:00"))

    assert [slot["date"] for slot in pull_slots(owner_client)] == ["2027-03-01"]


@pytest.mark.parametrize("is_newer_first", [True, False])
def test_two_devices_filling_one_slot_keep_the_newer_recipe(owner_client, user, recipe, is_newer_first):
    older_slot = build_slot(recipe)
    newer_slot = build_slot(RecipeFactory(user=user), updatedAt=LATER_TIME)

    for slot in [newer_slot, older_slot] if is_newer_first else [older_slot, newer_slot]:
        push_slot(owner_client, slot)

    assert pull_slots(owner_client) == [newer_slot]


def test_cleared_slot_can_be_filled_again(owner_client, recipe):
    slot = build_slot(recipe)
    push_slot(owner_client, slot)
    owner_client.put(SLOTS_URL, {"records": [], "deletions": [{"id": slot["id"], "deletedAt": LATER_TIME}]})
    refilled_slot = {**slot, "updatedAt": "2020-01-03T00:00:00Z"}

    push_slot(owner_client, refilled_slot)

    assert pull_slots(owner_client) == [refilled_slot]


@pytest.mark.parametrize(
    "overrides", [{"id": str(uuid4())}, {"date": "2027-02-30"}, {"meal": "brunch"}], ids=["id", "date", "meal"]
)
def test_invalid_slot_is_rejected(owner_client, recipe, overrides):
    assert push_slot(owner_client, build_slot(recipe, **overrides)) == ["invalid_input"]


def test_deleting_a_recipe_clears_its_slots_on_other_devices(owner_client, recipe):
    slot = build_slot(recipe)
    push_slot(owner_client, slot)
    cursor = owner_client.get(SLOTS_URL).json()["cursor"]

    delete_recipe(owner_client, recipe)

    deletions = owner_client.get(SLOTS_URL, {"since": cursor}).json()["deletions"]
    assert [deletion["id"] for deletion in deletions] == [slot["id"]]


def test_slot_for_a_deleted_recipe_is_dropped_without_rejection(owner_client, recipe):
    delete_recipe(owner_client, recipe)

    assert push_slot(owner_client, build_slot(recipe)) == []
    assert pull_slots(owner_client) == []


def test_slot_cannot_refer_to_the_recipe_of_another_user(owner_client, recipe, other_user):
    slot = build_slot(recipe, recipeId=str(RecipeFactory(user=other_user).id))

    assert push_slot(owner_client, slot) == ["not_found"]


def test_slots_are_hidden_from_other_users(owner_client, other_client, recipe):
    push_slot(owner_client, build_slot(recipe))

    assert pull_slots(other_client) == []


def test_slots_require_authentication(anonymous_client):
    assert anonymous_client.get(SLOTS_URL).status_code == 401
