import datetime as dt
from uuid import UUID

from beatbook.wire import WireModel


class PriceListRead(WireModel):
    id: UUID
    version: str
    effective_from: dt.date
    pdf_url: str
