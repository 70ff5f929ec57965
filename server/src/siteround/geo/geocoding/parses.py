"""Lists the ways to read a street and a house number from a query. The data decides among them."""

from collections.abc import Iterator
from typing import NamedTuple

from siteround.geo.geocoding.query import Query, Token
from siteround.geo.house_numbers import HouseNumber, parse_house_number

MAX_NUMBER_COUNT = 4
MAX_NUMBER_LENGTH = 6
MAX_SUFFIX_TOKEN_COUNT = 5
MAX_SUFFIX_TOKEN_LENGTH = 4


class AddressParse(NamedTuple):
    street_span: range
    street_name_key: str
    number_spans: list[range]
    """Alternatives, longest first: "8 A 12", "8 A" and "8"."""


def read_house_number(query: Query, span: range) -> HouseNumber:
    return parse_house_number(query.get_text(span).upper())


def can_extend_number(token: Token) -> bool:
    is_short = token.text.isascii() and len(token.text) <= MAX_SUFFIX_TOKEN_LENGTH
    return is_short and not token.starts_segment


def is_joined(token: Token) -> bool:
    return token.separator == "" or token.separator.strip() in ("-", "/", "~", "_")


def list_number_spans(query: Query, start: int, precedes_street: bool) -> list[range]:
    """Return the spans that drop no part of the number: "12-1" and "12 A" never yield "12"."""
    suffix: list[Token] = []
    for token in query.tokens[start + 1 : start + 1 + MAX_SUFFIX_TOKEN_COUNT]:
        if not can_extend_number(token):
            break
        suffix.append(token)

    suffix_lengths = {len(suffix)}
    for length, next_token in enumerate(suffix):
        # Before the street, a letter can be the street's initial.
        if not is_joined(next_token) and (precedes_street or not next_token.is_letter):
            suffix_lengths.add(length)
    if suffix and suffix[0].is_short_number and not precedes_street:
        # "1 2" can be a flat, but also a mistyped 12 or 1-2.
        suffix_lengths.discard(0)
    if len(suffix) >= 2 and is_staircase_and_flat(suffix[0], suffix[1]):
        suffix_lengths |= {0, 1}
    return [range(start, start + 1 + length) for length in sorted(suffix_lengths, reverse=True)]


def is_staircase_and_flat(staircase: Token, flat: Token) -> bool:
    """Recognize the "A 12" of "Bulevardi 8 A 12"."""
    return staircase.is_letter and flat.is_short_number and not flat.separator.strip()


def is_postcode(token: Token) -> bool:
    return token.text.isdigit() and len(token.text) >= (4 if token.starts_segment else 5)


def list_street_starts(query: Query, span: range) -> list[int]:
    """A street starts at a word, or inside the last Korean word, as in 강남구테헤란로."""
    words = query.split_words(span)
    last_compound_word = next((word for word in reversed(words) if len(word) > 1), range(0))
    return sorted({*(word.start for word in words), *last_compound_word})


def list_street_first_parses(query: Query, number_index: int) -> Iterator[AddressParse]:
    if number_index == 0 or is_postcode(query.tokens[number_index]):
        return
    number_spans = list_number_spans(query, number_index, precedes_street=False)
    for start in list_street_starts(query, query.split_segments(range(number_index))[-1]):
        street_span = range(start, number_index)
        yield AddressParse(street_span, query.get_key(street_span), number_spans)


def list_number_first_parses(query: Query, number_index: int) -> Iterator[AddressParse]:
    if number_index > 0 and not query.tokens[number_index].starts_segment:
        return
    for number_span in reversed(list_number_spans(query, number_index, precedes_street=True)):
        for segment in query.split_segments(query.span[number_span.stop :])[:1]:
            for stop in range(segment.stop, segment.start, -1):
                # In "3, Bulevardi 902" the house number is 902.
                if stop not in query.span or not query.tokens[stop].is_short_number:
                    street_span = range(segment.start, stop)
                    yield AddressParse(street_span, query.get_key(street_span), [number_span])


def list_address_parses(query: Query) -> list[AddressParse]:
    """Return the most plausible parse first: the earliest number with the longest street."""
    number_indices = [
        index
        for index, token in enumerate(query.tokens)
        if token.kind == "number" and len(token.text) <= MAX_NUMBER_LENGTH
    ]
    return [
        parse
        for list_parses in (list_street_first_parses, list_number_first_parses)
        for index in number_indices[:MAX_NUMBER_COUNT]
        for parse in list_parses(query, index)
        if sum(map(str.isalpha, parse.street_name_key)) >= 2
    ]
