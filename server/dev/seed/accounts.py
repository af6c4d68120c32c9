"""The demo firms and logins."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from paperbark.auth.service import create_session
from paperbark.core.context import AppContext
from paperbark.core.dates import get_current_time
from paperbark.core.locale import DEFAULT_LOCALE
from paperbark.firms.service import create_firm, store_api_key
from paperbark.invitations.accountant_service import INVITATION_LIFETIME
from paperbark.invitations.models import Invitation
from paperbark.invitations.service import accept_invitation
from paperbark.users.schemas import UserUpdate
from paperbark.users.service import update_user

CLIENT_EMAIL = "client@example.com"
CLIENT_NAME = "Sam Taylor"
INVITED_EMAIL = "invited@example.com"
INVITED_NAME = "Priya Nair"
SAMPLE_BUSINESS_NUMBER = "51 824 753 556"


@dataclass(frozen=True)
class DemoMemberships:
    harbour_id: UUID
    ridgeline_id: UUID


async def seed_accounts(context: AppContext) -> DemoMemberships:
    harbour_id = await _create_firm(context, "Harbour Accounting", "dev-harbour-key")
    ridgeline_id = await _create_firm(context, "Ridgeline Tax", "dev-ridgeline-key")
    banksia_id = await _create_firm(context, "Banksia Bookkeeping", "dev-banksia-key")

    user_id = (await create_session(context, CLIENT_EMAIL, DEFAULT_LOCALE)).user.id
    profile = UserUpdate(
        phone="0491 570 156",
        address="14 Kurrajong Street, Dee Why NSW 2099",
        tax_ref="123 456 782",
        business_number=SAMPLE_BUSINESS_NUMBER,
    )
    await update_user(context, user_id, profile)

    async def join_firm(firm_id: UUID) -> UUID:
        invitation_id = await _create_invitation(context, firm_id, CLIENT_EMAIL, CLIENT_NAME, 0)
        return (await accept_invitation(context, user_id, invitation_id)).id

    await _create_invitation(context, banksia_id, CLIENT_EMAIL, CLIENT_NAME, age_days=2)
    await _create_invitation(context, harbour_id, INVITED_EMAIL, INVITED_NAME, age_days=1)
    await _create_invitation(context, ridgeline_id, INVITED_EMAIL, INVITED_NAME, age_days=34)
    return DemoMemberships(await join_firm(harbour_id), await join_firm(ridgeline_id))


async def _create_firm(context: AppContext, name: str, api_key: str) -> UUID:
    firm_id = await create_firm(context.database, name)
    await store_api_key(context.database, firm_id, api_key)
    return firm_id


async def _create_invitation(
    context: AppContext, firm_id: UUID, email: str, display_name: str, age_days: int
) -> UUID:
    sent_at = get_current_time() - timedelta(days=age_days)
    invitation = Invitation(
        firm_id=firm_id,
        email=email,
        client_display_name=display_name,
        sent_at=sent_at,
        expires_at=sent_at + INVITATION_LIFETIME,
    )
    async with context.database.begin() as session:
        session.add(invitation)
    return invitation.id
