code: withholding_rate
topic: tax
title:
  en: Change your withholding rate
  fr: Changer son taux de prélèvement
summary:
  en: >-
    Income tax is taken from your pay each month, at a default rate until the tax office knows your situation.
    Ask for a personal rate with form 2043, or change it online if you have already filed.
  fr: >-
    L’impôt est prélevé chaque mois sur votre salaire, à un taux par défaut tant que les impôts ne connaissent
    pas votre situation. Demandez un taux personnalisé avec le formulaire 2043, ou modifiez-le en ligne si
    vous avez déjà déclaré.
keywords:
  en: >-
    withholding rate, withholding tax, tax at source, pay as you earn, PAYE, too much tax taken from salary,
    tax on payslip, default rate, neutral rate, personal rate, form 2043, income dropped, pay rise, monthly
    tax instalments, couple rate
  fr: >-
    prélèvement à la source, taux de prélèvement, taux neutre, taux par défaut, taux personnalisé, taux individualisé,
    trop d’impôt sur ma fiche de paie, formulaire 2043, baisse de revenus, augmentation de salaire, moduler
    mon taux, acomptes
audience:
  en: >-
    Employees and pensioners on the default rate, and anyone whose income or family has changed since their
    last return.
  fr: >-
    Les salariés et retraités au taux par défaut, et toute personne dont les revenus ou la famille ont changé
    depuis sa dernière déclaration.
exclusions:
  en: >-
    Non-residents have a different withholding system. A new rate does not refund a past year, and does not
    change the total tax you owe.
  fr: >-
    Les non-résidents relèvent d’une autre retenue à la source. Un nouveau taux ne rembourse pas une année
    passée et ne change pas le total de l’impôt dû.
office:
  name:
    en: Your tax office (service des impôts des particuliers)
    fr: Votre service des impôts des particuliers
  url: https://www.impots.gouv.fr/portail/contacts
cost:
  en: Free.
  fr: Gratuit.
deadline_rule:
  en: >-
    You can ask at any time. Report a marriage, Pacs, birth, adoption, divorce, end of a Pacs or a spouse’s
    death within 60 days.
  fr: >-
    Vous pouvez faire la demande à tout moment. Signalez un mariage, un Pacs, une naissance, une adoption, un
    divorce, une rupture de Pacs ou le décès du conjoint dans les 60 jours.

