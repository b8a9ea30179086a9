"""Writes openapi.json, from which the app's API client is generated."""

import json

from dev.settings import SERVER_DIRECTORY
from pasapas.api import create_api

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False) + "\n", encoding="utf-8")
