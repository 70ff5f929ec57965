from datetime import UTC, datetime, timedelta

import pytest


@pytest.fixture
def fetch_as_member(client, factory):
    def fetch_json(member, path):
        headers = factory.build_auth_headers(factory.create_device(member))
        return client.get(path, headers=headers).json()

    return fetch_json


def test_company_returns_the_profile_of_the_member(fetch_as_member, factory):
    member = factory.create_member()

    assert fetch_as_member(member, "/company") == {
        "id": str(member.company_id),
        "name": "Test Company",
        "contractState": "active",
        "scope": {
            "import": True,
            "export": True,
            "share": True,
            "media": True,
            "maxStopsPerJob": 200,
        },
        "seatsUsed": 1,
        "seatsAllowed": 5,
        "memberName": "Test Member",
        "role": "member",
    }


@pytest.mark.parametrize(
    ("days_since_end", "expected"), [(0, "active"), (1, "grace"), (14, "grace"), (15, "expired")]
)
def test_contract_state_derives_from_the_end_date(
    fetch_as_member, factory, days_since_end, expected
):
    end_date = datetime.now(UTC).date() - timedelta(days=days_since_end)
    member = factory.create_member(factory.create_company(contract_end_date=end_date))

    assert fetch_as_member(member, "/company")["contractState"] == expected


def test_suspension_overrides_the_end_date(fetch_as_member, factory):
    member = factory.create_member(factory.create_company(is_suspended=True))

    assert fetch_as_member(member, "/company")["contractState"] == "suspended"


@pytest.mark.parametrize(
    ("audience", "role", "expected"),
    [
        ("nobody", "admin", False),
        ("admins", "admin", True),
        ("admins", "member", False),
        ("everyone", "member", True),
    ],
)
def test_export_scope_depends_on_the_role(fetch_as_member, factory, audience, role, expected):
    member = factory.create_member(factory.create_company(export_audience=audience), role=role)

    assert fetch_as_member(member, "/company")["scope"]["export"] is expected


def test_members_lists_only_current_colleagues(fetch_as_member, factory):
    member = factory.create_member()
    factory.create_member(member.company, name="Veera")
    factory.create_member(member.company, name="aino")
    factory.create_member(member.company, name="Removed", removed_at=datetime.now(UTC))
    factory.create_member(name="Member of another company")

    colleagues = fetch_as_member(member, "/members")

    assert [colleague["name"] for colleague in colleagues] == ["aino", "Veera"]
