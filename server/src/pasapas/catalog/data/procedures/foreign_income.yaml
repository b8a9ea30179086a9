code: foreign_income
topic: tax
title:
  en: Declare income from abroad
  fr: Déclarer ses revenus étrangers
summary:
  en: >-
    As a French tax resident you declare your income from every country, even if it was taxed there. The tax
    treaty says how double tax is avoided, and most of this income goes on form 2047 and then on your main
    return.
  fr: >-
    En tant que résident fiscal, vous déclarez vos revenus de tous les pays, même déjà imposés sur place. La
    convention fiscale dit comment éviter la double imposition, et la plupart de ces revenus vont sur le
    formulaire 2047, puis sur la déclaration principale.
keywords:
  en: >-
    foreign income, overseas income, income from home country, form 2047, double taxation, taxed twice, already
    paid tax abroad, tax treaty, foreign salary, foreign pension, rent from property abroad, foreign dividends,
    interest, remote work for foreign employer, cross-border worker, foreign tax credit, 8TK
  fr: >-
    revenus étrangers, revenus de source étrangère, formulaire 2047, double imposition, payer deux fois, convention
    fiscale, salaire étranger, retraite étrangère, loyers à l’étranger, dividendes, intérêts, télétravail
    pour un employeur étranger, frontalier, crédit d’impôt, taux effectif, 8TK
audience:
  en: >-
    French tax residents whose household received pay, a pension, rent, investment income or business profit
    from outside France.
  fr: >-
    Les résidents fiscaux dont le foyer a reçu des salaires, pensions, loyers, revenus de placements ou bénéfices
    venant de l’étranger.
exclusions:
  en: >-
    Foreign income from before you became tax resident is not declared. Income from foreign shares held at
    a French bank goes straight on form 2042. For a company abroad or a dispute over residence, see a tax
    adviser.
  fr: >-
    Les revenus étrangers perçus avant de devenir résident fiscal ne se déclarent pas. Ceux de titres étrangers
    détenus dans une banque française vont directement sur le formulaire 2042. Pour une société à l’étranger
    ou un conflit de résidence, consultez un fiscaliste.
office:
  name:
    en: Your tax office (service des impôts des particuliers)
    fr: Votre service des impôts des particuliers
  url: https://www.impots.gouv.fr/portail/contacts
cost:
  en: Filing is free.
  fr: La déclaration est gratuite.
deadline_rule:
  en: >-
    Same deadline as your tax return, every year. Filing for 2026 income opens in April 2027. The deadlines
    were not published as of December 2026: check impots.gouv.fr in April.


    A taxable gain on a property sold abroad cannot wait: file form 2048-IMM within a month of the sale.
  fr: >-
    Même date limite que votre déclaration de revenus, chaque année. La déclaration des revenus de 2026 ouvre
    en avril 2027. Les dates limites n’étaient pas publiées en décembre 2026 : consultez impots.gouv.fr en
    avril.


    Une plus-value imposable sur un bien immobilier vendu à l’étranger n’attend pas : déposez le formulaire
    2048-IMM dans le mois suivant la vente.

