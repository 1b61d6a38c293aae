"""What each customer buys: a stable set of items and quantities, with some variation."""

from collections.abc import Sequence
from random import Random

from sqlalchemy import select
from sqlalchemy.orm import Session

from beatbook.catalogue.models import Item
from beatbook.customers.models import Customer, CustomerType
from determinism import create_random

CASE_SIZES = [2, 3, 4, 6, 10, 12, 24, 36, 48]
LINE_VALUES = {
    CustomerType.RETAILER: 650,
    CustomerType.DEALER: 1100,
    CustomerType.DISTRIBUTOR: 1900,
}
BEST_SELLER_CODES = {"TEA-250", "OIL-S1L", "BIS-B12", "COF-F20", "SOA-S10", "LAU-P1K"}
REGULAR_ITEM_PROBABILITY = 0.85


def load_items(session: Session) -> Sequence[Item]:
    return session.scalars(
        select(Item).where(Item.active, Item.price > 0).order_by(Item.code)
    ).all()


def choose_quantity(item: Item, line_value: float) -> int:
    return min(CASE_SIZES, key=lambda size: abs(size * float(item.price) - line_value))


def choose_basket(random: Random, customer: Customer, items: Sequence[Item]) -> dict[Item, int]:
    """Returns the quantities of one order, with at least one item."""
    customer_random = create_random("habit", customer.id)
    best_sellers = [item for item in items if item.code in BEST_SELLER_CODES]
    regular_items = [
        *customer_random.sample(best_sellers, min(2, len(best_sellers))),
        *customer_random.choices(items, k=customer_random.randint(1, 4)),
    ]
    line_value = LINE_VALUES[customer.type] * customer_random.uniform(0.7, 1.4)

    basket = {
        item: choose_quantity(item, line_value * random.choice([1, 1, 1, 1, 0.6, 1.5]))
        for item in regular_items
        if random.random() < REGULAR_ITEM_PROBABILITY
    }
    if not basket or random.random() < 0.4:
        trial_item = random.choice(items)
        basket.setdefault(trial_item, choose_quantity(trial_item, line_value / 2))
    return basket
