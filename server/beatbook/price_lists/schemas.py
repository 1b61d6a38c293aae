import datetime as dt
from uuid import UUID

from beatbook.media.schemas import MediaUrl
from beatbook.wire import BoundedDate, Code, WireModel


class PriceListCreate(WireModel):
    id: UUID
    version: Code
    effective_from: BoundedDate
    pdf_url: MediaUrl


class PriceListRead(WireModel):
    id: UUID
    version: str
    effective_from: dt.date
    pdf_url: str
    created_at: dt.datetime
