import datetime as dt

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from beatbook.company_time import format_month, list_dates
from beatbook.targets.models import Target
from determinism import create_random, derive_id
from staff import EXECUTIVES


def add_missing_targets(session: Session, first_date: dt.date, today: dt.date) -> None:
    months = {format_month(date) for date in list_dates(first_date, today)}
    rows = [
        {
            "id": derive_id("target", executive.code, month),
            "user_id": executive.id,
            "month": month,
            "value_target": create_random("target", executive.code).randrange(
                650_000, 850_000, 25_000
            ),
            "visit_target": 320,
        }
        for executive in EXECUTIVES
        for month in sorted(months)
    ]
    session.execute(insert(Target).values(rows).on_conflict_do_nothing())
