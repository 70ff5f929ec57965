from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update

from siteround.auth.models import AdminSession, RateLimitWindow
from siteround.auth.rate_limit import MAX_ATTEMPTS_PER_EMAIL
from siteround.main import create_app
from tests.auth.requests import post_sign_in
from tests.factories import CONSOLE_HEADERS
from tests.responses import get_error


def create_remote_client(app, host):
    return TestClient(app, headers=CONSOLE_HEADERS, client=(host, 50000))


def fail_sign_in(client, email, attempt_count):
    for _ in range(attempt_count):
        post_sign_in(client, email, "wrong-password")


def test_sign_in_starts_a_session(console_client, admin):
    post_sign_in(console_client, "Admin@Example.com")

    assert console_client.get("/admin/session").json() == {
        "memberId": str(admin.id),
        "name": "Test Admin",
        "email": "admin@example.com",
        "companyName": "Test Company",
    }


def test_session_cookie_is_http_only_and_same_site(console_client, admin):
    _, *attributes = post_sign_in(console_client, admin.email).headers["set-cookie"].split("; ")

    assert attributes == ["HttpOnly", "Max-Age=604800", "Path=/admin", "SameSite=strict"]


def test_session_cookie_is_secure_when_public_url_uses_tls(settings, admin):
    app = create_app(settings.model_copy(update={"public_url": "https://siteround.example"}))

    with TestClient(app, headers=CONSOLE_HEADERS) as client:
        assert post_sign_in(client, admin.email).headers["set-cookie"].endswith("; Secure")


def test_wrong_password_and_unknown_email_get_the_same_response(console_client, admin):
    wrong_password_response = post_sign_in(console_client, admin.email, "wrong-password")
    unknown_email_response = post_sign_in(console_client, "unknown@example.com")

    assert get_error(wrong_password_response) == (401, "invalid_credentials")
    assert unknown_email_response.json() == wrong_password_response.json()


@pytest.mark.parametrize(
    "overrides", [{"role": "member"}, {"removed_at": datetime.now(UTC)}, {"password_hash": None}]
)
def test_sign_in_requires_an_active_admin_with_a_password(console_client, factory, overrides):
    email = factory.create_admin(**overrides).email

    assert get_error(post_sign_in(console_client, email)) == (401, "invalid_credentials")


def test_sixth_sign_in_from_one_client_is_rate_limited(console_client, admin):
    fail_sign_in(console_client, admin.email, 5)

    assert get_error(post_sign_in(console_client, admin.email)) == (429, "rate_limited")


def test_failures_of_another_client_do_not_lock_the_admin_out(app, console_client, admin):
    fail_sign_in(create_remote_client(app, "other-client"), admin.email, 101)

    assert post_sign_in(console_client, admin.email).status_code == 200


def test_sign_in_is_rate_limited_per_email_across_clients(app, console_client, admin, monkeypatch):
    monkeypatch.setitem(MAX_ATTEMPTS_PER_EMAIL, "sign_in", 3)
    for index in range(3):
        fail_sign_in(create_remote_client(app, f"client-{index}"), admin.email, 1)

    assert get_error(post_sign_in(console_client, admin.email)) == (429, "rate_limited")


def test_sign_in_is_rate_limited_per_client_across_emails(console_client, admin):
    for index in range(4):
        fail_sign_in(console_client, f"user{index}@example.com", 5)

    assert get_error(post_sign_in(console_client, admin.email)) == (429, "rate_limited")


def test_rate_limit_ends_with_its_window(console_client, admin, session):
    fail_sign_in(console_client, admin.email, 5)
    session.execute(update(RateLimitWindow).values(expires_at=datetime(2020, 1, 1, tzinfo=UTC)))
    session.commit()

    assert post_sign_in(console_client, admin.email).status_code == 200


def test_sign_out_invalidates_the_cookie_on_the_server(admin_client):
    assert admin_client.delete("/admin/session").status_code == 204
    assert admin_client.get("/admin/session").status_code == 401


def test_sign_out_keeps_the_other_sessions_of_the_admin(admin_client, admin, factory):
    factory.create_admin_client(admin).delete("/admin/session")

    assert admin_client.get("/admin/session").status_code == 200


def test_expired_session_is_refused(admin_client, session):
    session.execute(update(AdminSession).values(expires_at=datetime(2020, 1, 1, tzinfo=UTC)))
    session.commit()

    assert admin_client.get("/admin/session").status_code == 401


def test_session_cookie_does_not_authenticate_a_device_route(admin_client):
    assert admin_client.get("/company").status_code == 401
