import pytest

from tests.geo.support import BULEVARDI_8, OUTSIDE_REGION, get_outcome, list_addresses

pytestmark = pytest.mark.usefixtures("helsinki_region")


def test_exact_address_has_one_candidate_and_no_reason(geocode_text):
    assert geocode_text("Bulevardi 8") == {
        "status": "ok",
        "candidates": [
            {
                "label": "Bulevardi 8",
                "address": "Bulevardi 8, Helsinki",
                "lat": 60.16572,
                "lng": 24.941509,
            }
        ],
        "reason": None,
    }


@pytest.mark.parametrize("query", ["Kaivokatu 1", "Vilhonkatu 6", "Yrjönkatu 25"])
def test_building_with_several_businesses_is_one_location(geocode_text, query):
    result = geocode_text(query)

    assert (result["status"], result["candidates"][0]["label"]) == ("ok", query)


@pytest.mark.parametrize(
    "query",
    [
        "25 Yrjönkatu",
        "YRJONKATU 25",
        "  yrjo\u0308nkatu25 ",
        "Yrjönk. 25",
        "Yrjönkatu 25, FI-00100 Helsinki, Finland",
        "00100 Helsinki, Yrjönkatu 25",
        "Yrjönkatu 25 B 14",
        "Yrjönkatu 25, 3. krs",
        "Yrjönkatu 25 floor 3",
        "Flat 4, 25 Yrjönkatu",
        "Voglia, Yrjönkatu 25",
        "Acme Oy, Yrjönkatu 25, Helsinki",
        "Acme Oy, Yrjönkatu 25",
        "Acme Oy Yrjönkatu 25 00100 Helsinki",
        "Acme - Yrjönkatu 25, Helsinki",
        "Store 12, Yrjönkatu 25, 00100",
        "Georgsgatan 25, Helsingfors",
        "Yrjönkatu 25, 3rd fl, FIN-00100 Helsinki",
        "Yrjönkatu 25, PL 123",
        "Yrjönkatu 25 (back door), Helsinki",
        "Yrjönkatu 25, Kamppi, Helsinki",
        "Yrjönkatu 25, Helsinki, Uusimaa, Finland",
        "Yrjönkatu 25, 00100 Helsinki, Uusimaa",
    ],
)
def test_usual_spellings_of_an_address_are_ok(geocode_text, query):
    result = geocode_text(query)

    assert (result["status"], list_addresses(result)) == ("ok", ["Yrjönkatu 25, Helsinki"])


@pytest.mark.parametrize("query", ["Annankatu 902", "902 Annankatu, Helsinki", "31, Annankatu 902"])
def test_nonexistent_number_fails_with_the_street_and_number(geocode_text, query):
    result = geocode_text(query)

    assert result["status"] == "failed"
    assert result["reason"] == {
        "code": "number_not_found",
        "street": "Annankatu",
        "houseNumber": "902",
    }


@pytest.mark.parametrize(
    "query",
    [
        "Bulevardi 8, Tampere",
        "Bulevardi 8, 33100",
        "Yrjönkatu 25, 00530 Helsinki",
        "Bulevardi 8, 00120 Espoo",
        "Bulevardi 8, Hanko, Finland",
        "Bulevardi 8, New Helsinki",
        "Bulevardi 8, Helsinki, Texas",
        "Helsinki Bakery, Bulevardi 8, Hanko",
    ],
)
def test_contradicting_locality_is_ambiguous(geocode_text, query):
    assert get_outcome(geocode_text(query)) == ("ambiguous", "locality_mismatch")


@pytest.mark.parametrize(
    "query", ["Bulevrdi 8", "Bulevradi 8, Helsinki", "Bulev 8", "Vanha Bulevardi 8"]
)
def test_inexact_street_is_ambiguous(geocode_text, query):
    result = geocode_text(query)

    assert get_outcome(result) == ("ambiguous", "near_match")
    assert list_addresses(result) == ["Bulevardi 8, Helsinki"]


