from urllib.parse import unquote

import pytest

from paperbark.documents.file_names import build_page_file_name
from paperbark.documents.models import MimeType


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Coastal Fuel", "Coastal Fuel.pdf"),
        ("../../Tools\\Hire", "Tools Hire.pdf"),
        ('A: "B"\r\n<C>?', "A B C.pdf"),
        ("Joe\x92s", "Joe s.pdf"),
        ("...", "document.pdf"),
        ("收" * 200, "收" * 60 + ".pdf"),
    ],
)
def test_title_becomes_one_portable_file_name(title, expected):
    assert build_page_file_name(title, 0, 1, MimeType.PDF) == expected


def test_page_of_a_longer_document_is_numbered_from_one():
    assert build_page_file_name("Lease", 1, 3, MimeType.JPEG) == "Lease page 02.jpg"


async def test_download_has_the_original_name_and_the_real_extension(client):
    document = await client.upload_document(fileName="Reçu 收据 #4 100%.HEIC")

    response = await client.accountant.get(f"/documents/{document['id']}/files/0")

    disposition = unquote(response.headers["Content-Disposition"])
    assert disposition == "attachment; filename*=UTF-8''Reçu 收据 #4 100%.jpg"
