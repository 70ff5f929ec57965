"""The unauthenticated endpoints of the dev panel and of end-to-end fixtures."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, FastAPI, Header, HTTPException
from fastapi.middleware.trustedhost import TrustedHostMiddleware
from sqlalchemy import delete, func, select

from siteround.auth.models import RateLimitWindow
from siteround.companies.service import lock_company
from siteround.database import create_database_engine, create_session_factory
from siteround.dependencies import AppSettings, DatabaseSession
from siteround.errors import register_error_handlers
from siteround.jobs.models import Job
from siteround.settings import Settings
from siteround_dev import access, seed


def refuse_cross_site_request(sec_fetch_site: Annotated[str | None, Header()] = None) -> None:
    """Browsers set Sec-Fetch-Site on every request to a loopback address."""
    if sec_fetch_site not in (None, "same-origin"):
        raise HTTPException(403, f"Sec-Fetch-Site must be same-origin, got {sec_fetch_site}")


router = APIRouter(dependencies=[Depends(refuse_cross_site_request)])


@router.post("/reset", status_code=204)
def reset_demo(session: DatabaseSession, settings: AppSettings) -> None:
    seed.reset_demo(session, settings)
    session.execute(delete(RateLimitWindow))


@router.post("/companies", status_code=201)
def create_company(
    company: seed.CompanySeed, session: DatabaseSession, settings: AppSettings
) -> list[UUID]:
    return seed.seed_company(session, company, settings)


@router.get("/companies/{company_id}/job-count")
def count_jobs(company_id: UUID, session: DatabaseSession) -> int:
    """The count includes deleted jobs."""
    return session.scalars(select(func.count()).where(Job.company_id == company_id)).one()


@router.get("/companies/{company_id}/access")
def get_access(company_id: UUID, session: DatabaseSession) -> access.CompanyAccess:
    return access.build_company_access(lock_company(session, company_id))


@router.patch("/companies/{company_id}/access")
def update_access(
    company_id: UUID, changes: access.AccessChanges, session: DatabaseSession
) -> access.CompanyAccess:
    access.update_access(session, company_id, changes)
    return get_access(company_id, session)


def create_app() -> FastAPI:
    settings = Settings()
    app = FastAPI(openapi_url=None)
    app.state.settings = settings
    app.state.session_factory = create_session_factory(
        create_database_engine(settings.database_url)
    )
    # The Host check defeats DNS rebinding, which makes a foreign page same-origin.
    app.add_middleware(TrustedHostMiddleware, allowed_hosts=["127.0.0.1", "localhost"])
    app.include_router(router)
    register_error_handlers(app)
    return app
