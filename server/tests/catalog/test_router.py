import pytest

from tests.support.api_calls import get_json


@pytest.mark.parametrize(("params", "expected_label"), [({}, "Postcode"), ({"language": "fr"}, "Code postal")])
async def test_catalog_is_served_in_the_requested_language(client, params, expected_label):
    catalog = await get_json(client, "/catalog", **params)

    assert {key["key"]: key["label"] for key in catalog["dossierKeys"]}["address.postcode"] == expected_label


async def test_catalog_is_gzipped_only_when_accepted(client):
    gzipped_response = await client.get("/catalog", headers={"Accept-Encoding": "gzip"})
    plain_response = await client.get("/catalog", headers={"Accept-Encoding": "identity"})

    assert gzipped_response.headers["Content-Encoding"] == "gzip"
    assert "Content-Encoding" not in plain_response.headers
    assert gzipped_response.content == plain_response.content


@pytest.mark.parametrize(("language", "expected_status"), [("en", 304), ("fr", 200)])
async def test_etag_matches_only_its_own_language(client, language, expected_status):
    etag = (await client.get("/catalog?language=en")).headers["ETag"]

    response = await client.get(f"/catalog?language={language}", headers={"If-None-Match": etag})

    assert response.status_code == expected_status
