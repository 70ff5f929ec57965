import pytest

from tests.job_support import JPEG_BYTES, build_item, build_status_patch, get_labels, get_statuses
from tests.responses import get_error


@pytest.fixture
def phone(create_phone, member):
    return create_phone(member)


@pytest.fixture
def job(phone):
    return phone.create_job()


@pytest.fixture
def path(member, job):
    return f"/admin/members/{member.id}/jobs/{job['id']}"


def build_reassignment(recipient, selection="all", date="2027-01-08"):
    return {"recipientId": str(recipient.id), "selection": selection, "date": date}


def list_jobs(admin_client):
    return admin_client.get("/admin/jobs?date=2027-01-08").raise_for_status().json()


def test_the_list_holds_the_jobs_of_one_date(admin_client, phone, job):
    phone.create_job(date="2027-01-09")

    [listed] = list_jobs(admin_client)

    assert (listed["memberName"], listed["snapshot"]["job"]) == ("Aino", job)


def test_the_list_keeps_the_jobs_of_a_removed_member(admin_client, member, job):
    admin_client.delete(f"/admin/members/{member.id}").raise_for_status()

    assert [listed["memberName"] for listed in list_jobs(admin_client)] == ["Aino"]


def test_a_started_job_that_its_member_deleted_is_marked(admin_client, phone, job, path):
    phone.push_items(build_status_patch(job), build_item("job.delete", job))

    assert admin_client.get(path).json()["isDeletedFromPhone"] is True


def test_unfinished_stops_move_to_the_chosen_member_and_date(
    admin_client, phone, colleague_phone, job, path
):
    phone.push_item(build_status_patch(job))
    body = build_reassignment(colleague_phone.member, "unfinished", "2027-01-11")

    admin_client.post(f"{path}/reassignment", json=body)

    new_job = colleague_phone.get_only_job()
    assert (new_job["date"], get_labels(new_job)) == ("2027-01-11", ["Stop 2"])


def test_a_repeated_reassignment_creates_no_second_job(admin_client, colleague_phone, path):
    body = build_reassignment(colleague_phone.member)
    admin_client.post(f"{path}/reassignment", json=body)

    response = admin_client.post(f"{path}/reassignment", json=body)

    assert get_error(response) == (409, "no_stops_to_reassign")
    assert len(colleague_phone.get_job_versions()) == 1


def test_a_job_cannot_be_reassigned_to_another_company(admin_client, factory, path):
    body = build_reassignment(factory.create_member())

    response = admin_client.post(f"{path}/reassignment", json=body)

    assert get_error(response) == (404, "recipient_not_found")


def test_a_deleted_job_leaves_the_list(admin_client, path):
    admin_client.delete(path)

    assert list_jobs(admin_client) == []


def test_a_visit_after_deletion_returns_the_job_to_the_list(admin_client, phone, job, path):
    admin_client.delete(path)

    phone.push_item(build_status_patch(job))

    [listed] = list_jobs(admin_client)
    assert listed["hasVisitsAfterDeletion"] is True
    assert get_statuses(listed["snapshot"]["job"]) == ["done", "pending"]


@pytest.mark.parametrize(
    ("audience", "expected"), [("nobody", (403, "export_not_allowed")), ("admins", (200, None))]
)
def test_export_follows_the_scope(admin_client, admin, session, path, audience, expected):
    admin.company.export_audience = audience
    session.commit()

    assert get_error(admin_client.post(f"{path}/export")) == expected


ACTIONS = {
    "job_exported": ("POST", "/export"),
    "job_reassigned": ("POST", "/reassignment"),
    "job_deleted": ("DELETE", ""),
}


@pytest.mark.parametrize("action", ACTIONS)
def test_an_action_is_audited(admin_client, admin, path, action):
    method, suffix = ACTIONS[action]

    admin_client.request(method, path + suffix, json=build_reassignment(admin))

    [event] = admin_client.get("/admin/audit-events").json()["events"]
    assert (event["action"], event["subject"]) == (action, "Monday round")


@pytest.mark.parametrize(("method", "suffix"), ACTIONS.values())
def test_an_action_requires_a_contract(admin_client, admin, session, path, method, suffix):
    admin.company.is_suspended = True
    session.commit()

    response = admin_client.request(method, path + suffix, json=build_reassignment(admin))

    assert get_error(response) == (403, "contract_inactive")


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), *ACTIONS.values()])
def test_another_companys_admin_cannot_use_a_job(factory, path, method, suffix):
    other_admin = factory.create_admin()

    response = factory.create_admin_client(other_admin).request(
        method, path + suffix, json=build_reassignment(other_admin)
    )

    assert response.status_code == 404


def test_another_companys_admin_lists_no_job(factory, job):
    assert list_jobs(factory.create_admin_client()) == []


@pytest.fixture
def photo_path(phone):
    _, media = phone.create_job_with_media()
    phone.upload_file(media).raise_for_status()
    return f"/admin/members/{phone.member.id}/media/{media['id']}"


def test_an_admin_downloads_a_members_photo(admin_client, photo_path):
    response = admin_client.get(photo_path)

    assert (response.headers["content-type"], response.content) == ("image/jpeg", JPEG_BYTES)


def test_another_companys_admin_cannot_download_a_photo(factory, photo_path):
    assert get_error(factory.create_admin_client().get(photo_path)) == (404, "media_not_found")
