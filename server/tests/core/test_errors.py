import pytest

from paperbark.users import service as users_service
from tests.support.api import build_document_body, get_error

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_route_has_the_standard_error_body(api):
    assert (await api.get("/unknown")).json() == {"code": "not_found", "message": "Not Found"}


async def test_unsupported_method_returns_405(api):
    assert get_error(await api.delete("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (b'{"email":', (422, "validation_failed")),
        (b"[]", (422, "validation_failed")),
        (b'{"email": "\xff"}', (400, "bad_request")),
        pytest.param(b"[" * 100_000, (400, "bad_request"), id="deep-nesting"),
    ],
)
async def test_malformed_json_is_a_client_error(api, content, expected_error):
    response = await api.request("POST", "/auth/code", JSON_HEADERS, content=content)

    assert get_error(response) == expected_error


@pytest.mark.parametrize("field", ["id", "category", "docDate", "total", "currency", "pageCount"])
async def test_validation_error_does_not_echo_the_input(client, field):
    response = await client.workspace.post("/documents", {field: "§"})

    assert response.status_code == 422
    assert "§" not in response.text


@pytest.mark.parametrize(
    ("field", "text", "expected_format"),
    [("docDate", "1/2/2027", "YYYY-MM-DD"), ("total", "$1,264.90", '"148.50"')],
)
async def test_parsing_error_names_the_expected_format(client, field, text, expected_format):
    response = await client.workspace.post("/documents", build_document_body(**{field: text}))

    [field_error] = response.json()["fieldErrors"]
    assert expected_format in field_error["message"]


async def test_field_error_has_the_field_a_code_and_a_message(user):
    response = await user.api.patch("/me", {"taxRef": "999999999"})

    assert response.json()["fieldErrors"] == [
        {
            "field": "taxRef",
            "code": "invalid_tax_ref",
            "message": "taxRef must be 8 or 9 digits with a valid checksum",
        }
    ]


async def test_unhandled_exception_returns_500_without_details(user, monkeypatch):
    monkeypatch.setattr(users_service, "get_user", None)

    response = await user.api.get("/me")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "Internal server error"}
