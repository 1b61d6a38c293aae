import datetime as dt
from typing import Annotated, NotRequired
from uuid import UUID

from pydantic import AwareDatetime, Field
from typing_extensions import TypedDict

from beatbook.tracking.models import DutyStatus
from beatbook.wire import Timestamp, WireModel

MAX_PING_BATCH_SIZE = 500
# Wider than `Timestamp`, because a ping from a phone with a reset clock must not fail its batch.
MIN_PING_TIME = dt.datetime(1900, 1, 1, tzinfo=dt.UTC)
MAX_PING_TIME = dt.datetime(9000, 1, 1, tzinfo=dt.UTC)


class DutySessionRead(WireModel):
    id: UUID
    user_id: UUID
    date: dt.date
    start_at: dt.datetime
    end_at: dt.datetime | None
    status: DutyStatus
    distance_km: float
    flags: list[str]


class DutySessionCreate(WireModel):
    id: UUID
    start_at: Timestamp


class DutySessionEnd(WireModel):
    end_at: Timestamp


class LocationStatus(WireModel):
    session_id: UUID
    is_location_off: bool
    at: Timestamp


# A TypedDict validates faster than a model. Implausible values are stored and filtered on read.
class Ping(TypedDict):
    id: UUID
    session_id: UUID
    lat: float
    lng: float
    accuracy_m: float
    at: Annotated[AwareDatetime, Field(ge=MIN_PING_TIME, le=MAX_PING_TIME)]
    battery: NotRequired[float | None]
    mocked: NotRequired[bool | None]


class PingBatch(WireModel):
    pings: Annotated[list[Ping], Field(max_length=MAX_PING_BATCH_SIZE)]


class PingReceipt(WireModel):
    accepted_count: int
