code: child_health_cover
topic: health
title:
  en: Add a child to your health cover
  fr: Rattacher un enfant à la Sécu
summary:
  en: >-
    A child under 18 is covered through a parent’s health insurance. Send form S3705 to your CPAM to add them to one
    parent or to both.
  fr: >-
    Un enfant de moins de 18 ans est couvert par l’assurance maladie d’un parent. Envoyez le formulaire S3705 à votre
    CPAM pour le rattacher à un parent ou aux deux.
keywords:
  en: >-
    child health insurance, add my child, put my son or daughter on my carte Vitale, kids’ health cover, baby,
    newborn, dependant, children’s medical bills, paediatrician refund, both parents, S3705, ayant droit
  fr: >-
    rattacher un enfant, rattachement, ajouter mon fils ou ma fille sur ma carte Vitale, sécurité sociale des enfants,
    assurance maladie enfant, bébé, nouveau-né, ayant droit, remboursement pédiatre, double rattachement, S3705
audience:
  en: Parents and guardians who have French health insurance, or are applying for it, and have a child under 18.
  fr: >-
    Les parents et tuteurs affiliés à l’Assurance maladie, ou en cours d’inscription, qui ont un enfant de moins de 18
    ans.
exclusions:
  en: >-
    A spouse or an adult child applies in their own name. So does a teenager who works or is an apprentice. From 16, a
    child can also ask to be insured separately.
  fr: >-
    Un conjoint ou un enfant majeur fait sa propre demande. Un jeune qui travaille ou un apprenti aussi. Dès 16 ans,
    un enfant peut demander à être assuré à titre personnel.
office:
  name:
    en: Your health insurance fund (CPAM)
    fr: Votre caisse d’assurance maladie (CPAM)
  url: https://www.ameli.fr/assure/adresses-et-contacts
cost:
  en: There is no application fee. You pay for a translation if one is needed.
  fr: La demande est sans frais. Une éventuelle traduction est à votre charge.
deadline_rule:
  en: There is no fixed deadline. Apply when your child arrives in your home, so that their care can be refunded.
  fr: >-
    Il n’y a pas de date limite. Faites la demande à l’arrivée de l’enfant dans votre foyer, pour faire rembourser ses
    soins.
steps:
  - code: choose_parents
    title:
      en: Choose one parent or both
      fr: Choisissez un parent ou les deux
    detail:
      en: >-
        If both parents are insured, the child can be on both cartes Vitale, even after a separation. The refund goes
        to the parent who shows their card.
      fr: >-
        Si les deux parents sont assurés, l’enfant peut figurer sur les deux cartes Vitale, même après une séparation.
        Le remboursement va au parent qui présente sa carte.
    field_ids: [child_health_cover.covering_parents]
    term_keys: [ayant_droit, double_rattachement]

  - code: gather_child_documents
    title:
      en: Prove that the child is yours
      fr: Prouvez votre lien avec l’enfant
    detail:
      en: >-
        You need one of these: the child’s birth certificate, your up-to-date livret de famille, or proof that you are
        the guardian. For a child born abroad, ask the CPAM whether it needs a translation or the child’s passport.
      fr: >-
        Il faut l’un de ces documents : l’acte de naissance de l’enfant, votre livret de famille à jour ou la preuve
        que vous êtes son tuteur. Pour un enfant né à l’étranger, demandez à la CPAM s’il faut une traduction ou son
        passeport.
    term_keys: [acte_naissance, livret_famille]

  - code: fill_form
    title:
      en: Fill in form S3705
      fr: Remplissez le formulaire S3705
    detail:
      en: >-
        Download form S3705 (Cerfa 14445) and read its notice. Give your own details, then each child’s, spelled as on
        the birth certificate. For both parents, fill it in together.
      fr: >-
        Téléchargez le formulaire S3705 (Cerfa 14445) et lisez sa notice. Indiquez vos informations, puis celles de
        chaque enfant, comme sur l’acte de naissance. Pour un double rattachement, remplissez-le à deux.
    url: https://www.formulaires.service-public.gouv.fr/gf/cerfa_14445.do
    field_ids: [child_health_cover.parent_name, child_health_cover.social_security_number, child_health_cover.child_name, child_health_cover.child_birth_date]
    term_keys: [cerfa, assure_social]

  - code: send_form
    title:
      en: Send it to your CPAM
      fr: Envoyez-le à votre CPAM
    detail:
      en: >-
        Sign the form and send it with your proof to the fund of each parent concerned. If the child is already on one
        parent’s card, that parent can add the other from their ameli account instead.
      fr: >-
        Signez le formulaire et envoyez-le avec le justificatif à la caisse de chaque parent concerné. Si l’enfant
        figure déjà sur la carte d’un parent, celui-ci peut ajouter l’autre depuis son compte ameli.
    url: https://www.ameli.fr/assure/adresses-et-contacts
    term_keys: [cpam, ameli]

  - code: update_card
    title:
      en: Update your carte Vitale
      fr: Mettez à jour votre carte Vitale
    detail:
      en: >-
        Check that your child appears on a new attestation de droits. Then update each parent’s card at a pharmacy. If
        you have a mutuelle, ask it to add the child too.
      fr: >-
        Vérifiez que votre enfant figure sur une nouvelle attestation de droits. Mettez ensuite à jour la carte de
        chaque parent en pharmacie. Si vous avez une mutuelle, demandez-lui aussi d’ajouter l’enfant.
    term_keys: [attestation_droits, carte_vitale, mutuelle]
