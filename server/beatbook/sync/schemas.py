import datetime as dt
from uuid import UUID

from pydantic import Field

from beatbook.auth.schemas import Profile
from beatbook.catalogue.schemas import CategoryRead, ItemRead
from beatbook.coaching.schemas import CoachingCallRead
from beatbook.competitors.schemas import CompetitorRecordRead
from beatbook.customers.schemas import CustomerRead, TerritoryRead
from beatbook.feedback.schemas import FeedbackRead
from beatbook.leave.schemas import LeaveRequestRead
from beatbook.orders.schemas import OrderRead
from beatbook.plans.schemas import PlanRead
from beatbook.price_lists.schemas import PriceListRead
from beatbook.promotions.schemas import PromotionRead
from beatbook.reports.schemas import ReportRead
from beatbook.summary.schemas import MonthTotals
from beatbook.targets.schemas import TargetRead
from beatbook.tracking.schemas import DutySessionRead
from beatbook.users.schemas import TeamMemberRead
from beatbook.visits.schemas import StopSkipRead, VisitRead
from beatbook.wire import WireModel


class SyncDay(WireModel):
    date: dt.date
    visits: list[VisitRead]
    orders: list[OrderRead]
    stop_skips: list[StopSkipRead]


class CustomerHistory(WireModel):
    customer_id: UUID
    orders: list[OrderRead]
    visits: list[VisitRead]


class HistoryBucket(WireModel):
    bucket: int
    customers: list[CustomerHistory]


class SyncResponse(WireModel):
    """Every key other than `since` is absent when it has not changed."""

    since: str
    profile: Profile | None = None
    territories: list[TerritoryRead] = Field(default_factory=list)
    customers: list[CustomerRead] = Field(default_factory=list)
    categories: list[CategoryRead] = Field(default_factory=list)
    items: list[ItemRead] = Field(default_factory=list)
    plans: list[PlanRead] = Field(default_factory=list)
    targets: list[TargetRead] = Field(default_factory=list)
    summaries: list[MonthTotals] = Field(default_factory=list)
    price_lists: list[PriceListRead] = Field(default_factory=list)
    team_members: list[TeamMemberRead] = Field(default_factory=list)
    duty_sessions: list[DutySessionRead] = Field(default_factory=list)
    reports: list[ReportRead] = Field(default_factory=list)
    leave_requests: list[LeaveRequestRead] = Field(default_factory=list)
    feedback: list[FeedbackRead] = Field(default_factory=list)
    competitor_records: list[CompetitorRecordRead] = Field(default_factory=list)
    promotions: list[PromotionRead] = Field(default_factory=list)
    coaching_calls: list[CoachingCallRead] = Field(default_factory=list)
    days: list[SyncDay] = Field(default_factory=list)
    histories: list[HistoryBucket] = Field(default_factory=list)
