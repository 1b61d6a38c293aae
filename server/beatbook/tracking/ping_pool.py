"""The connections that store pings.

They are asynchronous and bypass SQLAlchemy: a worker thread and an engine would add more than half
to the CPU time of the most frequent request.
"""

from typing import Any

from psycopg_pool import AsyncConnectionPool

from beatbook.database import CONNECTION_ARGUMENTS, get_engine

PING_POOL_SIZE = 4
# Bounds both a request's wait for a connection and the pool's backoff during a database outage.
PING_POOL_TIMEOUT_S = 10


def build_connection_arguments() -> dict[str, Any]:
    engine = get_engine()
    _, url_arguments = engine.dialect.create_connect_args(engine.url)
    return {**url_arguments, **CONNECTION_ARGUMENTS, "autocommit": True}


def create_ping_pool() -> AsyncConnectionPool:
    """Returns a closed pool, which `async with` opens on the running event loop."""
    return AsyncConnectionPool(
        kwargs=build_connection_arguments(),
        min_size=1,
        max_size=PING_POOL_SIZE,
        timeout=PING_POOL_TIMEOUT_S,
        reconnect_timeout=PING_POOL_TIMEOUT_S,
        open=False,
    )
