"""Builds candidates and results from rows."""

from collections import defaultdict
from collections.abc import Iterable

from siteround.geo.geocoding.clusters import build_clusters
from siteround.geo.geocoding.repository import MAX_CANDIDATE_COUNT
from siteround.geo.korean import has_hangul
from siteround.geo.models import Location
from siteround.geo.schemas import GeocodeReason, GeocodeReasonCode, GeocodeResult
from siteround.schemas import Place

FAILURE_CODES = ("number_not_found", "invalid_coordinates", "not_found", "no_region")
MAX_TEXT_LENGTH = 200


def build_candidate(location: Location, name: str | None = None) -> Place:
    """Label the candidate with `name`, or else with its street and number."""
    street_line = " ".join(filter(None, [location.street, location.number]))
    label = name or street_line
    if has_hangul(location.locality_label or ""):
        address = f"{location.locality_label} {street_line or label}"
    else:
        address = ", ".join(filter(None, [street_line or label, location.locality_label]))
    return Place(
        label=label[:MAX_TEXT_LENGTH],
        address=address[:MAX_TEXT_LENGTH],
        lat=round(location.lat, 6),
        lng=round(location.lng, 6),
    )


def build_distinct_candidates(locations: Iterable[Location], use_names: bool) -> list[Place]:
    """Merge nearby rows that have the same label, keeping the order of the labels."""
    groups: dict[object, list[Location]] = defaultdict(list)
    for row in locations:
        groups[row.name if use_names else (row.street_key, row.number_key)].append(row)
    clusters = (cluster for group in groups.values() for cluster in build_clusters(group))
    rows = (cluster.get_representative() for cluster in clusters)
    return [build_candidate(row, row.name if use_names else None) for row in rows]


def build_ok_result(candidate: Place) -> GeocodeResult:
    return GeocodeResult(status="ok", candidates=[candidate], reason=None)


def build_unresolved_result(
    code: GeocodeReasonCode,
    candidates: Iterable[Place] = (),
    street: str | None = None,
    house_number: str | None = None,
) -> GeocodeResult:
    return GeocodeResult(
        status="failed" if code in FAILURE_CODES else "ambiguous",
        candidates=list(candidates)[:MAX_CANDIDATE_COUNT],
        reason=GeocodeReason(code=code, street=street, house_number=house_number),
    )


def build_ambiguous_result(candidates: list[Place]) -> GeocodeResult:
    code: GeocodeReasonCode = "multiple_matches" if len(candidates) > 1 else "near_match"
    return build_unresolved_result(code, candidates)
