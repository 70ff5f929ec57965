from sqlalchemy import make_url


def test_missing_settings_are_named_in_one_line(run_cli, monkeypatch):
    monkeypatch.delenv("DATABASE_URL")
    monkeypatch.delenv("SECRET_KEY")

    result = run_cli("migrate")

    assert result.exit_code == 1
    assert result.stderr == "Error: DATABASE_URL is not set; SECRET_KEY is not set\n"


def test_invalid_secret_key_is_named_without_its_value(run_cli, monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short-secret")

    result = run_cli("migrate")

    assert result.stderr.startswith("Error: SECRET_KEY: ")
    assert "short-secret" not in result.stderr


def test_database_connection_failure_is_one_line(run_cli, database_url, monkeypatch):
    url = make_url(database_url)
    absent_url = url.set(database=f"{url.database}_absent")
    monkeypatch.setenv("DATABASE_URL", absent_url.render_as_string(hide_password=False))

    [line] = run_cli("company list").stderr.splitlines()

    assert line.startswith("Error: The database at DATABASE_URL failed: ")
