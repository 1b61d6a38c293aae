from typing import Annotated

from fastapi import APIRouter, Query

from beatbook.access import SupervisorCaller
from beatbook.attention import service
from beatbook.attention.schemas import (
    AttentionItem,
    AttentionQuery,
    AttentionSummary,
    ReviewUpdate,
)
from beatbook.database import DatabaseSession
from beatbook.pagination import Page

router = APIRouter(tags=["attention"])


@router.get("/attention")
def list_attention_items(
    session: DatabaseSession, caller: SupervisorCaller, query: Annotated[AttentionQuery, Query()]
) -> Page[AttentionItem]:
    return service.list_items(session, caller, query)


@router.get("/attention/summary")
def get_attention_summary(session: DatabaseSession, caller: SupervisorCaller) -> AttentionSummary:
    return service.summarize_items(session, caller)


@router.put("/attention/reviews")
def update_attention_review(
    session: DatabaseSession, caller: SupervisorCaller, update: ReviewUpdate
) -> AttentionItem:
    return service.update_review(session, caller, update)
