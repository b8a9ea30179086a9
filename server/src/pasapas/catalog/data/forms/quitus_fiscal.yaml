code: quitus_fiscal
title:
  en: Tax clearance for a vehicle bought in the EU (quitus fiscal)
  fr: Demande de quitus fiscal pour un véhicule acheté dans l’UE
short_title:
  en: Quitus fiscal
  fr: Quitus fiscal
edition: 1993-PART-D-SD
fields:
  - id: quitus_fiscal.full_name
    official_label: Nom, prénom ou raison sociale
    meaning:
      en: Your surname and first name, as the buyer of the vehicle.
      fr: Vos nom et prénom, en tant qu’acheteur du véhicule.
    page: 1
    section: 1. Précisez votre identité et votre adresse
    dossier_key: identity.full_name
  - id: quitus_fiscal.phone
    official_label: Numéro de téléphone
    meaning:
      en: Your phone number, a mobile if you have one.
      fr: Votre numéro de téléphone, portable de préférence.
    page: 1
    section: 1. Précisez votre identité et votre adresse
    value_type: phone
    dossier_key: identity.phone
  - id: quitus_fiscal.email
    official_label: Adresse courriel (mail)
    meaning:
      en: Your email address. The tax office sends the quitus there.
      fr: Votre adresse e-mail. Le service des impôts y envoie le quitus.
    page: 1
    section: 1. Précisez votre identité et votre adresse
    value_type: email
    dossier_key: identity.email
    term_keys: [quitus_fiscal]
  - id: quitus_fiscal.street_number
    official_label: N° de la voie
    meaning:
      en: The number of your home in its street, in France.
      fr: Le numéro de votre domicile dans la rue, en France.
    page: 1
    section: 1. Précisez votre identité et votre adresse
    dossier_key: address.street_number
  - id: quitus_fiscal.street_type
    official_label: Type de la voie
    meaning:
      en: The kind of street, such as rue, avenue or boulevard.
      fr: Le type de votre voie, par exemple rue, avenue ou boulevard.
    page: 1
    section: 1. Précisez votre identité et votre adresse
    required: false
  - id: quitus_fiscal.street_name
    official_label: Nom de la voie
    meaning:
      en: >-
        Your street, such as rue des Lilas. On the paper form, the word rue goes in the box just before.
      fr: >-
        Votre rue, par exemple rue des Lilas. Sur le formulaire papier, le mot rue va dans la case précédente.
    page: 1
    section: 1. Précisez votre identité et votre adresse
    dossier_key: address.street_name
  - id: quitus_fiscal.address_complement
    official_label: Cpt d’adresse
    meaning:
      en: "The rest of your address: building, floor or flat."
      fr: "Le complément d’adresse : bâtiment, étage ou appartement."
    page: 1
    section: 1. Précisez votre identité et votre adresse
    dossier_key: address.complement
    required: false
  - id: quitus_fiscal.postcode
    official_label: Code postal
    meaning:
      en: The 5-digit postcode of your home in France.
      fr: Le code postal à 5 chiffres de votre domicile en France.
    tip:
      en: >-
        In départements 06, 44, 57, 59, 62, 67, 69 and 75, do not use this form. Ask on the ANTS website when
        you register the vehicle.
      fr: >-
        Si vous habitez le 06, 44, 57, 59, 62, 67, 69 ou 75, n’utilisez pas ce formulaire. Faites la demande sur le
        site de l’ANTS, avec l’immatriculation.
    page: 1
    section: 1. Précisez votre identité et votre adresse
    value_type: postcode
    dossier_key: address.postcode
  - id: quitus_fiscal.city
    official_label: Ville
    meaning:
      en: The town where you live in France.
      fr: La ville où vous habitez en France.
    page: 1
    section: 1. Précisez votre identité et votre adresse
    dossier_key: address.city
  - id: quitus_fiscal.seller_name
    official_label: Nom, prénom ou dénomination de la société
    meaning:
      en: >-
        The person or dealer who sold you the vehicle, as on the invoice or the sale document.
      fr: >-
        La personne ou le garage qui vous a vendu le véhicule, comme sur la facture ou le certificat de cession.
    page: 1
    section: 2. Précisez l’identification du vendeur
    term_keys: [certificat_cession]
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.seller_vat_number
    official_label: Si professionnel N° de TVA
    meaning:
      en: The dealer’s VAT number, from the invoice. Leave it empty for a private seller.
      fr: >-
        Le numéro de TVA du garage, sur la facture. Laissez vide si le vendeur est un particulier.
    page: 1
    section: 2. Précisez l’identification du vendeur
    required: false
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.seller_country
    official_label: Pays
    meaning:
      en: The EU country where the seller is based.
      fr: Le pays de l’Union européenne où se trouve le vendeur.
    page: 1
    section: 2. Précisez l’identification du vendeur
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.seller_street_number
    official_label: N° de la voie
    meaning:
      en: The street number in the seller’s address.
      fr: Le numéro de rue du vendeur.
    page: 1
    section: 2. Précisez l’identification du vendeur
    required: false
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.seller_street_type
    official_label: Type de voie
    meaning:
      en: The kind of street in the seller’s address, if it is a separate word.
      fr: Le type de voie du vendeur, si c’est un mot à part.
    page: 1
    section: 2. Précisez l’identification du vendeur
    required: false
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.seller_street_name
    official_label: Nom de la voie
    meaning:
      en: The seller’s street, as on the invoice or the sale document.
      fr: La rue du vendeur, comme sur la facture ou le certificat de cession.
    page: 1
    section: 2. Précisez l’identification du vendeur
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.seller_address_complement
    official_label: Cpt d’adresse
    meaning:
      en: The rest of the seller’s address, if there is any.
      fr: Le complément d’adresse du vendeur, s’il y en a un.
    page: 1
    section: 2. Précisez l’identification du vendeur
    required: false
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.seller_postcode
    official_label: Code postal
    meaning:
      en: The seller’s postcode, in their country’s format.
      fr: Le code postal du vendeur, au format de son pays.
    page: 1
    section: 2. Précisez l’identification du vendeur
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.seller_city
    official_label: Ville
    meaning:
      en: The seller’s town.
      fr: La ville du vendeur.
    page: 1
    section: 2. Précisez l’identification du vendeur
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.make
    official_label: Marque ou constructeur
    meaning:
      en: The maker of the vehicle. Look at line D.1 of the registration certificate.
      fr: Le constructeur du véhicule. Regardez la ligne D.1 du certificat d’immatriculation.
    page: 1
    section: 3. Précisez les caractéristiques techniques du véhicule
    box_code: 3A
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.model
    official_label: Modèle
    meaning:
      en: The model name. Look at line D.3 of the registration certificate.
      fr: Le nom du modèle. Regardez la ligne D.3 du certificat d’immatriculation.
    page: 1
    section: 3. Précisez les caractéristiques techniques du véhicule
    box_code: 3B
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.mileage
    official_label: Kilométrage à la date de livraison (en km)
    meaning:
      en: >-
        The kilometres on the odometer on the day the vehicle was delivered to you, not today’s reading.
      fr: Les kilomètres au compteur le jour de la livraison, pas ceux d’aujourd’hui.
    tip:
      en: >-
        Below 6,000 km, see box 4C about VAT.
      fr: >-
        En dessous de 6 000 km, voyez la case 4C sur la TVA.
    page: 1
    section: 3. Précisez les caractéristiques techniques du véhicule
    box_code: 3C
    value_type: integer
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.registration_number
    official_label: Numéro d’immatriculation à l’étranger
    meaning:
      en: >-
        The foreign plate number, on line A. Leave it empty if the vehicle was never registered.
      fr: >-
        Le numéro des plaques étrangères, à la ligne A. Laissez vide si le véhicule n’a jamais été immatriculé.
    page: 1
    section: 3. Précisez les caractéristiques techniques du véhicule
    box_code: 3D
    required: false
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.vin
    official_label: Numéro d’identification
    meaning:
      en: The chassis number, or VIN. Look at line E of the registration certificate.
      fr: Le numéro de châssis, ou VIN. Regardez la ligne E du certificat d’immatriculation.
    page: 1
    section: 3. Précisez les caractéristiques techniques du véhicule
    box_code: 3E
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.first_registration_date
    official_label: Date de 1ère mise en circulation
    meaning:
      en: >-
        The day the vehicle was first registered. Look at line B of the registration certificate.
      fr: >-
        Le jour de la première immatriculation. Regardez la ligne B du certificat d’immatriculation.
    page: 1
    section: 3. Précisez les caractéristiques techniques du véhicule
    box_code: 3F
    value_type: date
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.delivery_date
    official_label: Date de la livraison
    meaning:
      en: The day the seller handed the vehicle over to you.
      fr: Le jour où le vendeur vous a remis le véhicule.
    page: 1
    section: 3. Précisez les caractéristiques techniques du véhicule
    box_code: 3G
    value_type: date
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.vehicle_age_days
    official_label: Âge du véhicule (en nombre de jours)
    meaning:
      en: The number of days from the first registration (box F) to the delivery (box G).
      fr: >-
        Le nombre de jours entre la première mise en circulation (case F) et la livraison (case G).
    tip:
      en: >-
        Under 6 months, see box 4C about VAT.
      fr: >-
        En dessous de 6 mois, voyez la case 4C sur la TVA.
    page: 1
    section: 3. Précisez les caractéristiques techniques du véhicule
    box_code: 3H
    value_type: integer
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.purchase_price
    official_label: Montant de l’acquisition
    meaning:
      en: The price you paid, in the currency of the country where you bought the vehicle.
      fr: Le prix payé, dans la monnaie du pays d’achat.
    page: 1
    section: 4. Précisez le prix d’achat du véhicule
    box_code: 4A
    value_type: amount
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.currency
    official_label: Monnaie
    meaning:
      en: The currency of the price, such as EUR for euros or PLN for złoty.
      fr: La monnaie du prix, par exemple EUR pour l’euro ou PLN pour le zloty.
    page: 1
    section: 4. Précisez le prix d’achat du véhicule
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.price_in_euros
    official_label: Montant converti en euros
    meaning:
      en: The same price in euros. Leave it empty if you paid in euros.
      fr: Le même prix en euros. Laissez vide si vous avez payé en euros.
    page: 1
    section: 4. Précisez le prix d’achat du véhicule
    box_code: 4B
    value_type: amount
    required: false
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.vat_due
    official_label: Montant de la TVA à payer
    meaning:
      en: >-
        Only if the vehicle was under 6 months old or had under 6,000 km at delivery: 20% of the price in
        euros.
      fr: >-
        Seulement si le véhicule avait moins de 6 mois ou moins de 6 000 km à la livraison : 20 % du prix
        en euros.
    tip:
      en: >-
        One of the two conditions is enough. You pay by bank transfer. If you paid VAT while you lived abroad, ask the
        tax office first.
      fr: >-
        Une seule des deux conditions suffit. Vous payez par virement. Si vous avez payé la TVA quand vous viviez à
        l’étranger, interrogez d’abord le service des impôts.
    page: 1
    section: 4. Précisez le prix d’achat du véhicule
    box_code: 4C
    value_type: amount
    required: false
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.sending_date
    official_label: Date d’envoi de la demande
    meaning:
      en: The day you send the request.
      fr: Le jour où vous envoyez la demande.
    tip:
      en: >-
        Attach your documents as PDF files, 20 MB at most in total. The office cannot open download links.
      fr: >-
        Joignez vos documents en PDF, 20 Mo au plus en tout. Le service ne peut pas ouvrir les liens de téléchargement.
    page: 1
    section: 4. Précisez le prix d’achat du véhicule
    value_type: date
    when:
      identity.vehicle_origin: [eu]
  - id: quitus_fiscal.signatory_name
    official_label: Nom, prénom
    meaning:
      en: Your surname and first name again, as the person who signs.
      fr: De nouveau vos nom et prénom, en tant que signataire.
    page: 1
    section: 4. Précisez le prix d’achat du véhicule
    dossier_key: identity.full_name
  - id: quitus_fiscal.signature
    official_label: Signature (Obligatoire)
    meaning:
      en: Sign here to certify that everything on the form is true.
      fr: Signez ici pour certifier que tout est exact.
    page: 1
    section: 4. Précisez le prix d’achat du véhicule
    is_signature: true
  - id: quitus_fiscal.agent
    official_label: Identification du mandataire
    meaning:
      en: >-
        Only for a business that makes the request for you. If you do it yourself, leave section 5 empty.
      fr: >-
        Seulement pour un professionnel qui fait la demande à votre place. Sinon, laissez le cadre 5 vide.
    page: 2
    section: 5. Identification du mandataire
    value_type: long_text
    required: false
  - id: quitus_fiscal.office_use
    official_label: Cadre réservé à l’administration
    meaning:
      en: The office fills in this part. Leave it empty.
      fr: L’administration remplit cette partie. Laissez-la vide.
    page: 2
    section: 6. Cadre réservé à l’administration
    filled_by: office
    required: false
  - id: quitus_fiscal.quitus_number
    official_label: Numéro de quitus
    meaning:
      en: >-
        The tax office writes this number, starting with Q. Copy it into your registration request on the
        ANTS website.
      fr: >-
        Le service des impôts inscrit ce numéro, qui commence par Q. Recopiez-le dans votre demande d’immatriculation
        sur le site de l’ANTS.
    page: 2
    section: 6. Cadre réservé à l’administration
    filled_by: office
    required: false
    term_keys: [quitus_fiscal, ants]
sources:
  - id: F179
    publisher: Service Public
    title: "Achat d'un véhicule à l'étranger : comment obtenir un quitus fiscal ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F179
    updated_on: 2026-10-01
  - id: R60652
    publisher: Service Public
    title: Demande de quitus fiscal
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R60652
    updated_on: 2026-10-30
