from email.message import EmailMessage

import structlog

logger = structlog.get_logger()


class FakeMailer:
    """Records and logs each message in place of sending it."""

    def __init__(self) -> None:
        self.is_configured = True
        self.is_reachable = True
        self.sent_messages: list[EmailMessage] = []

    def send_message(self, message: EmailMessage) -> None:
        if not self.is_reachable:
            raise ConnectionRefusedError("FakeMailer.is_reachable is False")
        self.sent_messages.append(message)
        logger.info(
            "fake_mail_sent", to=message["To"], subject=message["Subject"], body=message.get_content()
        )

    def list_messages_to(self, recipient: str) -> list[EmailMessage]:
        return [message for message in self.sent_messages if message["To"] == recipient]
