import pytest

from tests.support.api import get_error, get_invalid_fields


@pytest.fixture
async def request_id(client):
    return (await client.create_request(note="All pages", dueDate="2027-07-01"))["id"]


async def get_request(client, request_id):
    return await client.workspace.get_json(f"/requests/{request_id}")


async def set_status(client, request_id, status):
    response = await client.accountant.patch(f"/requests/{request_id}", {"status": status})
    response.raise_for_status()


async def test_client_lists_the_request_that_the_firm_created(client):
    request = await client.create_request(dueDate="2027-07-01")

    assert (request["status"], request["dueDate"]) == ("open", "2027-07-01")
    assert await client.workspace.list_items("/requests") == [request]


async def test_list_filters_by_status(client, request_id):
    await client.create_request()
    await set_status(client, request_id, "cancelled")

    assert await client.workspace.list_values("/requests", "id", status="cancelled") == [request_id]


async def test_blank_title_returns_422(client):
    assert get_invalid_fields(await client.accountant.post("/requests", {"title": " "})) == [
        "title"
    ]


async def test_removed_client_cannot_be_sent_a_request(client):
    await client.accountant.delete("/membership")

    response = await client.accountant.post("/requests", {"title": "Fuel"})

    assert get_error(response) == (403, "membership_required")


async def test_update_changes_only_the_given_fields(client, request_id):
    await client.upload_document(requestId=request_id)
    request = await get_request(client, request_id)

    response = await client.accountant.patch(f"/requests/{request_id}", {"dueDate": None})

    assert response.json() == request | {"dueDate": None}


async def test_last_page_fulfils_the_request(client, request_id):
    await client.upload_document(requestId=request_id)

    request = await get_request(client, request_id)

    assert (request["status"], request["documentCount"]) == ("fulfilled", 1)
    assert request["fulfilledAt"] is not None


async def test_incomplete_document_leaves_the_request_open(client, request_id):
    document = await client.create_document(requestId=request_id, pageCount=2)
    await client.upload_page(document, 0)

    request = await get_request(client, request_id)

    assert (request["status"], request["documentCount"]) == ("open", 0)


async def test_fulfilled_request_accepts_more_documents(client, request_id):
    await client.upload_document(requestId=request_id)

    await client.upload_document(requestId=request_id)

    assert (await get_request(client, request_id))["documentCount"] == 2


async def test_replayed_upload_does_not_fulfil_a_reopened_request(client, request_id):
    document = await client.upload_document(requestId=request_id)
    await set_status(client, request_id, "open")

    await client.upload_document(id=document["id"], requestId=request_id)

    request = await get_request(client, request_id)
    assert (request["status"], request["fulfilledAt"]) == ("open", None)


async def test_new_document_fulfils_a_reopened_request(client, request_id):
    await client.upload_document(requestId=request_id)
    await set_status(client, request_id, "open")

    await client.upload_document(requestId=request_id)

    assert (await get_request(client, request_id))["status"] == "fulfilled"


async def test_cancelled_request_receives_the_document_and_stays_cancelled(client, request_id):
    await set_status(client, request_id, "cancelled")

    await client.upload_document(requestId=request_id)

    request = await get_request(client, request_id)
    assert (request["status"], request["documentCount"]) == ("cancelled", 1)


async def test_document_for_another_clients_request_arrives_unlinked(
    client, other_client, request_id
):
    document = await other_client.upload_document(requestId=request_id)

    assert (document["uploadState"], document["requestId"]) == ("uploaded", None)
    assert (await get_request(client, request_id))["status"] == "open"
