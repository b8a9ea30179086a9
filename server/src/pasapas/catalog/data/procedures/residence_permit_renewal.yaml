code: residence_permit_renewal
topic: residence
title:
  en: Renew your residence permit
  fr: Renouveler votre titre de séjour
summary:
  en: >-
    To stay after your visa or card ends, apply for a residence card, usually at least 2 months before the end date.
    Students, visitors, most relatives and talent card holders apply online; other workers apply to the préfecture.
  fr: >-
    Pour rester après la fin de votre visa ou de votre carte, demandez une carte de séjour, en général au moins 2 mois
    avant. Étudiants, visiteurs, titres talent et la plupart des familles le font en ligne ; les autres travailleurs,
    en préfecture.
keywords:
  en: >-
    renew residence permit, residence card, titre de séjour, carte de séjour, permit expires, visa ending, extend my
    stay, stay another year, préfecture appointment, récépissé, ANEF, multi-year card, talent card, civic exam
  fr: >-
    renouvellement titre de séjour, carte de séjour, titre qui expire, fin de visa, prolonger mon séjour, rester un an
    de plus, refaire mes papiers, rendez-vous préfecture, récépissé, ANEF, carte pluriannuelle, carte talent, examen
    civique
audience:
  en: Non-EU citizens whose VLS-TS or residence card is ending, and who are staying for the same reason.
  fr: Les personnes hors UE dont le VLS-TS ou la carte de séjour se termine, et qui restent pour le même motif.
exclusions:
  en: >-
    EU, EEA and Swiss citizens need no permit. Other rules apply to their relatives, to Algerian citizens, to refugees
    and to a change of status: ask your préfecture. If you receive a refusal or an order to leave (OQTF), see a lawyer
    the same day.
  fr: >-
    Les citoyens de l’UE, de l’EEE et de la Suisse n’ont pas besoin de titre. D’autres règles valent pour leur
    famille, les Algériens, les réfugiés et un changement de statut : voyez votre préfecture. En cas de refus ou
    d’OQTF, consultez un avocat le jour même.
office:
  name:
    en: Your préfecture
    fr: Votre préfecture
  url: https://lannuaire.service-public.gouv.fr/navigation/prefecture
cost:
  en: >-
    You pay with tax stamps when you collect the card. The amount depends on your permit, so wait for the préfecture
    to confirm it.
  fr: >-
    Vous payez par timbres fiscaux au retrait de la carte. Le montant dépend de votre titre : attendez que la
    préfecture le confirme.
fees:
  - label:
      en: Student, one-year card
      fr: Étudiant, carte d’un an
    eur: 100
    source_id: F2231
    when:
      identity.status: [student]
  - label:
      en: Student, multi-year card
      fr: Étudiant, carte pluriannuelle
    eur: 150
    source_id: F2231
    when:
      identity.status: [student]
  - label:
      en: Employee, first card
      fr: Salarié, première carte
    eur: 350
    source_id: F15898
    when:
      identity.status: [employee]
  - label:
      en: Employee, card renewal
      fr: Salarié, renouvellement de la carte
    eur: 250
    source_id: F15898
    when:
      identity.status: [employee]
  - label:
      en: Self-employed, first issue
      fr: Indépendant, première délivrance
    eur: 350
    source_id: F35795
    when:
      identity.status: [self_employed]
  - label:
      en: Self-employed, renewal
      fr: Indépendant, renouvellement
    eur: 250
    source_id: F35795
    when:
      identity.status: [self_employed]
  - label:
      en: Spouse or parent of a French citizen, first issue
      fr: Conjoint ou parent de Français, première délivrance
    eur: 350
    source_id: F2209
    when:
      identity.status: [family]
  - label:
      en: Spouse or parent of a French citizen, renewal
      fr: Conjoint ou parent de Français, renouvellement
    eur: 250
    source_id: F2209
    when:
      identity.status: [family]
  - label:
      en: Family reunification, renewal
      fr: Regroupement familial, renouvellement
    eur: 100
    source_id: F2209
    when:
      identity.status: [family]
  - label:
      en: Visitor, first issue
      fr: Visiteur, première délivrance
    eur: 350
    source_id: F302
    when:
      identity.status: [visitor]
  - label:
      en: Visitor, renewal
      fr: Visiteur, renouvellement
    eur: 250
    source_id: F302
    when:
      identity.status: [visitor]
