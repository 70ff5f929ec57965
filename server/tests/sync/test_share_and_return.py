import pytest

from tests.job_support import (
    INSTANT,
    build_entry,
    build_item,
    build_media,
    build_patch,
    build_status_patch,
    build_stop,
    get_labels,
    get_statuses,
)


@pytest.fixture
def phone(create_phone, factory):
    return create_phone(factory.create_admin(name="Anna"))


@pytest.fixture
def shared_job(phone):
    return phone.create_job(shared=True, sharedFrom="Dispatcher")


def build_share(job, recipient_phone):
    return build_item("job.share", job, recipientId=str(recipient_phone.member.id))


def test_a_shared_job_arrives_as_a_new_job_from_its_sender(phone, colleague_phone):
    job = phone.create_job()

    phone.push_item(build_share(job, colleague_phone))

    copy = colleague_phone.get_only_job()
    assert (copy["shared"], copy["sharedFrom"]) == (True, "Anna")
    assert get_labels(copy) == ["Stop 1", "Stop 2"]
    assert copy["stops"][0]["id"] != job["stops"][0]["id"]


def test_a_shared_job_has_the_plan_without_the_visits(phone, colleague_phone):
    stop = build_stop(status="done", statusAt=INSTANT, arrivedAt=INSTANT)
    stop["media"] = [build_media(stop)]
    stop["entries"] = [
        build_entry(stop, note="Gate code", createdAt="2027-01-07T09:00:00.000Z"),
        build_entry(stop, note="Valve replaced", createdAt="2027-01-08T09:05:00.000Z"),
    ]

    phone.push_item(build_share(phone.create_job(stops=[stop], state="completed"), colleague_phone))

    copy = colleague_phone.get_only_job()
    [copied_stop] = copy["stops"]
    assert (copy["state"], copied_stop["status"], copied_stop["media"]) == (
        "planned",
        "pending",
        [],
    )
    assert [entry["note"] for entry in copied_stop["entries"]] == ["Gate code"]


def test_a_note_written_just_before_done_is_not_shared(phone, colleague_phone):
    first_stop = build_stop(0, status="done", arrivedAt="2027-01-08T09:00:00.000Z")
    stop = build_stop(1, status="done", arrivedAt="2027-01-08T10:00:00.000Z")
    stop["entries"] = [build_entry(stop, createdAt="2027-01-08T09:59:00.000Z")]

    phone.push_item(build_share(phone.create_job(stops=[first_stop, stop]), colleague_phone))

    assert colleague_phone.get_only_job()["stops"][1]["entries"] == []


def test_a_retried_share_creates_one_copy(phone, colleague_phone):
    item = build_share(phone.create_job(), colleague_phone)

    phone.push_item(item)
    phone.push_item(item)

    assert len(colleague_phone.get_job_versions()) == 1


def test_a_member_without_the_admin_role_cannot_share(phone, colleague_phone):
    item = build_share(colleague_phone.create_job(), phone)

    assert colleague_phone.push_item(item)["code"] == "share_not_allowed"


def test_an_admin_cannot_share_outside_the_scope(phone, colleague_phone, session):
    phone.company.allows_share = False
    session.commit()

    item = build_share(phone.create_job(), colleague_phone)

    assert phone.push_item(item)["code"] == "share_not_allowed"


def test_a_job_cannot_be_shared_with_another_company(phone, create_phone):
    item = build_share(phone.create_job(), create_phone())

    assert phone.push_item(item)["code"] == "recipient_not_found"


def test_an_admin_cannot_share_the_job_of_someone_else(phone, foreign_phone):
    item = build_share(foreign_phone.create_job(), phone)

    assert phone.push_item(item)["code"] == "job_not_found"


def test_a_returned_job_is_archived(phone, shared_job):
    phone.push_item(build_item("job.return", shared_job))

    job = phone.get_job(shared_job)
    assert (job["state"], job["stateBeforeArchive"]) == ("archived", "planned")
    assert job["returnedAt"] is not None


def test_an_own_job_cannot_be_returned(phone):
    assert phone.push_item(build_item("job.return", phone.create_job()))["code"] == "job_not_shared"


def test_a_returned_job_accepts_visits_and_stays_archived(phone, second_phone, shared_job):
    second_phone.push_item(build_item("job.return", shared_job))

    phone.push_items(
        build_status_patch(shared_job), build_patch(shared_job, fields={"state": "in_progress"})
    )

    job = phone.get_job(shared_job)
    assert get_statuses(job) == ["done", "pending"]
    assert (job["state"], job["stateBeforeArchive"]) == ("archived", "in_progress")
