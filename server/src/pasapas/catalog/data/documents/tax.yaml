- code: tax_notice
  group: tax
  name:
    en: Tax notice
    fr: Avis d’impôt
  official_name: Avis d’impôt sur le revenu
  description:
    en: >-
      The statement the tax office sends in summer after your return. Landlords, banks and offices use it
      as proof of income.
    fr: >-
      Le document envoyé par les impôts en été, après votre déclaration. Bailleurs, banques et administrations
      s’en servent comme preuve de revenus.
  accepted:
    en: >-
      All pages of your latest notice, even if it shows no tax to pay. You can download it from your account
      on impots.gouv.fr.
    fr: >-
      Toutes les pages de votre dernier avis, même sans impôt à payer. Vous pouvez le télécharger dans votre
      espace sur impots.gouv.fr.

- code: tax_return_copy
  group: tax
  name:
    en: Copy of your tax return
    fr: Copie de la déclaration
  official_name: Copie de la déclaration de revenus
  description:
    en: What you declared, box by box.
    fr: Ce que vous avez déclaré, case par case.
  accepted:
    en: Photos of the signed paper forms, or the copy saved in your online tax account.
    fr: >-
      Les photos des formulaires papier signés, ou la copie enregistrée dans votre espace en ligne.

- code: foreign_income_statement
  group: tax
  name:
    en: Proof of income from abroad
    fr: Justificatif de revenus étrangers
  official_name: Justificatif de revenus de source étrangère
  description:
    en: Shows what you received from outside France, and when.
    fr: Montre ce que vous avez reçu de l’étranger, et à quelle date.
  accepted:
    en: Payslips, a yearly statement from an employer, pension fund or bank, or rent statements.
    fr: >-
      Des bulletins de paie, un relevé annuel d’employeur, de caisse de retraite ou de banque, ou des relevés
      de loyers.

- code: foreign_tax_certificate
  group: tax
  name:
    en: Proof of tax paid abroad
    fr: Preuve de l’impôt payé à l’étranger
  official_name: Justificatif de l’impôt payé à l’étranger
  description:
    en: Shows the tax another country took on your income.
    fr: Montre l’impôt qu’un autre pays a prélevé sur vos revenus.
  accepted:
    en: A foreign tax assessment, or a certificate of tax withheld from whoever paid you.
    fr: Un avis d’imposition étranger, ou une attestation de retenue établie par le payeur.

- code: foreign_account_statement
  group: bank
  name:
    en: Statement of an account abroad
    fr: Relevé d’un compte à l’étranger
  official_name: Relevé de compte à l’étranger
  description:
    en: Gives the account number and the name and address of the institution.
    fr: Donne le numéro du compte, ainsi que le nom et l’adresse de l’établissement.
  accepted:
    en: A statement, the opening contract or the closing letter for each account.
    fr: Un relevé, le contrat d’ouverture ou la lettre de clôture de chaque compte.

- code: host_occupancy_proof
  group: housing
  name:
    en: Your host’s lease or tax notice
    fr: Bail ou avis de taxe de votre hôte
  official_name: Bail ou avis de taxe foncière ou d’habitation de l’hébergeant
  description:
    en: Shows that the person who hosts you rents or owns the home.
    fr: Montre que la personne qui vous héberge loue ou possède le logement.
  accepted:
    en: A copy of their lease, or of their latest taxe foncière or taxe d’habitation notice.
    fr: Une copie de son bail, ou de son dernier avis de taxe foncière ou de taxe d’habitation.

- code: financial_hardship_evidence
  group: tax
  name:
    en: Proof of income and expenses
    fr: Preuves de ressources et de charges
  official_name: Justificatifs de ressources et de charges
  description:
    en: Shows why you cannot pay on time.
    fr: Montre pourquoi vous ne pouvez pas payer à temps.
  accepted:
    en: Recent payslips or benefit statements, rent receipts, loan schedules and bills.
    fr: >-
      Des bulletins de paie ou relevés d’allocations récents, quittances de loyer, échéanciers de prêt et
      factures.
