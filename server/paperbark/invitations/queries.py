from sqlalchemy import and_, case, func, select

from paperbark.firms.models import Firm
from paperbark.firms.service import FIRM_COLUMN
from paperbark.invitations.models import Invitation, InvitationStatus

_IS_EXPIRED = and_(
    Invitation.status == InvitationStatus.PENDING, Invitation.expires_at <= func.now()
)
CURRENT_STATUS = case((_IS_EXPIRED, InvitationStatus.EXPIRED.value), else_=Invitation.status)

SELECT_INVITATIONS = select(
    Invitation.id,
    Invitation.firm_id,
    FIRM_COLUMN,
    Invitation.email,
    Invitation.client_display_name,
    CURRENT_STATUS.label("status"),
    Invitation.sent_at,
    Invitation.expires_at,
).join_from(Invitation, Firm)
