"""Change detection by content. Unlike a timestamp cursor, it cannot miss a late commit."""

import base64
import hashlib
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, Text, cast, func, select

from beatbook.database import AnySelect

DIGEST_SIZE_BYTES = 6


def hash_row(rows: Subquery) -> ColumnElement[int]:
    # A record's hash is linear in its columns. Without the second hash, two rows could swap
    # values and leave the sum unchanged.
    record_hash = func.hash_record_extended(rows.table_valued(), 0)
    return func.hashtextextended(cast(record_hash, Text), 0)


def select_checksum(statement: AnySelect) -> ColumnElement[int]:
    """Returns a checksum of all rows and columns of `statement`, which must have no LIMIT."""
    rows = statement.order_by(None).subquery()
    return select(func.sum(hash_row(rows))).select_from(rows).scalar_subquery()


class ChangeTracker:
    """Compares each part of a sync with the `since` token, and builds the next token.

    A token is the concatenated digests of the parts that the phone holds. A digest covers the
    user and the part's name, so a foreign or damaged token matches nothing.
    """

    def __init__(self, user_id: UUID, since: str) -> None:
        try:
            token = base64.urlsafe_b64decode(since)
        except ValueError:
            token = b""
        self._user_id = user_id
        self._previous_digests = {
            token[index : index + DIGEST_SIZE_BYTES]
            for index in range(0, len(token), DIGEST_SIZE_BYTES)
        }
        self._digests: list[bytes] = []

    def record_part(self, name: str, version: object) -> bool:
        """Adds the part to the next token. Returns True when the phone lacks this `version`."""
        content = f"{self._user_id}:{name}:{version}".encode()
        digest = hashlib.blake2b(content, digest_size=DIGEST_SIZE_BYTES).digest()
        self._digests.append(digest)
        return digest not in self._previous_digests

    def build_token(self) -> str:
        return base64.urlsafe_b64encode(b"".join(self._digests)).decode()
