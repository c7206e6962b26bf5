"""The outgoing mail interface and its SMTP implementation."""

import smtplib
import ssl
from collections.abc import Mapping
from contextlib import suppress
from dataclasses import dataclass, field
from functools import cache
from typing import Protocol

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.core.mail.backends.smtp import EmailBackend
from django.utils.module_loading import import_string


@dataclass(frozen=True, kw_only=True)
class Email:
    to: str
    subject: str
    text_body: str
    html_body: str
    headers: Mapping[str, str] = field(default_factory=dict)


class MailError(Exception):
    """The message was refused permanently or its outcome is unknown, so a retry is unsafe."""


class TemporaryMailError(MailError):
    """The message was definitely not accepted, and a retry may succeed."""


class Mailer(Protocol):
    def send(self, email: Email) -> None:
        """Hand `email` to the mail server, or raise `MailError`."""


class SmtpMailer:
    """Sends each message on its own connection, so one instance is safe across threads."""

    def __init__(self) -> None:
        # Django builds an SSL context for each backend instance, at about 100 ms of CPU.
        self._ssl_context = ssl.create_default_context()

    def send(self, email: Email) -> None:
        connection = EmailBackend()
        connection.ssl_context = self._ssl_context
        try:
            _open_connection(connection)
            _send_message(connection, email)
        finally:
            # A failed QUIT does not change the outcome of the message.
            with suppress(OSError):
                connection.close()


@cache
def get_mailer() -> Mailer:
    """Return the process-wide instance of the class named by the `MAILER` setting."""
    mailer_class: type[Mailer] = import_string(settings.MAILER)
    return mailer_class()


def _open_connection(connection: EmailBackend) -> None:
    try:
        connection.open()
    except OSError as error:
        raise TemporaryMailError(f"SMTP connection failed: error={error!r}") from error


def _send_message(connection: EmailBackend, email: Email) -> None:
    message = EmailMultiAlternatives(
        subject=email.subject, body=email.text_body, to=[email.to], headers=dict(email.headers)
    )
    message.attach_alternative(email.html_body, "text/html")
    # Reply texts often quote the recipient's address, so they are kept out of the exception chain.
    try:
        connection.send_messages([message])
    except smtplib.SMTPRecipientsRefused as error:
        [(reply_code, _reply_text)] = error.recipients.values()
        raise _create_reply_error(reply_code) from None
    except smtplib.SMTPResponseException as error:
        raise _create_reply_error(error.smtp_code) from None
    except OSError as error:
        raise MailError(f"SMTP connection lost while sending: error={error!r}") from error
    except ValueError:
        raise MailError("Address or header cannot be encoded for SMTP") from None


def _create_reply_error(reply_code: int) -> MailError:
    error_class = TemporaryMailError if reply_code in range(400, 500) else MailError
    return error_class(f"SMTP server refused the message: reply_code={reply_code}")
