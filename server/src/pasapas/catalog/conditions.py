from collections.abc import Mapping

from pasapas.catalog.records.base import Conditions


def may_apply(conditions: Conditions, values: Mapping[str, str]) -> bool:
    """Return False only when a known value rules the record out, so that nothing is hidden on a guess."""
    return all(values[key] in accepted for key, accepted in conditions.items() if key in values)


def is_known_to_apply(conditions: Conditions, values: Mapping[str, str]) -> bool:
    return all(values.get(key) in accepted for key, accepted in conditions.items())
