from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from beatbook.errors import API_NAME_HEADER, create_error_response

MAX_BODY_BYTES = 1024 * 1024
MAX_UPLOAD_BODY_BYTES = 21 * 1024 * 1024
UPLOAD_PATH_PREFIXES = ("/media", "/imports")
# Without no-store, the phone's HTTP cache would keep replies after sign-out.
RESPONSE_HEADERS = {**API_NAME_HEADER, "cache-control": "private, no-store"}


def _create_size_error(max_bytes: int) -> HTTPException:
    # FastAPI turns any other exception type raised while it reads a body into a 400.
    return HTTPException(413, f"request body exceeds max_bytes={max_bytes}")


class ApiMiddleware:
    """Adds RESPONSE_HEADERS to every response and limits the request body size."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        is_upload = scope["path"].startswith(UPLOAD_PATH_PREFIXES)
        max_bytes = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_BODY_BYTES
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            await create_error_response(_create_size_error(max_bytes))(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise _create_size_error(max_bytes)
            return message

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(RESPONSE_HEADERS)
            await send(message)

        await self.app(scope, receive_within_limit, send_with_headers)
