code: "3916"
title:
  en: Account held abroad (form 3916)
  fr: Compte à l’étranger (formulaire 3916)
short_title:
  en: Form 3916
  fr: Formulaire 3916
edition: 11916*13

fields:
  - id: 3916.holder_name
    official_label: Nom patronymique (et nom d’usage, s’il y a lieu), prénom(s)
    meaning:
      en: >-
        Your birth surname and first names, if you hold the account or have power of attorney over it. Add
        your surname in use if you have one.
      fr: >-
        Votre nom de naissance et vos prénoms, si vous détenez le compte ou avez une procuration dessus.
        Ajoutez votre nom d’usage si vous en avez un.
    tip:
      en: >-
        For a joint account with the spouse you file with, one form with both names is enough. For an account
        of someone else in your household, write their details by hand on a separate form.
      fr: >-
        Pour un compte joint avec le conjoint de votre déclaration commune, un seul formulaire aux deux noms
        suffit. Pour le compte d’un autre membre du foyer, écrivez ses informations à la main sur un
        formulaire à part.
    page: 1
    section: 1. Identité du déclarant
    dossier_key: identity.full_name

  - id: 3916.holder_birth_date
    official_label: Date de naissance
    meaning:
      en: Your date of birth. Write it on the line under the name.
      fr: Votre date de naissance. Écrivez-la sur la ligne sous le nom.
    page: 1
    section: 1. Identité du déclarant
    value_type: date
    dossier_key: identity.birth_date

  - id: 3916.holder_birth_place
    official_label: Lieu de naissance
    meaning:
      en: Your town of birth. Write it on the third line.
      fr: Votre ville de naissance. Écrivez-la sur la troisième ligne.
    page: 1
    section: 1. Identité du déclarant
    dossier_key: identity.birth_city

  - id: 3916.address
    official_label: Adresse au 1er janvier de l’année
    meaning:
      en: "Your home address on 1 January: number, street, town and country."
      fr: "L’adresse de votre domicile au 1er janvier : numéro, rue, ville et pays."
    page: 1
    section: 1. Identité du déclarant
    dossier_key: address.full

  - id: 3916.account_kind
    official_label: Nature du compte, contrat ou placement
    meaning:
      en: >-
        What you are declaring on this form. A bank account uses sections 3 and 5, a crypto account 4 and
        5, and life insurance section 7.
      fr: >-
        Ce que vous déclarez sur ce formulaire. Un compte bancaire utilise les cadres 3 et 5, un compte de
        cryptoactifs les cadres 4 et 5, une assurance-vie le cadre 7.
    tip:
      en: Use a separate form for each account.
      fr: Utilisez un formulaire par compte.
    page: 2
    section: 2. Nature du compte, contrat ou placement
    value_type: choice
    options:
      - value: bank
        label:
          en: Bank account
          fr: Compte bancaire
        official_label: Compte bancaire
      - value: crypto
        label:
          en: Crypto account
          fr: Compte de cryptoactifs
        official_label: Compte d’actifs numériques
      - value: life_insurance
        label:
          en: Life insurance or similar policy
          fr: Assurance-vie ou contrat similaire
        official_label: Contrat de capitalisation ou placement de même nature
    dossier_key: bank.foreign_account_kind
    term_keys: [compte_etranger, actifs_numeriques, assurance_vie]

  - id: 3916.account_number
    official_label: Numéro de compte
    meaning:
      en: The number of the bank account abroad, or its IBAN. It is on your statements.
      fr: Le numéro du compte bancaire à l’étranger, ou son IBAN. Il figure sur vos relevés.
    page: 2
    section: 3. Informations relatives au compte bancaire
    dossier_key: bank.foreign_account_number
    when:
      bank.foreign_account_kind: [bank]

  - id: 3916.account_type
    official_label: Caractéristiques du compte
    meaning:
      en: Whether it is an everyday account, a savings account or something else.
      fr: >-
        Indiquez s’il s’agit d’un compte courant, d’un compte d’épargne ou d’un autre type de compte.
    page: 2
    section: 3. Informations relatives au compte bancaire
    value_type: choice
    options:
      - value: current
        label:
          en: Current account
          fr: Compte courant
        official_label: Compte courant
      - value: savings
        label:
          en: Savings account
          fr: Compte d’épargne
        official_label: Compte d’épargne
      - value: other
        label:
          en: Other
          fr: Autre
        official_label: Autres
    when:
      bank.foreign_account_kind: [bank]

  - id: 3916.opening_date
    official_label: Date d’ouverture
    meaning:
      en: The date the bank account was opened, even if that was long before you came to France.
      fr: La date d’ouverture du compte bancaire, même bien avant votre arrivée en France.
    tip:
      en: Look on the opening contract, or ask the bank.
      fr: Regardez le contrat d’ouverture, ou demandez à la banque.
    page: 2
    section: 3. Informations relatives au compte bancaire
    value_type: date
    when:
      bank.foreign_account_kind: [bank]

  - id: 3916.closing_date
    official_label: Date de clôture
    meaning:
      en: The date the bank account was closed. Leave it empty if it is still open.
      fr: La date de clôture du compte bancaire. Laissez vide s’il est toujours ouvert.
    page: 2
    section: 3. Informations relatives au compte bancaire
    value_type: date
    required: false
    when:
      bank.foreign_account_kind: [bank]

  - id: 3916.bank_name
    official_label: Désignation de l’organisme gestionnaire du compte
    meaning:
      en: The full name of the bank abroad, as on your statements.
      fr: Le nom complet de la banque à l’étranger, comme sur vos relevés.
    page: 2
    section: 3. Informations relatives au compte bancaire
    when:
      bank.foreign_account_kind: [bank]

  - id: 3916.bank_address
    official_label: Adresse de l’organisme gestionnaire du compte
    meaning:
      en: "The bank’s address: number, street, town and country."
      fr: "L’adresse de la banque : numéro, rue, ville et pays."
    page: 2
    section: 3. Informations relatives au compte bancaire
    when:
      bank.foreign_account_kind: [bank]

  - id: 3916.holding_type
    official_label: Modalités de détention du compte bancaire
    meaning:
      en: >-
        Whether the account is yours, or someone else’s that you can use. For someone else’s, also fill in
        section 6.
      fr: >-
        Indiquez si le compte est le vôtre, ou celui d’une autre personne que vous pouvez utiliser. Dans ce
        cas, remplissez aussi le cadre 6.
    tip:
      en: A power of attorney used only for the benefit of a non-resident need not be declared.
      fr: Une procuration qui sert uniquement les intérêts d’un non-résident n’est pas à déclarer.
    page: 2
    section: 3. Informations relatives au compte bancaire
    value_type: choice
    options:
      - value: holder
        label:
          en: The account is in my name
          fr: Le compte est à mon nom
        official_label: Titulaire en propre
      - value: proxy
        label:
          en: I have power of attorney
          fr: J’ai une procuration
        official_label: Bénéficiaire d’une procuration
    when:
      bank.foreign_account_kind: [bank]

  - id: 3916.crypto_account_number
    official_label: Numéro de compte ou l’adresse e-mail ayant servi à l’ouverture du compte
    meaning:
      en: The number of the crypto account, or the email address you opened it with.
      fr: Le numéro du compte de cryptoactifs, ou l’adresse e-mail utilisée pour l’ouvrir.
    tip:
      en: Never write a password, a private key or a recovery phrase.
      fr: N’écrivez jamais de mot de passe, de clé privée ni de phrase de récupération.
    page: 2
    section: 4. Informations relatives au compte d’actifs numériques
    dossier_key: bank.crypto_account_number
    when:
      bank.foreign_account_kind: [crypto]
    term_keys: [actifs_numeriques]

  - id: 3916.crypto_opening_date
    official_label: Date d’ouverture
    meaning:
      en: The date you opened the crypto account. The platform’s welcome email shows it.
      fr: >-
        La date d’ouverture du compte de cryptoactifs. L’e-mail de bienvenue de la plateforme l’indique.
    page: 2
    section: 4. Informations relatives au compte d’actifs numériques
    value_type: date
    when:
      bank.foreign_account_kind: [crypto]

  - id: 3916.crypto_closing_date
    official_label: Date de clôture
    meaning:
      en: The date the crypto account was closed. Leave it empty if it is still open.
      fr: La date de clôture du compte de cryptoactifs. Laissez vide s’il est toujours ouvert.
    page: 2
    section: 4. Informations relatives au compte d’actifs numériques
    value_type: date
    required: false
    when:
      bank.foreign_account_kind: [crypto]

  - id: 3916.crypto_provider_code
    official_label: Parmi les PSAN fournis dans la liste
    meaning:
      en: >-
        The three-digit code of your platform, from the list on page 6. If it is not listed, fill in the next
        lines instead.
      fr: >-
        Le code à trois chiffres de votre plateforme, d’après la liste de la page 6. Si elle n’y est pas,
        remplissez les lignes suivantes.
    page: 2
    section: 4. Informations relatives au compte d’actifs numériques
    required: false
    when:
      bank.foreign_account_kind: [crypto]

  - id: 3916.crypto_provider_name
    official_label: Le nom du PSAN
    meaning:
      en: The name of the platform, if it is not in the list on page 6.
      fr: Le nom de la plateforme, si elle n’est pas dans la liste de la page 6.
    page: 2
    section: 4. Informations relatives au compte d’actifs numériques
    required: false
    when:
      bank.foreign_account_kind: [crypto]

  - id: 3916.crypto_provider_address
    official_label: L’adresse postale du PSAN
    meaning:
      en: The postal address of the platform, if it is not in the list. Look in its legal notice.
      fr: >-
        L’adresse postale de la plateforme, si elle n’est pas dans la liste. Cherchez dans ses mentions légales.
    page: 2
    section: 4. Informations relatives au compte d’actifs numériques
    required: false
    when:
      bank.foreign_account_kind: [crypto]

  - id: 3916.crypto_provider_url
    official_label: Le cas échéant, son URL
    meaning:
      en: The website of the platform, if it is not in the list.
      fr: Le site internet de la plateforme, si elle n’est pas dans la liste.
    page: 2
    section: 4. Informations relatives au compte d’actifs numériques
    required: false
    when:
      bank.foreign_account_kind: [crypto]

  - id: 3916.crypto_holding_type
    official_label: Modalités de détention du compte d’actifs numériques
    meaning:
      en: >-
        Whether the crypto account is yours, or someone else’s that you can use. For someone else’s, also
        fill in section 6.
      fr: >-
        Indiquez si le compte de cryptoactifs est le vôtre, ou celui d’une autre personne. Dans ce cas, remplissez
        aussi le cadre 6.
    page: 2
    section: 4. Informations relatives au compte d’actifs numériques
    value_type: choice
    options:
      - value: holder
        label:
          en: The account is in my name
          fr: Le compte est à mon nom
        official_label: Titulaire en propre
      - value: proxy
        label:
          en: I have power of attorney
          fr: J’ai une procuration
        official_label: Bénéficiaire d’une procuration
    when:
      bank.foreign_account_kind: [crypto]

  - id: 3916.account_use
    official_label: Usage du compte
    meaning:
      en: >-
        Whether you use the account privately, for your own business, or both. Business use needs the business
        details below.
      fr: >-
        Indiquez si le compte sert à titre privé, pour votre propre entreprise, ou les deux. Un usage professionnel
        demande les informations sur l’entreprise, en dessous.
    page: 3
    section: 5. Usage du compte
    value_type: choice
    options:
      - value: personal
        label:
          en: Personal only
          fr: Personnel uniquement
        official_label: Usage personnel exclusivement
      - value: business
        label:
          en: Business only
          fr: Professionnel uniquement
        official_label: Usage professionnel exclusivement
      - value: mixed
        label:
          en: Both
          fr: Les deux
        official_label: Usage mixte personnel et professionnel
    when:
      bank.foreign_account_kind: [bank, crypto]

  - id: 3916.business_name
    official_label: Désignation ou raison sociale de l’entreprise
    meaning:
      en: "For business or mixed use only: the name of your business."
      fr: "Seulement pour un usage professionnel ou mixte : le nom de votre entreprise."
    page: 3
    section: 5. Usage du compte
    required: false
    when:
      bank.foreign_account_kind: [bank, crypto]

  - id: 3916.business_legal_form
    official_label: Forme juridique de l’entreprise
    meaning:
      en: >-
        For business or mixed use only: the code from page 5. A sole trader (entreprise individuelle) writes
        01.
      fr: >-
        Seulement pour un usage professionnel ou mixte : le code indiqué en page 5. Pour une entreprise individuelle,
        écrivez 01.
    page: 3
    section: 5. Usage du compte
    required: false
    when:
      bank.foreign_account_kind: [bank, crypto]

  - id: 3916.business_siret
    official_label: Numéro SIRET
    meaning:
      en: "For business or mixed use only: the SIRET number of your business."
      fr: "Seulement pour un usage professionnel ou mixte : le numéro SIRET de votre entreprise."
    page: 3
    section: 5. Usage du compte
    dossier_key: employment.siret
    required: false
    when:
      bank.foreign_account_kind: [bank, crypto]

  - id: 3916.business_address
    official_label: Adresse du lieu d’exercice de l’activité
    meaning:
      en: "For business or mixed use only: the address where you work."
      fr: "Seulement pour un usage professionnel ou mixte : l’adresse où vous exercez."
    page: 3
    section: 5. Usage du compte
    required: false
    when:
      bank.foreign_account_kind: [bank, crypto]

  - id: 3916.principal_birth_surname
    official_label: Nom de naissance
    meaning:
      en: >-
        Only if you have power of attorney: the birth surname of the person who owns the account.
      fr: "Seulement si vous avez une procuration : le nom de naissance du titulaire du compte."
    page: 3
    section: "6. Dans le cas d’une procuration : renseignements concernant le titulaire du compte"
    required: false
    when:
      bank.foreign_account_kind: [bank, crypto]

  - id: 3916.principal_first_names
    official_label: Prénom
    meaning:
      en: "Only if you have power of attorney: the first name of the person who owns the account."
      fr: "Seulement si vous avez une procuration : le prénom du titulaire du compte."
    page: 3
    section: "6. Dans le cas d’une procuration : renseignements concernant le titulaire du compte"
    required: false
    when:
      bank.foreign_account_kind: [bank, crypto]

  - id: 3916.principal_birth_date
    official_label: Date de naissance
    meaning:
      en: >-
        Only if you have power of attorney: the date of birth of the person who owns the account.
      fr: "Seulement si vous avez une procuration : la date de naissance du titulaire du compte."
    page: 3
    section: "6. Dans le cas d’une procuration : renseignements concernant le titulaire du compte"
    value_type: date
    required: false
    when:
      bank.foreign_account_kind: [bank, crypto]

  - id: 3916.principal_birth_place
    official_label: Lieu de naissance
    meaning:
      en: >-
        Only if you have power of attorney: the place of birth of the person who owns the account.
      fr: "Seulement si vous avez une procuration : le lieu de naissance du titulaire du compte."
    page: 3
    section: "6. Dans le cas d’une procuration : renseignements concernant le titulaire du compte"
    required: false
    when:
      bank.foreign_account_kind: [bank, crypto]

  - id: 3916.principal_address
    official_label: Adresse du domicile
    meaning:
      en: "Only if you have power of attorney: the home address of the person who owns the account."
      fr: "Seulement si vous avez une procuration : l’adresse du titulaire du compte."
    page: 3
    section: "6. Dans le cas d’une procuration : renseignements concernant le titulaire du compte"
    required: false
    when:
      bank.foreign_account_kind: [bank, crypto]

  - id: 3916.policy_name
    official_label: Désignation du contrat ou placement
    meaning:
      en: The name of the policy, as on your contract.
      fr: Le nom du contrat, tel qu’il figure sur vos documents.
    page: 3
    section: 7. Informations relatives au contrat de capitalisation ou placement de même nature
    when:
      bank.foreign_account_kind: [life_insurance]
    term_keys: [assurance_vie]

  - id: 3916.policy_number
    official_label: Référence du contrat ou placement
    meaning:
      en: The policy number. It is on your yearly statement.
      fr: Le numéro du contrat. Il figure sur votre relevé annuel.
    page: 3
    section: 7. Informations relatives au contrat de capitalisation ou placement de même nature
    dossier_key: bank.foreign_policy_number
    when:
      bank.foreign_account_kind: [life_insurance]

  - id: 3916.policy_type
    official_label: Caractéristiques du contrat
    meaning:
      en: The kind of policy. Life insurance is the second box.
      fr: Le type de contrat. L’assurance-vie correspond à la deuxième case.
    page: 3
    section: 7. Informations relatives au contrat de capitalisation ou placement de même nature
    value_type: choice
    options:
      - value: capitalization
        label:
          en: Capitalisation contract
          fr: Contrat de capitalisation
        official_label: Contrat de capitalisation
      - value: life_insurance
        label:
          en: Life insurance
          fr: Assurance-vie
        official_label: Autre placement de même nature (ex. contrat d’assurance-vie)
      - value: other
        label:
          en: Another similar investment
          fr: Autre placement similaire
        official_label: Autre placement de même nature (autre)
    when:
      bank.foreign_account_kind: [life_insurance]

  - id: 3916.insurer_name
    official_label: Désignation de l’organisme d’assurance
    meaning:
      en: The name of the insurer, and of the branch that covers you if there is one.
      fr: Le nom de l’assureur et, le cas échéant, de la succursale qui vous couvre.
    page: 3
    section: 7. Informations relatives au contrat de capitalisation ou placement de même nature
    when:
      bank.foreign_account_kind: [life_insurance]

  - id: 3916.insurer_address
    official_label: Adresse de cet organisme
    meaning:
      en: "The insurer’s address: number, street, town and country."
      fr: "L’adresse de l’assureur : numéro, rue, ville et pays."
    page: 4
    section: 7. Informations relatives au contrat de capitalisation ou placement de même nature
    when:
      bank.foreign_account_kind: [life_insurance]

  - id: 3916.policy_risks
    official_label: Nature des risques garantis
    meaning:
      en: What the policy covers, as your contract says. For death, write “décès”.
      fr: Ce que le contrat garantit, d’après vos documents, par exemple le décès.
    page: 4
    section: 7. Informations relatives au contrat de capitalisation ou placement de même nature
    when:
      bank.foreign_account_kind: [life_insurance]

  - id: 3916.policy_start_date
    official_label: Moment à partir duquel le risque est garanti
    meaning:
      en: The date cover began. Unless the contract says otherwise, it is the day you took it out.
      fr: >-
        La date de début de la garantie. Sauf mention contraire du contrat, c’est la date de souscription.
    page: 4
    section: 7. Informations relatives au contrat de capitalisation ou placement de même nature
    value_type: date
    when:
      bank.foreign_account_kind: [life_insurance]

  - id: 3916.policy_duration_months
    official_label: Durée de la garantie (en nombre de mois)
    meaning:
      en: How long the cover lasts, in months.
      fr: La durée de la garantie, en mois.
    page: 4
    section: 7. Informations relatives au contrat de capitalisation ou placement de même nature
    value_type: integer
    required: false
    when:
      bank.foreign_account_kind: [life_insurance]

  - id: 3916.policy_amendment_date
    official_label: Date d’effet des avenants intervenus en cours d’année
    meaning:
      en: If the contract was changed during the year, the date the change took effect.
      fr: Si le contrat a été modifié pendant l’année, la date d’effet de la modification.
    page: 4
    section: 7. Informations relatives au contrat de capitalisation ou placement de même nature
    value_type: date
    required: false
    when:
      bank.foreign_account_kind: [life_insurance]

  - id: 3916.partial_withdrawal_date
    official_label: Date d’effet de chaque opération de dénouement partiel
    meaning:
      en: If you took part of the money out during the year, the date.
      fr: Si vous avez retiré une partie des fonds pendant l’année, la date du retrait.
    page: 4
    section: 7. Informations relatives au contrat de capitalisation ou placement de même nature
    value_type: date
    required: false
    when:
      bank.foreign_account_kind: [life_insurance]

  - id: 3916.partial_withdrawal_amount
    official_label: "Dénouement partiel : montant"
    meaning:
      en: The amount of that partial withdrawal, in euros.
      fr: Le montant de ce retrait partiel, en euros.
    page: 4
    section: 7. Informations relatives au contrat de capitalisation ou placement de même nature
    value_type: amount
    required: false
    when:
      bank.foreign_account_kind: [life_insurance]

  - id: 3916.full_withdrawal_date
    official_label: Date d’effet de l’opération de dénouement total
    meaning:
      en: If the policy ended during the year, the date.
      fr: Si le contrat a pris fin pendant l’année, la date de fin.
    page: 4
    section: 7. Informations relatives au contrat de capitalisation ou placement de même nature
    value_type: date
    required: false
    when:
      bank.foreign_account_kind: [life_insurance]

  - id: 3916.full_withdrawal_amount
    official_label: "Dénouement total : montant"
    meaning:
      en: The amount paid out when the policy ended, in euros.
      fr: Le montant versé à la fin du contrat, en euros.
    page: 4
    section: 7. Informations relatives au contrat de capitalisation ou placement de même nature
    value_type: amount
    required: false
    when:
      bank.foreign_account_kind: [life_insurance]

  - id: 3916.policy_premiums
    official_label: Montant total des opérations de versement des primes effectuées en cours d’année
    meaning:
      en: The total you paid into the policy during the year, in euros.
      fr: Le total de vos versements sur le contrat pendant l’année, en euros.
    page: 4
    section: 7. Informations relatives au contrat de capitalisation ou placement de même nature
    value_type: amount
    required: false
    when:
      bank.foreign_account_kind: [life_insurance]

  - id: 3916.policy_value
    official_label: Valeur de rachat ou montant du capital garanti
    meaning:
      en: >-
        The cash-in value or guaranteed sum on 1 January of the year you are declaring, in euros.
      fr: La valeur de rachat ou le capital garanti au 1er janvier de l’année déclarée, en euros.
    page: 4
    section: 7. Informations relatives au contrat de capitalisation ou placement de même nature
    value_type: amount
    required: false
    when:
      bank.foreign_account_kind: [life_insurance]

  - id: 3916.signature_place
    official_label: Fait à
    meaning:
      en: The town where you are when you sign.
      fr: La commune où vous vous trouvez au moment de signer.
    page: 4
    section: Signature

  - id: 3916.signature_date
    official_label: Le
    meaning:
      en: The date on which you sign.
      fr: La date à laquelle vous signez.
    page: 4
    section: Signature
    value_type: date

  - id: 3916.signatory_name
    official_label: >-
      Nom(s) du (ou des) titulaire(s) du compte, ou bénéficiaire d’une procuration, ou souscripteur(s)
    meaning:
      en: Your name. Anyone else who signs this form adds theirs by hand.
      fr: Votre nom. Toute autre personne qui signe ce formulaire ajoute le sien à la main.
    page: 4
    section: Signature
    dossier_key: identity.full_name

  - id: 3916.signature
    official_label: Signature(s)
    meaning:
      en: Sign here by hand. Each holder of the account in your household signs too.
      fr: Signez ici à la main. Chaque titulaire du compte dans votre foyer signe aussi.
    page: 4
    section: Signature
    is_signature: true

sources:
  - id: cerfa-11916
    publisher: DGFiP
    title: "Formulaire 3916 - 3916 bis : comptes à l’étranger"
    url: https://www.impots.gouv.fr/portail/node/9106
    updated_on: 2026-03-16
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
