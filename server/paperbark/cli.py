"""Operator commands. Each reads only the settings that it needs."""

import asyncio
import json
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from typing import TypeVar
from uuid import UUID

import click
from cryptography.fernet import Fernet, InvalidToken

from paperbark.api import build_openapi_document
from paperbark.core.database import Database, connect_or_exit
from paperbark.core.encryption import FieldCipher
from paperbark.core.errors import ApiError
from paperbark.core.settings import DatabaseSettings, EncryptionSettings, load_settings
from paperbark.firms import service as firms
from paperbark.key_rotation import rotate_encrypted_columns
from paperbark.migrations.runner import upgrade_database

ResultT = TypeVar("ResultT")


@click.group()
def cli() -> None:
    """Operate a Paperbark server. Commands that use the database read DATABASE_URL."""


@cli.command("migrate")
def migrate_database() -> None:
    """Apply all pending database migrations."""
    upgrade_database(_load_database_url())


@cli.command()
@click.argument("name")
@click.option("--logo-url", help="The https address of the firm's logo.")
def create_firm(name: str, logo_url: str | None) -> None:
    """Create a firm and print its id."""
    if not name.strip():
        raise click.BadParameter("must not be blank", param_hint="NAME")
    if logo_url and not logo_url.startswith("https://"):
        raise click.BadParameter("must start with https://", param_hint="--logo-url")
    firm_name = " ".join(name.split())
    click.echo(
        _run_with_database(lambda database: firms.create_firm(database, firm_name, logo_url))
    )


@cli.command()
@click.argument("firm_id", type=click.UUID)
def create_api_key(firm_id: UUID) -> None:
    """Create a key for the accountant API, and print it and its id as JSON. It is shown once."""
    key = firms.generate_api_key()
    key_id = _run_with_database(lambda database: firms.store_api_key(database, firm_id, key))
    click.echo(json.dumps({"id": str(key_id), "key": key}))


@cli.command()
@click.argument("key_id", type=click.UUID)
def revoke_api_key(key_id: UUID) -> None:
    """Revoke a key by the id that create-api-key printed."""
    _run_with_database(lambda database: firms.revoke_api_key(database, key_id))


@cli.command()
def generate_key() -> None:
    """Print a random value for SECRET_KEY or ENCRYPTION_KEYS."""
    click.echo(Fernet.generate_key().decode())


@cli.command()
def rotate_encryption_keys() -> None:
    """Re-encrypt stored values with the first of ENCRYPTION_KEYS."""
    cipher = FieldCipher(load_settings(EncryptionSettings).encryption_keys)
    try:
        count = _run_with_database(lambda database: rotate_encrypted_columns(database, cipher))
    except InvalidToken as error:
        raise click.ClickException("ENCRYPTION_KEYS lacks the key of a stored value") from error
    click.echo(f"Re-encrypted {count} values")


@cli.command()
def export_openapi() -> None:
    """Print the OpenAPI document."""
    click.echo(json.dumps(build_openapi_document(), indent=2))


def _load_database_url() -> str:
    database_url = load_settings(DatabaseSettings).database_url

    async def check_connection() -> None:
        await (await connect_or_exit(database_url)).close()

    asyncio.run(check_connection())
    return database_url


def _run_with_database(operation: Callable[[Database], Awaitable[ResultT]]) -> ResultT:
    async def run_operation(database_url: str) -> ResultT:
        async with aclosing(Database(database_url)) as database:
            return await operation(database)

    try:
        return asyncio.run(run_operation(_load_database_url()))
    except ApiError as error:
        raise click.ClickException(str(error)) from error
