code: visa_validation
topic: residence
title:
  en: Validate your long-stay visa
  fr: Valider votre visa long séjour
summary:
  en: >-
    A long-stay visa that serves as a residence permit (VLS-TS) must be validated online within 3 months of your
    arrival. You pay a tax, and the visa then covers your stay until its end date.
  fr: >-
    Un visa de long séjour valant titre de séjour (VLS-TS) doit être validé en ligne dans les 3 mois suivant votre
    arrivée. Vous payez une taxe, puis le visa couvre votre séjour jusqu’à sa date de fin.
keywords:
  en: >-
    validate visa, activate visa, register my visa, VLS-TS, type D visa, visa sticker, student visa, work visa, spouse
    visa, visitor visa, OFII, ANEF, tax stamp, just arrived, three months after arrival, medical visit
  fr: >-
    valider visa, activer visa, enregistrer mon visa, validation VLS-TS, visa D, vignette, visa étudiant, visa
    salarié, visa conjoint, visa visiteur, OFII, ANEF, timbre fiscal, je viens d’arriver, trois mois après l’arrivée,
    visite médicale
audience:
  en: >-
    Citizens of countries outside the EU, the EEA and Switzerland who arrive with a VLS-TS, such as students,
    employees and spouses of French citizens.
  fr: >-
    Les personnes hors UE, EEE et Suisse qui arrivent avec un VLS-TS, par exemple les étudiants, les salariés et les
    conjoints de Français.
exclusions:
  en: >-
    EU, EEA and Swiss citizens have nothing to validate. Nor do holders of a working-holiday, temporary long-stay or
    short-stay visa.


    If your visa says “carte de séjour à solliciter”, apply for a residence card within 2 months of arrival instead.
    Relatives of an EU citizen apply for their card on ANEF within 3 months. Algerian citizens apply for a certificat
    de résidence.
  fr: >-
    Les citoyens de l’UE, de l’EEE et de la Suisse n’ont rien à valider. Les titulaires d’un visa vacances-travail, de
    long séjour temporaire ou de court séjour non plus.


    Si votre visa indique « carte de séjour à solliciter », demandez plutôt une carte dans les 2 mois suivant
    l’arrivée. La famille d’un citoyen de l’UE demande sa carte sur l’ANEF dans les 3 mois. Les Algériens demandent un
    certificat de résidence.
office:
  name:
    en: Ministry of the Interior (ANEF)
    fr: Ministère de l’Intérieur (ANEF)
  url: https://administration-etrangers-en-france.interieur.gouv.fr/particuliers/#/
cost:
  en: >-
    You pay a tax on top of the visa fee. It depends on your visa. Our sources give the amount for students and
    employees only; for other visas, check it on ANEF before you buy the stamp.
  fr: >-
    Une taxe s’ajoute aux frais de visa. Elle dépend de votre visa. Nos sources ne donnent le montant que pour les
    étudiants et les salariés ; sinon, vérifiez-le sur l’ANEF avant d’acheter le timbre.
fees:
  - label:
      en: Student visa
      fr: Visa étudiant
    eur: 100
    source_id: F2231
    when:
      identity.status: [student]
  - label:
      en: Employee or temporary worker visa
      fr: Visa salarié ou travailleur temporaire
    eur: 300
    source_id: F15898
    when:
      identity.status: [employee]
deadline_rule:
  en: Within 3 months of the day you arrive in France.
  fr: Dans les 3 mois qui suivent le jour de votre arrivée en France.
