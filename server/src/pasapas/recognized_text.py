"""The output of on-device text recognition, as Form Lens and Letter Lens receive it."""

from typing import Annotated

from pydantic import Field

from pasapas.api_model import ApiModel

MAX_BLOCKS_PER_PAGE = 5000
MAX_WORDS_PER_BLOCK = 200
MAX_BLOCK_LENGTH = 1000
MAX_PAGE_SIDE_PIXELS = 20_000

Coordinate = Annotated[float, Field(ge=0, le=1)]


class Rectangle(ApiModel):
    """A region of a page, normalised to 0-1 from the top left."""

    x: Coordinate
    y: Coordinate
    w: Coordinate
    h: Coordinate


class RecognizedWord(Rectangle):
    text: str = Field(max_length=MAX_BLOCK_LENGTH)


class RecognizedBlock(Rectangle):
    """One line of text."""

    text: str = Field(max_length=MAX_BLOCK_LENGTH)
    words: list[RecognizedWord] = Field(default=[], max_length=MAX_WORDS_PER_BLOCK, fail_fast=True)


class RecognizedPage(ApiModel):
    width: int = Field(gt=0, le=MAX_PAGE_SIDE_PIXELS)
    height: int = Field(gt=0, le=MAX_PAGE_SIDE_PIXELS)
    # Without `fail_fast` on both lists, a body within the size limit can yield millions of validation errors.
    blocks: list[RecognizedBlock] = Field(max_length=MAX_BLOCKS_PER_PAGE, fail_fast=True)
