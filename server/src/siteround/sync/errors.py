"""The reasons for which an outbox item is not applied."""

from siteround.errors import ConflictError, InvalidRequestError
from siteround.jobs.models import Job

WHOLE_JOB_REQUIRED = "whole_job_required"


class NewerServerCopyError(Exception):
    def __init__(self, job: Job) -> None:
        super().__init__(f"Another writer edited job {job.id} after baseRevision")
        self.job = job


class InvalidChangeError(InvalidRequestError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_change", message)


class WholeJobRequiredError(ConflictError):
    """The phone answers this rejection by sending its copy as a put."""

    def __init__(self) -> None:
        super().__init__(WHOLE_JOB_REQUIRED, "The patch does not match the server's copy")
