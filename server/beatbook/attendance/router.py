from typing import Annotated

from fastapi import APIRouter, Query

from beatbook.access import get_visible_user
from beatbook.attendance.schemas import AttendanceQuery, AttendanceRead
from beatbook.attendance.service import load_attendance
from beatbook.auth.dependencies import CurrentCaller
from beatbook.company_time import get_today
from beatbook.database import DatabaseSession

router = APIRouter(tags=["attendance"])


@router.get("/attendance")
def get_attendance(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[AttendanceQuery, Query()]
) -> AttendanceRead:
    user = get_visible_user(session, caller, query.user_id or caller.id)
    return load_attendance(session, user, query.date or get_today())
