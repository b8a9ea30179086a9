code: family_allowance
topic: family
title:
  en: Claim family allowance
  fr: Allocations familiales
summary:
  en: >-
    The CAF pays a monthly allowance to families living in France with at least 2 dependent children under
    20. If you have no CAF file yet, you claim by declaring your situation and your income.
  fr: >-
    La CAF verse une allocation mensuelle aux familles qui vivent en France avec au moins 2 enfants à charge
    de moins de 20 ans. Sans dossier CAF, vous la demandez en déclarant votre situation et vos ressources.
keywords:
  en: >-
    family allowance, child benefit, family benefits, money for children, kids allowance, second child, two
    children, three children, new baby, CAF, allocations familiales
  fr: >-
    allocations familiales, prestations familiales, allocs, aide pour les enfants, argent pour les enfants,
    deuxième enfant, deux enfants, famille nombreuse, naissance, CAF
audience:
  en: >-
    Anyone raising at least 2 dependent children under 20 in France, whatever their nationality, if their
    stay is legal. France must be your usual home, or you must stay more than 9 months in the calendar year.
    If you come under the farming scheme, claim from the MSA instead.
  fr: >-
    Toute personne en séjour régulier qui élève en France au moins 2 enfants à charge de moins de 20 ans,
    quelle que soit sa nationalité. Il faut y avoir sa résidence habituelle, ou y séjourner plus de 9 mois
    dans l’année civile. Au régime agricole, adressez-vous à la MSA.
exclusions:
  en: >-
    Not for families with one child, though other family benefits may apply. Rules differ in the overseas
    départements. If a foreign employer has posted you to France, or your children live abroad, special rules
    apply: ask the Cleiss, the office for international social security.
  fr: >-
    Pas pour les familles d’un seul enfant, qui peuvent avoir droit à d’autres prestations. Les règles diffèrent
    outre-mer. Si vous êtes détaché en France par un employeur étranger, ou si vos enfants vivent à l’étranger,
    des règles spéciales s’appliquent : contactez le Cleiss, chargé de la sécurité sociale internationale.
office:
  name:
    en: CAF, the family benefits office
    fr: Caisse d’allocations familiales (CAF)
  url: https://www.caf.fr
cost:
  en: Claiming is free.
  fr: La demande est gratuite.
deadline_rule:
  en: >-
    The allowance is normally due from the month after you meet the conditions. Some family benefits can be
    claimed up to 2 years after the day you met them. Others are never backdated, so claim early.
  fr: >-
    L’allocation est en principe due à partir du mois qui suit celui où vous remplissez les conditions.
    Certaines prestations familiales peuvent être demandées jusqu’à 2 ans après le jour où ces conditions sont
    remplies. D’autres ne sont jamais rétroactives : n’attendez pas.

