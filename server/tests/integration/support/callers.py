from dataclasses import dataclass, replace

import httpx

from tests.integration.support.polling import TIMEOUT_SECONDS
from tests.integration.support.services import Services
from tests.support.accounts import AccountFactory


@dataclass(frozen=True)
class MailpitAccountFactory(AccountFactory):
    services: Services

    async def request_code(self, email):
        (await self.api.post("/auth/code", {"email": email})).raise_for_status()
        return await self.services.fetch_sign_in_code(email)


def create_http_client(process, local_address=None):
    transport = httpx.AsyncHTTPTransport(local_address=local_address)
    return httpx.AsyncClient(base_url=process.url, timeout=TIMEOUT_SECONDS, transport=transport)


def route_client_to(api, client):
    return replace(
        client,
        api=client.api.with_server(api),
        workspace=client.workspace.with_server(api),
        accountant=client.accountant.with_server(api),
    )
