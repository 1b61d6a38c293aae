from uuid import UUID

from sqlalchemy.orm import Session

from beatbook.customers.models import Territory
from beatbook.customers.schemas import TerritoryCreate, TerritoryUpdate
from beatbook.database import acquire_lock
from beatbook.errors import RuleViolationError
from beatbook.master_data import apply_changes, get_record, get_referenced_record, is_in_subtree

TERRITORIES_LOCK = "territories"


def create_territory(session: Session, request: TerritoryCreate) -> Territory:
    if request.parent_id:
        get_referenced_record(session, Territory, request.parent_id, "parentId")
    territory = Territory(**request.model_dump())
    session.add(territory)
    session.flush()
    return territory


def update_territory(session: Session, territory_id: UUID, request: TerritoryUpdate) -> Territory:
    # Without the lock, two concurrent moves could each pass the check and form a cycle.
    acquire_lock(session, TERRITORIES_LOCK)
    territory = get_record(session, Territory, territory_id)
    if request.parent_id:
        get_referenced_record(session, Territory, request.parent_id, "parentId")
        if is_in_subtree(session, Territory.parent_id, request.parent_id, territory_id):
            message = f"parentId={request.parent_id} is id={territory_id} or one of its descendants"
            raise RuleViolationError("territory_cycle", message, {"parentId": message})
    apply_changes(territory, request.model_dump(exclude_unset=True))
    return territory
