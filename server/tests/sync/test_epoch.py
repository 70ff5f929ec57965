import json

from typer.testing import CliRunner

from siteround.cli import app as cli
from tests.job_support import build_job, build_put


def run_epoch_command(command):
    return json.loads(CliRunner().invoke(cli, ["epoch", command]).stdout)["epoch"]


def test_the_epoch_is_zero_before_any_restore(phone):
    assert (run_epoch_command("show"), phone.get_path("/jobs").json()["epoch"]) == (0, 0)


def test_the_index_reports_an_advanced_epoch(phone):
    first_epoch = run_epoch_command("advance")
    second_epoch = run_epoch_command("advance")

    assert 0 < first_epoch < second_epoch == phone.get_path("/jobs").json()["epoch"]


def test_items_of_an_earlier_epoch_are_not_applied(phone):
    run_epoch_command("advance")

    response = phone.post_items(build_put(build_job()), epoch=0)

    assert (response.status_code, response.json()["code"]) == (409, "epoch_changed")
    assert phone.get_job_versions() == []


def test_a_job_is_not_served_to_a_phone_of_an_earlier_epoch(phone):
    job = phone.create_job()
    run_epoch_command("advance")

    assert phone.get_path(f"/jobs/{job['id']}?epoch=0").json()["code"] == "epoch_changed"


def test_a_copy_that_is_newer_than_the_backup_is_accepted(phone, second_phone):
    job = phone.create_job()
    epoch = run_epoch_command("advance")

    assert second_phone.push_item(build_put(job, base_revision=9))["revision"] == epoch + 1


def test_the_second_phone_to_resend_a_job_gets_a_conflict(phone, second_phone):
    job = build_job()
    run_epoch_command("advance")
    phone.push_item(build_put(job, base_revision=7))

    assert second_phone.push_item(build_put(job, base_revision=9))["status"] == "conflict"
