"""ASGI middleware that applies to every route."""

from http import HTTPStatus

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_MEGABYTES = 8
MAX_BODY_BYTES = MAX_BODY_MEGABYTES * 1024 * 1024

# The console's component library writes inline styles, and its map starts workers from blobs.
CONTENT_SECURITY_POLICY = (
    "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:; "
    "media-src 'self' blob:; worker-src 'self' blob:; object-src 'none'; base-uri 'none'; "
    "form-action 'self'; frame-ancestors 'self'"
)


class BodyLimitMiddleware:
    """Refuses a body at its Content-Length, or at the chunk that exceeds MAX_BODY_BYTES.

    Starlette's RequestBodyLimitMiddleware answers in plain text; clients expect an ErrorBody.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or is_media_upload(scope):
            await self.app(scope, receive, send)
            return

        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(declared_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(received_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)


def is_media_upload(scope: Scope) -> bool:
    """The media route streams its body to disk and enforces its own limit."""
    return bool(scope["method"] == "PUT" and scope["path"].startswith("/media/"))


def check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        # FastAPI converts any other exception raised during body parsing to status 400.
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            f"The request body exceeds the limit of {MAX_BODY_MEGABYTES} MB",
        )


class SecurityHeadersMiddleware:
    """Adds each security header that the route has not set itself."""

    def __init__(self, app: ASGIApp, uses_tls: bool) -> None:
        self.app = app
        self.headers = {
            "Content-Security-Policy": CONTENT_SECURITY_POLICY,
            "Referrer-Policy": "same-origin",
            "X-Content-Type-Options": "nosniff",
        }
        if uses_tls:
            self.headers["Strict-Transport-Security"] = "max-age=31536000"

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in self.headers.items():
                    headers.setdefault(name, value)
                is_console_file = scope["path"].startswith("/console/")
                headers.setdefault("Cache-Control", "no-cache" if is_console_file else "no-store")
            await send(message)

        await self.app(scope, receive, send_with_headers)
