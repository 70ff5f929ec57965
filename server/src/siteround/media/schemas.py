from uuid import UUID

from pydantic import Field

from siteround.schemas import ApiModel


class UploadReceipt(ApiModel):
    key: UUID
    revision: int | None = Field(
        description="The revision that the upload gave its job; null if the file was known."
    )
