from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from beatbook.wire import WireModel

MAX_PHOTO_COUNT = 3

MediaUrl = Annotated[
    str, StringConstraints(pattern=r"^/media/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")
]
PhotoUrls = Annotated[list[MediaUrl], Field(max_length=MAX_PHOTO_COUNT)]
RequiredPhotoUrls = Annotated[list[MediaUrl], Field(min_length=1, max_length=MAX_PHOTO_COUNT)]


class MediaRead(WireModel):
    id: UUID
    url: str
    content_type: str
    size_bytes: int
