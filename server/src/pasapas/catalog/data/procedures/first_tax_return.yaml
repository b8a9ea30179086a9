code: first_tax_return
topic: tax
title:
  en: First tax return
  fr: Première déclaration de revenus
summary:
  en: >-
    Once you live in France, you declare your income each spring for the year before, on form 2042, even if
    you earned nothing. You can start without a tax number.
  fr: >-
    Dès que vous vivez en France, vous déclarez chaque printemps vos revenus de l’année précédente sur le
    formulaire 2042, même sans revenus. Vous pouvez commencer sans numéro fiscal.
keywords:
  en: >-
    first tax return, declare income, just arrived, income tax, file taxes, tax declaration, form 2042, tax
    resident, tax residence, paper return, never filed, no income, late return, filing deadline, get a tax
    notice, impots
  fr: >-
    première déclaration, déclarer mes revenus, je viens d’arriver, impôt sur le revenu, déclaration d’impôts,
    formulaire 2042, résident fiscal, domicile fiscal, déclaration papier, primo-déclarant, sans revenus,
    déclaration en retard, date limite, obtenir un avis d’imposition
audience:
  en: >-
    Adults of any nationality who are tax resident in France and have never filed here. That includes students,
    people with no income, and employees whose tax is already taken from their pay.
  fr: >-
    Les adultes de toute nationalité qui ont leur domicile fiscal en France et n’y ont jamais déclaré. Cela
    inclut les étudiants, les personnes sans revenus et les salariés déjà prélevés à la source.
exclusions:
  en: >-
    Not for you if you are on your parents’ French return. If you are tax resident abroad, you declare only
    French income, under other rules. If you arrived in 2027, your first return is in spring 2028.
  fr: >-
    Vous n’êtes pas concerné si vous êtes rattaché à la déclaration française de vos parents. Si votre domicile
    fiscal est à l’étranger, vous ne déclarez que vos revenus français, selon d’autres règles. Si vous êtes
    arrivé en 2027, votre première déclaration se fera au printemps 2028.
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
    Filing for 2026 income opens in April 2027. The deadlines were not published as of December 2026: check
    impots.gouv.fr in April.


    As a guide only, in 2026 paper returns were due on 19 May, and online returns between 21 May and 4 June
    depending on the département. Filing late adds at least 10% of your whole tax, including what was already
    withheld, plus any interest.
  fr: >-
    La déclaration des revenus de 2026 ouvre en avril 2027. Les dates limites n’étaient pas publiées en
    décembre 2026 : consultez impots.gouv.fr en avril.


    À titre indicatif, en 2026, la date limite était le 19 mai sur papier, et du 21 mai au 4 juin en ligne
    selon le département. Un retard coûte au moins 10 % de l’impôt total, y compris la part déjà prélevée,
    plus d’éventuels intérêts.

