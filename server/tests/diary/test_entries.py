import unicodedata

import pytest
from django.utils import timezone

from tests.diary.entries import build_entry, get_rejection_codes, pull_entry, push_entry
from tests.factories import DiaryEntryFactory, RecipeFactory
from tests.media.images import create_media_file


def test_entry_is_private_by_default(owner_client):
    push_entry(owner_client, build_entry())

    assert pull_entry(owner_client)["isPublic"] is False


@pytest.mark.parametrize("note", ["🍲" * 1000, unicodedata.normalize("NFD", "맛" * 1000)], ids=["emoji", "nfd"])
def test_accepts_a_note_of_1000_code_points(owner_client, note):
    push_entry(owner_client, build_entry(note=note))

    assert pull_entry(owner_client)["note"] == unicodedata.normalize("NFC", note)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("rating", 0),
        ("rating", 6),
        pytest.param("note", "🍲" * 1001, id="note"),
        ("dishName", " "),
        ("cookedOn", "2027-02-30"),
    ],
)
def test_rejects_an_invalid_field(owner_client, field_name, value):
    assert get_rejection_codes(push_entry(owner_client, build_entry(**{field_name: value}))) == ["invalid_input"]


def test_author_cannot_reveal_a_hidden_entry(owner_client, user):
    entry = DiaryEntryFactory(user=user, hidden=True)

    push_entry(owner_client, build_entry(id=str(entry.id), hidden=False, note="New", updatedAt=timezone.now()))

    assert pull_entry(owner_client).items() >= {"note": "New", "hidden": True}.items()


def test_entry_outlives_its_recipe(owner_client, user):
    recipe = RecipeFactory(user=user)
    DiaryEntryFactory(user=user, recipe=recipe, dish_name="된장찌개")

    owner_client.put("/sync/recipes", {"records": [], "deletions": [{"id": recipe.id, "deletedAt": timezone.now()}]})

    assert pull_entry(owner_client).items() >= {"dishName": "된장찌개", "recipeId": None}.items()


def test_photo_of_another_user_is_rejected_like_an_unknown_key(owner_client, other_user):
    entry = build_entry()

    result = push_entry(owner_client, {**entry, "photoKey": create_media_file(other_user).key})

    assert get_rejection_codes(result) == ["not_found"]
    assert result == push_entry(owner_client, {**entry, "photoKey": "0" * 32})


def test_recipe_of_another_user_is_rejected(owner_client, other_user):
    entry = build_entry(recipeId=RecipeFactory(user=other_user).id)

    assert get_rejection_codes(push_entry(owner_client, entry)) == ["not_found"]