deadline_rule:
  en: >-
    Students, visitors, most relatives and talent card holders: between 4 and 2 months before the end date. Other
    employees: at least 2 months before. Entrepreneur card holders: during the last 2 months.
  fr: >-
    Étudiants, visiteurs, titres talent et la plupart des familles : entre 4 et 2 mois avant la date de fin. Autres
    salariés : au moins 2 mois avant. Carte entrepreneur : pendant les 2 derniers mois.
steps:
  - code: check_permit
    title:
      en: Check your permit’s type and end date
      fr: Vérifiez votre titre et sa date de fin
    detail:
      en: >-
        The category on your permit decides where and when you apply. Since January 2026, a first multi-year card
        needs French at level A2 and a civic exam. Students, talent card holders, people over 65 and some others are
        exempt.
      fr: >-
        La mention de votre titre fixe le lieu et la date de la demande. Depuis janvier 2026, une première carte
        pluriannuelle exige le niveau A2 en français et un examen civique. Les étudiants, les titulaires d’une carte
        talent, les plus de 65 ans et quelques autres catégories en sont dispensés.
    field_ids: [residence_permit_renewal.permit_expiry, residence_permit_renewal.foreigner_number, residence_permit_renewal.passport_expiry, residence_permit_renewal.address]
    term_keys: [titre_sejour, carte_sejour_pluriannuelle, examen_civique]

  - code: gather_student_evidence
    title:
      en: Prove your studies and resources
      fr: Justifiez vos études et vos ressources
    detail:
      en: >-
        Students show their enrolment or pre-enrolment and last year’s marks. You need at least €891.80 a month, as of
        December 2026. A scholarship, wages, savings and family support can be added together.
      fr: >-
        Les étudiants fournissent leur inscription ou préinscription et les notes de l’année écoulée. Il faut au moins
        891,80 € par mois (montant de décembre 2026). Bourse, salaire, épargne et aide familiale peuvent se cumuler.
    when:
      identity.status: [student]

  - code: gather_employee_evidence
    title:
      en: Prove that your job continues
      fr: Prouvez que votre emploi continue
    detail:
      en: >-
        Employees with a “salarié” or “travailleur temporaire” permit show their work permit and a certificate of work
        activity. A new employer must get a new work permit. If you lost your job, bring your France Travail
        documents. Talent cards have their own list on ANEF.
      fr: >-
        Avec un titre « salarié » ou « travailleur temporaire », fournissez l’autorisation de travail et une
        attestation d’activité. Un nouvel employeur doit obtenir une nouvelle autorisation. Sans emploi, apportez vos
        documents France Travail. Les cartes talent ont leur propre liste sur l’ANEF.
    url: https://www.mesdroitssociaux.gouv.fr
    term_keys: [autorisation_travail, carte_talent]
    when:
      identity.status: [employee]

  - code: gather_business_evidence
    title:
      en: Prove your business income
      fr: Justifiez les revenus de votre activité
    detail:
      en: >-
        Self-employed people with an “entrepreneur/profession libérale” permit show that the business is registered
        and active. It must earn you at least €1,897.35 a month, as of December 2026. For a regulated profession, add
        your licence to practise.
      fr: >-
        Les indépendants avec un titre « entrepreneur/profession libérale » prouvent que l’activité est immatriculée
        et réelle. Elle doit rapporter au moins 1 897,35 € par mois (montant de décembre 2026). Pour un métier
        réglementé, ajoutez l’autorisation d’exercice.
    when:
      identity.status: [self_employed]

  - code: gather_family_evidence
    title:
      en: Prove your family ties
      fr: Justifiez vos liens familiaux
    detail:
      en: >-
        For a family permit, the list depends on who you joined. The spouse of a French citizen shows the marriage
        certificate, the spouse’s French identity document and proof of living together. If you separated because of
        violence, or your spouse died, you may still qualify: get legal advice.
      fr: >-
        Pour un titre familial, la liste dépend de la personne rejointe. Le conjoint d’un Français fournit l’acte de
        mariage, la pièce d’identité française du conjoint et des preuves de vie commune. Après des violences ou un
        décès, vous pouvez garder vos droits : demandez un conseil juridique.
    term_keys: [vie_privee_familiale, communaute_vie, regroupement_familial]
    when:
      identity.status: [family]

  - code: gather_visitor_evidence
    title:
      en: Prove your resources and insurance
      fr: Justifiez ressources et assurance
    detail:
      en: >-
        Visitors need €18,023.34 net a year for one person, as of December 2026. A pension, bank certificates or a
        relative’s support can count. Add health insurance for the whole stay and a handwritten promise not to work.
      fr: >-
        Un visiteur seul doit disposer de 18 023,34 € nets par an (montant de décembre 2026). Une pension, des
        attestations bancaires ou l’aide d’un proche peuvent compter. Ajoutez une assurance maladie pour tout le
        séjour et l’engagement manuscrit de ne pas travailler.
    when:
      identity.status: [visitor]

  - code: submit_online_application
    title:
      en: Apply on ANEF
      fr: Déposez la demande sur l’ANEF
    detail:
      en: >-
        Students, visitors and most relatives apply online, between 4 and 2 months before the end date. Upload clear
        scans and enter your e-photo code. If ANEF doesn’t offer your family category, check your préfecture’s
        website.
      fr: >-
        Les étudiants, les visiteurs et la plupart des familles déposent en ligne, entre 4 et 2 mois avant la date de
        fin. Joignez des scans lisibles et saisissez votre code e-photo. Si l’ANEF ne propose pas votre motif
        familial, consultez le site de votre préfecture.
    warning:
      en: >-
        A late application can leave you without proof of legal stay. It can also cost students and visitors €180
        more, as of December 2026.
      fr: >-
        Une demande tardive peut vous laisser sans preuve de séjour régulier. Elle peut aussi coûter 180 € de plus aux
        étudiants et aux visiteurs (montant de décembre 2026).
    url: https://administration-etrangers-en-france.interieur.gouv.fr/particuliers/#/
    term_keys: [anef, e_photo]
    when:
      identity.status: [student, family, visitor]

  - code: submit_prefecture_application
    title:
      en: Apply to your préfecture
      fr: Déposez la demande en préfecture
    detail:
      en: >-
        Employees apply at least 2 months before the end date, and self-employed people during the last 2 months. Your
        préfecture’s website says how to file; look early in case you need an appointment. With a talent card, apply
        on ANEF instead, between 4 and 2 months before.
      fr: >-
        Les salariés déposent au moins 2 mois avant la date de fin, les indépendants pendant les 2 derniers mois. Le
        site de votre préfecture explique comment ; regardez tôt s’il faut un rendez-vous. Avec une carte talent,
        passez par l’ANEF, entre 4 et 2 mois avant.
    warning:
      en: A late application can cost €180 more, as of May 2026.
      fr: Une demande tardive peut coûter 180 € de plus (montant de mai 2026).
    url: https://lannuaire.service-public.gouv.fr/navigation/prefecture
    term_keys: [prefecture, carte_talent]
    when:
      identity.status: [employee, self_employed]

  - code: save_temporary_document
    title:
      en: Keep your temporary document
      fr: Gardez votre document provisoire
    detail:
      en: >-
        At the préfecture, a complete file gets you a récépissé. Online, a complete file sent on time gets you an
        attestation de prolongation d’instruction. Both prove that your stay is legal. For a renewal, they let you
        keep working if your permit did.
      fr: >-
        En préfecture, un dossier complet donne un récépissé. En ligne, un dossier complet déposé à temps donne une
        attestation de prolongation d’instruction. Les deux prouvent votre séjour régulier. Pour un renouvellement,
        ils permettent de travailler si votre titre le permettait.
    warning:
      en: >-
        The first online receipt (attestation de dépôt) gives no right to stay, work or return to France. Check your
        document with the préfecture before you travel.
      fr: >-
        L’attestation de dépôt ne permet ni de séjourner, ni de travailler, ni de revenir en France. Vérifiez votre
        document auprès de la préfecture avant de voyager.
    term_keys: [recepisse, attestation_prolongation_instruction, attestation_depot]

  - code: collect_card
    title:
      en: Pay and collect your card
      fr: Payez et retirez votre carte
    detail:
      en: >-
        The préfecture calls you in when the card is ready. Buy tax stamps for the amount that it gives you. Bring
        them with your passport, your old permit and your OFII medical certificate if you have one.
      fr: >-
        La préfecture vous convoque quand la carte est prête. Achetez des timbres fiscaux du montant indiqué.
        Apportez-les avec votre passeport, votre ancien titre et le certificat médical de l’OFII si vous en avez un.
    url: https://timbres.impots.gouv.fr
    term_keys: [timbre_fiscal, attestation_decision_favorable]
