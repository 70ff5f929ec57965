"""Each test runs for a colleague's phone and for the phone of another company."""

import pytest

from tests.job_support import (
    JPEG_BYTES,
    build_item,
    build_job,
    build_patch,
    build_put,
    build_status_patch,
    create_id,
)


def test_the_index_omits_foreign_jobs(phone, foreign_phone):
    phone.create_job()

    assert foreign_phone.get_job_versions() == []


def test_a_foreign_job_cannot_be_fetched(phone, foreign_phone):
    assert foreign_phone.get_path(f"/jobs/{phone.create_job()['id']}").status_code == 404


@pytest.mark.parametrize(
    "build_operation",
    [
        lambda job: build_put(job | {"name": "Overwritten"}, base_revision=1),
        build_status_patch,
        lambda job: build_item("job.delete", job),
        lambda job: build_item("job.return", job),
    ],
    ids=["put", "patch", "delete", "return"],
)
def test_an_operation_treats_a_foreign_job_as_unknown(phone, foreign_phone, build_operation):
    job = phone.create_job(shared=True, sharedFrom="Anna")
    snapshot = phone.get_snapshot(job)

    results = foreign_phone.push_items(build_operation(job), build_operation(build_job()))

    foreign_outcome, unknown_outcome = (
        (result["status"], result.get("code"), result.get("revision")) for result in results
    )
    assert foreign_outcome == unknown_outcome
    assert phone.get_snapshot(job) == snapshot


def test_a_patch_of_an_own_job_cannot_reach_foreign_rows(phone, foreign_phone):
    job, media = phone.create_job_with_media()
    first_stop, second_stop = job["stops"]
    own_job = foreign_phone.create_job()

    foreign_phone.push_items(
        build_patch(own_job, removedStopIds=[second_stop["id"]], removedMediaIds=[media["id"]]),
        build_patch(own_job, savedMedia=[media | {"stopId": own_job["stops"][0]["id"]}]),
        build_patch(own_job, changedStops=[{"id": first_stop["id"], "status": "done"}]),
    )

    assert phone.get_job(job) == job


def test_a_foreign_item_id_does_not_suppress_an_item(phone, foreign_phone):
    job = build_job()
    item = build_put(job)
    foreign_phone.push_item(build_put(build_job()) | {"id": item["id"]})

    phone.push_item(item)

    assert phone.get_only_job() == job


def test_a_foreign_file_cannot_be_uploaded(phone, foreign_phone):
    _, media = phone.create_job_with_media()

    assert foreign_phone.upload_file(media).json()["code"] == "media_not_found"


def test_a_foreign_file_cannot_be_downloaded(phone, foreign_phone):
    _, media = phone.create_job_with_media()
    phone.upload_file(media)

    assert foreign_phone.get_path(f"/media/{media['id']}").json()["code"] == "media_not_found"


def test_reusing_a_foreign_media_id_does_not_reveal_its_file(phone, foreign_phone):
    job, media = phone.create_job_with_media()
    phone.upload_file(media)

    foreign_phone.create_job(job)

    assert foreign_phone.get_snapshot(job)["uploadedMediaIds"] == []
    assert foreign_phone.get_path(f"/media/{media['id']}").status_code == 404


def test_reusing_a_foreign_media_id_does_not_replace_its_file(phone, foreign_phone):
    job, media = phone.create_job_with_media()
    foreign_phone.create_job(job)
    foreign_phone.upload_file(media, JPEG_BYTES + b"foreign").raise_for_status()

    phone.upload_file(media)

    assert phone.get_path(f"/media/{media['id']}").content == JPEG_BYTES


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/jobs"),
        ("GET", "/jobs/{id}"),
        ("POST", "/sync"),
        ("PUT", "/media/{id}"),
        ("GET", "/media/{id}"),
    ],
)
def test_a_request_without_a_token_is_refused(client, method, path):
    assert client.request(method, path.format(id=create_id())).status_code == 401
