"""Names for downloaded and exported files, valid on Windows, macOS, iOS and Android."""

import re

from paperbark.documents.models import MimeType

# Leaves room for the page number and extension within the usual limit of 255 bytes.
MAX_TITLE_BYTES = 180
_RESERVED_CHARACTER_PATTERN = re.compile(
    r'[\x00-\x1f\x7f-\x9f<>:"/\\|?*\u202a-\u202e\u2066-\u2069]'
)
_EXTENSION_PATTERN = re.compile(r"\.(pdf|jpe?g|png|hei[cf])$", re.IGNORECASE)
_EXTENSIONS = {
    MimeType.PDF: "pdf",
    MimeType.JPEG: "jpg",
    MimeType.PNG: "png",
    MimeType.HEIC: "heic",
}


def get_file_stem(file_name: str | None) -> str:
    return _EXTENSION_PATTERN.sub("", file_name or "")


def _sanitize_title(title: str) -> str:
    single_line_title = " ".join(_RESERVED_CHARACTER_PATTERN.sub(" ", title).split())
    truncated_title = single_line_title.encode()[:MAX_TITLE_BYTES].decode(errors="ignore")
    return truncated_title.strip(". ") or "document"


def build_page_file_name(title: str, page_index: int, page_count: int, mime_type: MimeType) -> str:
    """The extension comes from the stored bytes, whatever the file was called on the phone."""
    page_suffix = f" page {page_index + 1:02d}" if page_count > 1 else ""
    return f"{_sanitize_title(title)}{page_suffix}.{_EXTENSIONS[mime_type]}"
