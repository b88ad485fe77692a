from functools import cache
from typing import TYPE_CHECKING

if TYPE_CHECKING:
    from passlib.context import CryptContext


@cache
def get_password_context() -> "CryptContext":
    """Use Argon2id with the parameters that the OWASP Password Storage Cheat Sheet recommends."""
    # Imported on first use, because the worker never checks a password.
    from passlib.context import CryptContext

    return CryptContext(
        schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
    )


def hash_password(password: str) -> str:
    return str(get_password_context().hash(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check password. A password_hash of None takes the same time and returns False."""
    return bool(get_password_context().verify(password, password_hash))
