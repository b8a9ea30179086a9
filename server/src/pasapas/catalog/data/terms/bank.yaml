- key: rib
  term: RIB
  aliases: [relevé d’identité bancaire]
  explanation:
    en: >-
      A slip with your name, IBAN and BIC, found in your banking app. You give it to an employer or an office
      so that they can pay you. It shows no balance and no card number.
    fr: >-
      Un document avec votre nom, votre IBAN et votre BIC, disponible dans votre application bancaire. Vous
      le donnez à un employeur ou à un organisme pour être payé. Il ne montre ni solde ni numéro de carte.
  example: Joignez un RIB à votre nom.
  example_meaning:
    en: Attach the details of a bank account in your name.
    fr: Envoyez les coordonnées de votre propre compte, pas celles d’un proche.

- key: iban
  term: IBAN
  explanation:
    en: >-
      Your account number in international form. Its first two letters give the country: a French one starts
      with FR. An account with another prefix is a foreign account for your tax return.
    fr: >-
      Votre numéro de compte au format international. Les deux premières lettres indiquent le pays : FR pour
      la France. Avec un autre préfixe, c’est un compte à l’étranger pour les impôts.
  example: Saisissez l’IBAN du compte à créditer.
  example_meaning:
    en: Enter the IBAN of the account to be paid.
    fr: Tapez le numéro du compte où vous voulez recevoir l’argent.

- key: code_bic
  term: code BIC
  aliases: [code SWIFT]
  explanation:
    en: >-
      The code that identifies your bank. It is printed next to the IBAN on your RIB. On a tax form, “BIC”
      means something else: business profits.
    fr: >-
      Le code qui identifie votre banque. Il figure à côté de l’IBAN sur votre RIB. Sur un formulaire d’impôt,
      « BIC » désigne autre chose : des bénéfices professionnels.
  example: Indiquez votre IBAN et votre code BIC.
  example_meaning:
    en: Give your IBAN and your bank’s code.
    fr: Recopiez ces deux références depuis votre RIB.

- key: compte_courant
  term: compte courant
  aliases: [compte de dépôt]
  explanation:
    en: >-
      An everyday bank account, for your pay, your card and your bills. Opening one is free, but the bank
      may charge for running it.
    fr: >-
      Le compte de tous les jours, pour le salaire, la carte et les factures. L’ouverture est gratuite, mais
      la banque peut facturer sa gestion.
  example: Je déclare ne détenir aucun compte de dépôt en France.
  example_meaning:
    en: I declare that I have no current account in France.
    fr: Vous affirmez ne pas avoir de compte courant en France.

- key: convention_compte
  term: convention de compte
  explanation:
    en: The contract that you sign with the bank. It sets out how the account is opened, run and closed.
    fr: >-
      Le contrat que vous signez avec la banque. Il fixe les règles d’ouverture, de fonctionnement et de fermeture
      du compte.
  example: Veuillez signer votre convention de compte.
  example_meaning:
    en: Please sign your account agreement.
    fr: Signez le contrat pour que le compte soit ouvert.

- key: droit_compte
  term: droit au compte
  explanation:
    en: >-
      Your right to a bank account. If a bank refuses you and you have no account of your own in France, the
      Banque de France names a bank that must open one, with free basic services.
    fr: >-
      Si une banque vous refuse et que vous n’avez pas de compte individuel en France, la Banque de France
      désigne une banque qui doit vous en ouvrir un, avec des services de base gratuits.
  example: Vous pouvez saisir la Banque de France au titre du droit au compte.
  example_meaning:
    en: You can apply to the Banque de France under the right to an account.
    fr: Après ce refus, la Banque de France peut vous trouver une banque.

- key: banque_france
  term: Banque de France
  explanation:
    en: >-
      France’s central bank. It does not hold everyday accounts, but it names a bank for you if you have been
      refused one.
    fr: >-
      La banque centrale du pays. Elle n’ouvre pas de compte courant aux particuliers, mais elle vous désigne
      une banque en cas de refus.
  example: La Banque de France a désigné l’établissement suivant.
  example_meaning:
    en: The Banque de France has named the following bank.
    fr: Voici la banque à contacter pour ouvrir votre compte.

- key: frais_tenue_compte
  term: frais de tenue de compte
  explanation:
    en: >-
      What a bank charges for running your account. It must appear in the bank’s price list, and can continue
      on an empty account until you close it.
    fr: >-
      Ce que la banque facture pour gérer votre compte. Ces frais figurent dans ses tarifs, et peuvent continuer
      sur un compte vide tant qu’il n’est pas fermé.
  example: Les frais de tenue de compte sont prélevés chaque trimestre.
  example_meaning:
    en: Account fees are taken every quarter.
    fr: La banque retire ces frais de votre compte tous les trois mois.

- key: prelevement_sepa
  term: prélèvement SEPA
  aliases: [prélèvement automatique]
  explanation:
    en: >-
      A direct debit: an organisation takes money from your account, after you allow it by signing a mandate
      (mandat).
    fr: >-
      Un organisme retire lui-même l’argent de votre compte, après que vous l’avez autorisé en signant un
      mandat.
  example: Le règlement s’effectue par prélèvement SEPA.
  example_meaning:
    en: Payment is by direct debit.
    fr: La somme sera retirée automatiquement de votre compte.

- key: virement
  term: virement bancaire
  aliases: [virement SEPA]
  explanation:
    en: >-
      A bank transfer: money sent from one account to another, using the IBAN. Salaries and benefits are paid
      this way.
    fr: >-
      Un envoi d’argent d’un compte à un autre, grâce à l’IBAN. Les salaires et les aides sont versés ainsi.
  example: Vous serez remboursé par virement bancaire.
  example_meaning:
    en: You will be refunded by bank transfer.
    fr: L’argent arrivera directement sur votre compte.

- key: mediateur_bancaire
  term: médiateur bancaire
  explanation:
    en: >-
      An independent person who looks at disputes with your bank, free of charge. Complain to the bank in
      writing first, then contact the mediator within 1 year of that complaint.
    fr: >-
      Une personne indépendante qui examine gratuitement un litige avec votre banque. Écrivez d’abord une
      réclamation à la banque, puis saisissez le médiateur dans l’année qui suit.
  example: En cas de désaccord persistant, vous pouvez saisir le médiateur bancaire.
  example_meaning:
    en: If you still disagree, you can go to the banking mediator.
    fr: Si la réponse de la banque ne suffit pas, un tiers peut étudier votre cas.
