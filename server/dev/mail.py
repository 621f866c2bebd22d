from collections.abc import Sequence
from pathlib import Path
from urllib.parse import quote

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend


class PrintingEmailBackend(BaseEmailBackend):
    """Prints each subject, and writes each recipient's latest message to EMAIL_FILE_PATH for end-to-end flows."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        output_directory = Path(settings.EMAIL_FILE_PATH)
        output_directory.mkdir(parents=True, exist_ok=True)
        for message in email_messages:
            for recipient in message.to:
                print(f"Mail to {recipient}: {message.subject}", flush=True)
                (output_directory / f"{quote(recipient, safe='')}.txt").write_text(str(message.body), "utf-8")
        return len(email_messages)