steps:
  - code: list_income
    title:
      en: List your income and convert it
      fr: Listez et convertissez vos revenus
    detail:
      en: >-
        List each income by country and type, with the tax paid on it. In your arrival year, count only what
        you received after moving to France. Convert each payment to euros at the Paris exchange rate of the
        day you received it.
      fr: >-
        Listez chaque revenu par pays et par type, avec l’impôt payé. L’année d’arrivée, ne comptez que ce
        que vous avez reçu après votre installation. Convertissez chaque versement en euros au cours du change
        à Paris du jour de l’encaissement.
    term_keys: [revenus_source_etrangere, domicile_fiscal]

  - code: check_treaty
    title:
      en: Check the tax treaty
      fr: Consultez la convention fiscale
    detail:
      en: >-
        For each type of income, the treaty says which country may tax it. If the other country may, France
        gives a credit equal to the French tax, gives a credit for the foreign tax, or exempts the income
        but counts it for your rate. Notice 2047-NOT lists the countries for each method. With no treaty,
        France taxes it all.
      fr: >-
        Pour chaque type de revenu, la convention dit quel pays peut l’imposer. Si l’autre pays le peut, la
        France accorde un crédit égal à l’impôt français, un crédit égal à l’impôt étranger, ou exonère le
        revenu en le retenant pour votre taux. La notice 2047-NOT classe les pays par méthode. Sans convention,
        la France impose tout.
    warning:
      en: >-
        Exempt pay, pensions and rent do not go on form 2047. Put them on form 2042-C: box 1AC for pay, 1AH
        for pensions, 4EA or 4EB for rent. In 1AC and 1AH, enter the net amount, after foreign tax.
      fr: >-
        Les salaires, pensions et loyers exonérés ne vont pas sur le formulaire 2047. Portez-les sur le 2042-C
        : case 1AC pour les salaires, 1AH pour les pensions, 4EA ou 4EB pour les loyers. En 1AC et 1AH,
        indiquez le montant net, après l’impôt étranger.
    url: https://www.impots.gouv.fr/les-conventions-internationales
    term_keys: [convention_fiscale, double_imposition, credit_impot, taux_effectif]

  - code: enter_pay_and_pensions
    title:
      en: Enter pay and pensions on form 2047
      fr: Indiquez salaires et pensions (2047)
    detail:
      en: >-
        On page 1, give the country and the amount before foreign income tax. Pay from a foreign employer
        for work done in France goes here too. Your spouse’s income goes on the déclarant 2 lines.
      fr: >-
        En page 1, indiquez le pays et le montant avant l’impôt étranger. Le salaire d’un employeur étranger
        pour un travail en France y figure aussi. Les revenus de votre conjoint vont sur les lignes du déclarant
        2.
    url: https://www.impots.gouv.fr/portail/formulaire/2047/declaration-des-revenus-encaisses-letranger
    field_ids:
      - 2047.surname
      - 2047.first_names
      - 2047.address
      - 2047.salary_country
      - 2047.salary_sector
      - 2047.salary
      - 2047.pension_country
      - 2047.pension_sector
      - 2047.pension
    term_keys: [declarant]

  - code: enter_investments_and_rent
    title:
      en: Enter investments and rent
      fr: Indiquez placements et loyers
    detail:
      en: >-
        Dividends and interest go on page 2: follow the numbered lines down to each total. Rent from
        unfurnished property goes on page 3. Skip what you did not receive.


        Social levies come on top of income tax: 18.6% on investment income received from 1 January 2026, with
        exceptions.
      fr: >-
        Les dividendes et intérêts vont en page 2 : suivez les lignes numérotées jusqu’à chaque total. Les
        loyers de locations non meublées vont en page 3. Passez ce qui ne vous concerne pas.


        Des prélèvements sociaux s’ajoutent à l’impôt : 18,6 % sur les revenus de placements perçus depuis le
        1er janvier 2026, sauf exceptions.
    field_ids:
      - 2047.dividend_tax_credit
      - 2047.dividend_total
      - 2047.interest_tax_credit
      - 2047.interest_total
      - 2047.rental_property_address
      - 2047.rental_country
      - 2047.rental_income
    term_keys: [revenus_capitaux_mobiliers, revenus_fonciers]

  - code: claim_treaty_relief
    title:
      en: Claim relief from double tax
      fr: Évitez la double imposition
    detail:
      en: >-
        On page 4, use section 6 for a credit equal to the French tax, section 7 for a credit equal to the
        foreign tax, and section 8 for other exempt income. The credit in section 6 normally requires that you
        really paid tax abroad. If French health insurance covers you, social levies may also be due on
        earnings and pensions: see section 9.
      fr: >-
        En page 4, utilisez le cadre 6 pour un crédit égal à l’impôt français, le cadre 7 pour un crédit égal
        à l’impôt étranger, et le cadre 8 pour les autres revenus exonérés. Le crédit du cadre 6 suppose en
        principe un impôt réellement payé à l’étranger. Si vous relevez de l’assurance maladie française, des
        contributions sociales peuvent aussi être dues sur les revenus d’activité et les pensions : voyez le
        cadre 9.
    field_ids:
      - 2047.french_credit_filer
      - 2047.french_credit_country
      - 2047.french_credit_income_type
      - 2047.french_credit_income
      - 2047.french_credit_total
      - 2047.foreign_credit_total
      - 2047.foreign_credit_income
      - 2047.exempt_income_total
    term_keys: [credit_impot, prelevements_sociaux]

  - code: copy_to_main_return
    title:
      en: Copy the amounts to your main return
      fr: Reportez les montants sur la 2042
    detail:
      en: >-
        On form 2042, pay for work abroad for a foreign employer goes in 1AF or 1AG, pensions in 1AL or 1AM,
        investments in section 2 and rent in section 4. Pay for work done in France normally goes in 1AJ, even
        from a foreign employer. Copy the total of section 6 to 8TK, and those of sections 7 to 9 to form
        2042-C, where the credit for foreign tax goes in 8VL for investments and 8VM for your other income.
      fr: >-
        Sur le formulaire 2042, les salaires d’un travail à l’étranger chez un employeur étranger vont en 1AF
        ou 1AG, les pensions en 1AL ou 1AM, les placements au cadre 2 et les loyers au cadre 4. Le salaire
        d’un travail en France va en principe en 1AJ, même avec un employeur étranger. Reportez le total du
        cadre 6 en 8TK, et ceux des cadres 7 à 9 sur le formulaire 2042-C, où le crédit pour l’impôt étranger
        va en 8VL pour les placements et en 8VM pour vos autres revenus.
    warning:
      en: >-
        These codes are from the forms for 2025 income. Check them on the forms for 2026 income, which come
        out in April 2027.
      fr: >-
        Ces codes sont ceux des formulaires des revenus de 2025. Vérifiez-les sur ceux des revenus de 2026,
        qui paraissent en avril 2027.
    url: https://www.impots.gouv.fr/portail/formulaire/2042/declaration-des-revenus

  - code: send_with_return
    title:
      en: Send it with your tax return
      fr: Envoyez le tout avec la déclaration
    detail:
      en: >-
        Sign form 2047 and send it with form 2042, or add it to your online return. If you are unsure how
        the treaty applies, say so in writing with your return. This can spare you late interest if the tax
        office disagrees.
      fr: >-
        Signez le formulaire 2047 et envoyez-le avec le 2042, ou ajoutez-le à votre déclaration en ligne.
        Si vous hésitez sur l’application de la convention, signalez-le par écrit avec votre déclaration.
        Cela peut vous éviter des intérêts de retard en cas de désaccord.
    term_keys: [declaration_revenus, interets_retard]

