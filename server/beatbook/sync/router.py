from fastapi import APIRouter

from beatbook.auth.dependencies import CurrentCaller
from beatbook.company_time import get_today
from beatbook.database import DatabaseSession
from beatbook.sync.collections import build_recent_duty_filter
from beatbook.sync.schemas import SyncResponse
from beatbook.sync.service import collect_changes
from beatbook.tracking.tracks import refresh_distances

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model_exclude_unset=True)
def get_changes(caller: CurrentCaller, session: DatabaseSession, since: str = "") -> SyncResponse:
    today = get_today()
    refresh_distances(session, build_recent_duty_filter(caller, today))
    # The snapshot is a second transaction: a write inside it could fail to serialise.
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    return collect_changes(session, caller, today, since)
