from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Reads each field from the environment variable of the same name, and keeps secrets out of its errors."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(repr=False)


class Settings(DatabaseSettings):
    """What the API, the worker and the scheduler share. docs/deployment.md describes each setting."""

    redis_url: str = Field(repr=False)
    redis_key_prefix: str = "pasapas:"
    session_secret: SecretStr = Field(min_length=32)
    encryption_keys: list[SecretStr] = Field(min_length=1)
    storage_directory: Path
    assistant_timeout_seconds: float = Field(default=30, gt=0)
