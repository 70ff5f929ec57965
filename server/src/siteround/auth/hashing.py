import hashlib

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

# 19 MiB per hash, instead of the default 64 MiB, bounds the memory of concurrent requests.
password_hasher = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)])


def compute_sha256(value: str) -> str:
    return hashlib.sha256(value.encode()).hexdigest()
