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
from siteround.geo.models import ADDRESS_LEVELS, Locality, LocalityLevel
from siteround.geo.normalization import build_key, build_postal_area_key

type LocalitiesByKey = Mapping[str, list[Locality]]
type ContextStatus = Literal["consistent", "locality_mismatch", "unknown_prefix"]
# A level means that the phrase names the site's own locality of that level.
type PhraseStatus = LocalityLevel | Literal["neutral", "contradicting", "unknown"]
type StatusesByPhrase = dict[range, PhraseStatus]


def matches_postcode(cluster: Cluster, key: str, localities: LocalitiesByKey) -> bool:
    if postcode_keys := cluster.get_locality_keys("postcode"):
        return any(postcode_key.startswith(key) for postcode_key in postcode_keys)
    return any(map(cluster.is_in_locality, localities.get(build_postal_area_key(key), [])))


def classify_phrase(
    query: Query, phrase: range, cluster: Cluster, localities: LocalitiesByKey
) -> PhraseStatus:
    key = query.get_key(phrase)
    token = query.tokens[phrase.start]
    if key in cluster.get_locality_keys("postcode"):
        return "postcode"
    if len(phrase) == 1 and (token.is_letter or token.is_short_number):
        return "neutral"
    if is_postcode_key(key):
        return "postcode" if matches_postcode(cluster, key, localities) else "contradicting"
    if key in localities:
        levels = {row.level for row in localities[key] if cluster.is_in_locality(row)}
        if not levels:
            return "contradicting"
        address_levels = [level for level in ADDRESS_LEVELS if level in levels]
        return address_levels[0] if address_levels else "area"
    return "contradicting" if is_korean_locality_name(key) else "unknown"


def classify_phrases(
    query: Query, span: range, cluster: Cluster, localities: LocalitiesByKey
) -> StatusesByPhrase:
    """Omit the names of the businesses at the site."""
    if not span:
        return {}
    name_keys = {build_key(row.name) for row in cluster.locations if row.name} - localities.keys()
    known_keys = name_keys | cluster.get_locality_keys("postcode") | localities.keys()
    return {
        phrase: classify_phrase(query, phrase, cluster, localities)
        for phrase in split_phrases(query, span, known_keys)
        if query.get_key(phrase) not in name_keys
    }


def is_korean_locality_phrase(
    query: Query, phrase: range, localities: LocalitiesByKey, prefix: StatusesByPhrase
) -> bool:
    key = query.get_key(phrase)
    # The suffix 동 ends both a subdistrict and a building, such as 상가동.
    if get_korean_level(key) == "subdistrict":
        return key in localities or "(" in query.tokens[phrase.start].separator
    # The suffix 구 also ends shops, such as 한샘가구, which can follow the real district.
    if is_korean_locality_name(key):
        return key in localities or {"city", "district"}.isdisjoint(prefix.values())
    return key.isdigit() and len(key) == POSTCODE_LENGTH


def can_name_other_locality(query: Query, suffix: StatusesByPhrase, cluster: Cluster) -> bool:
    """Accept the unknown words of "Kamppi, Helsinki", but not of "West Alby" or "Paris, Texas"."""
    statuses = list(suffix.values())
    if "unknown" not in statuses:
        return False
    segment_statuses = [
        {status for phrase, status in suffix.items() if phrase.start in segment}
        for segment in query.split_segments(query.span)
    ]
    names_city = any("city" in segment and "unknown" not in segment for segment in segment_statuses)
    confirms_country = "postcode" in statuses or statuses[-1] in ("city", "area")
    omits_province = "province" not in statuses and bool(cluster.get_locality_keys("province"))
    return not names_city or not confirms_country or omits_province


def is_recipient(
    query: Query, address_span: range, prefix: StatusesByPhrase, suffix: StatusesByPhrase
) -> bool:
    """The unknown words of `prefix` are a recipient when a locality or postcode follows them."""
    statuses = list(prefix.values())
    following_statuses = {*statuses[statuses.index("unknown") :], *suffix.values()}
    starts_segment = query.tokens[address_span.start].starts_segment
    adjoins_street = statuses[-1] == "unknown" and not starts_segment
    return not adjoins_street and not following_statuses.isdisjoint(ADDRESS_LEVELS)


def check_context(
    query: Query, address_span: range, cluster: Cluster, localities: LocalitiesByKey
) -> ContextStatus:
    """An unknown word can be a locality outside the region, unless the text rules that out."""
    prefix = classify_phrases(query, query.span[: address_span.start], cluster, localities)
    suffix = classify_phrases(query, query.span[address_span.stop :], cluster, localities)
    # A Korean address ends with free text, such as the building's name.
    if has_hangul(query.get_key(address_span)):
        suffix = {
            phrase: status
            for phrase, status in suffix.items()
            if is_korean_locality_phrase(query, phrase, localities, prefix)
        }

    has_contradiction = "contradicting" in (prefix | suffix).values()
    if has_contradiction or can_name_other_locality(query, suffix, cluster):
        return "locality_mismatch"
    if "unknown" in prefix.values() and not is_recipient(query, address_span, prefix, suffix):
        return "unknown_prefix"
    return "consistent"
