code: driving_licence_exchange
topic: driving
title:
  en: Exchange your driving licence
  fr: Échanger votre permis de conduire
summary:
  en: >-
    A licence from outside the EU or EEA is usually valid for only 1 year once you settle in France, so apply
    online to exchange it before then. With an EU or EEA licence, or a student residence permit, you can normally
    keep driving without an exchange.
  fr: >-
    Un permis délivré hors UE ou EEE n’est en général valable qu’un an après votre installation : demandez
    son échange en ligne avant. Avec un permis européen ou un titre de séjour étudiant, vous pouvez en principe
    conduire sans l’échanger.
keywords:
  en: >-
    driving licence, driver’s license, foreign licence, exchange, swap, convert, French licence, keep driving,
    allowed to drive, international driving permit, UK licence, American license, driving test, permis de
    conduire, ANTS
  fr: >-
    permis de conduire, permis étranger, échange de permis, changer de permis, convertir, permis français,
    droit de conduire, permis international, permis européen, permis britannique, ANTS, France Titres
audience:
  en: >-
    People who settle in France with a licence from outside the EU or EEA, including a UK licence issued from
    2021.


    An EU or EEA licence, or an older UK one, must be exchanged only if it expires or is lost, stolen or damaged,
    if you add a category, or if an offence in France costs you points or your right to drive.
  fr: >-
    Les personnes qui s’installent en France avec un permis délivré hors UE ou EEE, y compris un permis britannique
    délivré depuis 2021.


    Un permis européen, ou britannique plus ancien, ne doit être échangé que s’il expire, s’il est perdu,
    volé ou abîmé, si vous ajoutez une catégorie, ou si une infraction en France touche vos points ou votre
    droit de conduire.
exclusions:
  en: >-
    You need no exchange for a short stay, or while you hold a student or job-seeker (RECE) residence permit.
    Carry an official French translation of a non-European licence. Ukrainians under temporary protection
    can also keep driving.


    France does not exchange licences from every country. If yours is not accepted, you must pass the French
    driving test.
  fr: >-
    Aucun échange n’est nécessaire pour un court séjour, ni avec un titre de séjour étudiant ou recherche
    d’emploi (RECE). Gardez avec vous une traduction officielle d’un permis non européen. Les Ukrainiens sous
    protection temporaire peuvent aussi continuer à conduire.


    La France n’échange pas les permis de tous les pays. Si le vôtre n’est pas accepté, vous devez passer
    l’examen français.
office:
  name:
    en: France Titres (ANTS), online
    fr: France Titres (ANTS), en ligne
  url: https://permisdeconduire.ants.gouv.fr/demarches-en-ligne/echanger-un-permis-etranger
cost:
  en: >-
    You pay a tax stamp at the end of the online request, for EU licences too. It is half price in French
    Guiana. Photos and translations cost extra.
  fr: >-
    Vous payez un timbre fiscal à la fin de la demande en ligne, même pour un permis européen. Il est à moitié
    prix en Guyane. Les photos et les traductions sont en plus.
fees:
  - label:
      en: Tax stamp (timbre fiscal)
      fr: Timbre fiscal
    eur: 40
    source_id: F1460
deadline_rule:
  en: >-
    For a licence from outside the EU or EEA, apply less than 1 year after you validated your long-stay visa
    or received your first residence permit. Renewing a permit does not restart the year. Former students
    have 1 year from their first non-student permit.


    European citizens with such a licence apply from their 6th month in France and before the 18th. French
    citizens have less than 1 year from settling.
  fr: >-
    Pour un permis hors UE ou EEE, faites la demande moins d’un an après la validation de votre visa de long
    séjour ou la remise de votre premier titre de séjour. Un renouvellement ne relance pas ce délai. Après
    des études, vous avez un an à partir du premier titre non étudiant.


    Avec un tel permis, les Européens font la demande à partir du 6e mois de séjour et avant le 18e. Les Français
    ont moins d’un an après leur installation.
