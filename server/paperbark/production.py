"""Builds the S3, SMTP and Redis implementations from the production settings."""

from typing import TYPE_CHECKING
from urllib.parse import urlsplit

import boto3
import socketio
from botocore.exceptions import BotoCoreError, ClientError
from redis.asyncio import Redis

from paperbark.core.context import Services
from paperbark.core.email import SmtpEmailSender
from paperbark.core.settings import ProductionSettings
from paperbark.core.storage import S3_CLIENT_CONFIG, S3ObjectStorage

if TYPE_CHECKING:
    from types_boto3_s3 import S3Client

REDIS_TIMEOUT_SECONDS = 2


def create_services(settings: ProductionSettings) -> Services:
    # React Native sends the API's own origin, with or without the default port.
    own_origins = {
        f"https://{urlsplit(str(settings.public_url)).netloc}",
        f"https://{settings.public_url.host}:{settings.public_url.port}",
    }

    async def check_redis() -> None:
        async with Redis.from_url(_add_redis_timeouts(settings.redis_url)) as client:
            await client.ping()

    return Services(
        storage=create_storage(settings),
        email_sender=SmtpEmailSender(settings),
        # No read timeout: the subscriber is idle between events, and each emit has its own.
        socket_manager=socketio.AsyncRedisManager(
            settings.redis_url,
            redis_options={
                "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
                "socket_timeout": None,
                "socket_keepalive": True,
            },
        ),
        is_socket_origin_allowed=lambda origin, _environ: origin in own_origins,
        rate_limit_storage_url=_add_redis_timeouts(settings.redis_url),
        extra_readiness_checks={"redis": check_redis},
    )


def create_storage(settings: ProductionSettings) -> S3ObjectStorage:
    return S3ObjectStorage(_create_s3_client(settings), settings.s3_bucket)


def verify_bucket_region(settings: ProductionSettings) -> None:
    """Exit unless the bucket is in S3_REGION. boto3 would follow a redirect to any region."""
    try:
        location = _create_s3_client(settings).get_bucket_location(Bucket=settings.s3_bucket)
    except (BotoCoreError, ClientError) as error:
        raise SystemExit(f"Invalid setting S3_BUCKET: cannot read its region: {error}") from None
    bucket_region = location["LocationConstraint"] or "us-east-1"
    if bucket_region != settings.s3_region:
        raise SystemExit(
            f"Invalid setting S3_BUCKET: the bucket is in {bucket_region}, "
            f"but S3_REGION is {settings.s3_region}"
        )


def _create_s3_client(settings: ProductionSettings) -> "S3Client":
    client = boto3.Session().client(
        "s3",
        region_name=settings.s3_region,
        endpoint_url=str(settings.s3_endpoint_url) if settings.s3_endpoint_url else None,
        config=S3_CLIENT_CONFIG,
    )
    # boto3 also takes an endpoint from its own variables and configuration files.
    if not client.meta.endpoint_url.startswith("https://"):
        raise SystemExit("Invalid setting AWS_ENDPOINT_URL: the URL scheme must be https")
    return client


def _add_redis_timeouts(redis_url: str) -> str:
    separator = "&" if urlsplit(redis_url).query else "?"
    return (
        f"{redis_url}{separator}socket_timeout={REDIS_TIMEOUT_SECONDS}"
        f"&socket_connect_timeout={REDIS_TIMEOUT_SECONDS}"
    )
