import asyncio

import psycopg
import pytest

from beatbook.tracking.ping_pool import create_ping_pool


async def execute_statement(pool, statement):
    async with pool.connection() as connection:
        return await (await connection.execute(statement)).fetchone()


def test_pool_replaces_terminated_connection(database_url):
    async def execute_after_termination():
        async with create_ping_pool() as pool:
            with pytest.raises(psycopg.OperationalError):
                await execute_statement(pool, "SELECT pg_terminate_backend(pg_backend_pid())")
            return await execute_statement(pool, "SELECT 1")

    assert asyncio.run(execute_after_termination()) == (1,)
