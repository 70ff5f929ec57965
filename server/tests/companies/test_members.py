from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest

from tests.auth.requests import post_password, post_sign_in
from tests.companies.requests import post_member, put_member
from tests.devices.requests import post_link
from tests.responses import get_error


@pytest.fixture
def second_admin(factory, admin):
    return factory.create_admin(admin.company)


def list_member_names(admin_client):
    return [member["name"] for member in admin_client.get("/admin/members").json()]


def test_member_list_counts_linked_devices(admin_client, factory, member):
    monday, tuesday = datetime(2026, 1, 5, tzinfo=UTC), datetime(2026, 1, 6, tzinfo=UTC)
    factory.create_device(member, last_contact_at=tuesday)
    factory.create_device(member, last_contact_at=monday, revoked_at=monday)

    assert admin_client.get("/admin/members").json()[0] == {
        "id": str(member.id),
        "name": "Aino",
        "role": "member",
        "email": "aino@example.com",
        "isInvitationPending": False,
        "deviceCount": 1,
        "lastContactAt": "2026-01-06T00:00:00.000Z",
    }


def test_added_member_is_listed(admin_client):
    post_member(admin_client, name="  Aino ")

    assert list_member_names(admin_client) == ["Aino", "Test Admin"]


def test_added_field_member_gets_no_invitation(admin_client, mailbox):
    post_member(admin_client, role="member")

    assert mailbox.fetch_messages() == []


def test_added_admin_signs_in_through_the_invitation(admin_client, console_client, mailbox):
    post_member(admin_client, role="admin")

    post_password(console_client, mailbox.fetch_last_token())

    assert console_client.get("/admin/session").json()["name"] == "Aino"


@pytest.mark.parametrize(
    "overrides",
    [{"name": " "}, {"name": "a\nb"}, {"email": "aino"}, {"role": "admin", "email": None}],
)
def test_invalid_member_is_refused(admin_client, overrides):
    assert get_error(post_member(admin_client, **overrides)) == (422, "invalid_request")


def test_new_admin_cannot_reuse_the_email_of_an_admin(admin_client):
    response = post_member(admin_client, role="admin", email="ADMIN@example.com")

    assert get_error(response) == (409, "email_in_use")


def test_promoted_member_cannot_reuse_the_email_of_an_admin(admin_client, member):
    response = put_member(admin_client, member, role="admin", email="admin@example.com")

    assert get_error(response) == (409, "email_in_use")


def test_promotion_mails_an_invitation(admin_client, member, mailbox):
    put_member(admin_client, member, role="admin")

    assert "http://127.0.0.1:8000/console/invitation#" in mailbox.fetch_last_body()


def test_email_change_invalidates_the_invitation(admin_client, console_client, member, mailbox):
    put_member(admin_client, member, role="admin", email="typo@example.com")
    token = mailbox.fetch_last_token()

    put_member(admin_client, member, role="admin", email="aino@example.com")

    assert get_error(post_password(console_client, token)) == (400, "invalid_token")


def test_pending_invitation_can_be_resent(admin_client, admin, console_client, factory, mailbox):
    invited_admin = factory.create_admin(admin.company, password_hash=None)

    admin_client.post(f"/admin/members/{invited_admin.id}/invitation")

    assert post_password(console_client, mailbox.fetch_last_token()).status_code == 200


def test_field_member_cannot_be_invited(admin_client, member):
    response = admin_client.post(f"/admin/members/{member.id}/invitation")

    assert get_error(response) == (409, "invitation_not_needed")


def test_demotion_ends_the_console_session(admin_client, factory, second_admin):
    second_client = factory.create_admin_client(second_admin)

    put_member(admin_client, second_admin, role="member")

    assert second_client.get("/admin/session").status_code == 401


def test_promotion_does_not_restore_earlier_credentials(admin_client, factory, second_admin):
    second_client = factory.create_admin_client(second_admin)
    put_member(admin_client, second_admin, role="member")

    put_member(admin_client, second_admin, role="admin")

    assert second_client.get("/admin/session").status_code == 401
    assert post_sign_in(second_client, second_admin.email).status_code == 401


def test_removal_ends_the_console_session(admin_client, factory, second_admin):
    second_client = factory.create_admin_client(second_admin)

    admin_client.delete(f"/admin/members/{second_admin.id}")

    assert second_client.get("/admin/session").status_code == 401


def test_removed_member_is_not_listed(admin_client, member):
    admin_client.delete(f"/admin/members/{member.id}")

    assert list_member_names(admin_client) == ["Test Admin"]


def test_removal_revokes_devices(admin_client, client, factory, member):
    headers = factory.build_auth_headers(factory.create_device(member))

    admin_client.delete(f"/admin/members/{member.id}")

    assert client.get("/company", headers=headers).status_code == 401


def test_removal_revokes_link_codes(admin_client, client, factory, member):
    code = factory.create_link_code(member).code

    admin_client.delete(f"/admin/members/{member.id}")

    assert get_error(post_link(client, code)) == (400, "invalid_code")


def test_last_admin_cannot_be_removed(admin_client, admin):
    assert get_error(admin_client.delete(f"/admin/members/{admin.id}")) == (409, "last_admin")


def test_last_admin_cannot_be_demoted(admin_client, admin):
    assert get_error(put_member(admin_client, admin, role="member")) == (409, "last_admin")


def test_pending_invitation_does_not_replace_the_last_admin(admin_client, admin, factory):
    factory.create_admin(admin.company, password_hash=None)

    assert get_error(admin_client.delete(f"/admin/members/{admin.id}")) == (409, "last_admin")


def test_concurrent_removals_leave_one_admin(factory):
    company = factory.create_company()
    admins = [factory.create_admin(company) for _ in range(4)]
    clients = [factory.create_admin_client(admin) for admin in admins]

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(
            lambda client, admin: client.delete(f"/admin/members/{admin.id}"), clients, admins
        )

    assert sorted(response.status_code for response in responses) == [204, 204, 204, 409]


@pytest.mark.usefixtures("member")
def test_member_list_excludes_another_company(factory):
    other_client = factory.create_admin_client(factory.create_admin(name="Other Admin"))

    assert list_member_names(other_client) == ["Other Admin"]


@pytest.mark.parametrize(
    ("method", "suffix"), [("PUT", ""), ("DELETE", ""), ("POST", "/invitation")]
)
def test_admin_of_another_company_cannot_change_a_member(factory, member, method, suffix):
    response = factory.create_admin_client().request(
        method, f"/admin/members/{member.id}{suffix}", json={"name": "Changed", "role": "member"}
    )

    assert get_error(response) == (404, "member_not_found")
