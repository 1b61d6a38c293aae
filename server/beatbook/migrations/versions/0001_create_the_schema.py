"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


INCREMENT_HISTORY_VERSION = (
    "INSERT INTO customer_history_versions AS stored VALUES (NEW.customer_id, 1)"
    " ON CONFLICT (customer_id) DO UPDATE SET version = stored.version + 1"
)

# Trigger name: (event, statement). Triggers keep the history tables right for bulk writes too.
HISTORY_TRIGGERS = {
    "record_price_change": (
        "UPDATE ON items FOR EACH ROW WHEN (OLD.price <> NEW.price)",
        "INSERT INTO item_price_changes (item_id, previous_price) VALUES (OLD.id, OLD.price)",
    ),
    "record_territory_change": (
        "UPDATE ON customers FOR EACH ROW WHEN (OLD.territory_id <> NEW.territory_id)",
        "INSERT INTO customer_territory_changes (customer_id, previous_territory_id)"
        " VALUES (OLD.id, OLD.territory_id)",
    ),
    "record_pin_change": (
        "UPDATE ON customers FOR EACH ROW"
        " WHEN (OLD.lat IS DISTINCT FROM NEW.lat OR OLD.lng IS DISTINCT FROM NEW.lng)",
        "INSERT INTO customer_pin_changes (customer_id, previous_lat, previous_lng)"
        " VALUES (OLD.id, OLD.lat, OLD.lng)",
    ),
    "record_parent_change": (
        "UPDATE ON territories FOR EACH ROW WHEN (OLD.parent_id IS DISTINCT FROM NEW.parent_id)",
        "INSERT INTO territory_parent_changes (territory_id, previous_parent_id)"
        " VALUES (OLD.id, OLD.parent_id)",
    ),
    "record_territory_removal": (
        "DELETE ON user_territories FOR EACH ROW",
        "INSERT INTO user_territory_removals (user_id, territory_id)"
        " VALUES (OLD.user_id, OLD.territory_id)",
    ),
    "record_visit_write": ("INSERT OR UPDATE ON visits FOR EACH ROW", INCREMENT_HISTORY_VERSION),
    "record_order_write": ("INSERT OR UPDATE ON orders FOR EACH ROW", INCREMENT_HISTORY_VERSION),
}


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    create_tables()
    for name, (event, statement) in HISTORY_TRIGGERS.items():
        op.execute(
            f"CREATE FUNCTION {name}() RETURNS trigger LANGUAGE plpgsql"
            f" AS $$ BEGIN {statement}; RETURN NULL; END $$"
        )
        op.execute(f"CREATE TRIGGER {name} AFTER {event} EXECUTE FUNCTION {name}()")


