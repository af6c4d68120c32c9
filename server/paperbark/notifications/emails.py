"""Builds the server's emails. None contains message text, request titles or document data."""

from enum import StrEnum, auto

from paperbark.core.email import Email
from paperbark.core.locale import Locale
from paperbark.notifications.translations import translate_text


class ReminderTopic(StrEnum):
    REQUESTS = auto()
    MESSAGES = auto()
    REQUESTS_AND_MESSAGES = auto()


def build_sign_in_email(to: str, locale: Locale, code: str, lifetime_minutes: int) -> Email:
    return Email(
        to=to,
        subject=translate_text(locale, "sign_in_subject", code=code),
        body=translate_text(locale, "sign_in_body", code=code, minutes=lifetime_minutes),
    )


def build_invitation_email(
    to: str, locale: Locale, firm_name: str, link: str, lifetime_days: int
) -> Email:
    values = {"firm": firm_name, "link": link, "days": lifetime_days}
    return Email(
        to=to,
        subject=translate_text(locale, "invitation_subject", **values),
        body=translate_text(locale, "invitation_body", **values),
    )


def build_reminder_email(to: str, locale: Locale, firm_name: str, topic: ReminderTopic) -> Email:
    subject = translate_text(locale, f"reminder_{topic}_subject", firm=firm_name)
    body = translate_text(locale, "reminder_body", subject=subject)
    return Email(to=to, subject=subject, body=body)
