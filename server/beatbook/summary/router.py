from typing import Annotated

from fastapi import APIRouter, Query

from beatbook.access import get_visible_user
from beatbook.auth.dependencies import CurrentCaller
from beatbook.company_time import format_month, get_today
from beatbook.database import DatabaseSession
from beatbook.summary import service
from beatbook.summary.schemas import SummaryQuery, SummaryRead

router = APIRouter(tags=["summary"])


@router.get("/summary")
def get_summary(
    query: Annotated[SummaryQuery, Query()], caller: CurrentCaller, session: DatabaseSession
) -> SummaryRead:
    """Defaults to the caller and the current month."""
    user = get_visible_user(session, caller, query.user_id or caller.id)
    return service.compute_summary(session, user.id, query.month or format_month(get_today()))