steps:
  - code: estimate_allowance
    title:
      en: Estimate your allowance
      fr: Estimez vos allocations
    detail:
      en: >-
        As of December 2026, the full monthly rate is €152.25 for 2 children and €347.32 for 3. It is reduced
        when yearly income is over €79,980 with 2 children, or €86,644 with 3. These are the 2026 limits: use
        the official simulator for today’s figures and for your other rights.


        An age supplement starts at 18, or at 14 for a child born before 1 March 2012, but not for the elder
        of only 2 children.
      fr: >-
        En décembre 2026, le montant mensuel à taux plein est de 152,25 € pour 2 enfants et de 347,32 € pour
        3. Il baisse au-delà de 79 980 € de revenus annuels avec 2 enfants, ou de 86 644 € avec 3. Ce sont les
        plafonds de 2026 : le simulateur officiel donne les chiffres du jour et vos autres droits.


        Une majoration s’ajoute à 18 ans, ou à 14 ans pour un enfant né avant le 1er mars 2012, sauf pour
        l’aîné d’une famille de 2 enfants.
    url: https://www.mesdroitssociaux.gouv.fr
    term_keys: [allocations_familiales, enfant_charge]

  - code: prove_eu_residence
    title:
      en: Show your right to live in France
      fr: Justifiez votre droit au séjour
    detail:
      en: >-
        As an EU, EEA or Swiss citizen, you show your right to stay as a worker, a student or a person who
        does not work. You also show that you and your children live in France. Unless you have a document
        that lets you work, you must prove that your children entered France legally.
      fr: >-
        Citoyen de l’UE, de l’EEE ou de la Suisse, vous justifiez votre droit au séjour comme travailleur,
        étudiant ou inactif. Vous montrez aussi que vos enfants et vous vivez en France. Sauf si un document
        vous permet de travailler, vous devez prouver l’entrée régulière de vos enfants.
    when:
      identity.nationality_group: [eu]

  - code: prove_legal_stay
    title:
      en: Gather your residence documents
      fr: Réunissez vos documents de séjour
    detail:
      en: >-
        If you are not an EU, EEA or Swiss citizen, show a valid VLS-TS or residence card, or the récépissé
        for its renewal. Refugees can use the récépissé that states their protection. Your children must live
        in France. Unless your permit lets you work, you must also prove that they entered legally: ask the
        CAF which document it needs.
      fr: >-
        Hors UE, EEE et Suisse, présentez un VLS-TS ou une carte de séjour valide, ou le récépissé de son
        renouvellement. Un réfugié peut fournir le récépissé qui mentionne sa protection. Vos enfants doivent
        vivre en France. Sauf si votre titre permet de travailler, prouvez aussi leur entrée régulière :
        demandez à la CAF quel document fournir.
    term_keys: [vls_ts, titre_sejour, recepisse]
    when:
      identity.nationality_group: [non_eu]

  - code: create_account
    title:
      en: Create your CAF account
      fr: Créez votre compte CAF
    detail:
      en: >-
        Create an account on caf.fr with your identity document, and your social security number if you have
        one. If you already have a CAF file, for housing aid for example, add your children to it instead.
        The CAF then grants the allowance without a separate claim, if you qualify.
      fr: >-
        Créez un compte sur caf.fr avec votre pièce d’identité, et votre numéro de sécurité sociale si vous
        en avez un. Si vous avez déjà un dossier CAF, par exemple pour l’aide au logement, déclarez-y simplement
        vos enfants. Si vous y avez droit, l’allocation est alors attribuée sans autre demande.
    url: https://www.caf.fr
    field_ids: [family_allowance.social_security_number, family_allowance.caf_number]
    term_keys: [caf, allocataire]

  - code: submit_claim
    title:
      en: Declare your situation and income
      fr: Déclarez situation et ressources
    detail:
      en: >-
        If you are new to the CAF, fill in two forms: the déclaration de situation (Cerfa 11423) and the déclaration
        de ressources (Cerfa 10397). Enter where you live on the CAF’s site to get them. Send both to your
        CAF with your documents, and keep a copy.
      fr: >-
        Si vous n’êtes pas encore allocataire, remplissez deux formulaires : la déclaration de situation (Cerfa
        11423) et la déclaration de ressources (Cerfa 10397). Indiquez votre lieu de résidence sur le site
        de la CAF pour les obtenir. Envoyez-les à votre CAF avec vos justificatifs, et gardez une copie.
    warning:
      en: >-
        Tell the CAF if another country pays benefits for the same children. Anything overpaid must be paid
        back.
      fr: >-
        Prévenez la CAF si un autre pays verse des prestations pour les mêmes enfants. Tout trop-perçu doit
        être remboursé.
    url: https://wwwd.caf.fr/wps/portal/caffr/aidesetservices/lesservicesenligne/faireunedemandedeprestation#/enfants/dpf
    field_ids: [family_allowance.postcode, family_allowance.household, family_allowance.child_count, family_allowance.income,
      family_allowance.iban]
    term_keys: [declaration_ressources, cerfa]

  - code: report_changes
    title:
      en: Keep your file up to date
      fr: Tenez votre dossier à jour
    detail:
      en: >-
        Report a birth, a move, a new partner, a separation or a change of work in your CAF account straight
        away. Do it even if you have told another office. File your tax return each year, because the CAF
        takes your income from it.
      fr: >-
        Signalez tout de suite dans votre compte une naissance, un déménagement, une vie en couple, une séparation
        ou un changement de travail. Faites-le même si un autre organisme est déjà prévenu. Déclarez vos revenus
        aux impôts chaque année : la CAF s’en sert pour ses calculs.
    term_keys: [changement_situation, trop_percu]

