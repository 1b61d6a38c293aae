from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from beatbook.access import get_visible_record
from beatbook.auth.dependencies import CurrentCaller
from beatbook.database import DatabaseSession
from beatbook.pagination import Page, get_page
from beatbook.promotions import service
from beatbook.promotions.models import Promotion
from beatbook.promotions.schemas import PromotionCreate, PromotionRead
from beatbook.record_lists import RecordQuery, select_records

SORT_KEY = (Promotion.date, Promotion.created_at, Promotion.id)

router = APIRouter(tags=["promotions"])


@router.post("/promotions")
def create_promotion(
    session: DatabaseSession, caller: CurrentCaller, request: PromotionCreate
) -> PromotionRead:
    return PromotionRead.model_validate(service.create_promotion(session, caller, request))


@router.get("/promotions")
def list_promotions(
    session: DatabaseSession, caller: CurrentCaller, query: Annotated[RecordQuery, Query()]
) -> Page[PromotionRead]:
    statement = select_records(session, caller, Promotion, query)
    return get_page(session, statement, SORT_KEY, query, PromotionRead)


@router.get("/promotions/{record_id}")
def get_promotion(
    session: DatabaseSession, caller: CurrentCaller, record_id: UUID
) -> PromotionRead:
    return PromotionRead.model_validate(get_visible_record(session, caller, Promotion, record_id))
