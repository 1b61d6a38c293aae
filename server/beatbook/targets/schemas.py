from uuid import UUID

from beatbook.wire import Money, WireModel


class TargetRead(WireModel):
    id: UUID
    user_id: UUID
    month: str
    value_target: Money
    visit_target: int
