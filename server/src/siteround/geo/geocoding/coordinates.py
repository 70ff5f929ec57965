"""Reads typed coordinates, latitude first: 60.1699, 24.9384 or 60°10'12"N 24°56'18"E."""

import re

from siteround.geo.geocoding.results import build_ok_result, build_unresolved_result
from siteround.geo.models import Region
from siteround.geo.schemas import GeocodeResult
from siteround.schemas import Place

# Further from the region than this, the usual cause is swapped or mistyped values.
REGION_MARGIN_M = 50_000

ANGLE = r"""([-+]?\d{1,3}(?:[.,]\d{1,20}°?|°))\ ?
    (?:(\d\d?(?:\.\d{1,9})?)['\u2032]\ ?)?
    (?:(\d\d?(?:\.\d{1,9})?)["\u2033]\ ?)?"""
COORDINATE_PAIR = re.compile(
    rf"\(?{ANGLE}([NS])?[,;\s]{{1,5}}{ANGLE}([EW])?\)?", re.VERBOSE | re.IGNORECASE
)


def compute_degrees(degrees: str, minutes: str, seconds: str, hemisphere: str) -> float:
    magnitude = abs(float(degrees.replace(",", ".").removesuffix("°")))
    magnitude += float(minutes or 0) / 60 + float(seconds or 0) / 3600
    is_negative = degrees.startswith("-") or hemisphere.upper() in ("S", "W")
    return round(-magnitude if is_negative else magnitude, 6)


def geocode_coordinates(text: str, region: Region | None) -> GeocodeResult | None:
    """Return None when `text` is not a pair of coordinates."""
    match = COORDINATE_PAIR.fullmatch(text.strip())
    if match is None:
        return None
    groups = match.groups(default="")
    lat, lng = compute_degrees(*groups[:4]), compute_degrees(*groups[4:])
    if abs(lat) > 90 or abs(lng) > 180:
        return build_unresolved_result("invalid_coordinates")
    label = f"{lat:.5f}, {lng:.5f}"
    candidate = Place(label=label, address=label, lat=lat, lng=lng)
    if region and not region.bounds.contains_point(candidate, REGION_MARGIN_M):
        return build_unresolved_result("outside_region", [candidate])
    return build_ok_result(candidate)
