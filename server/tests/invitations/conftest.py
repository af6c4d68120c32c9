import pytest


@pytest.fixture
async def invitation(firm, user):
    return await firm.invite_client(user.email)
