- code: identity_document
  group: identity
  name:
    en: Identity document
    fr: Pièce d’identité
  official_name: Pièce d’identité
  description:
    en: Proves who you are.
    fr: Prouve votre identité.
  accepted:
    en: >-
      A valid passport, national identity card or residence permit, with your photo. Photograph both sides of a card.
    fr: >-
      Un passeport, une carte d’identité ou un titre de séjour valide, avec votre photo. Photographiez les deux faces
      d’une carte.

- code: passport
  group: identity
  name:
    en: Passport
    fr: Passeport
  official_name: Passeport
  description:
    en: Proves your identity, your nationality and when you entered France.
    fr: Prouve votre identité, votre nationalité et votre date d’entrée en France.
  accepted:
    en: >-
      The pages with your photo and validity dates. For a residence procedure, add the pages with visas and entry
      stamps.
    fr: >-
      Les pages avec votre photo et les dates de validité. Pour une démarche de séjour, ajoutez les pages des visas et
      des cachets d’entrée.
  expiry_key: identity.passport_expiry

- code: residence_permit
  group: identity
  name:
    en: Residence permit
    fr: Titre de séjour
  official_name: Titre de séjour
  description:
    en: Proves your right to live in France. EU, EEA and Swiss citizens don’t need one.
    fr: Prouve votre droit de vivre en France. Les citoyens de l’UE, de l’EEE et de la Suisse n’en ont pas besoin.
  accepted:
    en: Both sides of your card, or your VLS-TS visa with the confirmation of its validation.
    fr: Les deux faces de votre carte, ou votre visa VLS-TS avec la confirmation de sa validation.
  expiry_key: identity.permit_expiry

- code: visa
  group: identity
  name:
    en: Long-stay visa
    fr: Visa de long séjour
  official_name: Visa de long séjour
  description:
    en: The sticker that the French consulate put in your passport.
    fr: La vignette collée dans votre passeport par le consulat de France.
  accepted:
    en: The whole passport page, with the visa’s number, dates and remarks easy to read.
    fr: La page entière du passeport, avec le numéro, les dates et les mentions du visa bien lisibles.

- code: birth_certificate
  group: identity
  name:
    en: Birth certificate
    fr: Acte de naissance
  official_name: Copie intégrale de l’acte de naissance
  description:
    en: Shows when and where you were born, and who your parents are.
    fr: Indique votre date et votre lieu de naissance, et qui sont vos parents.
  accepted:
    en: >-
      A full copy that names your parents, from the registry of your birthplace. Depending on the country, the office
      may ask for a translation and an apostille.
    fr: >-
      Une copie intégrale avec le nom de vos parents, délivrée par l’état civil de votre lieu de naissance. Selon le
      pays, une traduction et une apostille peuvent être demandées.

- code: marriage_certificate
  group: family
  name:
    en: Marriage certificate
    fr: Acte de mariage
  official_name: Copie intégrale de l’acte de mariage
  description:
    en: Proves that you are married, and since when.
    fr: Prouve votre mariage et sa date.
  accepted:
    en: >-
      A full copy from the registry where you married. If you married a French citizen abroad, use the French
      transcription.
    fr: >-
      Une copie intégrale délivrée par l’état civil du lieu du mariage. Pour un mariage à l’étranger avec une personne
      française, utilisez la transcription française.

- code: family_record_book
  group: family
  name:
    en: Family record book
    fr: Livret de famille
  official_name: Livret de famille
  description:
    en: An official booklet that lists parents and their children.
    fr: Un livret officiel où figurent les parents et leurs enfants.
  accepted:
    en: >-
      Every completed page, up to date. If your country issues none, offer the birth and marriage certificates
      instead.
    fr: >-
      Toutes les pages remplies, à jour. Si votre pays n’en délivre pas, proposez les actes de naissance et de
      mariage.

