from datetime import UTC, datetime
from uuid import uuid4, uuid5

import pytest

from tests.clients import create_client

BRAND_PREFS_URL = "/sync/brand-prefs"
CART_HANDOFFS_URL = "/sync/cart-handoffs"


def create_timestamp(day):
    return datetime(2025, 1, day, tzinfo=UTC).isoformat().replace("+00:00", "Z")


def build_brand_pref(user, **overrides):
    return {
        "id": str(uuid5(user.id, "egg")),
        "ingredientKey": "egg",
        "ingredientName": "달걀",
        "brand": "풀무원",
        "productName": "동물복지 목초란",
        "packageSize": "10개",
        "updatedAt": create_timestamp(1),
        **overrides,
    }


def build_cart_handoff(**overrides):
    return {
        "id": str(uuid4()),
        "retailer": "kurly",
        "items": ["풀무원 동물복지 목초란 10개", "대파"],
        "createdAt": create_timestamp(1),
        "updatedAt": create_timestamp(1),
        **overrides,
    }


def push_changes(client, url, records=(), deletions=()):
    return client.put(url, {"records": list(records), "deletions": list(deletions)}).json()


def pull_records(client, url):
    return client.get(url).json()["records"]


def list_rejection_codes(result):
    return [rejection["code"] for rejection in result["rejections"]]


def test_brand_pref_reaches_another_device(user, owner_client):
    push_changes(owner_client, BRAND_PREFS_URL, [build_brand_pref(user)])

    assert pull_records(create_client(user), BRAND_PREFS_URL) == [build_brand_pref(user)]


def test_brand_pref_needs_no_product(user, owner_client):
    brand_pref = build_brand_pref(user, productName="", packageSize="")

    assert push_changes(owner_client, BRAND_PREFS_URL, [brand_pref])["records"] == [brand_pref]


def test_two_devices_converge_on_the_newer_brand_pref(user, owner_client):
    newer_pref = build_brand_pref(user, ingredientName="계란", brand="CJ", updatedAt=create_timestamp(2))

    push_changes(owner_client, BRAND_PREFS_URL, [newer_pref])
    push_changes(create_client(user), BRAND_PREFS_URL, [build_brand_pref(user)])

    assert pull_records(owner_client, BRAND_PREFS_URL) == [newer_pref]


def test_cleared_brand_pref_is_gone(user, owner_client):
    brand_pref = build_brand_pref(user)
    push_changes(owner_client, BRAND_PREFS_URL, [brand_pref])

    push_changes(owner_client, BRAND_PREFS_URL, deletions=[{"id": brand_pref["id"], "deletedAt": create_timestamp(2)}])

    assert pull_records(owner_client, BRAND_PREFS_URL) == []


def test_cleared_brand_pref_can_be_set_again(user, owner_client):
    brand_pref = build_brand_pref(user, updatedAt=create_timestamp(3))
    push_changes(owner_client, BRAND_PREFS_URL, [build_brand_pref(user)])
    push_changes(owner_client, BRAND_PREFS_URL, deletions=[{"id": brand_pref["id"], "deletedAt": create_timestamp(2)}])

    push_changes(owner_client, BRAND_PREFS_URL, [brand_pref])

    assert pull_records(owner_client, BRAND_PREFS_URL) == [brand_pref]


@pytest.mark.parametrize("overrides", [{"ingredientKey": "milk"}, {"brand": ""}, {"brand": "가" * 61}])
def test_invalid_brand_pref_is_rejected(user, owner_client, overrides):
    result = push_changes(owner_client, BRAND_PREFS_URL, [build_brand_pref(user, **overrides)])

    assert list_rejection_codes(result) == ["invalid_input"]


def test_other_user_cannot_change_a_brand_pref(user, owner_client, other_client):
    push_changes(owner_client, BRAND_PREFS_URL, [build_brand_pref(user)])

    result = push_changes(other_client, BRAND_PREFS_URL, [build_brand_pref(user, updatedAt=create_timestamp(2))])

    assert list_rejection_codes(result) == ["invalid_input"]


def test_replayed_cart_handoff_is_logged_once(owner_client):
    cart_handoff = build_cart_handoff()

    push_changes(owner_client, CART_HANDOFFS_URL, [cart_handoff])
    push_changes(owner_client, CART_HANDOFFS_URL, [cart_handoff])

    assert pull_records(owner_client, CART_HANDOFFS_URL) == [cart_handoff]


@pytest.mark.parametrize("overrides", [{"retailer": "unknown"}, {"items": "대파"}, {"items": ["대파"] * 501}])
def test_invalid_cart_handoff_is_rejected(owner_client, overrides):
    result = push_changes(owner_client, CART_HANDOFFS_URL, [build_cart_handoff(**overrides)])

    assert list_rejection_codes(result) == ["invalid_input"]


@pytest.mark.parametrize("url", [BRAND_PREFS_URL, CART_HANDOFFS_URL])
def test_other_user_pulls_nothing(user, owner_client, other_client, url):
    push_changes(owner_client, BRAND_PREFS_URL, [build_brand_pref(user)])
    push_changes(owner_client, CART_HANDOFFS_URL, [build_cart_handoff()])

    assert pull_records(other_client, url) == []


@pytest.mark.parametrize("url", [BRAND_PREFS_URL, CART_HANDOFFS_URL])
def test_anonymous_pull_is_refused(anonymous_client, url):
    assert anonymous_client.get(url).status_code == 401
