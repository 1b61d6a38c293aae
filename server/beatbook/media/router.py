from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from beatbook.auth.dependencies import CurrentCaller
from beatbook.database import DatabaseSession
from beatbook.media import service
from beatbook.media.content import JPEG_CONTENT_TYPE, PDF_CONTENT_TYPE
from beatbook.media.schemas import MediaRead
from beatbook.media.storage import get_media_path

DOWNLOAD_HEADERS = {"x-content-type-options": "nosniff"}

router = APIRouter(tags=["media"])


@router.post("/media")
def upload_media(
    session: DatabaseSession, caller: CurrentCaller, id: Annotated[UUID, Form()], file: UploadFile
) -> MediaRead:
    return MediaRead.model_validate(service.store_media(session, caller, id, file.file.read()))


@router.get(
    "/media/{media_id}",
    response_class=FileResponse,
    responses={200: {"content": {JPEG_CONTENT_TYPE: {}, PDF_CONTENT_TYPE: {}}}},
)
def download_media(session: DatabaseSession, caller: CurrentCaller, media_id: UUID) -> FileResponse:
    media = service.get_readable_media(session, caller, media_id)
    return FileResponse(
        get_media_path(media.id), media_type=media.content_type, headers=DOWNLOAD_HEADERS
    )