steps:
  - code: find_current_rate
    title:
      en: Find your rate on your payslip
      fr: Trouvez votre taux sur la fiche de paie
    detail:
      en: >-
        Look for the line “prélèvement à la source”. Before your first return you get the default rate, which
        depends only on your monthly pay. It ignores your spouse and children, so it may be too high.
      fr: >-
        Cherchez la ligne « prélèvement à la source ». Avant votre première déclaration, vous avez le taux
        par défaut, qui dépend seulement de votre salaire mensuel. Il ignore votre conjoint et vos enfants,
        et peut donc être trop élevé.
    term_keys: [prelevement_source, taux_neutre]

  - code: choose_change
    title:
      en: Choose the change you need
      fr: Choisissez le changement utile
    detail:
      en: >-
        You can raise your rate freely, and lower it if the tax withheld would fall by more than 5%. Married
        and Pacs couples get one rate each, but can choose a shared rate. You can also keep your rate from
        your employer: the default rate then applies, and you pay any shortfall monthly.
      fr: >-
        Vous pouvez augmenter votre taux librement, et le baisser si le prélèvement diminue de plus de 5 %.
        Les couples mariés ou pacsés ont chacun leur taux, mais peuvent choisir un taux commun. Vous pouvez
        aussi ne pas transmettre votre taux à l’employeur : le taux par défaut s’applique, et vous versez
        chaque mois l’éventuelle différence.
    field_ids: [withholding_rate.request_type]
    term_keys: [taux_personnalise, taux_individualise]

  - code: estimate_income
    title:
      en: Estimate this year’s income
      fr: Estimez vos revenus de l’année
    detail:
      en: >-
        Work out your household’s taxable income for the whole calendar year. If you only know your gross
        pay, the official calculator converts it.
      fr: >-
        Calculez le revenu imposable de votre foyer pour toute l’année civile. Si vous ne connaissez que votre
        salaire brut, le simulateur officiel le convertit.
    warning:
      en: If your estimate is too low, you will have the missing tax to pay next year.
      fr: >-
        Si votre estimation est trop basse, vous aurez un complément d’impôt à payer l’an prochain.
    url: https://www.impots.gouv.fr/simulateur-du-revenu-net-fiscal
    field_ids:
      - withholding_rate.estimated_income
      - withholding_rate.spouse_estimated_income
      - withholding_rate.estimated_deductions
      - withholding_rate.child_count
    term_keys: [net_imposable, foyer_fiscal]

  - code: send_request
    title:
      en: Send your request
      fr: Envoyez votre demande
    detail:
      en: >-
        If you have never filed in France, fill in form 2043 and send it to your tax office, with the documents
        it asks for. If you have filed, sign in on impots.gouv.fr and open “Gérer mon prélèvement à la source”.
      fr: >-
        Si vous n’avez jamais déclaré en France, remplissez le formulaire 2043 et envoyez-le à votre service
        des impôts, avec les pièces qu’il demande. Sinon, connectez-vous sur impots.gouv.fr et ouvrez « Gérer
        mon prélèvement à la source ».
    url: https://www.impots.gouv.fr/formulaire/2043-sd/demande-de-taux-personnalise-etou-dacomptes-de-prelevement-la-source
    field_ids: [withholding_rate.tax_number]
    term_keys: [espace_finances_publiques, service_impots_particuliers]

  - code: check_new_rate
    title:
      en: Check your next payslips
      fr: Vérifiez vos prochaines fiches de paie
    detail:
      en: >-
        The tax office sends the rate to your employer for you. A change made online applies by the third
        month after your request. A rate you raised or lowered ends on 31 December, so ask again at the end
        of the year if you still need it.
      fr: >-
        Les impôts transmettent eux-mêmes le taux à votre employeur. Un changement fait en ligne s’applique
        au plus tard le troisième mois après la demande. Un taux modifié à la hausse ou à la baisse prend
        fin le 31 décembre : refaites la demande en fin d’année si besoin.

fields:
  - id: withholding_rate.request_type
    official_label: Taux de prélèvement à la source
    meaning:
      en: What you want to ask the tax office for.
      fr: Ce que vous souhaitez demander aux impôts.
    value_type: choice
    options:
      - value: first_rate
        label:
          en: A first personal rate
          fr: Un premier taux personnalisé
      - value: decrease
        label:
          en: A lower rate
          fr: Un taux plus bas
      - value: increase
        label:
          en: A higher rate
          fr: Un taux plus élevé
      - value: household_rate
        label:
          en: One rate for our couple
          fr: Un taux commun pour notre couple
      - value: default_rate
        label:
          en: Not to share my rate with my employer
          fr: Ne pas transmettre mon taux à l’employeur
    term_keys: [taux_personnalise, taux_neutre]

  - id: withholding_rate.tax_number
    official_label: Numéro fiscal
    meaning:
      en: Your 13-digit tax number. It is on the first page of your tax notice.
      fr: Votre numéro fiscal à 13 chiffres. Il figure en première page de votre avis d’impôt.
    tip:
      en: Leave it empty if you have none yet.
      fr: Laissez vide si vous n’en avez pas encore.
    value_type: tax_number
    dossier_key: tax.number
    required: false
    term_keys: [numero_fiscal]

  - id: withholding_rate.child_count
    official_label: Personnes à charge
    meaning:
      en: The number of children you support. It changes your rate.
      fr: Le nombre d’enfants à votre charge. Il modifie votre taux.
    value_type: integer
    dossier_key: family.child_count
    required: false
    term_keys: [part_fiscale]

  - id: withholding_rate.estimated_income
    official_label: Revenu net imposable estimé
    meaning:
      en: >-
        The taxable income you expect for the whole current year, in whole euros. Add the months still to
        come to the “net imposable” total on your latest payslip.
      fr: >-
        Le revenu imposable que vous prévoyez pour toute l’année en cours, sans les centimes. Ajoutez les
        mois à venir au cumul « net imposable » de votre dernier bulletin.
    tip:
      en: Include bonuses and unemployment benefit.
      fr: Comptez les primes et les allocations de chômage.
    value_type: integer
    term_keys: [net_imposable]

  - id: withholding_rate.spouse_estimated_income
    is_about_spouse: true
    official_label: Revenu net imposable estimé du conjoint
    meaning:
      en: The taxable income your spouse or Pacs partner expects for the whole current year.
      fr: >-
        Le revenu imposable que votre conjoint ou partenaire de Pacs prévoit pour toute l’année en cours.
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: withholding_rate.estimated_deductions
    official_label: Charges estimées
    meaning:
      en: >-
        The deductible costs you expect this year, such as maintenance that you pay. Rent and everyday bills
        do not count.
      fr: >-
        Les charges déductibles prévues cette année, comme une pension alimentaire versée. Le loyer et les
        dépenses courantes ne comptent pas.
    value_type: integer
    required: false

