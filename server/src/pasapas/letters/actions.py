"""Reads who acts in a sentence, then what the action is."""

from dataclasses import dataclass
from enum import StrEnum

from pasapas.letters.cues import find_first_cue, find_last_cue, load_cues
from pasapas.letters.facts import DateRole

READER_ACTIONS = (DateRole.PAYMENT, DateRole.REPLY, DateRole.APPEAL, DateRole.APPOINTMENT)
ANNOUNCEMENTS = (DateRole.DEBIT, DateRole.PAYOUT, DateRole.VALIDITY)
ACTION_CUES = load_cues("actions")

_CUES = load_cues("agents")


class Agent(StrEnum):
    READER = "reader"
    OTHER = "other"


_AGENT_CUES = {agent.value: _CUES[agent] for agent in Agent}
_ROLES_BY_AGENT: dict[str | None, tuple[DateRole, ...]] = {
    Agent.READER: READER_ACTIONS,
    Agent.OTHER: (*ANNOUNCEMENTS, DateRole.APPOINTMENT),
    None: READER_ACTIONS + ANNOUNCEMENTS,
}


@dataclass(frozen=True, slots=True)
class Action:
    agent: Agent | None
    """None where the text has no verb, as in a label or a table."""
    role: DateRole | None


def find_action(before: str, after: str) -> Action:
    """Return the action to which a date belongs, from the text `before` it or else from the text `after` it."""
    before, after = before.rpartition(";")[2], after.partition(";")[0]
    agent = find_last_cue(_AGENT_CUES, before)
    if agent is None and find_last_cue(ACTION_CUES, before) is None:
        agent = find_first_cue(_AGENT_CUES, after)
    is_readers_right = _CUES["right_to_appeal"].occurs_in(before)
    if agent == Agent.OTHER and (is_readers_right or _CUES["unless_reader_acts"].occurs_in(after)):
        agent = Agent.READER
    return Action(Agent(agent) if agent else None, find_role(agent, before, after))


def find_role(agent: str | None, before: str, after: str) -> DateRole | None:
    cues = {role.value: ACTION_CUES[role] for role in _ROLES_BY_AGENT[agent]}
    name = find_last_cue(cues, before) or find_first_cue(cues, after)
    return DateRole(name) if name else None