def create_tables() -> None:
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["categories.id"], name=op.f("fk_categories_parent_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
    )
    op.create_index(op.f("ix_categories_parent_id"), "categories", ["parent_id"], unique=False)
    op.create_table(
        "password_throttles",
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_password_throttles")),
    )
    op.create_index(
        op.f("ix_password_throttles_expires_at"), "password_throttles", ["expires_at"], unique=False
    )
    op.create_table(
        "territories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["territories.id"], name=op.f("fk_territories_parent_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_territories")),
    )
    op.create_index(op.f("ix_territories_parent_id"), "territories", ["parent_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Uuid(), nullable=False),
        sa.Column("employee_code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.String(length=32), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("supervisor_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("must_change_password", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["supervisor_id"], ["users.id"], name=op.f("fk_users_supervisor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
    )
    op.create_index(op.f("ix_users_supervisor_id"), "users", ["supervisor_id"], unique=False)
    op.create_index("uq_users_email", "users", [sa.literal_column("lower(email)")], unique=True)
    op.create_index(
        "uq_users_employee_code", "users", [sa.literal_column("lower(employee_code)")], unique=True
    )
    op.create_table(
        "attention_reviews",
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reviewed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["users.id"], name=op.f("fk_attention_reviews_reviewer_id")
        ),
        sa.PrimaryKeyConstraint("kind", "record_id", name=op.f("pk_attention_reviews")),
    )
    op.create_table(
        "beat_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("weekday", sa.Integer(), nullable=True),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(kind = 'DAILY' AND date IS NOT NULL AND weekday IS NULL)"
            " OR (kind = 'WEEKLY' AND date IS NULL AND weekday IS NOT NULL"
            " AND weekday BETWEEN 1 AND 7)",
            name=op.f("ck_beat_plans_schedule_matches_kind"),
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_beat_plans_created_by_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_beat_plans_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_beat_plans")),
    )
    op.create_index(
        op.f("ix_beat_plans_user_id_date"), "beat_plans", ["user_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_beat_plans_user_id_weekday_valid_from"),
        "beat_plans",
        ["user_id", "weekday", "valid_from"],
        unique=False,
    )
    op.create_index(
        "uq_beat_plans_open_daily",
        "beat_plans",
        ["user_id", "date"],
        unique=True,
        postgresql_where=sa.text("valid_to IS NULL"),
    )
    op.create_index(
        "uq_beat_plans_open_weekly",
        "beat_plans",
        ["user_id", "weekday"],
        unique=True,
        postgresql_where=sa.text("valid_to IS NULL"),
    )
    op.create_table(
        "coaching_calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("markets", sa.Text(), nullable=False),
        sa.Column("observations", sa.Text(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("actions", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("request_fingerprint", sa.LargeBinary(), nullable=True),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_coaching_calls_rating_range")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_coaching_calls_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coaching_calls")),
    )
    op.create_index(
        op.f("ix_coaching_calls_date_created_at_id"),
        "coaching_calls",
        ["date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_coaching_calls_user_id_date_created_at_id"),
        "coaching_calls",
        ["user_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("type", sa.String(length=32), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("active", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("is_pin_from_field", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("pin_captured_by_id", sa.Uuid(), nullable=True),
        sa.Column("pin_captured_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("request_fingerprint", sa.LargeBinary(), nullable=True),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_customers_pin_complete")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_customers_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["pin_captured_by_id"], ["users.id"], name=op.f("fk_customers_pin_captured_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["territory_id"], ["territories.id"], name=op.f("fk_customers_territory_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
    )
    op.create_index(
        op.f("ix_customers_created_at"),
        "customers",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("created_by_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_customers_name_id"), "customers", ["name", "id"], unique=False)
    op.create_index(
        op.f("ix_customers_pin_captured_at"),
        "customers",
        ["pin_captured_at"],
        unique=False,
        postgresql_where=sa.text("is_pin_from_field"),
    )
    op.create_index(op.f("ix_customers_territory_id"), "customers", ["territory_id"], unique=False)
    op.create_index(
        "uq_customers_code", "customers", [sa.literal_column("lower(code)")], unique=True
    )
    op.create_table(
        "day_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("non_visit_reason", sa.String(length=32), nullable=True),
        sa.Column("notes", sa.Text(), server_default="", nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_superseded", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("request_fingerprint", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_day_reports_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_day_reports")),
    )
    op.create_index(
        op.f("ix_day_reports_date_submitted_at_id"),
        "day_reports",
        ["date", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_day_reports_user_id_date_submitted_at_id"),
        "day_reports",
        ["user_id", "date", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_day_reports_in_force",
        "day_reports",
        ["user_id", "date"],
        unique=True,
        postgresql_where=sa.text("NOT is_superseded"),
    )
    op.create_table(
        "duty_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reported_end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("distance_km", sa.Double(), server_default="0", nullable=False),
        sa.Column("route_version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("distance_version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("is_location_reported_off", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("location_reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("request_fingerprint", sa.LargeBinary(), nullable=True),
        sa.CheckConstraint("end_at >= start_at", name=op.f("ck_duty_sessions_interval_ordered")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_duty_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_duty_sessions")),
    )
    op.create_index(op.f("ix_duty_sessions_date"), "duty_sessions", ["date"], unique=False)
    op.create_index(
        op.f("ix_duty_sessions_user_id_date_start_at"),
        "duty_sessions",
        ["user_id", "date", "start_at"],
        unique=False,
    )
    op.create_index(
        "uq_duty_sessions_open",
        "duty_sessions",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("end_at IS NULL"),
    )
    op.create_table(
        "items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sub_category_id", sa.Uuid(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("active", sa.Boolean(), server_default="true", nullable=False),
        sa.CheckConstraint("price >= 0", name=op.f("ck_items_price_not_negative")),
        sa.ForeignKeyConstraint(
            ["sub_category_id"], ["categories.id"], name=op.f("fk_items_sub_category_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_items")),
    )
    op.create_index(op.f("ix_items_name_id"), "items", ["name", "id"], unique=False)
    op.create_index(op.f("ix_items_sub_category_id"), "items", ["sub_category_id"], unique=False)
    op.create_index("uq_items_code", "items", [sa.literal_column("lower(code)")], unique=True)
    op.create_table(
        "leave_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("approver_id", sa.Uuid(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("type", sa.String(length=32), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("request_fingerprint", sa.LargeBinary(), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("user_id"), "="),
            (sa.text("daterange(start_date, end_date, '[]')"), "&&"),
            where=sa.text("status IN ('PENDING', 'APPROVED')"),
            using="gist",
            name="ex_leave_requests_overlap",
        ),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_leave_requests_range_ordered")),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["users.id"], name=op.f("fk_leave_requests_approver_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_leave_requests_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leave_requests")),
    )
    op.create_index(
        op.f("ix_leave_requests_approver_id"),
        "leave_requests",
        ["approver_id"],
        unique=False,
        postgresql_where=sa.text("status = 'PENDING'"),
    )
    op.create_index(
        op.f("ix_leave_requests_end_date"), "leave_requests", ["end_date"], unique=False
    )
    op.create_index(
        op.f("ix_leave_requests_user_id_end_date"),
        "leave_requests",
        ["user_id", "end_date"],
        unique=False,
    )
    op.create_table(
        "logins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_logins_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logins")),
    )
    op.create_index(op.f("ix_logins_expires_at"), "logins", ["expires_at"], unique=False)
    op.create_index(op.f("ix_logins_user_id"), "logins", ["user_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("request_fingerprint", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_table(
        "promotions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("type", sa.String(length=32), nullable=False),
        sa.Column("place", sa.Text(), nullable=False),
        sa.Column("attendees", sa.Integer(), nullable=False),
        sa.Column("notes", sa.Text(), server_default="", nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("request_fingerprint", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_promotions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_promotions")),
    )
    op.create_index(
        op.f("ix_promotions_date_created_at_id"),
        "promotions",
        ["date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_promotions_user_id_date_created_at_id"),
        "promotions",
        ["user_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "targets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("value_target", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("visit_target", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_targets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_targets")),
        sa.UniqueConstraint("user_id", "month", name=op.f("uq_targets_user_id_month")),
    )
    op.create_table(
        "territory_parent_changes",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=False),
        sa.Column("previous_parent_id", sa.Uuid(), nullable=True),
        sa.Column(
            "changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["territory_id"],
            ["territories.id"],
            name=op.f("fk_territory_parent_changes_territory_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_territory_parent_changes")),
    )
    op.create_index(
        op.f("ix_territory_parent_changes_changed_at"),
        "territory_parent_changes",
        ["changed_at"],
        unique=False,
    )
    op.create_table(
        "user_territories",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["territory_id"], ["territories.id"], name=op.f("fk_user_territories_territory_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_territories_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "territory_id", name=op.f("pk_user_territories")),
    )
    op.create_index(
        op.f("ix_user_territories_territory_id"), "user_territories", ["territory_id"], unique=False
    )
    op.create_table(
        "user_territory_removals",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=False),
        sa.Column(
            "changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["territory_id"],
            ["territories.id"],
            name=op.f("fk_user_territory_removals_territory_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_territory_removals_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_territory_removals")),
    )
    op.create_index(
        op.f("ix_user_territory_removals_user_id_changed_at"),
        "user_territory_removals",
        ["user_id", "changed_at"],
        unique=False,
    )
    op.create_table(
        "beat_stops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_beat_stops_customer_id")
        ),
        sa.ForeignKeyConstraint(["plan_id"], ["beat_plans.id"], name=op.f("fk_beat_stops_plan_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_beat_stops")),
        sa.UniqueConstraint(
            "plan_id", "customer_id", name=op.f("uq_beat_stops_plan_id_customer_id")
        ),
    )
    op.create_table(
        "coaching_participants",
        sa.Column("coaching_call_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["coaching_call_id"],
            ["coaching_calls.id"],
            name=op.f("fk_coaching_participants_coaching_call_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_coaching_participants_user_id")
        ),
        sa.PrimaryKeyConstraint(
            "coaching_call_id", "user_id", name=op.f("pk_coaching_participants")
        ),
    )
    op.create_index(
        op.f("ix_coaching_participants_user_id"), "coaching_participants", ["user_id"], unique=False
    )
    op.create_table(
        "competitor_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("product", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("scheme", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), server_default="", nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("request_fingerprint", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_competitor_records_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_competitor_records_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_competitor_records")),
    )
    op.create_index(
        op.f("ix_competitor_records_customer_id"),
        "competitor_records",
        ["customer_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_competitor_records_date_created_at_id"),
        "competitor_records",
        ["date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_competitor_records_user_id_date_created_at_id"),
        "competitor_records",
        ["user_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "customer_history_versions",
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_customer_history_versions_customer_id")
        ),
        sa.PrimaryKeyConstraint("customer_id", name=op.f("pk_customer_history_versions")),
    )
    op.create_table(
        "customer_pin_changes",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("previous_lat", sa.Double(), nullable=True),
        sa.Column("previous_lng", sa.Double(), nullable=True),
        sa.Column(
            "changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_customer_pin_changes_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer_pin_changes")),
    )
    op.create_index(
        op.f("ix_customer_pin_changes_customer_id_changed_at"),
        "customer_pin_changes",
        ["customer_id", "changed_at"],
        unique=False,
    )
    op.create_table(
        "customer_territory_changes",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("previous_territory_id", sa.Uuid(), nullable=False),
        sa.Column(
            "changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["customers.id"],
            name=op.f("fk_customer_territory_changes_customer_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer_territory_changes")),
    )
    op.create_index(
        op.f("ix_customer_territory_changes_customer_id_changed_at"),
        "customer_territory_changes",
        ["customer_id", "changed_at"],
        unique=False,
    )
    op.create_table(
        "feedback",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("request_fingerprint", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_feedback_customer_id")
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_feedback_item_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_feedback_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback")),
    )
    op.create_index(op.f("ix_feedback_customer_id"), "feedback", ["customer_id"], unique=False)
    op.create_index(
        op.f("ix_feedback_date_created_at_id"),
        "feedback",
        ["date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_feedback_user_id_date_created_at_id"),
        "feedback",
        ["user_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "item_price_changes",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("previous_price", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column(
            "changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_item_price_changes_item_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_item_price_changes")),
    )
    op.create_index(
        op.f("ix_item_price_changes_item_id_changed_at"),
        "item_price_changes",
        ["item_id", "changed_at"],
        unique=False,
    )
    op.create_table(
        "latest_positions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("battery", sa.SmallInteger(), nullable=True),
        sa.Column("is_mocked", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["duty_sessions.id"], name=op.f("fk_latest_positions_session_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_latest_positions_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_latest_positions")),
    )
    op.create_table(
        "location_pings",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("battery", sa.SmallInteger(), nullable=True),
        sa.Column("is_mocked", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["duty_sessions.id"], name=op.f("fk_location_pings_session_id")
        ),
        sa.PrimaryKeyConstraint("session_id", "id", name=op.f("pk_location_pings")),
    )
    op.create_table(
        "price_lists",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Text(), nullable=False),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("request_fingerprint", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_price_lists_media_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_lists")),
    )
    op.create_index(
        op.f("ix_price_lists_effective_from_created_at"),
        "price_lists",
        ["effective_from", "created_at"],
        unique=False,
    )
    op.create_table(
        "stop_skips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("request_fingerprint", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_stop_skips_customer_id")
        ),
        sa.ForeignKeyConstraint(["stop_id"], ["beat_stops.id"], name=op.f("fk_stop_skips_stop_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_stop_skips_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stop_skips")),
    )
    op.create_index(
        op.f("ix_stop_skips_user_id_date_customer_id"),
        "stop_skips",
        ["user_id", "date", "customer_id"],
        unique=False,
    )
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=True),
        sa.Column("check_in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("check_in_lat", sa.Double(), nullable=True),
        sa.Column("check_in_lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("distance_from_customer_m", sa.Double(), nullable=True),
        sa.Column("off_site_reason", sa.Text(), nullable=True),
        sa.Column("check_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_out_fingerprint", sa.LargeBinary(), nullable=True),
        sa.Column("discussion", sa.Text(), server_default="", nullable=False),
        sa.Column("outcome", sa.String(length=32), nullable=True),
        sa.Column("outcome_reason", sa.Text(), nullable=True),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("request_fingerprint", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_visits_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["duty_sessions.id"], name=op.f("fk_visits_session_id")
        ),
        sa.ForeignKeyConstraint(["stop_id"], ["beat_stops.id"], name=op.f("fk_visits_stop_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_visits_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
    )
    op.create_index(
        op.f("ix_visits_customer_id_date_check_in_at_id"),
        "visits",
        ["customer_id", "date", "check_in_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_customer_id_user_id_date_check_in_at_id"),
        "visits",
        ["customer_id", "user_id", "date", "check_in_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_date_check_in_at_id"), "visits", ["date", "check_in_at", "id"], unique=False
    )
    op.create_index(op.f("ix_visits_session_id"), "visits", ["session_id"], unique=False)
    op.create_index(
        op.f("ix_visits_user_id_date_check_in_at_id"),
        "visits",
        ["user_id", "date", "check_in_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_visits_open",
        "visits",
        ["session_id"],
        unique=True,
        postgresql_where=sa.text("check_out_at IS NULL"),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False, start=1001), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("placed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("remarks", sa.Text(), server_default="", nullable=False),
        sa.Column("total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancellation_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_by_id", sa.Uuid(), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("request_fingerprint", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["cancelled_by_id"], ["users.id"], name=op.f("fk_orders_cancelled_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_orders_customer_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_orders_user_id")),
        sa.ForeignKeyConstraint(["visit_id"], ["visits.id"], name=op.f("fk_orders_visit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("number", name=op.f("uq_orders_number")),
    )
    op.create_index(
        op.f("ix_orders_cancellation_received_at"),
        "orders",
        ["cancellation_received_at"],
        unique=False,
        postgresql_where=sa.text("cancellation_received_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_customer_id_date_placed_at_id"),
        "orders",
        ["customer_id", "date", "placed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_customer_id_user_id_date_placed_at_id"),
        "orders",
        ["customer_id", "user_id", "date", "placed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_date_placed_at_id"), "orders", ["date", "placed_at", "id"], unique=False
    )
    op.create_index(op.f("ix_orders_received_at"), "orders", ["received_at"], unique=False)
    op.create_index(
        op.f("ix_orders_user_id_date_placed_at_id"),
        "orders",
        ["user_id", "date", "placed_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_orders_visit_id"), "orders", ["visit_id"], unique=False)
    op.create_table(
        "order_lines",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.Integer(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("item_code", sa.Text(), nullable=False),
        sa.Column("item_name", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("line_total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.CheckConstraint("qty BETWEEN 1 AND 9999", name=op.f("ck_order_lines_qty_range")),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_order_lines_item_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_lines_order_id")),
        sa.PrimaryKeyConstraint("order_id", "seq", name=op.f("pk_order_lines")),
    )
    op.create_index(
        "ix_location_pings_mocked",
        "location_pings",
        ["session_id"],
        unique=False,
        postgresql_where=sa.text("is_mocked"),
    )
