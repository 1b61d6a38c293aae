import pytest

from tests.guards.company import create_company


@pytest.fixture
def company(session, create_client, anonymous_client, noon):
    return create_company(session, create_client, anonymous_client, noon)
