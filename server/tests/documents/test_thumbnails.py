import io

import pytest
from PIL import ExifTags, Image

from paperbark.documents import thumbnails
from tests.support.files import FORM_PDF, create_image, create_password_protected_pdf, create_pdf


async def upload_and_get_thumbnail(client, content):
    document = await client.upload_document(content)
    response = await client.workspace.get(f"/documents/{document['id']}/thumbnail")
    return Image.open(io.BytesIO(response.raise_for_status().content), formats=["JPEG"])


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("HEIF", "RGB")]
)
async def test_image_thumbnail_has_a_long_edge_of_480(client, image_format, mode):
    content = create_image(image_format, size=(320, 640), mode=mode)

    assert (await upload_and_get_thumbnail(client, content)).size == (240, 480)


async def test_pdf_thumbnail_shows_the_first_page(client):
    second_page = Image.new("RGB", (60, 80), "white")
    content = create_image("PDF", "black", save_all=True, append_images=[second_page])

    thumbnail = await upload_and_get_thumbnail(client, content)

    assert (thumbnail.size, thumbnail.getpixel((450, 600))) == ((900, 1200), (0, 0, 0))


async def test_pdf_thumbnail_shows_the_values_of_form_fields(client):
    thumbnail = await upload_and_get_thumbnail(client, FORM_PDF)

    darkest_value, _ = thumbnail.convert("L").getextrema()
    assert darkest_value < 50


async def test_thumbnail_is_upright(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    thumbnail = await upload_and_get_thumbnail(client, create_image(size=(60, 80), exif=exif))

    assert thumbnail.size == (80, 60)


async def test_thumbnail_has_no_exif(client):
    exif = Image.Exif()
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "S"}

    thumbnail = await upload_and_get_thumbnail(client, create_image(exif=exif))

    assert dict(thumbnail.getexif()) == {}


async def test_transparency_becomes_white(client):
    content = create_image("PNG", color=(0, 0, 0, 0), mode="RGBA")

    assert (await upload_and_get_thumbnail(client, content)).getpixel((5, 5)) == (255, 255, 255)


async def test_password_protected_pdf_arrives_unchanged_and_flagged(client):
    content = create_password_protected_pdf()

    document = await client.upload_document(content)

    assert (document["isPasswordProtected"], document["hasThumbnail"]) == (True, False)
    assert (await client.accountant.get(f"/documents/{document['id']}/files/0")).content == content


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"%PDF-1.7 damaged", id="damaged-pdf"),
        pytest.param(create_image(size=(600, 800))[:1000], id="truncated-jpeg"),
    ],
)
async def test_rendering_failure_does_not_fail_the_upload(client, content):
    document = await client.upload_document(content)

    assert (document["uploadState"], document["hasThumbnail"]) == ("uploaded", False)
    assert document["isPasswordProtected"] is False


async def test_rendering_timeout_does_not_fail_the_upload(client, monkeypatch):
    monkeypatch.setattr(thumbnails, "RENDER_TIMEOUT_SECONDS", 0.001)

    document = await client.upload_document(create_pdf())

    assert (document["uploadState"], document["hasThumbnail"]) == ("uploaded", False)


async def test_missing_thumbnail_returns_404(client):
    document = await client.upload_document(b"%PDF-1.7 damaged")

    assert (await client.workspace.get(f"/documents/{document['id']}/thumbnail")).status_code == 404
