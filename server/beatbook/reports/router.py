from typing import Annotated

from fastapi import APIRouter, Query

from beatbook.auth.dependencies import CurrentCaller
from beatbook.database import DatabaseSession
from beatbook.pagination import Page, get_page
from beatbook.record_lists import RecordQuery, select_records
from beatbook.reports import service
from beatbook.reports.models import DayReport
from beatbook.reports.schemas import ReportCreate, ReportRead

router = APIRouter(tags=["reports"])


@router.post("/reports")
def create_report(
    request: ReportCreate, caller: CurrentCaller, session: DatabaseSession
) -> ReportRead:
    return ReportRead.model_validate(service.create_report(session, caller, request))


@router.get("/reports")
def list_reports(
    query: Annotated[RecordQuery, Query()], caller: CurrentCaller, session: DatabaseSession
) -> Page[ReportRead]:
    statement = select_records(session, caller, DayReport, query)
    sort_key = (DayReport.date, DayReport.submitted_at, DayReport.id)
    return get_page(session, statement, sort_key, query, ReportRead)
