import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from beatbook.plans.models import PlanKind
from beatbook.wire import BoundedDate, WireModel

MAX_STOP_COUNT = 100


class PlanWrite(WireModel):
    user_id: UUID
    kind: PlanKind
    date: BoundedDate | None = None
    weekday: Annotated[int, Field(ge=1, le=7)] | None = None
    customer_ids: Annotated[list[UUID], Field(max_length=MAX_STOP_COUNT)]

    @field_validator("customer_ids")
    @classmethod
    def check_unique(cls, customer_ids: list[UUID]) -> list[UUID]:
        if len(set(customer_ids)) != len(customer_ids):
            raise ValueError("contains a customer ID more than once")
        return customer_ids

    @model_validator(mode="after")
    def check_day_matches_kind(self) -> Self:
        is_daily = self.kind == PlanKind.DAILY
        if (self.date is not None, self.weekday is not None) != (is_daily, not is_daily):
            raise ValueError("kind=DAILY takes only date, and kind=WEEKLY takes only weekday")
        return self


class DailyPlanQuery(WireModel):
    user_id: UUID
    date: BoundedDate


class ScheduleQuery(WireModel):
    user_id: UUID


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


class ScheduleRead(WireModel):
    """A user's current plans, and the territories whose active customers may be their stops."""

    plans: list[PlanRead]
    territory_ids: list[UUID]
