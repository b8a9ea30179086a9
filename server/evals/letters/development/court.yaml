# Fictional, model-labelled letters with sender_type court. The rules are tuned to them.
- id: court_001
  sender_type: court
  letter_date: 2027-01-15
  deadline: 2027-03-11
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL JUDICIAIRE DE CRÉTEIL
    Pôle social - Greffe
    N° RG 26/01874
    Madame Salma IDRISSI
    4 rue des Pépinières
    94600 CHOISY-LE-ROI
    Créteil, le 15 janvier 2027
    CONVOCATION À L'AUDIENCE
    Affaire : IDRISSI c/ CAF du Val-de-Marne
    Votre recours du 21 septembre 2026 contre la décision
    du 28 juillet 2026 sera examiné à l'audience du
    jeudi 11 mars 2027 à 13 h 30, salle B.
    Vous devez comparaître ou vous faire représenter.
    En votre absence, un jugement pourra être rendu sur
    les seuls éléments fournis par votre adversaire.
    Le greffier
- id: court_002
  sender_type: court
  letter_date: 2026-11-27
  deadline: 2026-12-12
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL ADMlNISTRATIF DE LYON
    Dossier n° 26O9417
    M. Elvin MAMMADOV c/ Prefecture du Rhone
    Monsieur Elvin MAMMADOV
    23 rue des Veloutiers
    6912O VAULX-EN-VELIN
    Lyon, le 27/11/2026
    DEMANDE DE REGULARISATION
    Monsieur,
    Votre requete, enregistree le 2O/11/2026, n'est pas
    accompagnee de la decision attaquee.
    Je vous invite a la produire dans le delai de l5 jours
    suivant la reception de cette lettre.
    A defaut, la requete pourra etre rejetee comme
    irrecevable (art. R. 412-1 du code de justice administrative).
    Le greffier en chef
- id: court_003
  sender_type: court
  letter_date: 2027-05-05
  deadline: 2027-07-05
  amount: null
  is_scam: false
  is_serious: true
  text: |
    RÉPUBLIQUE FRANÇAISE
    Tribunal administratif de Rennes
    Le greffe
    Madame Precious ADEBAYO
    6 square des Bruyères
    35000 RENNES
    Rennes, le 5 mai 2027
    NOTIFICATION DE JUGEMENT
    Madame,
    Par jugement du 29 avril 2027, rendu après l'audience
    du 8 avril 2027, le tribunal a rejeté votre requête
    contre le refus de regroupement familial du 3 février 2026.
    Si vous estimez devoir faire appel, il vous appartient
    de saisir la cour administrative d'appel de Nantes
    dans un délai de 2 mois, par l'intermédiaire d'un avocat.
    La greffière
