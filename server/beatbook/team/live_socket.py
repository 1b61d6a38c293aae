"""Serves one live socket until the client leaves or loses access."""

from contextlib import suppress

import anyio
from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from beatbook.auth.tokens import InvalidAccessTokenError
from beatbook.database import AUTOCOMMIT_POOL_SIZE
from beatbook.errors import ApiError
from beatbook.team.feed import LiveFeed
from beatbook.team.schemas import SocketCredentials

POLL_INTERVAL_S = 1.0
AUTHENTICATION_TIMEOUT_S = 5.0

# Polls use neither the threads nor the connections of requests.
_poll_limiter = anyio.CapacityLimiter(AUTOCOMMIT_POOL_SIZE)


async def _read_access_token(socket: WebSocket) -> str:
    """Takes the bearer header or, since a browser cannot set one, the first text message."""
    scheme, access_token = get_authorization_scheme_param(socket.headers.get("authorization"))
    if scheme.lower() == "bearer":
        return access_token
    try:
        with anyio.fail_after(AUTHENTICATION_TIMEOUT_S):
            message = await socket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return SocketCredentials.model_validate_json(message.get("text") or "").access_token
    except (TimeoutError, ValidationError):
        raise InvalidAccessTokenError from None


async def _wait_for_next_poll(socket: WebSocket) -> None:
    """Discards the client's messages, and raises `WebSocketDisconnect` when it leaves."""
    with anyio.move_on_after(POLL_INTERVAL_S):
        while (await socket.receive())["type"] != "websocket.disconnect":
            pass
        raise WebSocketDisconnect


async def _push_changes(socket: WebSocket) -> None:
    feed = LiveFeed(await _read_access_token(socket))
    while True:
        if message := await anyio.to_thread.run_sync(feed.poll_message, limiter=_poll_limiter):
            await socket.send_text(message)
        await _wait_for_next_poll(socket)


async def serve_live_socket(socket: WebSocket) -> None:
    """Closes with 1008 and the API's error code as the reason when access is refused."""
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _push_changes(socket)
        except ApiError as error:
            await socket.close(status.WS_1008_POLICY_VIOLATION, error.code)
        except OperationalError:
            await socket.close(status.WS_1013_TRY_AGAIN_LATER, "database_unavailable")
