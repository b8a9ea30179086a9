"""Add the redacted text of a user's message"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("messages", sa.Column("redacted_text", sa.LargeBinary(), nullable=True))


def downgrade() -> None:
    op.drop_column("messages", "redacted_text")
