"""Calls that the tests of several domains make through the API or the command line."""

from typer.testing import CliRunner

from beatbook.cli import app as cli
from tests.factories import PASSWORD


def log_in(client, identifier="SE1", password=PASSWORD):
    return client.post("/auth/login", json={"identifier": identifier, "password": password})


def list_ids(client, path, **params):
    return [item["id"] for item in client.get(path, params=params).json()["items"]]


def list_names(client, path, **params):
    return [item["name"] for item in client.get(path, params=params).json()["items"]]


def run_command(command, stdin=None):
    return CliRunner().invoke(cli, command, input=stdin)
