from datetime import UTC, datetime, timedelta

import pytest

from tests.responses import get_error


def test_refresh_extends_the_token_to_30_days(client, factory):
    device = factory.create_device(token_expires_at=datetime.now(UTC) + timedelta(days=1))

    body = client.post("/session/refresh", headers=factory.build_auth_headers(device)).json()

    lifetime = datetime.fromisoformat(body["expiresAt"]) - datetime.now(UTC)
    assert round(lifetime / timedelta(days=1)) == 30


def test_refreshed_token_authenticates_the_device(client, factory):
    headers = factory.build_auth_headers(factory.create_device())

    token = client.post("/session/refresh", headers=headers).json()["accessToken"]

    assert client.get("/company", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_previous_token_stays_valid_when_the_refresh_response_is_lost(client, factory):
    device = factory.create_device(token_expires_at=datetime.now(UTC) + timedelta(days=1))
    headers = factory.build_auth_headers(device)
    client.post("/session/refresh", headers=headers)

    assert client.post("/session/refresh", headers=headers).status_code == 200


def test_refresh_succeeds_while_the_contract_is_suspended(client, factory):
    member = factory.create_member(factory.create_company(is_suspended=True))
    headers = factory.build_auth_headers(factory.create_device(member))

    assert client.post("/session/refresh", headers=headers).status_code == 200


@pytest.mark.parametrize("attribute", ["revoked_at", "token_expires_at"])
def test_refresh_refuses_a_revoked_or_expired_device(client, factory, attribute):
    device = factory.create_device(**{attribute: datetime.now(UTC) - timedelta(minutes=1)})

    response = client.post("/session/refresh", headers=factory.build_auth_headers(device))

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer malformed"}])
def test_device_route_refuses_a_missing_or_malformed_token(client, headers):
    assert get_error(client.get("/company", headers=headers)) == (401, "unauthorized")


def test_unlink_revokes_the_token(client, factory):
    headers = factory.build_auth_headers(factory.create_device())

    assert client.delete("/session", headers=headers).status_code == 204
    assert client.get("/company", headers=headers).status_code == 401


def test_unlink_keeps_the_other_devices_of_the_member(client, factory):
    device = factory.create_device()
    other_headers = factory.build_auth_headers(factory.create_device(device.member))

    client.delete("/session", headers=factory.build_auth_headers(device))

    assert client.get("/company", headers=other_headers).status_code == 200


@pytest.mark.parametrize(("age_seconds", "is_updated"), [(1, False), (120, True)])
def test_request_updates_only_a_stale_last_contact(
    client, factory, session, age_seconds, is_updated
):
    last_contact_at = datetime.now(UTC) - timedelta(seconds=age_seconds)
    device = factory.create_device(last_contact_at=last_contact_at)

    client.get("/company", headers=factory.build_auth_headers(device))

    session.refresh(device)
    assert (device.last_contact_at > last_contact_at) is is_updated
