"""Keyset pagination with opaque cursors."""

import base64
import json
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import bindparam, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from paperbark.core.database import AnySelect, Database
from paperbark.core.errors import FieldError, ValidationFailedError
from paperbark.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT", bound=ApiModel)
PositionT = TypeVar("PositionT")
SortKey = tuple[InstrumentedAttribute[datetime | None], InstrumentedAttribute[UUID]]

# The bounds keep the conversion to UTC from overflowing on a forged cursor.
_CursorTime = Annotated[AwareDatetime, Field(gt="1970-01-01T00:00Z", lt="9999-01-01T00:00Z")]
_TIME_POSITION_ADAPTER: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[_CursorTime, UUID])
# Every row sorts below this position, so the first page and later pages share one statement.
_FIRST_PAGE_POSITION = (datetime(9999, 1, 1, tzinfo=UTC), UUID(int=0))


class PageQuery(ApiModel):
    cursor: Annotated[str | None, Field(max_length=200)] = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def encode_cursor(adapter: TypeAdapter[PositionT], position: PositionT) -> str:
    return base64.urlsafe_b64encode(adapter.dump_json(position)).decode()


def decode_cursor(adapter: TypeAdapter[PositionT], cursor: str) -> PositionT:
    try:
        return adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        message = "cursor is not a nextCursor value of this list"
        field_error = FieldError(field="cursor", code="invalid_cursor", message=message)
        raise ValidationFailedError([field_error]) from error


def restrict_to_page(statement: AnySelect, sort_key: SortKey) -> AnySelect:
    """Select one page, descending by sort_key. build_page_parameters supplies its parameters."""
    time_column, id_column = sort_key
    position = tuple_(
        bindparam("cursor_time", type_=time_column.type),
        bindparam("cursor_id", type_=id_column.type),
    )
    return (
        statement.where(tuple_(time_column, id_column) < position)
        .order_by(time_column.desc(), id_column.desc())
        .limit(bindparam("row_limit"))
    )


def build_page_parameters(query: PageQuery) -> dict[str, object]:
    """row_limit includes the first row of the next page, to detect whether that page exists."""
    cursor_time, cursor_id = _FIRST_PAGE_POSITION
    if query.cursor:
        cursor_time, cursor_id = decode_cursor(_TIME_POSITION_ADAPTER, query.cursor)
    return {"cursor_time": cursor_time, "cursor_id": cursor_id, "row_limit": query.limit + 1}


async def fetch_page(
    database: Database,
    item_type: type[ItemT],
    statement: AnySelect,
    sort_key: SortKey,
    query: PageQuery,
) -> Page[ItemT]:
    """Fetch one page, descending by sort_key, whose two columns are fields of item_type."""
    page_statement = restrict_to_page(statement, sort_key)
    items = await database.fetch_all(item_type, page_statement, build_page_parameters(query))
    if len(items) <= query.limit:
        return Page(items=items)
    return Page(items=items[:-1], next_cursor=_encode_item_cursor(items[-2], sort_key))


def build_page_json(
    item_type: type[ApiModel], items: Sequence[str], sort_key: SortKey, query: PageQuery
) -> str:
    """Return a Page as JSON, given the JSON of each row that restrict_to_page selected."""
    next_cursor = None
    if len(items) > query.limit:
        items = items[:-1]
        next_cursor = _encode_item_cursor(item_type.model_validate_json(items[-1]), sort_key)
    return f'{{"items":[{",".join(items)}],"nextCursor":{json.dumps(next_cursor)}}}'


def _encode_item_cursor(item: ApiModel, sort_key: SortKey) -> str:
    time_column, id_column = sort_key
    position = (getattr(item, time_column.key), getattr(item, id_column.key))
    return encode_cursor(_TIME_POSITION_ADAPTER, position)
