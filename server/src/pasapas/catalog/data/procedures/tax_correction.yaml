code: tax_correction
topic: tax
title:
  en: Correct a tax return
  fr: Corriger sa déclaration
summary:
  en: >-
    You can fix a mistake even after your tax notice arrives. Online correction of 2025 income closed on 30
    November 2026, so you now send a claim (réclamation) to your tax office.
  fr: >-
    Vous pouvez corriger une erreur même après réception de l’avis d’impôt. La correction en ligne des revenus
    de 2025 est fermée depuis le 30 novembre 2026 : il faut maintenant envoyer une réclamation à votre service
    des impôts.
keywords:
  en: >-
    correct tax return, amend return, mistake on my return, wrong amount, wrong box, forgot to declare, forgot
    a child, forgot a deduction, tax notice is wrong, overpaid tax, tax refund claim, reclamation, already
    filed
  fr: >-
    corriger ma déclaration, erreur de déclaration, je me suis trompé, oubli, mauvaise case, modifier ma déclaration,
    déclaration rectificative, réclamation, avis d’impôt erroné, trop payé d’impôt, dégrèvement, droit à l’erreur
audience:
  en: Anyone who finds an error or an omission in a return already filed, or on a tax notice.
  fr: >-
    Toute personne qui constate une erreur ou un oubli dans une déclaration déjà déposée, ou sur un avis d’impôt.
exclusions:
  en: >-
    If you did not file at all, send a late return instead. For a tax audit, an accusation of fraud or a court
    case, get legal advice.
  fr: >-
    Si vous n’avez rien déclaré, déposez plutôt une déclaration tardive. En cas de contrôle fiscal, d’accusation
    de fraude ou de procès, demandez un conseil juridique.
office:
  name:
    en: Your tax office (service des impôts des particuliers)
    fr: Votre service des impôts des particuliers
  url: https://www.impots.gouv.fr/portail/contacts
cost:
  en: >-
    Free. If the correction raises your tax, interest of 0.20% a month can be added (as of January 2026).
    Correcting it yourself avoids the 10% surcharge.
  fr: >-
    Gratuit. Si la correction augmente l’impôt, des intérêts de 0,20 % par mois peuvent s’ajouter (taux de
    janvier 2026). Corriger de vous-même évite la majoration de 10 %.
deadline_rule:
  en: >-
    For income tax, claim by 31 December of the second year after the mise en recouvrement date on your notice:
    31 December 2028 for tax assessed in 2026. For local taxes assessed in 2026, the limit is 31 December
    2027.


    One official page gives a limit a year shorter for income tax (31 December 2026 for 2024 income). Claim
    as soon as you can, and ask the tax office about an older year.
  fr: >-
    Pour l’impôt sur le revenu, réclamez au plus tard le 31 décembre de la deuxième année suivant la mise
    en recouvrement indiquée sur l’avis : le 31 décembre 2028 pour un impôt mis en recouvrement en 2026. Pour
    les impôts locaux de 2026, la limite est le 31 décembre 2027.


    Une page officielle donne un délai plus court d’un an pour l’impôt sur le revenu (31 décembre 2026 pour
    les revenus de 2024). Réclamez au plus tôt, et interrogez les impôts pour une année plus ancienne.

