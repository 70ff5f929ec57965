"""An 8 MB body can hold millions of invalid values, whose errors would exhaust the memory."""

import pytest
from pydantic import ValidationError

from siteround.jobs.schemas import JobDocument, StopDocument
from siteround.sync.schemas import JobChanges
from tests.job_support import build_job, build_stop

INVALID_VALUES = [None] * 100


@pytest.mark.parametrize(
    ("model", "value"),
    [
        (JobChanges, {"addedStops": INVALID_VALUES}),
        (JobChanges, {"savedEntries": INVALID_VALUES}),
        (JobChanges, {"savedMedia": INVALID_VALUES}),
        (JobChanges, {"removedStopIds": INVALID_VALUES}),
        (JobDocument, build_job(stops=INVALID_VALUES)),
        (StopDocument, build_stop(media=INVALID_VALUES)),
    ],
)
def test_validation_of_a_list_ends_at_its_first_invalid_value(model, value):
    with pytest.raises(ValidationError) as error:
        model.model_validate(value)

    assert error.value.error_count() == 1
