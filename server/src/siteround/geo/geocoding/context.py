"""Checks the text around a matched street and number against the matched site."""

from collections.abc import Mapping
from typing import Literal

from siteround.geo.geocoding.clusters import Cluster
from siteround.geo.geocoding.phrases import is_postcode_key, split_phrases
from siteround.geo.geocoding.query import Query
from siteround.geo.korean import (
    POSTCODE_LENGTH,
    get_korean_level,
    has_hangul,
    is_korean_locality_name,
)
from siteround.geo.models import ADDRESS_LEVELS, Locality
from siteround.geo.normalization import build_key, build_postal_area_key

type LocalitiesByKey = Mapping[str, list[Locality]]
type ContextStatus = Literal["consistent", "locality_mismatch", "unknown_prefix"]
type PhraseStatus = Literal["confirming", "neutral", "contradicting", "unknown"]


def matches_postcode(cluster: Cluster, key: str, localities: LocalitiesByKey) -> bool:
    if postcode_keys := cluster.get_locality_keys("postcode"):
        return any(postcode_key.startswith(key) for postcode_key in postcode_keys)
    return any(map(cluster.is_in_locality, localities.get(build_postal_area_key(key), [])))


def classify_phrase(
    query: Query, phrase: range, cluster: Cluster, localities: LocalitiesByKey
) -> PhraseStatus:
    key = query.get_key(phrase)
    token = query.tokens[phrase.start]
    if len(phrase) == 1 and (token.is_letter or token.is_short_number):
        return "neutral"
    if is_postcode_key(key):
        return "neutral" if matches_postcode(cluster, key, localities) else "contradicting"
    if key in localities:
        levels = {row.level for row in localities[key] if cluster.is_in_locality(row)}
        if not levels:
            return "contradicting"
        return "neutral" if levels.isdisjoint(ADDRESS_LEVELS) else "confirming"
    return "contradicting" if is_korean_locality_name(key) else "unknown"


def is_korean_locality_phrase(query: Query, phrase: range, localities: LocalitiesByKey) -> bool:
    """The suffix 동 ends both a subdistrict and a building, such as 상가동."""
    key = query.get_key(phrase)
    if get_korean_level(key) == "subdistrict":
        return key in localities or "(" in query.tokens[phrase.start].separator
    return is_korean_locality_name(key) or (key.isdigit() and len(key) == POSTCODE_LENGTH)


def check_context(
    query: Query, address_span: range, cluster: Cluster, localities: LocalitiesByKey
) -> ContextStatus:
    """Treat an unknown word as a possible locality outside the region, with two exceptions."""
    site_keys = cluster.get_locality_keys("postcode")
    site_keys |= {build_key(row.name) for row in cluster.locations if row.name} - localities.keys()
    known_keys = site_keys | localities.keys()

    def classify_phrases(phrases: list[range]) -> list[PhraseStatus]:
        return [
            "neutral"
            if query.get_key(phrase) in site_keys
            else classify_phrase(query, phrase, cluster, localities)
            for phrase in phrases
        ]

    prefix = split_phrases(query, query.span[: address_span.start], known_keys)
    suffix = split_phrases(query, query.span[address_span.stop :], known_keys)
    # Exception 1: a Korean address ends with free text, such as the building's name.
    if has_hangul(query.get_key(address_span)):
        suffix = [span for span in suffix if is_korean_locality_phrase(query, span, localities)]

    before, after = classify_phrases(prefix), classify_phrases(suffix)
    if "unknown" in after or "contradicting" in before + after:
        return "locality_mismatch"
    if "unknown" not in before:
        return "consistent"

    # Exception 2: a recipient precedes an address that states its locality.
    following_statuses = before[before.index("unknown") :] + after
    adjoins_street = before[-1] == "unknown" and not query.tokens[address_span.start].starts_segment
    is_recipient = "confirming" in following_statuses and not adjoins_street
    return "consistent" if is_recipient else "unknown_prefix"
