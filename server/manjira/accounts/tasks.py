import logging

from manjira.accounts import password_reset
from manjira.accounts.sessions import delete_expired_sessions
from manjira.config import get_settings
from manjira.database import open_transaction
from manjira.mail import RecipientError, send_mail
from manjira.web.pages import templates
from manjira.worker import register_periodic_task

logger = logging.getLogger(__name__)


@register_periodic_task(interval_sec=10)
def send_reset_mails() -> None:
    """Send every reset mail that is due. A failed one is postponed and retried by a later run."""
    while True:
        with open_transaction() as db:
            request = password_reset.lock_due_reset_request(db)
            if request is None:
                return
            try:
                _send_reset_mail(request.email)
            except OSError as error:
                logger.warning("Reset mail for request %s postponed: %s", request.id, error)
                password_reset.postpone_reset_request(request)
                if not isinstance(error, RecipientError):
                    return
            else:
                db.delete(request)


@register_periodic_task(interval_sec=3600)
def delete_expired_credentials() -> None:
    with open_transaction() as db:
        delete_expired_sessions(db)
        password_reset.delete_expired_resets(db)


def _send_reset_mail(email: str) -> None:
    # The token is committed first, so that the link works as soon as the mail arrives.
    with open_transaction() as db:
        token = password_reset.create_reset_token(db, email)
    if token is None:
        return
    reset_url = f"{get_settings().public_url}/reset-password?token={token}"
    send_mail(
        email,
        "Reset your Manjira password",
        text=templates.get_template("mail/reset_password.txt").render(reset_url=reset_url),
        html=templates.get_template("mail/reset_password.html").render(reset_url=reset_url),
    )
