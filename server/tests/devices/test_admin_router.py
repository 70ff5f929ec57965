import re
from datetime import timedelta

import pytest

from tests.devices.requests import post_link
from tests.responses import get_error


def post_link_code(admin_client, member, send_mail=False):
    body = {"memberId": str(member.id), "sendMail": send_mail}
    return admin_client.post("/admin/link-codes", json=body)


def test_created_code_links_its_member(admin_client, client, member):
    code = post_link_code(admin_client, member).json()["code"]

    assert re.fullmatch(r"[A-Z2-9]{8}", code)
    assert post_link(client, code).json()["memberId"] == str(member.id)


def test_code_is_shown_only_at_creation(admin_client, member):
    post_link_code(admin_client, member)

    [summary] = admin_client.get("/admin/link-codes").json()

    assert set(summary) == {"id", "member", "status", "createdAt", "expiresAt"}


def test_code_is_mailed_on_request(admin_client, member, mailbox):
    code = post_link_code(admin_client, member, send_mail=True).json()["code"]

    assert f"siteround://link?code={code}" in mailbox.fetch_last_body()


def test_code_is_not_mailed_by_default(admin_client, member, mailbox):
    admin_client.post("/admin/link-codes", json={"memberId": str(member.id)})

    assert mailbox.fetch_messages() == []


def test_mailing_a_code_requires_an_email_address(admin_client, admin, factory):
    response = post_link_code(admin_client, factory.create_member(admin.company), send_mail=True)

    assert get_error(response) == (409, "email_missing")


def test_creating_a_code_requires_a_valid_contract(factory):
    admin = factory.create_admin(factory.create_company(is_suspended=True))

    response = post_link_code(factory.create_admin_client(admin), admin)

    assert get_error(response) == (403, "contract_inactive")


def test_code_list_puts_active_codes_first(admin_client, client, factory, member):
    factory.create_link_code(member)
    post_link(client, factory.create_link_code(member).code)
    factory.create_link_code(member, lifetime=timedelta(seconds=-1))

    link_codes = admin_client.get("/admin/link-codes").json()

    assert [link_code["status"] for link_code in link_codes] == ["active", "expired", "used"]


def test_revoked_code_cannot_link(admin_client, client, factory, member):
    link_code = factory.create_link_code(member)

    admin_client.delete(f"/admin/link-codes/{link_code.id}")

    assert get_error(post_link(client, link_code.code)) == (400, "invalid_code")


def test_used_code_cannot_be_revoked(admin_client, client, factory, member):
    link_code = factory.create_link_code(member)
    post_link(client, link_code.code)

    response = admin_client.delete(f"/admin/link-codes/{link_code.id}")

    assert get_error(response) == (409, "link_code_used")


def test_device_list_omits_revoked_devices(admin_client, factory, member):
    factory.create_device(member, name="Van 4")
    admin_client.delete(f"/admin/devices/{factory.create_device(member).id}")

    devices = admin_client.get("/admin/devices").json()

    assert [(device["name"], device["member"]["name"]) for device in devices] == [("Van 4", "Aino")]


def test_revoked_device_is_refused(admin_client, client, factory, member):
    device = factory.create_device(member)

    admin_client.delete(f"/admin/devices/{device.id}")

    assert client.get("/company", headers=factory.build_auth_headers(device)).status_code == 401


@pytest.mark.parametrize("path", ["/admin/devices", "/admin/link-codes"])
def test_lists_exclude_another_company(factory, member, path):
    factory.create_device(member)
    factory.create_link_code(member)

    assert factory.create_admin_client().get(path).json() == []


def test_admin_of_another_company_cannot_create_a_code(factory, member):
    response = post_link_code(factory.create_admin_client(), member)

    assert get_error(response) == (404, "member_not_found")


def test_admin_of_another_company_cannot_revoke_a_code(factory, member):
    link_code = factory.create_link_code(member)

    response = factory.create_admin_client().delete(f"/admin/link-codes/{link_code.id}")

    assert get_error(response) == (404, "link_code_not_found")


def test_admin_of_another_company_cannot_revoke_a_device(factory, member):
    device = factory.create_device(member)

    response = factory.create_admin_client().delete(f"/admin/devices/{device.id}")

    assert get_error(response) == (404, "device_not_found")
