import datetime as dt
from functools import lru_cache
from typing import NamedTuple, cast
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, select
from sqlalchemy.orm import Session

from beatbook.auth.dependencies import Caller
from beatbook.auth.service import build_profile
from beatbook.company_time import format_month, get_previous_month
from beatbook.database import AnySelect
from beatbook.summary.service import compute_month_totals
from beatbook.sync.collections import build_collection_statements
from beatbook.sync.days import list_sync_dates, load_days, select_day_checksums
from beatbook.sync.digests import ChangeTracker, select_checksum
from beatbook.sync.histories import BUCKET_COUNT, load_buckets, select_bucket_checksums
from beatbook.sync.schemas import SyncResponse
from beatbook.users.models import Role, User
from beatbook.users.schemas import USER_READ_OPTIONS


class SyncStatements(NamedTuple):
    collections: dict[str, AnySelect]
    collection_checksums: AnySelect
    day_checksums: Select[dt.date, int]
    bucket_checksums: Select[int, int]


@lru_cache(maxsize=len(Role))
def _get_statements(role: Role, today: dt.date) -> SyncStatements:
    """Builds the statements with a `caller_id` parameter: building costs more than running."""
    caller = Caller(cast(UUID, bindparam("caller_id", type_=Uuid)), role)
    collections = build_collection_statements(caller, today)
    return SyncStatements(
        collections,
        select(*(select_checksum(rows).label(name) for name, rows in collections.items())),
        select_day_checksums(caller, today),
        select_bucket_checksums(caller, today),
    )


def _load_computed_parts(session: Session, caller: Caller, today: dt.date) -> dict[str, object]:
    """Returns the parts that are small enough to be loaded and compared by value."""
    month = format_month(today)
    return {
        "profile": build_profile(session.get_one(User, caller.id, options=USER_READ_OPTIONS)),
        "summaries": [
            compute_month_totals(session, caller.id, each_month)
            for each_month in (get_previous_month(month), month)
        ],
    }


def collect_changes(session: Session, caller: Caller, today: dt.date, since: str) -> SyncResponse:
    """Returns what differs from `since`. `session` must read from one snapshot."""
    statements = _get_statements(caller.role, today)
    parameters = {"caller_id": caller.id}
    tracker = ChangeTracker(caller.id, since)
    changes = {
        name: value
        for name, value in _load_computed_parts(session, caller, today).items()
        if tracker.record_part(name, value)
    }

    checksums = session.execute(statements.collection_checksums, parameters).one()
    for name, checksum in checksums._asdict().items():
        if tracker.record_part(name, checksum):
            changes[name] = session.scalars(statements.collections[name], parameters).all()

    day_checksums = dict(session.execute(statements.day_checksums, parameters).all())
    changed_dates = [
        date
        for date in list_sync_dates(today)
        if tracker.record_part(f"day {date}", day_checksums.get(date))
    ]
    if changed_dates:
        changes["days"] = load_days(session, caller, changed_dates)

    bucket_checksums = dict(session.execute(statements.bucket_checksums, parameters).all())
    changed_buckets = [
        bucket
        for bucket in range(BUCKET_COUNT)
        if tracker.record_part(f"bucket {bucket}", bucket_checksums.get(bucket))
    ]
    if changed_buckets:
        changes["histories"] = load_buckets(session, caller, today, changed_buckets)

    return SyncResponse.model_validate({"since": tracker.build_token(), **changes})
