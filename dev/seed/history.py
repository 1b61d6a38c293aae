"""Fills each date on which an executive has no record of their own."""

import datetime as dt
from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from anomalies import apply_anomaly
from baskets import load_items
from beatbook.company_time import ONE_DAY, combine_company_time, list_dates
from beatbook.customers.models import Customer
from beatbook.leave.models import LeaveRequest, LeaveStatus
from beatbook.plans.queries import select_planned_stops
from beatbook.reports.models import DayReport, NonVisitReason, ReportKind
from beatbook.tracking.models import DutySession
from beatbook.users.models import User
from determinism import create_random, derive_id
from staff import EXECUTIVES, Employee
from track import APP_SAMPLING, SPARSE_SAMPLING
from workday import Stop, Workday, build_workday

RECENT_PERIOD = 7 * ONE_DAY
TRAINING_CYCLE_DAYS = 37
COPY_PINGS = (
    "COPY location_pings"
    " (session_id, id, lat, lng, accuracy_m, captured_at, battery, is_mocked, received_at)"
    " FROM STDIN"
)

UserDate = tuple[UUID, dt.date]


def load_stops(
    session: Session, start_date: dt.date, end_date: dt.date
) -> dict[UserDate, list[Stop]]:
    """Returns the planned stops that have a pin, for active users."""
    planned = select_planned_stops(User.active.is_(True), start_date, end_date).subquery()
    customers = {
        each.id: each
        for each in session.scalars(
            select(Customer).where(Customer.active, Customer.lat.is_not(None))
        )
    }
    stops = defaultdict(list)
    for row in session.execute(select(planned).order_by(planned.c.seq)):
        if row.customer_id in customers:
            stops[row.user_id, row.date].append(Stop(row.stop_id, customers[row.customer_id]))
    return stops


def load_recorded_dates(session: Session) -> set[UserDate]:
    statement = union(
        select(DutySession.user_id, DutySession.date), select(DayReport.user_id, DayReport.date)
    )
    return {(user_id, date) for user_id, date in session.execute(statement)}


def load_leave_dates(session: Session) -> set[UserDate]:
    return {
        (leave.user_id, date)
        for leave in session.scalars(select(LeaveRequest).filter_by(status=LeaveStatus.APPROVED))
        for date in list_dates(leave.start_date, leave.end_date)
    }


def choose_start_time(executive: Employee, date: dt.date) -> dt.datetime:
    delay_s = create_random("start", executive.code, date).randint(0, 40 * 60)
    return combine_company_time(date, dt.time(9)) + dt.timedelta(seconds=delay_s)


def build_duty(
    duty_id: UUID, executive: Employee, date: dt.date, start_at: dt.datetime
) -> DutySession:
    return DutySession(
        id=duty_id,
        user_id=executive.id,
        date=date,
        start_at=start_at,
        received_at=start_at,
        flags=[],
    )


def build_non_visit_report(executive: Employee, date: dt.date, reason: NonVisitReason) -> DayReport:
    return DayReport(
        id=derive_id("non-visit report", executive.code, date),
        user_id=executive.id,
        date=date,
        kind=ReportKind.NON_VISIT,
        non_visit_reason=reason,
        notes="Product training at the depot." if reason is NonVisitReason.TRAINING else "",
        submitted_at=choose_start_time(executive, date),
    )


def save_workdays(session: Session, days: Sequence[Workday]) -> None:
    # One flush per level of foreign keys. Orders are sorted so that their numbers follow time.
    for rows in (
        [row for day in days for row in (day.duty, day.report, *day.new_customers) if row],
        [row for day in days for row in (*day.visits, *day.skips)],
        sorted((order for day in days for order in day.orders), key=lambda order: order.placed_at),
    ):
        session.add_all(rows)
        session.flush()
    with session.connection().connection.cursor().copy(COPY_PINGS) as copy:
        for day in days:
            duty_id = day.duty.id
            for ping in day.pings:
                copy.write_row((duty_id, uuid4(), *ping, ping.captured_at))


def fill_history(session: Session, first_date: dt.date, today: dt.date) -> list[Workday]:
    """Adds the missing days from `first_date` to yesterday, and returns the added workdays."""
    stops = load_stops(session, first_date, today - ONE_DAY)
    recorded_dates, leave_dates = load_recorded_dates(session), load_leave_dates(session)
    items = load_items(session)
    days = []
    for date in list_dates(first_date, today - ONE_DAY):
        is_recent = today - date <= RECENT_PERIOD
        for index, executive in enumerate(EXECUTIVES):
            key = (executive.id, date)
            if key in recorded_dates or key not in stops:
                continue
            if key in leave_dates:
                session.add(build_non_visit_report(executive, date, NonVisitReason.LEAVE))
            elif not is_recent and (date.toordinal() + index) % TRAINING_CYCLE_DAYS == 0:
                session.add(build_non_visit_report(executive, date, NonVisitReason.TRAINING))
            else:
                duty = build_duty(
                    derive_id("duty", *key), executive, date, choose_start_time(executive, date)
                )
                day = build_workday(
                    executive,
                    duty,
                    stops[key],
                    items,
                    APP_SAMPLING if is_recent else SPARSE_SAMPLING,
                )
                if is_recent:
                    apply_anomaly(day)
                days.append(day)
    save_workdays(session, days)
    return days
