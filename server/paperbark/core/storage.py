"""The object storage interface and its S3 implementation."""

import asyncio
import logging
import os
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, closing
from typing import IO, TYPE_CHECKING, Protocol, TypeVar

from anyio import CapacityLimiter, to_thread
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from botocore.response import StreamingBody

from paperbark.core.errors import ServiceUnavailableError

if TYPE_CHECKING:
    from types_boto3_s3 import S3Client

logger = logging.getLogger(__name__)

CHUNK_SIZE_BYTES = 256 * 1024
MAX_CONCURRENT_S3_CALLS = 32
# Each put competes with the event loop for the GIL. Separate limits keep a photo from waiting for
# large files.
MAX_CONCURRENT_SMALL_PUTS = 4
MAX_CONCURRENT_LARGE_PUTS = 1
LARGE_PUT_BYTES = 2 * 1024 * 1024
# Each waiting upload holds a temporary file, so the queue must not grow throughout an outage.
PUT_QUEUE_TIMEOUT_SECONDS = 60
S3_CLIENT_CONFIG = Config(
    connect_timeout=3,
    read_timeout=15,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=MAX_CONCURRENT_S3_CALLS,
    # S3 then verifies the SHA-256 in the signature. The default, a trailing CRC32, copies each
    # megabyte several times while holding the GIL.
    request_checksum_calculation="when_required",
)

ResultT = TypeVar("ResultT")


class ObjectStorage(Protocol):
    """Every method raises ServiceUnavailableError when the storage fails."""

    async def put_object(self, key: str, file: IO[bytes], content_type: str) -> None:
        """Store file from its start, replacing any object at key."""

    async def open_object(self, key: str) -> AsyncIterator[bytes]:
        """Return the object's chunks. A missing object fails here, before the first chunk."""

    async def delete_objects(self, prefix: str) -> None:
        """Delete every object under prefix, which ends with a slash."""

    async def check_availability(self) -> None: ...


class S3ObjectStorage:
    def __init__(self, client: "S3Client", bucket: str) -> None:
        self._client = client
        self._bucket = bucket
        # With its own limiter, a stalled S3 cannot occupy the threads that other work needs.
        self._thread_limiter = CapacityLimiter(MAX_CONCURRENT_S3_CALLS)
        self._small_put_limiter = CapacityLimiter(MAX_CONCURRENT_SMALL_PUTS)
        self._large_put_limiter = CapacityLimiter(MAX_CONCURRENT_LARGE_PUTS)

    async def put_object(self, key: str, file: IO[bytes], content_type: str) -> None:
        is_large = file.seek(0, os.SEEK_END) > LARGE_PUT_BYTES
        file.seek(0)
        # put_object streams the file, whereas upload_fileobj buffers its parts in memory.
        async with _acquire_slot(self._large_put_limiter if is_large else self._small_put_limiter):
            await self._run_in_thread(
                lambda: self._client.put_object(
                    Bucket=self._bucket,
                    Key=key,
                    Body=file,
                    ContentType=content_type,
                    ServerSideEncryption="AES256",
                )
            )

    async def open_object(self, key: str) -> AsyncIterator[bytes]:
        response = await self._run_in_thread(
            lambda: self._client.get_object(Bucket=self._bucket, Key=key)
        )
        return self._read_chunks(response["Body"])

    async def delete_objects(self, prefix: str) -> None:
        def delete_listed_objects() -> None:
            paginator = self._client.get_paginator("list_objects_v2")
            for listing in paginator.paginate(Bucket=self._bucket, Prefix=prefix):
                for entry in listing.get("Contents", []):
                    self._client.delete_object(Bucket=self._bucket, Key=entry["Key"])

        await self._run_in_thread(delete_listed_objects)

    async def check_availability(self) -> None:
        # Abandoning the thread lets the readiness check time out before boto3 does.
        await self._run_in_thread(
            lambda: self._client.head_bucket(Bucket=self._bucket), abandon_on_cancel=True
        )

    async def _read_chunks(self, body: StreamingBody) -> AsyncIterator[bytes]:
        with closing(body):
            while chunk := await self._run_in_thread(lambda: body.read(CHUNK_SIZE_BYTES)):
                yield chunk

    async def _run_in_thread(
        self, operation: Callable[[], ResultT], abandon_on_cancel: bool = False
    ) -> ResultT:
        try:
            return await to_thread.run_sync(
                operation, abandon_on_cancel=abandon_on_cancel, limiter=self._thread_limiter
            )
        except (BotoCoreError, ClientError) as error:
            logger.warning("S3 call failed", extra={"reason": str(error)})
            raise ServiceUnavailableError("The object storage is unavailable") from error


@asynccontextmanager
async def _acquire_slot(put_limiter: CapacityLimiter) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(PUT_QUEUE_TIMEOUT_SECONDS):
            await put_limiter.acquire()
    except TimeoutError as error:
        raise ServiceUnavailableError("Timed out waiting for the object storage") from error
    try:
        yield
    finally:
        put_limiter.release()
