import datetime as dt
from typing import Self
from uuid import UUID

from pydantic import model_validator

from beatbook.visits.models import VisitOutcome
from beatbook.wire import (
    AccuracyM,
    BoundedDate,
    Latitude,
    Longitude,
    LongText,
    RequiredShortText,
    ShortText,
    Timestamp,
    WireModel,
)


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


class CheckIn(WireModel):
    id: UUID
    session_id: UUID
    customer_id: UUID
    stop_id: UUID | None = None
    check_in_at: Timestamp
    check_in_lat: Latitude | None = None
    check_in_lng: Longitude | None = None
    accuracy_m: AccuracyM | None = None
    mocked: bool | None = None
    off_site_reason: ShortText | None = None

    @model_validator(mode="after")
    def check_position_is_complete(self) -> Self:
        if (self.check_in_lat is None) != (self.check_in_lng is None):
            raise ValueError("checkInLat and checkInLng must be given together")
        return self


class CheckOut(WireModel):
    check_out_at: Timestamp
    discussion: LongText | None = None
    outcome: VisitOutcome | None = None
    outcome_reason: ShortText | None = None


class VisitDiscussion(WireModel):
    discussion: LongText


class StopSkipCreate(WireModel):
    id: UUID
    stop_id: UUID
    date: BoundedDate
    reason: RequiredShortText
