import pytest

from dev.seed import run
from dev.seed.accounts import CLIENT_EMAIL
from dev.seed.run import seed_empty_database
from paperbark.core.errors import ServiceUnavailableError
from tests.support.files import JPEG
from tests.support.server import raise_unavailable


async def open_demo_workspace(accounts):
    demo_user = await accounts.sign_in(CLIENT_EMAIL)
    membership, _ = await demo_user.api.list_items("/memberships")
    return demo_user.api.with_prefix(f"/firms/{membership['firmId']}")


async def test_every_seeded_document_has_a_thumbnail(app, accounts):
    await seed_empty_database(app.state.context)

    workspace = await open_demo_workspace(accounts)
    assert set(await workspace.list_values("/documents", "hasThumbnail")) == {True}


async def test_seed_creates_open_and_fulfilled_requests(app, accounts, monkeypatch):
    monkeypatch.setattr("dev.seed.documents.render_files", lambda _purchase: [JPEG])

    await seed_empty_database(app.state.context)

    workspace = await open_demo_workspace(accounts)
    assert set(await workspace.list_values("/requests", "status")) == {"open", "fulfilled"}


async def test_seed_skips_a_database_with_data(app, accounts):
    await accounts.create_firm()

    await seed_empty_database(app.state.context)

    assert await (await accounts.sign_in(CLIENT_EMAIL)).api.list_items("/memberships") == []


async def test_interrupted_seed_restarts(app, accounts, monkeypatch):
    monkeypatch.setattr("dev.seed.documents.render_files", lambda _purchase: [JPEG])
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(run, "seed_document", raise_unavailable)
        with pytest.raises(ServiceUnavailableError):
            await seed_empty_database(app.state.context)

    await seed_empty_database(app.state.context)

    demo_user = await accounts.sign_in(CLIENT_EMAIL)
    assert await demo_user.api.list_values("/memberships", "unreadMessageCount") == [2, 0]
