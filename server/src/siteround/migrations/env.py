"""Alembic environment."""

from importlib import import_module

from alembic import context

from siteround.database import Base, create_database_engine
from siteround.settings import Settings

# The routers import every model, which registers its table in Base.metadata.
import_module("siteround.routes")


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables of Kombu's SQLAlchemy transport from autogenerate."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or Settings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, include_name=is_application_object)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
