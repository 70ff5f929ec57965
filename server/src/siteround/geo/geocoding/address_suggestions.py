"""Candidates for an address whose street or house number has no exact match."""

from collections.abc import Container

from sqlalchemy.orm import Session

from siteround.geo.geocoding import repository
from siteround.geo.geocoding.name_search import (
    TRIGRAM_LENGTH,
    build_pattern,
    search_streets,
    select_street_keys,
)
from siteround.geo.geocoding.phrases import trim_localities
from siteround.geo.geocoding.query import Query
from siteround.geo.geocoding.results import (
    build_ambiguous_result,
    build_candidate,
    build_distinct_candidates,
    build_unresolved_result,
)
from siteround.geo.house_numbers import HouseNumber, parse_house_number
from siteround.geo.korean import has_hangul
from siteround.geo.models import Location
from siteround.geo.schemas import GeocodeResult


def find_similar_street_keys(
    session: Session, query: Query, street_span: range, locality_keys: Container[str]
) -> list[str]:
    pattern = build_pattern(query, trim_localities(query, street_span, locality_keys))
    if len(pattern.search_text) < TRIGRAM_LENGTH:
        return []
    streets = search_streets(session, pattern, is_fuzzy=False)
    return select_street_keys(streets or search_streets(session, pattern, is_fuzzy=True))


def is_related_number(location: Location, number: HouseNumber) -> bool:
    """Relate 12 to 12 A and to 10-14. In Korea, 10-14 is a sub-number of 10, not a range."""
    if location.number is None or has_hangul(location.street or ""):
        return location.number_base == number.base
    return not set(number.range_bases).isdisjoint(parse_house_number(location.number).range_bases)


def suggest_addresses(
    session: Session, street_keys: list[str], number: HouseNumber
) -> GeocodeResult:
    """`street_keys` has the best match first."""
    rows = repository.find_related_addresses(session, street_keys, number)
    related_rows = [row for row in rows if is_related_number(row, number)]
    addresses = []
    for street_key in street_keys:
        street_rows = [row for row in related_rows if row.street_key == street_key]
        addresses += [row for row in street_rows if row.number_key == number.key] or street_rows
    if addresses:
        return build_ambiguous_result(build_distinct_candidates(addresses, use_names=False))

    neighbors = repository.find_street_locations(session, street_keys[:1], number, near=None)
    candidates = map(build_candidate, neighbors)
    street = neighbors[0].street if neighbors else None
    return build_unresolved_result("number_not_found", candidates, street, number.text)
