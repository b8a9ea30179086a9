import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import cache

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from pasapas.api import create_api
from pasapas.catalog.router import serialize_catalog
from pasapas.catalog.search.startup import build_search_indexes
from pasapas.database.engine import open_database
from pasapas.dependencies import Resources
from pasapas.error_handlers import register_error_handlers
from pasapas.events.bus import open_event_bus
from pasapas.file_storage import FileStorage
from pasapas.forms.common_labels import load_common_labels
from pasapas.forms.templates import load_form_templates
from pasapas.jobs.queue import create_celery
from pasapas.language import Language
from pasapas.privacy_headers import PrivacyHeadersMiddleware
from pasapas.services import Services
from pasapas.settings import Settings

# A 10 MB photo with its multipart framing, or five pages of recognised text.
MAX_BODY_BYTES = 12 * 1024 * 1024
# Messages are CPU-bound: a second one adds little throughput, and doubles the time of reads during a burst.
MAX_CONCURRENT_MESSAGE_TRANSACTIONS = 1


@cache
def _load_static_data() -> None:
    """An invalid catalog stops the start-up, and no request waits for it to load."""
    for language in Language:
        serialize_catalog(language)
    build_search_indexes()
    load_form_templates()
    load_common_labels()
    # Otherwise each full garbage collection walks this data and every module, and stalls all requests.
    gc.freeze()


def create_app(settings: Settings, services: Services) -> FastAPI:
    @asynccontextmanager
    async def open_resources(app: FastAPI) -> AsyncIterator[None]:
        _load_static_data()
        async with (
            open_database(settings) as session_factory,
            open_database(settings, autocommit=True) as read_session_factory,
            open_event_bus(settings) as event_bus,
            event_bus.open_subscription(),
        ):
            with create_celery(settings) as celery:
                app.state.resources = Resources(
                    settings=settings,
                    services=services,
                    session_factory=session_factory,
                    read_session_factory=read_session_factory,
                    storage=FileStorage(settings.storage_directory),
                    event_bus=event_bus,
                    celery=celery,
                    message_semaphore=asyncio.Semaphore(MAX_CONCURRENT_MESSAGE_TRANSACTIONS),
                )
                yield

    app = create_api(lifespan=open_resources)
    register_error_handlers(app)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(PrivacyHeadersMiddleware)
    return app
