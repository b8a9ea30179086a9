"""Decides which field answers are sensitive, and collects every value that must not reach the model."""

from functools import cache

from sqlalchemy import CompoundSelect, Uuid, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.catalog.loader import load_catalog
from pasapas.catalog.records.dossier_key import ValueType
from pasapas.dossier.models import DossierEntry
from pasapas.language import Language
from pasapas.scans.models import BoxAnswer, Scan
from pasapas.steps.models import FieldAnswer
from pasapas.users.models import User

SENSITIVE_VALUE_TYPES = (ValueType.IBAN, ValueType.TAX_NUMBER, ValueType.SOCIAL_SECURITY_NUMBER)


@cache
def _get_default_sensitive_keys() -> frozenset[str]:
    definitions = load_catalog(Language.EN).dossier_keys.values()
    return frozenset(definition.key for definition in definitions if definition.sensitive)


def is_answer_sensitive(answer: FieldAnswer) -> bool:
    return (
        answer.value_type in SENSITIVE_VALUE_TYPES
        or answer.dossier_key in _get_default_sensitive_keys()
        or answer.has_sensitive_dossier_entry
    )


@cache
def _build_sensitive_values_query() -> CompoundSelect[str]:
    user_id = bindparam("user_id", type_=Uuid)
    entry_values = select(DossierEntry.value).where(DossierEntry.user_id == user_id, DossierEntry.sensitive)
    answer_values = select(FieldAnswer.value).where(
        FieldAnswer.user_id == user_id,
        FieldAnswer.value.is_not(None),
        # `is_answer_sensitive` in SQL, so that the user's other answers are not loaded.
        or_(
            FieldAnswer.value_type.in_(SENSITIVE_VALUE_TYPES),
            FieldAnswer.dossier_key.in_(_get_default_sensitive_keys()),
            FieldAnswer.has_sensitive_dossier_entry,
        ),
    )
    entry_keys = entry_values.with_only_columns(DossierEntry.key)
    is_box_sensitive = BoxAnswer.dossier_key.in_(_get_default_sensitive_keys()) | BoxAnswer.dossier_key.in_(entry_keys)
    box_values = select(BoxAnswer.value).join(Scan).where(Scan.user_id == user_id, is_box_sensitive)
    return entry_values.union_all(answer_values, box_values)


async def get_sensitive_values(session: AsyncSession, user: User) -> set[str]:
    """Return the values of the user's sensitive dossier entries, and of their sensitive answers in any case or scan."""
    return {value for value in await session.scalars(_build_sensitive_values_query(), {"user_id": user.id}) if value}
