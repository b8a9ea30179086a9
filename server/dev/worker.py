"""The Celery worker with stand-in services."""

from dev.services import create_dev_services
from dev.settings import DevSettings
from pasapas.jobs.tasks import create_worker


def run_worker(settings: DevSettings) -> None:
    worker = create_worker(settings, create_dev_services(settings))
    worker.worker_main(["--quiet", "worker", "--pool=solo", "--without-mingle", "--without-gossip"])


if __name__ == "__main__":
    run_worker(DevSettings())
