"""Everything that a reply is based on, read from the database before the model is called."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from pasapas.assistant.actions import Action
from pasapas.language import Language
from pasapas.letters.facts import SeriousKind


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
    serious_kind: SeriousKind | None = None
    actions: Sequence[Action] = ()
    """The letter's action cards that are not done."""


@dataclass(frozen=True)
class CustomEntry:
    label: str
    value: str


@dataclass(frozen=True)
class ConversationContext:
    language: Language
    today: date
    message: str
    case: CaseState
    history: Sequence[HistoryMessage] = ()
    """Recent messages, oldest first, without `message`."""
    dossier_values: Mapping[str, str] = field(default_factory=dict)
    """Entries that are neither sensitive nor custom, by dossier key."""
    custom_entries: Sequence[CustomEntry] = ()
    """Custom entries that are not sensitive. Their keys are random, so they go by their labels."""
    sensitive_values: Collection[str] = field(default=(), repr=False)
    """Sensitive dossier values and answers. They are used only to redact the request."""
    open_case_ids: Mapping[str, UUID] = field(default_factory=dict)
    """The user's started, unfinished cases, by procedure code."""
    letters: Sequence[SavedLetter] = ()
    """The most relevant letters saved on the case, oldest first."""
