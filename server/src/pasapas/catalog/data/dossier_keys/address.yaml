- key: address.street_number
  group: address
  label:
    en: Street number
    fr: Numéro de voie

- key: address.street_name
  group: address
  label:
    en: Street name
    fr: Nom de la voie

- key: address.street
  group: address
  label:
    en: Number and street
    fr: Numéro et voie
  parts: [address.street_number, address.street_name]

- key: address.complement
  group: address
  label:
    en: Flat, floor or building
    fr: Appartement, étage ou bâtiment

- key: address.postcode
  group: address
  label:
    en: Postcode
    fr: Code postal
  value_type: postcode

- key: address.city
  group: address
  label:
    en: Town
    fr: Commune

- key: address.full
  group: address
  label:
    en: Full address
    fr: Adresse complète
  parts: [address.street_number, address.street_name, address.postcode, address.city]

- key: address.move_in_date
  group: address
  label:
    en: Date you moved in
    fr: Date d’emménagement
  value_type: date

- key: address.previous
  group: address
  label:
    en: Previous address
    fr: Adresse précédente
