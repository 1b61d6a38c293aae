import datetime as dt
from uuid import UUID

from beatbook.promotions.models import PromotionType
from beatbook.wire import WireModel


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
