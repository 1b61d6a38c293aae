import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from beatbook.idempotency import IdempotentRecord
from beatbook.users.models import OwnedRecord


def format_media_url(media_id: UUID) -> str:
    return f"/media/{media_id}"


def parse_media_url(url: str) -> UUID:
    return UUID(url.removeprefix("/media/"))


class Media(IdempotentRecord):
    __tablename__ = "media"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())

    @property
    def url(self) -> str:
        return format_media_url(self.id)


class PhotoRecord(OwnedRecord):
    """A field record with photos, captured at `created_at`."""

    __abstract__ = True

    photo_ids: Mapped[list[UUID]] = mapped_column(server_default="{}")
    created_at: Mapped[dt.datetime]

    @property
    def photo_urls(self) -> list[str]:
        return [format_media_url(photo_id) for photo_id in self.photo_ids]
