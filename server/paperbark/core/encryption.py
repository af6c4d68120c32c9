from collections.abc import Sequence

from cryptography.fernet import Fernet, MultiFernet
from pydantic import SecretStr


class FieldCipher:
    """Encrypts column values with the first key, and decrypts them with any of the keys."""

    def __init__(self, keys: Sequence[SecretStr]) -> None:
        self._fernet = MultiFernet([Fernet(key.get_secret_value()) for key in keys])

    def encrypt_text(self, plaintext: str) -> bytes:
        return self._fernet.encrypt(plaintext.encode())

    def decrypt_text(self, ciphertext: bytes | None) -> str | None:
        return None if ciphertext is None else self._fernet.decrypt(ciphertext).decode()

    def rotate_ciphertext(self, ciphertext: bytes) -> bytes:
        return self._fernet.rotate(ciphertext)