steps:
  - code: find_error
    title:
      en: Find the error
      fr: Repérez l’erreur
    detail:
      en: >-
        Compare your return and your tax notice with your payslips and statements. Note each wrong box and
        its correct figure. Also note the mise en recouvrement date on the notice, which sets your deadline.
      fr: >-
        Comparez votre déclaration et votre avis avec vos bulletins et relevés. Notez chaque case erronée
        et le bon montant. Relevez aussi la date de mise en recouvrement sur l’avis : elle fixe votre délai.
    term_keys: [avis_impot, mise_en_recouvrement]

  - code: choose_correction_route
    title:
      en: See which route is open
      fr: Voyez quelle voie est ouverte
    detail:
      en: >-
        An online return can be changed freely until the filing deadline. A correction service then opens
        after the notices go out; in 2026 it ran from 29 July to 30 November. Once it has closed, or after
        the notice for a paper return, you make a claim.
      fr: >-
        Une déclaration en ligne se modifie librement jusqu’à la date limite. Un service de correction ouvre
        ensuite après l’envoi des avis ; en 2026, du 29 juillet au 30 novembre. Après sa fermeture, ou après
        l’avis d’une déclaration papier, il faut faire une réclamation.
    term_keys: [declaration_rectificative, reclamation_contentieuse]

  - code: prepare_claim
    title:
      en: Prepare your claim
      fr: Préparez votre réclamation
    detail:
      en: >-
        Say who you are, which tax and year it concerns, and what should change. Add a copy of the notice
        and proof of the correct figures.
      fr: >-
        Indiquez qui vous êtes, l’impôt et l’année concernés, et ce qui doit changer. Joignez une copie de
        l’avis et les preuves des bons montants.
    field_ids:
      - tax_correction.full_name
      - tax_correction.address
      - tax_correction.tax_number
      - tax_correction.tax_type
      - tax_correction.tax_year
      - tax_correction.reason

  - code: decide_on_payment
    title:
      en: Pay, or ask to defer payment
      fr: Payez ou demandez un sursis
    detail:
      en: >-
        A claim does not pause the bill. If you pay and your claim succeeds, you are refunded. To wait for
        the decision instead, ask for a sursis de paiement in the claim.
      fr: >-
        La réclamation ne suspend pas le paiement. Si vous payez et obtenez gain de cause, vous êtes remboursé.
        Pour attendre la décision, demandez un sursis de paiement dans la réclamation.
    warning:
      en: >-
        If you defer and lose, 10% is added. Above €4,500 in dispute you must also give a guarantee (as of
        July 2026).
      fr: >-
        Avec un sursis, un rejet entraîne une majoration de 10 %. Au-delà de 4 500 € contestés, il faut aussi
        fournir une garantie (seuil de juillet 2026).
    field_ids: [tax_correction.requests_payment_deferral]
    term_keys: [sursis_paiement, majoration_retard]

  - code: send_claim
    title:
      en: Send your claim
      fr: Envoyez votre réclamation
    detail:
      en: >-
        Use the secure messages in your account on impots.gouv.fr. You can also post a letter, signed by hand,
        to the office shown on your notice, or go to the counter. Keep a copy and proof of the date.
      fr: >-
        Utilisez la messagerie sécurisée de votre espace sur impots.gouv.fr. Vous pouvez aussi envoyer une
        lettre signée à la main au service indiqué sur l’avis, ou aller au guichet. Gardez une copie et une
        preuve de la date.
    url: https://cfspart.impots.gouv.fr/LoginMDP
    term_keys: [messagerie_securisee]

fields:
  - id: tax_correction.full_name
    official_label: Nom et prénom
    meaning:
      en: Your name as it appears on the tax notice.
      fr: Votre nom tel qu’il figure sur l’avis d’impôt.
    dossier_key: identity.full_name

  - id: tax_correction.address
    official_label: Adresse
    meaning:
      en: Your current address, where the answer can reach you.
      fr: Votre adresse actuelle, où la réponse peut vous parvenir.
    dossier_key: address.full

  - id: tax_correction.tax_number
    official_label: Numéro fiscal
    meaning:
      en: Your 13-digit tax number. It is on the first page of your tax notice.
      fr: Votre numéro fiscal à 13 chiffres. Il figure en première page de votre avis d’impôt.
    value_type: tax_number
    dossier_key: tax.number
    term_keys: [numero_fiscal]

  - id: tax_correction.tax_type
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

  - id: tax_correction.tax_year
    official_label: Année concernée
    meaning:
      en: The year the notice covers. For income tax, it is the year you received the income.
      fr: >-
        L’année sur laquelle porte l’avis. Pour l’impôt sur le revenu, c’est l’année où vous avez perçu les
        revenus.

  - id: tax_correction.reason
    official_label: Motifs de la réclamation
    meaning:
      en: "What is wrong, in French: the box, the figure you declared, the correct figure and why."
      fr: "Ce qui est inexact : la case, le montant déclaré, le bon montant et la raison."
    tip:
      en: Write one short paragraph for each error.
      fr: Écrivez un court paragraphe par erreur.
    value_type: long_text
    term_keys: [reclamation_contentieuse]

  - id: tax_correction.requests_payment_deferral
    official_label: Sursis de paiement
    meaning:
      en: >-
        Do you want to put off paying the disputed amount until the decision? If so, your claim must say so.
      fr: >-
        Souhaitez-vous différer le paiement de la somme contestée jusqu’à la décision ? Si oui, votre réclamation
        doit le préciser.
    tip:
      en: If the claim is rejected, you pay the tax plus 10%.
      fr: Si la réclamation est rejetée, vous payez l’impôt majoré de 10 %.
    value_type: boolean
    required: false
    term_keys: [sursis_paiement]