fields:
  - id: family_allowance.social_security_number
    official_label: Numéro de sécurité sociale
    meaning:
      en: The number on your carte Vitale. Skip it if you do not have one yet.
      fr: Le numéro inscrit sur votre carte Vitale. Passez si vous n’en avez pas encore.
    value_type: social_security_number
    dossier_key: identity.social_security_number
    required: false

  - id: family_allowance.caf_number
    official_label: Numéro d’allocataire
    meaning:
      en: >-
        Only if you already have a CAF file: its number, printed on the CAF’s letters.
      fr: >-
        Seulement si vous avez déjà un dossier CAF : son numéro, imprimé sur les courriers.
    dossier_key: housing.caf_number
    required: false
    term_keys: [numero_allocataire]

  - id: family_allowance.postcode
    official_label: Code postal
    meaning:
      en: The postcode of your home in France. It decides which CAF handles your file.
      fr: Le code postal de votre domicile en France. Il détermine la CAF qui traite votre dossier.
    value_type: postcode
    dossier_key: address.postcode

  - id: family_allowance.household
    official_label: Situation familiale
    meaning:
      en: Who you live with. For the CAF, you are a couple even without a marriage or Pacs.
      fr: Avec qui vous vivez. Pour la CAF, vous êtes en couple même sans mariage ni Pacs.
    value_type: choice
    options:
      - value: alone
        label:
          en: Just me
          fr: Moi seulement
      - value: couple
        label:
          en: My partner
          fr: Mon ou ma partenaire
      - value: single_parent
        label:
          en: My children
          fr: Mes enfants
      - value: couple_with_children
        label:
          en: My partner and children
          fr: Mon ou ma partenaire et nos enfants
    dossier_key: family.household
    term_keys: [concubinage]

  - id: family_allowance.child_count
    official_label: Enfants à charge de moins de 20 ans
    meaning:
      en: How many children under 20 you raise and support in France. They need not be your own.
      fr: >-
        Le nombre d’enfants de moins de 20 ans que vous élevez et faites vivre en France, même sans lien de
        filiation.
    tip:
      en: Leave out a child who gets their own housing aid, or earns more than 55% of the minimum wage.
      fr: Ne comptez pas un enfant qui touche sa propre aide au logement, ou gagne plus de 55 % du Smic.
    value_type: integer
    term_keys: [enfant_charge]

  - id: family_allowance.income
    official_label: Ressources annuelles du foyer
    meaning:
      en: >-
        Your and your partner’s income, in euros, for the year printed on the form. The CAF looks 2 years
        back: 2026 payments were based on 2024 income.
      fr: >-
        Vos revenus et ceux de votre conjoint, en euros, pour l’année indiquée sur le formulaire. La CAF regarde
        2 ans en arrière : les droits de 2026 dépendaient des revenus de 2024.
    tip:
      en: If you lived abroad that year, tell the CAF and ask how to enter that income.
      fr: >-
        Si vous viviez à l’étranger cette année-là, signalez-le à la CAF et demandez comment déclarer ces
        revenus.
    value_type: amount
    term_keys: [declaration_ressources]

  - id: family_allowance.iban
    official_label: IBAN
    meaning:
      en: The account that will receive the allowance, as shown on your RIB.
      fr: Le compte qui recevra les allocations, tel qu’il figure sur votre RIB.
    value_type: iban
    dossier_key: bank.iban
    term_keys: [iban, rib]

documents:
  - code: identity_document
  - code: residence_permit
    note:
      en: If you are not an EU, EEA or Swiss citizen. It must still be valid.
      fr: Si vous n’êtes pas citoyen de l’UE, de l’EEE ou de la Suisse. Il doit être en cours de validité.
    when:
      identity.nationality_group: [non_eu]
  - code: child_birth_certificate
    note:
      en: One for each child, or a copy of the livret de famille.
      fr: Un par enfant, ou une copie du livret de famille.
  - code: bank_details
  - code: proof_of_address
    note:
      en: One way to show that you live in France. The CAF accepts any proof.
      fr: Une façon de montrer que vous vivez en France. La preuve peut se faire par tout moyen.
    required: false
  - code: employment_contract
    note:
      en: "For EU, EEA and Swiss employees: a simple way to show your right to stay."
      fr: >-
        Pour les salariés de l’UE, de l’EEE et de la Suisse : un moyen simple de justifier votre droit au
        séjour.
    required: false
    when:
      identity.nationality_group: [eu]
      identity.status: [employee]