- code: child_birth_certificate
  group: family
  name:
    en: Child’s birth certificate
    fr: Acte de naissance de l’enfant
  official_name: Acte de naissance de l’enfant
  description:
    en: Proves your child’s identity and that you are their parent.
    fr: Prouve l’identité de votre enfant et votre lien de parenté.
  accepted:
    en: A copy or extract that names the parents, one for each child. Add the French translation if you have one.
    fr: >-
      Une copie ou un extrait avec le nom des parents, pour chaque enfant. Ajoutez la traduction française si vous
      l’avez.

- code: identity_photo
  group: identity
  name:
    en: Identity photo
    fr: Photo d’identité
  official_name: Photo d’identité
  description:
    en: >-
      A photo of your face, less than 6 months old, in the official French format.
    fr: >-
      Une photo de votre visage datant de moins de 6 mois, au format officiel français.
  accepted:
    en: >-
      A photo from an approved booth or photographer: bare head, neutral face, plain light background that is not
      white. For an online permit application, ask for an e-photo with its code.
    fr: >-
      Une photo d’une cabine ou d’un photographe agréés : tête nue, visage neutre, fond uni et clair, mais pas blanc.
      Pour demander un titre en ligne, prenez une e-photo avec son code.

- code: proof_of_address
  group: address
  name:
    en: Proof of address
    fr: Justificatif de domicile
  official_name: Justificatif de domicile
  description:
    en: A recent document that shows your name and your address in France.
    fr: Un document récent qui porte votre nom et votre adresse en France.
  accepted:
    en: >-
      An electricity, gas, water, landline or internet bill. Many offices also take a lease or a rent receipt. If
      someone hosts you, give their signed statement, their identity document and their own proof of address.
    fr: >-
      Une facture liée au logement : eau, gaz, électricité, internet ou ligne fixe. Un bail ou une quittance de loyer
      sont souvent acceptés. Si une personne vous héberge, donnez son attestation signée, sa pièce d’identité et son
      justificatif de domicile.

- code: bank_details
  group: bank
  name:
    en: Bank details (RIB)
    fr: Relevé d’identité bancaire (RIB)
  official_name: Relevé d’identité bancaire (RIB)
  description:
    en: Tells an office which account to pay into or debit.
    fr: Indique à un organisme le compte à créditer ou à prélever.
  accepted:
    en: >-
      The document from your bank or its app that shows your name, IBAN and BIC. Never send a photo of your bank card.
    fr: >-
      Le document de votre banque ou de son application, avec votre nom, l’IBAN et le BIC. N’envoyez jamais de photo
      de votre carte bancaire.

- code: payslips
  group: employment
  name:
    en: Payslips
    fr: Bulletins de salaire
  official_name: Bulletins de salaire
  description:
    en: Show what your employer pays you each month.
    fr: Indiquent ce que votre employeur vous verse chaque mois.
  accepted:
    en: Every page of your latest payslips. Offices often ask for the last three.
    fr: Toutes les pages de vos derniers bulletins. On demande souvent les trois derniers.

- code: employment_contract
  group: employment
  name:
    en: Employment contract
    fr: Contrat de travail
  official_name: Contrat de travail
  description:
    en: Shows your employer, your job, your pay and your start date.
    fr: Indique votre employeur, votre poste, votre salaire et votre date d’embauche.
  accepted:
    en: The whole contract, signed by you and your employer.
    fr: Le contrat entier, signé par vous et par votre employeur.

- code: enrolment_certificate
  group: employment
  name:
    en: Enrolment certificate
    fr: Certificat de scolarité
  official_name: Certificat de scolarité
  description:
    en: Proves that you are enrolled at a school or university.
    fr: Prouve votre inscription dans une école ou une université.
  accepted:
    en: The certificate for the current academic year, from the student office or your online student account.
    fr: Le certificat de l’année en cours, fourni par le service de la scolarité ou votre compte étudiant en ligne.
