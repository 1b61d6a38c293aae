import secrets

from passlib.context import CryptContext

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
GENERATED_PASSWORD_LENGTH = 12
# Omits the characters that are misread when a password is copied by hand: 0, 1, i, l and o.
GENERATED_PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"

# Unlike plain bcrypt, bcrypt_sha256 accepts passwords above 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return str(password_context.hash(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes the same time when `password_hash` is None, so timing reveals no account."""
    return bool(password_context.verify(password, password_hash))


def generate_password() -> str:
    return "".join(
        secrets.choice(GENERATED_PASSWORD_ALPHABET) for _ in range(GENERATED_PASSWORD_LENGTH)
    )
