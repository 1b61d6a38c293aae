"""Record each user's previous supervisors"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "supervisor_changes",
        sa.Column("id", sa.Integer(), sa.Identity(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("previous_supervisor_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column(
            "changed_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
    op.create_index(None, "supervisor_changes", ["previous_supervisor_id", "changed_at"])
    op.execute(
        "CREATE FUNCTION record_supervisor_change() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN"
        " INSERT INTO supervisor_changes (user_id, previous_supervisor_id)"
        " VALUES (OLD.id, OLD.supervisor_id); RETURN NULL; END $$"
    )
    op.execute(
        "CREATE TRIGGER record_supervisor_change AFTER UPDATE ON users FOR EACH ROW WHEN"
        " (OLD.supervisor_id IS NOT NULL AND OLD.supervisor_id IS DISTINCT FROM NEW.supervisor_id)"
        " EXECUTE FUNCTION record_supervisor_change()"
    )
