import shutil
from collections.abc import AsyncIterator
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import IO

from anyio import AsyncFile, open_file, to_thread

from paperbark.core.errors import ServiceUnavailableError
from paperbark.core.storage import CHUNK_SIZE_BYTES


class FileSystemObjectStorage:
    """Stores each object, unencrypted, as the file root_directory/key."""

    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory
        root_directory.mkdir(parents=True, exist_ok=True)

    async def put_object(self, key: str, file: IO[bytes], content_type: str) -> None:
        await to_thread.run_sync(self._write_atomically, self.root_directory / key, file)

    async def open_object(self, key: str) -> AsyncIterator[bytes]:
        try:
            return _read_chunks(await open_file(self.root_directory / key, "rb"))
        except FileNotFoundError as error:
            raise ServiceUnavailableError(f"Object {key} does not exist") from error

    async def delete_objects(self, prefix: str) -> None:
        shutil.rmtree(self.root_directory / prefix, ignore_errors=True)

    async def check_availability(self) -> None:
        if not self.root_directory.is_dir():
            raise ServiceUnavailableError(f"Directory {self.root_directory} does not exist")

    def _write_atomically(self, path: Path, file: IO[bytes]) -> None:
        path.parent.mkdir(parents=True, exist_ok=True)
        file.seek(0)
        with NamedTemporaryFile(dir=self.root_directory, delete=False) as temporary_file:
            shutil.copyfileobj(file, temporary_file)
        Path(temporary_file.name).replace(path)


async def _read_chunks(file: AsyncFile[bytes]) -> AsyncIterator[bytes]:
    async with file:
        while chunk := await file.read(CHUNK_SIZE_BYTES):
            yield chunk
