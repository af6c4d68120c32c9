"""Runs the thumbnail renderer within time and memory bounds. A failure never fails an upload."""

import logging
import shutil
import subprocess
import sys
import tempfile
from dataclasses import dataclass

from anyio import CapacityLimiter, to_thread

from paperbark.documents import thumbnail_renderer
from paperbark.documents.file_inspection import InspectedFile
from paperbark.documents.models import MimeType

logger = logging.getLogger(__name__)

RENDER_TIMEOUT_SECONDS = 10
# The largest page that the app produces. Anything else could crash, hang or need hundreds of
# megabytes, so it is decoded in a subprocess.
MAX_IN_PROCESS_JPEG_PIXELS = 2400 * 2400

# An API process has one core, so more renderers would only take memory: 60 MiB per subprocess.
_in_process_limiter = CapacityLimiter(1)
_subprocess_limiter = CapacityLimiter(1)


@dataclass(frozen=True)
class ThumbnailResult:
    jpeg: bytes | None = None
    is_password_protected: bool = False


async def create_thumbnail(file: InspectedFile) -> ThumbnailResult:
    try:
        if file.mime_type is MimeType.JPEG and file.pixel_count <= MAX_IN_PROCESS_JPEG_PIXELS:
            return await to_thread.run_sync(_render_in_process, file, limiter=_in_process_limiter)
        return await to_thread.run_sync(_render_in_subprocess, file, limiter=_subprocess_limiter)
    except Exception:
        logger.warning("Thumbnail failed", extra={"mime_type": file.mime_type}, exc_info=True)
        return ThumbnailResult()


def _render_in_process(file: InspectedFile) -> ThumbnailResult:
    return ThumbnailResult(jpeg=thumbnail_renderer.render_image_thumbnail(file.content))


def _render_in_subprocess(file: InspectedFile) -> ThumbnailResult:
    file_kind = "pdf" if file.mime_type is MimeType.PDF else "image"
    # The subprocess gets a copy: on a shared descriptor it would move this process's file offset.
    with tempfile.TemporaryFile() as input_file:
        file.content.seek(0)
        shutil.copyfileobj(file.content, input_file)
        input_file.seek(0)
        process = subprocess.run(
            [sys.executable, "-m", thumbnail_renderer.__name__, file_kind],
            stdin=input_file,
            capture_output=True,
            timeout=RENDER_TIMEOUT_SECONDS,
        )
    if process.returncode == thumbnail_renderer.PASSWORD_REQUIRED_EXIT_CODE:
        return ThumbnailResult(is_password_protected=True)
    process.check_returncode()
    return ThumbnailResult(jpeg=process.stdout)
