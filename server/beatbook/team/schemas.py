import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from beatbook.reports.models import NonVisitReason
from beatbook.wire import BoundedDate, Money, WireModel


class SocketCredentials(WireModel):
    access_token: str


class RosterStatus(StrEnum):
    ON_DUTY = "ON_DUTY"
    IN_VISIT = "IN_VISIT"
    NOT_STARTED = "NOT_STARTED"
    ON_LEAVE = "ON_LEAVE"
    ENDED = "ENDED"


class LiveMember(WireModel):
    """A user on duty. The position fields are null until the session's first ping."""

    user_id: UUID
    lat: float | None
    lng: float | None
    last_seen_at: dt.datetime | None
    is_stale: bool
    is_location_off: bool


class RosterEntry(WireModel):
    """One team member's day so far. `last_seen_at` and `battery` are null off duty."""

    user_id: UUID
    name: str
    status: RosterStatus
    start_at: dt.datetime | None
    end_at: dt.datetime | None
    last_seen_at: dt.datetime | None = None
    battery: int | None = None
    customer_name: str | None = Field(default=None, description="Of the open visit.")
    non_visit_reason: NonVisitReason | None
    visit_count: int
    planned_stop_count: int
    visited_stop_count: int
    order_count: int
    order_value: Money


class TeamLiveRead(WireModel):
    server_time: dt.datetime
    members: list[LiveMember]
    roster: list[RosterEntry]


class MissingReportQuery(WireModel):
    date: BoundedDate | None = Field(default=None, description="Defaults to the past seven days.")
    user_id: UUID | None = None


class MissingReport(WireModel):
    user_id: UUID
    user_name: str
    date: dt.date


class MissingReportList(WireModel):
    items: list[MissingReport]
