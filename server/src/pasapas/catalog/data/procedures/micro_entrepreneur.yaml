code: micro_entrepreneur
topic: work_and_money
title:
  en: Become a micro-entrepreneur
  fr: Devenir micro-entrepreneur
summary:
  en: >-
    This is the simplest way to work for yourself: register online, usually free, then pay Urssaf a share
    of what clients pay you. If you are not an EU, EEA or Swiss citizen, your permit must allow self-employment;
    a student permit does not.
  fr: >-
    C’est la façon la plus simple de travailler à votre compte : une inscription en ligne, en général gratuite,
    puis un pourcentage de vos recettes à payer à l’Urssaf. Hors UE, EEE et Suisse, votre titre doit autoriser
    le travail indépendant, ce qui exclut le titre étudiant.
keywords:
  en: >-
    micro-entrepreneur, auto-entrepreneur, freelance, self-employed, sole trader, start a business, work for
    myself, side business, invoice clients, consultant, get a SIRET, Urssaf, declare turnover, Acre, CFE
  fr: >-
    micro-entrepreneur, auto-entrepreneur, micro-entreprise, freelance, indépendant, créer mon entreprise,
    travailler à mon compte, facturer des clients, obtenir un SIRET, Urssaf, déclarer mon chiffre d’affaires,
    guichet unique, Acre, CFE
audience:
  en: >-
    People living in France who work alone in a trade, craft or profession. EU, EEA and Swiss citizens need no
    permit. As of October 2026, yearly turnover is limited to €203,100 for selling goods and €83,600 for
    services; you leave the scheme after 2 years in a row above it. In your first year, the limit shrinks in
    proportion to your days in business.
  fr: >-
    Les personnes qui vivent en France et exercent seules une activité commerciale, artisanale ou libérale.
    Les citoyens de l’UE, de l’EEE et de la Suisse n’ont pas besoin de titre. En octobre 2026, le chiffre
    d’affaires annuel est plafonné à 203 100 € pour la vente et à 83 600 € pour les services ; vous quittez le
    régime après 2 années de dépassement de suite. La première année, le plafond est réduit au prorata de vos
    jours d’activité.
exclusions:
  en: >-
    Not for holders of a student or visitor permit. Some work is excluded, including farming, estate agency,
    and legal and medical professions. Holiday lets have their own limits and rates.
  fr: >-
    Pas pour les titulaires d’un titre étudiant ou visiteur. Certaines activités sont exclues, dont l’agriculture,
    le métier d’agent immobilier et les professions juridiques et médicales. Les meublés de tourisme ont leurs
    propres plafonds et taux.
office:
  name:
    en: The business formalities website (INPI)
    fr: Guichet des formalités des entreprises (INPI)
  url: https://procedures.inpi.fr/
cost:
  en: >-
    Registering is free, except for commercial agents. As of October 2026, social contributions are 12.3%
    of turnover for selling goods, 21.2% for trade and craft services, and 25.6% for professional services
    (23.2% under the Cipav pension fund). Income tax and local business tax are extra.
  fr: >-
    L’immatriculation est gratuite, sauf pour les agents commerciaux. En octobre 2026, les cotisations sociales
    sont de 12,3 % du chiffre d’affaires pour la vente, de 21,2 % pour les services commerciaux et artisanaux,
    et de 25,6 % en libéral (23,2 % à la Cipav). L’impôt sur le revenu et la CFE s’y ajoutent.
fees:
  - label:
      en: Registration, for commercial agents only
      fr: Immatriculation, pour les agents commerciaux seulement
    eur: 23.21
    source_id: F36746
deadline_rule:
  en: >-
    Register between 1 month before you start work and 15 days after. Ask for Acre relief within 60 days of
    your start date. Send the first local business tax form by 31 December of the year you start.
  fr: >-
    Immatriculez-vous au plus tôt 1 mois avant le début d’activité, et au plus tard 15 jours après. Demandez
    l’Acre dans les 60 jours qui suivent la date de début. Envoyez la déclaration initiale de CFE au plus
    tard le 31 décembre de l’année de création.

