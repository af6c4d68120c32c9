import re

import pytest

from paperbark.core.locale import Locale
from paperbark.notifications.translations import load_catalog
from tests.support.api import create_email_address


def get_placeholders(locale):
    return {key: set(re.findall(r"{\w*}", text)) for key, text in load_catalog(locale).items()}


@pytest.mark.parametrize("locale", sorted(set(Locale) - {Locale.EN_AU}))
def test_catalog_has_the_keys_and_placeholders_of_english(locale):
    assert get_placeholders(locale) == get_placeholders(Locale.EN_AU)


@pytest.mark.parametrize(
    ("locale", "expected_text"),
    [(None, "is your Paperbark code"), ("zh-Hans", "验证码"), ("vi", "là mã Paperbark")],
)
async def test_sign_in_email_is_in_the_requested_language(api, email_sender, locale, expected_text):
    address = create_email_address()

    await api.post("/auth/code", {"email": address, "locale": locale})

    assert expected_text in email_sender.list_emails(address)[0].subject


async def test_invitation_prefers_the_users_language_to_the_firms_choice(firm, user, email_sender):
    await user.api.patch("/me", {"locale": "vi"})

    await firm.invite_client(user.email, locale="zh-Hans")

    assert "mời bạn" in email_sender.list_emails(user.email)[0].subject
