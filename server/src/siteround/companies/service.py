from collections.abc import Mapping
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from siteround.audit.service import apply_changes, record_audit_event
from siteround.companies.models import Company, Member
from siteround.companies.schemas import CompanyDetails, CompanyProfile, CompanySettings, Scope
from siteround.devices.models import IS_LINKED_DEVICE, Device
from siteround.errors import NotFoundError
from siteround.events.service import publish_company_change


def lock_company(session: Session, company_id: UUID) -> Company:
    """Serialize changes to a company's settings, members, link codes and seats until the commit."""
    # key_share selects FOR NO KEY UPDATE, which does not block inserts that reference the row.
    company = session.get(
        Company, company_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if company is None:
        raise NotFoundError("company_not_found", f"No company has the id {company_id}")
    return company


def get_seated_member_ids(session: Session, company_id: UUID) -> set[UUID]:
    """Return the members that have a device whose token is neither revoked nor expired."""
    query = (
        select(Device.member_id)
        .join(Member)
        .where(Member.company_id == company_id, IS_LINKED_DEVICE)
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


def build_company_details(session: Session, company: Company) -> CompanyDetails:
    return CompanyDetails(
        id=company.id,
        name=company.name,
        contract_state=company.contract_state,
        contract_end_date=company.contract_end_date,
        grace_end_date=company.grace_end_date,
        seats_used=len(get_seated_member_ids(session, company.id)),
        seats_allowed=company.seats_allowed,
        settings=CompanySettings.model_validate(company),
    )


def create_company(
    session: Session, name: str, seats_allowed: int, contract_end_date: date
) -> Company:
    company = Company(name=name, seats_allowed=seats_allowed, contract_end_date=contract_end_date)
    session.add(company)
    session.flush()
    record_audit_event(session, company.id, None, "company_created", name)
    return company


def update_company(
    session: Session, company_id: UUID, values: Mapping[str, object], actor: Member | None = None
) -> CompanyDetails:
    """`values` maps attributes of Company to their new values."""
    company = lock_company(session, company_id)
    changes = apply_changes(company, values)
    if changes:
        record_audit_event(session, company_id, actor, "company_updated", company.name, changes)
        publish_company_change(session, company_id)
    return build_company_details(session, company)
