import pytest


async def test_memberships_are_listed_oldest_first(accounts, client):
    await accounts.create_client(await accounts.create_firm("Ridgeline Tax"), client.email)

    firms = await client.api.list_values("/memberships", "firm")

    assert [firm["name"] for firm in firms] == ["Harbour Accounting", "Ridgeline Tax"]


@pytest.mark.parametrize("path", ["/documents", "/messages", "/requests"])
async def test_lists_are_scoped_to_both_the_client_and_the_firm(
    accounts, client, other_client, path
):
    same_user_at_other_firm = await accounts.create_client(
        await accounts.create_firm(), client.email
    )

    await client.upload_document()
    await client.create_request()
    await client.workspace.send_message()

    assert len(await client.workspace.list_items(path)) == 1
    assert await other_client.workspace.list_items(path) == []
    assert await same_user_at_other_firm.workspace.list_items(path) == []
    assert await same_user_at_other_firm.accountant.list_items(path) == []


async def test_removed_membership_is_not_listed(client):
    await client.accountant.delete("/membership")

    assert await client.api.list_items("/memberships") == []


async def test_documents_stay_with_the_firm_after_removal(client):
    document = await client.upload_document()

    await client.accountant.delete("/membership")

    assert await client.accountant.list_values("/documents", "id") == [document["id"]]


async def test_removal_revokes_a_pending_invitation(firm, client):
    await firm.invite_client(client.email)

    await client.accountant.delete("/membership")

    assert await client.api.list_values("/invitations", "status") == ["revoked"]


async def test_returning_client_gets_their_documents_back(accounts, firm, client):
    document = await client.upload_document()
    await client.accountant.delete("/membership")

    await accounts.create_client(firm, client.email)

    assert await client.workspace.list_values("/documents", "id") == [document["id"]]


async def test_firm_reads_the_full_tax_ref_of_an_active_client(client):
    await client.api.patch("/me", {"taxRef": "123 456 782"})

    assert (await client.accountant.get_json(""))["profile"]["taxRef"] == "123456782"


async def test_firm_loses_the_profile_after_removal(client):
    await client.accountant.delete("/membership")

    record = await client.accountant.get_json("")

    assert (record["email"], record["profile"]) == (None, None)


async def test_client_list_pages_newest_first(firm, client, other_client):
    pages = await firm.api.list_pages("/accountant/clients", "userId", limit=1)

    assert pages == [[other_client.id], [client.id]]


async def test_retention_hold_response_has_the_hold_and_no_profile(client):
    response = await client.accountant.put("/retention-hold", {"retentionHoldUntil": "2040-06-30"})

    assert response.json()["retentionHoldUntil"] == "2040-06-30"
    assert "profile" not in response.json()
