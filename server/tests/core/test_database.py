from contextlib import AsyncExitStack

import anyio
import asyncpg
import pytest
from sqlalchemy import event, select

from paperbark.core.database import MAX_CONCURRENT_BULK_OPERATIONS
from paperbark.core.errors import ServiceUnavailableError
from paperbark.firms.models import Firm
from tests.support.api import get_error
from tests.support.ports import find_unused_port


async def test_transaction_rolls_back_on_an_exception(database):
    async def insert_firm_and_fail():
        async with database.begin() as session:
            session.add(Firm(name="Ridgeline Tax"))
            await session.flush()
            raise LookupError

    with pytest.raises(LookupError):
        await insert_firm_and_fail()

    assert (await database.execute(select(Firm))).all() == []


async def test_connection_is_released_in_a_scope_cancelled_after_the_statement(database):
    with anyio.CancelScope() as scope:
        engine = database.engine.sync_engine
        event.listen(engine, "after_cursor_execute", lambda *_: scope.cancel(), once=True)
        await database.check_availability()

    assert database.engine.pool.checkedout() == 0


async def test_unreachable_database_returns_503(start_api, user):
    api = await start_api(database_url=f"postgresql://127.0.0.1:{find_unused_port()}/paperbark")

    assert get_error(await user.api.with_server(api).get("/me")) == (503, "service_unavailable")


async def test_server_recovers_after_its_connections_are_dropped(database_url, user):
    connection = await asyncpg.connect(database_url)
    await connection.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()"
    )
    await connection.close()

    statuses = [(await user.api.get("/me")).status_code for _ in range(2)]

    assert statuses in ([503, 200], [200, 200])


async def test_bulk_operation_times_out_while_the_limit_is_reached(database, monkeypatch):
    monkeypatch.setattr("paperbark.core.database.POOL_TIMEOUT_SECONDS", 0.01)

    async with AsyncExitStack() as stack:
        for _ in range(MAX_CONCURRENT_BULK_OPERATIONS):
            await stack.enter_async_context(database.limit_bulk_operations())

        with pytest.raises(ServiceUnavailableError):
            await stack.enter_async_context(database.limit_bulk_operations())