fields:
  - id: residence_permit_renewal.permit_expiry
    official_label: Date de fin de validité du titre
    meaning:
      en: The end date on your current card, or on your visa if you have no card yet.
      fr: La date de fin de votre carte actuelle, ou de votre visa si vous n’avez pas encore de carte.
    value_type: date
    dossier_key: identity.permit_expiry

  - id: residence_permit_renewal.foreigner_number
    official_label: Numéro étranger
    meaning:
      en: >-
        Your personal number for residence procedures. Look on your card or on the confirmation of your visa
        validation.
      fr: >-
        Votre numéro personnel pour les démarches de séjour. Regardez sur votre carte ou sur la confirmation de
        validation du visa.
    dossier_key: identity.foreigner_number
    term_keys: [numero_etranger]

  - id: residence_permit_renewal.passport_expiry
    official_label: Date d’expiration du passeport
    meaning:
      en: The end date of your passport. If it is close, contact your consulate now.
      fr: La date de fin de votre passeport. Si elle est proche, contactez dès maintenant votre consulat.
    value_type: date
    dossier_key: identity.passport_expiry

  - id: residence_permit_renewal.address
    official_label: Adresse du domicile
    meaning:
      en: The address on your proof of address. It decides which préfecture handles your file.
      fr: L’adresse de votre justificatif de domicile. Elle détermine la préfecture qui traite votre dossier.
    dossier_key: address.full
