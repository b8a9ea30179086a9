code: carte_vitale
topic: health
title:
  en: Get your carte Vitale
  fr: Obtenir votre carte Vitale
summary:
  en: >-
    The carte Vitale is the free green card that gets your care refunded in about a week, with no paperwork. Order it
    from your ameli account once you have a permanent social security number.
  fr: >-
    La carte Vitale est la carte verte gratuite qui fait rembourser vos soins en une semaine environ, sans papier.
    Commandez-la sur votre compte ameli dès que vous avez un numéro de sécurité sociale définitif.
keywords:
  en: >-
    carte Vitale, vital card, green health card, health insurance card, card the pharmacy asks for, order card, lost
    or stolen carte Vitale, update card, ameli account, permanent number
  fr: >-
    carte Vitale, carte verte de santé, carte de sécu, carte demandée à la pharmacie, commander la carte, carte Vitale
    perdue ou volée, mise à jour, compte ameli, numéro définitif
audience:
  en: >-
    People covered by French health insurance who have a permanent social security number. A parent can ask for a
    child’s card from the age of 12.
  fr: >-
    Les personnes affiliées à l’Assurance maladie qui ont un numéro de sécurité sociale définitif. Un parent peut
    demander une carte pour son enfant dès 12 ans.
exclusions:
  en: >-
    You can’t order it with a temporary number. If you have no number yet, join health insurance first. Members of the
    farming scheme order it from their MSA account.
  fr: >-
    Un numéro provisoire ne permet pas de la commander. Sans numéro, inscrivez-vous d’abord à l’Assurance maladie. Au
    régime agricole, la demande se fait dans l’espace MSA.
office:
  name:
    en: Your health insurance fund (CPAM)
    fr: Votre caisse d’assurance maladie (CPAM)
  url: https://www.ameli.fr/assure/remboursements/etre-bien-rembourse/carte-vitale
cost:
  en: The card is free.
  fr: La carte est gratuite.
deadline_rule:
  en: There is no deadline. Order it as soon as your permanent number arrives.
  fr: Il n’y a pas de date limite. Commandez-la dès que vous recevez votre numéro définitif.
steps:
  - code: check_permanent_number
    title:
      en: Check that your number is permanent
      fr: Vérifiez que votre numéro est définitif
    detail:
      en: >-
        People born abroad first get a temporary number. Only the permanent number lets you order the card. If you are
        not sure which you have, call 3646.
      fr: >-
        Les personnes nées à l’étranger reçoivent d’abord un numéro provisoire. Seul le numéro définitif permet de
        commander la carte. En cas de doute, appelez le 3646.
    field_ids: [carte_vitale.social_security_number]
    term_keys: [numero_securite_sociale, numero_identification_attente]

  - code: create_ameli_account
    title:
      en: Create your ameli account
      fr: Créez votre compte ameli
    detail:
      en: >-
        Open the account online, by phone or at a CPAM desk. Check the postal address in it, because the card is sent
        there.
      fr: >-
        Ouvrez le compte en ligne, par téléphone ou à l’accueil de la CPAM. Vérifiez l’adresse postale : la carte y
        sera envoyée.
    url: https://www.ameli.fr/assure/adresses-et-contacts/votre-compte-ameli/creer-votre-compte-ameli
    field_ids: [carte_vitale.address]
    term_keys: [ameli, cpam]

  - code: order_card
    title:
      en: Order the card
      fr: Commandez la carte
    detail:
      en: >-
        Order it in your ameli account or app, with a photo of your face and of your identity document. You can also
        fill in and post the form “Ma nouvelle carte Vitale” from your CPAM.
      fr: >-
        Commandez-la dans votre compte ou l’application ameli, avec une photo de votre visage et de votre pièce
        d’identité. Vous pouvez aussi renvoyer le formulaire « Ma nouvelle carte Vitale » de votre CPAM.
    warning:
      en: A text, email or call that asks you to pay for the card is a scam. Never give your bank card number.
      fr: >-
        Un SMS, un e-mail ou un appel qui demande de payer la carte est une arnaque. Ne donnez jamais votre numéro de
        carte bancaire.
    url: https://assure.ameli.fr/PortailAS/appmanager/PortailAS/assure?_nfpb=true&_pageLabel=as_commande_vitale_page
    term_keys: [carte_vitale]

  - code: download_certificate
    title:
      en: Use your certificate while you wait
      fr: Utilisez votre attestation en attendant
    detail:
      en: >-
        Download your attestation de droits and show it to doctors and pharmacies. If they give you a paper feuille de
        soins, sign it and send it to your CPAM for a refund.
      fr: >-
        Téléchargez votre attestation de droits et montrez-la au médecin et à la pharmacie. Si on vous remet une
        feuille de soins papier, signez-la et envoyez-la à votre CPAM.
    term_keys: [attestation_droits, feuille_soins]

  - code: check_card
    title:
      en: Check the card and keep it updated
      fr: Vérifiez la carte et mettez-la à jour
    detail:
      en: >-
        Read the sheet that comes with the card and report any error to your CPAM. Update the card at least once a
        year, and after a move, a birth or a new doctor. Most pharmacies have a terminal for this.
      fr: >-
        Lisez la feuille jointe à la carte et signalez toute erreur à votre CPAM. Mettez la carte à jour au moins une
        fois par an, et après un déménagement, une naissance ou un changement de médecin. La plupart des pharmacies
        ont une borne.
    term_keys: [carte_vitale, medecin_traitant]
