"""The stand-in's answer for an unknown form: it picks the lines that look like labels."""

import re

from pasapas.api_model import ApiModel
from pasapas.language import Language
from pasapas.scans.form_explanation import FormReference, FormUserData
from pasapas.scans.model_output import FieldProposal, FormOutput
from pasapas.text_folding import fold_text

# A few words, then a colon or a line to write on.
_LABEL_PATTERN = re.compile(r"(?P<label>[^\W\d][^:._…]{1,60}?)\s*(?::\s*$|:?\s*(?:[._]{3}|…))")
_EXPLANATIONS_BY_CUE = {
    "signature": {"en": "Sign here by hand.", "fr": "Signez ici à la main."},
    "fait a": {"en": "Write the town where you are signing.", "fr": "Écrivez la ville où vous signez."},
    "date": {
        "en": "“{label}” asks for a date. Write it as DD/MM/YYYY.",
        "fr": "« {label} » demande une date. Écrivez-la sous la forme JJ/MM/AAAA.",
    },
    "montant": {
        "en": "“{label}” asks for an amount. Write it in euros.",
        "fr": "« {label} » demande un montant. Écrivez-le en euros.",
    },
}
_DEFAULT_EXPLANATION = {
    "en": "Write your answer to “{label}” in capital letters. If you are unsure, ask the office that sent the form.",
    "fr": "Répondez à « {label} » en majuscules. En cas de doute, demandez au service qui a envoyé le formulaire.",
}


class FormInput(ApiModel):
    reference: FormReference
    user_data: FormUserData


def compose_form_output(input_json: str) -> FormOutput:
    request = FormInput.model_validate_json(input_json)
    return FormOutput(
        fields=[
            FieldProposal(
                line_number=line.number, explanation=_explain_label(match["label"], request.reference.language)
            )
            for line in request.user_data.lines
            if line.number not in request.user_data.explained_line_numbers
            and (match := _LABEL_PATTERN.match(line.text))
        ]
    )


def _explain_label(label: str, language: Language) -> str:
    cued = (texts for cue, texts in _EXPLANATIONS_BY_CUE.items() if fold_text(label).startswith(cue))
    return next(cued, _DEFAULT_EXPLANATION)[language].format(label=label)
