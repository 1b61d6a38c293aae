from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from beatbook.access import get_visible_record
from beatbook.auth.dependencies import CurrentCaller
from beatbook.clock_skew import HasClockSkew
from beatbook.database import DatabaseSession
from beatbook.pagination import Page, get_page
from beatbook.record_lists import CustomerRecordQuery, select_records
from beatbook.visits import service
from beatbook.visits.models import VISIT_SORT_KEY, Visit
from beatbook.visits.schemas import (
    CheckIn,
    CheckOut,
    StopSkipCreate,
    StopSkipRead,
    VisitDiscussion,
    VisitRead,
)

router = APIRouter(tags=["visits"])


@router.post("/visits")
def check_in(
    request: CheckIn, has_clock_skew: HasClockSkew, caller: CurrentCaller, session: DatabaseSession
) -> VisitRead:
    return VisitRead.model_validate(service.check_in(session, caller, request, has_clock_skew))


@router.post("/visits/{id}/check-out")
def check_out(
    id: UUID, request: CheckOut, caller: CurrentCaller, session: DatabaseSession
) -> VisitRead:
    return VisitRead.model_validate(service.check_out(session, caller, id, request))


@router.post("/visits/{id}/discussion")
def save_discussion(
    id: UUID, request: VisitDiscussion, caller: CurrentCaller, session: DatabaseSession
) -> VisitRead:
    visit = service.save_discussion(session, caller, id, request.discussion)
    return VisitRead.model_validate(visit)


@router.get("/visits")
def list_visits(
    query: Annotated[CustomerRecordQuery, Query()], caller: CurrentCaller, session: DatabaseSession
) -> Page[VisitRead]:
    statement = select_records(session, caller, Visit, query)
    return get_page(session, statement, VISIT_SORT_KEY, query, VisitRead)


@router.get("/visits/{id}")
def get_visit(id: UUID, caller: CurrentCaller, session: DatabaseSession) -> VisitRead:
    return VisitRead.model_validate(get_visible_record(session, caller, Visit, id))


@router.post("/stop-skips")
def skip_stop(
    request: StopSkipCreate, caller: CurrentCaller, session: DatabaseSession
) -> StopSkipRead:
    return StopSkipRead.model_validate(service.skip_stop(session, caller, request))
