import pytest
from django.core.cache import cache
from hypothesis import settings as hypothesis_settings

from tests.clients import JsonClient, create_client
from tests.factories import UserFactory

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def isolate_stores(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "media")
    cache.delete_pattern("*", itersize=10_000)


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def other_user(db):
    return UserFactory()


@pytest.fixture
def anonymous_client(db):
    return JsonClient()


@pytest.fixture
def owner_client(user):
    return create_client(user)


@pytest.fixture
def other_client(other_user):
    return create_client(other_user)
