code: tax_payment_plan
topic: tax
title:
  en: Ask for time to pay tax
  fr: Demander un délai de paiement
summary:
  en: >-
    If you cannot pay a tax bill on time, ask your tax office to spread it out, online or on form 4805-S-SD.
    Ask before the due date, since paying late adds 10%.
  fr: >-
    Si vous ne pouvez pas payer un impôt à temps, demandez un étalement à votre service des impôts, en ligne
    ou avec le formulaire 4805-S-SD. Faites-le avant l’échéance : un retard coûte 10 % de plus.
keywords:
  en: >-
    cannot pay tax, cannot afford tax bill, payment plan, pay tax in instalments, more time to pay, spread
    payments, tax debt, late payment penalty, financial hardship, lost my job, tax write-off, form 4805
  fr: >-
    délai de paiement, je ne peux pas payer mes impôts, payer en plusieurs fois, échéancier, étalement, échelonner,
    dette fiscale, majoration de 10 %, difficultés financières, remise gracieuse, formulaire 4805
audience:
  en: >-
    People who struggle to pay income tax or a local tax, for example after a job loss, a death or a bill
    too large for their income.
  fr: >-
    Les personnes qui ont du mal à payer l’impôt sur le revenu ou un impôt local, par exemple après une perte
    d’emploi, un décès ou face à une dette trop lourde.
exclusions:
  en: >-
    If the amount itself is wrong, make a claim instead. To lower the tax taken from your pay, change your
    withholding rate. Traffic fines and CAF debts follow other rules.
  fr: >-
    Si le montant lui-même est faux, faites plutôt une réclamation. Pour réduire l’impôt retenu sur votre
    salaire, modifiez votre taux de prélèvement. Les amendes routières et les dettes CAF suivent d’autres
    règles.
office:
  name:
    en: Your tax office (service des impôts des particuliers)
    fr: Votre service des impôts des particuliers
  url: https://www.impots.gouv.fr/portail/contacts
cost:
  en: Asking is free.
  fr: La demande est gratuite.
deadline_rule:
  en: >-
    Ask as early as you can, before the payment date on your notice. A 10% penalty applies to tax still unpaid
    45 days after the mise en recouvrement date.
  fr: >-
    Faites la demande au plus tôt, avant la date limite de paiement de votre avis. Une pénalité de 10 % s’applique
    à l’impôt impayé 45 jours après la date de mise en recouvrement.

