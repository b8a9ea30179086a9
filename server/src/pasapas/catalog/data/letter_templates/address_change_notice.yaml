code: address_change_notice
title:
  en: Give your new address
  fr: Signaler une nouvelle adresse
purpose:
  en: Tell a bank, an insurer, an employer or an office that you have moved.
  fr: Prévenez une banque, un assureur, un employeur ou un organisme de votre déménagement.
sending_instructions:
  en: >-
    Send one letter to each organisation, by post or through your online account. Add a recent proof of address.


    The tax office and the CAF also let you change your address in your online account.
  fr: >-
    Envoyez une lettre à chaque organisme, par la poste ou par votre compte en ligne. Ajoutez un justificatif
    de domicile récent.


    Pour les impôts et la CAF, vous pouvez aussi changer d’adresse dans votre compte en ligne.
warning:
  en: >-
    A letter does not update your residence card or your vehicle registration. Report the move online within
    3 months for a card valid over 1 year, and within 1 month for a carte grise.
  fr: >-
    Une lettre ne met à jour ni votre carte de séjour ni votre carte grise. Déclarez le déménagement en ligne
    dans les 3 mois pour une carte de séjour de plus d’un an, et dans le mois pour une carte grise.
inputs:
  - name: new_address
    label:
      en: Your new address
      fr: Votre nouvelle adresse
    hint:
      en: Check that this is the new one.
      fr: Vérifiez qu’il s’agit bien de la nouvelle.
    dossier_key: address.full
  - name: move_date
    label:
      en: Date you moved in
      fr: Date d’emménagement
    value_type: date
    dossier_key: address.move_in_date
  - name: previous_address
    label:
      en: Your previous address
      fr: Votre ancienne adresse
    dossier_key: address.previous
    required: false
  - name: reference
    label:
      en: File reference
      fr: Référence du dossier
    hint:
      en: Often at the top of their letters, after « Réf. » or « N° de dossier ».
      fr: Souvent en haut de leurs courriers, après « Réf. » ou « N° de dossier ».
    scan_fact: reference
    required: false
subject:
  french: Changement d’adresse
  english: Change of address
paragraphs:
  - french: Madame, Monsieur,
    english: Dear Sir or Madam,
  - french: >-
      Je vous informe de mon changement de domicile. À compter du {move_date}, mon adresse est la suivante
      : {new_address}.
    english: >-
      I am writing to tell you that I have changed address. From {move_date}, my address is: {new_address}.
  - french: "Mon ancienne adresse était la suivante : {previous_address}."
    english: "My previous address was: {previous_address}."
  - french: Mon dossier porte la référence {reference}.
    english: My file reference is {reference}.
  - french: >-
      Je vous remercie de mettre mon dossier à jour, de m’écrire désormais à ma nouvelle adresse et de me
      confirmer ce changement.
    english: >-
      Please update my file, write to me at my new address from now on, and confirm this change.
  - french: Je vous prie d’agréer, Madame, Monsieur, l’expression de mes salutations distinguées.
    english: Yours faithfully,
sources:
  - id: F383
    publisher: Service Public
    title: Impôt sur le revenu - Comment indiquer son changement d'adresse ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F383
    updated_on: 2026-04-15
  - id: F827
    publisher: Service Public
    title: >-
      Faut-il signaler un changement de situation (déménagement, séparation, chômage...) quand on perçoit
      des prestations familiales ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F827
    updated_on: 2026-03-13
  - id: F35807
    publisher: Service Public
    title: Que doit faire un étranger en cas de changement d'adresse ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F35807
    updated_on: 2026-05-01
  - id: F34440
    publisher: Service Public
    title: Forfait post-stationnement en cas de stationnement non payé
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34440
    updated_on: 2026-10-29
