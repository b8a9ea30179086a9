"""Finds the signs of a scam. A false warning hides a real deadline, so a weak sign counts only beside a strong one."""

import re

from rapidfuzz.distance import Levenshtein

from pasapas.letters.cues import load_cues
from pasapas.letters.evidence import build_evidence
from pasapas.letters.facts import ScamFinding, ScamReason, SenderType
from pasapas.letters.letter_text import LetterText, Span
from pasapas.letters.normalization import compile_pattern
from pasapas.letters.topics import is_parking_charge

MAX_MISREAD_CHARACTER_COUNT = 1

_CUES = load_cues("scams")
_WARNING_CUES = load_cues("scam_warnings")
_ADDRESS_CUES = load_cues("scam_addresses")
_DOMAIN_PATTERN = compile_pattern(
    r"(?<![\w.-])(?:[a-z\d-]{1,63}\.){1,5}"
    r"(?:fr|com|net|org|info|eu|co|io|biz|me|app|xyz|top|site|online|pro|help|link|live|click|shop|services?|support)"
    r"(?![\w@-]|\.\w)"
)
_DOMAIN_END_PATTERN = compile_pattern(r"(?: -?[a-z]{1,20}|[. -]{2,3}gouv)\.fr\b")
_PRIVATE_SENDERS = {SenderType.BANK, SenderType.LANDLORD, SenderType.OTHER}
_STATE_SENDERS = {
    SenderType.TAX_OFFICE,
    SenderType.CAF,
    SenderType.HEALTH_INSURANCE,
    SenderType.PREFECTURE,
    SenderType.OFII,
    SenderType.URSSAF,
    SenderType.FRANCE_TRAVAIL,
    SenderType.FINES_AGENCY,
}


def find_scam_reasons(letter: LetterText, sender_type: SenderType, has_amount: bool) -> list[ScamFinding]:
    is_state_sender = sender_type in _STATE_SENDERS
    premium_number = _find_claim(letter, "premium_rate_number")
    needs_french_account = sender_type not in _PRIVATE_SENDERS or _find_claim(letter, "changed_account")
    foreign_account = _find_foreign_account(letter) if needs_french_account else None
    messaging_contact = _find_claim(letter, "messaging_contact") if is_state_sender and has_amount else None
    spans = {
        ScamReason.LOOKALIKE_ADDRESS: _find_lookalike_address(letter, is_state_sender) or messaging_contact,
        ScamReason.FEE_FOR_FREE_SERVICE: _find_fee_for_free_service(letter, sender_type) if has_amount else None,
        ScamReason.PRIVATE_REGISTER: _find_private_register(letter, sender_type) if has_amount else None,
        ScamReason.COMMERCIAL_SMALL_PRINT: _find_small_print(letter, sender_type) if has_amount else None,
        ScamReason.CARD_DETAILS_REQUEST: _find_card_details_request(letter),
        ScamReason.UNUSUAL_PAYMENT_METHOD: _find_claim(letter, "untraceable_payment") or foreign_account,
        ScamReason.PREMIUM_RATE_NUMBER: premium_number if is_state_sender else None,
    }
    if any(spans.values()):
        spans[ScamReason.PRIVATE_REGISTER] = _find_claim(letter, "register")
        spans[ScamReason.PREMIUM_RATE_NUMBER] = premium_number
    return [ScamFinding(reason=reason, evidence=build_evidence(letter, span)) for reason, span in spans.items() if span]


def _is_warning(span: Span) -> bool:
    return _WARNING_CUES["warning"].occurs_in(span.sentence) or _WARNING_CUES["warning_heading"].occurs_in(
        span.lead_in[-160:]
    )


def _list_claims(letter: LetterText, cue_name: str) -> list[Span]:
    """Return the occurrences of a cue that are not part of a warning about scams."""
    return [span for span in letter.find_spans(_CUES[cue_name].pattern) if not _is_warning(span)]


def _find_claim(letter: LetterText, cue_name: str) -> Span | None:
    return next(iter(_list_claims(letter, cue_name)), None)


