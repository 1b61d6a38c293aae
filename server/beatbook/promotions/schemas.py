import datetime as dt
from uuid import UUID

from pydantic import Field

from beatbook.media.schemas import PhotoUrls
from beatbook.promotions.models import PromotionType
from beatbook.wire import BoundedDate, LongText, Name, Timestamp, WireModel

MAX_ATTENDEE_COUNT = 9999


class PromotionCreate(WireModel):
    id: UUID
    type: PromotionType
    date: BoundedDate
    place: Name
    attendees: int = Field(ge=0, le=MAX_ATTENDEE_COUNT)
    notes: LongText = ""
    photo_urls: PhotoUrls = Field(default_factory=list)
    created_at: Timestamp


class PromotionRead(WireModel):
    id: UUID
    user_id: UUID
    user_name: str
    type: PromotionType
    date: dt.date
    place: str
    attendees: int
    notes: str
    photo_urls: list[str]
    created_at: dt.datetime
