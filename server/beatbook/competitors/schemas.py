import datetime as dt
from uuid import UUID

from beatbook.wire import Money, WireModel


class CompetitorRecordRead(WireModel):
    id: UUID
    user_id: UUID
    user_name: str
    customer_id: UUID | None
    customer_name: str | None
    brand: str
    product: str
    price: Money | None
    scheme: str | None
    notes: str
    photo_urls: list[str]
    date: dt.date
    created_at: dt.datetime
