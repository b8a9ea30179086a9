"""Encryption at rest with AES-256-GCM and rotatable keys. A ciphertext is key id + nonce + encrypted data."""

import hashlib
import re
import secrets
from collections.abc import Sequence

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from pydantic import SecretStr

_KEY_ID_SIZE = 4
_NONCE_SIZE = 12
_HEADER_SIZE = _KEY_ID_SIZE + _NONCE_SIZE

# Process-wide, because SQLAlchemy's column types are created at import and receive no context.
_ciphers_by_key_id: dict[bytes, AESGCM] = {}


class DecryptionError(Exception):
    pass


def configure_encryption(keys: Sequence[SecretStr]) -> None:
    """Set this process's keys. The first one encrypts, and all of them decrypt."""
    ciphers = {}
    for index, key in enumerate(keys):
        if not re.fullmatch(r"[0-9a-fA-F]{64}", key.get_secret_value()):
            raise ValueError(f"ENCRYPTION_KEYS[{index}] must be 64 hexadecimal digits")
        key_bytes = bytes.fromhex(key.get_secret_value())
        ciphers[hashlib.sha256(key_bytes).digest()[:_KEY_ID_SIZE]] = AESGCM(key_bytes)
    global _ciphers_by_key_id
    _ciphers_by_key_id = ciphers


def encrypt_bytes(plaintext: bytes) -> bytes:
    if not _ciphers_by_key_id:
        raise RuntimeError("configure_encryption must be called before encrypt_bytes")
    key_id, cipher = next(iter(_ciphers_by_key_id.items()))
    nonce = secrets.token_bytes(_NONCE_SIZE)
    return key_id + nonce + cipher.encrypt(nonce, plaintext, None)


def decrypt_bytes(ciphertext: bytes) -> bytes:
    key_id, nonce = ciphertext[:_KEY_ID_SIZE], ciphertext[_KEY_ID_SIZE:_HEADER_SIZE]
    if key_id not in _ciphers_by_key_id:
        raise DecryptionError(f"ENCRYPTION_KEYS has no key with id {key_id.hex()}")
    try:
        return _ciphers_by_key_id[key_id].decrypt(nonce, ciphertext[_HEADER_SIZE:], None)
    except InvalidTag as error:
        raise DecryptionError(f"ciphertext under key id {key_id.hex()} is corrupt") from error