documents:
  - code: passport
  - code: residence_permit
  - code: proof_of_address
    max_age_months: 6
  - code: identity_photo
    note:
      en: An e-photo code online, or 3 photos at the préfecture.
      fr: Un code e-photo en ligne, ou 3 photos en préfecture.
  - code: republic_principles_commitment
  - code: enrolment_certificate
    note:
      en: For students.
      fr: Pour les étudiants.
    when:
      identity.status: [student]
  - code: academic_transcript
    note:
      en: For students.
      fr: Pour les étudiants.
    when:
      identity.status: [student]
  - code: proof_of_resources
    note:
      en: For students and visitors.
      fr: Pour les étudiants et les visiteurs.
    when:
      identity.status: [student, visitor]
  - code: work_permit
    note:
      en: For employees, except with a talent card.
      fr: Pour les salariés, sauf avec une carte talent.
    when:
      identity.status: [employee]
  - code: work_activity_certificate
    note:
      en: For employees.
      fr: Pour les salariés.
    when:
      identity.status: [employee]
  - code: business_activity_proof
    note:
      en: For self-employed people.
      fr: Pour les indépendants.
    when:
      identity.status: [self_employed]
  - code: birth_certificate
    note:
      en: >-
        For a first family or visitor card. For a family card, it needs a sworn translation unless it is in French,
        and sometimes an apostille. Visitors should ask their préfecture.
      fr: >-
        Pour une première carte familiale ou visiteur. Pour une carte familiale, il faut une traduction assermentée
        s’il n’est pas en français, et parfois une apostille. Pour une carte visiteur, demandez à la préfecture.
    required: false
    when:
      identity.status: [family, visitor]
  - code: marriage_certificate
    note:
      en: For a spouse’s permit. A certificate in French needs no translation.
      fr: Pour un titre de conjoint. Un acte en français n’a pas à être traduit.
    required: false
    needs_sworn_translation: true
    when:
      identity.status: [family]
  - code: spouse_identity_document
    note:
      en: For a spouse’s permit.
      fr: Pour un titre de conjoint.
    required: false
    when:
      identity.status: [family]
  - code: proof_of_cohabitation
    note:
      en: For a spouse’s permit.
      fr: Pour un titre de conjoint.
    required: false
    when:
      identity.status: [family]
  - code: health_cover_certificate
    note:
      en: For visitors.
      fr: Pour les visiteurs.
    when:
      identity.status: [visitor]
  - code: no_work_statement
    note:
      en: For visitors.
      fr: Pour les visiteurs.
    when:
      identity.status: [visitor]
  - code: ofii_medical_certificate
    note:
      en: For workers, relatives and visitors, when you collect your first card.
      fr: Pour les travailleurs, les familles et les visiteurs, au retrait de la première carte.
    required: false
    when:
      identity.status: [employee, self_employed, family, visitor]
