code: traffic_fine
topic: driving
title:
  en: Pay or contest a traffic fine
  fr: Payer ou contester une amende
summary:
  en: >-
    You have 45 days from the sending of an avis de contravention to pay or contest it, and paying within
    15 days often costs less. Decide first: once you pay, you can no longer contest.
  fr: >-
    Vous avez 45 jours après l’envoi d’un avis de contravention pour payer ou contester, et payer sous 15
    jours coûte souvent moins cher. Décidez d’abord : une fois l’amende payée, vous ne pouvez plus la contester.
keywords:
  en: >-
    traffic fine, speeding ticket, speed camera, flashed, red light, parking ticket, penalty points, pay a
    fine, contest a fine, someone else was driving, increased fine, amende, avis de contravention, ANTAI,
    FPS
  fr: >-
    amende, contravention, PV, radar, flashé, excès de vitesse, feu rouge, stationnement, retrait de points,
    payer une amende, contester une amende, désigner un conducteur, amende majorée, ANTAI, forfait post-stationnement,
    FPS
audience:
  en: >-
    Anyone who has received a fixed fine for a road offence in France, with a French or a foreign licence.
  fr: >-
    Toute personne qui a reçu une amende forfaitaire pour une infraction routière en France, avec un permis
    français ou étranger.
exclusions:
  en: >-
    Unpaid parking (forfait post-stationnement, FPS) has other rules: 3 months to pay, but only 1 month to
    contest, at the address on the notice. Contesting it does not pause the time to pay.


    If you are summoned to court or your licence is suspended, see a lawyer.
  fr: >-
    Le stationnement non payé (forfait post-stationnement, FPS) suit d’autres règles : 3 mois pour payer,
    mais un seul pour contester, à l’adresse indiquée sur l’avis. Le recours ne suspend pas le délai de paiement.


    En cas de convocation au tribunal ou de suspension du permis, consultez un avocat.
office:
  name:
    en: ANTAI, the national fines agency
    fr: ANTAI, agence nationale des infractions
  url: https://www.antai.gouv.fr/
cost:
  en: >-
    You pay one amount, set by the class of the offence and by how soon you pay. As of November 2026, a class
    4 fine falls to €90 if you pay early and rises to €375 if you are late. Your notice gives your own amounts.
  fr: >-
    Vous payez un seul montant, selon la classe de l’infraction et la date du paiement. En novembre 2026,
    une amende de 4e classe descend à 90 € si vous payez vite et monte à 375 € en cas de retard. Votre avis
    indique vos montants.
fees:
  - label:
      en: Standard fine, class 1
      fr: Amende forfaitaire, 1re classe
    eur: 11
    source_id: F18509
  - label:
      en: Standard fine, class 2
      fr: Amende forfaitaire, 2e classe
    eur: 35
    source_id: F18509
  - label:
      en: Standard fine, class 3
      fr: Amende forfaitaire, 3e classe
    eur: 68
    source_id: F18509
  - label:
      en: Standard fine, class 4
      fr: Amende forfaitaire, 4e classe
    eur: 135
    source_id: F18509
  - label:
      en: Standard fine, class 5
      fr: Amende forfaitaire, 5e classe
    eur: 200
    source_id: F18509
deadline_rule:
  en: >-
    Count from the day the notice was sent, or from the offence if it was handed to you. You have 15 days
    for the reduced amount and 45 for the standard one, or 30 and 60 if the notice was sent to you and you
    pay online by card. You have 45 days to contest.


    Once a fine is increased, you have 30 days to contest it, or 3 months if that notice came by registered
    post.
  fr: >-
    Comptez à partir de l’envoi de l’avis, ou de l’infraction s’il vous a été remis sur place. Vous avez 15
    jours pour le montant minoré et 45 pour le montant normal, ou 30 et 60 si l’avis vous a été envoyé et
    que vous payez en ligne par carte. Vous avez 45 jours pour contester.


    Pour contester une amende majorée, vous avez 30 jours, ou 3 mois si cet avis est arrivé en recommandé.
