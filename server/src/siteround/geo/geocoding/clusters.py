"""Groups the rows that describe one site, such as a building and the shops in it."""

from collections.abc import Iterable
from dataclasses import dataclass

from siteround.geo.geometry import BoundingBox, Point, compute_distance_m
from siteround.geo.models import Locality, LocalityLevel, Location

MAX_GAP_M = 100
LOCALITY_MARGIN_M = 500


@dataclass(frozen=True)
class Cluster:
    locations: list[Location]

    def get_representative(self) -> Location:
        """Return the most central row, preferring a plain address to a business."""
        center = BoundingBox.from_points(Point(row.lat, row.lng) for row in self.locations).center
        return min(
            self.locations,
            key=lambda row: (row.name is not None, compute_distance_m(center, row), row.id),
        )

    def get_locality_keys(self, level: LocalityLevel) -> set[str]:
        return {key for row in self.locations if (key := getattr(row, level, None))}

    def is_in_locality(self, locality: Locality) -> bool:
        """Use the locality's extent only where the rows state no locality of its level."""
        if stated_keys := self.get_locality_keys(locality.level):
            return locality.canonical_key in stated_keys
        return locality.bounds.contains_point(self.locations[0], LOCALITY_MARGIN_M)


def are_adjacent(first: Location, second: Location) -> bool:
    gap_m = compute_distance_m(first, second) - first.radius_m - second.radius_m
    return gap_m <= MAX_GAP_M


def build_clusters(locations: Iterable[Location]) -> list[Cluster]:
    """Join adjacent rows, transitively."""
    clusters: list[Cluster] = []
    for location in locations:
        merged_locations = [location]
        distant_clusters = []
        for cluster in clusters:
            if any(are_adjacent(location, row) for row in cluster.locations):
                merged_locations += cluster.locations
            else:
                distant_clusters.append(cluster)
        clusters = [*distant_clusters, Cluster(merged_locations)]
    return clusters
