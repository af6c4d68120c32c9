"""Determines what an uploaded file is from its content, without decoding it."""

import hashlib
import os
import struct
from dataclasses import dataclass
from typing import IO

from PIL import Image
from pillow_heif import register_heif_opener

from paperbark.core.errors import FileTooLargeError, ImageTooLargeError, UnsupportedFileTypeError
from paperbark.core.storage import CHUNK_SIZE_BYTES
from paperbark.documents.models import MimeType

MAX_FILE_BYTES = 25 * 1024 * 1024
MAX_IMAGE_PIXELS = 60_000_000
# PDF readers accept other bytes before the header, within this distance from the start.
_PDF_HEADER_SEARCH_BYTES = 1024
# The signature, then the length and type of the first chunk, whose data starts with the size.
_PNG_PREFIX = b"\x89PNG\r\n\x1a\n\x00\x00\x00\x0dIHDR"
_PNG_SIZE_STRUCT = struct.Struct(">II")
_MIME_TYPES_BY_PILLOW_FORMAT = {
    "JPEG": MimeType.JPEG,
    # A JPEG with a second embedded image, as phone cameras write for depth or HDR.
    "MPO": MimeType.JPEG,
    "HEIF": MimeType.HEIC,
}

register_heif_opener()


@dataclass(frozen=True)
class InspectedFile:
    content: IO[bytes]
    mime_type: MimeType
    pixel_count: int
    size_bytes: int
    sha256: str


def inspect_file(content: IO[bytes]) -> InspectedFile:
    size_bytes = content.seek(0, os.SEEK_END)
    if size_bytes > MAX_FILE_BYTES:
        raise FileTooLargeError(MAX_FILE_BYTES)
    if size_bytes == 0:
        raise UnsupportedFileTypeError("file is empty")
    mime_type, pixel_count = _read_header(content)
    if pixel_count > MAX_IMAGE_PIXELS:
        raise ImageTooLargeError(MAX_IMAGE_PIXELS)
    return InspectedFile(content, mime_type, pixel_count, size_bytes, _compute_sha256(content))


def _read_header(content: IO[bytes]) -> tuple[MimeType, int]:
    """Return the type and the pixel count, which is 0 for a PDF."""
    content.seek(0)
    header = content.read(_PDF_HEADER_SEARCH_BYTES)
    try:
        # Pillow refuses a valid PNG with more than 1 MiB of metadata, which image editors write.
        if header.startswith(_PNG_PREFIX):
            width, height = _PNG_SIZE_STRUCT.unpack_from(header, len(_PNG_PREFIX))
            return MimeType.PNG, width * height
        with Image.open(content, formats=["JPEG", "HEIF"]) as image:
            return _MIME_TYPES_BY_PILLOW_FORMAT[str(image.format)], image.width * image.height
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(MAX_IMAGE_PIXELS) from error
    except (OSError, ValueError, struct.error) as error:
        if b"%PDF-" in header:
            return MimeType.PDF, 0
        raise UnsupportedFileTypeError("file is not a PDF, JPEG, PNG or HEIC file") from error


def _compute_sha256(content: IO[bytes]) -> str:
    content.seek(0)
    digest = hashlib.sha256()
    while chunk := content.read(CHUNK_SIZE_BYTES):
        digest.update(chunk)
    return digest.hexdigest()
