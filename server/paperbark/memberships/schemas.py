from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from paperbark.core.schemas import ApiModel
from paperbark.firms.schemas import FirmResponse
from paperbark.memberships.models import MembershipStatus
from paperbark.users.schemas import ClientProfileResponse


class MembershipFields(ApiModel):
    id: UUID = Field(description="The id of the membership.")
    firm_id: UUID
    user_id: UUID
    status: MembershipStatus
    joined_at: datetime


class MembershipResponse(MembershipFields):
    firm: FirmResponse
    unread_message_count: int


class ClientResponse(MembershipFields):
    client_display_name: str
    email: str | None = Field(description="Null unless the membership is active.")
    account_deleted_at: datetime | None
    retention_hold_until: date | None


class ClientDetailResponse(ClientResponse):
    profile: ClientProfileResponse | None = Field(
        default=None, description="Null unless the membership is active."
    )


class RetentionHoldUpdate(ApiModel):
    retention_hold_until: date | None
