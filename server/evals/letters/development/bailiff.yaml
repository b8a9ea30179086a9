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
- id: bailiff_030
  sender_type: bailiff
  letter_date: 2027-01-12
  deadline: 2027-02-23
  amount: {eur: 1994.02, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SELARL DUVERGER & ASSOCIÉS
    Commissaires de justice
    6 place du Palais 42000 Saint-Étienne
    COMMANDEMENT DE PAYER
    visant la clause résolutoire
    L'AN DEUX MILLE VINGT-SEPT ET LE DOUZE JANVIER
    À : M. Ilir BERISHA, né le 02/04/1985
    À LA DEMANDE DE : SCI du Furan, bailleur,
    en vertu d'un bail du 15 mars 2024,
    JE VOUS FAIS COMMANDEMENT de payer dans le délai
    de SIX SEMAINES les sommes suivantes :
    Loyers et charges au 05/01/2027 1 845,00
    Droit proportionnel 17,42
    Coût de l'acte 131,60
    TOTAL DÛ 1 994,02 €
    TRÈS IMPORTANT
    Faute de paiement, vous vous exposez à une procédure
    judiciaire de résiliation du bail et d'expulsion.
    Vous pouvez saisir le fonds de solidarité pour le logement.
    Article 24 de la loi n° 89-462 du 6 juillet 1989
- id: bailiff_031
  sender_type: bailiff
  letter_date: 2026-11-09
  deadline: 2026-11-24
  amount: {eur: 2498.18, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SCP LAMBERT - ROCHE
    HUlSSIERS DE JUSTICE ASS0CIES
    SIGNIFICATION DE CONTRAINTE
    Acte du O9/11/2026
    A la requete de l'URSSAF Picardie
    A M. AKHTAR Imran, 02100 Saint-Quentin
    Je vous remets copie d'une contrainte decernee
    le 3 novembre 2026, apres mise en demeure du 20/08/2026.
    Cotisations 2 31O,00
    Majorations 115,00
    Frais d'acte 73,18
    Solde a payer 2 498,l8 €
    Vous devez regler cette somme ou former opposition devant
    le pole social du tribunal judiciaire dans les QUINZE JOURS
    de la presente signification.
    A defaut, la contrainte sera executee comme un jugement.
- id: bailiff_032
  sender_type: bailiff
  letter_date: 2027-04-06
  deadline: 2027-04-16
  amount: {eur: 503.80, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Maître Hélène CARPENTIER
    Commissaire de justice à Poitiers
    Madame Joy EDOKPOLO
    86100 Châtellerault
    Poitiers, le 6 avril 2027
    Dossier 270418 - TELCOM OUEST / EDOKPOLO
    DERNIER AVIS AVANT SAISIE
    Madame,
    L'ordonnance rendue contre vous le 8 décembre 2026
    est désormais exécutoire.
    Principal 389,90 € - intérêts 11,24 € - frais 102,66 €
    Vous restez devoir 503,80 €.
    Sans paiement en mon étude le vendredi 16 avril 2027
    au plus tard, je procéderai à la saisie de vos meubles,
    même en votre absence.
    Carte bancaire acceptée à l'étude ou par téléphone.
    Compte affecté ouvert à la Caisse des dépôts
- id: bailiff_033
  sender_type: bailiff
  letter_date: 2027-02-15
  deadline: 2027-03-15
  amount: {eur: 3207.55, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SAS ACTA LITTORAL
    Commissaires de justice associés
    DÉNONCIATION DE SAISIE-ATTRIBUTION
    Le 15 février 2027
    À Monsieur Sami BEN YOUSSEF, 17300 Rochefort
    Je vous remets copie du procès-verbal de saisie dressé le
    10 février 2027 entre les mains de la Banque Postale,
    en vertu d'un jugement du 22 septembre 2026,
    pour paiement de la somme totale de 3 207,55 €.
    TRÈS IMPORTANT
    Les contestations doivent être soulevées, à peine
    d'irrecevabilité, dans le délai d'un mois qui suit le présent
    acte, ce délai expirant le 15 mars 2027.
    Elles sont portées devant le juge de l'exécution.
    Une somme à caractère alimentaire reste à votre disposition.
    Article R. 211-3 du code des procédures civiles d'exécution
- id: bailiff_034
  sender_type: bailiff
  letter_date: 2026-07-20
  deadline: 2026-08-05
  amount: {eur: 1440.00, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Etude de Me FABRE
    C0MMISSAIRE DE JUSTICE
    Mme LUNGU Doina
    11100 NARBONNE
    Narbonne, le 2O juillet 2026
    Affaire : Caf de l'Aude c/ LUNGU
    Madame,
    Mon mandant accepte votre offre du l0 juillet 2026.
    Le solde de votre dette est de 1 44O,00 euros.
    Vous verserez 120,00 euros par mois pendant 12 mois,
    et pour la premiere fois le 5 aout 2O26.
    Le dernier acompte interviendra le 5 juillet 2027.
    Au premier retard, l'execution forcee reprendra
    sans autre avis.
    Etude ouverte de 9h a 12h
    Membre d'une association agreee
- id: bailiff_035
  sender_type: bailiff
  letter_date: 2027-04-21
  deadline: 2027-06-21
  amount: null
  is_scam: false
  is_serious: true
  text: |
    SCP NOËL, PERRIN et TISSOT
    Commissaires de justice près le tribunal judiciaire de Melun
    COMMANDEMENT DE QUITTER LES LIEUX
    Date de l'acte : 21 avril 2027
    À Madame Béatrice NZUZI
    77190 Dammarie-les-Lys
    À la demande de la société Brie Habitat,
    en vertu d'un jugement du 9 février 2027
    signifié le 1er mars 2027,
    je vous fais commandement de libérer de toutes personnes
    et de tous biens le logement que vous occupez, et ce
    au plus tard le VINGT ET UN JUIN DEUX MILLE VINGT-SEPT.
    À défaut, il sera procédé à votre expulsion, si nécessaire
    avec le concours de la force publique.
    Vous pouvez demander des délais au juge de l'exécution.
    Copie du présent acte est adressée au préfet.
- id: bailiff_036
  sender_type: bailiff
  letter_date: 2026-12-28
  deadline: 2027-01-05
  amount: {eur: 2462.46, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SELARL JURIS-EST, huissiers de justice
    COMMANDEMENT AUX FINS DE SAlSIE-VENTE
    Signifie le 28/12/2O26
    A : M. MAGOMEDOV Ruslan
    68100 MULHOUSE
    Requerant : SA FINANCO-RHIN
    Titre : jugement du 16/06/2026
    Libelle Debit Credit
    Principal 2 75O,00
    Interets au 21/12/2026 94,37
    Frais 218,09
    Acomptes 600,00
    RESTE DU 2 462,46 EUR
    Faute de payer dans un delai de HUIT J0URS, vous pourrez
    y etre contraint par la vente forcee de vos biens meubles.
    Cout du present acte inclus : 88,12 EUR
    Art. R. 221-1 du code des procedures civiles d'execution
- id: bailiff_037
  sender_type: bailiff
  letter_date: 2027-05-11
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Office de Maître Antoine RIVIÈRE
    Commissaire de justice
    2 rue des Cordeliers, Laon
    AVIS DE PASSAGE
    Laon, le 11 mai 2027
    Monsieur Suleiman ADAM
    Je me suis présenté ce jour à 10 h 25 à votre domicile
    pour vous signifier un acte à la demande de la SCI Picarde.
    Personne n'ayant pu le recevoir, il a été déposé à l'étude.
    Vous devez le retirer dans le plus bref délai, muni
    d'une pièce d'identité, ou le faire retirer par une
    personne munie d'un pouvoir écrit.
    Du lundi au vendredi, 9 h - 12 h et 14 h - 17 h.
    L'étude sera fermée le 17 mai 2027.
    Articles 655 et 656 du code de procédure civile
- id: bailiff_038
  sender_type: bailiff
  letter_date: 2026-10-05
  deadline: 2026-11-16
  amount: {eur: 2391.47, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SELARL MARTEL & VIDAL
    Commissaires de justice associés
    11 rue du Palais, Rouen
    Dossier 260915
    COMMANDEMENT DE PAYER
    visant la clause résolutoire
    L'AN DEUX MILLE VINGT-SIX
    ET LE CINQ OCTOBRE
    À : Mme Grace MBEKI
    76100 ROUEN
    À la demande de : SA Seine Habitat
    En vertu d'un bail du 12 mai 2023,
    je vous fais commandement de payer
    dans le délai de SIX SEMAINES :
    Loyers et charges 2 236,00
    Droit proportionnel 18,22
    Coût de l'acte 137,25
    TOTAL 2 391,47 €
    Loyer mensuel : 559,00 €
    À défaut, le bail sera résilié et votre
    expulsion demandée au tribunal.
    Vous pouvez saisir le fonds de solidarité logement.
    Article 24 de la loi du 6 juillet 1989
    Me Vidal
- id: bailiff_039
  sender_type: bailiff
  letter_date: 2027-05-04
  deadline: 2027-05-12
  amount: {eur: 642.90, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SCP LENOIR - FABRE
    Huissiers de Justice
    Toulon, le 4 mai 2O27
    Ref. 88213 / MOBITEL c/ SAIDI
    M. Nabil SAIDI
    DERNIER AVIS AVANT SAISIE
    Monsieur,
    L'ordonnance du 9 decembre 2026 est executoire.
    Principal 580,00
    Interets 14,30
    Frais 148,60
    Acomptes -100,00
    Solde a regler 642,90 €
    Sans reglement a l'etude SOUS HUITAINE,
    nous procederons a la saisie de vos meubles.
- id: bailiff_040
  sender_type: bailiff
  letter_date: 2026-02-19
  deadline: 2026-03-10
  amount: {eur: 1500.00, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Étude de Maître Claire AUBRY
    Commissaire de justice à Blois
    Le 19 février 2026
    Affaire : FINACRED / TOURÉ
    M. Sékou TOURÉ
    Monsieur,
    Mon client accepte votre proposition du 12 février.
    Votre dette, arrêtée à 1.500,00 €, sera soldée
    en dix mensualités de 150,00 €.
    Le premier versement devra parvenir à l'étude le
    10 mars 2026, le dernier le 10 décembre 2026.
    Au premier impayé, je reprendrai l'exécution
    du jugement du 4 novembre 2025.
    Salutations distinguées.
    C. Aubry
- id: bailiff_041
  sender_type: bailiff
  letter_date: 2027-01-26
  deadline: 2027-02-26
  amount: {eur: 1874.06, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SAS JURIS OUEST
    Commissaires de justice, Le Mans
    SIGNIFICATION D'ORDONNANCE
    D'INJONCTION DE PAYER
    Acte du 26 janvier 2O27
    A : Mme Ana FERREIRA
    8 impasse des Roses
    72000 LE MANS
    Requerant : SA Credilia
    Je vous remets copie d'une ordonnance rendue
    le 15 decembre 2026 par le tribunal judiciaire.
    Je vous fais sommation :
    SOIT de payer
    Principal 1 750,00
    Interets 51,18
    Cout du present 72,88
    Total du 1 874,06 €
    SOIT de former opposition.
    TRES IMPORTANT
    L'opposition doit etre formee dans le delai
    d'UN MOIS a compter du present acte.
    A defaut vous pourrez etre contrainte de payer.
    Article 1416 du code de procedure civile
    Acte remis a personne
- id: bailiff_042
  sender_type: bailiff
  letter_date: 2026-11-17
  deadline: 2027-01-19
  amount: {eur: 3480.00, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SCP ROCHE & ASSOCIÉS
    Commissaires de justice
    5 cours Berriat, Grenoble
    ASSIGNATION
    devant le juge des contentieux
    de la protection
    Le dix-sept novembre deux mille vingt-six
    À la demande de M. Paul Girod, bailleur,
    né le 04/01/1958,
    j'ai donné assignation à
    M. Emmanuel NKOSI
    38130 ÉCHIROLLES
    d'avoir à comparaître le
    mardi 19 janvier 2027 à 9 heures
    au tribunal judiciaire de Grenoble.
    OBJET DE LA DEMANDE
    Le commandement du 20 août 2026
    est demeuré sans effet.
    Il vous est réclamé la somme de
    3 480,00 € d'arriérés,
    soit six loyers de 580,00 €.
    Faute de comparaître, vous vous exposez
    à être jugé en votre absence.
    Acte déposé à l'étude
- id: bailiff_043
  sender_type: bailiff
  letter_date: 2026-04-23
  deadline: 2026-05-07
  amount: {eur: 289.99, direction: due}
  is_scam: false
  is_serious: true
  text: |
    ACTA NORD
    Commissaires de justice associes a Douai
    Le 23/O4/2026
    Dossier 4410-77
    Mme Thuy PHAM
    Recouvrement amiable
    Madame,
    La societe FIBRANET nous charge de recouvrer :
    Facture du 05/01/2026 39,99 €
    Materiel non restitue 250,00 €
    Soit au total 289,99 €
    Votre reglement est attendu avant le 7 mai 2O26.
    Les frais restent a la charge du creancier
    (art. L. 111-8 du code des procedures
    civiles d'execution).
- id: bailiff_044
  sender_type: bailiff
  letter_date: 2027-03-09
  deadline: 2027-03-24
  amount: {eur: 2206.38, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SELAS HUIS-AZUR
    Commissaires de justice
    14 boulevard Gambetta
    06000 NICE
    SIGNIFICATION DE CONTRAINTE
    L'an deux mille vingt-sept et le neuf mars
    À : M. Walid JEBALI
    06300 NICE
    À la requête de l'URSSAF PACA,
    je vous signifie une contrainte
    décernée le 23 février 2027,
    après mise en demeure du 4 décembre 2026.
    Cotisations 2 030,00 €
    Majorations 101,00 €
    Coût de l'acte 75,38 €
    TOTAL RESTANT DÛ 2 206,38 €
    Vous devez régler cette somme à l'étude
    ou former opposition motivée dans les
    QUINZE JOURS de la présente signification
    devant le pôle social du
    tribunal judiciaire de Nice.
    À défaut, l'exécution forcée sera poursuivie.
    Art. R. 133-3 du code de la sécurité sociale
    Me Santini
- id: bailiff_045
  sender_type: bailiff
  letter_date: 2026-12-16
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Maître Hugo BRUNET
    Commissaire de justice
    Agen, le 16 décembre 2026
    Mme Khadija NACIRI
    Dossier 25-1180
    Objet : mainlevée de saisie
    Madame,
    Votre dossier étant soldé depuis le 10 décembre,
    j'ai donné ce jour mainlevée de la saisie
    pratiquée le 3 novembre 2026
    pour une créance initiale de 940,12 €.
    Votre banque débloquera le compte sous 8 jours.
    Plus aucune somme ne vous est réclamée.
    Veuillez agréer mes salutations.
    H. Brunet
- id: bailiff_046
  sender_type: bailiff
  letter_date: 2026-07-07
  deadline: 2026-07-15
  amount: {eur: 1057.80, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SCP GAUTIER MOREL
    Commissaires de justice a Tours
    COMMANDEMENT AUX FINS DE SAISIE-VENTE
    Signifie le O7/07/2026
    A M. Vasile RUSU
    Pour : Garage du Cher SARL
    En vertu d'un jugement du 1O mars 2026
    Principal 850,00
    Article 700 150,00
    Cout de l'acte 57,80
    Total a payer 1 057,8O €
    Faute de paiement dans un delai de huit jours,
    vous pourrez y etre contraint par la vente
    forcee de vos biens meubles.
    Art. R. 221-1 du code des procedures civiles d'execution
- id: bailiff_047
  sender_type: bailiff
  letter_date: 2027-04-01
  deadline: 2027-06-01
  amount: null
  is_scam: false
  is_serious: true
  text: |
    SELARL LEXACTE
    Commissaires de justice
    2 place du Théâtre
    21000 DIJON
    Dossier 27.0331
    COMMANDEMENT DE QUITTER LES LIEUX
    Le 1er avril 2027
    À : M. Gia BERIDZE
    12 rue des Marronniers
    21300 CHENÔVE
    À la demande de la SCI du Lac,
    en vertu d'un jugement du 9 février 2027,
    signifié le 24 février 2027,
    résiliant le bail conclu au loyer de 530 €,
    je vous fais commandement de libérer
    les lieux de toute personne et de tout bien
    AU PLUS TARD LE 1ER JUIN 2027.
    À défaut, il sera procédé à votre expulsion,
    au besoin avec la force publique.
    Vous pouvez demander des délais
    au juge de l'exécution.
    Articles L. 412-1 et suivants du code
    des procédures civiles d'exécution
    Copie transmise au préfet
- id: bailiff_048
  sender_type: bailiff
  letter_date: 2026-09-02
  deadline: 2026-09-22
  amount: {eur: 764.15, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Étude PAOLI & RENARD
    Huissiers de justice - Commissaires de justice
    Avignon, le 2 septembre 2026
    Mme Malika SEBTI
    CONVOCATION À L'ÉTUDE
    Affaire : Clinique des Remparts
    Madame,
    Vous restez devoir 764,15 € en exécution
    de l'ordonnance du 14 avril 2026,
    dont 118,15 € de frais.
    Avant toute saisie de votre salaire, présentez-vous
    le mardi 22 septembre 2026 à 10 h
    avec vos trois derniers bulletins de paie.
    Étude ouverte de 9 h à 17 h.
    Le clerc gestionnaire
- id: bailiff_049
  sender_type: bailiff
  letter_date: 2027-02-12
  deadline: 2027-03-12
  amount: {eur: 1630.22, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SCP DUVAL - KERGOAT
    Commissaires de justice associes
    9 quai Duguay, Saint-Brieuc
    DENONCIATION DE SAISIE-ATTRIBUTION
    Date de l'acte : l2 fevrier 2027
    A : Mme Mirela DRAGAN
    22000 SAINT-BRIEUC
    Creancier : SA Armor Credit
    Je vous remets copie du proces-verbal
    dresse le 8 fevrier 2O27 entre les mains
    du Credit Agricole.
    Principal 1 320,00 €
    Interets 64,10 €
    Frais 246,12 €
    Total de la creance 1 630,22 €
    Une somme alimentaire de 646,52 €
    est laissee a votre disposition.
    Les contestations doivent etre soulevees,
    a peine d'irrecevabilite, dans le delai
    d'un mois, qui expire le 12 mars 2027,
    par assignation devant
    le juge de l'execution.
    Art. R. 211-3 du code des procedures
    civiles d'execution
- id: bailiff_050
  sender_type: bailiff
  letter_date: 2026-05-20
  deadline: 2026-05-22
  amount: {eur: 418.60, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SELARL JURIS-ALPES
    Commissaires de justice à Gap
    AVIS DE PASSAGE
    Le 20 mai 2026 à 11 h 10
    M. Costel MUNTEANU
    Dossier 26/0877 - Eau des Écrins
    Monsieur,
    Je me suis présenté ce jour pour exécuter
    l'ordonnance du 27 janvier 2026.
    Vous étiez absent.
    Montant de votre dette : 418,60 €
    Réglez l'étude sous 48 heures.
    À défaut, je reviendrai avec un serrurier,
    pour un surcoût d'environ 180 €.
    Me Faure
- id: bailiff_051
  sender_type: bailiff
  letter_date: 2027-06-17
  deadline: 2027-07-05
  amount: {eur: 2760.00, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SAS ACTES & CONSEILS
    Commissaires de justice
    30 rue Nationale
    59000 LILLE
    Mme Rebecca ANTWI
    8 rue du Tissage
    59150 WATTRELOS
    Lille, le 17 juin 2O27
    Ref. 771204 / CAF DU NORD
    Objet : engagement de paiement
    Madame,
    Nous sommes charges de la contrainte
    emise par la Caf le 9 mars 2027.
    Principal 2 610,00 €
    Frais 150,00 €
    Solde du dossier 2 76O,00 €
    Nous acceptons 23 acomptes de 120,00 €.
    ler acompte a verser le : O5/07/2027
    2e acompte : 05/08/2027
    puis le 5 de chaque mois.
    Paiement par carte ou en especes a l'etude.
    L'accord sera revu le 5 janvier 2028.
    Tout retard entrainera la reprise des saisies.
    Le gestionnaire du dossier
- id: bailiff_052
  sender_type: bailiff
  letter_date: 2026-08-14
  deadline: 2026-09-14
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Maître Sophie LANGLOIS
    Commissaire de justice à Chartres
    COMMANDEMENT DE JUSTIFIER D'UNE ASSURANCE
    L'an 2026 et le 14 août
    À M. Wilson JOSEPH, locataire
    À la demande de l'OPH de la Beauce
    Selon bail du 3 avril 2023, au loyer de 412 €,
    vous devez assurer votre logement.
    La dernière attestation a expiré le 31 mars 2026.
    Je vous fais commandement d'en produire une
    nouvelle dans le délai d'UN MOIS
    à compter de la date du présent acte.
    À défaut, le bail sera résilié de plein droit.
    Article 7 g de la loi du 6 juillet 1989
    S. Langlois
- id: bailiff_053
  sender_type: bailiff
  letter_date: 2026-03-03
  deadline: 2026-03-13
  amount: {eur: 935.44, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SCP BLANC & ORSINI
    Commissaires de justice, Aix-en-Provence
    SOMMATION DE PAYER
    Le trois mars deux mille vingt-six
    À Mme Lamia GHARBI
    À la demande de l'École Sainte-Victoire,
    il vous est fait sommation de payer,
    dans les dix jours du présent acte,
    la somme de neuf cent trente-cinq euros
    et quarante-quatre centimes (935,44 €), soit :
    Facture du 15 septembre 2025 : 900,00 €
    Intérêts au 28 février 2026 : 35,44 €
    Faute de quoi le tribunal sera saisi.
    Article 1344 du code civil
    Sous toutes réserves
