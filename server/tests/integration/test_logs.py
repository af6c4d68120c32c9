import re

from tests.integration.support.polling import wait_until
from tests.support.api import create_email_address


async def wait_for_request_record(process, response):
    """The record is written after the response is sent."""
    request_id = response.headers["X-Request-Id"]

    async def list_request_records():
        records = process.read_log_records()
        return [item for item in records if item["request_id"] == request_id and "status" in item]

    [record] = await wait_until(list_request_records)
    return record


async def test_request_is_logged_under_its_id_with_route_and_status(api_processes, client):
    response = await client.workspace.get("/documents")

    record = await wait_for_request_record(api_processes[0], response)
    assert (record["route"], record["status"]) == ("/firms/{firmId}/documents", 200)


async def test_log_omits_credentials_and_addresses(
    api_processes, api, accounts, firm, connect_socket
):
    email = create_email_address()

    await firm.invite_client(email)
    code = await accounts.request_code(email)
    token = (await api.post_json("/auth/verify", {"email": email, "code": code}))["token"]
    await connect_socket(api.with_token(token))
    response = await api.request("GET", "/me", headers={"X-Forwarded-For": "192.0.2.200"})

    await wait_for_request_record(api_processes[0], response)
    log = api_processes[0].read_log()
    assert [text for text in (email, token, firm.api.token, "192.0.2.200") if text in log] == []
    # Six digits also occur by chance in request ids and after a timestamp's decimal point.
    assert not re.search(rf"(?<![\w.]){code}\b", log)


async def test_log_omits_document_message_and_profile_text(api_processes, client, socket):
    marker = "private-marker"

    await client.upload_document(supplier=marker, note=marker, fileName=marker, ocrText=marker)
    await socket.send_message(client.firm_id, marker)
    await client.api.patch("/me", {"address": marker, "fullName": marker})
    await client.api.patch("/me", {"taxRef": marker})
    response = await client.workspace.get("/documents", search=marker)

    await wait_for_request_record(api_processes[0], response)
    assert marker not in api_processes[0].read_log()
