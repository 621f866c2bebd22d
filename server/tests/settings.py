"""Test settings: real PostgreSQL and Redis, and no outbound network."""

from uuid import uuid4

from dev.environment import load_development_environment

load_development_environment()

from config.settings.base import *  # noqa: E402, F403
from config.settings.base import CACHES, INSTALLED_APPS  # noqa: E402

INSTALLED_APPS.append("dev")

# Key prefixes separate a test run from a development server on the same Redis database.
CACHES["default"]["KEY_PREFIX"] = f"test-{uuid4().hex}"
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": CACHES["default"]["KEY_PREFIX"] + ":"}

OUTBOUND_TRANSPORT = "tests.imports.transport.FixtureTransport"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
