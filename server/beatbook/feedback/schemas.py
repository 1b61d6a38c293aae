import datetime as dt
from uuid import UUID

from beatbook.feedback.models import FeedbackKind
from beatbook.media.schemas import RequiredPhotoUrls
from beatbook.wire import RequiredLongText, Timestamp, WireModel


class FeedbackCreate(WireModel):
    id: UUID
    customer_id: UUID
    item_id: UUID | None = None
    kind: FeedbackKind
    text: RequiredLongText
    photo_urls: RequiredPhotoUrls
    created_at: Timestamp


class FeedbackRead(WireModel):
    id: UUID
    user_id: UUID
    user_name: str
    customer_id: UUID
    customer_name: str
    item_id: UUID | None
    item_name: str | None
    kind: FeedbackKind
    text: str
    photo_urls: list[str]
    date: dt.date
    created_at: dt.datetime
