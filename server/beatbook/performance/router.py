from typing import Annotated

from fastapi import APIRouter, Query

from beatbook.access import SupervisorCaller, build_subordinate_scope, get_visible_user
from beatbook.auth.dependencies import CurrentCaller
from beatbook.database import DatabaseSession
from beatbook.performance.schemas import PerformanceQuery, PerformanceRead, PeriodQuery
from beatbook.performance.service import load_performance
from beatbook.users.models import User

router = APIRouter(tags=["performance"])


@router.get("/performance")
def get_user_performance(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[PerformanceQuery, Query()]
) -> PerformanceRead:
    user = get_visible_user(session, caller, query.user_id or caller.id)
    return load_performance(session, User.id == user.id, query.start_date, query.end_date)


@router.get("/team/performance")
def get_team_performance(
    session: DatabaseSession, caller: SupervisorCaller, query: Annotated[PeriodQuery, Query()]
) -> PerformanceRead:
    user_filter = build_subordinate_scope(caller)
    return load_performance(session, user_filter, query.start_date, query.end_date)
