from uuid import UUID

from sqlalchemy.orm import joinedload, selectinload

from beatbook.users.models import Role, User
from beatbook.wire import WireModel

# Loader options that let a list of users be read as `UserRead` in two statements.
USER_READ_OPTIONS = (joinedload(User.supervisor), selectinload(User.territory_assignments))


class UserRead(WireModel):
    id: UUID
    employee_code: str
    name: str
    role: Role
    email: str | None
    supervisor_id: UUID | None
    supervisor_name: str | None
    territory_ids: list[UUID]
    active: bool
    must_change_password: bool


class TeamMemberRead(WireModel):
    id: UUID
    name: str
    employee_code: str
    role: Role
