import re
from dataclasses import dataclass

from dev.emails import InMemoryEmailSender
from paperbark.core.database import Database
from paperbark.firms.service import create_firm, generate_api_key, store_api_key
from tests.support.api import Caller, ClientAccount, FirmAccount, UserAccount, create_email_address


@dataclass(frozen=True)
class AccountFactory:
    """Creates firms as the operator does, and users and clients through the API."""

    api: Caller
    database: Database
    email_sender: InMemoryEmailSender

    async def create_firm(self, name="Harbour Accounting"):
        firm_id = await create_firm(self.database, name)
        key = generate_api_key()
        await store_api_key(self.database, firm_id, key)
        return FirmAccount(str(firm_id), self.api.with_token(key))

    async def request_code(self, email):
        (await self.api.post("/auth/code", {"email": email})).raise_for_status()
        return re.search(r"\d{6}", self.email_sender.list_emails(email)[0].body)[0]

    async def sign_in(self, email=None, **fields):
        email = email or create_email_address()
        body = {"email": email, "code": await self.request_code(email), **fields}
        result = await self.api.post_json("/auth/verify", body)
        return UserAccount(result["user"]["id"], email, self.api.with_token(result["token"]))

    async def create_client(self, firm, email=None):
        user = await self.sign_in(email)
        invitation = await firm.invite_client(user.email)
        await user.api.post_json(f"/invitations/{invitation['id']}/accept")
        return ClientAccount(
            user.id,
            user.email,
            user.api,
            firm_id=firm.id,
            workspace=user.api.with_prefix(f"/firms/{firm.id}"),
            accountant=firm.api.with_prefix(f"/accountant/clients/{user.id}"),
        )
