"""The metadata of all tables, for code that works on each of them. List every new models module here."""

# Importing a models module registers its tables.
import pasapas.attachments.models
import pasapas.auth.models
import pasapas.cases.models
import pasapas.dossier.models
import pasapas.exports.models
import pasapas.mail.models
import pasapas.messages.models
import pasapas.quota.models
import pasapas.scans.models
import pasapas.steps.models
import pasapas.users.models  # noqa: F401
from pasapas.database.base import Base

metadata = Base.metadata
