code: address_change
topic: residence
title:
  en: Report a change of address
  fr: Signaler un changement d’adresse
summary:
  en: >-
    One free online service gives your new address to the tax office, health insurance, the CAF and others. If your
    residence card is valid for more than a year, also report the move on ANEF within 3 months.
  fr: >-
    Un service en ligne gratuit transmet votre nouvelle adresse aux impôts, à l’Assurance maladie, à la CAF et à
    d’autres. Si votre carte de séjour est valable plus d’un an, déclarez aussi le déménagement sur l’ANEF dans les 3
    mois.
keywords:
  en: >-
    change of address, new address, I moved, moving house, moved to another city, new flat, update my address, old
    address on my card, who to tell, post going to old address
  fr: >-
    changement d’adresse, nouvelle adresse, déménagement, j’ai déménagé, changer de ville, nouvel appartement,
    changement de domicile, ancienne adresse sur ma carte, changement de coordonnées, qui prévenir
audience:
  en: Anyone who moves home within France, even within the same town.
  fr: Toute personne qui déménage en France, même dans la même commune.
exclusions:
  en: >-
    This is not for your first arrival from abroad. The 3-month ANEF rule covers only cards valid for more than a
    year; with a visa or a shorter card, ask your préfecture.
  fr: >-
    Cette démarche ne concerne pas votre arrivée depuis l’étranger. Le délai de 3 mois sur l’ANEF ne vise que les
    cartes de plus d’un an ; avec un visa ou une carte plus courte, voyez votre préfecture.
office:
  name:
    en: Service Public
    fr: Service Public
  url: https://demarches.service-public.gouv.fr/mademarche/JeChangeDeCoordonnees/demarche
cost:
  en: >-
    Reporting a move is free. A new residence card with your new address is optional. It is free for EU, EEA and Swiss
    citizens, their relatives and holders of a Brexit withdrawal agreement card.
  fr: >-
    La déclaration est gratuite. Une nouvelle carte de séjour à votre nouvelle adresse est facultative. Elle est
    gratuite pour les citoyens de l’UE, de l’EEE et de la Suisse, leur famille et les titres « accord de retrait ».
fees:
  - label:
      en: Optional new residence card, non-EU citizens
      fr: Nouvelle carte de séjour facultative, hors UE
    eur: 50
    source_id: F35807
    when:
      identity.nationality_group: [non_eu]
deadline_rule:
  en: >-
    Within 3 months of the move for a residence card valid for more than a year. Within 1 month for a vehicle’s carte
    grise. Tell the other offices as soon as you can.
  fr: >-
    Dans les 3 mois suivant le déménagement pour une carte de séjour de plus d’un an. Dans le mois pour la carte grise
    d’un véhicule. Prévenez les autres organismes dès que possible.
