import datetime as dt
from uuid import UUID

from pydantic import Field, computed_field

from beatbook.ratios import compute_ratio
from beatbook.wire import BoundedDate, Money, WireModel


class PeriodQuery(WireModel):
    start_date: BoundedDate = Field(alias="from")
    end_date: BoundedDate = Field(alias="to")


class PerformanceQuery(PeriodQuery):
    user_id: UUID | None = Field(default=None, description="Defaults to the caller.")


class Figures(WireModel):
    """Sums over a period, and ratios that are null when their denominator is zero."""

    order_value: Money
    order_count: int
    line_count: int
    visit_count: int
    productive_visit_count: int
    planned_stop_count: int
    visited_stop_count: int
    distance_km: float
    value_target: Money
    visit_target: int

    @computed_field
    def achievement_percent(self) -> float | None:
        return compute_ratio(100 * self.order_value, self.value_target)

    @computed_field
    def visit_achievement_percent(self) -> float | None:
        return compute_ratio(100 * self.visit_count, self.visit_target)

    @computed_field
    def strike_rate_percent(self) -> float | None:
        return compute_ratio(100 * self.productive_visit_count, self.visit_count)

    @computed_field
    def beat_adherence_percent(self) -> float | None:
        return compute_ratio(100 * self.visited_stop_count, self.planned_stop_count)

    @computed_field
    def lines_per_order(self) -> float | None:
        return compute_ratio(self.line_count, self.order_count)


class MemberFigures(Figures):
    user_id: UUID
    name: str


class DailyValue(WireModel):
    date: dt.date
    order_value: Money


class PerformanceRead(WireModel):
    totals: Figures
    trend: list[DailyValue]
    members: list[MemberFigures] = Field(description="Ranked by achievement, then by value.")
