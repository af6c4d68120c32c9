import jwt
import pytest
from pydantic import SecretStr

from paperbark.auth.models import UserSession
from paperbark.auth.service import delete_expired_sessions
from tests.support.api import get_error
from tests.support.database import backdate_column


async def test_second_sign_in_reaches_the_same_user(accounts, user):
    assert (await accounts.sign_in(user.email)).id == user.id


async def test_new_user_gets_the_requested_locale(accounts):
    user = await accounts.sign_in(locale="vi")

    assert (await user.api.get_json("/me"))["locale"] == "vi"


async def test_existing_user_keeps_their_locale(accounts, user):
    await accounts.sign_in(user.email, locale="vi")

    assert (await user.api.get_json("/me"))["locale"] == "en-AU"


async def test_sign_out_revokes_only_its_own_session(accounts, user):
    second_session = await accounts.sign_in(user.email)

    await user.api.delete("/auth/session")

    assert get_error(await user.api.get("/me")) == (401, "unauthenticated")
    assert (await second_session.api.get("/me")).status_code == 200


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (91, 401)])
async def test_session_lasts_90_days(user, database, age_days, expected_status):
    await backdate_column(database, UserSession.expires_at, days=age_days)

    assert (await user.api.get("/me")).status_code == expected_status


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32, "HS256"), "HS256"), (None, "none")]
)
async def test_token_without_the_server_signature_returns_401(user, key, algorithm):
    claims = jwt.decode(user.api.token, options={"verify_signature": False})
    caller = user.api.with_token(jwt.encode(claims, key, algorithm))

    assert get_error(await caller.get("/me")) == (401, "unauthenticated")


async def test_used_token_returns_401_under_another_secret_key(start_api, user):
    await user.api.get_json("/me")
    api = await start_api(secret_key=SecretStr("k" * 32))

    assert get_error(await user.api.with_server(api).get("/me")) == (401, "unauthenticated")


async def test_cleanup_deletes_only_expired_sessions(accounts, database):
    await accounts.sign_in()
    await backdate_column(database, UserSession.expires_at, days=91)
    active_user = await accounts.sign_in()

    deleted_count = await delete_expired_sessions(database)

    assert deleted_count == 1
    assert (await active_user.api.get("/me")).status_code == 200
