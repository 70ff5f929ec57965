from uuid import UUID

import pytest

from siteround.errors import ConflictError, NotFoundError
from siteround.jobs import admin_service
from siteround.jobs.schemas import JobDocument
from siteround.jobs.service import get_company_job, load_snapshot
from tests.job_support import (
    build_job,
    build_put,
    build_status_patch,
    get_labels,
    get_statuses,
)


class Console:
    """Calls each service function for one member's jobs, and commits."""

    def __init__(self, session, admin, member):
        self.session = session
        self.admin = admin
        self.member = member

    def call_service(self, function, *arguments):
        function(self.session, self.admin, self.member.id, *arguments)
        self.session.commit()

    def assign_job(self, job):
        self.call_service(admin_service.assign_job, JobDocument.model_validate(job))

    def reassign_job(self, job, recipient_phone, selection="all"):
        recipient_id = recipient_phone.member.id
        self.call_service(admin_service.reassign_job, UUID(job["id"]), recipient_id, selection)

    def delete_job(self, job):
        self.call_service(admin_service.delete_job, UUID(job["id"]))

    def get_job(self, job):
        return get_company_job(self.session, self.admin.company_id, self.member.id, UUID(job["id"]))


@pytest.fixture
def console(session, factory, phone):
    return Console(session, factory.create_admin(phone.company, name="Anna"), phone.member)


def get_withdrawals(job):
    return [stop["withdrawnAt"] is not None for stop in job["stops"]]


def test_an_assigned_job_arrives_as_shared_by_the_admin(console, phone):
    job = build_job()

    console.assign_job(job)

    assert phone.get_job(job) == job | {"shared": True, "sharedFrom": "Anna"}


def test_an_assigned_job_names_the_console_as_its_writer(console, phone):
    job = build_job()

    console.assign_job(job)

    assert phone.get_snapshot(job)["changedBy"] == {"kind": "console", "name": "Anna"}


def test_assigning_a_job_again_keeps_its_visits(console, phone):
    job = build_job()
    console.assign_job(job)
    phone.push_item(build_status_patch(job))

    console.assign_job(job)

    assert get_statuses(phone.get_only_job()) == ["done", "pending"]


def test_a_put_does_not_undo_an_assignment(console, phone):
    job = build_job()
    console.assign_job(job)

    phone.push_item(build_put(job, base_revision=1))

    assert phone.get_job(job)["sharedFrom"] == "Anna"


@pytest.mark.parametrize(
    ("selection", "expected_labels", "expected_withdrawals"),
    [("all", ["Stop 1", "Stop 2"], [True, True]), ("unfinished", ["Stop 2"], [False, True])],
)
def test_reassigning_copies_and_withdraws_the_selected_stops(
    console, phone, colleague_phone, selection, expected_labels, expected_withdrawals
):
    job = phone.create_job()
    phone.push_item(build_status_patch(job))

    console.reassign_job(job, colleague_phone, selection)

    assert get_labels(colleague_phone.get_only_job()) == expected_labels
    assert get_withdrawals(phone.get_job(job)) == expected_withdrawals


def test_a_partly_reassigned_route_has_no_outdated_leg(console, phone, colleague_phone):
    job = phone.create_job()
    phone.push_item(build_status_patch(job))

    console.reassign_job(job, colleague_phone, "unfinished")

    assert colleague_phone.get_only_job()["stops"][0]["travelDurationS"] is None


def test_stops_cannot_be_reassigned_twice(console, phone, colleague_phone):
    job = phone.create_job()
    console.reassign_job(job, colleague_phone)

    with pytest.raises(ConflictError, match="no stop left"):
        console.reassign_job(job, colleague_phone)


def test_a_reassigned_job_accepts_the_unsent_visits(console, phone, colleague_phone):
    job = phone.create_job()
    console.reassign_job(job, colleague_phone)

    phone.push_item(build_status_patch(job))

    assert get_statuses(phone.get_job(job)) == ["done", "pending"]


def test_a_put_does_not_undo_a_withdrawal(console, phone, colleague_phone):
    job = phone.create_job()
    console.reassign_job(job, colleague_phone)

    phone.push_item(build_put(job, base_revision=1))

    assert get_withdrawals(phone.get_job(job)) == [True, True]


def test_a_deleted_job_leaves_the_console_and_the_phones(console, phone):
    job = phone.create_job()

    console.delete_job(job)

    assert phone.get_job_versions()[0]["deleted"] is True
    with pytest.raises(NotFoundError):
        console.get_job(job)


def test_visits_to_a_deleted_job_show_it_in_the_console_again(console, phone, session):
    job = phone.create_job()
    console.delete_job(job)

    phone.push_item(build_status_patch(job))

    stored_job = console.get_job(job)
    assert stored_job.visited_after_deletion_at is not None
    assert load_snapshot(session, stored_job).job.stops[0].status == "done"


@pytest.mark.parametrize("method_name", ["get_job", "assign_job", "delete_job"])
def test_the_admin_of_another_company_cannot_reach_a_job(session, admin, phone, method_name):
    foreign_console = Console(session, admin, phone.member)

    with pytest.raises(NotFoundError):
        getattr(foreign_console, method_name)(phone.create_job())


def test_a_job_cannot_be_reassigned_to_another_company(console, phone, create_phone):
    with pytest.raises(NotFoundError):
        console.reassign_job(phone.create_job(), create_phone())
