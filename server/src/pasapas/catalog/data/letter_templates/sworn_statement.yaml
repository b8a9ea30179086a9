code: sworn_statement
title:
  en: Sworn statement
  fr: Attestation sur l’honneur
purpose:
  en: >-
    An office asks for an attestation sur l’honneur: a signed statement that something is true.
  fr: Un organisme vous demande de certifier un fait par écrit, avec votre signature.
sending_instructions:
  en: >-
    Print it and sign it by hand. Send it with the rest of your file, and keep a copy.


    If the office has its own form or wording, use that instead. For a visitor permit, the promise not to work must be
    handwritten: copy out the whole text.
  fr: >-
    Imprimez-la et signez-la à la main. Envoyez-la avec le reste de votre dossier et gardez une copie.


    Si l’organisme a son propre formulaire ou sa propre formulation, utilisez-les. Pour une carte visiteur,
    l’engagement de ne pas travailler doit être manuscrit : recopiez tout le texte à la main.
warning:
  en: >-
    Sign only what you understand and know to be true. A false statement to a public office is a criminal
    offence.
  fr: >-
    Ne signez que ce que vous comprenez et savez exact. Une fausse déclaration à une administration est un
    délit.
is_statement: true
inputs:
  - name: full_name
    label:
      en: Your surname and first names
      fr: Vos nom et prénoms
    dossier_key: identity.full_name
  - name: birth_date
    label:
      en: Your date of birth
      fr: Votre date de naissance
    value_type: date
    dossier_key: identity.birth_date
  - name: birth_city
    label:
      en: Your town of birth
      fr: Votre ville de naissance
    dossier_key: identity.birth_city
  - name: address
    label:
      en: Your address
      fr: Votre adresse
    dossier_key: address.full
  - name: statement
    label:
      en: What you declare
      fr: Ce que vous déclarez
    hint:
      en: Choose a wording only if it is true for you. You can add dates and details in French.
      fr: >-
        Ne choisissez une formulation que si elle est vraie pour vous. Vous pouvez ajouter des dates et des
        précisions.
    value_type: long_text
    suggestions:
      - french: Je ne perçois actuellement aucun revenu, ni en France ni à l’étranger.
        english: I currently receive no income, in France or abroad.
      - french: Je m’engage à n’exercer aucune activité professionnelle en France.
        english: I undertake not to do any work in France.
      - french: Je ne perçois aucune prestation familiale versée par un autre pays.
        english: I receive no family benefit from another country.
      - french: Je ne vis pas en état de polygamie en France.
        english: I do not live in a polygamous marriage in France.
subject:
  french: Attestation sur l’honneur
  english: Sworn statement
paragraphs:
  - french: >-
      Je soussigné(e) {full_name}, né(e) le {birth_date} à {birth_city}, demeurant {address}, déclare sur
      l’honneur ce qui suit :
    english: >-
      I, the undersigned {full_name}, born on {birth_date} in {birth_city}, living at {address}, declare the
      following on my honour:
  - french: "{statement}"
    english: "{statement}"
  - french: J’ai connaissance qu’une fausse déclaration m’expose à des sanctions pénales.
    english: I am aware that a false statement exposes me to criminal penalties.
  - french: Attestation établie pour servir et valoir ce que de droit.
    english: This statement is made for any lawful use.
sources:
  - id: R31806
    publisher: Service Public
    title: Attestation sur l'honneur
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R31806
    updated_on: 2025-12-24
  - id: F302
    publisher: Service Public
    title: Carte de séjour temporaire "visiteur" d'un étranger en France
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F302
    updated_on: 2026-12-01
