code: "2047"
title:
  en: Income from abroad (form 2047)
  fr: Revenus de source étrangère (formulaire 2047)
short_title:
  en: Form 2047
  fr: Formulaire 2047
edition: 11226*28
income_year: 2025

fields:
  - id: 2047.surname
    official_label: Nom
    meaning:
      en: The surname of déclarant 1, as on your form 2042.
      fr: Le nom du déclarant 1, comme sur votre formulaire 2042.
    page: 1
    section: Revenus de source étrangère
    dossier_key: identity.birth_surname

  - id: 2047.first_names
    official_label: Prénom
    meaning:
      en: The first names of déclarant 1, as on your form 2042.
      fr: Les prénoms du déclarant 1, comme sur votre formulaire 2042.
    page: 1
    section: Revenus de source étrangère
    dossier_key: identity.first_names

  - id: 2047.address
    official_label: Adresse
    meaning:
      en: Your home address in France, as on your form 2042.
      fr: L’adresse de votre domicile en France, comme sur votre formulaire 2042.
    page: 1
    section: Revenus de source étrangère
    dossier_key: address.full

  - id: 2047.salary_country
    official_label: "Traitements, salaires, déclarant 1 : pays d’origine ou d’encaissement"
    meaning:
      en: If you had pay from abroad, the country it came from, in French.
      fr: Si vous avez reçu un salaire de l’étranger, le pays d’où il provient.
    tip:
      en: >-
        Leave this line empty if the treaty exempts the pay in France. It then goes in box 1AC of form 2042-C.
      fr: >-
        Laissez la ligne vide si la convention exonère ce salaire en France. Il va alors en case 1AC du formulaire
        2042-C.
    page: 1
    section: 1. Traitements, salaires, pensions et rentes imposables en France
    required: false
    term_keys: [convention_fiscale]

  - id: 2047.salary_sector
    official_label: "Traitements, salaires, déclarant 1 : nature du revenu"
    meaning:
      en: >-
        Tick “Public” if a state, local authority or public body employed you. Otherwise tick “Privé”.
      fr: >-
        Cochez « Public » si votre employeur était un État, une collectivité ou un organisme public. Sinon,
        cochez « Privé ».
    page: 1
    section: 1. Traitements, salaires, pensions et rentes imposables en France
    value_type: choice
    options:
      - value: public
        label:
          en: Public sector
          fr: Secteur public
        official_label: Public
      - value: private
        label:
          en: Private sector
          fr: Secteur privé
        official_label: Privé
    required: false

  - id: 2047.salary
    official_label: "Traitements, salaires, déclarant 1 : revenu en €"
    meaning:
      en: >-
        Your pay from abroad, in whole euros. Do not deduct the foreign income tax or the 10% for work expenses.
      fr: >-
        Vos salaires de l’étranger, en euros, sans les centimes. Ne déduisez ni l’impôt étranger ni les 10
        % de frais professionnels.
    tip:
      en: Convert each payment at the Paris exchange rate of the day you received it.
      fr: Convertissez chaque versement au cours du change à Paris du jour où vous l’avez reçu.
    page: 1
    section: 1. Traitements, salaires, pensions et rentes imposables en France
    value_type: integer
    required: false

  - id: 2047.spouse_salary_country
    is_about_spouse: true
    official_label: "Traitements, salaires, déclarant 2 : pays d’origine ou d’encaissement"
    meaning:
      en: If your spouse had pay from abroad, the country it came from.
      fr: Si votre conjoint a reçu un salaire de l’étranger, le pays d’où il provient.
    page: 1
    section: 1. Traitements, salaires, pensions et rentes imposables en France
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2047.spouse_salary_sector
    is_about_spouse: true
    official_label: "Traitements, salaires, déclarant 2 : nature du revenu"
    meaning:
      en: Whether your spouse’s employer was a public body or a private one.
      fr: Indiquez si l’employeur de votre conjoint était public ou privé.
    page: 1
    section: 1. Traitements, salaires, pensions et rentes imposables en France
    value_type: choice
    options:
      - value: public
        label:
          en: Public sector
          fr: Secteur public
        official_label: Public
      - value: private
        label:
          en: Private sector
          fr: Secteur privé
        official_label: Privé
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2047.spouse_salary
    is_about_spouse: true
    official_label: "Traitements, salaires, déclarant 2 : revenu en €"
    meaning:
      en: Your spouse’s pay from abroad, in whole euros, before foreign income tax.
      fr: Les salaires étrangers de votre conjoint, en euros, avant l’impôt étranger.
    page: 1
    section: 1. Traitements, salaires, pensions et rentes imposables en France
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2047.pension_country
    official_label: "Pensions, retraites, déclarant 1 : pays d’origine ou d’encaissement"
    meaning:
      en: If you had a pension from abroad, the country that pays it.
      fr: Si vous avez reçu une pension de l’étranger, le pays qui la verse.
    tip:
      en: >-
        Leave this line empty if the treaty exempts the pension in France. It then goes in box 1AH of form
        2042-C.
      fr: >-
        Laissez la ligne vide si la convention exonère cette pension en France. Elle va alors en case 1AH
        du formulaire 2042-C.
    page: 1
    section: 1. Traitements, salaires, pensions et rentes imposables en France
    required: false
    term_keys: [convention_fiscale]

  - id: 2047.pension_sector
    official_label: "Pensions, retraites, déclarant 1 : nature du revenu"
    meaning:
      en: >-
        Tick “Public” only if the pension is for a past job with a state, local authority or public body.
        Otherwise tick “Privé”.
      fr: >-
        Cochez « Public » seulement si la pension vient d’un ancien emploi pour un État, une collectivité
        ou un organisme public. Sinon, cochez « Privé ».
    page: 1
    section: 1. Traitements, salaires, pensions et rentes imposables en France
    value_type: choice
    options:
      - value: public
        label:
          en: Public sector
          fr: Secteur public
        official_label: Public
      - value: private
        label:
          en: Private sector
          fr: Secteur privé
        official_label: Privé
    required: false

  - id: 2047.pension
    official_label: "Pensions, retraites, déclarant 1 : revenu en €"
    meaning:
      en: Your pensions from abroad, in whole euros, before foreign income tax.
      fr: Vos pensions étrangères, en euros, avant l’impôt étranger.
    page: 1
    section: 1. Traitements, salaires, pensions et rentes imposables en France
    value_type: integer
    required: false

  - id: 2047.spouse_pension_country
    is_about_spouse: true
    official_label: "Pensions, retraites, déclarant 2 : pays d’origine ou d’encaissement"
    meaning:
      en: If your spouse had a pension from abroad, the country that pays it.
      fr: Si votre conjoint a reçu une pension de l’étranger, le pays qui la verse.
    page: 1
    section: 1. Traitements, salaires, pensions et rentes imposables en France
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2047.spouse_pension_sector
    is_about_spouse: true
    official_label: "Pensions, retraites, déclarant 2 : nature du revenu"
    meaning:
      en: Whether your spouse’s pension is for a past public job or a private one.
      fr: Indiquez si la pension de votre conjoint vient d’un emploi public ou privé.
    page: 1
    section: 1. Traitements, salaires, pensions et rentes imposables en France
    value_type: choice
    options:
      - value: public
        label:
          en: Public sector
          fr: Secteur public
        official_label: Public
      - value: private
        label:
          en: Private sector
          fr: Secteur privé
        official_label: Privé
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2047.spouse_pension
    is_about_spouse: true
    official_label: "Pensions, retraites, déclarant 2 : revenu en €"
    meaning:
      en: Your spouse’s pensions from abroad, in whole euros, before foreign income tax.
      fr: Les pensions étrangères de votre conjoint, en euros, avant l’impôt étranger.
    page: 1
    section: 1. Traitements, salaires, pensions et rentes imposables en France
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2047.signature_place
    official_label: À
    meaning:
      en: The town where you are when you sign.
      fr: La commune où vous vous trouvez au moment de signer.
    page: 1
    section: Signature

  - id: 2047.signature_date
    official_label: Le
    meaning:
      en: The date on which you sign.
      fr: La date à laquelle vous signez.
    page: 1
    section: Signature
    value_type: date

  - id: 2047.signature
    official_label: Signature
    meaning:
      en: Sign here by hand, then attach this form to your form 2042.
      fr: Signez ici à la main, puis joignez ce formulaire à votre déclaration 2042.
    page: 1
    section: Signature
    is_signature: true

  - id: 2047.dividend_country
    official_label: Pays d’encaissement ou d’origine des revenus
    meaning:
      en: >-
        The country your dividends came from, if the treaty gives a credit for the tax paid there. Use one
        column per country.
      fr: >-
        Le pays d’où viennent vos dividendes, si la convention accorde un crédit pour l’impôt qui y a été
        payé. Utilisez une colonne par pays.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "202"
    required: false
    term_keys: [revenus_capitaux_mobiliers]

  - id: 2047.dividend_net_amount
    official_label: Montant net encaissé
    meaning:
      en: The dividends you received from that country, in euros, after the foreign tax was taken.
      fr: Les dividendes reçus de ce pays, en euros, après déduction de l’impôt étranger.
    tip:
      en: For US citizens, some US dividends go on line 210 instead. See “États-Unis” in notice 2047-NOT.
      fr: >-
        Pour les citoyens américains, certains dividendes des États-Unis vont plutôt en ligne 210. Voyez «
        États-Unis » dans la notice 2047-NOT.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "203"
    value_type: integer
    required: false

  - id: 2047.dividend_credit_rate
    official_label: Taux applicable
    meaning:
      en: >-
        The rate for dividends from that country. Find it in the list that starts on page 5 of notice 2047-NOT.
      fr: >-
        Le taux prévu pour les dividendes de ce pays. Il figure dans la liste qui commence en page 5 de la
        notice 2047-NOT.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "204"
    required: false

  - id: 2047.dividend_credit_limit
    official_label: Résultat
    meaning:
      en: Multiply line 203 by the rate on line 204.
      fr: Multipliez la ligne 203 par le taux de la ligne 204.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "205"
    value_type: integer
    required: false

  - id: 2047.dividend_foreign_tax
    official_label: Impôt supporté à l’étranger
    meaning:
      en: The tax the other country took on the dividends, in euros.
      fr: L’impôt prélevé par l’autre pays sur ces dividendes, en euros.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "206"
    value_type: integer
    required: false

  - id: 2047.dividend_tax_credit
    official_label: Crédit d’impôt retenu
    meaning:
      en: The smaller of lines 205 and 206. Copy the total to section 7 on page 4.
      fr: Le plus petit montant des lignes 205 et 206. Reportez le total au cadre 7, en page 4.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "207"
    value_type: integer
    required: false
    term_keys: [credit_impot]

  - id: 2047.dividend_amount_including_credit
    official_label: Revenus crédit d’impôt inclus
    meaning:
      en: Add the totals of lines 203 and 207.
      fr: Additionnez les totaux des lignes 203 et 207.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "208"
    value_type: integer
    required: false

  - id: 2047.dividend_amount_with_french_credit
    official_label: Revenus ouvrant droit à un crédit d’impôt égal à l’impôt français
    meaning:
      en: >-
        Only if the treaty gives a credit equal to the French tax: your dividends before foreign tax.
      fr: >-
        Seulement si la convention prévoit un crédit égal à l’impôt français : vos dividendes avant l’impôt
        étranger.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "210"
    value_type: integer
    required: false

  - id: 2047.dividend_amount_without_credit
    official_label: Revenus n’ouvrant pas droit à crédit d’impôt
    meaning:
      en: >-
        Your foreign dividends with no tax credit: there is no treaty, or it lets only France tax them. Enter
        them after any tax withheld abroad.
      fr: >-
        Vos dividendes étrangers sans crédit d’impôt : il n’y a pas de convention, ou elle réserve leur
        imposition à la France. Indiquez-les après l’éventuel impôt retenu à l’étranger.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "220"
    value_type: integer
    required: false

  - id: 2047.dividend_total
    official_label: Total des dividendes et jetons imposables
    meaning:
      en: "All your taxable foreign dividends: add lines 208, 210 and 220."
      fr: "Tous vos dividendes étrangers imposables : additionnez les lignes 208, 210 et 220."
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "221"
    value_type: integer
    required: false

  - id: 2047.dividend_eligible_amount
    official_label: Dont dividendes éligibles à l’abattement de 40 %
    meaning:
      en: >-
        The part of line 221 paid by companies in the EU, or in a country whose treaty with France has an
        anti-fraud assistance clause. Copy it to box 2DC of form 2042.
      fr: >-
        La part de la ligne 221 versée par des sociétés de l’UE, ou d’un pays dont la convention prévoit une
        assistance contre la fraude. Reportez-la en case 2DC du formulaire 2042.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "222"
    value_type: integer
    required: false
    term_keys: [abattement]

  - id: 2047.interest_country
    official_label: Pays d’encaissement ou d’origine des revenus
    meaning:
      en: >-
        The country your interest came from, if the treaty gives a credit for the tax paid there. Use one
        column per country.
      fr: >-
        Le pays d’où viennent vos intérêts, si la convention accorde un crédit pour l’impôt qui y a été payé.
        Utilisez une colonne par pays.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "232"
    required: false
    term_keys: [revenus_capitaux_mobiliers]

  - id: 2047.interest_net_amount
    official_label: Montant net encaissé
    meaning:
      en: The interest you received from that country, in euros, after the foreign tax was taken.
      fr: Les intérêts reçus de ce pays, en euros, après déduction de l’impôt étranger.
    tip:
      en: For US citizens, some US interest goes on line 240 instead. See “États-Unis” in notice 2047-NOT.
      fr: >-
        Pour les citoyens américains, certains intérêts des États-Unis vont plutôt en ligne 240. Voyez «
        États-Unis » dans la notice 2047-NOT.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "233"
    value_type: integer
    required: false

  - id: 2047.interest_credit_rate
    official_label: Taux applicable
    meaning:
      en: >-
        The rate for interest from that country. Find it in the list that starts on page 5 of notice 2047-NOT.
      fr: >-
        Le taux prévu pour les intérêts de ce pays. Il figure dans la liste qui commence en page 5 de la notice
        2047-NOT.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "234"
    required: false

  - id: 2047.interest_credit_limit
    official_label: Résultat
    meaning:
      en: Multiply line 233 by the rate on line 234.
      fr: Multipliez la ligne 233 par le taux de la ligne 234.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "235"
    value_type: integer
    required: false

  - id: 2047.interest_foreign_tax
    official_label: Impôt supporté à l’étranger
    meaning:
      en: The tax the other country took on the interest, in euros.
      fr: L’impôt prélevé par l’autre pays sur ces intérêts, en euros.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "236"
    value_type: integer
    required: false

  - id: 2047.interest_tax_credit
    official_label: Crédit d’impôt retenu
    meaning:
      en: The smaller of lines 235 and 236. Copy the total to section 7 on page 4.
      fr: Le plus petit montant des lignes 235 et 236. Reportez le total au cadre 7, en page 4.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "237"
    value_type: integer
    required: false
    term_keys: [credit_impot]

  - id: 2047.interest_amount_including_credit
    official_label: Intérêts crédit d’impôt inclus
    meaning:
      en: Add the totals of lines 233 and 237.
      fr: Additionnez les totaux des lignes 233 et 237.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "238"
    value_type: integer
    required: false

  - id: 2047.interest_amount_with_french_credit
    official_label: Intérêts ouvrant droit à un crédit d’impôt égal à l’impôt français
    meaning:
      en: >-
        Only if the treaty gives a credit equal to the French tax: your interest before foreign tax.
      fr: >-
        Seulement si la convention prévoit un crédit égal à l’impôt français : vos intérêts avant l’impôt
        étranger.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "240"
    value_type: integer
    required: false

  - id: 2047.interest_amount_without_credit
    official_label: Intérêts n’ouvrant pas droit à crédit d’impôt
    meaning:
      en: >-
        Your foreign interest with no tax credit: there is no treaty, or it lets only France tax it. Enter it
        after any tax withheld abroad.
      fr: >-
        Vos intérêts étrangers sans crédit d’impôt : il n’y a pas de convention, ou elle réserve leur
        imposition à la France. Indiquez-les après l’éventuel impôt retenu à l’étranger.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "250"
    value_type: integer
    required: false

  - id: 2047.interest_total
    official_label: Total des intérêts imposables
    meaning:
      en: "All your taxable foreign interest: add lines 238, 240 and 250."
      fr: "Tous vos intérêts étrangers imposables : additionnez les lignes 238, 240 et 250."
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "251"
    value_type: integer
    required: false

  - id: 2047.interest_fixed_income_amount
    official_label: Dont intérêts et autres produits de placement à revenu fixe
    meaning:
      en: >-
        The part of line 251 that is ordinary interest, such as from a savings account. Copy it to box 2TR
        of form 2042.
      fr: >-
        La part de la ligne 251 qui correspond à des intérêts ordinaires, comme ceux d’un compte d’épargne.
        Reportez-la en case 2TR du formulaire 2042.
    page: 2
    section: 2. Revenus des valeurs et capitaux mobiliers imposables en France
    box_code: "252"
    value_type: integer
    required: false

  - id: 2047.rental_property_address
    official_label: Adresse des immeubles concernés
    meaning:
      en: If you let an unfurnished property abroad, its address.
      fr: Si vous louez un bien non meublé à l’étranger, son adresse.
    tip:
      en: If the treaty exempts the rent in France, use box 4EA or 4EB of form 2042-C instead.
      fr: >-
        Si la convention exonère ces loyers en France, utilisez plutôt la case 4EA ou 4EB du formulaire 2042-C.
    page: 3
    section: 4. Revenus fonciers imposables en France
    required: false
    term_keys: [revenus_fonciers]

  - id: 2047.rental_country
    official_label: Pays d’origine ou d’encaissement
    meaning:
      en: The country where the property you let is located.
      fr: Le pays où se trouve le bien loué.
    page: 3
    section: 4. Revenus fonciers imposables en France
    required: false

  - id: 2047.rental_income
    official_label: Montants en €
    meaning:
      en: >-
        The rental income before foreign tax: the gross rent under the micro-foncier scheme, otherwise the
        result from form 2044.
      fr: >-
        Le revenu locatif avant l’impôt étranger : les loyers bruts en micro-foncier, sinon le résultat du
        formulaire 2044.
    page: 3
    section: 4. Revenus fonciers imposables en France
    value_type: integer
    required: false
    term_keys: [revenus_fonciers]

  - id: 2047.business_profit_country
    official_label: "Bénéfices industriels et commerciaux, déclarant 1 : pays d’origine ou d’encaissement"
    meaning:
      en: If you run a trading or craft business located abroad, its country.
      fr: >-
        Si vous exploitez une entreprise commerciale ou artisanale située à l’étranger, son pays.
    page: 3
    section: 5. Revenus des professions non salariées imposables en France
    required: false

  - id: 2047.business_profit
    official_label: "Bénéfices industriels et commerciaux, déclarant 1 : montants en €"
    meaning:
      en: The profit of that business, before foreign tax. It also goes on form 2042-C-PRO.
      fr: >-
        Le bénéfice de cette entreprise, avant l’impôt étranger. Il va aussi sur le formulaire 2042-C-PRO.
    page: 3
    section: 5. Revenus des professions non salariées imposables en France
    value_type: integer
    required: false

  - id: 2047.professional_profit_country
    official_label: "Bénéfices non commerciaux, déclarant 1 : pays d’origine ou d’encaissement"
    meaning:
      en: If you have a freelance practice located abroad, its country.
      fr: Si vous exercez une activité libérale située à l’étranger, son pays.
    page: 3
    section: 5. Revenus des professions non salariées imposables en France
    required: false

  - id: 2047.professional_profit
    official_label: "Bénéfices non commerciaux, déclarant 1 : montants en €"
    meaning:
      en: The profit of that practice, before foreign tax. It also goes on form 2042-C-PRO.
      fr: >-
        Le bénéfice de cette activité, avant l’impôt étranger. Il va aussi sur le formulaire 2042-C-PRO.
    page: 3
    section: 5. Revenus des professions non salariées imposables en France
    value_type: integer
    required: false

  - id: 2047.french_credit_filer
    official_label: Déclarant
    meaning:
      en: >-
        Only if the treaty gives a credit equal to the French tax: who received the income, déclarant 1 or
        déclarant 2.
      fr: >-
        Seulement si la convention prévoit un crédit égal à l’impôt français : qui a reçu le revenu, déclarant
        1 ou déclarant 2.
    page: 4
    section: 6. Revenus imposables ouvrant droit à un crédit d’impôt égal à l’impôt français
    required: false
    term_keys: [declarant]

  - id: 2047.french_credit_country
    official_label: Pays d’origine ou d’encaissement
    meaning:
      en: The country whose treaty gives this credit.
      fr: Le pays dont la convention accorde ce crédit.
    page: 4
    section: 6. Revenus imposables ouvrant droit à un crédit d’impôt égal à l’impôt français
    required: false

  - id: 2047.french_credit_income_type
    official_label: Nature du revenu
    meaning:
      en: "The kind of income, in French: salaires, pensions or revenus fonciers, for example."
      fr: "Le type de revenu : salaires, pensions ou revenus fonciers, par exemple."
    page: 4
    section: 6. Revenus imposables ouvrant droit à un crédit d’impôt égal à l’impôt français
    required: false

  - id: 2047.french_credit_income
    official_label: Revenu avant déduction de l’impôt étranger
    meaning:
      en: >-
        That income after its deductible costs, but before foreign tax. For pay and pensions, do not deduct
        the 10% or real expenses.
      fr: >-
        Ce revenu après ses charges déductibles, mais avant l’impôt étranger. Pour les salaires et pensions,
        ne déduisez ni les 10 % ni les frais réels.
    page: 4
    section: 6. Revenus imposables ouvrant droit à un crédit d’impôt égal à l’impôt français
    value_type: integer
    required: false

  - id: 2047.french_credit_total
    official_label: Montant total
    meaning:
      en: The total of section 6. Copy it to box 8TK of form 2042.
      fr: Le total du cadre 6. Reportez-le en case 8TK du formulaire 2042.
    page: 4
    section: 6. Revenus imposables ouvrant droit à un crédit d’impôt égal à l’impôt français
    box_code: 8TK
    value_type: integer
    required: false
    term_keys: [credit_impot]

  - id: 2047.foreign_credit_total
    official_label: Montant total reporté sur la 2042C
    meaning:
      en: >-
        The total credit for foreign tax on dividends, interest and gains, including lines 207 and 237. Copy
        it to box 8VL of form 2042-C.
      fr: >-
        Le total des crédits pour l’impôt étranger sur les dividendes, intérêts et plus-values, dont les lignes
        207 et 237. Reportez-le en case 8VL du formulaire 2042-C.
    page: 4
    section: 7. Revenus imposables ouvrant droit à un crédit d’impôt égal à l’impôt étranger
    box_code: 8VL
    value_type: integer
    required: false
    term_keys: [credit_impot]

  - id: 2047.foreign_credit_income
    official_label: >-
      Montant des plus-values et revenus de capitaux mobiliers nets ouvrant droit à crédit d’impôt étranger
    meaning:
      en: >-
        The net investment income and gains that give the credit in box 8VL. Copy the amount to box 8PL of
        form 2042-C.
      fr: >-
        Les revenus de placements et plus-values nets qui donnent le crédit de la case 8VL. Reportez ce montant
        en case 8PL du formulaire 2042-C.
    page: 4
    section: 7. Revenus imposables ouvrant droit à un crédit d’impôt égal à l’impôt étranger
    box_code: 8PL
    value_type: integer
    required: false

  - id: 2047.exempt_income_total
    official_label: Montant total
    meaning:
      en: >-
        Income that the treaty exempts in France but counts for your tax rate, after costs and foreign tax.
        Copy it to box 8TI of form 2042-C.
      fr: >-
        Les revenus que la convention exonère en France mais retient pour le taux effectif, après charges
        et impôt étranger. Reportez-les en case 8TI du formulaire 2042-C.
    tip:
      en: "Leave out pay, pensions and rent: they have their own boxes on form 2042-C."
      fr: >-
        N’y mettez pas les salaires, pensions et loyers : ils ont leurs propres cases sur le formulaire 2042-C.
    page: 4
    section: 8. Revenus exonérés retenus pour le calcul du taux effectif
    box_code: 8TI
    value_type: integer
    required: false
    term_keys: [taux_effectif]

  - id: 2047.salary_subject_to_social_levies
    official_label: Salaires
    meaning:
      en: >-
        Foreign pay that France taxes, if French compulsory health insurance covers you and your employer
        has not already taken CSG and CRDS. Copy it to form 2042-C.
      fr: >-
        Les salaires étrangers imposables en France, si vous relevez de l’assurance maladie obligatoire française
        et que l’employeur n’a pas déjà retenu la CSG et la CRDS. Reportez-les sur le formulaire 2042-C.
    tip:
      en: Pensions have their own lines below. Notice 2041-GG says which rate applies.
      fr: >-
        Les pensions ont leurs propres lignes, plus bas. La notice 2041-GG indique le taux applicable.
    page: 4
    section: 9. Revenus de source étrangère imposables aux contributions sociales
    box_code: 8TR
    value_type: integer
    required: false
    term_keys: [prelevements_sociaux]

sources:
  - id: cerfa-11226
    publisher: DGFiP
    title: "Formulaire 2047 : revenus 2025 de source étrangère"
    url: https://www.impots.gouv.fr/portail/formulaire/2047/declaration-des-revenus-encaisses-letranger
    updated_on: 2026-02-05
  - id: 2047-NOT
    publisher: DGFiP
    title: "Notice 2047-NOT : revenus 2025 de source étrangère"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R10243
    updated_on: 2026-01-28
