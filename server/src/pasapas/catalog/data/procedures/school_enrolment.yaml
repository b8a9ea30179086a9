code: school_enrolment
topic: family
title:
  en: Enrol your child in school
  fr: Inscrire un enfant à l’école
summary:
  en: >-
    Education is compulsory from 3 to 16, whatever your nationality. For nursery or primary school, start
    at your town hall; for a teenager, contact the Casnav, the service for newly arrived pupils.
  fr: >-
    L’instruction est obligatoire de 3 à 16 ans, quelle que soit votre nationalité. Pour la maternelle ou
    l’élémentaire, commencez par la mairie ; pour un adolescent, contactez le Casnav, le service des élèves
    nouvellement arrivés.
keywords:
  en: >-
    school enrolment, enroll my child, register for school, school place, son, daughter, kindergarten, nursery
    school, primary school, middle school, high school, child does not speak French, canteen, school vaccines,
    Casnav, UPE2A
  fr: >-
    inscription scolaire, inscrire mon enfant à l’école, scolariser, fils, fille, maternelle, primaire, élémentaire,
    collège, lycée, rentrée, enfant ne parle pas français, cantine, vaccins école, Casnav, UPE2A
audience:
  en: >-
    Parents settling in France for the first time who want a state school place for a child aged 3 or over.
    Your child does not need to speak French. From 16 to 18, young people must still be in some form of education
    or training, and a lycée can take them.
  fr: >-
    Les parents qui s’installent en France pour la première fois et veulent inscrire dans le public un enfant
    de 3 ans ou plus. Il n’a pas besoin de parler français. De 16 à 18 ans, un jeune a l’obligation de se
    former, et un lycée peut l’accueillir.
exclusions:
  en: >-
    Not for a crèche or a university. For a private school, contact the school itself. Teaching at home needs
    permission from the education office, given for a few reasons only.
  fr: >-
    Pas pour la crèche ni l’université. Pour une école privée, contactez directement l’établissement. L’instruction
    en famille demande une autorisation de l’Éducation nationale, accordée pour quelques motifs seulement.
office:
  name:
    en: Your town hall, or the Casnav for teenagers
    fr: Votre mairie, ou le Casnav pour un adolescent
  url: https://lannuaire.service-public.gouv.fr/navigation/mairie
cost:
  en: Enrolling in a state school is free. Ask about the price of the canteen and after-school care.
  fr: >-
    L’inscription à l’école publique est gratuite. Renseignez-vous sur le prix de la cantine et de la garderie.
deadline_rule:
  en: >-
    Enrol your child as soon as you arrive, even during the school year. After a change of address, the limit
    is 8 days. To start nursery or primary school next September, register by June; most town halls open registration
    in March, some earlier.
  fr: >-
    Inscrivez votre enfant dès votre arrivée, même en cours d’année. Après un changement de domicile, le délai
    est de 8 jours. Pour la prochaine rentrée en maternelle ou en élémentaire, inscrivez-le au plus tard en
    juin ; les mairies commencent en général en mars, parfois plus tôt.

