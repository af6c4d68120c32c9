"""Emails a client at most once about new requests, and about messages that stay unread."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, func, select, union_all, update

from paperbark.core.database import Database
from paperbark.core.email import EmailSender
from paperbark.core.errors import ServiceUnavailableError
from paperbark.document_requests.models import DocumentRequest, DocumentRequestStatus
from paperbark.firms.models import Firm
from paperbark.memberships.models import Membership, MembershipStatus
from paperbark.memberships.service import lock_membership
from paperbark.messages.models import Message
from paperbark.notifications.emails import ReminderTopic, build_reminder_email
from paperbark.users.models import User

UNREAD_MESSAGE_DELAY = timedelta(minutes=10)
# One deferred address must not block the others, but an outage must not cost a timeout per client.
MAX_CONSECUTIVE_FAILURES = 10


@dataclass(frozen=True)
class _Claim:
    """The pending reminders of one membership, which this run alone will send."""

    request_ids: Sequence[UUID]
    message_ids: Sequence[UUID]

    def get_topic(self) -> ReminderTopic | None:
        if self.request_ids and self.message_ids:
            return ReminderTopic.REQUESTS_AND_MESSAGES
        if self.request_ids:
            return ReminderTopic.REQUESTS
        return ReminderTopic.MESSAGES if self.message_ids else None


async def send_reminder_emails(database: Database, email_sender: EmailSender, now: datetime) -> int:
    """Return the number of emails sent."""
    email_count = 0
    failure_count = 0
    for membership_id in (await database.execute(_select_due_membership_ids(now))).scalars():
        claim = await _claim_reminders(database, membership_id)
        try:
            email_count += await _send_reminder(database, email_sender, membership_id, claim)
            failure_count = 0
        except ServiceUnavailableError:
            await _release_claim(database, claim)
            failure_count += 1
            if failure_count == MAX_CONSECUTIVE_FAILURES:
                raise
    return email_count


def _select_due_membership_ids(now: datetime) -> Select[UUID]:
    """Newest first, so that addresses that every run defers come after those not yet tried."""
    due_reminders = union_all(
        select(DocumentRequest.membership_id, DocumentRequest.created_at).where(
            DocumentRequest.is_reminder_pending
        ),
        select(Message.membership_id, Message.sent_at).where(
            Message.is_reminder_pending, Message.sent_at <= now - UNREAD_MESSAGE_DELAY
        ),
    ).subquery()
    return (
        select(due_reminders.c.membership_id)
        .group_by(due_reminders.c.membership_id)
        .order_by(func.max(due_reminders.c.created_at).desc())
    )


async def _claim_reminders(database: Database, membership_id: UUID) -> _Claim:
    """Include unread messages that are not due yet, so that a burst gives one email."""
    async with database.begin() as session:
        await lock_membership(session, membership_id)
        requests = await session.execute(
            update(DocumentRequest)
            .where(
                DocumentRequest.membership_id == membership_id, DocumentRequest.is_reminder_pending
            )
            .values(is_reminder_pending=False)
            .returning(DocumentRequest.id, DocumentRequest.status)
        )
        message_ids = await session.scalars(
            update(Message)
            .where(Message.membership_id == membership_id, Message.is_reminder_pending)
            .values(is_reminder_pending=False)
            .returning(Message.id)
        )
        return _Claim(
            request_ids=[row.id for row in requests if row.status is DocumentRequestStatus.OPEN],
            message_ids=message_ids.all(),
        )


async def _release_claim(database: Database, claim: _Claim) -> None:
    await database.execute(
        update(DocumentRequest)
        .where(DocumentRequest.id.in_(claim.request_ids))
        .values(is_reminder_pending=True)
    )
    await database.execute(
        update(Message)
        .where(Message.id.in_(claim.message_ids), Message.read_at.is_(None))
        .values(is_reminder_pending=True)
    )


async def _send_reminder(
    database: Database, email_sender: EmailSender, membership_id: UUID, claim: _Claim
) -> bool:
    result = await database.execute(
        select(User.email, User.locale, Firm.name.label("firm_name"))
        .join_from(Membership, User)
        .join_from(Membership, Firm)
        .where(
            Membership.id == membership_id,
            Membership.status == MembershipStatus.ACTIVE,
            User.notifications_enabled,
        )
    )
    recipient = result.first()
    topic = claim.get_topic()
    if recipient is None or topic is None:
        return False
    await email_sender.send_email(
        build_reminder_email(recipient.email, recipient.locale, recipient.firm_name, topic)
    )
    return True
