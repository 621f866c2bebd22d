import pytest

from tests.factories import UserFactory
from tests.feed.posts import publish_entry


@pytest.fixture
def entry(user):
    return publish_entry(user=user, note="reported note")


@pytest.fixture
def moderator(db):
    return UserFactory(is_staff=True)


@pytest.fixture
def staff_client(client, moderator):
    client.force_login(moderator)
    return client
