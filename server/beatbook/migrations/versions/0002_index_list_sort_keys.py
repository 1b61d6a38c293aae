"""Index the sort keys of the lists that scanned their whole history"""

from alembic import op

revision = "0002"
down_revision = "0001"

CUSTOMER_RECORD_TABLES = ("competitor_records", "feedback")
CUSTOMER_SORT_KEY = ["customer_id", "date", "created_at", "id"]


def upgrade() -> None:
    for table in CUSTOMER_RECORD_TABLES:
        op.create_index(None, table, CUSTOMER_SORT_KEY)
        op.drop_index(f"ix_{table}_customer_id")
    op.create_index(None, "leave_requests", ["start_date", "id"])
    op.create_index(None, "targets", ["month"])
