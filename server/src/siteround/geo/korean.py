"""Conventions of Korean addresses."""

import re

from siteround.geo.models import LocalityLevel

HANGUL = re.compile(r"[가-힣]")
POSTCODE_LENGTH = 5

PROVINCE_SHORT_NAMES = {
    "서울특별시": "서울",
    "부산광역시": "부산",
    "대구광역시": "대구",
    "인천광역시": "인천",
    "광주광역시": "광주",
    "대전광역시": "대전",
    "울산광역시": "울산",
    "세종특별자치시": "세종",
    "경기도": "경기",
    "강원특별자치도": "강원",
    "충청북도": "충북",
    "충청남도": "충남",
    "전북특별자치도": "전북",
    "전라남도": "전남",
    "경상북도": "경북",
    "경상남도": "경남",
    "제주특별자치도": "제주",
}
PROVINCE_NAMES = {*PROVINCE_SHORT_NAMES, *PROVINCE_SHORT_NAMES.values()}

LEVELS_BY_SUFFIX: dict[str, LocalityLevel] = {
    "시": "city",
    "군": "city",
    "구": "district",
    "동": "subdistrict",
    "읍": "subdistrict",
    "면": "subdistrict",
}
# 입구 (entrance) and 출구 (exit) are not districts.
CITY_OR_DISTRICT = re.compile(r"[가-힣]{1,3}(?:시|군|(?<![입출])구)")


def has_hangul(text: str) -> bool:
    return HANGUL.search(text) is not None


def get_korean_level(locality_name: str) -> LocalityLevel | None:
    if locality_name in PROVINCE_NAMES:
        return "province"
    return LEVELS_BY_SUFFIX.get(locality_name[-1:])


def list_korean_short_names(locality_name: str) -> list[str]:
    """Return 서울 and 서울시 for 서울특별시, and 강남 for 강남구."""
    if short_name := PROVINCE_SHORT_NAMES.get(locality_name):
        return [short_name, short_name + locality_name[-1]]
    if len(locality_name) > 2 and CITY_OR_DISTRICT.fullmatch(locality_name):
        return [locality_name[:-1]]
    return []


def is_korean_locality_name(word: str) -> bool:
    """Recognize a province, city or district by its form, also outside the imported region."""
    return word in PROVINCE_NAMES or CITY_OR_DISTRICT.fullmatch(word) is not None
