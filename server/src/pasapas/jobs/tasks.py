import asyncio
from typing import assert_never

from celery import Celery

from pasapas.attachments.sweep import delete_unlinked_attachments
from pasapas.auth.service import delete_expired_sessions
from pasapas.database.engine import open_database
from pasapas.events.bus import open_event_bus
from pasapas.exports.archive_jobs import build_pending_archives, delete_expired_archives
from pasapas.file_storage import FileStorage
from pasapas.jobs.queue import Job, create_celery
from pasapas.mail.service import send_queued_mail
from pasapas.services import Services
from pasapas.settings import Settings
from pasapas.users.deletion import purge_deleted_users


async def run_job(job: Job, settings: Settings, services: Services) -> None:
    now = services.get_current_time()
    storage = FileStorage(settings.storage_directory)
    async with open_database(settings) as session_factory, session_factory() as session:
        match job:
            case Job.SEND_QUEUED_MAIL:
                await send_queued_mail(session, services.mailer, now)
            case Job.PURGE_DELETED_USERS:
                await purge_deleted_users(session, storage)
            case Job.BUILD_PENDING_ARCHIVES:
                async with open_event_bus(settings) as event_bus:
                    await build_pending_archives(session, storage, event_bus, now)
            case Job.DELETE_EXPIRED_ARCHIVES:
                await delete_expired_archives(session, storage, now)
            case Job.DELETE_UNLINKED_ATTACHMENTS:
                await delete_unlinked_attachments(session, storage, now)
            case Job.DELETE_EXPIRED_SESSIONS:
                await delete_expired_sessions(session, now)
            case _:
                assert_never(job)


def create_worker(settings: Settings, services: Services) -> Celery:
    """Return a Celery application with one task per `Job`."""
    celery = create_celery(settings)
    # By default a worker exits after 100 failed connections to Redis.
    celery.conf.broker_connection_max_retries = None

    def register_task(job: Job) -> None:
        @celery.task(name=job.value, shared=False)
        def run_task() -> None:
            asyncio.run(run_job(job, settings, services))

    for job in Job:
        register_task(job)
    return celery
