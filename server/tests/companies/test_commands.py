import json
from uuid import UUID

import pytest

from tests.auth.requests import post_password

CREATE_COMMAND = "company create --name 'Nordic Facilities' --seats 5 --admin-email a@example.com"


def test_company_create_prints_an_invitation_to_the_new_company(run_cli, console_client):
    output = json.loads(run_cli(CREATE_COMMAND).stdout)
    page_url, token = output["invitationUrl"].split("#")

    post_password(console_client, token)

    assert page_url == "http://127.0.0.1:8000/console/invitation"
    assert console_client.get("/admin/company").json()["id"] == output["id"]


def test_company_create_saves_nothing_when_the_admin_email_is_in_use(run_cli):
    run_cli(CREATE_COMMAND)

    result = run_cli(CREATE_COMMAND)

    assert result.stderr == "Error: Another admin has this email address\n"
    assert len(json.loads(run_cli("company list").stdout)) == 1


@pytest.mark.parametrize(
    ("option", "value"),
    [("--seats", "-1"), ("--admin-email", "aino"), ("--name", "' '"), ("--contract-end", "soon")],
)
def test_company_create_names_an_invalid_option(run_cli, option, value):
    result = run_cli(f"{CREATE_COMMAND} {option} {value}")

    assert result.exit_code == 1
    assert result.stderr.startswith(f"Error: {option}: ")


@pytest.mark.parametrize(
    ("options", "expected"),
    [
        ("--seats 0", ("Test Company", 0, "active")),
        ("--name Renamed", ("Renamed", 5, "active")),
        ("--contract-end 2020-01-01", ("Test Company", 5, "expired")),
        ("--suspend", ("Test Company", 5, "suspended")),
    ],
)
def test_company_update_changes_only_the_given_option(run_cli, factory, options, expected):
    result = run_cli(f"company update --company-id {factory.create_company().id} {options}")

    company = json.loads(result.stdout)
    assert (company["name"], company["seatsAllowed"], company["contractState"]) == expected


def test_company_update_resumes_a_suspended_contract(run_cli, factory):
    company = factory.create_company(is_suspended=True)

    result = run_cli(f"company update --company-id {company.id} --resume")

    assert json.loads(result.stdout)["contractState"] == "active"


def test_company_update_reports_an_unknown_id(run_cli):
    result = run_cli(f"company update --company-id {UUID(int=0)} --seats 3")

    assert result.stderr == "Error: No company has the id 00000000-0000-0000-0000-000000000000\n"
