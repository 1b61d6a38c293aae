import datetime as dt
from uuid import UUID

from beatbook.reports.models import NonVisitReason, ReportKind
from beatbook.wire import BoundedDate, LongText, Timestamp, WireModel


class ReportRead(WireModel):
    id: UUID
    user_id: UUID
    user_name: str
    date: dt.date
    kind: ReportKind
    non_visit_reason: NonVisitReason | None
    notes: str
    submitted_at: dt.datetime
    is_superseded: bool


class ReportCreate(WireModel):
    id: UUID
    date: BoundedDate
    kind: ReportKind
    non_visit_reason: NonVisitReason | None = None
    notes: LongText | None = None
    submitted_at: Timestamp
