- key: identity.birth_surname
  group: identity
  label:
    en: Birth surname
    fr: Nom de naissance

- key: identity.first_names
  group: identity
  label:
    en: First names
    fr: Prénoms

- key: identity.usage_surname
  group: identity
  label:
    en: Surname in use, if different
    fr: Nom d’usage, s’il est différent

- key: identity.full_name
  group: identity
  label:
    en: Surname and first names
    fr: Nom et prénoms
  parts: [identity.birth_surname, identity.first_names]

- key: identity.sex
  group: identity
  label:
    en: Sex on your identity document
    fr: Sexe sur votre pièce d’identité
  value_type: choice
  options:
    - value: female
      label:
        en: Female
        fr: Féminin
    - value: male
      label:
        en: Male
        fr: Masculin

- key: identity.birth_date
  group: identity
  label:
    en: Date of birth
    fr: Date de naissance
  value_type: date

- key: identity.birth_city
  group: identity
  label:
    en: Town of birth
    fr: Ville de naissance

- key: identity.birth_country
  group: identity
  label:
    en: Country of birth
    fr: Pays de naissance

- key: identity.nationality
  group: identity
  label:
    en: Nationality
    fr: Nationalité

- key: identity.nationality_group
  group: identity
  label:
    en: Nationality group
    fr: Groupe de nationalité
  value_type: choice
  options:
    - value: eu
      label:
        en: EU, EEA or Switzerland
        fr: UE, EEE ou Suisse
    - value: non_eu
      label:
        en: Another country
        fr: Un autre pays

- key: identity.status
  group: identity
  label:
    en: Reason for your stay
    fr: Motif de votre séjour
  value_type: choice
  options:
    - value: student
      label:
        en: Studying
        fr: Études
    - value: employee
      label:
        en: Working for an employer
        fr: Travail salarié
    - value: self_employed
      label:
        en: Working for myself
        fr: Travail indépendant
    - value: family
      label:
        en: Joining my family
        fr: Vie familiale
    - value: visitor
      label:
        en: Retired or not working
        fr: Retraite ou sans activité

- key: identity.arrival_date
  group: identity
  label:
    en: Date of arrival in France
    fr: Date d’arrivée en France
  value_type: date

- key: identity.phone
  group: identity
  label:
    en: Phone number
    fr: Numéro de téléphone
  value_type: phone

- key: identity.email
  group: identity
  label:
    en: Email address
    fr: Adresse e-mail
  value_type: email

- key: identity.passport_number
  group: identity
  label:
    en: Passport number
    fr: Numéro de passeport
  sensitive: true

- key: identity.passport_issue_date
  group: identity
  label:
    en: Passport issue date
    fr: Date de délivrance du passeport
  value_type: date

- key: identity.passport_expiry
  group: identity
  label:
    en: Passport expiry
    fr: Expiration du passeport
  value_type: date
  is_expiry_date: true

- key: identity.id_card_number
  group: identity
  label:
    en: National identity number
    fr: Numéro national d’identité
  sensitive: true

- key: identity.visa_number
  group: identity
  label:
    en: Visa number
    fr: Numéro de visa
  sensitive: true

- key: identity.foreigner_number
  group: identity
  label:
    en: Foreigner number (numéro étranger)
    fr: Numéro étranger
  sensitive: true

- key: identity.permit_expiry
  group: identity
  label:
    en: Visa or residence permit expiry
    fr: Expiration du visa ou du titre de séjour
  value_type: date
  is_expiry_date: true

- key: identity.social_security_number
  group: identity
  label:
    en: Social security number
    fr: Numéro de sécurité sociale
  value_type: social_security_number
  sensitive: true

- key: identity.driving_licence
  group: identity
  label:
    en: Driving licence
    fr: Permis de conduire
  value_type: choice
  options:
    - value: none
      label:
        en: I don’t drive
        fr: Je ne conduis pas
    - value: french
      label:
        en: French licence
        fr: Permis français
    - value: eu
      label:
        en: Licence from the EU or EEA
        fr: Permis de l’UE ou de l’EEE
    - value: non_eu
      label:
        en: Licence from another country
        fr: Permis d’un autre pays

- key: identity.driving_licence_number
  group: identity
  label:
    en: Driving licence number
    fr: Numéro du permis de conduire
  sensitive: true

- key: identity.foreign_permit_number
  group: identity
  label:
    en: Residence permit number in another country
    fr: Numéro du titre de séjour d’un autre pays
  sensitive: true

- key: identity.vehicle_origin
  group: identity
  label:
    en: Where your vehicle comes from
    fr: Provenance de votre véhicule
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
