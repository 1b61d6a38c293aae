"""Route selection and distance for one duty session. Pure functions with no I/O."""

import math
from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from itertools import pairwise
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_008.8
MAX_ACCURACY_M = 100
MAX_CLOCK_LEAD = timedelta(minutes=5)

# A jump is dropped only if the track returns to its origin, so trains and flights still count.
JUMP_SPEED_M_PER_S = 25
MAX_JUMP_DURATION = timedelta(minutes=10)
MAX_SPIKE_POINT_COUNT = 5
SPIKE_RETURN_RATIO = 0.5
# Above an airliner's ground speed.
MAX_TRAVEL_SPEED_M_PER_S = 350
DRIFT_ACCURACY_FACTOR = 1.5
LONE_DRIFT_ACCURACY_FACTOR = 2.0


class TrackPoint(NamedTuple):
    lat: float
    lng: float
    accuracy_m: float
    captured_at: datetime
    received_at: datetime
    is_mocked: bool


def compute_distance_m(a_lat: float, a_lng: float, b_lat: float, b_lng: float) -> float:
    """Returns the haversine distance between two coordinates given in degrees."""
    haversine = (
        math.sin(math.radians(b_lat - a_lat) / 2) ** 2
        + math.cos(math.radians(a_lat))
        * math.cos(math.radians(b_lat))
        * math.sin(math.radians(b_lng - a_lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(min(1.0, math.sqrt(haversine)))


def compute_step_m(start: TrackPoint, end: TrackPoint) -> float:
    return compute_distance_m(start.lat, start.lng, end.lat, end.lng)


def is_accurate(point: TrackPoint) -> bool:
    return point.accuracy_m <= MAX_ACCURACY_M


def is_future_dated(point: TrackPoint) -> bool:
    return point.captured_at - point.received_at > MAX_CLOCK_LEAD


def is_faster_than(start: TrackPoint, end: TrackPoint, speed_m_per_s: float) -> bool:
    """Returns True when the step exceeds `speed_m_per_s` even after both accuracy radii."""
    duration_s = (end.captured_at - start.captured_at).total_seconds()
    return (
        compute_step_m(start, end) - start.accuracy_m - end.accuracy_m > speed_m_per_s * duration_s
    )


def is_drift(anchor: TrackPoint, point: TrackPoint, factor: float = DRIFT_ACCURACY_FACTOR) -> bool:
    """Returns True when measurement error alone explains the step from `anchor` to `point`."""
    return compute_step_m(anchor, point) <= factor * (anchor.accuracy_m + point.accuracy_m)


def is_lone_drift(anchor: TrackPoint, point: TrackPoint, next_point: TrackPoint | None) -> bool:
    """Returns True when a less accurate `point` barely leaves the drift radius for one ping."""
    return (
        next_point is not None
        and point.accuracy_m > anchor.accuracy_m
        and is_drift(anchor, point, LONE_DRIFT_ACCURACY_FACTOR)
        and is_drift(anchor, next_point)
    )


def is_jump(start: TrackPoint, end: TrackPoint) -> bool:
    """Returns True for a brief step above road speed, or any step that no vehicle could make."""
    is_brief = end.captured_at - start.captured_at <= MAX_JUMP_DURATION
    return is_faster_than(start, end, JUMP_SPEED_M_PER_S if is_brief else MAX_TRAVEL_SPEED_M_PER_S)


def count_spike_points(origin: TrackPoint, following: Sequence[TrackPoint]) -> int:
    """Returns how many leading points of `following` leave `origin` and return, with a jump."""
    return_radius_m = SPIKE_RETURN_RATIO * compute_step_m(origin, following[0])
    for count, (last_point, point) in enumerate(pairwise(following), start=1):
        if compute_step_m(origin, point) < return_radius_m:
            return count if is_jump(origin, following[0]) or is_jump(last_point, point) else 0
    return 0


def remove_spikes(points: Sequence[TrackPoint]) -> list[TrackPoint]:
    # A spike starts or ends with a jump, so only a window that holds one is searched.
    is_reached_by_jump = [False, *(is_jump(*step) for step in pairwise(points))]
    accepted = list(points[:1])
    index = 1
    while index < len(points):
        window = slice(index, index + MAX_SPIKE_POINT_COUNT + 1)
        if any(is_reached_by_jump[window]):
            index += count_spike_points(accepted[-1], points[window])
        accepted.append(points[index])
        index += 1
    return accepted


def remove_edge_spikes(points: Sequence[TrackPoint]) -> list[TrackPoint]:
    """Drops a short first or last run that no vehicle could connect to the rest of the track.

    Such a run has no return step for `remove_spikes` to detect. A cached first fix is typical.
    """
    start_index, end_index = 0, len(points)
    for index in range(1, len(points)):
        if not is_faster_than(points[index - 1], points[index], MAX_TRAVEL_SPEED_M_PER_S):
            continue
        leading_count, trailing_count = index - start_index, len(points) - index
        if min(leading_count, trailing_count) > MAX_SPIKE_POINT_COUNT:
            continue
        if leading_count < trailing_count:
            start_index = index
        else:
            end_index = index
            break
    return list(points[start_index:end_index])


def remove_drift(points: Sequence[TrackPoint]) -> list[TrackPoint]:
    accepted = list(points[:1])
    for point, next_point in zip(points[1:], [*points[2:], None], strict=False):
        anchor = accepted[-1]
        if not is_drift(anchor, point) and not is_lone_drift(anchor, point, next_point):
            accepted.append(point)
    return accepted


def select_route_points(points: Iterable[TrackPoint]) -> list[TrackPoint]:
    """Returns the accepted points. `points` must be in capture order."""
    candidates = [
        point
        for point in points
        if is_accurate(point) and not point.is_mocked and not is_future_dated(point)
    ]
    return remove_drift(remove_edge_spikes(remove_spikes(candidates)))


def compute_route_distance_m(points: Iterable[TrackPoint]) -> float:
    """Returns the haversine sum over the accepted points. `points` must be in capture order."""
    return math.fsum(compute_step_m(*step) for step in pairwise(select_route_points(points)))
