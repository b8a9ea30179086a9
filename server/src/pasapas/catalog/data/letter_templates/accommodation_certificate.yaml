code: accommodation_certificate
title:
  en: Statement from your host
  fr: Attestation d’hébergement
purpose:
  en: >-
    You live in someone else’s home and have no bill in your name. Your host signs this attestation d’hébergement
    to prove your address.
  fr: >-
    Vous vivez chez quelqu’un et n’avez pas de facture à votre nom. La personne qui vous héberge signe cette
    attestation pour prouver votre adresse.
sending_instructions:
  en: >-
    Print it and ask your host to read and sign it. For a driving licence or a carte grise, you both sign.


    Hand it in with a copy of your host’s identity document and a recent proof of address in their name.
  fr: >-
    Imprimez-la et demandez à la personne qui vous héberge de la lire et de la signer. Pour un permis de conduire
    ou une carte grise, signez tous les deux.


    Remettez-la avec une copie de sa pièce d’identité et un justificatif de domicile récent à son nom.
warning:
  en: Your host must sign it, and only if you really live there. Never sign in their place.
  fr: >-
    La personne qui vous héberge doit signer elle-même, et seulement si vous habitez vraiment chez elle. Ne
    signez jamais à sa place.
is_statement: true
inputs:
  - name: host_name
    label:
      en: Your host’s full name
      fr: Nom et prénom de l’hébergeant
    hint:
      en: As on their identity document.
      fr: Comme sur sa pièce d’identité.
  - name: host_birth_date
    label:
      en: Your host’s date of birth
      fr: Date de naissance de l’hébergeant
    value_type: date
  - name: host_birth_city
    label:
      en: Your host’s town of birth
      fr: Ville de naissance de l’hébergeant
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
      en: Address where you are staying
      fr: Adresse de l’hébergement
    dossier_key: address.full
  - name: move_date
    label:
      en: Date you moved in
      fr: Date d’emménagement
    value_type: date
    dossier_key: address.move_in_date
subject:
  french: Attestation d’hébergement
  english: Statement of accommodation
paragraphs:
  - french: >-
      Je soussigné(e) {host_name}, né(e) le {host_birth_date} à {host_birth_city}, atteste sur l’honneur héberger
      à mon domicile {full_name}, né(e) le {birth_date} à {birth_city}.
    english: >-
      I, the undersigned {host_name}, born on {host_birth_date} in {host_birth_city}, declare on my honour
      that {full_name}, born on {birth_date} in {birth_city}, lives in my home.
  - french: >-
      Cette personne réside chez moi depuis le {move_date}, à l’adresse suivante : {address}.
    english: "This person has lived with me since {move_date}, at this address: {address}."
  - french: J’ai connaissance qu’une fausse déclaration m’expose à des sanctions pénales.
    english: I am aware that a false statement exposes me to criminal penalties.
  - french: Attestation établie pour servir et valoir ce que de droit.
    english: This statement is made for any lawful use.
sources:
  - id: F33052
    publisher: Service Public
    title: "Demande de carte de séjour : quel justificatif de domicile ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F33052
    updated_on: 2025-08-05
  - id: F1028
    publisher: Service Public
    title: "Carte grise : comment justifier de son domicile en France ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1028
    updated_on: 2025-08-06
  - id: F31847
    publisher: Service Public
    title: "Demande de permis de conduire : quels justificatifs de domicile sont acceptés ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F31847
    updated_on: 2026-04-27
