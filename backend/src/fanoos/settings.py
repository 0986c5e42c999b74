"""Configuration, read from environment variables of the same names in capitals."""

from pathlib import Path
from typing import Annotated, Literal

from limits import parse_many
from pydantic import AfterValidator, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]


def validate_rate_limit(value: str) -> str:
    parse_many(value)
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class EnvironmentSettings(BaseSettings):
    # A start-up error must name the invalid variable without printing the secrets beside it.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class Settings(EnvironmentSettings):
    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_base_url: HttpUrl
    reader_directory: Path = REPOSITORY_DIRECTORY / "apps" / "reader" / "dist"
    trusted_proxy_count: int = Field(default=0, ge=0)

    code_limit_per_address: RateLimit = "5/hour;15/day"
    code_limit_per_client: RateLimit = "30/hour"
    verify_limit_per_client: RateLimit = "100/hour"
    invite_limit_per_writer: RateLimit = "30/day"
    invite_limit_per_client: RateLimit = "100/day"
    draft_limit_per_writer: RateLimit = "120/hour"
    photo_limit_per_writer: RateLimit = "2000/day"
    polish_limit_per_client: RateLimit = "20/minute;500/day"

    def build_public_url(self, path: str) -> str:
        return str(self.public_base_url).rstrip("/") + path


class RedisSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="REDIS_")

    url: str


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    sender: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    ca_file: Path | None = None
    timeout_seconds: float = 15


class PolishSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="POLISH_")

    base_url: HttpUrl | None = None
    model: str | None = None
    api_key: SecretStr | None = None
    reasoning_effort: str | None = None
    max_tokens: int = 4096
    deadline_seconds: float = 8
