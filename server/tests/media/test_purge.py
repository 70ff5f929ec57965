import os

from siteround.media.files import get_media_path, get_staging_directory
from siteround.media.tasks import purge_deleted_media
from tests.job_support import build_patch, build_put


def test_the_purge_deletes_the_files_of_removed_media_only(phone, settings):
    job, removed_media = phone.create_job_with_media()
    _, retained_media = phone.create_job_with_media()
    phone.upload_file(removed_media)
    phone.upload_file(retained_media)
    phone.push_item(build_patch(job, removedStopIds=[removed_media["stopId"]]))

    purge_deleted_media()

    retained_path = get_media_path(settings, phone.member.id, retained_media["id"])
    assert list(retained_path.parent.iterdir()) == [retained_path]


def test_a_file_survives_a_put_of_its_job(phone):
    job, media = phone.create_job_with_media()
    phone.upload_file(media)
    phone.push_item(build_put(job, base_revision=2))

    purge_deleted_media()

    assert phone.get_path(f"/media/{media['id']}").status_code == 200


def test_the_purge_deletes_abandoned_staged_files_only(settings):
    directory = get_staging_directory(settings)
    directory.mkdir(parents=True)
    (directory / "active").touch()
    (directory / "abandoned").touch()
    os.utime(directory / "abandoned", (0, 0))

    purge_deleted_media()

    assert [path.name for path in directory.iterdir()] == ["active"]
