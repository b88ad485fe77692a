import smtplib
import ssl
from email.message import EmailMessage
from ipaddress import ip_address
from urllib.parse import quote

import pytest
from cryptography import x509

from tappet.mail.mailer import SmtpMailer
from tests.certificates import write_certificate
from tests.mail.smtp_stub import HOST, PASSWORD, USERNAME, run_smtp_stub

CREDENTIALS = f"{quote(USERNAME)}:{quote(PASSWORD, safe='')}@"


@pytest.fixture
def certificate_path(tmp_path, monkeypatch):
    """A certificate that the default TLS context trusts."""
    path = tmp_path / "smtp.pem"
    write_certificate(path, x509.IPAddress(ip_address(HOST)))
    monkeypatch.setenv("SSL_CERT_FILE", str(path))
    return path


def send_message(smtp_url):
    message = EmailMessage()
    message["From"] = "tappet@example.com"
    message["To"] = "luis@example.com"
    message["Subject"] = "Work due soon"
    SmtpMailer(smtp_url).send_message(message)


def test_message_reaches_a_relay_without_credentials(certificate_path):
    with run_smtp_stub(certificate_path, tls_mode=None) as server:
        send_message(f"smtp://{server.address}")

    assert b"Subject: Work due soon\r\n" in server.message_lines


@pytest.mark.parametrize(
    ("url_prefix", "tls_mode", "expected_handshake"),
    [
        (f"smtp://{CREDENTIALS}", "starttls", ["EHLO", "STARTTLS", "EHLO", "AUTH"]),
        ("smtp://", "starttls", ["EHLO", "STARTTLS", "EHLO"]),
        (f"smtps://{CREDENTIALS}", "implicit", ["EHLO", "AUTH"]),
    ],
    ids=["STARTTLS with login", "STARTTLS without login", "implicit TLS with login"],
)
def test_message_is_sent_over_tls(certificate_path, url_prefix, tls_mode, expected_handshake):
    with run_smtp_stub(certificate_path, tls_mode=tls_mode) as server:
        send_message(url_prefix + server.address)

    assert server.commands == [*expected_handshake, "MAIL", "RCPT", "DATA", "QUIT"]


def test_wrong_password_raises_an_authentication_error(certificate_path):
    with (
        run_smtp_stub(certificate_path, tls_mode="starttls") as server,
        pytest.raises(smtplib.SMTPAuthenticationError),
    ):
        send_message(f"smtp://{quote(USERNAME)}:wrong@{server.address}")


def test_credentials_are_never_sent_without_tls(certificate_path):
    with (
        run_smtp_stub(certificate_path, tls_mode=None) as server,
        pytest.raises(smtplib.SMTPNotSupportedError, match="STARTTLS"),
    ):
        send_message(f"smtp://{CREDENTIALS}{server.address}")

    assert "AUTH" not in server.commands


def test_untrusted_certificate_is_rejected(certificate_path, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with (
        run_smtp_stub(certificate_path, tls_mode="starttls") as server,
        pytest.raises(ssl.SSLCertVerificationError),
    ):
        send_message(f"smtp://{CREDENTIALS}{server.address}")


def test_url_with_another_scheme_is_rejected():
    with pytest.raises(ValueError, match="SMTP_URL"):
        SmtpMailer("https://mail.example.com")