documents:
  - code: tax_notice
    note:
      en: The notice you want corrected.
      fr: L’avis que vous voulez faire corriger.
  - code: tax_return_copy
    required: false
  - code: payslips
    note:
      en: If the error concerns your pay.
      fr: Si l’erreur porte sur vos salaires.
    required: false

mistakes:
  - en: Not paying because a claim is under way, without asking for a sursis de paiement.
    fr: Ne pas payer parce qu’une réclamation est en cours, sans demander de sursis de paiement.
  - en: Waiting for the tax office to notice forgotten income.
    fr: Attendre que les impôts découvrent un revenu oublié.
  - en: Adding last year’s forgotten amount to this year’s return.
    fr: Ajouter à la déclaration de cette année un montant oublié l’an dernier.
  - en: >-
      Thinking that writing to the conciliateur fiscal extends the 2 months to go to court. It does not.
    fr: >-
      Croire que saisir le conciliateur fiscal prolonge le délai de 2 mois pour aller au tribunal. Ce n’est
      pas le cas.
after_submission:
  en: >-
    The tax office has 6 months to answer, and up to 3 more if it tells you so. If it agrees to lower the
    tax, you get a dégrèvement notice and a refund of any overpayment. If it refuses, you have 2 months from
    receiving the decision to go to the tribunal administratif.
  fr: >-
    Les impôts ont 6 mois pour répondre, et jusqu’à 3 de plus s’ils vous préviennent. S’ils acceptent de réduire
    l’impôt, vous recevez un avis de dégrèvement et le remboursement du trop-payé. En cas de refus, vous avez
    2 mois après réception de la décision pour saisir le tribunal administratif.
without_response:
  en: >-
    After 6 months with no answer you may go to court: get legal advice first. You can also write to the conciliateur
    fiscal of your département, who aims to reply within 30 days.
  fr: >-
    Après 6 mois sans réponse, vous pouvez saisir le tribunal : demandez d’abord un conseil juridique. Vous
    pouvez aussi écrire au conciliateur fiscal de votre département, qui s’engage à répondre sous 30 jours.
term_keys:
  - reclamation_contentieuse
  - mise_en_recouvrement
  - declaration_rectificative
  - degrevement
  - sursis_paiement
  - conciliateur_fiscal
  - interets_retard
  - tribunal_administratif
letter_template_codes: [tax_claim, follow_up]
related_procedure_codes: [tax_payment_plan, first_tax_return, foreign_income, foreign_accounts]

sources:
  - id: F33885
    publisher: Service Public
    title: Impôt sur le revenu - Comment corriger votre déclaration ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F33885
    updated_on: 2026-07-31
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
  - id: F34176
    publisher: Service Public
    title: Quelles sanctions en cas d'erreur dans sa déclaration de revenus ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34176
    updated_on: 2026-01-01
  - id: F32477
    publisher: Service Public
    title: Recours amiables en matière d'impôt
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F32477
    updated_on: 2026-05-22
  - id: 2041-NOT
    publisher: DGFiP
    title: "Notice 2041-NOT : remplir la déclaration de revenus 2025"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R1281
    updated_on: 2026-02-25
