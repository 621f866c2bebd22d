import os
import subprocess
import sys

import pytest
from django.conf import settings

PRODUCTION_VARIABLES = {
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres://localhost/sokuri",
    "DEFAULT_FROM_EMAIL": "hello@example.com",
    "EMAIL_URL": "smtp://localhost:25",
    "REDIS_URL": "redis://localhost:6379/0",
    "SECRET_KEY": "0123456789abcdef" * 4,
}


def run_python(arguments, variables):
    environment = {"PATH": os.environ["PATH"], "DJANGO_SETTINGS_MODULE": "config.settings.production", **variables}
    return subprocess.run(
        [sys.executable, *arguments], cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )


@pytest.mark.parametrize("missing_name", PRODUCTION_VARIABLES)
def test_settings_refuse_to_load_without_a_variable(missing_name):
    variables = {name: value for name, value in PRODUCTION_VARIABLES.items() if name != missing_name}

    result = run_python(["-c", "import config.settings.production"], variables)

    assert f"Set the {missing_name} environment variable" in result.stderr


def test_deployment_check_has_no_security_warning():
    result = run_python(
        ["manage.py", "check", "--deploy", "--tag=security", "--fail-level=WARNING"], PRODUCTION_VARIABLES
    )

    assert result.returncode == 0, result.stderr
