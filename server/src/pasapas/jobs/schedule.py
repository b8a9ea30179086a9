from contextlib import suppress
from datetime import UTC

from apscheduler.schedulers.blocking import BlockingScheduler

from pasapas.clock import get_system_time
from pasapas.jobs.queue import Job, create_celery, enqueue_job
from pasapas.settings import Settings

SWEEP_INTERVAL_MINUTES = 5


def create_scheduler(settings: Settings) -> BlockingScheduler:
    celery = create_celery(settings)

    def enqueue_all_jobs() -> None:
        for job in Job:
            enqueue_job(celery, job)

    scheduler = BlockingScheduler(timezone=UTC)
    scheduler.add_job(
        enqueue_all_jobs,
        "interval",
        minutes=SWEEP_INTERVAL_MINUTES,
        # Run at start-up, and however late: otherwise frequent restarts would starve the sweeps.
        next_run_time=get_system_time(),
        misfire_grace_time=None,
    )
    return scheduler


def run_scheduler(settings: Settings) -> None:
    with suppress(KeyboardInterrupt):
        create_scheduler(settings).start()
