import datetime as dt
from uuid import UUID

from beatbook.tracking.models import DutyStatus
from beatbook.wire import WireModel


class DutySessionRead(WireModel):
    id: UUID
    user_id: UUID
    date: dt.date
    start_at: dt.datetime
    end_at: dt.datetime | None
    status: DutyStatus
    distance_km: float
    flags: list[str]
