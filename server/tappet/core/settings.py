from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    """Server configuration. Each field is read from the environment variable of the same name."""

    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    public_url: str = "http://localhost:8000"
    cors_origin_regex: str | None = None
    web_directory: Path | None = None
    allow_sign_up: bool = True
    metrics_token: SecretStr | None = None

    smtp_url: SecretStr | None = None
    mail_from: str = "Tappet <tappet@localhost>"

    media_s3_bucket: str | None = None
    media_s3_endpoint_url: str | None = None

    erp_allowed_endpoints: list[str] = []

    copilot_model_url: str | None = None
    copilot_model_name: str = "default"
    copilot_model_key: SecretStr | None = None
