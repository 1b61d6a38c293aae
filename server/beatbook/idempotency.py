"""Writes that the phone may send any number of times under one ID."""

import hashlib
from collections.abc import Callable
from typing import TypeVar
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy.orm import Mapped, Session, mapped_column

from beatbook.database import Base, acquire_lock
from beatbook.errors import ConflictError


class IdempotentRecord(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    # Digest of the request that created the row; later edits of the row leave it unchanged.
    request_fingerprint: Mapped[bytes | None] = mapped_column(sort_order=1)


RecordT = TypeVar("RecordT", bound=IdempotentRecord)


def compute_fingerprint(user_id: UUID, request: BaseModel | bytes) -> bytes:
    if isinstance(request, BaseModel):
        # Without defaults, a later optional field does not change a queued request's digest.
        request = request.model_dump_json(by_alias=True, exclude_defaults=True).encode()
    return hashlib.sha256(user_id.bytes + request).digest()


def check_fingerprint(record_id: UUID, stored: bytes | None, received: bytes) -> None:
    if stored != received:
        raise ConflictError("id_conflict", f"id={record_id} was used for a different request")


def create_once(
    session: Session,
    model: type[RecordT],
    record_id: UUID,
    user_id: UUID,
    request: BaseModel | bytes,
    build_record: Callable[[], RecordT],
) -> RecordT:
    """Stores `build_record()` as `record_id`, or returns the record that `request` stored before.

    `build_record` holds the rules and side effects, and never runs for a replay. Concurrent
    duplicates wait on a lock until the first one's transaction ends.
    """
    fingerprint = compute_fingerprint(user_id, request)
    acquire_lock(session, f"{model.__tablename__}:{record_id}")
    record = session.get(model, record_id)
    if record is not None:
        check_fingerprint(record_id, record.request_fingerprint, fingerprint)
        return record

    record = build_record()
    record.id = record_id
    record.request_fingerprint = fingerprint
    session.add(record)
    session.flush()
    return record
