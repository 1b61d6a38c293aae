from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from beatbook.access import SupervisorCaller
from beatbook.auth.dependencies import CurrentCaller
from beatbook.coaching import service
from beatbook.coaching.models import CoachingCall
from beatbook.coaching.schemas import CoachingCallCreate, CoachingCallRead
from beatbook.database import DatabaseSession
from beatbook.pagination import Page, get_page
from beatbook.record_lists import RecordQuery

SORT_KEY = (CoachingCall.date, CoachingCall.created_at, CoachingCall.id)

router = APIRouter(tags=["coaching"])


@router.post("/coaching-calls")
def create_coaching_call(
    session: DatabaseSession, caller: SupervisorCaller, request: CoachingCallCreate
) -> CoachingCallRead:
    return CoachingCallRead.model_validate(service.create_coaching_call(session, caller, request))


@router.get("/coaching-calls")
def list_coaching_calls(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[RecordQuery, Query()]
) -> Page[CoachingCallRead]:
    statement = service.select_coaching_calls(session, caller, query)
    return get_page(session, statement, SORT_KEY, query, CoachingCallRead)


@router.get("/coaching-calls/{record_id}")
def get_coaching_call(
    session: DatabaseSession, caller: CurrentCaller, record_id: UUID
) -> CoachingCallRead:
    return CoachingCallRead.model_validate(service.get_coaching_call(session, caller, record_id))
