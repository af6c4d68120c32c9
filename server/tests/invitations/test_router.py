import asyncio
from uuid import uuid4

import pytest

from paperbark.invitations.models import Invitation
from tests.support.api import create_email_address, get_error
from tests.support.database import backdate_column


async def answer_invitation(user, invitation, answer="accept"):
    return await user.api.post(f"/invitations/{invitation['id']}/{answer}")


async def test_invitation_sent_before_first_sign_in_is_listed_ignoring_case(accounts, firm):
    email = create_email_address()
    await firm.invite_client(email.upper())
    user = await accounts.sign_in(email)

    [invitation] = await user.api.list_items("/invitations")

    assert (invitation["firm"]["name"], invitation["status"]) == ("Harbour Accounting", "pending")


@pytest.mark.parametrize(
    "typed_email",
    [
        pytest.param("O\u2019Brien@example.com", id="curly-apostrophe"),
        pytest.param("\uff4f'brien\uff20example.com", id="full-width"),
        pytest.param("\u202ao'brien@example.com \u202c\u200b", id="invisible-marks"),
    ],
)
async def test_invitation_to_a_pasted_address_is_listed_for_the_plain_address(
    accounts, firm, typed_email
):
    user = await accounts.sign_in("o'brien@example.com")

    await firm.invite_client(typed_email)

    assert await user.api.list_values("/invitations", "email") == [user.email]


async def test_invitation_for_another_address_is_not_listed(firm, user):
    await firm.invite_client(create_email_address())

    assert await user.api.list_items("/invitations") == []


async def test_invitation_for_another_address_returns_the_404_of_an_unknown_id(firm, user):
    invitation = await firm.invite_client(create_email_address())

    response = await user.api.get(f"/invitations/{invitation['id']}")

    assert response.status_code == 404
    assert response.text == (await user.api.get(f"/invitations/{uuid4()}")).text


async def test_reading_an_invitation_gives_no_access(firm, user, invitation):
    await user.api.get_json(f"/invitations/{invitation['id']}")

    response = await user.api.get(f"/firms/{firm.id}/requests")

    assert get_error(response) == (403, "membership_required")


async def test_accept_returns_the_new_membership(firm, user, invitation):
    membership = (await answer_invitation(user, invitation)).json()

    assert membership["firmId"] == firm.id
    assert await user.api.list_items("/memberships") == [membership]


async def test_concurrent_accepts_return_one_membership(user, invitation):
    responses = await asyncio.gather(*(answer_invitation(user, invitation) for _ in range(6)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_accept_fills_an_empty_name_from_the_invitation(user, invitation):
    await answer_invitation(user, invitation)

    assert (await user.api.get_json("/me"))["fullName"] == invitation["clientDisplayName"]


async def test_accept_keeps_the_name_that_the_user_set(user, invitation):
    await user.api.patch("/me", {"fullName": "Sammy"})

    await answer_invitation(user, invitation)

    assert (await user.api.get_json("/me"))["fullName"] == "Sammy"


@pytest.mark.parametrize("answer", ["accept", "decline"])
async def test_answered_invitation_is_not_listed(user, invitation, answer):
    await answer_invitation(user, invitation, answer)

    assert await user.api.list_items("/invitations") == []


async def test_decline_is_idempotent(user, invitation):
    await answer_invitation(user, invitation, "decline")

    assert (await answer_invitation(user, invitation, "decline")).status_code == 204


async def test_declined_invitation_cannot_be_accepted(user, invitation):
    await answer_invitation(user, invitation, "decline")

    assert get_error(await answer_invitation(user, invitation)) == (409, "invitation_unavailable")


async def test_replayed_accept_does_not_restore_a_removed_membership(firm, user, invitation):
    await answer_invitation(user, invitation)
    await firm.api.delete(f"/accountant/clients/{user.id}/membership")

    response = await answer_invitation(user, invitation)

    assert get_error(response) == (409, "invitation_unavailable")
    assert await user.api.list_items("/memberships") == []


@pytest.fixture(params=["expired", "revoked"])
async def unavailable_invitation(request, firm, invitation, database):
    if request.param == "expired":
        await backdate_column(database, Invitation.expires_at, days=31)
    else:
        await firm.api.delete(f"/accountant/invitations/{invitation['id']}")
    return invitation | {"status": request.param}


async def test_unavailable_invitation_is_listed_with_its_status(user, unavailable_invitation):
    statuses = await user.api.list_values("/invitations", "status")

    assert statuses == [unavailable_invitation["status"]]


async def test_unavailable_invitation_cannot_be_accepted(user, unavailable_invitation):
    response = await answer_invitation(user, unavailable_invitation)

    assert get_error(response) == (409, "invitation_unavailable")


@pytest.mark.usefixtures("unavailable_invitation")
async def test_new_invitation_replaces_an_unavailable_one_in_the_list(firm, user):
    await firm.invite_client(user.email)

    assert await user.api.list_values("/invitations", "status") == ["pending"]


@pytest.mark.usefixtures("unavailable_invitation")
async def test_old_unavailable_invitation_is_not_listed(user, database):
    await backdate_column(database, Invitation.expires_at, days=61)

    assert await user.api.list_items("/invitations") == []
