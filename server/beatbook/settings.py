"""Configuration, read from environment variables with the upper-case field names."""

from functools import cache
from pathlib import Path
from typing import Literal
from zoneinfo import ZoneInfo

from pydantic import (
    EmailStr,
    Field,
    PositiveInt,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_JWT_SECRET_LENGTH = 32


class StartupError(Exception):
    """The environment or the database does not allow the server to run."""


class PoolSettings(BaseSettings):
    """The part of the settings that route declarations need at import time."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_pool_size: PositiveInt = 10


class Settings(PoolSettings):
    database_url: str = Field(pattern=r"^postgresql(\+psycopg)?://", repr=False)
    jwt_secret: SecretStr = Field(min_length=MIN_JWT_SECRET_LENGTH)
    media_directory: Path

    company_name: str = "Beatbook"
    company_time_zone: ZoneInfo = ZoneInfo("Asia/Kolkata")
    company_currency: str = Field(default="INR", pattern=r"^[A-Z]{3}$")

    access_token_lifetime_seconds: PositiveInt = 15 * 60
    refresh_token_lifetime_days: PositiveInt = 60

    smtp_host: str | None = None
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_from: EmailStr | None = None

    @field_validator("smtp_from")
    @classmethod
    def check_sender(cls, address: str | None, info: ValidationInfo) -> str | None:
        if address is None and info.data.get("smtp_host"):
            raise ValueError("required when SMTP_HOST is set")
        return address


@cache
def get_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        # The ValidationError itself is not chained, because it prints the rejected secrets.
        causes = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise StartupError(f"invalid environment: {'; '.join(causes)}") from None
