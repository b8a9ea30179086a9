code: s3704
title:
  en: Declaration of your primary doctor
  fr: Déclaration de choix du médecin traitant
short_title:
  en: Form S3704
  fr: Formulaire S3704
edition: 12485*03
fields:
  - id: s3704.insured_surname
    official_label: Nom de famille (de naissance), suivi du nom d’usage, s’il y a lieu
    meaning:
      en: Your birth surname, in capitals. If you use another surname, such as a married name, add it on the paper.
      fr: >-
        Votre nom de naissance, en majuscules. Si vous utilisez un autre nom, comme un nom marital, ajoutez-le sur le
        papier.
    page: 1
    section: L’assuré(e)
    dossier_key: identity.birth_surname
    term_keys: [assure_social, nom_naissance, nom_usage]

  - id: s3704.insured_first_name
    official_label: Prénom
    meaning:
      en: Your first name, in capitals, as on your carte Vitale or attestation de droits.
      fr: Votre prénom, en majuscules, comme sur votre carte Vitale ou votre attestation de droits.
    page: 1
    section: L’assuré(e)
    dossier_key: identity.first_names

  - id: s3704.social_security_number
    official_label: N° de sécurité sociale
    meaning:
      en: Your social security number, one digit per box. The 13 digits come first, then the 2-digit key.
      fr: Votre numéro de sécurité sociale, un chiffre par case. D’abord les 13 chiffres, puis la clé à 2 chiffres.
    tip:
      en: It is on your carte Vitale and your attestation de droits.
      fr: Il figure sur votre carte Vitale et sur votre attestation de droits.
    page: 1
    section: L’assuré(e)
    value_type: social_security_number
    dossier_key: identity.social_security_number
    term_keys: [numero_securite_sociale, attestation_droits]

  - id: s3704.patient_surname
    official_label: Nom de famille (de naissance), suivi du nom d’usage, s’il y a lieu
    meaning:
      en: >-
        Leave this empty if the doctor is for you. For a child covered under your number, write the child’s surname in
        capitals.
      fr: >-
        Laissez vide si le médecin est pour vous. Pour un enfant rattaché à votre numéro, écrivez son nom en
        majuscules.
    page: 1
    section: Le bénéficiaire des soins
    required: false
    term_keys: [ayant_droit]

  - id: s3704.patient_first_name
    official_label: Prénom
    meaning:
      en: Leave this empty if the doctor is for you. For a child, write the child’s first name in capitals.
      fr: Laissez vide si le médecin est pour vous. Pour un enfant, écrivez son prénom en majuscules.
    page: 1
    section: Le bénéficiaire des soins
    required: false

  - id: s3704.patient_birth_date
    official_label: Date de naissance
    meaning:
      en: Your date of birth, as day, month, year. Write it even though the two lines above stay empty.
      fr: "Votre date de naissance : jour, mois, année. Écrivez-la même si les deux lignes au-dessus restent vides."
    tip:
      en: On a child’s form, write the child’s date of birth on the paper instead.
      fr: Sur le formulaire d’un enfant, écrivez plutôt sa date de naissance sur le papier.
    page: 1
    section: Le bénéficiaire des soins
    value_type: date
    dossier_key: identity.birth_date

  - id: s3704.address
    official_label: Adresse de l’assuré(e)
    meaning:
      en: "Your address in France, in capitals: number and street, then postcode and town."
      fr: "Votre adresse en France, en majuscules : numéro et voie, puis code postal et commune."
    page: 1
    section: Identification de l’assuré(e) et du bénéficiaire des soins
    dossier_key: address.full

  - id: s3704.practice_name_and_address
    official_label: Raison sociale et adresse du cabinet, de l’établissement
    meaning:
      en: The doctor stamps this box or writes the name and address of the practice.
      fr: Le médecin met son cachet ou écrit le nom et l’adresse de son cabinet.
    page: 1
    section: Identification de la structure d’exercice et du médecin traitant
    filled_by: doctor

  - id: s3704.practice_number
    official_label: N° de la structure (AM, FINESS, ou SIRET)
    meaning:
      en: The registration number of the practice or health centre. Leave it for the doctor.
      fr: Le numéro du cabinet ou du centre de santé. Laissez le médecin le remplir.
    page: 1
    section: Identification de la structure d’exercice et du médecin traitant
    filled_by: doctor

  - id: s3704.doctor_surname
    official_label: Nom
    meaning:
      en: The doctor’s surname. The doctor writes or stamps it.
      fr: Le nom du médecin. Il l’écrit ou met son cachet.
    page: 1
    section: Identification de la structure d’exercice et du médecin traitant
    filled_by: doctor
    term_keys: [medecin_traitant]

  - id: s3704.doctor_first_name
    official_label: Prénom
    meaning:
      en: The doctor’s first name. The doctor writes or stamps it.
      fr: Le prénom du médecin. Il l’écrit ou met son cachet.
    page: 1
    section: Identification de la structure d’exercice et du médecin traitant
    filled_by: doctor

  - id: s3704.doctor_identifier
    official_label: Identifiant
    meaning:
      en: The doctor’s professional number. Leave it for the doctor.
      fr: Le numéro professionnel du médecin. Laissez le médecin le remplir.
    page: 1
    section: Identification de la structure d’exercice et du médecin traitant
    filled_by: doctor

  - id: s3704.declarant_name
    official_label: Je soussigné(e), M., Mme,
    meaning:
      en: >-
        Your surname and first name, to say that you choose this doctor. For a child under 16, a parent writes their
        own name.
      fr: >-
        Vos nom et prénom, pour dire que vous choisissez ce médecin. Pour un enfant de moins de 16 ans, un parent
        écrit son propre nom.
    page: 1
    section: Déclaration conjointe du bénéficiaire des soins et du médecin traitant
    dossier_key: identity.full_name

  - id: s3704.doctor_declaration_name
    official_label: Je soussigné(e), Docteur
    meaning:
      en: The doctor writes their name here to accept you as a patient.
      fr: Le médecin écrit son nom ici pour accepter de vous suivre.
    page: 1
    section: Déclaration conjointe du bénéficiaire des soins et du médecin traitant
    filled_by: doctor

  - id: s3704.signature
    official_label: Signature(s)
    meaning:
      en: Sign here by hand. For a child under 16, a parent signs. At 16 or 17, the child and a parent both sign.
      fr: >-
        Signez ici à la main. Pour un enfant de moins de 16 ans, un parent signe. À 16 ou 17 ans, l’enfant et un
        parent signent.
    page: 1
    section: Déclaration conjointe du bénéficiaire des soins et du médecin traitant
    is_signature: true

  - id: s3704.doctor_signature
    official_label: Signature
    meaning:
      en: The doctor signs here. Check it before you leave the practice.
      fr: Le médecin signe ici. Vérifiez-le avant de quitter le cabinet.
    page: 1
    section: Déclaration conjointe du bénéficiaire des soins et du médecin traitant
    filled_by: doctor
    is_signature: true

  - id: s3704.signature_date
    official_label: Déclaration signée le
    meaning:
      en: The day when you and the doctor sign, one digit per box.
      fr: Le jour où vous signez avec le médecin, un chiffre par case.
    page: 1
    section: Déclaration conjointe du bénéficiaire des soins et du médecin traitant
    value_type: date
sources:
  - id: F163
    publisher: Service Public
    title: Médecin traitant et parcours de soins coordonnés
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F163
    updated_on: 2026-08-21
