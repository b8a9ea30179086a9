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

- key: bank.foreign_account_kind
  group: bank
  label:
    en: Kind of account abroad
    fr: Nature du compte à l’étranger
  value_type: choice
  options:
    - value: bank
      label:
        en: Bank account
        fr: Compte bancaire
    - value: crypto
      label:
        en: Crypto account
        fr: Compte de cryptoactifs
    - value: life_insurance
      label:
        en: Life insurance or similar policy
        fr: Assurance-vie ou contrat similaire

- key: bank.crypto_account_number
  group: bank
  label:
    en: Identifier of a crypto account abroad
    fr: Identifiant d’un compte de cryptoactifs à l’étranger
  sensitive: true

- key: bank.foreign_policy_number
  group: bank
  label:
    en: Number of a life insurance policy abroad
    fr: Numéro d’une assurance-vie à l’étranger
  sensitive: true
