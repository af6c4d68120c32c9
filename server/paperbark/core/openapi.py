from typing import Any

from fastapi import Response

from paperbark.core.schemas import ApiModel


def describe_content(*media_types: str) -> dict[str, Any]:
    """Return the route options that document a 200 response whose body is not JSON."""
    schema = {"schema": {"type": "string", "format": "binary"}}
    return {
        "response_class": Response,
        "responses": {200: {"content": dict.fromkeys(media_types, schema)}},
    }


def describe_query(query_type: type[ApiModel]) -> dict[str, Any]:
    """Return the route options that document optional query parameters parsed by the route."""
    schema = query_type.model_json_schema(ref_template="#/components/schemas/{model}")
    parameters = [
        {
            "name": name,
            "in": "query",
            "required": False,
            "schema": field_schema,
            "description": field_schema.get("description"),
        }
        for name, field_schema in schema["properties"].items()
    ]
    return {"openapi_extra": {"parameters": parameters}}
