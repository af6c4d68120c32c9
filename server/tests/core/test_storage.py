import asyncio
import hashlib
import io
import threading
from types import SimpleNamespace
from uuid import uuid4

import boto3
import pytest

from paperbark.core.errors import ServiceUnavailableError
from paperbark.core.storage import MAX_CONCURRENT_SMALL_PUTS, S3_CLIENT_CONFIG, S3ObjectStorage
from paperbark.production import create_storage, verify_bucket_region
from tests.support.s3 import serve_s3
from tests.support.settings import create_production_settings


@pytest.fixture(scope="module", autouse=True)
def set_aws_variables(ca_file):
    """Explicit keys keep boto3 from searching for the machine's own credentials."""
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("AWS_ACCESS_KEY_ID", "test")
        patch.setenv("AWS_SECRET_ACCESS_KEY", "test")
        patch.setenv("AWS_EC2_METADATA_DISABLED", "true")
        patch.setenv("AWS_CA_BUNDLE", ca_file)
        yield


@pytest.fixture(scope="module")
def s3_client(server_tls_context):
    with serve_s3(server_tls_context) as url:
        yield boto3.Session().client("s3", region_name="us-east-1", endpoint_url=url)


@pytest.fixture
def bucket():
    return uuid4().hex


@pytest.fixture
def create_bucket_settings(s3_client, bucket):
    def _create_bucket_settings(bucket_region="ap-southeast-2"):
        configuration = {"LocationConstraint": bucket_region}
        s3_client.create_bucket(Bucket=bucket, CreateBucketConfiguration=configuration)
        endpoint_url = s3_client.meta.endpoint_url
        return create_production_settings(s3_bucket=bucket, s3_endpoint_url=endpoint_url)

    return _create_bucket_settings


@pytest.fixture
def s3_storage(create_bucket_settings):
    settings = create_bucket_settings()
    verify_bucket_region(settings)
    return create_storage(settings)


async def test_object_of_several_chunks_is_read_back_unchanged(s3_storage):
    content = bytes(range(256)) * 4096
    await s3_storage.put_object("a/file", io.BytesIO(content), "application/pdf")

    chunks = [chunk async for chunk in await s3_storage.open_object("a/file")]

    assert len(chunks) > 1
    assert b"".join(chunks) == content


async def test_object_is_stored_with_server_side_encryption(s3_storage, s3_client, bucket):
    await s3_storage.put_object("a/file", io.BytesIO(b"receipt"), "image/jpeg")

    assert s3_client.head_object(Bucket=bucket, Key="a/file")["ServerSideEncryption"] == "AES256"


async def test_put_sends_the_sha256_for_s3_to_verify(create_bucket_settings, bucket):
    endpoint_url = str(create_bucket_settings().s3_endpoint_url)
    client = boto3.Session().client(
        "s3", region_name="ap-southeast-2", endpoint_url=endpoint_url, config=S3_CLIENT_CONFIG
    )
    requests = []
    client.meta.events.register("before-send.s3", lambda request, **_: requests.append(request))

    await S3ObjectStorage(client, bucket).put_object("a/file", io.BytesIO(b"receipt"), "image/jpeg")

    [request] = requests
    expected_sha256 = hashlib.sha256(b"receipt").hexdigest()
    assert request.headers["X-Amz-Content-SHA256"].decode() == expected_sha256


async def test_deletion_covers_only_its_prefix(s3_storage, s3_client, bucket):
    for key in ("a/0/file", "a/1/file", "ab/0/file"):
        await s3_storage.put_object(key, io.BytesIO(b"receipt"), "image/jpeg")

    await s3_storage.delete_objects("a/")

    entries = s3_client.list_objects_v2(Bucket=bucket)["Contents"]
    assert [entry["Key"] for entry in entries] == ["ab/0/file"]


async def test_missing_object_fails_before_streaming(s3_storage):
    with pytest.raises(ServiceUnavailableError):
        await s3_storage.open_object("missing")


async def test_unreachable_server_is_reported_as_unavailable():
    with pytest.raises(ServiceUnavailableError):
        await create_storage(create_production_settings()).check_availability()


def test_bucket_outside_australia_stops_start_up(create_bucket_settings):
    settings = create_bucket_settings(bucket_region="ap-southeast-1")

    with pytest.raises(SystemExit, match="S3_BUCKET: the bucket is in ap-southeast-1"):
        verify_bucket_region(settings)


def test_missing_bucket_stops_start_up(s3_client):
    settings = create_production_settings(s3_endpoint_url=s3_client.meta.endpoint_url)

    with pytest.raises(SystemExit, match="S3_BUCKET"):
        verify_bucket_region(settings)


def test_plain_http_endpoint_from_boto3s_own_variable_stops_start_up(s3_client, monkeypatch):
    monkeypatch.setenv("AWS_ENDPOINT_URL", s3_client.meta.endpoint_url.replace("https", "http"))

    with pytest.raises(SystemExit, match="AWS_ENDPOINT_URL"):
        create_storage(create_production_settings(s3_endpoint_url=None))


async def test_availability_check_is_cancelled_without_waiting_for_s3():
    response_event = threading.Event()
    client = SimpleNamespace(head_bucket=lambda **_: response_event.wait())
    check = asyncio.wait_for(S3ObjectStorage(client, "documents").check_availability(), 0.1)

    finished_tasks, _ = await asyncio.wait([asyncio.create_task(check)], timeout=10)
    response_event.set()

    assert [type(task.exception()) for task in finished_tasks] == [TimeoutError]


async def test_put_behind_stalled_puts_times_out(monkeypatch):
    monkeypatch.setattr("paperbark.core.storage.PUT_QUEUE_TIMEOUT_SECONDS", 0.5)
    response_event = threading.Event()
    storage = S3ObjectStorage(
        SimpleNamespace(put_object=lambda **_: response_event.wait()), "documents"
    )
    puts = [
        asyncio.create_task(storage.put_object("a/file", io.BytesIO(b"receipt"), "image/jpeg"))
        for _ in range(MAX_CONCURRENT_SMALL_PUTS + 1)
    ]

    await asyncio.wait(puts, timeout=10, return_when=asyncio.FIRST_COMPLETED)
    response_event.set()

    *_, last_result = await asyncio.gather(*puts, return_exceptions=True)
    assert isinstance(last_result, ServiceUnavailableError)
