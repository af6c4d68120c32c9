"""Renders JPEG thumbnails.

As a program, it reads the file on standard input and writes the thumbnail to standard output. Its
argument is `pdf` or `image`. It imports nothing from the server, so that it starts quickly.
"""

import io
import os
import sys
from typing import IO

import pypdfium2
from PIL import Image, ImageOps
from pypdfium2.raw import FPDF_ERR_PASSWORD

IMAGE_THUMBNAIL_EDGE_PIXELS = 480
# The app cannot draw a PDF, so this thumbnail is also the preview in its detail view.
PDF_THUMBNAIL_EDGE_PIXELS = 1200
MAX_MEMORY_BYTES = 1024**3
NICENESS = 5
PASSWORD_REQUIRED_EXIT_CODE = 3


def render_image_thumbnail(content: IO[bytes]) -> bytes:
    with Image.open(content, formats=["JPEG", "PNG", "HEIF"]) as image:
        # With the default reducing_gap of 2, a JPEG from the app is decoded at full size.
        image.thumbnail(
            (IMAGE_THUMBNAIL_EDGE_PIXELS, IMAGE_THUMBNAIL_EDGE_PIXELS), reducing_gap=1.25
        )
        return _encode_jpeg(ImageOps.exif_transpose(image))


def render_pdf_thumbnail(content: IO[bytes]) -> bytes:
    document = pypdfium2.PdfDocument(content)
    # Without this, the fields of a filled-in invoice template are drawn empty.
    document.init_forms()
    page = document[0]
    scale = PDF_THUMBNAIL_EDGE_PIXELS / max(page.get_size())
    return _encode_jpeg(page.render(scale=scale).to_pil())


def _encode_jpeg(image: Image.Image) -> bytes:
    """Draw onto a new white image, which removes transparency and all metadata."""
    foreground = image.convert("RGBA")
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(foreground, mask=foreground)
    output = io.BytesIO()
    canvas.save(output, "JPEG", quality=80)
    return output.getvalue()


def _limit_resources() -> None:
    """A small PDF can expand to gigabytes, and rendering must yield the CPU to the API."""
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
        os.nice(NICENESS)


def _render_standard_input(file_kind: str) -> bytes:
    if file_kind == "pdf":
        return render_pdf_thumbnail(sys.stdin.buffer)
    # Imported here, because its codecs would add 6 MiB to the rendering of a PDF.
    from pillow_heif import register_heif_opener

    register_heif_opener()
    return render_image_thumbnail(sys.stdin.buffer)


def main() -> None:
    _limit_resources()
    try:
        sys.stdout.buffer.write(_render_standard_input(sys.argv[1]))
    except pypdfium2.PdfiumError as error:
        if error.err_code == FPDF_ERR_PASSWORD:
            sys.exit(PASSWORD_REQUIRED_EXIT_CODE)
        raise


if __name__ == "__main__":
    main()
