import asyncio
import logging
from typing import Literal

from fastapi import APIRouter

from paperbark.core.context import Context, ReadinessCheck
from paperbark.core.errors import ServiceUnavailableError
from paperbark.core.schemas import ApiModel

logger = logging.getLogger(__name__)

CHECK_TIMEOUT_SECONDS = 3

router = APIRouter(tags=["Health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


# The app's reachability check uses HEAD.
@router.head("/health", include_in_schema=False)
@router.get("/health")
async def check_health() -> HealthResponse:
    """The process is running. No dependency is checked."""
    return HealthResponse()


@router.get("/ready")
async def check_readiness(context: Context) -> HealthResponse:
    """Every dependency answers. Otherwise 503, with the failed dependencies in `message`."""
    checks = context.readiness_checks
    results = await asyncio.gather(*(_run_check(name, check) for name, check in checks.items()))
    failed_names = [name for name, is_ready in zip(checks, results, strict=True) if not is_ready]
    if failed_names:
        raise ServiceUnavailableError(f"Unavailable dependencies: {', '.join(failed_names)}")
    return HealthResponse()


async def _run_check(name: str, check: ReadinessCheck) -> bool:
    try:
        async with asyncio.timeout(CHECK_TIMEOUT_SECONDS):
            await check()
    except Exception:
        logger.warning("Readiness check failed", extra={"dependency": name}, exc_info=True)
        return False
    return True
