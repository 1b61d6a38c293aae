from uuid import UUID

from fastapi import BackgroundTasks
from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import Session

from beatbook.access import build_user_scope
from beatbook.auth.dependencies import Caller
from beatbook.company_time import get_current_time
from beatbook.errors import (
    ConflictError,
    ForbiddenError,
    NotFoundError,
    translate_constraint_errors,
)
from beatbook.idempotency import create_once
from beatbook.leave.approvers import build_approver_scope, select_approver_id
from beatbook.leave.models import LeaveRequest, LeaveStatus
from beatbook.leave.schemas import LeaveDecision, LeaveRequestCreate
from beatbook.mail.leave_mails import schedule_decision_mail
from beatbook.users.models import User


def create_leave(session: Session, caller: Caller, request: LeaveRequestCreate) -> LeaveRequest:
    def build_leave() -> LeaveRequest:
        # The row lock waits for a concurrent change of supervisor. It also orders one user's
        # inserts, which could otherwise deadlock on the exclusion constraint.
        session.execute(select(User.id).where(User.id == caller.id).with_for_update(key_share=True))
        return LeaveRequest(
            user_id=caller.id,
            approver_id=session.scalar(select_approver_id(caller.id)),
            start_date=request.start_date,
            end_date=request.end_date,
            type=request.type,
            reason=request.reason,
        )

    overlap_error = ConflictError(
        "leave_overlap",
        f"leave range {request.start_date}..{request.end_date} overlaps a PENDING or APPROVED"
        f" request of user_id={caller.id}",
    )
    with translate_constraint_errors({"ex_leave_requests_overlap": overlap_error}):
        return create_once(session, LeaveRequest, request.id, caller.id, request, build_leave)


def _lock_leave(session: Session, leave_id: UUID, scope: ColumnElement[bool]) -> LeaveRequest:
    leave = session.scalar(
        select(LeaveRequest)
        .where(LeaveRequest.id == leave_id, scope)
        .with_for_update(of=LeaveRequest)
    )
    if leave is None:
        raise NotFoundError("leave request", leave_id)
    return leave


def _check_pending(leave: LeaveRequest) -> None:
    if leave.status != LeaveStatus.PENDING:
        raise ConflictError(
            "leave_not_pending", f"leave request id={leave.id} has status={leave.status}"
        )


def cancel_leave(session: Session, caller: Caller, leave_id: UUID) -> LeaveRequest:
    leave = _lock_leave(session, leave_id, LeaveRequest.user_id == caller.id)
    if leave.status != LeaveStatus.CANCELLED:
        _check_pending(leave)
        leave.status = LeaveStatus.CANCELLED
    return leave


def decide_leave(
    session: Session,
    caller: Caller,
    leave_id: UUID,
    decision: LeaveDecision,
    tasks: BackgroundTasks,
) -> LeaveRequest:
    """Stores `decision` and mails the requester. Repeating the stored decision does neither."""
    leave = _lock_leave(session, leave_id, build_user_scope(caller, LeaveRequest.user_id))
    is_approver = exists().where(LeaveRequest.id == leave_id, build_approver_scope(caller))
    if not session.scalar(select(is_approver)):
        raise ForbiddenError(f"user id={caller.id} is not the approver of leave id={leave_id}")
    if leave.status == decision.status:
        return leave

    _check_pending(leave)
    leave.status = decision.status
    leave.comment = decision.comment or None
    leave.approver_id = caller.id
    leave.decided_at = get_current_time()
    session.flush()
    schedule_decision_mail(session, tasks, session.get_one(User, leave.user_id), leave)
    return leave
