from pasapas.catalog.loader import load_catalog
from pasapas.dossier.keys import find_key_definition
from pasapas.dossier.models import DossierEntry
from pasapas.dossier.schemas import DossierEntryResponse
from pasapas.language import Language


def build_entry_response(entry: DossierEntry, language: Language) -> DossierEntryResponse:
    """The catalog's group and label replace the stored ones, so that the label follows the user's language."""
    definition = find_key_definition(entry.key, load_catalog(language)) or entry
    return DossierEntryResponse(
        id=entry.id,
        user_id=entry.user_id,
        key=entry.key,
        group=definition.group,
        label=definition.label,
        value=entry.value,
        sensitive=entry.sensitive,
        attachment_id=entry.attachment_id,
        deleted=entry.deleted,
        updated_at=entry.updated_at,
    )