steps:
  - code: check_permit
    title:
      en: Check that your permit allows it
      fr: Vérifiez votre titre de séjour
    detail:
      en: >-
        If you are not an EU, EEA or Swiss citizen, you need a permit that allows self-employed work. Examples
        are the “entrepreneur/profession libérale” card and the “recherche d’emploi ou création d’entreprise”
        card. Algerians have their own certificates. With any other permit, ask your préfecture before you
        start: you may need a change of status.
      fr: >-
        Hors UE, EEE et Suisse, il vous faut un titre qui autorise une activité non salariée. C’est le cas par
        exemple des cartes « entrepreneur/profession libérale » et « recherche d’emploi ou création
        d’entreprise ». Les Algériens ont leurs propres certificats. Avec un autre titre, interrogez la
        préfecture avant de commencer : un changement de statut peut être nécessaire.
    warning:
      en: A student or visitor permit does not allow this work, even for a few hours.
      fr: Un titre étudiant ou visiteur n’autorise pas cette activité, même pour quelques heures.
    url: https://entreprendre.service-public.gouv.fr/vosdroits/F22494
    term_keys: [titre_sejour, prefecture]
    when:
      identity.nationality_group: [non_eu]

  - code: define_activity
    title:
      en: Define your activity and address
      fr: Définissez votre activité
    detail:
      en: >-
        Decide what you will sell, when you start and the business’s official address, which can be your home.
        Check whether your trade is regulated: hairdressing, for example, needs a qualification. Ask an insurer
        which cover your trade requires.
      fr: >-
        Décidez ce que vous vendez, quand vous commencez et l’adresse officielle de l’entreprise, qui peut
        être votre domicile. Vérifiez si votre métier est réglementé : la coiffure, par exemple, exige une
        qualification. Demandez à un assureur quelles garanties sont obligatoires pour votre métier.
    url: https://www.inpi.fr/annuaire-activites-professions-reglementees
    field_ids: [micro_entrepreneur.activity, micro_entrepreneur.activity_type, micro_entrepreneur.start_date,
      micro_entrepreneur.business_address]
    term_keys: [micro_entrepreneur, activite_reglementee]

  - code: register_business
    title:
      en: Register online
      fr: Immatriculez-vous en ligne
    detail:
      en: >-
        Apply on the official INPI site, between 1 month before you start and 15 days after. Attach your identity
        document, proof of the business address and your signed no-conviction statement. You get a receipt
        first, then a certificate with your business numbers.
      fr: >-
        Faites la demande sur le site officiel de l’INPI, entre 1 mois avant le début d’activité et 15 jours
        après. Joignez votre pièce d’identité, le justificatif d’adresse de l’entreprise et votre déclaration
        de non-condamnation signée. Vous recevez un récépissé, puis une attestation avec les numéros de l’entreprise.
    warning:
      en: >-
        Use only procedures.inpi.fr. Private sites charge for a registration that is free for almost everyone.
      fr: >-
        Utilisez seulement procedures.inpi.fr. Des sites privés font payer une démarche presque toujours gratuite.
    url: https://procedures.inpi.fr/
    field_ids: [micro_entrepreneur.birth_surname, micro_entrepreneur.first_names]
    term_keys: [guichet_formalites_entreprises, siren, code_ape]

  - code: choose_urssaf_options
    title:
      en: Choose your options with Urssaf
      fr: Choisissez vos options à l’Urssaf
    detail:
      en: >-
        Create your account on Urssaf’s auto-entrepreneur site. You declare monthly unless you ask for quarterly
        within your first month. Acre cuts your contributions by 25% for up to a year (as of July 2026) if
        you qualify, for example at 18 to 25 or on unemployment benefit. To get it, send Urssaf the Acre form
        with your proof of registration and of your situation.
      fr: >-
        Créez votre compte sur le site auto-entrepreneur de l’Urssaf. La déclaration est mensuelle, sauf si
        vous choisissez le trimestre dans le premier mois. L’Acre réduit vos cotisations de 25 % pendant un
        an au plus (en juillet 2026) si vous y avez droit, par exemple de 18 à 25 ans ou au chômage indemnisé.
        Pour l’obtenir, envoyez à l’Urssaf le formulaire, le justificatif de création et la preuve de votre
        situation.
    warning:
      en: Acre is not automatic. Ask within 60 days of the start date on your proof of registration.
      fr: >-
        L’Acre n’est pas automatique. Demandez-la dans les 60 jours après la date de début indiquée sur le
        justificatif de création.
    url: https://www.autoentrepreneur.urssaf.fr
    field_ids: [micro_entrepreneur.siret, micro_entrepreneur.declaration_frequency]
    term_keys: [urssaf, acre, cotisations_sociales]

  - code: declare_turnover
    title:
      en: Declare your turnover, even if zero
      fr: Déclarez votre chiffre d’affaires
    detail:
      en: >-
        Declare on Urssaf’s site what clients actually paid you, without VAT and without taking off expenses.
        The first declaration comes a few months after you start: check its date in your account. After that,
        each is due by the end of the month after the month or quarter it covers. Report the yearly total
        on your tax return too, on form 2042-C-PRO.
      fr: >-
        Déclarez sur le site de l’Urssaf ce que vos clients ont réellement payé, hors TVA et sans déduire
        de frais. La première déclaration a lieu quelques mois après le début : vérifiez sa date dans votre
        compte. Ensuite, déclarez avant la fin du mois qui suit le mois ou le trimestre concerné. Reportez
        aussi le total annuel sur votre déclaration de revenus (formulaire 2042-C-PRO).
    warning:
      en: >-
        Declare even when you earned nothing. Each missed declaration brings a €60.10 penalty (as of January
        2026), and Urssaf can bill you on a flat estimate.
      fr: >-
        Déclarez même sans recette. Chaque déclaration manquante entraîne 60,10 € de pénalité (en janvier
        2026), et l’Urssaf peut calculer vos cotisations sur une base forfaitaire.
    url: https://www.autoentrepreneur.urssaf.fr/portail/accueil/une-question/toutes-les-fiches-pratiques/declarer-et-payer-mes-cotisation.html
    term_keys: [chiffre_affaires, versement_liberatoire]

  - code: declare_local_tax
    title:
      en: Send the local business tax form
      fr: Envoyez la déclaration de CFE
    detail:
      en: >-
        Post form 1447-C-SD to your business tax office (SIE) by 31 December of the year you start. You pay
        no local business tax (CFE) for that first year, but you must send the form to get the exemption.
      fr: >-
        Envoyez par courrier le formulaire 1447-C-SD à votre service des impôts des entreprises (SIE), au
        plus tard le 31 décembre de l’année de création. Vous ne payez pas de CFE cette première année, mais
        il faut cette déclaration pour être exonéré.
    url: https://www.impots.gouv.fr/portail/formulaire/1447-c-sd/declaration-initiale-de-cotisation-fonciere-des-entreprises
    term_keys: [cotisation_fonciere_entreprises]

