- key: titre_sejour
  term: Titre de séjour
  aliases: [carte de séjour]
  explanation:
    en: >-
      The document that lets a foreigner live in France. Its category, such as student or employee, says whether you
      can work. EU, EEA and Swiss citizens don’t need one.
    fr: >-
      Le document qui autorise un étranger à vivre en France. Sa mention, comme étudiant ou salarié, indique si vous
      pouvez travailler. Les citoyens de l’UE, de l’EEE et de la Suisse n’en ont pas besoin.
  example: Joignez une copie recto verso de votre titre de séjour en cours de validité.
  example_meaning:
    en: Add a copy of both sides of your valid residence permit.
    fr: Ajoutez une copie des deux faces de votre titre, qui ne doit pas être expiré.

- key: visa_long_sejour
  term: Visa de long séjour
  aliases: [visa long séjour, visa de type D]
  explanation:
    en: >-
      A visa for a stay of more than 3 months, issued by a French consulate before you travel. Depending on its type,
      you validate it or apply for a card after arriving.
    fr: >-
      Un visa pour un séjour de plus de 3 mois, délivré par un consulat de France avant le départ. Selon son type, il
      faut le valider ou demander une carte à l’arrivée.
  example: Votre entrée en France est soumise à l’obtention d’un visa de long séjour.
  example_meaning:
    en: You need a long-stay visa to enter France.
    fr: Il vous faut ce visa pour entrer en France.

- key: vls_ts
  term: VLS-TS
  aliases: [visa de long séjour valant titre de séjour, visa long séjour valant titre de séjour]
  explanation:
    en: >-
      A long-stay visa that serves as your residence permit for up to a year. You must validate it online within 3
      months of arriving.
    fr: >-
      Un visa de long séjour qui sert de titre de séjour pendant un an au plus. Vous devez le valider en ligne dans
      les 3 mois suivant l’arrivée.
  example: La validation de votre VLS-TS a bien été enregistrée.
  example_meaning:
    en: Your visa has been validated.
    fr: Votre visa est maintenant validé.

- key: anef
  term: ANEF
  aliases: [Administration numérique pour les étrangers en France, Administration numérique des étrangers en France]
  explanation:
    en: >-
      The Interior Ministry’s website for foreigners. You use it to validate a visa, apply for many permits and report
      a move.
    fr: >-
      Le site du ministère de l’Intérieur pour les étrangers. Il sert à valider un visa, à demander de nombreux titres
      et à déclarer un déménagement.
  example: Une demande de complément est disponible sur votre espace ANEF.
  example_meaning:
    en: "Sign in to ANEF: the office needs something more from you."
    fr: "Connectez-vous à l’ANEF : on vous demande une pièce ou une information de plus."

- key: ofii
  term: OFII
  aliases: [Office français de l’immigration et de l’intégration]
  explanation:
    en: >-
      The public agency that receives newcomers. It runs the medical visit, the integration contract and its courses.
    fr: >-
      L’organisme public qui accueille les nouveaux arrivants. Il organise la visite médicale, le contrat
      d’intégration et ses formations.
  example: Vous êtes convoqué à l’OFII pour une visite médicale.
  example_meaning:
    en: You must go to the OFII for a medical check.
    fr: Vous devez aller à l’OFII pour un contrôle de santé.

- key: prefecture
  term: Préfecture
  aliases: [sous-préfecture]
  explanation:
    en: >-
      The State’s main office in each département. The one where you live decides on your residence permit. A
      sous-préfecture is a local branch.
    fr: >-
      Le principal service de l’État dans chaque département. Celle de votre domicile décide de votre titre de séjour.
      Une sous-préfecture en est l’antenne locale.
  example: Votre titre est disponible au guichet de la préfecture.
  example_meaning:
    en: You can collect your permit at the préfecture.
    fr: Vous pouvez aller chercher votre carte à la préfecture.

- key: recepisse
  term: Récépissé
  aliases: [récépissé de demande de titre de séjour, récépissé de demande de carte de séjour]
  explanation:
    en: >-
      An official receipt. For a residence permit, it proves that your file is complete and lets you stay until the
      date on it. It allows work only in some cases.
    fr: >-
      Un reçu officiel. Pour un titre de séjour, il prouve que le dossier est complet et autorise le séjour jusqu’à la
      date indiquée. Il ne permet pas toujours de travailler.
  example: Ce récépissé autorise son titulaire à travailler.
  example_meaning:
    en: You may work while this document is valid.
    fr: Vous pouvez travailler tant que ce document est valable.

