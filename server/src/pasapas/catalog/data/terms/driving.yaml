- key: ants
  term: ANTS
  aliases: [France Titres, Agence nationale des titres sécurisés]
  explanation:
    en: >-
      The state agency, also called France Titres, that issues driving licences and vehicle registration certificates.
      You apply on its website.
    fr: >-
      L’agence de l’État, aussi appelée France Titres, qui délivre les permis de conduire et les cartes grises.
      Les demandes se font sur son site.
  example: Un message vous attend sur votre compte ANTS.
  example_meaning:
    en: There is a message for you in your ANTS account.
    fr: Connectez-vous au site de l’ANTS pour lire un message.

- key: carte_grise
  term: carte grise
  aliases: [certificat d’immatriculation]
  explanation:
    en: >-
      The registration certificate of a vehicle. Fines go to the address on it, so update it within 1 month
      of moving.
    fr: >-
      Le document qui identifie un véhicule et son titulaire. Les amendes partent à l’adresse qui y figure
      : modifiez-la dans le mois suivant un déménagement.
  example: Veuillez joindre une copie de la carte grise du véhicule.
  example_meaning:
    en: Please enclose a copy of the vehicle’s registration certificate.
    fr: Ajoutez une photocopie des papiers du véhicule.

- key: certificat_provisoire_immatriculation
  term: certificat provisoire d’immatriculation
  aliases: [CPI]
  explanation:
    en: >-
      A paper that you print after applying for a carte grise. It lets you drive for 1 month, in France only.
    fr: >-
      Un document à imprimer après votre demande de carte grise. Il permet de rouler pendant un mois, en France
      uniquement.
  example: Votre certificat provisoire d’immatriculation est disponible au téléchargement.
  example_meaning:
    en: Your provisional registration certificate is ready to download.
    fr: Vous pouvez imprimer le document qui remplace la carte grise en attendant.

- key: quitus_fiscal
  term: quitus fiscal
  aliases: [certificat fiscal]
  explanation:
    en: >-
      A certificate from the tax office that VAT is in order on a vehicle bought in another EU country. You
      need it to register the vehicle, even if you owe nothing.
    fr: >-
      Un certificat des impôts indiquant que la TVA est en règle pour un véhicule acheté dans un autre pays
      de l’UE. Il est nécessaire pour l’immatriculer, même si vous ne devez rien.
  example: Votre demande ne peut aboutir en l’absence de quitus fiscal.
  example_meaning:
    en: Your request cannot go ahead without tax clearance.
    fr: Il manque le certificat des impôts pour terminer votre demande.

- key: certificat_conformite
  term: certificat de conformité
  aliases: [COC]
  explanation:
    en: A document from the maker which shows that a vehicle was built to European standards.
    fr: >-
      Un document du constructeur qui montre qu’un véhicule respecte les normes européennes.
  example: Merci de fournir le certificat de conformité délivré par le constructeur.
  example_meaning:
    en: Please provide the certificate of conformity issued by the maker.
    fr: Demandez ce document à la marque de votre véhicule, puis envoyez-le.

- key: certificat_dedouanement
  term: certificat de dédouanement
  aliases: [certificat 846 A]
  explanation:
    en: >-
      Certificate 846 A from French customs. You need it to register a vehicle from outside the EU.
    fr: >-
      Le certificat 846 A de la douane française. Il sert à immatriculer un véhicule venant d’un pays hors
      UE.
  example: Le certificat de dédouanement ne figure pas dans votre dossier.
  example_meaning:
    en: The customs certificate is missing from your file.
    fr: Vous devez encore envoyer le document remis par la douane.

