import datetime as dt
from uuid import UUID

from beatbook.plans.models import PlanKind
from beatbook.wire import WireModel


class StopRead(WireModel):
    id: UUID
    customer_id: UUID
    seq: int


class PlanRead(WireModel):
    id: UUID
    user_id: UUID
    kind: PlanKind
    date: dt.date | None
    weekday: int | None
    valid_from: dt.date
    valid_to: dt.date | None
    stops: list[StopRead]
