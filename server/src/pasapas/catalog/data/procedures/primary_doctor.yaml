code: primary_doctor
topic: health
title:
  en: Choose your primary doctor
  fr: Déclarer un médecin traitant
summary:
  en: >-
    Your médecin traitant is the doctor you see first and who refers you to specialists. Declaring one raises your
    refund from 30% to 70% of the standard fee.
  fr: >-
    Le médecin traitant est celui que vous consultez en premier et qui vous oriente vers les spécialistes. Le déclarer
    fait passer votre remboursement de 30 % à 70 % du tarif de base.
keywords:
  en: >-
    primary doctor, GP, family doctor, general practitioner, regular doctor, register with a doctor, find a doctor,
    change doctor, médecin traitant, specialist referral, low refund, S3704
  fr: >-
    médecin traitant, généraliste, médecin de famille, docteur, déclarer un médecin, trouver un médecin, changer de
    médecin, parcours de soins, voir un spécialiste, mal remboursé, S3704
audience:
  en: Everyone aged 16 or over who has French health insurance. Parents can also choose a doctor for a younger child.
  fr: >-
    Toute personne de 16 ans ou plus affiliée à l’Assurance maladie. Les parents peuvent aussi choisir un médecin pour
    un enfant plus jeune.
exclusions:
  en: >-
    You must join health insurance first. People on state medical aid (AME) don’t declare a doctor. In an emergency,
    get care at once: your refund is not reduced.
  fr: >-
    Il faut d’abord être inscrit à l’Assurance maladie. Les bénéficiaires de l’AME ne déclarent pas de médecin. En cas
    d’urgence, consultez tout de suite : le remboursement n’est pas réduit.
office:
  name:
    en: Your health insurance fund (CPAM)
    fr: Votre caisse d’assurance maladie (CPAM)
  url: https://www.ameli.fr/assure/droits-demarches/principes/choisir-et-declarer-votre-medecin-traitant
cost:
  en: >-
    You pay only for the appointment. For a €30 visit to a sector 1 GP, you get €19 back if they are your declared
    doctor and €7 if not, as of December 2024.
  fr: >-
    Vous ne payez que la consultation. Sur 30 € chez un généraliste de secteur 1, 19 € sont remboursés s’il est votre
    médecin traitant, et 7 € sinon (montants de décembre 2024).
deadline_rule:
  en: There is no deadline, but most visits are refunded less until you declare a doctor.
  fr: Il n’y a pas de date limite, mais la plupart des consultations sont moins remboursées sans médecin traitant.
steps:
  - code: find_doctor
    title:
      en: Find a doctor
      fr: Trouvez un médecin
    detail:
      en: >-
        Search the official directory near your home or work. Sector 1 doctors charge the standard fee; sector 2
        doctors can charge more. A doctor at a health centre or hospital is fine, but a locum is not.
      fr: >-
        Cherchez dans l’annuaire officiel, près de chez vous ou du travail. En secteur 1, le tarif est fixé ; en
        secteur 2, il peut être plus élevé. Un médecin de centre de santé ou d’hôpital convient, mais pas un
        remplaçant.
    warning:
      en: Since 1 January 2027, prescriptions from sector 3 (non conventionné) doctors are not refunded.
      fr: >-
        Depuis le 1er janvier 2027, les prescriptions des médecins de secteur 3 (non conventionnés) ne sont plus
        remboursées.
    url: https://annuairesante.ameli.fr/
    term_keys: [medecin_traitant, secteur_1, secteur_2, medecin_non_conventionne]

  - code: request_agreement
    title:
      en: Ask the doctor to agree
      fr: Demandez l’accord du médecin
    detail:
      en: >-
        When you book, ask: “Acceptez-vous d’être mon médecin traitant ?” The doctor can say no. With your carte
        Vitale, they can declare it online during the visit, and you can skip the paper form.
      fr: >-
        En prenant rendez-vous, demandez : « Acceptez-vous d’être mon médecin traitant ? » Le médecin peut refuser.
        Avec votre carte Vitale, il peut faire la déclaration en ligne pendant la consultation, sans formulaire
        papier.
    term_keys: [carte_vitale]

  - code: fill_form
    title:
      en: Fill in your part of form S3704
      fr: Remplissez votre partie du S3704
    detail:
      en: >-
        If the doctor doesn’t declare it online, print form S3704 and take it to the appointment. Write in capitals,
        one digit per box. The doctor fills in their own part.
      fr: >-
        Si le médecin ne déclare pas en ligne, imprimez le formulaire S3704 et apportez-le au rendez-vous. Écrivez en
        majuscules, un chiffre par case. Le médecin remplit sa partie.
    url: https://www.ameli.fr/sites/default/files/formualires/132/s3704_0.pdf
    field_ids: [s3704.insured_surname, s3704.insured_first_name, s3704.social_security_number, s3704.patient_birth_date, s3704.address, s3704.declarant_name]
    term_keys: [assure_social]

  - code: send_form
    title:
      en: Sign together and send the form
      fr: Signez à deux et envoyez le formulaire
    detail:
      en: You and the doctor both sign the paper form. Take a photo of it, then post it or hand it in to your CPAM.
      fr: Signez le formulaire papier avec le médecin. Prenez-le en photo, puis envoyez-le ou déposez-le à votre CPAM.
    url: https://www.ameli.fr/assure/adresses-et-contacts
    field_ids: [s3704.signature_date]
    term_keys: [cpam]

  - code: check_declaration
    title:
      en: Check that it is recorded
      fr: Vérifiez l’enregistrement
    detail:
      en: >-
        Look for the doctor’s name in your ameli account, then update your carte Vitale at a pharmacy. From now on,
        see this doctor first. You can still go straight to a dentist, midwife, gynaecologist or eye doctor.
      fr: >-
        Cherchez le nom du médecin dans votre compte ameli, puis mettez à jour votre carte Vitale en pharmacie.
        Consultez désormais ce médecin en premier. Vous pouvez toujours voir directement un dentiste, une sage-femme,
        un gynécologue ou un ophtalmologue.
    term_keys: [ameli, parcours_soins_coordonnes]
