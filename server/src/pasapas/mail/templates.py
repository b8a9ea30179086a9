from pasapas.language import Language
from pasapas.mail.mailer import Mail

_DELETION_SUBJECTS = {
    Language.EN: "Your Pas à Pas account has been deleted",
    Language.FR: "Votre compte Pas à Pas a été supprimé",
}
_DELETION_BODIES = {
    Language.EN: (
        "Hello,\n\n"
        "As you asked, we have deleted your Pas à Pas account and signed you out on every device. "
        "Your cases, conversations, dossier and photos are being erased. This takes 30 days at most.\n\n"
        "Anything you have already sent to a French office is not affected, and its deadlines still apply.\n\n"
        "Pas à Pas\n"
    ),
    Language.FR: (
        "Bonjour,\n\n"
        "À votre demande, nous avons supprimé votre compte Pas à Pas et fermé votre session sur tous vos appareils. "
        "Vos démarches, vos conversations, votre dossier et vos photos seront effacés sous 30 jours au plus.\n\n"
        "Ce que vous avez déjà envoyé à une administration n’est pas concerné, et ses délais restent valables.\n\n"
        "Pas à Pas\n"
    ),
}


def build_deletion_confirmation(recipient: str, language: Language) -> Mail:
    return Mail(recipient=recipient, subject=_DELETION_SUBJECTS[language], body=_DELETION_BODIES[language])
