from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select, update

from siteround.jobs.models import Job, Stop
from siteround.jobs.service import is_visible_to_company
from siteround.sync.models import AppliedItem
from siteround.sync.tasks import purge_expired_records
from tests.job_support import (
    build_item,
    build_job,
    build_patch,
    build_put,
    build_status_patch,
    build_stop,
)


@pytest.fixture
def deleted_job(phone, second_phone):
    job = phone.create_job()
    second_phone.push_item(build_item("job.delete", job))
    return job


def count_company_jobs(session, phone):
    return session.scalar(select(func.count()).where(is_visible_to_company(phone.company.id)))


def purge_after_days(session, day_count):
    instant = datetime.now(UTC) - timedelta(days=day_count)
    session.execute(update(Job).where(Job.deleted_at.is_not(None)).values(deleted_at=instant))
    session.execute(update(AppliedItem).values(applied_at=instant))
    session.commit()
    purge_expired_records()


def test_a_deleted_job_is_listed_as_a_tombstone(phone, deleted_job):
    assert phone.get_job_versions() == [{"id": deleted_job["id"], "revision": 2, "deleted": True}]


def test_a_deleted_job_cannot_be_fetched(phone, deleted_job):
    assert phone.get_path(f"/jobs/{deleted_job['id']}").status_code == 404


def test_a_put_does_not_remove_a_tombstone(phone, deleted_job):
    phone.push_item(build_put(deleted_job, base_revision=1))

    assert phone.get_job_versions()[0]["deleted"] is True


def test_deleting_an_unknown_job_is_accepted(phone):
    assert phone.push_item(build_item("job.delete", build_job()))["status"] == "accepted"


@pytest.mark.parametrize(
    ("overrides", "expected_count"),
    [
        ({}, 0),
        ({"shared": True, "sharedFrom": "Anna"}, 1),
        ({"stops": [build_stop(status="skipped")]}, 1),
    ],
)
def test_the_company_keeps_an_assigned_or_started_job(phone, session, overrides, expected_count):
    phone.push_item(build_item("job.delete", phone.create_job(**overrides)))

    assert count_company_jobs(session, phone) == expected_count


def test_a_visit_to_a_deleted_job_reaches_the_company(phone, session, deleted_job):
    phone.push_item(build_status_patch(deleted_job))

    assert count_company_jobs(session, phone) == 1


def test_renaming_a_deleted_job_leaves_it_deleted(phone, session, deleted_job):
    phone.push_item(build_patch(deleted_job, fields={"name": "Renamed"}))

    assert count_company_jobs(session, phone) == 0


@pytest.mark.usefixtures("deleted_job")
@pytest.mark.parametrize(("day_count", "expected_stop_count"), [(29, 5), (31, 3)])
def test_a_deleted_job_is_erased_after_30_days(phone, session, day_count, expected_stop_count):
    phone.create_job(stop_count=3)

    purge_after_days(session, day_count)

    assert session.scalar(select(func.count(Stop.id))) == expected_stop_count


def test_a_visit_to_an_erased_job_reaches_the_company_as_a_put(phone, session, deleted_job):
    purge_after_days(session, 31)
    deleted_job["stops"][0]["status"] = "done"

    assert phone.push_item(build_status_patch(deleted_job))["code"] == "whole_job_required"
    assert phone.push_item(build_put(deleted_job, base_revision=1))["status"] == "accepted"
    assert count_company_jobs(session, phone) == 1


@pytest.mark.parametrize(("day_count", "expected_count"), [(179, 1), (181, 0)])
def test_an_item_id_is_remembered_for_180_days(phone, session, day_count, expected_count):
    phone.create_job()

    purge_after_days(session, day_count)

    assert session.scalar(select(func.count(AppliedItem.id))) == expected_count
