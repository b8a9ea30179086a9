- key: tax.number
  group: tax
  label:
    en: Tax number
    fr: Numéro fiscal
  value_type: tax_number
  sensitive: true

- key: tax.reference_income
  group: tax
  label:
    en: Reference taxable income
    fr: Revenu fiscal de référence
  value_type: amount

- key: tax.office
  group: tax
  label:
    en: Tax office
    fr: Service des impôts

- key: tax.has_foreign_income
  group: tax
  label:
    en: Income from abroad
    fr: Revenus de l’étranger
  value_type: boolean

- key: tax.has_foreign_accounts
  group: tax
  label:
    en: Accounts abroad
    fr: Comptes à l’étranger
  value_type: boolean
