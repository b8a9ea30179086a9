"""Fixtures of the API tests. None is automatic, so a pure test touches neither PostgreSQL nor Redis."""

from contextlib import AsyncExitStack
from functools import partial

import pytest
from sqlalchemy import create_engine

from dev.temporary_environment import create_temporary_environment, delete_redis_keys
from pasapas.app import create_app
from pasapas.database.schema import metadata
from pasapas.jobs import tasks
from pasapas.services import Services
from tests.fakes.assistant_model import FakeAssistantModel
from tests.fakes.clock import FakeClock
from tests.fakes.mailer import FakeMailer
from tests.fakes.model_gate import ModelGate
from tests.fakes.token_verifier import FakeTokenVerifier
from tests.support.servers import create_client


@pytest.fixture(scope="session")
def environment_settings():
    with create_temporary_environment() as settings:
        yield settings


@pytest.fixture(scope="session")
def database_engine(environment_settings):
    engine = create_engine(environment_settings.database_url, pool_pre_ping=True)
    yield engine
    engine.dispose()


@pytest.fixture
def settings(environment_settings, database_engine, tmp_path):
    """Settings whose tables, job queue and storage directory are empty."""
    with database_engine.begin() as connection:
        for table in metadata.sorted_tables:
            connection.execute(table.delete())
    delete_redis_keys(environment_settings)
    return environment_settings.model_copy(update={"storage_directory": tmp_path})


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def assistant_model():
    return FakeAssistantModel()


@pytest.fixture
def model_gate(assistant_model):
    return ModelGate(assistant_model)


@pytest.fixture
def services(model_gate, mailer, clock):
    return Services(FakeTokenVerifier(), model_gate, mailer, clock.get_current_time)


@pytest.fixture
def run_job(settings, services):
    return partial(tasks.run_job, settings=settings, services=services)


@pytest.fixture
async def start_app(settings, services):
    """Return a function that starts one more API process on the same data, with some settings changed."""
    async with AsyncExitStack() as cleanup:

        async def start_app(**changed_settings):
            app = create_app(settings.model_copy(update=changed_settings), services)
            await cleanup.enter_async_context(app.router.lifespan_context(app))
            return app

        yield start_app


@pytest.fixture
async def app(start_app):
    return await start_app()


@pytest.fixture
def anonymous_client(app):
    return create_client(app)


@pytest.fixture
def sign_in(app):
    """Return a function that signs in on a new device, and returns that device's client."""

    async def sign_in(email="maya@example.org", app=app):
        client = create_client(app)
        response = await client.post("/auth/google", json={"idToken": email})
        client.headers["Authorization"] = f"Bearer {response.json()['sessionToken']}"
        return client

    return sign_in


@pytest.fixture
async def client(sign_in):
    return await sign_in()


@pytest.fixture
async def other_user_client(sign_in):
    return await sign_in("noor@example.org")
