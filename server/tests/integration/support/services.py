"""The Redis, MinIO and Mailpit servers that the environment names. `.ci/services` provides them."""

import asyncio
import shlex
import subprocess
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path
from typing import Literal
from uuid import uuid4

import boto3
import httpx
from pydantic import ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from types_boto3_s3 import S3Client

S3_REGION: Literal["ap-southeast-2"] = "ap-southeast-2"

ServiceName = Literal["redis", "minio", "mailpit"]


class Services(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="TEST_", env_ignore_empty=True)

    ca_file: Path
    redis_url: str
    s3_endpoint_url: str
    s3_access_key_id: str
    s3_secret_access_key: str
    s3_data_directory: Path
    smtp_host: str
    smtp_port: int
    mailpit_url: str
    # Run with two more arguments: start, stop, pause or resume, and a ServiceName.
    service_command: str

    def create_s3_client(self) -> S3Client:
        return boto3.Session().client(
            "s3",
            region_name=S3_REGION,
            endpoint_url=self.s3_endpoint_url,
            aws_access_key_id=self.s3_access_key_id,
            aws_secret_access_key=self.s3_secret_access_key,
            verify=str(self.ca_file),
        )

    def list_object_keys(self, bucket: str) -> set[str]:
        listings = self.create_s3_client().get_paginator("list_objects_v2").paginate(Bucket=bucket)
        return {entry["Key"] for listing in listings for entry in listing.get("Contents", [])}

    @contextmanager
    def create_temporary_bucket(self) -> Iterator[str]:
        client = self.create_s3_client()
        bucket = f"paperbark-test-{uuid4().hex}"
        client.create_bucket(
            Bucket=bucket, CreateBucketConfiguration={"LocationConstraint": S3_REGION}
        )
        try:
            yield bucket
        finally:
            for key in self.list_object_keys(bucket):
                client.delete_object(Bucket=bucket, Key=key)
            client.delete_bucket(Bucket=bucket)

    async def list_email_subjects(self, address: str) -> list[str]:
        """Newest first."""
        async with httpx.AsyncClient(base_url=self.mailpit_url, trust_env=False) as client:
            response = await client.get("/api/v1/search", params={"query": f"to:{address}"})
        return [message["Subject"] for message in response.raise_for_status().json()["messages"]]

    async def fetch_sign_in_code(self, address: str) -> str:
        return (await self.list_email_subjects(address))[0].split()[0]

    @asynccontextmanager
    async def stop_service(self, name: ServiceName) -> AsyncIterator[None]:
        """Kill the server, and start it again on exit."""
        await self._run_service_command("stop", name)
        try:
            yield
        finally:
            await self._run_service_command("start", name)

    @asynccontextmanager
    async def pause_service(self, name: ServiceName) -> AsyncIterator[None]:
        """Until exit, the server keeps its connections open and answers nothing."""
        await self._run_service_command("pause", name)
        try:
            yield
        finally:
            await self._run_service_command("resume", name)

    async def _run_service_command(self, action: str, name: ServiceName) -> None:
        command = [*shlex.split(self.service_command), action, name]
        await asyncio.to_thread(subprocess.run, command, check=True)


def load_services() -> Services:
    try:
        return Services()
    except ValidationError as error:
        names = ", ".join(f"TEST_{detail['loc'][0]}".upper() for detail in error.errors())
        raise SystemExit(f"Missing or invalid {names}: use `.ci/services run COMMAND`") from None
