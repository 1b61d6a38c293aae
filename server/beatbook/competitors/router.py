from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from beatbook.access import get_visible_record
from beatbook.auth.dependencies import CurrentCaller
from beatbook.competitors import service
from beatbook.competitors.models import CompetitorRecord
from beatbook.competitors.schemas import CompetitorRecordCreate, CompetitorRecordRead
from beatbook.database import DatabaseSession
from beatbook.pagination import Page, get_page
from beatbook.record_lists import CustomerRecordQuery, select_records

SORT_KEY = (CompetitorRecord.date, CompetitorRecord.created_at, CompetitorRecord.id)

router = APIRouter(tags=["competitors"])


@router.post("/competitor-records")
def create_competitor_record(
    session: DatabaseSession, caller: CurrentCaller, request: CompetitorRecordCreate
) -> CompetitorRecordRead:
    return CompetitorRecordRead.model_validate(
        service.create_competitor_record(session, caller, request)
    )


@router.get("/competitor-records")
def list_competitor_records(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[CustomerRecordQuery, Query()]
) -> Page[CompetitorRecordRead]:
    statement = select_records(session, caller, CompetitorRecord, query)
    return get_page(session, statement, SORT_KEY, query, CompetitorRecordRead)


@router.get("/competitor-records/{record_id}")
def get_competitor_record(
    session: DatabaseSession, caller: CurrentCaller, record_id: UUID
) -> CompetitorRecordRead:
    return CompetitorRecordRead.model_validate(
        get_visible_record(session, caller, CompetitorRecord, record_id)
    )
