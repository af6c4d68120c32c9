"""The route table and its OpenAPI document."""

from importlib.metadata import version
from typing import Any

from fastapi import APIRouter
from fastapi.encoders import jsonable_encoder
from fastapi.openapi.utils import get_openapi
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from paperbark.auth.router import router as auth_router
from paperbark.core.errors import ErrorResponse
from paperbark.core.schemas import ApiModel
from paperbark.document_requests.accountant_router import router as accountant_requests_router
from paperbark.document_requests.router import router as requests_router
from paperbark.documents.accountant_router import router as accountant_documents_router
from paperbark.documents.router import router as documents_router
from paperbark.health.router import router as health_router
from paperbark.invitations.accountant_router import router as accountant_invitations_router
from paperbark.invitations.router import router as invitations_router
from paperbark.memberships.accountant_router import router as accountant_clients_router
from paperbark.memberships.router import router as memberships_router
from paperbark.messages.accountant_router import router as accountant_messages_router
from paperbark.messages.router import router as messages_router
from paperbark.realtime.schemas import CLIENT_PAYLOAD_TYPES, SERVER_PAYLOAD_TYPES
from paperbark.users.router import router as users_router

api_router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "Error"}},
    generate_unique_id_function=lambda route: route.name,
)
api_router.include_router(documents_router)
api_router.include_router(messages_router)
api_router.include_router(requests_router)
api_router.include_router(memberships_router)
api_router.include_router(invitations_router)
api_router.include_router(users_router)
api_router.include_router(auth_router)
api_router.include_router(health_router)
api_router.include_router(accountant_invitations_router)
api_router.include_router(accountant_clients_router)
api_router.include_router(accountant_requests_router)
api_router.include_router(accountant_documents_router)
api_router.include_router(accountant_messages_router)


def build_openapi_document() -> dict[str, Any]:
    root_router = APIRouter()
    root_router.include_router(api_router)
    document = get_openapi(
        title="Paperbark API", version=version("paperbark"), routes=root_router.routes
    )
    schemas = _build_socket_schemas() | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


def _build_socket_schemas() -> dict[str, Any]:
    models: list[tuple[type[ApiModel], JsonSchemaMode]] = []
    models += [(payload_type, "validation") for payload_type in CLIENT_PAYLOAD_TYPES]
    models += [(payload_type, "serialization") for payload_type in SERVER_PAYLOAD_TYPES]
    _, schema = models_json_schema(models, ref_template="#/components/schemas/{model}")
    # Like FastAPI, omit `default: null`, which type generators read as "always present".
    return dict(jsonable_encoder(schema["$defs"], exclude_none=True))
