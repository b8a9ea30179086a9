from pydantic import SecretStr

from pasapas.jobs.queue import Job
from tests.support.api_calls import get_json, put_entry, read_body, read_error, save_entry
from tests.support.user_data import list_non_empty_tables


async def test_second_sign_in_finds_the_same_user(client, sign_in):
    second_device = await sign_in()

    assert await get_json(second_device, "/me") == await get_json(client, "/me")


async def test_language_applies_to_a_new_user_only(anonymous_client):
    await anonymous_client.post("/auth/google", json={"idToken": "maya@example.org", "language": "fr"})

    response = await anonymous_client.post("/auth/google", json={"idToken": "maya@example.org", "language": "en"})

    assert read_body(response)["user"]["language"] == "fr"


async def test_sign_in_updates_the_email_address(client, sign_in):
    await sign_in("maya@example.net")

    assert (await get_json(client, "/me"))["email"] == "maya@example.net"


async def test_sign_out_revokes_only_its_own_session(client, sign_in):
    second_device = await sign_in()

    await client.delete("/auth/session")

    assert read_error(await client.get("/me")) == (401, "session_expired")
    assert (await second_device.get("/me")).status_code == 200


async def test_session_expires_after_30_days(client, clock):
    clock.advance_time(days=30)

    assert read_error(await client.get("/me")) == (401, "session_expired")


async def test_edit_refused_by_an_expired_session_applies_after_the_next_sign_in(client, sign_in, clock):
    clock.advance_time(days=31)
    await put_entry(client, "address.city", "Paris")

    entry = await save_entry(await sign_in(), "address.city", "Paris")

    assert (entry["value"], entry["updatedAt"]) == ("Paris", "2027-01-09T12:00:00Z")


async def test_token_signed_with_another_secret_is_refused(anonymous_client, start_app, sign_in):
    foreign_client = await sign_in(app=await start_app(session_secret=SecretStr("x" * 32)))

    response = await anonymous_client.get("/me", headers=foreign_client.headers)

    assert read_error(response) == (401, "session_expired")


async def test_sweep_keeps_a_valid_session(client, run_job, clock):
    clock.advance_time(days=29)

    await run_job(Job.DELETE_EXPIRED_SESSIONS)

    assert (await client.get("/me")).status_code == 200


async def test_sweep_deletes_an_expired_session(sign_in, run_job, clock, database_engine):
    await sign_in()
    clock.advance_time(days=30)

    await run_job(Job.DELETE_EXPIRED_SESSIONS)

    assert list_non_empty_tables(database_engine) == ["users"]
