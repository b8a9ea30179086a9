code: health_insurance
topic: health
title:
  en: Join French health insurance
  fr: S’inscrire à l’Assurance maladie
summary:
  en: >-
    If you work or live in France legally, you can join the Assurance maladie and get a social security number.
    Workers and students can apply on arrival; most others wait 3 months.
  fr: >-
    Si vous travaillez ou vivez légalement en France, vous pouvez vous inscrire à l’Assurance maladie et obtenir un
    numéro de sécurité sociale. Travailleurs et étudiants le font dès l’arrivée ; les autres attendent en général 3
    mois.
keywords:
  en: >-
    health insurance, health cover, public healthcare, social security number, sécu, CPAM, ameli, PUMa, register for
    healthcare, medical costs refunded, doctor’s bill, temporary number, S1106, S1 form, EHIC
  fr: >-
    assurance maladie, sécurité sociale, numéro de sécu, CPAM, ameli, PUMa, ouverture de droits, affiliation,
    couverture santé, remboursement des soins, frais médicaux, numéro provisoire, S1106, formulaire S1, CEAM
audience:
  en: >-
    Adults who work, study or settle in France. Each adult applies in their own name, including a spouse who doesn’t
    work.
  fr: >-
    Les adultes qui travaillent, étudient ou s’installent en France. Chaque adulte fait sa propre demande, même un
    conjoint sans emploi.
exclusions:
  en: >-
    Children are added to a parent’s cover instead. European students without a job can use a European Health
    Insurance Card valid for the academic year. Posted workers may stay insured at home. Without a right to stay, ask
    about state medical aid (AME).
  fr: >-
    Les enfants sont rattachés à un parent. Les étudiants européens sans emploi peuvent utiliser une carte européenne
    d’assurance maladie valable pour l’année universitaire. Les travailleurs détachés peuvent rester assurés dans leur
    pays. Sans droit au séjour, renseignez-vous sur l’AME.
office:
  name:
    en: Your health insurance fund (CPAM)
    fr: Votre caisse d’assurance maladie (CPAM)
  url: https://www.ameli.fr/assure/adresses-et-contacts
cost:
  en: >-
    There is no application fee, but cover is not free for everyone. The 2026 social security law created a
    contribution for some residents who don’t work. Its amount was not yet set in December 2026, so ask your CPAM.
  fr: >-
    La demande est sans frais, mais la couverture n’est pas gratuite pour tous. La loi de financement de la Sécurité
    sociale pour 2026 crée une participation pour certains résidents sans activité. Son montant n’était pas fixé en
    décembre 2026 : demandez à votre CPAM.
deadline_rule:
  en: >-
    Joining is compulsory, so apply as soon as you qualify. If you neither work nor study, you usually need 3 months
    in France first.
  fr: >-
    L’affiliation est obligatoire : faites la demande dès que vous y avez droit. Sans travail ni études, il faut en
    général 3 mois de présence en France.
