"""The web page between an invitation email and the app. Mail clients link only http(s) URLs."""

from importlib.resources import files
from string import Template
from uuid import UUID

from paperbark.core.locale import Locale
from paperbark.core.settings import Settings
from paperbark.notifications.translations import translate_text

_PAGE_TEMPLATE = Template((files("paperbark.invitations") / "link_page.html").read_text("utf-8"))


def build_link_page_url(settings: Settings, invitation_id: UUID, locale: Locale) -> str:
    return f"{str(settings.public_url).rstrip('/')}/invite/{invitation_id}?locale={locale}"


def render_link_page(invitation_id: UUID, locale: Locale) -> str:
    return _PAGE_TEMPLATE.substitute(
        locale=locale,
        app_link=f"paperbark://invitations/{invitation_id}",
        title=translate_text(locale, "link_page_title"),
        instructions=translate_text(locale, "link_page_instructions"),
        button=translate_text(locale, "link_page_button"),
        hint=translate_text(locale, "link_page_hint"),
    )
