code: housing_aid
topic: housing
title:
  en: Claim housing aid (APL)
  fr: Demander l’aide au logement
summary:
  en: >-
    The CAF can pay part of your rent each month if your income is modest. Claim online as soon as you move
    in, with a rent certificate from your landlord, because earlier months are not paid.
  fr: >-
    La CAF peut payer chaque mois une partie de votre loyer si vos revenus sont modestes. Faites la demande
    en ligne dès votre emménagement, avec une attestation du propriétaire : les mois passés ne sont pas payés.
keywords:
  en: >-
    housing aid, housing benefit, housing allowance, help paying rent, rent assistance, rent subsidy, rent
    too expensive, student housing aid, CAF, APL, ALS, ALF, rent certificate, attestation de loyer, Cerfa
    10842
  fr: >-
    aide au logement, allocation logement, aide pour payer le loyer, loyer trop cher, aide logement étudiant,
    dossier CAF, APL, ALS, ALF, attestation de loyer, Cerfa 10842
audience:
  en: >-
    Tenants, flatmates and people in a student residence or hostel, for their main home in France. If you
    are not an EU, EEA or Swiss citizen, you need a valid residence permit. Since 1 July 2026, a study permit is
    not enough: you also need a means-tested grant, a job or a work-study contract. One claim covers the three aids
    (APL, ALF and ALS). If you come under the farming scheme, claim from the MSA instead.
  fr: >-
    Les locataires, colocataires et résidents d’un foyer ou d’une résidence étudiante, pour leur résidence
    principale en France. Hors UE, EEE et Suisse, il faut un titre de séjour valide. Depuis le 1er juillet 2026,
    un titre pour études ne suffit plus : il faut aussi une bourse sur critères sociaux, un emploi ou un contrat
    en alternance. Une seule demande vaut
    pour les trois aides (APL, ALF et ALS). Au régime agricole, adressez-vous à la MSA.
exclusions:
  en: >-
    Not for a second home, or a home owned by a parent, grandparent, child or grandchild of you or your partner.
    Since 1 July 2026, students from outside the EU, EEA and Switzerland on a study permit qualify only with
    a means-tested grant, a job or a work-study contract.
  fr: >-
    Pas pour une résidence secondaire, ni pour un logement appartenant à un parent, grand-parent, enfant ou
    petit-enfant, de votre côté ou de celui de votre conjoint. Depuis le 1er juillet 2026, un étudiant hors
    UE, EEE et Suisse avec un titre pour études doit avoir une bourse sur critères sociaux, un emploi ou un
    contrat en alternance.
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
    There is no cut-off date, but aid starts at the earliest in the month after your claim. Claim in the month
    you move in, or you lose money.
  fr: >-
    Il n’y a pas de date limite, mais l’aide commence au plus tôt le mois qui suit la demande. Faites-la le
    mois de votre emménagement pour ne rien perdre.

