code: "13750"
title:
  en: Vehicle registration application (Cerfa 13750)
  fr: Demande de certificat d’immatriculation (Cerfa 13750)
short_title:
  en: Vehicle registration
  fr: Carte grise
edition: 13750*07
fields:
  - id: 13750.request_type
    official_label: Veuillez cocher la case correspondante
    meaning:
      en: >-
        What you are asking for. To register a vehicle in France for the first time, tick Certificat.
      fr: >-
        L’objet de votre demande. Pour une première immatriculation en France, cochez Certificat.
    page: 1
    value_type: choice
    options:
      - value: certificate
        label:
          en: A registration certificate
          fr: Un certificat d’immatriculation
        official_label: Certificat
      - value: duplicate
        label:
          en: A replacement copy
          fr: Un duplicata
        official_label: Duplicata
      - value: correction
        label:
          en: A correction
          fr: Une correction
        official_label: Correction
      - value: address_change
        label:
          en: A change of address
          fr: Un changement d’adresse
        official_label: Changement de domicile
      - value: civil_status_change
        label:
          en: A change of name or marital status
          fr: Un changement de nom ou de situation de famille
        official_label: Changement d’état civil ou d’état matrimonial
      - value: technical_change
        label:
          en: A technical change to the vehicle
          fr: Une modification technique du véhicule
        official_label: Changement des caractéristiques techniques du véhicule
    term_keys: [carte_grise]
  - id: 13750.registration_number
    official_label: Numéro d’immatriculation actuel
    meaning:
      en: >-
        The number on your plates today, even a foreign one. It is on line A of an EU registration certificate.
      fr: >-
        Le numéro de vos plaques actuelles, même étranger. Il figure à la ligne A d’un certificat européen.
    page: 1
    section: Véhicule
    box_code: A
  - id: 13750.purchase_date
    official_label: Date d’achat, le cas échéant
    meaning:
      en: The day you bought the vehicle, from the invoice or the sale document.
      fr: Le jour de l’achat, indiqué sur la facture ou le certificat de cession.
    page: 1
    section: Véhicule
    value_type: date
    required: false
    term_keys: [certificat_cession]
  - id: 13750.certificate_date
    official_label: Date de certificat actuel
    meaning:
      en: The date of the registration certificate you hold now. Look at line I.
      fr: La date de votre certificat d’immatriculation actuel. Regardez la ligne I.
    page: 1
    section: Véhicule
    box_code: I
    value_type: date
  - id: 13750.first_registration_date
    official_label: Date de 1re immatriculation
    meaning:
      en: The day the vehicle was first registered, in any country. Look at line B.
      fr: >-
        Le jour où le véhicule a été immatriculé pour la première fois, dans n’importe quel pays. Regardez
        la ligne B.
    tip:
      en: For a second-hand vehicle, this is earlier than the day you bought it.
      fr: Pour un véhicule d’occasion, cette date précède votre achat.
    page: 1
    section: Véhicule
    box_code: B
    value_type: date
  - id: 13750.formula_number
    official_label: Numéro de formule du certificat d’immatriculation
    meaning:
      en: >-
        The serial number of a French certificate, on its first page under the title. Leave it empty if yours
        has none.
      fr: >-
        Le numéro de série d’un certificat français, en première page sous le titre. Laissez vide si le vôtre
        n’en a pas.
    page: 1
    section: Véhicule
    required: false
  - id: 13750.make
    official_label: Marque
    meaning:
      en: The maker of the vehicle, such as Toyota. Look at line D.1.
      fr: Le constructeur du véhicule, par exemple Toyota. Regardez la ligne D.1.
    page: 1
    section: Véhicule
    box_code: D.1
  - id: 13750.model
    official_label: Dénomination commerciale
    meaning:
      en: The model name, such as Yaris. Look at line D.3.
      fr: Le nom du modèle, par exemple Yaris. Regardez la ligne D.3.
    page: 1
    section: Véhicule
    box_code: D.3
  - id: 13750.type_variant_version
    official_label: Type variante version
    meaning:
      en: >-
        The maker’s code for your exact version. Copy line D.2, or find it on the certificate of conformity.
      fr: >-
        Le code du constructeur pour votre version exacte. Recopiez la ligne D.2 ou le certificat de conformité.
    page: 1
    section: Véhicule
    box_code: D.2
    term_keys: [certificat_conformite]
  - id: 13750.vin
    official_label: Numéro d’identification du véhicule
    meaning:
      en: The chassis number, or VIN. Look at line E.
      fr: Le numéro de châssis, ou VIN. Regardez la ligne E.
    tip:
      en: Check each character against the number stamped on the vehicle.
      fr: Comparez chaque caractère avec le numéro gravé sur le véhicule.
    page: 1
    section: Véhicule
    box_code: E
  - id: 13750.national_category
    official_label: Genre national
    meaning:
      en: >-
        The French category of the vehicle, from line J.1. A private car is a voiture particulière, written
        VP.
      fr: >-
        La catégorie française du véhicule, à la ligne J.1. Une voiture particulière s’écrit VP.
    tip:
      en: A foreign certificate may not have this line. The maker can tell you.
      fr: >-
        Cette ligne peut manquer sur un certificat étranger. Le constructeur peut vous renseigner.
    page: 1
    section: Véhicule
    box_code: J.1
    required: false
  - id: 13750.farm_number
    official_label: Numéro d’exploitation agricole, le cas échéant
    meaning:
      en: Only for a farm vehicle. Otherwise leave it empty.
      fr: Seulement pour un véhicule agricole. Sinon, laissez vide.
    page: 1
    section: Véhicule
    required: false
  - id: 13750.colour_shade
    official_label: "Couleur dominante : Clair, Foncé"
    meaning:
      en: Whether the main colour of the vehicle is light or dark.
      fr: Indiquez si la couleur principale du véhicule est claire ou foncée.
    page: 1
    section: Véhicule
    value_type: choice
    options:
      - value: light
        label:
          en: Light
          fr: Clair
        official_label: Clair
      - value: dark
        label:
          en: Dark
          fr: Foncé
        official_label: Foncé
    required: false
  - id: 13750.colour
    official_label: Couleur dominante
    meaning:
      en: The colour closest to that of most of the bodywork.
      fr: La couleur la plus proche de celle de la carrosserie.
    page: 1
    section: Véhicule
    value_type: choice
    options:
      - value: black
        label:
          en: Black
          fr: Noir
        official_label: Noir
      - value: brown
        label:
          en: Brown
          fr: Marron
        official_label: Marron
      - value: red
        label:
          en: Red
          fr: Rouge
        official_label: Rouge
      - value: orange
        label:
          en: Orange
          fr: Orange
        official_label: Orange
      - value: yellow
        label:
          en: Yellow
          fr: Jaune
        official_label: Jaune
      - value: green
        label:
          en: Green
          fr: Vert
        official_label: Vert
      - value: blue
        label:
          en: Blue
          fr: Bleu
        official_label: Bleu
      - value: beige
        label:
          en: Beige
          fr: Beige
        official_label: Beige
      - value: grey
        label:
          en: Grey
          fr: Gris
        official_label: Gris
      - value: white
        label:
          en: White
          fr: Blanc
        official_label: Blanc
  - id: 13750.rental_type
    official_label: Si véhicule pris en location, cocher la case correspondante
    meaning:
      en: Only if you rent or lease the vehicle. If you own it, tick nothing.
      fr: Seulement si vous louez le véhicule. Si vous en êtes propriétaire, ne cochez rien.
    page: 1
    section: Véhicule
    value_type: choice
    options:
      - value: long_term
        label:
          en: Long-term rental
          fr: Location longue durée
        official_label: en location longue durée
      - value: short_term
        label:
          en: Short-term rental
          fr: Location courte durée
        official_label: en location courte durée
      - value: lease_purchase
        label:
          en: Lease with an option to buy
          fr: Location avec option d’achat
        official_label: en crédit-bail
    required: false
  - id: 13750.holder_type
    official_label: Personne physique ou entreprise individuelle, Personne morale
    meaning:
      en: >-
        Whether the certificate will be in the name of a person or a company. For yourself, tick Personne
        physique.
      fr: >-
        Indiquez si le certificat sera au nom d’une personne ou d’une société. Pour vous-même, cochez Personne
        physique.
    page: 1
    section: Titulaire
    value_type: choice
    options:
      - value: individual
        label:
          en: A person or sole trader
          fr: Une personne ou une entreprise individuelle
        official_label: Personne physique ou entreprise individuelle
      - value: organisation
        label:
          en: A company or association
          fr: Une société ou une association
        official_label: Personne morale
  - id: 13750.sex
    official_label: Sexe
    meaning:
      en: "As on your identity document: M for male, F for female."
      fr: "Comme sur votre pièce d’identité : M pour masculin, F pour féminin."
    page: 1
    section: Titulaire
    value_type: choice
    options:
      - value: male
        label:
          en: Male
          fr: Masculin
        official_label: M
      - value: female
        label:
          en: Female
          fr: Féminin
        official_label: F
    dossier_key: identity.sex
  - id: 13750.siret
    official_label: N° SIRET, le cas échéant
    meaning:
      en: A business number. Leave it empty for a private vehicle.
      fr: Un numéro d’entreprise. Laissez vide pour un véhicule personnel.
    page: 1
    section: Titulaire
    required: false
  - id: 13750.holder_name
    official_label: "Titulaire : nom de naissance et prénom ou raison sociale"
    meaning:
      en: Your surname at birth, then your first name, as on your identity document.
      fr: Votre nom de naissance, puis votre prénom, comme sur votre pièce d’identité.
    page: 1
    section: Titulaire
    dossier_key: identity.full_name
  - id: 13750.usage_surname
    official_label: Nom d’usage (facultatif)
    meaning:
      en: Another surname that you use, such as your spouse’s. You may leave it empty.
      fr: >-
        Un autre nom que vous utilisez, par exemple celui de votre conjoint. Vous pouvez laisser vide.
    page: 1
    section: Titulaire
    dossier_key: identity.usage_surname
    required: false
  - id: 13750.birth_date
    official_label: "Né(e) : Jour, Mois, Année"
    meaning:
      en: "Your date of birth: day, then month, then year."
      fr: "Votre date de naissance : le jour, le mois, puis l’année."
    page: 1
    section: Titulaire
    value_type: date
    dossier_key: identity.birth_date
  - id: 13750.birth_city
    official_label: "Né(e) à : Commune"
    meaning:
      en: The town where you were born.
      fr: Votre ville de naissance.
    page: 1
    section: Titulaire
    dossier_key: identity.birth_city
  - id: 13750.birth_department
    official_label: Département
    meaning:
      en: >-
        The number of the French département where you were born. If you were born abroad, give the country
        in the next box.
      fr: >-
        Le numéro de votre département de naissance. Pour une naissance à l’étranger, indiquez le pays dans
        la case suivante.
    page: 1
    section: Titulaire
    required: false
  - id: 13750.birth_country
    official_label: Pays
    meaning:
      en: The country where you were born, in French if you can.
      fr: Votre pays de naissance, écrit en français.
    page: 1
    section: Titulaire
    dossier_key: identity.birth_country
  - id: 13750.address_complement
    official_label: Étage / Escalier / Appartement
    meaning:
      en: Your floor, staircase and flat number.
      fr: Votre étage, votre escalier et votre numéro d’appartement.
    tip:
      en: The certificate comes by post. Your first name and surname must be on the letterbox.
      fr: >-
        Le certificat arrive par courrier. Vos nom et prénom doivent figurer sur la boîte aux lettres.
    page: 1
    section: Titulaire
    dossier_key: address.complement
    required: false
  - id: 13750.building
    official_label: Immeuble / Résidence / Bâtiment
    meaning:
      en: The name or letter of your building, if it has one.
      fr: Le nom ou la lettre de votre bâtiment, s’il en a.
    page: 1
    section: Titulaire
    required: false
  - id: 13750.street_number
    official_label: N° de la voie
    meaning:
      en: The number of your home in its street, in France.
      fr: Le numéro de votre domicile dans la rue, en France.
    page: 1
    section: Titulaire
    dossier_key: address.street_number
  - id: 13750.street_number_extension
    official_label: Extension (bis, ter,...)
    meaning:
      en: The word or letter after your street number, as in 12 bis. Most addresses have none.
      fr: >-
        Le mot ou la lettre qui suit le numéro, comme dans 12 bis. La plupart des adresses n’en ont pas.
    page: 1
    section: Titulaire
    required: false
  - id: 13750.street_type
    official_label: Type de voie (avenue, etc.)
    meaning:
      en: The kind of street, such as rue, avenue or boulevard.
      fr: Le type de votre voie, par exemple rue, avenue ou boulevard.
    page: 1
    section: Titulaire
    required: false
  - id: 13750.street_name
    official_label: Libellé de voie
    meaning:
      en: >-
        Your street, such as rue des Lilas. On the paper form, the word rue goes in the box just before.
      fr: >-
        Votre rue, par exemple rue des Lilas. Sur le formulaire papier, le mot rue va dans la case précédente.
    page: 1
    section: Titulaire
    dossier_key: address.street_name
  - id: 13750.locality
    official_label: Lieu-dit / BP / Localité (si différente de la commune)
    meaning:
      en: A hamlet or a post office box, if your address has one.
      fr: Un hameau ou une boîte postale, si votre adresse en comporte.
    page: 1
    section: Titulaire
    required: false
  - id: 13750.phone
    official_label: Tél. portable (recommandé)
    meaning:
      en: Your mobile number. The tracking number of your certificate can come by text message.
      fr: Votre numéro de portable. Le numéro de suivi du certificat peut arriver par SMS.
    page: 1
    section: Titulaire
    value_type: phone
    dossier_key: identity.phone
    required: false
  - id: 13750.postcode
    official_label: Code postal
    meaning:
      en: The 5-digit postcode of your home in France.
      fr: Le code postal à 5 chiffres de votre domicile en France.
    page: 1
    section: Titulaire
    value_type: postcode
    dossier_key: address.postcode
  - id: 13750.city
    official_label: Commune
    meaning:
      en: The town where you live in France.
      fr: La ville où vous habitez en France.
    page: 1
    section: Titulaire
    dossier_key: address.city
  - id: 13750.email
    official_label: Mél (recommandé)
    meaning:
      en: Your email address. Mél is the official abbreviation for email.
      fr: Votre adresse e-mail. Mél est l’abréviation officielle.
    page: 1
    section: Titulaire
    value_type: email
    dossier_key: identity.email
    required: false
  - id: 13750.holder_count
    official_label: Nombre de personnes titulaires du certificat d’immatriculation
    meaning:
      en: "Only if the vehicle has several owners: how many, including you."
      fr: "Seulement si le véhicule a plusieurs propriétaires : leur nombre, vous compris."
    page: 1
    section: Titulaire
    value_type: integer
    required: false
  - id: 13750.co_holder_name
    official_label: "Co-titulaire : nom de naissance et prénom ou raison sociale"
    meaning:
      en: The birth surname and first name of the second owner, if there is one.
      fr: Le nom de naissance et le prénom du second propriétaire, s’il y en a un.
    page: 1
    section: Titulaire
    required: false
  - id: 13750.co_holder_usage_surname
    official_label: "Co-titulaire : nom d’usage (facultatif)"
    meaning:
      en: Another surname that the second owner uses.
      fr: Un autre nom utilisé par le second propriétaire.
    page: 1
    section: Titulaire
    required: false
  - id: 13750.co_holder_siret
    official_label: "Co-titulaire : N° SIRET, le cas échéant"
    meaning:
      en: Only if the second owner is a business.
      fr: Seulement si le second propriétaire est une entreprise.
    page: 1
    section: Titulaire
    required: false
  - id: 13750.lessor_name
    official_label: "Loueur : nom de naissance et prénom ou raison sociale"
    meaning:
      en: >-
        The company that rents or leases the vehicle to you. If you own the vehicle, skip this whole section.
      fr: >-
        La société qui vous loue le véhicule. Si vous en êtes propriétaire, passez toute cette partie.
    page: 1
    section: Loueur
    required: false
  - id: 13750.lessor_siret
    official_label: "Loueur : N° SIRET, le cas échéant"
    meaning:
      en: The business number of the leasing company, from your contract.
      fr: Le numéro SIRET de la société de location, indiqué sur votre contrat.
    page: 1
    section: Loueur
    required: false
  - id: 13750.lessor_address
    official_label: "Loueur : voie, code postal, commune"
    meaning:
      en: The address of the leasing company, from your contract.
      fr: L’adresse de la société de location, indiquée sur votre contrat.
    page: 1
    section: Loueur
    value_type: long_text
    required: false
  - id: 13750.lessee_name
    official_label: "Locataire : nom de naissance et prénom ou raison sociale"
    meaning:
      en: >-
        Your name, only if you lease the vehicle. This section is not about renting your home.
      fr: >-
        Votre nom, seulement si vous louez le véhicule. Cette partie ne concerne pas votre logement.
    page: 1
    section: Locataire
    required: false
  - id: 13750.lessee_address
    official_label: "Locataire : voie, code postal, commune"
    meaning:
      en: Your address, only if you lease the vehicle.
      fr: Votre adresse, seulement si vous louez le véhicule.
    page: 1
    section: Locataire
    value_type: long_text
    required: false
  - id: 13750.signature_place
    official_label: Fait à
    meaning:
      en: The town where you are when you sign.
      fr: La ville où vous signez.
    page: 1
    section: Le titulaire
  - id: 13750.signature_date
    official_label: Le
    meaning:
      en: The day you sign the form.
      fr: Le jour où vous signez le formulaire.
    page: 1
    section: Le titulaire
    value_type: date
  - id: 13750.signature
    official_label: Signature
    meaning:
      en: Sign here as the owner of the vehicle.
      fr: Signez ici en tant que propriétaire du véhicule.
    page: 1
    section: Le titulaire
    is_signature: true
  - id: 13750.lessor_signature
    official_label: "Le loueur : Signature"
    meaning:
      en: >-
        The leasing company signs and stamps here, for a lease with an option to buy. You do not.
      fr: >-
        La société de location signe et met son cachet ici, en cas de crédit-bail. Vous n’écrivez rien.
    page: 1
    section: Le loueur
    is_signature: true
    required: false
  - id: 13750.lessee_signature
    official_label: "Le locataire : Signature"
    meaning:
      en: Sign here only if you lease the vehicle.
      fr: Signez ici seulement en cas de location longue durée ou de crédit-bail.
    page: 1
    section: Le locataire
    is_signature: true
    required: false
  - id: 13750.marketing_opt_out
    official_label: >-
      Je m’oppose à la réutilisation de mes données personnelles à des fins de prospection commerciale
    meaning:
      en: Tick Le titulaire to refuse the use of your details for advertising.
      fr: Cochez Le titulaire pour refuser que vos données servent à la publicité.
    page: 1
    value_type: boolean
    required: false
  - id: 13750.office_use
    official_label: Cadre réservé à l’administration
    meaning:
      en: The office fills in this part. Leave it empty.
      fr: L’administration remplit cette partie. Laissez-la vide.
    page: 1
    section: Cadre réservé à l’administration
    filled_by: office
    required: false
sources:
  - id: F10519
    publisher: Service Public
    title: Un étranger qui s'installe en France doit-il y faire immatriculer son véhicule ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F10519
    updated_on: 2026-02-26
