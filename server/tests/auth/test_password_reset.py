from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from siteround.auth.models import PasswordToken
from tests.auth.requests import NEW_PASSWORD, post_password, post_password_reset, post_sign_in
from tests.responses import get_error


@pytest.fixture
def reset_token(console_client, admin, mailbox):
    post_password_reset(console_client, admin.email)
    return mailbox.fetch_last_token()


def test_reset_replaces_the_password(console_client, admin, reset_token):
    post_password(console_client, reset_token)

    assert post_sign_in(console_client, admin.email).status_code == 401
    assert post_sign_in(console_client, admin.email, NEW_PASSWORD).status_code == 200


def test_reset_signs_the_admin_in(console_client, reset_token):
    post_password(console_client, reset_token)

    assert console_client.get("/admin/session").status_code == 200


def test_reset_ends_existing_sessions(console_client, admin_client, reset_token):
    post_password(console_client, reset_token)

    assert admin_client.get("/admin/session").status_code == 401


def test_reset_token_works_once(console_client, reset_token):
    post_password(console_client, reset_token)

    assert get_error(post_password(console_client, reset_token)) == (400, "invalid_token")


def test_reset_invalidates_earlier_tokens(console_client, admin, mailbox, reset_token):
    post_password_reset(console_client, admin.email)
    post_password(console_client, mailbox.fetch_last_token())

    assert get_error(post_password(console_client, reset_token)) == (400, "invalid_token")


def test_expired_reset_token_is_refused(console_client, reset_token, session):
    session.execute(update(PasswordToken).values(expires_at=datetime(2020, 1, 1, tzinfo=UTC)))
    session.commit()

    assert get_error(post_password(console_client, reset_token)) == (400, "invalid_token")


def test_verifying_a_token_does_not_consume_it(console_client, reset_token):
    response = console_client.post("/admin/password-token", json={"token": reset_token})

    assert response.json()["email"] == "admin@example.com"
    assert post_password(console_client, reset_token).status_code == 200


def test_password_needs_12_characters(console_client, reset_token):
    response = post_password(console_client, reset_token, "x" * 11)

    assert get_error(response) == (422, "invalid_request")


def test_reset_of_an_unknown_email_succeeds_without_mail(console_client, mailbox):
    assert post_password_reset(console_client, "unknown@example.com").status_code == 204
    assert mailbox.fetch_messages() == []


def test_reset_requests_are_rate_limited(console_client, admin):
    statuses = [post_password_reset(console_client, admin.email).status_code for _ in range(6)]

    assert statuses == [204, 204, 204, 204, 204, 429]
