import pytest

from tests.support.api_calls import create_case


@pytest.fixture
async def case(client):
    return await create_case(client)
