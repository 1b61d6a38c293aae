import datetime as dt
from uuid import UUID

from beatbook.visits.models import VisitOutcome
from beatbook.wire import WireModel


class VisitRead(WireModel):
    id: UUID
    user_id: UUID
    user_name: str
    session_id: UUID
    customer_id: UUID
    customer_name: str
    date: dt.date
    check_in_at: dt.datetime
    check_in_lat: float | None
    check_in_lng: float | None
    check_out_at: dt.datetime | None
    distance_from_customer_m: float | None
    off_site_reason: str | None
    discussion: str
    outcome: VisitOutcome | None
    outcome_reason: str | None
    flags: list[str]


class StopSkipRead(WireModel):
    id: UUID
    stop_id: UUID
    customer_id: UUID
    date: dt.date
    reason: str
