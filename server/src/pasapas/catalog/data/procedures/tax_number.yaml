code: tax_number
topic: tax
title:
  en: Tax number and online account
  fr: Numéro fiscal et espace en ligne
summary:
  en: >-
    Ask your local tax office to check your identity, at the counter or by post. You can then use your tax
    number (numéro fiscal) to open your account on impots.gouv.fr.
  fr: >-
    Faites vérifier votre identité par votre service des impôts, au guichet ou par courrier. Vous pourrez
    ensuite créer votre espace sur impots.gouv.fr avec votre numéro fiscal.
keywords:
  en: >-
    tax number, tax ID, TIN, tax identification number, fiscal number, numero fiscal, SPI number, 13 digits,
    impots.gouv account, create online tax account, cannot log in to tax website, lost tax number, bank asks
    for tax number
  fr: >-
    numéro fiscal, identifiant fiscal, NIF, numéro SPI, 13 chiffres, compte impots.gouv, créer mon espace
    Finances publiques, espace particulier, numéro d’accès en ligne, connexion au site des impôts, numéro
    fiscal perdu
audience:
  en: People living in France who have no French tax number or online tax account yet.
  fr: >-
    Les personnes qui vivent en France et n’ont pas encore de numéro fiscal français ou d’espace en ligne.
exclusions:
  en: >-
    You do not need a number to file a first return on paper. If you have ever had a French tax notice, you
    already have one.
  fr: >-
    Aucun numéro n’est nécessaire pour une première déclaration papier. Si vous avez déjà reçu un avis d’impôt
    français, vous en avez déjà un.
office:
  name:
    en: Your tax office (service des impôts des particuliers)
    fr: Votre service des impôts des particuliers
  url: https://www.impots.gouv.fr/portail/contacts
cost:
  en: Free.
  fr: Gratuit.
deadline_rule:
  en: >-
    There is no deadline. To file online, ask well before filing opens in April 2027, as no processing time
    is given.
  fr: >-
    Il n’y a pas de date limite. Pour déclarer en ligne, faites la demande bien avant l’ouverture d’avril
    2027 : aucun délai de traitement n’est annoncé.

steps:
  - code: check_existing_number
    title:
      en: Check whether you already have one
      fr: Vérifiez si vous en avez déjà un
    detail:
      en: >-
        Look for a 13-digit numéro fiscal on any French tax notice, pre-filled return or letter from the tax
        office. It is not your social security number. If you find one, go straight to creating your account.
      fr: >-
        Cherchez un numéro fiscal à 13 chiffres sur un avis d’impôt, une déclaration préremplie ou un courrier
        des impôts. Ce n’est pas votre numéro de sécurité sociale. Si vous le trouvez, passez directement
        à la création de votre espace.
    term_keys: [numero_fiscal, avis_impot]

  - code: prepare_details
    title:
      en: Prepare your details
      fr: Préparez vos informations
    detail:
      en: >-
        The tax office needs your names, your date and place of birth, your postal address and a copy of an
        identity document. Give an email address too, for the answer.
      fr: >-
        Les impôts demandent vos nom et prénoms, vos date et lieu de naissance, votre adresse postale et la
        copie d’une pièce d’identité. Donnez aussi une adresse e-mail pour la réponse.
    field_ids:
      - tax_number.birth_surname
      - tax_number.first_names
      - tax_number.birth_date
      - tax_number.birth_city
      - tax_number.birth_country
      - tax_number.address
      - tax_number.email

  - code: request_identity_check
    title:
      en: Ask your tax office
      fr: Adressez-vous aux impôts
    detail:
      en: >-
        Find the office for your address, then go to the counter or write. You can say: « Je souhaite obtenir
        mon numéro fiscal pour créer mon espace en ligne. » Once your identity is checked, you receive an
        email.
      fr: >-
        Trouvez le service de votre domicile, puis allez au guichet ou écrivez. Vous pouvez dire : « Je souhaite
        obtenir mon numéro fiscal pour créer mon espace en ligne. » Une fois votre identité vérifiée, vous
        recevez un e-mail.
    url: https://www.impots.gouv.fr/portail/contacts
    term_keys: [service_impots_particuliers]

  - code: create_account
    title:
      en: Create your online account
      fr: Créez votre espace en ligne
    detail:
      en: >-
        On impots.gouv.fr, enter your tax number and date of birth, then your email address and a password.
        Without the identity check, the site asks for the online access number on your return and the reference
        income on your last notice. You can also use FranceConnect.
      fr: >-
        Sur impots.gouv.fr, saisissez votre numéro fiscal et votre date de naissance, puis votre e-mail et
        un mot de passe. Sans vérification d’identité, le site demande le numéro d’accès en ligne de votre
        déclaration et le revenu fiscal de référence de votre dernier avis. Vous pouvez aussi utiliser FranceConnect.
    url: https://cfspart.impots.gouv.fr/LoginMDP
    field_ids: [tax_number.tax_number]
    term_keys:
      - espace_finances_publiques
      - numero_acces_en_ligne
      - revenu_fiscal_reference
      - franceconnect

  - code: confirm_email
    title:
      en: Confirm your email address
      fr: Confirmez votre adresse e-mail
    detail:
      en: >-
        Open the link in the confirmation email within 24 hours. After that, you sign in with your password
        and a six-digit code sent by email.
      fr: >-
        Ouvrez le lien de l’e-mail de confirmation dans les 24 heures. Ensuite, vous vous connectez avec votre
        mot de passe et un code à six chiffres reçu par e-mail.
    warning:
      en: Never give your password or this code to anyone.
      fr: Ne communiquez jamais votre mot de passe ni ce code.

