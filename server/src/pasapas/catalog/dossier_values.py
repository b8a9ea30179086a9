from collections.abc import Mapping

from pasapas.catalog.records.dossier_key import DossierKey


def resolve_dossier_value(definition: DossierKey, values: Mapping[str, str]) -> str | None:
    """Return the value of a stored key, or of a derived key whose parts are all in `values`."""
    parts = [values.get(key, "") for key in definition.parts or [definition.key]]
    return " ".join(parts) if all(parts) else None
