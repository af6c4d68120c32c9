from uuid import uuid4

import pytest

from tests.support.files import create_pdf


@pytest.fixture
def marker():
    return uuid4().hex.encode()


@pytest.fixture(params=[0, 1024 * 1024], ids=["inlined_in_metadata", "separate_file"])
def pdf(request, marker):
    """MinIO stores small and large objects in different layouts."""
    return create_pdf(request.param) + b"\n%" + marker


def find_files_containing(directory, content):
    # .minio.sys holds temporary files, which can vanish during the search.
    paths = directory.glob("[!.]*/**/*")
    return [path for path in paths if path.is_file() and content in path.read_bytes()]


async def test_uploaded_pdf_is_not_readable_on_disk(services, client, pdf, marker):
    document = await client.upload_document(pdf)

    download = await client.accountant.get(f"/documents/{document['id']}/files/0")
    assert marker in download.content
    assert find_files_containing(services.s3_data_directory, marker) == []


def test_pdf_stored_without_encryption_is_readable_on_disk(services, deployment, pdf, marker):
    """The control: the search does find a marker, and the bucket does not encrypt by itself."""
    services.create_s3_client().put_object(Bucket=deployment.bucket, Key=str(uuid4()), Body=pdf)

    assert find_files_containing(services.s3_data_directory, marker) != []
