"""Ping ingestion: authorisation, storage and the live position in one statement."""

from uuid import UUID

from psycopg import DataError
from psycopg_pool import AsyncConnectionPool
from pydantic import TypeAdapter

from beatbook.auth.dependencies import DisabledAccountError
from beatbook.auth.tokens import InvalidAccessTokenError
from beatbook.company_time import MAX_CLOCK_SKEW
from beatbook.errors import InvalidFieldError, NotFoundError
from beatbook.tracking.schemas import Ping

STORE_PINGS = f"""
WITH batch AS (
    SELECT *
    FROM json_to_recordset(%(pings)s::json) AS ping (
        id uuid, session_id uuid, lat float8, lng float8, accuracy_m float8,
        at timestamptz, battery float8, mocked boolean
    )
), access_check AS (
    SELECT
        active,
        (
            SELECT session_id
            FROM (SELECT DISTINCT session_id FROM batch) AS requested
            WHERE users.id IS DISTINCT FROM
                (SELECT user_id FROM duty_sessions WHERE id = requested.session_id)
            LIMIT 1
        ) AS unknown_session_id
    FROM users
    WHERE id = %(user_id)s
), inserted AS (
    INSERT INTO location_pings
        (session_id, id, lat, lng, accuracy_m, captured_at, battery, is_mocked)
    SELECT
        session_id, id, lat, lng, accuracy_m, at,
        CASE WHEN battery BETWEEN 0 AND 100 THEN battery END, coalesce(mocked, false)
    FROM batch
    WHERE (SELECT active AND unknown_session_id IS NULL FROM access_check)
    ON CONFLICT DO NOTHING
    RETURNING *
), changed_sessions AS (
    UPDATE duty_sessions
    SET route_version = route_version + 1
    WHERE id = ANY (ARRAY(SELECT DISTINCT session_id FROM inserted))
    RETURNING id, user_id, start_at, end_at
), moved AS (
    INSERT INTO latest_positions AS latest
        (user_id, session_id, lat, lng, accuracy_m, captured_at, battery, is_mocked)
    SELECT user_id, session_id, lat, lng, accuracy_m, captured_at, battery, is_mocked
    FROM inserted JOIN changed_sessions ON changed_sessions.id = session_id
    WHERE end_at IS NULL
        AND captured_at >= start_at
        AND captured_at <= received_at + interval '{MAX_CLOCK_SKEW.total_seconds()} seconds'
        AND lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180
    ORDER BY captured_at DESC
    LIMIT 1
    ON CONFLICT (user_id) DO UPDATE
    SET (session_id, lat, lng, accuracy_m, captured_at, battery, is_mocked) = (
        excluded.session_id, excluded.lat, excluded.lng, excluded.accuracy_m,
        excluded.captured_at, excluded.battery, excluded.is_mocked
    )
    WHERE excluded.captured_at > latest.captured_at OR excluded.session_id <> latest.session_id
)
SELECT active, unknown_session_id FROM access_check
"""

_PINGS_ADAPTER = TypeAdapter(list[Ping])


async def store_pings(pool: AsyncConnectionPool, user_id: UUID, pings: list[Ping]) -> None:
    """Stores all of `pings`, or none when the user is disabled or a session is not theirs."""
    parameters = {"user_id": user_id, "pings": _PINGS_ADAPTER.dump_json(pings).decode()}
    try:
        async with pool.connection() as connection:
            cursor = await connection.execute(STORE_PINGS, parameters)
            access_check = await cursor.fetchone()
    except DataError:
        raise InvalidFieldError("pings", "a number or a UTC offset is out of range") from None
    if access_check is None:
        raise InvalidAccessTokenError
    is_active, unknown_session_id = access_check
    if not is_active:
        raise DisabledAccountError(user_id)
    if unknown_session_id is not None:
        raise NotFoundError("duty session", unknown_session_id)
