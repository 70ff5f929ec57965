from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from siteround.companies.models import Member
from siteround.companies.schemas import CompanyProfile, Scope
from siteround.devices.models import Device


def get_seated_member_ids(session: Session, company_id: UUID) -> set[UUID]:
    """Return the members that have a device whose token is neither revoked nor expired."""
    query = (
        select(Device.member_id)
        .join(Member)
        .where(
            Member.company_id == company_id,
            Device.revoked_at.is_(None),
            Device.token_expires_at > func.now(),
        )
    )
    return set(session.scalars(query))


def can_export(member: Member) -> bool:
    audience = member.company.export_audience
    return audience == "everyone" or (audience == "admins" and member.role == "admin")


def build_company_profile(session: Session, member: Member) -> CompanyProfile:
    company = member.company
    return CompanyProfile(
        id=company.id,
        name=company.name,
        contract_state=company.contract_state,
        scope=Scope(
            import_=company.allows_import,
            export=can_export(member),
            share=company.allows_share,
            media=company.allows_media,
            max_stops_per_job=company.max_stops_per_job,
        ),
        seats_used=len(get_seated_member_ids(session, company.id)),
        seats_allowed=company.seats_allowed,
        member_name=member.name,
        role=member.role,
    )
