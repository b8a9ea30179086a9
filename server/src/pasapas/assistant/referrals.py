"""Decides when a reply sends the user to an office or an adviser, whatever the model wrote."""

from collections.abc import Collection, Sequence

from pasapas.assistant.context import SavedLetter
from pasapas.assistant.reply import AssistantReply, Referral, ReferralReason
from pasapas.assistant.retrieval import Retrieval
from pasapas.catalog.records.procedure import Topic
from pasapas.catalog.search.analyzer import build_analyzer
from pasapas.catalog.search.search_data import ReferralRule
from pasapas.letters.facts import SeriousKind

HELP_SERVICES_BY_REASON = {
    ReferralReason.LEGAL_DISPUTE: ["point_justice", "legal_aid"],
    ReferralReason.URGENT: ["lawyer", "point_justice", "legal_aid"],
    ReferralReason.UNCERTAIN: ["france_services"],
}
OFFICES_BY_TOPIC = {Topic.TAX: "tax_office", Topic.RESIDENCE: "prefecture", Topic.HEALTH: "cpam", Topic.HOUSING: "adil"}
_HELP_SERVICES_BY_SERIOUS_KIND = {
    SeriousKind.REMOVAL_ORDER: ["lawyer", "point_justice", "legal_aid"],
    SeriousKind.BAILIFF: ["point_justice", "legal_aid"],
    SeriousKind.COURT: ["point_justice", "legal_aid", "lawyer"],
}


def get_rule_reason(rule: ReferralRule) -> ReferralReason:
    return ReferralReason.URGENT if rule.is_urgent else ReferralReason.LEGAL_DISPUTE


def build_letter_referral(serious_kinds: Collection[SeriousKind]) -> Referral:
    codes = [code for kind in SeriousKind if kind in serious_kinds for code in _HELP_SERVICES_BY_SERIOUS_KIND[kind]]
    return Referral(reason=ReferralReason.URGENT, help_service_codes=list(dict.fromkeys(codes)))


def build_referral(
    reply: AssistantReply, model_reason: ReferralReason | None, retrieval: Retrieval, letters: Sequence[SavedLetter]
) -> Referral | None:
    rule = retrieval.referral_rule
    serious_kinds = {letter.serious_kind for letter in letters if letter.serious_kind}
    # An emergency in the message itself, such as violence, keeps its own help services.
    if serious_kinds and not (rule and rule.is_urgent):
        return build_letter_referral(serious_kinds)
    if rule:
        reason = model_reason if model_reason is ReferralReason.URGENT else get_rule_reason(rule)
        return Referral(reason=reason, help_service_codes=rule.help_service_codes)
    if model_reason in (ReferralReason.LEGAL_DISPUTE, ReferralReason.URGENT):
        return Referral(reason=model_reason, help_service_codes=HELP_SERVICES_BY_REASON[model_reason])
    if model_reason is ReferralReason.UNCERTAIN or _is_uncertain(reply, retrieval):
        office = OFFICES_BY_TOPIC.get(retrieval.procedure.topic) if retrieval.procedure else None
        codes = ([office] if office else []) + HELP_SERVICES_BY_REASON[ReferralReason.UNCERTAIN]
        return Referral(reason=ReferralReason.UNCERTAIN, help_service_codes=codes)
    return None


def _is_uncertain(reply: AssistantReply, retrieval: Retrieval) -> bool:
    """A reply is uncertain if it says so, or if it answers a real question with nothing from the catalog."""
    if reply.steps or "hedge" in build_analyzer().analyze_text(reply.text).concepts:
        return True
    is_grounded = bool(reply.procedure_code or reply.actions or retrieval.passages)
    is_clarifying_question = "?" in reply.text
    return retrieval.query.has_subject and not is_grounded and not is_clarifying_question
