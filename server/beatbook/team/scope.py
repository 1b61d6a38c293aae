from sqlalchemy import ColumnElement

from beatbook.access import build_user_scope
from beatbook.auth.dependencies import Caller
from beatbook.users.models import User


def build_subordinate_scope(caller: Caller) -> ColumnElement[bool]:
    """Like `build_team_scope`, but includes disabled users, whose past work still counts."""
    return build_user_scope(caller, User.id) & (User.id != caller.id)
