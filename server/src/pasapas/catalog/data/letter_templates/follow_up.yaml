code: follow_up
title:
  en: Chase an application
  fr: Relancer une demande
purpose:
  en: >-
    You applied and have heard nothing. Ask where your file stands and whether anything is missing.
  fr: >-
    Votre demande est restée sans réponse. Demandez où en est votre dossier et s’il manque une pièce.
sending_instructions:
  en: >-
    First check the messages in your online account. Then send this letter through that account, or by lettre
    recommandée avec avis de réception. Enclose your proof of applying.


    If there is still no answer, the Défenseur des droits can help for free.
  fr: >-
    Regardez d’abord les messages de votre compte en ligne. Envoyez ensuite cette lettre par ce compte, ou
    en recommandé avec avis de réception. Joignez la preuve de votre demande.


    Si vous restez sans réponse, le Défenseur des droits peut vous aider gratuitement.
warning:
  en: >-
    Silence can count as a decision, often after 2 months, and it is sometimes a refusal. Your accusé de réception
    gives the date and says how to appeal. This letter is not an appeal.
  fr: >-
    Le silence peut valoir décision, souvent après 2 mois, et c’est parfois un refus. Votre accusé de réception
    indique la date et les recours possibles. Cette lettre n’est pas un recours.
inputs:
  - name: application
    label:
      en: What you applied for
      fr: Objet de votre demande
    hint:
      en: In French, starting with « demande ».
      fr: Commencez par le mot « demande ».
    suggestions:
      - french: demande de renouvellement de titre de séjour
        english: application to renew my residence permit
      - french: demande d’ouverture des droits à l’assurance maladie
        english: application for health insurance
      - french: demande d’aide au logement
        english: application for housing aid
      - french: demande d’échange de permis de conduire
        english: application to exchange my driving licence
  - name: application_date
    label:
      en: Date you applied
      fr: Date de votre demande
    value_type: date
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
  french: Suivi de ma {application}
  english: Follow-up on my {application}
paragraphs:
  - french: Madame, Monsieur,
    english: Dear Sir or Madam,
  - french: >-
      Le {application_date}, j’ai adressé à vos services ma {application}. Sauf erreur de ma part, aucune
      décision ne m’est parvenue à ce jour.
    english: >-
      On {application_date}, I sent your office my {application}. Unless I am mistaken, no decision has reached
      me so far.
  - french: Mon dossier porte la référence {reference}.
    english: My file reference is {reference}.
  - french: >-
      Je vous remercie de bien vouloir m’indiquer où en est l’examen de cette demande et dans quel délai je
      peux attendre une réponse.
    english: >-
      Please tell me how far this application has progressed and when I can expect an answer.
  - french: Si une pièce manque, je vous la transmettrai dès que vous me l’aurez signalé.
    english: If a document is missing, I will send it as soon as you let me know.
  - french: Je vous prie d’agréer, Madame, Monsieur, l’expression de mes salutations distinguées.
    english: Yours faithfully,
sources:
  - id: F2547
    publisher: Service Public
    title: Envoyer une demande à l'administration par courrier ou formulaire papier
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2547
    updated_on: 2022-01-27
  - id: F32388
    publisher: Service Public
    title: "Règle du silence vaut accord (SVA) : quelles sont les demandes concernées ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F32388
    updated_on: 2026-06-05
  - id: F13158
    publisher: Service Public
    title: "Litige avec l'administration : saisir le Défenseur des droits"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F13158
    updated_on: 2026-04-29
