"""Callers of the HTTP API. Methods that return JSON raise on an error status."""

from dataclasses import dataclass, replace
from uuid import uuid4

import httpx

from tests.support.files import JPEG


def create_email_address():
    return f"client-{uuid4().hex}@example.com"


def build_document_body(**fields):
    defaults = {"category": "receipt", "mimeType": "image/jpeg", "pageCount": 1}
    return {"id": str(uuid4()), **defaults, **fields}


def build_message_body(body="Hello", **fields):
    return {"id": str(uuid4()), "body": body, **fields}


def get_error(response):
    return response.status_code, response.json().get("code")


def get_invalid_fields(response):
    return [error["field"] for error in response.json().get("fieldErrors", [])]


@dataclass(frozen=True)
class Caller:
    """Sends requests with one credential, to paths under one prefix."""

    http_client: httpx.AsyncClient
    token: str | None = None
    prefix: str = ""

    def with_prefix(self, prefix):
        return replace(self, prefix=prefix)

    def with_token(self, token):
        return replace(self, token=token)

    def with_server(self, other_caller):
        return replace(self, http_client=other_caller.http_client)

    async def request(self, method, path, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return await self.http_client.request(
            method, self.prefix + path, headers=authorization | (headers or {}), **options
        )

    async def get(self, path, **query):
        return await self.request("GET", path, params=query)

    async def post(self, path, body=None):
        return await self.request("POST", path, json=body)

    async def patch(self, path, body):
        return await self.request("PATCH", path, json=body)

    async def put(self, path, body):
        return await self.request("PUT", path, json=body)

    async def delete(self, path):
        return await self.request("DELETE", path)

    async def get_json(self, path, **query):
        return (await self.get(path, **query)).raise_for_status().json()

    async def post_json(self, path, body=None):
        return (await self.post(path, body)).raise_for_status().json()

    async def list_items(self, path, **query):
        return (await self.get_json(path, **query))["items"]

    async def list_values(self, path, field, **query):
        return [item[field] for item in await self.list_items(path, **query)]

    async def list_pages(self, path, field, **query):
        """Follow nextCursor to the end, and return the values of field page by page."""
        page = await self.get_json(path, **query)
        values = [item[field] for item in page["items"]]
        if page["nextCursor"] is None:
            return [values]
        next_query = query | {"cursor": page["nextCursor"]}
        return [values, *await self.list_pages(path, field, **next_query)]

    async def send_message(self, body="Hello", **fields):
        return await self.post_json("/messages", build_message_body(body, **fields))


@dataclass(frozen=True)
class FirmAccount:
    id: str
    api: Caller

    async def invite_client(self, email, **fields):
        body = {"email": email, "clientDisplayName": "Sam Taylor", **fields}
        return await self.api.post_json("/accountant/invitations", body)


@dataclass(frozen=True)
class UserAccount:
    id: str
    email: str
    api: Caller


@dataclass(frozen=True)
class ClientAccount(UserAccount):
    """A member of a firm."""

    firm_id: str
    # The client's own routes, under /firms/{firmId}.
    workspace: Caller
    # The firm's routes for this client, under /accountant/clients/{userId}.
    accountant: Caller

    async def create_request(self, title="Fuel receipts", **fields):
        return await self.accountant.post_json("/requests", {"title": title, **fields})

    async def create_document(self, **fields):
        return await self.workspace.post_json("/documents", build_document_body(**fields))

    async def upload_page(self, document, page_index=0, content=JPEG):
        return await self.workspace.request(
            "POST",
            f"/documents/{document['id']}/files",
            data={"pageIndex": page_index},
            files={"file": ("page.jpg", content, "image/jpeg")},
        )

    async def upload_document(self, *contents, **fields):
        contents = contents or [JPEG]
        document = await self.create_document(pageCount=len(contents), **fields)
        for page_index, content in enumerate(contents):
            response = (await self.upload_page(document, page_index, content)).raise_for_status()
        return response.json()
