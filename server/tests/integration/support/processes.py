"""Operating system processes whose output goes to a log file."""

import asyncio
import json
import subprocess
from collections.abc import Mapping, Sequence
from pathlib import Path

import httpx

from tests.integration.support.polling import TIMEOUT_SECONDS, wait_until


class Process:
    def __init__(
        self, command: Sequence[str], environment: Mapping[str, str], log_path: Path
    ) -> None:
        self._command = command
        self._environment = environment
        self._log_path = log_path
        self.start()

    def start(self) -> None:
        with self._log_path.open("a") as log_file:
            self.popen = subprocess.Popen(
                self._command,
                env=self._environment,
                cwd=self._log_path.parent,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def stop(self) -> None:
        self.popen.terminate()
        try:
            self.popen.wait(TIMEOUT_SECONDS)
        finally:
            self.popen.kill()

    async def wait_for_exit(self) -> int:
        return await asyncio.to_thread(self.popen.wait, TIMEOUT_SECONDS)

    def read_log(self) -> str:
        return self._log_path.read_text()

    def read_log_records(self) -> list[dict[str, object]]:
        return [json.loads(line) for line in self.read_log().splitlines()]


class ApiProcess(Process):
    def __init__(
        self, command: Sequence[str], environment: Mapping[str, str], log_path: Path, port: int
    ) -> None:
        super().__init__([*command, "--port", str(port)], environment, log_path)
        self.url = f"http://127.0.0.1:{port}"

    async def is_ready(self) -> bool:
        if self.popen.poll() is not None:
            raise RuntimeError(f"The API process exited:\n{self.read_log()}")
        try:
            async with httpx.AsyncClient(trust_env=False) as client:
                return (await client.get(f"{self.url}/ready")).is_success
        except httpx.TransportError:
            return False


async def wait_until_ready(*processes: ApiProcess) -> None:
    for process in processes:
        await wait_until(process.is_ready)
