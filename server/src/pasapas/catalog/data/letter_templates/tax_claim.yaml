code: tax_claim
title:
  en: Contest a tax bill
  fr: Contester un impôt
purpose:
  en: >-
    Your tax notice looks wrong. This réclamation asks the tax office to correct it and refund anything you
    overpaid.
  fr: >-
    Votre avis d’impôt vous semble faux. Cette réclamation demande au service des impôts de le corriger et
    de vous rembourser le trop-payé.
sending_instructions:
  en: >-
    Use the messages of your espace Finances publiques, or sign by hand and post it to the centre des finances
    publiques on your notice. Enclose a copy of the notice and your proof.


    For tax assessed in 2026, claim by 31 December 2028 for income tax, or by 31 December 2027 for local taxes. To
    correct your own return, one official page counts a year less, so send it by 31 December 2027 to be safe.


    The office has 6 months to answer, or up to 9 if it tells you so. After a refusal, you have 2 months to go to
    court.
  fr: >-
    Utilisez la messagerie de votre espace Finances publiques, ou signez à la main et écrivez au centre des finances
    publiques indiqué sur l’avis. Joignez une copie de l’avis et vos justificatifs.


    Pour un impôt mis en recouvrement en 2026, réclamez au plus tard le 31 décembre 2028 (impôt sur le revenu) ou le
    31 décembre 2027 (impôts locaux). Pour corriger votre propre déclaration, une page officielle compte un an de
    moins : par prudence, écrivez au plus tard le 31 décembre 2027.


    Le service a 6 mois pour répondre, ou jusqu’à 9 s’il vous en avertit. Après un refus, vous avez 2 mois pour saisir
    le tribunal.
warning:
  en: >-
    You must still pay on time, unless you ask to postpone payment. If you postpone and lose, 10% is added. To
    postpone more than €4,500, you must also offer a guarantee (as of July 2026).
  fr: >-
    Vous devez quand même payer à temps, sauf si vous demandez un sursis de paiement. Dans ce cas, un rejet entraîne
    une majoration de 10 %. Pour un sursis de plus de 4 500 €, une garantie est aussi exigée (en juillet 2026).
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
  - name: letter_date
    label:
      en: Date of the tax notice
      fr: Date de l’avis d’impôt
    value_type: date
    scan_fact: letter_date
  - name: reason
    label:
      en: What is wrong
      fr: Ce qui est inexact
    hint:
      en: Choose a wording only if it is true for you. You can add dates and details in French.
      fr: >-
        Ne choisissez une formulation que si elle est vraie pour vous. Vous pouvez ajouter des dates et des
        précisions.
    value_type: long_text
    suggestions:
      - french: Le montant des revenus retenu ne correspond pas à celui que j’ai réellement perçu.
        english: The amount of income used does not match what I actually received.
      - french: Ma situation de famille n’a pas été correctement prise en compte.
        english: My family situation was not correctly taken into account.
      - french: >-
          Mes revenus de source étrangère ont été imposés sans application de la convention fiscale destinée
          à éviter la double imposition.
        english: >-
          My foreign income was taxed without applying the tax treaty meant to prevent double taxation.
      - french: >-
          Le logement imposé comme résidence secondaire était ma résidence principale au 1er janvier de l’année
          d’imposition.
        english: The home taxed as a second home was my main home on 1 January of the tax year.
  - name: payment_deferral
    label:
      en: Ask to postpone payment
      fr: Demander un sursis de paiement
    hint:
      en: This is called a sursis de paiement. If your claim is then refused, 10% is added.
      fr: Si votre réclamation est ensuite rejetée, une majoration de 10 % est due.
    value_type: long_text
    suggestions:
      - french: >-
          Je conteste la totalité de cette imposition et demande à bénéficier du sursis de paiement jusqu’à
          la décision définitive.
        english: I contest all of this tax and ask to postpone payment until the final decision.
      - french: >-
          Je demande à bénéficier du sursis de paiement pour la seule part contestée de cette imposition,
          jusqu’à la décision définitive.
        english: >-
          I ask to postpone payment of only the contested part of this tax, until the final decision.
    required: false
subject:
  french: "Réclamation : {tax_name}, avis du {letter_date}"
  english: "Claim: {tax_name}, notice of {letter_date}"
paragraphs:
  - french: Madame, Monsieur,
    english: Dear Sir or Madam,
  - french: >-
      Je conteste l’imposition figurant sur l’avis du {letter_date} ({tax_name}), établi sous mon numéro fiscal
      {tax_number}, pour le motif exposé ci-dessous.
    english: >-
      I contest the tax shown on the notice of {letter_date} ({tax_name}), issued under my tax number {tax_number},
      for the reason given below.
  - french: "{reason}"
    english: "{reason}"
  - french: >-
      Je vous demande en conséquence de réexaminer cette imposition, de prononcer le dégrèvement correspondant
      et de me restituer toute somme versée en trop.
    english: >-
      I therefore ask you to review this tax, cancel the amount wrongly charged and refund anything I have
      overpaid.
  - french: "{payment_deferral}"
    english: "{payment_deferral}"
  - french: Vous trouverez ci-joint une copie de l’avis ainsi que mes justificatifs.
    english: Please find enclosed a copy of the notice and my supporting documents.
  - french: Je vous prie d’agréer, Madame, Monsieur, l’expression de mes salutations distinguées.
    english: Yours faithfully,
sources:
  - id: F110
    publisher: Service Public
    title: Réclamations et recours en justice en matière d'impôt
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F110
    updated_on: 2026-07-30
  - id: F1064
    publisher: Service Public
    title: Quel est le délai de réclamation en matière d'impôts ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1064
    updated_on: 2026-07-30
  - id: F33885
    publisher: Service Public
    title: Impôt sur le revenu - Comment corriger votre déclaration ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F33885
    updated_on: 2026-07-31