steps:
  - code: check_student_rule
    title:
      en: Check the rule for non-EU students
      fr: Vérifiez la règle des étudiants hors UE
    detail:
      en: >-
        This applies to students from outside the EU, EEA and Switzerland who hold a study permit. Since 1
        July 2026, you need one of three things: a means-tested grant (bourse sur critères sociaux), a job,
        or an apprenticeship or professionalisation contract. The grant must come from the Crous, or be a
        regional health and social studies grant on the same criteria.
      fr: >-
        Cette règle vise les étudiants hors UE, EEE et Suisse qui ont un titre de séjour pour études. Depuis
        le 1er juillet 2026, il faut une bourse sur critères sociaux, une activité professionnelle, ou un
        contrat d’apprentissage ou de professionnalisation. La bourse doit venir du Crous, ou être une bourse
        régionale sanitaire et sociale aux mêmes critères.
    warning:
      en: Without one of the three, you get no housing aid. Do not count on it when you choose a rent.
      fr: >-
        Sans l’une de ces trois situations, vous n’aurez pas d’aide. N’y comptez pas pour choisir votre loyer.
    term_keys: [alternance]
    when:
      identity.nationality_group: [non_eu]
      identity.status: [student]

  - code: estimate_aid
    title:
      en: Estimate your aid
      fr: Estimez votre aide
    detail:
      en: >-
        Use the CAF’s simulator with your lease beside you. The amount depends on your rent, where you live,
        who lives with you and your household’s income over the last 12 months. Savings and property count
        too if they are worth more than €30,000 (as of July 2026).
      fr: >-
        Utilisez le simulateur de la CAF, avec votre bail sous les yeux. Le montant dépend du loyer, de la
        commune, des personnes qui vivent avec vous et des revenus du foyer sur les 12 derniers mois. L’épargne
        et les biens immobiliers comptent aussi s’ils dépassent 30 000 € (en juillet 2026).
    url: https://wwwd.caf.fr/wps/portal/caffr/aidesetdemarches/mesdemarches/faireunesimulation/lelogement#/preparation
    term_keys: [caf, apl, als, alf]

  - code: get_rent_certificate
    title:
      en: Get your landlord’s rent certificate
      fr: Obtenez l’attestation de loyer
    detail:
      en: >-
        Ask your landlord or agency to fill in, date and sign the attestation de loyer (Cerfa 10842). In a
        residence or hostel, ask the manager. Then check the names, dates and amounts against your lease.
      fr: >-
        Demandez à votre propriétaire ou à l’agence de remplir, dater et signer l’attestation de loyer (Cerfa
        10842). En résidence ou en foyer, adressez-vous au gestionnaire. Comparez ensuite les noms, les dates
        et les montants avec votre bail.
    url: https://www.msa.fr/lfy/documents/11566/48471/Attestation+de+loyer+et+de+r%C3%A9sidence+en+foyer.pdf
    field_ids: [caf_rent_certificate.landlord_name, caf_rent_certificate.landlord_address, caf_rent_certificate.tenant_name,
      caf_rent_certificate.tenancy_start_date, caf_rent_certificate.home_address, caf_rent_certificate.surface,
      caf_rent_certificate.is_shared, caf_rent_certificate.rent, caf_rent_certificate.charges, caf_rent_certificate.is_decent]
    term_keys: [attestation_loyer, bailleur, bail]

  - code: create_account
    title:
      en: Create your CAF account
      fr: Créez votre compte CAF
    detail:
      en: >-
        You need an account on caf.fr to claim. Have your identity document ready, and your social security
        number if you already have one. If you already get a benefit from the CAF, use that account.
      fr: >-
        Il faut un compte sur caf.fr pour faire la demande. Préparez votre pièce d’identité, et votre numéro
        de sécurité sociale si vous en avez déjà un. Si vous recevez déjà une aide de la CAF, utilisez le
        même compte.
    url: https://www.caf.fr
    field_ids: [housing_aid.social_security_number]
    term_keys: [allocataire]

  - code: submit_claim
    title:
      en: Send your claim online
      fr: Envoyez votre demande en ligne
    detail:
      en: >-
        Describe your home, your household and your income. Add scans of your identity document or residence
        permit, your RIB and the rent certificate. A couple makes one claim; flatmates each make their own.
        Save the confirmation, which shows the date of your claim.
      fr: >-
        Décrivez votre logement, votre foyer et vos revenus. Joignez votre pièce d’identité ou titre de séjour,
        votre RIB et l’attestation de loyer. Un couple fait une seule demande ; chaque colocataire fait la
        sienne. Gardez la confirmation, qui prouve la date de la demande.
    warning:
      en: >-
        Declare a partner who lives with you, even if you are not married. Aid paid on wrong details must
        be paid back.
      fr: >-
        Déclarez la personne avec qui vous vivez en couple, même sans mariage. Une aide versée sur des informations
        fausses doit être remboursée.
    url: https://wwwd.caf.fr/wps/portal/caffr/aidesetservices/lesservicesenligne/faireunedemandedeprestation/demanderlaideaulogement
    field_ids: [housing_aid.household, housing_aid.income, housing_aid.has_assets_over_limit, housing_aid.iban]
    term_keys: [rib, colocation, concubinage]

  - code: track_claim
    title:
      en: Follow your claim and report changes
      fr: Suivez le dossier et tenez-le à jour
    detail:
      en: >-
        Check your account for requests for more documents. Report any change of job or household straight
        away. If you move, make a new claim for the new home.
      fr: >-
        Regardez dans votre compte si la CAF demande d’autres documents. Signalez tout de suite un changement
        de travail ou de foyer. Si vous déménagez, faites une nouvelle demande pour le nouveau logement.
    field_ids: [housing_aid.caf_number]
    term_keys: [changement_situation, trop_percu]

