from fastapi import APIRouter

from siteround.auth import admin_router

router = APIRouter(tags=["auth"])
router.include_router(admin_router.router)