steps:
  - code: read_notice
    title:
      en: Find the type and date of the notice
      fr: Repérez le type et la date de l’avis
    detail:
      en: >-
        An avis de contravention is a first notice. An amende forfaitaire majorée is a fine that has been
        increased. A forfait post-stationnement is for unpaid parking: follow that notice instead of these
        steps, and contest within 1 month if you disagree.
      fr: >-
        Un avis de contravention est un premier avis. Une amende forfaitaire majorée est une amende déjà augmentée.
        Un forfait post-stationnement concerne un stationnement non payé : suivez alors son avis plutôt que
        ces étapes, et contestez sous un mois en cas de désaccord.
    field_ids: [traffic_fine.notice_date, traffic_fine.amount]
    term_keys: [avis_contravention, amende_majoree, forfait_post_stationnement]
  - code: decide
    title:
      en: Decide whether to pay or contest
      fr: "Choisissez : payer ou contester"
    detail:
      en: >-
        Check the plate number, the place and the time. If the vehicle was not yours, someone else was driving
        or you dispute the offence, contest without paying the fine. For a speed camera, you can ask for the
        photo, but keep to your time limit while you wait.
      fr: >-
        Vérifiez la plaque, le lieu et l’heure. Si ce n’était pas votre véhicule, si quelqu’un d’autre conduisait
        ou si vous niez l’infraction, contestez sans payer l’amende. Pour un radar, vous pouvez demander la
        photo, sans laisser passer votre délai.
    url: https://contacts-demarches.interieur.gouv.fr/saisine-par-voie-electronique/demande-de-cliche-de-controle-automatise/
    term_keys: [amende_forfaitaire, retrait_points]
  - code: contest
    title:
      en: If you disagree, contest it
      fr: En cas de désaccord, contestez
    detail:
      en: >-
        Contest on the ANTAI website within 45 days, or 30 for an increased fine. You can also send the form
        that came with the notice by lettre recommandée avec avis de réception, with the notice and your proof.
        To name another driver, give their name, address and licence number. Skip this step if you accept
        the fine.
      fr: >-
        Contestez sur le site de l’ANTAI sous 45 jours, ou 30 pour une amende majorée. Vous pouvez aussi envoyer
        le formulaire joint à l’avis en recommandé avec avis de réception, avec l’avis et vos justificatifs.
        Pour désigner un autre conducteur, donnez son identité, son adresse et son numéro de permis. Passez
        cette étape si vous acceptez l’amende.
    warning:
      en: >-
        To dispute the offence itself, you pay a deposit (consignation) equal to the fine. Use the carte de
        consignation, never the carte de paiement.
      fr: >-
        Pour contester l’infraction elle-même, vous versez une consignation égale à l’amende. Utilisez la
        carte de consignation, jamais la carte de paiement.
    url: https://www.usagers.antai.gouv.fr/demarches/saisienumero?lang=fr
    field_ids: [traffic_fine.dispute_reason]
    term_keys: [antai, requete_exoneration, consignation, officier_ministere_public]
  - code: pay
    title:
      en: If you accept it, pay early
      fr: Si vous l’acceptez, payez vite
    detail:
      en: >-
        Pay on amendes.gouv.fr with the reference on the carte de paiement, or at an approved tobacconist.
        Paying early lowers most fines, but not class 1 or illegal parking. An increased fine drops by 20%
        if you pay within 30 days, or 45 online by card. Skip this step if you contest.
      fr: >-
        Payez sur amendes.gouv.fr avec la référence de la carte de paiement, ou chez un buraliste agréé. Payer
        vite réduit la plupart des amendes, sauf la 1re classe et le stationnement interdit. Une amende majorée
        baisse de 20 % si vous payez sous 30 jours, ou 45 en ligne par carte. Passez cette étape si vous contestez.
    warning:
      en: >-
        Paying means that you admit the offence. You can no longer contest it, and any points are taken off
        your licence.
      fr: >-
        Payer, c’est reconnaître l’infraction. Vous ne pourrez plus la contester, et les points éventuels
        seront retirés de votre permis.
    url: https://amendes.gouv.fr/
    field_ids: [traffic_fine.payment_reference, traffic_fine.payment_key]
    term_keys: [amende_minoree, numero_telepaiement]
  - code: keep_proof
    title:
      en: Keep your proof and follow the file
      fr: Gardez la preuve et suivez le dossier
    detail:
      en: >-
        Keep your payment receipt or the proof that you contested. You can follow the file on the ANTAI website. If
        you cannot afford an increased fine, write to the Trésor public to ask for time or a reduction, with proof of
        your income and expenses. Once you start paying, you can no longer contest it.
      fr: >-
        Gardez le justificatif de paiement ou la preuve de votre contestation. Vous pouvez suivre le dossier sur le
        site de l’ANTAI. Si vous ne pouvez pas payer une amende majorée, demandez un délai ou une remise au Trésor
        public, avec les justificatifs de vos ressources et charges. Dès le premier versement, vous ne pourrez plus la
        contester.
    url: https://www.usagers.antai.gouv.fr/fr/consultation
    term_keys: [antai]
