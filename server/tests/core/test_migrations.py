from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from beatbook.models import metadata


def test_migrations_match_the_models(session):
    context = MigrationContext.configure(
        session.connection(), opts={"compare_server_default": True}
    )

    assert compare_metadata(context, metadata) == []
