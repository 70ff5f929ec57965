import pytest
from fastapi import WebSocketDisconnect

from tests.auth.requests import post_password, post_password_reset


def receive_event_type_or_close_reason(socket):
    try:
        return socket.receive_json()["type"]
    except WebSocketDisconnect as disconnect:
        return disconnect.reason


@pytest.fixture
def headers(factory, admin):
    return factory.build_admin_headers(admin)


@pytest.fixture
def open_socket(client, headers):
    with client.websocket_connect("/admin/events", headers=headers.copy()) as socket:
        socket.receive_json()
        yield socket


@pytest.mark.parametrize(
    ("origin", "expected"),
    [
        ("http://testserver", "resync"),
        ("http://127.0.0.1:8000", "resync"),
        ("http://testserver.other.example", "csrf_failed"),
        ("http://testserver:8080", "csrf_failed"),
        ("null", "csrf_failed"),
    ],
)
def test_origin_must_match_the_host_or_public_url(client, headers, origin, expected):
    with client.websocket_connect("/admin/events", headers=headers | {"Origin": origin}) as socket:
        assert receive_event_type_or_close_reason(socket) == expected


def test_sign_out_closes_the_socket(client, headers, open_socket):
    client.delete("/admin/session", headers=headers)

    assert receive_event_type_or_close_reason(open_socket) == "unauthorized"


def test_password_reset_closes_the_socket(console_client, admin, mailbox, open_socket):
    post_password_reset(console_client, admin.email)
    post_password(console_client, mailbox.fetch_last_token())

    assert receive_event_type_or_close_reason(open_socket) == "unauthorized"
