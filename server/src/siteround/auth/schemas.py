from uuid import UUID

from pydantic import Field

from siteround.schemas import ApiModel, EmailAddress


class SignInRequest(ApiModel):
    email: EmailAddress
    password: str = Field(max_length=128, repr=False)


class PasswordResetRequest(ApiModel):
    email: EmailAddress


class PasswordTokenRequest(ApiModel):
    token: str = Field(max_length=128, repr=False)


class SetPasswordRequest(PasswordTokenRequest):
    password: str = Field(min_length=12, max_length=128, repr=False)


class AdminProfile(ApiModel):
    member_id: UUID
    name: str
    email: str
    company_name: str