steps:
  - code: record_addresses
    title:
      en: Note your old and new addresses
      fr: Notez l’ancienne et la nouvelle adresse
    detail:
      en: >-
        Check each answer, because your dossier may still hold the old address. Put your name on your new letterbox
        too.
      fr: >-
        Vérifiez chaque réponse : votre dossier contient peut-être encore l’ancienne adresse. Mettez aussi votre nom
        sur votre nouvelle boîte aux lettres.
    field_ids: [address_change.previous_address, address_change.street_number, address_change.street_name, address_change.complement, address_change.postcode, address_change.city, address_change.move_date]

  - code: notify_offices
    title:
      en: Tell several offices at once
      fr: Prévenez plusieurs organismes à la fois
    detail:
      en: >-
        The official service can inform the tax office, the CPAM, the CAF, France Travail, pension funds and some
        energy suppliers. Have your reference number for each one ready. It is open to every nationality, in French
        only.
      fr: >-
        Le service officiel peut prévenir les impôts, la CPAM, la CAF, France Travail, les caisses de retraite et
        certains fournisseurs d’énergie. Préparez votre identifiant pour chacun. Il est ouvert à toutes les
        nationalités, en français uniquement.
    url: https://demarches.service-public.gouv.fr/mademarche/JeChangeDeCoordonnees/demarche
    term_keys: [cpam, caf]

  - code: update_residence_record
    title:
      en: Report the move on ANEF
      fr: Déclarez le déménagement sur l’ANEF
    detail:
      en: >-
        Do this within 3 months if you hold a residence card valid for more than a year; without a card, skip this
        step. Upload the card, your passport and a proof of address under 3 months old. Keep the certificate that you
        receive.
      fr: >-
        Faites-le dans les 3 mois si vous avez une carte de séjour de plus d’un an ; sans carte, passez cette étape.
        Joignez la carte, votre passeport et un justificatif de domicile de moins de 3 mois. Gardez l’attestation
        reçue.
    warning:
      en: You don’t have to order a new card. For most non-EU citizens it costs €50, as of May 2026.
      fr: >-
        Commander une nouvelle carte n’est pas obligatoire. Hors UE, elle coûte en général 50 € (montant de mai 2026).
    url: https://administration-etrangers-en-france.interieur.gouv.fr/particuliers/#/
    term_keys: [anef, titre_sejour, justificatif_domicile]

  - code: update_vehicle_record
    title:
      en: Update your carte grise, if any
      fr: Mettez à jour votre carte grise
    detail:
      en: >-
        If you own a vehicle registered in France, change the address on its carte grise within 1 month. The same
        official service can pass it on. Otherwise fines go to your old address and grow while unpaid.
      fr: >-
        Si vous avez un véhicule immatriculé en France, changez l’adresse de sa carte grise dans le mois. Le même
        service officiel peut la transmettre. Sinon, les amendes partent à l’ancienne adresse et sont majorées.
    url: https://demarches.service-public.gouv.fr/mademarche/JeChangeDeCoordonnees/demarche

  - code: notify_other_contacts
    title:
      en: Tell your bank and your employer
      fr: Prévenez banque et employeur
    detail:
      en: >-
        Contact your bank, insurers, employer and school yourself, and the OFII if you signed an integration contract.
        Update your carte Vitale at a pharmacy once the CPAM has the new address. If you get housing aid, apply again
        for the new home straight away.
      fr: >-
        Contactez vous-même la banque, les assureurs, l’employeur, l’école, et l’OFII si vous avez signé un CIR.
        Mettez à jour votre carte Vitale en pharmacie une fois la CPAM prévenue. Si vous avez une aide au logement,
        refaites tout de suite une demande.
    term_keys: [carte_vitale, ofii]
fields:
  - id: address_change.previous_address
    official_label: Ancienne adresse
    meaning:
      en: The full address that the offices have for you now, with its postcode and town.
      fr: L’adresse complète que les organismes connaissent, avec le code postal et la commune.
    dossier_key: address.previous

  - id: address_change.street_number
    official_label: "Nouvelle adresse : numéro"
    meaning:
      en: The street number of your new home, with “bis” or “ter” if it has one.
      fr: Le numéro de votre nouveau logement dans la rue, avec « bis » ou « ter » s’il y a lieu.
    dossier_key: address.street_number

  - id: address_change.street_name
    official_label: "Nouvelle adresse : voie"
    meaning:
      en: Your new street, with its type, such as “rue” or “avenue”.
      fr: Votre nouvelle voie, avec son type, par exemple « rue » ou « avenue ».
    dossier_key: address.street_name

  - id: address_change.complement
    official_label: Complément d’adresse
    meaning:
      en: The building, floor or flat. If you live at someone’s home, write “chez” and their name.
      fr: Le bâtiment, l’étage ou l’appartement. Si une personne vous héberge, écrivez « chez » et son nom.
    dossier_key: address.complement
    required: false

  - id: address_change.postcode
    official_label: Code postal
    meaning:
      en: The 5-digit postcode of your new home.
      fr: Le code postal à 5 chiffres de votre nouveau logement.
    value_type: postcode
    dossier_key: address.postcode

  - id: address_change.city
    official_label: Commune
    meaning:
      en: The town of your new home, as on your lease or bill.
      fr: La commune de votre nouveau logement, comme sur votre bail ou votre facture.
    dossier_key: address.city

  - id: address_change.move_date
    official_label: Date du déménagement
    meaning:
      en: The day you moved into your new home. The time limits count from it.
      fr: Le jour de votre entrée dans le nouveau logement. Les délais partent de ce jour.
    value_type: date
    dossier_key: address.move_in_date