mistakes:
  - en: Waiting for the end date on the permit. For most people the deadline is 2 months earlier.
    fr: Attendre la date de fin du titre. Le plus souvent, la date limite tombe 2 mois plus tôt.
  - en: Missing a request for another document. Check your ANEF account and your email every week.
    fr: Manquer une demande de complément. Consultez votre compte ANEF et vos e-mails chaque semaine.
  - en: Relying on old figures. Fees and required resources rose in 2026.
    fr: Se fier à d’anciens montants. Les taxes et les ressources exigées ont augmenté en 2026.
  - en: Skipping the official list for your category. It may add a paper, such as a statement of non-polygamy.
    fr: >-
      Ne pas lire la liste officielle de votre catégorie. Elle peut ajouter une pièce, comme une déclaration de
      non-polygamie.
after_submission:
  en: >-
    The préfecture may ask for more documents or for your fingerprints. Watch the end date of your temporary document
    and ask for a new one before it runs out.
  fr: >-
    La préfecture peut demander d’autres pièces ou vos empreintes. Surveillez la date de fin de votre document
    provisoire et demandez son renouvellement avant.
without_response:
  en: >-
    Silence counts as a refusal after 90 days for students, and after 90 days, extendable to 120, for visitors and
    most relatives. For talent cards it can be as little as 60 days. The official page for employees still says 4
    months but is being updated.


    You then have 2 months to appeal. Write to the préfecture and get free legal advice before these limits pass.
  fr: >-
    Le silence vaut refus après 90 jours pour les étudiants, et après 90 jours, prolongeables à 120, pour les
    visiteurs et la plupart des familles. Pour une carte talent, ce délai peut n’être que de 60 jours. La page
    officielle des salariés indique encore 4 mois, mais elle est en cours de mise à jour.


    Vous avez ensuite 2 mois pour un recours. Écrivez à la préfecture et demandez un conseil juridique gratuit avant
    la fin de ces délais.