- key: attestation_depot
  term: Attestation de dépôt
  explanation:
    en: >-
      A receipt for an application. The one that ANEF gives straight away proves only that you applied. It gives no
      right to stay or work.
    fr: >-
      Le reçu d’une demande. Celle que l’ANEF donne aussitôt prouve seulement le dépôt. Elle n’autorise ni le séjour
      ni le travail.
  example: Cette attestation de dépôt ne constitue pas une preuve de séjour régulier.
  example_meaning:
    en: This receipt doesn’t prove that your stay is legal.
    fr: Ce reçu ne prouve pas que vous êtes en règle.

- key: attestation_prolongation_instruction
  term: Attestation de prolongation d’instruction
  aliases: [attestation de prolongation]
  explanation:
    en: >-
      An ANEF document that keeps your stay legal while your application is examined. It lasts up to 3 months and can
      be renewed.
    fr: >-
      Un document de l’ANEF qui vous maintient en règle pendant l’examen de votre demande. Il dure 3 mois au plus et
      peut être renouvelé.
  example: Une attestation de prolongation d’instruction a été mise à votre disposition.
  example_meaning:
    en: You can download your temporary proof of legal stay.
    fr: Vous pouvez télécharger votre preuve provisoire de séjour régulier.

- key: attestation_decision_favorable
  term: Attestation de décision favorable
  explanation:
    en: An ANEF document that says your permit is granted. Use it with your passport until you collect the card.
    fr: >-
      Un document de l’ANEF qui dit que votre titre est accordé. Utilisez-le avec votre passeport jusqu’au retrait de
      la carte.
  example: Conservez cette attestation de décision favorable jusqu’à la remise de votre titre.
  example_meaning:
    en: You are approved. Keep this until you get the card.
    fr: Votre demande est acceptée. Gardez ce document en attendant la carte.

- key: timbre_fiscal
  term: Timbre fiscal
  aliases: [timbres fiscaux, droit de timbre]
  explanation:
    en: >-
      A way to pay a State fee. You buy a code at timbres.impots.gouv.fr or from a tobacconist. It is not a postage
      stamp.
    fr: >-
      Un moyen de payer une taxe à l’État. Vous achetez un code sur timbres.impots.gouv.fr ou au bureau de tabac. Ce
      n’est pas un timbre-poste.
  example: Présentez-vous muni d’un timbre fiscal du montant indiqué.
  example_meaning:
    en: Buy a tax stamp for that amount and bring it with you.
    fr: Achetez le timbre avant le rendez-vous et apportez-le.

- key: numero_etranger
  term: Numéro étranger
  aliases: [numéro d’étranger, numéro AGDREF]
  explanation:
    en: >-
      Your personal number in residence procedures, printed on your permit. It is not your visa number or your social
      security number.
    fr: >-
      Votre numéro personnel dans les démarches de séjour, imprimé sur votre titre. Ce n’est ni le numéro du visa ni
      celui de la sécurité sociale.
  example: Rappelez votre numéro étranger dans toute correspondance.
  example_meaning:
    en: Give this number whenever you write to us.
    fr: Indiquez ce numéro chaque fois que vous nous écrivez.

- key: carte_sejour_temporaire
  term: Carte de séjour temporaire
  explanation:
    en: A residence card that usually lasts up to a year. It is issued for one reason, such as study, work or family.
    fr: >-
      Une carte de séjour valable en général un an au plus. Elle est délivrée pour un motif précis : études, travail
      ou famille, par exemple.
  example: Une carte de séjour temporaire portant la mention « étudiant » vous est accordée.
  example_meaning:
    en: >-
      You are granted a student residence card for up to a year.
    fr: >-
      Vous obtenez un titre de séjour pour vos études, valable un an au plus.

- key: carte_sejour_pluriannuelle
  term: Carte de séjour pluriannuelle
  aliases: [carte pluriannuelle, titre de séjour pluriannuel]
  explanation:
    en: >-
      A residence card for several years, usually up to 4. Since 2026 a first one needs French at level A2 and the
      civic exam, with some exemptions.
    fr: >-
      Une carte de séjour de plusieurs années, en général 4 au plus. Depuis 2026, la première exige le niveau A2 en
      français et l’examen civique, sauf dispense.
  example: Vous sollicitez la délivrance d’une carte de séjour pluriannuelle.
  example_meaning:
    en: You are applying for a card that lasts several years.
    fr: Vous demandez une carte valable plusieurs années.

