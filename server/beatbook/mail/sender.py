"""Sends plain-text mail through the company's SMTP server, when one is configured."""

import logging

from fastapi import BackgroundTasks
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail, SecretStr

from beatbook.settings import Settings, get_settings
from beatbook.users.models import User

SMTP_TIMEOUT_SECONDS = 15

logger = logging.getLogger(__name__)


def _build_connection_config(settings: Settings) -> ConnectionConfig:
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host or "",
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=settings.smtp_username is not None,
        MAIL_USERNAME=settings.smtp_username or "",
        MAIL_PASSWORD=settings.smtp_password or SecretStr(""),
        MAIL_FROM=settings.smtp_from or "",
        MAIL_FROM_NAME=settings.company_name,
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )


async def _send_mail(address: str, subject: str, body: str) -> None:
    try:
        message = MessageSchema(
            recipients=[NameEmail("", address)],
            subject=subject,
            body=body,
            subtype=MessageType.plain,
        )
        await FastMail(_build_connection_config(get_settings())).send_message(message)
    except Exception as error:
        # The change that the mail reports is already committed, so a failure is only logged.
        logger.error("mail with subject=%r was not sent: %s", subject, error)


def schedule_mail(tasks: BackgroundTasks, recipient: User, subject: str, text: str) -> None:
    """Sends the mail after the response, and so only if the request's transaction commits.

    Does nothing without `SMTP_HOST` or `recipient.email`. `subject` is a header and must not
    contain users' text; `text` may.
    """
    settings = get_settings()
    if settings.smtp_host and recipient.email:
        body = f"Hello {recipient.name},\n\n{text}\n\n{settings.company_name}\n"
        tasks.add_task(_send_mail, recipient.email, subject, body)
