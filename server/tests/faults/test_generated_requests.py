"""Schemathesis sends valid and invalid requests to every operation of openapi.yaml."""

import pytest
import schemathesis
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.wsgi import application
from sokuri.accounts.sessions import start_session
from sokuri.imports.models import ImportJob, ImportStatus
from tests.factories import DiaryEntryFactory, RecipeFactory
from tests.media.images import create_media_file

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
CONFIG = schemathesis.Config.from_dict({"seed": 0, "generation": {"mode": "all", "deterministic": True}})

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=CONFIG)


@pytest.fixture(autouse=True)
def keep_test_transaction():
    """The WSGI handler would close the connection after each request. Django's test client does the same as this."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def stored_id_by_parameter(user, other_user):
    """An id for each path parameter that reaches a stored row. A generated id only reaches the 404."""
    photo = create_media_file(user)
    recipe = RecipeFactory(user=user, thumbnail=photo)
    entry = DiaryEntryFactory(user=other_user, recipe=RecipeFactory(user=other_user), is_public=True)
    job = ImportJob.objects.create(user=user, platform="text", text="두부 1모", status=ImportStatus.FAILED)
    DiaryEntryFactory(user=user, recipe=recipe, photo=photo, is_public=True)
    return {"author_id": other_user.id, "entry_id": entry.id, "id": job.id, "key": photo.key, "recipe_id": recipe.id}


@schema.parametrize()
@hypothesis_settings(max_examples=10, suppress_health_check=list(HealthCheck))
def test_response_matches_the_schema_and_is_no_server_error(case, user, stored_id_by_parameter, settings):
    settings.RATELIMIT_ENABLE = False
    settings.ALLOWED_HOSTS = ["localhost"]
    # Some operations revoke the session. The WSGI transport does not decompress.
    headers = {"Authorization": f"Bearer {start_session(user)}", "Accept-Encoding": "identity"}

    case.call_and_validate(app=application, headers=headers, checks=CHECKS)
    if case.path_parameters:
        case.path_parameters = {name: str(stored_id_by_parameter[name]) for name in case.path_parameters}
        case.call_and_validate(app=application, headers=headers, checks=CHECKS)
