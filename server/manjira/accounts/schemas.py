from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import SPECIAL_USE_DOMAIN_NAMES
from pydantic import AfterValidator, EmailStr, Field

from manjira.accounts.models import StreamQuality
from manjira.accounts.passwords import PASSWORD_RULE_MESSAGE, is_valid_password
from manjira.schemas import NormaliseText, Schema

MAX_DISPLAY_NAME_LENGTH = 60
MAX_EMAIL_LENGTH = 254

# Staging and intranet installations deliver mail to these domains through their own SMTP_URL.
SPECIAL_USE_DOMAIN_NAMES.remove("test")
SPECIAL_USE_DOMAIN_NAMES.remove("local")


def _check_password_rule(password: str) -> str:
    if not is_valid_password(password):
        raise ValueError(PASSWORD_RULE_MESSAGE)
    return password


Email = Annotated[
    EmailStr, Field(max_length=MAX_EMAIL_LENGTH), NormaliseText, AfterValidator(str.lower)
]


class RegisterRequest(Schema):
    display_name: Annotated[
        str, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH), NormaliseText
    ]
    email: Email
    password: Annotated[str, AfterValidator(_check_password_rule)]


class LoginRequest(Schema):
    email: Email
    password: str


class RefreshTokenRequest(Schema):
    refresh_token: str


class ForgotPasswordRequest(Schema):
    email: Email


class ForgotPasswordResponse(Schema):
    message: str


class UpdateUserRequest(Schema):
    stream_quality: StreamQuality


class User(Schema):
    id: UUID
    email: str
    display_name: str
    created_at: datetime
    stream_quality: StreamQuality


class AuthResponse(Schema):
    access_token: str
    refresh_token: str
    stream_token: str
    stream_token_expires_in_sec: int
    user: User
