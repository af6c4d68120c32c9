"""One-time sign-in codes. The table holds keyed hashes of the address and of the code."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import case, delete, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from paperbark.auth.models import SignInCode
from paperbark.core.context import AppContext
from paperbark.core.database import Database
from paperbark.core.dates import get_current_time
from paperbark.core.errors import InvalidCodeError, RateLimitedError, ServiceUnavailableError
from paperbark.core.locale import Locale
from paperbark.core.settings import Settings
from paperbark.notifications.emails import build_sign_in_email

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
MAX_CODES_PER_WINDOW = 5
CODE_REQUEST_WINDOW = timedelta(hours=1)


def hash_email(settings: Settings, email: str) -> bytes:
    return _compute_keyed_hash(settings, f"email:{email}")


async def send_sign_in_code(context: AppContext, email: str, locale: Locale) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    await _replace_code(context, email, code)
    try:
        await context.email_sender.send_email(
            build_sign_in_email(email, locale, code, CODE_LIFETIME_MINUTES)
        )
    except ServiceUnavailableError:
        await _revoke_unsent_code(context, email, code)
        raise


async def consume_sign_in_code(context: AppContext, email: str, code: str) -> None:
    now = get_current_time()
    async with context.database.begin() as session:
        stored_code = await session.get(
            SignInCode, hash_email(context.settings, email), with_for_update=True
        )
        if stored_code is not None and stored_code.expires_at > now:
            if stored_code.attempt_count >= MAX_ATTEMPTS_PER_CODE:
                raise RateLimitedError((stored_code.expires_at - now).total_seconds())
            code_hash = _hash_code(context.settings, email, code)
            if hmac.compare_digest(stored_code.code_hash, code_hash):
                await session.delete(stored_code)
                return
            stored_code.attempt_count += 1
    # Raised outside the transaction, so that the failed attempt is committed.
    raise InvalidCodeError("code is incorrect or has expired")


async def delete_expired_codes(database: Database) -> int:
    is_expired = func.greatest(SignInCode.expires_at, SignInCode.window_ends_at) < func.now()
    return (await database.execute(delete(SignInCode).where(is_expired))).rowcount


async def _replace_code(context: AppContext, email: str, code: str) -> None:
    now = get_current_time()
    email_hash = hash_email(context.settings, email)
    new_code = {
        "code_hash": _hash_code(context.settings, email, code),
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    new_window_end = now + CODE_REQUEST_WINDOW
    has_window_ended = SignInCode.window_ends_at <= now
    upsert = (
        insert(SignInCode)
        .values(email_hash=email_hash, request_count=1, window_ends_at=new_window_end, **new_code)
        .on_conflict_do_update(
            index_elements=[SignInCode.email_hash],
            set_={
                **new_code,
                "request_count": case((has_window_ended, 1), else_=SignInCode.request_count + 1),
                "window_ends_at": case(
                    (has_window_ended, new_window_end), else_=SignInCode.window_ends_at
                ),
            },
            where=or_(has_window_ended, SignInCode.request_count < MAX_CODES_PER_WINDOW),
        )
        .returning(SignInCode.email_hash)
    )
    async with context.database.begin() as session:
        if await session.scalar(upsert) is None:
            result = await session.execute(
                select(SignInCode.window_ends_at).where(SignInCode.email_hash == email_hash)
            )
            raise RateLimitedError((result.scalar_one() - now).total_seconds())


async def _revoke_unsent_code(context: AppContext, email: str, code: str) -> None:
    """Decrement request_count, so that retries during an outage do not lock the address out."""
    await context.database.execute(
        update(SignInCode)
        .where(
            SignInCode.email_hash == hash_email(context.settings, email),
            SignInCode.code_hash == _hash_code(context.settings, email, code),
            # A code with failed attempts stays counted, which bounds the attempts per hour.
            SignInCode.attempt_count == 0,
        )
        .values(request_count=SignInCode.request_count - 1, expires_at=get_current_time())
    )


def _hash_code(settings: Settings, email: str, code: str) -> bytes:
    return _compute_keyed_hash(settings, f"code:{email}:{code}")


def _compute_keyed_hash(settings: Settings, text: str) -> bytes:
    return hmac.digest(settings.secret_key.get_secret_value().encode(), text.encode(), "sha256")
