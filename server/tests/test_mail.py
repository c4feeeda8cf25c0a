import smtplib
import ssl

import pytest

from manjira import mail
from tests.support.smtp_server import create_self_signed_context, start_smtp_server

ENCRYPTION_MODES = pytest.mark.parametrize(
    ("scheme", "context_option"), [("smtps", "tls_context"), ("smtp", "starttls_context")]
)


@pytest.fixture(autouse=True)
def treat_loopback_as_remote(monkeypatch):
    monkeypatch.setattr(mail, "LOOPBACK_HOSTS", set())


def send_test_mail():
    mail.send_mail("meera@example.com", "Subject", text="Text", html="<p>Text</p>")


@ENCRYPTION_MODES
def test_mail_reaches_a_server_with_a_trusted_certificate(
    set_environment, tmp_path, scheme, context_option
):
    context = create_self_signed_context(tmp_path / "smtp.pem")
    with start_smtp_server(**{context_option: context}) as server:
        set_environment(
            SMTP_URL=f"{scheme}://127.0.0.1:{server.port}", SSL_CERT_FILE=tmp_path / "smtp.pem"
        )

        send_test_mail()

    assert [message["To"] for message in server.messages] == ["meera@example.com"]


@ENCRYPTION_MODES
def test_untrusted_certificate_is_refused(set_environment, tmp_path, scheme, context_option):
    context = create_self_signed_context(tmp_path / "smtp.pem")
    with start_smtp_server(**{context_option: context}) as server:
        set_environment(SMTP_URL=f"{scheme}://127.0.0.1:{server.port}")

        with pytest.raises(ssl.SSLCertVerificationError):
            send_test_mail()


def test_remote_server_without_starttls_is_refused(set_environment):
    with start_smtp_server() as server:
        set_environment(SMTP_URL=f"smtp://127.0.0.1:{server.port}")

        with pytest.raises(smtplib.SMTPNotSupportedError):
            send_test_mail()
