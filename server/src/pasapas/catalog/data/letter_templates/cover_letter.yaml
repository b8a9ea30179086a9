code: cover_letter
title:
  en: Send requested documents
  fr: Envoyer les pièces demandées
purpose:
  en: >-
    An office has asked you for documents. This letter goes on top, so that they reach the right file.
  fr: >-
    Un organisme vous demande des documents. Cette lettre les accompagne, pour qu’ils rejoignent le bon dossier.
sending_instructions:
  en: >-
    Sign the letter. Send it the way the office asks: through your online account, or to the address on its
    letter.


    Send copies unless it asks for originals. By post, a lettre recommandée avec avis de réception gives you
    proof. Keep a copy of everything.
  fr: >-
    Signez la lettre. Envoyez-la comme l’organisme le demande : par votre compte en ligne, ou à l’adresse
    indiquée sur son courrier.


    Envoyez des copies, sauf s’il demande les originaux. Par la poste, une lettre recommandée avec avis de
    réception vous sert de preuve. Gardez une copie de tout.
warning:
  en: >-
    Reply before the date on their letter. The office can stop work on your file while an essential document
    is missing.
  fr: >-
    Répondez avant la date indiquée sur leur courrier. L’organisme peut interrompre l’étude du dossier tant
    qu’une pièce indispensable manque.
inputs:
  - name: letter_date
    label:
      en: Date of their letter
      fr: Date de leur courrier
    value_type: date
    scan_fact: letter_date
  - name: reference
    label:
      en: File reference
      fr: Référence du dossier
    hint:
      en: Often at the top of their letters, after « Réf. » or « N° de dossier ».
      fr: Souvent en haut de leurs courriers, après « Réf. » ou « N° de dossier ».
    scan_fact: reference
    required: false
  - name: remark
    label:
      en: Anything to add
      fr: Précision à ajouter
    hint:
      en: For example, if you do not have every document yet.
      fr: Par exemple, s’il vous manque encore un document.
    value_type: long_text
    suggestions:
      - french: >-
          Il me manque encore l’une des pièces demandées. Je vous la transmettrai dès réception et vous prie
          de m’accorder un délai supplémentaire.
        english: >-
          I am still missing one of the documents requested. I will send it as soon as I receive it, and I
          ask you to allow me more time.
      - french: >-
          Les documents rédigés en langue étrangère sont accompagnés de leur traduction en français.
        english: The documents in a foreign language come with their French translation.
      - french: Je vous ai déjà transmis ces pièces et vous en adresse une nouvelle copie.
        english: I have already sent you these documents and am sending you another copy.
    required: false
subject:
  french: Envoi des pièces demandées le {letter_date}
  english: Documents requested on {letter_date}
paragraphs:
  - french: Madame, Monsieur,
    english: Dear Sir or Madam,
  - french: >-
      En réponse à votre courrier du {letter_date}, je vous prie de trouver ci-joint les pièces destinées
      à compléter mon dossier.
    english: >-
      In reply to your letter of {letter_date}, please find enclosed the documents to be added to my file.
  - french: Mon dossier porte la référence {reference}.
    english: My file reference is {reference}.
  - french: "{remark}"
    english: "{remark}"
  - french: >-
      Je vous remercie de bien vouloir me confirmer la réception de cet envoi et poursuivre l’examen de mon
      dossier. Je reste à votre disposition pour tout complément.
    english: >-
      Please confirm that you have received this, and continue to examine my file. I remain available if you
      need anything more.
  - french: Je vous prie d’agréer, Madame, Monsieur, l’expression de mes salutations distinguées.
    english: Yours faithfully,
sources:
  - id: F2547
    publisher: Service Public
    title: Envoyer une demande à l'administration par courrier ou formulaire papier
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2547
    updated_on: 2022-01-27