steps:
  - code: gather_details
    title:
      en: Gather your identity papers
      fr: Réunissez vos documents d’identité
    detail:
      en: >-
        If you were born abroad, you need an identity document and a full birth certificate. Add a French translation,
        unless the certificate comes from the EEA or Switzerland or an agreement exempts you. Non-EU citizens also
        need a residence permit or a validated VLS-TS.
      fr: >-
        Pour une naissance à l’étranger, il faut une pièce d’identité et une copie intégrale d’acte de naissance.
        Ajoutez une traduction, sauf pour un acte de l’EEE ou de Suisse, ou si un accord vous en dispense. Hors UE, il
        faut aussi un titre de séjour ou un VLS-TS validé.
    field_ids: [health_insurance.birth_surname, health_insurance.first_names, health_insurance.birth_date, health_insurance.birth_city, health_insurance.birth_country, health_insurance.address, health_insurance.iban]
    term_keys: [acte_naissance, vls_ts, rib]

  - code: register_student
    title:
      en: Register on the student site
      fr: Inscrivez-vous sur le site étudiant
    detail:
      en: >-
        Students register at etudiant-etranger.ameli.fr with their enrolment certificate. EU and UK students without a
        job can use a European health card (EHIC or GHIC) instead, if it lasts the academic year. Students from
        Québec, Andorra and Monaco have their own agreements.
      fr: >-
        Les étudiants s’inscrivent sur etudiant-etranger.ameli.fr avec leur certificat de scolarité. Sans emploi, ceux
        de l’UE et du Royaume-Uni peuvent utiliser une CEAM ou une GHIC valable toute l’année universitaire. Le
        Québec, Andorre et Monaco ont leurs propres accords.
    url: https://etudiant-etranger.ameli.fr/#/
    term_keys: [ceam, ameli]
    when:
      identity.status: [student]

  - code: confirm_worker_eligibility
    title:
      en: Show that you work in France
      fr: Justifiez votre travail en France
    detail:
      en: >-
        Employees and self-employed people qualify as soon as they start work. An employer declares your hiring, but
        you must still contact the CPAM yourself. If a European employer posted you here, give the CPAM your S1 form
        instead.
      fr: >-
        Les salariés et les indépendants ont des droits dès le début de leur activité. L’employeur déclare votre
        embauche, mais vous devez contacter vous-même la CPAM. En détachement depuis un pays européen, remettez plutôt
        votre formulaire S1.
    term_keys: [puma, cpam, formulaire_s1]
    when:
      identity.status: [employee, self_employed]

  - code: confirm_resident_eligibility
    title:
      en: Show 3 months of living in France
      fr: Justifiez 3 mois de vie en France
    detail:
      en: >-
        If you don’t work, your rights usually open after 3 months in France. Keep your rent receipts and bills, and
        stay insured in the meantime. If another European country pays your pension, ask it for an S1 form instead.
      fr: >-
        Sans activité, vos droits s’ouvrent en général après 3 mois en France. Gardez vos quittances et vos factures,
        et conservez une assurance en attendant. Si un autre pays européen verse votre retraite, demandez-lui plutôt
        un formulaire S1.
    term_keys: [puma, formulaire_s1]
    when:
      identity.status: [family, visitor]

  - code: send_application
    title:
      en: Send form S1106 to your CPAM
      fr: Envoyez le formulaire S1106 à la CPAM
    detail:
      en: >-
        Unless you use the student site or an S1, fill in and sign form S1106 (Cerfa 15763). Send it with copies of
        the documents that it lists, and keep a copy of everything. Farm workers deal with the MSA instead.
      fr: >-
        Sauf avec le site étudiant ou un S1, remplissez et signez le formulaire S1106 (Cerfa 15763). Envoyez-le avec
        les copies des pièces qu’il demande, et gardez un double de tout. Les travailleurs agricoles s’adressent à la
        MSA.
    warning:
      en: Don’t cancel your current insurance until your French cover is confirmed in writing.
      fr: Ne résiliez pas votre assurance actuelle avant la confirmation écrite de vos droits en France.
    url: https://www.formulaires.service-public.gouv.fr/gf/cerfa_15763.do
    term_keys: [cpam, msa, cerfa]
    when:
      identity.status: [employee, self_employed, family, visitor]

  - code: keep_care_forms
    title:
      en: Keep your care forms while you wait
      fr: Gardez vos feuilles de soins
    detail:
      en: >-
        You first get a temporary number while your identity is checked. If you see a doctor, pay and ask for a paper
        feuille de soins. You have 2 years to send it to the CPAM for a refund of covered care.
      fr: >-
        Vous recevez d’abord un numéro provisoire pendant la vérification de votre identité. Chez le médecin, payez et
        demandez une feuille de soins papier. Vous avez 2 ans pour l’envoyer à la CPAM et faire rembourser les soins
        couverts.
    warning:
      en: >-
        If the CPAM asks for a missing birth certificate, send it within 3 months. Payments can be suspended later if
        it never arrives.
      fr: >-
        Si la CPAM réclame un acte de naissance, envoyez-le dans les 3 mois. Sans lui, les versements peuvent ensuite
        être suspendus.
    term_keys: [numero_identification_attente, feuille_soins]

  - code: save_permanent_number
    title:
      en: Save your permanent number
      fr: Notez votre numéro définitif
    detail:
      en: >-
        When your permanent number arrives, create your ameli account and download your attestation de droits. Give
        the number to your employer. You can now order your carte Vitale.
      fr: >-
        Quand votre numéro définitif arrive, créez votre compte ameli et téléchargez votre attestation de droits.
        Donnez le numéro à votre employeur. Vous pouvez maintenant commander votre carte Vitale.
    url: https://www.ameli.fr/assure/adresses-et-contacts/votre-compte-ameli/creer-votre-compte-ameli
    field_ids: [health_insurance.social_security_number]
    term_keys: [numero_securite_sociale, attestation_droits, carte_vitale]
