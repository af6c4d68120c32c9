import asyncio
from uuid import uuid4

import pytest

from paperbark.core.errors import RateLimitedError
from paperbark.core.rate_limits import CallerRateLimiter
from tests.support.api import create_email_address, get_error
from tests.support.ports import find_unused_port


async def request_code(api, ip_address="203.0.113.1"):
    """uvicorn trusts X-Forwarded-For from loopback, as it would from a proxy."""
    headers = {"X-Forwarded-For": ip_address}
    return await api.request("POST", "/auth/code", headers, json={"email": create_email_address()})


def test_caller_limit_restarts_in_the_next_minute():
    limiter = CallerRateLimiter(1, clock=iter([0, 0, 60, 75]).__next__)
    caller_id = uuid4()
    limiter.record_call(caller_id)
    limiter.record_call(caller_id)

    with pytest.raises(RateLimitedError, match="retry after 45 seconds"):
        limiter.record_call(caller_id)


async def test_sign_in_above_the_ip_limit_returns_429_with_a_wait_time(start_api):
    api = await start_api(sign_in_requests_per_ip_per_hour=1)
    await request_code(api)

    response = await request_code(api)

    assert get_error(response) == (429, "rate_limited")
    assert 3500 < int(response.headers["Retry-After"]) <= 3600


async def test_ip_limit_counts_each_forwarded_address_separately(start_api):
    api = await start_api(sign_in_requests_per_ip_per_hour=1)
    await request_code(api, "203.0.113.1")

    assert (await request_code(api, "203.0.113.2")).status_code == 204


async def test_ip_limit_still_applies_while_redis_is_down(start_api):
    services = {"rate_limit_storage_url": f"redis://127.0.0.1:{find_unused_port()}"}
    api = await start_api(services, sign_in_requests_per_ip_per_hour=1)

    assert [(await request_code(api)).status_code for _ in range(2)] == [204, 429]


async def test_user_limit_affects_only_that_user(start_api, client, other_client):
    api = await start_api(requests_per_user_per_minute=1)
    callers = [account.api.with_server(api) for account in (client, client, other_client)]

    assert [(await caller.get("/me")).status_code for caller in callers] == [200, 429, 200]


async def test_firm_above_its_limit_gets_429(start_api, firm):
    caller = firm.api.with_server(await start_api(requests_per_firm_per_minute=1))

    assert [(await caller.get("/accountant/clients")).status_code for _ in range(2)] == [200, 429]


async def test_default_limits_admit_a_batch_of_50_documents(client):
    await asyncio.gather(*(client.upload_document() for _ in range(50)))

    assert (await client.workspace.get_json("/documents/summary"))["count"] == 50
