code: foreign_accounts
topic: tax
title:
  en: Declare accounts abroad
  fr: Déclarer ses comptes à l’étranger
summary:
  en: >-
    Each year, with your tax return, you declare every bank account, crypto account and life insurance policy
    you hold outside France, even unused ones. Fill in one form 3916 for each.
  fr: >-
    Chaque année, avec vos revenus, vous déclarez tous vos comptes bancaires, comptes de cryptoactifs et assurances-vie
    hors de France, même inutilisés. Remplissez un formulaire 3916 pour chacun.
keywords:
  en: >-
    foreign bank account, account abroad, overseas account, kept my account back home, savings in home country,
    form 3916, 3916-bis, box 8UU, Revolut, Wise, N26, PayPal, crypto, Binance, Coinbase, foreign life insurance,
    non-French IBAN, undeclared account
  fr: >-
    compte à l’étranger, compte bancaire étranger, compte dans mon pays, formulaire 3916, 3916-bis, case 8UU,
    Revolut, Wise, N26, PayPal, néobanque, cryptomonnaie, actifs numériques, assurance-vie étrangère, IBAN
    étranger, compte non déclaré
audience:
  en: >-
    French tax residents who opened, held, used or closed an account abroad during the year, or have power
    of attorney over one. The accounts of everyone on your return count.
  fr: >-
    Les résidents fiscaux qui ont ouvert, détenu, utilisé ou clos un compte à l’étranger pendant l’année,
    ou qui ont une procuration dessus. Les comptes de tous les membres du foyer sont concernés.
exclusions:
  en: >-
    An account is exempt only if all three apply: it is used to pay online or receive money from selling goods,
    it is linked to your French account, and it received no more than €10,000 from sales in the year (as of
    July 2026).
  fr: >-
    Un compte est dispensé de déclaration seulement si trois conditions sont réunies : il sert à payer en
    ligne ou à encaisser des ventes de biens, il est lié à votre compte français, et il n’a pas reçu plus de
    10 000 € de ventes dans l’année (seuil de juillet 2026).
office:
  name:
    en: Your tax office (service des impôts des particuliers)
    fr: Votre service des impôts des particuliers
  url: https://www.impots.gouv.fr/portail/contacts
cost:
  en: >-
    Free. Declaring an account creates no tax in itself, but the income it earns is declared too.
  fr: >-
    Gratuit. Déclarer un compte ne crée pas d’impôt en soi, mais les revenus qu’il produit se déclarent aussi.
deadline_rule:
  en: >-
    Same deadline as your tax return, every year. Filing for 2026 income opens in April 2027. The deadlines
    were not published as of December 2026: check impots.gouv.fr in April.
  fr: >-
    Même date limite que votre déclaration de revenus, chaque année. La déclaration des revenus de 2026 ouvre
    en avril 2027. Les dates limites n’étaient pas publiées en décembre 2026 : consultez impots.gouv.fr en
    avril.

