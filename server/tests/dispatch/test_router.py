from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from siteround.dispatch.models import Dispatch
from siteround.dispatch.tasks import DispatchStoppedError, StatusWriter, plan_dispatch
from tests.dispatch.builders import build_dispatch_request, build_dispatch_stop
from tests.job_support import build_job
from tests.responses import get_error


@pytest.fixture
def phone(create_phone, member):
    return create_phone(member)


@pytest.fixture
def request_body(member):
    stops = [build_dispatch_stop(), build_dispatch_stop(lat=62.9, lng=27.7)]
    return build_dispatch_request(stops, memberIds=[str(member.id)])


@pytest.fixture
def dispatch_id(admin_client, request_body):
    return admin_client.post("/admin/dispatches", json=request_body).raise_for_status().json()["id"]


@pytest.fixture
def path(dispatch_id):
    return f"/admin/dispatches/{dispatch_id}"


@pytest.fixture
def set_state(session, dispatch_id):
    def set_state(state, age=timedelta(0)):
        session.execute(update(Dispatch).values(state=state, updated_at=datetime.now(UTC) - age))
        session.commit()

    return set_state


def build_send_body(*members):
    return {"assignments": [{"memberId": str(member.id), "job": build_job()} for member in members]}


def get_outcome(response):
    return response.json()["state"], response.json()["errorCode"]


def test_the_queued_task_plans_on_road_times(
    mailbox, admin_client, member, path, helsinki_osrm_url, monkeypatch
):
    monkeypatch.setenv("OSRM_URL", helsinki_osrm_url)

    mailbox.run_queued_tasks()

    assert admin_client.get(path).json()["plan"] == {
        "routes": [{"memberId": str(member.id), "stopIndexes": [0]}],
        "unassignedStops": [{"stopIndex": 1, "reason": "no_road_route"}],
    }


def test_a_dispatch_fails_when_osrm_is_down(
    admin_client, dispatch_id, path, free_tcp_port, monkeypatch
):
    monkeypatch.setenv("OSRM_URL", f"http://127.0.0.1:{free_tcp_port}")

    plan_dispatch(dispatch_id)

    assert get_outcome(admin_client.get(path)) == ("failed", "routing_unavailable")


@pytest.mark.parametrize(
    ("state", "age_s", "expected"),
    [
        ("queued", 0, ("queued", None)),
        ("queued", 61, ("failed", "worker_unavailable")),
        ("running", 61, ("running", None)),
        ("running", 121, ("failed", "worker_unavailable")),
        ("ready", 3600, ("ready", None)),
    ],
)
def test_a_dispatch_fails_when_no_worker_updates_it(
    admin_client, path, set_state, state, age_s, expected
):
    set_state(state, timedelta(seconds=age_s))

    assert get_outcome(admin_client.get(path)) == expected


def test_a_cancelled_dispatch_is_not_planned(
    admin_client, dispatch_id, path, helsinki_osrm_url, monkeypatch
):
    monkeypatch.setenv("OSRM_URL", helsinki_osrm_url)
    admin_client.delete(path)

    plan_dispatch(dispatch_id)

    assert get_outcome(admin_client.get(path)) == ("cancelled", None)


def test_a_running_dispatch_shows_its_progress(
    admin_client, settings, dispatch_id, path, set_state
):
    set_state("running")

    StatusWriter(settings, dispatch_id).report_progress(0.4)

    assert admin_client.get(path).json()["progress"] == 0.4


def test_cancelling_stops_a_running_search(admin_client, settings, dispatch_id, path, set_state):
    set_state("running")

    admin_client.delete(path)

    with pytest.raises(DispatchStoppedError):
        StatusWriter(settings, dispatch_id).report_progress(0.4)


def test_a_new_dispatch_deletes_those_older_than_a_week(
    admin_client, request_body, path, set_state
):
    set_state("sent", timedelta(days=8))

    admin_client.post("/admin/dispatches", json=request_body)

    assert get_error(admin_client.get(path)) == (404, "dispatch_not_found")


@pytest.mark.parametrize(
    "overrides",
    [
        {"stops": []},
        {"stops": [build_dispatch_stop()] * 2001},
        {"stops": [build_dispatch_stop(windowStart="10:00", windowEnd="10:00")]},
        {"memberIds": []},
        {"latestFinishTime": "08:00"},
    ],
)
def test_an_invalid_request_is_refused(admin_client, request_body, overrides):
    response = admin_client.post("/admin/dispatches", json=request_body | overrides)

    assert get_error(response) == (422, "invalid_request")


def test_a_sent_job_reaches_the_phone_as_shared(admin_client, phone, path, set_state):
    set_state("ready")

    admin_client.post(f"{path}/jobs", json=build_send_body(phone.member))

    job = phone.get_only_job()
    assert (job["shared"], job["sharedFrom"]) == (True, "Test Admin")


def test_concurrent_sends_create_the_jobs_once(admin_client, phone, path, set_state):
    set_state("ready")
    bodies = [build_send_body(phone.member), build_send_body(phone.member)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda body: admin_client.post(f"{path}/jobs", json=body), bodies)

    assert sorted(response.json()["wasAlreadySent"] for response in responses) == [False, True]
    assert len(phone.get_job_versions()) == 1


def test_sending_is_audited(admin_client, member, path, set_state):
    set_state("ready")

    admin_client.post(f"{path}/jobs", json=build_send_body(member))

    [event] = admin_client.get("/admin/audit-events").json()["events"]
    assert (event["action"], event["subject"]) == ("jobs_dispatched", "Monday round")


@pytest.mark.parametrize("state", ["queued", "failed", "cancelled"])
def test_only_a_ready_dispatch_can_be_sent(admin_client, member, path, set_state, state):
    set_state(state)

    response = admin_client.post(f"{path}/jobs", json=build_send_body(member))

    assert get_error(response) == (409, "dispatch_not_ready")


def test_a_job_over_the_stop_limit_is_not_sent(admin_client, member, path, set_state):
    member.company.max_stops_per_job = 1
    set_state("ready")

    response = admin_client.post(f"{path}/jobs", json=build_send_body(member))

    assert get_error(response) == (409, "stop_limit")


def test_a_recipient_of_another_company_fails_the_whole_send(
    admin_client, factory, phone, path, set_state
):
    set_state("ready")
    body = build_send_body(phone.member, factory.create_member())

    response = admin_client.post(f"{path}/jobs", json=body)

    assert get_error(response) == (404, "recipient_not_found")
    assert phone.get_job_versions() == []


def test_planning_and_sending_require_a_contract(
    admin_client, member, request_body, path, set_state
):
    member.company.is_suspended = True
    set_state("ready")

    responses = [
        admin_client.post("/admin/dispatches", json=request_body),
        admin_client.post(f"{path}/jobs", json=build_send_body(member)),
    ]

    assert [get_error(response) for response in responses] == [(403, "contract_inactive")] * 2


def test_another_companys_admin_cannot_plan_for_a_member(factory, request_body):
    response = factory.create_admin_client().post("/admin/dispatches", json=request_body)

    assert get_error(response) == (404, "recipient_not_found")


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/jobs")])
def test_another_companys_admin_cannot_use_a_dispatch(factory, path, set_state, method, suffix):
    set_state("ready")
    other_admin = factory.create_admin()

    response = factory.create_admin_client(other_admin).request(
        method, path + suffix, json=build_send_body(other_admin)
    )

    assert get_error(response) == (404, "dispatch_not_found")
