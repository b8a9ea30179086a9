"""No request gets a server error. Driven by the OpenAPI document, so a new route is covered as soon as it exists."""

import json

import pytest
import requests
import schemathesis
from hypothesis import given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.scans.api_calls import post_scan
from tests.scans.pages import build_block, build_block_page
from tests.support.operations import OPENAPI_DOCUMENT, ROUTES, build_json_body, build_method_and_url

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
# 8 by default, and 166 with `--hypothesis-profile thorough`.
EXAMPLES_PER_OPERATION = settings.default.max_examples // 12
JSON_OPERATIONS = [
    operation
    for operation, (method, path) in ROUTES.items()
    if "application/json" in OPENAPI_DOCUMENT["paths"][path][method].get("requestBody", {}).get("content", {})
]
# Schemathesis generates these rarely or never.
EXTREME_VALUES = [
    "a\x00b",
    "a\ud800b",
    float("nan"),
    float("inf"),
    10**30,
    0,
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
]


def replace_each_leaf(node, value):
    """Return one copy of the JSON `node` for each of its leaves, with that leaf replaced by `value`."""
    match node:
        case dict():
            return [node | {name: copy} for name, child in node.items() for copy in replace_each_leaf(child, value)]
        case [first_child, *other_children]:
            return [[copy, *other_children] for copy in replace_each_leaf(first_child, value)]
        case _:
            return [value]


@pytest.mark.parametrize("operation", ROUTES)
@settings(max_examples=EXAMPLES_PER_OPERATION)
@given(data=st.data())
async def test_generated_request_gets_no_server_error(client, path_parameters, operation, data):
    api_operation = SCHEMA.find_operation_by_id(operation)
    case = data.draw(api_operation.as_strategy() | api_operation.as_strategy(GenerationMode.NEGATIVE))
    # A generated id names no record, so it gets no further than a 404.
    if not data.draw(st.booleans(), label="keeps_generated_ids"):
        case.path_parameters = path_parameters
    request = requests.Request(**case.as_transport_kwargs(str(client.base_url))).prepare()
    headers = {"Content-Type": request.headers.get("Content-Type", "")}

    response = await client.request(request.method, request.url, content=request.body, headers=headers)

    assert not response.is_server_error


@pytest.mark.parametrize("operation", JSON_OPERATIONS)
async def test_extreme_value_in_any_field_gets_no_server_error(client, path_parameters, operation):
    method, url = build_method_and_url(operation, path_parameters)
    client.headers["Content-Type"] = "application/json"
    assert build_json_body(operation), f"build_json_body has no body for {operation}"

    for value in EXTREME_VALUES:
        for body in replace_each_leaf(build_json_body(operation), value):
            response = await client.request(method, url, content=json.dumps(body))

            assert not response.is_server_error, ascii(body)


@pytest.mark.parametrize("kind", ["form", "letter"])
@pytest.mark.parametrize("size", [0, 1])
async def test_scan_with_nul_and_degenerate_rectangles_is_stored(client, kind, size):
    word = build_block("Code\x00 postal : 31/12/9999", x=size, y=size, w=size, h=size)

    response = await post_scan(client, kind, [build_block_page([word | {"words": [word, word]}] * 30)])

    assert response.status_code == 201
