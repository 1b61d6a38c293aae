"""Queue mail until the SMTP server accepts it"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    timestamp_type = sa.DateTime(timezone=True)
    op.create_table(
        "queued_mails",
        sa.Column("id", sa.Integer(), sa.Identity(), primary_key=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", timestamp_type, server_default=sa.func.now(), nullable=False),
        sa.Column("next_attempt_at", timestamp_type, server_default=sa.func.now(), nullable=False),
    )