- id: court_004
  sender_type: court
  letter_date: 2027-03-18
  deadline: 2027-04-17
  amount: {eur: 331.00, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Cour d'appel de Dijon
    TRIBUNAL DE POLICE DE CHALON-SUR-SAÔNE
    Notification d'ordonnance pénale
    Expédiée le 18 mars 2027
    M. Stefan DIMITROV, né le 12 juin 1990
    15 rue des Tuiliers, 71200 LE CREUSOT
    Par ordonnance du 23 février 2027, vous avez été
    condamné pour un excès de vitesse commis
    le 4 octobre 2026.
    Amende : 269,00 €
    Droit fixe de procédure : 62,00 €
    Total à payer : 331,00 €
    Vous devez régler cette somme ou former opposition
    dans un délai de trente jours à compter de l'envoi
    de la présente lettre.
    Le greffier
- id: court_005
  sender_type: court
  letter_date: 2026-09-11
  deadline: 2026-10-20
  amount: null
  is_scam: false
  is_serious: true
  text: |
    C0NSEIL DE PRUD'HOMMES DE BOBIGNY
    Section commerce
    RG F 26/O2291
    M. Lassana DIARRA
    32 rue des Fondeurs
    933OO AUBERVILLIERS
    Le 1l septembre 2026
    Convocation devant le bureau de conciliation
    Defendeur : SARL Net Eclair Services
    Suite a votre saisine du 31 aout 2026, le greffier
    vous invite a comparaitre a la seance du mardi 2O
    octobre 2026 a 9 heures.
    Vous pouvez etre assiste d'un avocat ou d'un
    defenseur syndical.
    Decret n° 2016-660 du 20 mai 2016
- id: court_006
  sender_type: court
  letter_date: 2027-08-30
  deadline: 2027-10-01
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Tribunal judiciaire de Tours
    Greffe du juge aux affaires familiales
    N° RG 27/02210
    Madame Olga PETRENKO
    12 allée des Closeries
    37300 JOUE-LES-TOURS
    Tours, le 30 août 2027
    Calendrier de procédure
    Madame,
    L'affaire concernant votre fils, né le 6 janvier 2019,
    sera appelée à l'audience du 18 novembre 2027 à 10 h.
    Vos pièces doivent être déposées au greffe
    avant le premier octobre 2027.
    La partie adverse répondra avant le 29 octobre 2027.
    Les pièces tardives pourront être écartées.
    La greffière
- id: court_007
  sender_type: court
  letter_date: 2027-03-01
  deadline: 2027-05-06
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL JUDICIAIRE DE BOBIGNY
    Pôle social
    RG n° 27/00412
    Bobigny, le 1er mars 2027
    Affaire : Mme SOW c/ CAF de Seine-Saint-Denis
    Vous êtes convoquée à l'audience du jeudi 6 mai 2027 à 9 heures 30, salle 4.
    Le greffier
- id: court_008
  sender_type: court
  letter_date: 2026-09-29
  deadline: 2026-10-14
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Tribunal administratif de Melun
    Melun, le 29/09/2026
    Dossier n° 2609876

    Monsieur,
    Votre requête enregistrée le 21/09/2026 contre la préfecture n'est pas accompagnée de la
    décision attaquée. Je vous invite à la régulariser dans le délai de 15 jours suivant la
    réception de cette lettre.
- id: court_009
  sender_type: court
  letter_date: 2026-11-24
  deadline: 2026-12-24
  amount: {eur: 2150.00, direction: due}
  is_scam: false
  is_serious: true
  text: |
    COUR D'APPEL DE DOUAI
    Tribunal de proximité de Roubaix
    NOTIFICATION D'UN JUGEMENT
    Roubaix, le 24 novembre 2026
    Par jugement du 10 novembre 2026, vous êtes condamné à payer à Nord Habitat la somme de
    2 150 euros.
    Cette décision est susceptible d'appel. Le délai est d'un mois à compter de la présente
    notification. Il est augmenté de deux mois pour les personnes qui demeurent à l'étranger.
    L'auteur d'un recours abusif peut être condamné à une amende civile de 10 000 euros.
- id: court_010
  sender_type: court
  letter_date: 2027-05-18
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Tribunal administratif de Lyon
    Le 18/05/2027

    Madame,
    J'accuse réception de votre requête, enregistrée le 12/05/2027. Elle a été communiquée au
    préfet, à qui un délai de 60 jours a été imparti pour présenter son mémoire.
    Vous serez avertie de la date de l'audience.
- id: court_011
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
- id: court_012
  sender_type: court
  letter_date: 2027-09-09
  deadline: 2027-11-16
  amount: null
  is_scam: false
  is_serious: true
  text: |
    CONSEIL DE PRUD'HOMMES DE LYON
    20 boulevard Eugène Deruelle
    N° RG F 27/01873
    CONVOCATION DEVANT LE BUREAU DE CONCILIATION
    Saisine du 1er septembre 2027
    L'affaire qui vous oppose à la SARL Propre+ sera appelée le :
    16 Novembre 2027 à 08:45
    Vos pièces sont à communiquer à l'adversaire 15 jours avant l'audience.
    Fait à Lyon, le 09 Septembre 2027
- id: court_013
  sender_type: court
  letter_date: 2026-06-30
  deadline: 2026-07-31
  amount: null
  is_scam: false
  is_serious: true
  text: |
    RÉPUBLIQUE FRANÇAISE
    TRIBUNAL ADMINISTRATIF DE NANTES
    Ordonnance du 30 juin 2026
    Vu la requête de Mme Ali tendant à l'annulation de l'obligation de quitter le territoire du 3 mars 2026 ;
    La clôture de l'instruction est fixée au 31 juillet 2026 à 12 heures. Les mémoires produits après
    cette date ne seront pas examinés.
- id: court_014
  sender_type: court
  letter_date: 2026-05-28
  deadline: 2026-07-12
  amount: {eur: 431.00, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Tribunal judiciaire de Nîmes
    NOTIFICATION D'ORDONNANCE PÉNALE
    Envoyée le 28/05/2026
    Amende : 400 €. Droit fixe de procédure : 31 €. Total : 431 €.
    Vous pouvez faire opposition dans un délai de 45 jours à compter de la date d'envoi de cette lettre.
- id: court_015
  sender_type: court
  letter_date: 2027-10-14
  deadline: 2028-01-18
  amount: null
  is_scam: false
  is_serious: true
  text: |
    MINISTÈRE DE LA JUSTICE
    Juge aux affaires familiales
    Versailles, le 14 octobre 2027

    Madame,
    Suite à la requête déposée le 1er octobre, l'affaire sera examinée le 18 janvier à 10 h 30, cabinet 3.
    Vous devez comparaître en personne.
- id: court_016
  sender_type: court
  letter_date: 2027-01-19
  deadline: 2027-02-03
  amount: null
  is_scam: false
  is_serious: true
  text: |
    COUR NATIONALE DU DROIT D'ASILE
    Montreuil, le 19 janvier 2027

    Monsieur,
    Votre recours, enregistré le 11 janvier, n'est pas signé. À peine d'irrecevabilité, un exemplaire signé de
    votre recours devra parvenir au greffe dans les quinze jours.
- id: court_017
  sender_type: court
  letter_date: 2026-10-01
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Tribunal judiciaire de Tours
    Greffe civil
    Tours, le 1er octobre 2026
    AVIS DE PROROGATION
    Le délibéré de l'affaire plaidée à l'audience du 3 septembre est prorogé au 5 novembre 2026 à 14h. Vous
    n'avez pas à vous déplacer.
- id: court_018
  sender_type: court
  letter_date: 2026-04-16
  deadline: 2026-06-09
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL JUDICIAIRE DE MARSEILLE
    Pôle de proximité
    N° RG 26/02231 - Portalis DBW3-W-B7K
    Marseille, le 16 avril 2026
    AVIS DE RENVOI
    Demandeur : SCI Les Oliviers
    L'affaire appelée à l'audience du 14 avril 2026 a été renvoyée à l'audience du 9 juin 2026 à 14 heures.
    Faute de comparaître, vous vous exposez à ce qu'un jugement soit rendu contre vous.
    Aide juridictionnelle : plafond de ressources 12 862 € par an.
- id: court_019
  sender_type: court
  letter_date: 2027-04-01
  deadline: 2027-05-01
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL ADMINISTRATIF DE CERGY-PONTOISE
    Cergy, le 01/04/2027
    Dossier n° 2612345
    NOTIFICATION DE JUGEMENT

    Monsieur,
    J'ai l'honneur de vous adresser l'expédition du jugement du 25/03/2027 rejetant votre requête.
    La présente notification fait courir le délai d'appel qui est d'un mois.
    Le greffier en chef
- id: court_020
  sender_type: court
  letter_date: 2026-12-11
  deadline: 2027-02-04
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL ADMINISTRATIF DE MONTREUIL
    AVIS D'AUDIENCE
    Montreuil, le 11/12/2026

    Madame,
    J'ai l'honneur de vous informer que l'affaire enregistrée le 06/10/2026 est inscrite au rôle de l'audience publique du
    04/02/2027 qui se tiendra à 10:00. La décision sera rendue dans les quinze jours suivants.
- id: court_021
  sender_type: court
  letter_date: 2027-07-06
  deadline: 2027-09-21
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Tribunal de proximité de Pantin
    Pantin, le 6 juillet 2027

    Madame,
    Votre requête du 14 juin en restitution du dépôt de garantie sera examinée à l'audience du 21 septembre 2027 à 9h30.
    Vacations judiciaires du 12 juillet au 27 août.
- id: court_022
  sender_type: court
  letter_date: 2026-11-17
  deadline: 2027-01-21
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL JUDICIAIRE DE METZ
    Pôle social
    RG 26/01184
    Metz, le 17 novembre 2026
    Mme HOXHA Elira
    c/ CAF de la Moselle
    CONVOCATION
    Le greffier vous avise que le recours formé le
    2 juillet 2026 contre la décision du 11 mai 2026
    sera appelé à l'audience du
    21 janvier
    2027 à 9 heures, salle 25.
    Vous pouvez vous faire assister d'un avocat.
    En votre absence un jugement pourra être rendu.
    Le greffier
- id: court_023
  sender_type: court
  letter_date: 2026-05-21
  deadline: 2026-06-05
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL ADMINISTRATlF
    DE TOULOUSE
    Toulouse, le 21/O5/2026
    Dossier n° 2603318
    Monsieur Idriss MAHAMAT c/ PREFECTURE DU TARN
    DEMANDE DE REGULARISATION
    Monsieur,
    Votre requete relative a l'echange de votre permis,
    enregistree le 18/05/2026, n'est pas accompagnee
    de la decision attaquee.
    Je vous invite a la produire dans le delai de l5 jours
    suivant la reception de cette lettre.
    A defaut elle pourra etre rejetee comme irrecevable.
    Le greffier en chef
    Art. R. 412-1 du code de justice administrative
- id: court_024
  sender_type: court
  letter_date: 2026-03-10
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    COUR D'APPEL DE DOUAI
    Tribunal judiciaire de Lille
    Bureau d'aide juridictionnelle
    Décision du 10 mars 2026
    Demande n° 2026/002214 du 22 janvier 2026
    Mme BOUZID Nadia
    Le bureau constate un revenu fiscal de 9 310 €.
    ACCORDE L'AIDE JURIDICTIONNELLE TOTALE
    pour l'instance déjà engagée devant le juge
    aux affaires familiales.
    Maître Lefebvre, désignée, prendra contact
    avec vous sous quinze jours.
    Aucune somme ne vous est demandée.
    Loi n° 91-647 du 10 juillet 1991
    Le greffier
- id: court_025
  sender_type: court
  letter_date: 2026-06-15
  deadline: 2026-07-31
  amount: null
  is_scam: false
  is_serious: true
  text: |
    CONSEIL DE PRUD'HOMMES DE BOBIGNY
    Section commerce
    N° RG F 26/02291
    Bobigny, le 15 juin 2026
    Demandeur : M. Bakary DOUMBIA
    Défendeur : SARL Net Services
    BULLETIN DE RENVOI
    Monsieur DOUMBIA,
    Aucun accord n'a été trouvé à la séance du 11 juin 2026.
    L'affaire est renvoyée devant le bureau de jugement
    du 3 décembre 2026 à 13h30.
    Vous devrez communiquer vos pièces à la partie adverse
    avant le 31 juillet 2026.
    Le défendeur répondra avant le 30 septembre 2026.
    Les pièces tardives pourront être écartées.
    La greffière
- id: court_026
  sender_type: court
  letter_date: 2026-02-27
  deadline: 2026-03-27
  amount: {eur: 1850.00, direction: due}
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL JUDICIAIRE DE VALENCE
    Greffe du pôle social
    Valence, le 27 février 2026
    M. Davit SARGSYAN
    RG 25/00612
    NOTIFICATION D'UNE DÉCISION
    Monsieur,
    Veuillez trouver copie du jugement du 12 février 2026,
    rendu après l'audience du 11 décembre 2025 dans le
    litige qui vous oppose à l'Urssaf.
    Le tribunal vous condamne à payer 1 850 euros
    sur les 6 200 euros initialement réclamés.
    Cette décision est susceptible d'appel dans le délai
    d'un mois à compter de la présente notification,
    devant la cour d'appel de Grenoble.
    Le greffier
    Article 538 du code de procédure civile
- id: court_027
  sender_type: court
  letter_date: 2026-09-02
  deadline: 2026-10-06
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Cour nationale du droit d'asile
    Montreuil
    N° 26031877
    Le 02/09/2026
    M. Abdul WARDAK
    AVIS D'AUDIENCE
    Monsieur,
    Votre recours enregistré le 19 mai 2026 contre la
    décision de l'OFPRA du 21 avril 2026 est inscrit au
    rôle de l'audience du 06/10/2026 à 14:00, salle 9.
    Vous êtes invité à vous y présenter.
    Un interprète en pachto sera mis gratuitement
    à votre disposition.
    La décision sera lue le 27/10/2026.
    Votre avocat a reçu copie du présent avis.
    Le secrétaire d'audience
- id: court_028
  sender_type: court
  letter_date: 2026-04-07
  deadline: 2026-05-19
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL JUDICIAlRE D'EVREUX
    Juge aux affaires fami1iales - cabinet 2
    N° RG 26/00744
    M. Hicham OUALI
    CONVOCATION EN CHAMBRE DU CONSEIL
    Par requete recue le 2 mars 2026, Mme Roux demande
    la modification du jugement du 14 juin 2023
    concernant Adam, ne le 8 octobre 2018.
    Vous etes prie de comparaitre en personne le
    l9 mai 2O26 a 10 heures 45
    30 rue Josephine, 1er etage.
    Apportez votre avis d'impot et votre releve CAF.
    L'avocat n'est pas obligatoire.
    Fait au greffe le 7 avril 2026
    P/ le directeur de greffe
- id: court_029
  sender_type: court
  letter_date: 2026-10-09
  deadline: 2026-11-09
  amount: {eur: 424.80, direction: due}
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL JUDICIAIRE DE CHARTRES
    Greffe correctionnel
    RELEVÉ DE CONDAMNATION PÉNALE
    Délivré le 9 octobre 2026
    M. Ion MUNTEANU
    Faits du 16 mai 2026 : défaut d'assurance
    Décision prononcée ce jour
    Amende et droit fixe de procédure : 531,00 €
    Si vous payez dans le délai d'un mois à compter de
    la décision, une diminution de 20 % s'applique.
    Diminution 106,20 €
    Montant à payer dans ce délai 424,80 €
    Chèque à l'ordre du Trésor public.
    Article 707-2 du code de procédure pénale
    Pour extrait conforme,
    le greffier
- id: court_030
  sender_type: court
  letter_date: 2026-12-16
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL ADMINISTRATIF DE RENNES
    3 contour de la Motte
    Rennes, le 16/12/2026
    Dossier 2607741-2
    Mme Mariam SIDIBE c/ Préfet du Morbihan
    ACCUSÉ DE RÉCEPTION DE LA REQUÊTE
    Madame,
    Votre requête dirigée contre le refus de regroupement
    familial du 20/10/2026 a été enregistrée le 14/12/2026.
    Elle est communiquée au préfet, à qui un délai
    de 60 jours est imparti pour présenter sa défense.
    La procédure est écrite. Vous serez avertie de la date
    de l'audience au moins sept jours à l'avance.
    Signalez tout changement d'adresse.
    Le greffier en chef,
    ou par délégation le greffier
- id: court_031
  sender_type: court
  letter_date: 2026-12-14
  deadline: 2027-03-04
  amount: null
  is_scam: false
  is_serious: true
  text: |
    COUR D'APPEL DE DOUAI
    TRIBUNAL JUDICIAIRE DE LILLE
    Pôle social
    N° RG 26/02214
    Mme Salma IDRISSOU
    59200 Tourcoing
    Lille, le 14 décembre 2026
    CONVOCATION
    Affaire : IDRISSOU contre Caf du Nord
    Votre recours, enregistré le 2 septembre 2026 contre
    la décision du 7 juillet 2026, sera appelé à l'audience du
    Jeudi 04 Mars 2027 à 09 H 00, salle E.
    Vous devez comparaître ou vous faire représenter.
    À défaut, un jugement pourra être rendu sur les seuls
    éléments fournis par votre adversaire.
    Le greffier
- id: court_032
  sender_type: court
  letter_date: 2027-02-02
  deadline: 2027-02-17
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL ADMlNISTRATIF DE NANTES
    Nantes, le O2/O2/2027
    Dossier n° 2701488
    Monsieur Abdoulaye CAMARA c/ PREFECTURE DE LA SARTHE
    DEMANDE DE REGULARISATION
    Monsieur,
    Votre requete a ete enregistree le 27/01/2027.
    En application de l'article R. 412-1 du code de justice
    administrative, elle doit etre accompagnee de la
    decision attaquee.
    Je vous invite a la produire dans le delai de l5 jours
    suivant la reception de cette lettre.
    A defaut, la requete pourra etre rejetee pour
    irrecevabilite manifeste.
    Le greffier en chef,
    ou par delegation le greffier
- id: court_033
  sender_type: court
  letter_date: 2026-10-13
  deadline: 2026-12-13
  amount: null
  is_scam: false
  is_serious: true
  text: |
    RÉPUBLIQUE FRANÇAISE
    Tribunal administratif de Toulouse
    Madame Roya HEIDARI
    81000 Albi
    Toulouse, le 13 octobre 2026
    NOTIFICATION DE JUGEMENT
    Madame,
    Je vous adresse l'expédition du jugement du 8 octobre 2026,
    rendu après l'audience du 24 septembre 2026, qui rejette
    votre requête contre le refus de regroupement familial
    opposé par le préfet du Tarn.
    La présente notification fait courir le délai d'appel,
    qui est de 2 mois.
    L'appel doit être présenté par un avocat devant la cour
    administrative d'appel de Toulouse.
    La greffière
- id: court_034
  sender_type: court
  letter_date: 2027-01-26
  deadline: 2027-03-26
  amount: null
  is_scam: false
  is_serious: true
  text: |
    CONSEIL DE PRUD'HOMMES DE BOBIGNY
    Section commerce
    RG F 26/03871
    M. Shahin MIAH contre SARL Le Comptoir Doré
    Bobigny, le 26 janvier 2027
    Calendrier de mise en état
    Destinataire : M. MIAH, demandeur
    Aucun accord n'a été trouvé à la séance du 21 janvier 2027.
    L'affaire est renvoyée devant le bureau de jugement
    du 16 septembre 2027 à 13 h 30.
    Vous devrez communiquer vos pièces et vos arguments
    à la partie adverse avant le 26 mars 2027.
    L'employeur répondra avant le 28 mai 2027.
    Les pièces tardives pourront être écartées des débats.
    Le greffe
    Article R. 1454-1 du code du travail
- id: court_035
  sender_type: court
  letter_date: 2027-03-05
  deadline: 2027-04-13
  amount: null
  is_scam: false
  is_serious: true
  text: |
    C0UR NATIONALE DU DROIT D'ASILE
    35 rue Cuvier 93558 Montreuil Cedex
    N° de recours 26O48817
    M. NOORZAI Hamid
    25200 MONTBELIARD
    Montreuil, le 5 mars 2O27
    AVIS D'AUDIENCE
    Monsieur,
    Votre recours contre la decision de l'OFPRA du
    l8 septembre 2026 est inscrit au role de l'audience
    publique qui se tiendra le l3 avril
    2027 a 14 heures, salle 9.
    Vous etes invite a vous y presenter avec cet avis.
    Un interprete en pachto vous assistera gratuitement.
    La decision sera lue le 4 mai 2027.
    Le chef de chambre
- id: court_036
  sender_type: court
  letter_date: 2027-05-20
  deadline: 2027-06-19
  amount: {eur: 312.00, direction: due}
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL DE POLICE DE CHARTRES
    Notification d'ordonnance pénale
    Minute n° 27/0412
    Monsieur Paulo CABRAL
    28110 Lucé
    Chartres, le 20 mai 2027
    Monsieur,
    Par ordonnance du 29 avril 2027, vous avez été condamné,
    pour un excès de vitesse commis le 6 décembre 2026, à :
    Amende contraventionnelle 250,00 €
    Droit fixe de procédure 62,00 €
    Total 312,00 €
    Vous devez acquitter ce total dans les trente jours de
    l'envoi de la présente lettre, à moins de former
    opposition au greffe dans le même délai.
    Le greffier
    Article 527 du code de procédure pénale
- id: court_037
  sender_type: court
  letter_date: 2026-06-17
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL ADMINISTRATIF
    DE CERGY-PONTOISE
    Madame Fatoumata KEBE
    95140 Garges-lès-Gonesse
    Cergy, le 17/06/2026
    Dossier 2609931-4
    ACCUSÉ DE RÉCEPTION D'UNE REQUÊTE
    Madame,
    Votre requête dirigée contre la décision de France Travail
    du 28/04/2026 a été enregistrée le 15/06/2026.
    Elle est communiquée à l'administration, qui dispose de
    60 jours pour présenter sa défense.
    Vous serez avertie de la date de l'audience en temps utile.
    Vous pouvez suivre le dossier sur citoyens.telerecours.fr.
    Le greffier en chef
- id: court_038
  sender_type: court
  letter_date: 2026-09-30
  deadline: 2026-12-01
  amount: null
  is_scam: false
  is_serious: true
  text: |
    MINISTERE DE LA JUSTlCE
    Tribunal judiciaire d'Evry-Courcouronnes
    Cabinet du juge aux affaires familiales
    M. OLIVEIRA Edson
    9135O GRIGNY
    Evry, le 3O septembre 2026
    RG 26/05120
    Monsieur,
    Par requete du 4 aout 2026, Mme PIRES demande que soit
    fixee la residence de l'enfant Lia, nee le 12/03/2021.
    Vous etes cite a comparaitre en personne le
    ler decembre 2O26 a 1Oh30, cabinet 5.
    Apportez votre avis d'imposition, vos trois derniers
    bulletins de salaire et votre attestation Caf.
    L'aide juridictionnelle peut etre demandee
    (loi n° 91-647 du 10 juillet 1991).
    La greffiere
- id: court_039
  sender_type: court
  letter_date: 2027-02-11
  deadline: 2027-04-08
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL JUDICIAIRE DE METZ
    Greffe du juge aux affaires familiales
    RG 27/00318
    Metz, le 11 février 2027
    M. Arben HOXHA, né le 03/08/1986
    CONVOCATION
    Par requête du 21 janvier 2027, Mme Leka
    demande la fixation de la résidence de l'enfant.
    Vous êtes invité à comparaître à l'audience du
    08 avril 2027 à 09 H 30, salle 112.
    Apportez votre dernier avis d'imposition
    et les justificatifs de vos charges.
    Faute de comparaître, un jugement pourra être
    rendu sur les seuls éléments adverses.
    Le greffier
- id: court_040
  sender_type: court
  letter_date: 2026-06-09
  deadline: 2026-06-24
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL ADMINISTRATIF DE MELUN
    Greffe de la 4e chambre
    Melun, le 09/06/2026
    Dossier n° 2606118
    Mme Nadia KHELIF
    c/ PRÉFECTURE DU VAL-DE-MARNE
    Mme Nadia KHELIF
    17 avenue des Saules
    94000 CRÉTEIL
    Recommandé avec avis de réception
    DEMANDE DE RÉGULARISATION
    Madame,
    Votre requête a été enregistrée
    le 3 juin 2026.
    Selon l'article R. 412-1 du code de justice
    administrative, elle doit être accompagnée
    de la décision attaquée.
    Je vous invite à produire la décision du
    14 avril 2026 dans le délai de 15 jours
    suivant la réception de cette lettre.
    À défaut, la requête pourra être
    rejetée comme irrecevable.
    Le greffier en chef,
    par délégation
- id: court_041
  sender_type: court
  letter_date: 2026-12-08
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL JUDICIAIRE DE NANTERRE
    Bureau d'aide juridictionnelle
    Decision du 8 decembre 2O26
    Demande n° 2026/009914 du 02/11/2026
    Mme Lina MANSOUR
    Revenu fiscal retenu : 8 940 €
    Epargne declaree : 600 €
    Vu la loi du 1O juillet 1991,
    le bureau ACCORDE
    L'AIDE JURIDICTIONNELLE TOTALE
    pour une procedure de divorce.
    Maitre Perrin est designee pour vous assister.
    Elle vous ecrira sous trois semaines.
    Les frais sont pris en charge par l'Etat.
    Le president du bureau
- id: court_042
  sender_type: court
  letter_date: 2027-03-12
  deadline: 2027-04-12
  amount: {eur: 344.80, direction: due}
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL DE POLICE DE VALENCE
    Greffe - bureau de l'exécution
    RELEVÉ DE CONDAMNATION PÉNALE
    Délivré le 12 mars 2027
    M. Artur SARGSYAN
    Né le 25/06/1994
    Faits du 18 octobre 2026
    Amende 369,00 €
    Droit fixe de procédure 62,00 €
    Total 431,00 €
    En payant dans le délai d'un mois à compter de
    ce jour, vous bénéficiez d'un abattement de 20 %.
    Montant à payer dans ce délai : 344,80 €
    Article 707-2 du code de procédure pénale
    Le greffier
- id: court_043
  sender_type: court
  letter_date: 2026-09-15
  deadline: 2026-10-15
  amount: null
  is_scam: false
  is_serious: true
  text: |
    CONSEIL DE PRUD'HOMMES DE BOBIGNY
    Section commerce
    RG F 25/04412
    NOTIFICATION D'UN JUGEMENT
    Lettre recommandee avec AR
    M. Moussa CAMARA
    6 rue du Landy
    93200 SAINT-DENIS
    Demandeur
    contre SARL NETTOIE PLUS
    Le greffier vous notifie le jugement
    rendu le 8 septembre 2O26,
    apres debats du 12 mai 2026.
    Le conseil vous deboute de votre demande
    de rappel de salaire de 4 280,00 €.
    Voie de recours : APPEL
    Le delai d'appel est d'un mois a compter
    de la presente notification.
    L'appel est porte devant la chambre
    sociale de la cour d'appel de Paris,
    par avocat ou defenseur syndical.
    Article R. 1461-1 du code du travail
    Fait a Bobigny, le l5 septembre 2026
    Le greffier
- id: court_044
  sender_type: court
  letter_date: 2027-05-20
  deadline: 2027-06-24
  amount: null
  is_scam: false
  is_serious: true
  text: |
    COUR NATIONALE DU DROIT D'ASILE
    Montreuil, le 20 mai 2027
    N° 27011842
    M. Ahmed ISMAIL
    AVIS D'AUDIENCE
    Monsieur,
    Votre recours, enregistré le 9 mars 2027
    contre la décision de l'OFPRA du 12 février 2027,
    sera examiné le 24/06/2027 à 13h45, salle 9.
    Vous êtes prié de vous y présenter
    trente minutes à l'avance.
    Un interprète en arabe vous assistera gratuitement.
    La décision sera lue le 15 juillet 2027.
    Pour le secrétaire général,
    la secrétaire d'audience
- id: court_045
  sender_type: court
  letter_date: 2026-03-26
  deadline: 2026-05-15
  amount: {eur: 800.00, direction: due}
  is_scam: false
  is_serious: true
  text: |
    COUR D'APPEL DE RIOM
    Tribunal judiciaire de Moulins
    Service du controle des expertises
    Moulins, le 26 mars 2O26
    Mme Vesna ILIC
    RG 26/00091
    Madame,
    Par ordonnance du 17 mars 2026, le juge
    a ordonne l'expertise de votre logement.
    Vous devez consigner a la regie la somme de
    8OO euros avant le 15 mai 2026,
    sous peine de caducite.
    L'expert deposera son rapport
    avant le 30 octobre 2026.
    Le greffier
- id: court_046
  sender_type: court
  letter_date: 2027-01-25
  deadline: 2027-03-16
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL DE PROXIMITÉ DE VILLEJUIF
    Greffe civil
    Service du surendettement
    RG 11-27-000142
    Mme Bintou DIARRA
    20 rue des Coquelicots
    94800 VILLEJUIF
    Le 25 janvier 2027
    CONVOCATION À L'AUDIENCE
    Madame,
    La société Cofinor a contesté
    le 22 décembre 2026 la décision de la
    commission du 3 décembre 2026
    déclarant votre dossier recevable.
    Ressources retenues : 1 380 €
    Charges retenues : 1 295 €
    L'affaire sera appelée le
    seize mars deux mille vingt-sept
    à neuf heures trente.
    Vous devez comparaître en personne
    ou vous faire représenter.
    Munissez-vous de vos relevés de compte.
    Article 762 du code de procédure civile
    La greffière
- id: court_047
  sender_type: court
  letter_date: 2026-10-20
  deadline: 2026-11-19
  amount: {eur: 212.00, direction: due}
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL DE POLICE D'EVREUX
    NOTIFICATION D'ORDONNANCE PENALE
    Lettre envoyee le 2O/10/2026
    M. Adil CHERKAOUI
    Par ordonnance du 29 septembre 2026, vous etes
    condamne pour tapage nocturne le 16 mai 2026.
    Amende : 150 €
    Droit fixe : 62 €
    Total a payer : 2l2 €
    Vous devez payer ou former opposition au greffe
    dans les trente jours de l'envoi de cette lettre.
    Passe ce delai, le Tresor public
    engagera le recouvrement.
    Article 527 du code de procedure penale
    Le greffier
- id: court_048
  sender_type: court
  letter_date: 2027-04-16
  deadline: null
  amount: {eur: 1000.00, direction: refund}
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL ADMINISTRATIF DE LYON
    Greffe de la 6e chambre
    Lyon, le 16/04/2027
    Dossier 2608814
    M. Elias KHOURY
    3 rue des Capucins
    69001 LYON
    Objet : exécution du jugement
    Monsieur,
    Par jugement du 12 janvier 2027,
    devenu définitif, le tribunal a annulé
    la décision du 7 juillet 2026.
    L'État a été condamné à vous verser
    la somme de 1 000 euros au titre de
    l'article L. 761-1 du code
    de justice administrative.
    La préfecture nous indique que le virement
    en votre faveur sera effectué
    avant le 14 mai 2027.
    Ce courrier vous est adressé
    pour information.
    Il n'appelle aucune réponse.
    La greffière en chef,
    par délégation
- id: court_049
  sender_type: court
  letter_date: 2026-05-06
  deadline: 2026-06-12
  amount: null
  is_scam: false
  is_serious: true
  text: |
    COUR ADMINISTRATIVE D'APPEL DE NANTES
    Nantes, le 6 mai 2026
    N° 26NT00412
    Mme Aminata FOFANA
    Notification d'ordonnance de clôture
    Madame,
    Le ministre a produit un mémoire le 28 avril 2026.
    Il conteste vos revenus de 1 610 € par mois.
    Si vous entendez répliquer, votre mémoire devra
    parvenir au greffe avant la clôture de
    l'instruction, fixée au 12 juin 2026 à 12 h.
    Les pièces tardives ne seront pas examinées.
    La date d'audience vous sera indiquée plus tard.
    Art. R. 613-1 du code de justice administrative
    Le greffier
- id: court_050
  sender_type: court
  letter_date: 2026-08-28
  deadline: 2026-10-02
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL JUDICIAIRE DE PONTOISE
    Parquet - Delegue du procureur
    Le 28 aout 2O26
    M. Imran BUTT
    N° parquet 26 190 000 44
    CONVOCATION
    Il vous est reproche d'avoir conduit le 5 juillet 2026
    avec un permis etranger non echange.
    Vous etes convoque le vendredi 2 0ctobre 2026
    a 10h00, maison de la justice de Cergy.
    Peine maximale encourue : 15 000 € d'amende.
    Vous pouvez etre assiste d'un avocat.
    En cas d'absence, des poursuites seront engagees.
    Article 41-1 du code de procedure penale
    Le delegue du procureur
- id: court_051
  sender_type: court
  letter_date: 2027-02-05
  deadline: 2027-02-20
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL JUDICIAIRE DE TOULOUSE
    Bureau d'aide juridictionnelle
    Notification du 5 février 2027
    M. Edwin CHAVEZ
    Demande déposée le 14 décembre 2026
    DÉCISION DE REJET
    Votre revenu fiscal de référence, 24 310 €,
    dépasse le plafond applicable à votre foyer.
    L'aide juridictionnelle est refusée.
    Vous pouvez former un recours motivé dans un
    délai de quinze jours à compter de la
    notification, par lettre à notre bureau.
    Joignez une copie de la décision.
    Décret du 28 décembre 2020, article 69
    Le greffier
- id: court_052
  sender_type: court
  letter_date: 2026-11-24
  deadline: 2027-01-12
  amount: null
  is_scam: false
  is_serious: true
  text: |
    RÉPUBLIQUE FRANÇAISE
    TRIBUNAL JUDICIAIRE DE LILLE
    PÔLE SOCIAL
    N° RG 26/01877
    Mme Hayat BOULAHIA
    9 rue des Brasseurs
    59000 LILLE
    Affaire : BOULAHIA c/ CAF DU NORD
    Lille, le 24 novembre 2026
    AVIS DE RENVOI
    Madame,
    Votre recours du 11 mai 2026 porte sur le
    refus d'une allocation de 199,18 € par mois.
    À l'audience du 17 novembre 2026,
    la caisse a demandé un report.
    L'affaire est renvoyée à l'audience du
    12 janvier à 14 h 00, salle E,
    à laquelle vous devez comparaître.
    Le présent avis vaut convocation.
    L'avocat n'est pas obligatoire.
    En votre absence, le recours
    pourra être déclaré caduc.
    Article 468 du code de procédure civile
    Le greffe
- id: court_053
  sender_type: court
  letter_date: 2027-06-11
  deadline: 2027-07-30
  amount: {eur: 450.00, direction: due}
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL JUDICIAIRE D'ANGERS
    Service des alternatives aux poursuites
    Rue Waldeck-Rousseau
    N° 27/088/0041
    M. Denys HRYTSENKO
    Né le 09/12/1996
    4 rue du Mail
    49300 CHOLET
    Angers, le 11 juin 2027
    Validation d'une composition pénale
    Monsieur,
    Vous avez accepté le 6 mai 2027 la mesure
    proposée pour les faits du 13 février 2027.
    Le président l'a validée le 3 juin.
    Vous devez verser une amende de 450 €,
    en trois paiements de 150 € :
    le premier avant le 30 juillet 2027,
    le deuxième avant le 30 août 2027,
    le dernier avant le 30 septembre 2027.
    Adressez chaque reçu au greffe.
    En cas d'inexécution, le procureur
    pourra engager des poursuites.
    Article 41-2 du code de procédure pénale
    Le greffier