fields:
  - id: micro_entrepreneur.activity
    official_label: Activité exercée
    meaning:
      en: >-
        What you do, in a few French words, such as “traduction” or “cours d’anglais”. Put your main activity
        first.
      fr: >-
        Ce que vous faites, en quelques mots, par exemple « traduction » ou « cours d’anglais ». Commencez
        par l’activité principale.
    term_keys: [code_ape]

  - id: micro_entrepreneur.activity_type
    official_label: Nature de l’activité
    meaning:
      en: >-
        The kind of work that you do. It decides which register you go on and affects your contribution rate.
      fr: >-
        Le type de travail que vous faites. Il détermine votre registre et joue sur votre taux de cotisations.
    value_type: choice
    options:
      - value: commercial
        label:
          en: "Trade: selling goods or commercial services"
          fr: "Commerce : vente ou services commerciaux"
        official_label: Commerciale
      - value: craft
        label:
          en: "Craft: making, building or repairing"
          fr: "Artisanat : fabriquer, construire ou réparer"
        official_label: Artisanale
      - value: professional
        label:
          en: "Profession: advising, teaching or translating"
          fr: "Libéral : conseiller, enseigner ou traduire"
        official_label: Libérale

  - id: micro_entrepreneur.start_date
    official_label: Date de début d’activité
    meaning:
      en: "The day you start: at most 1 month after you apply, or 15 days before."
      fr: "Le jour où vous commencez : au plus 1 mois après la demande, ou 15 jours avant."
    tip:
      en: Acre lasts longest if you start at the beginning of January, April, July or October.
      fr: L’Acre dure plus longtemps si vous commencez début janvier, avril, juillet ou octobre.
    value_type: date

  - id: micro_entrepreneur.business_address
    official_label: Adresse de l’entreprise
    meaning:
      en: >-
        Where official post goes: your home, your premises, a coworking space or an address service. It appears
        on your invoices.
      fr: >-
        L’adresse du courrier officiel : domicile, local, espace de coworking ou société de domiciliation.
        Elle figure sur vos factures.
    tip:
      en: If it is your home, you can ask Insee, the statistics office, not to publish it.
      fr: Si c’est votre domicile, vous pouvez demander à l’Insee de ne pas la publier.

  - id: micro_entrepreneur.birth_surname
    official_label: Nom de naissance
    meaning:
      en: Your surname at birth, as on your identity document. The business is registered in your own name.
      fr: Votre nom de naissance, comme sur votre pièce d’identité. L’entreprise est immatriculée à votre
        nom.
    dossier_key: identity.birth_surname

  - id: micro_entrepreneur.first_names
    official_label: Prénoms
    meaning:
      en: All your first names, in the order of your identity document.
      fr: Tous vos prénoms, dans l’ordre de votre pièce d’identité.
    dossier_key: identity.first_names

  - id: micro_entrepreneur.siret
    official_label: Numéro SIRET
    meaning:
      en: The 14-digit number that you receive once your business is registered. Skip it until you have it.
      fr: Le numéro à 14 chiffres reçu après l’immatriculation. Passez si vous ne l’avez pas encore.
    dossier_key: employment.siret
    required: false
    term_keys: [siret]

  - id: micro_entrepreneur.declaration_frequency
    official_label: Périodicité de déclaration
    meaning:
      en: How often you declare your turnover and pay. The choice holds for the calendar year.
      fr: Le rythme auquel vous déclarez votre chiffre d’affaires et payez. Le choix vaut pour l’année civile.
    value_type: choice
    options:
      - value: monthly
        label:
          en: Every month
          fr: Chaque mois
        official_label: Mensuelle
      - value: quarterly
        label:
          en: Every 3 months
          fr: Tous les 3 mois
        official_label: Trimestrielle

