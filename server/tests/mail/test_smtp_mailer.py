import smtplib
from email.message import EmailMessage
from socketserver import StreamRequestHandler, TCPServer
from threading import Thread

import pytest

from tappet.mail.mailer import SmtpMailer


class PlaintextSmtpHandler(StreamRequestHandler):
    """Accepts every command, offers no STARTTLS and records the received lines."""

    def handle(self):
        self.wfile.write(b"220 ready\r\n")
        for line in self.rfile:
            self.server.received_lines.append(line)
            if line.upper() == b"DATA\r\n":
                self.wfile.write(b"354 continue\r\n")
                self.server.received_lines += iter(self.rfile.readline, b".\r\n")
            self.wfile.write(b"221 closing\r\n" if line.upper() == b"QUIT\r\n" else b"250 accepted\r\n")


@pytest.fixture
def smtp_server():
    with TCPServer(("127.0.0.1", 0), PlaintextSmtpHandler) as server:
        server.received_lines = []
        Thread(target=server.handle_request, daemon=True).start()
        yield server


@pytest.fixture
def message():
    message = EmailMessage()
    message["From"] = "tappet@example.com"
    message["To"] = "luis@example.com"
    message["Subject"] = "Work due soon"
    return message


def test_message_reaches_a_relay_without_credentials(smtp_server, message):
    SmtpMailer(f"smtp://127.0.0.1:{smtp_server.server_address[1]}").send_message(message)

    assert b"Subject: Work due soon\r\n" in smtp_server.received_lines


def test_credentials_are_never_sent_without_tls(smtp_server, message):
    mailer = SmtpMailer(f"smtp://user:secret@127.0.0.1:{smtp_server.server_address[1]}")

    with pytest.raises(smtplib.SMTPNotSupportedError, match="STARTTLS"):
        mailer.send_message(message)


def test_url_with_another_scheme_is_rejected():
    with pytest.raises(ValueError, match="SMTP_URL"):
        SmtpMailer("https://mail.example.com")
