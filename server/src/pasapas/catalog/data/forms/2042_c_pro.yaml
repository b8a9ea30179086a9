code: 2042_c_pro
title:
  en: Self-employed income (form 2042-C-PRO)
  fr: Professions non salariées (formulaire 2042-C-PRO)
short_title:
  en: Form 2042-C-PRO
  fr: Formulaire 2042-C-PRO
edition: 11222*28
income_year: 2025

fields:
  - id: 2042_c_pro.surname
    official_label: Nom
    meaning:
      en: The surname of déclarant 1, as on your form 2042.
      fr: Le nom du déclarant 1, comme sur votre formulaire 2042.
    page: 1
    section: Professions non salariées
    dossier_key: identity.birth_surname

  - id: 2042_c_pro.first_names
    official_label: Prénom
    meaning:
      en: The first names of déclarant 1, as on your form 2042.
      fr: Les prénoms du déclarant 1, comme sur votre formulaire 2042.
    page: 1
    section: Professions non salariées
    dossier_key: identity.first_names

  - id: 2042_c_pro.address
    official_label: Adresse
    meaning:
      en: Your home address in France, as on your form 2042.
      fr: L’adresse de votre domicile en France, comme sur votre formulaire 2042.
    page: 1
    section: Professions non salariées
    dossier_key: address.full

  - id: 2042_c_pro.operator_surname
    official_label: Nom de l’exploitant
    meaning:
      en: Your surname, if you are self-employed. Déclarant 1 uses the left column.
      fr: Votre nom, si vous êtes indépendant. Le déclarant 1 utilise la colonne de gauche.
    page: 1
    section: Identification des personnes exerçant une activité non salariée
    dossier_key: identity.birth_surname
    required: false

  - id: 2042_c_pro.operator_first_names
    official_label: Prénom
    meaning:
      en: Your first name, if you are self-employed.
      fr: Votre prénom, si vous êtes indépendant.
    page: 1
    section: Identification des personnes exerçant une activité non salariée
    dossier_key: identity.first_names
    required: false

  - id: 2042_c_pro.business_address
    official_label: Adresse d’exploitation
    meaning:
      en: The address where your business is registered. It may be your home.
      fr: L’adresse à laquelle votre entreprise est déclarée. Ce peut être votre domicile.
    page: 1
    section: Identification des personnes exerçant une activité non salariée
    required: false

  - id: 2042_c_pro.siret
    official_label: N° Siret
    meaning:
      en: The SIRET number you received when you registered your business.
      fr: Le numéro SIRET reçu lors de l’immatriculation de votre entreprise.
    page: 1
    section: Identification des personnes exerçant une activité non salariée
    dossier_key: employment.siret
    required: false

  - id: 2042_c_pro.income_category
    official_label: Nature des revenus
    meaning:
      en: >-
        The tax category of your activity. Use the one under which you report your turnover to Urssaf.
      fr: >-
        La catégorie fiscale de votre activité. Reprenez celle sous laquelle vous déclarez votre chiffre d’affaires
        à l’Urssaf.
    page: 1
    section: Identification des personnes exerçant une activité non salariée
    value_type: choice
    options:
      - value: bic
        label:
          en: Trade, craft or commercial services
          fr: Commerce, artisanat ou services commerciaux
        official_label: BIC
      - value: bnc
        label:
          en: Freelance profession
          fr: Profession libérale
        official_label: BNC
      - value: ba
        label:
          en: Farming
          fr: Agriculture
        official_label: BA
    required: false

  - id: 2042_c_pro.spouse_operator_surname
    is_about_spouse: true
    official_label: Nom de l’exploitant
    meaning:
      en: >-
        Your spouse’s surname, only if they are self-employed. Déclarant 2 uses the right column.
      fr: >-
        Le nom de votre conjoint, seulement s’il est indépendant. Le déclarant 2 utilise la colonne de droite.
    page: 1
    section: Identification des personnes exerçant une activité non salariée
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042_c_pro.spouse_operator_first_names
    is_about_spouse: true
    official_label: Prénom
    meaning:
      en: Your spouse’s first name, only if they are self-employed.
      fr: Le prénom de votre conjoint, seulement s’il est indépendant.
    page: 1
    section: Identification des personnes exerçant une activité non salariée
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042_c_pro.spouse_business_address
    is_about_spouse: true
    official_label: Adresse d’exploitation
    meaning:
      en: The address where your spouse’s business is registered.
      fr: L’adresse à laquelle l’entreprise de votre conjoint est déclarée.
    page: 1
    section: Identification des personnes exerçant une activité non salariée
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042_c_pro.spouse_siret
    is_about_spouse: true
    official_label: N° Siret
    meaning:
      en: The SIRET number of your spouse’s business.
      fr: Le numéro SIRET de l’entreprise de votre conjoint.
    page: 1
    section: Identification des personnes exerçant une activité non salariée
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042_c_pro.spouse_income_category
    is_about_spouse: true
    official_label: Nature des revenus
    meaning:
      en: The tax category of your spouse’s activity.
      fr: La catégorie fiscale de l’activité de votre conjoint.
    page: 1
    section: Identification des personnes exerçant une activité non salariée
    value_type: choice
    options:
      - value: bic
        label:
          en: Trade, craft or commercial services
          fr: Commerce, artisanat ou services commerciaux
        official_label: BIC
      - value: bnc
        label:
          en: Freelance profession
          fr: Profession libérale
        official_label: BNC
      - value: ba
        label:
          en: Farming
          fr: Agriculture
        official_label: BA
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042_c_pro.flat_rate_sales_turnover
    official_label: Ventes de marchandises et assimilées
    meaning:
      en: >-
        With the versement libératoire: your turnover for the year from selling goods, in whole euros. Deduct
        no costs and no allowance.
      fr: >-
        Avec le versement libératoire : votre chiffre d’affaires de l’année pour la vente de marchandises,
        sans les centimes. Ne déduisez ni frais ni abattement.
    tip:
      en: If you do not pay income tax with your Urssaf contributions, use box 5KO instead.
      fr: Si vous ne payez pas l’impôt avec vos cotisations Urssaf, utilisez plutôt la case 5KO.
    page: 1
    section: Micro-entrepreneur ayant opté pour le versement libératoire de l’impôt sur le revenu
    box_code: 5TA
    value_type: integer
    required: false
    term_keys: [versement_liberatoire, abattement]

  - id: 2042_c_pro.spouse_flat_rate_sales_turnover
    is_about_spouse: true
    official_label: Ventes de marchandises et assimilées
    meaning:
      en: >-
        With the versement libératoire: your spouse’s turnover for the year from selling goods, with nothing
        deducted.
      fr: >-
        Avec le versement libératoire : le chiffre d’affaires annuel de votre conjoint pour la vente de marchandises,
        sans rien déduire.
    page: 1
    section: Micro-entrepreneur ayant opté pour le versement libératoire de l’impôt sur le revenu
    box_code: 5UA
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]
    term_keys: [versement_liberatoire]

  - id: 2042_c_pro.flat_rate_services_turnover
    official_label: Prestations de services et locations meublées
    meaning:
      en: >-
        With the versement libératoire: your turnover for the year from commercial or craft services, in whole
        euros. Deduct no costs and no allowance.
      fr: >-
        Avec le versement libératoire : votre chiffre d’affaires de l’année pour les services commerciaux
        ou artisanaux, sans les centimes. Ne déduisez ni frais ni abattement.
    tip:
      en: If you do not pay income tax with your Urssaf contributions, use box 5KP instead.
      fr: Si vous ne payez pas l’impôt avec vos cotisations Urssaf, utilisez plutôt la case 5KP.
    page: 1
    section: Micro-entrepreneur ayant opté pour le versement libératoire de l’impôt sur le revenu
    box_code: 5TB
    value_type: integer
    required: false
    term_keys: [versement_liberatoire, abattement]

  - id: 2042_c_pro.spouse_flat_rate_services_turnover
    is_about_spouse: true
    official_label: Prestations de services et locations meublées
    meaning:
      en: >-
        With the versement libératoire: your spouse’s turnover for the year from commercial or craft services,
        with nothing deducted.
      fr: >-
        Avec le versement libératoire : le chiffre d’affaires annuel de votre conjoint pour les services commerciaux
        ou artisanaux, sans rien déduire.
    page: 1
    section: Micro-entrepreneur ayant opté pour le versement libératoire de l’impôt sur le revenu
    box_code: 5UB
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]
    term_keys: [versement_liberatoire]

  - id: 2042_c_pro.flat_rate_professional_receipts
    official_label: "Revenus non commerciaux : recettes brutes"
    meaning:
      en: >-
        With the versement libératoire: your turnover for the year from a freelance profession, in whole euros.
        Deduct no costs and no allowance.
      fr: >-
        Avec le versement libératoire : votre chiffre d’affaires de l’année pour une activité libérale, sans
        les centimes. Ne déduisez ni frais ni abattement.
    tip:
      en: If you do not pay income tax with your Urssaf contributions, use box 5HQ instead.
      fr: Si vous ne payez pas l’impôt avec vos cotisations Urssaf, utilisez plutôt la case 5HQ.
    page: 1
    section: Micro-entrepreneur ayant opté pour le versement libératoire de l’impôt sur le revenu
    box_code: 5TE
    value_type: integer
    required: false
    term_keys: [versement_liberatoire, abattement]

  - id: 2042_c_pro.spouse_flat_rate_professional_receipts
    is_about_spouse: true
    official_label: "Revenus non commerciaux : recettes brutes"
    meaning:
      en: >-
        With the versement libératoire: your spouse’s turnover for the year from a freelance profession, with
        nothing deducted.
      fr: >-
        Avec le versement libératoire : le chiffre d’affaires annuel de votre conjoint pour une activité libérale,
        sans rien déduire.
    page: 1
    section: Micro-entrepreneur ayant opté pour le versement libératoire de l’impôt sur le revenu
    box_code: 5UE
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]
    term_keys: [versement_liberatoire]

  - id: 2042_c_pro.signature_place
    official_label: À
    meaning:
      en: The town where you are when you sign.
      fr: La commune où vous vous trouvez au moment de signer.
    page: 1
    section: Signature du ou des déclarants

  - id: 2042_c_pro.signature_date
    official_label: Le
    meaning:
      en: The date on which you sign.
      fr: La date à laquelle vous signez.
    page: 1
    section: Signature du ou des déclarants
    value_type: date

  - id: 2042_c_pro.signature
    official_label: Signature du ou des déclarants
    meaning:
      en: Sign here by hand, then attach this form to your form 2042.
      fr: Signez ici à la main, puis joignez ce formulaire à votre déclaration 2042.
    page: 1
    section: Signature du ou des déclarants
    is_signature: true

  - id: 2042_c_pro.sales_turnover
    official_label: Ventes de marchandises et assimilées
    meaning:
      en: >-
        Without the versement libératoire: your turnover for the year from selling goods, in whole euros.
        Deduct no costs and no allowance.
      fr: >-
        Sans le versement libératoire : votre chiffre d’affaires de l’année pour la vente de marchandises,
        sans les centimes. Ne déduisez ni frais ni abattement.
    tip:
      en: If you pay income tax with your Urssaf contributions, use box 5TA instead.
      fr: Si vous payez l’impôt avec vos cotisations Urssaf, utilisez plutôt la case 5TA.
    page: 3
    section: Régime micro BIC
    box_code: 5KO
    value_type: integer
    required: false
    term_keys: [versement_liberatoire, abattement]

  - id: 2042_c_pro.spouse_sales_turnover
    is_about_spouse: true
    official_label: Ventes de marchandises et assimilées
    meaning:
      en: >-
        Without the versement libératoire: your spouse’s turnover for the year from selling goods, with nothing
        deducted.
      fr: >-
        Sans le versement libératoire : le chiffre d’affaires annuel de votre conjoint pour la vente de marchandises,
        sans rien déduire.
    page: 3
    section: Régime micro BIC
    box_code: 5LO
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]
    term_keys: [versement_liberatoire]

  - id: 2042_c_pro.services_turnover
    official_label: Prestations de services et locations meublées
    meaning:
      en: >-
        Without the versement libératoire: your turnover for the year from commercial or craft services, in
        whole euros. Deduct no costs and no allowance.
      fr: >-
        Sans le versement libératoire : votre chiffre d’affaires de l’année pour les services commerciaux
        ou artisanaux, sans les centimes. Ne déduisez ni frais ni abattement.
    tip:
      en: If you pay income tax with your Urssaf contributions, use box 5TB instead.
      fr: Si vous payez l’impôt avec vos cotisations Urssaf, utilisez plutôt la case 5TB.
    page: 3
    section: Régime micro BIC
    box_code: 5KP
    value_type: integer
    required: false
    term_keys: [versement_liberatoire, abattement]

  - id: 2042_c_pro.spouse_services_turnover
    is_about_spouse: true
    official_label: Prestations de services et locations meublées
    meaning:
      en: >-
        Without the versement libératoire: your spouse’s turnover for the year from commercial or craft services,
        with nothing deducted.
      fr: >-
        Sans le versement libératoire : le chiffre d’affaires annuel de votre conjoint pour les services commerciaux
        ou artisanaux, sans rien déduire.
    page: 3
    section: Régime micro BIC
    box_code: 5LP
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]
    term_keys: [versement_liberatoire]

  - id: 2042_c_pro.professional_receipts
    official_label: "Revenus imposables : recettes brutes"
    meaning:
      en: >-
        Without the versement libératoire: your turnover for the year from a freelance profession, in whole
        euros. Deduct no costs and no allowance.
      fr: >-
        Sans le versement libératoire : votre chiffre d’affaires de l’année pour une activité libérale, sans
        les centimes. Ne déduisez ni frais ni abattement.
    tip:
      en: If you pay income tax with your Urssaf contributions, use box 5TE instead.
      fr: Si vous payez l’impôt avec vos cotisations Urssaf, utilisez plutôt la case 5TE.
    page: 6
    section: Régime déclaratif spécial ou micro BNC
    box_code: 5HQ
    value_type: integer
    required: false
    term_keys: [versement_liberatoire, abattement]

  - id: 2042_c_pro.spouse_professional_receipts
    is_about_spouse: true
    official_label: "Revenus imposables : recettes brutes"
    meaning:
      en: >-
        Without the versement libératoire: your spouse’s turnover for the year from a freelance profession,
        with nothing deducted.
      fr: >-
        Sans le versement libératoire : le chiffre d’affaires annuel de votre conjoint pour une activité libérale,
        sans rien déduire.
    page: 6
    section: Régime déclaratif spécial ou micro BNC
    box_code: 5IQ
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]
    term_keys: [versement_liberatoire]

  - id: 2042_c_pro.flat_rate_tax_refund
    official_label: "Micro-entrepreneur : versements d’impôt sur le revenu dont le remboursement est demandé"
    meaning:
      en: >-
        Only if you paid the versement libératoire but no longer qualified for it: the income tax you paid
        that way during the year. It is credited to you.
      fr: >-
        Seulement si vous avez payé le versement libératoire sans plus y avoir droit : l’impôt ainsi versé
        pendant l’année. Il devient un crédit d’impôt.
    page: 8
    section: Réductions et crédits d’impôt
    box_code: 8UY
    value_type: integer
    required: false
    term_keys: [versement_liberatoire, credit_impot]

sources:
  - id: cerfa-11222
    publisher: DGFiP
    title: "Formulaire 2042-C-PRO : professions non salariées, revenus 2025"
    url: https://www.impots.gouv.fr/portail/formulaire/2042/declaration-des-revenus
    updated_on: 2026-02-18
  - id: 2041-NOT
    publisher: DGFiP
    title: "Notice 2041-NOT : remplir la déclaration de revenus 2025"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R1281
    updated_on: 2026-02-25
