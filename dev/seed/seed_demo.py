"""Create the demo company, or bring it up to today. Needs the server's environment variables."""

import datetime as dt

from sqlalchemy import select

from beatbook.company_time import ONE_DAY, get_company_date, get_current_time
from beatbook.database import acquire_lock, open_session
from beatbook.users.models import User
from company import add_company
from field_records import add_field_records
from history import fill_history
from leave_requests import add_current_leave, add_past_leave
from live_day import end_past_live_days, start_live_days
from price_lists import add_missing_price_list
from staff import ANITA
from targets import add_missing_targets

HISTORY_PERIOD = 60 * ONE_DAY


def seed_demo(now: dt.datetime, history_period: dt.timedelta = HISTORY_PERIOD) -> bool:
    """Returns False, and writes nothing, when the database holds another company."""
    today = get_company_date(now)
    first_date = today - history_period
    with open_session() as session:
        acquire_lock(session, "seed_demo")
        if session.scalar(select(User.id).limit(1)) is None:
            add_company(session, first_date, today)
            add_past_leave(session, today)
        elif session.get(User, ANITA.id) is None:
            return False
        add_missing_targets(session, first_date, today)
        add_missing_price_list(session, today)
        add_current_leave(session, today)
        end_past_live_days(session, today)
        add_field_records(session, fill_history(session, first_date, today), today)
        start_live_days(session, now)
    return True


if __name__ == "__main__":
    if seed_demo(get_current_time()):
        print("The demo company is up to date.")
    else:
        print("The database holds another company, so no demo data was added.")