steps:
  - code: check_visa_type
    title:
      en: Check that your visa is a VLS-TS
      fr: Vérifiez que votre visa est un VLS-TS
    detail:
      en: >-
        Read the remarks on the visa sticker and the notice from the consulate. Only a VLS-TS is validated. If you are
        not sure which visa you have, ask your préfecture now.
      fr: >-
        Lisez les mentions de la vignette et la notice du consulat. Seul un VLS-TS se valide. Si vous avez un doute
        sur votre visa, demandez tout de suite à votre préfecture.
    warning:
      en: >-
        If the visa says “carte de séjour à solliciter”, you have only 2 months from arrival to apply for a residence
        card.
      fr: >-
        Si le visa indique « carte de séjour à solliciter », vous n’avez que 2 mois après l’arrivée pour demander une
        carte de séjour.
    term_keys: [vls_ts, visa_long_sejour, prefecture]

  - code: gather_details
    title:
      en: Note your visa and arrival details
      fr: Notez les informations de votre visa
    detail:
      en: >-
        Keep your passport next to you and note these details before you start. You also need a bank card if you pay
        online.
      fr: >-
        Gardez votre passeport près de vous et notez ces informations avant de commencer. Prévoyez une carte bancaire
        si vous payez en ligne.
    field_ids: [visa_validation.visa_number, visa_validation.visa_expiry, visa_validation.arrival_date, visa_validation.address, visa_validation.email]

  - code: buy_tax_stamp
    title:
      en: Buy the tax stamp
      fr: Achetez le timbre fiscal
    detail:
      en: >-
        You pay the tax with a timbre fiscal. Buy it on the official site, or at a tobacconist (bureau de tabac) that
        sells them. Ask for a stamp for a “titre pour étranger” and keep its 16-digit number.
      fr: >-
        La taxe se paie avec un timbre fiscal. Achetez-le sur le site officiel ou dans un bureau de tabac équipé.
        Demandez un timbre « titre pour étranger » et gardez son numéro à 16 chiffres.
    warning:
      en: Check the amount on ANEF first. A “timbre amende” is for fines and will not work.
      fr: Vérifiez d’abord le montant sur l’ANEF. Un « timbre amende » sert aux amendes et ne fonctionnera pas.
    url: https://timbres.impots.gouv.fr
    term_keys: [timbre_fiscal]

  - code: validate_visa
    title:
      en: Validate the visa on ANEF
      fr: Validez le visa sur l’ANEF
    detail:
      en: >-
        On ANEF, choose the service that validates a VLS-TS. Enter your details as they appear in your passport, then
        pay with your stamp. You need no appointment.
      fr: >-
        Sur l’ANEF, choisissez le service de validation du VLS-TS. Saisissez vos informations comme sur votre
        passeport, puis payez avec votre timbre. Aucun rendez-vous n’est nécessaire.
    warning:
      en: Reread your arrival date, address and email before you confirm.
      fr: Relisez votre date d’arrivée, votre adresse et votre e-mail avant de confirmer.
    url: https://administration-etrangers-en-france.interieur.gouv.fr/particuliers/#/
    term_keys: [anef]

  - code: save_confirmation
    title:
      en: Save the confirmation
      fr: Enregistrez la confirmation
    detail:
      en: >-
        Download the confirmation and keep a copy with your passport. Show both when you return from outside the
        Schengen area and when you join health insurance.
      fr: >-
        Téléchargez la confirmation et gardez une copie avec votre passeport. Présentez les deux pour revenir dans
        l’espace Schengen et pour vous inscrire à l’Assurance maladie.
    field_ids: [visa_validation.foreigner_number]
    term_keys: [numero_etranger, espace_schengen]

  - code: attend_ofii_appointment
    title:
      en: Go to the OFII if you are called
      fr: Répondez aux convocations de l’OFII
    detail:
      en: >-
        The OFII may call you to a medical visit; keep the certificate for your first residence card. Most people who
        settle for work or family also sign an integration contract (CIR). Students, visitors, temporary workers and
        talent permit holders don’t sign it.
      fr: >-
        L’OFII peut vous convoquer à une visite médicale ; gardez le certificat pour votre première carte de séjour.
        La plupart des personnes installées pour le travail ou la famille signent aussi un contrat d’intégration
        (CIR). Les étudiants, visiteurs, travailleurs temporaires et titulaires d’un titre talent ne le signent pas.
    term_keys: [ofii, cir, convocation]
fields:
  - id: visa_validation.visa_number
    official_label: Numéro de visa
    meaning:
      en: The number printed on the visa sticker. It is not your passport number.
      fr: Le numéro imprimé sur la vignette du visa. Ce n’est pas le numéro du passeport.
    dossier_key: identity.visa_number

  - id: visa_validation.visa_expiry
    official_label: Date de fin de validité du visa
    meaning:
      en: The last day of validity on the visa sticker. Your renewal dates count back from it.
      fr: Le dernier jour de validité indiqué sur la vignette. Vos dates de renouvellement en dépendent.
    value_type: date
    dossier_key: identity.permit_expiry

  - id: visa_validation.arrival_date
    official_label: Date d’entrée en France
    meaning:
      en: The day you arrived in France with this visa. Check your entry stamp or your ticket.
      fr: Le jour de votre arrivée en France avec ce visa. Vérifiez votre cachet d’entrée ou votre billet.
    value_type: date
    dossier_key: identity.arrival_date

  - id: visa_validation.address
    official_label: Adresse en France
    meaning:
      en: Where you live now. Make sure that your name is on the letterbox.
      fr: L’adresse où vous vivez. Vérifiez que votre nom est sur la boîte aux lettres.
    dossier_key: address.full

  - id: visa_validation.email
    official_label: Adresse e-mail
    meaning:
      en: An address that you read often and will still have next year.
      fr: Une adresse que vous lisez souvent et que vous aurez encore l’an prochain.
    value_type: email
    dossier_key: identity.email

  - id: visa_validation.foreigner_number
    official_label: Numéro étranger
    meaning:
      en: Your personal number for residence procedures. If the confirmation shows it, save it for your renewal.
      fr: >-
        Votre numéro personnel pour les démarches de séjour. S’il figure sur la confirmation, notez-le pour votre
        renouvellement.
    dossier_key: identity.foreigner_number
    required: false
    term_keys: [numero_etranger]