fields:
  - id: health_insurance.birth_surname
    official_label: Nom de naissance
    meaning:
      en: Your surname as on your birth certificate, even if you use a married name.
      fr: Votre nom comme sur votre acte de naissance, même si vous utilisez un nom marital.
    dossier_key: identity.birth_surname
    term_keys: [nom_naissance]

  - id: health_insurance.first_names
    official_label: Prénoms
    meaning:
      en: All your first and middle names, in the order of your birth certificate.
      fr: Tous vos prénoms, dans l’ordre de votre acte de naissance.
    dossier_key: identity.first_names

  - id: health_insurance.birth_date
    official_label: Date de naissance
    meaning:
      en: Your date of birth. In France the day comes before the month.
      fr: Votre date de naissance. En France, le jour s’écrit avant le mois.
    value_type: date
    dossier_key: identity.birth_date

  - id: health_insurance.birth_city
    official_label: Ville de naissance
    meaning:
      en: The town of birth shown on your birth certificate.
      fr: La ville indiquée sur votre acte de naissance.
    dossier_key: identity.birth_city

  - id: health_insurance.birth_country
    official_label: Pays de naissance
    meaning:
      en: The country where you were born. Its code becomes part of your social security number.
      fr: Le pays de votre naissance. Son code fera partie de votre numéro de sécurité sociale.
    dossier_key: identity.birth_country

  - id: health_insurance.address
    official_label: Adresse en France
    meaning:
      en: Where you live. It decides which CPAM handles your file.
      fr: L’adresse où vous vivez. Elle détermine la CPAM qui traite votre dossier.
    dossier_key: address.full

  - id: health_insurance.iban
    official_label: IBAN
    meaning:
      en: The account for your refunds. Copy it from your RIB.
      fr: Le compte qui recevra vos remboursements. Recopiez-le depuis votre RIB.
    value_type: iban
    dossier_key: bank.iban
    term_keys: [rib]

  - id: health_insurance.social_security_number
    official_label: Numéro de sécurité sociale
    meaning:
      en: "The permanent number from the CPAM’s letter: 13 digits, then a 2-digit key."
      fr: "Le numéro définitif indiqué par la CPAM : 13 chiffres, puis une clé à 2 chiffres."
    value_type: social_security_number
    dossier_key: identity.social_security_number
    required: false
    term_keys: [numero_securite_sociale]
documents:
  - code: identity_document
  - code: birth_certificate
    note:
      en: Add a French translation, unless it comes from the EEA or Switzerland or an agreement exempts you.
      fr: Ajoutez une traduction, sauf pour un acte de l’EEE ou de Suisse, ou si un accord vous en dispense.
  - code: residence_permit
    note:
      en: For non-EU citizens. A VLS-TS must be validated first.
      fr: Pour les personnes hors UE. Un VLS-TS doit d’abord être validé.
    when:
      identity.nationality_group: [non_eu]
  - code: bank_details
  - code: enrolment_certificate
    note:
      en: For students.
      fr: Pour les étudiants.
    when:
      identity.status: [student]
  - code: proof_of_resources
    note:
      en: For European students with neither a European health card nor an S1.
      fr: Pour les étudiants européens sans CEAM ni S1.
    required: false
    when:
      identity.nationality_group: [eu]
      identity.status: [student]
  - code: employment_contract
    note:
      en: For employees, to show that you work in France.
      fr: Pour les salariés, afin de prouver votre travail en France.
    when:
      identity.status: [employee]
  - code: proof_of_address
    note:
      en: If you don’t work, your papers should cover 3 months in France.
      fr: Sans activité, vos justificatifs doivent couvrir 3 mois en France.
    when:
      identity.status: [family, visitor]
  - code: s1_form
    note:
      en: Only if another European country still insures you.
      fr: Seulement si un autre pays européen vous assure encore.
    required: false
mistakes:
  - en: Thinking that your employer or university does it all. You must complete the registration yourself.
    fr: Croire que l’employeur ou l’université s’occupe de tout. C’est à vous de terminer l’inscription.
  - en: Making one application for a couple. Each adult needs their own.
    fr: Faire une seule demande pour un couple. Chaque adulte fait la sienne.
  - en: >-
      Expecting a full refund. A mutuelle, or the complémentaire santé solidaire on a low income, helps with the rest.
    fr: >-
      Attendre un remboursement total. Une mutuelle, ou la complémentaire santé solidaire pour les petits revenus,
      aide à payer le reste.
after_submission:
  en: >-
    You get a temporary number, then a permanent one once your documents are checked. If you don’t work, you must live
    in France for at least 6 months a year to stay covered.
  fr: >-
    Vous recevez un numéro provisoire, puis un numéro définitif après vérification de vos pièces. Sans activité, vous
    devez vivre en France au moins 6 mois par an pour garder vos droits.
