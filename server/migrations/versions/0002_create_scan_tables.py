"""Create scan tables"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "scans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ocr_text", sa.LargeBinary(), nullable=False),
        sa.Column("page_sizes", sa.JSON(), nullable=False),
        sa.Column("pages", sa.LargeBinary(), nullable=False),
        sa.Column("form", sa.LargeBinary(), nullable=True),
        sa.Column("letter", sa.LargeBinary(), nullable=True),
        sa.Column("model_output_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["case_id"], ["cases.id"], name=op.f("fk_scans_case_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_scans_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scans")),
    )
    op.create_index(op.f("ix_scans_case_id"), "scans", ["case_id"])
    op.create_index(op.f("ix_scans_user_id_case_id_created_at_id"), "scans", ["user_id", "case_id", "created_at", "id"])
    op.create_table(
        "scan_attachments",
        sa.Column("scan_id", sa.Uuid(), nullable=False),
        sa.Column("page_index", sa.Integer(), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["attachment_id"], ["attachments.id"], name=op.f("fk_scan_attachments_attachment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["scan_id"], ["scans.id"], name=op.f("fk_scan_attachments_scan_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("scan_id", "page_index", name=op.f("pk_scan_attachments")),
    )
    op.create_index(op.f("ix_scan_attachments_attachment_id"), "scan_attachments", ["attachment_id"])
    op.create_table(
        "box_answers",
        sa.Column("scan_id", sa.Uuid(), nullable=False),
        sa.Column("box_key", sa.Text(), nullable=False),
        sa.Column("dossier_key", sa.Text(), nullable=True),
        sa.Column("value", sa.LargeBinary(), nullable=True),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["scan_id"], ["scans.id"], name=op.f("fk_box_answers_scan_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("scan_id", "box_key", name=op.f("pk_box_answers")),
    )


def downgrade() -> None:
    op.drop_table("box_answers")
    op.drop_table("scan_attachments")
    op.drop_table("scans")
