"""Session tokens: JWTs that name a user and a session row."""

from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from paperbark.core.errors import UnauthenticatedError
from paperbark.core.settings import Settings

_ALGORITHM = "HS256"


@dataclass(frozen=True)
class SessionClaims:
    user_id: UUID
    session_id: UUID


def encode_session_token(settings: Settings, claims: SessionClaims, expires_at: datetime) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id), "exp": expires_at}
    return jwt.encode(payload, _load_signing_key(settings.secret_key), _ALGORITHM)


def decode_session_token(settings: Settings, token: str) -> SessionClaims:
    return _verify_token(settings.secret_key, token)


# An app repeats its token on every request. Callers still check the session row each time.
@lru_cache(maxsize=4096)
def _verify_token(secret_key: SecretStr, token: str) -> SessionClaims:
    try:
        # The session row decides expiry, so an expired token can still get account_deleted.
        payload = jwt.decode(
            token, _load_signing_key(secret_key), [_ALGORITHM], {"verify_exp": False}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The session token is missing or invalid") from error
    return SessionClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))


def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), _ALGORITHM)
