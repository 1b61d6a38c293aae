"""One executive's phone, which continues today's beat through the HTTP API."""

from collections.abc import Iterator
from itertools import cycle
from random import Random
from typing import Any
from uuid import uuid4

import httpx2
from sqlalchemy import select

import texts
from baskets import choose_basket, load_items
from beatbook.company_time import get_current_time
from beatbook.customers.models import Customer
from beatbook.database import open_session
from beatbook.tracking.models import DutySession, LatestPosition
from beatbook.visits.models import StopSkip, Visit
from history import load_stops
from staff import PASSWORD, Employee
from streets import Position, build_street_path, get_pin, scatter_position
from track import estimate_battery_percent
from workday import Stop

STEP_M = 50
VISIT_TICK_COUNT = 12
ORDER_PROBABILITY = 0.75


def format_current_time() -> str:
    return get_current_time().isoformat()


class SimulatedPhone:
    """Each generator method yields once per ping, and the caller sets the pace."""

    def __init__(self, client: httpx2.Client, executive: Employee, duty: DutySession) -> None:
        self.client = client
        self.executive = executive
        self.duty = duty
        self.random = Random()
        self.headers: dict[str, str] = {}
        with open_session() as session:
            latest = session.get_one(LatestPosition, executive.id)
        self.position = Position(latest.lat, latest.lng)

    def sign_in(self) -> None:
        body = {"identifier": self.executive.code, "password": PASSWORD}
        tokens = self.client.post("/auth/login", json=body).raise_for_status().json()
        self.headers = {"Authorization": f"Bearer {tokens['accessToken']}"}

    def post(self, path: str, body: dict[str, Any]) -> None:
        response = self.client.post(path, json=body, headers=self.headers)
        if response.status_code == httpx2.codes.UNAUTHORIZED:
            self.sign_in()
            response = self.client.post(path, json=body, headers=self.headers)
        response.raise_for_status()

    def send_ping(self) -> None:
        ping = {
            "id": str(uuid4()),
            "sessionId": str(self.duty.id),
            **scatter_position(self.random, self.position, radius_m=3)._asdict(),
            "accuracyM": self.random.randint(6, 14),
            "at": format_current_time(),
            "battery": estimate_battery_percent(get_current_time() - self.duty.start_at),
        }
        self.post("/pings", {"pings": [ping]})

    def ride_to(self, destination: Position) -> Iterator[None]:
        for position in build_street_path(self.random, self.position, destination, STEP_M):
            self.position = position
            self.send_ping()
            yield

    def place_order(self, visit_id: str, customer: Customer) -> None:
        with open_session() as session:
            basket = choose_basket(self.random, customer, load_items(session))
        order = {
            "clientId": str(uuid4()),
            "visitId": visit_id,
            "placedAt": format_current_time(),
            "remarks": self.random.choice(texts.ORDER_REMARKS),
            "lines": [
                {"itemId": str(item.id), "qty": qty, "unitPrice": str(item.price)}
                for item, qty in basket.items()
            ],
        }
        self.post("/orders", order)

    def check_in(self, stop: Stop) -> str:
        visit_id = str(uuid4())
        visit = {
            "id": visit_id,
            "sessionId": str(self.duty.id),
            "customerId": str(stop.customer.id),
            "stopId": str(stop.id),
            "checkInAt": format_current_time(),
            "checkInLat": self.position.lat,
            "checkInLng": self.position.lng,
            "accuracyM": 12,
        }
        self.post("/visits", visit)
        return visit_id

    def wait_at_customer(self) -> Iterator[None]:
        for _ in range(VISIT_TICK_COUNT):
            self.send_ping()
            yield

    def complete_visit(self, visit_id: str, customer: Customer) -> None:
        outcome = {
            "outcome": "NO_ORDER",
            "outcomeReason": self.random.choice(texts.NO_ORDER_REASONS),
        }
        if self.random.random() < ORDER_PROBABILITY:
            self.place_order(visit_id, customer)
            outcome = {"outcome": "ORDER"}
        discussion = self.random.choice(texts.DISCUSSIONS)
        self.post(
            f"/visits/{visit_id}/check-out",
            {"checkOutAt": format_current_time(), "discussion": discussion, **outcome},
        )

    def follow_beat(self) -> Iterator[None]:
        """Visits the pending stops, then keeps riding so that the marker still moves."""
        user_id, date = self.duty.user_id, self.duty.date
        with open_session() as session:
            stops = load_stops(session, date, date)[user_id, date]
            visits = session.scalars(select(Visit).filter_by(user_id=user_id, date=date)).all()
            skipped_ids = session.scalars(
                select(StopSkip.customer_id).filter_by(user_id=user_id, date=date)
            )
            completed_ids = {*skipped_ids, *(visit.customer_id for visit in visits)}
            open_visits = [
                (str(visit.id), session.get_one(Customer, visit.customer_id))
                for visit in visits
                if visit.check_out_at is None
            ]

        for visit_id, customer in open_visits:
            self.complete_visit(visit_id, customer)
        for stop in stops:
            if stop.customer.id not in completed_ids:
                yield from self.ride_to(scatter_position(self.random, get_pin(stop.customer), 18))
                visit_id = self.check_in(stop)
                yield from self.wait_at_customer()
                self.complete_visit(visit_id, stop.customer)
        for stop in cycle(stops):
            yield from self.ride_to(get_pin(stop.customer))
