from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime, timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from siteround.devices.link_codes import generate_code
from siteround.devices.models import Device, LinkCode
from siteround.main import create_app
from tests.devices.requests import post_link
from tests.responses import get_error

YESTERDAY = datetime.now(UTC) - timedelta(days=1)


def link_concurrently(client, codes):
    with ThreadPoolExecutor(len(codes)) as executor:
        responses = executor.map(lambda code: post_link(client, code), codes)
    return sorted(response.status_code for response in responses)


def test_link_returns_the_member_and_its_company(client, factory):
    member = factory.create_member(role="admin")

    body = post_link(client, factory.create_link_code(member).code).json()

    assert (body["memberId"], body["role"]) == (str(member.id), "admin")
    assert (body["company"]["name"], body["company"]["seatsUsed"]) == ("Test Company", 1)


def test_link_returns_a_token_that_authenticates_the_device(client, factory):
    token = post_link(client, factory.create_link_code().code).json()["accessToken"]

    assert client.get("/company", headers={"Authorization": f"Bearer {token}"}).status_code == 200


@pytest.mark.parametrize("typed_code", ["wxyz6789", "WXYZ-6789", " wx yz 67-89\n"])
def test_link_ignores_case_spaces_and_hyphens(client, factory, typed_code):
    factory.create_link_code(code="WXYZ6789")

    assert post_link(client, typed_code).status_code == 200


@pytest.mark.parametrize("code", ["ABCD2345", "", "코드\x00"])
def test_link_refuses_an_unknown_code(client, code):
    assert get_error(post_link(client, code)) == (400, "invalid_code")


def test_link_refuses_an_expired_code(client, factory):
    code = factory.create_link_code(lifetime=timedelta(seconds=-1)).code

    assert get_error(post_link(client, code)) == (400, "expired_code")


def test_link_refuses_a_used_code(client, factory):
    code = factory.create_link_code().code
    post_link(client, code)

    assert get_error(post_link(client, code)) == (400, "expired_code")


def test_code_links_as_many_devices_as_its_use_count(client, factory):
    code = factory.create_link_code(use_count=2).code

    assert [post_link(client, code).status_code for _ in range(3)] == [200, 200, 400]


@pytest.mark.parametrize(
    "contract", [{"is_suspended": True}, {"contract_end_date": date(2020, 1, 1)}]
)
def test_link_refuses_an_inactive_contract(client, factory, contract):
    code = factory.create_link_code(factory.create_member(factory.create_company(**contract))).code

    assert get_error(post_link(client, code)) == (403, "contract_inactive")


def test_link_succeeds_during_the_grace_period(client, factory):
    company = factory.create_company(contract_end_date=YESTERDAY.date())
    code = factory.create_link_code(factory.create_member(company)).code

    assert post_link(client, code).json()["company"]["contractState"] == "grace"


def test_link_refuses_a_member_when_all_seats_are_used(client, factory):
    company = factory.create_company(seats_allowed=1)
    factory.create_device(factory.create_member(company))
    code = factory.create_link_code(factory.create_member(company)).code

    assert get_error(post_link(client, code)) == (403, "seat_limit")


def test_refused_link_does_not_consume_the_code(client, factory):
    company = factory.create_company(seats_allowed=0)
    code = factory.create_link_code(factory.create_member(company)).code
    post_link(client, code)
    company.seats_allowed = 1
    factory.save_row(company)

    assert post_link(client, code).status_code == 200


def test_second_device_of_a_member_shares_its_seat(client, factory):
    member = factory.create_member(factory.create_company(seats_allowed=1))
    factory.create_device(member)

    response = post_link(client, factory.create_link_code(member).code)

    assert response.json()["company"]["seatsUsed"] == 1


@pytest.mark.parametrize("attribute", ["revoked_at", "token_expires_at"])
def test_revoked_or_expired_device_holds_no_seat(client, factory, attribute):
    company = factory.create_company(seats_allowed=1)
    factory.create_device(factory.create_member(company), **{attribute: YESTERDAY})
    code = factory.create_link_code(factory.create_member(company)).code

    assert post_link(client, code).status_code == 200


def test_one_of_concurrent_requests_redeems_a_single_use_code(client, factory):
    code = factory.create_link_code().code

    assert link_concurrently(client, [code] * 8) == [200] + [400] * 7


def test_one_of_concurrent_requests_gets_the_last_seat(client, factory):
    company = factory.create_company(seats_allowed=1)
    codes = [factory.create_link_code(factory.create_member(company)).code for _ in range(8)]

    assert link_concurrently(client, codes) == [200] + [403] * 7


def test_retry_with_the_same_idempotency_key_returns_the_same_device(client, factory, session):
    code = factory.create_link_code().code
    first_response = post_link(client, code, "key-1")

    assert post_link(client, code, "key-1").json() == first_response.json()
    assert session.scalars(select(Device.name)).all() == ["Van 4"]


def test_used_code_refuses_another_idempotency_key(client, factory):
    code = factory.create_link_code().code
    post_link(client, code, "key-1")

    assert get_error(post_link(client, code, "key-2")) == (400, "expired_code")


def test_retry_does_not_restore_a_revoked_device(client, factory):
    code = factory.create_link_code().code
    token = post_link(client, code, "key-1").json()["accessToken"]
    client.delete("/session", headers={"Authorization": f"Bearer {token}"})

    assert get_error(post_link(client, code, "key-1")) == (400, "expired_code")


@pytest.mark.parametrize("device_name", ["  ", "x" * 61, "a\x00b"])
def test_link_refuses_an_invalid_device_name(client, device_name):
    response = client.post("/link", json={"code": "ABCD2345", "deviceName": device_name})

    assert get_error(response) == (422, "invalid_request")


def test_code_is_stored_as_an_argon2_hash(factory, session):
    factory.create_link_code(code="WXYZ6789")

    assert session.scalar(select(LinkCode.code_hash)).startswith("$argon2id$")


def test_generated_codes_omit_confusable_characters():
    characters = set("".join(generate_code() for _ in range(1000)))

    assert characters == set("ABCDEFGHJKLMNPQRSTUVWXYZ23456789")


def test_concurrent_failures_cannot_exceed_the_rate_limit(client):
    assert link_concurrently(client, ["ABCD2345"] * 25) == [400] * 20 + [429] * 5


def test_rate_limit_is_shared_between_app_instances(client, factory, settings):
    link_concurrently(client, ["ABCD2345"] * 20)

    with TestClient(create_app(settings)) as other_client:
        response = post_link(other_client, factory.create_link_code().code)

    assert get_error(response) == (429, "rate_limited")


def test_rate_limit_does_not_affect_another_client_address(app, client, factory):
    link_concurrently(client, ["ABCD2345"] * 20)
    other_client = TestClient(app, client=("other-client", 50000))

    assert post_link(other_client, factory.create_link_code().code).status_code == 200


def test_successful_links_do_not_count_toward_the_rate_limit(client, factory):
    code = factory.create_link_code(use_count=21).code

    assert [post_link(client, code).status_code for _ in range(21)] == [200] * 21
