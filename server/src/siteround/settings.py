"""Configuration, read from environment variables."""

from pathlib import Path

from pydantic import EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(default="http://127.0.0.1:8000", pattern=r"^https?://[^/]+/?$")
    media_directory: Path = Path("media")
    console_directory: Path | None = None
    osrm_url: str = "http://127.0.0.1:5000"
    celery_broker_url: str = Field(default="redis://127.0.0.1:6379/0", repr=False)

    smtp_host: str = "127.0.0.1"
    smtp_port: int = 587
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_starttls: bool = True
    smtp_sender: EmailStr = "siteround@example.com"

    @property
    def uses_tls(self) -> bool:
        return self.public_url.startswith("https://")
