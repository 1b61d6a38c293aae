"""Territories, users, customers, items and beat plans. Written once, into an empty database."""

import csv
import datetime as dt
from collections.abc import Iterable
from decimal import Decimal
from itertools import groupby
from pathlib import Path

from sqlalchemy.orm import Session

from beatbook.auth.passwords import hash_password
from beatbook.catalogue.models import Category, Item
from beatbook.company_time import ONE_DAY, combine_company_time
from beatbook.customers.models import Customer, CustomerType, Territory
from beatbook.plans.models import BeatPlan, BeatStop, PlanKind
from beatbook.users.models import User, UserTerritory
from determinism import create_random, derive_id
from staff import CITY, EMPLOYEES, EXECUTIVES, KAVYA, PASSWORD, Employee
from streets import get_pin, measure_distance_m

# Stops per ISO weekday in each of an executive's two localities.
STOP_COUNTS = {1: (12, 0), 2: (0, 11), 3: (6, 6), 4: (12, 0), 5: (0, 11), 6: (6, 6), 7: (5, 4)}
FIELD_PIN_CUSTOMER_CODE = "C1008"


def read_rows(file_name: str) -> list[dict[str, str]]:
    with (Path(__file__).parent / "data" / file_name).open(encoding="utf-8") as file:
        return list(csv.DictReader(file, delimiter="\t"))


def add_trees(
    session: Session, model: type[Territory | Category], paths: Iterable[tuple[str, ...]]
) -> None:
    """Adds one row per distinct name. Each of `paths` lists names from root to leaf."""
    parents = {
        name: path[index - 1] if index else None
        for path in paths
        for index, name in enumerate(path)
    }
    table = model.__tablename__
    for name, parent in parents.items():
        parent_id = derive_id(table, parent) if parent else None
        session.add(model(id=derive_id(table, name), name=name, parent_id=parent_id))
        session.flush()


def add_users(session: Session) -> None:
    password_hash = hash_password(PASSWORD)
    for employee in EMPLOYEES:
        territory_id = derive_id("territories", employee.territory)
        session.add(
            User(
                id=employee.id,
                employee_code=employee.code,
                name=employee.name,
                role=employee.role,
                email=f"{employee.name.lower().replace(' ', '.')}@example.com",
                supervisor_id=employee.supervisor_id,
                password_hash=password_hash,
                created_at=dt.datetime(2024, 4, 1, tzinfo=dt.UTC),
                territory_assignments=[UserTerritory(territory_id=territory_id)],
            )
        )
        session.flush()


def add_items(session: Session) -> None:
    rows = read_rows("items.tsv")
    add_trees(session, Category, [(row["category"], row["sub_category"]) for row in rows])
    session.add_all(
        Item(
            id=derive_id("item", row["code"]),
            code=row["code"],
            name=row["name"],
            sub_category_id=derive_id("categories", row["sub_category"]),
            unit=row["unit"],
            price=Decimal(row["price"]),
        )
        for row in rows
    )


def build_customer(row: dict[str, str], first_date: dt.date, today: dt.date) -> Customer:
    customer = Customer(
        id=derive_id("customer", row["code"]),
        code=row["code"],
        name=row["name"],
        type=CustomerType(row["type"]),
        territory_id=derive_id("territories", row["locality"]),
        phone=row["phone"] or None,
        address=row["address"],
        lat=float(row["lat"]) if row["lat"] else None,
        lng=float(row["lng"]) if row["lng"] else None,
        created_at=combine_company_time(first_date),
    )
    if customer.code == FIELD_PIN_CUSTOMER_CODE:
        customer.is_pin_from_field = True
        customer.pin_captured_by_id = KAVYA.id
        customer.pin_captured_at = combine_company_time(today - 3 * ONE_DAY, dt.time(11, 20))
    return customer


def order_by_proximity(customers: list[Customer]) -> list[Customer]:
    """Returns the nearest-neighbour order, which "Shorten route" can usually still improve."""
    route, remaining = customers[:1], customers[1:]
    while remaining:
        distances = [measure_distance_m(get_pin(route[-1]), get_pin(each)) for each in remaining]
        route.append(remaining.pop(distances.index(min(distances))))
    return route


def build_plan(
    executive: Employee, customers: list[Customer], valid_from: dt.date, schedule: int | dt.date
) -> BeatPlan:
    """`schedule` is the ISO weekday of a weekly plan or the date of a daily plan."""
    plan_id = derive_id("plan", executive.code, schedule)
    is_weekly = isinstance(schedule, int)
    return BeatPlan(
        id=plan_id,
        user_id=executive.id,
        kind=PlanKind.WEEKLY if is_weekly else PlanKind.DAILY,
        weekday=schedule if is_weekly else None,
        date=None if is_weekly else schedule,
        valid_from=valid_from,
        created_by_id=executive.supervisor_id,
        stops=[
            BeatStop(id=derive_id(plan_id, seq), customer_id=customer.id, seq=seq)
            for seq, customer in enumerate(customers, 1)
        ],
    )


def build_weekly_plans(
    executive: Employee, customers: list[Customer], valid_from: dt.date
) -> list[BeatPlan]:
    pinned_customers = [customer for customer in customers if customer.lat is not None]
    localities = [
        list(group) for _, group in groupby(pinned_customers, lambda each: each.territory_id)
    ]
    plans = []
    for weekday, stop_counts in STOP_COUNTS.items():
        random = create_random("plan", executive.code, weekday)
        stops = []
        for (first, *others), stop_count in zip(localities, stop_counts, strict=True):
            if stop_count:
                stops += [first, *random.sample(others, stop_count - 1)]
        plans.append(build_plan(executive, order_by_proximity(stops), valid_from, weekday))
    return plans


def add_company(session: Session, first_date: dt.date, today: dt.date) -> None:
    rows = read_rows("customers.tsv")
    add_trees(
        session, Territory, [(CITY, row["zone"], row["area"], row["locality"]) for row in rows]
    )
    add_users(session)
    add_items(session)
    for executive in EXECUTIVES:
        customers = [
            build_customer(row, first_date, today)
            for row in rows
            if row["area"] == executive.territory
        ]
        session.add_all(customers)
        session.flush()
        session.add_all(build_weekly_plans(executive, customers, first_date))
        if executive == KAVYA:
            session.add(build_plan(executive, customers[::3], today, today + 3 * ONE_DAY))
    session.flush()
