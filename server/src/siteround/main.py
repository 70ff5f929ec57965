"""The API application: `uvicorn siteround.main:create_app --factory`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.responses import RedirectResponse

from siteround.database import create_database_engine, create_session_factory
from siteround.errors import register_error_handlers
from siteround.log_filters import install_log_filters
from siteround.middleware import BodyLimitMiddleware, SecurityHeadersMiddleware
from siteround.routes import router
from siteround.settings import Settings
from siteround.task_queue import create_celery


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.celery.close()
    app.state.engine.dispose()


def create_unconfigured_app() -> FastAPI:
    """Return the routes without settings or a database, which suffices for the OpenAPI file."""
    app = FastAPI(
        title="Siteround API",
        version=version("siteround"),
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        docs_url=None,
        redoc_url=None,
    )
    app.include_router(router)
    register_error_handlers(app)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    app = create_unconfigured_app()
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url)
    app.state.session_factory = create_session_factory(app.state.engine)
    app.state.celery = create_celery(settings)
    # On a large travel-time matrix, higher levels cost more time than they save.
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(SecurityHeadersMiddleware, uses_tls=settings.uses_tls)
    if settings.console_directory is not None:
        app.frontend("/console", directory=settings.console_directory, fallback="index.html")
        app.add_route("/", lambda _: RedirectResponse("/console/"), include_in_schema=False)
    install_log_filters()
    return app
