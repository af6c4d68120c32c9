"""Creates, empties and drops databases on the developer's PostgreSQL server, for tests too."""

import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any
from urllib.parse import unquote, urlsplit

import asyncpg
from sqlalchemy import text

from paperbark.core.database import Database, connect_or_exit
from paperbark.core.models import Base

# An IP address, because a name lookup counts toward the connection timeout.
DEFAULT_DATABASE_URL = "postgresql://127.0.0.1/paperbark_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(url: str) -> str:
    database_name = unquote(urlsplit(url).path.removeprefix("/"))
    if not database_name:
        raise SystemExit(f"DATABASE_URL must name a database, as in {DEFAULT_DATABASE_URL}")
    return database_name


def replace_database_name(url: str, database_name: str) -> str:
    parts = urlsplit(url)
    return f"{parts.scheme}://{parts.netloc}/{database_name}?{parts.query}".removesuffix("?")


async def create_database_if_absent(url: str) -> None:
    async with _connect_to_server(url) as connection:
        query = "SELECT true FROM pg_database WHERE datname = $1"
        if not await connection.fetchval(query, get_database_name(url)):
            await connection.execute(
                f"CREATE DATABASE {_quote_database_name(url)} TEMPLATE template0 ENCODING 'UTF8'"
            )


async def drop_database(url: str) -> None:
    async with _connect_to_server(url) as connection:
        await connection.execute(
            f"DROP DATABASE IF EXISTS {_quote_database_name(url)} WITH (FORCE)"
        )


async def delete_all_rows(database: Database) -> None:
    statements = [f"DELETE FROM {table.name};" for table in reversed(Base.metadata.sorted_tables)]
    await database.execute(text(f"DO $$ BEGIN {' '.join(statements)} END $$"))


@asynccontextmanager
async def _connect_to_server(url: str) -> AsyncIterator["asyncpg.Connection[Any]"]:
    connection = await connect_or_exit(url, database_name="postgres")
    try:
        yield connection
    except asyncpg.InsufficientPrivilegeError as error:
        raise SystemExit(f"The role in DATABASE_URL lacks a privilege: {error}") from None
    finally:
        await connection.close()


def _quote_database_name(url: str) -> str:
    escaped_name = get_database_name(url).replace('"', '""')
    return f'"{escaped_name}"'
