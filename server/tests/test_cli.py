import asyncio
import json
from uuid import uuid4

import pytest
from click.testing import CliRunner
from pydantic import SecretStr

from paperbark import key_rotation
from paperbark.cli import cli
from tests.support.database import dump_tables
from tests.support.ports import find_unused_port


@pytest.fixture
def run_cli(database_url):
    def _run_cli(*arguments, **variables):
        environment = {"DATABASE_URL": database_url, **variables}
        # A command starts its own event loop.
        return asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return _run_cli


@pytest.fixture
async def api_key(run_cli, database):
    firm_id = (await run_cli("create-firm", "Ridgeline Tax")).stdout.strip()
    return json.loads((await run_cli("create-api-key", firm_id)).stdout)


async def test_created_key_reaches_the_accountant_api(api, api_key):
    assert await api.with_token(api_key["key"]).list_items("/accountant/clients") == []


async def test_key_is_not_stored(database, api_key):
    assert api_key["key"] not in await dump_tables(database)


async def test_revoked_key_returns_401(api, run_cli, api_key):
    await run_cli("revoke-api-key", api_key["id"])

    assert (await api.with_token(api_key["key"]).get("/accountant/clients")).status_code == 401


@pytest.mark.parametrize(
    ("arguments", "expected_text"),
    [
        (["create-api-key", str(uuid4())], "Firm not found"),
        (["revoke-api-key", str(uuid4())], "API key not found"),
        (["create-firm", " "], "must not be blank"),
        (["create-firm", "Tax", "--logo-url", "logo.png"], "must start with https://"),
    ],
)
async def test_invalid_argument_fails_with_its_cause(run_cli, arguments, expected_text):
    result = await run_cli(*arguments)

    assert result.exit_code != 0
    assert expected_text in result.output


async def test_migrate_succeeds_on_a_current_database(run_cli):
    assert (await run_cli("migrate")).exit_code == 0


async def test_unreachable_database_gives_one_line_that_names_the_variable(run_cli):
    result = await run_cli("migrate", DATABASE_URL=f"postgresql://127.0.0.1:{find_unused_port()}/a")

    [line] = result.output.splitlines()
    assert "DATABASE_URL" in line


async def test_rotation_makes_the_old_key_unnecessary(
    run_cli, start_api, settings, client, monkeypatch
):
    monkeypatch.setattr(key_rotation, "BATCH_SIZE", 2)
    await client.api.patch("/me", {"taxRef": "123456782"})
    for text in "ABC":
        await client.upload_document(ocrText=text)
    new_key = (await run_cli("generate-key")).stdout.strip()
    old_key = settings.encryption_keys[0].get_secret_value()

    await run_cli("rotate-encryption-keys", ENCRYPTION_KEYS=f"{new_key},{old_key}")

    accountant = client.accountant.with_server(
        await start_api(encryption_keys=[SecretStr(new_key)])
    )
    assert (await accountant.get_json(""))["profile"]["taxRef"] == "123456782"
    assert await accountant.list_values("/documents", "ocrText") == ["C", "B", "A"]


async def test_rotation_without_the_old_key_fails(run_cli, user):
    await user.api.patch("/me", {"taxRef": "123456782"})
    new_key = (await run_cli("generate-key")).stdout.strip()

    result = await run_cli("rotate-encryption-keys", ENCRYPTION_KEYS=new_key)

    assert "ENCRYPTION_KEYS lacks the key" in result.output
