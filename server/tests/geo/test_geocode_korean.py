"""Korean road-name addresses, on invented data."""

import unicodedata

import pytest

from tests.geo.support import get_outcome, list_addresses


def build_node(lat, street, number, district="한빛구", subdistrict="새벽동", **tags):
    address_tags = {
        "addr:country": "KR",
        "addr:city": "서울특별시",
        "addr:district": district,
        "addr:subdistrict": subdistrict,
        "addr:street": street,
        "addr:housenumber": number,
        "addr:postcode": "09876",
    }
    return lat, 127, address_tags | tags


@pytest.fixture(autouse=True)
def invented_region(import_nodes):
    nodes = [
        build_node(37.50, "은하수로", "12"),
        build_node(37.51, "은하수로", "12-1"),
        build_node(37.52, "은하수로12길", "5, 3층 301호", name="달빛약국"),
        build_node(37.53, "은하수로", "지하40"),
        build_node(37.54, "노을로", "7", district="푸른구", subdistrict="저녁동"),
        (37.55, 127, {"railway": "station", "name": "미리내"}),
    ]
    road_tags = {"highway": "primary", "name": "은하수로", "name:en": "Eunhasu-ro"}
    import_nodes(nodes, ways=[([1, 2], road_tags)])


@pytest.mark.parametrize(
    "query",
    [
        "서울특별시 한빛구 은하수로 12",
        "서울시 한빛구 은하수로12",
        "서울한빛구은하수로12",
        "은하수로 12번지",
        "(09876) 서울 한빛구 새벽1동 은하수로 12",
        "은하수로 12 (새벽동, 별빛타워)",
        "은하수로 12 1층",
        "은하수로 12, 101동 1203호",
        "은하수로 12 저녁동물병원",
        "은하수로 12, 푸른 1118빌딩",
        "은하수로 12 A동 301호",
        "은하수로 12 K타워",
        "은하수로 12 3~5층",
        "은하수로 12 22F",
        "은하수로 12 (새벽동 737)",
        "서울 한빛구 은하수로 12 별빛가구",
        "12, Eunhasu-ro",
        "22F, 12 Eunhasu-ro, Republic of Korea",
        unicodedata.normalize("NFD", "한빛구 은하수로 12"),
    ],
)
def test_usual_spellings_of_an_address_are_ok(geocode_text, query):
    result = geocode_text(query)

    assert (result["status"], list_addresses(result)) == ("ok", ["서울특별시 한빛구 은하수로 12"])


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("은하수로 12길 5", "은하수로12길 5"),
        ("은하수로12길5", "은하수로12길 5"),
        ("은하수로 12-1", "은하수로 12-1"),
        ("은하수로 12의1", "은하수로 12-1"),
        ("은하수로 지하 40", "은하수로 지하40"),
    ],
)
def test_digits_are_assigned_to_the_street_or_the_number(geocode_text, query, expected_label):
    result = geocode_text(query)

    assert (result["status"], result["candidates"][0]["label"]) == ("ok", expected_label)


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("은하수로 121", ("failed", "number_not_found")),
        ("은하수로 13길 5", ("failed", "not_found")),
        ("은하수로 12-2", ("ambiguous", "multiple_matches")),
        ("은하수로 12 2", ("ambiguous", "multiple_matches")),
        ("은하수로 12 - 2호", ("ambiguous", "number_missing")),
        ("은하수로 40", ("ambiguous", "near_match")),
        ("은하수로 12층", ("ambiguous", "number_missing")),
    ],
)
def test_other_number_is_never_ok(geocode_text, query, expected):
    assert get_outcome(geocode_text(query)) == expected


@pytest.mark.parametrize(
    "query",
    [
        "푸른구 은하수로 12",
        "부산 한빛구 은하수로 12",
        "은하수로 12 (저녁동)",
        "은하수로 12, 수원시",
    ],
)
def test_contradicting_locality_is_ambiguous(geocode_text, query):
    assert get_outcome(geocode_text(query)) == ("ambiguous", "locality_mismatch")


def test_misspelled_street_is_ambiguous(geocode_text):
    result = geocode_text("서울 한빛구 은허수로 12")

    assert (result["status"], list_addresses(result)) == (
        "ambiguous",
        ["서울특별시 한빛구 은하수로 12"],
    )


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("달빛 약국", "달빛약국"),
        ("달비", "달빛약국"),
        ("노으", "노을로 7"),
        ("미리내역", "미리내역"),
    ],
)
def test_whole_or_half_typed_name_offers_a_candidate(geocode_text, query, expected_label):
    assert geocode_text(query)["candidates"][0]["label"] == expected_label
