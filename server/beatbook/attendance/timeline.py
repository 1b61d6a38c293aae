"""Gaps, travel and last activity within one duty session. Pure functions with no I/O."""

import datetime as dt
from bisect import bisect_left
from collections.abc import Sequence
from itertools import pairwise

from beatbook.attendance.schemas import TrackingGap
from beatbook.flags import Flag
from beatbook.team.live import STALE_POSITION_AGE
from beatbook.tracking.distance import TrackPoint, compute_step_m
from beatbook.tracking.models import DutySession
from beatbook.visits.models import Visit


def find_gaps(
    duty_session: DutySession, ping_times: Sequence[dt.datetime], now: dt.datetime
) -> list[TrackingGap]:
    """Returns the intervals without a ping that are long enough to grey the live marker."""
    times = [duty_session.start_at, *ping_times]
    intervals: list[tuple[dt.datetime, dt.datetime | None]] = list(pairwise(times))
    # The time before an automatic close is not a gap: the day's real end is unknown.
    if Flag.AUTO_CLOSED not in duty_session.flags:
        intervals.append((times[-1], duty_session.end_at))
    return [
        TrackingGap(session_id=duty_session.id, start_at=start_at, end_at=end_at)
        for start_at, end_at in intervals
        if (end_at or now) - start_at > STALE_POSITION_AGE
    ]


def compute_travel_distances_m(route: Sequence[TrackPoint], visits: Sequence[Visit]) -> list[float]:
    """Returns the length of `route` that leads to each of `visits`, which are in time order.

    A visit takes the steps up to its check-out, because the ping that records the arrival can
    follow the check-in.
    """
    check_out_times = [visit.check_out_at for visit in visits if visit.check_out_at]
    distances_m = [0.0] * len(visits)
    for start, end in pairwise(route):
        visit_index = bisect_left(check_out_times, end.captured_at)
        if visit_index < len(visits):
            distances_m[visit_index] += compute_step_m(start, end)
    return distances_m


def find_last_activity_time(
    duty_session: DutySession, ping_times: Sequence[dt.datetime], visits: Sequence[Visit]
) -> dt.datetime:
    own_check_out_times = [
        visit.check_out_at for visit in visits if visit.check_out_at and visit.check_out_fingerprint
    ]
    check_in_times = [visit.check_in_at for visit in visits]
    return max([duty_session.start_at, *ping_times, *check_in_times, *own_check_out_times])
