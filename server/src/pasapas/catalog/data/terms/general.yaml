- key: cerfa
  term: Cerfa
  explanation:
    en: >-
      An official French form. Its number is printed near the top, and the digits after the star give the
      edition.
    fr: >-
      Un formulaire officiel. Son numéro est imprimé en haut, et les chiffres après l’étoile indiquent la
      version.
  example: Veuillez retourner le formulaire Cerfa complété et signé.
  example_meaning:
    en: Please send back the official form, filled in and signed.
    fr: Remplissez le formulaire officiel, signez-le et renvoyez-le.

- key: justificatif_domicile
  term: justificatif de domicile
  explanation:
    en: >-
      Proof of where you live, in your name, such as an energy bill or a rent receipt. Each office says how
      recent it must be, often 3 or 6 months.
    fr: >-
      Une preuve de votre adresse, à votre nom, comme une facture d’énergie ou une quittance de loyer. Chaque
      organisme fixe son ancienneté maximale, souvent 3 ou 6 mois.
  example: Merci de fournir un justificatif de domicile de moins de six mois.
  example_meaning:
    en: Please provide a proof of address less than six months old.
    fr: Envoyez un document récent qui montre votre nom et votre adresse.

- key: piece_justificative
  term: pièce justificative
  explanation:
    en: >-
      A document that proves something you have declared. In official letters, « pièce » means a document.
    fr: >-
      Un document qui prouve ce que vous avez déclaré. Dans un courrier officiel, « pièce » veut dire document.
  example: Il manque une pièce justificative à votre dossier.
  example_meaning:
    en: A supporting document is missing from your file.
    fr: Vous devez encore envoyer un document.

- key: lettre_recommandee
  term: lettre recommandée
  aliases: [courrier recommandé, LRAR, pli recommandé]
  explanation:
    en: >-
      Registered post, delivered against a signature. Ask for it « avec avis de réception » to get proof of
      delivery. Always collect one sent to you: a time limit may already be running.
    fr: >-
      Un courrier remis contre signature. Demandez-le « avec avis de réception » pour avoir la preuve de sa
      remise. Allez toujours chercher ceux qu’on vous envoie : un délai court peut-être déjà.
  example: Votre recours doit être adressé par lettre recommandée.
  example_meaning:
    en: Your appeal must be sent by registered post.
    fr: Envoyez votre contestation par un courrier remis contre signature.

- key: accuse_reception
  term: accusé de réception
  aliases: [avis de réception]
  explanation:
    en: >-
      Proof that your letter or request arrived, with the date. One from an office also says when its silence
      will count as a yes or a no. Keep it.
    fr: >-
      La preuve datée que votre courrier ou votre demande est arrivé. Celui d’une administration indique aussi
      quand son silence vaudra accord ou refus. Gardez-le.
  example: Le présent accusé de réception ne préjuge pas de la suite donnée à votre demande.
  example_meaning:
    en: This receipt does not say what the decision on your request will be.
    fr: Votre demande est arrivée, mais rien n’est encore décidé.

- key: mise_en_demeure
  term: mise en demeure
  explanation:
    en: >-
      A formal warning to pay or act by a set date, before stronger measures. You can still answer: contact
      the sender before that date.
    fr: >-
      Un avertissement officiel qui vous demande de payer ou d’agir avant une date, sous peine de mesures
      plus fortes. Vous pouvez encore répondre : contactez l’expéditeur avant cette date.
  example: La présente lettre vaut mise en demeure de payer.
  example_meaning:
    en: This letter is a formal demand for payment.
    fr: Payez ou répondez vite, sinon des poursuites peuvent commencer.

- key: recours_gracieux
  term: recours gracieux
  explanation:
    en: >-
      A letter asking the office that made a decision to change it. You usually have 2 months. It does not
      extend the time to appeal an order to leave France.
    fr: >-
      Une lettre qui demande à l’auteur d’une décision de la changer. Le délai est en général de 2 mois. Elle
      ne prolonge pas le délai de recours contre une obligation de quitter le territoire.
  example: Vous pouvez former un recours gracieux auprès de mes services.
  example_meaning:
    en: You can ask my office to reconsider.
    fr: Vous pouvez nous écrire pour demander un nouvel examen.

