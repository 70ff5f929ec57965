import json

import pytest

from siteround.geo.importing.service import import_region
from tests.geo.support import HELSINKI_EXTRACT, get_outcome, list_addresses

CSV_HEADER = b"LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH\n"
CSV_ROW = b"-89.65,39.8,742,MAPLE ST,,Springfield,,IL,62701,,\n"


@pytest.fixture
def run_import(run_cli):
    return lambda path, *options: run_cli(["geo", "import", str(path), *options])


@pytest.fixture
def csv_path(tmp_path):
    path = tmp_path / "addresses.csv"
    path.write_bytes(CSV_HEADER + CSV_ROW)
    return path


def test_extract_import_prints_its_counts(run_import):
    summary = json.loads(run_import(HELSINKI_EXTRACT).stdout)

    assert (summary["addressCount"], summary["streetCount"]) == (1448, 111)


def test_name_option_names_the_region(run_import, csv_path, device_client):
    run_import(csv_path, "--name", "Central Illinois")

    assert device_client.post("/nearby", json={}).json()["region"]["name"] == "Central Illinois"


def test_openaddresses_rows_are_searchable(run_import, csv_path, geocode_text):
    run_import(csv_path)

    assert geocode_text("742 Maple Street, Springfield, IL 62701")["status"] == "ok"


def test_incomplete_rows_are_counted_as_skipped(run_import, csv_path):
    csv_path.write_bytes(CSV_HEADER + CSV_ROW + b"nan,39.8,1,ELM ST\n-89.6,95,2,ELM ST\n1,1,3\n")

    summary = json.loads(run_import(csv_path).stdout)

    assert (summary["addressCount"], summary["skippedAddressCount"]) == (1, 3)


def test_import_replaces_the_previous_region(run_import, helsinki_region, csv_path, geocode_text):
    run_import(csv_path)

    assert get_outcome(geocode_text("Bulevardi 8")) == ("failed", "not_found")


def test_previous_region_answers_until_the_import_commits(
    helsinki_region, csv_path, geocode_text, session
):
    import_region(session, csv_path)

    assert geocode_text("Bulevardi 8")["status"] == "ok"


def test_failed_import_keeps_the_previous_region(
    run_import, helsinki_region, csv_path, geocode_text
):
    csv_path.write_bytes(CSV_HEADER + CSV_ROW + b'1,1,2,"ELM ST')

    run_import(csv_path)

    assert geocode_text("Bulevardi 8")["status"] == "ok"


@pytest.mark.parametrize(
    ("file_name", "content", "expected_message"),
    [
        ("region.txt", b"", "must have the extension .osm.pbf or .csv"),
        ("region.osm.pbf", b"<html>", "is not a valid .osm.pbf file"),
        ("region.csv", b"LON,LAT,NAME\n", "lacks the columns NUMBER, STREET"),
        ("region.csv", CSV_HEADER, "has no address"),
        ("region.csv", CSV_HEADER + b"1,1,2,Yrj\xf6nkatu\n", "is not encoded as UTF-8"),
        ("region.csv", CSV_HEADER + b'1,1,2,"ELM ST', "is not valid CSV near line 1"),
        ("region.csv", CSV_HEADER + b"1,1,2,ELM\x00\n", "a field contains U+0000"),
    ],
)
def test_invalid_file_is_refused_with_its_cause(
    run_import, tmp_path, file_name, content, expected_message
):
    path = tmp_path / file_name
    path.write_bytes(content)

    result = run_import(path)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_address_without_a_city_shows_the_city_of_its_neighbor(import_nodes, geocode_text):
    import_nodes(
        [
            (50.0, 10, {"addr:street": "Mill Road", "addr:housenumber": "1", "addr:city": "Alby"}),
            (51.0, 10, {"addr:street": "Elm Road", "addr:housenumber": "1", "addr:city": "Borby"}),
            (51.001, 10, {"addr:street": "Elm Road", "addr:housenumber": "3"}),
        ]
    )

    assert list_addresses(geocode_text("Elm Road 3")) == ["Elm Road 3, Borby"]


def test_estate_and_a_shop_at_its_edge_are_one_location(import_nodes, geocode_text):
    address_tags = {"addr:street": "Mill Road", "addr:housenumber": "1"}
    corners = [(50.0, 10, {}), (50.005, 10, {}), (50.005, 10.005, {}), (50.0, 10.005, {})]
    import_nodes([*corners, (50.0, 10.002, address_tags)], ways=[([1, 2, 3, 4, 1], address_tags)])

    assert geocode_text("Mill Road 1")["status"] == "ok"


def test_geocode_reports_that_no_region_is_imported(geocode_text):
    assert get_outcome(geocode_text("Bulevardi 8")) == ("failed", "no_region")


def test_nearby_is_empty_before_an_import(device_client):
    assert device_client.post("/nearby", json={}).json() == {"region": None, "places": []}
