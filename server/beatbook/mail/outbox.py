"""Stores each mail with the change that it reports, and retries it until it is sent or expires."""

import asyncio
import datetime as dt
import logging

from fastapi import BackgroundTasks
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from beatbook.database import open_session
from beatbook.mail.models import QueuedMail
from beatbook.mail.sender import send_mail
from beatbook.settings import get_settings
from beatbook.users.models import User

RETRY_INTERVAL = dt.timedelta(minutes=10)
MAX_MAIL_AGE = dt.timedelta(days=1)

logger = logging.getLogger(__name__)


def schedule_mail(
    session: Session, tasks: BackgroundTasks, recipient: User, subject: str, text: str
) -> None:
    """Queues the mail in the request's transaction, and sends it after the response.

    Does nothing without `SMTP_HOST` or `recipient.email`. `subject` is a header and must not
    contain users' text; `text` may.
    """
    settings = get_settings()
    if settings.smtp_host and recipient.email:
        body = f"Hello {recipient.name},\n\n{text}\n\n{settings.company_name}\n"
        session.add(QueuedMail(address=recipient.email, subject=subject, body=body))
        tasks.add_task(send_due_mails)


def _claim_due_mail() -> QueuedMail | None:
    """Defers the mail's next attempt, so that no other worker sends it at the same time."""
    statement = select(QueuedMail).where(QueuedMail.next_attempt_at <= func.now())
    with open_session() as session:
        mail = session.scalar(
            statement.order_by(QueuedMail.next_attempt_at, QueuedMail.id)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail is not None:
            mail.next_attempt_at = func.now() + RETRY_INTERVAL
        return mail


def send_due_mails() -> None:
    """Sends until none is due or one fails. No database connection is held during a send."""
    while get_settings().smtp_host and (mail := _claim_due_mail()):
        try:
            asyncio.run(send_mail(mail.address, mail.subject, mail.body))
        except Exception as error:
            logger.error("mail id=%d subject=%r was not sent: %s", mail.id, mail.subject, error)
            return
        with open_session() as session:
            session.execute(delete(QueuedMail).where(QueuedMail.id == mail.id))


def delete_expired_mails(session: Session) -> None:
    is_expired = QueuedMail.created_at < func.now() - MAX_MAIL_AGE
    for mail_id in session.scalars(delete(QueuedMail).where(is_expired).returning(QueuedMail.id)):
        logger.error("mail id=%d expired unsent after max_age=%s", mail_id, MAX_MAIL_AGE)
