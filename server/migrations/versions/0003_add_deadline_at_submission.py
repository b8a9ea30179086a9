"""Add the deadline that a case had at its submission"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("cases", sa.Column("deadline_at_submission", sa.Date(), nullable=True))


def downgrade() -> None:
    op.drop_column("cases", "deadline_at_submission")