documents:
  - code: health_cover_certificate
    note:
      en: Bring your attestation de droits if you have no carte Vitale yet.
      fr: Apportez votre attestation de droits si vous n’avez pas encore de carte Vitale.
    required: false
mistakes:
  - en: Thinking that seeing the same doctor is enough. The choice must be declared.
    fr: Croire qu’il suffit de voir toujours le même médecin. Le choix doit être déclaré.
  - en: Sending the form with only one signature.
    fr: Envoyer le formulaire avec une seule signature.
  - en: Booking a specialist without a referral. For most specialists the refund is lower.
    fr: Consulter un spécialiste sans passer par le médecin traitant. Le remboursement est souvent plus faible.
after_submission:
  en: >-
    The declaration lasts as long as you and the doctor agree. You can change doctor at any time without giving a
    reason: a new declaration replaces the old one.
  fr: >-
    La déclaration reste valable tant que vous et le médecin êtes d’accord. Vous pouvez changer à tout moment, sans
    motif : la nouvelle déclaration remplace l’ancienne.
without_response:
  en: >-
    If the name doesn’t appear in your account, contact your CPAM with your copy of the form. If no doctor accepts
    you, ask the local “organisation coordonnée territoriale” listed on ameli.fr, or your CPAM.
  fr: >-
    Si le nom n’apparaît pas dans votre compte, contactez votre CPAM avec la copie du formulaire. Si aucun médecin ne
    vous accepte, voyez l’organisation coordonnée territoriale indiquée sur ameli.fr, ou votre CPAM.
form_codes: [s3704]
term_keys: [medecin_traitant, parcours_soins_coordonnes, ticket_moderateur, participation_forfaitaire, depassement_honoraires, base_remboursement]
letter_template_codes: [cover_letter, follow_up]
related_procedure_codes: [health_insurance, carte_vitale, child_health_cover]
plan_rules:
  - stage: first_year
    reason:
      en: Once you have French health insurance, declaring a doctor gets you the normal refund rate.
      fr: Une fois vos droits ouverts en France, déclarer un médecin vous donne le taux normal de remboursement.
sources:
  - id: F163
    publisher: Service Public
    title: Médecin traitant et parcours de soins coordonnés
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F163
    updated_on: 2026-08-21
  - id: F1069
    publisher: Service Public
    title: Remboursement d'une consultation médicale
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1069
    updated_on: 2024-12-22
  - id: F165
    publisher: Service Public
    title: Ticket modérateur, forfait et franchises (Sécurité sociale)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F165
    updated_on: 2026-10-01
  - id: F17042
    publisher: Service Public
    title: Quels sont les tarifs d'un médecin (conventionné ou non) ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F17042
    updated_on: 2024-12-22
  - id: F265
    publisher: Service Public
    title: Carte Vitale
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F265
    updated_on: 2026-08-29