- key: recours_hierarchique
  term: recours hiérarchique
  explanation:
    en: >-
      A letter asking the superior of an office to change its decision, such as the interior minister for
      a préfet. You usually have 2 months. It does not extend the time to appeal an order to leave France.
    fr: >-
      Une lettre au supérieur de l’auteur d’une décision, par exemple le ministre de l’Intérieur pour un préfet.
      Le délai est en général de 2 mois. Elle ne prolonge pas le délai de recours contre une obligation de
      quitter le territoire.
  example: Un recours hiérarchique peut être adressé au ministre de l’Intérieur.
  example_meaning:
    en: You can appeal to the interior minister.
    fr: Vous pouvez demander au ministre de changer cette décision.

- key: recours_contentieux
  term: recours contentieux
  explanation:
    en: >-
      Asking a court to cancel or change a decision. The limit is often 2 months, but it is much shorter for
      some residence decisions. Get legal advice quickly.
    fr: >-
      Une demande faite à un tribunal d’annuler ou de changer une décision. Le délai est souvent de 2 mois,
      mais bien plus court pour certaines décisions de séjour. Faites-vous conseiller vite.
  example: Cette décision peut faire l’objet d’un recours contentieux.
  example_meaning:
    en: This decision can be challenged in court.
    fr: Vous pouvez demander à un juge d’examiner cette décision.

- key: rapo
  term: recours administratif préalable obligatoire
  aliases: [Rapo]
  explanation:
    en: >-
      An appeal that you must make to the administration before a court will hear you, for example after a
      visa refusal. The decision gives the address and the time limit.
    fr: >-
      Un recours à faire auprès de l’administration avant de pouvoir saisir un juge, par exemple après un
      refus de visa. La décision indique l’adresse et le délai.
  example: >-
    Toute saisine du juge doit être précédée d’un recours administratif préalable obligatoire.
  example_meaning:
    en: You must appeal to the administration before you go to court.
    fr: Contestez d’abord auprès de l’administration, puis seulement devant le juge.

- key: voies_delais_recours
  term: voies et délais de recours
  aliases: [délais et voies de recours]
  explanation:
    en: >-
      The part of a decision that says how to contest it and by when. It is often in small print, at the end
      or on the back. Read it first.
    fr: >-
      La partie d’une décision qui explique comment la contester et dans quel délai. Elle est souvent en petits
      caractères, à la fin ou au dos. Lisez-la en premier.
  example: Les voies et délais de recours figurent au verso.
  example_meaning:
    en: How and when to appeal is explained on the back.
    fr: Tournez la page pour savoir comment contester.

- key: tribunal_administratif
  term: tribunal administratif
  explanation:
    en: >-
      The court for disputes with a public authority, such as a préfecture. It is not a criminal court.
    fr: >-
      Le tribunal qui juge les litiges avec une administration, comme la préfecture. Ce n’est pas un tribunal
      pénal.
  example: Vous pouvez saisir le tribunal administratif de votre lieu de résidence.
  example_meaning:
    en: You can go to the administrative court for the area where you live.
    fr: Vous pouvez contester devant le juge de votre région.

- key: commissaire_justice
  term: commissaire de justice
  aliases: [huissier de justice, huissier]
  explanation:
    en: >-
      A legal officer, formerly called a huissier, who delivers legal papers and collects debts. Do not ignore
      their letter: ask what the debt is and whether you can pay in instalments.
    fr: >-
      Un professionnel du droit, autrefois appelé huissier, qui remet des actes et recouvre des dettes. N’ignorez
      pas son courrier : demandez l’origine de la dette et s’il est possible de payer en plusieurs fois.
  example: Sans règlement de votre part, le dossier sera confié à un commissaire de justice.
  example_meaning:
    en: If you do not pay, the file will be passed to a bailiff.
    fr: Si vous ne payez pas, un huissier vous réclamera la somme.

