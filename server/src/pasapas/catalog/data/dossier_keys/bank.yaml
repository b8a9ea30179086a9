- key: bank.iban
  group: bank
  label:
    en: IBAN
    fr: IBAN
  value_type: iban
  sensitive: true

- key: bank.bic
  group: bank
  label:
    en: BIC
    fr: BIC
  value_type: bic

- key: bank.name
  group: bank
  label:
    en: Bank
    fr: Banque

- key: bank.account_holder
  group: bank
  label:
    en: Account holder
    fr: Titulaire du compte

- key: bank.foreign_account_number
  group: bank
  label:
    en: Number of an account abroad
    fr: Numéro d’un compte à l’étranger
  sensitive: true
