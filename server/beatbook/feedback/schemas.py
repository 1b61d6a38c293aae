import datetime as dt
from uuid import UUID

from beatbook.feedback.models import FeedbackKind
from beatbook.wire import WireModel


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
