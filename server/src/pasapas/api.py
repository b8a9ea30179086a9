"""The API's routes. They need no settings, so the OpenAPI file can be written from them alone."""

from typing import Any

from fastapi import FastAPI
from starlette.types import Lifespan

from pasapas.arrival_plan.router import router as arrival_plan_router
from pasapas.attachments.router import router as attachments_router
from pasapas.auth.router import router as auth_router
from pasapas.cases.router import router as cases_router
from pasapas.catalog.router import router as catalog_router
from pasapas.dossier.router import router as dossier_router
from pasapas.errors import ErrorResponse
from pasapas.events.router import router as events_router
from pasapas.events.schemas import ServerEvent
from pasapas.exports.router import router as exports_router
from pasapas.health import router as health_router
from pasapas.messages.router import router as messages_router
from pasapas.scans.router import router as scans_router
from pasapas.steps.router import router as steps_router
from pasapas.users.router import router as users_router

_ROUTERS = [
    health_router,
    cases_router,
    messages_router,
    steps_router,
    dossier_router,
    users_router,
    auth_router,
    catalog_router,
    arrival_plan_router,
    attachments_router,
    scans_router,
    exports_router,
    events_router,
]


class _ApiWithEventSchema(FastAPI):
    """OpenAPI cannot describe a WebSocket route, so its frame is added to the components for the app's types."""

    def openapi(self) -> dict[str, Any]:
        event_schema = ServerEvent.model_json_schema(ref_template="#/components/schemas/{model}", mode="serialization")
        referenced_schemas = event_schema.pop("$defs")
        document = super().openapi()
        document["components"]["schemas"] |= {**referenced_schemas, ServerEvent.__name__: event_schema}
        return document


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = _ApiWithEventSchema(
        title="Pas à Pas",
        lifespan=lifespan,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        # These pages load scripts from a third party. server/openapi.json is the reference.
        docs_url=None,
        redoc_url=None,
    )
    for router in _ROUTERS:
        app.include_router(router)
    return app
