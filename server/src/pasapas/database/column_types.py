"""Column types for personal content. A migration declares them as `LargeBinary`."""

from typing import TypeVar

from pydantic import BaseModel
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from pasapas.encryption import decrypt_bytes, encrypt_bytes

ModelT = TypeVar("ModelT", bound=BaseModel)


class EncryptedText(TypeDecorator[str]):
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        return None if value is None else encrypt_bytes(value.encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> str | None:
        return None if value is None else decrypt_bytes(value).decode()


class EncryptedModel(TypeDecorator[ModelT]):
    """Stores a Pydantic model as encrypted JSON. Assign a new value to change it: mutation is not detected."""

    impl = LargeBinary
    cache_ok = True

    def __init__(self, model_type: type[ModelT]) -> None:
        super().__init__()
        self.model_type = model_type

    def process_bind_param(self, value: ModelT | None, dialect: Dialect) -> bytes | None:
        return None if value is None else encrypt_bytes(value.model_dump_json().encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> ModelT | None:
        return None if value is None else self.model_type.model_validate_json(decrypt_bytes(value))
