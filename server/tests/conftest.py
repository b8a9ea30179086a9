"""Fixtures of the API tests. None is automatic, so a pure test touches neither PostgreSQL nor Redis."""

from contextlib import AsyncExitStack
from dataclasses import replace
from functools import partial

import hypothesis
import pytest
from sqlalchemy import create_engine

from dev.temporary_environment import create_temporary_environment, delete_redis_keys
from pasapas.app import create_app
from pasapas.database.schema import metadata
from pasapas.encryption import configure_encryption
from pasapas.file_storage import FileStorage
from pasapas.jobs import tasks
from pasapas.services import Services
from tests.fakes.assistant_model import FakeAssistantModel
from tests.fakes.clock import FakeClock
from tests.fakes.mailer import FakeMailer
from tests.fakes.model_gate import ModelGate
from tests.fakes.token_verifier import FakeTokenVerifier
from tests.support.operations import create_path_parameters
from tests.support.servers import create_client
from tests.support.user_data import create_user_data

# Hypothesis's deadline and health checks measure time, so they fail on a loaded machine.
SEEDED = hypothesis.settings(derandomize=True, deadline=None, suppress_health_check=list(hypothesis.HealthCheck))
hypothesis.settings.register_profile("seeded", SEEDED)
hypothesis.settings.register_profile("thorough", SEEDED, max_examples=2000)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def environment_settings():
    with create_temporary_environment() as settings:
        yield settings


@pytest.fixture(scope="session")
def database_engine(environment_settings):
    engine = create_engine(environment_settings.database_url, pool_pre_ping=True)
    with engine.begin() as connection:
        # No commit waits for the disk.
        connection.exec_driver_sql(f"ALTER DATABASE {engine.url.database} SET synchronous_commit = off")
    yield engine
    engine.dispose()


@pytest.fixture
def settings(environment_settings, database_engine, tmp_path):
    """Settings whose tables, job queue and storage directory are empty."""
    with database_engine.begin() as connection:
        for table in metadata.sorted_tables:
            connection.execute(table.delete())
    delete_redis_keys(environment_settings)
    # The keys are process-wide, and an earlier test may have rotated them.
    configure_encryption(environment_settings.encryption_keys)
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


@pytest.fixture(scope="session")
async def shared_app(environment_settings):
    """Started once, so that its connections and compiled queries serve every test."""
    app = create_app(environment_settings, services=None)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def app(shared_app, settings, services):
    shared_app.state.resources = replace(
        shared_app.state.resources,
        settings=settings,
        services=services,
        storage=FileStorage(settings.storage_directory),
    )
    return shared_app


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


@pytest.fixture
async def record_ids(client, assistant_model):
    return await create_user_data(client, assistant_model)


@pytest.fixture
async def path_parameters(client, assistant_model, operation):
    """For a test that is parametrized by `operation`."""
    return await create_path_parameters(client, assistant_model, operation)
