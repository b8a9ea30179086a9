"""Runs jobs through Redis and a real Celery worker."""

from queue import Queue
from threading import Thread

import pytest
from celery.contrib.testing.worker import start_worker
from celery.signals import task_postrun

from dev.temporary_environment import delete_redis_keys
from pasapas.jobs.queue import Job
from pasapas.jobs.schedule import create_scheduler
from pasapas.jobs.tasks import create_worker
from tests.support.api_calls import create_archive, create_attachment, get_json, post_deletion
from tests.support.user_data import list_non_empty_tables, list_stored_files

JOB_TIMEOUT_SECONDS = 60


@pytest.fixture
def run_worker(settings, services):
    def run_worker(job_count):
        """Run a worker until `job_count` jobs have ended, and return their states."""
        states = Queue()

        @task_postrun.connect
        def record_state(state, **_arguments):
            states.put(state)

        with start_worker(create_worker(settings, services), perform_ping_check=False, loglevel="warning"):
            return [states.get(timeout=JOB_TIMEOUT_SECONDS) for _ in range(job_count)]

    return run_worker


async def test_worker_builds_a_requested_archive(client, run_worker):
    archive = await create_archive(client)

    run_worker(job_count=1)

    assert (await get_json(client, f"/archives/{archive['id']}"))["status"] == "ready"


async def test_worker_completes_a_requested_deletion(client, run_worker, mailer, database_engine, settings):
    await create_attachment(client)
    await post_deletion(client)

    run_worker(job_count=2)

    assert [mail.recipient for mail in mailer.sent_mails] == ["maya@example.org"]
    assert (list_non_empty_tables(database_engine), list_stored_files(settings)) == ([], [])


async def test_scheduler_recovers_lost_jobs_at_start_up(client, run_worker, database_engine, settings):
    await post_deletion(client)
    delete_redis_keys(settings)
    scheduler = create_scheduler(settings)

    Thread(target=scheduler.start, daemon=True).start()
    states = run_worker(job_count=len(Job))
    scheduler.shutdown()

    assert set(states) == {"SUCCESS"}
    assert list_non_empty_tables(database_engine) == []
