from fastapi import APIRouter

from siteround.audit import admin_router

router = APIRouter(tags=["audit"])
router.include_router(admin_router.router)