steps:
  - code: check_tax_residence
    title:
      en: Check your tax residence
      fr: Vérifiez votre domicile fiscal
    detail:
      en: >-
        You are tax resident if one of these is in France: your home and family, your main stay (183 days
        or more in the year), your main job, or your main investments. A tax treaty with your other country
        can change this, so ask the tax office if in doubt.


        For the year you arrive, declare your French and foreign income from your arrival to 31 December.
        French income from before you arrived goes on form 2042-NR.
      fr: >-
        Votre domicile fiscal est en France si vous y avez votre foyer, votre séjour principal (au moins 183
        jours dans l’année), votre activité principale ou vos principaux investissements. Une convention fiscale
        peut en décider autrement : en cas de doute, demandez aux impôts.


        Pour l’année d’arrivée, déclarez vos revenus français et étrangers de votre arrivée au 31 décembre.
        Les revenus français perçus avant vont sur le formulaire 2042-NR.
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F62
    term_keys: [domicile_fiscal, convention_fiscale]

  - code: choose_filing_route
    title:
      en: Choose paper or online
      fr: Choisissez papier ou en ligne
    detail:
      en: >-
        Paper is the normal route for a first return, and needs no tax number. Download form 2042 or pick
        it up at a tax office, then gather the documents listed for this case.


        To file online, first ask your tax office to check your identity, at the counter or by post. If your
        online account is not open in time, file on paper.
      fr: >-
        Le papier est la voie normale pour une première déclaration, sans numéro fiscal. Téléchargez le formulaire
        2042 ou retirez-le aux impôts, puis réunissez les documents de cette démarche.


        Pour déclarer en ligne, faites d’abord vérifier votre identité par votre service des impôts, au guichet
        ou par courrier. Si votre espace n’est pas ouvert à temps, déclarez sur papier.
    warning:
      en: >-
        This guide follows the form for 2025 income. The form for 2026 income comes out in April 2027: use
        that one, and check each box code on it.
      fr: >-
        Ce guide suit le formulaire des revenus de 2025. Celui des revenus de 2026 paraît en avril 2027 :
        utilisez-le et vérifiez-y le code de chaque case.
    url: https://www.impots.gouv.fr/portail/formulaire/2042/declaration-des-revenus
    term_keys: [declaration_revenus, numero_fiscal, espace_finances_publiques]

  - code: fill_identity_and_address
    title:
      en: Fill in your name and address
      fr: Indiquez votre identité et votre adresse
    detail:
      en: >-
        Page 1 says who you are and where you lived on 1 January of the year you file. Copy your names exactly
        as they are on your identity document. If you already have a tax number, add it at the top.
      fr: >-
        La page 1 indique qui vous êtes et où vous habitiez au 1er janvier de l’année de la déclaration. Recopiez
        vos noms exactement comme sur votre pièce d’identité. Si vous avez déjà un numéro fiscal, ajoutez-le
        en haut.
    field_ids:
      - 2042.is_first_return
      - 2042.title
      - 2042.birth_surname
      - 2042.first_names
      - 2042.birth_date
      - 2042.birth_place
      - 2042.street_number
      - 2042.street_name
      - 2042.postcode
      - 2042.city
      - 2042.occupancy_status
    term_keys: [declarant]

  - code: describe_household
    title:
      en: Describe your household
      fr: Décrivez votre foyer
    detail:
      en: >-
        Married and Pacs couples normally file one return, with their children. Other couples file one each.
        If your spouse is tax resident abroad under a treaty, include only their French income. List each
        child’s name, date and place of birth on page 2.
      fr: >-
        Les couples mariés ou pacsés font en principe une seule déclaration, avec leurs enfants. Les autres
        couples en font une chacun. Si votre conjoint est résident fiscal à l’étranger selon une convention,
        n’indiquez que ses revenus français. Notez en page 2 le nom, la date et le lieu de naissance de chaque
        enfant.
    field_ids:
      - 2042.marital_status
      - 2042.spouse_title
      - 2042.spouse_birth_surname
      - 2042.spouse_first_names
      - 2042.spouse_birth_date
      - 2042.spouse_birth_place
      - 2042.child_count
      - 2042.child_birth_years
      - 2042.is_single_parent
    term_keys: [foyer_fiscal, part_fiscale]

  - code: declare_french_income
    title:
      en: Enter your French income
      fr: Indiquez vos revenus français
    detail:
      en: >-
        Take your last payslip of the year from each job, and any pension or unemployment statement. Enter
        the taxable amount, not what reached your bank. Do not subtract the 10% for work expenses: it is automatic.
        Housing aid and family allowances are not declared.
      fr: >-
        Prenez le dernier bulletin de paie de l’année de chaque emploi, et vos relevés de retraite ou de chômage.
        Indiquez le montant imposable, pas celui reçu en banque. Ne retirez pas les 10 % de frais professionnels
        : c’est automatique. L’aide au logement et les allocations familiales ne se déclarent pas.
    field_ids:
      - 2042.salary
      - 2042.spouse_salary
      - 2042.exempt_overtime
      - 2042.spouse_exempt_overtime
      - 2042.unemployment_benefit
      - 2042.spouse_unemployment_benefit
      - 2042.pension
      - 2042.spouse_pension
      - 2042.tax_withheld
      - 2042.spouse_tax_withheld
    term_keys: [net_imposable, prelevement_source]

  - code: declare_foreign_income_and_accounts
    title:
      en: Declare income and accounts abroad
      fr: Déclarez revenus et comptes étrangers
    detail:
      en: >-
        Income from abroad is declared even if it was taxed there. The treaty with that country decides the
        box, and you usually fill in form 2047 first. For each account you hold outside France, add a form
        3916 and tick box 8UU.
      fr: >-
        Les revenus de l’étranger se déclarent même s’ils y ont été imposés. La convention avec ce pays détermine
        la case, et vous remplissez en général d’abord le formulaire 2047. Pour chaque compte hors de France,
        ajoutez un formulaire 3916 et cochez la case 8UU.
    warning:
      en: The standard fine is €1,500 for each bank account left out, as of July 2026.
      fr: >-
        L’amende de base est de 1 500 € par compte bancaire non déclaré (montant de juillet 2026).
    field_ids:
      - first_tax_return.has_foreign_income
      - 2042.foreign_salary_with_credit
      - 2042.spouse_foreign_salary_with_credit
      - 2042.other_foreign_salary
      - 2042.spouse_other_foreign_salary
      - 2042.foreign_pension_with_credit
      - 2042.spouse_foreign_pension_with_credit
      - 2042.other_foreign_pension
      - 2042.spouse_other_foreign_pension
      - 2042.foreign_income_with_credit
      - 2042.has_foreign_accounts
    term_keys: [revenus_source_etrangere, convention_fiscale, compte_etranger]

  - code: sign_and_send
    title:
      en: Sign and send your return
      fr: Signez et envoyez la déclaration
    detail:
      en: >-
        On paper, date and sign page 1, then attach your RIB, a copy of your identity document and the proof
        of housing listed on page 6. Keep a copy, and post or hand everything to the tax office for your address.
        Online, sign on the last screen and save the receipt.
      fr: >-
        Sur papier, datez et signez la page 1, puis joignez votre RIB, une copie de votre pièce d’identité
        et le justificatif de logement indiqué en page 6. Gardez une copie, puis envoyez ou déposez le tout
        au service des impôts de votre domicile. En ligne, signez au dernier écran et gardez l’accusé de réception.
    warning:
      en: >-
        A first paper return without the documents listed on page 6 is not processed, and you get no tax notice.
      fr: >-
        Sans les documents indiqués en page 6, une première déclaration papier n’est pas traitée et vous ne
        recevez pas d’avis d’impôt.
    url: https://www.impots.gouv.fr/portail/contacts
    field_ids: [2042.move_date, 2042.phone, 2042.email, 2042.iban]
    term_keys: [rib, service_impots_particuliers, avis_impot]

