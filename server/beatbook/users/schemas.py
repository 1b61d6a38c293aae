from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints
from sqlalchemy.orm import joinedload, selectinload

from beatbook.master_data import Blankable, Omissible, SearchQuery
from beatbook.users.models import Role, User
from beatbook.wire import Code, Name, WireModel

Email = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        max_length=254,
        pattern=r"^[\w.!#$%&'*+/=?^`{|}~-]+@[\w-]+(\.[\w-]+)+$",
    ),
]
TerritoryIds = Annotated[set[UUID], Field(max_length=1000)]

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


class UserWithPassword(UserRead):
    initial_password: str


class UserCreate(WireModel):
    employee_code: Code
    name: Name
    role: Role
    email: Blankable[Email] = None
    supervisor_id: UUID | None = None
    territory_ids: TerritoryIds = Field(default_factory=set)
    active: bool = True


class UserUpdate(WireModel):
    employee_code: Omissible[Code] = None
    name: Omissible[Name] = None
    role: Omissible[Role] = None
    email: Blankable[Email] = None
    supervisor_id: UUID | None = None
    territory_ids: Omissible[TerritoryIds] = None
    active: Omissible[bool] = None
    successor_id: UUID | None = Field(
        None,
        description="Takes over the direct reports of a user who is disabled or becomes an SE."
        " Null leaves them without a supervisor; the default is that user's own supervisor.",
    )


class UserQuery(SearchQuery):
    role: Role | None = None
    active: bool | None = None
    supervisor_id: UUID | None = None
