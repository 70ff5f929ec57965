import pytest
from fastapi.testclient import TestClient

from siteround.main import create_app


@pytest.fixture
def browser(settings, tmp_path):
    (tmp_path / "index.html").write_text("console page")
    (tmp_path / "app.js").write_text("console script")
    app = create_app(settings.model_copy(update={"console_directory": tmp_path}))
    with TestClient(app, headers={"Accept": "text/html"}) as client:
        yield client


@pytest.mark.parametrize("path", ["/", "/console", "/console/", "/console/members"])
def test_console_path_serves_the_page(browser, path):
    assert browser.get(path).text == "console page"


def test_console_file_is_served(browser):
    assert browser.get("/console/app.js").text == "console script"


def test_missing_console_file_is_not_found(browser):
    assert browser.get("/console/missing.js", headers={"Accept": "*/*"}).status_code == 404


@pytest.mark.parametrize(
    ("path", "expected"),
    [("/members", 401), ("/admin/members", 401), ("/admin/unknown", 404), ("/unknown", 404)],
)
def test_console_does_not_shadow_api_paths(browser, path, expected):
    assert browser.get(path).status_code == expected
