import asyncio

import pytest

from pasapas.database.schema import metadata
from pasapas.jobs.queue import Job
from tests.support.api_calls import create_case, get_json, post_deletion, read_error
from tests.support.user_data import create_user_data, dump_raw_rows, list_non_empty_tables, list_stored_files


@pytest.mark.parametrize("body", [{}, {"confirmation": "delete"}])
async def test_deletion_needs_the_confirmation(client, body):
    assert read_error(await client.post("/me/deletion", json=body)) == (422, "invalid_request")


async def test_every_device_is_signed_out_at_once(client, sign_in):
    second_device = await sign_in()

    await post_deletion(client)

    assert read_error(await client.get("/cases")) == (401, "account_deleted")
    assert read_error(await second_device.get("/cases")) == (401, "account_deleted")


async def test_device_that_returns_long_after_the_purge_learns_of_the_deletion(client, sign_in, run_job, clock):
    await post_deletion(await sign_in())
    await run_job(Job.PURGE_DELETED_USERS)
    clock.advance_time(days=90)

    assert read_error(await client.get("/cases")) == (401, "account_deleted")


async def test_signing_in_again_gives_an_empty_account_that_survives_the_purge(client, sign_in, run_job):
    await create_case(client)
    await post_deletion(client)

    new_client = await sign_in()
    await run_job(Job.PURGE_DELETED_USERS)

    assert (await get_json(new_client, "/cases"))["items"] == []


async def test_purge_leaves_no_row_and_no_file(client, assistant_model, run_job, database_engine, settings):
    await create_user_data(client, assistant_model)
    await run_job(Job.BUILD_PENDING_ARCHIVES)
    empty_tables = metadata.tables.keys() - list_non_empty_tables(database_engine)
    assert empty_tables == {"queued_mails"}, "create_user_data must fill every other table"
    await post_deletion(client)

    await run_job(Job.SEND_QUEUED_MAIL)
    await run_job(Job.PURGE_DELETED_USERS)

    assert list_non_empty_tables(database_engine) == []
    assert list_stored_files(settings) == []


async def test_repeated_purge_keeps_other_users(client, sign_in, assistant_model, run_job, database_engine, settings):
    await create_user_data(client, assistant_model)
    expected_data = (dump_raw_rows(database_engine), list_stored_files(settings))
    deleted_client = await sign_in("unverified@example.org")
    await create_user_data(deleted_client, assistant_model)
    await post_deletion(deleted_client)

    await asyncio.gather(run_job(Job.PURGE_DELETED_USERS), run_job(Job.PURGE_DELETED_USERS))

    assert (dump_raw_rows(database_engine), list_stored_files(settings)) == expected_data


async def test_smtp_outage_does_not_delay_the_purge(client, run_job, mailer, database_engine):
    mailer.is_available = False
    await post_deletion(client)

    await run_job(Job.SEND_QUEUED_MAIL)
    await run_job(Job.PURGE_DELETED_USERS)

    assert list_non_empty_tables(database_engine) == ["queued_mails"]
