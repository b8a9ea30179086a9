from pathlib import Path

from pydantic import SecretStr

from pasapas.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    """Defaults for a developer's machine. The secrets are public, so they protect nothing."""

    database_url: str = "postgresql://localhost/pasapas_dev"
    redis_url: str = "redis://localhost:6379"
    redis_key_prefix: str = "pasapas_dev:"
    session_secret: SecretStr = SecretStr("session-secret-for-development-only")
    encryption_keys: list[SecretStr] = [SecretStr("de" * 32)]
    storage_directory: Path = SERVER_DIRECTORY / ".storage"
    assistant_base_url: str | None = None
    # Loopback by default, since the test logins admit anyone.
    api_host: str = "127.0.0.1"
    api_port: int = 8000
