import datetime as dt

import pytest

from tests import factories


@pytest.fixture
def visit(session, executive, customer, noon):
    """An open visit that began an hour ago."""
    duty_session = factories.create_duty_session(session, executive, noon - dt.timedelta(hours=1))
    return factories.create_visit(session, duty_session, customer, check_out_at=None)
