- key: family.marital_status
  group: family
  label:
    en: Marital status
    fr: Situation de famille
  value_type: choice
  options:
    - value: single
      label:
        en: Single
        fr: Célibataire
    - value: married
      label:
        en: Married
        fr: Marié(e)
    - value: civil_partnership
      label:
        en: Civil partnership (Pacs)
        fr: Pacsé(e)
    - value: divorced
      label:
        en: Divorced or separated
        fr: Divorcé(e) ou séparé(e)
    - value: widowed
      label:
        en: Widowed
        fr: Veuf ou veuve

- key: family.household
  group: family
  label:
    en: Who lives with you
    fr: Qui vit avec vous
  value_type: choice
  options:
    - value: alone
      label:
        en: Just me
        fr: Moi seulement
    - value: couple
      label:
        en: My partner
        fr: Mon ou ma partenaire
    - value: single_parent
      label:
        en: My children
        fr: Mes enfants
    - value: couple_with_children
      label:
        en: My partner and children
        fr: Mon ou ma partenaire et nos enfants

- key: family.child_count
  group: family
  label:
    en: Number of dependent children
    fr: Nombre d’enfants à charge
  value_type: integer

- key: family.spouse_birth_surname
  group: family
  label:
    en: Spouse’s birth surname
    fr: Nom de naissance du conjoint

- key: family.spouse_first_names
  group: family
  label:
    en: Spouse’s first names
    fr: Prénoms du conjoint

- key: family.spouse_birth_date
  group: family
  label:
    en: Spouse’s date of birth
    fr: Date de naissance du conjoint
  value_type: date

- key: family.spouse_birth_country
  group: family
  label:
    en: Spouse’s country of birth
    fr: Pays de naissance du conjoint

- key: family.spouse_tax_number
  group: family
  label:
    en: Spouse’s tax number
    fr: Numéro fiscal du conjoint
  value_type: tax_number
  sensitive: true
