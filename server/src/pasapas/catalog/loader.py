"""Reads and validates the YAML files under data/."""

from collections import Counter
from functools import cache
from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import ValidationError

from pasapas.catalog.catalog import Catalog
from pasapas.catalog.records.base import CatalogRecord
from pasapas.catalog.records.document import DocumentType
from pasapas.catalog.records.dossier_key import DossierKey
from pasapas.catalog.records.form import Form
from pasapas.catalog.records.help_service import HelpService
from pasapas.catalog.records.letter_template import LetterTemplate
from pasapas.catalog.records.plan import PlanQuestion
from pasapas.catalog.records.procedure import Procedure
from pasapas.catalog.records.term import Term
from pasapas.language import Language

DATA_DIRECTORY = Path(__file__).parent / "data"

RecordT = TypeVar("RecordT", bound=CatalogRecord)


@cache
def load_catalog(language: Language) -> Catalog:
    """Return the catalog in `language`. The files are read once per process."""
    procedures = _load_records(Procedure, "procedures/*.yaml", language)
    forms = _load_records(Form, "forms/*.yaml", language)
    fields = [field for form in forms for field in form.fields]
    fields += [field for procedure in procedures for field in procedure.fields]
    return Catalog(
        procedures=_index_records(procedures, "code"),
        forms=_index_records(forms, "code"),
        fields=_index_records(fields, "id"),
        terms=_index_records(_load_records(Term, "terms/*.yaml", language), "key"),
        dossier_keys=_index_records(_load_records(DossierKey, "dossier_keys/*.yaml", language), "key"),
        document_types=_index_records(_load_records(DocumentType, "documents/*.yaml", language), "code"),
        letter_templates=_index_records(_load_records(LetterTemplate, "letter_templates/*.yaml", language), "code"),
        help_services=_index_records(_load_records(HelpService, "help_services.yaml", language), "code"),
        plan_questions=_load_records(PlanQuestion, "plan_questions.yaml", language),
    )


@cache
def _read_items(path: Path) -> list[object]:
    """A file holds one record or a list of records."""
    content = yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader)
    return content if isinstance(content, list) else [content]


def _load_records(record_type: type[RecordT], pattern: str, language: Language) -> list[RecordT]:
    """Validate the files that match `pattern`."""
    records = []
    for path in sorted(DATA_DIRECTORY.glob(pattern)):
        for index, item in enumerate(_read_items(path)):
            try:
                records.append(record_type.model_validate(item, context=language))
            except ValidationError as error:
                raise ValueError(f"invalid record at index {index} of {path.relative_to(DATA_DIRECTORY)}") from error
    return records


def _index_records(records: list[RecordT], attribute: str) -> dict[str, RecordT]:
    identifiers = [getattr(record, attribute) for record in records]
    duplicates = [identifier for identifier, count in Counter(identifiers).items() if count > 1]
    if duplicates:
        raise ValueError(f"duplicate {type(records[0]).__name__}.{attribute} values: {duplicates}")
    return dict(zip(identifiers, records, strict=True))
