"""The pings of one phone as it rides and waits."""

import datetime as dt
from random import Random
from typing import NamedTuple

from streets import Position, build_street_path, measure_distance_m, scatter_position


class Ping(NamedTuple):
    lat: float
    lng: float
    accuracy_m: float
    captured_at: dt.datetime
    battery: int
    is_mocked: bool = False


class Sampling(NamedTuple):
    interval_s: int
    step_m: int


APP_SAMPLING = Sampling(interval_s=120, step_m=100)
# Keeps two months of history quick to write.
SPARSE_SAMPLING = Sampling(interval_s=420, step_m=300)


def estimate_battery_percent(duty_duration: dt.timedelta) -> int:
    return max(12, 96 - duty_duration // dt.timedelta(minutes=8))


class Track:
    def __init__(
        self, random: Random, position: Position, start_at: dt.datetime, sampling: Sampling
    ) -> None:
        self.random = random
        self.position = position
        self.start_at = start_at
        self.time = start_at
        self.sampling = sampling
        self.pings: list[Ping] = []
        self.record_ping(accuracy_m=10)

    def record_ping(self, accuracy_m: int) -> None:
        lat, lng = scatter_position(self.random, self.position, accuracy_m / 3)
        battery = estimate_battery_percent(self.time - self.start_at)
        self.pings.append(Ping(lat, lng, accuracy_m, self.time, battery))

    def ride_to(self, destination: Position) -> None:
        speed_m_per_s = self.random.uniform(2.5, 5)
        for position in build_street_path(
            self.random, self.position, destination, self.sampling.step_m
        ):
            duration_s = 1 + round(measure_distance_m(self.position, position) / speed_m_per_s)
            self.time += dt.timedelta(seconds=duration_s)
            self.position = position
            self.record_ping(self.random.randint(5, 14))

    def wait_minutes(self, minute_count: int) -> None:
        end_at = self.time + dt.timedelta(minutes=minute_count)
        while self.time < end_at:
            self.time = min(end_at, self.time + dt.timedelta(seconds=self.sampling.interval_s))
            self.record_ping(self.random.randint(12, 40))
