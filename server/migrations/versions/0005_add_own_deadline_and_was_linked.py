"""Add a case's own deadline, and whether an attachment was ever linked"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("cases", sa.Column("own_deadline", sa.Date(), nullable=True))
    # The deadline of a case that has a letter may be the letter's.
    op.execute("""
        UPDATE cases SET own_deadline = deadline
        WHERE NOT EXISTS (SELECT FROM scans WHERE scans.case_id = cases.id AND scans.letter IS NOT NULL)
    """)

    op.add_column("attachments", sa.Column("was_linked", sa.Boolean(), server_default=sa.false(), nullable=False))
    op.execute("""
        UPDATE attachments SET was_linked = true
        WHERE id IN (
            SELECT attachment_id FROM scan_attachments
            UNION SELECT attachment_id FROM dossier_entries
            UNION SELECT proof_attachment_id FROM cases
        )
    """)


def downgrade() -> None:
    op.drop_column("attachments", "was_linked")
    op.drop_column("cases", "own_deadline")
