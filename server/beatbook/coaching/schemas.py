import datetime as dt
from uuid import UUID

from pydantic import Field

from beatbook.wire import (
    BoundedDate,
    LongText,
    RequiredLongText,
    RequiredShortText,
    Timestamp,
    WireModel,
)

MAX_PARTICIPANT_COUNT = 50
MAX_RATING = 5


class CoachingCallCreate(WireModel):
    id: UUID
    se_ids: list[UUID] = Field(min_length=1, max_length=MAX_PARTICIPANT_COUNT)
    date: BoundedDate
    markets: RequiredShortText
    observations: RequiredLongText
    rating: int = Field(ge=1, le=MAX_RATING)
    actions: LongText = ""
    created_at: Timestamp


class CoachingCallRead(WireModel):
    id: UUID
    user_id: UUID = Field(alias="headId")
    user_name: str = Field(alias="headName")
    se_ids: list[UUID]
    se_names: list[str]
    date: dt.date
    markets: str
    observations: str
    rating: int
    actions: str
    created_at: dt.datetime
