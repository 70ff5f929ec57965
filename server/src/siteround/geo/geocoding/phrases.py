"""Finds locality names among the words of a query."""

from collections.abc import Container

from siteround.geo.geocoding.query import Query
from siteround.geo.normalization import build_postal_area_key

MAX_LOCALITY_TOKEN_COUNT = 7


def is_postcode_key(key: str) -> bool:
    return key.isdigit() and len(key) >= 4


def list_possible_locality_keys(query: Query) -> set[str]:
    keys = set()
    for start, first_token in enumerate(query.tokens):
        if is_postcode_key(first_token.text):
            keys.add(build_postal_area_key(first_token.text))
        key = ""
        for token in query.tokens[start : start + MAX_LOCALITY_TOKEN_COUNT]:
            # The name of a Korean locality is one word.
            if token.kind == "number" or (key and token.kind == "syllable" and token.separator):
                break
            key += token.text
            keys.add(key)
    return keys


def split_compound_word(query: Query, word: range, known_keys: Container[str]) -> list[range]:
    """Split 서울강남구 into 서울 and 강남구. Return [] unless every part is known."""
    for length in range(len(word), 0, -1):
        head, tail = word[:length], word[length:]
        if query.get_key(head) in known_keys:
            tail_parts = split_compound_word(query, tail, known_keys)
            return [head, *tail_parts] if tail_parts or not tail else []
    return []


def split_phrases(query: Query, span: range, known_keys: Container[str]) -> list[range]:
    """Partition `span` into the longest known names and the remaining single words."""
    words = query.split_words(span)
    phrases: list[range] = []
    for index, word in enumerate(words):
        if phrases and word.start < phrases[-1].stop:
            continue
        spans = [range(word.start, last_word.stop) for last_word in words[index:]]
        known_spans = [span for span in spans if query.get_key(span) in known_keys]
        phrases += known_spans[-1:] or split_compound_word(query, word, known_keys) or [word]
    return phrases


def trim_localities(query: Query, span: range, locality_keys: Container[str]) -> range:
    """Drop localities and postcodes from both ends of `span`."""
    other_phrases = [
        phrase
        for phrase in split_phrases(query, span, locality_keys)
        if (key := query.get_key(phrase)) not in locality_keys and not is_postcode_key(key)
    ]
    return range(other_phrases[0].start, other_phrases[-1].stop) if other_phrases else range(0)
