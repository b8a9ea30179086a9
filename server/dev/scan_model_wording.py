"""The phrases of the stand-in's letter summaries, in English and French."""

from pasapas.language import Language

_PHRASES = {
    "sender.tax_office": ("The tax office", "Le service des impôts"),
    "sender.caf": ("The CAF", "La CAF"),
    "sender.health_insurance": ("Your health insurance office", "L’Assurance maladie"),
    "sender.prefecture": ("The préfecture", "La préfecture"),
    "sender.ofii": ("The immigration office (OFII)", "L’OFII"),
    "sender.urssaf": ("Urssaf", "L’Urssaf"),
    "sender.france_travail": ("France Travail", "France Travail"),
    "sender.fines_agency": ("The fines agency", "Le service des amendes"),
    "sender.town_hall": ("The town hall", "La mairie"),
    "sender.bank": ("Your bank", "Votre banque"),
    "sender.landlord": ("Your landlord", "Votre bailleur"),
    "sender.bailiff": ("A bailiff", "Un commissaire de justice"),
    "sender.court": ("A court", "Un tribunal"),
    "sender.other": ("The sender", "L’expéditeur"),
    "subject.documents": (
        "{sender} needs more documents to process your file.",
        "{sender} a besoin de documents pour traiter votre dossier.",
    ),
    "subject.payment": ("{sender} asks you for a payment{amount}.", "{sender} vous demande un paiement{amount}."),
    "subject.overpayment": (
        "{sender} asks you to repay an overpayment{amount}.",
        "{sender} vous demande de rembourser un trop-perçu{amount}.",
    ),
    "subject.fine": ("You have received a fine{amount}.", "Vous avez reçu une amende{amount}."),
    "subject.refund": ("{sender} is making you a payment{amount}.", "{sender} vous annonce un versement{amount}."),
    "subject.refusal": ("{sender} has refused your request.", "{sender} a refusé votre demande."),
    "subject.appointment": ("{sender} has given you an appointment.", "{sender} vous donne un rendez-vous."),
    "subject.reply": ("{sender} is waiting for your reply.", "{sender} attend votre réponse."),
    "subject.information": ("{sender} is writing to keep you informed.", "{sender} vous écrit pour vous informer."),
    "subject.removal_order": (
        "This letter orders you to leave France.",
        "Ce courrier vous oblige à quitter la France.",
    ),
    "amount": (" of €{eur}", " de {eur}\u00a0€"),
    "step.documents": ("Send them by {deadline}.", "Envoyez-les au plus tard le {deadline}."),
    "step.payment": ("Pay by {deadline}.", "Payez au plus tard le {deadline}."),
    "step.fine": ("Payment is due by {deadline}.", "Le paiement est attendu au plus tard le {deadline}."),
    "step.payment_ends_appeal": (
        "Decide by {deadline}: once you pay, you can no longer contest it.",
        "Décidez au plus tard le {deadline} : une fois l’amende payée, vous ne pouvez plus la contester.",
    ),
    "step.refusal": (
        "If you disagree, contest it by {deadline}.",
        "Si vous n’êtes pas d’accord, contestez au plus tard le {deadline}.",
    ),
    "step.appointment": ("The date to remember is {deadline}.", "La date à retenir est le {deadline}."),
    "step.other": ("You have until {deadline} to respond.", "Vous avez jusqu’au {deadline} pour répondre."),
    "step.no_deadline": (
        "No deadline was found, so check the letter and keep it with your papers.",
        "Aucune date limite n’a été trouvée : vérifiez sur le courrier et conservez-le.",
    ),
    "step.serious": (
        "Get legal help today, because the time to act can be very short.",
        "Demandez une aide juridique dès aujourd’hui, car le délai pour agir peut être très court.",
    ),
}


def get_phrase(language: Language, *keys: str) -> str:
    """Return the phrase of the first of `keys` that has one."""
    english, french = next(_PHRASES[key] for key in keys if key in _PHRASES)
    return french if language is Language.FR else english
