"""Runs the production entry points with the commands in docs/deployment.md."""

import secrets
import sysconfig
import tempfile
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, replace
from pathlib import Path
from typing import Self
from uuid import uuid4

from cryptography.fernet import Fernet

from tests.integration.support.processes import ApiProcess, Process
from tests.integration.support.services import S3_REGION, Services
from tests.support.ports import find_unused_port

UVICORN_OPTIONS = (
    "--timeout-keep-alive=75",
    "--timeout-graceful-shutdown=25",
    "--ws-max-size=262144",
    "--ws-per-message-deflate=false",
)


@dataclass(frozen=True)
class Deployment:
    environment: dict[str, str]
    working_directory: Path
    # Stops every process that was started.
    exit_stack: ExitStack
    scripts_directory: Path = Path(sysconfig.get_path("scripts"))

    @property
    def bucket(self) -> str:
        return self.environment["S3_BUCKET"]

    def with_environment(self, **variables: str) -> Self:
        return replace(self, environment=self.environment | variables)

    def start_api(self, *options: str, application: str = "paperbark.main:app") -> ApiProcess:
        command = self._build_command("uvicorn", application, *UVICORN_OPTIONS, *options)
        process = ApiProcess(command, self.environment, self._create_log_path(), find_unused_port())
        self.exit_stack.callback(process.stop)
        return process

    def start_celery(self, *arguments: str) -> Process:
        return self.start_script("celery", "--quiet", "--app", "paperbark.worker", *arguments)

    def start_script(self, name: str, *arguments: str) -> Process:
        command = self._build_command(name, *arguments)
        process = Process(command, self.environment, self._create_log_path())
        self.exit_stack.callback(process.stop)
        return process

    async def run_cli(self, *arguments: str) -> str:
        process = self.start_script("paperbark", *arguments)
        if await process.wait_for_exit() != 0:
            raise RuntimeError(f"paperbark {arguments[0]} failed:\n{process.read_log()}")
        return process.read_log().strip()

    def _build_command(self, script_name: str, *arguments: str) -> list[str]:
        # `poetry -C server install` writes scripts whose interpreter path is relative to server/.
        directory = self.scripts_directory
        return [str(directory / "python"), str(directory / script_name), *arguments]

    def _create_log_path(self) -> Path:
        return self.working_directory / f"{uuid4()}.log"


@contextmanager
def create_deployment(services: Services, database_url: str) -> Iterator[Deployment]:
    with ExitStack() as exit_stack:
        bucket = exit_stack.enter_context(services.create_temporary_bucket())
        working_directory = Path(exit_stack.enter_context(tempfile.TemporaryDirectory()))
        environment = _build_environment(services, database_url, bucket)
        yield Deployment(environment, working_directory, exit_stack)


def _build_environment(services: Services, database_url: str, bucket: str) -> dict[str, str]:
    """Nothing is inherited, so a developer's own AWS or proxy settings cannot take effect."""
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": services.redis_url,
        "SECRET_KEY": secrets.token_urlsafe(32),
        "ENCRYPTION_KEYS": Fernet.generate_key().decode(),
        "PUBLIC_URL": "https://api.example.com",
        "S3_BUCKET": bucket,
        "S3_REGION": S3_REGION,
        "S3_ENDPOINT_URL": services.s3_endpoint_url,
        "AWS_ACCESS_KEY_ID": services.s3_access_key_id,
        "AWS_SECRET_ACCESS_KEY": services.s3_secret_access_key,
        "AWS_EC2_METADATA_DISABLED": "true",
        "AWS_CA_BUNDLE": str(services.ca_file),
        "SSL_CERT_FILE": str(services.ca_file),
        "SMTP_HOST": services.smtp_host,
        "SMTP_PORT": str(services.smtp_port),
        "EMAIL_FROM": "Paperbark <no-reply@example.com>",
    }