mistakes:
  - en: >-
      Waiting for payments to start by themselves. They do only if the CAF already has your file and knows
      about your children.
    fr: >-
      Attendre que les versements commencent tout seuls. Ce n’est automatique que si la CAF a déjà votre dossier
      et connaît vos enfants.
  - en: >-
      Declaring that you live alone because you are not married. Living together makes you a couple for the
      CAF.
    fr: >-
      Vous déclarer seul parce que vous n’êtes pas marié. Pour la CAF, vivre ensemble suffit à former un couple.
  - en: >-
      Not reporting that a child is abroad for more than 3 months in a calendar year, all trips added up.
      Payments are then suspended, except for some stays for study or medical care.
    fr: >-
      Ne pas signaler qu’un enfant passe plus de 3 mois à l’étranger dans l’année civile, tous séjours
      cumulés. Les allocations sont alors suspendues, sauf pour certains séjours d’études ou de soins.
after_submission:
  en: >-
    The allowance is paid monthly, after the month it covers: February’s arrives in early March. The CAF can
    ask for overpayments back for 2 years, or 5 after fraud or a false declaration.
  fr: >-
    Les allocations sont versées chaque mois, pour le mois écoulé : celles de février arrivent début mars.
    La CAF peut réclamer un trop-perçu pendant 2 ans, ou 5 ans en cas de fraude ou de fausse déclaration.
without_response:
  en: >-
    The official guidance gives no processing time. Look in your account for a request for documents, then
    write to the CAF. If that does not solve it, contact the CAF’s mediator through your account or by post.
  fr: >-
    Les fiches officielles ne donnent pas de délai de traitement. Regardez dans votre compte si un document
    est demandé, puis écrivez à la CAF. Si cela ne suffit pas, saisissez son médiateur depuis votre compte
    ou par courrier.
term_keys: [caf, allocations_familiales, prestations_familiales, enfant_charge, allocataire, declaration_ressources,
  trop_percu, remise_dette]
letter_template_codes: [cover_letter, follow_up, caf_overpayment_dispute, caf_overpayment_waiver]
related_procedure_codes: [school_enrolment, child_health_cover, housing_aid, bank_account]

plan_rules:
  - when:
      family.household: [single_parent, couple_with_children]
    stage: first_months
    reason:
      en: >-
        With 2 or more children under 20, you may get a monthly allowance. With one child, check for other
        family benefits.
      fr: >-
        Avec au moins 2 enfants de moins de 20 ans, vous avez peut-être droit à une allocation mensuelle.
        Avec un seul, vérifiez les autres prestations.

sources:
  - id: F13213
    publisher: Service Public
    title: Allocations familiales (famille de 2 enfants ou plus)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F13213
    updated_on: 2026-12-01
  - id: F2787
    publisher: Service Public
    title: Un étranger peut-il percevoir des prestations familiales en France ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2787
    updated_on: 2026-10-16
  - id: F33644
    publisher: Service Public
    title: Faut-il vivre en France pour percevoir des prestations familiales ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F33644
    updated_on: 2026-01-01
  - id: F16947
    publisher: Service Public
    title: Qu'est-ce qu'un enfant à charge pour les prestations familiales ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F16947
    updated_on: 2026-12-01
  - id: F2267
    publisher: Service Public
    title: Peut-on percevoir rétroactivement les prestations familiales non demandées ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2267
    updated_on: 2026-11-20
  - id: F827
    publisher: Service Public
    title: >-
      Faut-il signaler un changement de situation (déménagement, séparation, chômage...) quand on perçoit
      des prestations familiales ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F827
    updated_on: 2026-03-13
  - id: F14199
    publisher: Service Public
    title: Dans quels cas doit-on déclarer ses ressources à la Caf ou à la MSA ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F14199
    updated_on: 2026-01-06
  - id: F2269
    publisher: Service Public
    title: Doit-on rembourser des prestations familiales versées à tort ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2269
    updated_on: 2026-06-27
  - id: F20841
    publisher: Service Public
    title: Comment recourir au médiateur de la Caf ou de la MSA ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F20841
    updated_on: 2026-04-10
