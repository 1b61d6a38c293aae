"""Sends plain-text mail through the company's SMTP server."""

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail, SecretStr

from beatbook.settings import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 15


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


async def send_mail(address: str, subject: str, body: str) -> None:
    message = MessageSchema(
        recipients=[NameEmail("", address)], subject=subject, body=body, subtype=MessageType.plain
    )
    await FastMail(_build_connection_config(get_settings())).send_message(message)
