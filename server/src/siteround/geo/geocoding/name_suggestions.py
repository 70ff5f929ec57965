"""Candidates for the whole or partial name of a street, a business or a place."""

from sqlalchemy.orm import Session

from siteround.geo.geocoding import repository
from siteround.geo.geocoding.context import LocalitiesByKey
from siteround.geo.geocoding.name_search import (
    EXACT_RANK,
    PlaceMatch,
    StreetMatch,
    build_pattern,
    search_places,
    search_streets,
    select_street_keys,
)
from siteround.geo.geocoding.phrases import split_phrases, trim_localities
from siteround.geo.geocoding.query import Query
from siteround.geo.geocoding.results import (
    build_ambiguous_result,
    build_candidate,
    build_distinct_candidates,
    build_unresolved_result,
)
from siteround.geo.geometry import HasCoordinates, Point
from siteround.geo.schemas import GeocodeResult
from siteround.schemas import Place

# Streets and places share the candidate list; the kind that matches worse keeps this many.
MIN_SECONDARY_CANDIDATE_COUNT = 3


def list_name_spans(query: Query, localities: LocalitiesByKey) -> list[range]:
    """Return the first segment that is more than a locality, in ever shorter forms."""
    for segment in query.split_segments(query.span):
        name_span = trim_localities(query, segment, localities)
        name_key = query.get_key(name_span)
        if not any(map(str.isalpha, name_key)):
            continue
        # A locality can be part of the name, as in "Helsinki Cathedral".
        spans = list(dict.fromkeys([segment, name_span]))
        # The last word can be a street or a branch, as in "Voglia Yrjönkatu".
        words = query.split_words(name_span)
        if len(words) > 1 and name_key.isalpha():
            spans.append(range(name_span.start, words[-1].start))
        return spans
    return [query.span] if query.get_key(query.span).isalpha() else []


def find_locality_center(query: Query, localities: LocalitiesByKey) -> Point | None:
    """Return the centre of the smallest locality that the query names."""
    keys = map(query.get_key, split_phrases(query, query.span, localities))
    boxes = [locality.bounds for key in keys for locality in localities.get(key, [])]
    return min(boxes, key=lambda box: box.north - box.south).center if boxes else None


def merge_candidates(primary: list[Place], secondary: list[Place]) -> list[Place]:
    primary_labels = {candidate.label for candidate in primary}
    secondary = [candidate for candidate in secondary if candidate.label not in primary_labels]
    reserved_count = min(len(secondary), MIN_SECONDARY_CANDIDATE_COUNT)
    return primary[: repository.MAX_CANDIDATE_COUNT - reserved_count] + secondary


def build_name_result(
    session: Session,
    streets: list[StreetMatch],
    places: list[PlaceMatch],
    near: HasCoordinates | None,
) -> GeocodeResult:
    place_rows = [place.location for place in places]
    place_candidates = build_distinct_candidates(place_rows, use_names=True)
    if not streets:
        return build_ambiguous_result(place_candidates)

    rows = repository.find_street_locations(session, select_street_keys(streets), None, near)
    street_candidates = [build_candidate(row) for row in rows]
    if places and places[0].rank < streets[0].rank:
        return build_ambiguous_result(merge_candidates(place_candidates, street_candidates))
    candidates = merge_candidates(street_candidates, place_candidates)
    if streets[0].rank == EXACT_RANK and any(row.number for row in rows):
        return build_unresolved_result("number_missing", candidates, rows[0].street)
    return build_ambiguous_result(candidates)


def suggest_names(
    session: Session, query: Query, localities: LocalitiesByKey, near: HasCoordinates | None
) -> GeocodeResult | None:
    """Return None when no street or place resembles the text."""
    near = find_locality_center(query, localities) or near
    patterns = [build_pattern(query, span) for span in list_name_spans(query, localities)]
    # One character matches thousands of places, so ranking them is slow and tells little.
    includes_places = len(query.get_key(query.span)) > 1
    for is_fuzzy in (False, True):
        for pattern in patterns:
            streets = search_streets(session, pattern, is_fuzzy)
            places = search_places(session, pattern, is_fuzzy, near) if includes_places else []
            if streets or places:
                return build_name_result(session, streets, places, near)
    return None