documents:
  - code: foreign_income_statement
    note:
      en: Keep it for 3 years. Send it only if asked.
      fr: À garder 3 ans. Ne l’envoyez que sur demande.
  - code: foreign_tax_certificate
    note:
      en: If you paid tax abroad, it supports your credit.
      fr: Si vous avez payé un impôt à l’étranger, elle justifie votre crédit.
    required: false

mistakes:
  - en: >-
      Leaving income out because it was already taxed abroad, or because the money stayed there.
    fr: >-
      Omettre un revenu parce qu’il a déjà été imposé à l’étranger, ou parce que l’argent y est resté.
  - en: Filling in form 2047 without copying the amounts to form 2042.
    fr: Remplir le formulaire 2047 sans reporter les montants sur le 2042.
  - en: Filling in 1AF or 1AL but not 8TK, which is the box that gives the credit.
    fr: Remplir la case 1AF ou 1AL sans la case 8TK, qui donne le crédit d’impôt.
  - en: >-
      Assuming one rule covers all income from a country. A treaty treats each type separately.
    fr: >-
      Croire qu’une seule règle vaut pour tous les revenus d’un pays. La convention traite chaque type à part.
after_submission:
  en: >-
    Check on your summer tax notice that the credit or exemption was applied. If France taxes the income,
    instalments for the current year are then taken from your bank account.
  fr: >-
    Vérifiez sur votre avis d’impôt, en été, que le crédit ou l’exonération a été appliqué. Si la France impose
    ces revenus, des acomptes sont ensuite prélevés sur votre compte pour l’année en cours.
without_response:
  en: >-
    There is no separate answer for form 2047. If your notice has not come by September, call 0809 401 401.
    If it shows that you were taxed twice, make a claim (réclamation).
  fr: >-
    Le formulaire 2047 ne donne pas lieu à une réponse distincte. Sans avis en septembre, appelez le 0809
    401 401. Si l’avis montre une double imposition, déposez une réclamation.
form_codes: ["2047", "2042"]
term_keys:
  - convention_fiscale
  - revenus_source_etrangere
  - double_imposition
  - credit_impot
  - taux_effectif
  - regime_impatries
letter_template_codes: [cover_letter, tax_claim]
related_procedure_codes: [first_tax_return, foreign_accounts, tax_correction]

plan_rules:
  - when:
      identity.status: [visitor]
    stage: first_year
    reason:
      en: >-
        If you live on a pension, rent or investments from abroad, they go on your French tax return, even
        when taxed there.
      fr: >-
        Si vous vivez d’une pension, de loyers ou de placements étrangers, ils figurent sur votre déclaration
        française, même imposés sur place.

sources:
  - id: F36401
    publisher: Service Public
    title: Quels sont les impôts payés par un étranger en France ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F36401
    updated_on: 2026-04-15
  - id: 2047-NOT
    publisher: DGFiP
    title: "Notice 2047-NOT : revenus 2025 de source étrangère"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R10243
    updated_on: 2026-01-28
  - id: cerfa-11226
    publisher: DGFiP
    title: "Formulaire 2047 : revenus 2025 de source étrangère"
    url: https://www.impots.gouv.fr/portail/formulaire/2047/declaration-des-revenus-encaisses-letranger
    updated_on: 2026-02-05
  - id: 2041-NOT
    publisher: DGFiP
    title: "Notice 2041-NOT : remplir la déclaration de revenus 2025"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R1281
    updated_on: 2026-02-25
  - id: F31443
    publisher: Service Public
    title: Impôt sur le revenu - Retour d'expatriation
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F31443
    updated_on: 2026-04-15
  - id: F34009
    publisher: Service Public
    title: Impôt sur le revenu - Prélèvement à la source
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34009
    updated_on: 2026-04-15
  - id: F34176
    publisher: Service Public
    title: Quelles sanctions en cas d'erreur dans sa déclaration de revenus ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34176
    updated_on: 2026-01-01
  - id: F359
    publisher: Service Public
    title: Quelle est la date limite pour faire sa déclaration de revenus pour les impôts ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F359
    updated_on: 2026-11-20
  - id: F2613
    publisher: Service Public
    title: Impôt sur le revenu - Revenus d'épargne et de placement
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2613
    updated_on: 2026-04-15
