code: bank_account
topic: work_and_money
title:
  en: Open a bank account
  fr: Ouvrir un compte bancaire
summary:
  en: >-
    You open an account with an identity document and a proof of address, and get the RIB that employers and
    offices ask for. If a bank refuses and you have no account in France, the Banque de France names one that
    must take you.
  fr: >-
    Vous ouvrez un compte avec une pièce d’identité et un justificatif de domicile, et obtenez le RIB que
    demandent employeurs et organismes. En cas de refus, si vous n’avez pas de compte en France, la Banque
    de France désigne une banque qui doit vous accepter.
keywords:
  en: >-
    open a bank account, French bank, current account, checking account, get a RIB, French IBAN, bank details,
    debit card, bank refused me, right to an account, droit au compte, Banque de France
  fr: >-
    ouvrir un compte bancaire, compte en banque, compte courant, obtenir un RIB, IBAN français, carte bancaire,
    banque refuse, refus d’ouverture de compte, droit au compte, Banque de France
audience:
  en: >-
    Adults of any nationality who live legally in France. The right to an account, used after a refusal, is
    open to anyone whose home is in France.
  fr: >-
    Les personnes majeures de toute nationalité qui résident légalement en France. Le droit au compte, après
    un refus, est ouvert à toute personne domiciliée en France.
exclusions:
  en: >-
    Not for savings accounts or loans. You cannot use the right to an account if you already have a current
    account of your own in France; a joint account does not count.
  fr: >-
    Pas pour l’épargne ni le crédit. Vous ne pouvez pas utiliser le droit au compte si vous avez déjà un
    compte courant individuel en France ; un compte joint n’y fait pas obstacle.
office:
  name:
    en: A bank of your choice, or the Banque de France after a refusal
    fr: La banque de votre choix, ou la Banque de France après un refus
  url: https://www.banque-france.fr
cost:
  en: >-
    Opening is free. The bank may charge for running the account, so read its price list. Under the right
    to an account, the basic services are free.
  fr: >-
    L’ouverture est gratuite. La banque peut facturer la gestion du compte : lisez ses tarifs. Avec le droit
    au compte, les services de base sont gratuits.
deadline_rule:
  en: >-
    There is no deadline. A bank that has not answered 15 days after receiving your request is treated as
    having refused. Once the Banque de France names a bank, you have 6 months to contact it.
  fr: >-
    Il n’y a pas de date limite. Sans réponse 15 jours après la réception de votre demande, la banque est
    considérée comme ayant refusé. Quand la Banque de France désigne une banque, vous avez 6 mois pour la
    contacter.

