"""The stand-in's answer for a letter: two sentences and actions, composed from the extracted facts."""

from dev.scan_model_wording import get_phrase
from pasapas.api_model import ApiModel
from pasapas.assistant.output import OpenFormLensProposal, StartProcedureProposal, WriteLetterProposal
from pasapas.language import Language
from pasapas.letters.facts import Caution, PaymentDirection, RequestKind, SenderType, SeriousKind
from pasapas.scans.letter_prompt import FactsEntry, LetterReference, LetterUserData
from pasapas.scans.model_output import LetterActionProposal, LetterOutput
from pasapas.text_folding import fold_text

# Sender (None for any), request, procedure codes and letter template codes. The first rule that matches applies.
_ACTION_RULES: list[tuple[SenderType | None, RequestKind, list[str], list[str]]] = [
    (SenderType.CAF, RequestKind.DOCUMENTS, ["housing_aid"], ["cover_letter"]),
    (SenderType.CAF, RequestKind.OVERPAYMENT, [], ["caf_overpayment_dispute", "caf_overpayment_waiver"]),
    (SenderType.TAX_OFFICE, RequestKind.PAYMENT, ["tax_payment_plan"], []),
    (SenderType.HEALTH_INSURANCE, RequestKind.DOCUMENTS, ["health_insurance"], ["cover_letter"]),
    (None, RequestKind.DOCUMENTS, [], ["cover_letter"]),
    (None, RequestKind.REFUSAL, [], ["informal_appeal"]),
]
_FORM_CODES_BY_CUE = {"attestation de loyer": "caf_rent_certificate", "choix du medecin traitant": "s3704"}


class LetterModelInput(ApiModel):
    reference: LetterReference
    user_data: LetterUserData


def compose_letter_output(input_json: str) -> LetterOutput:
    request = LetterModelInput.model_validate_json(input_json)
    facts, language = request.user_data.facts, request.reference.language
    return LetterOutput(
        summary=f"{_describe_subject(facts, language)} {_describe_next_step(facts, language)}",
        actions=[] if facts.serious_kind else _select_actions(request.user_data),
    )


def _describe_subject(facts: FactsEntry, language: Language) -> str:
    amount = next((amount for amount in facts.amounts if amount.payment_direction != PaymentDirection.INFO), None)
    subject = facts.request_kind
    if facts.serious_kind == SeriousKind.REMOVAL_ORDER:
        subject = SeriousKind.REMOVAL_ORDER
    elif subject == RequestKind.INFORMATION and amount and amount.payment_direction == PaymentDirection.REFUND:
        subject = PaymentDirection.REFUND
    return get_phrase(language, f"subject.{subject}", "subject.information").format(
        sender=get_phrase(language, f"sender.{facts.sender_type}", "sender.other"),
        amount=_describe_amount(amount.eur, language) if amount else "",
    )


def _describe_amount(eur: str, language: Language) -> str:
    decimal_separator = "," if language is Language.FR else "."
    return get_phrase(language, "amount").format(eur=eur.removesuffix(".00").replace(".", decimal_separator))


def _describe_next_step(facts: FactsEntry, language: Language) -> str:
    if facts.serious_kind:
        return get_phrase(language, "step.serious")
    if facts.deadline is None:
        return get_phrase(language, "step.no_deadline")
    step = Caution.PAYMENT_ENDS_APPEAL if Caution.PAYMENT_ENDS_APPEAL in facts.cautions else facts.request_kind
    return get_phrase(language, f"step.{step}", "step.other").format(deadline=facts.deadline)


def _select_actions(letter: LetterUserData) -> list[LetterActionProposal]:
    procedure_codes, template_codes = _find_action_codes(letter.facts)
    text = fold_text(" ".join(letter.lines))
    form_codes = [code for cue, code in _FORM_CODES_BY_CUE.items() if cue in text]
    return [
        *(StartProcedureProposal(type="start_procedure", procedure_code=code) for code in procedure_codes),
        *(WriteLetterProposal(type="write_letter", letter_template_code=code) for code in template_codes),
        *(OpenFormLensProposal(type="open_form_lens", form_code=code) for code in form_codes),
    ]


def _find_action_codes(facts: FactsEntry) -> tuple[list[str], list[str]]:
    # A parking charge is a fine without this caution, and the traffic fine guide does not apply to it.
    if Caution.PAYMENT_ENDS_APPEAL in facts.cautions:
        return ["traffic_fine"], []
    for sender_type, request_kind, procedure_codes, template_codes in _ACTION_RULES:
        if sender_type in (None, facts.sender_type) and request_kind == facts.request_kind:
            return procedure_codes, template_codes
    return [], []
