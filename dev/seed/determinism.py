"""IDs and random numbers derived from a key, so that every run produces the same company."""

from random import Random
from uuid import NAMESPACE_URL, UUID, uuid5


def derive_id(*key: object) -> UUID:
    return uuid5(NAMESPACE_URL, "/".join(map(str, ("beatbook-demo", *key))))


def create_random(*key: object) -> Random:
    return Random(derive_id(*key).int)
