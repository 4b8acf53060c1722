from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

EXAMPLE_SECRET_PREFIX = "change-me"


def reject_example_secret(secret: SecretStr) -> SecretStr:
    if secret.get_secret_value().startswith(EXAMPLE_SECRET_PREFIX):
        raise ValueError("the value is the placeholder from .env.example; set a real secret")
    return secret


Secret = Annotated[SecretStr, AfterValidator(reject_example_secret)]
BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]


class Settings(BaseSettings):
    """Server configuration, read from the environment. docs/configuration.md describes each variable."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=15, ge=1)
    redis_url: str
    redis_namespace: str = "foyer"

    secret_key: Secret = Field(min_length=32)
    public_base_url: BaseUrl
    cors_origin_regex: str | None = None
    auth_requests_per_minute: int = Field(default=60, ge=1)
    form_submissions_per_minute: int = Field(default=10, ge=1)
    log_format: Literal["json", "text"] = "json"
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: Secret | None = None
    mail_from: str

    meta_app_id: str
    meta_app_secret: Secret
    meta_verify_token: Secret
    meta_graph_url: BaseUrl = "https://graph.facebook.com"
    meta_graph_version: str = "v26.0"
    meta_dialog_url: BaseUrl = "https://www.facebook.com"
    meta_whatsapp_config_id: str | None = None
    meta_instagram_config_id: str | None = None
    meta_messenger_config_id: str | None = None
    meta_human_agent_enabled: bool = False
    meta_timeout_seconds: float = Field(default=30, gt=0)
    meta_media_hosts: list[str] = ["*.fbcdn.net", "*.fbsbx.com", "*.cdninstagram.com", "*.whatsapp.net"]

    draft_api_url: BaseUrl | None = None
    draft_api_key: Secret | None = None
    draft_model: str | None = None

    storage_directory: Path = Path("data/files")
    s3_bucket: str | None = None
    s3_endpoint_url: BaseUrl | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str | None = None
    s3_secret_access_key: Secret | None = None


@cache
def get_settings() -> Settings:
    return Settings()
