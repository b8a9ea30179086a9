"""The API with test logins and stand-in services."""

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.services import create_dev_services
from dev.settings import DevSettings
from pasapas.app import create_app


def run_api(settings: DevSettings, log_level: str = "info") -> None:
    # Only the browser preview needs CORS. Wrapping the app puts the headers on its 500 responses too.
    app = CORSMiddleware(
        create_app(settings, create_dev_services(settings)),
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date", "ETag"],
    )
    uvicorn.run(app, host=settings.api_host, port=settings.api_port, access_log=False, log_level=log_level)


if __name__ == "__main__":
    run_api(DevSettings())
