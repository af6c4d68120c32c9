"""Generates the files that tests upload."""

import io
import struct
import zlib

from PIL import Image, PngImagePlugin
from pillow_heif import register_heif_opener

register_heif_opener()


def create_image(image_format="JPEG", color="white", size=(60, 80), mode="RGB", **save_options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def create_pdf(size_bytes=0):
    """A one-page PDF, padded with trailing spaces to at least size_bytes."""
    return create_image("PDF").ljust(size_bytes)


def create_password_protected_pdf():
    """The password hashes are arbitrary, so no password opens it, including the empty one."""
    password_hash = b"<" + b"ab" * 32 + b">"
    encryption = b"/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O %b /U %b >> " % (
        password_hash,
        password_hash,
    )
    return create_pdf().replace(b"/Root", encryption + b"/Root")


def create_png_header(width, height):
    """A PNG that declares a size without holding that many pixels."""
    png = create_image("PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


def create_png_with_metadata(text):
    metadata = PngImagePlugin.PngInfo()
    metadata.add_itxt("XML:com.adobe.xmp", text, zip=True)
    return create_image("PNG", pnginfo=metadata)


JPEG = create_image()
OTHER_JPEG = create_image(color="black")
# A blank page whose only text is the value of a form field, as in a filled-in invoice template.
FORM_PDF = b"""%PDF-1.7
1 0 obj << /Type /Catalog /Pages 2 0 R /AcroForm << /Fields [4 0 R] >> >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 200 100] /Annots [4 0 R] >> endobj
4 0 obj << /Type /Annot /Subtype /Widget /FT /Tx /T (total) /V (148.50) /F 4
           /DA (/Helv 24 Tf 0 g) /Rect [10 10 190 90] >> endobj
trailer << /Root 1 0 R >>
"""
