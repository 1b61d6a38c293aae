from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from beatbook.database import get_engine
from beatbook.settings import StartupError


def create_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "beatbook:migrations")
    return config


def upgrade_schema() -> None:
    command.upgrade(create_config(), "head")


def check_schema() -> None:
    expected_revision = ScriptDirectory.from_config(create_config()).get_current_head()
    with get_engine().connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    if revision != expected_revision:
        raise StartupError(
            f"database revision is {revision or 'missing'}, expected {expected_revision}:"
            " run `beatbook migrate`"
        )
