"""House numbers: "12 A" equals "12a", and "12-1" differs from "121"."""

import re
from functools import lru_cache
from typing import NamedTuple

from siteround.geo.normalization import normalize_text

# 지하 (underground) is part of a Korean building number.
NUMBER_TAG = re.compile(r"(?:지하 ?)?[0-9]{1,6}[A-Za-z]{0,4}\b(?:[ /-]+[0-9A-Za-z]{1,4}\b)*")
SEPARATOR_BETWEEN_DIGITS = re.compile(r"(?<=\d)\W+(?=\d)")
LEADING_ZEROS = re.compile(r"(?<!\d)0+(?=\d)")
NUMBER_RANGE = re.compile(r"\d+-(\d+)")
MAX_RANGE_WIDTH = 20


class HouseNumber(NamedTuple):
    text: str
    key: str
    base: int
    """The leading integer."""

    @property
    def range_bases(self) -> range:
        """The numbers on one side of the street that "14-20" covers; otherwise only `base`."""
        match = NUMBER_RANGE.fullmatch(self.key)
        width = int(match[1]) - self.base if match else 0
        is_range = width in range(0, MAX_RANGE_WIDTH + 1, 2)
        return range(self.base, self.base + (width if is_range else 0) + 1, 2)


@lru_cache(maxsize=8192)
def parse_house_number(text: str) -> HouseNumber:
    """`text` must contain a digit."""
    parts = SEPARATOR_BETWEEN_DIGITS.split(LEADING_ZEROS.sub("", normalize_text(text)))
    key = "-".join(re.sub(r"\W", "", part) for part in parts)
    return HouseNumber(text, key, base=int(re.findall(r"\d+", key)[0]))


def parse_house_number_tag(tag_value: str) -> list[HouseNumber]:
    """Read a list ("12A;12B") or a number that is followed by a floor or unit ("27, 3층")."""
    parts = [part.strip() for part in re.split(r"[;,]", tag_value.replace("\N{EN DASH}", "-"))]
    if all(NUMBER_TAG.fullmatch(part) for part in parts):
        return [parse_house_number(part) for part in parts]
    match = NUMBER_TAG.match(parts[0])
    return [parse_house_number(match[0])] if match else []
