code: informal_appeal
title:
  en: Ask an office to reconsider
  fr: Faire un recours gracieux
purpose:
  en: >-
    An office has decided against you. A recours gracieux asks that same office to look at its decision again.
  fr: >-
    Une administration a pris une décision défavorable. Le recours gracieux lui demande de la réexaminer.
sending_instructions:
  en: >-
    Send it to the office that decided, by lettre recommandée avec avis de réception, with a copy of the decision and
    your proof. In mainland France you usually have 2 months from the notification. Make sure it arrives before then.


    Read « voies et délais de recours » on the decision first: some refusals, such as a visa or health insurance, have
    their own appeal route and time limit. No answer in 2 months means no. You then usually have 2 months to go to the
    tribunal administratif.
  fr: >-
    Envoyez-la à l’auteur de la décision, en recommandé avec avis de réception, avec une copie de la décision et vos
    justificatifs. En métropole, vous avez en général 2 mois après la notification. Veillez à ce qu’elle arrive avant.


    Lisez d’abord les « voies et délais de recours » sur la décision : certains refus, comme ceux d’un visa ou de
    l’Assurance maladie, ont leur propre recours et leur propre délai. Un silence de 2 mois vaut rejet. Vous avez
    alors en général 2 mois pour saisir le tribunal administratif.
warning:
  en: >-
    Do not use this letter against an order to leave France (OQTF). It does not extend the time to go to court,
    which can be as short as 48 hours. See a lawyer today.
  fr: >-
    N’utilisez pas cette lettre contre une obligation de quitter le territoire (OQTF). Elle ne prolonge pas
    le délai pour saisir le juge, qui peut n’être que de 48 heures. Consultez un avocat dès aujourd’hui.
inputs:
  - name: letter_date
    label:
      en: Date of the decision
      fr: Date de la décision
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
  - name: reason
    label:
      en: Why the decision should change
      fr: Pourquoi la décision doit changer
    hint:
      en: Choose a wording only if it is true for you. You can add dates and details in French.
      fr: >-
        Ne choisissez une formulation que si elle est vraie pour vous. Vous pouvez ajouter des dates et des
        précisions.
    value_type: long_text
    suggestions:
      - french: >-
          Cette décision repose sur des informations inexactes concernant ma situation, comme le montrent
          les pièces jointes.
        english: >-
          This decision is based on incorrect information about my situation, as the enclosed documents show.
      - french: >-
          Mon dossier a été jugé incomplet, alors que j’avais transmis les pièces demandées dans le délai
          fixé.
        english: >-
          My file was treated as incomplete, although I had sent the requested documents within the time allowed.
      - french: >-
          Je dispose de nouveaux justificatifs qui établissent que je remplis les conditions requises.
        english: I have new documents which show that I meet the conditions.
subject:
  french: Recours gracieux contre la décision du {letter_date}
  english: Informal appeal against the decision of {letter_date}
paragraphs:
  - french: Madame, Monsieur,
    english: Dear Sir or Madam,
  - french: >-
      Par la présente, je forme un recours gracieux contre votre décision du {letter_date}, dont vous trouverez
      une copie ci-jointe.
    english: >-
      With this letter, I make an informal appeal against your decision of {letter_date}, a copy of which
      is enclosed.
  - french: "{reason}"
    english: "{reason}"
  - french: >-
      Je vous demande en conséquence de bien vouloir retirer cette décision et réexaminer ma situation.
    english: I therefore ask you to withdraw this decision and examine my situation again.
  - french: Mon dossier porte la référence {reference}.
    english: My file reference is {reference}.
  - french: >-
      Je vous remercie de me répondre par écrit et, en cas de rejet, de me préciser vos motifs ainsi que les
      voies et délais de recours.
    english: >-
      Please answer in writing and, if you refuse, tell me your reasons and how and by when I can appeal.
  - french: Je vous prie d’agréer, Madame, Monsieur, l’expression de mes salutations distinguées.
    english: Yours faithfully,
sources:
  - id: F2474
    publisher: Service Public
    title: >-
      Recours gracieux, recours hiérarchique et recours administratif préalable obligatoire (Rapo)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2474
    updated_on: 2026-05-11
  - id: F2478
    publisher: Service Public
    title: Dans quelles conditions peut-on saisir le juge administratif ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2478
    updated_on: 2026-06-19
  - id: F18362
    publisher: Service Public
    title: Obligation de quitter le territoire français (OQTF)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F18362
    updated_on: 2024-11-13
  - id: F2500
    publisher: Service Public
    title: Litige administratif avec la caisse d'Assurance maladie
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2500
    updated_on: 2026-09-28
