import time
from collections import Counter
from collections.abc import Callable
from uuid import UUID

from fastapi import Request
from slowapi import Limiter
from slowapi.errors import RateLimitExceeded
from slowapi.util import get_remote_address

from paperbark.core.errors import RateLimitedError

WINDOW_SECONDS = 60


class CallerRateLimiter:
    """Limits the calls per minute that one authenticated caller makes to this process.

    It protects the process from overload, so it needs no shared state and adds no Redis round
    trip to a request.
    """

    def __init__(self, calls_per_minute: int, clock: Callable[[], float] = time.monotonic) -> None:
        self._calls_per_minute = calls_per_minute
        self._clock = clock
        self._window_end = clock()
        self._call_counts: Counter[UUID] = Counter()

    def record_call(self, caller_id: UUID) -> None:
        now = self._clock()
        if now >= self._window_end:
            self._window_end = now + WINDOW_SECONDS
            self._call_counts.clear()
        self._call_counts[caller_id] += 1
        if self._call_counts[caller_id] > self._calls_per_minute:
            raise RateLimitedError(self._window_end - now)


def create_ip_rate_limit(storage_url: str, requests_per_hour: int) -> Callable[[Request], None]:
    """Return a blocking function that limits each IP address per path, across all processes."""
    limiter = Limiter(
        key_func=get_remote_address, storage_uri=storage_url, in_memory_fallback_enabled=True
    )

    @limiter.limit(f"{requests_per_hour}/hour")
    def record_request(request: Request) -> None:
        """The decorator counts the request."""

    def enforce_ip_rate_limit(request: Request) -> None:
        try:
            record_request(request)
        except RateLimitExceeded as error:
            limit, identifiers = request.state.view_rate_limit
            reset_time = limiter.limiter.get_window_stats(limit, *identifiers).reset_time
            raise RateLimitedError(reset_time - time.time()) from error

    return enforce_ip_rate_limit
