- code: child_identity_document
  group: family
  name:
    en: Child’s proof of identity
    fr: Justificatif d’identité de l’enfant
  official_name: Justificatif d’identité de l’enfant
  description:
    en: Shows your child’s name and date of birth.
    fr: Indique le nom et la date de naissance de votre enfant.
  accepted:
    en: >-
      A passport, identity card, birth certificate or livret de famille. For primary school, the town hall
      also takes a sworn statement.
    fr: >-
      Un passeport, une carte d’identité, un extrait d’acte de naissance ou le livret de famille. Pour l’école
      primaire, la mairie accepte aussi une attestation sur l’honneur.

- code: vaccination_record
  group: family
  name:
    en: Child’s vaccination record
    fr: Vaccinations de l’enfant
  official_name: Justificatif des vaccinations obligatoires
  description:
    en: Shows that your child has had the vaccinations that France requires at their age.
    fr: Montre que votre enfant a reçu les vaccins obligatoires en France à son âge.
  accepted:
    en: >-
      The vaccination pages of the carnet de santé, another document that certifies the vaccinations, or medical
      proof that your child cannot have one.
    fr: >-
      Les pages de vaccination du carnet de santé, un autre document attestant les vaccins, ou un justificatif
      de contre-indication médicale.

- code: school_registration_certificate
  group: family
  name:
    en: Town hall school certificate
    fr: Certificat d’inscription de la mairie
  official_name: Certificat d’inscription scolaire délivré par la mairie
  description:
    en: Names the nursery or primary school that your child will attend.
    fr: Indique l’école maternelle ou élémentaire où votre enfant est affecté.
  accepted:
    en: The certificat d’inscription that the town hall gives you after you register your child.
    fr: Le certificat d’inscription que la mairie vous remet après l’inscription de votre enfant.
