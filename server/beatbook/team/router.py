from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from beatbook.access import SupervisorCaller
from beatbook.database import DatabaseSession
from beatbook.team.live import load_live_view
from beatbook.team.live_socket import serve_live_socket
from beatbook.team.missing_reports import list_missing_reports
from beatbook.team.schemas import MissingReportList, MissingReportQuery, TeamLiveRead

router = APIRouter(tags=["team"])
# Outside the authenticated parent router: a socket authenticates with `authenticate_token`.
socket_router = APIRouter()


@router.get("/team/live")
def get_live_view(session: DatabaseSession, caller: SupervisorCaller) -> TeamLiveRead:
    """The WebSocket at this path sends the same document whenever it changes."""
    return load_live_view(session, caller)


@socket_router.websocket("/team/live")
async def stream_live_view(socket: WebSocket) -> None:
    await serve_live_socket(socket)


@router.get("/team/missing-reports")
def get_missing_reports(
    session: DatabaseSession,
    caller: SupervisorCaller,
    query: Annotated[MissingReportQuery, Query()],
) -> MissingReportList:
    return MissingReportList(items=list_missing_reports(session, caller, query))
