"""House numbers, duplicates and localities, on invented data."""

import pytest

from tests.geo.support import get_outcome, list_addresses


def build_node(lat, number, street="Mill Road", city="Alby", **tags):
    address_tags = {"addr:street": street, "addr:housenumber": number, "addr:city": city}
    return lat, 10, address_tags | tags


@pytest.fixture(autouse=True)
def invented_region(import_nodes):
    import_nodes(
        [
            build_node(50.00, "12", **{"addr:postcode": "3511AB"}),
            build_node(50.01, "12a"),
            build_node(50.02, "12-1"),
            build_node(50.03, "121", **{"addr:state": "Northshire", "addr:country": "US"}),
            build_node(50.04, "20-24"),
            build_node(50.05, "31;33"),
            build_node(50.06, "5"),
            build_node(51.00, "5", city="Borby"),
            build_node(50.07, "7", street="Old Mill Road"),
            build_node(50.08, "9", street="2nd Avenue"),
            build_node(50.10, "3", street="Van Dyke Lane"),
            build_node(50.09, "40", name="Corner Shop"),
            build_node(51.01, "41", city="Borby", name="Corner Shop"),
        ]
    )


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("Mill Road 12", "Mill Road 12"),
        ("Mill Road 12 A", "Mill Road 12a"),
        ("12A Mill Rd", "Mill Road 12a"),
        ("Mill Road 12 A 7", "Mill Road 12a"),
        ("Mill Road 12-1", "Mill Road 12-1"),
        ("Mill Road 121", "Mill Road 121"),
        ("Mill Road 12 1st floor", "Mill Road 12"),
        ("Mill Road 12 3511 AB Alby", "Mill Road 12"),
        ("Mill Road 20 \N{EN DASH} 24", "Mill Road 20-24"),
        ("Mill Road 33", "Mill Road 33"),
        ("3 Van Dyke Lane", "Van Dyke Lane 3"),
        ("9 2nd Ave", "2nd Avenue 9"),
    ],
)
def test_house_number_matches_exactly(geocode_text, query, expected_label):
    result = geocode_text(query)

    assert (result["status"], result["candidates"][0]["label"]) == ("ok", expected_label)


@pytest.mark.parametrize(
    ("query", "expected_address"),
    [
        ("Mill Road 121 B", "Mill Road 121, Alby"),
        ("121 B Mill Road", "Mill Road 121, Alby"),
        ("Mill Road 121-3", "Mill Road 121, Alby"),
        ("Mill Road 121 3", "Mill Road 121, Alby"),
        ("Mill Road 121 & 123", "Mill Road 121, Alby"),
        ("Mill Road 22", "Mill Road 20-24, Alby"),
        ("Mill Road 119-121", "Mill Road 121, Alby"),
    ],
)
def test_related_number_is_ambiguous(geocode_text, query, expected_address):
    result = geocode_text(query)

    assert (result["status"], list_addresses(result)) == ("ambiguous", [expected_address])


def test_range_does_not_cover_the_other_side_of_the_street(geocode_text):
    assert get_outcome(geocode_text("Mill Road 21")) == ("failed", "number_not_found")


def test_street_does_not_match_the_end_of_a_longer_street(geocode_text):
    assert get_outcome(geocode_text("Old Mill Road 12, Alby")) == ("failed", "number_not_found")


def test_digits_in_a_street_name_must_match(geocode_text):
    assert get_outcome(geocode_text("9 22nd Avenue")) == ("failed", "not_found")


def test_address_in_two_towns_is_ambiguous(geocode_text):
    assert get_outcome(geocode_text("Mill Road 5")) == ("ambiguous", "multiple_matches")


def test_town_selects_among_equal_addresses(geocode_text):
    result = geocode_text("Mill Road 5, Borby")

    assert (result["status"], list_addresses(result)) == ("ok", ["Mill Road 5, Borby"])


def test_near_ranks_equal_addresses_without_resolving_them(geocode_text):
    result = geocode_text("Mill Road 5", near={"lat": 51, "lng": 10})

    assert result["status"] == "ambiguous"
    assert list_addresses(result) == ["Mill Road 5, Borby", "Mill Road 5, Alby"]


def test_address_of_another_town_is_ambiguous(geocode_text):
    assert get_outcome(geocode_text("Mill Road 12, Borby")) == ("ambiguous", "locality_mismatch")


@pytest.mark.parametrize(("state", "expected"), [("Northshire", "ok"), ("Southshire", "ambiguous")])
def test_state_must_match_when_the_address_has_one(geocode_text, state, expected):
    assert geocode_text(f"121 Mill Road, Alby, {state}, USA")["status"] == expected


def test_town_ranks_the_branches_of_a_business(geocode_text):
    result = geocode_text("Corner Shop Borby")

    assert list_addresses(result) == ["Mill Road 41, Borby", "Mill Road 40, Alby"]
