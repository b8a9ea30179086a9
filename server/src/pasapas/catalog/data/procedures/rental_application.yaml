code: rental_application
topic: housing
title:
  en: Apply to rent a home
  fr: Préparer un dossier de location
summary:
  en: >-
    Landlords choose a tenant from a dossier: proof of identity, address, work or studies, and income. Build
    yours once on DossierFacile, see if Visale can be your free guarantor, and pay nothing before you sign
    the lease.
  fr: >-
    Les propriétaires choisissent sur dossier : identité, domicile, travail ou études, et ressources. Préparez
    le vôtre une seule fois sur DossierFacile, voyez si Visale peut être votre garant gratuit, et ne payez
    rien avant de signer le bail.
keywords:
  en: >-
    rent a flat, rent an apartment, find a home, looking for a room, studio, rental application, rental file,
    guarantor, no guarantor, Visale, DossierFacile, landlord documents, estate agent fees, sign a lease, security
    deposit, move-in inspection, home insurance
  fr: >-
    louer un appartement, chercher un logement, studio, dossier de location, dossier locataire, garant, sans
    garant, caution, Visale, DossierFacile, frais d’agence, signer un bail, dépôt de garantie, Loca-Pass,
    état des lieux, assurance habitation
audience:
  en: >-
    Anyone who wants to rent their main home, furnished or not, from a private landlord or through an agency.
  fr: >-
    Toute personne qui veut louer sa résidence principale, vide ou meublée, à un propriétaire privé ou par
    une agence.
exclusions:
  en: >-
    Not for social housing (HLM), Crous student rooms or holiday lets, which have their own rules. For a dispute
    with your current landlord, ask the ADIL, the free housing advice service.
  fr: >-
    Pas pour un logement social (HLM), une chambre du Crous ou une location de vacances, qui ont leurs propres
    règles. Pour un litige avec votre propriétaire actuel, contactez l’ADIL, qui conseille gratuitement sur
    le logement.
office:
  name:
    en: The landlord or agency, through DossierFacile
    fr: Le propriétaire ou l’agence, via DossierFacile
  url: https://www.dossierfacile.logement.gouv.fr/
cost:
  en: >-
    Applying, DossierFacile and Visale are free. When you sign, you pay the rent, the deposit and any agency
    fee. As of January 2026, your share of that fee is at most €8.07, €10.09 or €12.10 per m², depending on
    the area, plus €3.03 per m² for the move-in inspection. It can never exceed half of what the agency charges
    for these services.
  fr: >-
    La candidature, DossierFacile et Visale sont gratuits. À la signature, vous payez le loyer, le dépôt de
    garantie et les éventuels frais d’agence. En janvier 2026, votre part de ces frais est au plus de 8,07
    €, 10,09 € ou 12,10 € par m² selon la zone, plus 3,03 € par m² pour l’état des lieux. Elle ne dépasse
    jamais la moitié du prix de ces prestations.
deadline_rule:
  en: >-
    There is no deadline to apply. Visale must be arranged before you sign the lease. You have 10 days after
    the move-in inspection to ask for a correction, and 2 months after moving in to ask for a Loca-Pass loan.
  fr: >-
    Il n’y a pas de date limite pour candidater. La garantie Visale doit être obtenue avant la signature du
    bail. Vous avez 10 jours après l’état des lieux pour demander une correction, et 2 mois après l’entrée
    pour demander l’avance Loca-Pass.

