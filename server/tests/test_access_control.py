"""Calls every route in the route table with every credential that must not reach it.

A new route is covered automatically. It counts as private unless PUBLIC_ROUTES names it.
"""

import pytest

from tests.support.api import get_error
from tests.support.files import JPEG
from tests.support.routes import ROUTES, Route, build_request_body, create_path_values

PUBLIC_ROUTES = {
    Route("POST", "/auth/code"),
    Route("POST", "/auth/verify"),
    Route("GET", "/invite/{invitationId}"),
    Route("GET", "/health"),
    Route("HEAD", "/health"),
    Route("GET", "/ready"),
}
PRIVATE_ROUTES = [route for route in ROUTES if route not in PUBLIC_ROUTES]
ACCOUNTANT_ROUTES = [route for route in PRIVATE_ROUTES if route.path.startswith("/accountant/")]
CLIENT_ROUTES = [route for route in PRIVATE_ROUTES if route not in ACCOUNTANT_ROUTES]
WORKSPACE_ROUTES = [route for route in CLIENT_ROUTES if "{firmId}" in route.path]

UNAUTHENTICATED = (401, "unauthenticated")
MEMBERSHIP_REQUIRED = (403, "membership_required")
NOT_FOUND = (404, "not_found")


def select_routes_with_ids(routes, ignored_parameter=""):
    return [route for route in routes if "{" in route.path.replace(ignored_parameter, "")]


@pytest.fixture
async def path_values(firm, client):
    return await create_path_values(firm, client)


@pytest.fixture
def call_route(path_values):
    def _call_route(caller, route):
        path = route.path.format(**path_values)
        if route.path.endswith("/files"):
            return caller.request(route.method, path, data={"pageIndex": 0}, files={"file": JPEG})
        return caller.request(route.method, path, json=build_request_body())

    return _call_route


@pytest.fixture
def assert_refused(call_route):
    async def assert_all_refused(caller, routes, expected_error):
        errors = {str(route): get_error(await call_route(caller, route)) for route in routes}
        assert errors
        assert errors == dict.fromkeys(errors, expected_error)

    return assert_all_refused


async def test_owners_reach_every_route_that_names_their_resources(firm, client, call_route):
    routes = select_routes_with_ids(PRIVATE_ROUTES)
    # DELETE routes go last, because one of them ends the membership.
    routes.sort(key=lambda route: route.method == "DELETE")

    responses = [
        await call_route(firm.api if route in ACCOUNTANT_ROUTES else client.api, route)
        for route in routes
    ]

    # 409: the invitation is already accepted when it is declined and revoked.
    assert {response.status_code for response in responses} == {200, 201, 204, 409}


@pytest.mark.parametrize("token", [None, "invalid"])
async def test_missing_or_invalid_token_is_refused(api, assert_refused, token):
    await assert_refused(api.with_token(token), PRIVATE_ROUTES, UNAUTHENTICATED)


async def test_revoked_session_is_refused(client, assert_refused):
    await client.api.delete("/auth/session")

    await assert_refused(client.api, CLIENT_ROUTES, UNAUTHENTICATED)


async def test_deleted_account_is_refused(client, assert_refused):
    await client.api.delete("/me")

    await assert_refused(client.api, CLIENT_ROUTES, (401, "account_deleted"))


async def test_api_key_is_refused_by_the_client_api(firm, assert_refused):
    await assert_refused(firm.api, CLIENT_ROUTES, UNAUTHENTICATED)


async def test_session_token_is_refused_by_the_accountant_api(client, assert_refused):
    await assert_refused(client.api, ACCOUNTANT_ROUTES, UNAUTHENTICATED)


async def test_invited_member_of_another_firm_is_refused(accounts, firm, assert_refused):
    non_member = await accounts.create_client(await accounts.create_firm())
    await firm.invite_client(non_member.email)

    await assert_refused(non_member.api, WORKSPACE_ROUTES, MEMBERSHIP_REQUIRED)


async def test_removed_member_is_refused(client, assert_refused):
    await client.accountant.delete("/membership")

    await assert_refused(client.api, WORKSPACE_ROUTES, MEMBERSHIP_REQUIRED)


async def test_another_client_of_the_firm_gets_404(other_client, assert_refused):
    routes = select_routes_with_ids(CLIENT_ROUTES, ignored_parameter="{firmId}")

    await assert_refused(other_client.api, routes, NOT_FOUND)


async def test_another_firms_key_gets_404(accounts, assert_refused):
    other_firm = await accounts.create_firm()

    await assert_refused(other_firm.api, select_routes_with_ids(ACCOUNTANT_ROUTES), NOT_FOUND)


async def test_clients_second_firm_gets_404_of_the_first(accounts, client, assert_refused):
    second_firm = await accounts.create_firm()
    await accounts.create_client(second_firm, client.email)
    routes = select_routes_with_ids(ACCOUNTANT_ROUTES, ignored_parameter="{userId}")

    await assert_refused(second_firm.api, routes, NOT_FOUND)
