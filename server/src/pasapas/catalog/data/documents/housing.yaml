- code: lease
  group: housing
  name:
    en: Lease
    fr: Bail
  official_name: Contrat de location
  description:
    en: Your rental contract. It gives the rent, the charges, the floor area and the start date.
    fr: Votre contrat de location. Il indique le loyer, les charges, la surface et la date de début.
  accepted:
    en: Every page of the lease, signed by you and the landlord, with your name as a tenant.
    fr: Toutes les pages du bail, signé par vous et le propriétaire, avec votre nom comme locataire.

- code: rent_certificate
  group: housing
  name:
    en: Rent certificate
    fr: Attestation de loyer
  official_name: Attestation de loyer
  description:
    en: The form on which your landlord confirms your rent to the CAF.
    fr: Le formulaire sur lequel votre propriétaire confirme votre loyer à la CAF.
  accepted:
    en: >-
      Cerfa 10842, filled in, dated and signed by the landlord or agency. A rent receipt does not replace
      it.
    fr: >-
      Le Cerfa 10842, rempli, daté et signé par le propriétaire ou l’agence. Une quittance ne le remplace
      pas.

- code: rent_receipts
  group: housing
  name:
    en: Last three rent receipts
    fr: Trois dernières quittances
  official_name: Trois dernières quittances de loyer
  description:
    en: They show where you live and that you pay your rent in full.
    fr: Elles montrent où vous habitez et que vous payez tout votre loyer.
  accepted:
    en: >-
      Receipts that show rent and charges separately. Your landlord must give them free of charge when you
      ask.
    fr: >-
      Des quittances qui distinguent le loyer et les charges. Votre propriétaire doit les fournir gratuitement
      sur demande.

- code: rental_income_proof
  group: housing
  name:
    en: Other income, for a landlord
    fr: Autres ressources, pour un propriétaire
  official_name: Justificatif de ressources
  description:
    en: Shows a landlord your income other than a salary.
    fr: Montre au propriétaire vos ressources autres qu’un salaire.
  accepted:
    en: >-
      A grant letter, 3 months of pension or benefit statements, proof of rental or investment income, or
      your last 2 sets of business accounts. A landlord may not demand bank statements.
    fr: >-
      Un avis de bourse, 3 mois de justificatifs de pension ou d’allocations, une preuve de revenus fonciers
      ou de placements, ou vos 2 derniers bilans. Un propriétaire ne peut pas exiger vos relevés de compte.

- code: visale_certificate
  group: housing
  name:
    en: Visale certificate
    fr: Visa Visale
  official_name: Visa Visale
  description:
    en: >-
      Shows a landlord that Action Logement agrees to be your guarantor. It has nothing to do with your entry
      visa.
    fr: >-
      Montre au propriétaire qu’Action Logement accepte d’être votre garant. Il n’a aucun lien avec votre
      visa d’entrée.
  accepted:
    en: The “visa” that you download from your account on visale.fr.
    fr: Le « visa » à télécharger dans votre espace sur visale.fr.

- code: home_insurance_certificate
  group: housing
  name:
    en: Home insurance certificate
    fr: Attestation d’assurance habitation
  official_name: Attestation d’assurance habitation
  description:
    en: Your landlord needs it when you get the keys, and can ask again once a year.
    fr: À donner au propriétaire à la remise des clés, puis une fois par an s’il la demande.
  accepted:
    en: >-
      Your insurer’s certificate for this address, covering at least fire, water damage and explosion (risques
      locatifs).
    fr: >-
      L’attestation de votre assureur pour cette adresse, couvrant au moins l’incendie, le dégât des eaux
      et l’explosion (risques locatifs).