fields:
  - id: first_tax_return.has_foreign_income
    official_label: Revenus de source étrangère
    meaning:
      en: >-
        Between your move to France and 31 December, did anyone on your return receive income from abroad?
        Count pay, pensions, rent, interest and dividends.
      fr: >-
        Entre votre installation en France et le 31 décembre, un membre de votre foyer a-t-il reçu des revenus
        de l’étranger ? Comptez salaires, pensions, loyers, intérêts et dividendes.
    tip:
      en: This is not a box on the form. Your answer decides which boxes come next.
      fr: Ce n’est pas une case du formulaire. Votre réponse détermine les cases suivantes.
    value_type: boolean
    dossier_key: tax.has_foreign_income
    term_keys: [revenus_source_etrangere]

documents:
  - code: identity_document
    note:
      en: A copy for each person who signs the return.
      fr: Une copie pour chaque personne qui signe la déclaration.
  - code: bank_details
    note:
      en: Attach it to the paper form.
      fr: À joindre au formulaire papier.
  - code: lease
    note:
      en: >-
        If you rent: the lease of your home on 31 December. In a hotel or hostel, ask the manager for a
        certificate instead. If someone hosted you for free, attach their lease or local tax notice, and have
        them sign page 5.
      fr: >-
        Si vous louez : le bail de votre logement au 31 décembre. À l’hôtel ou en foyer, demandez plutôt une
        attestation au gérant. Si vous étiez hébergé gratuitement, joignez le bail ou l’avis d’impôt local de
        votre hôte, et faites-lui signer la page 5.
    when:
      housing.status: [tenant, searching]
  - code: host_occupancy_proof
    note:
      en: Only if you are hosted for free. Your host also signs the attestation on page 5.
      fr: >-
        Seulement si vous êtes hébergé gratuitement. Votre hôte signe aussi l’attestation de la page 5.
    when:
      housing.status: [hosted]
  - code: payslips
    note:
      en: The last one of the year from each job. Keep them, do not send them.
      fr: Le dernier de l’année pour chaque emploi. À garder, sans les envoyer.
    required: false
  - code: foreign_income_statement
    note:
      en: If you had income from abroad. Keep it, do not send it.
      fr: Si vous avez eu des revenus de l’étranger. À garder, sans l’envoyer.
    required: false
    when:
      tax.has_foreign_income: ["yes"]

