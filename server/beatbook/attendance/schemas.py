import datetime as dt
from uuid import UUID

from pydantic import Field

from beatbook.competitors.schemas import CompetitorRecordRead
from beatbook.feedback.schemas import FeedbackRead
from beatbook.leave.schemas import LeaveRequestRead
from beatbook.orders.schemas import OrderRead
from beatbook.promotions.schemas import PromotionRead
from beatbook.reports.schemas import ReportRead
from beatbook.tracking.schemas import DutySessionRead
from beatbook.visits.schemas import VisitRead
from beatbook.wire import BoundedDate, WireModel


class AttendanceQuery(WireModel):
    date: BoundedDate | None = Field(default=None, description="Defaults to today.")
    user_id: UUID | None = Field(default=None, description="Defaults to the caller.")


class RoutePoint(WireModel):
    lat: float
    lng: float


class TrackingGap(WireModel):
    session_id: UUID
    start_at: dt.datetime
    end_at: dt.datetime | None = Field(description="Null while the gap lasts.")


class AttendanceSession(DutySessionRead):
    last_activity_at: dt.datetime | None = None


class AttendanceVisit(VisitRead):
    travel_distance_m: float = Field(default=0, description="Along the route from the last visit.")


class AttendanceRead(WireModel):
    user_id: UUID
    user_name: str
    date: dt.date
    start_at: dt.datetime | None
    end_at: dt.datetime | None = Field(description="Null while a session is open.")
    duration_minutes: int
    distance_km: float
    visit_count: int
    sessions: list[AttendanceSession]
    route: list[RoutePoint]
    gaps: list[TrackingGap]
    visits: list[AttendanceVisit]
    orders: list[OrderRead]
    feedback: list[FeedbackRead]
    competitor_records: list[CompetitorRecordRead]
    promotions: list[PromotionRead]
    report: ReportRead | None
    leave: LeaveRequestRead | None
