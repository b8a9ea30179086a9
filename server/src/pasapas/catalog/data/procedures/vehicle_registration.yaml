code: vehicle_registration
topic: driving
title:
  en: Register a car from abroad
  fr: Immatriculer un véhicule étranger
summary:
  en: >-
    If you bring a vehicle when you settle in France, you have 1 month to apply online for a French registration
    certificate, the carte grise. You need tax clearance if it comes from the EU, or a customs certificate
    if it does not.
  fr: >-
    Si vous vous installez en France avec un véhicule, vous avez un mois pour demander en ligne une carte
    grise française. Il faut un quitus fiscal s’il vient de l’UE, ou un certificat de dédouanement sinon.
keywords:
  en: >-
    register a car, import a vehicle, brought my car, foreign plates, French number plates, license plates,
    motorbike, van, registration certificate, carte grise, quitus fiscal, certificate of conformity, customs,
    846 A, Cerfa 13750
  fr: >-
    carte grise, certificat d’immatriculation, immatriculer, voiture étrangère, importer un véhicule, plaques
    françaises, changer de plaques, moto, camionnette, quitus fiscal, certificat de conformité, douane, 846
    A, Cerfa 13750
audience:
  en: >-
    Anyone, of any nationality, whose main home is now in France and whose vehicle still has foreign plates.
  fr: >-
    Toute personne, quelle que soit sa nationalité, dont la résidence principale est en France et dont le
    véhicule a encore des plaques étrangères.
exclusions:
  en: >-
    It is not for visitors whose main home stays abroad. A used vehicle that already has French plates follows
    a different request on the ANTS website.
  fr: >-
    Cette démarche ne concerne pas les personnes dont la résidence principale reste à l’étranger. Un véhicule
    d’occasion déjà immatriculé en France relève d’une autre demande sur le site de l’ANTS.
office:
  name:
    en: France Titres (ANTS), online
    fr: France Titres (ANTS), en ligne
  url: https://immatriculation.ants.gouv.fr/demarches-en-ligne/immatriculer-pour-la-premiere-fois-un-vehicule-en-france
cost:
  en: >-
    The fixed fees are only a small part. A regional tax is added, and a polluting or heavy car can also owe
    a large malus. Use the official simulator before you start. An approved garage can apply for you, at its
    own price.
  fr: >-
    Les frais fixes ne sont qu’une petite partie du prix. Une taxe régionale s’y ajoute, et parfois un malus
    élevé pour une voiture polluante ou lourde. Utilisez le simulateur officiel avant de commencer. Un garage
    habilité peut faire la demande pour vous, à son tarif.
fees:
  - label:
      en: Fixed tax, before regional tax and malus
      fr: Taxe fixe, hors taxe régionale et malus
    eur: 11
    source_id: F19211
  - label:
      en: Delivery of the certificate
      fr: Acheminement du certificat
    eur: 2.76
    source_id: F19211
deadline_rule:
  en: Apply within 1 month of settling in France.
  fr: Faites la demande dans le mois qui suit votre installation en France.
