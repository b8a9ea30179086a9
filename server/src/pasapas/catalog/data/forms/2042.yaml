code: "2042"
title:
  en: Income tax return (form 2042)
  fr: Déclaration des revenus (formulaire 2042)
short_title:
  en: Form 2042
  fr: Formulaire 2042
edition: 10330*30
income_year: 2025

fields:
  - id: 2042.is_first_return
    default_value: "yes"
    official_label: Vous déposez une déclaration pour la première fois
    meaning:
      en: Tick this box if you have never filed a tax return in France.
      fr: Cochez cette case si vous n’avez jamais déclaré vos revenus en France.
    tip:
      en: Attach a copy of your passport, identity card or residence permit.
      fr: >-
        Joignez une copie de votre passeport, de votre carte d’identité ou de votre titre de séjour.
    page: 1
    section: Déclaration des revenus
    value_type: boolean
    term_keys: [declaration_revenus]

  - id: 2042.tax_number
    official_label: N° fiscal
    meaning:
      en: >-
        Your 13-digit French tax number. It is on your last tax notice or on a letter from the tax office.
      fr: >-
        Votre numéro fiscal français, à 13 chiffres. Il figure sur votre dernier avis d’impôt ou sur un courrier
        des impôts.
    tip:
      en: No number yet? Leave it empty. You can file a first return on paper without one.
      fr: >-
        Pas encore de numéro ? Laissez vide. Une première déclaration papier se fait sans numéro.
    page: 1
    section: Déclaration des revenus
    value_type: tax_number
    dossier_key: tax.number
    required: false
    term_keys: [numero_fiscal]

  - id: 2042.spouse_tax_number
    is_about_spouse: true
    official_label: N° fiscal du conjoint
    meaning:
      en: The 13-digit French tax number of your spouse or Pacs partner, if they have one.
      fr: Le numéro fiscal à 13 chiffres de votre conjoint ou partenaire de Pacs, s’il en a un.
    page: 1
    section: Déclaration des revenus
    value_type: tax_number
    dossier_key: family.spouse_tax_number
    required: false
    when:
      family.marital_status: [married, civil_partnership]
    term_keys: [numero_fiscal]

  - id: 2042.title
    official_label: Monsieur / Madame
    meaning:
      en: >-
        Tick the box that matches your identity document. You are déclarant 1, so use the left column.
      fr: >-
        Cochez la case qui correspond à votre pièce d’identité. Vous êtes le déclarant 1 : utilisez la colonne
        de gauche.
    page: 1
    section: État civil, déclarant 1
    value_type: choice
    options:
      - value: male
        label:
          en: Mr
          fr: Monsieur
        official_label: Monsieur
      - value: female
        label:
          en: Ms
          fr: Madame
        official_label: Madame
    dossier_key: identity.sex
    term_keys: [declarant]

  - id: 2042.birth_surname
    official_label: Nom de naissance
    meaning:
      en: Your family name as it is on your birth certificate.
      fr: Votre nom de famille tel qu’il figure sur votre acte de naissance.
    tip:
      en: A married name goes on its own line, further down.
      fr: Le nom d’époux ou d’épouse a sa propre ligne, plus bas.
    page: 1
    section: État civil, déclarant 1
    dossier_key: identity.birth_surname

  - id: 2042.first_names
    official_label: Prénoms
    meaning:
      en: All your given names, in the same order as on your identity document.
      fr: Tous vos prénoms, dans le même ordre que sur votre pièce d’identité.
    page: 1
    section: État civil, déclarant 1
    dossier_key: identity.first_names

  - id: 2042.birth_date
    official_label: Date de naissance
    meaning:
      en: "Your date of birth: day, then month, then year."
      fr: "Votre date de naissance : jour, mois, puis année."
    page: 1
    section: État civil, déclarant 1
    value_type: date
    dossier_key: identity.birth_date

  - id: 2042.birth_department
    official_label: "Lieu de naissance : département"
    meaning:
      en: >-
        If you were born in France, the number of the département. If you were born abroad, write the country
        in the next box.
      fr: >-
        Si vous êtes né en France, le numéro du département. Si vous êtes né à l’étranger, indiquez le pays
        dans la case suivante.
    page: 1
    section: État civil, déclarant 1
    required: false

  - id: 2042.birth_place
    official_label: Commune ou pays si né(e) à l’étranger
    meaning:
      en: >-
        The country where you were born, in French. If that is France, write your town of birth on the paper
        form instead.
      fr: >-
        Votre pays de naissance, en français. Si c’est la France, écrivez plutôt votre commune de naissance
        sur le formulaire papier.
    page: 1
    section: État civil, déclarant 1
    dossier_key: identity.birth_country

  - id: 2042.usage_surname
    official_label: Nom auquel vos courriers seront adressés
    meaning:
      en: The surname you want on your letters, such as a married name, without your first name.
      fr: >-
        Le nom que vous souhaitez sur vos courriers, par exemple votre nom marital, sans le prénom.
    tip:
      en: You cannot use the name of a Pacs partner or an unmarried partner.
      fr: Vous ne pouvez pas prendre le nom d’un partenaire de Pacs ou d’un concubin.
    page: 1
    section: État civil, déclarant 1
    dossier_key: identity.usage_surname
    required: false

  - id: 2042.phone
    official_label: Votre téléphone
    meaning:
      en: A number where the tax office can reach you if something is missing.
      fr: Un numéro où les impôts peuvent vous joindre s’il manque quelque chose.
    page: 1
    section: État civil, déclarant 1
    value_type: phone
    dossier_key: identity.phone
    required: false

  - id: 2042.email
    official_label: Votre mél
    meaning:
      en: Your email address. “Mél” is the official French word for email.
      fr: Votre adresse e-mail. « Mél » est le mot administratif pour e-mail.
    page: 1
    section: État civil, déclarant 1
    value_type: email
    dossier_key: identity.email
    required: false

  - id: 2042.spouse_title
    is_about_spouse: true
    official_label: Monsieur / Madame
    meaning:
      en: Tick the box for your spouse or Pacs partner. They are déclarant 2, in the right column.
      fr: >-
        Cochez la case de votre conjoint ou partenaire de Pacs. C’est le déclarant 2, dans la colonne de droite.
    tip:
      en: Living together without marriage or Pacs? Each of you files a separate return.
      fr: Vous vivez en couple sans mariage ni Pacs ? Chacun fait sa propre déclaration.
    page: 1
    section: État civil, déclarant 2
    value_type: choice
    options:
      - value: male
        label:
          en: Mr
          fr: Monsieur
        official_label: Monsieur
      - value: female
        label:
          en: Ms
          fr: Madame
        official_label: Madame
    when:
      family.marital_status: [married, civil_partnership]
    term_keys: [declarant]

  - id: 2042.spouse_birth_surname
    is_about_spouse: true
    official_label: Nom de naissance
    meaning:
      en: Your spouse’s family name as it is on their birth certificate.
      fr: Le nom de famille de votre conjoint tel qu’il figure sur son acte de naissance.
    page: 1
    section: État civil, déclarant 2
    dossier_key: family.spouse_birth_surname
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042.spouse_first_names
    is_about_spouse: true
    official_label: Prénoms
    meaning:
      en: All your spouse’s given names, as on their identity document.
      fr: Tous les prénoms de votre conjoint, comme sur sa pièce d’identité.
    page: 1
    section: État civil, déclarant 2
    dossier_key: family.spouse_first_names
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042.spouse_birth_date
    is_about_spouse: true
    official_label: Date de naissance
    meaning:
      en: "Your spouse’s date of birth: day, then month, then year."
      fr: "La date de naissance de votre conjoint : jour, mois, puis année."
    page: 1
    section: État civil, déclarant 2
    value_type: date
    dossier_key: family.spouse_birth_date
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042.spouse_birth_department
    is_about_spouse: true
    official_label: "Lieu de naissance : département"
    meaning:
      en: If your spouse was born in France, the number of the département.
      fr: Si votre conjoint est né en France, le numéro du département.
    page: 1
    section: État civil, déclarant 2
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042.spouse_birth_place
    is_about_spouse: true
    official_label: Commune ou pays si né(e) à l’étranger
    meaning:
      en: >-
        The country where your spouse was born, in French. If that is France, write their town of birth on the
        paper form instead.
      fr: >-
        Le pays de naissance de votre conjoint, en français. Si c’est la France, écrivez plutôt sa commune de
        naissance sur le formulaire papier.
    page: 1
    section: État civil, déclarant 2
    dossier_key: family.spouse_birth_country
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042.spouse_usage_surname
    is_about_spouse: true
    official_label: Nom auquel vos courriers seront adressés
    meaning:
      en: The surname your spouse wants on letters, such as a married name.
      fr: Le nom que votre conjoint souhaite sur les courriers, par exemple son nom marital.
    page: 1
    section: État civil, déclarant 2
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042.spouse_phone
    is_about_spouse: true
    official_label: Votre téléphone
    meaning:
      en: Your spouse’s phone number.
      fr: Le numéro de téléphone de votre conjoint.
    page: 1
    section: État civil, déclarant 2
    value_type: phone
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042.spouse_email
    is_about_spouse: true
    official_label: Votre mél
    meaning:
      en: Your spouse’s email address.
      fr: L’adresse e-mail de votre conjoint.
    page: 1
    section: État civil, déclarant 2
    value_type: email
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042.street_number
    official_label: N°
    meaning:
      en: >-
        The street number of the home you lived in on 1 January of the year you file. For 2026 income, that
        is 1 January 2027.
      fr: >-
        Le numéro de rue du logement où vous habitiez au 1er janvier de l’année de la déclaration. Pour les
        revenus de 2026, c’est le 1er janvier 2027.
    tip:
      en: >-
        Moved since then? Write the 1 January address here and the new one under “Adresse actuelle”.
      fr: >-
        Vous avez déménagé depuis ? Indiquez ici l’adresse du 1er janvier, et la nouvelle dans « Adresse actuelle
        ».
    page: 1
    section: Adresse au 1er janvier
    dossier_key: address.street_number

  - id: 2042.street_name
    official_label: Rue
    meaning:
      en: "The street you lived in on 1 January, with its type: rue, avenue, boulevard."
      fr: "La voie où vous habitiez au 1er janvier, avec son type : rue, avenue, boulevard."
    tip:
      en: >-
        Your dossier holds your current address. If you moved after 1 January, write the earlier one here.
      fr: >-
        Votre dossier contient votre adresse actuelle. Si vous avez déménagé après le 1er janvier, indiquez
        ici l’ancienne.
    page: 1
    section: Adresse au 1er janvier
    dossier_key: address.street_name

  - id: 2042.postcode
    official_label: Code postal
    meaning:
      en: The five-digit postcode of the home you lived in on 1 January.
      fr: Le code postal à cinq chiffres du logement où vous habitiez au 1er janvier.
    tip:
      en: It is on your lease and your bills, just before the name of the town.
      fr: Il figure sur votre bail et vos factures, juste avant le nom de la commune.
    page: 1
    section: Adresse au 1er janvier
    value_type: postcode
    dossier_key: address.postcode

  - id: 2042.city
    official_label: Commune
    meaning:
      en: The town you lived in on 1 January.
      fr: La commune où vous habitiez au 1er janvier.
    tip:
      en: >-
        Your dossier holds your current address. If you moved after 1 January, write the earlier one here.
      fr: >-
        Votre dossier contient votre adresse actuelle. Si vous avez déménagé après le 1er janvier, indiquez
        ici l’ancienne.
    page: 1
    section: Adresse au 1er janvier
    dossier_key: address.city

  - id: 2042.apartment_number
    official_label: "Appartement : n°"
    meaning:
      en: The number of your flat, if it has one.
      fr: Le numéro de votre appartement, s’il en a un.
    page: 1
    section: Adresse au 1er janvier
    required: false

  - id: 2042.floor
    official_label: Étage
    meaning:
      en: Your floor. The ground floor is written RDC, for rez-de-chaussée.
      fr: Votre étage. Pour le rez-de-chaussée, écrivez RDC.
    page: 1
    section: Adresse au 1er janvier
    required: false

  - id: 2042.staircase
    official_label: Escalier
    meaning:
      en: The letter or number of your staircase, if the building has several.
      fr: La lettre ou le numéro de votre escalier, si l’immeuble en a plusieurs.
    page: 1
    section: Adresse au 1er janvier
    required: false

  - id: 2042.building
    official_label: Bâtiment
    meaning:
      en: The letter or number of your building, if there are several at this address.
      fr: La lettre ou le numéro de votre bâtiment, s’il y en a plusieurs à cette adresse.
    page: 1
    section: Adresse au 1er janvier
    required: false

  - id: 2042.residence_name
    official_label: Résidence
    meaning:
      en: The name of your apartment complex or student residence, if it has one.
      fr: Le nom de votre résidence ou de votre résidence étudiante, si elle en a un.
    page: 1
    section: Adresse au 1er janvier
    required: false

  - id: 2042.room_count
    official_label: Nb. pièces
    meaning:
      en: The number of rooms in your home, as written in your lease.
      fr: Le nombre de pièces de votre logement, comme indiqué dans votre bail.
    page: 1
    section: Adresse au 1er janvier
    value_type: integer
    required: false

  - id: 2042.occupancy_status
    official_label: Statut
    meaning:
      en: On what basis you lived in this home on 1 January. Tick one box.
      fr: À quel titre vous occupiez ce logement au 1er janvier. Cochez une seule case.
    tip:
      en: >-
        For a first return, tenants attach their lease. If you are hosted, your host signs the attestation
        on page 5.
      fr: >-
        Pour une première déclaration, un locataire joint son bail. Si vous êtes hébergé, votre hôte signe
        l’attestation de la page 5.
    page: 1
    section: Adresse au 1er janvier
    value_type: choice
    options:
      - value: owner
        label:
          en: Owner
          fr: Propriétaire
        official_label: Propriétaire
      - value: tenant
        label:
          en: Tenant
          fr: Locataire
        official_label: Locataire
      - value: co_tenant
        label:
          en: Tenant in a flatshare
          fr: Colocataire
        official_label: Colocataire
      - value: hosted
        label:
          en: Hosted for free
          fr: Hébergé gratuitement
        official_label: Hébergé gratuitement

  - id: 2042.landlord_name
    official_label: Nom du propriétaire
    meaning:
      en: The person or company that owns your home, if it is not you. The name is on your lease.
      fr: >-
        La personne ou la société qui possède votre logement, si ce n’est pas vous. Son nom figure sur le
        bail.
    page: 1
    section: Adresse au 1er janvier
    dossier_key: housing.landlord_name
    required: false

  - id: 2042.co_tenant_name
    official_label: Nom du colocataire
    meaning:
      en: If you rent with a flatmate, their name.
      fr: Si vous vivez en colocation, le nom de votre colocataire.
    page: 1
    section: Adresse au 1er janvier
    required: false

  - id: 2042.move_date
    official_label: Date du déménagement
    meaning:
      en: >-
        If you moved home during the year you are declaring, the date of the move. Moving to France is a move
        too.
      fr: >-
        Si vous avez déménagé pendant l’année déclarée, la date du déménagement. Une installation en France
        en est un.
    tip:
      en: Write your earlier address on the lines below it.
      fr: Indiquez votre ancienne adresse sur les lignes en dessous.
    page: 1
    section: Changements d’adresse
    value_type: date
    required: false

  - id: 2042.previous_street
    official_label: "Adresse au 1er janvier 2025 : n°, rue"
    meaning:
      en: >-
        If you moved during the year you are declaring, the number and street where you lived when that year
        began.
      fr: >-
        Si vous avez déménagé pendant l’année déclarée, le numéro et la rue où vous habitiez au début de cette
        année-là.
    page: 1
    section: Changements d’adresse
    required: false

  - id: 2042.previous_postcode
    official_label: "Adresse au 1er janvier 2025 : code postal"
    meaning:
      en: The postcode of that earlier address, in France or abroad.
      fr: Le code postal de cette ancienne adresse, en France ou à l’étranger.
    page: 1
    section: Changements d’adresse
    required: false

  - id: 2042.previous_city
    official_label: "Adresse au 1er janvier 2025 : commune"
    meaning:
      en: The town of that earlier address. Add the country if it was abroad.
      fr: La commune de cette ancienne adresse. Ajoutez le pays si elle était à l’étranger.
    page: 1
    section: Changements d’adresse
    required: false

  - id: 2042.recent_move_date
    official_label: Date du déménagement
    meaning:
      en: "Only if you moved after 1 January of the year you file: the date of that move."
      fr: >-
        Seulement si vous avez déménagé après le 1er janvier de l’année de la déclaration : la date de ce
        déménagement.
    page: 1
    section: Changements d’adresse
    value_type: date
    required: false

  - id: 2042.current_street
    official_label: "Adresse actuelle : n°, rue"
    meaning:
      en: >-
        Only if you moved after 1 January: your new number and street. Letters will be sent there.
      fr: >-
        Seulement si vous avez déménagé après le 1er janvier : votre nouveau numéro et votre nouvelle rue.
        Les courriers y seront envoyés.
    page: 1
    section: Changements d’adresse
    required: false

  - id: 2042.current_postcode
    official_label: "Adresse actuelle : code postal"
    meaning:
      en: "Only if you moved after 1 January: your new postcode."
      fr: "Seulement si vous avez déménagé après le 1er janvier : votre nouveau code postal."
    page: 1
    section: Changements d’adresse
    value_type: postcode
    required: false

  - id: 2042.current_city
    official_label: "Adresse actuelle : commune"
    meaning:
      en: "Only if you moved after 1 January: your new town."
      fr: "Seulement si vous avez déménagé après le 1er janvier : votre nouvelle commune."
    page: 1
    section: Changements d’adresse
    required: false

  - id: 2042.signature_place
    official_label: À
    meaning:
      en: The town where you are when you sign.
      fr: La commune où vous vous trouvez au moment de signer.
    page: 1
    section: Signature du ou des déclarants

  - id: 2042.signature_date
    official_label: Le
    meaning:
      en: The date on which you sign.
      fr: La date à laquelle vous signez.
    page: 1
    section: Signature du ou des déclarants
    value_type: date

  - id: 2042.signature
    official_label: Signature du ou des déclarants
    meaning:
      en: Sign here by hand. On a joint return, both of you sign.
      fr: Signez ici à la main. Pour une déclaration commune, signez tous les deux.
    page: 1
    section: Signature du ou des déclarants
    is_signature: true

  - id: 2042.marital_status
    official_label: Situation du foyer fiscal
    meaning:
      en: >-
        Your legal family status in the year you are declaring. Married and Pacs couples normally file one
        return together.
      fr: >-
        Votre situation de famille pendant l’année déclarée. Les couples mariés ou pacsés font en principe
        une seule déclaration.
    tip:
      en: Living together without marriage or Pacs does not change your status.
      fr: Vivre en couple sans mariage ni Pacs ne change pas votre situation.
    page: 2
    section: A. Situation du foyer fiscal
    value_type: choice
    options:
      - value: single
        label:
          en: Single
          fr: Célibataire
        official_label: Célibataire
        box_code: C
      - value: married
        label:
          en: Married
          fr: Marié(e)
        official_label: Marié(e)s
        box_code: M
      - value: civil_partnership
        label:
          en: Civil partnership (Pacs)
          fr: Pacsé(e)
        official_label: Pacsé(e)s
        box_code: O
      - value: divorced
        label:
          en: Divorced or separated
          fr: Divorcé(e) ou séparé(e)
        official_label: Divorcé(e)/séparé(e)
        box_code: D
      - value: widowed
        label:
          en: Widowed
          fr: Veuf ou veuve
        official_label: Veuf(ve)
        box_code: V
    dossier_key: family.marital_status
    term_keys: [foyer_fiscal]

  - id: 2042.marriage_date
    official_label: Mariage
    meaning:
      en: Your wedding date, only if you married during the year you are declaring.
      fr: La date de votre mariage, seulement s’il a eu lieu pendant l’année déclarée.
    page: 2
    section: A. Situation du foyer fiscal
    box_code: X
    value_type: date
    required: false
    when:
      family.marital_status: [married]

  - id: 2042.civil_partnership_date
    official_label: Pacs
    meaning:
      en: The date of your Pacs, only if you entered into it during the year you are declaring.
      fr: La date de votre Pacs, seulement s’il a été conclu pendant l’année déclarée.
    page: 2
    section: A. Situation du foyer fiscal
    box_code: X
    value_type: date
    required: false
    when:
      family.marital_status: [civil_partnership]

  - id: 2042.files_separately
    official_label: Vous optez pour la déclaration séparée de vos revenus
    meaning:
      en: "Only for the year of your marriage or Pacs: tick to file two separate returns."
      fr: >-
        Seulement pour l’année du mariage ou du Pacs : cochez pour faire deux déclarations séparées.
    tip:
      en: You cannot undo this choice for that year.
      fr: Ce choix est définitif pour l’année concernée.
    page: 2
    section: A. Situation du foyer fiscal
    box_code: B
    value_type: boolean
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042.separation_date
    official_label: Divorce/séparation/rupture de Pacs
    meaning:
      en: >-
        The date of your divorce or separation, only if it was during the year you are declaring.
      fr: >-
        La date de votre divorce ou de votre séparation, seulement s’ils ont eu lieu pendant l’année déclarée.
    page: 2
    section: A. Situation du foyer fiscal
    box_code: Y
    value_type: date
    required: false
    when:
      family.marital_status: [divorced]

  - id: 2042.is_single_parent
    official_label: Parent isolé
    meaning:
      en: >-
        Tick if you are single, divorced or separated and lived alone with your children on 1 January of the
        year you are declaring. It can lower your tax.
      fr: >-
        Cochez si vous êtes célibataire, divorcé ou séparé et viviez seul avec vos enfants au 1er janvier
        de l’année déclarée. Cela peut réduire votre impôt.
    tip:
      en: If you separated during that year, use your situation on 31 December.
      fr: En cas de séparation pendant l’année, retenez votre situation au 31 décembre.
    page: 2
    section: B. Parent isolé
    box_code: T
    value_type: boolean
    required: false
    when:
      family.marital_status: [single, divorced]
    term_keys: [part_fiscale]

  - id: 2042.child_count
    official_label: Nombre d’enfants non mariés de moins de 18 ans ou handicapés quel que soit l’âge
    meaning:
      en: >-
        How many unmarried children you support who were under 18 on 1 January of the year you are declaring,
        or born during it. Disabled children count at any age.
      fr: >-
        Le nombre d’enfants non mariés à votre charge qui avaient moins de 18 ans au 1er janvier de l’année
        déclarée, ou nés pendant cette année. Les enfants handicapés comptent à tout âge.
    tip:
      en: Children in shared custody go in box H instead.
      fr: Les enfants en résidence alternée vont dans la case H.
    page: 2
    section: C. Personnes à charge
    box_code: F
    value_type: integer
    dossier_key: family.child_count
    required: false
    term_keys: [part_fiscale]

  - id: 2042.child_birth_years
    official_label: Année de naissance
    meaning:
      en: The year of birth of each child counted in box F, one per box.
      fr: L’année de naissance de chaque enfant compté en case F, une par case.
    page: 2
    section: C. Personnes à charge
    required: false

  - id: 2042.first_child_name
    official_label: Nom, prénom
    meaning:
      en: The surname and first name of the first child counted in box F.
      fr: Le nom et le prénom du premier enfant compté en case F.
    page: 2
    section: C. Personnes à charge
    required: false

  - id: 2042.first_child_birth_date
    official_label: Date de naissance
    meaning:
      en: The date of birth of your first child.
      fr: La date de naissance de votre premier enfant.
    page: 2
    section: C. Personnes à charge
    value_type: date
    required: false

  - id: 2042.first_child_birth_place
    official_label: Lieu de naissance
    meaning:
      en: The town and country where your first child was born.
      fr: La ville et le pays de naissance de votre premier enfant.
    page: 2
    section: C. Personnes à charge
    required: false

  - id: 2042.second_child_name
    official_label: Nom, prénom
    meaning:
      en: The surname and first name of the second child counted in box F.
      fr: Le nom et le prénom du deuxième enfant compté en case F.
    page: 2
    section: C. Personnes à charge
    required: false

  - id: 2042.second_child_birth_date
    official_label: Date de naissance
    meaning:
      en: The date of birth of your second child.
      fr: La date de naissance de votre deuxième enfant.
    page: 2
    section: C. Personnes à charge
    value_type: date
    required: false

  - id: 2042.second_child_birth_place
    official_label: Lieu de naissance
    meaning:
      en: The town and country where your second child was born.
      fr: La ville et le pays de naissance de votre deuxième enfant.
    page: 2
    section: C. Personnes à charge
    required: false

  - id: 2042.shared_custody_child_count
    official_label: Enfants à charge en résidence alternée ou à charge partagée
    meaning:
      en: >-
        How many children under 18 you support equally with their other parent, who files a separate return.
        Do not count them in box F.
      fr: >-
        Le nombre d’enfants de moins de 18 ans dont vous partagez la charge avec l’autre parent, qui déclare
        de son côté. Ne les comptez pas en case F.
    page: 2
    section: C. Personnes à charge
    box_code: H
    value_type: integer
    required: false

  - id: 2042.other_parent
    official_label: Nom et adresse de l’autre parent
    meaning:
      en: If you filled in box H, the name and address of the children’s other parent.
      fr: Si vous avez rempli la case H, le nom et l’adresse de l’autre parent.
    page: 2
    section: C. Personnes à charge
    required: false

  - id: 2042.adult_child_count
    official_label: Nombre d’enfants célibataires majeurs sans enfant
    meaning:
      en: >-
        How many single adult children ask to be on your return. They must be under 21, or under 25 if studying,
        on 1 January of the year you are declaring.
      fr: >-
        Le nombre d’enfants majeurs célibataires qui demandent à figurer sur votre déclaration. Ils doivent
        avoir moins de 21 ans, ou moins de 25 ans s’ils étudient, au 1er janvier de l’année déclarée.
    tip:
      en: You then declare their income, and they file no return of their own.
      fr: Vous déclarez alors leurs revenus, et ils ne font pas de déclaration.
    page: 2
    section: D. Rattachement d’enfants majeurs ou mariés
    box_code: J
    value_type: integer
    required: false
    term_keys: [rattachement_fiscal]

  - id: 2042.additional_information
    official_label: Informations
    meaning:
      en: >-
        Free space for a note to the tax office. In your first year, use it to give your date of arrival in
        France.
      fr: >-
        Un espace libre pour écrire aux impôts. La première année, indiquez-y votre date d’arrivée en France.
    tip:
      en: Write “Arrivée en France le”, then the date.
      fr: Écrivez « Arrivée en France le », puis la date.
    page: 2
    section: Informations
    value_type: long_text
    required: false

  - id: 2042.iban
    official_label: Coordonnées bancaires
    meaning:
      en: >-
        The account the tax office will use to collect tax and pay refunds. The paper form has no box for
        it: attach a RIB that shows this IBAN.
      fr: >-
        Le compte sur lequel les impôts feront les prélèvements et les remboursements. Le formulaire papier
        n’a pas de case : joignez un RIB portant cet IBAN.
    tip:
      en: You can download your RIB from your bank’s app.
      fr: Vous pouvez télécharger votre RIB dans l’application de votre banque.
    page: 2
    section: Coordonnées bancaires
    value_type: iban
    dossier_key: bank.iban
    term_keys: [rib]

  - id: 2042.salary
    official_label: Traitements et salaires
    meaning:
      en: >-
        Your taxable pay for the year for work in France, even for an employer abroad, in whole euros. Take
        the yearly total of “net imposable” on the last payslip of each job. Write 0 if you had none.
      fr: >-
        Vos salaires imposables de l’année pour un travail en France, même pour un employeur étranger, sans
        les centimes. Prenez le cumul « net imposable » du dernier bulletin de chaque emploi. Sans salaire,
        écrivez 0.
    tip:
      en: >-
        Students aged 25 or under on 1 January of that year declare only the pay above €5,405 (2025 income,
        as of February 2026). Apprentices and interns have a higher allowance.
      fr: >-
        Les étudiants de 25 ans au plus au 1er janvier de l’année ne déclarent que la part au-delà de 5 405
        € (revenus de 2025, montant de février 2026). Apprentis et stagiaires ont une exonération plus élevée.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1AJ
    value_type: integer
    term_keys: [net_imposable]

  - id: 2042.spouse_salary
    is_about_spouse: true
    official_label: Traitements et salaires
    meaning:
      en: >-
        Your spouse’s taxable pay for work in France: the yearly total of “net imposable”, in whole euros.
      fr: >-
        Les salaires imposables de votre conjoint pour un travail en France : le cumul annuel « net imposable
        », sans les centimes.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1BJ
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]
    term_keys: [net_imposable]

  - id: 2042.household_employee_salary
    official_label: Revenus des salariés des particuliers employeurs
    meaning:
      en: >-
        Your taxable pay from a private person who employs you directly, for example for childcare or cleaning.
      fr: >-
        Vos salaires imposables versés par un particulier qui vous emploie directement, par exemple pour une
        garde d’enfants ou du ménage.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1AA
    value_type: integer
    required: false

  - id: 2042.spouse_household_employee_salary
    is_about_spouse: true
    official_label: Revenus des salariés des particuliers employeurs
    meaning:
      en: Your spouse’s taxable pay from a private person who employs them directly.
      fr: Les salaires imposables de votre conjoint versés par un particulier employeur.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1BA
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042.exempt_overtime
    official_label: Heures supplémentaires et jours RTT exonérés
    meaning:
      en: >-
        Your tax-free overtime pay for the year, shown separately on your payslips. Do not add it to box 1AJ.
      fr: >-
        Vos heures supplémentaires exonérées de l’année, indiquées à part sur vos bulletins de paie. Ne les
        ajoutez pas à la case 1AJ.
    tip:
      en: >-
        The exemption stops at €7,500 a year, all employers together (as of June 2026). Anything above it is
        taxed as pay.
      fr: >-
        L’exonération s’arrête à 7 500 € par an, tous employeurs confondus (plafond de juin 2026). Le surplus
        est imposé comme un salaire.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1GH
    value_type: integer
    required: false
    term_keys: [exoneration]

  - id: 2042.spouse_exempt_overtime
    is_about_spouse: true
    official_label: Heures supplémentaires et jours RTT exonérés
    meaning:
      en: Your spouse’s tax-free overtime pay for the year.
      fr: Les heures supplémentaires exonérées de votre conjoint pour l’année.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1HH
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]
    term_keys: [exoneration]

  - id: 2042.unemployment_benefit
    official_label: "Autres revenus imposables : chômage, préretraite"
    meaning:
      en: >-
        Your French unemployment or early retirement benefit. The amount is on the yearly statement from France
        Travail.
      fr: >-
        Vos allocations françaises de chômage ou de préretraite. Le montant figure sur l’attestation annuelle
        de France Travail.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1AP
    value_type: integer
    required: false

  - id: 2042.spouse_unemployment_benefit
    is_about_spouse: true
    official_label: "Autres revenus imposables : chômage, préretraite"
    meaning:
      en: Your spouse’s French unemployment or early retirement benefit.
      fr: Les allocations françaises de chômage ou de préretraite de votre conjoint.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1BP
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042.foreign_salary_with_credit
    official_label: Salaires de source étrangère avec crédit d’impôt égal à l’impôt français
    meaning:
      en: >-
        Your pay for work done abroad since you moved to France, if the tax treaty gives a credit equal to
        the French tax. Do not deduct the tax paid abroad.
      fr: >-
        Vos salaires pour un travail à l’étranger depuis votre installation en France, si la convention fiscale
        prévoit un crédit d’impôt égal à l’impôt français. Ne déduisez pas l’impôt payé à l’étranger.
    tip:
      en: Also enter it on form 2047 and in box 8TK, never in 1AJ.
      fr: Portez-les aussi sur le formulaire 2047 et en case 8TK, jamais en 1AJ.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1AF
    value_type: integer
    required: false
    when:
      tax.has_foreign_income: ["yes"]
    term_keys: [convention_fiscale, credit_impot]

  - id: 2042.spouse_foreign_salary_with_credit
    is_about_spouse: true
    official_label: Salaires de source étrangère avec crédit d’impôt égal à l’impôt français
    meaning:
      en: >-
        Your spouse’s foreign pay, if the treaty gives a credit equal to the French tax. It also goes on form
        2047 and in box 8TK.
      fr: >-
        Les salaires étrangers de votre conjoint, si la convention prévoit un crédit égal à l’impôt français.
        Ils vont aussi sur le formulaire 2047 et en case 8TK.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1BF
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]
      tax.has_foreign_income: ["yes"]
    term_keys: [convention_fiscale, credit_impot]

  - id: 2042.other_foreign_salary
    official_label: Autres salaires imposables de source étrangère
    meaning:
      en: >-
        Your pay for work done abroad for a foreign employer, if France taxes it with no tax credit or with a
        credit equal to the foreign tax. Also enter it on form 2047, and claim any credit in box 8VM of form
        2042-C.
      fr: >-
        Vos salaires pour un travail à l’étranger chez un employeur étranger, s’ils sont imposables en France
        sans crédit d’impôt ou avec un crédit égal à l’impôt étranger. Portez-les aussi sur le formulaire
        2047, et demandez l’éventuel crédit en case 8VM du 2042-C.
    tip:
      en: >-
        If the treaty exempts this pay in France but counts it for your tax rate, use box 1AC of form 2042-C
        instead.
      fr: >-
        Si la convention exonère ces salaires en France mais les retient pour le taux effectif, utilisez la
        case 1AC du formulaire 2042-C.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1AG
    value_type: integer
    required: false
    when:
      tax.has_foreign_income: ["yes"]
    term_keys: [convention_fiscale, taux_effectif]

  - id: 2042.spouse_other_foreign_salary
    is_about_spouse: true
    official_label: Autres salaires imposables de source étrangère
    meaning:
      en: >-
        Your spouse’s pay for work done abroad for a foreign employer, if France taxes it with no credit or
        with a credit equal to the foreign tax.
      fr: >-
        Les salaires de votre conjoint pour un travail à l’étranger chez un employeur étranger, s’ils sont
        imposables en France sans crédit d’impôt ou avec un crédit égal à l’impôt étranger.
    tip:
      en: Also enter the amount on form 2047, and claim any credit in box 8WM of form 2042-C.
      fr: >-
        Portez aussi ce montant sur le formulaire 2047, et demandez l’éventuel crédit en case 8WM du 2042-C.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1BG
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]
      tax.has_foreign_income: ["yes"]
    term_keys: [convention_fiscale, taux_effectif]

  - id: 2042.actual_expenses
    official_label: Frais réels
    meaning:
      en: >-
        Your real work expenses, only if you prefer them to the automatic 10% deduction. Attach a list and
        keep the receipts.
      fr: >-
        Vos frais professionnels réels, seulement si vous les préférez à la déduction automatique de 10 %.
        Joignez leur liste et gardez les justificatifs.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1AK
    value_type: integer
    required: false
    term_keys: [frais_reels]

  - id: 2042.spouse_actual_expenses
    is_about_spouse: true
    official_label: Frais réels
    meaning:
      en: >-
        Your spouse’s real work expenses, only if they prefer them to the automatic 10% deduction.
      fr: >-
        Les frais professionnels réels de votre conjoint, seulement s’il les préfère à la déduction automatique
        de 10 %.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1BK
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]
    term_keys: [frais_reels]

  - id: 2042.pension
    official_label: Pensions, retraites et rentes
    meaning:
      en: >-
        The taxable amount of your French retirement pensions. It is on the yearly statement from each pension
        fund.
      fr: >-
        Le montant imposable de vos retraites françaises. Il figure sur le relevé annuel de chaque caisse.
    tip:
      en: "A pension paid from abroad does not go here: see boxes 1AL and 1AM."
      fr: "Une pension versée depuis l’étranger ne va pas ici : voyez les cases 1AL et 1AM."
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1AS
    value_type: integer
    required: false

  - id: 2042.spouse_pension
    is_about_spouse: true
    official_label: Pensions, retraites et rentes
    meaning:
      en: The taxable amount of your spouse’s French retirement pensions.
      fr: Le montant imposable des retraites françaises de votre conjoint.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1BS
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042.maintenance_received
    official_label: Pensions alimentaires perçues
    meaning:
      en: >-
        Maintenance paid to you for yourself or your children. If it comes from abroad, see boxes 1AL and
        1AM.
      fr: >-
        Les pensions alimentaires reçues pour vous ou vos enfants. Si elles viennent de l’étranger, voyez
        les cases 1AL et 1AM.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1AO
    value_type: integer
    required: false

  - id: 2042.spouse_maintenance_received
    is_about_spouse: true
    official_label: Pensions alimentaires perçues
    meaning:
      en: Maintenance paid to your spouse.
      fr: Les pensions alimentaires reçues par votre conjoint.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1BO
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]

  - id: 2042.foreign_pension_with_credit
    official_label: Pensions de source étrangère avec crédit d’impôt égal à l’impôt français
    meaning:
      en: >-
        Your pensions from abroad since you moved to France, if the tax treaty gives a credit equal to the
        French tax. Do not deduct the tax paid abroad.
      fr: >-
        Vos pensions étrangères depuis votre installation en France, si la convention fiscale prévoit un crédit
        d’impôt égal à l’impôt français. Ne déduisez pas l’impôt payé à l’étranger.
    tip:
      en: Also enter them on form 2047 and in box 8TK.
      fr: Portez-les aussi sur le formulaire 2047 et en case 8TK.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1AL
    value_type: integer
    required: false
    when:
      tax.has_foreign_income: ["yes"]
    term_keys: [convention_fiscale, credit_impot]

  - id: 2042.spouse_foreign_pension_with_credit
    is_about_spouse: true
    official_label: Pensions de source étrangère avec crédit d’impôt égal à l’impôt français
    meaning:
      en: >-
        Your spouse’s pensions from abroad, if the treaty gives a credit equal to the French tax. They also
        go on form 2047 and in box 8TK.
      fr: >-
        Les pensions étrangères de votre conjoint, si la convention prévoit un crédit égal à l’impôt français.
        Elles vont aussi sur le formulaire 2047 et en case 8TK.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1BL
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]
      tax.has_foreign_income: ["yes"]
    term_keys: [convention_fiscale, credit_impot]

  - id: 2042.other_foreign_pension
    official_label: Autres pensions imposables de source étrangère
    meaning:
      en: >-
        Your pensions from abroad that France taxes, with no tax credit or with a credit equal to the foreign
        tax. Also enter them on form 2047, and claim any credit in box 8VM of form 2042-C.
      fr: >-
        Vos pensions étrangères imposables en France, sans crédit d’impôt ou avec un crédit égal à l’impôt
        étranger. Portez-les aussi sur le formulaire 2047, et demandez l’éventuel crédit en case 8VM du
        2042-C.
    tip:
      en: >-
        If the treaty exempts the pension in France but counts it for your tax rate, use box 1AH of form 2042-C
        instead.
      fr: >-
        Si la convention exonère la pension en France mais la retient pour le taux effectif, utilisez la case
        1AH du formulaire 2042-C.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1AM
    value_type: integer
    required: false
    when:
      tax.has_foreign_income: ["yes"]
    term_keys: [convention_fiscale, taux_effectif]

  - id: 2042.spouse_other_foreign_pension
    is_about_spouse: true
    official_label: Autres pensions imposables de source étrangère
    meaning:
      en: >-
        Your spouse’s pensions from abroad that France taxes, with no credit or with a credit equal to the
        foreign tax.
      fr: >-
        Les pensions étrangères de votre conjoint imposables en France, sans crédit d’impôt ou avec un crédit
        égal à l’impôt étranger.
    tip:
      en: Also enter the amount on form 2047, and claim any credit in box 8WM of form 2042-C.
      fr: >-
        Portez aussi ce montant sur le formulaire 2047, et demandez l’éventuel crédit en case 8WM du 2042-C.
    page: 3
    section: 1. Traitements, salaires, pensions, rentes
    box_code: 1BM
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]
      tax.has_foreign_income: ["yes"]
    term_keys: [convention_fiscale, taux_effectif]

  - id: 2042.dividends
    official_label: Revenus des actions et parts
    meaning:
      en: >-
        Your household’s dividends for the year. For dividends received abroad, fill in form 2047 first and
        include only line 222.
      fr: >-
        Les dividendes de votre foyer pour l’année. Pour des dividendes encaissés à l’étranger, remplissez
        d’abord le formulaire 2047 et ne reprenez que la ligne 222.
    page: 3
    section: 2. Revenus de capitaux mobiliers
    box_code: 2DC
    value_type: integer
    required: false
    term_keys: [revenus_capitaux_mobiliers]

  - id: 2042.interest
    official_label: Intérêts et autres produits de placement à revenu fixe
    meaning:
      en: >-
        Your household’s taxable interest for the year. For savings abroad, work out the amount on form 2047
        first.
      fr: >-
        Les intérêts imposables de votre foyer pour l’année. Pour une épargne à l’étranger, calculez d’abord
        le montant sur le formulaire 2047.
    page: 3
    section: 2. Revenus de capitaux mobiliers
    box_code: 2TR
    value_type: integer
    required: false
    term_keys: [revenus_capitaux_mobiliers]

  - id: 2042.opts_for_progressive_scale
    official_label: Vous optez pour l’imposition au barème de vos revenus de capitaux mobiliers
    meaning:
      en: >-
        Tick to have all your investment income and share gains taxed on the normal scale instead of at the
        flat rate.
      fr: >-
        Cochez pour que tous vos revenus de placements et gains sur titres soient imposés au barème plutôt
        qu’au taux forfaitaire.
    tip:
      en: Compare both choices in the simulator on impots.gouv.fr first.
      fr: Comparez d’abord les deux choix avec le simulateur d’impots.gouv.fr.
    page: 3
    section: 2. Revenus de capitaux mobiliers
    box_code: 2OP
    value_type: boolean
    required: false
    term_keys: [bareme_progressif, prelevement_forfaitaire_unique]

  - id: 2042.rental_income
    official_label: "Micro foncier : recettes brutes sans abattement"
    meaning:
      en: >-
        The rent your household received from unfurnished property, before any allowance, if it is €15,000
        or less (2025 income). Above that, use form 2044.
      fr: >-
        Les loyers de locations non meublées reçus par votre foyer, avant abattement, s’ils ne dépassent pas
        15 000 € (revenus de 2025). Au-delà, utilisez le formulaire 2044.
    page: 4
    section: 4. Revenus fonciers
    box_code: 4BE
    value_type: integer
    required: false
    term_keys: [revenus_fonciers]

  - id: 2042.foreign_rental_income
    official_label: >-
      Dont recettes de source étrangère ouvrant droit à un crédit d’impôt égal à l’impôt français
    meaning:
      en: >-
        The part of box 4BE that comes from property abroad, if the treaty gives a credit equal to the French
        tax.
      fr: >-
        La part de la case 4BE qui vient de biens à l’étranger, si la convention prévoit un crédit égal à
        l’impôt français.
    tip:
      en: >-
        This box alone gives no credit. The rent also goes in sections 4 and 6 of form 2047, then in box 8TK.
      fr: >-
        Cette case seule ne donne pas le crédit. Ces loyers vont aussi aux cadres 4 et 6 du formulaire 2047,
        puis en case 8TK.
    page: 4
    section: 4. Revenus fonciers
    box_code: 4BK
    value_type: integer
    required: false
    when:
      tax.has_foreign_income: ["yes"]
    term_keys: [revenus_fonciers, convention_fiscale]

  - id: 2042.maintenance_paid
    official_label: Autres pensions alimentaires versées
    meaning:
      en: >-
        Support you paid to a parent in need, or for a child under 18 who is not on your return. Keep proof
        of each payment.
      fr: >-
        Les pensions versées à votre père ou à votre mère dans le besoin, ou pour un enfant mineur qui n’est
        pas sur votre déclaration. Gardez la preuve de chaque versement.
    page: 4
    section: 6. Charges déductibles
    box_code: 6GU
    value_type: integer
    required: false

  - id: 2042.is_new_resident
    official_label: Vous êtes nouvellement domicilié en France
    meaning:
      en: >-
        Tick if you moved to France during the year you are declaring and pay into a retirement savings plan.
        It concerns how much of those savings you can deduct.
      fr: >-
        Cochez si vous vous êtes installé en France pendant l’année déclarée et versez sur un plan d’épargne
        retraite. La case concerne le plafond de déduction de cette épargne.
    page: 4
    section: 6. Charges déductibles
    box_code: 6QW
    value_type: boolean
    required: false

  - id: 2042.donations
    official_label: Dons versés à d’autres organismes d’intérêt général
    meaning:
      en: >-
        Your gifts to public-interest bodies in France. Gifts to charities that help people in difficulty
        have their own lines above. Keep the receipts.
      fr: >-
        Vos dons à des organismes d’intérêt général en France. Les dons pour l’aide aux personnes en difficulté
        ont leurs propres lignes, au-dessus. Gardez les reçus.
    page: 4
    section: 7. Réductions et crédits d’impôt
    box_code: 7UF
    value_type: integer
    required: false
    term_keys: [reduction_impot]

  - id: 2042.home_services
    official_label: Dépenses de services à la personne
    meaning:
      en: >-
        What you paid for help at home, such as cleaning or childcare. Give the details on form 2042-RICI.
      fr: >-
        Vos dépenses d’aide à domicile, comme le ménage ou la garde d’enfants. Détaillez-les sur le formulaire
        2042-RICI.
    page: 4
    section: 7. Réductions et crédits d’impôt
    box_code: 7DB
    value_type: integer
    required: false
    term_keys: [credit_impot]

  - id: 2042.tax_withheld
    official_label: Retenue à la source sur les salaires et pensions
    meaning:
      en: >-
        The French income tax already taken from your pay or pension during the year. Add up the “prélèvement
        à la source” lines of your payslips.
      fr: >-
        L’impôt français déjà retenu sur vos salaires ou pensions pendant l’année. Additionnez les lignes
        « prélèvement à la source » de vos bulletins.
    tip:
      en: It is deducted from your tax bill. Tax paid abroad does not go here.
      fr: Il est déduit de votre impôt. L’impôt payé à l’étranger ne va pas ici.
    page: 4
    section: 8. Prélèvement à la source et divers
    box_code: 8HV
    value_type: integer
    required: false
    term_keys: [prelevement_source]

  - id: 2042.spouse_tax_withheld
    is_about_spouse: true
    official_label: Retenue à la source sur les salaires et pensions
    meaning:
      en: The French income tax already taken from your spouse’s pay or pension during the year.
      fr: >-
        L’impôt français déjà retenu sur les salaires ou pensions de votre conjoint pendant l’année.
    page: 4
    section: 8. Prélèvement à la source et divers
    box_code: 8IV
    value_type: integer
    required: false
    when:
      family.marital_status: [married, civil_partnership]
    term_keys: [prelevement_source]

  - id: 2042.foreign_income_with_credit
    official_label: Revenus de source étrangère ouvrant droit à un crédit d’impôt égal à l’impôt français
    meaning:
      en: >-
        Your household’s total foreign income for which a treaty gives a credit equal to the French tax. Copy
        it from section 6 of form 2047.
      fr: >-
        Le total des revenus étrangers de votre foyer pour lesquels une convention prévoit un crédit égal
        à l’impôt français. Recopiez-le du cadre 6 du formulaire 2047.
    tip:
      en: >-
        Write the income before foreign tax, not the tax itself. This box keeps it from being taxed twice.
      fr: >-
        Indiquez le revenu avant impôt étranger, et non l’impôt. Cette case évite une double imposition.
    page: 4
    section: 8. Prélèvement à la source et divers
    box_code: 8TK
    value_type: integer
    required: false
    when:
      tax.has_foreign_income: ["yes"]
    term_keys: [credit_impot, double_imposition]

  - id: 2042.has_foreign_life_insurance
    official_label: Contrats de capitalisation ou d’assurance-vie souscrits à l’étranger
    meaning:
      en: >-
        Tick if anyone on your return holds a life insurance or similar investment policy with a company outside
        France. Attach form 3916 for each policy.
      fr: >-
        Cochez si un membre de votre foyer a une assurance-vie ou un contrat de capitalisation auprès d’un
        organisme hors de France. Joignez un formulaire 3916 par contrat.
    page: 4
    section: 8. Prélèvement à la source et divers
    box_code: 8TT
    value_type: boolean
    required: false
    term_keys: [assurance_vie]

  - id: 2042.has_foreign_accounts
    official_label: Comptes ouverts, détenus, utilisés ou clos à l’étranger
    meaning:
      en: >-
        Tick if anyone on your return had a bank or crypto account outside France during the year, even an
        unused one. Attach form 3916 for each account.
      fr: >-
        Cochez si un membre de votre foyer a eu un compte bancaire ou de cryptoactifs hors de France pendant
        l’année, même inutilisé. Joignez un formulaire 3916 par compte.
    tip:
      en: An online bank counts too if the IBAN does not start with FR.
      fr: Une banque en ligne compte aussi si l’IBAN ne commence pas par FR.
    page: 4
    section: 8. Prélèvement à la source et divers
    box_code: 8UU
    value_type: boolean
    dossier_key: tax.has_foreign_accounts
    term_keys: [compte_etranger]

  - id: 2042.host_names
    official_label: Les soussignés
    meaning:
      en: If someone hosts you for free, they write their surname and first name here.
      fr: Si vous êtes hébergé gratuitement, votre hôte écrit ici son nom et son prénom.
    page: 5
    section: Attestation d’hébergement
    filled_by: landlord
    required: false
    when:
      housing.status: [hosted, searching]

  - id: 2042.host_address
    official_label: Domiciliés à
    meaning:
      en: Your host writes their full address.
      fr: Votre hôte écrit son adresse complète.
    page: 5
    section: Attestation d’hébergement
    filled_by: landlord
    required: false
    when:
      housing.status: [hosted, searching]

  - id: 2042.hosted_person_name
    official_label: Attestent avoir hébergé
    meaning:
      en: Your host writes your surname and first name.
      fr: Votre hôte écrit votre nom et votre prénom.
    page: 5
    section: Attestation d’hébergement
    filled_by: landlord
    required: false
    when:
      housing.status: [hosted, searching]

  - id: 2042.hosting_start_date
    official_label: À leur domicile depuis le
    meaning:
      en: Your host writes the date you began living there.
      fr: Votre hôte indique depuis quelle date vous habitez chez lui.
    page: 5
    section: Attestation d’hébergement
    value_type: date
    filled_by: landlord
    required: false
    when:
      housing.status: [hosted, searching]

  - id: 2042.hosting_end_date
    official_label: Ou jusqu’au
    meaning:
      en: Your host writes the date you left. It stays empty if you still live there.
      fr: >-
        Votre hôte indique la date de votre départ. La case reste vide si vous y habitez toujours.
    page: 5
    section: Attestation d’hébergement
    value_type: date
    filled_by: landlord
    required: false
    when:
      housing.status: [hosted, searching]

  - id: 2042.host_signature_place
    official_label: Fait à
    meaning:
      en: The town where your host signs.
      fr: La commune où votre hôte signe.
    page: 5
    section: Attestation d’hébergement
    filled_by: landlord
    required: false
    when:
      housing.status: [hosted, searching]

  - id: 2042.host_signature_date
    official_label: Le
    meaning:
      en: The date on which your host signs.
      fr: La date à laquelle votre hôte signe.
    page: 5
    section: Attestation d’hébergement
    value_type: date
    filled_by: landlord
    required: false
    when:
      housing.status: [hosted, searching]

  - id: 2042.host_signature
    official_label: Signature
    meaning:
      en: Your host signs here by hand.
      fr: Votre hôte signe ici à la main.
    tip:
      en: Attach a copy of their lease or their latest taxe foncière or taxe d’habitation notice.
      fr: >-
        Joignez une copie de son bail ou de son dernier avis de taxe foncière ou de taxe d’habitation.
    page: 5
    section: Attestation d’hébergement
    filled_by: landlord
    is_signature: true
    required: false
    when:
      housing.status: [hosted, searching]

  - id: 2042.parent_names
    official_label: Nom et prénoms des parents
    meaning:
      en: >-
        Only if you were on your parents’ French tax return until now: their surnames and first names.
      fr: >-
        Seulement si vous étiez jusqu’ici sur la déclaration française de vos parents : leurs noms et prénoms.
    page: 6
    section: Si vous déposez une déclaration de revenus pour la première fois
    required: false
    term_keys: [rattachement_fiscal]

  - id: 2042.parent_address
    official_label: Adresse des parents
    meaning:
      en: "Only if you were on your parents’ French tax return until now: their address."
      fr: >-
        Seulement si vous étiez jusqu’ici sur la déclaration française de vos parents : leur adresse.
    page: 6
    section: Si vous déposez une déclaration de revenus pour la première fois
    required: false

