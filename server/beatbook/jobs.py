"""Recurring work. Every job is idempotent, so each worker process runs all of them."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import partial

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy.orm import Session

from beatbook.auth.service import delete_expired_rows
from beatbook.company_time import get_current_time
from beatbook.database import open_session
from beatbook.mail.outbox import delete_expired_mails, send_due_mails
from beatbook.tracking.service import close_overdue_sessions

TRANSACTIONAL_JOBS = (close_overdue_sessions, delete_expired_rows, delete_expired_mails)


def run_job(job: Callable[[Session], None]) -> None:
    with open_session() as session:
        job(session)


@contextmanager
def schedule_jobs() -> Iterator[None]:
    """Runs every job at once, to catch up after downtime, and then at each full minute."""
    scheduler = BackgroundScheduler(timezone="UTC")
    add_job = partial(
        scheduler.add_job,
        trigger="cron",
        minute="*",
        next_run_time=get_current_time(),
        misfire_grace_time=None,
    )
    for job in TRANSACTIONAL_JOBS:
        add_job(run_job, args=[job], name=job.__name__)
    add_job(send_due_mails)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