steps:
  - code: estimate_cost
    title:
      en: Check the cost and your insurance
      fr: Vérifiez le coût et votre assurance
    detail:
      en: >-
        Enter your vehicle in the official simulator: the price depends on the vehicle and on your region.
        Check that your insurance covers you in France. The vehicle must be insured even when it is parked.
      fr: >-
        Saisissez votre véhicule dans le simulateur officiel : le prix dépend du véhicule et de votre région.
        Vérifiez que votre assurance vous couvre en France. Le véhicule doit être assuré même s’il ne roule
        pas.
    url: https://www.service-public.gouv.fr/simulateur/calcul/cout-certificat-immatriculation
    field_ids: [vehicle_registration.vehicle_origin]
    term_keys: [carte_grise, malus_ecologique, assurance_tiers]
  - code: get_technical_documents
    title:
      en: Get the technical documents
      fr: Réunissez les documents techniques
    detail:
      en: >-
        Ask the maker for a European certificat de conformité. If there is none, contact the Dreal, which
        can approve your vehicle individually. A vehicle over 4 years old also needs a contrôle technique,
        under 6 months old on the day you apply.
      fr: >-
        Demandez au constructeur un certificat de conformité européen. S’il n’y en a pas, contactez la Dreal
        pour une réception à titre isolé. Un véhicule de plus de 4 ans doit aussi avoir un contrôle technique
        de moins de 6 mois le jour de la demande.
    term_keys: [certificat_conformite, controle_technique, dreal, reception_titre_isole]
  - code: prepare_tax_clearance
    title:
      en: Prepare the quitus fiscal
      fr: Préparez le quitus fiscal
    detail:
      en: >-
        A vehicle from another EU country needs a quitus fiscal, which shows that VAT is in order. On form
        1993-PART-D-SD, write your own details in section 1. Then copy the seller and the price from your invoice. In
        départements 06, 44, 57, 59, 62, 67, 69 and 75, you ask online and do not use this form.
      fr: >-
        Un véhicule venant d’un autre pays de l’UE a besoin d’un quitus fiscal, qui montre que la TVA est en règle.
        Sur le formulaire 1993-PART-D-SD, inscrivez vos coordonnées au cadre 1. Recopiez ensuite le vendeur et le prix
        de votre facture. Ce formulaire ne sert pas si vous habitez le 06, 44, 57, 59, 62, 67, 69 ou 75 : la demande
        s’y fait en ligne.
    url: https://www.impots.gouv.fr/portail/formulaire/1993-part-d/demande-de-quitus-fiscal-1993-part-d-sd
    field_ids:
      - quitus_fiscal.seller_name
      - quitus_fiscal.seller_vat_number
      - quitus_fiscal.seller_country
      - quitus_fiscal.seller_street_number
      - quitus_fiscal.seller_street_name
      - quitus_fiscal.seller_postcode
      - quitus_fiscal.seller_city
      - quitus_fiscal.purchase_price
      - quitus_fiscal.currency
      - quitus_fiscal.price_in_euros
    term_keys: [quitus_fiscal, certificat_cession]
    when:
      identity.vehicle_origin: [eu]
  - code: request_tax_clearance
    title:
      en: Ask for the quitus fiscal
      fr: Demandez le quitus fiscal
    detail:
      en: >-
        For a vehicle from the EU, finish and sign the form. Email it to your tax office with the invoice,
        the foreign certificate, your identity document and a proof of address, all as PDF files. In départements
        06, 44, 57, 59, 62, 67, 69 and 75, send no email: you ask on the ANTS website, together with the registration.
      fr: >-
        Pour un véhicule venant de l’UE, terminez et signez le formulaire. Envoyez-le par e-mail au service des impôts
        avec la facture, le certificat étranger, votre pièce d’identité et un justificatif de domicile, en PDF. Si
        vous habitez le 06, 44, 57, 59, 62, 67, 69 ou 75, pas d’e-mail : la demande se fait sur le site de l’ANTS,
        avec l’immatriculation.
    warning:
      en: >-
        The form asks for 20% VAT on a vehicle delivered when under 6 months old or with under 6,000 km. If you bought
        it while you lived abroad and paid VAT there, ask the tax office before you pay.
      fr: >-
        Le formulaire prévoit 20 % de TVA pour un véhicule livré à moins de 6 mois ou avec moins de 6 000 km. Si vous
        l’avez acheté quand vous viviez à l’étranger et y avez payé la TVA, interrogez le service des impôts avant de
        payer.
    url: https://www.impots.gouv.fr/contacts?4931
    field_ids:
      - quitus_fiscal.make
      - quitus_fiscal.model
      - quitus_fiscal.mileage
      - quitus_fiscal.registration_number
      - quitus_fiscal.vin
      - quitus_fiscal.first_registration_date
      - quitus_fiscal.delivery_date
      - quitus_fiscal.vehicle_age_days
      - quitus_fiscal.vat_due
    term_keys: [quitus_fiscal, ants]
    when:
      identity.vehicle_origin: [eu]
  - code: clear_customs
    title:
      en: Clear the vehicle with customs
      fr: Dédouanez le véhicule
    detail:
      en: >-
        For a vehicle from outside the EU, contact a French customs office. Tell them that you are moving
        to France, and ask what duty and tax you owe. They give you certificate 846 A, or note an exemption
        on your registration form.
      fr: >-
        Pour un véhicule venant d’un pays hors UE, contactez un bureau de douane. Précisez que vous vous installez
        en France et demandez quels droits et taxes sont dus. La douane vous remet le certificat 846 A, ou
        note une dispense sur votre demande d’immatriculation.
    url: https://www.douane.gouv.fr/la-douane/nos-ressources/annuaire-des-services-douaniers-en-france-et-letranger
    term_keys: [certificat_dedouanement]
    when:
      identity.vehicle_origin: [non_eu]
  - code: describe_vehicle
    title:
      en: Describe the vehicle on form 13750
      fr: Décrivez le véhicule sur le Cerfa 13750
    detail:
      en: >-
        Keep your foreign registration certificate next to you. The letters on the form, such as A, B and
        D.1, match the lines of an EU certificate.
      fr: >-
        Gardez votre certificat d’immatriculation étranger sous les yeux. Les lettres du formulaire, comme
        A, B et D.1, correspondent aux lignes d’un certificat européen.
    field_ids:
      - 13750.request_type
      - 13750.registration_number
      - 13750.purchase_date
      - 13750.certificate_date
      - 13750.first_registration_date
      - 13750.make
      - 13750.model
      - 13750.type_variant_version
      - 13750.vin
      - 13750.national_category
      - 13750.colour
    term_keys: [cerfa]
  - code: describe_holder
    title:
      en: Add your details and sign
      fr: Ajoutez vos coordonnées et signez
    detail:
      en: >-
        Fill in the Titulaire section with your address in France. Skip Loueur and Locataire unless the vehicle
        is leased. At the bottom left, write the town and the date, then sign.
      fr: >-
        Remplissez la partie Titulaire avec votre adresse en France. Passez Loueur et Locataire, sauf si le
        véhicule est loué. En bas à gauche, indiquez la ville et la date, puis signez.
    field_ids:
      - 13750.holder_type
      - 13750.sex
      - 13750.holder_name
      - 13750.birth_date
      - 13750.birth_city
      - 13750.birth_country
      - 13750.address_complement
      - 13750.street_number
      - 13750.street_name
      - 13750.postcode
      - 13750.city
  - code: apply_online
    title:
      en: Apply and pay on the ANTS website
      fr: Faites la demande sur le site de l’ANTS
    detail:
      en: >-
        Sign in, upload your documents and confirm that you have insurance and a driving licence. Pay by bank
        card. Print the certificat provisoire d’immatriculation: it lets you drive for 1 month, in France
        only.
      fr: >-
        Connectez-vous, déposez vos documents et certifiez que vous avez une assurance et un permis. Payez
        par carte bancaire. Imprimez le certificat provisoire d’immatriculation : il permet de rouler pendant
        un mois, en France uniquement.
    warning:
      en: >-
        Check your address before you pay. Your first name and surname must be on the letterbox.
      fr: >-
        Vérifiez votre adresse avant de payer. Vos nom et prénom doivent figurer sur la boîte aux lettres.
    url: https://immatriculation.ants.gouv.fr/demarches-en-ligne/immatriculer-pour-la-premiere-fois-un-vehicule-en-france
    term_keys: [ants, franceconnect, certificat_provisoire_immatriculation]