documents:
  - code: passport
  - code: visa
mistakes:
  - en: Waiting for a letter. You must start the validation yourself.
    fr: Attendre un courrier. C’est à vous de lancer la validation.
  - en: Thinking that the visa fee covered everything. The validation tax is extra, and it rose in May 2026.
    fr: >-
      Croire que les frais de visa couvraient tout. La taxe de validation s’y ajoute, et elle a augmenté en mai 2026.
  - en: Leaving the Schengen area after 3 months without validating. You need the validation to come back.
    fr: Quitter l’espace Schengen après 3 mois sans avoir validé. La validation est nécessaire pour revenir.
after_submission:
  en: >-
    Your validated visa is your residence permit until its end date, so no card is sent. To stay longer, apply for a
    card, usually at least 2 months before that date.
  fr: >-
    Votre visa validé est votre titre de séjour jusqu’à sa date de fin : vous ne recevez pas de carte. Pour rester
    ensuite, demandez une carte, en général au moins 2 mois avant cette date.
without_response:
  en: >-
    If you get no confirmation, check your spam folder, then contact ANEF support. Keep dated screenshots of any
    error. If the 3 months have passed, contact your préfecture at once and get free legal advice before you travel.
  fr: >-
    Sans confirmation, regardez vos courriers indésirables, puis contactez l’assistance de l’ANEF. Gardez des captures
    d’écran datées de toute erreur. Si les 3 mois sont passés, contactez vite votre préfecture et demandez un conseil
    juridique gratuit avant de voyager.
term_keys: [vls_ts, anef, ofii, timbre_fiscal, titre_sejour, cir]
letter_template_codes: [follow_up]
related_procedure_codes: [residence_permit_renewal, health_insurance, bank_account]
plan_rules:
  - when:
      identity.nationality_group: [non_eu]
      identity.status: [self_employed]
    stage: first_weeks
    reason:
      en: >-
        Read your visa now. If it says “carte de séjour à solliciter”, apply for a card within 2 months of arriving.
        If it is a VLS-TS, validate it within 3 months.
      fr: >-
        Lisez votre visa dès maintenant. S’il indique « carte de séjour à solliciter », demandez une carte dans les 2
        mois suivant l’arrivée. Si c’est un VLS-TS, validez-le dans les 3 mois.

  - when:
      identity.nationality_group: [non_eu]
    stage: first_weeks
    reason:
      en: >-
        If your visa is a VLS-TS, validating it keeps your stay legal. If it says “carte de séjour à solliciter”,
        apply for a card within 2 months instead.
      fr: >-
        Si votre visa est un VLS-TS, validez-le pour rester en règle. S’il indique « carte de séjour à solliciter »,
        demandez plutôt une carte dans les 2 mois.
    deadline:
      from_key: identity.arrival_date
      months: 3
      days: -1
      explanation:
        en: >-
          For a VLS-TS: 3 months after your arrival, less a day for safety. If your visa says “carte de séjour à
          solliciter”, you have only 2 months.
        fr: >-
          Pour un VLS-TS : 3 mois après votre arrivée, moins un jour par prudence. Si votre visa indique « carte de
          séjour à solliciter », vous n’avez que 2 mois.
      source_id: F16162
sources:
  - id: F16162
    publisher: Service Public
    title: Visa de long séjour (séjour de plus de 3 mois à 1 an)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F16162
    updated_on: 2026-10-09
  - id: F2231
    publisher: Service Public
    title: "Étudiant étranger en France : visa de long séjour ou titre de séjour"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2231
    updated_on: 2026-12-01
  - id: F15898
    publisher: Service Public
    title: "Travail d'un étranger en France : carte de séjour - salarié/travailleur temporaire"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F15898
    updated_on: 2026-05-01
  - id: F33071
    publisher: Service Public
    title: "Étranger en France : comment acheter un timbre fiscal ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F33071
    updated_on: 2024-04-19
  - id: F17048
    publisher: Service Public
    title: Qu'est-ce que le contrat d'intégration républicaine (CIR) ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F17048
    updated_on: 2026-06-26
  - id: F39
    publisher: Service Public
    title: Quels titres de séjour un ressortissant étranger doit-il avoir pour rester en France plus de 3 mois ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F39
    updated_on: 2026-07-08
  - id: F19315
    publisher: Service Public
    title: Carte de séjour en tant que membre de famille d'un Européen
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F19315
    updated_on: 2024-02-02
  - id: F13842
    publisher: Service Public
    title: "Sécurité sociale : comment un étranger peut-il prouver qu’il est en situation régulière en France ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F13842
    updated_on: 2026-03-13