fields:
  - id: traffic_fine.notice_date
    official_label: Date de l’avis
    meaning:
      en: >-
        The date printed on the notice. Count your time limit from this date, not from the day you opened
        it.
      fr: >-
        La date imprimée sur l’avis. Comptez votre délai à partir de cette date, pas du jour où vous l’avez
        ouvert.
    value_type: date
  - id: traffic_fine.amount
    official_label: Montant de l’amende
    meaning:
      en: >-
        The amount that applies today. A first notice can show three: reduced, standard and increased.
      fr: >-
        Le montant applicable aujourd’hui. Un premier avis peut en indiquer trois : minoré, normal et majoré.
    value_type: amount
  - id: traffic_fine.dispute_reason
    official_label: Motif de la contestation
    meaning:
      en: "Only if you contest: your reason. It decides which proof you must send."
      fr: "Seulement si vous contestez : votre motif. Il détermine les justificatifs à joindre."
    value_type: choice
    options:
      - value: not_my_vehicle
        label:
          en: The vehicle was sold, stolen, scrapped or not mine
          fr: Le véhicule était vendu, volé, détruit ou n’était pas le mien
      - value: other_driver
        label:
          en: Someone else was driving
          fr: Quelqu’un d’autre conduisait
      - value: offence_disputed
        label:
          en: I dispute the offence
          fr: Je conteste l’infraction
    required: false
  - id: traffic_fine.payment_reference
    official_label: Numéro de télépaiement
    meaning:
      en: "Only if you pay: the long number on the carte de paiement that came with the notice."
      fr: "Seulement si vous payez : le long numéro de la carte de paiement jointe à l’avis."
    required: false
  - id: traffic_fine.payment_key
    official_label: Clé
    meaning:
      en: "Only if you pay: the short check number that goes with the numéro de télépaiement."
      fr: >-
        Seulement si vous payez : le petit numéro de contrôle qui accompagne le numéro de télépaiement.
    required: false
documents:
  - code: traffic_fine_notice
  - code: vehicle_registration_certificate
    note:
      en: To ask for the speed camera photo.
      fr: Pour demander la photo du radar.
    required: false
  - code: identity_document
    note:
      en: To ask for the speed camera photo.
      fr: Pour demander la photo du radar.
    required: false
mistakes:
  - en: >-
      Paying when someone else was driving. You admit the offence, and it is too late to name them.
    fr: >-
      Payer alors que quelqu’un d’autre conduisait. Vous reconnaissez l’infraction, et il est trop tard pour
      le désigner.
  - en: >-
      Thinking that you have 60 days to contest. The extra 15 days are only for paying by card online or by
      phone.
    fr: >-
      Croire que vous avez 60 jours pour contester. Les 15 jours de plus ne valent que pour le télépaiement
      par carte.
  - en: >-
      Moving without updating your carte grise. Notices go to your old address and the fine increases.
    fr: >-
      Déménager sans modifier votre carte grise. Les avis partent à l’ancienne adresse et l’amende est majorée.
  - en: Paying through a link in a text message. Type amendes.gouv.fr yourself.
    fr: Payer par un lien reçu par SMS. Tapez vous-même amendes.gouv.fr.
after_submission:
  en: >-
    If you paid, the fine is settled. If you contested, the officier du ministère public examines your request.
    You get your deposit back if the case is dropped or a court clears you.
  fr: >-
    Si vous avez payé, l’amende est réglée. Si vous avez contesté, l’officier du ministère public examine
    votre requête. La consignation vous est rendue en cas de classement sans suite ou de relaxe.
without_response:
  en: >-
    Look up your file on the ANTAI website, or call the number on the notice. Never ignore an increased fine:
    the Trésor public can take it from your bank account.


    If you missed the first notice because you moved, update your carte grise at once and contact the office
    on the notice. You may be allowed to pay the standard amount.
  fr: >-
    Consultez votre dossier sur le site de l’ANTAI, ou appelez le numéro indiqué sur l’avis. N’ignorez jamais
    une amende majorée : le Trésor public peut la saisir sur votre compte bancaire.


    Si un déménagement vous a fait manquer le premier avis, modifiez tout de suite votre carte grise et contactez
    le service indiqué sur l’avis. Vous pourrez peut-être payer le montant normal.
term_keys:
  - avis_contravention
  - amende_forfaitaire
  - amende_majoree
  - antai
  - consignation
  - forfait_post_stationnement
related_procedure_codes: [address_change, driving_licence_exchange]
sources:
  - id: F18509
    publisher: Service Public
    title: Amende forfaitaire en cas de contravention au code de la route
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F18509
    updated_on: 2026-11-20
  - id: F18510
    publisher: Service Public
    title: Comment contester une amende majorée si l’on n’a pas reçu l'avis de contravention ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F18510
    updated_on: 2025-06-24
  - id: F34440
    publisher: Service Public
    title: Forfait post-stationnement en cas de stationnement non payé
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34440
    updated_on: 2026-10-29
  - id: F414
    publisher: Service Public
    title: Quelle amende risque un étranger en cas d'infraction routière en France ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F414
    updated_on: 2026-10-14
  - id: F31716
    publisher: Service Public
    title: Saisie administrative à tiers détenteur (SATD)
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F31716
    updated_on: 2026-04-01
