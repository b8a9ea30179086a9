"""A chat-completions server around the stand-in model, so that end-to-end tests run the real model client.

A test puts a unique marker in its text. Scripts and recorded requests are selected by that marker.
"""

import asyncio
from typing import Annotated

import uvicorn
from fastapi import FastAPI, Request
from pydantic import AliasPath, BaseModel, Field, JsonValue

from dev.catalog_model import CatalogModel
from pasapas.api_model import ApiModel
from pasapas.assistant.model import ModelMessage, ModelRequest

MODEL_HOST = "127.0.0.1"


class CompletionRequest(BaseModel):
    messages: list[ModelMessage]
    schema_name: Annotated[str, Field(validation_alias=AliasPath("response_format", "json_schema", "name"))]
    output_schema: Annotated[JsonValue, Field(validation_alias=AliasPath("response_format", "json_schema", "schema"))]


class Script(ApiModel):
    output: str | None = None
    """Replaces the stand-in's output."""
    refusal: str | None = None
    is_blocked: bool = False
    """The response waits until the script is deleted."""


def create_model_app() -> FastAPI:
    app = FastAPI()
    request_bodies: list[str] = []
    scripts_by_marker: dict[str, Script] = {}
    script_deletion = asyncio.Condition()

    def find_script(body: str) -> Script:
        return next((script for marker, script in scripts_by_marker.items() if marker in body), Script())

    @app.post("/chat/completions")
    async def create_completion(completion: CompletionRequest, request: Request) -> JsonValue:
        body = (await request.body()).decode()
        request_bodies.append(body)
        async with script_deletion:
            await script_deletion.wait_for(lambda: not find_script(body).is_blocked)
        script = find_script(body)
        if script.refusal:
            return {"choices": [{"message": {"content": None, "refusal": script.refusal}, "finish_reason": "stop"}]}
        model_request = ModelRequest(completion.messages, completion.schema_name, completion.output_schema)
        content = script.output or await CatalogModel().generate_output(model_request)
        return {"choices": [{"message": {"content": content}, "finish_reason": "stop"}]}

    @app.put("/scripts/{marker}")
    async def set_script(marker: str, script: Script) -> None:
        scripts_by_marker[marker] = script

    @app.delete("/scripts/{marker}")
    async def delete_script(marker: str) -> None:
        async with script_deletion:
            scripts_by_marker.pop(marker, None)
            script_deletion.notify_all()

    @app.get("/requests/{marker}")
    async def list_request_bodies(marker: str) -> list[str]:
        return [body for body in request_bodies if marker in body]

    return app


def run_model_server(port: int) -> None:
    # Connections outlast a test run, so that the client never reuses one that is being closed.
    uvicorn.run(create_model_app(), host=MODEL_HOST, port=port, log_level="warning", timeout_keep_alive=3600)
