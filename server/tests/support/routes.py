"""The application's route table, and real ids to fill its path parameters."""

from dataclasses import dataclass

from fastapi.routing import iter_route_contexts

from paperbark.api import api_router
from tests.support.api import build_document_body


@dataclass(frozen=True)
class Route:
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"


ROUTES = [
    Route(method, route.path)
    for route in iter_route_contexts(api_router.routes)
    for method in sorted(route.methods)
]


async def create_path_values(firm, client):
    """Create one of each resource that a path can name, all owned by client at firm."""
    return {
        "firmId": firm.id,
        "userId": client.id,
        "documentId": (await client.upload_document())["id"],
        "pageIndex": 0,
        "requestId": (await client.create_request())["id"],
        "invitationId": (await firm.invite_client(client.email))["id"],
    }


def build_request_body():
    """A JSON body that is valid for every route, since routes ignore unknown fields."""
    return build_document_body(
        body="Hello",
        code="123456",
        sequence=1,
        title="Fuel",
        email="new@example.com",
        clientDisplayName="Sam",
        retentionHoldUntil=None,
    )