steps:
  - code: gather_documents
    title:
      en: Gather your documents
      fr: Réunissez vos justificatifs
    detail:
      en: >-
        A landlord may ask for one identity document, one proof of address, and proof of your work or studies
        and of your income. The law lists what is allowed, and nothing else can be demanded. A foreign passport
        and a foreign tax notice count. Copies must be in French or translated, with amounts in euros.
      fr: >-
        Un propriétaire peut demander une pièce d’identité, un justificatif de domicile, et des preuves de
        votre activité et de vos ressources. La loi fixe la liste : il ne peut rien exiger d’autre. Un passeport
        et un avis d’impôt étrangers sont admis. Les copies doivent être en français ou traduites, avec les
        montants en euros.
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1169
    term_keys: [bailleur, justificatif_domicile, bulletin_paie]

  - code: arrange_guarantor
    title:
      en: Find a guarantor or ask Visale
      fr: Trouvez un garant ou demandez Visale
    detail:
      en: >-
        Many landlords want a guarantor. Visale does this free for most adults under 30, and for older
        private-sector employees who are about to start, were hired or transferred in the last 6 months, or
        earn at most €1,710 net a month. Take the online test, apply, and give the Visale “visa” to the
        landlord.


        Rent with charges is capped at €1,940 in Île-de-France and €1,575 or €1,365 elsewhere, and normally at
        half your income. For a student under 30 with no proof of income, the caps are €1,000, €840 and €680
        (all as of January 2026).
      fr: >-
        Beaucoup de propriétaires veulent un garant. Visale joue ce rôle gratuitement pour la plupart des
        adultes de moins de 30 ans, et pour les salariés du privé plus âgés sur le point d’être embauchés,
        embauchés ou mutés depuis moins de 6 mois, ou payés au plus 1 710 € net par mois. Faites le test en
        ligne, puis la demande, et remettez le « visa » Visale au propriétaire.


        Le loyer avec charges est plafonné à 1 940 € en Île-de-France et à 1 575 € ou 1 365 € ailleurs, et en
        principe à la moitié de vos ressources. Pour un étudiant de moins de 30 ans sans justificatif de
        ressources, ces plafonds sont de 1 000 €, 840 € et 680 € (montants de janvier 2026).
    warning:
      en: >-
        Do not sign the lease until Visale has approved you and the landlord has accepted the guarantee on
        visale.fr. Afterwards it is too late. Visale covers the first 3 years of the lease, and you repay
        whatever it pays for you.
      fr: >-
        Ne signez pas le bail avant l’accord de Visale et la validation de la garantie par le propriétaire sur
        visale.fr. Après, il est trop tard. Visale couvre les 3 premières années du bail, et vous remboursez
        tout ce qui est payé à votre place.
    url: https://site.actionlogement.fr/eligibilite-visale/
    term_keys: [visale, caution_locative]

  - code: send_application
    title:
      en: Build and send your dossier
      fr: Créez et envoyez votre dossier
    detail:
      en: >-
        Upload your documents, and your guarantor’s, to DossierFacile, the State’s free service. It checks
        that the dossier is complete and gives you one link to send to landlords. It is optional: you can
        hand over copies instead. Keep the originals, which a landlord may ask to see.
      fr: >-
        Déposez vos documents, et ceux de votre garant, sur DossierFacile, le service gratuit de l’État. Il
        vérifie que le dossier est complet et vous donne un lien unique à envoyer aux propriétaires. C’est
        facultatif : vous pouvez aussi remettre des copies. Gardez les originaux, que le propriétaire peut
        demander à voir.
    warning:
      en: >-
        Never pay to visit or reserve a home. No landlord or agency may ask for money before the lease is
        signed.
      fr: >-
        Ne payez jamais pour visiter ou réserver un logement. Ni le propriétaire ni l’agence ne peuvent réclamer
        d’argent avant la signature du bail.
    url: https://www.dossierfacile.logement.gouv.fr/
    field_ids: [rental_application.full_name, rental_application.occupation, rental_application.monthly_income]
    term_keys: [dossierfacile]

  - code: sign_lease
    title:
      en: Check and sign the lease
      fr: Vérifiez et signez le bail
    detail:
      en: >-
        Check the rent, charges, floor area and deposit before you sign. The deposit is at most 1 month’s
        rent without charges, or 2 months if furnished; a bail mobilité has none. Private-sector employees
        and some students and young people can borrow it interest-free with Loca-Pass, up to €1,200 as of
        September 2026.
      fr: >-
        Vérifiez le loyer, les charges, la surface et le dépôt de garantie avant de signer. Le dépôt est au
        plus de 1 mois de loyer hors charges, ou 2 mois en meublé ; il est interdit en bail mobilité. Les
        salariés du privé et certains étudiants et jeunes peuvent l’emprunter sans intérêts avec Loca-Pass,
        jusqu’à 1 200 € en septembre 2026.
    warning:
      en: Signing commits you. To leave, you give 1 month’s notice if furnished, and up to 3 months if not.
      fr: >-
        La signature vous engage. Pour partir, le préavis est de 1 mois en meublé, et jusqu’à 3 mois en logement
        vide.
    field_ids: [rental_application.landlord_name, rental_application.landlord_address, rental_application.surface,
      rental_application.rent, rental_application.charges, rental_application.deposit]
    term_keys: [bail, depot_garantie, bail_mobilite, avance_loca_pass, preavis]

  - code: insure_home
    title:
      en: Insure the home
      fr: Assurez le logement
    detail:
      en: >-
        You must insure the home against fire, water damage and explosion (risques locatifs). Give the certificate
        to the landlord when you get the keys. This minimum does not cover your belongings or damage to neighbours:
        ask the insurer to add them if you wish.
      fr: >-
        Vous devez assurer le logement contre l’incendie, le dégât des eaux et l’explosion (risques locatifs).
        Donnez l’attestation au propriétaire à la remise des clés. Ce minimum ne couvre ni vos affaires ni
        les dégâts chez les voisins : demandez ces garanties en plus si vous le souhaitez.
    term_keys: [assurance_habitation]

  - code: inspect_home
    title:
      en: Do the move-in inspection
      fr: Faites l’état des lieux d’entrée
    detail:
      en: >-
        When you get the keys, go through every room with the landlord in good light. Have each mark, fault
        and meter reading written down, take photos and keep your signed copy. You can ask for a correction
        within 10 days, or during the first month of the heating season for the heating.
      fr: >-
        À la remise des clés, passez dans chaque pièce avec le propriétaire, sous un bon éclairage. Faites
        noter chaque trace, défaut et relevé de compteur, prenez des photos et gardez votre exemplaire signé.
        Vous pouvez demander une correction dans les 10 jours, ou pendant le premier mois de chauffe pour
        le chauffage.
    warning:
      en: Damage that is not written down can be taken from your deposit when you leave.
      fr: Un dégât non noté peut être retenu sur votre dépôt de garantie à votre départ.
    term_keys: [etat_lieux]