- key: certificat_cession
  term: certificat de cession
  aliases: [déclaration de cession]
  explanation:
    en: >-
      The document that the seller and the buyer sign when a vehicle changes hands. Keep it: it proves who
      owned the vehicle and when.
    fr: >-
      Le document signé par le vendeur et l’acheteur d’un véhicule. Gardez-le : il prouve qui était propriétaire,
      et à quelle date.
  example: Si le véhicule a été vendu, joignez le certificat de cession.
  example_meaning:
    en: If the vehicle has been sold, enclose the sale document.
    fr: Si le véhicule n’est plus à vous, envoyez la preuve de la vente.

- key: controle_technique
  term: contrôle technique
  explanation:
    en: >-
      The compulsory safety inspection of a vehicle. If it finds serious faults, you must repair them and
      return for a retest, the contre-visite.
    fr: >-
      L’examen de sécurité obligatoire d’un véhicule. En cas de défaut grave, il faut réparer puis revenir
      pour une contre-visite.
  example: Le contrôle technique doit dater de moins de six mois.
  example_meaning:
    en: The roadworthiness test must be less than six months old.
    fr: Si le dernier examen du véhicule a plus de six mois, refaites-le.

- key: dreal
  term: Dreal
  aliases: [Drieat]
  explanation:
    en: >-
      The regional state office that checks and approves vehicles without a European certificate of conformity.
      In the Paris region it is the Drieat.
    fr: >-
      Le service régional de l’État qui contrôle les véhicules sans certificat de conformité européen. En
      Île-de-France, c’est la Drieat.
  example: Nous vous invitons à vous rapprocher de la Dreal de votre domicile.
  example_meaning:
    en: Please contact the Dreal for the area where you live.
    fr: Contactez le service qui contrôle les véhicules dans votre région.

- key: reception_titre_isole
  term: réception à titre isolé
  aliases: [RTI]
  explanation:
    en: >-
      The individual approval of one vehicle by the Dreal, when no other document shows that it meets the
      standards.
    fr: >-
      L’homologation d’un seul véhicule par la Dreal, quand aucun autre document ne prouve qu’il respecte
      les normes.
  example: Ce véhicule doit faire l’objet d’une réception à titre isolé.
  example_meaning:
    en: This vehicle needs an individual approval.
    fr: La Dreal doit examiner ce véhicule avant son immatriculation.

- key: malus_ecologique
  term: malus écologique
  aliases: [malus CO2, malus masse]
  explanation:
    en: >-
      A tax on polluting or heavy cars, paid when they are first registered in France. It can apply to a car
      that you bring from abroad.
    fr: >-
      Une taxe sur les voitures polluantes ou lourdes, payée à leur première immatriculation en France. Elle
      peut concerner une voiture venue de l’étranger.
  example: Le montant à régler comprend le malus écologique.
  example_meaning:
    en: The amount to pay includes the tax on polluting cars.
    fr: La taxe sur la pollution est déjà comptée dans le prix.

- key: assurance_tiers
  term: assurance au tiers
  explanation:
    en: >-
      The minimum compulsory vehicle insurance. It pays for harm that you cause to others, not for your own
      vehicle.
    fr: >-
      L’assurance minimale obligatoire d’un véhicule. Elle couvre les dommages causés aux autres, pas votre
      propre véhicule.
  example: Votre véhicule est couvert par une assurance au tiers.
  example_meaning:
    en: Your vehicle has third-party insurance.
    fr: Votre assurance paie seulement les dommages causés aux autres.

- key: residence_normale
  term: résidence normale
  explanation:
    en: >-
      For driving licences, the country where you live at least 185 days a year because of your family or
      your work.
    fr: >-
      Pour le permis de conduire, le pays où vous vivez au moins 185 jours par an pour des raisons personnelles
      ou professionnelles.
  example: Vous devez justifier de votre résidence normale en France.
  example_meaning:
    en: You must prove that you usually live in France.
    fr: Prouvez que vous vivez en France la plus grande partie de l’année.

