from uuid import UUID

from beatbook.wire import Money, Month, WireModel


class MonthTotals(WireModel):
    """Cancelled orders are excluded."""

    month: str
    order_value: Money
    order_count: int
    visit_count: int


class SummaryQuery(WireModel):
    month: Month | None = None
    user_id: UUID | None = None


class SummaryRead(MonthTotals):
    user_id: UUID
    value_target: Money | None
    visit_target: int | None
    achievement_percent: float | None