steps:
  - code: read_notice
    title:
      en: Note what you owe and by when
      fr: Notez la somme due et l’échéance
    detail:
      en: >-
        Take your tax notice or the latest reminder. Find the tax, the amount left to pay and the payment
        date.
      fr: >-
        Prenez votre avis d’impôt ou la dernière relance. Repérez l’impôt, le montant restant et la date limite
        de paiement.
    field_ids:
      - tax_payment_plan.tax_type
      - tax_payment_plan.amount_due
      - tax_payment_plan.payment_deadline
    term_keys: [avis_impot, solde_impot, mise_en_recouvrement]

  - code: calculate_budget
    title:
      en: Work out what you can pay
      fr: Calculez ce que vous pouvez payer
    detail:
      en: >-
        Take your essential spending from your monthly income, and offer a realistic instalment. If you cannot
        pay at all, ask for a remise gracieuse instead: the office may cancel part or all of the debt.
      fr: >-
        Retirez vos dépenses indispensables de vos ressources mensuelles, et proposez une mensualité réaliste.
        Si vous ne pouvez pas payer du tout, demandez plutôt une remise gracieuse : les impôts peuvent annuler
        tout ou partie de la dette.
    field_ids:
      - tax_payment_plan.monthly_income
      - tax_payment_plan.monthly_expenses
      - tax_payment_plan.proposed_instalment
    term_keys: [delai_paiement, remise_gracieuse]

  - code: explain_situation
    title:
      en: Explain your situation
      fr: Expliquez votre situation
    detail:
      en: >-
        Each request is judged on its own, so give facts and proof. The office also looks at whether you usually
        file and pay on time. If a penalty has been added, ask for it to be cancelled too.
      fr: >-
        Chaque demande est examinée au cas par cas : donnez des faits et des preuves. Les impôts regardent
        aussi si vous déclarez et payez d’habitude à temps. Si une majoration a été ajoutée, demandez aussi
        sa remise.
    field_ids:
      - tax_payment_plan.full_name
      - tax_payment_plan.address
      - tax_payment_plan.tax_number
      - tax_payment_plan.reason
    term_keys: [majoration_retard]

  - code: send_request
    title:
      en: Send your request
      fr: Envoyez votre demande
    detail:
      en: >-
        Send it from your account on impots.gouv.fr, with your documents. Without an account, fill in form
        4805-S-SD and send it to the office shown on your notice. Note the date.
      fr: >-
        Envoyez-la depuis votre espace sur impots.gouv.fr, avec vos justificatifs. Sans espace en ligne, remplissez
        le formulaire 4805-S-SD et adressez-le au service indiqué sur l’avis. Notez la date.
    warning:
      en: >-
        The tax stays due until the office agrees. Unpaid tax can be taken directly from your bank account
        or your pay.
      fr: >-
        L’impôt reste dû tant que le service n’a pas accepté. Un impôt impayé peut être saisi directement
        sur votre compte ou votre salaire.
    url: https://www.impots.gouv.fr/formulaire/4805-s-sd/difficultes-de-paiement
    term_keys: [espace_finances_publiques, satd]

fields:
  - id: tax_payment_plan.full_name
    official_label: Nom et prénom
    meaning:
      en: Your name as it appears on the tax notice.
      fr: Votre nom tel qu’il figure sur l’avis d’impôt.
    dossier_key: identity.full_name

  - id: tax_payment_plan.address
    official_label: Adresse
    meaning:
      en: Your current address, where the answer can reach you.
      fr: Votre adresse actuelle, où la réponse peut vous parvenir.
    dossier_key: address.full

  - id: tax_payment_plan.tax_number
    official_label: Numéro fiscal
    meaning:
      en: Your 13-digit tax number. It is on the first page of your tax notice.
      fr: Votre numéro fiscal à 13 chiffres. Il figure en première page de votre avis d’impôt.
    value_type: tax_number
    dossier_key: tax.number
    term_keys: [numero_fiscal]

  - id: tax_payment_plan.tax_type
    official_label: Impôt concerné
    meaning:
      en: The tax named at the top of your notice.
      fr: L’impôt indiqué en haut de votre avis.
    value_type: choice
    options:
      - value: income_tax
        label:
          en: Income tax
          fr: Impôt sur le revenu
        official_label: Impôt sur le revenu
      - value: property_tax
        label:
          en: Property tax
          fr: Taxe foncière
        official_label: Taxe foncière
      - value: second_home_tax
        label:
          en: Second-home tax
          fr: Taxe d’habitation
        official_label: Taxe d’habitation sur les résidences secondaires

  - id: tax_payment_plan.amount_due
    official_label: Montant à payer
    meaning:
      en: The amount still to pay, as shown on your latest notice or reminder.
      fr: Le montant restant à payer, d’après votre dernier avis ou votre dernière relance.
    value_type: amount

  - id: tax_payment_plan.payment_deadline
    official_label: Date limite de paiement
    meaning:
      en: The date by which the notice asks you to pay.
      fr: La date à laquelle l’avis vous demande d’avoir payé.
    value_type: date

  - id: tax_payment_plan.monthly_income
    official_label: Ressources mensuelles
    meaning:
      en: "What your household receives each month now: pay, pensions and benefits."
      fr: "Ce que votre foyer reçoit actuellement chaque mois : salaires, pensions et allocations."
    value_type: amount

  - id: tax_payment_plan.monthly_expenses
    official_label: Charges mensuelles
    meaning:
      en: "Your essential monthly spending: rent, energy, food, transport and loans."
      fr: >-
        Vos dépenses mensuelles indispensables : loyer, énergie, alimentation, transport et crédits.
    value_type: amount

  - id: tax_payment_plan.proposed_instalment
    official_label: Mensualité proposée
    meaning:
      en: What you offer to pay each month. Choose an amount you can keep up.
      fr: Ce que vous proposez de payer chaque mois. Choisissez un montant que vous pourrez tenir.
    value_type: amount
    term_keys: [delai_paiement]

  - id: tax_payment_plan.reason
    official_label: Motif de la demande
    meaning:
      en: Why you cannot pay on time, in a few French sentences. Say what changed and when.
      fr: >-
        Pourquoi vous ne pouvez pas payer à temps, en quelques phrases. Dites ce qui a changé, et quand.
    value_type: long_text

