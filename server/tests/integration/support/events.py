"""Events from another process arrive some time after the response that caused them."""

from tests.integration.support.polling import wait_until


async def list_payloads(socket, event_name):
    return [payload for name, payload in await socket.get_events() if name == event_name]


async def wait_for_payloads(socket, event_name):
    return await wait_until(lambda: list_payloads(socket, event_name))


async def wait_for_subscription(socket, accounts, client):
    """Publish a new invitation's event until it reaches socket, as all earlier events then have.

    A process subscribes to Redis in the background: for its first socket, and after an outage.
    """

    firm = await accounts.create_firm()

    async def is_subscribed():
        invitation = await firm.invite_client(client.email)
        payload = {"firmId": firm.id, "invitationId": invitation["id"]}
        return payload in await list_payloads(socket, "invitation:changed")

    await wait_until(is_subscribed)