fields:
  - id: child_health_cover.covering_parents
    official_label: Rattachement à l’un ou aux deux parents
    meaning:
      en: Whose carte Vitale the child will be on. Both is simpler if either of you may take them to the doctor.
      fr: >-
        Sur quelle carte Vitale l’enfant figurera. Les deux, c’est plus simple si chacun peut l’emmener chez le
        médecin.
    value_type: choice
    options:
      - value: one_parent
        label:
          en: One parent
          fr: Un seul parent
      - value: both_parents
        label:
          en: Both parents
          fr: Les deux parents
    term_keys: [double_rattachement]

  - id: child_health_cover.parent_name
    official_label: Nom et prénoms du parent assuré
    meaning:
      en: Your own name, as health insurance knows it.
      fr: Vos nom et prénoms, tels que l’Assurance maladie les connaît.
    dossier_key: identity.full_name

  - id: child_health_cover.social_security_number
    official_label: Numéro de sécurité sociale du parent
    meaning:
      en: Your own number, not the child’s. Skip this if you are still waiting for one.
      fr: Votre propre numéro, pas celui de l’enfant. Passez si vous l’attendez encore.
    value_type: social_security_number
    dossier_key: identity.social_security_number
    required: false
    term_keys: [numero_securite_sociale]

  - id: child_health_cover.child_name
    official_label: Nom et prénom de l’enfant
    meaning:
      en: Your child’s surname and first name, as on their birth certificate. Add any other children on the paper.
      fr: >-
        Les nom et prénom de votre enfant, comme sur son acte de naissance. Ajoutez vos autres enfants sur le papier.

  - id: child_health_cover.child_birth_date
    official_label: Date de naissance de l’enfant
    meaning:
      en: Your child’s date of birth, as day, month, year.
      fr: "La date de naissance de votre enfant : jour, mois, année."
    value_type: date
documents:
  - code: child_birth_certificate
    note:
      en: One for each child. A livret de famille or proof of guardianship can replace it.
      fr: Un par enfant. Un livret de famille ou une preuve de tutelle peut le remplacer.
  - code: family_record_book
    note:
      en: Instead of the birth certificate, if you have one.
      fr: À la place de l’acte de naissance, si vous en avez un.
    required: false
mistakes:
  - en: Assuming that your children were added when you registered. Check your attestation de droits.
    fr: Penser que vos enfants ont été ajoutés lors de votre inscription. Vérifiez votre attestation de droits.
  - en: Showing the card of a parent who doesn’t have the child on it.
    fr: Présenter la carte d’un parent auquel l’enfant n’est pas rattaché.
  - en: Sending the form to the CAF. It goes to your health insurance fund.
    fr: Envoyer le formulaire à la CAF. Il va à votre caisse d’assurance maladie.
after_submission:
  en: >-
    Your child’s care is refunded to your account. This lasts until the year they turn 18, or until they start work.
    You can now choose a médecin traitant for them.
  fr: >-
    Les soins de votre enfant sont remboursés sur votre compte. Cela dure jusqu’à l’année de ses 18 ans, ou jusqu’à ce
    qu’il travaille. Vous pouvez maintenant lui choisir un médecin traitant.
without_response:
  en: >-
    Our sources give no processing time. Write from your ameli account or call 3646. Keep your child’s paper feuilles
    de soins: you have 2 years to send them in.
  fr: >-
    Nos sources ne donnent pas de délai de traitement. Écrivez depuis votre compte ameli ou appelez le 3646. Gardez
    les feuilles de soins de votre enfant : vous avez 2 ans pour les envoyer.
term_keys: [ayant_droit, double_rattachement, cpam, carte_vitale, feuille_soins]
letter_template_codes: [cover_letter, follow_up]
related_procedure_codes: [health_insurance, primary_doctor, family_allowance, school_enrolment]
plan_rules:
  - when:
      family.household: [single_parent, couple_with_children]
    stage: first_months
    reason:
      en: Children under 18 are covered through you, but you must ask for them to be added.
      fr: Vos enfants de moins de 18 ans sont couverts avec vous, mais il faut demander leur rattachement.
sources:
  - id: F16620
    publisher: Service Public
    title: Rattachement d'un mineur en tant qu'ayant droit d'un assuré social
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F16620
    updated_on: 2024-11-13
  - id: F34308
    publisher: Service Public
    title: Qu'est-ce que la protection universelle maladie (Puma) ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34308
    updated_on: 2026-05-13
  - id: F265
    publisher: Service Public
    title: Carte Vitale
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F265
    updated_on: 2026-08-29
  - id: F11616
    publisher: Service Public
    title: Feuille de soins
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F11616
    updated_on: 2026-10-01
  - id: F163
    publisher: Service Public
    title: Médecin traitant et parcours de soins coordonnés
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F163
    updated_on: 2026-08-21
