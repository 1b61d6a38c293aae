"""Turns requested lines into priced lines, checked against each item's price history."""

import datetime as dt
from collections import defaultdict
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from beatbook.catalogue.models import Item, ItemPriceChange
from beatbook.errors import RuleViolationError
from beatbook.orders.models import OrderLine
from beatbook.orders.schemas import OrderCreate


class PricedLines(NamedTuple):
    lines: list[OrderLine]
    has_inactive_item: bool
    has_price_mismatch: bool


def _load_price_changes(session: Session, item_ids: set[UUID]) -> dict[UUID, list[ItemPriceChange]]:
    changes_by_item_id = defaultdict(list)
    for change in session.scalars(
        select(ItemPriceChange)
        .where(ItemPriceChange.item_id.in_(item_ids))
        .order_by(ItemPriceChange.id)
    ):
        changes_by_item_id[change.item_id].append(change)
    return changes_by_item_id


def _get_price_at(item: Item, changes: list[ItemPriceChange], instant: dt.datetime) -> Decimal:
    return next(
        (change.previous_price for change in changes if change.changed_at > instant), item.price
    )


def price_lines(session: Session, request: OrderCreate) -> PricedLines:
    item_ids = {line.item_id for line in request.lines}
    items = {item.id: item for item in session.scalars(select(Item).where(Item.id.in_(item_ids)))}
    changes_by_item_id = _load_price_changes(session, item_ids)

    lines = []
    has_price_mismatch = False
    for index, line in enumerate(request.lines):
        item = items.get(line.item_id)
        if item is None:
            message = f"item id={line.item_id} does not exist"
            raise RuleViolationError("unknown_item", message, {f"lines.{index}.itemId": message})
        changes = changes_by_item_id[item.id]
        if line.unit_price not in {item.price, *(change.previous_price for change in changes)}:
            message = f"item code={item.code} never had unitPrice={line.unit_price}"
            raise RuleViolationError(
                "unknown_price", message, {f"lines.{index}.unitPrice": message}
            )
        has_price_mismatch |= line.unit_price != _get_price_at(item, changes, request.placed_at)
        lines.append(
            OrderLine(
                seq=index + 1,
                item_id=item.id,
                item_code=item.code,
                item_name=item.name,
                unit=item.unit,
                qty=line.qty,
                unit_price=line.unit_price,
                line_total=line.qty * line.unit_price,
            )
        )
    return PricedLines(
        lines,
        has_inactive_item=not all(item.active for item in items.values()),
        has_price_mismatch=has_price_mismatch,
    )
