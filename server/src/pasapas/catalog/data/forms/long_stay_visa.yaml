code: long_stay_visa
title:
  en: Long-stay visa application
  fr: Demande de visa pour un long séjour
short_title:
  en: Long-stay visa
  fr: Visa de long séjour
edition: 14571*05
fields:
  - id: long_stay_visa.surname
    official_label: Nom(s)
    meaning:
      en: >-
        Your surname, spelled exactly as in your passport. If it is not your birth surname, put your birth surname in
        box 2.
      fr: >-
        Votre nom, écrit exactement comme sur votre passeport. Si ce n’est pas votre nom de naissance, mettez celui-ci
        en case 2.
    page: 1
    box_code: "1"

  - id: long_stay_visa.former_surnames
    official_label: Nom(s) de famille antérieur(s)
    meaning:
      en: Any surname that you had before, for example before marriage. Leave it empty if your name never changed.
      fr: >-
        Les noms que vous avez portés avant, par exemple avant un mariage. Laissez vide si votre nom n’a jamais
        changé.
    page: 1
    box_code: "2"
    required: false

  - id: long_stay_visa.first_names
    official_label: Prénom(s)
    meaning:
      en: All your first and middle names, in the same order as in your passport.
      fr: Tous vos prénoms, dans le même ordre que sur votre passeport.
    page: 1
    box_code: "3"
    dossier_key: identity.first_names

  - id: long_stay_visa.birth_date
    official_label: Date de naissance (jour-mois-année)
    meaning:
      en: Your date of birth. The day comes first, then the month and the year.
      fr: Votre date de naissance. D’abord le jour, puis le mois et l’année.
    page: 1
    box_code: "4"
    value_type: date
    dossier_key: identity.birth_date

  - id: long_stay_visa.birth_city
    official_label: Lieu de naissance
    meaning:
      en: The town where you were born, as in your passport.
      fr: Votre ville de naissance, comme sur votre passeport.
    page: 1
    box_code: "5"
    dossier_key: identity.birth_city

  - id: long_stay_visa.birth_country
    official_label: Pays de naissance
    meaning:
      en: The country where you were born, even if you are not one of its citizens.
      fr: Le pays de votre naissance, même si vous n’en avez pas la nationalité.
    page: 1
    box_code: "6"
    dossier_key: identity.birth_country

  - id: long_stay_visa.nationality
    official_label: Nationalité actuelle
    meaning:
      en: The nationality of the passport that you will travel with.
      fr: La nationalité du passeport avec lequel vous voyagerez.
    page: 1
    box_code: "7"
    dossier_key: identity.nationality

  - id: long_stay_visa.birth_nationality
    official_label: Nationalité à la naissance si différente
    meaning:
      en: Fill this only if you were born with another nationality.
      fr: À remplir seulement si vous aviez une autre nationalité à la naissance.
    page: 1
    required: false

  - id: long_stay_visa.sex
    official_label: Sexe
    meaning:
      en: Tick the sex shown in your passport.
      fr: Cochez le sexe indiqué sur votre passeport.
    page: 1
    box_code: "8"
    value_type: choice
    dossier_key: identity.sex
    options:
      - value: male
        label:
          en: Male
          fr: Masculin
        official_label: Masculin
      - value: female
        label:
          en: Female
          fr: Féminin
        official_label: Féminin

  - id: long_stay_visa.marital_status
    official_label: Etat Civil
    meaning:
      en: Tick your legal situation today. For a civil partnership, tick “Autre”.
      fr: Cochez votre situation légale aujourd’hui. Pour un Pacs, cochez « Autre ».
    page: 1
    box_code: "9"
    value_type: choice
    options:
      - value: single
        label:
          en: Single
          fr: Célibataire
        official_label: Célibataire
      - value: married
        label:
          en: Married
          fr: Marié(e)
        official_label: Marié(e)
      - value: separated
        label:
          en: Separated
          fr: Séparé(e)
        official_label: Séparé(e)
      - value: divorced
        label:
          en: Divorced
          fr: Divorcé(e)
        official_label: Divorcé(e)
      - value: widowed
        label:
          en: Widowed
          fr: Veuf ou veuve
        official_label: Veuf(ve)
      - value: other
        label:
          en: Other, such as a civil partnership
          fr: Autre, par exemple un Pacs
        official_label: Autre

  - id: long_stay_visa.marital_status_other
    official_label: Autre (veuillez préciser)
    meaning:
      en: If you ticked “Autre” in box 9, name your situation, for example “Pacs”.
      fr: Si vous avez coché « Autre » en case 9, précisez votre situation, par exemple « Pacs ».
    page: 1
    required: false

  - id: long_stay_visa.guardian
    official_label: "Pour les mineurs : Nom, prénom, adresse (si différente de celle du demandeur) et nationalité de l’autorité parentale/du tuteur légal"
    meaning:
      en: >-
        Only for an applicant under 18. Give the name and nationality of the parent or guardian, and their address if
        it is not the child’s.
      fr: >-
        Seulement pour un demandeur de moins de 18 ans. Indiquez le nom et la nationalité du parent ou du tuteur, et
        son adresse si ce n’est pas celle de l’enfant.
    page: 1
    box_code: "10"
    value_type: long_text
    required: false

  - id: long_stay_visa.national_id_number
    official_label: Numéro national d’identité, le cas échéant
    meaning:
      en: The identity number that your own country gave you. Leave it empty if you have none.
      fr: Le numéro d’identité donné par votre pays. Laissez vide si vous n’en avez pas.
    page: 1
    box_code: "11"
    dossier_key: identity.id_card_number
    required: false

  - id: long_stay_visa.travel_document_type
    official_label: Type du document de voyage
    meaning:
      en: The kind of passport that you hold. Most people tick “Passeport ordinaire”.
      fr: Le type de votre passeport. La plupart des personnes cochent « Passeport ordinaire ».
    page: 1
    box_code: "12"
    value_type: choice
    options:
      - value: ordinary
        label:
          en: Ordinary passport
          fr: Passeport ordinaire
        official_label: Passeport ordinaire
      - value: diplomatic
        label:
          en: Diplomatic passport
          fr: Passeport diplomatique
        official_label: Passeport diplomatique
      - value: service
        label:
          en: Service passport
          fr: Passeport de service
        official_label: Passeport de service
      - value: official
        label:
          en: Official passport
          fr: Passeport officiel
        official_label: Passeport officiel
      - value: special
        label:
          en: Special passport
          fr: Passeport spécial
        official_label: Passeport spécial
      - value: other
        label:
          en: Another travel document
          fr: Autre document de voyage
        official_label: Autre document de voyage

  - id: long_stay_visa.travel_document_other
    official_label: Autre document de voyage (à préciser)
    meaning:
      en: If you travel without a passport, name your document, such as a refugee travel document.
      fr: Si vous voyagez sans passeport, nommez votre document, par exemple un titre de voyage pour réfugié.
    page: 1
    required: false

  - id: long_stay_visa.passport_number
    official_label: Numéro du document de voyage
    meaning:
      en: Your passport number, from the page with your photo. Include its letters.
      fr: Le numéro de votre passeport, sur la page de votre photo. Recopiez aussi les lettres.
    page: 1
    box_code: "13"
    dossier_key: identity.passport_number

  - id: long_stay_visa.passport_issue_date
    official_label: Date de délivrance (jj/mm/aa)
    meaning:
      en: The date when your passport was issued, as day, month, year.
      fr: "La date de délivrance de votre passeport : jour, mois, année."
    page: 1
    box_code: "14"
    value_type: date
    dossier_key: identity.passport_issue_date

  - id: long_stay_visa.passport_expiry
    official_label: Date d’expiration (jj/mm/aa)
    meaning:
      en: The date when your passport expires, as day, month, year.
      fr: "La date de fin de validité de votre passeport : jour, mois, année."
    page: 1
    box_code: "15"
    value_type: date
    dossier_key: identity.passport_expiry

  - id: long_stay_visa.passport_issuer
    official_label: Délivré par
    meaning:
      en: The country or authority that issued your passport, as printed in it.
      fr: Le pays ou l’autorité qui a délivré votre passeport, comme indiqué dessus.
    page: 1
    box_code: "16"

  - id: long_stay_visa.home_address
    official_label: Adresse du domicile (n°, rue, ville, code postal, pays)
    meaning:
      en: Where you live now, with the country. Your future address in France goes in box 25.
      fr: L’adresse où vous vivez aujourd’hui, avec le pays. Votre future adresse en France va en case 25.
    page: 1
    box_code: "17"
    value_type: long_text

  - id: long_stay_visa.email
    official_label: Adresse électronique
    meaning:
      en: An email address that you read often. The consulate may write to it.
      fr: Une adresse e-mail que vous lisez souvent. Le consulat peut vous y écrire.
    page: 1
    box_code: "18"
    value_type: email
    dossier_key: identity.email

  - id: long_stay_visa.phone
    official_label: Numéro(s) de téléphone
    meaning:
      en: A number where the consulate can reach you, with its country code.
      fr: Un numéro où le consulat peut vous joindre, avec l’indicatif du pays.
    page: 1
    box_code: "19"
    value_type: phone
    dossier_key: identity.phone

  - id: long_stay_visa.foreign_permit_number
    official_label: Numéro du titre de séjour
    meaning:
      en: "Only if you now live outside your country of nationality: the number of your residence permit there."
      fr: "Seulement si vous vivez hors du pays de votre nationalité : le numéro de votre titre de séjour dans ce pays."
    page: 1
    box_code: "20"
    dossier_key: identity.foreign_permit_number
    required: false

  - id: long_stay_visa.foreign_permit_issue_date
    official_label: Date de délivrance
    meaning:
      en: The date when the residence permit in box 20 was issued.
      fr: La date de délivrance du titre de séjour indiqué en case 20.
    page: 1
    value_type: date
    required: false

  - id: long_stay_visa.foreign_permit_expiry
    official_label: Date d’expiration
    meaning:
      en: The date when the residence permit in box 20 expires.
      fr: La date de fin de validité du titre de séjour indiqué en case 20.
    page: 1
    value_type: date
    required: false

  - id: long_stay_visa.occupation
    official_label: Activité professionnelle actuelle
    meaning:
      en: >-
        Your job today, before you move. Without a job, write “étudiant” (student), “retraité” (retired) or “sans
        profession”.
      fr: >-
        Votre métier aujourd’hui, avant le départ. Sans emploi, écrivez « étudiant », « retraité » ou « sans
        profession ».
    page: 1
    box_code: "21"

  - id: long_stay_visa.current_employer
    official_label: Employeur (Nom, adresse, courriel, n° téléphone) - Pour les étudiants, nom et adresse de l’établissement d’enseignement
    meaning:
      en: The name and contact details of your present employer or school. The one in France goes in box 24.
      fr: Le nom et les coordonnées de votre employeur ou de votre école actuels. Ceux de France vont en case 24.
    page: 1
    box_code: "22"
    value_type: long_text
    required: false

  - id: long_stay_visa.purpose
    official_label: Je sollicite un visa pour le motif suivant
    meaning:
      en: Tick the main reason for your stay. Your supporting documents must match it.
      fr: Cochez le motif principal de votre séjour. Vos justificatifs doivent y correspondre.
    page: 1
    box_code: "23"
    value_type: choice
    term_keys: [visa_long_sejour]
    options:
      - value: work
        label:
          en: Work
          fr: Travail
        official_label: Activité professionnelle
      - value: studies
        label:
          en: Studies
          fr: Études
        official_label: Etudes
      - value: training
        label:
          en: Internship or training
          fr: Stage ou formation
        official_label: Stage/formation
      - value: marriage
        label:
          en: Marriage
          fr: Mariage
        official_label: Mariage
      - value: medical
        label:
          en: Medical reason
          fr: Raison médicale
        official_label: Raison médicale
      - value: family
        label:
          en: Joining family
          fr: Rejoindre ma famille
        official_label: Etablissement familial
      - value: visitor
        label:
          en: Private stay, without work
          fr: Séjour privé, sans travailler
        official_label: Etablissement privé/Visiteur
      - value: return
        label:
          en: Return visa
          fr: Visa de retour
        official_label: Visa de retour
      - value: official_duties
        label:
          en: Official posting
          fr: Prise de fonctions officielles
        official_label: Prise de fonctions officielles
      - value: other
        label:
          en: Another reason
          fr: Autre motif
        official_label: Autre

  - id: long_stay_visa.purpose_other
    official_label: Autre (à préciser)
    meaning:
      en: If you ticked “Autre” in box 23, give your reason in a few words.
      fr: Si vous avez coché « Autre » en case 23, donnez votre motif en quelques mots.
    page: 1
    required: false

  - id: long_stay_visa.office_use
    official_label: Partie réservée à l’administration
    meaning:
      en: The consulate records your application and its decision in this column. Write nothing here.
      fr: Le consulat note votre demande et sa décision dans cette colonne. N’écrivez rien ici.
    page: 1
    filled_by: office

  - id: long_stay_visa.host_in_france
    official_label: Nom, adresse, courriel et n° téléphone en France de l’employeur / de l’établissement d’accueil / du membre de famille invitant
    meaning:
      en: >-
        Who expects you in France: your employer, school or relative. Give their name, address, email and phone
        number.
      fr: >-
        Qui vous attend en France : employeur, école ou proche. Indiquez son nom, son adresse, son e-mail et son
        téléphone.
    page: 2
    box_code: "24"
    value_type: long_text
    required: false

  - id: long_stay_visa.address_in_france
    official_label: Quelle sera votre adresse en France pendant votre séjour ?
    meaning:
      en: Where you will live in France. It should match your proof of accommodation.
      fr: L’adresse où vous vivrez en France. Elle doit correspondre à votre justificatif de logement.
    page: 2
    box_code: "25"
    dossier_key: address.full

  - id: long_stay_visa.entry_date
    official_label: Date d’entrée prévue sur le territoire de la France, ou dans l’espace Schengen en cas de transit (jour-mois-année)
    meaning:
      en: >-
        The day you plan to arrive. If you travel through another Schengen country, give the day you enter that
        country.
      fr: >-
        Le jour prévu de votre arrivée. Si vous passez par un autre pays Schengen, indiquez le jour d’entrée dans ce
        pays.
    page: 2
    box_code: "26"
    value_type: date
    term_keys: [espace_schengen]

  - id: long_stay_visa.stay_duration
    official_label: Durée prévue du séjour sur le territoire de la France
    meaning:
      en: How long you plan to live in France in all.
      fr: La durée totale prévue de votre séjour en France.
    page: 2
    box_code: "27"
    value_type: choice
    options:
      - value: three_to_six_months
        label:
          en: 3 to 6 months
          fr: De 3 à 6 mois
        official_label: Entre 3 et 6 mois
      - value: six_to_twelve_months
        label:
          en: 6 months to a year
          fr: De 6 mois à un an
        official_label: Entre 6 mois et un an
      - value: over_one_year
        label:
          en: More than a year
          fr: Plus d’un an
        official_label: Supérieure à un an

  - id: long_stay_visa.family_relationship
    official_label: Lien de parenté
    meaning:
      en: >-
        If relatives come with you, use one line for each. Write who they are, such as “épouse” (wife), “époux”
        (husband) or “enfant” (child).
      fr: >-
        Si des proches viennent avec vous, utilisez une ligne par personne. Indiquez le lien : « épouse », « époux »
        ou « enfant », par exemple.
    page: 2
    box_code: "28"
    value_type: long_text
    required: false

  - id: long_stay_visa.family_names
    official_label: Nom(s), prénom(s)
    meaning:
      en: The surname and first names of each relative who comes with you, as in their passport.
      fr: Les nom et prénoms de chaque proche qui vient avec vous, comme sur son passeport.
    page: 2
    value_type: long_text
    required: false

  - id: long_stay_visa.family_birth_dates
    official_label: Date de naissance (jj/mm/aa)
    meaning:
      en: The date of birth of each relative who comes with you, on the same line as their name.
      fr: La date de naissance de chaque proche qui vient avec vous, sur la ligne de son nom.
    page: 2
    value_type: long_text
    required: false

  - id: long_stay_visa.family_nationalities
    official_label: Nationalité
    meaning:
      en: The nationality of each relative who comes with you, on the same line as their name.
      fr: La nationalité de chaque proche qui vient avec vous, sur la ligne de son nom.
    page: 2
    value_type: long_text
    required: false

  - id: long_stay_visa.means_of_support
    official_label: Quels seront vos moyens d’existence en France ?
    meaning:
      en: >-
        What you will live on, such as “salaire” (salary), “épargne” (savings), “retraite” (pension) or “aide
        familiale” (family support).
      fr: "De quoi vous vivrez : salaire, épargne, retraite ou aide familiale, par exemple."
    page: 2
    box_code: "29"

  - id: long_stay_visa.has_scholarship
    official_label: Serez-vous titulaire d’une bourse ?
    meaning:
      en: Tick “OUI” if you have been awarded a scholarship for this stay.
      fr: Cochez « OUI » si vous avez obtenu une bourse pour ce séjour.
    page: 2
    value_type: choice
    options:
      - value: "yes"
        label:
          en: "Yes"
          fr: Oui
        official_label: OUI
      - value: "no"
        label:
          en: "No"
          fr: Non
        official_label: NON

  - id: long_stay_visa.scholarship_details
    official_label: Si oui, indiquez le nom, l’adresse, le courriel, le téléphone de l’organisme et le montant de la bourse
    meaning:
      en: >-
        If you have a scholarship, say who pays it, how to contact them and how much it is. Copy this from your award
        letter.
      fr: >-
        Si vous avez une bourse, indiquez qui la verse, ses coordonnées et le montant. Recopiez votre attestation de
        bourse.
    page: 2
    value_type: long_text
    required: false

  - id: long_stay_visa.has_sponsor
    official_label: Serez-vous pris(e) en charge par une ou plusieurs personne(s) en France ?
    meaning:
      en: Tick “OUI” if someone who lives in France will pay your living costs.
      fr: Cochez « OUI » si une personne qui vit en France paiera vos dépenses.
    page: 3
    box_code: "30"
    value_type: choice
    options:
      - value: "yes"
        label:
          en: "Yes"
          fr: Oui
        official_label: OUI
      - value: "no"
        label:
          en: "No"
          fr: Non
        official_label: NON

  - id: long_stay_visa.sponsor_details
    official_label: Si oui, indiquez leur nom, nationalité, qualité, adresse, courriel et téléphone
    meaning:
      en: >-
        For each person who supports you, give their name, nationality and contact details. “Qualité” means who they
        are to you.
      fr: >-
        Pour chaque personne qui vous prend en charge, indiquez son nom, sa nationalité et ses coordonnées. La «
        qualité » est son lien avec vous.
    page: 3
    value_type: long_text
    required: false

  - id: long_stay_visa.has_family_in_france
    official_label: Des membres de votre famille résident-ils en France ?
    meaning:
      en: Tick “OUI” if relatives already live in France, even if you will not live with them.
      fr: Cochez « OUI » si des proches vivent déjà en France, même si vous n’habiterez pas chez eux.
    page: 3
    box_code: "31"
    value_type: choice
    options:
      - value: "yes"
        label:
          en: "Yes"
          fr: Oui
        official_label: OUI
      - value: "no"
        label:
          en: "No"
          fr: Non
        official_label: NON

  - id: long_stay_visa.family_in_france_details
    official_label: Si oui, indiquez leur nom, nationalité, lien de parenté, adresse, courriel et téléphone
    meaning:
      en: For each relative in France, give their name, nationality, relationship to you and contact details.
      fr: Pour chaque proche en France, indiquez son nom, sa nationalité, son lien avec vous et ses coordonnées.
    page: 3
    value_type: long_text
    required: false

  - id: long_stay_visa.has_lived_in_france
    official_label: Avez-vous déjà résidé plus de trois mois consécutifs en France ?
    meaning:
      en: Tick “OUI” if you have ever stayed in France for more than three months in a row.
      fr: Cochez « OUI » si vous avez déjà passé plus de trois mois de suite en France.
    page: 3
    box_code: "32"
    value_type: choice
    options:
      - value: "yes"
        label:
          en: "Yes"
          fr: Oui
        official_label: OUI
      - value: "no"
        label:
          en: "No"
          fr: Non
        official_label: NON

  - id: long_stay_visa.previous_stay_details
    official_label: Si oui, précisez à quelle(s) date(s) et pour quel(s) motif(s)
    meaning:
      en: The dates of each earlier long stay, and its reason, such as studies or work.
      fr: Les dates de chaque long séjour passé et son motif, par exemple les études ou le travail.
    page: 3
    value_type: long_text
    required: false

  - id: long_stay_visa.previous_stay_addresses
    official_label: A quelle(s) adresse(s) ?
    meaning:
      en: Where you lived during those earlier stays in France.
      fr: Les adresses où vous avez vécu pendant ces séjours en France.
    page: 3
    value_type: long_text
    required: false

  - id: long_stay_visa.signature_location_and_date
    official_label: Lieu et date
    meaning:
      en: The town where you sign, then the date.
      fr: La ville où vous signez, puis la date.
    page: 3

  - id: long_stay_visa.signature
    official_label: Signature
    meaning:
      en: Sign by hand to confirm that your answers are true and complete. A parent or guardian signs for a minor.
      fr: >-
        Signez à la main pour confirmer que vos réponses sont exactes et complètes. Un parent ou un tuteur signe pour
        un mineur.
    page: 3
    is_signature: true
sources:
  - id: F16162
    publisher: Service Public
    title: Visa de long séjour (séjour de plus de 3 mois à 1 an)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F16162
    updated_on: 2026-10-09
