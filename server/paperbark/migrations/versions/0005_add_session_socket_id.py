"""Record the latest socket of each session."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("user_sessions", sa.Column("socket_id", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("user_sessions", "socket_id")
