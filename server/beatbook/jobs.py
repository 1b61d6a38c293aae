"""Recurring work. Every job is idempotent, so each worker process runs all of them."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy.orm import Session

from beatbook.auth.service import delete_expired_rows
from beatbook.company_time import get_current_time
from beatbook.database import open_session
from beatbook.tracking.service import close_overdue_sessions

JOBS = (close_overdue_sessions, delete_expired_rows)


def run_job(job: Callable[[Session], None]) -> None:
    with open_session() as session:
        job(session)


@contextmanager
def schedule_jobs() -> Iterator[None]:
    """Runs every job at once, to catch up after downtime, and then at each full minute."""
    scheduler = BackgroundScheduler(timezone="UTC")
    for job in JOBS:
        scheduler.add_job(
            run_job,
            "cron",
            args=[job],
            name=job.__name__,
            minute="*",
            next_run_time=get_current_time(),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