documents:
  - code: proof_of_address
    note:
      en: >-
        It must show your new address. The 3-month limit is the one that ANEF sets.
      fr: >-
        Il doit porter votre nouvelle adresse. La limite de 3 mois est celle de l’ANEF.
    max_age_months: 3
  - code: residence_permit
    note:
      en: For card holders who report the move on ANEF.
      fr: Pour les titulaires d’une carte qui déclarent sur l’ANEF.
    when:
      identity.nationality_group: [non_eu]
  - code: passport
    note:
      en: For card holders who report the move on ANEF.
      fr: Pour les titulaires d’une carte qui déclarent sur l’ANEF.
    when:
      identity.nationality_group: [non_eu]
  - code: identity_photo
    note:
      en: An e-photo, only if you order a new residence card.
      fr: Une e-photo, seulement si vous commandez une nouvelle carte de séjour.
    required: false
mistakes:
  - en: Thinking that the shared service updates your residence card. ANEF is a separate step.
    fr: Croire que le service commun met à jour votre carte de séjour. L’ANEF est une démarche à part.
  - en: Paying a private website. The official service is free.
    fr: Payer un site privé. Le service officiel est gratuit.
  - en: Leaving the old address on your next tax return. Give the new one and the date of the move.
    fr: >-
      Laisser l’ancienne adresse sur votre prochaine déclaration de revenus. Indiquez la nouvelle et la date du
      déménagement.
after_submission:
  en: >-
    Each office updates its own file. Check the address in each of your online accounts, and keep the ANEF certificate
    with your card.
  fr: >-
    Chaque organisme met à jour son propre dossier. Vérifiez l’adresse dans chacun de vos comptes en ligne et gardez
    l’attestation de l’ANEF avec votre carte.
without_response:
  en: >-
    If an office still shows the old address, send it a message from your account or a letter with your proof of
    address. Keep proof of the date when you first reported the move.
  fr: >-
    Si un organisme garde l’ancienne adresse, écrivez-lui depuis votre compte ou par courrier, avec votre justificatif
    de domicile. Gardez la preuve de la date de votre première déclaration.
term_keys: [justificatif_domicile, anef, titre_sejour, prefecture]
letter_template_codes: [address_change_notice, accommodation_certificate, follow_up]
related_procedure_codes: [housing_aid, residence_permit_renewal, vehicle_registration, carte_vitale]
sources:
  - id: F35807
    publisher: Service Public
    title: Que doit faire un étranger en cas de changement d'adresse ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F35807
    updated_on: 2026-05-01
  - id: F383
    publisher: Service Public
    title: Impôt sur le revenu - Comment indiquer son changement d'adresse ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F383
    updated_on: 2026-04-15
  - id: F827
    publisher: Service Public
    title: Faut-il signaler un changement de situation (déménagement, séparation, chômage...) quand on perçoit des prestations familiales ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F827
    updated_on: 2026-03-13
  - id: F34440
    publisher: Service Public
    title: Forfait post-stationnement en cas de stationnement non payé
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34440
    updated_on: 2026-10-29
  - id: F265
    publisher: Service Public
    title: Carte Vitale
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F265
    updated_on: 2026-08-29
  - id: F17048
    publisher: Service Public
    title: Qu'est-ce que le contrat d'intégration républicaine (CIR) ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F17048
    updated_on: 2026-06-26
  - id: R11193
    publisher: Service Public
    title: Déclaration de changement d'adresse
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R11193
    updated_on: 2026-06-11
