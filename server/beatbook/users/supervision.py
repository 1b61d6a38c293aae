"""Who reports to whom. A supervisor is always an active head or administrator."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from beatbook.errors import InvalidFieldError, RuleViolationError
from beatbook.leave.approvers import reassign_pending_leave
from beatbook.master_data import get_referenced_record, is_in_subtree
from beatbook.users.models import Role, User


def can_supervise(user: User) -> bool:
    return user.active and user.role != Role.SE


def get_supervisor(session: Session, supervisor_id: UUID | None, wire_name: str) -> User | None:
    """Returns the user that the request field `wire_name` names as a supervisor."""
    if supervisor_id is None:
        return None
    supervisor = get_referenced_record(session, User, supervisor_id, wire_name)
    if not can_supervise(supervisor):
        raise InvalidFieldError(wire_name, f"id={supervisor_id} is not an active HEAD or ADMIN")
    return supervisor


def assign_supervisor(session: Session, user: User, supervisor: User | None) -> None:
    if supervisor and is_in_subtree(session, User.supervisor_id, supervisor.id, user.id):
        message = f"supervisorId={supervisor.id} is id={user.id} or reports to that user"
        raise RuleViolationError("supervisor_cycle", message, {"supervisorId": message})
    user.supervisor = supervisor
    reassign_pending_leave(session, user)


def transfer_team(session: Session, user: User, successor: User | None) -> None:
    """Moves the direct reports of `user` to `successor`."""
    if successor and is_in_subtree(session, User.supervisor_id, successor.id, user.id):
        # A successor from within the team moves up first, so that no cycle forms.
        assign_supervisor(session, successor, user.supervisor)
    for member in session.scalars(select(User).where(User.supervisor_id == user.id)).all():
        assign_supervisor(session, member, successor)
