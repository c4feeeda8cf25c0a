"""Settings, read once from the environment."""

from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, AnyUrl, Field, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


def _check_secret_key(secret_key: SecretStr) -> SecretStr:
    if len(secret_key) < MIN_SECRET_KEY_LENGTH:
        raise ValueError(f"must have at least {MIN_SECRET_KEY_LENGTH} characters")
    return secret_key


class Settings(BaseSettings):
    # Rejected values are credentials, so validation errors must not repeat them.
    model_config = SettingsConfigDict(frozen=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    secret_key: Annotated[SecretStr, AfterValidator(_check_secret_key)]
    media_directory: Annotated[Path, AfterValidator(Path.resolve)]
    public_url: Annotated[
        str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))
    ]
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ]
    mail_from: str
    # The internal nginx location that maps to media_directory. When set, nginx sends the audio.
    media_redirect_prefix: str | None = Field(default=None, pattern=r"^/.+/$")


@cache
def get_settings() -> Settings:
    return Settings()
