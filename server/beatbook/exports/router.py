from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from beatbook.access import SupervisorCaller
from beatbook.database import DatabaseSession
from beatbook.exports.downloads import DOWNLOAD_RESPONSES, create_download
from beatbook.exports.schemas import ExportKind, ExportQuery
from beatbook.exports.service import load_export

router = APIRouter(tags=["exports"])


@router.get("/exports/{kind}", response_class=StreamingResponse, responses=DOWNLOAD_RESPONSES)
def download_export(
    session: DatabaseSession,
    caller: SupervisorCaller,
    kind: ExportKind,
    query: Annotated[ExportQuery, Query()],
) -> StreamingResponse:
    return create_download(load_export(session, caller, kind, query), kind, query.format)
