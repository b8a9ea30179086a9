- key: housing.status
  group: housing
  label:
    en: Your home
    fr: Votre logement
  value_type: choice
  options:
    - value: tenant
      label:
        en: I rent
        fr: Je suis locataire
    - value: owner
      label:
        en: I own my home
        fr: Je suis propriétaire
    - value: hosted
      label:
        en: I stay with someone for free
        fr: Je suis hébergé gratuitement
    - value: searching
      label:
        en: I am looking for a home
        fr: Je cherche un logement

- key: housing.landlord_name
  group: housing
  label:
    en: Landlord’s name
    fr: Nom du propriétaire

- key: housing.landlord_address
  group: housing
  label:
    en: Landlord’s address
    fr: Adresse du propriétaire

- key: housing.monthly_rent
  group: housing
  label:
    en: Monthly rent, without charges
    fr: Loyer mensuel hors charges
  value_type: amount

- key: housing.monthly_charges
  group: housing
  label:
    en: Monthly charges
    fr: Charges mensuelles
  value_type: amount

- key: housing.surface
  group: housing
  label:
    en: Floor area in m²
    fr: Surface en m²
  value_type: integer

- key: housing.caf_number
  group: housing
  label:
    en: CAF number
    fr: Numéro d’allocataire CAF
  sensitive: true