sources:
  - id: cerfa-10330
    publisher: DGFiP
    title: "Formulaire 2042 : déclaration des revenus 2025"
    url: https://www.impots.gouv.fr/portail/formulaire/2042/declaration-des-revenus
    updated_on: 2026-04-23
  - id: 2041-NOT
    publisher: DGFiP
    title: "Notice 2041-NOT : remplir la déclaration de revenus 2025"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R1281
    updated_on: 2026-02-25
  - id: 2047-NOT
    publisher: DGFiP
    title: "Notice 2047-NOT : revenus 2025 de source étrangère"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R10243
    updated_on: 2026-01-28
  - id: F1225
    publisher: Service Public
    title: Impôt sur le revenu - Salaire et autres revenus d'activité salariée imposables
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1225
    updated_on: 2026-06-01
  - id: F1989
    publisher: Service Public
    title: "Impôt sur le revenu - Frais professionnels : forfait ou frais réels (déduction)"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1989
    updated_on: 2026-04-15
  - id: F31443
    publisher: Service Public
    title: Impôt sur le revenu - Retour d'expatriation
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F31443
    updated_on: 2026-04-15
  - id: F34342
    publisher: Service Public
    title: Doit-on déclarer les comptes ouverts à l'étranger ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34342
    updated_on: 2026-07-09
  - id: F444
    publisher: Service Public
    title: >-
      Impôt sur le revenu - Pension alimentaire versée à un parent ou un grand-parent (déduction)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F444
    updated_on: 2026-04-15
  - id: F2
    publisher: Service Public
    title: Impôt sur le revenu - Pensions alimentaires versées aux enfants (déduction)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2
    updated_on: 2026-04-15