documents:
  - code: payslips
    note:
      en: Your latest one, to read your rate and estimate your income.
      fr: La plus récente, pour lire votre taux et estimer vos revenus.
  - code: employment_contract
    note:
      en: Useful for the estimate if you have only just started.
      fr: Utile pour l’estimation si vous venez de commencer.
    required: false
  - code: identity_document
    note:
      en: Have a copy ready if the tax office does not know you yet.
      fr: Préparez une copie si les impôts ne vous connaissent pas encore.
    required: false

mistakes:
  - en: Asking your employer to change the rate. Only the tax office can.
    fr: Demander à l’employeur de changer le taux. Seuls les impôts le peuvent.
  - en: Entering monthly or gross pay instead of the yearly taxable amount.
    fr: Indiquer un salaire mensuel ou brut au lieu du montant imposable annuel.
  - en: Thinking that withholding replaces the yearly tax return.
    fr: Croire que le prélèvement remplace la déclaration annuelle.
after_submission:
  en: >-
    Your rate is recalculated each September from your spring return. If too much was withheld, you are refunded
    after that return. If too little, the balance is debited from September.
  fr: >-
    Votre taux est recalculé chaque mois de septembre d’après la déclaration du printemps. Un trop-prélevé
    est remboursé après cette déclaration. Un complément est prélevé à partir de septembre.
without_response:
  en: >-
    If the old rate is still on your payslip after three months, check the rate shown in your account on
    impots.gouv.fr, then contact your tax office or call 0809 401 401.
  fr: >-
    Si l’ancien taux figure encore sur votre fiche de paie après trois mois, vérifiez le taux affiché dans
    votre espace sur impots.gouv.fr, puis contactez votre service des impôts ou appelez le 0809 401 401.
term_keys:
  - prelevement_source
  - taux_neutre
  - taux_personnalise
  - taux_individualise
  - acompte_contemporain
  - solde_impot
letter_template_codes: [cover_letter, follow_up]
related_procedure_codes: [first_tax_return, tax_number, tax_payment_plan]

plan_rules:
  - when:
      identity.status: [employee]
    stage: first_months
    reason:
      en: >-
        Until your first return, your pay is taxed at a default rate that ignores your situation. You can
        ask for a personal rate.
      fr: >-
        Jusqu’à votre première déclaration, votre salaire est prélevé à un taux par défaut qui ignore votre
        situation. Vous pouvez demander un taux personnalisé.

sources:
  - id: F35894
    publisher: Service Public
    title: Impôt sur le revenu - Comment changer votre taux de prélèvement à la source ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F35894
    updated_on: 2026-01-01
  - id: F34009
    publisher: Service Public
    title: Impôt sur le revenu - Prélèvement à la source
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34009
    updated_on: 2026-04-15
  - id: F31443
    publisher: Service Public
    title: Impôt sur le revenu - Retour d'expatriation
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F31443
    updated_on: 2026-04-15
  - id: 2041-NOT
    publisher: DGFiP
    title: "Notice 2041-NOT : remplir la déclaration de revenus 2025"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R1281
    updated_on: 2026-02-25
