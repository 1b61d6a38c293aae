"""The catalogue has exactly two category levels, and every item is in a sub-category."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from beatbook.catalogue.models import Category, Item
from beatbook.catalogue.schemas import (
    CategoryCreate,
    CategoryUpdate,
    ItemCreate,
    ItemQuery,
    ItemRead,
    ItemUpdate,
)
from beatbook.database import acquire_lock
from beatbook.errors import InvalidFieldError, RuleViolationError, translate_constraint_errors
from beatbook.master_data import (
    CountedPage,
    DuplicateValueError,
    apply_changes,
    build_search_filter,
    get_page_by_name,
    get_record,
    get_referenced_record,
)

# Serialises the writes whose checks read a category's level.
CATALOGUE_LOCK = "catalogue"


def _check_parent(session: Session, parent_id: UUID) -> None:
    if get_referenced_record(session, Category, parent_id, "parentId").parent_id is not None:
        raise InvalidFieldError("parentId", f"id={parent_id} is a sub-category")


def _check_move(session: Session, category_id: UUID, parent_id: UUID | None) -> None:
    if parent_id is None:
        if session.scalar(select(exists().where(Item.sub_category_id == category_id))):
            message = f"sub-category id={category_id} has items, so parentId must not be null"
            raise RuleViolationError("category_has_items", message, {"parentId": message})
        return
    if parent_id == category_id:
        raise InvalidFieldError("parentId", f"id={parent_id} cannot be its own parent")
    _check_parent(session, parent_id)
    if session.scalar(select(exists().where(Category.parent_id == category_id))):
        message = f"category id={category_id} has sub-categories, so parentId must be null"
        raise RuleViolationError("category_has_children", message, {"parentId": message})


def create_category(session: Session, request: CategoryCreate) -> Category:
    acquire_lock(session, CATALOGUE_LOCK)
    if request.parent_id:
        _check_parent(session, request.parent_id)
    category = Category(**request.model_dump())
    session.add(category)
    session.flush()
    return category


def update_category(session: Session, category_id: UUID, request: CategoryUpdate) -> Category:
    acquire_lock(session, CATALOGUE_LOCK)
    category = get_record(session, Category, category_id)
    if "parent_id" in request.model_fields_set:
        _check_move(session, category_id, request.parent_id)
    apply_changes(category, request.model_dump(exclude_unset=True))
    return category


def list_items(session: Session, query: ItemQuery) -> CountedPage[ItemRead]:
    statement = select(Item).where(build_search_filter(query.search, Item.name, Item.code))
    if query.active is not None:
        statement = statement.where(Item.active == query.active)
    return get_page_by_name(session, statement, query, ItemRead)


def _check_sub_category(session: Session, category_id: UUID) -> None:
    acquire_lock(session, CATALOGUE_LOCK)
    if get_referenced_record(session, Category, category_id, "subCategoryId").parent_id is None:
        raise InvalidFieldError("subCategoryId", f"id={category_id} is not a sub-category")


def _save_item(session: Session, item: Item) -> Item:
    session.add(item)
    with translate_constraint_errors({"uq_items_code": DuplicateValueError("code", item.code)}):
        session.flush()
    return item


def create_item(session: Session, request: ItemCreate) -> Item:
    _check_sub_category(session, request.sub_category_id)
    return _save_item(session, Item(**request.model_dump()))


def update_item(session: Session, item_id: UUID, request: ItemUpdate) -> Item:
    item = get_record(session, Item, item_id)
    if request.sub_category_id:
        _check_sub_category(session, request.sub_category_id)
    apply_changes(item, request.model_dump(exclude_unset=True))
    return _save_item(session, item)
