from passlib.context import CryptContext

# Argon2id with the parameters that the OWASP Password Storage Cheat Sheet recommends.
PASSWORD_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def hash_password(password: str) -> str:
    return str(PASSWORD_CONTEXT.hash(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check password. A password_hash of None takes the same time and returns False."""
    return bool(PASSWORD_CONTEXT.verify(password, password_hash))
