from dev.seed.accounts import CLIENT_EMAIL
from dev.seed.run import seed_empty_database


async def test_seed_gives_the_demo_client_a_workspace_in_use(app, accounts):
    await seed_empty_database(app.state.context)

    demo_user = await accounts.sign_in(CLIENT_EMAIL)
    membership, _ = await demo_user.api.list_items("/memberships")
    workspace = demo_user.api.with_prefix(f"/firms/{membership['firmId']}")
    assert membership["unreadMessageCount"] == 2
    assert set(await workspace.list_values("/documents", "hasThumbnail")) == {True}
    assert set(await workspace.list_values("/requests", "status")) == {"open", "fulfilled"}


async def test_seed_leaves_a_database_with_data_alone(app, accounts):
    await accounts.create_firm()

    await seed_empty_database(app.state.context)

    assert await (await accounts.sign_in(CLIENT_EMAIL)).api.list_items("/memberships") == []
