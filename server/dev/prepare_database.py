"""Checks PostgreSQL and Redis, then creates and migrates the development database."""

import sys
from typing import NoReturn

import psycopg
from redis import Redis, RedisError
from sqlalchemy.exc import ArgumentError

from dev.database import create_database, migrate_database
from dev.settings import DevSettings
from pasapas.events.bus import REDIS_TIMEOUT_SECONDS


def _exit_with_error(service_name: str, variable_name: str, error: Exception) -> NoReturn:
    reason = str(error).partition("\n")[0]
    sys.exit(f"Cannot use {service_name}. Start it, or set {variable_name} to its address. ({reason})")


def prepare_database(settings: DevSettings) -> None:
    try:
        create_database(settings.database_url)
    except (psycopg.Error, ArgumentError, ValueError) as error:
        _exit_with_error("PostgreSQL", "DATABASE_URL", error)
    try:
        with Redis.from_url(settings.redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except (RedisError, ValueError) as error:
        _exit_with_error("Redis", "REDIS_URL", error)
    migrate_database(settings.database_url)


if __name__ == "__main__":
    prepare_database(DevSettings())
