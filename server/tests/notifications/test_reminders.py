import asyncio
from datetime import timedelta

import pytest

from dev.emails import InMemoryEmailSender
from paperbark.core.dates import get_current_time
from paperbark.core.errors import ServiceUnavailableError
from paperbark.messages.models import Message
from paperbark.notifications import reminders
from paperbark.notifications.reminders import send_reminder_emails
from tests.support.database import backdate_column
from tests.support.server import raise_unavailable


@pytest.fixture
def reminder_sender():
    return InMemoryEmailSender()


@pytest.fixture
def run_reminders(database, reminder_sender):
    def _run_reminders(after_minutes=11):
        now = get_current_time() + timedelta(minutes=after_minutes)
        return send_reminder_emails(database, reminder_sender, now)

    return _run_reminders


async def test_new_requests_give_one_email(client, reminder_sender, run_reminders):
    await client.create_request()
    await client.create_request()

    await run_reminders(after_minutes=0)
    await run_reminders()

    [email] = reminder_sender.list_emails(client.email)
    assert email.subject == "Harbour Accounting has asked you for documents"


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(9, 0), (10, 1)])
async def test_message_is_reported_after_ten_unread_minutes(
    client, run_reminders, age_minutes, expected_count
):
    await client.accountant.send_message()

    assert await run_reminders(after_minutes=age_minutes) == expected_count


async def test_burst_of_messages_gives_one_email(client, database, run_reminders):
    await client.accountant.send_message()
    await backdate_column(database, Message.sent_at, minutes=10)
    await client.accountant.send_message()

    assert [await run_reminders(after_minutes=0), await run_reminders()] == [1, 0]


async def test_email_has_no_message_text_or_request_title(client, reminder_sender, run_reminders):
    await client.create_request("Confidential title")
    await client.accountant.send_message("Confidential text")

    await run_reminders()

    [email] = reminder_sender.list_emails(client.email)
    assert "Confidential" not in email.subject + email.body


async def test_email_is_in_the_clients_language(client, reminder_sender, run_reminders):
    await client.api.patch("/me", {"locale": "zh-Hans"})
    await client.accountant.send_message()

    await run_reminders()

    [email] = reminder_sender.list_emails(client.email)
    assert email.subject == "Harbour Accounting 给您发来了消息"


async def test_read_message_is_not_reported(client, run_reminders):
    await client.accountant.send_message()
    await client.workspace.post("/messages/read", {"sequence": 1})

    assert await run_reminders() == 0


async def test_own_message_is_not_reported(client, run_reminders):
    await client.workspace.send_message()

    assert await run_reminders() == 0


async def test_fulfilled_request_is_not_reported(client, run_reminders):
    await client.upload_document(requestId=(await client.create_request())["id"])

    assert await run_reminders() == 0


async def test_client_with_notifications_off_gets_no_email(client, run_reminders):
    await client.api.patch("/me", {"notificationsEnabled": False})
    await client.create_request()

    assert await run_reminders() == 0


async def test_removed_client_gets_no_email(client, run_reminders):
    await client.create_request()
    await client.accountant.delete("/membership")

    assert await run_reminders() == 0


async def test_concurrent_runs_send_one_email(client, run_reminders):
    await client.create_request()
    await client.accountant.send_message()

    assert sum(await asyncio.gather(*(run_reminders() for _ in range(4)))) == 1


async def test_email_is_sent_by_the_run_after_an_outage(client, reminder_sender, run_reminders):
    await client.create_request()
    await client.accountant.send_message()
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(reminder_sender, "send_email", raise_unavailable)
        await run_reminders()

    await run_reminders()

    [email] = reminder_sender.list_emails(client.email)
    assert email.subject == "Harbour Accounting has asked for documents and sent you a message"


async def test_deferred_addresses_do_not_block_a_new_reminder(
    accounts, firm, client, reminder_sender, run_reminders, monkeypatch
):
    send_email = reminder_sender.send_email

    async def defer_other_addresses(email):
        if email.to != client.email:
            raise ServiceUnavailableError("Injected deferral")
        await send_email(email)

    for _ in range(5):
        await (await accounts.create_client(firm)).create_request()
    await client.create_request()
    monkeypatch.setattr(reminder_sender, "send_email", defer_other_addresses)
    monkeypatch.setattr(reminders, "MAX_CONSECUTIVE_FAILURES", 1)

    with pytest.raises(ServiceUnavailableError):
        await run_reminders()

    assert len(reminder_sender.list_emails(client.email)) == 1
