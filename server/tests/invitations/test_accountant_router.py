import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.api import get_error
from tests.support.server import raise_unavailable


async def test_invitation_expires_30_days_after_it_is_sent(invitation):
    sent_at = datetime.fromisoformat(invitation["sentAt"])

    assert datetime.fromisoformat(invitation["expiresAt"]) == sent_at + timedelta(days=30)


async def test_email_names_the_firm_and_links_to_the_public_url(user, invitation, email_sender):
    email = email_sender.list_emails(user.email)[0]

    assert "Harbour Accounting" in email.subject
    assert f"https://api.example.com/invite/{invitation['id']}" in email.body


async def test_link_page_has_the_apps_deep_link(api, invitation):
    response = await api.get(f"/invite/{invitation['id']}")

    assert f'href="paperbark://invitations/{invitation["id"]}"' in response.text


async def test_link_page_is_the_same_for_an_unknown_id(api, invitation):
    unknown_id = str(uuid4())

    real_page = await api.get(f"/invite/{invitation['id']}")
    unknown_page = await api.get(f"/invite/{unknown_id}")

    assert real_page.text.replace(invitation["id"], unknown_id) == unknown_page.text


async def test_repeated_invitations_share_one_pending_invitation(firm, user):
    await asyncio.gather(*(firm.invite_client(user.email) for _ in range(4)))

    assert await firm.api.list_values("/accountant/invitations", "status") == ["pending"]


async def test_email_outage_returns_503_and_the_app_still_lists_the_invitation(
    firm, user, email_sender, monkeypatch
):
    monkeypatch.setattr(email_sender, "send_email", raise_unavailable)
    body = {"email": user.email, "clientDisplayName": "Sam"}

    response = await firm.api.post("/accountant/invitations", body)

    assert get_error(response) == (503, "service_unavailable")
    assert await user.api.list_values("/invitations", "status") == ["pending"]


async def test_accepted_invitation_cannot_be_revoked(firm, user, invitation):
    await user.api.post(f"/invitations/{invitation['id']}/accept")

    response = await firm.api.delete(f"/accountant/invitations/{invitation['id']}")

    assert get_error(response) == (409, "invitation_unavailable")


@pytest.mark.usefixtures("invitation")
async def test_account_deletion_revokes_the_invitation_and_erases_its_address(firm, user):
    await user.api.delete("/me")

    [invitation] = await firm.api.list_items("/accountant/invitations")

    assert (invitation["status"], invitation["email"]) == ("revoked", None)


@pytest.mark.usefixtures("invitation")
async def test_another_firm_does_not_list_the_invitation(accounts):
    other_firm = await accounts.create_firm()

    assert await other_firm.api.list_items("/accountant/invitations") == []
