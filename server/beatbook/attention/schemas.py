import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from beatbook.flags import Flag
from beatbook.pagination import PageQuery
from beatbook.wire import Money, WireModel


class DerivedKind(StrEnum):
    """An exception that is derived from the records instead of stored on one as a `Flag`."""

    FIELD_PIN = "FIELD_PIN"
    MISSING_REPORT = "MISSING_REPORT"
    MOCKED_ROUTE = "MOCKED_ROUTE"
    NEW_OUTLET = "NEW_OUTLET"


class RecordType(StrEnum):
    CUSTOMER = "CUSTOMER"
    DAY = "DAY"
    DUTY_SESSION = "DUTY_SESSION"
    ORDER = "ORDER"
    VISIT = "VISIT"


class AttentionQuery(PageQuery):
    is_reviewed: bool = False


class AttentionItem(WireModel):
    """One exception, identified by `kind` and `record_id`, with the evidence that applies to it."""

    kind: Flag | DerivedKind
    record_id: UUID
    record_type: RecordType
    user_id: UUID
    user_name: str
    date: dt.date
    occurred_at: dt.datetime | None
    customer_id: UUID | None
    customer_name: str | None
    customer_lat: float | None
    customer_lng: float | None
    check_in_lat: float | None
    check_in_lng: float | None
    distance_m: float | None = Field(description="From the check-in to the customer's pin.")
    reason: str | None
    order_total: Money | None
    mocked_ping_count: int | None
    reviewed_at: dt.datetime | None
    reviewer_name: str | None


class ReviewUpdate(WireModel):
    kind: Flag | DerivedKind
    record_id: UUID
    is_reviewed: bool


class KindCount(WireModel):
    kind: Flag | DerivedKind
    count: int


class AttentionSummary(WireModel):
    """The unreviewed exceptions, the most frequent kind first."""

    total_count: int
    kinds: list[KindCount]
