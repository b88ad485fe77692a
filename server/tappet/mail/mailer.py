import smtplib
import ssl
from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote, urlsplit

from tappet.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 20
DEFAULT_PORTS = {"smtp": 587, "smtps": 465}


class Mailer(Protocol):
    is_configured: bool

    def send_message(self, message: EmailMessage) -> None:
        """Hand message to the mail server. Raises OSError if it is unreachable or refuses message."""


class NullMailer:
    """Discards all mail, for a server without SMTP_URL."""

    is_configured = False

    def send_message(self, message: EmailMessage) -> None:
        pass


class SmtpMailer:
    """Sends through smtps:// (implicit TLS) or smtp:// (STARTTLS, which credentials make mandatory)."""

    is_configured = True

    def __init__(self, smtp_url: str) -> None:
        url = urlsplit(smtp_url)
        if url.scheme not in DEFAULT_PORTS or not url.hostname:
            raise ValueError("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
        self._has_implicit_tls = url.scheme == "smtps"
        self._host = url.hostname
        self._port = url.port or DEFAULT_PORTS[url.scheme]
        self._username = unquote(url.username or "")
        self._password = unquote(url.password or "")

    def send_message(self, message: EmailMessage) -> None:
        tls_context = ssl.create_default_context()
        with self._open_connection(tls_context) as connection:
            connection.ehlo_or_helo_if_needed()
            if not self._has_implicit_tls and (self._username or connection.has_extn("starttls")):
                connection.starttls(context=tls_context)
            if self._username:
                connection.login(self._username, self._password)
            connection.send_message(message)

    def _open_connection(self, tls_context: ssl.SSLContext) -> smtplib.SMTP:
        if self._has_implicit_tls:
            return smtplib.SMTP_SSL(self._host, self._port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
        return smtplib.SMTP(self._host, self._port, timeout=SMTP_TIMEOUT_SECONDS)


def create_mailer(settings: Settings) -> Mailer:
    return SmtpMailer(settings.smtp_url.get_secret_value()) if settings.smtp_url else NullMailer()
