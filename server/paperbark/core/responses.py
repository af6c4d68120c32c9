from typing import Any

from fastapi import Response


def describe_content(*media_types: str) -> dict[str, Any]:
    """Return the route options that document a 200 response whose body is not JSON."""
    schema = {"schema": {"type": "string", "format": "binary"}}
    return {
        "response_class": Response,
        "responses": {200: {"content": dict.fromkeys(media_types, schema)}},
    }
