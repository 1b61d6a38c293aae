from uuid import UUID

from fastapi import APIRouter, Request
from sqlalchemy.orm import Session

from beatbook.auth.dependencies import AccessTokenClaims, CurrentCaller
from beatbook.clock_skew import HasClockSkew
from beatbook.database import DatabaseSession
from beatbook.tracking import service
from beatbook.tracking.models import DutySession
from beatbook.tracking.pings import store_pings
from beatbook.tracking.schemas import (
    DutySessionCreate,
    DutySessionEnd,
    DutySessionRead,
    LocationStatus,
    PingBatch,
    PingReceipt,
)
from beatbook.tracking.tracks import refresh_distances
from beatbook.wire import Acknowledgement

router = APIRouter(tags=["tracking"])
# Outside the authenticated parent router: the ingestion statement checks the account itself,
# which saves a transaction on the most frequent request.
ping_router = APIRouter(tags=["tracking"])


def _read_duty_session(session: Session, duty_session: DutySession) -> DutySessionRead:
    refresh_distances(session, DutySession.id == duty_session.id)
    return DutySessionRead.model_validate(duty_session)


@router.post("/duty-sessions")
def start_duty_session(
    request: DutySessionCreate,
    has_clock_skew: HasClockSkew,
    caller: CurrentCaller,
    session: DatabaseSession,
) -> DutySessionRead:
    duty_session = service.start_duty_session(session, caller, request, has_clock_skew)
    return _read_duty_session(session, duty_session)


@router.post("/duty-sessions/{id}/end")
def end_duty_session(
    id: UUID, request: DutySessionEnd, caller: CurrentCaller, session: DatabaseSession
) -> DutySessionRead:
    return _read_duty_session(
        session, service.end_duty_session(session, caller, id, request.end_at)
    )


@router.post("/location-status")
def record_location_status(
    request: LocationStatus, caller: CurrentCaller, session: DatabaseSession
) -> Acknowledgement:
    service.record_location_status(session, caller, request)
    return Acknowledgement()


@ping_router.post("/pings")
async def upload_pings(
    request: PingBatch, claims: AccessTokenClaims, http_request: Request
) -> PingReceipt:
    await store_pings(http_request.app.state.ping_pool, claims.user_id, request.pings)
    return PingReceipt(accepted_count=len(request.pings))
