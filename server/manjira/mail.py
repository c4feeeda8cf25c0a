"""Delivery of mail over SMTP."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote, urlsplit

from manjira.config import get_settings

SMTP_TIMEOUT_SEC = 20
# Mail to a relay on the same machine does not cross a network, so only it may go unencrypted.
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


class RecipientError(OSError):
    """The message cannot go to this address. Other messages are unaffected."""


def send_mail(recipient: str, subject: str, text: str, html: str) -> None:
    """Send one message, or raise OSError, of which smtplib's and ssl's errors are subclasses."""
    # The header parser would decode this as RFC 2047 text, into another address or an exception.
    if "=?" in recipient:
        raise RecipientError("recipient must not contain an encoded word")
    settings = get_settings()
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    message.set_content(text)
    message.add_alternative(html, subtype="html")

    url = urlsplit(str(settings.smtp_url))
    host = url.hostname or ""
    tls_context = ssl.create_default_context()
    connection = (
        smtplib.SMTP_SSL(host, url.port or 465, timeout=SMTP_TIMEOUT_SEC, context=tls_context)
        if url.scheme == "smtps"
        else smtplib.SMTP(host, url.port or 587, timeout=SMTP_TIMEOUT_SEC)
    )
    with connection:
        if url.scheme == "smtp" and host not in LOOPBACK_HOSTS:
            connection.starttls(context=tls_context)
        if url.username:
            connection.login(unquote(url.username), unquote(url.password or ""))
        try:
            connection.send_message(message)
        except (smtplib.SMTPRecipientsRefused, smtplib.SMTPNotSupportedError) as error:
            raise RecipientError(str(error)) from error