- key: carte_resident
  term: Carte de résident
  explanation:
    en: >-
      A renewable 10-year residence card that allows work. Since 2026 a first one needs French at level B1 and the
      civic exam, with some exemptions.
    fr: >-
      Une carte de 10 ans, renouvelable, qui autorise à travailler. Depuis 2026, la première exige le niveau B1 en
      français et l’examen civique, sauf dispense.
  example: Votre carte de résident arrive à échéance.
  example_meaning:
    en: Your 10-year card is about to end.
    fr: Votre carte de 10 ans se termine bientôt.

- key: carte_talent
  term: Carte talent
  aliases: [passeport talent, carte de séjour talent]
  explanation:
    en: >-
      A multi-year permit for people such as skilled employees, researchers and company founders. It used to be called
      “passeport talent”. As of December 2026, a skilled employee must earn €39,582 gross a year, or €59,373 for the
      EU Blue Card.
    fr: >-
      Un titre pluriannuel destiné notamment aux salariés qualifiés, aux chercheurs et aux créateurs d’entreprise. Il
      s’appelait « passeport talent ». En décembre 2026, un salarié qualifié doit gagner 39 582 € bruts par an, ou 59
      373 € pour la carte bleue européenne.
  example: Le renouvellement de votre carte talent s’effectue par téléservice.
  example_meaning:
    en: You renew your talent card online.
    fr: Vous renouvelez cette carte sur internet.

- key: vie_privee_familiale
  term: Vie privée et familiale
  explanation:
    en: >-
      The permit category based on family or personal ties in France, such as a French spouse or child. It normally
      allows work.
    fr: >-
      La mention d’un titre fondé sur vos liens familiaux ou personnels en France, comme un conjoint ou un enfant
      français. Elle permet en principe de travailler.
  example: Votre titre porte la mention « vie privée et familiale ».
  example_meaning:
    en: Your permit is based on your family or personal ties.
    fr: Votre titre repose sur vos liens familiaux ou personnels.

- key: certificat_residence_algerien
  term: Certificat de résidence pour Algérien
  aliases: [certificat de résidence algérien]
  explanation:
    en: >-
      The residence permit of Algerian citizens, valid for 1 or 10 years. It has its own rules, set by an agreement
      between the two countries.
    fr: >-
      Le titre de séjour des Algériens, valable 1 an ou 10 ans. Il suit ses propres règles, fixées par un accord entre
      les deux pays.
  example: Votre certificat de résidence algérien est en cours de fabrication.
  example_meaning:
    en: Your residence card is being made.
    fr: Votre carte est accordée et sera bientôt prête.

- key: autorisation_provisoire_sejour
  term: Autorisation provisoire de séjour
  explanation:
    en: >-
      A short-term residence document, or APS, for special situations such as temporary protection or caring for a
      sick child.
    fr: >-
      Un document de séjour de courte durée, ou APS, pour des situations particulières comme la protection temporaire
      ou un enfant malade.
  example: Une autorisation provisoire de séjour vous est délivrée.
  example_meaning:
    en: You may stay in France until the date on this document.
    fr: Vous pouvez rester en France jusqu’à la date indiquée.

- key: autorisation_travail
  term: Autorisation de travail
  explanation:
    en: >-
      The State’s approval for a non-EU citizen to take a given job. The employer applies for it. Some residence
      permits already include the right to work.
    fr: >-
      L’accord de l’État pour qu’une personne hors UE occupe un emploi précis. L’employeur la demande. Certains titres
      de séjour donnent déjà le droit de travailler.
  example: Veuillez produire l’autorisation de travail correspondant au poste occupé.
  example_meaning:
    en: Send the work permit for your present job.
    fr: Envoyez l’autorisation obtenue pour votre emploi actuel.

- key: changement_statut
  term: Changement de statut
  explanation:
    en: >-
      Applying for a permit for a new reason, for example going from student to employee. You must meet the new
      permit’s conditions.
    fr: >-
      Une demande de titre pour un nouveau motif, par exemple pour passer d’étudiant à salarié. Il faut remplir les
      conditions du nouveau titre.
  example: Votre demande de changement de statut est en cours d’instruction.
  example_meaning:
    en: Your request for another kind of permit is being examined.
    fr: Votre demande d’un autre type de titre est en cours d’examen.

- key: regroupement_familial
  term: Regroupement familial
  explanation:
    en: >-
      The procedure that lets a non-EU resident bring their spouse and minor children to France. It has conditions of
      length of stay, income and housing.
    fr: >-
      La procédure qui permet à un résident hors UE de faire venir son conjoint et ses enfants mineurs. Elle dépend de
      la durée du séjour, des revenus et du logement.
  example: Votre demande de regroupement familial a reçu une suite favorable.
  example_meaning:
    en: Your family is allowed to join you.
    fr: Votre famille est autorisée à vous rejoindre.

