import gzip
import hashlib
from dataclasses import dataclass
from functools import cache

from fastapi import APIRouter, Request, Response, status

from pasapas.api_model import ApiModel
from pasapas.auth.dependencies import CurrentUser
from pasapas.catalog.loader import load_catalog
from pasapas.catalog.records.document import DocumentType
from pasapas.catalog.records.dossier_key import DossierKey
from pasapas.catalog.records.form import Form
from pasapas.catalog.records.help_service import HelpService
from pasapas.catalog.records.letter_template import LetterTemplate
from pasapas.catalog.records.plan import PlanQuestion
from pasapas.catalog.records.procedure import Procedure
from pasapas.catalog.records.term import Term
from pasapas.language import Language

router = APIRouter(tags=["catalog"])


class CatalogResponse(ApiModel):
    procedures: list[Procedure]
    forms: list[Form]
    terms: list[Term]
    dossier_keys: list[DossierKey]
    document_types: list[DocumentType]
    letter_templates: list[LetterTemplate]
    help_services: list[HelpService]
    plan_questions: list[PlanQuestion]


@dataclass(frozen=True)
class SerializedCatalog:
    content: bytes
    gzipped_content: bytes
    etag: str


@cache
def serialize_catalog(language: Language) -> SerializedCatalog:
    catalog = load_catalog(language)
    response = CatalogResponse(
        procedures=list(catalog.procedures.values()),
        forms=list(catalog.forms.values()),
        terms=list(catalog.terms.values()),
        dossier_keys=list(catalog.dossier_keys.values()),
        document_types=list(catalog.document_types.values()),
        letter_templates=list(catalog.letter_templates.values()),
        help_services=list(catalog.help_services.values()),
        plan_questions=catalog.plan_questions,
    )
    content = response.model_dump_json().encode()
    # The ETag is weak because both encodings share it.
    return SerializedCatalog(content, gzip.compress(content), etag=f'W/"{hashlib.sha256(content).hexdigest()}"')


@router.get("/catalog", response_model=CatalogResponse, responses={304: {"description": "If-None-Match is current"}})
async def get_catalog(request: Request, user: CurrentUser, language: Language | None = None) -> Response:
    """`language` defaults to the user's."""
    catalog = serialize_catalog(language or user.language)
    headers = {"ETag": catalog.etag, "Cache-Control": "private, no-cache", "Vary": "Accept-Encoding"}
    if catalog.etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(catalog.gzipped_content, headers=headers, media_type="application/json")
    return Response(catalog.content, headers=headers, media_type="application/json")
