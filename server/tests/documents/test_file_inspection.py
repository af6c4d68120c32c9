import pytest

from tests.support.api import get_error
from tests.support.files import (
    JPEG,
    create_image,
    create_pdf,
    create_png_header,
    create_png_with_metadata,
)
from tests.support.server import list_stored_files, send_request_head

MAX_FILE_BYTES = 26_214_400
MULTIPART_TYPE = "multipart/form-data; boundary=boundary"


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        pytest.param(JPEG, "image/jpeg", id="jpeg"),
        pytest.param(create_image(comment=b"%PDF-1.7"), "image/jpeg", id="jpeg-mentioning-pdf"),
        pytest.param(create_image("PNG"), "image/png", id="png"),
        pytest.param(create_png_with_metadata("x" * 2_000_000), "image/png", id="png-large-xmp"),
        pytest.param(create_image("HEIF"), "image/heic", id="heic"),
        pytest.param(create_pdf(), "application/pdf", id="pdf"),
        pytest.param(b"\xef\xbb\xbf\r\n" + create_pdf(), "application/pdf", id="pdf-after-bom"),
    ],
)
async def test_file_declared_as_jpeg_is_stored_unchanged_with_its_real_type(
    client, content, expected_type
):
    document = await client.upload_document(content)

    response = await client.accountant.get(f"/documents/{document['id']}/files/0")

    assert document["mimeType"] == response.headers["Content-Type"] == expected_type
    assert response.content == content


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", (415, "unsupported_file_type"), id="empty"),
        pytest.param(b"<html>Receipt</html>", (415, "unsupported_file_type"), id="html"),
        pytest.param(create_image("GIF"), (415, "unsupported_file_type"), id="gif"),
        pytest.param(JPEG[:10], (415, "unsupported_file_type"), id="jpeg-without-header"),
        pytest.param(create_image("PNG")[:20], (415, "unsupported_file_type"), id="broken-png"),
        pytest.param(create_image("HEIF")[:40], (415, "unsupported_file_type"), id="broken-heic"),
        pytest.param(create_png_header(10_000, 6_001), (413, "image_too_large"), id="60.01-mp"),
        pytest.param(create_png_header(50_000, 50_000), (413, "image_too_large"), id="2500-mp"),
    ],
)
async def test_refused_file_is_not_stored(client, storage, content, expected_error):
    response = await client.upload_page(await client.create_document(), 0, content)

    assert get_error(response) == expected_error
    assert list_stored_files(storage) == []


async def test_pdf_as_one_of_several_pages_returns_415(client):
    response = await client.upload_page(await client.create_document(pageCount=2), 0, create_pdf())

    assert get_error(response) == (415, "unsupported_file_type")


async def test_file_at_the_size_limit_is_accepted(client):
    document = await client.upload_document(create_pdf(MAX_FILE_BYTES))

    assert document["sizeBytes"] == MAX_FILE_BYTES


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, 30 * 1024 * 1024])
async def test_file_above_the_size_limit_returns_413(client, size_bytes):
    response = await client.upload_page(await client.create_document(), 0, create_pdf(size_bytes))

    assert get_error(response) == (413, "file_too_large")


@pytest.fixture
async def upload_path(client):
    return f"/documents/{(await client.create_document())['id']}/files"


async def test_oversized_chunked_body_returns_413(client, upload_path):
    async def generate_body():
        yield b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        for _ in range(26):
            yield bytes(1024 * 1024)

    headers = {"Content-Type": MULTIPART_TYPE}

    response = await client.workspace.request("POST", upload_path, headers, content=generate_body())

    assert get_error(response) == (413, "file_too_large")


async def test_oversized_body_is_refused_before_it_is_read(client, upload_path):
    assert await send_request_head(client.workspace, upload_path, MULTIPART_TYPE, 10**9) == 413


async def test_unauthenticated_body_is_refused_before_it_is_read(client, upload_path):
    caller = client.workspace.with_token("invalid")

    assert await send_request_head(caller, upload_path, MULTIPART_TYPE, 10**6) == 401
