from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from redis import Redis
from sqlalchemy import make_url

from dev.database import create_database, drop_database, migrate_database
from dev.settings import DevSettings
from pasapas.settings import Settings


@contextmanager
def create_temporary_environment() -> Iterator[DevSettings]:
    """Yield settings with a migrated database, a storage directory and a Redis key prefix, and remove all three."""
    name = f"pasapas_test_{uuid4().hex}"
    database_url = make_url(DevSettings().database_url).set(database=name).render_as_string(hide_password=False)
    with TemporaryDirectory(prefix=name) as storage_directory, ExitStack() as cleanup:
        settings = DevSettings(
            database_url=database_url, redis_key_prefix=f"{name}:", storage_directory=Path(storage_directory)
        )
        cleanup.callback(delete_redis_keys, settings)
        create_database(database_url)
        cleanup.callback(drop_database, database_url)
        migrate_database(database_url)
        yield settings


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*"):
            redis.delete(key)