fields:
  - id: vehicle_registration.vehicle_origin
    official_label: Provenance du véhicule
    meaning:
      en: >-
        Where the vehicle is registered now. This decides whether you deal with the tax office or with customs.
      fr: >-
        Le pays où le véhicule est immatriculé aujourd’hui. Selon la réponse, vous passez par les impôts ou
        par la douane.
    value_type: choice
    options:
      - value: eu
        label:
          en: A European Union country
          fr: Un pays de l’Union européenne
      - value: non_eu
        label:
          en: Another country
          fr: Un autre pays
    dossier_key: identity.vehicle_origin
documents:
  - code: vehicle_registration_certificate
    note:
      en: The foreign one. The tax office may ask for a certified translation.
      fr: Le certificat étranger. Le service des impôts peut demander une traduction certifiée.
  - code: vehicle_registration_form
  - code: proof_of_address
    note:
      en: It must show your first name and surname.
      fr: Il doit porter vos nom et prénom.
    max_age_months: 6
  - code: conformity_certificate
  - code: roadworthiness_report
    note:
      en: Required if the vehicle is over 4 years old, unless it is exempt.
      fr: Obligatoire si le véhicule a plus de 4 ans, sauf dispense.
    required: false
    max_age_months: 6
  - code: identity_document
    note:
      en: To ask for the quitus fiscal of a vehicle from the EU.
      fr: Pour demander le quitus fiscal d’un véhicule venant de l’UE.
    when:
      identity.vehicle_origin: [eu]
  - code: vehicle_purchase_proof
    note:
      en: For a vehicle from the EU. The tax office may ask for a certified translation.
      fr: >-
        Pour un véhicule venant de l’UE. Le service des impôts peut demander une traduction certifiée.
    when:
      identity.vehicle_origin: [eu]
  - code: vehicle_tax_clearance
    note:
      en: >-
        Required for a vehicle from the EU, unless your département handles it on the ANTS website.
      fr: >-
        Obligatoire pour un véhicule venant de l’UE, sauf si votre département le traite sur le site de l’ANTS.
    required: false
    when:
      identity.vehicle_origin: [eu]
  - code: customs_certificate
    note:
      en: For a vehicle from outside the EU.
      fr: Pour un véhicule venant d’un pays hors UE.
    when:
      identity.vehicle_origin: [non_eu]
  - code: driving_licence
    note:
      en: Only if the office asks for it.
      fr: Seulement si le service le demande.
    required: false
