from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from paperbark.core.locale import DEFAULT_LOCALE, Locale
from paperbark.core.schemas import ApiModel, PatchModel, Sanitized, SanitizedOrNone
from paperbark.users.validation import (
    normalize_business_number,
    normalize_email_characters,
    normalize_phone,
    normalize_tax_ref,
)

EmailAddress = Annotated[
    EmailStr, Sanitized, BeforeValidator(normalize_email_characters), AfterValidator(str.lower)
]
FullName = Annotated[str, Field(min_length=1, max_length=100), Sanitized]
TypedNumber = Annotated[str, Field(max_length=40)]
Phone = Annotated[TypedNumber, AfterValidator(normalize_phone)]
TaxRef = Annotated[TypedNumber, AfterValidator(normalize_tax_ref)]
BusinessNumber = Annotated[TypedNumber, AfterValidator(normalize_business_number)]


class UserUpdate(PatchModel):
    """An absent field is unchanged. Null or a blank string clears an optional field."""

    full_name: FullName = ""
    phone: Annotated[Phone | None, SanitizedOrNone] = None
    address: Annotated[str | None, Field(max_length=300), SanitizedOrNone] = None
    tax_ref: Annotated[TaxRef | None, SanitizedOrNone] = None
    business_number: Annotated[BusinessNumber | None, SanitizedOrNone] = None
    locale: Locale = DEFAULT_LOCALE
    notifications_enabled: bool = True


class ContactDetails(ApiModel):
    email: str
    full_name: str
    phone: str | None
    address: str | None
    business_number: str | None


class UserResponse(ContactDetails):
    id: UUID
    masked_tax_ref: str | None = Field(default=None, examples=["*** *** 782"])
    locale: Locale
    notifications_enabled: bool
    created_at: datetime


class ClientProfileResponse(ContactDetails):
    tax_ref: str | None = None