- key: attestation_droits_conduire
  term: attestation des droits à conduire
  aliases: [attestation de droits à conduire]
  explanation:
    en: >-
      A certificate from the authority that issued your licence. It shows that the licence has not been suspended,
      withdrawn or cancelled.
    fr: >-
      Un document de l’autorité qui a délivré votre permis. Il montre que ce permis n’a pas été suspendu,
      retiré ou annulé.
  example: Votre attestation des droits à conduire date de plus de six mois.
  example_meaning:
    en: Your proof of the right to drive is more than six months old.
    fr: "Ce document est trop ancien : demandez-en un nouveau."

- key: attestation_depot_securisee
  term: attestation de dépôt sécurisée
  explanation:
    en: >-
      The paper that stands in for your foreign licence once you have sent it in for exchange. It is valid
      for 4 months, in France.
    fr: >-
      Le document qui remplace votre permis étranger une fois celui-ci envoyé pour l’échange. Il vaut 4 mois,
      en France.
  example: Vous pouvez télécharger votre attestation de dépôt sécurisée.
  example_meaning:
    en: You can download the certificate that lets you drive while you wait.
    fr: Le document pour conduire en attendant le permis français est prêt.

- key: permis_probatoire
  term: permis probatoire
  explanation:
    en: >-
      The licence of a new driver, with stricter rules for the first years. If your foreign licence is probationary,
      your French one will be too.
    fr: >-
      Le permis d’un conducteur débutant, soumis à des règles plus strictes les premières années. Si votre
      permis étranger est probatoire, le permis français le sera aussi.
  example: Le titre délivré en échange est un permis probatoire.
  example_meaning:
    en: The licence issued in exchange is a probationary licence.
    fr: Avec votre nouveau permis, vous suivez les règles des débutants.

- key: avis_contravention
  term: avis de contravention
  explanation:
    en: >-
      The first notice of a fine for a road offence. You have 45 days from its sending to pay or contest.
    fr: >-
      Le premier avis d’une amende pour une infraction routière. Vous avez 45 jours après son envoi pour payer
      ou contester.
  example: Un avis de contravention a été adressé au titulaire du certificat d’immatriculation.
  example_meaning:
    en: A notice of a fine has been sent to the registered holder of the vehicle.
    fr: L’amende a été envoyée à la personne inscrite sur la carte grise.

- key: amende_forfaitaire
  term: amende forfaitaire
  explanation:
    en: >-
      A fine of a fixed amount, settled without going to court. Paying it means that you admit the offence.
    fr: >-
      Une amende d’un montant fixe, réglée sans passer au tribunal. La payer, c’est reconnaître l’infraction.
  example: Le paiement de l’amende forfaitaire vaut reconnaissance de l’infraction.
  example_meaning:
    en: Paying the fixed fine counts as admitting the offence.
    fr: Si vous payez, vous ne pourrez plus contester.

- key: amende_minoree
  term: amende minorée
  aliases: [amende forfaitaire minorée, montant minoré]
  explanation:
    en: >-
      The lower amount of a fine when you pay within 15 days, or 30 if you pay a posted notice online by card.
      Not every fine has one.
    fr: >-
      Le montant réduit d’une amende payée sous 15 jours, ou 30 pour un avis reçu chez vous et payé en ligne
      par carte. Il n’existe pas pour toutes les amendes.
  example: Passé ce délai, vous ne bénéficierez plus de l’amende minorée.
  example_meaning:
    en: After this time, the reduced fine no longer applies.
    fr: Payez avant cette date pour payer moins cher.

- key: amende_majoree
  term: amende majorée
  aliases: [amende forfaitaire majorée]
  explanation:
    en: >-
      A fine that has gone up because it was neither paid nor contested in time. Paying it within 30 days
      takes 20% off.
    fr: >-
      Une amende augmentée parce qu’elle n’a été ni payée ni contestée à temps. La payer sous 30 jours la
      réduit de 20 %.
  example: À défaut de paiement, vous serez redevable d’une amende majorée.
  example_meaning:
    en: If you do not pay, you will owe an increased fine.
    fr: Si vous ne payez pas à temps, l’amende sera plus chère.

