"""End the order lists' sort key with the order number"""

from alembic import op

revision = "0004"
down_revision = "0003"

FILTER_COLUMNS: list[list[str]] = [[], ["user_id"], ["customer_id"], ["customer_id", "user_id"]]


def upgrade() -> None:
    for filter_columns in FILTER_COLUMNS:
        columns = [*filter_columns, "date", "placed_at"]
        op.create_index(None, "orders", [*columns, "number"])
        op.drop_index(f"ix_orders_{'_'.join(columns)}_id")
