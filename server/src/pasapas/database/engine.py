from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from pasapas.encryption import configure_encryption
from pasapas.settings import Settings

POOL_SIZE = 5
CONNECT_TIMEOUT_SECONDS = 5

SessionFactory = async_sessionmaker[AsyncSession]


@asynccontextmanager
async def open_database(settings: Settings, *, autocommit: bool = False) -> AsyncIterator[SessionFactory]:
    """Load the encryption keys and open a connection pool, which connects on first use."""
    configure_encryption(settings.encryption_keys)
    engine = create_async_engine(
        settings.database_url,
        pool_size=POOL_SIZE,
        max_overflow=0,
        isolation_level="AUTOCOMMIT" if autocommit else "READ COMMITTED",
        # Replaces the connections that a PostgreSQL restart closed.
        pool_pre_ping=True,
        # Errors would otherwise write bound values to the log.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()