- key: communaute_vie
  term: Communauté de vie
  explanation:
    en: Really living together as a couple. You prove it with papers in both names, such as a lease or bills.
    fr: >-
      Le fait de vivre réellement en couple. On le prouve avec des documents aux deux noms, comme un bail ou des
      factures.
  example: Merci de justifier de la communauté de vie avec votre conjoint.
  example_meaning:
    en: Please prove that you live with your spouse.
    fr: Prouvez que vous vivez avec votre conjoint.

- key: cir
  term: Contrat d’intégration républicaine
  aliases: [CIR]
  explanation:
    en: >-
      A contract that many non-EU newcomers sign at the OFII when they settle. You agree to attend civic training, and
      may be directed to French lessons.
    fr: >-
      Un contrat signé à l’OFII par de nombreux étrangers hors UE qui s’installent. Vous vous engagez à suivre une
      formation civique, et parfois des cours de français.
  example: Vous devez suivre les formations prescrites dans votre contrat d’intégration républicaine.
  example_meaning:
    en: You must attend the courses listed in your contract.
    fr: Vous devez aller aux cours prévus dans votre contrat.

- key: examen_civique
  term: Examen civique
  explanation:
    en: >-
      A multiple-choice test in French about France and its values. You need 32 out of 40. Since 2026 it is required
      for a first multi-year or resident card, with some exemptions.
    fr: >-
      Un questionnaire à choix multiples sur la France et ses valeurs. Il faut 32 bonnes réponses sur 40. Depuis 2026,
      il est exigé pour une première carte pluriannuelle ou de résident, sauf dispense.
  example: Joignez l’attestation de réussite à l’examen civique.
  example_meaning:
    en: Add proof that you passed the civic exam.
    fr: Ajoutez la preuve que vous avez réussi cet examen.

- key: oqtf
  term: OQTF
  aliases: [obligation de quitter le territoire français, obligation de quitter le territoire]
  explanation:
    en: >-
      An order to leave France. The time to appeal is very short, sometimes only days or hours, and writing to the
      préfecture doesn’t extend it. Contact a lawyer the same day.
    fr: >-
      Une décision qui vous oblige à quitter la France. Le délai de recours est très court, parfois quelques jours ou
      quelques heures, et écrire à la préfecture ne le prolonge pas. Contactez un avocat le jour même.
  example: Votre demande est rejetée et il vous est fait obligation de quitter le territoire français.
  example_meaning:
    en: Your application is refused and you are ordered to leave France.
    fr: Votre demande est refusée et on vous ordonne de quitter la France.

- key: refus_implicite
  term: Refus implicite
  aliases: [rejet implicite, décision implicite de rejet]
  explanation:
    en: >-
      A refusal by silence. For some requests, no answer within a set time counts as a no. The time to appeal can
      start without any letter.
    fr: >-
      Un refus par le silence. Pour certaines demandes, l’absence de réponse dans un délai fixé vaut refus. Le délai
      de recours peut commencer sans aucun courrier.
  example: Le silence gardé sur votre demande fait naître une décision implicite de rejet.
  example_meaning:
    en: If we don’t answer, your request is refused.
    fr: Sans réponse de notre part, votre demande est refusée.

- key: visa_regularisation
  term: Visa de régularisation
  explanation:
    en: >-
      An extra fee, not a travel visa. The préfecture can charge it when you apply late, or when your entry or stay
      was not in order.
    fr: >-
      Une somme en plus, et non un visa de voyage. La préfecture peut la demander en cas de dépôt tardif, ou d’entrée
      ou de séjour irréguliers.
  example: Votre demande étant tardive, un droit de visa de régularisation est dû.
  example_meaning:
    en: You applied late, so you must pay an extra fee.
    fr: Vous avez déposé en retard et devez payer un supplément.

- key: visa_retour
  term: Visa de retour
  explanation:
    en: >-
      A visa to come back to France when you live here but have no document that allows re-entry. You normally ask a
      French consulate for it.
    fr: >-
      Un visa pour rentrer en France quand vous y vivez sans avoir de document qui permet le retour. Il se demande en
      principe à un consulat de France.
  example: Il vous appartient de solliciter un visa de retour auprès du consulat.
  example_meaning:
    en: You must ask the consulate for a visa to come back.
    fr: Vous devez demander au consulat un visa pour revenir.

