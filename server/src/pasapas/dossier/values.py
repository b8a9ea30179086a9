"""A user's dossier as a mapping from key to value."""

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.catalog.loader import load_catalog
from pasapas.dossier.keys import CUSTOM_KEY_PREFIX
from pasapas.dossier.models import DossierEntry
from pasapas.dossier.validation import validate_value
from pasapas.dossier.validation_result import ValidationStatus
from pasapas.users.models import User


async def list_non_sensitive_entries(session: AsyncSession, user: User) -> list[Row[str, str, str]]:
    """Return the key, label and value of the only entries that the model may receive."""
    query = (
        select(DossierEntry.key, DossierEntry.label, DossierEntry.value)
        .where(DossierEntry.user_id == user.id, ~DossierEntry.sensitive)
        .order_by(DossierEntry.key)
    )
    return [entry for entry in await session.execute(query) if entry.value]


async def get_non_sensitive_values(session: AsyncSession, user: User) -> dict[str, str]:
    return {key: value for key, _, value in await list_non_sensitive_entries(session, user)}


async def get_valid_values(session: AsyncSession, user: User) -> dict[str, str]:
    """Return the valid values of registry keys, sensitive ones included, for evaluating the catalog's rules."""
    definitions = load_catalog(user.language).dossier_keys
    query = select(DossierEntry.key, DossierEntry.value).where(
        DossierEntry.user_id == user.id, ~DossierEntry.key.startswith(CUSTOM_KEY_PREFIX)
    )
    return {
        key: value
        for key, value in await session.execute(query)
        if (definition := definitions.get(key))
        and validate_value(definition.value_type, value, definition.options).status is not ValidationStatus.INVALID
    }
