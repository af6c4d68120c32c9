from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from paperbark.core.context import AppContext
from paperbark.core.database import Database
from paperbark.core.encryption import FieldCipher
from paperbark.core.errors import AccountDeletedError
from paperbark.core.locale import Locale
from paperbark.users.models import User
from paperbark.users.schemas import ClientProfileResponse, UserResponse, UserUpdate


def build_user_response(cipher: FieldCipher, user: User) -> UserResponse:
    response = UserResponse.model_validate(user, from_attributes=True)
    if tax_ref := cipher.decrypt_text(user.encrypted_tax_ref):
        response.masked_tax_ref = f"*** *** {tax_ref[-3:]}"
    return response


async def lock_active_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the user's row, so that the transaction cannot interleave with account deletion."""
    user = await session.get_one(User, user_id, with_for_update={"key_share": True})
    if user.deleted_at is not None:
        raise AccountDeletedError
    return user


async def get_user(context: AppContext, user_id: UUID) -> UserResponse:
    user = await _find_active_user(context.database, user_id)
    if user is None:
        raise AccountDeletedError
    return build_user_response(context.cipher, user)


async def find_client_profile(context: AppContext, user_id: UUID) -> ClientProfileResponse | None:
    user = await _find_active_user(context.database, user_id)
    if user is None:
        return None
    profile = ClientProfileResponse.model_validate(user, from_attributes=True)
    profile.tax_ref = context.cipher.decrypt_text(user.encrypted_tax_ref)
    return profile


async def find_user_locale(database: Database, email: str) -> Locale | None:
    return (await database.execute(select(User.locale).where(User.email == email))).scalar()


async def update_user(context: AppContext, user_id: UUID, body: UserUpdate) -> UserResponse:
    changes = body.get_changes()
    if "tax_ref" in changes:
        tax_ref = changes.pop("tax_ref")
        changes["encrypted_tax_ref"] = context.cipher.encrypt_text(tax_ref) if tax_ref else None
    async with context.database.begin() as session:
        user = await lock_active_user(session, user_id)
        for attribute_name, value in changes.items():
            setattr(user, attribute_name, value)
    return build_user_response(context.cipher, user)


async def _find_active_user(database: Database, user_id: UUID) -> User | None:
    statement = select(User).where(User.id == user_id, User.deleted_at.is_(None))
    async with database.begin() as session:
        return (await session.scalars(statement)).first()