- key: aide_juridictionnelle
  term: aide juridictionnelle
  explanation:
    en: >-
      Legal aid. If your income is low, the state can pay all or part of your lawyer’s fees and court costs.
    fr: >-
      Si vos ressources sont faibles, l’État peut payer tout ou partie de vos frais d’avocat et de justice.
  example: Vous pouvez solliciter le bénéfice de l’aide juridictionnelle.
  example_meaning:
    en: You can apply for legal aid.
    fr: Vous pouvez demander à l’État de payer votre avocat.

- key: defenseur_droits
  term: Défenseur des droits
  aliases: [Défenseure des droits]
  explanation:
    en: >-
      An independent authority that helps for free when you cannot settle a problem with a public service.
      Contacting it does not pause your time to go to court.
    fr: >-
      Une autorité indépendante qui vous aide gratuitement en cas de litige avec un service public. La saisir
      ne suspend pas le délai pour aller au tribunal.
  example: Si le désaccord persiste, vous pouvez saisir le Défenseur des droits.
  example_meaning:
    en: If you still disagree, you can contact the Defender of Rights.
    fr: Si le problème n’est pas réglé, une aide gratuite et indépendante existe.

- key: franceconnect
  term: FranceConnect
  aliases: [France Connect]
  explanation:
    en: >-
      A way to sign in to many public websites with one account that you already have, such as your tax or
      health insurance account.
    fr: >-
      Un moyen de se connecter à de nombreux sites publics avec un compte que vous avez déjà, comme celui
      des impôts ou de l’Assurance maladie.
  example: Identifiez-vous avec FranceConnect pour accéder à la démarche.
  example_meaning:
    en: Sign in with FranceConnect to start.
    fr: Utilisez l’un de vos comptes existants pour vous connecter.

- key: france_services
  term: France Services
  explanation:
    en: >-
      Local offices where an adviser helps you for free with everyday paperwork and online procedures.
    fr: >-
      Des guichets de proximité où un conseiller vous aide gratuitement dans vos démarches, y compris en ligne.
  example: Un conseiller France Services peut vous accompagner dans cette démarche.
  example_meaning:
    en: A France Services adviser can help you with this.
    fr: Quelqu’un peut vous aider sur place, près de chez vous.

- key: attestation_honneur
  term: attestation sur l’honneur
  aliases: [déclaration sur l’honneur]
  explanation:
    en: >-
      A statement that you write, date and sign yourself to say that something is true. You need no notary.
      A false one can be punished.
    fr: >-
      Un texte que vous écrivez, datez et signez vous-même pour affirmer un fait. Aucun notaire n’est nécessaire.
      Une fausse attestation peut être punie.
  example: À défaut de justificatif, joignez une attestation sur l’honneur.
  example_meaning:
    en: If you have no proof, enclose a sworn statement.
    fr: Si vous n’avez pas de preuve, écrivez et signez que c’est vrai.

- key: attestation_hebergement
  term: attestation d’hébergement
  explanation:
    en: >-
      A statement signed by the person you live with, to prove your address. It goes with a copy of their
      identity document and usually their proof of address.
    fr: >-
      Un texte signé par la personne chez qui vous vivez, pour prouver votre adresse. On y joint une copie
      de sa pièce d’identité et, en général, son justificatif de domicile.
  example: Si vous résidez chez un tiers, fournissez une attestation d’hébergement.
  example_meaning:
    en: If you live in someone else’s home, provide a statement from your host.
    fr: La personne qui vous loge doit écrire que vous habitez chez elle.

- key: traduction_assermentee
  term: traduction assermentée
  aliases: [traducteur assermenté, traducteur agréé, traduction certifiée, traducteur habilité]
  explanation:
    en: >-
      An official translation by a translator on the list of a French court. You can find one on the website
      of the Cour de cassation.
    fr: >-
      Une traduction officielle, faite par un traducteur inscrit sur la liste d’une cour française. Vous en
      trouverez un sur le site de la Cour de cassation.
  example: Tout document en langue étrangère doit être accompagné d’une traduction assermentée.
  example_meaning:
    en: Any document in a foreign language must come with a sworn translation.
    fr: Faites traduire vos documents par un traducteur reconnu par la justice.

