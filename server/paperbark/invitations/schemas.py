from datetime import datetime
from uuid import UUID

from pydantic import Field

from paperbark.core.locale import Locale
from paperbark.core.schemas import ApiModel
from paperbark.firms.schemas import FirmResponse
from paperbark.invitations.models import InvitationStatus
from paperbark.users.schemas import EmailAddress, FullName


class InvitationCreate(ApiModel):
    email: EmailAddress
    client_display_name: FullName
    locale: Locale | None = Field(
        default=None, description="The language of the email, if the address has no account yet."
    )


class InvitationFields(ApiModel):
    id: UUID
    firm_id: UUID
    firm: FirmResponse
    status: InvitationStatus
    sent_at: datetime
    expires_at: datetime


class InvitationResponse(InvitationFields):
    email: str


class SentInvitationResponse(InvitationFields):
    email: str | None = Field(description="Null after the addressee deleted their account.")
    client_display_name: str
