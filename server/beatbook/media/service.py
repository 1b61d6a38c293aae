import asyncio
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from beatbook.access import build_user_scope
from beatbook.auth.dependencies import Caller
from beatbook.errors import InvalidFieldError, NotFoundError
from beatbook.idempotency import create_once
from beatbook.media.content import (
    JPEG_CONTENT_TYPE,
    PDF_CONTENT_TYPE,
    check_pdf,
    has_pdf_signature,
    normalize_photo,
)
from beatbook.media.models import Media, parse_media_url
from beatbook.media.storage import write_media_file
from beatbook.price_lists.models import PriceList
from beatbook.users.models import Role


def store_media(session: Session, caller: Caller, media_id: UUID, upload: bytes) -> Media:
    """Stores `upload` as a photo, or as a PDF when `caller` is an administrator."""

    def build_media() -> Media:
        if caller.role == Role.ADMIN and has_pdf_signature(upload):
            check_pdf(upload)
            content_type, content = PDF_CONTENT_TYPE, upload
        else:
            content_type, content = JPEG_CONTENT_TYPE, normalize_photo(upload)
        # The file is complete before its row commits, so no row names a missing file.
        asyncio.run(write_media_file(media_id, content))
        return Media(owner_id=caller.id, content_type=content_type, size_bytes=len(content))

    return create_once(session, Media, media_id, caller.id, upload, build_media)


def get_own_media_ids(
    session: Session,
    caller: Caller,
    urls: list[str],
    *,
    content_type: str = JPEG_CONTENT_TYPE,
    wire_name: str = "photoUrls",
) -> list[UUID]:
    """Returns the IDs of `urls` in order. A record may name only uploads of its author."""
    media_ids = [parse_media_url(url) for url in urls]
    own_ids = session.scalars(
        select(Media.id).where(
            Media.id.in_(media_ids), Media.owner_id == caller.id, Media.content_type == content_type
        )
    ).all()
    if len(own_ids) != len(media_ids):
        raise InvalidFieldError(
            wire_name, f"must name distinct uploads of the caller with content_type={content_type}"
        )
    return media_ids


def get_readable_media(session: Session, caller: Caller, media_id: UUID) -> Media:
    """Returns a price list's PDF, or an upload of a user whose records `caller` may read."""
    # A photo's owner is always the author of its record, so both have the same scope.
    is_readable = or_(
        build_user_scope(caller, Media.owner_id),
        select(PriceList.id).where(PriceList.media_id == Media.id).exists(),
    )
    media = session.scalar(select(Media).where(Media.id == media_id, is_readable))
    if media is None:
        raise NotFoundError("media", media_id)
    return media