mistakes:
  - en: >-
      Going to the préfecture. It no longer takes these requests, though its digital help point can assist
      you online.
    fr: >-
      Aller au guichet de la préfecture. Elle ne prend plus ces demandes, mais son point numérique peut vous
      aider en ligne.
  - en: >-
      Letting the contrôle technique pass 6 months while you wait for other documents. You would have to pay
      for a new one.
    fr: >-
      Laisser le contrôle technique dépasser 6 mois en attendant d’autres pièces. Il faudrait en payer un
      nouveau.
  - en: Driving abroad with the provisional certificate. It is valid only in France.
    fr: Rouler à l’étranger avec le certificat provisoire. Il ne vaut qu’en France.
  - en: "Forgetting the country you left. Some want the old plates back: ask its consulate."
    fr: >-
      Oublier le pays de départ. Certains réclament les anciennes plaques : renseignez-vous auprès de son
      consulat.
after_submission:
  en: >-
    You get a file number and a receipt. The carte grise comes by tracked post after a few days, or several
    weeks for a complex file. Have French plates fitted and give the new number to your insurer. Keep the
    old certificate for 5 years.
  fr: >-
    Vous recevez un numéro de dossier et un accusé d’enregistrement. La carte grise arrive en lettre suivie
    après quelques jours, ou plusieurs semaines si le dossier est complexe. Faites poser des plaques françaises
    et donnez le nouveau numéro à votre assureur. Gardez l’ancien certificat 5 ans.
without_response:
  en: >-
    Check your ANTS account for a request for documents. Then call 34 00 with your file number. A France Services
    office can also help you in person.
  fr: >-
    Vérifiez dans votre compte ANTS si une pièce est demandée. Appelez ensuite le 34 00 avec votre numéro
    de dossier. Un espace France Services peut aussi vous aider sur place.
form_codes: ["13750", quitus_fiscal]
term_keys:
  - carte_grise
  - ants
  - quitus_fiscal
  - certificat_conformite
  - controle_technique
  - malus_ecologique
letter_template_codes: [follow_up, accommodation_certificate]
related_procedure_codes: [driving_licence_exchange, address_change]
plan_rules:
  - when:
      identity.driving_licence: [french, eu, non_eu]
    stage: first_weeks
    reason:
      en: >-
        Only if you brought a vehicle: you have 1 month after settling to register it in France.
      fr: >-
        Seulement si vous avez amené un véhicule : vous avez un mois après votre installation pour l’immatriculer
        en France.
sources:
  - id: F10519
    publisher: Service Public
    title: Un étranger qui s'installe en France doit-il y faire immatriculer son véhicule ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F10519
    updated_on: 2026-02-26
  - id: F179
    publisher: Service Public
    title: "Achat d'un véhicule à l'étranger : comment obtenir un quitus fiscal ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F179
    updated_on: 2026-10-01
  - id: F20992
    publisher: Service Public
    title: Quelles obligations pour immatriculer un véhicule acheté à l'étranger ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F20992
    updated_on: 2026-09-30
  - id: F19211
    publisher: Service Public
    title: Quel est le coût du certificat d'immatriculation (ex-carte grise) ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F19211
    updated_on: 2026-09-08
  - id: F35947
    publisher: Service Public
    title: Taxe sur les émissions de CO2 des véhicules de tourisme (malus CO2)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F35947
    updated_on: 2026-02-21
  - id: F35950
    publisher: Service Public
    title: Taxe sur la masse en ordre de marche des véhicules de tourisme (malus masse)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F35950
    updated_on: 2026-03-01
  - id: F2628
    publisher: Service Public
    title: Assurance auto obligatoire ou "au tiers"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2628
    updated_on: 2026-04-10
  - id: F1028
    publisher: Service Public
    title: "Carte grise : comment justifier de son domicile en France ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1028
    updated_on: 2025-08-06
  - id: R60652
    publisher: Service Public
    title: Demande de quitus fiscal
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R60652
    updated_on: 2026-10-30
