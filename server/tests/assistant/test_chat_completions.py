import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from pasapas.assistant.chat_completions import ChatCompletionsModel
from pasapas.assistant.model import AssistantUnavailableError, ModelMessage, ModelRequest

REQUEST = ModelRequest([ModelMessage("user", "Bonjour")], schema_name="greeting", schema={"type": "object"})


def build_completion(finish_reason="stop", **message):
    return {"choices": [{"index": 0, "finish_reason": finish_reason, "message": {"role": "assistant", **message}}]}


class CompletionHandler(BaseHTTPRequestHandler):
    """Records the request and sends `server.response`. If that is None, it closes the connection."""

    def do_POST(self):
        self.server.request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.request_path = self.path
        self.server.request_headers = self.headers
        if self.server.response is None:
            return
        status, body = self.server.response
        self.send_response_only(status)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


@pytest.fixture
def model_server():
    with HTTPServer(("127.0.0.1", 0), CompletionHandler) as server:
        server.response = (200, build_completion(content="Salut"))
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def model(model_server, monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    base_url = f"http://127.0.0.1:{model_server.server_port}/v1"
    return ChatCompletionsModel(base_url, "test-model", api_key="test-key", extra_body={"store": False})


async def test_posts_under_the_base_url_with_the_api_key(model, model_server):
    await model.generate_output(REQUEST)

    assert model_server.request_path == "/v1/chat/completions"
    assert model_server.request_headers["Authorization"] == "Bearer test-key"


async def test_sends_only_portable_and_configured_fields(model, model_server):
    await model.generate_output(REQUEST)

    assert model_server.request_body == {
        "model": "test-model",
        "store": False,
        "messages": [{"role": "user", "content": "Bonjour"}],
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": "greeting", "strict": True, "schema": {"type": "object"}},
        },
    }


async def test_returns_the_content(model):
    assert await model.generate_output(REQUEST) == "Salut"


async def test_joins_text_chunks_and_skips_thinking(model, model_server):
    thinking = {"type": "thinking", "thinking": [{"type": "text", "text": "Hmm"}]}
    chunks = [thinking, {"type": "text", "text": "Sa"}, {"type": "text", "text": "lut"}]
    model_server.response = (200, build_completion(content=chunks))

    assert await model.generate_output(REQUEST) == "Salut"


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        ((200, build_completion(content=None, refusal="I cannot help.")), "refused"),
        ((200, build_completion("length", content='{"text": "Sa')), "got 'length'"),
        ((200, build_completion("content_filter", content="")), "got 'content_filter'"),
        ((200, build_completion(content=None)), "no content"),
        ((200, {"choices": []}), "not a chat completion"),
        ((429, {"error": {"type": "insufficient_quota"}}), "status 429"),
        ((503, {}), "status 503"),
        (None, "RemoteProtocolError"),
    ],
)
async def test_raises_unavailable_without_a_complete_answer(model, model_server, response, expected_error):
    model_server.response = response

    with pytest.raises(AssistantUnavailableError, match=expected_error):
        await model.generate_output(REQUEST)
