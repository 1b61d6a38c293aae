import datetime as dt
from uuid import UUID

from beatbook.media.schemas import RequiredPhotoUrls
from beatbook.wire import LongText, Money, Name, Price, ShortText, Timestamp, WireModel


class CompetitorRecordCreate(WireModel):
    id: UUID
    customer_id: UUID | None = None
    brand: Name
    product: Name
    price: Price | None = None
    scheme: ShortText | None = None
    notes: LongText = ""
    photo_urls: RequiredPhotoUrls
    created_at: Timestamp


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
