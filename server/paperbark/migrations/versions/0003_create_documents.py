"""Create document requests, documents and their pages."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "document_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "fulfilled",
                "cancelled",
                name="document_request_status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("fulfilled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retain_until", sa.Date(), nullable=False),
        sa.Column("is_reminder_pending", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_document_requests_membership_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_requests")),
        sa.UniqueConstraint(
            "id", "membership_id", name=op.f("uq_document_requests_id_membership_id")
        ),
    )
    op.create_index(
        op.f("ix_document_requests_membership_id_created_at_id"),
        "document_requests",
        ["membership_id", "created_at", "id"],
    )
    op.create_index(
        op.f("ix_document_requests_membership_id_status_created_at_id"),
        "document_requests",
        ["membership_id", "status", "created_at", "id"],
    )
    op.create_index(
        "ix_document_requests_reminder_pending",
        "document_requests",
        ["membership_id"],
        postgresql_where=sa.text("is_reminder_pending"),
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "receipt",
                "invoice",
                "statement",
                "other",
                name="document_category",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "mime_type",
            sa.Enum(
                "application/pdf",
                "image/jpeg",
                "image/png",
                "image/heic",
                name="mime_type",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column(
            "uploaded_page_indexes",
            sa.ARRAY(sa.Integer(), dimensions=1),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("size_bytes", sa.Integer(), server_default="0", nullable=False),
        sa.Column("storage_prefix", sa.Text(), nullable=False),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.Column("is_password_protected", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("supplier", sa.Text(), nullable=True),
        sa.Column("supplier_business_number", sa.Text(), nullable=True),
        sa.Column("doc_date", sa.Date(), nullable=True),
        sa.Column("total", sa.Numeric(precision=17, scale=2), nullable=True),
        sa.Column("gst_amount", sa.Numeric(precision=17, scale=2), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column(
            "short_search_text",
            sa.Text(),
            sa.Computed(
                "CASE WHEN octet_length(search_text) <= 2000 THEN search_text END", persisted=True
            ),
        ),
        sa.Column("effective_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "last_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retain_until", sa.Date(), nullable=False),
        sa.CheckConstraint(
            "(uploaded_at IS NOT NULL) = (cardinality(uploaded_page_indexes) = page_count)",
            name=op.f("ck_documents_uploaded_has_all_pages"),
        ),
        sa.CheckConstraint(
            "page_count BETWEEN 1 AND 20", name=op.f("ck_documents_page_count_in_range")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_documents_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id", "membership_id"],
            ["document_requests.id", "document_requests.membership_id"],
            name=op.f("fk_documents_request_id_membership_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(
        op.f("ix_documents_last_attempt_at"),
        "documents",
        ["last_attempt_at"],
        postgresql_where=sa.text("uploaded_at IS NULL"),
    )
    op.create_index(
        op.f("ix_documents_membership_id_category_uploaded_at_id"),
        "documents",
        ["membership_id", "category", "uploaded_at", "id"],
    )
    op.create_index(
        op.f("ix_documents_membership_id_effective_date"),
        "documents",
        ["membership_id", "effective_date"],
    )
    op.create_index(
        op.f("ix_documents_membership_id_uploaded_at_id_effective_date"),
        "documents",
        ["membership_id", "uploaded_at", "id", "effective_date"],
        postgresql_include=["category", "currency", "total", "gst_amount", "short_search_text"],
    )
    op.create_index(
        op.f("ix_documents_request_id_uploaded_at_id"),
        "documents",
        ["request_id", "uploaded_at", "id"],
        postgresql_where=sa.text("request_id IS NOT NULL"),
    )
    op.create_table(
        "document_pages",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("page_index", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column(
            "mime_type",
            sa.Enum(
                "application/pdf",
                "image/jpeg",
                "image/png",
                "image/heic",
                name="mime_type",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_pages_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", "page_index", name=op.f("pk_document_pages")),
    )
    op.create_index(op.f("ix_document_pages_sha256"), "document_pages", ["sha256"])
    op.create_table(
        "document_texts",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_ocr_text", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_texts_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", name=op.f("pk_document_texts")),
    )
    op.create_table(
        "pending_object_deletions",
        sa.Column("storage_prefix", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("storage_prefix", name=op.f("pk_pending_object_deletions")),
    )


def downgrade() -> None:
    op.drop_table("pending_object_deletions")
    op.drop_table("document_texts")
    op.drop_table("document_pages")
    op.drop_table("documents")
    op.drop_table("document_requests")
