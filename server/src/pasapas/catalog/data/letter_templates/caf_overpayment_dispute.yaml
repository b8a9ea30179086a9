code: caf_overpayment_dispute
title:
  en: Contest a CAF overpayment
  fr: Contester un trop-perçu de la CAF
purpose:
  en: >-
    The CAF says it paid you too much, and you think it is wrong. Ask it to check and cancel the debt.
  fr: >-
    La CAF dit vous avoir trop versé, et vous pensez qu’elle se trompe. Demandez-lui de vérifier et d’annuler
    la dette.
sending_instructions:
  en: >-
    Read « voies et délais de recours » on the CAF’s letter. It gives your time limit, usually 2 months, and who to
    write to, which may be the commission de recours amiable. If you cannot find it, ask the CAF today.


    Send this by lettre recommandée avec avis de réception, with a copy of their letter and your proof. If the answer
    does not settle it, you can contact the CAF’s mediator.
  fr: >-
    Lisez les « voies et délais de recours » sur le courrier de la CAF. Vous y trouverez votre délai, en général de 2
    mois, et le destinataire, qui peut être la commission de recours amiable. S’ils n’y figurent pas,
    demandez-les à la CAF dès aujourd’hui.


    Envoyez cette lettre en recommandé avec avis de réception, avec une copie de leur courrier et vos justificatifs.
    Si la réponse ne règle rien, vous pouvez saisir le médiateur de la CAF.
warning:
  en: >-
    Contest only if you think the debt is wrong. If it is right but you cannot pay, ask for a waiver instead.
  fr: >-
    Ne contestez que si la dette vous semble fausse. Si elle est juste mais que vous ne pouvez pas payer,
    demandez plutôt une remise de dette.
inputs:
  - name: caf_number
    label:
      en: CAF number
      fr: Numéro d’allocataire
    hint:
      en: Your « numéro d’allocataire », printed on letters from the CAF.
      fr: Il figure sur les courriers de la CAF.
    dossier_key: housing.caf_number
  - name: letter_date
    label:
      en: Date of their letter
      fr: Date de leur courrier
    value_type: date
    scan_fact: letter_date
  - name: amount
    label:
      en: Amount they ask you to repay
      fr: Montant à rembourser
    value_type: amount
    scan_fact: amount_due
  - name: reason
    label:
      en: Why the debt is wrong
      fr: Pourquoi la dette est injustifiée
    hint:
      en: Choose a wording only if it is true for you. You can add dates and details in French.
      fr: >-
        Ne choisissez une formulation que si elle est vraie pour vous. Vous pouvez ajouter des dates et des
        précisions.
    value_type: long_text
    suggestions:
      - french: >-
          Les ressources retenues pour ce calcul ne correspondent pas à celles que j’ai réellement perçues.
        english: The income used for this calculation does not match what I actually received.
      - french: >-
          J’occupais toujours mon logement et j’en payais le loyer pendant la période concernée.
        english: I was still living in my home and paying the rent during the period concerned.
      - french: La composition de mon foyer retenue pour ce calcul est inexacte.
        english: The household details used for this calculation are incorrect.
      - french: >-
          Les sommes réclamées m’ont été versées plus de deux ans avant votre demande, sans fraude ni fausse
          déclaration de ma part.
        english: >-
          The amounts claimed were paid to me more than two years before your request, with no fraud or false
          statement on my part.
subject:
  french: Contestation du trop-perçu notifié par courrier du {letter_date}
  english: Challenge to the overpayment notified in your letter of {letter_date}
paragraphs:
  - french: Madame, Monsieur,
    english: Dear Sir or Madam,
  - french: >-
      Par courrier du {letter_date}, vous me réclamez un trop-perçu de {amount} € sous le numéro d’allocataire
      {caf_number}. Je conteste cette dette et forme un recours contre cette décision.
    english: >-
      In your letter of {letter_date}, you ask me to repay an overpayment of {amount} € under CAF number {caf_number}.
      I contest this debt and appeal against this decision.
  - french: "{reason}"
    english: "{reason}"
  - french: >-
      Je vous demande de réexaminer mon dossier, d’annuler cette dette et de me communiquer le détail de votre
      calcul. Je vous prie de transmettre ce recours à la commission de recours amiable s’il relève de sa
      compétence.
    english: >-
      I ask you to review my file, cancel this debt and send me the details of your calculation. Please pass
      this appeal to the appeals board (commission de recours amiable) if it is theirs to decide.
  - french: >-
      Je vous demande également de suspendre toute retenue sur mes prestations pendant cet examen. Vous trouverez
      ci-joint une copie de votre courrier ainsi que mes justificatifs.
    english: >-
      I also ask you to pause any deduction from my benefits during this review. Please find enclosed a copy
      of your letter and my supporting documents.
  - french: Je vous prie d’agréer, Madame, Monsieur, l’expression de mes salutations distinguées.
    english: Yours faithfully,
sources:
  - id: F2269
    publisher: Service Public
    title: Doit-on rembourser des prestations familiales versées à tort ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2269
    updated_on: 2026-06-27
  - id: F2474
    publisher: Service Public
    title: >-
      Recours gracieux, recours hiérarchique et recours administratif préalable obligatoire (Rapo)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2474
    updated_on: 2026-05-11
  - id: F20841
    publisher: Service Public
    title: Comment recourir au médiateur de la Caf ou de la MSA ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F20841
    updated_on: 2026-04-10
  - id: F12006
    publisher: Service Public
    title: Aide personnalisée au logement (APL)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F12006
    updated_on: 2026-07-01
  - id: F2500
    publisher: Service Public
    title: Litige administratif avec la caisse d'Assurance maladie
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2500
    updated_on: 2026-09-28
