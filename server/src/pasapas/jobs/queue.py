import logging
from enum import StrEnum

from celery import Celery
from celery.exceptions import OperationalError

from pasapas.settings import Settings

logger = logging.getLogger(__name__)

BROKER_TIMEOUT_SECONDS = 1


class Job(StrEnum):
    """A job takes no arguments: it finds its work in the database, so it is safe to lose or to repeat."""

    SEND_QUEUED_MAIL = "send_queued_mail"
    PURGE_DELETED_USERS = "purge_deleted_users"
    BUILD_PENDING_ARCHIVES = "build_pending_archives"
    DELETE_EXPIRED_ARCHIVES = "delete_expired_archives"
    DELETE_UNLINKED_ATTACHMENTS = "delete_unlinked_attachments"
    DELETE_EXPIRED_SESSIONS = "delete_expired_sessions"


def create_celery(settings: Settings) -> Celery:
    celery = Celery("pasapas", broker=settings.redis_url, set_as_current=False)
    celery.conf.broker_transport_options = {
        "global_keyprefix": settings.redis_key_prefix,
        # Without these, publishing blocks for as long as Redis is silent.
        "max_retries": 0,
        "socket_timeout": BROKER_TIMEOUT_SECONDS,
        "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
    }
    return celery


def enqueue_job(celery: Celery, job: Job) -> None:
    """Ask a worker to run `job`. This blocks, so a route passes it to `BackgroundTasks`."""
    try:
        celery.send_task(job.value, retry=False)
    except OperationalError as error:
        logger.warning("job %s waits for its next scheduled run: %s", job, error)
