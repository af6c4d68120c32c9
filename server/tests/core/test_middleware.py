import pytest

from paperbark.core import middleware
from tests.support.api import get_error
from tests.support.server import send_request_head


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown"])
async def test_response_has_the_security_headers(api, path):
    headers = (await api.get(path)).headers

    assert headers["Strict-Transport-Security"].startswith("max-age=")
    assert (headers["X-Content-Type-Options"], headers["Cache-Control"]) == ("nosniff", "no-store")


async def test_production_application_allows_no_browser_origin(api):
    response = await api.request("GET", "/health", {"Origin": "http://localhost:8082"})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_oversized_json_body_returns_413(api):
    response = await api.post("/auth/code", {"email": "a" * 3_000_000})

    assert get_error(response) == (413, "request_too_large")


async def test_stalled_body_returns_408(api, monkeypatch):
    monkeypatch.setattr(middleware, "BODY_IDLE_TIMEOUT_SECONDS", 0.01)

    assert await send_request_head(api, "/auth/code", "application/json", 100) == 408
