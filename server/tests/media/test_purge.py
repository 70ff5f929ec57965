import os
from datetime import timedelta

from sqlalchemy import update

from siteround.media.files import get_media_path, get_staging_directory
from siteround.media.models import MediaFile
from siteround.media.tasks import purge_deleted_media
from tests.job_support import build_patch, build_put


def purge_over_period(session, day_count):
    """Run the purge now, and again as if `day_count` days had passed."""
    purge_deleted_media()
    backdated_instant = MediaFile.unreferenced_at - timedelta(days=day_count)
    session.execute(update(MediaFile).values(unreferenced_at=backdated_instant))
    session.commit()
    purge_deleted_media()


def test_the_purge_deletes_the_files_of_removed_media_only(phone, session, settings):
    job, removed_media = phone.create_job_with_media()
    _, retained_media = phone.create_job_with_media()
    phone.upload_file(removed_media)
    phone.upload_file(retained_media)
    phone.push_item(build_patch(job, removedStopIds=[removed_media["stopId"]]))

    purge_over_period(session, day_count=31)

    retained_path = get_media_path(settings, phone.member.id, retained_media["id"])
    assert list(retained_path.parent.iterdir()) == [retained_path]


def test_a_stop_that_is_restored_after_29_days_keeps_its_file(phone, session):
    job, media = phone.create_job_with_media()
    phone.upload_file(media)
    phone.push_item(build_patch(job, removedStopIds=[media["stopId"]]))
    purge_over_period(session, day_count=29)

    phone.push_item(build_put(job, base_revision=3))
    purge_over_period(session, day_count=31)

    assert phone.get_path(f"/media/{media['id']}").status_code == 200


def test_the_purge_deletes_abandoned_staged_files_only(settings):
    directory = get_staging_directory(settings)
    directory.mkdir(parents=True)
    (directory / "active").touch()
    (directory / "abandoned").touch()
    os.utime(directory / "abandoned", (0, 0))

    purge_deleted_media()

    assert [path.name for path in directory.iterdir()] == ["active"]