fields:
  - id: carte_vitale.social_security_number
    official_label: Numéro de sécurité sociale
    meaning:
      en: "Your permanent number, from your attestation de droits: 13 digits, then a 2-digit key."
      fr: "Votre numéro définitif, sur votre attestation de droits : 13 chiffres, puis une clé à 2 chiffres."
    value_type: social_security_number
    dossier_key: identity.social_security_number
    term_keys: [numero_securite_sociale]

  - id: carte_vitale.address
    official_label: Adresse postale
    meaning:
      en: Where the card will be sent. Your name must be on the letterbox.
      fr: L’adresse d’envoi de la carte. Votre nom doit être sur la boîte aux lettres.
    dossier_key: address.full
documents:
  - code: identity_document
  - code: identity_photo
    note:
      en: In the ameli app you can take the photo with your phone.
      fr: Dans l’application ameli, vous pouvez prendre la photo avec votre téléphone.
mistakes:
  - en: Putting off care until the card arrives. Your attestation de droits already proves your cover.
    fr: Reporter des soins en attendant la carte. Votre attestation de droits prouve déjà votre couverture.
  - en: Believing a message that says your card has expired. The card has no expiry date.
    fr: Croire un message qui dit que votre carte a expiré. La carte n’a pas de date de fin.
  - en: Relying only on the carte Vitale app. Not every practice can read it yet, so carry the card.
    fr: >-
      Compter seulement sur l’appli carte Vitale. Tous les cabinets ne la lisent pas encore : gardez la carte avec
      vous.
after_submission:
  en: >-
    A first card usually takes 2 weeks when ordered online, and about 3 weeks by post. Show it at every appointment
    and at the pharmacy.
  fr: >-
    Une première carte arrive en général en 2 semaines après une commande en ligne, et en 3 semaines environ par
    courrier. Présentez-la à chaque consultation et à la pharmacie.
without_response:
  en: >-
    Check your messages and your address on ameli, then call 3646. If the card is lost or stolen, report it in your
    account and order another.
  fr: >-
    Vérifiez vos messages et votre adresse sur ameli, puis appelez le 3646. En cas de perte ou de vol, faites la
    déclaration dans votre compte et commandez une autre carte.
term_keys: [carte_vitale, ameli, attestation_droits, tiers_payant, feuille_soins]
letter_template_codes: [follow_up]
related_procedure_codes: [health_insurance, primary_doctor, child_health_cover]
plan_rules:
  - stage: first_year
    reason:
      en: Once you have a permanent social security number, this card makes refunds automatic.
      fr: Dès que vous avez un numéro de sécurité sociale définitif, cette carte rend les remboursements automatiques.
sources:
  - id: F265
    publisher: Service Public
    title: Carte Vitale
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F265
    updated_on: 2026-08-29
  - id: F10662
    publisher: Service Public
    title: Comment obtenir une attestation de droits (attestation Vitale) ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F10662
    updated_on: 2026-08-07
  - id: F16467
    publisher: Service Public
    title: Immatriculation à la Sécurité sociale pour un salarié qui arrive en France
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F16467
    updated_on: 2026-09-18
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
