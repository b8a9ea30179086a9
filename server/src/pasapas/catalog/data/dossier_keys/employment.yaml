- key: employment.employer_name
  group: employment
  label:
    en: Employer
    fr: Employeur

- key: employment.employer_address
  group: employment
  label:
    en: Employer’s address
    fr: Adresse de l’employeur

- key: employment.occupation
  group: employment
  label:
    en: Occupation
    fr: Profession

- key: employment.start_date
  group: employment
  label:
    en: Date you started work
    fr: Date d’embauche
  value_type: date

- key: employment.monthly_net_salary
  group: employment
  label:
    en: Monthly net salary
    fr: Salaire net mensuel
  value_type: amount

- key: employment.school_name
  group: employment
  label:
    en: University or school
    fr: Établissement d’études

- key: employment.siret
  group: employment
  label:
    en: Business number (SIRET)
    fr: Numéro SIRET