mistakes:
  - en: >-
      Not filing because tax is already taken from your pay, or because you earned nothing. You still have
      to.
    fr: >-
      Ne pas déclarer parce que l’impôt est déjà prélevé sur le salaire, ou faute de revenus. La déclaration
      reste obligatoire.
  - en: Waiting for a form in the post. The first time, you get it yourself.
    fr: Attendre un formulaire par courrier. La première fois, c’est à vous de vous le procurer.
  - en: Copying your gross pay or the amount paid to you instead of the net imposable.
    fr: Recopier le salaire brut ou le net à payer au lieu du net imposable.
  - en: >-
      Putting pay earned abroad from a foreign employer in box 1AJ. It goes in 1AF, 1AG or 1AC, depending
      on the treaty.
    fr: >-
      Mettre en case 1AJ un salaire gagné à l’étranger chez un employeur étranger. Il va en 1AF, 1AG ou 1AC
      selon la convention.
  - en: Declaring what you earned abroad before you moved to France.
    fr: Déclarer ce que vous avez gagné à l’étranger avant votre installation en France.
  - en: Forgetting the bank account you kept in your home country.
    fr: Oublier le compte bancaire gardé dans votre pays d’origine.
after_submission:
  en: >-
    Your tax notice (avis d’impôt) comes in summer; in 2026 it came between late July and late August. It
    shows your tax number and any refund or amount to pay. A balance is debited in September, or from September
    to December if it is over €300 (as of February 2026).


    Keep the notice: it is your proof of income. Keep payslips and receipts for 3 years.
  fr: >-
    Votre avis d’impôt arrive en été ; en 2026, c’était entre fin juillet et fin août. Il indique votre numéro
    fiscal et le remboursement ou le montant à payer. Le solde est prélevé en septembre, ou de septembre à
    décembre au-delà de 300 € (seuil de février 2026).


    Gardez cet avis : il prouve vos revenus. Conservez bulletins et justificatifs pendant 3 ans.
without_response:
  en: >-
    No notice by September? Contact your tax office with your copy of the return, or call 0809 401 401, Monday
    to Friday, 8:30 to 19:00. A France Services desk can help in person.


    If you missed the deadline, file now without waiting for a reminder: the penalty is higher after a mise
    en demeure.
  fr: >-
    Pas d’avis en septembre ? Contactez votre service des impôts avec la copie de votre déclaration, ou appelez
    le 0809 401 401, du lundi au vendredi de 8 h 30 à 19 h. Un espace France Services peut vous aider sur
    place.


    Si la date limite est passée, déclarez sans attendre de relance : la majoration augmente après une mise
    en demeure.
form_codes: ["2042", "2047", "3916"]
term_keys:
  - numero_fiscal
  - foyer_fiscal
  - declaration_revenus
  - domicile_fiscal
  - avis_impot
  - net_imposable
  - prelevement_source
  - revenu_fiscal_reference
letter_template_codes: [cover_letter, follow_up, accommodation_certificate]
related_procedure_codes: [tax_number, foreign_accounts, foreign_income, withholding_rate, tax_correction]

plan_rules:
  - stage: first_year
    reason:
      en: >-
        Every adult who is tax resident in France files a return in the spring after the year they arrive,
        even with no income.
      fr: >-
        Tout adulte domicilié fiscalement en France déclare ses revenus au printemps qui suit son année d’arrivée,
        même sans revenus.

sources:
  - id: F369
    publisher: Service Public
    title: Impôt sur le revenu - Première déclaration de revenus
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F369
    updated_on: 2026-06-05
  - id: F36401
    publisher: Service Public
    title: Quels sont les impôts payés par un étranger en France ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F36401
    updated_on: 2026-04-15
  - id: F62
    publisher: Service Public
    title: Comment déterminer son domicile fiscal ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F62
    updated_on: 2026-01-01
  - id: F31443
    publisher: Service Public
    title: Impôt sur le revenu - Retour d'expatriation
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F31443
    updated_on: 2026-04-15
  - id: F359
    publisher: Service Public
    title: Quelle est la date limite pour faire sa déclaration de revenus pour les impôts ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F359
    updated_on: 2026-11-20
  - id: F34175
    publisher: Service Public
    title: Impôt sur le revenu - Quelles sanctions en cas de déclaration en retard ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34175
    updated_on: 2026-06-05
  - id: F34342
    publisher: Service Public
    title: Doit-on déclarer les comptes ouverts à l'étranger ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34342
    updated_on: 2026-07-09
  - id: F1989
    publisher: Service Public
    title: "Impôt sur le revenu - Frais professionnels : forfait ou frais réels (déduction)"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1989
    updated_on: 2026-04-15
  - id: 2041-NOT
    publisher: DGFiP
    title: "Notice 2041-NOT : remplir la déclaration de revenus 2025"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R1281
    updated_on: 2026-02-25
  - id: cerfa-10330
    publisher: DGFiP
    title: "Formulaire 2042 : déclaration des revenus 2025"
    url: https://www.impots.gouv.fr/portail/formulaire/2042/declaration-des-revenus
    updated_on: 2026-04-23
