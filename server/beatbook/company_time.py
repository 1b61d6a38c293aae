"""Dates and months in the company's time zone."""

import datetime as dt

from beatbook.settings import get_settings

AUTO_CLOSE_TIME = dt.time(23, 59)
MAX_CLOCK_SKEW = dt.timedelta(minutes=5)
ONE_DAY = dt.timedelta(days=1)


def get_current_time() -> dt.datetime:
    return dt.datetime.now(dt.UTC)


def get_company_date(instant: dt.datetime) -> dt.date:
    return instant.astimezone(get_settings().company_time_zone).date()


def get_today() -> dt.date:
    return get_company_date(get_current_time())


def combine_company_time(date: dt.date, time: dt.time = dt.time.min) -> dt.datetime:
    """Returns the UTC instant at which the company's clocks show `time` on `date`."""
    return dt.datetime.combine(date, time, get_settings().company_time_zone).astimezone(dt.UTC)


def list_dates(start_date: dt.date, end_date: dt.date) -> list[dt.date]:
    """Both dates are inclusive."""
    return [start_date + offset * ONE_DAY for offset in range((end_date - start_date).days + 1)]


def format_month(date: dt.date) -> str:
    return f"{date:%Y-%m}"


def get_month_range(month: str) -> tuple[dt.date, dt.date]:
    """Returns the first and last date of `month` (`YYYY-MM`), both inclusive."""
    first_date = dt.date.fromisoformat(f"{month}-01")
    return first_date, (first_date + 31 * ONE_DAY).replace(day=1) - ONE_DAY


def get_previous_month(month: str) -> str:
    return format_month(get_month_range(month)[0] - ONE_DAY)
