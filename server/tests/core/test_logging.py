import json
import logging

import pytest

from paperbark.core.logging import LogFormatter
from paperbark.users import service as users_service


@pytest.fixture(autouse=True)
def capture_json_logs(caplog):
    caplog.set_level(logging.INFO, "paperbark")
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(LogFormatter())
    yield
    caplog.handler.setFormatter(original_formatter)


async def test_request_is_logged_with_its_id_and_route_template(client, caplog):
    response = await client.workspace.get("/documents")

    entry = json.loads(caplog.text.splitlines()[-1])

    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert (entry["route"], entry["status"]) == ("/firms/{firmId}/documents", 200)


async def test_logs_have_no_token_address_or_document_text(accounts, firm, caplog):
    client = await accounts.create_client(firm)
    await client.api.patch("/me", {"taxRef": "123456782"})
    await client.upload_document(supplier="Confidential", ocrText="Confidential")
    await client.workspace.get("/documents", search="Confidential")

    private_values = [client.api.token, client.email, "123456782", "Confidential", "127.0.0.1"]

    assert "Request completed" in caplog.text
    assert [value for value in private_values if value in caplog.text] == []


async def test_exception_is_logged_with_its_frames_and_without_its_message(
    user, caplog, monkeypatch
):
    async def raise_value_error(*_arguments):
        raise ValueError(user.email)

    monkeypatch.setattr(users_service, "get_user", raise_value_error)

    await user.api.get("/me")

    assert "raise_value_error" in caplog.text
    assert user.email not in caplog.text
