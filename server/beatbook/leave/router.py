from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query

from beatbook.access import SupervisorCaller
from beatbook.auth.dependencies import CurrentCaller
from beatbook.database import DatabaseSession
from beatbook.leave import queries, service
from beatbook.leave.schemas import (
    ApprovalCount,
    ApprovalQuery,
    LeaveDecision,
    LeaveQuery,
    LeaveRequestCreate,
    LeaveRequestRead,
)
from beatbook.pagination import Page

router = APIRouter(tags=["leave"])


@router.post("/leave")
def create_leave(
    request: LeaveRequestCreate, session: DatabaseSession, caller: CurrentCaller
) -> LeaveRequestRead:
    return LeaveRequestRead.model_validate(service.create_leave(session, caller, request))


@router.get("/leave")
def list_leave(
    query: Annotated[LeaveQuery, Query()], session: DatabaseSession, caller: CurrentCaller
) -> Page[LeaveRequestRead]:
    """Lists the requests that the caller may read, latest start date first."""
    return queries.get_leave_page(session, caller, query)


@router.get("/leave/approvals")
def list_approvals(
    query: Annotated[ApprovalQuery, Query()], session: DatabaseSession, caller: SupervisorCaller
) -> Page[LeaveRequestRead]:
    """Lists the caller's pending approvals, soonest first, or the decided ones, latest first."""
    return queries.get_approval_page(session, caller, query)


@router.get("/leave/approvals/count")
def count_approvals(session: DatabaseSession, caller: SupervisorCaller) -> ApprovalCount:
    return ApprovalCount(pending_count=queries.count_pending_approvals(session, caller))


@router.post("/leave/{leave_id}/cancel")
def cancel_leave(
    leave_id: UUID, session: DatabaseSession, caller: CurrentCaller
) -> LeaveRequestRead:
    return LeaveRequestRead.model_validate(service.cancel_leave(session, caller, leave_id))


@router.post("/leave/{leave_id}/decision")
def decide_leave(
    leave_id: UUID,
    decision: LeaveDecision,
    session: DatabaseSession,
    caller: CurrentCaller,
    tasks: BackgroundTasks,
) -> LeaveRequestRead:
    leave = service.decide_leave(session, caller, leave_id, decision, tasks)
    return LeaveRequestRead.model_validate(leave)
