code: property_occupancy
topic: tax
title:
  en: Declare how your property is used
  fr: Déclarer l’occupation d’un bien
summary:
  en: >-
    If you own a home in France, tell the tax office who lives in it before 1 July, under “Gérer mes biens
    immobiliers” on impots.gouv.fr. You do it once, then again only when something changes.
  fr: >-
    Si vous possédez un logement en France, indiquez aux impôts qui l’occupe avant le 1er juillet, dans «
    Gérer mes biens immobiliers » sur impots.gouv.fr. Vous le faites une fois, puis seulement en cas de changement.
keywords:
  en: >-
    property occupancy declaration, bought a house, bought a flat, homeowner, own an apartment, second home,
    holiday home, vacant home, declare my tenant, who lives in my property, residence tax, housing tax, taxe
    d’habitation, biens immobiliers
  fr: >-
    déclaration d’occupation, gérer mes biens immobiliers, GMBI, propriétaire, j’ai acheté un appartement,
    achat d’une maison, résidence secondaire, logement vacant, déclarer mon locataire, changement de locataire,
    taxe d’habitation
audience:
  en: >-
    Owners of a house or flat in France that has not been declared yet, or whose use or occupants have changed.
  fr: >-
    Les propriétaires d’une maison ou d’un appartement en France qui n’a pas encore été déclaré, ou dont l’usage
    ou les occupants ont changé.
exclusions:
  en: >-
    There is nothing to do if nothing has changed since your last declaration. Tenants do not make this declaration;
    if you rent a second home all year, mention it on your income tax return.
  fr: >-
    Rien à faire si rien n’a changé depuis votre dernière déclaration. Les locataires ne sont pas concernés ;
    si vous êtes locataire à l’année d’une résidence secondaire, indiquez-la dans votre déclaration de
    revenus.
office:
  name:
    en: Your tax office (service des impôts des particuliers)
    fr: Votre service des impôts des particuliers
  url: https://www.impots.gouv.fr/portail/contacts
cost:
  en: Free. A missing or wrong declaration can be fined €150 per property, as of August 2026.
  fr: >-
    Gratuit. Une déclaration absente ou inexacte peut coûter 150 € d’amende par local (montant d’août 2026).
deadline_rule:
  en: >-
    Before 1 July, so by 30 June, if the home has never been declared or something has changed since the last
    declaration.
  fr: >-
    Avant le 1er juillet, donc au plus tard le 30 juin, si le logement n’a jamais été déclaré ou si quelque
    chose a changé depuis la dernière déclaration.

steps:
  - code: open_property_service
    title:
      en: Find your property online
      fr: Retrouvez votre bien en ligne
    detail:
      en: >-
        Sign in on impots.gouv.fr and open “Gérer mes biens immobiliers”. Check that each home you own is
        listed. If you cannot use the site, write to your tax office or go to the counter.
      fr: >-
        Connectez-vous sur impots.gouv.fr et ouvrez « Gérer mes biens immobiliers ». Vérifiez que chacun de
        vos logements y figure. Si vous ne pouvez pas utiliser le site, écrivez à votre centre des impôts
        ou allez au guichet.
    url: https://cfspart.impots.gouv.fr/LoginMDP
    field_ids: [property_occupancy.tax_number, property_occupancy.property_address]
    term_keys: [declaration_occupation, espace_finances_publiques]

  - code: state_occupancy
    title:
      en: Say how the home is used
      fr: Indiquez l’usage du logement
    detail:
      en: >-
        A main home pays no taxe d’habitation. A second home does, for the whole year, based on the situation
        on 1 January. An empty, unfurnished home may be taxed as vacant.
      fr: >-
        Une résidence principale n’est pas soumise à la taxe d’habitation. Une résidence secondaire l’est,
        pour toute l’année, selon la situation au 1er janvier. Un logement vide et non meublé peut être taxé
        comme vacant.
    field_ids: [property_occupancy.occupancy_type]
    term_keys: [residence_principale, residence_secondaire, taxe_habitation]

  - code: identify_occupants
    title:
      en: Name anyone else who lives there
      fr: Identifiez les autres occupants
    detail:
      en: >-
        If you let or lend the home, give each occupant’s name, and date and place of birth. Ask them if the
        lease does not say. Skip this if you keep the home for yourself.
      fr: >-
        Si vous louez ou prêtez le logement, indiquez le nom, la date et le lieu de naissance de chaque occupant.
        Demandez-les-lui si le bail ne les précise pas. Passez cette étape si vous gardez le logement pour
        vous.
    field_ids:
      - property_occupancy.occupant_surname
      - property_occupancy.occupant_first_name
      - property_occupancy.occupant_birth_date
      - property_occupancy.occupant_birth_place

  - code: submit_declaration
    title:
      en: Confirm and keep a copy
      fr: Validez et gardez une copie
    detail:
      en: Check the details, confirm, and save a copy. Repeat for each home you own.
      fr: >-
        Vérifiez les informations, validez et enregistrez une copie. Recommencez pour chacun de vos logements.
    warning:
      en: A main home recorded as a second home brings a tax bill you do not owe.
      fr: >-
        Une résidence principale enregistrée comme secondaire entraîne une taxe que vous ne devez pas.
    url: https://cfspart.impots.gouv.fr/LoginMDP