fields:
  - id: rental_application.full_name
    official_label: Nom et prénom
    meaning:
      en: Your name, as on the identity document in your dossier.
      fr: Vos nom et prénom, comme sur la pièce d’identité de votre dossier.
    dossier_key: identity.full_name

  - id: rental_application.occupation
    official_label: Situation professionnelle
    meaning:
      en: >-
        Your job, or “étudiant” for a student or “retraité” if retired. It must match the proof that you attach.
      fr: Votre métier, ou « étudiant » ou « retraité ». Cela doit correspondre au justificatif joint.
    dossier_key: employment.occupation
    term_keys: [cdi, cdd]

  - id: rental_application.monthly_income
    official_label: Ressources mensuelles
    meaning:
      en: >-
        What you receive each month, in euros: net pay, grant, pension and benefits. Count only what a document
        can prove.
      fr: >-
        Ce que vous recevez chaque mois, en euros : salaire net, bourse, pension et allocations. Comptez seulement
        ce qu’un document peut prouver.
    value_type: amount

  - id: rental_application.landlord_name
    official_label: Nom du bailleur
    meaning:
      en: The landlord’s name, at the top of the lease. You need it again to claim housing aid.
      fr: Le nom du propriétaire, en tête du bail. Il resservira pour demander l’aide au logement.
    dossier_key: housing.landlord_name
    term_keys: [bailleur]

  - id: rental_application.landlord_address
    official_label: Adresse du bailleur
    meaning:
      en: The landlord’s or agency’s postal address, as on the lease.
      fr: L’adresse postale du propriétaire ou de l’agence, comme sur le bail.
    dossier_key: housing.landlord_address

  - id: rental_application.surface
    official_label: Surface habitable
    meaning:
      en: The floor area on the lease, in whole square metres. Agency fees are capped by this area.
      fr: La surface indiquée sur le bail, en mètres carrés entiers. Le plafond des frais d’agence en dépend.
    value_type: integer
    dossier_key: housing.surface

  - id: rental_application.rent
    official_label: Loyer mensuel hors charges
    meaning:
      en: >-
        The monthly rent alone. In an advert, “CC” means that charges are included and “HC” that they are
        not.
      fr: Le loyer mensuel seul. Dans une annonce, « CC » veut dire charges comprises et « HC » hors charges.
    value_type: amount
    dossier_key: housing.monthly_rent

  - id: rental_application.charges
    official_label: Charges locatives
    meaning:
      en: >-
        What you pay the landlord each month on top of the rent. Check whether it is an advance (provision)
        or a flat rate (forfait).
      fr: >-
        Ce que vous payez chaque mois au propriétaire en plus du loyer. Regardez s’il s’agit d’une provision
        ou d’un forfait.
    value_type: amount
    dossier_key: housing.monthly_charges
    term_keys: [charges_locatives]

  - id: rental_application.deposit
    official_label: Dépôt de garantie
    meaning:
      en: >-
        The deposit written in the lease, if there is one. It is at most 1 month’s rent without charges, or
        2 months if furnished.
      fr: >-
        Le dépôt inscrit dans le bail, s’il y en a un. Au plus 1 mois de loyer hors charges, ou 2 mois en
        meublé.
    tip:
      en: If you pay it in cash, ask for a receipt.
      fr: Si vous le payez en espèces, exigez un reçu.
    value_type: amount
    required: false
    term_keys: [depot_garantie]

