# Fictional, model-labelled letters. Indirect wording, forms, footers and inserts.
- id: batch3-01
  sender_type: tax_office
  letter_date: 2026-09-02
  deadline: null
  amount: {eur: 1104, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    AVIS DE TAXES FONCIÈRES POUR 2026
    CENTRE DES FINANCES PUBLIQUES - SIP LIMOGES
    Vos références
    Numéro fiscal : 12 34 567 890 123
    Date d'établissement : 02/09/2026
    Date de mise en recouvrement : 30/09/2026
    Votre situation
    MONTANT DE VOS TAXES FONCIÈRES      1 104,00 €
    dont frais de gestion      38,00 €
    Date limite de paiement : 15/10/2026
    Vous êtes titulaire d'un contrat de prélèvement à l'échéance : le prélèvement aura lieu
    le 26/10/2026, sans démarche de votre part.
- id: batch3-02
  sender_type: tax_office
  letter_date: 2026-07-30
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Direction Générale des Finances Publiques
    Avis de situation déclarative à l'impôt sur le revenu
    établi le 30/07/2026
    Déclarant 1 né le 04/11/1991
    Vous n'avez rien à payer au titre des revenus de 2025.
    Montant de votre impôt : 0 €
    Le service de correction en ligne reste accessible du 29 juillet au 30 novembre 2026.
    Réclamation possible jusqu'au 31/12/2028 (art. R*196-1 du LPF).
- id: batch3-03
  sender_type: tax_office
  letter_date: 2027-03-18
  deadline: 2027-05-18
  amount: {eur: 1573, direction: due}
  is_scam: false
  is_serious: false
  text: |
    TRÉSOR PUBLIC
    Pôle de recouvrement spécialisé
    NOTIFICATION DE SAISIE ADMINISTRATIVE À TIERS DÉTENTEUR
    Nanterre le 18 mars 2027

    Madame,
    N'ayant pas obtenu le paiement de vos impôts, j'ai demandé ce jour à votre banque de me verser
    1.573,00 euros. Celle-ci est tenue de le faire dans les trente jours.
    Toute contestation doit être portée devant le directeur départemental dans le délai de deux mois
    à compter de la présente notification.
- id: batch3-04
  sender_type: caf
  letter_date: 2026-10-13
  deadline: 2026-11-13
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf
    Touraine
    Dossier suivi par l'unité 4
    M. et Mme HADDAD
                                       Tours, le mardi 13 octobre 2026
    Objet : votre enfant a 18 ans le 2 décembre 2026

    Madame, Monsieur,
    Afin que vos allocations continuent d'être versées après le 2 décembre 2026, nous avons besoin de
    son certificat de scolarité. Si ce document ne nous est pas parvenu le 13 novembre 2026, nous
    serons contraints d'interrompre le paiement.
    Bon à savoir : la prime de Noël sera versée le 16 décembre.
- id: batch3-05
  sender_type: caf
  letter_date: 2027-04-02
  deadline: 2027-05-10
  amount: {eur: 780, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAISSE D'ALLOCATIONS FAMILIALES DE L'AIN
    Service recouvrement
    Bourg-en-Bresse, le 2 avril 2027

    Monsieur,
    La commission a examiné le 25 mars votre demande de remise de dette.
    Dette initiale : 1 300,00 €
    Remise accordée : 520,00 €
    Solde à rembourser : 780,00 €
    Nous vous proposons de le régler en 6 fois :
    - 130,00 € le 10 mai 2027
    - 130,00 € le 10 juin 2027
    - puis 130,00 € chaque mois jusqu'au 10 octobre 2027
- id: batch3-06
  sender_type: caf
  letter_date: 2027-02-03
  deadline: null
  amount: {eur: 486.21, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Allocations Familiales
    ATTESTATION DE PAIEMENT
    Le 03/02/2027
    Le directeur de la Caf de l'Aube certifie que Mme NGUYEN Lan, née le 22/08/1990, a perçu pour
    janvier 2027 :
    Aide personnalisée au logement     281,00 €
    Prime d'activité                   205,21 €
    Soit au total                      486,21 €
    Attestation délivrée compte tenu des informations connues à ce jour.
- id: batch3-07
  sender_type: health_insurance
  letter_date: 2026-08-11
  deadline: 2026-09-10
  amount: null
  is_scam: false
  is_serious: false
  text: |
    SÉCURITÉ SOCIALE
    l'Assurance
    Maladie
    HAUTE-GARONNE
    11 août 2026

    Bonjour Monsieur Silva,
    Il ne manque plus que votre photo pour fabriquer votre carte Vitale ! Collez-la sur le formulaire
    et postez le tout dans les 30 jours. Comptez ensuite trois semaines pour la recevoir.
    Votre attestation de droits est valable jusqu'au 10/08/2027.
    L'Assurance Maladie ne réclame en aucun cas de frais d'envoi ni vos coordonnées de carte bancaire.
- id: batch3-08
  sender_type: health_insurance
  letter_date: 2027-01-26
  deadline: null
  amount: {eur: 612.36, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CPAM DES YVELINES
    Versailles, le 26/01/2027

    Madame,
    Votre arrêt du 4 au 24 janvier 2027 a été indemnisé : 18 jours à 36,46 €, soit 656,28 € bruts.
    Après CSG et CRDS (43,92 €), un virement de 612,36 € a été émis ce jour ; il apparaîtra sur votre
    compte d'ici le 2 février.
    Rappel : tout arrêt de travail doit nous être envoyé dans les 48 heures.
- id: batch3-09
  sender_type: health_insurance
  letter_date: 2026-06-04
  deadline: 2026-08-04
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caisse Primaire d'Assurance Maladie de l'Artois
    Arras, le 4 juin 2026

    Monsieur,
    Le médecin conseil estime que votre arrêt de travail n'est plus médicalement justifié. Vos
    indemnités journalières s'arrêteront donc le 15 juin 2026.
    La commission médicale de recours amiable peut être saisie pendant deux mois à compter de la
    réception de ce courrier.
- id: batch3-10
  sender_type: prefecture
  letter_date: 2027-01-13
  deadline: 2027-03-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Direction générale des étrangers en France
    Notification du 13/01/2027

    Bonjour,
    Votre titre de séjour arrive à expiration le 31 mai 2027. Vous devez en demander le
    renouvellement en ligne au plus tôt quatre mois et au plus tard deux mois avant cette date.
    Tout dépôt tardif donne lieu à un droit de visa de régularisation de 180 €.
- id: batch3-11
  sender_type: prefecture
  letter_date: 2026-08-27
  deadline: 2026-09-18
  amount: {eur: 150, direction: due}
  is_scam: false
  is_serious: false
  text: |
    PREFECTURE DES ALPES-MARITIMES
    Bureau du séjour
    Nice, le 27/08/26

    Madame,
    Votre titre est prêt. Il vous sera remis au guichet 12 le 18/09/26 entre 9h00 et 11h30, contre
    un timbre fiscal de 150€.
    Tout titre non retiré dans un délai de six mois est détruit.
- id: batch3-12
  sender_type: prefecture
  letter_date: 2026-05-12
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfet de la Vienne
    ATTESTATION DE PROLONGATION D'INSTRUCTION
    M. TRAORE Moussa a déposé le 03/02/2026 une demande de titre de séjour.
    Cette attestation autorise sa présence en France du 12/05/2026 au 11/08/2026. Elle lui permet de
    travailler jusqu'au 11/08/2026 et doit être accompagnée de l'ancien titre.
    Fait à Poitiers le 12/05/2026
- id: batch3-13
  sender_type: ofii
  letter_date: 2026-11-25
  deadline: 2027-01-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII - DT Strasbourg
    Le 25 novembre 2026

    Monsieur,
    Au vu de votre test du 19 novembre, 200 heures de français vous ont été prescrites. Vos cours
    commenceront le 12 janvier à 9 h au centre Alpha, contact@alpha-formation.org.
    Ils s'achèveront au plus tard le 30 juin 2027.
- id: batch3-14
  sender_type: ofii
  letter_date: 2027-05-27
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Office français de l'immigration et de l'intégration
    Marseille, le 27 mai 2027

    Madame,
    Vous avez suivi les quatre journées de formation civique les 6, 13, 20 et 21 mai 2027. Votre contrat
    est respecté. Gardez l'attestation jointe : la préfecture vous la demandera lors du
    renouvellement de votre titre, qui expire le 14 février 2028.
- id: batch3-15
  sender_type: urssaf
  letter_date: 2026-07-16
  deadline: 2026-07-31
  amount: {eur: 437, direction: due}
  is_scam: false
  is_serious: false
  text: |
    urssaf.fr
    Au service de notre protection sociale
    Date : 16 juillet 2026
    Accusé de réception de déclaration - 2e trimestre 2026
    Chiffre d'affaires déclaré : 2 040 €
    Cotisations : 433 €
    Formation professionnelle : 4 €
    Montant dû : 437 €
    Date d'exigibilité : 31 juillet 2026
    Aucun paiement n'a encore été enregistré.
    Prochaine déclaration : avant le 2 novembre 2026
- id: batch3-16
  sender_type: urssaf
  letter_date: 2027-01-15
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    URSSAF Centre-Val de Loire
    Orléans, le 15 janvier 2027
    Notification d'affiliation

    Madame,
    Votre micro-entreprise est immatriculée depuis le 4 janvier 2027. L'Acre vous est accordée jusqu'au
    31 décembre 2027.
    Votre inscription au registre national des entreprises est gratuite. Des sociétés privées peuvent
    vous réclamer 200 € pour figurer dans un annuaire. Ces offres commerciales n'ont aucun lien avec
    l'administration.
- id: batch3-17
  sender_type: france_travail
  letter_date: 2026-12-03
  deadline: 2026-12-10
  amount: null
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAIL
    AGENCE PARIS 19
    Références : 20261203/CV12        PARIS, le 03 décembre 2026

    Madame,
    Votre conseillère vous appellera jeudi 10 décembre 2026 dans la matinée. Merci de rester
    joignable.
    Pensez aussi à vous actualiser chaque mois entre le 28 et le 15.
- id: batch3-18
  sender_type: france_travail
  letter_date: 2027-04-14
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Pôle emploi devient France Travail
    Dijon, le 14 avril 2027

    Monsieur,
    Vos droits à l'allocation s'épuiseront le 22 mai 2027. Nous examinerons automatiquement leur
    rechargement et reviendrons vers vous avant le 15 mai 2027.
- id: batch3-19
  sender_type: fines_agency
  letter_date: 2026-06-18
  deadline: 2026-07-03
  amount: {eur: 45, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVIS DE CONTRAVENTION
    www.antai.gouv.fr
    Date de l'avis de contravention
    18/06/2026
    VOUS RECONNAISSEZ L'INFRACTION
    Montant de l'amende forfaitaire minorée
    45 €
    si vous payez dans les 15 jours à compter du 18/06/2026
    Montant de l'amende forfaitaire
    68 €
    si vous payez entre 16 et 45 jours
    Montant de l'amende forfaitaire majorée
    180 €
    VOUS CONTESTEZ : ne payez pas, consignez 68 € dans les 45 jours.
- id: batch3-20
  sender_type: fines_agency
  letter_date: 2027-03-05
  deadline: 2027-04-04
  amount: {eur: 68, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Trésorerie Seine-Maritime Amendes
    AVERTISSEMENT
    Rouen, le 05/03/2027
    Forfait de post-stationnement du 08/10/2026 impayé : 35,00 €
    Majoration : 50,00 €
    Total dû : 85,00 €
    Si vous payez avant le 04/04/2027, vous bénéficiez d'une diminution de 20 % et ne réglez que 68,00 €.
- id: batch3-21
  sender_type: town_hall
  letter_date: 2027-01-22
  deadline: 2027-02-20
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Hôtel de Ville - BP 40 - 56100 Lorient
    Lorient, le 22 janvier 2027

    Madame, Monsieur,
    Le recensement de la population a lieu cette année dans votre quartier. Répondre est obligatoire et
    gratuit. Le questionnaire en ligne est à remplir jusqu'au samedi 20 février sur le-recensement-et-moi.fr.
    Vœux du maire : le 29 janvier à 19 h au Palais des congrès.
- id: batch3-22
  sender_type: town_hall
  letter_date: 2026-10-30
  deadline: null
  amount: {eur: 150, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CCAS de Villeurbanne
    Villeurbanne, le 30 octobre 2026

    Madame,
    La commission du 27 octobre a décidé de vous octroyer un secours de 150 euros pour votre facture
    d'électricité de 312,45 euros. Le Trésor public effectuera le virement dans un délai de trois semaines.
    La présente décision peut être déférée au tribunal administratif dans les deux mois.
- id: batch3-23
  sender_type: bank
  letter_date: 2027-04-26
  deadline: 2027-05-26
  amount: {eur: 650, direction: due}
  is_scam: false
  is_serious: false
  text: |
    BANQUE HORIZON
    Service des incidents - 26/04/2027

    Monsieur,
    Le chèque n° 0001245 de 650,00 EUR a été rejeté le 23/04/2027, votre solde n'étant que de 112,08 EUR.
    Des frais de 50,00 EUR ont été perçus.
    Nous vous laissons un mois pour constituer la provision, après quoi la Banque de France sera avisée.
- id: batch3-24
  sender_type: bank
  letter_date: 2026-09-25
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Société Générale
    Paris, le 25 septembre 2026

    Madame,
    Nos conditions générales changent au 1er décembre 2026. L'absence de contestation de votre part avant
    le 1er décembre 2026 vaudra acceptation. Vous pouvez résilier sans frais avant cette date.
    Sincères salutations
    Cotisation carte à partir de 2 € par mois. Médiateur : réponse sous 90 jours.
- id: batch3-25
  sender_type: landlord
  letter_date: 2027-02-10
  deadline: null
  amount: {eur: 663.52, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Jean et Odile PERRIN
    Annecy, le 10 février 2027

    Cher Monsieur,
    Comme le prévoit votre bail, le loyer est révisé chaque année selon l'IRL (145,78 contre 144,64).
    Il passera de 658,33 € à 663,52 € à compter du 1er avril 2027.
    Cordialement
- id: batch3-26
  sender_type: landlord
  letter_date: 2026-06-12
  deadline: 2026-07-12
  amount: {eur: 174.35, direction: due}
  is_scam: false
  is_serious: false
  text: |
    GESTRIM Ouest
    Votre gestionnaire : Mme Le Goff
    Quimper, le 12 juin 2026

    Monsieur,
    Votre quote-part des charges locatives 2025 atteint 894,35 €, pour 720,00 € de provisions.
    Il en résulte un complément de 174,35 €, dont nous attendons le règlement d'ici un mois.
    Pour mémoire, votre loyer mensuel de 540 € reste payable le 5 de chaque mois.
- id: batch3-27
  sender_type: bailiff
  letter_date: 2026-10-06
  deadline: 2026-12-03
  amount: {eur: 3420, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Maître Claire DUVAL, Commissaire de justice
    ASSIGNATION DEVANT LE JUGE DES CONTENTIEUX DE LA PROTECTION
    L'an deux mille vingt-six, le six octobre
    J'ai donné assignation à M. Ionescu d'avoir à comparaître le
    JEUDI TROIS DÉCEMBRE DEUX MILLE VINGT-SIX À NEUF HEURES
    Un commandement du 2 juin 2026 d'avoir à payer 1 710 € dans les six semaines est resté sans effet.
    Il est demandé au juge de le condamner au paiement de la somme de 3 420 € d'arriérés, outre 800 € au
    titre de l'article 700.
- id: batch3-28
  sender_type: bailiff
  letter_date: 2027-05-14
  deadline: 2027-07-14
  amount: null
  is_scam: false
  is_serious: true
  text: |
    SAS ACTA JURIS - commissaires de justice
    COMMANDEMENT DE QUITTER LES LIEUX
    Le 14 mai 2027
    En vertu d'un jugement du 2 mars 2027, je vous fais commandement de libérer les lieux au plus tard le
    14 juillet 2027.
    Coût de l'acte : 78,12 € TTC
- id: batch3-29
  sender_type: court
  letter_date: 2027-02-25
  deadline: 2027-03-25
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Bureau d'aide juridictionnelle
    Tribunal judiciaire d'Évry
    Le 25 février 2027

    Madame,
    Faute de production de votre avis d'imposition dans le mois de la présente, votre demande sera caduque.
- id: batch3-30
  sender_type: other
  letter_date: 2027-03-19
  deadline: 2027-04-18
  amount: {eur: 96.50, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CENTRE HOSPITALIER DE VALENCE
    AVIS DES SOMMES À PAYER
    Titre émis le 19/03/2027
    Passage aux urgences du 02/02/2027
    Total des soins 321,67 €
    Part Assurance Maladie 225,17 €
    À votre charge 96,50 €
    Règlement à l'ordre du Trésor public sous 30 jours, ou sur payfip.gouv.fr
- id: batch3-31
  sender_type: other
  letter_date: 2026-09-17
  deadline: 2026-09-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    TRANSPORTS LEBRUN SAS
    Vitrolles, le 17 septembre 2026

    Monsieur,
    Votre titre de séjour expirant le 15 octobre 2026, je vous saurais gré de remettre au service du
    personnel, avant la fin du mois, le récépissé délivré par la préfecture.
- id: batch3-32
  sender_type: other
  letter_date: 2027-06-10
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    SERVICE NATIONAL CRIT'AIR
    Le 10 juin 2027
    Nos fichiers indiquent que votre véhicule n'a pas de vignette. Commandez-la pour 59,90 € avant le
    20 juin sur vignette-officielle.org, sous peine d'une amende de 135 €.
- id: batch3-33
  sender_type: other
  letter_date: 2026-12-14
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    AVIS DE CONTRAVENTION
    ANTAI - République française
    Date : 14/12/2026
    Scannez le QR code pour payer 35 € sous 2 jours, ou rendez-vous sur www.paiement-pv-enligne.com.
- id: batch3-34
  sender_type: other
  letter_date: 2027-02-12
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Banque Postale - Service sécurité
    Le 12 février 2027
    Une opération frauduleuse a été détectée. Un coursier passera demain. Remettez-lui votre carte
    bancaire avec votre code confidentiel sous enveloppe.
- id: batch3-35
  sender_type: other
  letter_date: 2026-08-19
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    OFFICE EUROPÉEN DES MARQUES ET SOCIÉTÉS
    Avis de paiement du 19/08/2026
    Publication de votre SIREN au Répertoire européen des entreprises : 496,00 €
    Paiement sous 10 jours. IBAN : LT12 1000 0111 0100 1000
- id: batch3-36
  sender_type: other
  letter_date: 2027-04-09
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Assistance Démarches Étrangers
    Paris, le 9 avril 2027
    Obtenez votre numéro de sécurité sociale définitif ! Pour finaliser votre dossier, une contribution de
    79 € doit nous être adressée sous 7 jours, faute de quoi vos droits seront suspendus.
- id: batch3-37
  sender_type: health_insurance
  letter_date: 2027-06-02
  deadline: 2027-06-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM du Jura
    Lons-le-Saunier, le 2 juin 2027

    Madame,
    Nous vérifions chaque année la résidence de nos assurés. Le questionnaire ci-joint est à nous re-
    tourner, accompagné d'un justi-
    ficatif de domicile, au plus
    tard le 30
    juln 2027.
- id: batch3-38
  sender_type: tax_office
  letter_date: 2027-05-06
  deadline: 2027-06-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Finances publiques - Gérer mes biens immobiliers
    Le 6 mai 2027

    Monsieur,
    Vous avez acquis un logement le 12 janvier 2027. Vous avez jusqu'au 30 juin 2027 inclus pour nous dire
    qui l'occupe. L'absence de déclaration est sanctionnée par une amende de 150 € par local.
- id: batch3-39
  sender_type: landlord
  letter_date: null
  deadline: 2026-12-05
  amount: {eur: 720, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Monsieur,
    Je n'ai pas reçu le loyer exigible le 5 novembre 2026. Merci de me virer les 720 euros
    avant le 5 décembre 2026.
    Votre propriétaire, A. Blanc
- id: batch3-40
  sender_type: caf
  letter_date: 2026-07-21
  deadline: null
  amount: {eur: 423.48, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CAF DU GARD
    Nîmes, le 21 juillet 2026

    Madame,
    L'allocation de rentrée scolaire, 423,48 €, arrivera sur votre compte au plus tard le 25 août 2026,
    vos ressources ne dépassant pas le plafond de 28 444 €.
    Si vous ne pouvez pas vous déplacer, appelez le 3230.
    Voies de recours : deux mois à compter de la notification.
- id: batch3-41
  sender_type: prefecture
  letter_date: 2027-03-24
  deadline: 2027-04-23
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfecture de l'Hérault
    Montpellier, le 24 mars 2027
    Pièces manquantes :
    [x] Acte de naissance traduit
    [x] 3 derniers bulletins de paie
    Délai de réponse : 30 jours
    Le silence gardé pendant quatre mois par l'administration vaut rejet, contestable dans les deux mois.
- id: batch3-42
  sender_type: france_travail
  letter_date: 2027-02-01
  deadline: 2027-02-16
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail Bretagne
    Brest, le 1er février 2027

    Monsieur,
    Votre entretien du 9 février 2027 à 10h est reporté au 16 février 2027, même heure.
- id: batch3-43
  sender_type: other
  letter_date: 2026-11-12
  deadline: null
  amount: {eur: 58.20, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    AQUALYS - Service des eaux
    Date de facture : 12/11/2026
    Consommation annuelle : 301,80 €
    Mensualités prélevées : 360,00 €
    Trop-perçu : 58,20 €
    Ce montant vous sera remboursé le 26/11/2026.
- id: batch3-44
  sender_type: urssaf
  letter_date: 2026-09-09
  deadline: 2026-09-24
  amount: {eur: 2207.14, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF DE PICARDIE
    DERNIER AVIS AVANT POURSUITES
    Amiens, le 9 septembre 2026

    Monsieur,
    Notre mise en demeure du 15 juillet, qui vous laissait un mois pour payer, est restée sans suite.
    Votre compte demeure débiteur de 2 207,14 €. Seul un règlement intervenant sous 15 jours évitera
    la transmission à un commissaire de justice.
- id: batch3-45
  sender_type: town_hall
  letter_date: 2027-04-16
  deadline: 2027-07-16
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Mairie du 11e arrondissement
    Paris, le 16/04/2027

    Madame,
    Le livret de famille demandé le 2 mars est à votre disposition. Il sera conservé à l'accueil
    jusqu'au 16 juillet 2027 ; passé cette date, il faudra refaire une demande.