- key: antai
  term: ANTAI
  aliases: [Agence nationale de traitement automatisé des infractions]
  explanation:
    en: >-
      The state agency that sends out traffic fines. On its website you can contest a fine, name another driver
      or follow your file.
    fr: >-
      L’agence de l’État qui envoie les avis de contravention. Son site permet de contester, de désigner un
      autre conducteur ou de suivre un dossier.
  example: Vous pouvez effectuer votre contestation sur le site de l’ANTAI.
  example_meaning:
    en: You can contest on the ANTAI website.
    fr: Si vous n’êtes pas d’accord, vous pouvez le dire en ligne.

- key: requete_exoneration
  term: requête en exonération
  explanation:
    en: >-
      The form for contesting a traffic fine. It comes with the notice. Do not pay the fine if you send it.
    fr: >-
      Le formulaire qui sert à contester une amende. Il est joint à l’avis. Ne payez pas l’amende si vous
      l’envoyez.
  example: Votre requête en exonération doit être adressée dans les 45 jours.
  example_meaning:
    en: Your challenge must be sent within 45 days.
    fr: Vous avez 45 jours pour contester cette amende.

- key: consignation
  term: consignation
  explanation:
    en: >-
      A deposit, equal to the fine, that you pay before contesting some offences. It costs no points, and
      you get it back if you win.
    fr: >-
      Une somme égale à l’amende, à verser avant de contester certaines infractions. Elle ne retire aucun
      point et vous est rendue si vous gagnez.
  example: Votre requête doit être accompagnée d’une consignation.
  example_meaning:
    en: Your challenge must come with a deposit.
    fr: Pour contester, vous devez d’abord avancer le montant de l’amende.

- key: officier_ministere_public
  term: officier du ministère public
  aliases: [OMP]
  explanation:
    en: >-
      The official who examines challenges to traffic fines. Their address is on your notice.
    fr: >-
      La personne qui examine les contestations d’amendes routières. Son adresse figure sur votre avis.
  example: Votre dossier a été transmis à l’officier du ministère public.
  example_meaning:
    en: Your file has been passed to the official who examines challenges.
    fr: Votre contestation va être examinée.

- key: forfait_post_stationnement
  term: forfait post-stationnement
  aliases: [forfait de post-stationnement, FPS]
  explanation:
    en: >-
      A charge for parking without paying enough. You have 3 months to pay it, but only 1 month to contest
      it.
    fr: >-
      La somme due pour un stationnement non payé ou pas assez payé. Vous avez 3 mois pour la régler, mais
      un seul pour la contester.
  example: Vous êtes redevable d’un forfait post-stationnement.
  example_meaning:
    en: You owe a charge for unpaid parking.
    fr: Vous devez payer parce que votre stationnement n’était pas réglé.

- key: numero_telepaiement
  term: numéro de télépaiement
  aliases: [référence de télépaiement]
  explanation:
    en: >-
      The number on the payment slip of a fine. With its short key (clé), it lets you pay online or by phone.
    fr: >-
      Le numéro inscrit sur la carte de paiement d’une amende. Avec sa clé, il permet de payer en ligne ou
      par téléphone.
  example: Munissez-vous de votre numéro de télépaiement et de sa clé.
  example_meaning:
    en: Have your payment number and its key ready.
    fr: Préparez les deux numéros inscrits sur la carte de paiement.

- key: retrait_points
  term: retrait de points
  explanation:
    en: >-
      A French licence holds points, and some offences take points away on top of the fine. With none left,
      you may no longer drive.
    fr: >-
      Le permis français compte des points, et certaines infractions en enlèvent, en plus de l’amende. Sans
      points, vous ne pouvez plus conduire.
  example: Cette infraction entraîne un retrait de points du permis de conduire.
  example_meaning:
    en: This offence takes points off your driving licence.
    fr: En plus de l’amende, vous perdez des points.
