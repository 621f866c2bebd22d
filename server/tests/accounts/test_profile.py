import pytest


def test_update_changes_only_the_own_profile(owner_client, other_client):
    owner_client.patch("/me", {"displayName": "하루한끼", "dinnerTime": "19:30"})

    assert owner_client.get("/me").json().items() >= {"displayName": "하루한끼", "dinnerTime": "19:30:00"}.items()
    assert other_client.get("/me").json()["displayName"] != "하루한끼"


def test_email_cannot_be_changed(owner_client, user):
    assert owner_client.patch("/me", {"email": "other@example.com"}).json()["email"] == user.email


@pytest.mark.parametrize(
    "changes", [{"displayName": " "}, {"displayName": "가" * 31}, {"preferredRetailer": "unknown"}]
)
def test_invalid_change_is_refused(owner_client, changes):
    assert owner_client.patch("/me", changes).json()["code"] == "invalid_input"
