import datetime as dt
from uuid import UUID

from pydantic import Field

from beatbook.wire import WireModel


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
