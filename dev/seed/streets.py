"""Street-like paths between two positions, on a slightly rotated grid."""

import cmath
import math
from itertools import pairwise
from random import Random
from typing import NamedTuple

from beatbook.customers.models import Customer
from beatbook.tracking.distance import EARTH_RADIUS_M, compute_distance_m

METERS_PER_DEGREE = math.radians(EARTH_RADIUS_M)
GRID_ROTATION = cmath.rect(1, math.radians(8))
METERS_PER_TURN = 700


class Position(NamedTuple):
    lat: float
    lng: float


def get_pin(customer: Customer) -> Position:
    if customer.lat is None or customer.lng is None:
        raise ValueError(f"customer code={customer.code} has no pin")
    return Position(customer.lat, customer.lng)


def offset_position(origin: Position, north_m: float, east_m: float) -> Position:
    return Position(
        round(origin.lat + north_m / METERS_PER_DEGREE, 6),
        round(origin.lng + east_m / (METERS_PER_DEGREE * math.cos(math.radians(origin.lat))), 6),
    )


def scatter_position(random: Random, origin: Position, radius_m: float) -> Position:
    return offset_position(
        origin, random.uniform(-radius_m, radius_m), random.uniform(-radius_m, radius_m)
    )


def measure_distance_m(start: Position, end: Position) -> float:
    return compute_distance_m(*start, *end)


def build_street_path(
    random: Random, start: Position, end: Position, step_m: float
) -> list[Position]:
    """Return positions about `step_m` apart, from the one after `start` up to `end`."""
    # Offsets are complex numbers (east + north * 1j) along the grid's axes.
    target = (
        complex((end.lng - start.lng) * math.cos(math.radians(start.lat)), end.lat - start.lat)
        * METERS_PER_DEGREE
        / GRID_ROTATION
    )
    turn_count = int(abs(target) / METERS_PER_TURN)
    east_shares = [*sorted(random.random() for _ in range(turn_count)), 1.0]
    north_shares = [*sorted(random.random() for _ in range(turn_count)), 1.0]
    corners = [0j]
    for east_share, north_share in zip(east_shares, north_shares, strict=True):
        corners.append(complex(target.real * east_share, corners[-1].imag))
        corners.append(complex(corners[-1].real, target.imag * north_share))

    path = []
    for corner, next_corner in pairwise(corners):
        step_count = max(1, round(abs(next_corner - corner) / step_m))
        for index in range(1, step_count + 1):
            offset = (corner + (next_corner - corner) * index / step_count) * GRID_ROTATION
            path.append(offset_position(start, offset.imag, offset.real))
    return path
