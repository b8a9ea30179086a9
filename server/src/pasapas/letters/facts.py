"""What Letter Lens reads from a letter. Every fact carries the words that it came from."""

import datetime
from enum import StrEnum

from pasapas.api_model import ApiModel, Euros
from pasapas.recognized_text import Rectangle


class SenderType(StrEnum):
    TAX_OFFICE = "tax_office"
    CAF = "caf"
    HEALTH_INSURANCE = "health_insurance"
    PREFECTURE = "prefecture"
    OFII = "ofii"
    URSSAF = "urssaf"
    FRANCE_TRAVAIL = "france_travail"
    FINES_AGENCY = "fines_agency"
    TOWN_HALL = "town_hall"
    BANK = "bank"
    LANDLORD = "landlord"
    BAILIFF = "bailiff"
    COURT = "court"
    OTHER = "other"


class DateRole(StrEnum):
    PAYMENT = "payment"
    REPLY = "reply"
    APPOINTMENT = "appointment"
    APPEAL = "appeal"
    REDUCED_FINE = "reduced_fine"
    INSTALMENT = "instalment"
    # The remaining roles require no action from the reader, so they are never the deadline.
    DEBIT = "debit"
    PAYOUT = "payout"
    VALIDITY = "validity"


class PaymentDirection(StrEnum):
    DUE = "due"
    REFUND = "refund"
    INFO = "info"


class AmountKind(StrEnum):
    TAX = "tax"
    FINE = "fine"
    REDUCED_FINE = "reduced_fine"
    INCREASED_FINE = "increased_fine"
    OVERPAYMENT = "overpayment"
    BENEFIT = "benefit"
    CONTRIBUTION = "contribution"
    RENT = "rent"
    DEPOSIT = "deposit"
    FEE = "fee"
    PENALTY = "penalty"
    INSTALMENT = "instalment"
    OTHER = "other"


class ScamReason(StrEnum):
    LOOKALIKE_ADDRESS = "lookalike_address"
    FEE_FOR_FREE_SERVICE = "fee_for_free_service"
    PRIVATE_REGISTER = "private_register"
    COMMERCIAL_SMALL_PRINT = "commercial_small_print"
    CARD_DETAILS_REQUEST = "card_details_request"
    UNUSUAL_PAYMENT_METHOD = "unusual_payment_method"
    PREMIUM_RATE_NUMBER = "premium_rate_number"


class SeriousKind(StrEnum):
    REMOVAL_ORDER = "removal_order"
    BAILIFF = "bailiff"
    COURT = "court"


class Caution(StrEnum):
    PAYMENT_ENDS_APPEAL = "payment_ends_appeal"


class RequestKind(StrEnum):
    DOCUMENTS = "documents"
    PAYMENT = "payment"
    OVERPAYMENT = "overpayment"
    REFUSAL = "refusal"
    APPOINTMENT = "appointment"
    FINE = "fine"
    REPLY = "reply"
    INFORMATION = "information"


class Evidence(ApiModel):
    quote: str
    """The sentence as printed, trimmed around the fact."""
    page_index: int
    regions: list[Rectangle]
    """One rectangle for each recognised line of the quote."""


class KeyDate(ApiModel):
    date: datetime.date
    role: DateRole
    is_calculated: bool
    """The letter states a period, not this date."""
    counts_from_receipt: bool
    """The period starts on receipt, so `received_on` changes the date."""
    evidence: Evidence


class LetterAmount(ApiModel):
    eur: Euros
    payment_direction: PaymentDirection
    kind: AmountKind
    evidence: Evidence


class ScamFinding(ApiModel):
    reason: ScamReason
    evidence: Evidence


class LetterFacts(ApiModel):
    sender_type: SenderType = SenderType.OTHER
    """The sender that the letter claims, also when `scam_reasons` is not empty."""
    letter_date: datetime.date | None = None
    reference: str | None = None
    """The letter's file reference, never a number that identifies the reader."""
    deadline: KeyDate | None = None
    """The first date by which the reader must act. It is also in `key_dates`."""
    unresolved_period: Evidence | None = None
    """A time limit that yields no safe date: it is unreadable, has an unknown start, or is in a removal order."""
    key_dates: list[KeyDate] = []
    amounts: list[LetterAmount] = []
    """The main amount comes first."""
    scam_reasons: list[ScamFinding] = []
    """When not empty, callers hide the sender, dates and amounts until the user marks the letter as genuine."""
    serious_kind: SeriousKind | None = None
    cautions: list[Caution] = []
    request_kind: RequestKind = RequestKind.INFORMATION
    requested_document_codes: list[str] = []