steps:
  - code: check_need
    title:
      en: Check that you need an exchange
      fr: Vérifiez si l’échange est nécessaire
    detail:
      en: >-
        What counts is the country that issued your licence. A licence from the EU or EEA, or a UK one from
        before 2021, works until it expires. Any other works for 1 year, or as long as you hold a student
        residence permit.
      fr: >-
        C’est le pays de délivrance du permis qui compte. Un permis de l’UE ou de l’EEE, ou britannique d’avant
        2021, reste valable jusqu’à son expiration. Tout autre permis vaut un an, ou tant que vous avez un
        titre de séjour étudiant.
    field_ids: [driving_licence_exchange.licence_origin]
    term_keys: [residence_normale]
  - code: check_eligibility
    title:
      en: See if France accepts your licence
      fr: Vérifiez si le permis est échangeable
    detail:
      en: >-
        For a licence from outside the EU or EEA, check your country in the official simulator. The licence
        must be valid, and you must have lived in that country when you passed the test. If it cannot be exchanged,
        book the French test early.
      fr: >-
        Pour un permis hors UE ou EEE, vérifiez votre pays dans le simulateur officiel. Le permis doit être
        valide, et vous deviez vivre dans ce pays lors de l’examen. S’il n’est pas échangeable, inscrivez-vous
        tôt à l’examen français.
    url: https://www.service-public.gouv.fr/simulateur/calcul/PermisEtrangerPermisFrancais
    when:
      identity.driving_licence: [non_eu]
  - code: get_driving_record
    title:
      en: Order your record and translations
      fr: Demandez attestation et traductions
    detail:
      en: >-
        For a licence from outside the EU or EEA, ask the authority that issued it for an attestation des
        droits à conduire. It must be under 6 months old on the day you apply. Have it translated by a sworn
        translator in France, along with your licence, unless they are in French.
      fr: >-
        Pour un permis hors UE ou EEE, demandez une attestation des droits à conduire à l’autorité qui l’a
        délivré. Elle doit avoir moins de 6 mois le jour de la demande. Faites-la traduire en France par un
        traducteur agréé, avec votre permis, s’ils ne sont pas en français.
    url: https://www.courdecassation.fr/mes-demarches/trouver-un-expert-agree-ou-un-traducteur-agree
    term_keys: [attestation_droits_conduire, traduction_assermentee]
    when:
      identity.driving_licence: [non_eu]
  - code: get_photo
    title:
      en: Get a digital photo and signature
      fr: Faites une photo-signature numérique
    detail:
      en: >-
        Go to an approved photo booth or photographer and ask for a photo-signature numérique. You get a code
        to type into your request. If there is none near you, the website offers a form to send by post.
      fr: >-
        Allez dans une cabine ou chez un photographe agréé et demandez une photo-signature numérique. Vous
        recevez un code à saisir dans la demande. S’il n’y en a pas près de chez vous, le site propose un
        formulaire à poster.
    url: https://permisdeconduire.ants.gouv.fr/services/geolocaliser-les-photographes-habilites
  - code: apply_online
    title:
      en: Apply and pay on the ANTS website
      fr: Faites la demande sur le site de l’ANTS
    detail:
      en: >-
        Have these details ready, then sign in or create an account. Upload your documents and pay the tax
        stamp at the end. You keep your licence while your file is examined.
      fr: >-
        Préparez ces informations, puis connectez-vous ou créez un compte. Déposez vos documents et payez
        le timbre fiscal à la fin. Vous gardez votre permis pendant l’examen du dossier.
    url: https://permisdeconduire.ants.gouv.fr/demarches-en-ligne/echanger-un-permis-etranger
    field_ids:
      - driving_licence_exchange.birth_surname
      - driving_licence_exchange.first_names
      - driving_licence_exchange.birth_date
      - driving_licence_exchange.address
      - driving_licence_exchange.phone
      - driving_licence_exchange.email
      - driving_licence_exchange.licence_number
      - driving_licence_exchange.issuing_country
    term_keys: [ants, franceconnect]
  - code: send_original
    title:
      en: Post your licence when asked
      fr: Envoyez le permis sur demande
    detail:
      en: >-
        At the end, a text message and an email ask for your original licence by registered post. Once it
        arrives, download the attestation de dépôt sécurisée from your ANTS account. It lets you drive in
        France for 4 months, as long as your foreign licence is still recognised.
      fr: >-
        À la fin, un SMS et un e-mail vous demandent d’envoyer le permis original en recommandé. Dès sa réception,
        téléchargez l’attestation de dépôt sécurisée sur votre compte ANTS. Elle permet de conduire en France
        pendant 4 mois, tant que votre permis étranger reste reconnu.
    warning:
      en: >-
        Do not send the original before you are asked. Keep a copy of both sides and the postal receipt.
      fr: >-
        N’envoyez pas l’original avant qu’on vous le demande. Gardez une copie recto verso et la preuve d’envoi.
    url: https://moncompte.ants.gouv.fr/connexion
    term_keys: [attestation_depot_securisee, lettre_recommandee]
