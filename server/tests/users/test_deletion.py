import asyncio
from datetime import timedelta

from paperbark.auth import service as auth_service
from tests.support.api import get_error
from tests.support.database import dump_tables
from tests.support.files import JPEG, OTHER_JPEG

PROFILE = {
    "fullName": "Samantha Quill",
    "phone": "+61491570156",
    "address": "14 Kurrajong Street",
    "taxRef": "123456782",
    "businessNumber": "51824753556",
}
FERNET_TOKEN_PREFIX = "gAAAAA"


async def test_deletion_leaves_the_profile_and_address_in_no_table(accounts, client, database):
    (await client.api.patch("/me", PROFILE)).raise_for_status()
    await (await accounts.create_firm()).invite_client(client.email)
    await accounts.request_code(client.email)

    await client.api.delete("/me")

    table_text = await dump_tables(database)
    erased_values = [client.email, *PROFILE.values(), FERNET_TOKEN_PREFIX]
    assert [value for value in erased_values if value in table_text] == []


async def test_firm_still_downloads_both_documents(client):
    documents = [await client.upload_document(content) for content in (JPEG, OTHER_JPEG)]

    await client.api.delete("/me")

    paths = [f"/documents/{document['id']}/files/0" for document in documents]
    assert [(await client.accountant.get(path)).content for path in paths] == [JPEG, OTHER_JPEG]


async def test_firm_still_reads_the_messages(client):
    await client.workspace.send_message("Closing my account")

    await client.api.delete("/me")

    assert await client.accountant.list_values("/messages", "body") == ["Closing my account"]


async def test_firm_identifies_the_client_only_by_its_own_display_name(client):
    await client.api.delete("/me")

    record = await client.accountant.get_json("")

    assert (record["clientDisplayName"], record["status"]) == ("Sam Taylor", "removed")
    assert (record["email"], record["profile"]) == (None, None)


async def test_second_session_gets_account_deleted(accounts, user):
    second_session = await accounts.sign_in(user.email)

    await user.api.delete("/me")

    assert get_error(await second_session.api.get("/me")) == (401, "account_deleted")


async def test_expired_token_gets_account_deleted(accounts, user, monkeypatch):
    monkeypatch.setattr(auth_service, "SESSION_LIFETIME", timedelta(days=-1))
    expired_session = await accounts.sign_in(user.email)

    await user.api.delete("/me")

    assert get_error(await expired_session.api.get("/me")) == (401, "account_deleted")


async def test_code_requested_before_deletion_is_revoked(api, accounts, user):
    code = await accounts.request_code(user.email)

    await user.api.delete("/me")

    response = await api.post("/auth/verify", {"email": user.email, "code": code})
    assert get_error(response) == (401, "invalid_code")


async def test_later_sign_in_creates_an_empty_account(accounts, client):
    await (await accounts.create_firm()).invite_client(client.email)
    await client.api.delete("/me")

    new_user = await accounts.sign_in(client.email)

    assert new_user.id != client.id
    assert await new_user.api.list_items("/memberships") == []
    assert await new_user.api.list_items("/invitations") == []


async def test_accepts_during_deletion_leave_no_active_membership(accounts, user):
    firms = [await accounts.create_firm() for _ in range(6)]
    invitations = [await firm.invite_client(user.email) for firm in firms]
    accepts = [user.api.post(f"/invitations/{item['id']}/accept") for item in invitations]

    await asyncio.gather(*accepts[:3], user.api.delete("/me"), *accepts[3:])

    statuses = [await firm.api.list_values("/accountant/clients", "status") for firm in firms]
    assert ["active"] not in statuses