documents:
  - code: tax_notice
    note:
      en: The notice for the tax you cannot pay.
      fr: L’avis de l’impôt que vous ne pouvez pas payer.
  - code: financial_hardship_evidence
    note:
      en: Include your spouse’s or Pacs partner’s.
      fr: Ajoutez celles de votre conjoint ou partenaire de Pacs.
  - code: bank_details
    note:
      en: Have it ready for the instalments.
      fr: À préparer pour les mensualités.
    required: false

mistakes:
  - en: Ignoring reminders until money is seized.
    fr: Ignorer les relances jusqu’à la saisie.
  - en: Taking silence for a yes. After 2 months it means no.
    fr: Prendre le silence pour un accord. Après 2 mois, il vaut refus.
  - en: Offering instalments that you cannot keep up.
    fr: Proposer des mensualités impossibles à tenir.
  - en: Forgetting that this year’s tax is still withheld while you pay off the old bill.
    fr: Oublier que le prélèvement de l’année en cours continue pendant le remboursement.
after_submission:
  en: >-
    The tax office answers within 2 months, or 4 for a complex request. If it agrees, you receive a schedule
    (échéancier). Pay each instalment on its date.
  fr: >-
    Les impôts répondent sous 2 mois, ou 4 pour une demande complexe. En cas d’accord, vous recevez un échéancier.
    Réglez chaque échéance à sa date.
without_response:
  en: >-
    No answer after 2 months means the request is refused. You can then write to the conciliateur fiscal of
    your département, by post or email. The tax remains due meanwhile.
  fr: >-
    Sans réponse après 2 mois, la demande est rejetée. Vous pouvez alors écrire au conciliateur fiscal de
    votre département, par courrier ou par e-mail. L’impôt reste dû entre-temps.
term_keys:
  - delai_paiement
  - remise_gracieuse
  - majoration_retard
  - mise_en_recouvrement
  - conciliateur_fiscal
  - satd
letter_template_codes: [payment_plan_request, follow_up]
related_procedure_codes: [tax_correction, withholding_rate]

sources:
  - id: F3124
    publisher: Service Public
    title: Demander un délai de paiement pour payer ses impôts
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F3124
    updated_on: 2025-11-28
  - id: F34200
    publisher: Service Public
    title: Quelles sanctions en cas de retard de paiement de l'impôt ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34200
    updated_on: 2026-01-01
  - id: F34392
    publisher: Service Public
    title: "Impossibilité de payer son impôt : demande de remise gracieuse"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34392
    updated_on: 2026-02-13
  - id: F32477
    publisher: Service Public
    title: Recours amiables en matière d'impôt
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F32477
    updated_on: 2026-05-22
  - id: F31716
    publisher: Service Public
    title: Saisie administrative à tiers détenteur (SATD)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F31716
    updated_on: 2026-04-01
  - id: F34009
    publisher: Service Public
    title: Impôt sur le revenu - Prélèvement à la source
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34009
    updated_on: 2026-04-15
