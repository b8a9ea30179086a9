"""Keyset pagination. A cursor is the sort key of a page's last row, so a page costs the same at any depth."""

import base64
from collections.abc import Callable, Sequence
from typing import Annotated, Generic, TypeVar

from fastapi import Query
from pydantic import TypeAdapter
from pydantic_core import to_json

from pasapas.api_model import ApiModel
from pasapas.errors import ApiError, ErrorCode

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

PageLimit = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]

ItemT = TypeVar("ItemT")
SortKeyT = TypeVar("SortKeyT")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def split_page(
    rows: Sequence[ItemT], limit: int, get_sort_key: Callable[[ItemT], object]
) -> tuple[Sequence[ItemT], str | None]:
    """Return the page and the next cursor, given the result of a query for `limit + 1` rows."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], base64.urlsafe_b64encode(to_json(get_sort_key(rows[limit - 1]))).decode()


def decode_cursor(cursor: str, sort_key_adapter: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        return sort_key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise ApiError(ErrorCode.INVALID_REQUEST, "cursor is not a nextCursor of this list") from None
