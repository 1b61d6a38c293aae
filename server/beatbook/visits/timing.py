"""Keeps a visit's end and timing flags consistent with its duty session."""

from beatbook.flags import Flag, update_flags
from beatbook.tracking.models import DutySession
from beatbook.visits.models import Visit


def align_visit_with_session(visit: Visit, duty_session: DutySession) -> None:
    """Ends `visit` with its session, unless the user's own check-out has arrived."""
    end_at = duty_session.end_at
    has_own_check_out = visit.check_out_fingerprint is not None
    if end_at is not None and not has_own_check_out:
        visit.check_out_at = max(visit.check_in_at, end_at)

    check_out_at = visit.check_out_at or visit.check_in_at
    outlasts_session = end_at is not None and (not has_own_check_out or check_out_at > end_at)
    visit.flags = update_flags(
        visit.flags,
        {
            Flag.AUTO_CLOSED: outlasts_session and Flag.AUTO_CLOSED in duty_session.flags,
            Flag.OVERLAP: outlasts_session and Flag.OVERLAP in duty_session.flags,
            Flag.TIMING_ANOMALY: not (
                duty_session.start_at
                <= visit.check_in_at
                <= check_out_at
                <= (end_at or check_out_at)
            ),
        },
    )