steps:
  - code: choose_bank
    title:
      en: Choose a bank
      fr: Choisissez une banque
    detail:
      en: >-
        Compare the fees for the account, the card and transfers abroad. An online bank may ask for a first
        payment from another account in your name. Check that the IBAN starts with FR: any other is a foreign
        account, to declare with your tax return each year.
      fr: >-
        Comparez les frais de compte, de carte et de virement vers l’étranger. Une banque en ligne peut exiger
        un premier versement depuis un autre compte à votre nom. Vérifiez que l’IBAN commence par FR : sinon,
        c’est un compte à l’étranger, à déclarer aux impôts chaque année.
    term_keys: [compte_courant, frais_tenue_compte, iban]

  - code: apply_to_bank
    title:
      en: Ask to open the account
      fr: Demandez l’ouverture du compte
    detail:
      en: >-
        Bring a valid identity document with a photo, and a proof of address. If you stay with someone, ask
        them for an attestation d’hébergement. Get a dated receipt for your request, or send it by registered
        post with proof of delivery: you will need it if the bank does not answer.
      fr: >-
        Apportez une pièce d’identité valide avec photo et un justificatif de domicile. Si vous êtes hébergé,
        demandez une attestation d’hébergement à votre hôte. Obtenez un reçu daté de votre demande, ou envoyez-la
        en recommandé avec avis de réception : il servira si la banque ne répond pas.
    field_ids: [bank_account.birth_surname, bank_account.usage_surname, bank_account.first_names, bank_account.address]
    term_keys: [justificatif_domicile, election_domicile, lettre_recommandee]

  - code: claim_right_to_account
    title:
      en: If refused, ask the Banque de France
      fr: Refusé ? Saisissez la Banque de France
    detail:
      en: >-
        Only if the bank refuses, or is silent for 15 days: apply for the droit au compte online, at a Banque
        de France branch or by post. Send its form, your identity document, proof of address, the refusal
        letter or your dated receipt, and a sworn statement that you have no current account in France. It
        names a bank within 1 working day of receiving them. Contact that bank, which must open the account
        within 3 working days of having all its documents.
      fr: >-
        Seulement si la banque refuse ou ne répond pas sous 15 jours : demandez le droit au compte en ligne,
        au guichet de la Banque de France ou par courrier. Joignez son formulaire, votre pièce d’identité, un
        justificatif de domicile, la lettre de refus ou votre reçu daté, et une déclaration sur l’honneur
        indiquant que vous n’avez pas de compte courant en France. Elle désigne une banque en 1 jour ouvré
        après réception. Contactez cette banque : elle doit ouvrir le compte dans les 3 jours ouvrés une fois
        son dossier complet.
    url: https://accueil.banque-france.fr/uti/#/accueil
    term_keys: [droit_compte, banque_france, attestation_honneur]

  - code: sign_agreement
    title:
      en: Read and sign the agreement
      fr: Lisez et signez la convention
    detail:
      en: >-
        The bank gives you its prices and the convention de compte, your contract. Ask which services are
        optional before you sign, and keep your copy. You can close the account at any time, free of charge.
      fr: >-
        La banque vous remet ses tarifs et la convention de compte, votre contrat. Demandez quels services
        sont facultatifs avant de signer, et gardez votre exemplaire. Vous pouvez fermer le compte à tout
        moment, gratuitement.
    term_keys: [convention_compte]

  - code: save_bank_details
    title:
      en: Save your RIB
      fr: Enregistrez votre RIB
    detail:
      en: >-
        Download your RIB from the bank’s app, or ask for it at the branch. Give it to your employer, the
        health insurance office and the CAF so that they can pay you. None of them needs your card code or
        your banking password.
      fr: >-
        Téléchargez votre RIB dans l’application de la banque, ou demandez-le en agence. Donnez-le à votre
        employeur, à l’Assurance maladie et à la CAF pour être payé. Aucun d’eux n’a besoin de votre code
        de carte ni de votre mot de passe bancaire.
    field_ids: [bank_account.account_holder, bank_account.bank_name, bank_account.iban, bank_account.bic]
    term_keys: [rib, virement, prelevement_sepa]

fields:
  - id: bank_account.birth_surname
    official_label: Nom de famille
    meaning:
      en: Your surname at birth, as on your identity document.
      fr: Votre nom de naissance, comme sur votre pièce d’identité.
    dossier_key: identity.birth_surname

  - id: bank_account.usage_surname
    official_label: Nom d’usage
    meaning:
      en: >-
        Your married or double name, if you want it on the account. The bank checks that it is on your identity
        document.
      fr: >-
        Votre nom marital ou double nom, si vous le voulez sur le compte. La banque vérifie qu’il figure sur
        votre pièce d’identité.
    dossier_key: identity.usage_surname
    required: false

  - id: bank_account.first_names
    official_label: Prénoms
    meaning:
      en: Your first names, in the order of your identity document. The first one appears on the account.
      fr: Vos prénoms, dans l’ordre de votre pièce d’identité. Le premier figurera sur le compte.
    dossier_key: identity.first_names

  - id: bank_account.address
    official_label: Adresse du domicile
    meaning:
      en: Your address in France, the same as on your proof of address.
      fr: Votre adresse en France, la même que sur votre justificatif de domicile.
    dossier_key: address.full

  - id: bank_account.account_holder
    official_label: Titulaire du compte
    meaning:
      en: Your name, exactly as printed on the RIB.
      fr: Votre nom, exactement comme il est imprimé sur le RIB.
    dossier_key: bank.account_holder

  - id: bank_account.bank_name
    official_label: Nom de la banque
    meaning:
      en: The name of your bank, shown on the RIB.
      fr: Le nom de votre banque, indiqué sur le RIB.
    dossier_key: bank.name

  - id: bank_account.iban
    official_label: IBAN
    meaning:
      en: The long account number on your RIB. A French one starts with FR and has 27 characters.
      fr: >-
        Le long numéro de compte inscrit sur votre RIB. En France, il commence par FR et compte 27 caractères.
    value_type: iban
    dossier_key: bank.iban
    term_keys: [iban]

  - id: bank_account.bic
    official_label: BIC
    meaning:
      en: Your bank’s code of 8 or 11 characters, next to the IBAN on your RIB.
      fr: Le code de votre banque, de 8 ou 11 caractères, à côté de l’IBAN sur le RIB.
    value_type: bic
    dossier_key: bank.bic
    term_keys: [code_bic]

