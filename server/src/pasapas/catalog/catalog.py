from dataclasses import dataclass

from pasapas.catalog.records.document import DocumentType
from pasapas.catalog.records.dossier_key import DossierKey
from pasapas.catalog.records.form import FieldDefinition, Form
from pasapas.catalog.records.help_service import HelpService
from pasapas.catalog.records.letter_template import LetterTemplate
from pasapas.catalog.records.plan import PlanQuestion
from pasapas.catalog.records.procedure import Procedure
from pasapas.catalog.records.term import Term


@dataclass(frozen=True)
class Catalog:
    """Every record in one language, indexed by its identifier."""

    procedures: dict[str, Procedure]
    forms: dict[str, Form]
    fields: dict[str, FieldDefinition]
    terms: dict[str, Term]
    dossier_keys: dict[str, DossierKey]
    document_types: dict[str, DocumentType]
    letter_templates: dict[str, LetterTemplate]
    help_services: dict[str, HelpService]
    plan_questions: list[PlanQuestion]
