"""The readiness route."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from siteround.dependencies import DatabaseSession
from siteround.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    session.execute(select(1))
    return Health(status="ok")
