import asyncio

import pytest

from paperbark.health import router
from tests.support.server import raise_unavailable


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_needs_no_token(api, method):
    assert (await api.request(method, "/health")).status_code == 200


async def test_ready_succeeds_when_every_dependency_answers(api):
    assert await api.get_json("/ready") == {"status": "ok"}


async def test_ready_names_the_failed_dependency(app, api, monkeypatch):
    monkeypatch.setitem(app.state.context.readiness_checks, "storage", raise_unavailable)

    response = await api.get("/ready")

    assert response.status_code == 503
    assert response.json()["message"] == "Unavailable dependencies: storage"


async def test_ready_fails_when_a_dependency_hangs(app, api, monkeypatch):
    monkeypatch.setattr(router, "CHECK_TIMEOUT_SECONDS", 0.01)
    monkeypatch.setattr(app.state.context, "readiness_checks", {"redis": asyncio.Event().wait})

    assert (await api.get("/ready")).status_code == 503