- key: apostille
  term: apostille
  explanation:
    en: >-
      A certificate that makes an official document usable abroad. You get it in the country that issued the document.
      Whether you need one depends on that country. For French documents, notaries have issued it since May 2025.
    fr: >-
      Un certificat qui permet d’utiliser un document officiel à l’étranger. Il se demande dans le pays qui a établi
      le document. Selon ce pays, il est nécessaire ou non. Pour un document français, ce sont les notaires qui la
      délivrent depuis mai 2025.
  example: L’acte de naissance doit être revêtu de l’apostille.
  example_meaning:
    en: The birth certificate must carry an apostille.
    fr: Faites authentifier l’acte de naissance dans le pays qui l’a délivré.

- key: legalisation
  term: légalisation
  explanation:
    en: >-
      An official check of the signature and stamp on a document, so that another country accepts it. For
      some countries an apostille is enough, or nothing is needed.
    fr: >-
      La vérification officielle de la signature et du cachet d’un document, pour qu’un autre pays l’accepte.
      Pour certains pays, une apostille suffit, ou rien n’est exigé.
  example: Cet acte ne peut être accepté sans légalisation.
  example_meaning:
    en: This certificate cannot be accepted unless it is legalised.
    fr: Faites d’abord authentifier ce document, puis renvoyez-le.

- key: mairie
  term: mairie
  aliases: [hôtel de ville]
  explanation:
    en: >-
      The town hall. It enrols children in primary school and records births and marriages. Residence permits
      are handled by the préfecture.
    fr: >-
      L’administration de votre commune. Elle inscrit les enfants à l’école primaire et enregistre les naissances
      et les mariages. Les titres de séjour relèvent de la préfecture.
  example: Adressez-vous à la mairie de votre domicile.
  example_meaning:
    en: Contact the town hall where you live.
    fr: Contactez les services de la ville où vous habitez.

- key: delai_franc
  term: délai franc
  aliases: [jour franc]
  explanation:
    en: >-
      A time limit counted in whole days, without the day it starts or the day it falls due. If it ends on
      a weekend or a public holiday, it runs to the next working day. Do not wait for the last day.
    fr: >-
      Un délai compté en jours entiers, sans le jour de départ ni celui de l’échéance. S’il finit un week-end
      ou un jour férié, il est reporté au jour ouvré suivant. N’attendez pas le dernier jour.
  example: Vous disposez d’un délai franc de deux mois.
  example_meaning:
    en: You have two clear months.
    fr: Vous avez deux mois entiers, sans compter le jour de départ.

- key: notification
  term: notification
  explanation:
    en: >-
      The official act of telling you about a decision. The time to appeal usually starts then, so keep the
      envelope or the message with its date.
    fr: >-
      Le fait de vous informer officiellement d’une décision. Le délai de recours commence en général à ce
      moment : gardez l’enveloppe ou le message daté.
  example: Le délai court à compter de la notification de la présente décision.
  example_meaning:
    en: The time limit starts when you are officially told of this decision.
    fr: Le délai commence quand cette décision vous est officiellement communiquée.

- key: forclusion
  term: forclusion
  aliases: [forclos]
  explanation:
    en: Losing the right to appeal because the time limit has passed.
    fr: La perte du droit de contester, parce que le délai est passé.
  example: Le recours doit être formé dans ce délai, sous peine de forclusion.
  example_meaning:
    en: You must appeal within this time or lose the right to do so.
    fr: Après ce délai, il sera trop tard pour contester.

- key: irrecevable
  term: irrecevable
  aliases: [irrecevabilité]
  explanation:
    en: >-
      Said of a request that is not examined because it is late, incomplete or made the wrong way. Ask whether
      you can correct it.
    fr: >-
      Se dit d’une demande qui n’est pas examinée parce qu’elle est tardive, incomplète ou mal présentée.
      Demandez si vous pouvez la corriger.
  example: Votre demande est irrecevable en l’état.
  example_meaning:
    en: Your request cannot be examined as it stands.
    fr: Il faut corriger votre demande pour qu’elle soit étudiée.

