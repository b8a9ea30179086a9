"""Production entry point of the Celery worker: `celery -A pasapas.worker worker --without-gossip`."""

from pasapas.jobs.tasks import create_worker
from pasapas.production import create_services
from pasapas.settings import Settings

app = create_worker(Settings(), create_services())
