from typing import Annotated

from fastapi import APIRouter, Query

from beatbook.access import SupervisorCaller
from beatbook.database import DatabaseSession
from beatbook.plans import service
from beatbook.plans.schemas import DailyPlanQuery, PlanRead, PlanWrite, ScheduleQuery, ScheduleRead
from beatbook.wire import Acknowledgement

router = APIRouter(tags=["plans"])


@router.get("/plans/schedule")
def get_schedule(
    query: Annotated[ScheduleQuery, Query()], session: DatabaseSession, caller: SupervisorCaller
) -> ScheduleRead:
    """Returns the user's weekly plans, and their daily plans from 14 days ago onward."""
    return service.get_schedule(session, caller, query.user_id)


@router.put("/plans")
def save_plan(request: PlanWrite, session: DatabaseSession, caller: SupervisorCaller) -> PlanRead:
    """Sets the ordered stops of a date or a weekday, from today onward."""
    return PlanRead.model_validate(service.save_plan(session, caller, request))


@router.delete("/plans")
def remove_daily_plan(
    query: Annotated[DailyPlanQuery, Query()], session: DatabaseSession, caller: SupervisorCaller
) -> Acknowledgement:
    """Removes the daily plan of a date, so that its weekday's plan applies."""
    service.remove_daily_plan(session, caller, query.user_id, query.date)
    return Acknowledgement()