fields:
  - id: housing_aid.social_security_number
    official_label: Numéro de sécurité sociale
    meaning:
      en: The number on your carte Vitale. Skip it if you do not have one yet.
      fr: Le numéro inscrit sur votre carte Vitale. Passez si vous n’en avez pas encore.
    value_type: social_security_number
    dossier_key: identity.social_security_number
    required: false

  - id: housing_aid.household
    official_label: Composition du foyer
    meaning:
      en: >-
        Who lives with you. A partner counts even without a marriage or Pacs. Flatmates are not part of your
        household.
      fr: >-
        Les personnes qui vivent avec vous. Un partenaire compte, même sans mariage ni Pacs. Les colocataires
        ne font pas partie de votre foyer.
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

  - id: housing_aid.income
    official_label: Ressources des 12 derniers mois
    meaning:
      en: >-
        Your household’s income over the last 12 months, in euros. Keep the detail for each person and month,
        as the CAF may ask for it.
      fr: >-
        Les revenus de votre foyer sur les 12 derniers mois, en euros. Gardez le détail par personne et par
        mois : la CAF peut le demander.
    tip:
      en: If some of it was earned abroad, tell the CAF and ask how to enter it.
      fr: Si une partie a été perçue à l’étranger, signalez-le à la CAF et demandez comment la déclarer.
    value_type: amount
    term_keys: [declaration_ressources]

  - id: housing_aid.has_assets_over_limit
    official_label: Patrimoine supérieur à 30 000 €
    meaning:
      en: >-
        Answer yes if your household’s savings and property are worth more than €30,000 (limit as of July
        2026). They then count in the calculation.
      fr: >-
        Répondez oui si l’épargne et les biens immobiliers de votre foyer dépassent 30 000 € (seuil en juillet
        2026). Ils entrent alors dans le calcul.
    value_type: boolean

  - id: housing_aid.iban
    official_label: IBAN
    meaning:
      en: The account number on your RIB. The account must be in your name.
      fr: Le numéro de compte inscrit sur votre RIB. Le compte doit être à votre nom.
    value_type: iban
    dossier_key: bank.iban
    term_keys: [iban, rib]

  - id: housing_aid.caf_number
    official_label: Numéro d’allocataire
    meaning:
      en: >-
        The number of your CAF file, shown in your account and on its letters. Skip it until you have one.
      fr: >-
        Le numéro de votre dossier CAF, indiqué dans votre compte et sur les courriers. Passez si vous ne
        l’avez pas encore.
    dossier_key: housing.caf_number
    required: false
    term_keys: [numero_allocataire]

documents:
  - code: identity_document
    note:
      en: Copy both sides.
      fr: Copiez le recto et le verso.
  - code: residence_permit
    note:
      en: If you are not an EU, EEA or Swiss citizen. It must still be valid.
      fr: Si vous n’êtes pas citoyen de l’UE, de l’EEE ou de la Suisse. Il doit être en cours de validité.
    when:
      identity.nationality_group: [non_eu]
  - code: rent_certificate
  - code: bank_details
    note:
      en: The account must be in your name.
      fr: Le compte doit être à votre nom.
  - code: lease
    note:
      en: Keep it beside you to check the rent certificate.
      fr: Gardez-le sous les yeux pour vérifier l’attestation de loyer.
    required: false
  - code: employment_contract
    note:
      en: >-
        For non-EU students who qualify through a job or a work-study contract, in case the CAF asks for proof.
      fr: >-
        Pour les étudiants hors UE qui ont un emploi ou un contrat en alternance, si la CAF demande une preuve.
    required: false
    when:
      identity.nationality_group: [non_eu]
      identity.status: [student]

