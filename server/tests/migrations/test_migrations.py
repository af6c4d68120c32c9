import asyncio

import asyncpg
from alembic import command

from paperbark.core.database import Database
from paperbark.core.models import Base
from paperbark.migrations.runner import create_alembic_config, upgrade_database
from tests.support.database import create_temporary_database

# Alembic's own comparison skips check constraints and index predicates.
SCHEMA_QUERY = """
    SELECT concat_ws(' ', table_name, column_name, udt_name, character_maximum_length,
                     numeric_precision, numeric_scale, is_nullable, column_default)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION SELECT conname || ' ' || pg_get_constraintdef(oid)
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
"""


async def describe_schema(url):
    connection = await asyncpg.connect(url)
    rows = await connection.fetch(SCHEMA_QUERY)
    await connection.close()
    return {definition for (definition,) in rows if "alembic_version" not in definition}


async def create_schema_from_models(url):
    database = Database(url)
    async with database.engine.begin() as connection:
        await connection.run_sync(Base.metadata.create_all)
    await database.aclose()


def test_migrations_create_the_schema_that_the_models_describe(database_url):
    with create_temporary_database() as models_url:
        asyncio.run(create_schema_from_models(models_url))

        expected_schema = asyncio.run(describe_schema(models_url))

    assert asyncio.run(describe_schema(database_url)) == expected_schema


def test_downgrade_removes_everything_that_upgrade_created():
    with create_temporary_database() as url:
        upgrade_database(url)

        command.downgrade(create_alembic_config(url), "base")

        assert asyncio.run(describe_schema(url)) == set()
