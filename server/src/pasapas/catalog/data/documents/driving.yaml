- code: driving_licence
  group: identity
  name:
    en: Driving licence
    fr: Permis de conduire
  official_name: Permis de conduire
  description:
    en: The licence that you hold now.
    fr: Le permis que vous avez actuellement.
  accepted:
    en: A colour picture of both sides of the original national licence.
    fr: Une image en couleur des deux faces du permis national original.

- code: driving_record
  group: identity
  name:
    en: Proof of your right to drive
    fr: Attestation des droits à conduire
  official_name: Attestation des droits à conduire
  description:
    en: It shows that your licence has not been suspended, withdrawn or cancelled.
    fr: Elle montre que votre permis n’a pas été suspendu, retiré ou annulé.
  accepted:
    en: A certificate from the foreign authority that issued your licence.
    fr: Une attestation de l’autorité étrangère qui a délivré votre permis.

- code: licence_country_residence_proof
  group: address
  name:
    en: Proof you lived in that country
    fr: Preuve de résidence à l’étranger
  official_name: Justificatif de résidence normale dans le pays de délivrance du permis
  description:
    en: It shows that you lived in the country that issued your licence when you got it.
    fr: Elle montre que vous viviez dans le pays de votre permis quand vous l’avez obtenu.
  accepted:
    en: A work contract, payslips or a consular registration certificate from that time.
    fr: >-
      Un contrat de travail, des fiches de paie ou une attestation d’inscription consulaire de l’époque.

- code: normal_residence_proof
  group: address
  name:
    en: Proof that you live in France
    fr: Preuve de résidence en France
  official_name: Justificatif de résidence normale en France
  description:
    en: It shows that France is where you usually live.
    fr: Elle montre que vous vivez habituellement en France.
  accepted:
    en: A French tax notice, a work contract or a social security certificate.
    fr: >-
      Un avis d’impôt français, un contrat de travail ou une attestation de sécurité sociale.

- code: arrival_date_proof
  group: identity
  name:
    en: Proof of your arrival date
    fr: Preuve de la date d’arrivée
  official_name: Justificatif de la date d’arrivée en France
  description:
    en: It shows when you came to live in France.
    fr: Elle montre quand vous avez commencé à vivre en France.
  accepted:
    en: For example, a boarding pass or your social security registration.
    fr: Par exemple, une carte d’embarquement ou votre affiliation à la sécurité sociale.

- code: vehicle_registration_certificate
  group: identity
  name:
    en: Vehicle registration certificate
    fr: Certificat d’immatriculation
  official_name: Certificat d’immatriculation du véhicule
  description:
    en: The official document that identifies your vehicle and its holder.
    fr: Le document officiel qui identifie votre véhicule et son titulaire.
  accepted:
    en: >-
      Every page of the current certificate. If the foreign authority kept it, an official document that says
      so.
    fr: >-
      Toutes les pages du certificat actuel. Si l’administration étrangère l’a gardé, un document officiel
      qui l’indique.

- code: vehicle_registration_form
  group: identity
  name:
    en: Signed form 13750
    fr: Formulaire 13750 signé
  official_name: Demande de certificat d’immatriculation (Cerfa 13750)
  description:
    en: Your written request for a French registration certificate.
    fr: Votre demande écrite de certificat d’immatriculation français.
  accepted:
    en: A photo or scan of Cerfa 13750, filled in, dated and signed.
    fr: Une photo ou un scan du Cerfa 13750 rempli, daté et signé.

- code: conformity_certificate
  group: identity
  name:
    en: Certificate of conformity
    fr: Certificat de conformité
  official_name: Justificatif technique de conformité
  description:
    en: It shows that your vehicle meets the technical standards.
    fr: Il montre que votre véhicule respecte les normes techniques.
  accepted:
    en: >-
      The maker’s European certificate (COC), or an attestation d’identification from the maker or the Dreal.
      Otherwise, a technical check or an individual approval (RTI) from the Dreal.
    fr: >-
      Le certificat européen (COC) du constructeur, ou une attestation d’identification du constructeur ou
      de la Dreal. Sinon, une vérification des données techniques ou une réception à titre isolé (RTI) de
      la Dreal.

- code: roadworthiness_report
  group: identity
  name:
    en: Roadworthiness test report
    fr: Contrôle technique
  official_name: Preuve du contrôle technique
  description:
    en: The result of your vehicle’s safety inspection.
    fr: Le résultat du contrôle de sécurité de votre véhicule.
  accepted:
    en: >-
      A report from a test centre in France, or in the EU country where the vehicle was registered. If a retest
      was ordered, its time limit must not have passed.
    fr: >-
      Un rapport d’un centre situé en France, ou dans le pays de l’UE où le véhicule était immatriculé. Si
      une contre-visite est prescrite, son délai ne doit pas être dépassé.

- code: vehicle_purchase_proof
  group: tax
  name:
    en: Proof you bought the vehicle
    fr: Preuve d’achat du véhicule
  official_name: Facture d’achat ou certificat de cession
  description:
    en: It shows who sold you the vehicle, and when.
    fr: Elle montre qui vous a vendu le véhicule, et quand.
  accepted:
    en: The dealer’s invoice, or the sale document from a private seller.
    fr: La facture du garage, ou le certificat de cession d’un particulier.

- code: vehicle_tax_clearance
  group: tax
  name:
    en: Vehicle tax clearance
    fr: Quitus fiscal
  official_name: Quitus fiscal
  description:
    en: >-
      It shows that VAT is in order on a vehicle bought in another EU country.
    fr: Il montre que la TVA est en règle pour un véhicule acheté dans un autre pays de l’UE.
  accepted:
    en: >-
      Your request as returned by the tax office, signed and with a quitus number in section 6.
    fr: >-
      Votre demande renvoyée par le service des impôts, signée et portant un numéro de quitus au cadre 6.

- code: customs_certificate
  group: tax
  name:
    en: Customs certificate 846 A
    fr: >-
      Certificat de dédouanement 846 A
  official_name: Certificat de dédouanement 846 A
  description:
    en: It shows that a vehicle from outside the EU has cleared customs.
    fr: Il montre qu’un véhicule venu d’un pays hors UE a été dédouané.
  accepted:
    en: >-
      Certificate 846 A from French customs, or their exemption note on your registration form.
    fr: >-
      Le certificat 846 A de la douane française, ou sa mention de dispense sur votre demande d’immatriculation.

- code: traffic_fine_notice
  group: tax
  name:
    en: Notice of the fine
    fr: Avis de contravention
  official_name: Avis de contravention
  description:
    en: The notice that gives the offence, the amount and the time limits.
    fr: L’avis qui indique l’infraction, le montant et les délais.
  accepted:
    en: >-
      Every page of the avis de contravention or the avis d’amende forfaitaire majorée for this fine.
    fr: >-
      Toutes les pages de l’avis de contravention ou de l’avis d’amende forfaitaire majorée concerné.
