import asyncio
from contextlib import contextmanager
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import event, text, update

from dev.database import (
    create_database_if_absent,
    drop_database,
    get_database_url,
    replace_database_name,
)
from paperbark.core.models import Base


def generate_database_url():
    return replace_database_name(get_database_url(), f"paperbark_test_{uuid4().hex}")


@contextmanager
def create_temporary_database():
    url = generate_database_url()
    try:
        asyncio.run(create_database_if_absent(url))
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)
    try:
        yield url
    finally:
        asyncio.run(drop_database(url))


async def backdate_column(database, column, **duration):
    """Move every value of a timestamp column into the past, as if that much time had passed."""
    await database.execute(update(column.class_).values({column: column - timedelta(**duration)}))


async def dump_tables(database):
    """Every row of every table as one string, with binary values as readable text."""
    results = [await database.execute(text(f"TABLE {name}")) for name in Base.metadata.tables]
    return "\n".join(repr(tuple(row)) for result in results for row in result)


@contextmanager
def record_statements(database):
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    engine = database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
