import pytest

from siteround.media.files import MAX_FILE_BYTES
from tests.job_support import JPEG_BYTES, M4A_BYTES, build_status_patch

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}
PART_START = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


@pytest.fixture
def media(phone):
    return phone.create_job_with_media()[1]


def list_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]


def put_body(phone, media, content, headers=MULTIPART_HEADERS):
    return phone.client.put(
        f"/media/{media['id']}", content=content, headers=phone.headers | headers
    )


@pytest.mark.parametrize(
    ("kind", "content", "content_type"),
    [("photo", JPEG_BYTES * 200_000, "image/jpeg"), ("voice", M4A_BYTES, "audio/mp4")],
    ids=["photo", "voice"],
)
def test_a_second_phone_downloads_the_same_bytes(phone, second_phone, kind, content, content_type):
    _, media = phone.create_job_with_media(kind)
    phone.upload_file(media, content)

    response = second_phone.get_path(f"/media/{media['id']}")

    assert (response.content, response.headers["content-type"]) == (content, content_type)


def test_the_file_can_be_the_whole_request_body(phone, media):
    put_body(phone, media, JPEG_BYTES, {"Content-Type": "image/jpeg"})

    assert phone.get_path(f"/media/{media['id']}").content == JPEG_BYTES


def test_a_plain_body_one_byte_past_the_limit_is_refused(phone, media):
    assert put_body(phone, media, JPEG_BYTES.ljust(MAX_FILE_BYTES + 1), {}).status_code == 413


def test_an_upload_advances_the_revision_of_its_job(phone):
    job, media = phone.create_job_with_media()

    assert phone.upload_file(media).json() == {"key": media["id"], "revision": 2}
    assert phone.get_snapshot(job)["uploadedMediaIds"] == [media["id"]]


def test_an_upload_causes_no_conflict(phone, second_phone):
    job, media = phone.create_job_with_media()
    phone.upload_file(media)

    assert second_phone.push_item(build_status_patch(job))["status"] == "accepted"


def test_a_repeated_upload_changes_nothing(phone, media):
    phone.upload_file(media)

    assert phone.upload_file(media, JPEG_BYTES + b"altered").json()["revision"] is None
    assert phone.get_path(f"/media/{media['id']}").content == JPEG_BYTES


def test_a_repeated_upload_restores_a_lost_file(phone, media, settings):
    phone.upload_file(media)
    list_files(settings)[0].unlink()

    phone.upload_file(media)

    assert phone.get_path(f"/media/{media['id']}").content == JPEG_BYTES


def test_a_file_that_has_not_arrived_is_not_found(phone, media):
    assert phone.get_path(f"/media/{media['id']}").json()["code"] == "media_not_uploaded"


@pytest.mark.parametrize("content", [b"", b"<html></html>", b"\x89PNG\r\n\x1a\n", M4A_BYTES])
def test_a_photo_that_is_not_a_jpeg_is_refused(phone, media, settings, content):
    assert phone.upload_file(media, content).status_code == 415
    assert list_files(settings) == []


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413), (10_000, 413)])
def test_a_file_may_have_25_megabytes(phone, media, excess_bytes, expected_status):
    content = JPEG_BYTES.ljust(MAX_FILE_BYTES + excess_bytes)

    assert phone.upload_file(media, content).status_code == expected_status


def test_a_chunked_body_past_the_limit_is_refused(phone, media):
    chunks = iter([PART_START, JPEG_BYTES, bytes(MAX_FILE_BYTES), bytes(10_000)])

    assert put_body(phone, media, chunks).json()["code"] == "media_too_large"


@pytest.mark.parametrize(
    ("content", "headers"),
    [
        (PART_START + JPEG_BYTES * 100, MULTIPART_HEADERS),
        (b"not multipart", MULTIPART_HEADERS),
        (JPEG_BYTES, {"Content-Type": "multipart/form-data"}),
    ],
    ids=["truncated", "malformed", "no boundary"],
)
def test_an_incomplete_body_stores_nothing(phone, media, settings, content, headers):
    assert put_body(phone, media, content, headers).status_code == 400
    assert list_files(settings) == []


@pytest.mark.parametrize(
    ("attribute", "value", "expected_code"),
    [("allows_media", False, "media_not_allowed"), ("is_suspended", True, "contract_inactive")],
)
def test_the_company_can_forbid_uploads(phone, media, session, attribute, value, expected_code):
    setattr(phone.company, attribute, value)
    session.commit()

    response = phone.upload_file(media)

    assert (response.status_code, response.json()["code"]) == (403, expected_code)


def test_existing_media_stays_readable_outside_the_scope(phone, media, session):
    phone.upload_file(media)
    phone.company.allows_media = False
    session.commit()

    assert phone.get_path(f"/media/{media['id']}").content == JPEG_BYTES
