"""Production entry point of the API: `uvicorn pasapas.main:app`."""

from pasapas.app import create_app
from pasapas.production import create_services
from pasapas.settings import Settings

app = create_app(Settings(), create_services())
