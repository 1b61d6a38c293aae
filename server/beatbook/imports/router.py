from typing import Annotated

from fastapi import APIRouter, Query, UploadFile
from fastapi.responses import StreamingResponse

from beatbook.access import AdminCaller
from beatbook.database import DatabaseSession
from beatbook.exports.downloads import DOWNLOAD_RESPONSES, create_download
from beatbook.exports.writers import FileFormat
from beatbook.imports import service
from beatbook.imports.schemas import ImportKind, ImportResult

router = APIRouter(tags=["imports"])


@router.get(
    "/imports/{kind}/template", response_class=StreamingResponse, responses=DOWNLOAD_RESPONSES
)
def download_template(
    caller: AdminCaller,
    kind: ImportKind,
    file_format: Annotated[FileFormat, Query(alias="format")] = FileFormat.XLSX,
) -> StreamingResponse:
    return create_download(service.create_template(kind), f"{kind}-template", file_format)


@router.post("/imports/{kind}")
def import_file(
    session: DatabaseSession,
    caller: AdminCaller,
    kind: ImportKind,
    file: UploadFile,
    is_dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> ImportResult:
    """Checks the file and applies all rows or none. A refused file has the status `REJECTED`."""
    return service.import_file(session, kind, file.file.read(), is_dry_run=is_dry_run)