without_response:
  en: >-
    Our sources give no processing time. Call 3646 to ask whether a document is missing, then make a written
    complaint; if that fails, the mediator is free. To contest a refusal, write to the commission de recours amiable
    within 2 months.
  fr: >-
    Nos sources ne donnent pas de délai de traitement. Appelez le 3646 pour savoir s’il manque une pièce, puis faites
    une réclamation écrite ; ensuite, le médiateur est gratuit. Pour contester un refus, saisissez la commission de
    recours amiable dans les 2 mois.
term_keys: [assurance_maladie, cpam, puma, numero_securite_sociale, attestation_droits, mutuelle, complementaire_sante_solidaire, aide_medicale_etat]
letter_template_codes: [cover_letter, follow_up]
related_procedure_codes: [carte_vitale, primary_doctor, child_health_cover, bank_account]
plan_rules:
  - when:
      identity.nationality_group: [eu]
      identity.status: [student]
    stage: first_weeks
    reason:
      en: >-
        Your European health card may be enough. Register if you have none for the whole academic year, or if you take
        a job.
      fr: >-
        Votre carte européenne d’assurance maladie peut suffire. Inscrivez-vous si elle ne couvre pas l’année
        universitaire, ou si vous travaillez.

  - when:
      identity.status: [student]
    stage: first_weeks
    reason:
      en: As a student you can register online on arrival, so that your medical costs are refunded.
      fr: Pendant vos études, inscrivez-vous en ligne dès l’arrivée pour faire rembourser vos soins.

  - when:
      identity.status: [employee, self_employed]
    stage: first_weeks
    reason:
      en: You qualify from your first day of work, but you must still register to be refunded.
      fr: >-
        Vous avez des droits dès votre premier jour de travail, mais il faut vous inscrire pour obtenir les
        remboursements.

  - when:
      identity.nationality_group: [eu]
      identity.status: [visitor]
    stage: first_months
    reason:
      en: With a European pension, ask for an S1 form now. Otherwise you can usually apply after 3 months in France.
      fr: >-
        Avec une retraite européenne, demandez dès maintenant un formulaire S1. Sinon, la demande se fait en général
        après 3 mois en France.

  - when:
      identity.status: [family, visitor]
    stage: first_months
    reason:
      en: Without a job, you can usually join after 3 months in France. Keep other insurance until then.
      fr: >-
        Sans emploi, vous pouvez en général vous inscrire après 3 mois en France. Gardez une autre assurance
        jusque-là.
    opens:
      from_key: identity.arrival_date
      months: 3
      explanation:
        en: 3 months after your arrival, or sooner if you start work.
        fr: 3 mois après votre arrivée, ou plus tôt si vous commencez à travailler.
      source_id: F34308

  - stage: first_months
    reason:
      en: Joining gets your medical costs refunded and gives you a social security number.
      fr: L’inscription permet de faire rembourser vos soins et d’obtenir un numéro de sécurité sociale.
sources:
  - id: F12859
    publisher: Service Public
    title: Assurance maladie d'un étranger qui s'installe en France
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F12859
    updated_on: 2024-04-02
  - id: F34308
    publisher: Service Public
    title: Qu'est-ce que la protection universelle maladie (Puma) ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34308
    updated_on: 2026-05-13
  - id: F16467
    publisher: Service Public
    title: Immatriculation à la Sécurité sociale pour un salarié qui arrive en France
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F16467
    updated_on: 2026-09-18
  - id: F675
    publisher: Service Public
    title: Sécurité sociale d'un étudiant sans activité professionnelle
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F675
    updated_on: 2026-08-13
  - id: F13842
    publisher: Service Public
    title: "Sécurité sociale : comment un étranger peut-il prouver qu’il est en situation régulière en France ?"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F13842
    updated_on: 2026-03-13
  - id: F10662
    publisher: Service Public
    title: Comment obtenir une attestation de droits (attestation Vitale) ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F10662
    updated_on: 2026-08-07
  - id: F33078
    publisher: Service Public
    title: Que signifie le numéro de Sécurité sociale ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F33078
    updated_on: 2026-09-14
  - id: F11616
    publisher: Service Public
    title: Feuille de soins
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F11616
    updated_on: 2026-10-01
  - id: F265
    publisher: Service Public
    title: Carte Vitale
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F265
    updated_on: 2026-08-29
  - id: F20849
    publisher: Service Public
    title: Comment recourir au Médiateur de l'Assurance maladie (régime général) ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F20849
    updated_on: 2026-09-30
  - id: F2500
    publisher: Service Public
    title: Litige administratif avec la caisse d'Assurance maladie
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2500
    updated_on: 2026-09-28
