import asyncio

import pytest
from sqlalchemy import select

from paperbark.auth.codes import delete_expired_codes
from paperbark.auth.models import SignInCode
from tests.support.api import create_email_address, get_error, get_invalid_fields
from tests.support.database import backdate_column
from tests.support.server import raise_unavailable

WRONG_CODE = "wrong"


@pytest.fixture
def email(database):
    return create_email_address()


async def verify_code(api, email, code):
    return await api.post("/auth/verify", {"email": email, "code": code})


async def test_emailed_code_returns_a_working_token(api, accounts, email):
    code = await accounts.request_code(email)

    token = (await verify_code(api, email, code)).json()["token"]

    assert (await api.with_token(token).get_json("/me"))["email"] == email


async def test_address_is_trimmed_and_lower_cased(api, accounts, email):
    code = await accounts.request_code(email)

    response = await verify_code(api, f" {email.upper()} ", code)

    assert response.json()["user"]["email"] == email


async def test_code_is_accepted_with_spaces(api, accounts, email):
    code = await accounts.request_code(email)

    response = await verify_code(api, email, f" {code[:3]} {code[3:]}\n")

    assert response.status_code == 200


async def test_malformed_address_returns_422(api):
    response = await api.post("/auth/code", {"email": "sam at example"})

    assert get_invalid_fields(response) == ["email"]


async def test_wrong_code_returns_401(api, accounts, email):
    await accounts.request_code(email)

    assert get_error(await verify_code(api, email, WRONG_CODE)) == (401, "invalid_code")


async def test_code_of_another_address_returns_401(api, accounts, email):
    await accounts.request_code(email)
    code = await accounts.request_code(create_email_address())

    assert get_error(await verify_code(api, email, code)) == (401, "invalid_code")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
async def test_code_expires_after_ten_minutes(
    api, accounts, database, email, age_minutes, expected_status
):
    code = await accounts.request_code(email)
    await backdate_column(database, SignInCode.expires_at, minutes=age_minutes)

    assert (await verify_code(api, email, code)).status_code == expected_status


async def test_new_code_replaces_the_old_code(api, accounts, email, monkeypatch):
    random_numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_numbers))
    old_code = await accounts.request_code(email)
    await accounts.request_code(email)

    assert get_error(await verify_code(api, email, old_code)) == (401, "invalid_code")


async def test_concurrent_uses_of_one_code_sign_in_once(api, accounts, email):
    code = await accounts.request_code(email)

    responses = await asyncio.gather(*(verify_code(api, email, code) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [200] + [401] * 7


async def test_concurrent_guesses_get_five_attempts(api, accounts, email):
    await accounts.request_code(email)

    responses = await asyncio.gather(*(verify_code(api, email, WRONG_CODE) for _ in range(12)))

    assert sorted(response.status_code for response in responses) == [401] * 5 + [429] * 7


@pytest.fixture
async def exhausted_code(api, accounts, email):
    code = await accounts.request_code(email)
    await asyncio.gather(*(verify_code(api, email, WRONG_CODE) for _ in range(5)))
    return code


async def test_correct_code_returns_429_after_five_wrong_attempts(api, email, exhausted_code):
    response = await verify_code(api, email, exhausted_code)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 600


@pytest.mark.usefixtures("exhausted_code")
async def test_new_code_has_its_own_attempts(api, accounts, email):
    new_code = await accounts.request_code(email)

    assert (await verify_code(api, email, new_code)).status_code == 200


async def test_address_gets_five_codes_per_hour(api, email, email_sender):
    responses = await asyncio.gather(*(api.post("/auth/code", {"email": email}) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 3
    assert len(email_sender.list_emails(email)) == 5


async def test_address_limit_resets_after_an_hour(api, accounts, database, email):
    await asyncio.gather(*(accounts.request_code(email) for _ in range(5)))
    await backdate_column(database, SignInCode.window_ends_at, hours=1)

    assert (await api.post("/auth/code", {"email": email})).status_code == 204


async def test_email_outage_does_not_count_toward_the_address_limit(
    api, email, email_sender, monkeypatch
):
    monkeypatch.setattr(email_sender, "send_email", raise_unavailable)

    errors = [get_error(await api.post("/auth/code", {"email": email})) for _ in range(7)]

    assert errors == [(503, "service_unavailable")] * 7


async def test_table_holds_neither_address_nor_code(accounts, database, email):
    code = await accounts.request_code(email)

    stored_code = (await database.execute(select(SignInCode))).one()

    assert email.encode() not in stored_code.email_hash
    assert code.encode() not in stored_code.code_hash


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(59, 0), (61, 1)])
async def test_cleanup_keeps_a_code_until_its_rate_limit_window_ends(
    accounts, database, email, age_minutes, expected_count
):
    await accounts.request_code(email)
    await backdate_column(database, SignInCode.expires_at, minutes=age_minutes)
    await backdate_column(database, SignInCode.window_ends_at, minutes=age_minutes)

    assert await delete_expired_codes(database) == expected_count
