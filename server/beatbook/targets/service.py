from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, aliased

from beatbook.access import build_user_scope
from beatbook.auth.dependencies import Caller
from beatbook.company_time import get_previous_month
from beatbook.errors import NotFoundError
from beatbook.targets.models import Target
from beatbook.targets.schemas import MemberTargets, TargetRead, TargetWrite, TeamTargets
from beatbook.users.models import User


def save_targets(
    session: Session, caller: Caller, requests: Sequence[TargetWrite]
) -> list[TargetRead]:
    user_ids = {request.user_id for request in requests}
    visible_ids = session.scalars(
        select(User.id).where(User.id.in_(user_ids), build_user_scope(caller, User.id))
    )
    if unknown_ids := user_ids - set(visible_ids):
        raise NotFoundError("user", min(unknown_ids))

    # Concurrent batches lock their rows in the same order, so they cannot deadlock.
    ordered_requests = sorted(requests, key=lambda request: (request.user_id, request.month))
    statement = insert(Target).values([request.model_dump() for request in ordered_requests])
    upsert = statement.on_conflict_do_update(
        index_elements=[Target.user_id, Target.month],
        set_={
            "value_target": statement.excluded.value_target,
            "visit_target": statement.excluded.visit_target,
        },
    )
    return [TargetRead.model_validate(row) for row in session.scalars(upsert.returning(Target))]


def get_team_targets(session: Session, caller: Caller, month: str) -> TeamTargets:
    target = aliased(Target, name="target")
    previous = aliased(Target, name="previous_target")
    rows = session.execute(
        select(User.id.label("user_id"), User.name, User.employee_code, target, previous)
        .select_from(User)
        .outerjoin(target, (target.user_id == User.id) & (target.month == month))
        .outerjoin(
            previous, (previous.user_id == User.id) & (previous.month == get_previous_month(month))
        )
        .where(build_user_scope(caller, User.id), User.active)
        .order_by(User.id == caller.id, func.lower(User.name), User.id)
    )
    return TeamTargets(month=month, members=[MemberTargets.model_validate(row) for row in rows])
