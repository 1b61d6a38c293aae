"""Reads access_matrix.txt and the operations of openapi.json."""

import json
from pathlib import Path

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())


def _read_matrix():
    lines = Path(__file__).with_suffix(".txt").read_text().splitlines()
    header, *rows = (line.split() for line in lines if line and not line.startswith("#"))
    return {
        f"{method} {url}": dict(zip(header[1:], outcomes, strict=True))
        for method, url, *outcomes in rows
    }


# Maps a request, such as "GET /orders/{order}", to the expected outcome per actor.
ACCESS_MATRIX = _read_matrix()
OPERATIONS = [
    (method.upper(), path) for path, methods in OPENAPI["paths"].items() for method in methods
]


def _matches_path(url, path):
    url_segments, path_segments = url.partition("?")[0].split("/"), path.split("/")
    return len(url_segments) == len(path_segments) and all(
        expected == actual or expected.startswith("{")
        for actual, expected in zip(url_segments, path_segments, strict=True)
    )


def find_operation(request):
    """Returns the operation that serves `request`. A literal segment outranks a parameter."""
    method, url = request.split()
    matches = [each for each in OPERATIONS if each[0] == method and _matches_path(url, each[1])]
    return min(matches, key=lambda operation: operation[1].count("{"), default=None)


def get_permitted_client(company, request):
    outcomes = ACCESS_MATRIX[request]
    actor = next(each for each in ("owner", "head", "admin") if not outcomes[each].isdigit())
    return company.clients[actor]