steps:
  - code: check_vaccinations
    title:
      en: Check your child’s vaccinations
      fr: Vérifiez les vaccins de votre enfant
    detail:
      en: >-
        The school asks for proof of the compulsory vaccinations. A child born before 2018 needs diphtheria,
        tetanus and polio; the list is longer for younger children, so show the record to a doctor. If some
        are missing, your child can be admitted provisionally, and you have 3 months to catch up.
      fr: >-
        L’école demande la preuve des vaccins obligatoires. Pour un enfant né avant 2018 : diphtérie, tétanos
        et polio ; la liste est plus longue pour les plus jeunes, montrez donc le carnet à un médecin. S’il
        en manque, une admission provisoire est possible, et vous avez 3 mois pour les faire.
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F767

  - code: register_at_town_hall
    title:
      en: Register at the town hall (primary)
      fr: Allez à la mairie (école primaire)
    detail:
      en: >-
        For nursery or primary school, take proof of identity for you and your child, and a recent proof of
        address, to your mairie. A sworn statement can replace either. From age 6, teachers first assess your
        child’s French and school level. The mairie then gives you a certificat d’inscription that names the
        school.
      fr: >-
        Pour la maternelle ou l’élémentaire, apportez à la mairie un justificatif d’identité pour vous et
        l’enfant, et un justificatif de domicile récent. Une attestation sur l’honneur peut les remplacer.
        Dès 6 ans, des enseignants évaluent d’abord son français et son niveau. La mairie vous remet ensuite
        un certificat d’inscription qui indique l’école.
    url: https://lannuaire.service-public.gouv.fr/navigation/mairie
    field_ids: [school_enrolment.child_name, school_enrolment.child_birth_date, school_enrolment.parent_name,
      school_enrolment.address]
    term_keys: [mairie, ecole_maternelle, ecole_elementaire, attestation_honneur]

  - code: contact_casnav
    title:
      en: Contact the Casnav (secondary)
      fr: Contactez le Casnav (collège, lycée)
    detail:
      en: >-
        Only for a child of collège or lycée age, from about 11: contact the Casnav for your area. An education
        psychologist reviews your child’s schooling and arranges an assessment, so bring any school reports
        that you have. The education authority then assigns a school by level and by the places near your
        home.
      fr: >-
        Seulement pour un enfant en âge d’aller au collège ou au lycée, dès 11 ans environ : contactez le
        Casnav de votre secteur. Un psychologue de l’Éducation nationale étudie son parcours et organise une
        évaluation ; apportez ses bulletins si vous les avez. L’académie l’affecte ensuite selon son niveau
        et les places près de chez vous.
    url: https://eduscol.education.fr/1201/centre-academique-pour-la-scolarisation-des-eleves-allophones-nouvellement-arrives-et-des-enfants-issus-de-familles-itinerantes-et-de-voyageurs-casnav
    term_keys: [casnav, college, lycee]

  - code: enrol_at_school
    title:
      en: Complete enrolment at the school
      fr: Finalisez l’inscription à l’école
    detail:
      en: >-
        Go to the assigned school as soon as you know which it is. For nursery or primary, bring the mairie’s
        certificate and the vaccination record. For collège or lycée, ask the school for its list of documents;
        your child must already be in France. Ask for the bilingual welcome booklet.
      fr: >-
        Allez dans l’établissement dès que vous connaissez l’affectation. En maternelle ou en élémentaire,
        apportez le certificat de la mairie et la preuve des vaccins. Au collège ou au lycée, demandez la
        liste des documents ; votre enfant doit déjà être en France. Demandez aussi le livret d’accueil bilingue.
    url: https://www.education.gouv.fr/annuaire
    term_keys: [upe2a]

  - code: arrange_canteen
    title:
      en: Arrange the canteen and insurance
      fr: Prévoyez la cantine et l’assurance
    detail:
      en: >-
        Ask how to sign up for the canteen and after-school care, which can need more documents. They can
        require school insurance, which is optional for lessons. Check first whether your home insurance already
        gives the cover that they ask for.
      fr: >-
        Demandez comment inscrire votre enfant à la cantine et aux activités après la classe : d’autres documents
        peuvent être demandés. Une assurance scolaire, facultative pour les cours, peut y être exigée. Vérifiez
        d’abord si votre assurance habitation offre déjà les garanties demandées.
    term_keys: [assurance_scolaire, assurance_habitation]

fields:
  - id: school_enrolment.child_name
    official_label: Nom et prénom de l’enfant
    meaning:
      en: >-
        Your child’s surname and first name, as on their passport or birth certificate. Each child is registered
        separately.
      fr: >-
        Les nom et prénom de votre enfant, comme sur son passeport ou son acte de naissance. Chaque enfant
        a sa propre inscription.

  - id: school_enrolment.child_birth_date
    official_label: Date de naissance de l’enfant
    meaning:
      en: Your child’s date of birth. It decides the type of school and which vaccinations are compulsory.
      fr: La date de naissance de votre enfant. Elle détermine le type d’école et les vaccins obligatoires.
    value_type: date

  - id: school_enrolment.parent_name
    official_label: Nom et prénom du responsable légal
    meaning:
      en: Your own name, as the parent or guardian, as on your identity document.
      fr: Vos nom et prénom, en tant que parent ou tuteur, comme sur votre pièce d’identité.
    dossier_key: identity.full_name

  - id: school_enrolment.address
    official_label: Adresse du domicile
    meaning:
      en: Where you and your child live in France. It decides which school is your local one.
      fr: L’adresse où vous vivez en France avec votre enfant. Elle détermine votre école de secteur.
    dossier_key: address.full
    term_keys: [justificatif_domicile]

