"""Creates the companies of data/demo.json, and those of end-to-end tests."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from siteround.auth.service import set_password
from siteround.companies.members import create_member
from siteround.companies.models import Company, ContractState, Role
from siteround.devices.link_codes import create_link_code
from siteround.schemas import ApiModel
from siteround.settings import Settings
from siteround_dev.access import build_contract_values

DEMO_PATH = Path(__file__).parents[1] / "data" / "demo.json"
CODE_USE_COUNT = 10_000
CODE_LIFETIME = timedelta(days=3650)


class LinkCodeSeed(ApiModel):
    code: str
    purpose: str = ""
    is_expired: bool = False


class MemberSeed(ApiModel):
    name: str
    role: Role
    email: str
    password: str | None = None
    link_code: LinkCodeSeed | None = None


class CompanySeed(ApiModel):
    id: UUID
    name: str
    seats_allowed: int
    contract_state: ContractState
    members: list[MemberSeed]


class Demo(ApiModel):
    company: CompanySeed
    link_error_companies: list[CompanySeed]


def load_demo() -> Demo:
    return Demo.model_validate_json(DEMO_PATH.read_bytes())


def seed_member(session: Session, company: Company, seed: MemberSeed, settings: Settings) -> UUID:
    member = create_member(session, company, seed.name, seed.role, seed.email)
    if seed.password is not None:
        set_password(session, member, seed.password)
    if seed.link_code is not None:
        create_link_code(
            session,
            member,
            seed.link_code.code,
            settings,
            use_count=CODE_USE_COUNT,
            lifetime=timedelta(days=-1) if seed.link_code.is_expired else CODE_LIFETIME,
        )
    return member.id


def seed_company(session: Session, seed: CompanySeed, settings: Settings) -> list[UUID]:
    """Return the member ids, in the order of `seed.members`."""
    company = Company(
        id=seed.id,
        name=seed.name,
        seats_allowed=seed.seats_allowed,
        **build_contract_values(seed.contract_state),
    )
    session.add(company)
    return [seed_member(session, company, member, settings) for member in seed.members]


def reset_demo(session: Session, settings: Settings) -> None:
    """Replace the demo companies and everything they own. Other companies are kept."""
    demo = load_demo()
    for seed in [demo.company, *demo.link_error_companies]:
        session.execute(delete(Company).where(Company.id == seed.id))
        seed_company(session, seed, settings)


def seed_demo_if_absent(session: Session, settings: Settings) -> None:
    if session.get(Company, load_demo().company.id) is None:
        reset_demo(session, settings)
