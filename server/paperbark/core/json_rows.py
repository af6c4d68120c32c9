"""Has PostgreSQL serialise rows, with the same bytes as the response model would produce."""

from typing import Any

from sqlalchemy import ColumnElement, Date, DateTime, Numeric, Text, case, cast, func, select, text

from paperbark.core.database import AnySelect
from paperbark.core.schemas import ApiModel

# Constants are SQL text, because each bound parameter is processed again on every execution.
_UTC = text("'UTC'")
_TIMESTAMP_FORMAT = text("""'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'""")
# asyncpg stores date.min and date.max as infinities.
_FINITE_DATES = {
    text("'-infinity'"): text("'0001-01-01'"),
    text("'infinity'"): text("'9999-12-31'"),
}


def select_json_rows(model_type: type[ApiModel], statement: AnySelect) -> AnySelect:
    """Replace statement's columns, labelled as model_type's fields, with one JSON text column."""
    columns = (
        _format_column(statement.selected_columns[name]).label(field.serialization_alias)
        for name, field in model_type.model_fields.items()
    )
    row = select(*columns).correlate_except(None).subquery()
    row_json = select(cast(func.row_to_json(row.table_valued()), Text))
    return statement.with_only_columns(row_json.label("row_json"), maintain_column_froms=True)


def _format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Convert the types that row_to_json and Pydantic write differently."""
    if isinstance(column.type, Numeric):
        return cast(column, Text)
    if isinstance(column.type, DateTime):
        timestamp = func.to_char(func.timezone(_UTC, column), _TIMESTAMP_FORMAT)
        return func.replace(timestamp, text("'.000000'"), text("''"))
    if isinstance(column.type, Date):
        return case(_FINITE_DATES, value=column, else_=column)
    return column