- key: classement_sans_suite
  term: classement sans suite
  aliases: [classé sans suite, classée sans suite]
  explanation:
    en: >-
      The file is closed with no further action. For an application, you get nothing and may have to apply
      again. For a fine, the case against you is dropped.
    fr: >-
      Le dossier est fermé. Pour une demande, vous n’obtenez rien et devrez peut-être recommencer. Pour une
      amende, les poursuites sont abandonnées.
  example: L’absence de réponse entraînera le classement sans suite de votre demande.
  example_meaning:
    en: If you do not reply, your application will be closed.
    fr: Répondez, sinon votre dossier sera fermé.

- key: cours_instruction
  term: en cours d’instruction
  aliases: [service instructeur]
  explanation:
    en: >-
      Your file is being examined by the office in charge, the service instructeur. This is a normal stage,
      not an investigation against you.
    fr: >-
      Votre dossier est examiné par le service qui en a la charge, le service instructeur. C’est une étape
      normale, pas une enquête contre vous.
  example: Votre dossier est en cours d’instruction.
  example_meaning:
    en: Your file is being examined.
    fr: Votre demande est à l’étude et rien n’est encore décidé.

- key: titre_executoire
  term: titre exécutoire
  explanation:
    en: >-
      A document that allows a debt to be collected by force, for example from your bank account. Contact
      the sender or a legal adviser quickly.
    fr: >-
      Un document qui permet de récupérer une dette de force, par exemple sur votre compte bancaire. Contactez
      vite l’expéditeur ou un conseiller juridique.
  example: Un titre exécutoire a été émis à votre encontre.
  example_meaning:
    en: An enforceable order has been issued against you.
    fr: La somme peut maintenant être prélevée sans votre accord.

- key: sous_huitaine
  term: sous huitaine
  explanation:
    en: Within eight days. To be safe, count from the date on the letter.
    fr: Dans les huit jours. Par prudence, comptez à partir de la date du courrier.
  example: Nous vous prions de régulariser votre situation sous huitaine.
  example_meaning:
    en: Please put this right within eight days.
    fr: Vous avez huit jours pour régler le problème.

- key: jour_ouvrable
  term: jour ouvrable
  explanation:
    en: >-
      Any day except Sunday and public holidays. Saturday counts, unlike in « jours ouvrés », which are usually
      Monday to Friday.
    fr: >-
      Tous les jours sauf le dimanche et les jours fériés. Le samedi compte, contrairement aux jours ouvrés,
      qui vont en général du lundi au vendredi.
  example: Le délai est prolongé jusqu’au premier jour ouvrable suivant.
  example_meaning:
    en: The time limit is extended to the next working day.
    fr: Si le dernier jour est un dimanche ou un jour férié, le délai est reporté.

- key: sauf_erreur
  term: sauf erreur de notre part
  explanation:
    en: >-
      A polite opening to a reminder: the office believes that something is missing. If you have already paid
      or replied, send your proof.
    fr: >-
      Une formule polie de relance : l’organisme pense qu’il manque quelque chose. Si vous avez déjà payé
      ou répondu, envoyez-en la preuve.
  example: Sauf erreur de notre part, votre règlement ne nous est pas parvenu.
  example_meaning:
    en: Unless we are mistaken, we have not received your payment.
    fr: Nous pensons que vous n’avez pas encore payé.

- key: droit_erreur
  term: droit à l’erreur
  explanation:
    en: >-
      The right to correct a first honest mistake in a declaration without a penalty. You still pay what you
      owe. It does not cover fraud or filing late.
    fr: >-
      Le droit de corriger sans sanction une première erreur de bonne foi dans une déclaration. Vous payez
      quand même ce que vous devez. Il ne couvre ni la fraude ni le retard.
  example: Au titre du droit à l’erreur, aucune pénalité ne vous sera appliquée.
  example_meaning:
    en: Under the right to make a mistake, you will not be penalised.
    fr: Votre erreur est corrigée sans sanction.
