"""What one live socket has last seen, so that it pushes only changes."""

import datetime as dt
import time
from collections.abc import Sequence
from functools import lru_cache

from sqlalchemy import Connection

from beatbook.access import check_supervisor
from beatbook.auth.dependencies import Caller, authenticate_token
from beatbook.company_time import get_today
from beatbook.database import AnyRow, AnySelect, get_autocommit_engine
from beatbook.team.live import build_live_view, select_day_figures, select_positions

FIGURES_REFRESH_INTERVAL_S = 10.0
MAX_CACHED_VIEWER_COUNT = 512


@lru_cache(maxsize=MAX_CACHED_VIEWER_COUNT)
def _get_statements(caller: Caller, date: dt.date) -> tuple[AnySelect, AnySelect]:
    """Building these statements costs more than running them, so each viewer's are reused."""
    return select_positions(caller), select_day_figures(caller, date)


def _list_duty_states(positions: Sequence[AnyRow]) -> list[tuple[object, ...]]:
    """A change in this list (team, duty or open visit) refreshes the figures at once."""
    return [(position.user_id, position.start_at, position.visit_id) for position in positions]


class LiveFeed:
    def __init__(self, access_token: str) -> None:
        self._access_token = access_token
        self._positions: Sequence[AnyRow] = []
        self._day_figures: Sequence[AnyRow] | None = None
        self._figures_expiry_s = 0.0

    def poll_message(self) -> str | None:
        """Returns the live view as JSON, or None when it has not changed since the last call.

        Raises `ApiError` once the token has expired or its user may no longer see a team.
        """
        # A session with its transaction would double the CPU time of a poll.
        with get_autocommit_engine().connect() as connection:
            positions, day_figures = self._load_rows(connection)
        if (positions, day_figures) == (self._positions, self._day_figures):
            return None
        self._positions, self._day_figures = positions, day_figures
        return build_live_view(positions, day_figures).model_dump_json(by_alias=True)

    def _load_rows(self, connection: Connection) -> tuple[Sequence[AnyRow], Sequence[AnyRow]]:
        caller = authenticate_token(connection, self._access_token)
        check_supervisor(caller)
        positions_statement, figures_statement = _get_statements(caller, get_today())
        positions = connection.execute(positions_statement).all()
        if (
            self._day_figures is not None
            and time.monotonic() < self._figures_expiry_s
            and _list_duty_states(positions) == _list_duty_states(self._positions)
        ):
            return positions, self._day_figures
        self._figures_expiry_s = time.monotonic() + FIGURES_REFRESH_INTERVAL_S
        return positions, connection.execute(figures_statement).all()
