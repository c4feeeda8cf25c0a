"""Settings, read once from the environment."""

from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, AnyUrl, Field, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


class Settings(BaseSettings):
    # Rejected values are credentials, so validation errors must not repeat them.
    model_config = SettingsConfigDict(frozen=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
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
