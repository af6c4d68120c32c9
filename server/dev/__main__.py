"""The dev entry point: `python -m dev`."""

import asyncio
import shutil
from pathlib import Path
from urllib.parse import quote

import click
import uvicorn

from dev.app import create_dev_app, create_dev_settings
from dev.database import (
    create_database_if_absent,
    drop_database,
    get_database_name,
    get_database_url,
)
from dev.seed.accounts import CLIENT_EMAIL, INVITED_EMAIL
from dev.seed.run import seed_empty_database
from dev.storage import FileSystemObjectStorage
from paperbark.core.context import AppContext
from paperbark.migrations.runner import upgrade_database

DATA_DIRECTORY = Path(__file__).parents[1] / ".dev-data"


@click.command()
@click.option("--reset", is_flag=True, help="Recreate the database and its object directory.")
@click.option("--host", envvar="PAPERBARK_DEV_HOST", show_envvar=True, default="127.0.0.1")
@click.option("--port", envvar="PAPERBARK_DEV_PORT", show_envvar=True, default=8000)
def run_dev_server(reset: bool, host: str, port: int) -> None:
    """Create, migrate and seed the database at DATABASE_URL, then serve the API."""
    database_url = get_database_url()
    object_directory = DATA_DIRECTORY / f"{quote(get_database_name(database_url), safe='')}-objects"
    if reset:
        asyncio.run(drop_database(database_url))
        shutil.rmtree(object_directory, ignore_errors=True)
    asyncio.run(create_database_if_absent(database_url))
    upgrade_database(database_url)

    server_url = f"http://{host}:{port}"
    settings = create_dev_settings(database_url, server_url)
    app = create_dev_app(settings, FileSystemObjectStorage(object_directory))
    asyncio.run(_seed_and_disconnect(app.state.context))

    click.echo(f"Paperbark dev server: {server_url}")
    click.echo(f"Sign in as {CLIENT_EMAIL} (two workspaces) or {INVITED_EMAIL} (invitations only).")
    click.echo("The sign-in code is printed here when you request it.")
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_level="warning",
        timeout_keep_alive=75,
        timeout_graceful_shutdown=1,
    )


async def _seed_and_disconnect(context: AppContext) -> None:
    await seed_empty_database(context)
    # Pooled connections belong to this event loop, and uvicorn starts another.
    await context.database.aclose()


run_dev_server()
