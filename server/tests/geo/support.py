import socket
import subprocess
from contextlib import contextmanager
from pathlib import Path

import osmium
import osrm

HELSINKI_EXTRACT = Path(__file__).parents[3] / "dev/data/helsinki.osm.pbf"
OSRM_DIRECTORY = Path(osrm.__file__).parent

KAIVOKATU_1 = {"lat": 60.17071, "lng": 24.94087}
BULEVARDI_8 = {"lat": 60.16572, "lng": 24.94151}
VILHONKATU_6 = {"lat": 60.17196, "lng": 24.94593}
OUTSIDE_REGION = {"lat": 62.9, "lng": 24.94}
ISLAND_POINTS = [{"lat": lat, "lng": lng} for lat in (60, 60.1) for lng in (25, 25.01)]


def build_grid_points(point_count):
    """Return distinct points inside the Helsinki extract."""
    return [
        {"lat": 60.166 + index // 50 * 0.0002, "lng": 24.937 + index % 50 * 0.0003}
        for index in range(point_count)
    ]


def write_extract(path, nodes, ways=()):
    """`nodes` holds (lat, lng, tags) and `ways` holds (node ids, tags). Ids start at 1."""
    with osmium.SimpleWriter(path) as writer:
        for node_id, (lat, lng, tags) in enumerate(nodes, start=1):
            writer.add_node(osmium.osm.mutable.Node(id=node_id, location=(lng, lat), tags=tags))
        for way_id, (node_ids, tags) in enumerate(ways, start=1):
            writer.add_way(osmium.osm.mutable.Way(id=way_id, nodes=node_ids, tags=tags))
    return path


def fetch_matrix(client, points):
    return client.post("/matrix", json={"points": points}).raise_for_status().json()


def fetch_legs(client, points):
    return client.post("/route", json={"points": points}).raise_for_status().json()["legs"]


def list_addresses(result):
    return [candidate["address"] for candidate in result["candidates"]]


def get_outcome(result):
    return result["status"], result["reason"] and result["reason"]["code"]


def build_road_graph(extract_path, output_directory):
    input_path = output_directory / "region.osm.pbf"
    input_path.symlink_to(extract_path)
    graph_path = output_directory / "region.osrm"
    profile_option = f"--profile={OSRM_DIRECTORY}/share/profiles/car.lua"
    for program, *arguments in (
        ("osrm-extract", input_path, profile_option, "--small-component-size=100"),
        ("osrm-contract", graph_path),
    ):
        subprocess.run([OSRM_DIRECTORY / "bin" / program, *arguments], check=True)
    return graph_path


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


@contextmanager
def run_osrm(graph_path, *options):
    """Yield the URL of an OSRM process. Its default limits are 100 table and 500 route points."""
    port = find_free_port()
    address_options = ["--ip=127.0.0.1", f"--port={port}"]
    command = [OSRM_DIRECTORY / "bin/osrm-routed", graph_path, *address_options, *options]
    environment = {"DISABLE_ACCESS_LOGGING": "1"}
    with subprocess.Popen(command, stdout=subprocess.PIPE, text=True, env=environment) as process:
        try:
            assert any("waiting for requests" in line for line in process.stdout)
            yield f"http://127.0.0.1:{port}"
        finally:
            process.kill()
