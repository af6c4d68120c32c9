from datetime import datetime
from enum import StrEnum

from pydantic.alias_generators import to_snake
from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, registry

_NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=_NAMING_CONVENTION),
        type_annotation_map={str: Text, datetime: DateTime(timezone=True)},
    )


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the values as text under a check constraint, which a migration can replace."""
    return Enum(
        enum_class,
        name=to_snake(enum_class.__name__),
        native_enum=False,
        create_constraint=True,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