documents:
  - code: identity_document
  - code: residence_permit
    note:
      en: If you are not an EU, EEA or Swiss citizen. It must allow self-employed work.
      fr: Hors UE, EEE et Suisse. Il doit autoriser une activité non salariée.
    when:
      identity.nationality_group: [non_eu]
  - code: proof_of_address
    note:
      en: "For the business’s address: a water, electricity or gas bill, for example."
      fr: "Pour l’adresse de l’entreprise : une facture d’eau, d’électricité ou de gaz, par exemple."
  - code: non_conviction_declaration
  - code: professional_qualification
    note:
      en: Only for a regulated trade.
      fr: Seulement pour une activité réglementée.
    required: false
  - code: spouse_information_statement
    note:
      en: Only if you are married under a shared property regime.
      fr: Seulement si vous êtes marié sous le régime de la communauté.
    required: false
    when:
      family.marital_status: [married]

mistakes:
  - en: Working without registering. It is an offence, with a fine of €7,500 as of March 2026.
    fr: Exercer sans être immatriculé. C’est un délit, puni de 7 500 € d’amende (en mars 2026).
  - en: Declaring your profit instead of your turnover. No expense or platform commission can be taken off.
    fr: >-
      Déclarer votre bénéfice au lieu du chiffre d’affaires. Ni les frais ni les commissions de plateforme
      ne se déduisent.
  - en: >-
      Forgetting VAT, which has lower limits than the scheme itself. As of January 2026, the basic limits
      are €37,500 a year for services and €85,000 for sales.
    fr: >-
      Oublier la TVA, dont les seuils sont plus bas que ceux du régime. En janvier 2026, les seuils de base
      sont de 37 500 € par an pour les services et de 85 000 € pour la vente.
  - en: >-
      Using your personal bank account. A commercial activity needs a separate one from the start, and any
      other once turnover tops €10,000 for 2 years in a row (as of May 2026).
    fr: >-
      Utiliser votre compte bancaire personnel. Il faut un compte dédié dès le début pour une activité
      commerciale, et pour les autres au-delà de 10 000 € de chiffre d’affaires 2 années de suite (en mai
      2026).
