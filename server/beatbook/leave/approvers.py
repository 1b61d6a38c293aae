"""Who decides a leave request: the requester's supervisor, otherwise any other administrator."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, or_, select, update
from sqlalchemy.orm import Session, aliased

from beatbook.auth.dependencies import Caller
from beatbook.leave.models import LeaveRequest, LeaveStatus
from beatbook.users.models import Role, User


def select_approver_id(requester_id: SQLColumnExpression[UUID] | UUID) -> Select[UUID]:
    """Selects the requester's supervisor, unless that user is disabled or cannot supervise."""
    supervisor = aliased(User)
    return (
        select(supervisor.id)
        .join_from(User, supervisor, User.supervisor_id == supervisor.id)
        .where(User.id == requester_id, supervisor.active, supervisor.role != Role.SE)
    )


def build_approver_scope(caller: Caller) -> ColumnElement[bool]:
    """Returns the condition on `LeaveRequest` that `caller` is its approver."""
    is_approver = LeaveRequest.approver_id == caller.id
    if caller.role == Role.ADMIN:
        is_approver |= LeaveRequest.approver_id.is_(None)
    return is_approver & (LeaveRequest.user_id != caller.id)


def reassign_pending_leave(session: Session, user: User) -> None:
    """Moves the pending requests of `user` and of their direct reports to the current approver.

    Call it after a change of the user's supervisor, role or `active`.
    """
    session.flush()
    requester_ids = select(User.id).where(or_(User.id == user.id, User.supervisor_id == user.id))
    session.execute(
        update(LeaveRequest)
        .where(LeaveRequest.status == LeaveStatus.PENDING, LeaveRequest.user_id.in_(requester_ids))
        .values(approver_id=select_approver_id(LeaveRequest.user_id).scalar_subquery()),
        execution_options={"synchronize_session": False},
    )
