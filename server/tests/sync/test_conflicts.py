import pytest

from tests.job_support import build_item, build_put, build_status_patch, get_statuses


@pytest.fixture
def job(phone, second_phone):
    """A job that `phone` knows at revision 1, and that `second_phone` has changed since."""
    job = phone.create_job()
    second_phone.push_item(build_status_patch(job, stop_index=1))
    return job


def test_a_patch_of_an_outdated_copy_conflicts_and_changes_nothing(phone, job):
    result = phone.push_item(build_status_patch(job))

    assert result["status"] == "conflict"
    assert get_statuses(phone.get_job(job)) == ["pending", "done"]


def test_a_put_of_an_outdated_copy_conflicts(phone, job):
    assert phone.push_item(build_put(job, base_revision=1))["status"] == "conflict"


def test_a_conflict_carries_the_server_copy_and_its_writer(phone, job):
    server_copy = phone.push_item(build_status_patch(job))["serverCopy"]

    assert server_copy == phone.get_snapshot(job)
    assert server_copy["changedBy"] == {"kind": "phone", "name": "Second phone"}


def test_a_conflict_blocks_the_later_items_of_its_job_only(phone, job):
    other_job = phone.create_job()

    results = phone.push_items(
        build_status_patch(job), build_item("job.delete", job), build_status_patch(other_job)
    )

    assert [result["status"] for result in results] == ["conflict", "conflict", "accepted"]


def test_a_delayed_item_still_conflicts_after_the_resolution(phone, job):
    phone.push_item(build_status_patch(job, status="done", base_revision=2))

    result = phone.push_item(build_status_patch(job, status="arrived", base_revision=1))

    assert result["status"] == "conflict"


def test_a_relinked_phone_does_not_conflict_with_its_own_writes(phone, second_phone):
    job = phone.create_job()
    second_phone.installation_id = phone.installation_id

    assert second_phone.push_item(build_status_patch(job, base_revision=0))["status"] == "accepted"


@pytest.mark.parametrize("status_at", ["2001-01-01T00:00:00.000Z", "2099-01-01T00:00:00.000Z"])
@pytest.mark.parametrize(("base_revision", "expected"), [(1, "conflict"), (2, "accepted")])
def test_the_clock_of_the_phone_decides_nothing(phone, job, status_at, base_revision, expected):
    item = build_status_patch(job, base_revision=base_revision)
    item["payload"]["changes"]["changedStops"][0]["statusAt"] = status_at

    assert phone.push_item(item)["status"] == expected
