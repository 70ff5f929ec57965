"""Splits a query into tokens. A span is a range of token indices."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple

from siteround.geo.normalization import build_key, normalize_text

MAX_QUERY_LENGTH = 200

# Each Hangul syllable is a token, because Korean addresses are also written without spaces.
# The digits of 13길, 3가, 14-gil and 5th belong to a street name, so they form a word.
TOKEN = re.compile(
    r"""(?P<separator>[\W_]*+)(?:
        (?P<word>\d+\ ?[가-힣]?길(?![가-힣])|\d+[가로](?![가-힣])|\d+[a-z]{0,3}[- ]?gil\b
            |\d+(?:st|nd|rd|th)\b|[^\W\d_가-힣]+)
        |(?P<number>(?:지하\ ?)?\d+)
        |(?P<syllable>[가-힣]))""",
    re.VERBOSE,
)
FLOOR_WORDS = "floor|krs|kerros|vaning|etage|verdieping"
FLAT_WORDS = "apartment|apt|flat|unit|suite|room|as|asunto|rappu|porras|bst|lgh"
LEGAL_FORMS = "oy|oyj|ky|ry|ab|ltd|limited|plc|inc|llc|gmbh|bv"
REPLACEMENTS = [
    # A legal form marks the words before it as a company, so they cannot be a locality.
    (re.compile(rf"^[^\d,;\n]+ (?:{LEGAL_FORMS})\b(?=.*\d)", re.DOTALL), ""),
    # The separators of "Acme - Bulevardi 8", "Acme: Bulevardi 8" and "Bulevardi 8 - 00120".
    (re.compile(r"(?<=[^\W\d]{2})(?: [-/]|:) | - (?=\d{4})"), ","),
    # The country prefix of a postcode, as in FIN-00120.
    (re.compile(r"\b[a-z]{2,3}-(?=\d{5}\b)"), ","),
    # The letter of "152 A동" or "152 K타워" starts a building's name.
    (re.compile(r"(?<=\d) (?=[a-z][가-힣])"), ","),
    (re.compile(r"(?<=[a-z]) district\b(?=,|$)"), ""),
    # 역삼1동 is an administrative part of 역삼동.
    (re.compile(r"(?<=[가-힣])\d동"), "동"),
    # 12의3 is the spoken form of 12-3.
    (re.compile(r"(?<=\d) ?[의-] ?(?=\d)"), "-"),
    (re.compile(r"\b(?:no|nr|nro)\b\.? ?(?=\d)"), ""),
    # Floors, flats and post office boxes do not affect the location.
    (re.compile(r"(?<=\d) \d\d?[,~]\d\d? ?층"), ","),
    (re.compile(r"(?<=\d)[ ,]+b?\d\d?f\b|^b?\d\d?f,(?= ?\d)|\b\d+(?:st|nd|rd|th) fl\b"), ","),
    (re.compile(r"(?:^|, ?)(?:pl|p\.?o\.? box) \d+\b"), ","),
    (re.compile(r"(?:지하|지상|제)? ?[a-z]?\d+(?:-\d+)? ?[층호동](?![가-힣])"), ","),
    (re.compile(rf"\b\d+(?:\.|st|nd|rd|th|e)? ?(?:{FLOOR_WORDS})\b(?!\.? ?\d\d?\b)"), ","),
    (re.compile(rf"\b(?:{FLOOR_WORDS}|{FLAT_WORDS})\b[. #]*(?:[a-z]?\d+[a-z]?|[a-z])\b"), ","),
    (re.compile(r"\b(?:ground|first|second|third|top) floor\b|\b[a-z][- ](?:rappu|porras)\b"), ","),
    # "8,5" lists two house numbers, so it must not match 8 alone.
    (re.compile(r"(?<=\d),(?=\d{1,3}(?:,|$))"), "/"),
]
SEGMENT_SEPARATORS = frozenset(",;()[]|\n\t")


class Token(NamedTuple):
    text: str
    kind: str | None
    """The name of the TOKEN group that matched."""
    separator: str
    """The characters between this token and the previous one."""

    @property
    def starts_segment(self) -> bool:
        return not SEGMENT_SEPARATORS.isdisjoint(self.separator)

    @property
    def is_letter(self) -> bool:
        return self.kind == "word" and len(self.text) == 1

    @property
    def is_short_number(self) -> bool:
        return self.text.isdigit() and len(self.text) <= 3


def split_span(span: range, is_boundary: Callable[[int], bool]) -> list[range]:
    starts = [index for index in span if index == span.start or is_boundary(index)]
    return [range(start, stop) for start, stop in pairwise([*starts, span.stop])]


@dataclass(frozen=True)
class Query:
    tokens: list[Token]

    @property
    def span(self) -> range:
        return range(len(self.tokens))

    def get_key(self, span: range) -> str:
        return "".join([token.text for token in self.tokens[span.start : span.stop]])

    def get_text(self, span: range) -> str:
        first, *others = self.tokens[span.start : span.stop]
        return first.text + "".join(token.separator + token.text for token in others)

    def starts_word(self, index: int) -> bool:
        token, previous = self.tokens[index], self.tokens[index - 1]
        return index == 0 or bool(token.separator) or not token.kind == previous.kind == "syllable"

    def split_words(self, span: range) -> list[range]:
        return split_span(span, self.starts_word)

    def split_segments(self, span: range) -> list[range]:
        return split_span(span, lambda index: self.tokens[index].starts_segment)


def parse_query(text: str) -> Query:
    """Text longer than MAX_QUERY_LENGTH has no tokens, so it matches nothing."""
    normalized_text = normalize_text(re.sub(" +", " ", text)[: MAX_QUERY_LENGTH + 1])
    if len(normalized_text) > MAX_QUERY_LENGTH:
        return Query([])
    for pattern, replacement in REPLACEMENTS:
        normalized_text = pattern.sub(replacement, normalized_text)
    tokens = [
        Token(build_key(match[0]), match.lastgroup, match["separator"])
        for match in TOKEN.finditer(normalized_text)
    ]
    return Query(tokens)