fields:
  - id: property_occupancy.tax_number
    official_label: Numéro fiscal
    meaning:
      en: Your 13-digit tax number. It is on the first page of your tax notice.
      fr: Votre numéro fiscal à 13 chiffres. Il figure en première page de votre avis d’impôt.
    value_type: tax_number
    dossier_key: tax.number
    term_keys: [numero_fiscal]

  - id: property_occupancy.property_address
    official_label: Adresse du bien
    meaning:
      en: The address of the home you own in France. It may not be where you live.
      fr: >-
        L’adresse du logement que vous possédez en France. Ce n’est pas forcément votre domicile.

  - id: property_occupancy.occupancy_type
    official_label: Nature de l’occupation
    meaning:
      en: How this home is used. You can have only one main home.
      fr: L’usage de ce logement. Vous ne pouvez avoir qu’une résidence principale.
    tip:
      en: A furnished home that you can use at any time is a second home, not a vacant one.
      fr: >-
        Un logement meublé dont vous pouvez disposer à tout moment est une résidence secondaire, pas un logement
        vacant.
    value_type: choice
    options:
      - value: main_home
        label:
          en: My main home
          fr: Ma résidence principale
        official_label: Résidence principale
      - value: second_home
        label:
          en: My second home
          fr: Ma résidence secondaire
        official_label: Résidence secondaire
      - value: vacant
        label:
          en: Empty and unfurnished
          fr: Vide et non meublé
        official_label: Logement vacant
      - value: rented
        label:
          en: Let to a tenant
          fr: Loué à un locataire
      - value: lent
        label:
          en: Lent for free
          fr: Prêté gratuitement
    term_keys: [residence_principale, residence_secondaire]

  - id: property_occupancy.occupant_surname
    official_label: Nom de l’occupant
    meaning:
      en: "Only if someone else lives there: their surname."
      fr: "Seulement si une autre personne y habite : son nom."
    required: false

  - id: property_occupancy.occupant_first_name
    official_label: Prénom de l’occupant
    meaning:
      en: "Only if someone else lives there: their first name."
      fr: "Seulement si une autre personne y habite : son prénom."
    required: false

  - id: property_occupancy.occupant_birth_date
    official_label: Date de naissance de l’occupant
    meaning:
      en: "Only if someone else lives there: their date of birth."
      fr: "Seulement si une autre personne y habite : sa date de naissance."
    value_type: date
    required: false

  - id: property_occupancy.occupant_birth_place
    official_label: Pays, département et commune de naissance
    meaning:
      en: >-
        Only if someone else lives there: their country and town of birth, with the département if it is in
        France.
      fr: >-
        Seulement si une autre personne y habite : son pays et sa commune de naissance, avec le département
        si c’est en France.
    required: false

documents:
  - code: lease
    note:
      en: Only if you let the home, for your tenant’s details.
      fr: Seulement si vous mettez le logement en location, pour les informations sur le locataire.
    required: false
  - code: tax_notice
    note:
      en: To find your tax number.
      fr: Pour retrouver votre numéro fiscal.
    required: false

mistakes:
  - en: Thinking that a main home need not be declared because it pays no taxe d’habitation.
    fr: >-
      Croire qu’une résidence principale ne se déclare pas parce qu’elle n’est pas soumise à la taxe d’habitation.
  - en: Not updating the declaration after moving into what was your holiday home.
    fr: >-
      Ne pas mettre à jour la déclaration après s’être installé dans son ancienne résidence secondaire.
  - en: Forgetting to report a change of tenant.
    fr: Oublier de signaler un changement de locataire.
after_submission:
  en: >-
    For a second home, the taxe d’habitation notice comes in the last quarter of the year. Taxe foncière is
    separate: it is due from whoever owns the property on 1 January.
  fr: >-
    Pour une résidence secondaire, l’avis de taxe d’habitation arrive au dernier trimestre. La taxe foncière
    est distincte : elle est due par la personne propriétaire au 1er janvier.
without_response:
  en: >-
    No decision is sent. If a home is missing or wrongly described online, write to the tax office for that
    property. If you are taxed by mistake, make a claim by 31 December of the year after the tax was assessed.
  fr: >-
    Aucune décision n’est envoyée. Si un logement manque ou est mal décrit en ligne, écrivez au service des
    impôts dont il dépend. Si vous êtes taxé à tort, réclamez au plus tard le 31 décembre de l’année suivant
    la mise en recouvrement.
term_keys:
  - declaration_occupation
  - taxe_habitation
  - residence_principale
  - residence_secondaire
  - taxe_fonciere
  - valeur_locative_cadastrale
letter_template_codes: [tax_claim, follow_up]
related_procedure_codes: [tax_number, tax_correction, address_change]

plan_rules:
  - when:
      housing.status: [owner]
    stage: first_year
    reason:
      en: >-
        As an owner, tell the tax office before 1 July that you live in your home, so that it is not taxed
        as a second home.
      fr: >-
        En tant que propriétaire, indiquez aux impôts avant le 1er juillet que vous habitez votre logement,
        pour qu’il ne soit pas taxé comme résidence secondaire.

sources:
  - id: F42
    publisher: Service Public
    title: Taxe d'habitation sur les résidences secondaires (THRS)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F42
    updated_on: 2026-08-24
  - id: F752
    publisher: Service Public
    title: Qu'est-ce que la résidence principale pour les impôts ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F752
    updated_on: 2026-04-15
  - id: F17293
    publisher: Service Public
    title: >-
      Taxe annuelle sur les logements vacants (TLV) et taxe d'habitation sur les logements vacants (THLV)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F17293
    updated_on: 2025-06-11
  - id: F36401
    publisher: Service Public
    title: Quels sont les impôts payés par un étranger en France ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F36401
    updated_on: 2026-04-15
  - id: F1064
    publisher: Service Public
    title: Quel est le délai de réclamation en matière d'impôts ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1064
    updated_on: 2026-07-30
