from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from beatbook.access import get_visible_record
from beatbook.auth.dependencies import CurrentCaller
from beatbook.database import DatabaseSession
from beatbook.feedback import service
from beatbook.feedback.models import Feedback
from beatbook.feedback.schemas import FeedbackCreate, FeedbackRead
from beatbook.pagination import Page, get_page
from beatbook.record_lists import CustomerRecordQuery, select_records

SORT_KEY = (Feedback.date, Feedback.created_at, Feedback.id)

router = APIRouter(tags=["feedback"])


@router.post("/feedback")
def create_feedback(
    session: DatabaseSession, caller: CurrentCaller, request: FeedbackCreate
) -> FeedbackRead:
    return FeedbackRead.model_validate(service.create_feedback(session, caller, request))


@router.get("/feedback")
def list_feedback(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[CustomerRecordQuery, Query()]
) -> Page[FeedbackRead]:
    statement = select_records(session, caller, Feedback, query)
    return get_page(session, statement, SORT_KEY, query, FeedbackRead)


@router.get("/feedback/{record_id}")
def get_feedback(session: DatabaseSession, caller: CurrentCaller, record_id: UUID) -> FeedbackRead:
    return FeedbackRead.model_validate(get_visible_record(session, caller, Feedback, record_id))
