"""A 30-stop working day of known length, with indoor drift at every stop."""

import math
import random
from datetime import UTC, datetime, timedelta

from beatbook.tracking.distance import EARTH_RADIUS_M, TrackPoint

START_TIME = datetime(2027, 1, 11, 3, 30, tzinfo=UTC)
ORIGIN_LAT, ORIGIN_LNG = 12.97, 77.59
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_M)
STOP_COUNT = 30
STEP_M = 100
STEP_DURATION_S = 20
# Android reports accuracy as the radius that holds 68% of fixes: 1.51 standard deviations.
ACCURACY_PER_DEVIATION = 1.51


def create_point(elapsed_s, north_m=0.0, east_m=0.0, accuracy_m=10.0):
    captured_at = START_TIME + timedelta(seconds=elapsed_s)
    return TrackPoint(
        lat=ORIGIN_LAT + north_m / METERS_PER_DEGREE,
        lng=ORIGIN_LNG + east_m / (METERS_PER_DEGREE * math.cos(math.radians(ORIGIN_LAT))),
        accuracy_m=accuracy_m,
        captured_at=captured_at,
        received_at=captured_at,
        is_mocked=False,
    )


def simulate_day(seed):
    """Return the pings and the true length in metres."""
    generator = random.Random(seed)
    points = []
    elapsed_s = north_m = east_m = length_m = 0

    def record_ping(accuracy_m):
        north_error_m, east_error_m = (
            generator.gauss(0, accuracy_m / ACCURACY_PER_DEVIATION) for _ in range(2)
        )
        points.append(
            create_point(elapsed_s, north_m + north_error_m, east_m + east_error_m, accuracy_m)
        )

    record_ping(10)
    for _ in range(STOP_COUNT):
        for _ in range(2):
            heading = generator.uniform(0, math.tau)
            for _ in range(generator.randint(1, 8)):
                north_m += STEP_M * math.cos(heading)
                east_m += STEP_M * math.sin(heading)
                length_m += STEP_M
                elapsed_s += STEP_DURATION_S
                record_ping(generator.uniform(5, 15))
        for _ in range(generator.randint(3, 9)):
            elapsed_s += 120
            record_ping(generator.uniform(20, 80))
    return points, length_m