steps:
  - code: list_accounts
    title:
      en: List every account outside France
      fr: Listez vos comptes hors de France
    detail:
      en: >-
        Include current and savings accounts, crypto platforms and life insurance, even if empty or closed
        during the year. For an online bank, look at the IBAN: if it does not start with FR, the account is
        foreign.
      fr: >-
        Comptez les comptes courants et d’épargne, les plateformes de cryptoactifs et les assurances-vie,
        même vides ou clos pendant l’année. Pour une banque en ligne, regardez l’IBAN : s’il ne commence pas
        par FR, le compte est étranger.
    warning:
      en: >-
        As of July 2026, the fine is €1,500 per undeclared bank account, or €10,000 in a country with no
        anti-fraud agreement with France. For a crypto account it starts at €750. Tax due on money in an
        undeclared account can be raised by 80%.
      fr: >-
        En juillet 2026, l’amende est de 1 500 € par compte bancaire non déclaré, ou de 10 000 € dans un pays
        sans accord antifraude avec la France. Pour un compte de cryptoactifs, elle est d’au moins 750 €.
        L’impôt dû sur les sommes d’un compte non déclaré peut être majoré de 80 %.
    term_keys: [compte_etranger, actifs_numeriques, assurance_vie]

  - code: identify_holder
    title:
      en: Start one form 3916 per account
      fr: Commencez un 3916 par compte
    detail:
      en: >-
        Say who holds the account and what kind it is. The next steps cover one account: repeat them on a
        new form for each of the others.
      fr: >-
        Indiquez qui détient le compte et sa nature. Les étapes suivantes portent sur un seul compte : refaites-les
        sur un nouveau formulaire pour chacun des autres.
    url: https://www.impots.gouv.fr/portail/node/9106
    field_ids:
      - 3916.holder_name
      - 3916.holder_birth_date
      - 3916.holder_birth_place
      - 3916.address
      - 3916.account_kind

  - code: describe_account
    title:
      en: Describe the account
      fr: Décrivez le compte
    detail:
      en: >-
        Take a recent statement or the contract. Fill in only the section for this kind of account: 3 for
        a bank, 4 for crypto, 7 for life insurance. With power of attorney, also name the owner in section
        6. The balance of a bank account is not asked.
      fr: >-
        Prenez un relevé récent ou le contrat. Remplissez seulement le cadre de ce type de compte : 3 pour
        une banque, 4 pour des cryptoactifs, 7 pour une assurance-vie. Avec une procuration, indiquez aussi
        le titulaire au cadre 6. Le solde d’un compte bancaire n’est pas demandé.
    field_ids:
      - 3916.account_number
      - 3916.account_type
      - 3916.opening_date
      - 3916.closing_date
      - 3916.bank_name
      - 3916.bank_address
      - 3916.holding_type
      - 3916.crypto_account_number
      - 3916.crypto_opening_date
      - 3916.crypto_closing_date
      - 3916.crypto_provider_code
      - 3916.crypto_provider_name
      - 3916.crypto_provider_address
      - 3916.crypto_holding_type
      - 3916.account_use
      - 3916.policy_name
      - 3916.policy_number
      - 3916.policy_type
      - 3916.insurer_name
      - 3916.insurer_address
      - 3916.policy_risks
      - 3916.policy_start_date
      - 3916.policy_duration_months
      - 3916.policy_premiums
      - 3916.policy_value

  - code: tick_main_return
    title:
      en: Tick the box on your tax return
      fr: Cochez la case de la déclaration
    detail:
      en: >-
        At the bottom of page 4 of form 2042, tick 8UU for bank and crypto accounts, and 8TT for life insurance.
        These codes are from the form for 2025 income: check them on the new form in April 2027.
      fr: >-
        En bas de la page 4 du formulaire 2042, cochez 8UU pour les comptes bancaires et de cryptoactifs,
        et 8TT pour l’assurance-vie. Ces codes sont ceux des revenus de 2025 : vérifiez-les sur le nouveau
        formulaire en avril 2027.
    field_ids: [2042.has_foreign_accounts, 2042.has_foreign_life_insurance]

  - code: send_with_return
    title:
      en: Send the forms with your return
      fr: Joignez le tout à votre déclaration
    detail:
      en: >-
        On paper, date and sign each form 3916 and attach it to form 2042. If you file online, fill in form
        3916 online too, as part of the return. Keep a copy for next year.
      fr: >-
        Sur papier, datez et signez chaque formulaire 3916 et joignez-le au 2042. Si vous déclarez en ligne,
        remplissez aussi le 3916 en ligne, pendant la déclaration. Gardez une copie pour l’an prochain.
    url: https://cfspart.impots.gouv.fr/LoginMDP
    term_keys: [declaration_revenus]

documents:
  - code: foreign_account_statement
    note:
      en: One per account, to copy the details from. You do not send it.
      fr: Un par compte, pour en recopier les informations. Vous ne l’envoyez pas.

mistakes:
  - en: Leaving out an old account because it is empty or unused.
    fr: Omettre un ancien compte parce qu’il est vide ou inutilisé.
  - en: Ticking box 8UU without attaching form 3916.
    fr: Cocher la case 8UU sans joindre le formulaire 3916.
  - en: Declaring an account only once. It is due every year, including the year you close it.
    fr: >-
      Ne déclarer un compte qu’une fois. Il faut le faire chaque année, y compris celle de sa clôture.
  - en: Declaring the account but not the interest it earned.
    fr: Déclarer le compte, mais pas les intérêts qu’il a rapportés.
after_submission:
  en: >-
    You get no separate answer, only your usual tax notice in summer. Declare the same accounts again next
    spring.
  fr: >-
    Vous ne recevez pas de réponse distincte, seulement votre avis d’impôt en été. Déclarez de nouveau ces
    comptes au printemps suivant.
without_response:
  en: >-
    Silence is normal. If you left an account out in an earlier year, write to your tax office now to put
    it right. If you have already received a fine or an audit letter, get legal advice.
  fr: >-
    L’absence de réponse est normale. Si vous avez oublié un compte une année passée, écrivez dès maintenant
    aux impôts pour régulariser. Si vous avez déjà reçu une amende ou un avis de contrôle, demandez un conseil
    juridique.
form_codes: ["3916", "2042"]
term_keys: [compte_etranger, actifs_numeriques, assurance_vie, foyer_fiscal]
letter_template_codes: [cover_letter]
related_procedure_codes: [first_tax_return, foreign_income, tax_correction]

plan_rules:
  - stage: first_year
    reason:
      en: >-
        If you kept an account outside France, declare it with your first tax return, even if you never use
        it.
      fr: >-
        Si vous avez gardé un compte hors de France, déclarez-le avec votre première déclaration de revenus,
        même inutilisé.

sources:
  - id: F34342
    publisher: Service Public
    title: Doit-on déclarer les comptes ouverts à l'étranger ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34342
    updated_on: 2026-07-09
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
  - id: cerfa-11916
    publisher: DGFiP
    title: "Formulaire 3916 - 3916 bis : comptes à l’étranger"
    url: https://www.impots.gouv.fr/portail/node/9106
    updated_on: 2026-03-16
  - id: 2041-NOT
    publisher: DGFiP
    title: "Notice 2041-NOT : remplir la déclaration de revenus 2025"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R1281
    updated_on: 2026-02-25