term_keys: [titre_sejour, prefecture, anef, recepisse, refus_implicite, visa_regularisation, changement_statut, oqtf]
letter_template_codes: [cover_letter, follow_up, accommodation_certificate, sworn_statement]
related_procedure_codes: [visa_validation, address_change]
plan_rules:
  - when:
      identity.nationality_group: [non_eu]
      identity.status: [student]
    stage: first_year
    reason:
      en: To stay after your visa or permit ends, you must apply online well before its end date.
      fr: >-
        Pour rester après la fin de votre visa ou de votre titre, déposez une demande en ligne bien avant cette date.
    opens:
      from_key: identity.permit_expiry
      months: -4
      explanation:
        en: Online applications open 4 months before your visa or permit ends.
        fr: La demande en ligne ouvre 4 mois avant la fin de votre visa ou de votre titre.
      source_id: F2231
    deadline:
      from_key: identity.permit_expiry
      months: -2
      days: -1
      explanation:
        en: 2 months before your visa or permit ends, less a day for safety.
        fr: 2 mois avant la fin de votre visa ou de votre titre, moins un jour par prudence.
      source_id: F2231

  - when:
      identity.nationality_group: [non_eu]
      identity.status: [family]
    stage: first_year
    reason:
      en: >-
        To stay after your visa or permit ends, apply well before its end date. Most relatives apply online, and some
        at the préfecture.
      fr: >-
        Pour rester après la fin de votre visa ou de votre titre, déposez une demande bien avant cette date, le plus
        souvent en ligne, parfois en préfecture.
    opens:
      from_key: identity.permit_expiry
      months: -4
      explanation:
        en: Online applications open 4 months before your visa or permit ends.
        fr: La demande en ligne ouvre 4 mois avant la fin de votre visa ou de votre titre.
      source_id: F2209
    deadline:
      from_key: identity.permit_expiry
      months: -2
      days: -1
      explanation:
        en: 2 months before your visa or permit ends, less a day for safety.
        fr: 2 mois avant la fin de votre visa ou de votre titre, moins un jour par prudence.
      source_id: F2209

  - when:
      identity.nationality_group: [non_eu]
      identity.status: [visitor]
    stage: first_year
    reason:
      en: To stay after your visa or permit ends, you must apply online well before its end date.
      fr: >-
        Pour rester après la fin de votre visa ou de votre titre, déposez une demande en ligne bien avant cette date.
    opens:
      from_key: identity.permit_expiry
      months: -4
      explanation:
        en: Online applications open 4 months before your visa or permit ends.
        fr: La demande en ligne ouvre 4 mois avant la fin de votre visa ou de votre titre.
      source_id: F302
    deadline:
      from_key: identity.permit_expiry
      months: -2
      days: -1
      explanation:
        en: 2 months before your visa or permit ends, less a day for safety.
        fr: 2 mois avant la fin de votre visa ou de votre titre, moins un jour par prudence.
      source_id: F302

  - when:
      identity.nationality_group: [non_eu]
      identity.status: [self_employed]
    stage: first_year
    reason:
      en: >-
        To keep running your business, renew in time. For an entrepreneur card, apply during its last 2 months. For a
        talent card, apply between 4 and 2 months before it ends.
      fr: >-
        Pour poursuivre votre activité, renouvelez votre titre à temps. Une carte entrepreneur se renouvelle pendant
        ses 2 derniers mois, une carte talent entre 4 et 2 mois avant sa date de fin.

  - when:
      identity.nationality_group: [non_eu]
    stage: first_year
    reason:
      en: >-
        To stay after your visa or permit ends, you must apply for a card in time. Check early whether you need an
        appointment.
      fr: >-
        Pour rester après la fin de votre visa ou de votre titre, demandez une carte à temps. Vérifiez tôt s’il faut
        un rendez-vous.
    deadline:
      from_key: identity.permit_expiry
      months: -2
      days: -1
      explanation:
        en: 2 months before your visa or permit ends, less a day for safety.
        fr: 2 mois avant la fin de votre visa ou de votre titre, moins un jour par prudence.
      source_id: F15898
sources:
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
  - id: F302
    publisher: Service Public
    title: Carte de séjour temporaire "visiteur" d'un étranger en France
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F302
    updated_on: 2026-12-01
  - id: F2209
    publisher: Service Public
    title: Carte de séjour "vie privée et familiale" d'un étranger en France
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2209
    updated_on: 2026-11-06
  - id: F35795
    publisher: Service Public
    title: Carte de séjour "entrepreneur/profession libérale" d'un étranger en France
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F35795
    updated_on: 2026-12-01
  - id: F16922
    publisher: Service Public
    title: "Carte talent : carte de séjour pluriannuelle d'un étranger en France"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F16922
    updated_on: 2026-12-01
  - id: F15763
    publisher: Service Public
    title: Qu'est-ce qu'un récépissé de demande de titre de séjour ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F15763
    updated_on: 2023-11-17
  - id: F36206
    publisher: Service Public
    title: Qu'est-ce qu'une attestation de demande de carte de séjour ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F36206
    updated_on: 2023-12-15
  - id: F12189
    publisher: Service Public
    title: Comment un étranger peut revenir en France après être sorti de l'espace Schengen ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F12189
    updated_on: 2024-04-10
  - id: F39530
    publisher: Service Public
    title: "Carte de séjour pluriannuelle et carte de résident : comment passer l’examen civique ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F39530
    updated_on: 2026-02-10
  - id: F34501
    publisher: Service Public
    title: "Carte de résident et carte de séjour pluriannuelle : comment justifier de votre connaissance du français ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34501
    updated_on: 2026-02-10
  - id: F33052
    publisher: Service Public
    title: "Demande de carte de séjour : quel justificatif de domicile ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F33052
    updated_on: 2025-08-05
  - id: F17048
    publisher: Service Public
    title: Qu'est-ce que le contrat d'intégration républicaine (CIR) ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F17048
    updated_on: 2026-06-26
