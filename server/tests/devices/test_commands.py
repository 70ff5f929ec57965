import json

from tests.devices.requests import post_link


def test_link_code_create_adds_an_unknown_member(run_cli, client, factory):
    company = factory.create_company()

    result = run_cli(f"link-code create --company-id {company.id} --member-name 김민준")

    response = post_link(client, json.loads(result.stdout)["code"])
    assert response.json()["company"]["memberName"] == "김민준"


def test_link_code_create_reuses_the_member_with_that_name(run_cli, client, factory):
    member = factory.create_member(name="Aino")

    result = run_cli(f"link-code create --company-id {member.company_id} --member-name Aino")

    response = post_link(client, json.loads(result.stdout)["code"])
    assert response.json()["memberId"] == str(member.id)


def test_link_code_create_refuses_an_ambiguous_name(run_cli, factory):
    member = factory.create_member(name="Aino")
    factory.create_member(member.company, name="Aino")

    result = run_cli(f"link-code create --company-id {member.company_id} --member-name Aino")

    assert result.stderr == "Error: 2 members are named 'Aino': create the code in the console\n"