documents:
  - code: identity_document
    note:
      en: Yours, as the parent or guardian.
      fr: La vôtre, en tant que parent ou tuteur.
  - code: child_identity_document
  - code: proof_of_address
    note:
      en: A recent one. The town hall also takes a sworn statement.
      fr: Un justificatif récent. La mairie accepte aussi une attestation sur l’honneur.
  - code: vaccination_record
  - code: school_registration_certificate
    note:
      en: For nursery and primary school only. Take it to the school.
      fr: Pour la maternelle et l’élémentaire seulement. À apporter à l’école.
    required: false

mistakes:
  - en: >-
      Waiting for September, or until your child speaks French. The duty applies now, and the school teaches
      French.
    fr: >-
      Attendre septembre, ou que votre enfant parle français. L’obligation s’applique tout de suite, et l’école
      lui apprend le français.
  - en: Stopping after the town hall. The enrolment is final only once you have been to the school.
    fr: S’arrêter après la mairie. L’inscription n’est définitive qu’après votre passage à l’école.
  - en: >-
      Waiting for a residence permit or a bill in your name. A permit is not on the town hall’s list, and
      a sworn statement can prove your address.
    fr: >-
      Attendre un titre de séjour ou une facture à votre nom. Le titre n’est pas sur la liste de la mairie,
      et une attestation sur l’honneur peut prouver votre adresse.
after_submission:
  en: >-
    A child under 6 joins an ordinary nursery class. An older child is placed by level, normally within 2
    years of their age group. A child who needs French gets intensive lessons in a UPE2A, and usually joins
    all ordinary classes after about a year.
  fr: >-
    Avant 6 ans, l’enfant entre dans une classe ordinaire de maternelle. Plus grand, il est placé selon son
    niveau, en principe avec 2 ans d’écart d’âge au plus. S’il en a besoin, il suit des cours intensifs de
    français en UPE2A, et rejoint en général tous les cours ordinaires après un an.
without_response:
  en: >-
    The official guidance gives no waiting time. If no place is offered, or the town hall refuses to register
    your child, write to the DSDEN, your département’s education office. Give the date of your first request.
    You can also contact the Défenseur des droits, free of charge.
  fr: >-
    Les fiches officielles ne donnent pas de délai. Sans affectation, ou si la mairie refuse l’inscription,
    écrivez à la DSDEN, le service de l’Éducation nationale de votre département. Indiquez la date de votre
    première demande. Vous pouvez aussi saisir gratuitement le Défenseur des droits.
term_keys: [mairie, ecole_maternelle, ecole_elementaire, college, lycee, casnav, upe2a, dsden, assurance_scolaire,
  defenseur_droits]
letter_template_codes: [sworn_statement, accommodation_certificate, follow_up]
related_procedure_codes: [child_health_cover, family_allowance]

plan_rules:
  - when:
      family.household: [single_parent, couple_with_children]
    stage: first_weeks
    reason:
      en: >-
        Education is compulsory from 3 to 16. If your child is that age, enrol them as soon as you arrive,
        even mid-year.
      fr: >-
        L’instruction est obligatoire de 3 à 16 ans. Si votre enfant a cet âge, inscrivez-le dès votre arrivée,
        même en cours d’année.

sources:
  - id: F1866
    publisher: Service Public
    title: École primaire (maternelle ou élémentaire) pour un élève venant de l'étranger
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1866
    updated_on: 2026-06-19
  - id: F21304
    publisher: Service Public
    title: Scolarisation au collège ou lycée d'un élève venant de l'étranger
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F21304
    updated_on: 2026-08-05
  - id: F1898
    publisher: Service Public
    title: Instruction obligatoire
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1898
    updated_on: 2025-11-06
  - id: F1864
    publisher: Service Public
    title: Inscription à l'école maternelle
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1864
    updated_on: 2025-11-06
  - id: F1865
    publisher: Service Public
    title: Inscrire son enfant à l'école primaire (élémentaire)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1865
    updated_on: 2026-11-19
  - id: F767
    publisher: Service Public
    title: Faut-il faire vacciner son enfant pour l'inscrire à l'école, en crèche ou garderie ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F767
    updated_on: 2026-01-06
  - id: F1871
    publisher: Service Public
    title: À quoi sert l'assurance scolaire ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1871
    updated_on: 2025-09-15
  - id: F13158
    publisher: Service Public
    title: "Litige avec l'administration : saisir le Défenseur des droits"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F13158
    updated_on: 2026-04-29
