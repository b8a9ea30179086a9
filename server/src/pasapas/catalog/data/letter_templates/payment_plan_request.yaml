code: payment_plan_request
title:
  en: Ask for time to pay tax
  fr: Demander un délai de paiement
purpose:
  en: You cannot pay a tax bill in one go. Explain why and offer monthly payments.
  fr: >-
    Vous ne pouvez pas payer un impôt en une fois. Expliquez pourquoi et proposez des mensualités.
sending_instructions:
  en: >-
    Send it from your espace Finances publiques, with proof of your income and expenses. Without online access,
    fill in form 4805-S-SD from impots.gouv.fr and post both to the office on your notice.


    The office has 2 months to answer, or 4 in a complex case. No answer means no. You can then write to the
    conciliateur fiscal of your département.
  fr: >-
    Envoyez-la depuis votre espace Finances publiques, avec les justificatifs de vos ressources et de vos
    charges. Sans accès en ligne, remplissez le formulaire 4805-S-SD sur impots.gouv.fr et postez les deux
    au service indiqué sur l’avis.


    Le service a 2 mois pour répondre, ou 4 si le dossier est complexe. Le silence vaut refus. Vous pouvez
    alors écrire au conciliateur fiscal de votre département.
warning:
  en: >-
    The office decides case by case. Until it agrees, treat the payment date on your notice as unchanged.
  fr: >-
    Le service décide au cas par cas. Tant qu’il n’a pas accepté, considérez que la date limite de votre avis
    reste valable.
inputs:
  - name: tax_number
    label:
      en: Tax number
      fr: Numéro fiscal
    hint:
      en: The 13 digits on your tax notice.
      fr: Les 13 chiffres indiqués sur votre avis d’impôt.
    value_type: tax_number
    dossier_key: tax.number
  - name: tax_name
    label:
      en: Which tax
      fr: Impôt concerné
    hint:
      en: Its French name is in the title of the notice.
      fr: Son nom figure dans le titre de l’avis.
    suggestions:
      - french: impôt sur le revenu
        english: income tax
      - french: taxe foncière
        english: property tax
      - french: taxe d’habitation sur les résidences secondaires
        english: residence tax on second homes
  - name: amount
    label:
      en: Amount you owe
      fr: Montant dû
    value_type: amount
    scan_fact: amount_due
  - name: reason
    label:
      en: Why you cannot pay now
      fr: Pourquoi vous ne pouvez pas payer
    hint:
      en: Choose a wording only if it is true for you. You can add dates and details in French.
      fr: >-
        Ne choisissez une formulation que si elle est vraie pour vous. Vous pouvez ajouter des dates et des
        précisions.
    value_type: long_text
    suggestions:
      - french: J’ai perdu mon emploi et mes revenus ont fortement baissé.
        english: I have lost my job and my income has fallen sharply.
      - french: Un problème de santé m’empêche de travailler et a réduit mes ressources.
        english: A health problem prevents me from working and has reduced my income.
      - french: >-
          Une fois mes charges courantes payées, mes revenus ne suffisent pas à couvrir cette somme.
        english: Once my regular expenses are paid, my income is not enough to cover this amount.
  - name: monthly_payment
    label:
      en: What you can pay each month
      fr: Ce que vous pouvez payer par mois
    hint:
      en: Offer an amount that you are sure to manage every month.
      fr: Proposez une somme que vous pourrez verser chaque mois.
    value_type: amount
subject:
  french: "Demande de délai de paiement : {tax_name}"
  english: "Request for time to pay: {tax_name}"
paragraphs:
  - french: Madame, Monsieur,
    english: Dear Sir or Madam,
  - french: >-
      La somme de {amount} € m’est réclamée ({tax_name}) sous le numéro fiscal {tax_number}. Je ne suis pas
      en mesure de la régler en une seule fois.
    english: >-
      I have been asked to pay {amount} € ({tax_name}) under tax number {tax_number}. I am not able to pay
      it in one go.
  - french: "{reason}"
    english: "{reason}"
  - french: >-
      Je sollicite donc un délai de paiement et vous propose de verser {monthly_payment} € par mois jusqu’au
      règlement complet. Je sollicite également la remise gracieuse d’une éventuelle majoration de retard.
    english: >-
      I therefore ask for time to pay, and offer {monthly_payment} € a month until it is paid in full. I also
      ask you to waive any late payment surcharge.
  - french: >-
      Vous trouverez ci-joint les justificatifs de ma situation. Je vous remercie de bien vouloir me confirmer
      l’échéancier par écrit.
    english: >-
      Please find enclosed proof of my situation. Please confirm the payment schedule in writing.
  - french: Je vous prie d’agréer, Madame, Monsieur, l’expression de mes salutations distinguées.
    english: Yours faithfully,
sources:
  - id: F3124
    publisher: Service Public
    title: Demander un délai de paiement pour payer ses impôts
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F3124
    updated_on: 2025-11-28
  - id: F34392
    publisher: Service Public
    title: "Impossibilité de payer son impôt : demande de remise gracieuse"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34392
    updated_on: 2026-02-13
