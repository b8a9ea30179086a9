# Fictional, model-labelled letters with sender_type bailiff. The rules are tuned to them.
- id: bailiff_001
  sender_type: bailiff
  letter_date: 2027-02-02
  deadline: 2027-03-16
  amount: {eur: 2318.46, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SELARL BRUNEAU & CASTAING
    Commissaires de justice associés
    12 place du Présidial, 33000 Bordeaux
    COMMANDEMENT DE PAYER LES LOYERS
    Acte signifié le 2 février 2027
    À : M. Yacine MEBARKI, 7 rue des Chais, Bègles
    À la demande de la SCI Garonne Patrimoine, en vertu
    d'un bail du 10 avril 2026, je vous fais commandement
    de payer dans le délai de SIX SEMAINES :
    Loyers et charges impayés 2 160,00 €
    Droit proportionnel 21,14 €
    Coût du présent acte 137,32 €
    TOTAL DÛ 2 318,46 €
    À défaut, le bail sera résilié et votre expulsion
    pourra être demandée au tribunal.
    Vous pouvez saisir le fonds de solidarité pour le logement.
    Article 24 de la loi du 6 juillet 1989
- id: bailiff_002
  sender_type: bailiff
  letter_date: 2026-10-22
  deadline: 2026-11-06
  amount: {eur: 1749.08, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Maitre Helene R0UVIERE
    Commissaire de justice
    3 rue du Palais Vieux, 30000 Nimes
    SIGNIFICATION DE CONTRAINTE
    Le 22 octobre 2O26
    A M. Dumitru RUSU, ne le 05/05/1983
    A la requete de l'URSSAF, je vous remets copie d'une
    contrainte emise le l3 octobre 2026, apres mise en
    demeure du 7 juillet 2026.
    Cotisations 1 596,00
    Majorations 79,00
    Frais d'acte 74,08
    Total a payer l 749,08 EUR
    Vous devez payer, ou former opposition devant le
    tribunal judiciaire, dans les QUINZE JOURS a compter
    de la date du present acte.
- id: bailiff_003
  sender_type: bailiff
  letter_date: 2027-04-13
  deadline: 2027-04-23
  amount: {eur: 612.35, direction: due}
  is_scam: false
  is_serious: true
  text: |
    ÉTUDE LEMAIRE - DUCROCQ
    Huissiers de justice
    Dossier 27.04.1186 - Télécom Azur / ALVES
    Madame Marcia ALVES
    50 rue des Peigneurs
    59150 WATTRELOS
    Lille, le 13/04/2027
    DERNIER AVIS AVANT SAISIE
    Madame,
    L'ordonnance rendue le 11 décembre 2026 par le
    tribunal de proximité est désormais exécutoire.
    Principal 489,90 € - intérêts 18,25 € - frais 104,20 €
    Solde à régler : 612,35 €
    Sans paiement à l'étude avant le vendredi 23 avril 2027
    à 17 h, nous procéderons à la saisie de vos meubles.
    Paiement par carte bancaire, virement ou espèces.
    Tél. 03 53 01 72 40
- id: bailiff_004
  sender_type: bailiff
  letter_date: 2027-06-16
  deadline: 2027-07-16
  amount: {eur: 1087.70, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SCP ANDRIEU, FABRE ET ASSOCIÉS
    Titulaire d'un office de commissaire de justice
    DÉNONCIATION DE SAISIE-ATTRIBUTION
    L'AN DEUX MILLE VINGT-SEPT ET LE SEIZE JUIN
    (16/06/2027)
    À Monsieur Kofi MENSAH, 8 rue des Potiers, Muret
    Je vous remets copie de la saisie pratiquée le
    11 juin 2027 auprès de la Banque Occitane de Crédit,
    en vertu d'un jugement du 19 janvier 2027,
    pour paiement de la somme due de 1 087,70 €.
    Les contestations doivent être soulevées, à peine
    d'irrecevabilité, dans le délai d'un mois, qui
    expire le 16 juillet 2027, devant le juge de l'exécution.
    Une somme à caractère alimentaire reste disponible.
    Coût de l'acte, compris dans ce total : 91,20 €
- id: bailiff_005
  sender_type: bailiff
  letter_date: 2026-12-15
  deadline: 2027-01-08
  amount: {eur: 1440.00, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SAS JURIS-L0IRE
    Commissaires de justice a Angers
    Ref. 88412 / Clinique des Ardoisieres
    Mme Nino KAPANADZE
    l9 rue des Tuffeaux
    49400 SAUMUR
    Angers, le l5 decembre 2026
    Madame,
    Le creancier accepte de suspendre l'execution du
    jugement du 24 septembre 2026.
    Votre dette totale de 1 44O,00 € sera payee en
    douze versements de 120,00 €.
    Premier versement a l'etude : 8 janv. 2027
    Dernier versement : 8 dec. 2027
    Au premier retard, la saisie reprendra sans preavis.
    Me Cormerais
- id: bailiff_006
  sender_type: bailiff
  letter_date: 2027-09-08
  deadline: 2027-09-16
  amount: {eur: 3054.19, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Maître Olivier SANTONI
    Commissaire de justice
    5 boulevard des Mimosas, 06400 Cannes
    COMMANDEMENT AUX FINS DE SAISIE-VENTE
    Date de l'acte : 8 septembre 2027
    Destinataire : M. Viktor HALASZ, né le 1er août 1975
    Créancier : Banque du Littoral
    Titre : jugement du tribunal judiciaire de Grasse
    du 6 avril 2027, signifié le 3 mai 2027
    Principal : 3 200,00 €
    Intérêts arrêtés au 31/08/2027 : 96,55 €
    Frais : 257,64 €
    Acomptes à déduire : 500,00 €
    Reste à payer : 3 054,19 €
    Faute de paiement dans un délai de huit (8) jours,
    vous pourrez y être contraint par la vente de vos biens.
- id: bailiff_007
  sender_type: bailiff
  letter_date: 2027-01-14
  deadline: 2027-02-25
  amount: {eur: 2318.44, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SELARL MARTIN & ASSOCIÉS
    Commissaires de justice près le tribunal judiciaire de Créteil
    COMMANDEMENT DE PAYER VISANT LA CLAUSE RÉSOLUTOIRE
    L'AN DEUX MILLE VINGT-SEPT ET LE QUATORZE JANVIER
    À la demande de la SCI Les Tilleuls, en vertu d'un bail du 1er mars 2024,
    je vous fais commandement de payer dans le délai de SIX SEMAINES :
    Loyers impayés ........ 2 160,00 €
    Coût de l'acte ........ 158,44 €
    TOTAL ........ 2 318,44 €
- id: bailiff_008
  sender_type: bailiff
  letter_date: 2026-06-09
  deadline: 2026-06-17
  amount: {eur: 489.30, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Étude Lefort, huissiers de justice
    Rouen, le 9 juin 2026
    Dossier : 26-04471 / URSSAF Normandie

    Madame,
    Nous sommes chargés de recouvrer la somme de 489,30 €. À défaut de paiement sous 8 jours,
    nous procéderons à la saisie de vos comptes.
- id: bailiff_009
  sender_type: bailiff
  letter_date: 2027-04-20
  deadline: 2027-05-20
  amount: {eur: 1864.02, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SCP BERTIN - NOËL
    Commissaires de Justice Associés
    DÉNONCIATION DE SAISIE-ATTRIBUTION
    Acte signifié le 20 avril 2027
    En vertu d'un jugement rendu le 12 novembre 2026, une saisie a été pratiquée le 15 avril 2027
    entre les mains de la Banque Postale pour la somme de 1 864,02 €.
    Une somme à caractère alimentaire de 646,52 € est laissée à votre disposition.
    Les contestations doivent être soulevées, à peine d'irrecevabilité, dans le délai d'un mois
    qui suit la signification du présent acte, ce délai expirant le 20 mai 2027.
- id: bailiff_010
  sender_type: bailiff
  letter_date: 2026-10-06
  deadline: 2026-12-03
  amount: {eur: 3420.00, direction: due}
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
- id: bailiff_011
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
- id: bailiff_012
  sender_type: bailiff
  letter_date: 2027-10-05
  deadline: 2027-11-05
  amount: {eur: 1377.91, direction: due}
  is_scam: false
  is_serious: true
  text: |
    ÉTUDE ROCHE & VIDAL
    Commissaires de Justice
    Ouvert de 9h à 12h - paiement en ligne : www.roche-vidal-justice.fr
    SIGNIFICATION D'ORDONNANCE D'INJONCTION DE PAYER
    LE CINQ OCTOBRE DEUX MILLE VINGT-SEPT
    Je vous remets copie d'une ordonnance rendue le 8 septembre 2027.
    Principal                 1 420,00
    Intérêts                     31,17
    Frais de procédure          126,74
    Acomptes à déduire          200,00
    SOLDE À PAYER EN EUROS    1 377,91
    TRÈS IMPORTANT : l'opposition doit être formée dans le délai d'UN MOIS à compter de la date
    indiquée en tête du présent acte.
- id: bailiff_013
  sender_type: bailiff
  letter_date: 2026-07-15
  deadline: 2026-07-30
  amount: {eur: 3105.60, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Me Antoine GIRAUD
    Huissier de Justice
    Le 15/07/2026
    SIGNIFICATION DE CONTRAINTE à la requête de l'URSSAF
    Cotisations 2 890,00 €, majorations 144,00 €, coût 71,60 €, soit un total de 3 105,60 €.
    Faute de paiement ou d'opposition dans les quinze jours, la contrainte sera exécutée.
- id: bailiff_014
  sender_type: bailiff
  letter_date: 2026-03-12
  deadline: 2026-03-20
  amount: {eur: 1542.38, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SCP LAMBERT-FAURE
    Commissaires de justice associés
    COMMANDEMENT DE PAYER AUX FINS DE SAISIE-VENTE
    Date de l'acte : 12 mars 2026
    Principal : 1 300,00 € ; intérêts : 84,10 € ; frais : 158,28 €
    Total : 1 542,38 €
    Faute par vous de payer dans un délai de HUIT JOURS, vous pourrez y être contraint par la saisie de vos
    meubles. Vous disposerez alors d'un mois pour les vendre à l'amiable.
- id: bailiff_015
  sender_type: bailiff
  letter_date: 2027-08-23
  deadline: 2027-09-09
  amount: {eur: 764.00, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Office de Me Nadia Benali, commissaire de justice
    AVIS DE PASSAGE
    Lyon, le 23 août 2027
    Je me suis présentée ce jour à votre domicile pour une dette de 764 euros.
    Je reviendrai le 9 septembre 2027 à 8 heures. Vous êtes invité à être présent.
- id: bailiff_016
  sender_type: bailiff
  letter_date: 2027-02-02
  deadline: 2027-03-02
  amount: null
  is_scam: false
  is_serious: true
  text: |
    SELAS JURIS-OUEST
    Commissaires de justice à Vannes
    COMMANDEMENT DE JUSTIFIER D'UNE ASSURANCE
    L'an deux mil vingt-sept et le deux février
    Il vous est fait commandement d'avoir, dans le délai d'UN MOIS, à justifier d'une assurance des lieux loués.
- id: bailiff_017
  sender_type: bailiff
  letter_date: 2027-06-21
  deadline: 2027-06-29
  amount: {eur: 987.15, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SCP MOREL & FABRE
    Commissaires de justice associés
    8 place du Palais - 30000 Nîmes
    Dossier n° 27.06.1182
    Créancier : Banque du Midi
    Nîmes, le 21 juin 2027
    DERNIER AVIS AVANT SAISIE

    Monsieur,
    En vertu d'une ordonnance du tribunal judiciaire du 9 février 2027, signifiée le 3 mars 2027, vous devez :
    Principal 850,00 €
    Intérêts au 21/06/2027 22,75 €
    Frais 214,40 €
    Acompte reçu le 05/04/2027 -100,00 €
    Total restant dû 987,15 €
    À défaut de règlement sous HUIT JOURS, nous procéderons à la saisie le 6 juillet 2027 à partir de 8h.
- id: bailiff_018
  sender_type: bailiff
  letter_date: 2026-12-08
  deadline: 2027-01-08
  amount: {eur: 640.25, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SELARL HUIS-ALLIANCE
    Commissaires de Justice
    Dijon, le 8 décembre 2026
    Objet : accord d'échéancier - dossier 88412

    Madame,
    Notre client accepte le règlement de votre dette de 640,25 € par versements mensuels de 80 €.
    Le premier versement devra nous parvenir le 8 janvier 2027, puis le 8 de chaque mois.
- id: bailiff_019
  sender_type: bailiff
  letter_date: 2027-09-27
  deadline: 2027-11-08
  amount: {eur: 2764.90, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Maître Hugo PASQUIER - Commissaire de justice
    COMMANDEMENT DE PAYER LES LOYERS
    Signifié le vingt-sept septembre deux mille vingt-sept
    Loyers de juin à septembre 2027 (4 x 650,00) 2 600,00 €
    Coût du présent acte 164,90 €
    Total à régler 2 764,90 €
    Si vous n'avez pas payé dans les six semaines, le bail sera résilié de plein droit.
    Vous pouvez à tout moment demander au juge des délais dans la limite de trois ans.
- id: bailiff_020
  sender_type: bailiff
  letter_date: 2026-05-20
  deadline: 2026-05-30
  amount: {eur: 415.72, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SELARL ACTES 77 - Commissaires de justice
    Melun, le 20 mai 2026
    Réf. 260455 - TÉLÉMOB / M. DIOP

    Monsieur,
    Mandatés pour recouvrer une facture du 12 décembre 2025, nous vous sommons de régler sous dix jours 415,72 € (principal
    389,00 €, frais 26,72 €).
- id: bailiff_021
  sender_type: bailiff
  letter_date: 2026-09-08
  deadline: 2026-10-20
  amount: {eur: 2318.64, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SELARL MARCHAND & VIDAL
    Commissaires de justice associés
    12 cours Gambetta, Montpellier
    COMMANDEMENT DE PAYER LES LOYERS
    L'AN DEUX MILLE VINGT-SIX ET LE HUIT SEPTEMBRE
    À la demande de la SCI Les Arceaux, bailleur
    À M. TRAORE Sekou
    En vertu d'un bail du 15 janvier 2024,
    je vous fais commandement de payer dans le
    délai de SIX SEMAINES :
    Loyers et charges 2 160,00
    Droit proportionnel 21,40
    Coût de l'acte 137,24
    TOTAL 2 318,64 €
    À défaut la clause résolutoire sera acquise.
- id: bailiff_022
  sender_type: bailiff
  letter_date: 2026-02-24
  deadline: 2026-03-04
  amount: {eur: 611.09, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SCP LEROY - BASTIEN
    Huissiers de Justice
    4 place Stanislas, Nancy
    Dossier 260311 MOBITEL / GARCIA
    Nancy, le 24 fevrier 2O26
    DERNIER AVIS AVANT SAISlE
    Monsieur,
    L'ordonnance du 9 octobre 2025 est executoire.
    Principal 640,00
    Frais et interets 121,09
    Acomptes -150,00
    Solde 611,09 €
    Faute de reglement a l'etude sous huitaine,
    nous procederons a la saisie de vos meubles.
    Etude ouverte de 9h a 12h
- id: bailiff_023
  sender_type: bailiff
  letter_date: 2026-04-20
  deadline: 2026-05-10
  amount: {eur: 1440.00, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Maître Claire DUVAL
    Commissaire de justice
    9 rue Jeanne d'Arc, Orléans
    Affaire URSSAF / MENDY
    Orléans, le 20 avril 2026
    Monsieur,
    Mon client accepte votre proposition du 13 avril.
    La contrainte signifiée le 17 mars 2026 laisse
    un solde de 1.440,00 euros.
    Vous verserez 12 mensualités de 120,00 euros,
    la première le 10 mai 2026 et la dernière
    le 10 avril 2027, par virement à l'étude.
    Un seul impayé entraînera la reprise
    immédiate des poursuites.
    C. Duval
- id: bailiff_024
  sender_type: bailiff
  letter_date: 2026-05-29
  deadline: 2026-06-29
  amount: {eur: 1764.22, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SAS ACTALEX
    Commissaires de Justice à Limoges
    SIGNIFICATION D'ORDONNANCE
    D'INJONCTION DE PAYER
    Le vingt-neuf mai deux mille vingt-six
    À Mme SYLLA Fanta, née le 30/08/1989
    À la requête de la SA Crédiplus
    Je vous remets copie de l'ordonnance rendue le
    7 avril 2026 par le tribunal judiciaire de Limoges.
    Je vous fais sommation soit de payer :
    Principal 1 620,00
    Intérêts au 27/05/2026 70,94
    Présent acte 73,28
    Total dû 1 764,22 €
    soit de former opposition dans le délai d'UN MOIS
    qui suit le présent acte, remis à votre personne.
    À défaut vous ne pourrez plus exercer aucun recours.
- id: bailiff_025
  sender_type: bailiff
  letter_date: 2026-10-19
  deadline: 2026-12-15
  amount: {eur: 3480.00, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SELARL HUIS-OUEST
    Commissaires de justice - Le Mans
    ASSIGNATlON EN REFERE
    L'an deux mille vingt-six, le dix-neuf octobre
    A la demande de Sarthe Logement, bailleur
    J'ai donne assignation a M. OUATTARA Issa
    d'avoir a comparaitre le
    MARDI QUINZE DECEMBRE DEUX MILLE VINGT-SIX a 9h
    devant le juge des contentieux de la protection
    du tribunal judiciaire du Mans.
    Un commandement du 6 juillet 2026 est reste
    sans effet pendant six semaines.
    Somme due au titre des loyers : 3 48O,00 €
    selon decompte arrete au 30 septembre 2026.
    Faute de comparaitre, une decision sera rendue sur
    les seuls elements fournis par votre adversaire.
    Me Girard, commissaire de justice
- id: bailiff_026
  sender_type: bailiff
  letter_date: 2026-07-07
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    SCP ROCHE & AUBERT
    Commissaires de justice
    2 quai Saint-Laurent, Mâcon
    Mâcon, le 7 juillet 2026
    Mme Tatiana CEBAN
    Dossier 25.1877 - Eaux du Mâconnais
    Madame,
    Nous accusons réception de votre dernier versement
    du 30 juin 2026, conforme à l'échéancier
    convenu le 8 décembre 2025.
    Votre dossier est intégralement soldé.
    La mainlevée de la saisie sera adressée à votre
    banque sous huit jours.
    Nous procédons à l'archivage.
    Veuillez agréer nos salutations.
    Me Aubert
- id: bailiff_027
  sender_type: bailiff
  letter_date: 2026-06-16
  deadline: 2026-07-01
  amount: {eur: 2954.81, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SELAS JURIS-ALPES
    Commissaires de justice associes a Annecy
    SIGNIFICATION DE C0NTRAINTE
    Acte du 16 JUIN 2026
    A LA DEMANDE DE : URSSAF RHONE-ALPES
    A : M. KRASNIQI Besnik
    Je vous signifie une contrainte emise le 2 juin 2026
    apres mise en demeure du 18 mars 2026.
    Cotisations 2 740,00
    Majorations 137,00
    Cout de l'acte 77,81
    SOLDE A PAYER 2 954,8l
    TRES IMPORTANT
    Faute de paiement ou d'opposition devant le tribunal
    judiciaire dans les QUINZE JOURS de la date du present
    acte, la contrainte sera executee comme un jugement.
- id: bailiff_028
  sender_type: bailiff
  letter_date: 2026-04-30
  deadline: 2026-06-30
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Maître Paul ESTÈVE
    Commissaire de justice
    17 boulevard Wilson, Perpignan
    COMMANDEMENT DE QUITTER LES LIEUX
    Le 30 avril 2026
    À Mme Rosa MENDES
    À la demande de M. Albert Vidal, propriétaire
    En vertu d'un jugement du 19 février 2026,
    signifié le 12 mars 2026, résiliant le bail
    du 1er août 2021,
    je vous fais commandement de libérer de toutes
    personnes et de tous biens le logement, et ce
    AU PLUS TARD LE 30 JUIN 2026.
    À défaut, il sera procédé à votre expulsion.
    Vous pouvez demander des délais au juge de l'exécution.
    Copie est adressée au préfet.
- id: bailiff_029
  sender_type: bailiff
  letter_date: 2026-01-30
  deadline: 2026-02-28
  amount: {eur: 1208.35, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SCP NOEL - FABRE
    Commissaires de justice, Troyes
    DENONCIATION DE SAISIE-ATTRIBUTI0N
    Date de l'acte : 3O janvier 2026
    A M. RAHIMI Farid
    Je vous remets copie du proces-verbal de saisie
    dresse le 26 janvier 2026 entre les mains de
    LA BANQUE POSTALE, en vertu d'un jugement
    du 4 septembre 2025,
    pour paiement de la somme de 1 208,35 euros.
    Une somme a caractere alimentaire de 646,52 euros
    est laissee a votre disposition.
    Les contestations doivent etre soulevees, a peine
    d'irrecevabilite, dans le delai d'un mois suivant
    la signification du present acte, devant le juge
    de l'execution.
