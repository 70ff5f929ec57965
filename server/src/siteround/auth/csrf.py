"""Protection of cookie-authenticated routes against cross-site request forgery."""

from urllib.parse import urlsplit

from fastapi import Request, WebSocket

from siteround.errors import ForbiddenError
from siteround.settings import Settings

CSRF_HEADER = "X-Requested-With"
SAFE_METHODS = ("GET", "HEAD")


def verify_csrf_header(request: Request) -> None:
    """Another origin can add a custom header only after a CORS preflight, which the API denies."""
    if request.method not in SAFE_METHODS and CSRF_HEADER not in request.headers:
        raise ForbiddenError("csrf_failed", f"The {CSRF_HEADER} header is missing")


def verify_websocket_origin(websocket: WebSocket, settings: Settings) -> None:
    """A WebSocket handshake has no preflight and no custom headers, so its Origin is checked."""
    origin_host = websocket.headers.get("origin", "").partition("://")[2]
    if origin_host not in (websocket.url.netloc, urlsplit(settings.public_url).netloc):
        raise ForbiddenError("csrf_failed", "The Origin header matches neither Host nor PUBLIC_URL")
