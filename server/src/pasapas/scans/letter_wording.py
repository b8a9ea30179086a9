"""The parts of a letter's result that code words, in the user's current language."""

from pasapas.language import Language
from pasapas.letters.facts import AmountKind, LetterAmount, PaymentDirection
from pasapas.scans.results import LetterResult

_SCAM_SUMMARY = {
    "en": "This letter shows signs of a scam. Don’t send money or details, and don’t use its links or phone numbers. "
    "If in doubt, contact the office through its official website.",
    "fr": "Ce courrier présente des signes d’arnaque. N’envoyez ni argent ni coordonnées, et n’utilisez pas ses liens "
    "ou ses numéros. En cas de doute, contactez l’organisme depuis son site officiel.",
}
_LABELS_BY_KIND = {
    AmountKind.TAX: {"en": "Tax", "fr": "Impôt"},
    AmountKind.FINE: {"en": "Fine", "fr": "Amende"},
    AmountKind.REDUCED_FINE: {"en": "Reduced fine", "fr": "Amende minorée"},
    AmountKind.INCREASED_FINE: {"en": "Increased fine", "fr": "Amende majorée"},
    AmountKind.OVERPAYMENT: {"en": "Overpayment", "fr": "Trop-perçu"},
    AmountKind.BENEFIT: {"en": "Benefit", "fr": "Prestation"},
    AmountKind.CONTRIBUTION: {"en": "Contributions", "fr": "Cotisations"},
    AmountKind.RENT: {"en": "Rent", "fr": "Loyer"},
    AmountKind.DEPOSIT: {"en": "Deposit", "fr": "Dépôt de garantie"},
    AmountKind.FEE: {"en": "Fee", "fr": "Frais"},
    AmountKind.PENALTY: {"en": "Penalty", "fr": "Pénalité"},
    AmountKind.INSTALMENT: {"en": "Instalment", "fr": "Échéance"},
}
_LABELS_BY_DIRECTION = {
    PaymentDirection.DUE: {"en": "Amount due", "fr": "Montant à payer"},
    PaymentDirection.REFUND: {"en": "Amount paid to you", "fr": "Montant versé"},
    PaymentDirection.INFO: {"en": "Amount mentioned", "fr": "Montant indiqué"},
}


def get_letter_summary(letter: LetterResult, language: Language) -> str | None:
    return _SCAM_SUMMARY[language] if letter.is_suspected_scam else letter.summary


def get_amount_label(amount: LetterAmount, language: Language) -> str:
    return _LABELS_BY_KIND.get(amount.kind, _LABELS_BY_DIRECTION[amount.payment_direction])[language]
