from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet, InvalidToken
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import SecretStr

from tappet.core.settings import Settings
from tappet.erp.errors import ErpError


def create_cipher(settings: Settings) -> Fernet:
    key_derivation = HKDF(algorithm=SHA256(), length=32, salt=None, info=b"tappet erp secret")
    return Fernet(urlsafe_b64encode(key_derivation.derive(settings.secret_key.get_secret_value().encode())))


def encrypt_secret(settings: Settings, secret: SecretStr) -> str:
    return create_cipher(settings).encrypt(secret.get_secret_value().encode()).decode()


def decrypt_secret(settings: Settings, encrypted_secret: str) -> SecretStr:
    """Raises ErpError if SECRET_KEY has changed since the encryption."""
    try:
        return SecretStr(create_cipher(settings).decrypt(encrypted_secret).decode())
    except InvalidToken:
        raise ErpError("unreadable_secret") from None