documents:
  - code: identity_document
    note:
      en: Valid, with a photo.
      fr: En cours de validité, avec photo.
  - code: residence_permit
    note:
      en: If you are not an EU, EEA or Swiss citizen, it shows that you live here legally.
      fr: Hors UE, EEE et Suisse, il montre que vous résidez légalement en France.
    required: false
    when:
      identity.nationality_group: [non_eu]
  - code: proof_of_address
    note:
      en: >-
        A rent receipt, water or electricity bill, or tax notice. For the Banque de France, a bill or receipt
        must be less than 3 months old.
      fr: >-
        Une quittance de loyer, une facture d’eau ou d’électricité, ou un avis d’impôt. Pour la Banque de
        France, la facture ou la quittance doit dater de moins de 3 mois.
  - code: bank_refusal_letter
    note:
      en: Only if you apply to the Banque de France.
      fr: Seulement si vous saisissez la Banque de France.
    required: false

mistakes:
  - en: >-
      Leaving with only a spoken refusal. The bank must give you a letter, and the Banque de France asks for
      it.
    fr: >-
      Repartir avec un simple refus oral. La banque doit vous remettre une lettre, et la Banque de France
      la demande.
  - en: >-
      Assuming that an app bank’s account is French. If the IBAN does not start with FR, declare it as a foreign
      account.
    fr: >-
      Croire qu’un compte en ligne est forcément français. Si l’IBAN ne commence pas par FR, déclarez-le comme
      compte à l’étranger.
  - en: Waiting for the named bank to open the account by itself. You must contact it within 6 months.
    fr: >-
      Attendre que la banque désignée ouvre le compte d’elle-même. C’est à vous de la contacter dans les 6
      mois.
  - en: Emptying an account instead of closing it. Fees can continue until you ask to close it.
    fr: >-
      Vider un compte au lieu de le fermer. Les frais peuvent continuer tant que vous ne demandez pas sa clôture.
after_submission:
  en: >-
    The bank checks your identity and decides; it is free to refuse. An account opened under the right to
    an account includes a card, transfers, direct debits and RIBs, but no overdraft or chequebook.
  fr: >-
    La banque vérifie votre identité et décide ; elle est libre de refuser. Un compte ouvert grâce au droit
    au compte comprend une carte, les virements, les prélèvements et les RIB, mais ni découvert ni chéquier.
without_response:
  en: >-
    After 15 days, silence counts as a refusal: take your dated receipt to the Banque de France. Your CAF
    or your town’s social action centre (CCAS) can help. For a problem with an open account, complain to the
    bank in writing, then to its mediator.
  fr: >-
    Après 15 jours, le silence vaut refus : présentez votre reçu daté à la Banque de France. Votre CAF ou
    le centre communal d’action sociale (CCAS) peut vous aider. Pour un problème sur un compte déjà ouvert,
    écrivez à la banque, puis à son médiateur.
term_keys: [rib, iban, compte_courant, convention_compte, droit_compte, banque_france, mediateur_bancaire]
letter_template_codes: [accommodation_certificate, sworn_statement, cover_letter]
related_procedure_codes: [foreign_accounts, health_insurance, housing_aid]

plan_rules:
  - stage: first_weeks
    reason:
      en: Employers, the health insurance office and the CAF all ask for a RIB, your bank details, to pay
        you.
      fr: >-
        Employeur, Assurance maladie et CAF demandent tous un RIB, vos coordonnées bancaires, pour vous payer.

sources:
  - id: F2413
    publisher: Service Public
    title: Compte bancaire individuel
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2413
    updated_on: 2026-05-22
  - id: F2417
    publisher: Service Public
    title: "Refus d'ouverture de compte bancaire : droit au compte"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2417
    updated_on: 2026-10-19
  - id: F20523
    publisher: Service Public
    title: "Médiateur bancaire : comment y recourir ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F20523
    updated_on: 2026-07-28
  - id: F34342
    publisher: Service Public
    title: Doit-on déclarer les comptes ouverts à l'étranger ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34342
    updated_on: 2026-07-09
