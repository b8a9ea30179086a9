# Labels that Form Lens recognises on a form that has no template.

# A short line with one of these words starts a section about the user, or about a third party.
# They are written in lower case, without accents.
user_words: [demandeur, locataire, allocataire, assure, salarie, candidat, etudiant, beneficiaire, votre, vos]
third_party_words:
  [bailleur, proprietaire, hebergeant, garant, caution, employeur, entreprise, societe, organisme, medecin, vendeur,
   mandataire, representant, tuteur, conjoint, concubin, partenaire, enfant, pere, mere, parent,
   parente, personnes, colocataire, codemandeur, association, travail, creancier, prevenir]

labels:
  - dossier_key: identity.birth_surname
    wordings: [nom, nom de naissance, nom de famille, nom patronymique, nom de jeune fille]
    explanation:
      en: Your family name, as on your birth certificate.
      fr: Votre nom de famille, tel qu’il figure sur votre acte de naissance.
  - dossier_key: identity.usage_surname
    wordings: [nom d’usage, nom marital, nom d’épouse, nom usuel]
    explanation:
      en: The surname you use every day, such as a married name. Leave it empty if it is your birth name.
      fr: Le nom que vous utilisez au quotidien, par exemple après un mariage. Laissez vide si c’est votre nom de naissance.
  - dossier_key: identity.first_names
    wordings: [prénom, prénoms]
    explanation:
      en: Your given names, in the same order as in your passport.
      fr: Vos prénoms, dans le même ordre que sur votre passeport.
  - dossier_key: identity.full_name
    wordings: [nom et prénom, nom et prénoms, "nom, prénom", "nom, prénoms", prénom et nom, "prénom, nom", nom complet, je soussigné, je soussignée]
    explanation:
      en: Your family name and your given names.
      fr: Votre nom de famille et vos prénoms.
  - dossier_key: identity.sex
    wordings: [sexe]
    explanation:
      en: "Your sex, as in your passport: M for male, F for female."
      fr: Votre sexe, comme sur votre passeport (M pour masculin, F pour féminin).
  - dossier_key: identity.birth_date
    wordings: [date de naissance, né le, née le]
    explanation:
      en: "Your date of birth: day, month, then year."
      fr: Votre date de naissance, dans l’ordre jour, mois, année.
  - dossier_key: identity.birth_city
    wordings: [lieu de naissance, commune de naissance, ville de naissance, né à, née à]
    explanation:
      en: The town where you were born.
      fr: La ville de votre naissance.
  - dossier_key: identity.birth_country
    wordings: [pays de naissance]
    explanation:
      en: The country where you were born, written in French.
      fr: Le pays de votre naissance, écrit en français.
  - dossier_key: identity.nationality
    wordings: [nationalité, nationalité actuelle]
    explanation:
      en: Your nationality, as in your passport, written in French.
      fr: Votre nationalité, comme sur votre passeport, écrite en français.
  - dossier_key: identity.arrival_date
    wordings: [date d’entrée en France, date d’arrivée en France]
    explanation:
      en: The day you arrived to live in France.
      fr: Le jour de votre arrivée pour vivre en France.
  - dossier_key: identity.phone
    wordings: [téléphone, tél., numéro de téléphone, n° de téléphone, n° téléphone, téléphone portable, téléphone mobile, tél. portable, portable]
    explanation:
      en: A phone number where you can be reached.
      fr: Un numéro de téléphone auquel on peut vous joindre.
  - dossier_key: identity.email
    wordings: [courriel, e-mail, mail, mél, adresse e-mail, adresse mail, adresse mél, adresse électronique, adresse courriel]
    explanation:
      en: An email address that you read regularly.
      fr: Une adresse e-mail que vous consultez régulièrement.
  - dossier_key: identity.passport_number
    wordings: [numéro de passeport, n° de passeport, passeport n°]
    explanation:
      en: The number on the photo page of your passport.
      fr: Le numéro inscrit sur la page d’identité de votre passeport.
  - dossier_key: identity.foreigner_number
    wordings: [numéro étranger, n° étranger, numéro AGDREF, n° AGDREF]
    explanation:
      en: Your foreign national’s number, printed on your residence permit.
      fr: Votre numéro étranger, inscrit sur votre titre de séjour.
  - dossier_key: identity.social_security_number
    wordings: [numéro de sécurité sociale, n° de sécurité sociale, n° sécurité sociale, NIR]
    explanation:
      en: Your French social security number, printed on your carte Vitale.
      fr: Votre numéro de sécurité sociale, inscrit sur votre carte Vitale.
  - dossier_key: identity.driving_licence_number
    wordings: [numéro de permis de conduire, n° de permis de conduire]
    explanation:
      en: The number on your driving licence.
      fr: Le numéro inscrit sur votre permis de conduire.
  - dossier_key: address.street
    wordings: [adresse, adresse actuelle, adresse postale, adresse personnelle, adresse du domicile, numéro et rue, n° et rue]
    explanation:
      en: The number and street where you live. Add the postcode and town if they have no box of their own.
      fr: Le numéro et la rue de votre domicile. Ajoutez le code postal et la ville s’ils n’ont pas leur propre case.
  - dossier_key: address.full
    wordings: [adresse complète, demeurant, demeurant à, domicilié à]
    explanation:
      en: "Your whole address: number, street, postcode and town."
      fr: Votre adresse complète, avec le numéro, la rue, le code postal et la ville.
  - dossier_key: address.street_number
    wordings: [numéro de la voie, n° de la voie, n° de voie, numéro de rue]
    explanation:
      en: The number of your building in the street.
      fr: Le numéro de votre immeuble ou de votre maison dans la rue.
  - dossier_key: address.street_name
    wordings: [nom de la voie, libellé de la voie, nom de la rue, rue]
    explanation:
      en: The name of your street, without the number.
      fr: Le nom de votre rue, sans le numéro.
  - dossier_key: address.complement
    wordings: [complément d’adresse]
    explanation:
      en: "Details that help post reach you: building, floor or flat."
      fr: Les précisions utiles pour le courrier, comme le bâtiment, l’étage ou l’appartement.
  - dossier_key: address.postcode
    wordings: [code postal]
    explanation:
      en: The five digits of your postcode.
      fr: Les cinq chiffres de votre code postal.
  - dossier_key: address.city
    wordings: [commune, ville, localité, commune de résidence]
    explanation:
      en: The town where you live.
      fr: La ville où vous habitez.
  - dossier_key: bank.iban
    wordings: [IBAN, n° IBAN, numéro IBAN, code IBAN]
    explanation:
      en: Your account number in international format, shown on your bank details (RIB).
      fr: Votre numéro de compte au format international, indiqué sur votre RIB.
  - dossier_key: bank.bic
    wordings: [BIC, code BIC, BIC/SWIFT]
    explanation:
      en: Your bank’s code, shown beside the IBAN on your bank details (RIB).
      fr: Le code de votre banque, indiqué à côté de l’IBAN sur votre RIB.
  - dossier_key: bank.name
    wordings: [nom de la banque, établissement bancaire]
    explanation:
      en: The name of your bank.
      fr: Le nom de votre banque.
  - dossier_key: bank.account_holder
    wordings: [titulaire du compte, nom du titulaire du compte]
    explanation:
      en: The account holder’s name, as on your bank details (RIB).
      fr: Le nom du titulaire du compte, comme sur votre RIB.
  - dossier_key: tax.number
    wordings: [numéro fiscal, n° fiscal]
    explanation:
      en: Your French tax number, shown on your tax notice.
      fr: Votre numéro fiscal, indiqué sur votre avis d’impôt.
  - dossier_key: tax.reference_income
    wordings: [revenu fiscal de référence]
    explanation:
      en: Your reference income, shown on your tax notice for the year that the form asks about.
      fr: Votre revenu fiscal de référence, indiqué sur l’avis d’impôt de l’année demandée.
  - dossier_key: housing.caf_number
    wordings: [numéro d’allocataire, n° d’allocataire, numéro allocataire, n° allocataire, numéro CAF, n° de dossier CAF]
    explanation:
      en: Your CAF claimant number, if you have one. It is on every letter from the CAF.
      fr: Votre numéro d’allocataire CAF, si vous en avez un. Il figure sur les courriers de la CAF.
  - dossier_key: employment.occupation
    wordings: [profession, profession actuelle, emploi occupé]
    explanation:
      en: Your job, written in French.
      fr: Votre métier, écrit en français.
  - dossier_key: employment.employer_name
    wordings: [nom de l’employeur, nom de votre employeur]
    names_third_party: true
    explanation:
      en: The name of the company or person you work for, as on your payslip.
      fr: Le nom de l’entreprise ou de la personne qui vous emploie, comme sur votre bulletin de paie.
  - dossier_key: family.marital_status
    wordings: [situation familiale, situation de famille, situation matrimoniale]
    explanation:
      en: Whether you are single, married, in a civil partnership, divorced or widowed.
      fr: Indiquez si vous êtes célibataire, marié(e), pacsé(e), divorcé(e) ou veuf(ve).
  - dossier_key: family.child_count
    wordings: [nombre d’enfants, nombre d’enfants à charge]
    names_third_party: true
    explanation:
      en: The number of children who depend on you.
      fr: Le nombre d’enfants à votre charge.
