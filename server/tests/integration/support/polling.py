import asyncio
import time
from collections.abc import Awaitable, Callable
from typing import TypeVar

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1

ResultT = TypeVar("ResultT")


async def wait_until(condition: Callable[[], Awaitable[ResultT]]) -> ResultT:
    """Return the first truthy result of condition."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := await condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition.__qualname__} was false for {TIMEOUT_SECONDS} s")
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    return result
