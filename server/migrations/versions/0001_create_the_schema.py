"""Create the schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade():
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
        sa.UniqueConstraint("code", name=op.f("uq_companies_code")),
    )
    op.create_index(
        op.f("ix_companies_search_text_id"), "companies", ["search_text", "id"], unique=False
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "captain",
                "operator",
                "agent",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "suspended",
                name="accountstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("first_signed_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "(role = 'agent') = (company_id IS NULL)", name=op.f("ck_accounts_company_unless_agent")
        ),
        sa.CheckConstraint(
            "(email IS NULL) = (deleted_at IS NOT NULL)",
            name=op.f("ck_accounts_email_unless_deleted"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_accounts_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_index(
        op.f("ix_accounts_company_id_search_text_id"),
        "accounts",
        ["company_id", "search_text", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_accounts_search_text_id"), "accounts", ["search_text", "id"], unique=False
    )
    op.create_index(op.f("ix_accounts_status_role"), "accounts", ["status", "role"], unique=False)
    op.create_table(
        "buses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("seats", sa.Integer(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.CheckConstraint("seats BETWEEN 1 AND 90", name=op.f("ck_buses_seats_in_range")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_buses_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_buses")),
    )
    op.create_index(
        op.f("ix_buses_company_id_search_text_id"),
        "buses",
        ["company_id", "search_text", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_buses_search_text_id"), "buses", ["search_text", "id"], unique=False)
    op.create_index(
        "uq_buses_active_plate",
        "buses",
        ["company_id", "plate"],
        unique=True,
        postgresql_where=sa.text("archived_at IS NULL"),
        sqlite_where=sa.text("archived_at IS NULL"),
    )
    op.create_table(
        "routes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_routes_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_routes")),
    )
    op.create_index(
        op.f("ix_routes_company_id_search_text_id"),
        "routes",
        ["company_id", "search_text", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_routes_search_text_id"), "routes", ["search_text", "id"], unique=False)
    op.create_table(
        "api_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("key_prefix", sa.Text(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_api_keys_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["accounts.id"], name=op.f("fk_api_keys_created_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_api_keys")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_api_keys_key_hash")),
    )
    op.create_index(
        op.f("ix_api_keys_company_id_created_at_id"),
        "api_keys",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "password_reset_codes",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_password_reset_codes_account_id")
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_password_reset_codes")),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_refresh_tokens_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refresh_tokens")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_account_id"), "refresh_tokens", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_refresh_tokens_expires_at"), "refresh_tokens", ["expires_at"], unique=False
    )
    op.create_table(
        "stops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("route_revision", sa.Integer(), nullable=False),
        sa.Column("seq", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("offset_min", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(lat IS NULL) = (lon IS NULL)", name=op.f("ck_stops_coordinates_paired")
        ),
        sa.CheckConstraint("lat BETWEEN -90 AND 90", name=op.f("ck_stops_lat_in_range")),
        sa.CheckConstraint("lon BETWEEN -180 AND 180", name=op.f("ck_stops_lon_in_range")),
        sa.CheckConstraint("offset_min >= 0", name=op.f("ck_stops_offset_not_negative")),
        sa.ForeignKeyConstraint(
            ["route_id"], ["routes.id"], name=op.f("fk_stops_route_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stops")),
        sa.UniqueConstraint(
            "route_id", "route_revision", "seq", name=op.f("uq_stops_route_id_route_revision_seq")
        ),
    )
    op.create_table(
        "trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("route_revision", sa.Integer(), nullable=False),
        sa.Column("bus_id", sa.Uuid(), nullable=False),
        sa.Column("captain_id", sa.Uuid(), nullable=True),
        sa.Column("depart_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("arrive_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("earliest_depart_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "departed",
                "in_progress",
                "arrived",
                "cancelled",
                name="tripstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'cancelled') = (cancel_reason IS NOT NULL)",
            name=op.f("ck_trips_reason_when_cancelled"),
        ),
        sa.CheckConstraint("arrive_at > depart_at", name=op.f("ck_trips_arrival_after_departure")),
        sa.ForeignKeyConstraint(["bus_id"], ["buses.id"], name=op.f("fk_trips_bus_id")),
        sa.ForeignKeyConstraint(["captain_id"], ["accounts.id"], name=op.f("fk_trips_captain_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_trips_company_id")),
        sa.ForeignKeyConstraint(["route_id"], ["routes.id"], name=op.f("fk_trips_route_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trips")),
    )
    op.create_index(
        "ix_trips_batch_id",
        "trips",
        ["batch_id"],
        unique=False,
        postgresql_where=sa.text("batch_id IS NOT NULL"),
        sqlite_where=sa.text("batch_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_trips_bus_id_depart_at"), "trips", ["bus_id", "depart_at"], unique=False
    )
    op.create_index(
        op.f("ix_trips_captain_id_depart_at_id"),
        "trips",
        ["captain_id", "depart_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trips_company_id_depart_at_id"),
        "trips",
        ["company_id", "depart_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_trips_depart_at_id"), "trips", ["depart_at", "id"], unique=False)
    op.create_index(
        op.f("ix_trips_route_id_status_route_revision"),
        "trips",
        ["route_id", "status", "route_revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trips_status_company_id_depart_at"),
        "trips",
        ["status", "company_id", "depart_at"],
        unique=False,
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_code", sa.Text(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("passenger_name", sa.Text(), nullable=False),
        sa.Column("passenger_phone", sa.Text(), nullable=True),
        sa.Column("external_reference", sa.Text(), nullable=True),
        sa.Column("seat", sa.Integer(), nullable=False),
        sa.Column("board_stop_id", sa.Uuid(), nullable=False),
        sa.Column("alight_stop_id", sa.Uuid(), nullable=False),
        sa.Column("ticket_count", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "unchecked",
                "boarded",
                "no_show",
                "cancelled",
                name="bookingstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("validated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("validated_by", sa.Uuid(), nullable=True),
        sa.Column("validation_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "board_stop_id <> alight_stop_id", name=op.f("ck_bookings_stops_differ")
        ),
        sa.CheckConstraint("length(booking_code) = 8", name=op.f("ck_bookings_code_length")),
        sa.CheckConstraint("seat BETWEEN 1 AND 90", name=op.f("ck_bookings_seat_in_range")),
        sa.CheckConstraint(
            "ticket_count BETWEEN 1 AND 90", name=op.f("ck_bookings_ticket_count_in_range")
        ),
        sa.ForeignKeyConstraint(
            ["alight_stop_id"], ["stops.id"], name=op.f("fk_bookings_alight_stop_id")
        ),
        sa.ForeignKeyConstraint(
            ["board_stop_id"], ["stops.id"], name=op.f("fk_bookings_board_stop_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_bookings_company_id")
        ),
        sa.ForeignKeyConstraint(["trip_id"], ["trips.id"], name=op.f("fk_bookings_trip_id")),
        sa.ForeignKeyConstraint(
            ["validated_by"], ["accounts.id"], name=op.f("fk_bookings_validated_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint("booking_code", name=op.f("uq_bookings_booking_code")),
    )
    op.create_index(
        op.f("ix_bookings_alight_stop_id"), "bookings", ["alight_stop_id"], unique=False
    )
    op.create_index(op.f("ix_bookings_board_stop_id"), "bookings", ["board_stop_id"], unique=False)
    op.create_index(
        op.f("ix_bookings_company_id_created_at_id"),
        "bookings",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_created_at_id"), "bookings", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_bookings_trip_id"), "bookings", ["trip_id"], unique=False)
    op.create_index(
        "uq_bookings_active_seat",
        "bookings",
        ["trip_id", "seat"],
        unique=True,
        postgresql_where=sa.text("state <> 'cancelled'"),
        sqlite_where=sa.text("state <> 'cancelled'"),
    )
    op.create_index(
        "uq_bookings_external_reference",
        "bookings",
        ["company_id", "external_reference"],
        unique=True,
        postgresql_where=sa.text("external_reference IS NOT NULL"),
        sqlite_where=sa.text("external_reference IS NOT NULL"),
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "trip",
                "support",
                name="conversationkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("trip_id", sa.Uuid(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(kind = 'support') = (account_id IS NOT NULL)",
            name=op.f("ck_conversations_account_matches_kind"),
        ),
        sa.CheckConstraint(
            "(kind = 'trip') = (trip_id IS NOT NULL)",
            name=op.f("ck_conversations_trip_matches_kind"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_conversations_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_conversations_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_conversations_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("account_id", name=op.f("uq_conversations_account_id")),
        sa.UniqueConstraint("trip_id", name=op.f("uq_conversations_trip_id")),
    )
    op.create_index(
        op.f("ix_conversations_company_id_last_message_at_id"),
        "conversations",
        ["company_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_kind_last_message_at_id"),
        "conversations",
        ["kind", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_last_message_at_id"),
        "conversations",
        ["last_message_at", "id"],
        unique=False,
    )
    op.create_table(
        "former_captains",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("captain_id", sa.Uuid(), nullable=False),
        sa.Column("unassigned_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["captain_id"], ["accounts.id"], name=op.f("fk_former_captains_captain_id")
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_former_captains_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trip_id", "captain_id", name=op.f("pk_former_captains")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "assignment",
                "schedule_change",
                "cancellation",
                "instruction",
                "note",
                "status_change",
                "conflict",
                name="notificationkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("trip_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("data", sa.JSON(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_notifications_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["accounts.id"], name=op.f("fk_notifications_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_notifications_trip_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_account_id_at_id"),
        "notifications",
        ["account_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_actor_id",
        "notifications",
        ["actor_id"],
        unique=False,
        postgresql_where=sa.text("actor_id IS NOT NULL"),
        sqlite_where=sa.text("actor_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_trip_id_at_id"),
        "notifications",
        ["trip_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["account_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
        sqlite_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "trip_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "status_change",
                "no_show",
                name="tripactionkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_applied", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_trip_actions_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_trip_actions_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trip_actions")),
    )
    op.create_index(op.f("ix_trip_actions_trip_id"), "trip_actions", ["trip_id"], unique=False)
    op.create_table(
        "trip_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "delay",
                "incident",
                "mechanical",
                "passenger",
                "other",
                name="notecategory",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["accounts.id"], name=op.f("fk_trip_notes_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_trip_notes_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trip_notes")),
    )
    op.create_index(
        op.f("ix_trip_notes_trip_id_at_id"), "trip_notes", ["trip_id", "at", "id"], unique=False
    )
    op.create_table(
        "booking_search_terms",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column(
            "term", sa.Text().with_variant(sa.Text(collation="C"), "postgresql"), nullable=False
        ),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("sort_key", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("fk_booking_search_terms_booking_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("booking_id", "term", name=op.f("pk_booking_search_terms")),
    )
    op.create_index(
        "ix_booking_search_terms_company",
        "booking_search_terms",
        ["company_id", "term", "sort_key", "booking_id"],
        unique=False,
    )
    op.create_index(
        "ix_booking_search_terms_term",
        "booking_search_terms",
        ["term", "sort_key", "booking_id"],
        unique=False,
    )
    op.create_table(
        "conversation_reads",
        sa.Column("conversation_id", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_conversation_reads_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_reads_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "conversation_id", "account_id", name=op.f("pk_conversation_reads")
        ),
    )
    op.create_table(
        "pending_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "approval",
                "rejection",
                "password_reset",
                "unread_notice",
                name="mailkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("notification_id", sa.Uuid(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_pending_mails_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_pending_mails_notification_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_mails")),
    )
    op.create_index(op.f("ix_pending_mails_due_at"), "pending_mails", ["due_at"], unique=False)
    op.create_index(
        op.f("ix_pending_mails_notification_id"), "pending_mails", ["notification_id"], unique=False
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Text(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("attached_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_uploads_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_uploads_conversation_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_index(
        op.f("ix_uploads_conversation_id"), "uploads", ["conversation_id"], unique=False
    )
    op.create_index(
        "ix_uploads_unattached",
        "uploads",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("attached_at IS NULL"),
        sqlite_where=sa.text("attached_at IS NULL"),
    )
    op.create_table(
        "validations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("scanned_value", sa.Text(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column(
            "result",
            sa.Enum(
                "valid",
                "already_used",
                "wrong_trip",
                "cancelled",
                "unknown",
                name="validationresult",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("by", sa.Uuid(), nullable=False),
        sa.Column("synced", sa.Boolean(), nullable=False),
        sa.Column("is_offline", sa.Boolean(), nullable=False),
        sa.Column(
            "device_result",
            sa.Enum(
                "valid",
                "already_used",
                "wrong_trip",
                "cancelled",
                "unknown",
                name="device_result",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "conflict_reason",
            sa.Enum(
                "boarded_but_rejected",
                "rejected_but_valid",
                "scanned_after_reassignment",
                "scanned_after_cancellation",
                "moved_after_cancellation",
                name="conflictreason",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("first_scanned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("undone_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_validations_booking_id")
        ),
        sa.ForeignKeyConstraint(["by"], ["accounts.id"], name=op.f("fk_validations_by")),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_validations_trip_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["undone_by"], ["accounts.id"], name=op.f("fk_validations_undone_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_validations")),
    )
    op.create_index(
        "ix_validations_conflicts",
        "validations",
        ["trip_id"],
        unique=False,
        postgresql_where=sa.text("conflict_reason IS NOT NULL"),
        sqlite_where=sa.text("conflict_reason IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_validations_trip_id_at_id"), "validations", ["trip_id", "at", "id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Text(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("upload_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "text IS NOT NULL OR upload_id IS NOT NULL", name=op.f("ck_messages_text_or_photo")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["accounts.id"], name=op.f("fk_messages_author_id")),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["upload_id"], ["uploads.id"], name=op.f("fk_messages_upload_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")
        ),
    )
    op.create_index(
        "ix_messages_upload_id",
        "messages",
        ["upload_id"],
        unique=False,
        postgresql_where=sa.text("upload_id IS NOT NULL"),
        sqlite_where=sa.text("upload_id IS NOT NULL"),
    )


def downgrade():
    op.drop_table("messages")
    op.drop_table("validations")
    op.drop_table("uploads")
    op.drop_table("pending_mails")
    op.drop_table("conversation_reads")
    op.drop_table("booking_search_terms")
    op.drop_table("trip_notes")
    op.drop_table("trip_actions")
    op.drop_table("notifications")
    op.drop_table("former_captains")
    op.drop_table("conversations")
    op.drop_table("bookings")
    op.drop_table("trips")
    op.drop_table("stops")
    op.drop_table("refresh_tokens")
    op.drop_table("password_reset_codes")
    op.drop_table("api_keys")
    op.drop_table("routes")
    op.drop_table("buses")
    op.drop_table("accounts")
    op.drop_table("companies")
