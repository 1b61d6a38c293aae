from fastapi import APIRouter

from beatbook.access import SupervisorCaller
from beatbook.database import DatabaseSession
from beatbook.targets import service
from beatbook.targets.schemas import (
    TargetBatchRead,
    TargetBatchWrite,
    TargetRead,
    TargetWrite,
    TeamTargets,
)
from beatbook.wire import Month

router = APIRouter(tags=["targets"])


@router.get("/targets/team")
def get_team_targets(
    month: Month, session: DatabaseSession, caller: SupervisorCaller
) -> TeamTargets:
    """Returns the targets of `month` and the month before, for the caller's team and the caller."""
    return service.get_team_targets(session, caller, month)


@router.put("/targets")
def save_target(
    request: TargetWrite, session: DatabaseSession, caller: SupervisorCaller
) -> TargetRead:
    return service.save_targets(session, caller, [request])[0]


@router.put("/targets/batch")
def save_targets(
    request: TargetBatchWrite, session: DatabaseSession, caller: SupervisorCaller
) -> TargetBatchRead:
    """Stores all of the targets, or none."""
    return TargetBatchRead(targets=service.save_targets(session, caller, request.targets))
