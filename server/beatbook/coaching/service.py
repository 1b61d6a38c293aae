from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session

from beatbook.access import build_membership, build_user_scope, get_visible_user
from beatbook.activity_dates import check_activity_date
from beatbook.auth.dependencies import Caller
from beatbook.coaching.models import CoachingCall, CoachingParticipant
from beatbook.coaching.schemas import CoachingCallCreate
from beatbook.errors import InvalidFieldError, NotFoundError
from beatbook.idempotency import create_once
from beatbook.offline_access import build_recent_user_scope
from beatbook.record_lists import RecordQuery, build_date_filter
from beatbook.users.models import User


def _check_participants(session: Session, caller: Caller, user_ids: list[UUID]) -> None:
    # Inactive users pass: an offline phone cannot know that one has been disabled.
    team_ids = session.scalars(
        select(User.id).where(
            User.id.in_(user_ids), User.id != caller.id, build_recent_user_scope(caller, User.id)
        )
    ).all()
    if len(team_ids) != len(user_ids):
        raise InvalidFieldError("seIds", "must name distinct members of the caller's team")


def create_coaching_call(
    session: Session, caller: Caller, request: CoachingCallCreate
) -> CoachingCall:
    def build_call() -> CoachingCall:
        check_activity_date(request.date, request.created_at)
        _check_participants(session, caller, request.se_ids)
        return CoachingCall(
            **request.model_dump(exclude={"se_ids"}),
            user_id=caller.id,
            participants=[CoachingParticipant(user_id=each) for each in sorted(request.se_ids)],
        )

    return create_once(session, CoachingCall, request.id, caller.id, request, build_call)


def _build_participant_filter(user_id: UUID) -> ColumnElement[bool]:
    call_ids = select(CoachingParticipant.coaching_call_id).filter_by(user_id=user_id)
    return build_membership(CoachingCall.id, call_ids)


def build_involvement_filter(user_id: UUID) -> ColumnElement[bool]:
    """Matches the calls that `user_id` wrote and those that name `user_id`."""
    return (CoachingCall.user_id == user_id) | _build_participant_filter(user_id)


def _select_readable_calls(caller: Caller) -> Select[CoachingCall]:
    return select(CoachingCall).where(
        build_user_scope(caller, CoachingCall.user_id) | _build_participant_filter(caller.id)
    )


def select_coaching_calls(
    session: Session, caller: Caller, query: RecordQuery
) -> Select[CoachingCall]:
    statement = _select_readable_calls(caller).where(build_date_filter(CoachingCall, query))
    if query.user_id:
        user = get_visible_user(session, caller, query.user_id)
        statement = statement.where(build_involvement_filter(user.id))
    return statement


def get_coaching_call(session: Session, caller: Caller, record_id: UUID) -> CoachingCall:
    call = session.scalar(_select_readable_calls(caller).where(CoachingCall.id == record_id))
    if call is None:
        raise NotFoundError("coaching call", record_id)
    return call
