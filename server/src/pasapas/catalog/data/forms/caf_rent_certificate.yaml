code: caf_rent_certificate
title:
  en: Rent certificate for the CAF (attestation de loyer)
  fr: Attestation de loyer pour la CAF
short_title:
  en: Rent certificate
  fr: Attestation de loyer
edition: 10842*07

fields:
  - id: caf_rent_certificate.landlord_name
    official_label: Nom et prénom ou raison sociale (du propriétaire, bailleur ou mandataire, de la famille
      d’accueil)
    meaning:
      en: >-
        The name of your landlord, or of the agency or company that lets the home. Check it against your lease.
      fr: >-
        Le nom de votre propriétaire, ou de l’agence ou de la société qui loue le logement. Comparez avec
        votre bail.
    tip:
      en: Your landlord fills in and signs this whole form. Your job is to check it before you send it.
      fr: Votre propriétaire remplit et signe tout ce formulaire. À vous de le vérifier avant de l’envoyer.
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    dossier_key: housing.landlord_name
    term_keys: [bailleur, attestation_loyer]

  - id: caf_rent_certificate.landlord_address
    official_label: Adresse
    meaning:
      en: The landlord’s or agency’s own postal address. The address of the home you rent goes lower down.
      fr: L’adresse postale du propriétaire ou de l’agence. Celle du logement loué vient plus bas.
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    dossier_key: housing.landlord_address

  - id: caf_rent_certificate.landlord_phone
    official_label: N° de téléphone
    meaning:
      en: The landlord’s phone number, in case the CAF has a question. It is not your number.
      fr: Le téléphone du propriétaire, si la CAF a une question. Ce n’est pas votre numéro.
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    value_type: phone
    required: false

  - id: caf_rent_certificate.landlord_fax
    official_label: N° de fax
    meaning:
      en: The landlord’s fax number. It stays empty if they have none.
      fr: Le numéro de fax du propriétaire. La case reste vide s’il n’en a pas.
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    value_type: phone
    required: false

  - id: caf_rent_certificate.landlord_email
    official_label: Adresse mél
    meaning:
      en: The landlord’s email address. The @ sign is already printed on the line.
      fr: L’adresse e-mail du propriétaire. Le signe @ est déjà imprimé sur la ligne.
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    value_type: email
    required: false

  - id: caf_rent_certificate.landlord_siret
    official_label: N° SIRET
    meaning:
      en: >-
        The public business number of the landlord or agency. A private landlord who has none leaves it empty.
      fr: >-
        Le numéro d’entreprise du propriétaire ou de l’agence. Un particulier qui n’en a pas laisse la ligne
        vide.
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    term_keys: [siret]
    required: false

  - id: caf_rent_certificate.tenant_name
    official_label: certifie sur l’honneur que M. ou Mme (nom et prénom)
    meaning:
      en: Your surname and first name. Check that they are spelled as on your lease and your CAF claim.
      fr: Vos nom et prénom. Vérifiez qu’ils sont écrits comme sur le bail et sur votre demande à la CAF.
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    dossier_key: identity.full_name

  - id: caf_rent_certificate.second_tenant_name
    official_label: et M. ou Mme (nom et prénom)
    meaning:
      en: >-
        Your spouse’s or partner’s name, if they are on the lease too. Flatmates each get their own certificate.
      fr: >-
        Le nom de votre conjoint ou partenaire, s’il figure aussi sur le bail. Chaque colocataire a sa propre
        attestation.
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    required: false

  - id: caf_rent_certificate.tenancy_start_date
    official_label: est (sont) locataire(s) en titre depuis le
    meaning:
      en: The day you became the tenant. Check that it is the start date on your lease.
      fr: Le jour où vous êtes devenu locataire. Vérifiez que c’est la date de prise d’effet du bail.
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    value_type: date

  - id: caf_rent_certificate.home_address
    official_label: du logement situé (adresse complète)
    meaning:
      en: The full address of the home you rent, with the building and flat number if there is one.
      fr: L’adresse complète du logement loué, avec le bâtiment et le numéro d’appartement s’il y en a.
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    dossier_key: address.full

  - id: caf_rent_certificate.is_single_room
    official_label: S’agit-il d’une chambre (pièce unique sans WC) ?
    meaning:
      en: >-
        “Oui” only for a single room with no toilet of its own. For a studio with a toilet, the answer is
        “non”.
      fr: « Oui » seulement pour une pièce unique sans WC. Pour un studio avec WC, la réponse est « non ».
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    value_type: choice
    options:
      - value: "yes"
        label:
          en: 'Yes'
          fr: Oui
        official_label: oui
      - value: "no"
        label:
          en: 'No'
          fr: Non
        official_label: non

  - id: caf_rent_certificate.surface
    official_label: Surface réelle du logement (en mètres carrés)
    meaning:
      en: The floor area of the home in square metres. Compare it with the area on your lease.
      fr: La surface du logement en mètres carrés. Comparez avec celle du bail.
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    value_type: integer
    dossier_key: housing.surface

  - id: caf_rent_certificate.is_shared
    official_label: S’agit-il d’une colocation (sauf concubinage) ?
    meaning:
      en: “Oui” if you share the home with other tenants. A couple living on their own is not a flatshare.
      fr: >-
        « Oui » si vous partagez le logement avec d’autres locataires. Un couple qui vit seul n’est pas en
        colocation.
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    term_keys: [colocation, concubinage]
    value_type: choice
    options:
      - value: "yes"
        label:
          en: 'Yes'
          fr: Oui
        official_label: oui
      - value: "no"
        label:
          en: 'No'
          fr: Non
        official_label: non

  - id: caf_rent_certificate.flatmate_count
    official_label: Si oui nombre de colocataires (y compris le demandeur)
    meaning:
      en: "For a flatshare only: the number of tenants, counting you."
      fr: "En colocation seulement : le nombre de colocataires, vous compris."
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    value_type: integer
    required: false

  - id: caf_rent_certificate.move_in_month
    official_label: Mois d’entrée dans les lieux, précisez ce mois
    meaning:
      en: The month you moved in. The three amounts just below are those that applied in that month.
      fr: Le mois de votre emménagement. Les trois montants juste en dessous sont ceux de ce mois-là.
    page: 1
    section: Montant mensuel du loyer
    filled_by: landlord

  - id: caf_rent_certificate.rent
    official_label: "Mois d’entrée dans les lieux : loyer sans les charges"
    meaning:
      en: >-
        The rent you pay for a full month, without charges, when you move in. In a flatshare, only your share.
      fr: >-
        Le loyer que vous payez pour un mois complet, sans les charges, à votre entrée. En colocation, votre
        part seulement.
    tip:
      en: It must be a full month’s rent, even if you moved in mid-month and paid less.
      fr: Il faut le loyer d’un mois entier, même si vous êtes arrivé en cours de mois et avez payé moins.
    page: 1
    section: Montant mensuel du loyer
    filled_by: landlord
    value_type: amount
    dossier_key: housing.monthly_rent

  - id: caf_rent_certificate.charges
    official_label: "Mois d’entrée dans les lieux : montant des charges"
    meaning:
      en: The monthly charges paid to the landlord on top of the rent, as on your lease.
      fr: Les charges mensuelles payées au propriétaire en plus du loyer, comme sur le bail.
    page: 1
    section: Montant mensuel du loyer
    filled_by: landlord
    value_type: amount
    dossier_key: housing.monthly_charges
    term_keys: [charges_locatives]

  - id: caf_rent_certificate.furnished_rent
    official_label: "Mois d’entrée dans les lieux : si meublé, montant charges comprises"
    meaning:
      en: "For a furnished home only: one full month of rent and charges added together."
      fr: "Pour un meublé seulement : le total du loyer et des charges pour un mois complet."
    page: 1
    section: Montant mensuel du loyer
    filled_by: landlord
    value_type: amount
    term_keys: [logement_meuble]
    required: false

  - id: caf_rent_certificate.shared_total_rent
    official_label: Montant total du loyer en cas de colocation
    meaning:
      en: "For a flatshare only: the monthly rent of the whole home, with everyone’s shares added up."
      fr: "En colocation seulement : le loyer mensuel de tout le logement, toutes parts additionnées."
    page: 1
    section: Montant mensuel du loyer
    filled_by: landlord
    value_type: amount
    required: false

  - id: caf_rent_certificate.july_year
    official_label: Mois de juillet, précisez l’année
    meaning:
      en: >-
        The year of the July rent given just below. This part concerns you if you were already the tenant
        that July.
      fr: >-
        L’année du loyer de juillet indiqué juste en dessous. Cette partie vous concerne si vous étiez déjà
        locataire ce mois-là.
    tip:
      en: The CAF uses July’s rent to recalculate your aid on the next 1 January.
      fr: La CAF se sert du loyer de juillet pour recalculer votre aide au 1er janvier suivant.
    page: 1
    section: Montant mensuel du loyer
    filled_by: landlord
    value_type: integer
    required: false

  - id: caf_rent_certificate.july_rent
    official_label: "Mois de juillet : loyer sans les charges"
    meaning:
      en: Your rent for that July, without charges. In a flatshare, only your share.
      fr: Votre loyer de ce mois de juillet, sans les charges. En colocation, votre part seulement.
    page: 1
    section: Montant mensuel du loyer
    filled_by: landlord
    value_type: amount
    required: false

  - id: caf_rent_certificate.july_charges
    official_label: "Mois de juillet : montant des charges"
    meaning:
      en: The charges you paid on top of the rent for that July.
      fr: Les charges payées en plus du loyer pour ce mois de juillet.
    page: 1
    section: Montant mensuel du loyer
    filled_by: landlord
    value_type: amount
    required: false

  - id: caf_rent_certificate.july_furnished_rent
    official_label: "Mois de juillet : si meublé, montant charges comprises"
    meaning:
      en: "For a furnished home only: July’s rent and charges added together."
      fr: "Pour un meublé seulement : le total du loyer et des charges de juillet."
    page: 1
    section: Montant mensuel du loyer
    filled_by: landlord
    value_type: amount
    required: false

  - id: caf_rent_certificate.is_rent_up_to_date
    official_label: Votre locataire (ou colocataire) est-il à jour dans le règlement de ses loyers ?
    meaning:
      en: “Oui” if you owe no rent.
      fr: « Oui » si vous ne devez aucun loyer.
    tip:
      en: "Check this box with care: unpaid rent can stop your aid."
      fr: "Vérifiez bien cette case : un loyer impayé peut interrompre votre aide."
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    value_type: choice
    options:
      - value: "yes"
        label:
          en: 'Yes'
          fr: Oui
        official_label: oui
      - value: "no"
        label:
          en: 'No'
          fr: Non
        official_label: non

  - id: caf_rent_certificate.last_paid_month
    official_label: S’il n’est pas à jour dans le règlement de ses loyers, mois du dernier loyer acquitté
    meaning:
      en: >-
        Only if you are behind with the rent: the last month that you paid. Compare it with your rent receipts.
      fr: >-
        Seulement en cas de retard de loyer : le dernier mois que vous avez payé. Comparez avec vos quittances.
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    term_keys: [quittance_loyer]
    required: false

  - id: caf_rent_certificate.is_sublet
    official_label: S’agit-il d’une sous-location ?
    meaning:
      en: “Oui” if you rent from someone who is a tenant of the home, not its owner.
      fr: « Oui » si la personne qui vous loue le logement en est elle-même locataire.
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    term_keys: [sous_location]
    value_type: choice
    options:
      - value: "yes"
        label:
          en: 'Yes'
          fr: Oui
        official_label: oui
      - value: "no"
        label:
          en: 'No'
          fr: Non
        official_label: non

  - id: caf_rent_certificate.sublet_type
    official_label: Si oui s’agit-il d’une sous-location
    meaning:
      en: "For a sublet only: who you sublet from."
      fr: "En sous-location seulement : qui vous sous-loue le logement."
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    value_type: choice
    options:
      - value: host_family
        label:
          en: A host family
          fr: Une famille d’accueil
        official_label: dans une famille d’accueil
      - value: association
        label:
          en: An association
          fr: Une association
        official_label: par une association
      - value: other
        label:
          en: Someone else
          fr: Quelqu’un d’autre
        official_label: autre
    required: false

  - id: caf_rent_certificate.sublet_other
    official_label: autre (préciser)
    meaning:
      en: "If “autre” is ticked: a few words on the kind of sublet."
      fr: "Si « autre » est coché : quelques mots sur le type de sous-location."
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    required: false

  - id: caf_rent_certificate.is_hotel
    official_label: S’agit-il d’un hôtel ou d’une pension de famille
    meaning:
      en: “Oui” only if you live in a hotel or a boarding house.
      fr: « Oui » seulement si vous vivez à l’hôtel ou en pension de famille.
    page: 1
    section: A remplir par le propriétaire, le bailleur, la famille d’accueil
    filled_by: landlord
    value_type: choice
    options:
      - value: "yes"
        label:
          en: 'Yes'
          fr: Oui
        official_label: oui
      - value: "no"
        label:
          en: 'No'
          fr: Non
        official_label: non

  - id: caf_rent_certificate.agreement_landlord_code
    official_label: code bailleur
    meaning:
      en: "Only for a home under an agreement with the State: the code that identifies the landlord at the\
        \ CAF."
      fr: "Pour un logement conventionné seulement : le code qui identifie le bailleur auprès de la CAF."
    page: 1
    section: Si le logement est conventionné
    filled_by: landlord
    term_keys: [logement_conventionne]
    required: false

  - id: caf_rent_certificate.agreement_agency_code
    official_label: code agence
    meaning:
      en: >-
        Only for a home under an agreement with the State: the code of the landlord’s branch that manages
        it.
      fr: "Pour un logement conventionné seulement : le code de l’agence du bailleur qui le gère."
    page: 1
    section: Si le logement est conventionné
    filled_by: landlord
    term_keys: [logement_conventionne]
    required: false

  - id: caf_rent_certificate.agreement_programme_code
    official_label: code programme
    meaning:
      en: >-
        Only for a home under an agreement with the State: the code of the housing development, which the
        landlord knows.
      fr: >-
        Pour un logement conventionné seulement : le code du programme de logements, que le bailleur connaît.
    page: 1
    section: Si le logement est conventionné
    filled_by: landlord
    term_keys: [logement_conventionne]
    required: false

  - id: caf_rent_certificate.agreement_tenant_code
    official_label: code locataire
    meaning:
      en: >-
        Only for a home under an agreement with the State: the landlord’s reference for your tenancy. It is
        not your CAF number.
      fr: >-
        Pour un logement conventionné seulement : la référence de votre location chez le bailleur. Ce n’est
        pas votre numéro CAF.
    page: 1
    section: Si le logement est conventionné
    filled_by: landlord
    term_keys: [logement_conventionne]
    required: false

  - id: caf_rent_certificate.agreement_number
    official_label: n° de convention
    meaning:
      en: >-
        Only for a home under an agreement with the State: the number of that agreement, which the landlord
        holds.
      fr: "Pour un logement conventionné seulement : le numéro de la convention entre le bailleur et l’État."
    page: 1
    section: Si le logement est conventionné
    filled_by: landlord
    term_keys: [logement_conventionne]
    required: false

  - id: caf_rent_certificate.is_agreement_signed
    official_label: signée
    meaning:
      en: >-
        Only for a home under an agreement with the State: the landlord ticks this to give the date when the
        agreement was signed.
      fr: >-
        Pour un logement conventionné seulement : le bailleur coche pour indiquer la date de signature de
        la convention.
    page: 1
    section: Si le logement est conventionné
    filled_by: landlord
    value_type: boolean
    required: false

  - id: caf_rent_certificate.agreement_signed_on
    official_label: signée le
    meaning:
      en: >-
        Only for a home under an agreement with the State: the day that agreement was signed. It is not the
        date of your lease.
      fr: >-
        Pour un logement conventionné seulement : la date de signature de la convention. Ce n’est pas celle
        de votre bail.
    page: 1
    section: Si le logement est conventionné
    filled_by: landlord
    value_type: date
    required: false

  - id: caf_rent_certificate.is_agreement_renewed
    official_label: renouvelée
    meaning:
      en: >-
        Only for a home under an agreement with the State: the landlord ticks this if the agreement was renewed.
      fr: "Pour un logement conventionné seulement : le bailleur coche si la convention a été renouvelée."
    page: 1
    section: Si le logement est conventionné
    filled_by: landlord
    value_type: boolean
    required: false

  - id: caf_rent_certificate.agreement_renewed_on
    official_label: renouvelée le
    meaning:
      en: "Only for a home under an agreement with the State: the day that agreement was renewed."
      fr: "Pour un logement conventionné seulement : la date de renouvellement de la convention."
    page: 1
    section: Si le logement est conventionné
    filled_by: landlord
    value_type: date
    required: false

  - id: caf_rent_certificate.automatic_landlord_code
    official_label: code bailleur
    meaning:
      en: >-
        Only if the aid goes to the landlord automatically: the code that identifies the landlord at the CAF.
      fr: "Seulement si l’aide est versée d’office au bailleur : le code qui l’identifie auprès de la CAF."
    page: 1
    section: >-
      S’il s’agit d’un logement pour lequel l’allocation de logement est versée automatiquement au bailleur
    filled_by: landlord
    required: false

  - id: caf_rent_certificate.automatic_agency_code
    official_label: code agence
    meaning:
      en: "Only if the aid goes to the landlord automatically: the code of the branch that manages your home."
      fr: "Seulement si l’aide est versée d’office au bailleur : le code de l’agence qui gère votre logement."
    page: 1
    section: >-
      S’il s’agit d’un logement pour lequel l’allocation de logement est versée automatiquement au bailleur
    filled_by: landlord
    required: false

  - id: caf_rent_certificate.automatic_tenant_code
    official_label: code locataire
    meaning:
      en: "Only if the aid goes to the landlord automatically: the landlord’s reference for your tenancy."
      fr: "Seulement si l’aide est versée d’office au bailleur : la référence de votre location chez lui."
    page: 1
    section: >-
      S’il s’agit d’un logement pour lequel l’allocation de logement est versée automatiquement au bailleur
    filled_by: landlord
    required: false

  - id: caf_rent_certificate.wants_direct_payment
    official_label: Dans les autres cas, souhaitez-vous recevoir directement l’aide au logement ?
    meaning:
      en: >-
        The landlord’s choice, on the first certificate only. With “oui”, they also send a direct payment
        request; the CAF then pays them and they take the aid off your rent.
      fr: >-
        Le choix du propriétaire, sur la première attestation seulement. Avec « oui », il remplit aussi une
        demande de versement direct ; la CAF lui verse alors l’aide, qu’il déduit de votre loyer.
    page: 1
    section: Dans les autres cas
    filled_by: landlord
    value_type: choice
    options:
      - value: "yes"
        label:
          en: 'Yes'
          fr: Oui
        official_label: oui
      - value: "no"
        label:
          en: 'No'
          fr: Non
        official_label: non
    required: false

  - id: caf_rent_certificate.is_decent
    official_label: Le logement répond-il aux caractéristiques de décence énumérées ci-dessous
    meaning:
      en: >-
        The landlord confirms that the home is safe and has heating, hot water, a kitchen area and a toilet.
        The main room must be at least 9 m² and 2.20 m high, or at least 20 m³.
      fr: >-
        Le propriétaire confirme que le logement est sûr, avec chauffage, eau chaude, coin cuisine et WC.
        La pièce principale doit faire au moins 9 m² et 2,20 m de haut, ou au moins 20 m³.
    tip:
      en: A decent home is a condition of the aid. If this box is empty, ask your landlord to answer it.
      fr: >-
        Un logement décent est une condition de l’aide. Si la case est vide, demandez au propriétaire d’y
        répondre.
    page: 1
    section: Principales caractéristiques de décence que le logement doit respecter
    filled_by: landlord
    term_keys: [logement_decent]
    value_type: choice
    options:
      - value: "yes"
        label:
          en: 'Yes'
          fr: Oui
        official_label: oui
      - value: "no"
        label:
          en: 'No'
          fr: Non
        official_label: non

  - id: caf_rent_certificate.signed_at
    official_label: A
    meaning:
      en: The town where the landlord signs.
      fr: La ville où le propriétaire signe.
    page: 1
    section: Signature - cachet
    filled_by: landlord

  - id: caf_rent_certificate.signed_on
    official_label: Le
    meaning:
      en: The day the landlord signs.
      fr: Le jour où le propriétaire signe.
    page: 1
    section: Signature - cachet
    filled_by: landlord
    value_type: date

  - id: caf_rent_certificate.signature
    official_label: Signature - cachet (du propriétaire ou du bailleur ou famille d’accueil)
    meaning:
      en: The landlord signs here, and an agency adds its stamp. Never sign for them.
      fr: Le propriétaire signe ici, et une agence ajoute son cachet. Ne signez jamais à sa place.
    page: 1
    section: Signature - cachet
    filled_by: landlord
    is_signature: true

  - id: caf_rent_certificate.first_claim_date
    official_label: Date de 1ère demande
    meaning:
      en: "The date of your first claim. Leave it empty: this part is for the CAF or MSA."
      fr: "La date de votre première demande. Laissez vide : cette partie est réservée à la CAF ou à la MSA."
    page: 1
    section: Emplacement réservé à la Caf/MSA
    filled_by: office
    value_type: date
    required: false

  - id: caf_rent_certificate.caf_number
    official_label: N° d’allocataire
    meaning:
      en: >-
        Your CAF number. Leave it empty: this part is for the CAF or MSA.
      fr: >-
        Votre numéro CAF. Laissez vide : cette partie est réservée à la CAF ou à la MSA.
    page: 1
    section: Emplacement réservé à la Caf/MSA
    filled_by: office
    dossier_key: housing.caf_number
    term_keys: [numero_allocataire]
    required: false

sources:
  - id: F12006
    publisher: Service Public
    title: Aide personnalisée au logement (APL)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F12006
    updated_on: 2026-07-01
  - id: R51280
    publisher: Service Public
    title: Attestation de loyer ou résidence en foyer
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R51280
    updated_on: 2019-08-13
