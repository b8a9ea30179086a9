from contextlib import AsyncExitStack

from sqlalchemy import text

from pasapas.database.engine import POOL_SIZE
from pasapas.jobs.queue import Job
from tests.support.api_calls import create_case, get_case, post_deletion, read_error
from tests.support.redis_proxy import RedisProxy
from tests.support.servers import LOOPBACK_ADDRESS, create_client, find_unused_port
from tests.support.user_data import PERSONAL_TEXT, create_user_data, list_non_empty_tables


async def test_writes_succeed_while_redis_is_down(start_app, sign_in, settings, assistant_model):
    client = await sign_in(app=await start_app(redis_url=RedisProxy(settings.redis_url).url))

    record_ids = await create_user_data(client, assistant_model)

    assert (await get_case(client, {"id": record_ids["case_id"]}))["title"] == PERSONAL_TEXT


async def test_sweep_completes_a_deletion_requested_while_redis_was_down(
    start_app, sign_in, settings, run_job, mailer, database_engine
):
    client = await sign_in(app=await start_app(redis_url=RedisProxy(settings.redis_url).url))
    response = await post_deletion(client)

    for job in Job:
        await run_job(job)

    assert response.status_code == 202
    assert len(mailer.sent_mails) == 1
    assert list_non_empty_tables(database_engine) == []


async def test_first_request_after_postgresql_closed_its_connections_succeeds(client, database_engine):
    case = await create_case(client, title="Before the restart")
    await get_case(client, case)
    with database_engine.connect() as connection:
        other_backends = "pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()"
        connection.execute(text(f"SELECT pg_terminate_backend(pid, 5000) FROM {other_backends}"))

    assert (await get_case(client, case))["title"] == "Before the restart"


async def test_read_succeeds_while_writes_hold_all_their_connections(app, client):
    case = await create_case(client, title="Mine")

    async with AsyncExitStack() as cleanup:
        for _ in range(POOL_SIZE):
            session = await cleanup.enter_async_context(app.state.resources.session_factory())
            await session.connection()

        assert (await get_case(client, case))["title"] == "Mine"


async def test_unreachable_postgresql_gives_a_retryable_error(start_app):
    app = await start_app(database_url=f"postgresql://{LOOPBACK_ADDRESS}:{find_unused_port()}/pasapas")

    response = await create_client(app).post("/auth/google", json={"idToken": "maya@example.org"})

    assert read_error(response) == (503, "service_unavailable")
