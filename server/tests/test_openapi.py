import asyncio
import json
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from paperbark.api import build_openapi_document
from tests.support.routes import build_request_body, create_path_values

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"
DOCUMENT = json.loads(OPENAPI_PATH.read_text("utf-8"))
EXAMPLES_PER_OPERATION = 10
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def list_json_body_fields():
    """The method, path and field name of every field of every JSON request body."""
    for path, operations in DOCUMENT["paths"].items():
        for method, operation in operations.items():
            if body := operation.get("requestBody", {}).get("content", {}).get("application/json"):
                schema_name = body["schema"]["$ref"].rpartition("/")[2]
                for field in DOCUMENT["components"]["schemas"][schema_name]["properties"]:
                    yield method, path, field


def test_committed_document_is_current():
    assert build_openapi_document() == DOCUMENT, "Run `npm run generate:api`"


@pytest.mark.parametrize("text", ["a\x00b@example.com", "a\ud83db@example.com"], ids=ascii)
async def test_nul_or_lone_surrogate_in_any_field_is_not_a_server_error(firm, client, text):
    path_values = await create_path_values(firm, client)
    headers = {"Content-Type": "application/json"}
    statuses = set()

    for method, path, field in list_json_body_fields():
        caller = firm.api if path.startswith("/accountant/") else client.api
        content = json.dumps(build_request_body() | {field: text})
        url = path.format(**path_values)
        statuses.add((await caller.request(method, url, headers, content=content)).status_code)

    # 401: a wrong sign-in code.
    assert statuses == {200, 201, 204, 401, 422}


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_requests_get_documented_responses(firm, client, operation):
    caller = firm.api if operation.path.startswith("/accountant/") else client.api
    path_values = await create_path_values(firm, client)
    # Real ids take the generated queries and bodies past the access checks.
    path_parameters = {name: value for name, value in path_values.items() if name in operation.path}
    has_input = bool(operation.query or operation.body)
    modes = schemathesis.GenerationMode if has_input else [schemathesis.GenerationMode.POSITIVE]
    cases = [operation.as_strategy(mode, path_parameters=path_parameters) for mode in modes]

    @seed(1)
    @settings(
        max_examples=EXAMPLES_PER_OPERATION if has_input else 1,
        deadline=None,
        database=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(strategies.one_of(cases))
    def check_response(case):
        case.call_and_validate(
            base_url=str(caller.http_client.base_url),
            headers={"Authorization": f"Bearer {caller.token}"},
            checks=[not_a_server_error, response_schema_conformance],
        )

    # Hypothesis blocks, and the server runs on this event loop.
    await asyncio.to_thread(check_response)
