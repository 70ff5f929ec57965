import pytest
from fastapi import WebSocketDisconnect

from tests.companies.requests import put_member, put_settings


@pytest.fixture
def socket(create_phone, member):
    with create_phone(member).subscribe_to_events() as socket:
        yield socket


def test_settings_change_reaches_a_connected_phone(admin_client, socket):
    put_settings(admin_client, allowsMedia=False)

    assert socket.receive_json() == {"type": "company"}


def test_role_change_reaches_a_connected_phone(admin_client, member, socket):
    put_member(admin_client, member, role="admin")

    assert socket.receive_json() == {"type": "company"}


def test_contract_change_reaches_a_connected_phone(run_cli, member, socket):
    run_cli(f"company update --company-id {member.company_id} --suspend")

    assert socket.receive_json() == {"type": "company"}


def test_member_removal_disconnects_its_phone(admin_client, member, socket):
    admin_client.delete(f"/admin/members/{member.id}")

    with pytest.raises(WebSocketDisconnect):
        socket.receive_json()
