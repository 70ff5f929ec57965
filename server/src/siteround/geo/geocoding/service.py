"""Resolves text to places, and points to nearby addresses."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from siteround.geo.geocoding import repository
from siteround.geo.geocoding.address_suggestions import find_similar_street_keys, suggest_addresses
from siteround.geo.geocoding.coordinates import geocode_coordinates
from siteround.geo.geocoding.exact_match import AddressMatch, ExactMatcher
from siteround.geo.geocoding.name_search import configure_name_search
from siteround.geo.geocoding.name_suggestions import suggest_names
from siteround.geo.geocoding.parses import AddressParse, list_address_parses, read_house_number
from siteround.geo.geocoding.query import Query, parse_query
from siteround.geo.geocoding.results import (
    build_ambiguous_result,
    build_candidate,
    build_distinct_candidates,
    build_ok_result,
    build_unresolved_result,
)
from siteround.geo.geometry import HasCoordinates, compute_distance_m
from siteround.geo.schemas import CoveredRegion, GeocodeResponse, GeocodeResult, NearbyResponse
from siteround.schemas import Coordinates, Place

NEARBY_MARGIN_M = 1000


def build_match_candidates(matches: list[AddressMatch], near: HasCoordinates | None) -> list[Place]:
    rows = list(dict.fromkeys(match.cluster.get_representative() for match in matches))
    if near:
        rows.sort(key=lambda row: compute_distance_m(near, row))
    return [build_candidate(row) for row in rows]


def build_match_result(
    matches: list[AddressMatch], near: Coordinates | None
) -> GeocodeResult | None:
    consistent_matches = [match for match in matches if match.context_status == "consistent"]
    candidates = build_match_candidates(consistent_matches or matches, near)
    if consistent_matches:
        is_unique = len(candidates) == 1
        return build_ok_result(candidates[0]) if is_unique else build_ambiguous_result(candidates)
    if any(match.context_status == "locality_mismatch" for match in matches):
        return build_unresolved_result("locality_mismatch", candidates)
    # A known street after an unknown word can be the end of a longer, misspelled street.
    return None


def resolve_query(
    session: Session,
    query: Query,
    parses: list[AddressParse],
    matcher: ExactMatcher,
    near: Coordinates | None,
) -> GeocodeResult:
    known_parses = matcher.filter_known_streets(query, parses)
    matches = [match for parse in known_parses for match in matcher.find_matches(query, parse)]
    if match_result := build_match_result(matches, near):
        if match_result.status == "ok" and matcher.has_several_addresses(known_parses):
            return build_ambiguous_result(match_result.candidates)
        return match_result

    result = build_unresolved_result("not_found")
    if parses:
        parse = parses[0]
        street_keys = find_similar_street_keys(
            session, query, parse.street_span, matcher.localities
        )
        if known_parses and not street_keys:
            parse = known_parses[0]
            street_keys = matcher.street_keys[parse.street_name_key]
        if street_keys:
            number = read_house_number(query, parse.number_spans[-1])
            result = suggest_addresses(session, street_keys, number)
    # A number can be part of a place name, such as "GS25".
    if result.status == "failed" and not known_parses:
        return suggest_names(session, query, matcher.localities, near) or result
    return result


def geocode_texts(
    session: Session, texts: Sequence[str], near: Coordinates | None
) -> GeocodeResponse:
    region = repository.get_region(session)
    configure_name_search(session)
    batch = [(query, list_address_parses(query)) for query in map(parse_query, texts)]
    matcher = ExactMatcher(session, batch)

    results = []
    for text, (query, parses) in zip(texts, batch, strict=True):
        if coordinates_result := geocode_coordinates(text, region):
            results.append(coordinates_result)
        elif region is None:
            results.append(build_unresolved_result("no_region"))
        else:
            results.append(resolve_query(session, query, parses, matcher, near))
    return GeocodeResponse(results=results)


def find_nearby_addresses(session: Session, near: Coordinates | None) -> NearbyResponse:
    region = repository.get_region(session)
    if region is None:
        return NearbyResponse(region=None, places=[])
    origin: HasCoordinates = region.center
    if near and region.bounds.contains_point(near, NEARBY_MARGIN_M):
        origin = near
    rows = repository.find_nearest_addresses(session, origin)
    places = build_distinct_candidates(rows, use_names=False)[: repository.MAX_CANDIDATE_COUNT]
    return NearbyResponse(region=CoveredRegion.model_validate(region), places=places)
