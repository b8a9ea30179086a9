import pytest


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_answers_without_a_session(anonymous_client, method):
    assert (await anonymous_client.request(method, "/health")).status_code == 200
