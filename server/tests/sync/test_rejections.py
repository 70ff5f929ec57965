import json

import pytest

from tests.job_support import (
    PLACE,
    build_entry,
    build_item,
    build_job,
    build_patch,
    build_put,
    build_status_patch,
    build_stop,
    create_id,
)

STOP = build_stop()


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": ""},
        {"name": "x" * 61},
        {"name": "a\0b"},
        {"date": "2027-02-30"},
        {"departureTime": "24:00"},
        {"defaultDwellMin": 481},
        {"start": PLACE | {"lat": 91}},
        {"endMode": "place"},
        {"state": "archived"},
        {"stops": [STOP, STOP]},
        {"stops": [build_stop(windowStart="10:00", windowEnd="10:00")]},
        {"stops": [build_stop(travelDurationS=2**31)]},
        {"stops": [STOP | {"entries": [build_entry(STOP, note="x" * 1001)]}]},
        {"stops": [STOP | {"entries": [build_entry(STOP) for _ in range(6)]}]},
        {"stops": [build_stop(entries=[build_entry(STOP)])]},
    ],
)
def test_a_job_outside_the_ranges_is_rejected(phone, overrides):
    result = phone.push_item(build_put(build_job(**overrides)))

    assert (result["status"], result["code"]) == ("rejected", "invalid_change")


def test_a_rejection_names_the_field(phone):
    result = phone.push_item(build_put(build_job(defaultDwellMin=481)))

    assert result["message"].startswith("payload.job.defaultDwellMin: ")


@pytest.mark.parametrize(
    "fields",
    [
        {"op": "job.rename", "payload": {}},
        {"op": "job.patch", "payload": "corrupt"},
        {"op": "job.put", "payload": build_put(build_job(name="\ud83d"))["payload"]},
    ],
)
def test_a_malformed_item_does_not_block_the_rest_of_the_batch(phone, fields):
    items = [{"id": create_id()} | fields, build_put(build_job())]

    response = phone.client.post(
        "/sync",
        content=json.dumps({"items": items}),
        headers=phone.headers | {"Content-Type": "application/json"},
    )

    assert [result["status"] for result in response.json()["results"]] == ["rejected", "accepted"]


def test_a_sixth_entry_is_rejected_with_the_rest_of_its_patch(phone):
    job = phone.create_job()
    entries = [build_entry(job["stops"][0]) for _ in range(6)]

    result = phone.push_item(build_patch(job, fields={"name": "Renamed"}, savedEntries=entries))

    assert result["code"] == "entry_limit"
    assert (phone.get_job(job), phone.get_snapshot(job)["revision"]) == (job, 1)


def test_a_stop_past_the_absolute_limit_is_rejected(phone):
    job = phone.create_job(stop_count=1000)

    assert phone.push_item(build_patch(job, addedStops=[build_stop()]))["code"] == "stop_limit"


def test_retained_stops_count_towards_the_absolute_limit(phone):
    item = build_put(build_job(), retainedStopIds=[create_id() for _ in range(999)])

    assert "at most 1000 stops" in phone.push_item(item)["message"]


def test_a_patch_that_reverses_a_stored_window_is_rejected(phone):
    job = phone.create_job(stops=[build_stop(windowStart="10:00")])
    change = {"id": job["stops"][0]["id"], "windowEnd": "09:00"}

    assert phone.push_item(build_patch(job, changedStops=[change]))["code"] == "invalid_change"


def test_the_item_after_an_inconsistent_patch_applies(phone):
    job = phone.create_job()

    results = phone.push_items(build_patch(job, fields={"end": PLACE}), build_status_patch(job))

    assert [result["status"] for result in results] == ["rejected", "accepted"]


def test_a_patch_that_repeats_itself_is_accepted(phone):
    job = phone.create_job()
    stop = job["stops"][0]
    entry = build_entry(stop)

    patch = build_patch(job, changedStops=[{"id": stop["id"]}] * 2, savedEntries=[entry] * 2)

    assert phone.push_item(patch)["status"] == "accepted"


@pytest.mark.parametrize(
    "changes",
    [
        {"changedStops": [{"id": STOP["id"], "status": "done"}]},
        {"savedEntries": [build_entry(STOP)]},
        {"base_revision": 2},
    ],
)
def test_a_patch_that_does_not_match_asks_for_the_whole_job(phone, changes):
    result = phone.push_item(build_patch(phone.create_job(), **changes))

    assert result["code"] == "whole_job_required"


def test_a_request_for_the_whole_job_blocks_its_later_items(phone):
    job = build_job()

    results = phone.push_items(build_status_patch(job), build_item("job.delete", job))

    assert [result["code"] for result in results] == ["whole_job_required"] * 2


def test_a_request_with_101_items_is_refused(phone):
    items = [build_item("job.delete", build_job()) for _ in range(101)]

    response = phone.post_items(*items)

    assert response.status_code == 422
    assert "at most 100 items" in response.json()["message"]


def test_a_suspended_contract_refuses_the_whole_request(phone, session):
    phone.company.is_suspended = True
    session.commit()

    response = phone.post_items(build_put(build_job()))

    assert (response.status_code, response.json()["code"]) == (403, "contract_inactive")