fields:
  - id: driving_licence_exchange.licence_origin
    official_label: Origine du permis
    meaning:
      en: >-
        Where your current licence was issued. The UK and Switzerland count as another country.
      fr: >-
        Le pays qui a délivré votre permis actuel. Le Royaume-Uni et la Suisse comptent comme un autre pays.
    value_type: choice
    options:
      - value: eu
        label:
          en: In the EU or EEA
          fr: Dans l’UE ou l’EEE
      - value: non_eu
        label:
          en: In another country
          fr: Dans un autre pays
    dossier_key: identity.driving_licence
  - id: driving_licence_exchange.birth_surname
    official_label: Nom de naissance
    meaning:
      en: Your surname at birth, as on your identity document.
      fr: Votre nom à la naissance, comme sur votre pièce d’identité.
    dossier_key: identity.birth_surname
  - id: driving_licence_exchange.first_names
    official_label: Prénoms
    meaning:
      en: All your first names, in the same order as on your identity document.
      fr: Tous vos prénoms, dans l’ordre de votre pièce d’identité.
    dossier_key: identity.first_names
  - id: driving_licence_exchange.birth_date
    official_label: Date de naissance
    meaning:
      en: "Your date of birth: day, then month, then year."
      fr: "Votre date de naissance : le jour, le mois, puis l’année."
    value_type: date
    dossier_key: identity.birth_date
  - id: driving_licence_exchange.address
    official_label: Adresse
    meaning:
      en: Where your French licence will be posted. Your name must be on the letterbox.
      fr: >-
        L’adresse où le permis français sera envoyé. Votre nom doit figurer sur la boîte aux lettres.
    dossier_key: address.full
  - id: driving_licence_exchange.phone
    official_label: Téléphone portable
    meaning:
      en: Your mobile number. A text message tells you when to send your original licence.
      fr: Votre numéro de portable. Un SMS vous indique quand envoyer le permis original.
    value_type: phone
    dossier_key: identity.phone
  - id: driving_licence_exchange.email
    official_label: Adresse électronique
    meaning:
      en: >-
        An email address that you check often. The instructions for sending your licence arrive there.
      fr: >-
        Une adresse e-mail que vous consultez souvent. Vous y recevrez les consignes d’envoi du permis.
    value_type: email
    dossier_key: identity.email
  - id: driving_licence_exchange.licence_number
    official_label: Numéro du permis
    meaning:
      en: The number printed on your foreign licence, with any letters.
      fr: Le numéro inscrit sur votre permis étranger, lettres comprises.
    dossier_key: identity.driving_licence_number
  - id: driving_licence_exchange.issuing_country
    official_label: Pays de délivrance
    meaning:
      en: >-
        The country that issued your licence. Add the state or province if the licence names one.
      fr: >-
        Le pays qui a délivré votre permis. Ajoutez l’État ou la province si le permis en indique un.
documents:
  - code: driving_licence
    note:
      en: >-
        Both sides, in colour. A licence from outside the EU or EEA needs an official translation unless it
        is in French.
      fr: >-
        Recto verso, en couleur. Un permis hors UE ou EEE doit être accompagné d’une traduction officielle
        s’il n’est pas en français.
  - code: identity_document
  - code: proof_of_address
    max_age_months: 6
  - code: identity_photo
    note:
      en: With a digital photo and signature code.
      fr: Avec un code photo et signature numérique.
  - code: residence_permit
    note:
      en: >-
        For citizens of countries outside the EU, EEA and Switzerland. A validated long-stay visa counts.
      fr: >-
        Pour les ressortissants de pays hors UE, EEE et Suisse. Un visa de long séjour validé convient.
    when:
      identity.nationality_group: [non_eu]
  - code: driving_record
    note:
      en: For a licence from outside the EU or EEA. The translation must be made in France.
      fr: Pour un permis hors UE ou EEE. La traduction doit être faite en France.
    max_age_months: 6
    needs_sworn_translation: true
    when:
      identity.driving_licence: [non_eu]
  - code: normal_residence_proof
    note:
      en: For European citizens.
      fr: Pour les citoyens européens.
    when:
      identity.nationality_group: [eu]
  - code: arrival_date_proof
    note:
      en: For European citizens with a licence from outside the EU or EEA.
      fr: Pour les citoyens européens ayant un permis hors UE ou EEE.
    when:
      identity.nationality_group: [eu]
      identity.driving_licence: [non_eu]
  - code: licence_country_residence_proof
    note:
      en: Only for a non-European licence from a country of which you are not a citizen.
      fr: Seulement pour un permis non européen d’un pays dont vous n’avez pas la nationalité.
    required: false
    needs_sworn_translation: true
    when:
      identity.driving_licence: [non_eu]
