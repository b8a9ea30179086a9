"""The chat request as the stand-in reads it, and the sentences that it puts around catalog text."""

from functools import cached_property

from pasapas.api_model import ApiModel
from pasapas.assistant.context import StepState
from pasapas.assistant.reference import ConversationReference, ProcedureEntry
from pasapas.assistant.user_data import ConversationUserData
from pasapas.catalog.search.query import Query, parse_query
from pasapas.language import Language

_SENTENCES = {
    "clarify": (
        "Let’s find the right procedure. What is it about: your visa or residence permit, tax, health cover, "
        "housing, your children, driving, a bank account or work?",
        "Trouvons la bonne démarche. De quoi s’agit-il : visa ou titre de séjour, impôts, santé, logement, "
        "enfants, conduite, compte bancaire ou travail ?",
    ),
    "not_covered": (
        "I couldn’t match this to one of my guides, and I would rather not guess. Tell me which office or document "
        "it is about, or ask a France Services adviser to look at it with you.",
        "Je ne trouve pas de guide sur ce sujet, et je préfère ne pas deviner. Dites-moi de quel organisme ou de "
        "quel document il s’agit, ou demandez à un conseiller France Services de l’examiner avec vous.",
    ),
    "not_in_guide": (
        "The guide doesn’t answer this point. The office to ask: {office}.",
        "Le guide ne répond pas à ce point. Le service à contacter : {office}.",
    ),
    "welcome": (
        "You’re welcome. Write to me whenever you need the next step.",
        "Avec plaisir. Écrivez-moi dès que vous avez besoin de la suite.",
    ),
    "legal_dispute": (
        "This is a legal dispute, so have a professional look at it. A Point-justice gives free legal advice.\n\n"
        "Keep every letter and its envelope, and ask soon: the time to contest is limited.",
        "Il s’agit d’un litige : faites-le examiner par un professionnel. Un Point-justice vous conseille "
        "gratuitement.\n\nGardez chaque courrier et son enveloppe, et n’attendez pas : le délai pour contester "
        "est limité.",
    ),
    "urgent": (
        "This is urgent: speak to a lawyer today. The time to act can be very short, and I can’t calculate it for "
        "you. If you are in danger, call the emergency services first.\n\n"
        "Take every document you received. A Point-justice gives free advice, and legal aid may pay the lawyer.",
        "C’est urgent : parlez à un avocat aujourd’hui. Le délai pour agir peut être très court, et je ne peux pas "
        "le calculer pour vous. En cas de danger, appelez d’abord les secours.\n\nApportez tous les documents "
        "reçus. Un Point-justice conseille gratuitement, et l’aide juridictionnelle peut payer l’avocat.",
    ),
    "audience": ("Who is it for? {audience}", "Pour qui ? {audience}"),
    "resume": (
        "You have already started this procedure. You can pick it up where you left off.",
        "Vous avez déjà commencé cette démarche. Vous pouvez la reprendre là où vous en étiez.",
    ),
    "next_step": ("Your next step: {title}.", "Votre prochaine étape : {title}."),
    "all_done": (
        "Every step is done. Once you have sent your file, mark the case as submitted.",
        "Toutes les étapes sont faites. Une fois votre demande envoyée, marquez la démarche comme envoyée.",
    ),
    "mark_done": ("Well done. Tap below to tick “{title}”.", "Bravo. Appuyez ci-dessous pour cocher « {title} »."),
    "add_to_dossier": (
        "Keep this in your dossier, and I will suggest it whenever a form asks for it.",
        "Gardez cette information dans votre dossier : je la proposerai chaque fois qu’un formulaire la demande.",
    ),
    "set_deadline": (
        "Tap below to set {deadline:%d/%m/%Y} as the deadline of this case.",
        "Appuyez ci-dessous pour fixer l’échéance de cette démarche au {deadline:%d/%m/%Y}.",
    ),
    "calculated_deadline": (
        "From the dates in your dossier, your deadline is {deadline:%d/%m/%Y}.",
        "D’après les dates de votre dossier, votre échéance est le {deadline:%d/%m/%Y}.",
    ),
    "letter_deadline": (
        "The deadline in your letter is {deadline:%d/%m/%Y}.",
        "La date limite indiquée dans votre courrier est le {deadline:%d/%m/%Y}.",
    ),
    "write_letter": (
        "I can prepare this letter in French, with the details from your dossier. You check it, sign it and send it.",
        "Je peux préparer cette lettre avec les informations de votre dossier. Il vous reste à la relire, "
        "la signer et l’envoyer.",
    ),
    "dossier_value": ("Your dossier has: {value}.", "Votre dossier indique : {value}."),
    "documents": ("Prepare these documents:", "Préparez ces documents :"),
    "optional_document": ("{name}, depending on your situation", "{name}, selon votre situation"),
    "no_documents": ("The guide lists no document for this.", "Le guide ne demande aucun document pour cela."),
    "mistakes": ("Avoid these mistakes:", "Évitez ces erreurs :"),
    "office": ("The office in charge: {name}.\n{url}", "Le service compétent : {name}.\n{url}"),
    "fee": ("{label}: €{amount} (as of {as_of:%d/%m/%Y})", "{label} : {amount} € (au {as_of:%d/%m/%Y})"),
    "repeated_label": ("“{name}” is asked more than once:", "« {name} » est demandé plusieurs fois :"),
    "definition": ("“{name}”: {text}", "« {name} » : {text}"),
}


class ConversationInput(ApiModel):
    reference: ConversationReference
    user_data: ConversationUserData

    @cached_property
    def query(self) -> Query:
        return parse_query(self.user_data.message)

    @property
    def procedure(self) -> ProcedureEntry | None:
        return self.reference.procedures[0] if self.reference.matched_procedure_code else None

    @property
    def remaining_steps(self) -> list[StepState]:
        return [step for step in self.user_data.steps if not step.done]

    def format_sentence(self, key: str, **values: object) -> str:
        english, french = _SENTENCES[key]
        return (french if self.reference.language is Language.FR else english).format(**values)


def join_paragraphs(*paragraphs: str | None) -> str:
    return "\n\n".join(paragraph for paragraph in paragraphs if paragraph)
