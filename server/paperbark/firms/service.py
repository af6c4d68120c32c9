import hashlib
import secrets
from uuid import UUID

from sqlalchemy import func, select, update

from paperbark.core.database import Database, build_json_object
from paperbark.core.errors import NotFoundError, UnauthenticatedError
from paperbark.firms.models import ApiKey, Firm

# Fills the `firm` field of a response model, in a statement that joins Firm.
FIRM_COLUMN = build_json_object(id=Firm.id, name=Firm.name, logo_url=Firm.logo_url).label("firm")


async def create_firm(database: Database, name: str, logo_url: str | None = None) -> UUID:
    firm = Firm(name=name, logo_url=logo_url)
    async with database.begin() as session:
        session.add(firm)
    return firm.id


def generate_api_key() -> str:
    return f"pbk_{secrets.token_urlsafe(32)}"


async def store_api_key(database: Database, firm_id: UUID, key: str) -> UUID:
    """Store the hash of key, and return the id by which it can be revoked."""
    api_key = ApiKey(firm_id=firm_id, key_hash=_hash_api_key(key))
    async with database.begin() as session:
        if await session.get(Firm, firm_id) is None:
            raise NotFoundError("Firm")
        session.add(api_key)
    return api_key.id


async def revoke_api_key(database: Database, key_id: UUID) -> None:
    revoked_at = func.coalesce(ApiKey.revoked_at, func.now())
    statement = update(ApiKey).where(ApiKey.id == key_id).values(revoked_at=revoked_at)
    if (await database.execute(statement)).rowcount == 0:
        raise NotFoundError("API key")


async def authenticate_api_key(database: Database, key: str) -> UUID:
    """Return the id of the firm that owns key."""
    statement = select(ApiKey.firm_id).where(
        ApiKey.key_hash == _hash_api_key(key), ApiKey.revoked_at.is_(None)
    )
    firm_id: UUID | None = (await database.execute(statement)).scalar()
    if firm_id is None:
        raise UnauthenticatedError("The API key is missing, unknown or revoked")
    return firm_id


def _hash_api_key(key: str) -> bytes:
    # A key has 256 random bits, so a fast unsalted hash cannot be searched.
    return hashlib.sha256(key.encode()).digest()