documents:
  - code: identity_document
    note:
      en: "One is enough: a French or foreign identity card, passport or driving licence, or a residence card."
      fr: >-
        Une seule suffit : carte d’identité, passeport ou permis de conduire, français ou étranger, ou carte
        de séjour.
  - code: rent_receipts
    note:
      en: >-
        Your proof of address, if you rent now. If you stay with someone, give their sworn statement instead.
      fr: >-
        Votre justificatif de domicile, si vous êtes locataire. Si vous êtes hébergé, fournissez plutôt l’attestation
        sur l’honneur de votre hôte.
    required: false
  - code: employment_contract
    note:
      en: For employees. A letter from your employer giving the job, pay and start date can replace it.
      fr: >-
        Pour les salariés. Une attestation de l’employeur avec le poste, le salaire et la date d’entrée peut
        le remplacer.
    when:
      identity.status: [employee]
  - code: payslips
    note:
      en: "For employees: the last 3, if you have them."
      fr: "Pour les salariés : les 3 dernières fiches de paie, si vous les avez."
    required: false
    when:
      identity.status: [employee]
  - code: enrolment_certificate
    note:
      en: "For students: this year’s certificate or student card."
      fr: "Pour les étudiants : le certificat ou la carte d’étudiant de l’année en cours."
    when:
      identity.status: [student]
  - code: business_activity_proof
    note:
      en: "For the self-employed: your Insee certificate, or a register extract less than 3 months old."
      fr: >-
        Pour les indépendants : le certificat de l’Insee, ou un extrait d’immatriculation de moins de 3 mois.
    when:
      identity.status: [self_employed]
  - code: tax_notice
    note:
      en: Your latest one, or the equivalent from the country where you were taxed.
      fr: Le dernier, ou son équivalent dans le pays où vous étiez imposé.
    required: false
  - code: rental_income_proof
    note:
      en: If you live on something other than a salary.
      fr: Si vous vivez d’autres ressources qu’un salaire.
    required: false
  - code: visale_certificate
    note:
      en: If Visale is your guarantor.
      fr: Si Visale est votre garant.
    required: false
  - code: lease
    note:
      en: "Add it once signed: you will need it for housing aid."
      fr: "Ajoutez-le une fois signé : il servira pour l’aide au logement."
    required: false
  - code: home_insurance_certificate
    note:
      en: Not needed to apply, but you must hand it over when you get the keys.
      fr: Inutile pour candidater, mais obligatoire à la remise des clés.

