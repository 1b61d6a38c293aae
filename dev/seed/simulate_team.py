"""Move some demo executives along their beats until interrupted. Takes the API address."""

import contextlib
import sys
import time
from collections.abc import Iterator

import httpx2
from sqlalchemy.exc import OperationalError

from beatbook.company_time import get_current_time, get_today
from beatbook.database import open_session
from beatbook.tracking.models import DutySession
from live_day import derive_live_duty_id
from seed_demo import seed_demo
from simulated_phone import SimulatedPhone
from staff import EXECUTIVES, Employee, TodayState

TICK_INTERVAL_S = 10
RETRY_TICK_COUNT = 30
REQUEST_TIMEOUT_S = 30


def load_open_duty(executive: Employee) -> DutySession | None:
    """Returns today's seeded session while it is open. A user's own session is never returned."""
    with open_session() as session:
        duty = session.get(DutySession, derive_live_duty_id(executive.id, get_today()))
    return duty if duty and duty.end_at is None else None


def simulate_executive(client: httpx2.Client, executive: Employee) -> Iterator[None]:
    """Yields once per tick, and ends when the seeded session is closed."""
    while duty := load_open_duty(executive):
        try:
            for _ in SimulatedPhone(client, executive, duty).follow_beat():
                yield
                if not load_open_duty(executive):
                    return
        except httpx2.HTTPError as error:
            print(f"Simulator: {executive.code} paused: {str(error).splitlines()[0]}")
        yield from [None] * RETRY_TICK_COUNT


def simulate_today(client: httpx2.Client) -> None:
    today = get_today()
    simulations = [
        simulate_executive(client, executive)
        for executive in EXECUTIVES
        if executive.today_state is TodayState.MOVING
    ]
    while get_today() == today:
        for simulation in simulations:
            next(simulation, None)
        time.sleep(TICK_INTERVAL_S)


def simulate_team(api_url: str) -> None:
    with httpx2.Client(base_url=api_url, timeout=REQUEST_TIMEOUT_S, trust_env=False) as client:
        while seed_demo(get_current_time()):
            simulate_today(client)


if __name__ == "__main__":
    try:
        with contextlib.suppress(KeyboardInterrupt):
            simulate_team(sys.argv[1])
    except OperationalError as error:
        sys.exit(f"Simulator stopped: {str(error.orig).splitlines()[0]}")