mistakes:
  - en: Waiting until you are settled to claim. The months before your claim are not paid.
    fr: Attendre d’être bien installé pour faire la demande. Les mois qui la précèdent ne sont pas payés.
  - en: >-
      Giving the whole flat’s rent in a flatshare. Give only your share, and make sure that your name is on
      the lease.
    fr: >-
      Indiquer le loyer total en colocation. Donnez seulement votre part, et vérifiez que votre nom figure
      sur le bail.
  - en: Not sending the CAF your renewed residence permit, if you need one. Payments can be suspended.
    fr: >-
      Ne pas envoyer à la CAF votre titre de séjour renouvelé, s’il vous en faut un. Les versements peuvent
      être suspendus.
  - en: >-
      Claiming without telling parents who get French family benefits for you. You stop counting as their
      dependant, so their benefits can fall.
    fr: >-
      Faire la demande sans prévenir vos parents s’ils touchent des prestations familiales pour vous. Vous
      n’êtes plus à leur charge, et leurs aides peuvent baisser.
after_submission:
  en: >-
    The first payment usually comes about 2 months after your claim. Move in and claim in October, for example,
    and November’s aid is paid on 5 December. APL usually goes to the landlord, who takes it off your rent.
    The income used to calculate it is updated every 3 months.
  fr: >-
    Le premier versement arrive en général 2 mois après la demande. Par exemple, pour une entrée et une demande
    en octobre, l’aide de novembre est payée le 5 décembre. L’APL est le plus souvent versée au propriétaire,
    qui la déduit du loyer. Les revenus pris en compte sont actualisés tous les 3 mois.
without_response:
  en: >-
    A complete APL claim takes just over 5 weeks on average. After that, look in your account for a missing
    document, then write to the CAF. If that fails, contact its mediator. If your claim is refused, you have 2
    months from the notification to contest it: follow the instructions on the decision.
  fr: >-
    Un dossier d’APL complet est traité en moyenne en un peu plus de 5 semaines. Passé ce délai, vérifiez dans
    votre compte qu’il ne manque rien, puis écrivez à la CAF. Sans résultat, saisissez son médiateur. En cas
    de refus, vous avez 2 mois après la notification pour contester : suivez les indications de la décision.
form_codes: [caf_rent_certificate]
term_keys: [caf, apl, als, alf, attestation_loyer, allocataire, logement_conventionne, logement_decent, trop_percu,
  remise_dette]
letter_template_codes: [follow_up, cover_letter, caf_overpayment_dispute, caf_overpayment_waiver]
related_procedure_codes: [rental_application, bank_account, family_allowance, address_change]

plan_rules:
  - when:
      identity.nationality_group: [non_eu]
      identity.status: [student]
      housing.status: [tenant, searching]
    stage: first_weeks
    reason:
      en: >-
        As a non-EU student, you get help with rent only with a means-tested grant, a job or a work-study
        contract. If you have one, claim in the month you move in.
      fr: >-
        Étudiant hors UE, vous n’avez droit à l’aide qu’avec une bourse sur critères sociaux, un emploi ou
        un contrat en alternance. Si c’est le cas, demandez-la le mois de votre emménagement.
  - when:
      housing.status: [tenant]
    stage: first_weeks
    reason:
      en: >-
        You rent, so the CAF may pay part of it, depending on your income. Months before your claim are not
        paid.
      fr: >-
        Vous êtes locataire : selon vos revenus, la CAF peut payer une partie du loyer. Les mois avant la
        demande ne sont pas payés.
  - when:
      housing.status: [searching]
    stage: first_months
    reason:
      en: Once you rent a home, the CAF may pay part of the rent. Claim in the month you move in.
      fr: >-
        Une fois locataire, vous pourrez peut-être recevoir une aide de la CAF. Demandez-la le mois de votre
        emménagement.

sources:
  - id: F12006
    publisher: Service Public
    title: Aide personnalisée au logement (APL)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F12006
    updated_on: 2026-07-01
  - id: F1280
    publisher: Service Public
    title: Allocation de logement sociale (ALS)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1280
    updated_on: 2026-07-01
  - id: F1563
    publisher: Service Public
    title: Un étudiant peut-il bénéficier d'une aide au logement (APL, ALS, ALF) pour payer son loyer ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1563
    updated_on: 2026-07-01
  - id: F31864
    publisher: Service Public
    title: Quelles sont les différences entre les aides personnelles au logement (APL, ALF, ALS) ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F31864
    updated_on: 2026-01-30
  - id: F827
    publisher: Service Public
    title: >-
      Faut-il signaler un changement de situation (déménagement, séparation, chômage...) quand on perçoit
      des prestations familiales ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F827
    updated_on: 2026-03-13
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
