import json
from datetime import timedelta
from pathlib import Path

import pytest

from beatbook.tracking.distance import (
    compute_distance_m,
    compute_route_distance_m,
    select_route_points,
)
from tests.tracking.simulated_day import create_point, simulate_day

VECTORS = json.loads((Path(__file__).parents[3] / "test/vectors/distances.json").read_text())


def create_walk(point_count, start_s=0):
    return [create_point(start_s + 80 * index, north_m=100 * index) for index in range(point_count)]


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_compute_distance_matches_shared_vector(vector):
    start, end = vector["from"], vector["to"]

    distance_m = compute_distance_m(start["lat"], start["lng"], end["lat"], end["lng"])

    assert distance_m == pytest.approx(vector["distanceM"], abs=0.01)


@pytest.mark.parametrize("point_count", [0, 1])
def test_distance_is_zero_without_a_step(point_count):
    assert compute_route_distance_m(create_walk(point_count)) == 0


@pytest.mark.parametrize(("accuracy_m", "expected_count"), [(100, 1), (100.1, 0)])
def test_accuracy_limit_is_inclusive(accuracy_m, expected_count):
    assert len(select_route_points([create_point(0, accuracy_m=accuracy_m)])) == expected_count


def test_mocked_point_is_excluded():
    assert select_route_points([create_point(0)._replace(is_mocked=True)]) == []


@pytest.mark.parametrize(("lead_s", "expected_count"), [(300, 1), (301, 0)])
def test_point_over_five_minutes_ahead_of_receipt_is_excluded(lead_s, expected_count):
    point = create_point(0)
    point = point._replace(received_at=point.captured_at - timedelta(seconds=lead_s))

    assert len(select_route_points([point])) == expected_count


def test_drift_around_a_stationary_point_adds_no_distance():
    points = [
        create_point(120 * index, accuracy_m=50)._replace(lat=12.9703 if index % 2 else 12.97)
        for index in range(31)
    ]

    assert compute_route_distance_m(points) == 0


def test_lone_ping_just_outside_the_drift_radius_adds_no_distance():
    points = [
        create_point(0),
        create_point(120, east_m=110, accuracy_m=50),
        create_point(240),
    ]

    assert compute_route_distance_m(points) == 0


def test_single_spike_adds_no_distance():
    points = [
        create_point(0),
        create_point(60)._replace(lat=12.70, lng=73.10),
        create_point(120),
    ]

    assert compute_route_distance_m(points) == 0


def test_run_of_spikes_is_excluded():
    spikes = [create_point(elapsed_s, east_m=5000) for elapsed_s in (60, 180, 300)]

    assert compute_route_distance_m([create_point(0), *spikes, create_point(420)]) == 0


def test_spike_after_a_tracking_gap_is_excluded():
    points = [create_point(0), create_point(3600, east_m=3000), create_point(3610)]

    assert compute_route_distance_m(points) == 0


def test_cached_first_fix_from_another_city_is_excluded():
    walk = create_walk(3, start_s=10)

    assert select_route_points([create_point(0, east_m=300_000), *walk]) == walk


def test_spike_in_the_last_position_is_excluded():
    walk = create_walk(3)

    assert select_route_points([*walk, create_point(220, east_m=300_000)]) == walk


def test_short_walk_counts():
    assert compute_route_distance_m(create_walk(3)) == pytest.approx(200)


def test_walk_slower_than_the_drift_radius_per_ping_counts():
    points = [create_point(120 * index, north_m=20 * index) for index in range(11)]

    assert compute_route_distance_m(points) == pytest.approx(200)


def test_ride_to_a_shop_and_back_counts():
    points = [create_point(0), create_point(120, north_m=1000), create_point(240)]

    assert compute_route_distance_m(points) == pytest.approx(2000)


def test_train_at_300_km_per_hour_counts():
    points = [create_point(120 * index, north_m=10_000 * index) for index in range(31)]

    assert compute_route_distance_m(points) == pytest.approx(300_000)


def test_return_flight_with_one_ping_at_the_destination_counts():
    points = [
        create_point(0),
        create_point(9000, north_m=1_700_000),
        create_point(20_000),
    ]

    assert compute_route_distance_m(points) == pytest.approx(3_400_000)


@pytest.mark.parametrize("seed", range(5))
def test_thirty_stop_day_with_indoor_drift_is_within_five_percent(seed):
    points, expected_length_m = simulate_day(seed)

    assert compute_route_distance_m(points) == pytest.approx(expected_length_m, rel=0.05)
