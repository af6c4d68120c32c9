"""Normalises email addresses, and phone, tax file and business numbers, as people type them."""

import re
import unicodedata
from collections.abc import Sequence

import phonenumbers
from pydantic_core import PydanticCustomError

# Whitespace, parentheses, dashes, and the invisible marks that come with a copied contact.
_SEPARATOR_PATTERN = re.compile(r"[\s()\-\u2010-\u2015\u200b-\u200f\u202a-\u202e]")
_STRAIGHT_APOSTROPHES = str.maketrans("\u2018\u2019", "''")
# Well above the 254 characters of the longest valid address.
_MAX_TYPED_EMAIL_LENGTH = 1000
_TAX_REF_WEIGHTS_BY_LENGTH = {8: (10, 7, 8, 4, 6, 3, 5, 1), 9: (1, 4, 3, 7, 5, 8, 6, 9, 10)}
_BUSINESS_NUMBER_WEIGHTS = (10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19)


def normalize_email_characters(value: object) -> object:
    """Remove invisible marks, and convert curly apostrophes and full-width letters to ASCII.

    The last two are valid in an address, which would then name a mailbox that does not exist.
    """
    if not isinstance(value, str) or len(value) > _MAX_TYPED_EMAIL_LENGTH:
        return value
    visible_text = "".join(char for char in value if unicodedata.category(char) != "Cf")
    return unicodedata.normalize("NFKC", visible_text).translate(_STRAIGHT_APOSTROPHES)


def remove_number_separators(text: str) -> str:
    """Also convert the full-width digits of Chinese keyboards to ASCII."""
    return _SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", text))


def normalize_phone(text: str) -> str:
    """Return the E.164 form of an international or Australian number."""
    invalid_phone = PydanticCustomError(
        "invalid_phone", "phone must be a valid number in E.164 or Australian local format"
    )
    compact_text = remove_number_separators(text)
    # The library would convert letters to keypad digits and drop an extension.
    if not compact_text.removeprefix("+").isdecimal():
        raise invalid_phone
    try:
        number = phonenumbers.parse(compact_text, "AU")
    except phonenumbers.NumberParseException as error:
        raise invalid_phone from error
    if not phonenumbers.is_valid_number(number):
        raise invalid_phone
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_tax_ref(text: str) -> str:
    digits = remove_number_separators(text)
    if re.fullmatch(r"[0-9]{8,9}", digits):
        weighted_sum = _calculate_weighted_sum(digits, _TAX_REF_WEIGHTS_BY_LENGTH[len(digits)])
        if weighted_sum > 0 and weighted_sum % 11 == 0:
            return digits
    raise PydanticCustomError(
        "invalid_tax_ref", "taxRef must be 8 or 9 digits with a valid checksum"
    )


def normalize_business_number(text: str) -> str:
    digits = remove_number_separators(text)
    if re.fullmatch(r"[1-9][0-9]{10}", digits):
        weighted_sum = _calculate_weighted_sum(digits, _BUSINESS_NUMBER_WEIGHTS)
        # The checksum subtracts 1 from the first digit.
        if (weighted_sum - _BUSINESS_NUMBER_WEIGHTS[0]) % 89 == 0:
            return digits
    raise PydanticCustomError(
        "invalid_business_number", "businessNumber must be 11 digits with a valid checksum"
    )


def _calculate_weighted_sum(digits: str, weights: Sequence[int]) -> int:
    return sum(int(digit) * weight for digit, weight in zip(digits, weights, strict=True))