def _find_lookalike_address(letter: LetterText, is_state_sender: bool) -> Span | None:
    """Return an unofficial address that imitates an office's name, or through which an office would take money."""
    for span in letter.find_spans(_DOMAIN_PATTERN):
        domain = letter.text[span.start : span.end]
        is_official = any(map(_is_official_domain, _list_rejoined_domains(domain, span)))
        if is_official or _is_warning(span) or _ADDRESS_CUES["readers_address"].occurs_in(span.before):
            continue
        is_webmail = _ADDRESS_CUES["webmail_domain"].occurs_in(domain)
        name = span.before.rpartition(" ")[2] if is_webmail else domain
        if is_webmail and _ADDRESS_CUES["imitated_mailbox"].occurs_in(name):
            return span
        takes_money = is_state_sender and _ADDRESS_CUES["money_request"].occurs_in(span.sentence)
        # Towns collect parking charges on their contractors' sites.
        if _ADDRESS_CUES["imitated_name"].occurs_in(name) or (takes_money and not is_parking_charge(letter)):
            return span
    return None


def _list_rejoined_domains(domain: str, span: Span) -> list[str]:
    """Return `domain`, and what it would be if a line break or a space had cut off its start or its end."""
    previous_word = (span.lead_in + span.before).rstrip(" .-").rpartition(" ")[2]
    continuation = _DOMAIN_END_PATTERN.match(span.after + span.follow_up)
    domain_end = re.sub("-? ", "", continuation[0]) if continuation else ""
    return [domain, previous_word + domain, domain + domain_end]


def _is_official_domain(domain: str) -> bool:
    registered_domain = ".".join(domain.split(".")[-2:])
    is_government_domain = Levenshtein.distance(registered_domain, "gouv.fr") <= MAX_MISREAD_CHARACTER_COUNT
    return is_government_domain or _ADDRESS_CUES["official_domain"].pattern.fullmatch(registered_domain) is not None


def _find_small_print(letter: LetterText, sender_type: SenderType) -> Span | None:
    """Return the admission that an official-looking demand is a commercial offer."""
    if sender_type in (SenderType.BANK, SenderType.LANDLORD):
        return None
    imitates_formality = sender_type == SenderType.OTHER and _CUES["formality"].occurs_in(letter.text)
    is_suspect = imitates_formality or _find_claim(letter, "register")
    return _find_claim(letter, "unofficial_disclaimer") or (
        _find_claim(letter, "optional_offer") if is_suspect else None
    )


def _find_private_register(letter: LetterText, sender_type: SenderType) -> Span | None:
    is_private = sender_type == SenderType.OTHER and not _CUES["official_registrar"].occurs_in(letter.text)
    return _find_claim(letter, "register") if is_private and _CUES["business"].occurs_in(letter.text) else None


def _find_fee_for_free_service(letter: LetterText, sender_type: SenderType) -> Span | None:
    fee_cue_names = ["advance_fee"]
    if sender_type in _STATE_SENDERS or (sender_type == SenderType.OTHER and _offers_free_service(letter)):
        fee_cue_names.append("handling_fee")
    if sender_type in (SenderType.OTHER, SenderType.HEALTH_INSURANCE) and _find_claim(letter, "free_service_offer"):
        fee_cue_names.append("charge")
    claims = (
        span
        for cue_name in fee_cue_names
        for span in _list_claims(letter, cue_name)
        if not _CUES["statutory_fee"].occurs_in(span.sentence)
    )
    return next((span for span in claims if _CUES["price"].occurs_in(span.sentence + span.follow_up)), None)


def _offers_free_service(letter: LetterText) -> bool:
    return any(not _CUES["supporting_document"].occurs_in(span.before) for span in _list_claims(letter, "free_service"))


def _find_card_details_request(letter: LetterText) -> Span | None:
    """Return a request for card details, unless it describes a payment on an official site."""
    for span in _list_claims(letter, "card_details_request"):
        if not any(_is_official_domain(match[0]) for match in _DOMAIN_PATTERN.finditer(span.sentence)):
            return span
    return None


def _find_foreign_account(letter: LetterText) -> Span | None:
    span = _find_claim(letter, "foreign_iban")
    is_readers_account = span is not None and _CUES["readers_account"].occurs_in(span.lead_in[-80:] + span.before)
    return None if is_readers_account else span
