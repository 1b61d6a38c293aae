from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from beatbook.wire import Amount, Money, Month, WireModel

MAX_VISIT_TARGET = 99_999
MAX_BATCH_SIZE = 2000


class TargetWrite(WireModel):
    user_id: UUID
    month: Month
    value_target: Amount
    visit_target: Annotated[int, Field(ge=0, le=MAX_VISIT_TARGET)]


class TargetBatchWrite(WireModel):
    targets: Annotated[list[TargetWrite], Field(min_length=1, max_length=MAX_BATCH_SIZE)]

    @field_validator("targets")
    @classmethod
    def check_unique(cls, targets: list[TargetWrite]) -> list[TargetWrite]:
        if len({(target.user_id, target.month) for target in targets}) != len(targets):
            raise ValueError("contains a pair of userId and month more than once")
        return targets


class TargetRead(WireModel):
    id: UUID
    user_id: UUID
    month: str
    value_target: Money
    visit_target: int


class TargetBatchRead(WireModel):
    targets: list[TargetRead]


class MemberTargets(WireModel):
    user_id: UUID
    name: str
    employee_code: str
    target: TargetRead | None
    previous_target: TargetRead | None


class TeamTargets(WireModel):
    month: str
    members: list[MemberTargets]
