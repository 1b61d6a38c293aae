import datetime as dt

from beatbook.company_time import get_company_date
from beatbook.errors import InvalidFieldError


def check_activity_date(date: dt.date, created_at: dt.datetime) -> None:
    """Refuses an activity that is dated after the day on which it was written down."""
    capture_date = get_company_date(created_at)
    if date > capture_date:
        raise InvalidFieldError("date", f"is after the date of createdAt, {capture_date}")
