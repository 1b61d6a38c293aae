import datetime as dt
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, func, select
from sqlalchemy.orm import Session

from beatbook.access import build_user_scope, get_visible_user
from beatbook.auth.dependencies import Caller
from beatbook.leave.approvers import build_approver_scope
from beatbook.leave.models import LeaveRequest, LeaveStatus
from beatbook.leave.schemas import ApprovalQuery, LeaveQuery, LeaveRequestRead
from beatbook.pagination import Page, get_page

_SORT_KEY = (LeaveRequest.start_date, LeaveRequest.id)
_DECIDED_STATUSES = (LeaveStatus.APPROVED, LeaveStatus.REJECTED)


def build_leave_filter(
    user_id: SQLColumnExpression[UUID] | UUID, date: SQLColumnExpression[dt.date] | dt.date
) -> ColumnElement[bool]:
    """Matches the approved `LeaveRequest` of `user_id` that covers `date`."""
    return and_(
        LeaveRequest.user_id == user_id,
        LeaveRequest.status == LeaveStatus.APPROVED,
        LeaveRequest.start_date <= date,
        LeaveRequest.end_date >= date,
    )


def _select_visible_leave(caller: Caller) -> Select[LeaveRequest]:
    return select(LeaveRequest).where(build_user_scope(caller, LeaveRequest.user_id))


def _select_approvals(caller: Caller, *, is_decided: bool) -> Select[LeaveRequest]:
    statuses = _DECIDED_STATUSES if is_decided else (LeaveStatus.PENDING,)
    return _select_visible_leave(caller).where(
        build_approver_scope(caller), LeaveRequest.status.in_(statuses)
    )


def get_leave_page(session: Session, caller: Caller, query: LeaveQuery) -> Page[LeaveRequestRead]:
    statement = _select_visible_leave(caller)
    if query.user_id:
        user = get_visible_user(session, caller, query.user_id)
        statement = statement.where(LeaveRequest.user_id == user.id)
    if query.status:
        statement = statement.where(LeaveRequest.status == query.status)
    return get_page(session, statement, _SORT_KEY, query, LeaveRequestRead)


def get_approval_page(
    session: Session, caller: Caller, query: ApprovalQuery
) -> Page[LeaveRequestRead]:
    statement = _select_approvals(caller, is_decided=query.is_decided)
    return get_page(
        session, statement, _SORT_KEY, query, LeaveRequestRead, descending=query.is_decided
    )


def count_pending_approvals(session: Session, caller: Caller) -> int:
    statement = _select_approvals(caller, is_decided=False)
    return session.execute(statement.with_only_columns(func.count(LeaveRequest.id))).scalar_one()
