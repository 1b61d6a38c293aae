from uuid import UUID

from sqlalchemy.orm import Session

from beatbook.idempotency import IdempotentRecord
from beatbook.media.models import Media
from beatbook.media.storage import get_media_path
from determinism import derive_id


def add_media(
    session: Session,
    record: IdempotentRecord,
    owner_id: UUID,
    content_type: str,
    content: bytes,
    index: int = 0,
) -> UUID:
    """Stores `content` as the file number `index` of `record`, and returns its media ID."""
    media = Media(
        id=derive_id("media", record.id, index),
        owner_id=owner_id,
        content_type=content_type,
        size_bytes=len(content),
    )
    path = get_media_path(media.id)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(content)
    session.add(media)
    return media.id
