import asyncio
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection, NullPool, func, select
from sqlalchemy.ext.asyncio import create_async_engine

from paperbark.core.models import Base
from paperbark.core.settings import DatabaseSettings, load_settings


def import_models() -> None:
    for models_path in Path(__file__).parents[1].glob("*/models.py"):
        import_module(f"paperbark.{models_path.parent.name}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # Hosts that deploy at the same time migrate one after the other.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("paperbark.migrate"))))
        context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    # Not the application's engine, whose statement timeout would interrupt an index build.
    engine = create_async_engine(
        "postgresql+asyncpg://", connect_args={"dsn": database_url}, poolclass=NullPool
    )
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


import_models()
configured_url = context.config.attributes.get("database_url")
asyncio.run(connect_and_migrate(configured_url or load_settings(DatabaseSettings).database_url))
