import runpy

import pytest
from pydantic import ValidationError

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://localhost/pasapas",
    "REDIS_URL": "redis://localhost",
    "SESSION_SECRET": "s" * 32,
    "ENCRYPTION_KEYS": f'["{"ab" * 32}"]',
    "STORAGE_DIRECTORY": "storage",
    "GOOGLE_CLIENT_IDS": '["ios-client"]',
    "ASSISTANT_BASE_URL": "http://localhost/v1",
    "ASSISTANT_MODEL": "model",
    "SMTP_HOST": "localhost",
    "SMTP_SENDER": "hello@example.org",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("module_name", ["pasapas.main", "pasapas.worker"])
def test_entry_point_loads_with_the_required_variables(module_name):
    assert "app" in runpy.run_module(module_name)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_stops_the_start_up(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        runpy.run_module("pasapas.main")


def test_short_session_secret_is_refused_without_being_shown(monkeypatch):
    monkeypatch.setenv("SESSION_SECRET", "hunter2")

    with pytest.raises(ValidationError, match="session_secret") as error_info:
        runpy.run_module("pasapas.main")

    assert "hunter2" not in str(error_info.value)
