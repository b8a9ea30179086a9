"""Sends through fastapi-mail to a local SMTP server."""

import asyncio

import pytest

from pasapas.jobs.queue import Job
from tests.support.api_calls import post_deletion
from tests.support.servers import SmtpServer
from tests.support.user_data import list_non_empty_tables


@pytest.fixture
def smtp_server():
    return SmtpServer()


@pytest.fixture
def mailer(smtp_server):
    return smtp_server.create_mailer()


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("en", "Your Pas à Pas account has been deleted"), ("fr", "Votre compte Pas à Pas a été supprimé")],
)
async def test_confirmation_is_in_the_language_of_the_user(client, run_job, smtp_server, language, expected_subject):
    await client.patch("/me", json={"language": language})
    await post_deletion(client)

    with smtp_server.accept_connections():
        await run_job(Job.SEND_QUEUED_MAIL)

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == ("maya@example.org", expected_subject)
    assert "Pas à Pas" in message.get_body().get_content()


async def test_concurrent_runs_send_one_mail(client, run_job, smtp_server):
    await post_deletion(client)

    with smtp_server.accept_connections():
        await asyncio.gather(run_job(Job.SEND_QUEUED_MAIL), run_job(Job.SEND_QUEUED_MAIL))

    assert len(smtp_server.messages) == 1


async def test_mail_is_sent_after_an_smtp_outage(client, run_job, smtp_server):
    await post_deletion(client)
    await run_job(Job.SEND_QUEUED_MAIL)
    await run_job(Job.PURGE_DELETED_USERS)

    with smtp_server.accept_connections():
        await run_job(Job.SEND_QUEUED_MAIL)

    assert len(smtp_server.messages) == 1


async def test_rejection_is_logged_without_the_address(client, run_job, smtp_server, caplog):
    smtp_server.reply = "452 mailbox maya@example.org is full"
    await post_deletion(client)

    with smtp_server.accept_connections():
        await run_job(Job.SEND_QUEUED_MAIL)

    assert "stays queued" in caplog.text
    assert "maya" not in caplog.text


async def test_unusable_address_does_not_block_other_mail(client, sign_in, run_job, smtp_server):
    await post_deletion(await sign_in("noor..@example.org"))
    await post_deletion(client)

    with smtp_server.accept_connections():
        await run_job(Job.SEND_QUEUED_MAIL)

    assert smtp_server.messages[-1]["To"] == "maya@example.org"


async def test_undeliverable_mail_is_dropped_after_7_days(client, run_job, clock, database_engine):
    await post_deletion(client)
    clock.advance_time(days=7)

    await run_job(Job.SEND_QUEUED_MAIL)

    assert "queued_mails" not in list_non_empty_tables(database_engine)


async def test_unverified_address_gets_no_mail(sign_in, run_job, smtp_server):
    await post_deletion(await sign_in("unverified@example.org"))

    with smtp_server.accept_connections():
        await run_job(Job.SEND_QUEUED_MAIL)

    assert smtp_server.messages == []