mistakes:
  - en: >-
      Counting the year from a renewed permit. It runs from your visa validation or your first permit.
    fr: >-
      Compter l’année à partir d’un titre renouvelé. Elle part de la validation du visa ou du premier titre.
  - en: Ordering your driving record too early. It must be under 6 months old when you apply.
    fr: >-
      Demander l’attestation des droits à conduire trop tôt. Elle doit avoir moins de 6 mois lors de la demande.
  - en: Having your licence translated abroad without an apostille or legalisation.
    fr: Faire traduire le permis à l’étranger sans apostille ni légalisation.
  - en: >-
      Relying on an EU licence that you got in exchange for one that France does not accept. It works for
      only 1 year.
    fr: >-
      Compter sur un permis européen obtenu en échange d’un permis que la France n’accepte pas. Il ne vaut
      qu’un an.
after_submission:
  en: >-
    The review can take several months, and you can drive meanwhile. Follow it in your ANTS account. Your
    French licence comes by post about 15 days after the text message that confirms approval.
  fr: >-
    L’examen peut durer plusieurs mois, pendant lesquels vous pouvez conduire. Suivez-le sur votre compte
    ANTS. Le permis français arrive par courrier environ 15 jours après le SMS de validation.
without_response:
  en: >-
    Check your ANTS account and your spam folder for a request. Then use the contact form on the ANTS website,
    or call 34 00, Monday to Friday from 9:00 to 17:00.
  fr: >-
    Cherchez un message dans votre compte ANTS et vos courriers indésirables. Utilisez ensuite le formulaire
    de contact de l’ANTS, ou appelez le 34 00, du lundi au vendredi de 9 h à 17 h.
term_keys:
  - ants
  - residence_normale
  - attestation_droits_conduire
  - attestation_depot_securisee
  - permis_probatoire
letter_template_codes: [follow_up, accommodation_certificate]
related_procedure_codes: [vehicle_registration, traffic_fine]
plan_rules:
  - when:
      identity.driving_licence: [non_eu]
      identity.nationality_group: [non_eu]
      identity.status: [employee, self_employed, family, visitor]
    stage: first_year
    reason:
      en: >-
        Your licence is valid in France for only 1 year, unless it is a UK licence from before 2021. If France does
        not exchange it, you must pass the French test.
      fr: >-
        Votre permis n’est valable qu’un an en France, sauf s’il s’agit d’un permis britannique d’avant 2021. S’il
        n’est pas échangeable, il faut passer l’examen français.
    deadline:
      from_key: identity.arrival_date
      months: 12
      days: -1
      explanation:
        en: >-
          You have less than 1 year from validating your visa or receiving your first permit. To be safe, this date
          counts from your arrival. It does not apply to a UK licence from before 2021.
        fr: >-
          Vous avez moins d’un an après la validation du visa ou la remise du premier titre. Par prudence, cette date
          part de votre arrivée. Elle ne concerne pas un permis britannique d’avant 2021.
      source_id: F1460
  - when:
      identity.driving_licence: [non_eu]
      identity.nationality_group: [eu]
    stage: first_year
    reason:
      en: >-
        Your licence is valid here for a limited time, unless it is a UK one from before 2021. French citizens apply
        less than 1 year after settling. Other Europeans apply from their 6th month and before the 18th.
      fr: >-
        Votre permis n’est valable ici que pour un temps, sauf s’il est britannique et date d’avant 2021. Les Français
        demandent l’échange moins d’un an après leur installation. Les autres Européens le font à partir du 6e mois et
        avant le 18e.
sources:
  - id: F1460
    publisher: Service Public
    title: Échange de permis de conduire obtenu hors Europe (UE/EEE) - installation en France
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1460
    updated_on: 2026-06-01
  - id: F1758
    publisher: Service Public
    title: Échange d'un permis de conduire obtenu en Europe (UE/EEE)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1758
    updated_on: 2026-05-12
  - id: F1459
    publisher: Service Public
    title: >-
      Conduire en France avec un permis étranger pendant un court séjour ou la durée des études
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1459
    updated_on: 2026-06-01
  - id: F1757
    publisher: Service Public
    title: Conduire en France avec un permis européen (UE/EEE)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1757
    updated_on: 2025-08-22
  - id: F36341
    publisher: Service Public
    title: Un Ukrainien peut-il conduire en France avec un permis ukrainien ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F36341
    updated_on: 2025-05-28
  - id: F12956
    publisher: Service Public
    title: "Traduction d'un document : comment trouver un traducteur agréé ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F12956
    updated_on: 2026-01-26