mistakes:
  - en: >-
      Sending money to hold a home before the lease is signed. Asking for it is forbidden, and it is a common
      scam.
    fr: >-
      Envoyer de l’argent pour réserver un logement avant de signer le bail. Cette demande est interdite,
      et c’est une arnaque courante.
  - en: Handing over bank statements. They are not on the list of what a landlord may demand.
    fr: Donner vos relevés de compte. Ils ne sont pas dans la liste de ce qu’un propriétaire peut exiger.
  - en: Asking for Visale after signing the lease.
    fr: Demander Visale après avoir signé le bail.
  - en: Sending foreign documents as they are. Translate them into French and convert the amounts to euros.
    fr: >-
      Envoyer des documents étrangers tels quels. Traduisez-les en français et convertissez les montants en
      euros.
after_submission:
  en: >-
    The landlord compares the dossiers and offers a lease to one applicant. Once you move in, check your right
    to housing aid that same month. Ask for your rent receipts: they are free, and often serve as proof of
    address.
  fr: >-
    Le propriétaire compare les dossiers et propose le bail à un candidat. Une fois installé, vérifiez dans
    le mois votre droit à l’aide au logement. Demandez vos quittances de loyer : elles sont gratuites et servent
    souvent de justificatif de domicile.
without_response:
  en: >-
    The official guidance sets no time for a landlord to reply. Follow up after a few days, and keep applying
    elsewhere. If you think that you were refused because of your origin or nationality, contact the Défenseur
    des droits.
  fr: >-
    Les fiches officielles ne fixent pas de délai de réponse au propriétaire. Relancez après quelques jours,
    et continuez à candidater ailleurs. Si vous pensez être refusé à cause de votre origine ou de votre nationalité,
    contactez le Défenseur des droits.
term_keys: [dossierfacile, visale, caution_locative, bail, logement_meuble, depot_garantie, etat_lieux, quittance_loyer,
  zone_tendue, hlm]
letter_template_codes: [accommodation_certificate]
related_procedure_codes: [housing_aid, bank_account, address_change]

plan_rules:
  - when:
      housing.status: [searching]
    stage: first_weeks
    reason:
      en: >-
        You are looking for a home. If you plan to rent, have your dossier and a guarantor ready before the
        first visit.
      fr: Vous cherchez un logement. Pour louer, préparez votre dossier et un garant avant la première visite.

sources:
  - id: F1169
    publisher: Service Public
    title: "Futur locataire d'un logement privé : justificatifs à donner au propriétaire"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1169
    updated_on: 2025-04-10
  - id: F33453
    publisher: Service Public
    title: "Garantie Visale : caution pour le locataire (impayés et dégradations)"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F33453
    updated_on: 2026-01-23
  - id: F1165
    publisher: Service Public
    title: "Bail d’habitation : quelles différences entre logement vide et logement meublé ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1165
    updated_on: 2026-03-06
  - id: F31269
    publisher: Service Public
    title: Dépôt de garantie dans un bail d'habitation
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F31269
    updated_on: 2026-06-09
  - id: F18490
    publisher: Service Public
    title: "Avance Loca-Pass : aide au locataire pour le dépôt de garantie"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F18490
    updated_on: 2026-09-11
  - id: F375
    publisher: Service Public
    title: Frais d'agence immobilière à la location d'un logement d'habitation
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F375
    updated_on: 2026-01-12
  - id: F31300
    publisher: Service Public
    title: "Obligation du locataire : assurance habitation couvrant les risques locatifs"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F31300
    updated_on: 2025-04-16
  - id: F31270
    publisher: Service Public
    title: État des lieux d'entrée dans un bail d'habitation
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F31270
    updated_on: 2026-03-10
  - id: F35247
    publisher: Service Public
    title: "Quittance de loyer : comment l'obtenir ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F35247
    updated_on: 2025-08-25
  - id: R51424
    publisher: Service Public
    title: '"DossierFacile" (locataire) : pour signaler la qualité de son dossier au propriétaire'
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R51424
    updated_on: 2024-04-29
