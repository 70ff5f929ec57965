"""Checks the text around a matched street and number against the matched site."""

from collections.abc import Mapping
from typing import Literal

from siteround.geo.geocoding.clusters import Cluster
from siteround.geo.geocoding.phrases import is_postcode_key, split_phrases
from siteround.geo.geocoding.query import Query
from siteround.geo.korean import has_hangul, is_korean_locality_name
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
    if is_korean_locality_name(key) or ("(" in token.separator and key.endswith("동")):
        return "contradicting"
    return "unknown"


def check_context(
    query: Query, address_span: range, cluster: Cluster, localities: LocalitiesByKey
) -> ContextStatus:
    """Treat an unknown word as a possible locality outside the region, with two exceptions."""
    site_keys = cluster.get_locality_keys("postcode")
    site_keys |= {build_key(row.name) for row in cluster.locations if row.name} - localities.keys()
    known_keys = site_keys | localities.keys()

    def classify_span(span: range) -> list[PhraseStatus]:
        return [
            "neutral"
            if query.get_key(phrase) in site_keys
            else classify_phrase(query, phrase, cluster, localities)
            for phrase in split_phrases(query, span, known_keys)
        ]

    before = classify_span(query.span[: address_span.start])
    after = classify_span(query.span[address_span.stop :])
    # Exception 1: a Korean address ends with free text, such as the building's name.
    has_unknown_suffix = "unknown" in after and not has_hangul(query.get_key(address_span))
    if has_unknown_suffix or "contradicting" in before + after:
        return "locality_mismatch"
    if "unknown" not in before:
        return "consistent"

    # Exception 2: a recipient precedes an address that states its locality.
    following_statuses = before[before.index("unknown") :] + after
    adjoins_street = before[-1] == "unknown" and not query.tokens[address_span.start].starts_segment
    is_recipient = "confirming" in following_statuses and not adjoins_street
    return "consistent" if is_recipient else "unknown_prefix"
