import pytest
from fastapi import WebSocket

from siteround.auth.dependencies import authenticate_admin_websocket
from siteround.errors import ApiError


@pytest.fixture
def authenticate_handshake(app, client, session, settings):
    """Return a function from handshake headers to the admin's name or the error code."""

    @app.websocket("/admin/authentication-result")
    async def send_authentication_result(websocket: WebSocket):
        await websocket.accept()
        try:
            result = authenticate_admin_websocket(session, websocket, settings).name
        except ApiError as error:
            result = error.code
        await websocket.send_text(result)

    def receive_authentication_result(headers):
        with client.websocket_connect("/admin/authentication-result", headers=headers) as websocket:
            return websocket.receive_text()

    return receive_authentication_result


@pytest.mark.parametrize(
    ("origin", "expected"),
    [
        ("http://testserver", "Test Admin"),
        ("http://127.0.0.1:8000", "Test Admin"),
        ("http://testserver.other.example", "csrf_failed"),
        ("http://testserver:8080", "csrf_failed"),
        ("null", "csrf_failed"),
    ],
)
def test_origin_must_match_the_host_or_public_url(
    authenticate_handshake, factory, admin, origin, expected
):
    headers = factory.build_admin_headers(admin) | {"Origin": origin}

    assert authenticate_handshake(headers) == expected


def test_handshake_requires_the_session_cookie(authenticate_handshake):
    assert authenticate_handshake({"Origin": "http://testserver"}) == "unauthorized"
