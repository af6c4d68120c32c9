"""The email interface and its SMTP implementation."""

import logging
from dataclasses import dataclass, replace
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib
from email_validator import validate_email

from paperbark.core.errors import ServiceUnavailableError
from paperbark.core.settings import ProductionSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10
_BAD_MAILBOX_REPLY_CODES = (501, 550, 551, 552, 553, 556)


@dataclass(frozen=True)
class Email:
    to: str
    subject: str
    body: str


class EmailSender(Protocol):
    async def send_email(self, email: Email) -> None:
        """Raise ServiceUnavailableError if a later attempt could succeed."""


class SmtpEmailSender:
    def __init__(self, settings: ProductionSettings) -> None:
        self._settings = settings

    async def send_email(self, email: Email) -> None:
        # With its domain in Punycode, an address needs no SMTPUTF8 support.
        ascii_address = validate_email(email.to, check_deliverability=False).ascii_email
        email = replace(email, to=ascii_address or email.to)
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                self._build_message(email),
                # Parsing the To header would decode an encoded word into another address.
                recipients=[email.to],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            fields = {"reply_code": _get_reply_code(error)}
            logger.warning("SMTP delivery failed", extra=fields, exc_info=True)
            if not _is_undeliverable_address(error):
                raise ServiceUnavailableError("The email server is unavailable") from error

    def _build_message(self, email: Email) -> EmailMessage:
        sender = Address(self._settings.email_from.name, addr_spec=self._settings.email_from.email)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = email.to
        message["Subject"] = " ".join(email.subject.split())
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(email.body)
        return message


def _get_reply_code(error: Exception) -> int | None:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return error.recipients[0].code
    return error.code if isinstance(error, aiosmtplib.SMTPResponseException) else None


def _is_undeliverable_address(error: Exception) -> bool:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        [refusal] = error.recipients
        # 5.7.x is a refusal of the sender, such as "relay denied", which affects every address.
        return refusal.code in _BAD_MAILBOX_REPLY_CODES and not refusal.message.startswith("5.7.")
    # Raised for a non-ASCII address when the server lacks SMTPUTF8.
    return isinstance(error, aiosmtplib.SMTPNotSupported)