after_submission:
  en: >-
    You get a receipt marked “En attente d’immatriculation”. It is valid for up to 1 month and lets you start
    other steps, such as insurance. Your registration certificate follows, with your SIREN and activity code.
    If something is missing, you have 15 jours ouvrables (Saturdays count) to send it.
  fr: >-
    Vous recevez un récépissé portant la mention « En attente d’immatriculation ». Valable 1 mois au plus,
    il permet d’autres démarches, comme l’assurance. L’attestation d’immatriculation suit, avec votre SIREN
    et votre code APE. S’il manque une pièce, vous avez 15 jours ouvrables pour l’envoyer.
without_response:
  en: >-
    Check your file on the INPI site for a request for documents. If your receipt is about to expire, contact
    the INPI with your file number. For Acre, no answer from Urssaf within 30 days means that it is granted.
  fr: >-
    Regardez sur le site de l’INPI si une pièce vous est demandée. Si votre récépissé va expirer, contactez
    l’INPI avec votre numéro de dossier. Pour l’Acre, le silence de l’Urssaf pendant 30 jours vaut accord.
term_keys: [micro_entrepreneur, urssaf, chiffre_affaires, cotisations_sociales, siret, acre, franchise_base_tva,
  cotisation_fonciere_entreprises, france_travail]
letter_template_codes: [sworn_statement, follow_up]
related_procedure_codes: [first_tax_return, bank_account, health_insurance]

plan_rules:
  - when:
      identity.status: [self_employed]
    stage: first_weeks
    reason:
      en: >-
        You work for yourself, so your business must be registered. If you choose the micro scheme, apply
        no later than 15 days after you start.
      fr: >-
        Vous travaillez à votre compte : votre activité doit être immatriculée. Si vous choisissez la micro-entreprise,
        faites-le au plus tard 15 jours après le début.

sources:
  - id: F36746
    publisher: Service Public
    title: "Création d'entreprise : formalités d'immatriculation d'une micro-entreprise (auto-entrepreneur)"
    url: https://entreprendre.service-public.gouv.fr/vosdroits/F36746
    updated_on: 2026-03-18
  - id: F37398
    publisher: Service Public
    title: "Micro-entrepreneur : ce qu'il faut savoir"
    url: https://entreprendre.service-public.gouv.fr/vosdroits/F37398
    updated_on: 2026-10-16
  - id: F23961
    publisher: Service Public
    title: Comment devenir micro-entrepreneur ?
    url: https://entreprendre.service-public.gouv.fr/vosdroits/F23961
    updated_on: 2025-09-15
  - id: F22494
    publisher: Service Public
    title: Un étranger peut-il créer une entreprise en France ?
    url: https://entreprendre.service-public.gouv.fr/vosdroits/F22494
    updated_on: 2026-12-01
  - id: F36612
    publisher: Service Public
    title: Comment cumuler les statuts d'étudiant et de micro-entrepreneur ?
    url: https://entreprendre.service-public.gouv.fr/vosdroits/F36612
    updated_on: 2026-04-07
  - id: F302
    publisher: Service Public
    title: Carte de séjour temporaire "visiteur" d'un étranger en France
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F302
    updated_on: 2026-12-01
  - id: F23257
    publisher: Service Public
    title: "Micro-entrepreneur : quand déclarer son chiffre d'affaires ?"
    url: https://entreprendre.service-public.gouv.fr/vosdroits/F23257
    updated_on: 2026-01-01
  - id: F23267
    publisher: Service Public
    title: Régime fiscal de la micro-entreprise
    url: https://entreprendre.service-public.gouv.fr/vosdroits/F23267
    updated_on: 2026-05-13
  - id: F11677
    publisher: Service Public
    title: Aide à la création ou à la reprise d'une entreprise (Acre)
    url: https://entreprendre.service-public.gouv.fr/vosdroits/F11677
    updated_on: 2026-07-01
  - id: F23999
    publisher: Service Public
    title: Un micro-entrepreneur doit-il payer la cotisation foncière des entreprises (CFE) ?
    url: https://entreprendre.service-public.gouv.fr/vosdroits/F23999
    updated_on: 2026-03-26
  - id: F21746
    publisher: Service Public
    title: Franchise en base de TVA
    url: https://entreprendre.service-public.gouv.fr/vosdroits/F21746
    updated_on: 2026-01-01
  - id: F35991
    publisher: Service Public
    title: Compte bancaire du micro-entrepreneur (auto-entrepreneur)
    url: https://entreprendre.service-public.gouv.fr/vosdroits/F35991
    updated_on: 2026-05-28