fields:
  - id: tax_number.birth_surname
    official_label: Nom
    meaning:
      en: Your birth surname, spelled exactly as on the identity document you will show.
      fr: >-
        Votre nom de naissance, écrit exactement comme sur la pièce d’identité que vous présenterez.
    dossier_key: identity.birth_surname

  - id: tax_number.first_names
    official_label: Prénoms
    meaning:
      en: All your given names, in the same order as on your identity document.
      fr: Tous vos prénoms, dans le même ordre que sur votre pièce d’identité.
    dossier_key: identity.first_names

  - id: tax_number.birth_date
    official_label: Date de naissance
    meaning:
      en: Your date of birth. You will need it again to create the account.
      fr: Votre date de naissance. Elle vous sera redemandée pour créer votre espace.
    value_type: date
    dossier_key: identity.birth_date

  - id: tax_number.birth_city
    official_label: Lieu de naissance
    meaning:
      en: The town where you were born, as on your identity document.
      fr: Votre ville de naissance, comme sur votre pièce d’identité.
    dossier_key: identity.birth_city

  - id: tax_number.birth_country
    official_label: Pays de naissance
    meaning:
      en: The country where you were born, in French.
      fr: Votre pays de naissance, en français.
    dossier_key: identity.birth_country

  - id: tax_number.address
    official_label: Adresse postale
    meaning:
      en: The address in France where you receive post.
      fr: L’adresse en France où vous recevez votre courrier.
    tip:
      en: Check that your name is on the letterbox.
      fr: Vérifiez que votre nom est sur la boîte aux lettres.
    dossier_key: address.full

  - id: tax_number.email
    official_label: Adresse mail
    meaning:
      en: >-
        An email address that you will keep. The tax office answers there, and sends a code there when you
        sign in.
      fr: >-
        Une adresse e-mail que vous garderez. Les impôts y répondent, et y envoient un code lors de la connexion.
    value_type: email
    dossier_key: identity.email

  - id: tax_number.tax_number
    official_label: Numéro fiscal
    meaning:
      en: >-
        The 13-digit number the tax office gave you. Keep it in your dossier for your next forms.
      fr: >-
        Le numéro à 13 chiffres attribué par les impôts. Gardez-le dans votre dossier pour vos prochains formulaires.
    value_type: tax_number
    dossier_key: tax.number
    required: false
    term_keys: [numero_fiscal]

documents:
  - code: identity_document
    note:
      en: A clear copy. Bring the original to the counter.
      fr: Une copie lisible. Apportez l’original au guichet.
  - code: proof_of_address
    note:
      en: Not on the official list, but useful to have with you.
      fr: Absent de la liste officielle, mais utile à avoir sur vous.
    required: false

mistakes:
  - en: Missing the filing deadline while waiting for a number. File on paper instead.
    fr: Manquer la date limite en attendant un numéro. Déclarez plutôt sur papier.
  - en: Typing your social security number or a foreign tax number.
    fr: Saisir son numéro de sécurité sociale ou un numéro fiscal étranger.
  - en: Spelling your name differently from your identity document.
    fr: Écrire son nom autrement que sur sa pièce d’identité.
after_submission:
  en: >-
    An email tells you when you can create your account. There you can file, download your tax notices, change
    your withholding rate and write to the tax office.
  fr: >-
    Un e-mail vous indique quand créer votre espace. Vous pourrez y déclarer, télécharger vos avis, modifier
    votre taux de prélèvement et écrire aux impôts.
without_response:
  en: >-
    Check your spam folder, then go to the counter or call 0809 401 401. If you have no number when filing
    opens, send your first return on paper. The number will be on your tax notice.
  fr: >-
    Regardez dans vos courriers indésirables, puis allez au guichet ou appelez le 0809 401 401. Sans numéro
    à l’ouverture de la déclaration, envoyez votre première déclaration sur papier. Le numéro figurera sur
    votre avis d’impôt.
term_keys:
  - numero_fiscal
  - espace_finances_publiques
  - numero_acces_en_ligne
  - service_impots_particuliers
  - messagerie_securisee
letter_template_codes: [cover_letter, follow_up]
related_procedure_codes: [first_tax_return, withholding_rate]

sources:
  - id: F369
    publisher: Service Public
    title: Impôt sur le revenu - Première déclaration de revenus
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F369
    updated_on: 2026-06-05
  - id: F36401
    publisher: Service Public
    title: Quels sont les impôts payés par un étranger en France ?
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/F36401
    updated_on: 2026-04-15
  - id: 2041-NOT
    publisher: DGFiP
    title: "Notice 2041-NOT : remplir la déclaration de revenus 2025"
    url: https://www.service-public.gouv.fr/particuliers/vosdroits/R1281
    updated_on: 2026-02-25
  - id: cerfa-10330
    publisher: DGFiP
    title: "Formulaire 2042 : déclaration des revenus 2025"
    url: https://www.impots.gouv.fr/portail/formulaire/2042/declaration-des-revenus
    updated_on: 2026-04-23
