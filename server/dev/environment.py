"""Loads the repository's `.env` file, then fills each unset variable with its localhost default."""

import os
from pathlib import Path

import environ

DEFAULT_VARIABLES = {
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres://localhost:5432/sokuri",
    "REDIS_URL": "redis://localhost:6379/0",
    "SECRET_KEY": "development-only-secret-key-never-used-in-production",
}


def load_development_environment() -> None:
    environ.Env.read_env(Path(__file__).resolve().parents[2] / ".env")
    for name, value in DEFAULT_VARIABLES.items():
        os.environ.setdefault(name, value)
