"""Reads a duty session's pings and keeps its stored distance current."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select, update
from sqlalchemy.orm import Session

from beatbook.tracking.distance import TrackPoint, compute_route_distance_m
from beatbook.tracking.models import DutySession, LocationPing

# Bounds the pings held in memory while many sessions are recomputed.
REFRESH_BATCH_SIZE = 500


def load_tracks(session: Session, duty_session_ids: Sequence[UUID]) -> dict[UUID, list[TrackPoint]]:
    """Returns each session's pings that lie within its interval, in capture order."""
    rows = session.execute(
        select(
            LocationPing.session_id,
            LocationPing.lat,
            LocationPing.lng,
            LocationPing.accuracy_m,
            LocationPing.captured_at,
            LocationPing.received_at,
            LocationPing.is_mocked,
        )
        .join(DutySession)
        .where(
            LocationPing.session_id.in_(duty_session_ids),
            LocationPing.captured_at >= DutySession.start_at,
            or_(DutySession.end_at.is_(None), LocationPing.captured_at <= DutySession.end_at),
            LocationPing.lat.between(-90, 90),
            LocationPing.lng.between(-180, 180),
            LocationPing.accuracy_m >= 0,
        )
        .order_by(LocationPing.captured_at, LocationPing.id)
    )
    tracks: dict[UUID, list[TrackPoint]] = {session_id: [] for session_id in duty_session_ids}
    for row in rows:
        tracks[row.session_id].append(TrackPoint._make(row[1:]))
    return tracks


def refresh_distances(session: Session, duty_session_filter: ColumnElement[bool]) -> None:
    """Recomputes `distance_km` of the matching sessions that have new pings or a changed end."""
    # The version is read before the pings, so a batch that commits in between leaves the
    # stored distance marked as stale. Locking in ID order keeps concurrent readers from
    # deadlocking.
    stale_sessions = session.execute(
        select(DutySession.id, DutySession.route_version)
        .where(duty_session_filter, DutySession.distance_version != DutySession.route_version)
        .order_by(DutySession.id)
        .with_for_update(of=DutySession, key_share=True)
    ).all()
    for index in range(0, len(stale_sessions), REFRESH_BATCH_SIZE):
        versions = dict(stale_sessions[index : index + REFRESH_BATCH_SIZE])
        session.execute(
            update(DutySession),
            [
                {
                    "id": session_id,
                    "distance_km": round(compute_route_distance_m(points) / 1000, 3),
                    "distance_version": versions[session_id],
                }
                for session_id, points in load_tracks(session, list(versions)).items()
            ],
        )
