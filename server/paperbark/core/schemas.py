"""The base class and field types of the API's request and response models."""

import re
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

_LONE_SURROGATE_PATTERN = re.compile(r"[\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


def _remove_defaults(schema: dict[str, Any]) -> None:
    for property_schema in schema["properties"].values():
        property_schema.pop("default", None)


class PatchModel(ApiModel):
    """A PATCH body. Its defaults only make the fields optional, and are never applied."""

    model_config = ConfigDict(json_schema_extra=_remove_defaults)

    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True, by_alias=False)


def sanitize_text(value: object) -> object:
    """Trim a string, drop NUL and replace lone surrogates, neither of which PostgreSQL stores."""
    if not isinstance(value, str):
        return value
    return _LONE_SURROGATE_PATTERN.sub("\ufffd", value.replace("\x00", "")).strip()


def sanitize_optional_text(value: object) -> object:
    sanitized_value = sanitize_text(value)
    return None if sanitized_value == "" else sanitized_value


Sanitized = BeforeValidator(sanitize_text)
SanitizedOrNone = BeforeValidator(sanitize_optional_text)

Money = Annotated[
    Decimal,
    WithJsonSchema(
        {"type": "string", "pattern": r"^-?[0-9]{1,15}(\.[0-9]{1,2})?$", "examples": ["148.50"]}
    ),
]
MoneyInput = Annotated[Money, Field(max_digits=17, decimal_places=2)]
