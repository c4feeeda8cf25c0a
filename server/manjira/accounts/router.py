from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from manjira.accounts import schemas, service, sessions
from manjira.accounts.dependencies import ClientAddress, CurrentListener
from manjira.accounts.password_reset import request_password_reset
from manjira.accounts.tasks import send_reset_mails
from manjira.database import open_transaction
from manjira.errors import UnauthorizedError
from manjira.rate_limits import RateLimit
from manjira.worker import enqueue_task

LOGIN_LIMIT = RateLimit("login", per_pair=10, per_address=1000, per_account=200)
REGISTER_LIMIT = RateLimit("register", per_pair=5, per_address=300, per_account=100)
FORGOT_LIMIT = RateLimit("forgot", per_pair=3, per_address=200, per_account=20)

router = APIRouter(tags=["accounts"])


@router.post("/auth/register", status_code=HTTPStatus.CREATED)
def register_user(body: schemas.RegisterRequest, address: ClientAddress) -> schemas.AuthResponse:
    REGISTER_LIMIT.record_attempt(body.email, address)
    return service.register_user(body.display_name, body.email, body.password)


@router.post("/auth/login")
def log_in_user(body: schemas.LoginRequest, address: ClientAddress) -> schemas.AuthResponse:
    LOGIN_LIMIT.record_attempt(body.email, address)
    response = service.log_in_user(body.email, body.password)
    LOGIN_LIMIT.clear_pair(body.email, address)
    return response


@router.post("/auth/refresh")
def refresh_tokens(body: schemas.RefreshTokenRequest) -> schemas.AuthResponse:
    """The given token stays valid until the returned one is used, in case the response is lost."""
    with open_transaction() as db:
        response = sessions.rotate_refresh_token(db, body.refresh_token)
    if response is None:
        raise UnauthorizedError("invalid_refresh_token", "refreshToken is unknown or revoked")
    return response


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def log_out_user(body: schemas.RefreshTokenRequest) -> None:
    with open_transaction() as db:
        sessions.revoke_session(db, body.refresh_token)


@router.post("/auth/forgot", status_code=HTTPStatus.ACCEPTED)
def request_reset_mail(
    body: schemas.ForgotPasswordRequest, address: ClientAddress, background_tasks: BackgroundTasks
) -> schemas.ForgotPasswordResponse:
    FORGOT_LIMIT.record_attempt(body.email, address)
    with open_transaction() as db:
        request_password_reset(db, body.email)
    background_tasks.add_task(enqueue_task, send_reset_mails)
    return schemas.ForgotPasswordResponse(
        message="If an account exists, a reset link has been sent."
    )


@router.get("/me")
def get_current_user(listener: CurrentListener) -> schemas.User:
    with listener.open_reader() as db:
        return service.get_user(db, listener.user_id)


@router.patch("/me")
def update_current_user(body: schemas.UpdateUserRequest, listener: CurrentListener) -> schemas.User:
    with listener.open_transaction() as db:
        return service.set_stream_quality(db, listener.user_id, body.stream_quality)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_current_user(listener: CurrentListener) -> None:
    with listener.open_transaction() as db:
        service.delete_user(db, listener.user_id)
