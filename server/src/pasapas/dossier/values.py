"""A user's dossier as a mapping from key to value."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.catalog.loader import load_catalog
from pasapas.dossier.models import DossierEntry
from pasapas.dossier.validation import validate_value
from pasapas.dossier.validation_result import ValidationStatus
from pasapas.users.models import User


async def get_non_sensitive_values(session: AsyncSession, user: User) -> dict[str, str]:
    """Return the only dossier values that the model may receive."""
    query = select(DossierEntry.key, DossierEntry.value).where(DossierEntry.user_id == user.id, ~DossierEntry.sensitive)
    return {key: value for key, value in await session.execute(query.order_by(DossierEntry.key)) if value}


async def get_valid_values(session: AsyncSession, user: User) -> dict[str, str]:
    """Return the valid values of registry keys, sensitive ones included, for evaluating the catalog's rules."""
    definitions = load_catalog(user.language).dossier_keys
    query = select(DossierEntry.key, DossierEntry.value).where(
        DossierEntry.user_id == user.id, DossierEntry.key.not_like("custom.%")
    )
    return {
        key: value
        for key, value in await session.execute(query)
        if (definition := definitions.get(key))
        and validate_value(definition.value_type, value, definition.options).status is not ValidationStatus.INVALID
    }
