from siteround.audit.service import record_audit_event
from tests.companies.requests import post_member, put_settings
from tests.devices.requests import post_link


def list_events(admin_client):
    return admin_client.get("/admin/audit-events").json()["events"]


def test_events_name_the_actor_and_subject_newest_first(admin_client, client):
    member_id = post_member(admin_client).json()["id"]
    code = admin_client.post("/admin/link-codes", json={"memberId": member_id}).json()["code"]
    post_link(client, code)
    [device] = admin_client.get("/admin/devices").json()
    admin_client.delete(f"/admin/devices/{device['id']}")
    admin_client.delete(f"/admin/members/{member_id}")

    events = list_events(admin_client)

    assert [(event["actorName"], event["action"], event["subject"]) for event in events] == [
        ("Test Admin", "member_removed", "Aino"),
        ("Test Admin", "device_revoked", "Van 4"),
        ("Aino", "device_linked", "Van 4"),
        ("Test Admin", "link_code_created", "Aino"),
        ("Test Admin", "member_added", "Aino"),
    ]


def test_settings_event_lists_only_the_changed_fields(admin_client):
    put_settings(admin_client, allowsMedia=False, maxStopsPerJob=3)

    assert list_events(admin_client)[0]["changes"] == [
        {"field": "allowsMedia", "oldValue": True, "newValue": False},
        {"field": "maxStopsPerJob", "oldValue": 200, "newValue": 3},
    ]


def test_unchanged_settings_record_no_event(admin_client):
    put_settings(admin_client)

    assert list_events(admin_client) == []


def test_operator_event_has_no_actor(admin_client, admin, run_cli):
    run_cli(f"company update --company-id {admin.company_id} --seats 9")

    [event] = list_events(admin_client)

    assert (event["actorName"], event["action"]) == (None, "company_updated")


def test_cursor_continues_after_the_first_50_events(admin_client, admin, session):
    for index in range(52):
        record_audit_event(session, admin.company_id, admin, "member_added", f"Member {index}")
    session.commit()
    cursor = admin_client.get("/admin/audit-events").json()["nextCursor"]

    page = admin_client.get("/admin/audit-events", params={"cursor": cursor}).json()

    assert [event["subject"] for event in page["events"]] == ["Member 1", "Member 0"]
    assert page["nextCursor"] is None


def test_events_exclude_another_company(admin_client, factory):
    post_member(admin_client)

    assert list_events(factory.create_admin_client()) == []
