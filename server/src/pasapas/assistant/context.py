"""Everything that a reply is based on, read from the database before the model is called."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from pasapas.language import Language


@dataclass(frozen=True)
class HistoryMessage:
    is_from_user: bool
    text: str


@dataclass(frozen=True)
class StepState:
    id: UUID
    title: str
    done: bool
    code: str | None = None
    """The code of the catalog's step definition, or None outside the catalog."""
    detail: str = ""
    """Needed only outside the catalog."""


@dataclass(frozen=True)
class AnswerState:
    official_label: str
    value: str
    box_code: str | None = None


@dataclass(frozen=True)
class CaseState:
    id: UUID
    procedure_code: str | None = None
    deadline: date | None = None
    steps: Sequence[StepState] = ()
    """In order. Empty until the procedure is started."""
    answers: Sequence[AnswerState] = ()
    """Answered fields that are not sensitive."""


@dataclass(frozen=True)
class SavedLetter:
    text: str
    summary: str | None = None
    deadline: date | None = None


@dataclass(frozen=True)
class ConversationContext:
    language: Language
    today: date
    message: str
    case: CaseState
    history: Sequence[HistoryMessage] = ()
    """Recent messages, oldest first, without `message`."""
    dossier_values: Mapping[str, str] = field(default_factory=dict)
    """Entries that are not sensitive, by dossier key."""
    sensitive_values: Collection[str] = field(default=(), repr=False)
    """Sensitive dossier values and answers. They are used only to redact the request."""
    open_case_ids: Mapping[str, UUID] = field(default_factory=dict)
    """The user's started, unfinished cases, by procedure code."""
    letters: Sequence[SavedLetter] = ()
    """Letters saved on the case, oldest first."""
