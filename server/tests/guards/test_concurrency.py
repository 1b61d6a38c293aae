"""Races between domains and users. A race within one domain is tested with that domain."""

import asyncio
import datetime as dt
import socket
from collections import Counter
from functools import partial
from threading import Thread

import httpx2
import pytest
import uvicorn
from sqlalchemy import func, select

from beatbook.orders.models import Order
from beatbook.users.models import Role, User
from tests import factories
from tests.field_writes import check_in, end_duty, run_concurrently
from tests.guards.access_matrix import get_permitted_client
from tests.guards.valid_requests import build_request

CONNECTION_COUNT = 200
# Ends a stalled run. It is far above the time that a busy machine needs.
STALL_TIMEOUT_S = 180


@pytest.fixture
def server_url(app, session):
    """The address of a uvicorn server, without the recurring jobs, on a free loopback port."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0), backlog=CONNECTION_COUNT) as listener:
        thread = Thread(target=server.run, args=[[listener]], daemon=True)
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join(STALL_TIMEOUT_S)


async def send_all(server_url, requests):
    limits = httpx2.Limits(max_connections=len(requests), max_keepalive_connections=0)
    async with httpx2.AsyncClient(
        base_url=server_url, limits=limits, timeout=STALL_TIMEOUT_S, trust_env=False
    ) as client:
        return await asyncio.gather(*(client.request(**arguments) for arguments in requests))


def test_200_concurrent_connections_all_complete(session, company, server_url):
    workload = [
        "POST /pings",
        "POST /orders",
        "POST /location-status",
        "POST /media",
        "GET /health",
        "GET /orders",
        "GET /sync",
        "GET /attendance",
        "GET /team/live",
        "GET /team/performance?from={today}&to={today}",
    ]
    repeat_count = CONNECTION_COUNT // len(workload)
    requests = [
        build_request(company, request)
        | {"headers": get_permitted_client(company, request).headers}
        for request in workload * repeat_count
    ]

    responses = asyncio.run(send_all(server_url, requests))

    assert Counter(response.status_code for response in responses) == {200: CONNECTION_COUNT}
    assert session.scalar(select(func.count(Order.id))) == 1 + repeat_count


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "SE"}])
def test_administrators_removing_each_other_leave_one(session, create_client, admin, changes):
    for _ in range(5):
        rival = factories.create_user(session, role=Role.ADMIN)

        responses = run_concurrently(
            partial(create_client(admin).patch, f"/users/{rival.id}", json=changes),
            partial(create_client(rival).patch, f"/users/{admin.id}", json=changes),
        )

        assert sorted(response.status_code for response in responses) in ([200, 403], [200, 409])
        admin = session.scalars(select(User).filter_by(role=Role.ADMIN, active=True)).one()


def test_heads_assigned_to_each_other_form_no_cycle(admin_client, head, other_head):
    responses = run_concurrently(
        *(
            partial(admin_client.patch, f"/users/{user.id}", json={"supervisorId": str(boss.id)})
            for user, boss in [(head, other_head), (other_head, head)]
        )
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_check_in_during_the_end_of_duty_leaves_no_open_visit(
    session, executive, executive_client, customer, noon
):
    for minute_count in range(50, 0, -10):
        start_at = noon - dt.timedelta(minutes=minute_count)
        session_id = factories.create_duty_session(session, executive, start_at).id

        run_concurrently(
            partial(check_in, executive_client, session_id, customer, start_at),
            partial(end_duty, executive_client, session_id, start_at + dt.timedelta(minutes=5)),
        )

    visits = executive_client.get("/visits").json()["items"]
    assert [visit["checkOutAt"] is not None for visit in visits] == [True] * 5


@pytest.mark.parametrize(
    "request_line",
    [
        "POST /duty-sessions",
        "POST /visits",
        "POST /stop-skips",
        "POST /reports",
        "POST /leave",
        "POST /media",
        "POST /feedback",
        "POST /competitor-records",
        "POST /promotions",
        "POST /coaching-calls",
        "POST /field-customers",
        "POST /orders/{order}/cancel",
        "POST /visits/{unfinished_visit}/check-out",
        "POST /duty-sessions/{duty_session}/end",
    ],
)
def test_concurrent_replays_return_one_record(company, request_line):
    client = get_permitted_client(company, request_line)

    responses = run_concurrently(
        *[partial(client.request, **build_request(company, request_line))] * 4
    )

    assert [(each.status_code, each.json()) for each in responses] == [
        (200, responses[0].json())
    ] * 4
