from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, create the database if it is missing, and migrate it."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="drop the database and flush Redis first")

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        prepare_database(should_reset=reset)
        prepare_redis(should_reset=reset)
        call_command("migrate", verbosity=0, skip_checks=True)


def prepare_database(*, should_reset: bool) -> None:
    parameters = connection.get_connection_params()
    database_name = parameters["dbname"]
    try:
        maintenance = psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        raise CommandError(f"PostgreSQL is unreachable; check DATABASE_URL: {str(error).splitlines()[0]}") from None
    with maintenance:
        if should_reset:
            maintenance.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(sql.Identifier(database_name)))
        if not maintenance.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def prepare_redis(*, should_reset: bool) -> None:
    client = redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=5)
    try:
        client.ping()
    except redis.RedisError as error:
        raise CommandError(f"Redis is unreachable; check REDIS_URL: {error}") from None
    if should_reset:
        client.flushdb()
