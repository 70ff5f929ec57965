"""The spelling-independent forms in which names are stored and looked up."""

import re
import unicodedata
from functools import lru_cache

from anyascii import anyascii

# Within the limits of a B-tree index entry and of PostgreSQL's levenshtein function.
MAX_KEY_LENGTH = 200

# Hangul and CJK characters are kept, because their transliteration merges distinct names.
TRANSLITERATED_CHARACTERS = re.compile(r"[^\x00-\x7f\u2e80-\ud7af]+")
NON_ALPHANUMERIC = re.compile(r"[\W_]+")


def normalize_text(text: str) -> str:
    """Fold case, accents and character width: "YRJÖNKATU 25" becomes "yrjonkatu 25"."""
    composed_text = unicodedata.normalize("NFKC", text)
    return TRANSLITERATED_CHARACTERS.sub(lambda match: anyascii(match[0]), composed_text).lower()


# An import repeats the same street and locality names in most rows.
@lru_cache(maxsize=8192)
def build_key(name: str) -> str:
    """Return the form for exact matching, which has no spaces or punctuation."""
    return NON_ALPHANUMERIC.sub("", normalize_text(name))[:MAX_KEY_LENGTH]


def build_search_text(key: str) -> str:
    """Return the ASCII form for fuzzy matching.

    It spells Hangul letter by letter, so that a typo changes one character and pg_trgm works in
    every database locale.
    """
    return NON_ALPHANUMERIC.sub("", anyascii(key).lower())[:MAX_KEY_LENGTH]


def build_postal_area_key(postcode_key: str) -> str:
    """Return the locality key of all postcodes that share the first three characters."""
    return postcode_key[:3]
