import json
import os
import subprocess
import venv
from dataclasses import replace

import pytest

from tests.integration.support.callers import MailpitAccountFactory, create_http_client
from tests.integration.support.deployment import create_deployment
from tests.integration.support.processes import wait_until_ready
from tests.support.api import Caller, FirmAccount
from tests.support.database import create_temporary_database
from tests.support.files import create_pdf


@pytest.fixture
def scripts_directory(pytestconfig, tmp_path):
    """Of a new virtual environment with the wheel and its locked dependencies, and no others."""
    environment_directory = tmp_path / "environment"
    scripts_directory = environment_directory / "bin"
    venv.create(environment_directory, with_pip=True)

    def run_command(*command):
        environment = os.environ | {"VIRTUAL_ENV": str(environment_directory)}
        subprocess.run(command, cwd=pytestconfig.rootpath, env=environment, check=True)

    run_command("poetry", "install", "--only", "main", "--no-root")
    run_command("poetry", "build", "--format", "wheel", "--output", tmp_path)
    run_command(scripts_directory / "pip", "install", "--no-index", *tmp_path.glob("*.whl"))
    return scripts_directory


@pytest.fixture
def installation(services, scripts_directory):
    with create_temporary_database() as url, create_deployment(services, url) as deployment:
        yield replace(deployment, scripts_directory=scripts_directory)


async def test_installed_wheel_migrates_empty_database_and_serves(services, installation):
    await installation.run_cli("migrate")
    firm_id = await installation.run_cli("create-firm", "Harbour Accounting")
    api_key = json.loads(await installation.run_cli("create-api-key", firm_id))["key"]
    process = installation.start_api()
    await wait_until_ready(process)

    async with create_http_client(process) as http_client:
        api = Caller(http_client)
        accounts = MailpitAccountFactory(api, database=None, email_sender=None, services=services)
        client = await accounts.create_client(FirmAccount(firm_id, api.with_token(api_key)))
        document = await client.upload_document(create_pdf())

    assert (document["uploadState"], document["hasThumbnail"]) == ("uploaded", True)
