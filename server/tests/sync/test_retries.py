from concurrent.futures import ThreadPoolExecutor

from tests.job_support import build_job, build_put, build_status_patch, get_statuses


def test_a_retried_item_gets_its_first_result(phone):
    item = build_status_patch(phone.create_job())
    phone.push_item(item)

    assert phone.push_item(item) == {"id": item["id"], "status": "accepted", "revision": 2}


def test_a_retried_item_does_not_overwrite_a_later_edit(phone, second_phone):
    job = phone.create_job()
    item = build_status_patch(job, status="arrived")
    phone.push_item(item)
    second_phone.push_item(build_status_patch(job, status="done", base_revision=2))

    result = phone.push_item(item)

    assert result["status"] == "accepted"
    assert get_statuses(phone.get_job(job)) == ["done", "pending"]


def test_an_item_that_a_batch_repeats_applies_once(phone):
    item = build_put(build_job())

    assert [result["revision"] for result in phone.push_items(item, item)] == [1, 1]


def test_concurrent_requests_with_one_item_apply_it_once(phone):
    item = build_put(build_job(stop_count=50))

    with ThreadPoolExecutor() as executor:
        results = list(executor.map(phone.push_item, [item] * 6))

    assert [result["revision"] for result in results] == [1] * 6


def test_exactly_one_of_two_concurrent_writers_is_accepted(phone, second_phone):
    job = phone.create_job()

    with ThreadPoolExecutor() as executor:
        results = executor.map(
            lambda writer: writer.push_item(build_status_patch(job)), [phone, second_phone]
        )

    assert sorted(result["status"] for result in results) == ["accepted", "conflict"]
