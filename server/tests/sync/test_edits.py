import pytest
from sqlalchemy import event

from tests.job_support import (
    INSTANT,
    PLACE,
    build_entry,
    build_job,
    build_media,
    build_patch,
    build_put,
    build_status_patch,
    build_stop,
    get_labels,
    get_statuses,
)


def test_a_put_stores_every_field(phone):
    stop = build_stop(windowStart="09:00", windowEnd="10:00", legPolyline="_p~iF~ps|U")
    stop |= {"status": "failed", "statusAt": INSTANT, "statusReason": "no_access"}
    stop |= {"entries": [build_entry(stop, note="김 =1+1")], "media": [build_media(stop)]}
    end_leg = {"travelDurationS": 5, "travelDistanceM": 40, "legPolyline": None}

    job = phone.create_job(stops=[stop], endMode="place", end=PLACE, endLeg=end_leg)

    assert phone.get_job(job) == job


def test_a_put_removes_the_stops_that_it_lacks(phone):
    job = phone.create_job(stop_count=3)

    phone.push_item(build_put(job | {"stops": job["stops"][:1]}, 1))

    assert get_labels(phone.get_job(job)) == ["Stop 1"]


def test_a_partial_put_keeps_the_retained_stops(phone):
    job = phone.create_job(stop_count=3)
    first_stop, _, last_stop = job["stops"]

    phone.push_item(build_put(job | {"stops": [first_stop]}, 1, retainedStopIds=[last_stop["id"]]))

    assert get_labels(phone.get_job(job)) == ["Stop 1", "Stop 3"]


def test_a_patch_changes_only_the_fields_that_it_names(phone):
    job = phone.create_job()
    end_leg = {"travelDurationS": 5, "travelDistanceM": 40, "legPolyline": None}
    fields = {"name": "Renamed", "endMode": "place", "end": PLACE, "endLeg": end_leg}

    phone.push_item(build_patch(job, fields=fields))

    assert phone.get_job(job) == job | fields


def test_a_patch_clears_a_field_with_null(phone):
    job = phone.create_job(stops=[build_stop(windowEnd="10:00")])

    phone.push_item(
        build_patch(job, changedStops=[{"id": job["stops"][0]["id"], "windowEnd": None}])
    )

    assert phone.get_job(job)["stops"][0]["windowEnd"] is None


def test_a_patch_adds_moves_and_removes_stops(phone):
    job = phone.create_job()
    first_stop, second_stop = job["stops"]

    phone.push_item(
        build_patch(
            job,
            addedStops=[build_stop(0, place=PLACE)],
            changedStops=[{"id": first_stop["id"], "seq": 1, "place": PLACE | {"label": "Moved"}}],
            removedStopIds=[second_stop["id"]],
        )
    )

    assert get_labels(phone.get_job(job)) == ["Depot", "Moved"]


def test_an_entry_that_moves_off_a_removed_stop_is_kept(phone):
    job = phone.create_job()
    first_stop, second_stop = job["stops"]
    entry = build_entry(second_stop)
    phone.push_item(build_patch(job, savedEntries=[entry]))
    moved_entry = entry | {"stopId": first_stop["id"]}

    phone.push_item(
        build_patch(job, savedEntries=[moved_entry], removedStopIds=[second_stop["id"]])
    )

    assert phone.get_job(job)["stops"][0]["entries"] == [moved_entry]


def test_a_patch_removes_entries_and_media(phone):
    stop = build_stop()
    entry, media = build_entry(stop), build_media(stop)
    job = phone.create_job(stops=[stop | {"entries": [entry], "media": [media]}])

    phone.push_item(build_patch(job, removedEntryIds=[entry["id"]], removedMediaIds=[media["id"]]))

    assert phone.get_job(job)["stops"] == [stop]


def test_the_items_of_a_batch_apply_in_order(phone):
    job = build_job()

    results = phone.push_items(
        build_put(job),
        build_status_patch(job, status="arrived", base_revision=0),
        build_status_patch(job, status="done", base_revision=0),
    )

    assert [result["revision"] for result in results] == [1, 2, 3]
    assert get_statuses(phone.get_job(job)) == ["done", "pending"]


def test_a_lowered_scope_and_stop_limit_reject_no_field_work(phone, session):
    job = phone.create_job()
    phone.company.max_stops_per_job = 1
    phone.company.allows_media = False
    session.commit()
    stop = build_stop(2, status="done")

    result = phone.push_item(build_patch(job, addedStops=[stop], savedMedia=[build_media(stop)]))

    assert result["status"] == "accepted"


@pytest.mark.parametrize("stop_count", [5, 200])
def test_a_status_change_runs_ten_statements_of_at_most_one_row(app, phone, stop_count):
    job = phone.create_job(stop_count=stop_count)
    row_counts = []

    @event.listens_for(app.state.engine, "after_cursor_execute", named=True)
    def record_statement(cursor, **_):
        row_counts.append(cursor.rowcount)

    phone.push_item(build_status_patch(job))

    assert (len(row_counts), max(row_counts)) == (10, 1)