- key: espace_schengen
  term: Espace Schengen
  explanation:
    en: >-
      The group of European countries, including France, that share entry rules and normally have no checks between
      them. The UK and Ireland are outside it.
    fr: >-
      Les pays européens, dont la France, qui ont des règles d’entrée communes et en principe pas de contrôle entre
      eux. Le Royaume-Uni et l’Irlande n’en font pas partie.
  example: Ce document ne permet pas de franchir les frontières de l’espace Schengen.
  example_meaning:
    en: If you leave the Schengen area, this won’t let you back in.
    fr: Si vous sortez de cet espace, ce document ne suffit pas pour revenir.

- key: dcem
  term: DCEM
  aliases: [document de circulation pour étranger mineur]
  explanation:
    en: >-
      A document that lets a foreign child who lives in France come back after a trip abroad. A parent applies for it.
      Children don’t need a residence permit.
    fr: >-
      Un document qui permet à un enfant étranger vivant en France de revenir après un voyage. Un parent le demande.
      Les enfants n’ont pas besoin de titre de séjour.
  example: Le DCEM doit être présenté avec le passeport de l’enfant.
  example_meaning:
    en: Show it together with the child’s passport.
    fr: Montrez les deux documents à la frontière.

- key: e_photo
  term: E-photo
  aliases: [ephoto]
  explanation:
    en: >-
      A digital identity photo and signature from an approved booth or photographer. You get a code to type into an
      online application.
    fr: >-
      Une photo d’identité et une signature numériques, faites dans une cabine ou chez un photographe agréés. Vous
      recevez un code à saisir dans la demande en ligne.
  example: Saisissez le code figurant sur votre planche e-photo.
  example_meaning:
    en: Type the code printed on your sheet of photos.
    fr: Tapez le code imprimé à côté de vos photos.

- key: convocation
  term: Convocation
  explanation:
    en: >-
      A message that tells you to come to an office at a set time. Bring it with you. If you can’t go, tell the office
      beforehand.
    fr: >-
      Un message qui vous demande de venir à une date et à une heure précises. Apportez-le. En cas d’empêchement,
      prévenez avant.
  example: L’accès au guichet se fait sur présentation de cette convocation.
  example_meaning:
    en: Show this letter to get in.
    fr: Montrez ce courrier pour entrer.

- key: acte_naissance
  term: Acte de naissance
  aliases: [extrait de naissance]
  explanation:
    en: >-
      A birth certificate. A “copie intégrale” is the full record. An “extrait avec filiation” is a summary that names
      your parents.
    fr: >-
      Le document officiel de votre naissance. La copie intégrale reprend tout l’acte. L’extrait avec filiation est un
      résumé qui nomme vos parents.
  example: Fournissez un extrait d’acte de naissance avec filiation.
  example_meaning:
    en: Send a birth certificate that names your parents.
    fr: Envoyez un acte qui indique le nom de vos parents.

- key: livret_famille
  term: Livret de famille
  explanation:
    en: >-
      An official booklet given at a marriage or a first birth. It lists the parents and their children. Many
      countries have no equivalent.
    fr: >-
      Un livret officiel remis lors d’un mariage ou d’une première naissance. Les parents et les enfants y figurent.
      Beaucoup de pays n’en ont pas.
  example: Joignez la copie de votre livret de famille tenu à jour.
  example_meaning:
    en: Add a copy of your up-to-date family record book.
    fr: Ajoutez une copie du livret, avec tous vos enfants inscrits.

- key: nom_naissance
  term: Nom de naissance
  aliases: [nom patronymique]
  explanation:
    en: The surname on your birth certificate. French offices file you under it, even after marriage.
    fr: >-
      Le nom inscrit sur votre acte de naissance. L’administration vous enregistre sous ce nom, même après un mariage.
  example: Indiquez votre nom de naissance en lettres capitales.
  example_meaning:
    en: Write your birth surname in capitals.
    fr: Écrivez en majuscules le nom de votre acte de naissance.

- key: nom_usage
  term: Nom d’usage
  aliases: [nom marital]
  explanation:
    en: >-
      A surname that you use every day instead of your birth surname, such as your spouse’s. Leave the box empty if
      you have none.
    fr: >-
      Un nom que vous utilisez au quotidien à la place du nom de naissance, comme celui de votre conjoint. Laissez la
      case vide si vous n’en avez pas.
  example: Précisez votre nom d’usage, le cas échéant.
  example_meaning:
    en: Give the other surname that you use, if any.
    fr: Indiquez l’autre nom que vous utilisez, si vous en avez un.
