"""Matches queries whose street and house number are spelled as in the data."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from itertools import permutations
from typing import NamedTuple

from sqlalchemy.orm import Session

from siteround.geo.geocoding import repository
from siteround.geo.geocoding.clusters import Cluster, build_clusters
from siteround.geo.geocoding.context import ContextStatus, check_context
from siteround.geo.geocoding.parses import AddressParse, read_house_number
from siteround.geo.geocoding.phrases import list_possible_locality_keys
from siteround.geo.geocoding.query import Query
from siteround.geo.models import Location


class AddressMatch(NamedTuple):
    cluster: Cluster
    context_status: ContextStatus


class ExactMatcher:
    """Loads the rows for a whole batch with three SQL statements."""

    def __init__(self, session: Session, batch: Sequence[tuple[Query, list[AddressParse]]]) -> None:
        self.localities = repository.find_localities(
            session, {key for query, _ in batch for key in list_possible_locality_keys(query)}
        )
        self.street_keys = repository.find_street_keys(
            session, {parse.street_name_key for _, parses in batch for parse in parses}
        )
        street_numbers = {
            (street_key, read_house_number(query, parse.number_spans[0]).base)
            for query, parses in batch
            for parse in parses
            for street_key in self.street_keys.get(parse.street_name_key, [])
        }
        self._locations: dict[tuple[str | None, str | None], list[Location]] = defaultdict(list)
        for location in repository.find_addresses(session, street_numbers):
            self._locations[location.street_key, location.number_key].append(location)

    def filter_known_streets(self, query: Query, parses: list[AddressParse]) -> list[AddressParse]:
        """Keep the parses whose street exists and is not a part of a longer typed street."""
        known_parses = [parse for parse in parses if parse.street_name_key in self.street_keys]
        whole_word_spans = [
            set(parse.street_span)
            for parse in known_parses
            if query.starts_word(parse.street_span.start)
        ]
        return [
            parse
            for parse in known_parses
            if not any(set(parse.street_span) < span for span in whole_word_spans)
        ]

    def has_several_addresses(self, known_parses: list[AddressParse]) -> bool:
        """A number after a locality is a Korean lot number, which often follows the address."""
        parses = [parse for parse in known_parses if parse.street_name_key not in self.localities]
        return any(
            first.street_span.stop <= second.street_span.start
            and self.street_keys[first.street_name_key] != self.street_keys[second.street_name_key]
            for first, second in permutations(parses, 2)
        )

    def find_matches(self, query: Query, parse: AddressParse) -> list[AddressMatch]:
        """Try the spans of the number in order, until one has a consistent match."""
        matches: list[AddressMatch] = []
        for number_span in parse.number_spans:
            matches += self._match_number(query, parse, number_span)
            if any(match.context_status == "consistent" for match in matches):
                break
        return matches

    def _match_number(
        self, query: Query, parse: AddressParse, number_span: range
    ) -> Iterator[AddressMatch]:
        number_key = read_house_number(query, number_span).key
        indices = [*parse.street_span, *number_span]
        address_span = range(min(indices), max(indices) + 1)
        locations = (
            location
            for street_key in self.street_keys[parse.street_name_key]
            for location in self._locations[street_key, number_key]
        )
        for cluster in build_clusters(locations):
            status = check_context(query, address_span, cluster, self.localities)
            yield AddressMatch(cluster, status)