@pytest.mark.parametrize("query", ["Bulevardi", "bulevardi, 00120 Helsinki"])
def test_street_without_a_number_asks_for_one(geocode_text, query):
    expected = {"code": "number_missing", "street": "Bulevardi", "houseNumber": None}

    assert geocode_text(query)["reason"] == expected


@pytest.mark.parametrize(
    "query", ["Bulevardi 8, Kaivokatu 1, Helsinki", "Bulevardi 902, Kaivokatu 1, Helsinki"]
)
def test_two_addresses_in_one_query_are_ambiguous(geocode_text, query):
    assert geocode_text(query)["status"] == "ambiguous"


def test_partial_street_offers_its_addresses_nearest_first(geocode_text):
    assert list_addresses(geocode_text("Bulev", near=BULEVARDI_8))[0] == "Bulevardi 8, Helsinki"


@pytest.mark.parametrize("query", ["Hotel Kämp", "kamp hotel", "Hotel Kämp, Helsinki", "Hotelkemp"])
def test_business_name_offers_the_business_with_its_address(geocode_text, query):
    candidate = geocode_text(query)["candidates"][0]

    assert (candidate["label"], candidate["address"]) == (
        "Hotel Kämp",
        "Pohjoisesplanadi 29, Helsinki",
    )


def test_place_is_found_by_its_english_name(geocode_text):
    assert geocode_text("Helsinki Cathedral")["candidates"][0]["label"] == "Helsingin tuomiokirkko"


@pytest.mark.parametrize(
    "query", ["", "%", "8", "\x00", "Zzyzx Qwq 5", "'; --", "Bulevardi 8 " + "x" * 500, "쀍" * 199]
)
def test_unknown_text_is_not_found(geocode_text, query):
    assert get_outcome(geocode_text(query)) == ("failed", "not_found")


def test_batch_results_keep_the_order_of_the_queries(device_client):
    queries = ["Annankatu 902", "Bulevardi 8", "Bulevrdi 8", "Bulevardi 8"]

    results = device_client.post("/geocode", json={"queries": queries}).json()["results"]

    assert [result["status"] for result in results] == ["failed", "ok", "ambiguous", "ok"]


@pytest.mark.parametrize(
    "query",
    ["60.17, 24.94", "60.17 24.94", "60,17; 24,94", "(60.17,24.94)", "60°10'12\"N 24°56'24\"E"],
)
def test_typed_coordinates_are_ok(geocode_text, query):
    result = geocode_text(query)

    candidate = result["candidates"][0]
    assert (result["status"], candidate["lat"], candidate["lng"]) == ("ok", 60.17, 24.94)


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("24.94, 60.17", ("ambiguous", "outside_region")),
        ("126.978, 37.5665", ("failed", "invalid_coordinates")),
    ],
)
def test_swapped_coordinates_are_flagged(geocode_text, query, expected):
    assert get_outcome(geocode_text(query)) == expected


def test_nearby_describes_the_region(device_client):
    region = device_client.post("/nearby", json={}).json()["region"]

    expected_bounds = {"south": 60.164, "west": 24.935, "north": 60.179, "east": 24.953}
    assert region == {"name": "Helsinki", "bounds": pytest.approx(expected_bounds, abs=0.001)}


def test_nearby_lists_the_nearest_address_first(device_client):
    places = device_client.post("/nearby", json={"near": BULEVARDI_8}).json()["places"]

    assert places[0]["address"] == "Bulevardi 8, Helsinki"


def test_nearby_uses_the_region_center_for_a_point_outside_it(device_client):
    places = device_client.post("/nearby", json={"near": OUTSIDE_REGION}).json()["places"]

    assert places[0]["address"] == "Aleksanterinkatu 17, Helsinki"


def test_list_of_two_house_numbers_is_ambiguous(geocode_text):
    assert geocode_text("Bulevardi 8,5")["status"] == "ambiguous"
