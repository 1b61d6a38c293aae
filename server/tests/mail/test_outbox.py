import datetime as dt
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select, update

from beatbook.jobs import run_job
from beatbook.mail.models import QueuedMail
from beatbook.mail.outbox import delete_expired_mails, send_due_mails


@pytest.fixture
def refused_mail(mailbox, admin_client, executive):
    """A mail that the SMTP server refused once, and would now accept."""
    mailbox.refusal = "451 Try again later"
    admin_client.post(f"/users/{executive.id}/reset-password")
    mailbox.refusal = None


def advance_time(session, **duration):
    age = dt.timedelta(**duration)
    session.execute(
        update(QueuedMail).values(
            created_at=QueuedMail.created_at - age, next_attempt_at=QueuedMail.next_attempt_at - age
        )
    )
    session.commit()


@pytest.mark.parametrize(("minute_count", "expected_count"), [(9, 0), (11, 1)])
def test_refused_mail_is_retried_after_ten_minutes(
    session, mailbox, refused_mail, minute_count, expected_count
):
    advance_time(session, minutes=minute_count)

    send_due_mails()

    assert len(mailbox.messages) == expected_count


def test_sent_mail_is_not_sent_again(session, mailbox, admin_client, executive):
    admin_client.post(f"/users/{executive.id}/reset-password")
    advance_time(session, minutes=11)

    send_due_mails()

    assert len(mailbox.messages) == 1


def test_concurrent_workers_send_a_mail_once(session, mailbox, refused_mail):
    advance_time(session, minutes=11)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: send_due_mails(), range(4)))

    assert len(mailbox.messages) == 1


@pytest.mark.parametrize(("hour_count", "expected_count"), [(23, 1), (25, 0)])
def test_unsent_mail_expires_after_a_day(session, refused_mail, hour_count, expected_count):
    advance_time(session, hours=hour_count)

    run_job(delete_expired_mails)

    assert len(session.scalars(select(QueuedMail)).all()) == expected_count
