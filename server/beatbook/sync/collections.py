"""The collections that a sync replaces whole, as one statement each."""

import datetime as dt
from typing import Any

from sqlalchemy import ColumnElement, Select, exists, func, or_, select, tuple_
from sqlalchemy.orm import aliased

from beatbook.access import (
    build_membership,
    build_team_scope,
    build_territory_scope,
    select_visible_customers,
)
from beatbook.auth.dependencies import Caller
from beatbook.catalogue.models import Category, Item
from beatbook.coaching.models import CoachingCall, CoachingParticipant
from beatbook.coaching.service import build_involvement_filter
from beatbook.company_time import ONE_DAY, format_month, get_previous_month
from beatbook.competitors.models import CompetitorRecord
from beatbook.customers.models import Customer, Territory
from beatbook.database import AnySelect
from beatbook.feedback.models import Feedback
from beatbook.leave.models import LeaveRequest
from beatbook.media.models import PhotoRecord
from beatbook.plans.models import BeatPlan
from beatbook.price_lists.models import PriceList
from beatbook.promotions.models import Promotion
from beatbook.reports.models import DayReport
from beatbook.targets.models import Target
from beatbook.tracking.models import DutySession
from beatbook.users.models import User

RECENT_PERIOD = 7 * ONE_DAY
REPORT_PERIOD = 62 * ONE_DAY
LEAVE_PERIOD = 366 * ONE_DAY
RECENT_RECORD_COUNT = 50


def build_recent_plan_filter(caller: Caller, today: dt.date) -> ColumnElement[bool]:
    first_date = today - RECENT_PERIOD
    return (
        (BeatPlan.user_id == caller.id)
        & or_(BeatPlan.date.is_(None), BeatPlan.date >= first_date)
        & or_(
            BeatPlan.valid_to.is_(None),
            BeatPlan.valid_to >= func.greatest(first_date, BeatPlan.valid_from),
        )
    )


def build_recent_duty_filter(caller: Caller, today: dt.date) -> ColumnElement[bool]:
    return (DutySession.user_id == caller.id) & or_(
        DutySession.date >= today - RECENT_PERIOD, DutySession.end_at.is_(None)
    )


def _select_price_lists(today: dt.date) -> Select[PriceList]:
    successor = aliased(PriceList)
    is_replaced = exists().where(
        tuple_(successor.effective_from, successor.created_at)
        > tuple_(PriceList.effective_from, PriceList.created_at),
        successor.effective_from <= func.greatest(today, PriceList.effective_from),
    )
    return select(PriceList).where(~is_replaced).order_by(PriceList.effective_from)


def _select_newest(
    model: type[PhotoRecord] | type[CoachingCall], condition: ColumnElement[bool]
) -> Select[Any]:
    newest_first = (model.date.desc(), model.created_at.desc(), model.id.desc())
    ids = select(model.id).where(condition).order_by(*newest_first).limit(RECENT_RECORD_COUNT)
    return select(model).where(build_membership(model.id, ids)).order_by(*newest_first)


def _select_coaching_calls(caller: Caller) -> AnySelect:
    # Selected only for the checksum, so that renaming a participant changes it.
    participant_names = (
        select(User.name)
        .join(CoachingParticipant)
        .where(CoachingParticipant.coaching_call_id == CoachingCall.id)
        .order_by(User.id)
    )
    return _select_newest(CoachingCall, build_involvement_filter(caller.id)).add_columns(
        func.array(participant_names.scalar_subquery()).label("participant_names")
    )


def build_collection_statements(caller: Caller, today: dt.date) -> dict[str, AnySelect]:
    """Returns a statement per `SyncResponse` field. Its first column is the entity to send."""
    return {
        "territories": select(Territory)
        .where(build_territory_scope(caller, Territory.id))
        .order_by(Territory.name),
        "customers": select_visible_customers(caller).order_by(Customer.name, Customer.id),
        "categories": select(Category).order_by(Category.name),
        "items": select(Item).order_by(Item.name, Item.id),
        "plans": select(BeatPlan).where(build_recent_plan_filter(caller, today)),
        "targets": select(Target)
        .where(Target.user_id == caller.id, Target.month >= get_previous_month(format_month(today)))
        .order_by(Target.month),
        "price_lists": _select_price_lists(today),
        "team_members": select(User).where(build_team_scope(caller)).order_by(User.name),
        "duty_sessions": select(DutySession)
        .where(build_recent_duty_filter(caller, today))
        .order_by(DutySession.start_at),
        "reports": select(DayReport)
        .where(DayReport.user_id == caller.id, DayReport.date >= today - REPORT_PERIOD)
        .order_by(DayReport.date.desc(), DayReport.submitted_at.desc()),
        "leave_requests": select(LeaveRequest)
        .where(LeaveRequest.user_id == caller.id, LeaveRequest.end_date >= today - LEAVE_PERIOD)
        .order_by(LeaveRequest.start_date.desc()),
        "feedback": _select_newest(Feedback, Feedback.user_id == caller.id),
        "competitor_records": _select_newest(
            CompetitorRecord, CompetitorRecord.user_id == caller.id
        ),
        "promotions": _select_newest(Promotion, Promotion.user_id == caller.id),
        "coaching_calls": _select_coaching_calls(caller),
    }
