# Fictional, model-labelled letters with sender_type fines_agency. The rules are tuned to them.
- id: fines_agency_001
  sender_type: fines_agency
  letter_date: 2027-01-13
  deadline: 2027-01-28
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    AVIS DE CONTRAVENTION
    Numéro de l'avis : 3748 1102 65
    Date de l'avis : 13/01/2027
    M. HENRIKSEN LARS
    9 RUE DES SABOTIERS 45200 MONTARGIS
    Excès de vitesse inférieur à 20 km/h
    Vitesse limite 50 km/h - retenue 58 km/h
    Constaté le 05/01/2027 à 17h42
    Montant de l'amende
    Amende minorée : 90 € si vous payez dans les 15 jours
    à compter de la date de l'avis
    Amende forfaitaire : 135 € dans les 45 jours
    Amende majorée : 375 € au-delà
    Le paiement vaut reconnaissance de l'infraction.
    Pour contester, ne payez pas : www.antai.gouv.fr
    Centre automatisé de constatation des infractions
    routières - 35911 RENNES CEDEX 9
- id: fines_agency_002
  sender_type: fines_agency
  letter_date: 2026-10-09
  deadline: 2026-10-24
  amount: {eur: 45.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ANTAl
    Agence nationale de traitement automatise
    des infractions
    AVIS DE C0NTRAVENTION du 09/1O/2026
    Mme GOMES Beatriz
    31 rue des Chataigniers 19100 BRIVE
    Infraction du 02/10/2026 a O8h11, RD 1089
    Vitesse retenue : 87 km/h pour 80 km/h
    Appareil verifie le 17/03/2026
    Tarif Montant Date limite
    Minore 45 € 24/1O/2026
    Forfaitaire 68 € 23/11/2026
    Majore l80 € apres le 23/11/2026
    N° de telepaiement 3339 0041 7726 18 cle 52
    Paiement sur www.amendes.gouv.fr
    Contestation dans les 45 jours
- id: fines_agency_003
  sender_type: fines_agency
  letter_date: 2027-04-22
  deadline: 2027-05-22
  amount: {eur: 300.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES
    Trésorerie du contrôle automatisé
    AMENDE FORFAITAIRE MAJORÉE
    Avis envoyé le 22 avril 2027
    M. Bilal HAMDANI
    14 rue des Foulons, 10000 TROYES
    Vous n'avez ni payé ni contesté l'avis de
    contravention du 8 janvier 2027 (feu rouge franchi
    le 29 décembre 2026).
    L'amende a été portée à 375,00 € par décision de
    l'officier du ministère public du 6 avril 2027.
    Si vous payez dans les 30 jours suivant l'envoi du
    présent avis, elle est diminuée de 20 % :
    vous ne réglez que 300,00 €.
    www.amendes.gouv.fr
    Article 530 du code de procédure pénale
- id: fines_agency_004
  sender_type: fines_agency
  letter_date: 2027-02-08
  deadline: 2027-05-12
  amount: {eur: 35.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ANTAI
    Avis de paiement
    Forfait de post-stationnement (FPS)
    Date d'envoi de l'avis : 08/02/2027
    Mme Sinead GALLAGHER
    3 rue des Sauniers, 17000 LA ROCHELLE
    Collectivité : Ville de Niort
    Absence de paiement constatée le 01/02/2027 à 11h06
    Véhicule : ZZ-408-QT
    Redevance déjà réglée : 0 €
    Le montant du FPS dû est de 35 €.
    Date limite de paiement de votre FPS : 12/05/2027
    À défaut, une majoration de 50 € sera appliquée.
    Payez sur www.stationnement.gouv.fr
    Article L. 2333-87 du code général des
    collectivités territoriales
- id: fines_agency_005
  sender_type: fines_agency
  letter_date: 2026-08-12
  deadline: 2026-08-27
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    REPUBLIQUE FRANCAISE
    AVIS DE CONTRAVENTI0N
    Centre national de traitement - Rennes
    Date de l'avis l2/08/2026
    M. PETROSYAN Aram
    55 rue des Chapeliers 26100 ROMANS
    Usage d'un telephone tenu en main
    par le conducteur, le 6 aout 2026 a 18h2O
    Retrait de 3 points
    Le montant de l'amende forfaitaire est de 135 €.
    Il est ramene a 9O € en cas de paiement au plus
    tard le 27 aout
    2026.
    Sans paiement ni contestation le 26 septembre 2026,
    il sera porte a 375 €.
    amendes.gouv.fr
- id: fines_agency_006
  sender_type: fines_agency
  letter_date: 2027-06-01
  deadline: 2027-07-16
  amount: {eur: 35.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVIS DE CONTRAVENTION
    Agence nationale de traitement automatisé des infractions
    N° 6120 4478 93
    Avis du 1er juin 2027
    Madame Leila FARAHANI
    20 rue des Cordeliers Gris, 64000 PAU
    Stationnement gênant sur un emplacement de livraison
    Relevé le 24 mai 2027 par la police municipale
    Article R. 417-10 du code de la route
    Cette infraction n'ouvre pas droit à minoration.
    Amende forfaitaire : 35 €
    Vous devez payer ou contester dans les
    quarante-cinq jours suivant la date de cet avis.
    Ensuite, l'amende sera majorée à 75 €.
    Aucun retrait de point.
    www.amendes.gouv.fr
- id: fines_agency_007
  sender_type: fines_agency
  letter_date: 2027-03-16
  deadline: null
  amount: {eur: 135.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Centre national de traitement
    L'officier du ministère public
    Contrôle automatisé - CS 41101 Rennes
    M. Diego FUENTES
    7 chemin des Genêts
    81000 ALBI
    Rennes, le 16 mars 2027
    Avis de contravention n° 3751 0098 22
    Monsieur,
    Vous avez contesté le 20 janvier 2027 l'infraction du
    28 décembre 2026, pour usurpation de plaques.
    Votre dossier est classé sans suite.
    La consignation de 135 € que vous avez versée vous
    sera restituée dans un délai de deux mois.
    Aucun point ne vous est retiré.
    L'officier du ministère public
- id: fines_agency_008
  sender_type: fines_agency
  letter_date: 2026-11-20
  deadline: 2026-12-05
  amount: {eur: 22.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVlS DE CONTRAVENTION
    www.antai.gouv.fr
    Date de l'avis de contravention
    2O/11/2026
    Mme NOVAK Petra
    l8 rue des Lissiers
    23200 AUBUSSON
    Changement de direction sans avertissement prealable
    Date de l'infraction
    14/11/2026 a 10h35
    Vous payez dans les l5 jours :
    amende minoree 22 €
    Vous payez du 16e au 45e jour :
    amende forfaitaire 35 €
    Vous payez apres 45 jours :
    amende majoree 75 €
    Les delais courent a partir de la date de l'avis.
- id: fines_agency_009
  sender_type: fines_agency
  letter_date: 2027-08-17
  deadline: 2027-09-07
  amount: null
  is_scam: false
  is_serious: false
  text: |
    ANTAI - Centre national de traitement
    Service des désignations
    35911 RENNES CEDEX 9
    Monsieur Florin STANCIU
    42 rue des Forgerons
    08000 CHARLEVILLE-MEZIERES
    Le 17 août 2027
    Monsieur,
    En réponse à l'avis de contravention du 19 juillet 2027,
    vous indiquez avoir vendu le véhicule le 26 juin 2027.
    Le certificat de cession n'était pas joint.
    Votre requête sera irrecevable si cette pièce ne
    nous est pas parvenue le 7 septembre 2027.
    N'envoyez aucun paiement : il mettrait fin
    à votre contestation.
    L'officier du ministère public
- id: fines_agency_010
  sender_type: fines_agency
  letter_date: 2027-10-05
  deadline: 2027-10-13
  amount: {eur: 180.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Trésorerie Amendes de la Gironde
    Amendes et condamnations pécuniaires
    DERNIER AVIS AVANT POURSUITES
    Le 05/10/2027
    Mme Thandiwe NKOSI
    11 rue des Résiniers
    33260 LA TESTE-DE-BUCH
    Excès de vitesse du 14/02/2027
    Amende forfaitaire majorée du 08/06/2027
    Montant initial : 68,00 €
    Acomptes versés : 0,00 €
    Reste dû : 180,00 €
    Faute de règlement dans les huit jours, une saisie
    sera pratiquée sur votre compte bancaire.
    Payez par carte sur amendes.gouv.fr ou chez
    un buraliste agréé.
    Le comptable public
- id: fines_agency_011
  sender_type: fines_agency
  letter_date: 2027-07-20
  deadline: 2027-08-04
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Liberte Egalite Fraternite
    AVIS DE CONTRAVENTION
    Edite le 2O juillet 2027
    M. CHOWDHURY Imran
    6 rue des Minotiers, 77100 MEAUX
    Vous avez ete designe comme conducteur par la societe
    Locavia le 12 juillet 2027.
    Inobservation d'un feu rouge le 27 juin 2027
    Jusqu'au O4/08/2027 : 90,00 EUR (montant minore)
    Du 05/08/2027 au 03/09/2027 : l35,00 EUR
    A partir du 04/09/2027 : 375,00 EUR
    Cheque a l'ordre du Tresor public
    Centre d'encaissement des amendes, Rennes
    L'ANTAI ne reclame jamais un retard d'amende par SMS.
    Seul site de paiement : www.amendes.gouv.fr
- id: fines_agency_012
  sender_type: fines_agency
  letter_date: 2027-02-19
  deadline: 2027-03-06
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    AVIS DE CONTRAVENTION
    Numéro de l'avis : 6123456789
    Date de l'avis : 19/02/2027
    Excès de vitesse inférieur à 20 km/h constaté le 12/02/2027 à 17h42
    Amende forfaitaire : 135 €
    Si vous payez dans les 15 jours, le montant est minoré : 90 €
    Sans paiement ni contestation dans les 45 jours, le montant est majoré : 375 €
    Paiement sur www.amendes.gouv.fr. Le paiement vaut reconnaissance de l'infraction.
- id: fines_agency_013
  sender_type: fines_agency
  letter_date: 2026-08-13
  deadline: 2026-09-12
  amount: {eur: 300.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    Trésorerie du contrôle automatisé
    AMENDE FORFAITAIRE MAJORÉE
    Date d'envoi : 13/08/2026
    L'amende de 135 € du 2 avril 2026 n'a pas été payée.
    Montant de l'amende majorée : 375,00 €
    En cas de paiement dans les 30 jours, ce montant est diminué de 20 %, soit 300,00 €.
- id: fines_agency_014
  sender_type: fines_agency
  letter_date: 2027-04-08
  deadline: 2027-07-08
  amount: {eur: 35.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ANTAI
    Avis de paiement - Forfait de post-stationnement
    Collectivité : Ville de Tours
    Date de constatation : 01/04/2027
    Date d'envoi de l'avis de paiement : 08/04/2027
    Le montant du FPS dû est de 35 euros.
    Date limite de paiement du FPS : 08/07/2027
- id: fines_agency_015
  sender_type: fines_agency
  letter_date: 2026-10-09
  deadline: 2026-10-24
  amount: {eur: 22.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVIS DE CONTRAVENTION
    Agence nationale de traitement automatisé des infractions
    N° de l'avis          Date de l'avis
    3344556677            09/10/2026
    Date de l'infraction : 01/10/2026 à 08h12
    AMENDE MINORÉE        AMENDE FORFAITAIRE      AMENDE MAJORÉE
    22 €                  35 €                    75 €
    jusqu'au 24/10/2026   jusqu'au 23/11/2026     après le 23/11/2026
    Délai supplémentaire de 15 jours en cas de paiement par internet.
    Renseignements 0806 609 625
- id: fines_agency_016
  sender_type: fines_agency
  letter_date: 2027-06-14
  deadline: 2027-07-29
  amount: {eur: 135.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Centre national de traitement - Rennes
    AVIS DE CONTRAVENTION
    Date de l'avis de contravention : 14/06/2027
    Stationnement très gênant sur trottoir, le 05/06/2027.
    Cette infraction ne bénéficie pas d'un tarif minoré.
    Vous devez payer 135 € ou contester dans les 45 jours. Au-delà, l'amende sera portée à 375 €.
- id: fines_agency_017
  sender_type: fines_agency
  letter_date: 2027-01-28
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    L'Officier du Ministère Public
    près le tribunal de police de Lille
    Lille, le 28 janvier 2027

    Madame,
    Après examen de votre requête du 9 décembre 2026, j'ai décidé de classer sans suite l'avis de
    contravention n° 8877665544. Vous n'avez rien à payer.
- id: fines_agency_018
  sender_type: fines_agency
  letter_date: 2026-06-18
  deadline: 2026-07-03
  amount: {eur: 45.00, direction: due}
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
- id: fines_agency_019
  sender_type: fines_agency
  letter_date: 2027-03-05
  deadline: 2027-04-04
  amount: {eur: 68.00, direction: due}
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
- id: fines_agency_020
  sender_type: fines_agency
  letter_date: 2027-09-13
  deadline: 2027-09-28
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Liberté Égalité Fraternité
    MINISTÈRE DE L'INTÉRIEUR
    AVIS DE CONTRAVENTION     N° 3789 0011 22     Avis du 13/09/2027
    Le véhicule dont le certificat d'immatriculation est à votre nom a fait l'objet d'un contrôle.
    Date / heure : le 04/09/2027 à 22h17
    Appareil vérifié le 11/01/2027, valable jusqu'au 10/01/2028
    Effet sur le permis : retrait de 1 point, restitué dans un délai de 6 mois.
    MONTANT DE L'AMENDE
    Minorée      90 €     du 13/09/2027 au 28/09/2027
    Forfaitaire  135 €    du 29/09/2027 au 28/10/2027
    Majorée      375 €    à partir du 29/10/2027
    Pour désigner un autre conducteur, vous avez 45 jours.
- id: fines_agency_021
  sender_type: fines_agency
  letter_date: 2026-11-30
  deadline: 2027-02-28
  amount: {eur: 50.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Avis de paiement
    FORFAIT DE POST-STATIONNEMENT (FPS)
    Ville de Bordeaux
    Date d'envoi : 30/11/2026
    Redevance déjà réglée : 2,50 €
    Montant du forfait : 52,50 €
    Montant restant dû : 50,00 €
    Ce forfait doit être réglé dans les trois mois. À défaut, une majoration de 50 € s'y ajoutera.
    Paiement : www.stationnement.gouv.fr
- id: fines_agency_022
  sender_type: fines_agency
  letter_date: 2026-02-06
  deadline: 2026-03-23
  amount: {eur: 35.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ANTAI
    AVIS DE CONTRAVENTI0N
    Date de l'avis : O6/O2/2O26
    Stationnement genant - infraction du 29/O1/2O26
    Montant de l'amende : 35 €
    Paiement ou contestation : 45 jours a compter de la date de l'avis
    Montant majore en l'absence de paiement : 75 €
- id: fines_agency_023
  sender_type: fines_agency
  letter_date: 2027-07-01
  deadline: 2027-07-16
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVIS DE CONTRAVENTION
    Rennes, le 1er juillet 2027
    Usage d'un téléphone tenu en main, le 23/06/2027
    Vous pouvez payer 90 € (amende minorée) jusqu'au 16/07/2027, puis 135 € jusqu'au 15/08/2027.
    Ensuite l'amende passe à 375 €.
    Attention aux faux SMS : le seul site de paiement est amendes.gouv.fr.
- id: fines_agency_024
  sender_type: fines_agency
  letter_date: 2026-12-04
  deadline: 2027-01-03
  amount: {eur: 180.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    TRÉSORERIE PARIS AMENDES 2E DIVISION
    Le 04/12/2026
    DERNIER AVIS AVANT POURSUITES
    Infraction du 11/03/2026 - amende forfaitaire 68 €, majorée le 15/07/2026
    Somme due : 180,00 €
    À régler sous 30 jours.
- id: fines_agency_025
  sender_type: fines_agency
  letter_date: 2027-05-04
  deadline: 2027-05-19
  amount: {eur: 45.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE - ANTAI
    Avis de contravention n° 6540 0912 33 du 04/05/2027
    Infraction relevée le 27/04/2027 à 11h05, RD 906
    Montants
    Amende minorée : 45 € (paiement sous 15 jours, porté à 30 jours par internet)
    Amende forfaitaire : 68 € (sous 45 jours, ou 60 jours par internet)
    Amende majorée : 180 €
- id: fines_agency_026
  sender_type: fines_agency
  letter_date: 2026-09-22
  deadline: 2026-10-22
  amount: {eur: 135.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    OFFICIER DU MINISTÈRE PUBLIC
    Contrôle automatisé - CS 41101 - 35911 Rennes
    Rennes, le 22 septembre 2026

    Monsieur,
    Votre requête reçue le 1er septembre est irrecevable, l'original de l'avis n'y étant pas joint. Le tarif
    minoré de 90 € n'est plus applicable. L'amende de 135 € est à acquitter avant le 22 octobre 2026, à peine
    de majoration à 375 €.
- id: fines_agency_027
  sender_type: fines_agency
  letter_date: 2027-11-22
  deadline: 2027-12-07
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVIS DE CONTRAVENTION
    Numéro de l'avis 8123 4409 21
    Date de l'avis de contravention 22/11/2027
    DESCRIPTION DE L'INFRACTION
    Inobservation de l'arrêt imposé par un feu rouge - Art. R. 412-30
    Date/heure : 15/11/2027 à 07h52
    Montant de l'amende | Délai | Date limite
    Amende minorée 90,00 € | 15 jours | 07/12/2027
    Amende forfaitaire 135,00 € | 45 jours | 06/01/2028
    Amende majorée 375,00 € | au-delà | -
    Retrait de 4 points. Stage de récupération : environ 250 €.
    Par téléphone : 0811 10 10 10 (0,05 € par minute + prix d'un appel)
- id: fines_agency_028
  sender_type: fines_agency
  letter_date: 2026-05-07
  deadline: 2026-05-22
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    REPUBLIQUE FRANCAISE
    AVIS DE CONTRAVENTION
    Date de l'avis: 07.05.2026
    Vitesse limite 50 km/h - mesuree 63 km/h - retenue 58 km/h
    Le 30.04.2026 a 16h22
    Le montant de l'amende forfaitaire prevue pour cette contravention s'eleve a 135 EUR.
    Si vous payez dans les 15 jours a compter du 07.05.2026, le montant est ramene a 90 EUR (amende minoree).
    Ce delai est porte a 30 jours en cas de paiement par carte bancaire.
    Si vous ne payez pas ou ne contestez pas dans les 45 jours, le montant est majore: 375 EUR.
- id: fines_agency_029
  sender_type: fines_agency
  letter_date: 2027-03-29
  deadline: 2027-04-13
  amount: {eur: 45.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AGENCE NATIONALE DE TRAITEMENT AUTOMATISÉ DES INFRACTIONS
    Date d'envoi de l'avis : 29/03/2027
    Date de l'infraction : 20/03/2027
    COMBIEN PAYER ?
    45 € si vous payez avant le 13/04/2027
    68 € si vous payez entre le 14/04/2027 et le 13/05/2027
    180 € après le 13/05/2027
- id: fines_agency_030
  sender_type: fines_agency
  letter_date: 2026-07-22
  deadline: 2026-08-06
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVIS DE CONTRAVENTION
    Date de l'avis : 22/07/2026
    Infraction : excès de vitesse, le 14/07/2026 à 10h02, A7
    Amende forfaitaire minorée : 90 € - à payer au plus tard le 06/08/2026
    Amende forfaitaire : 135 € - à payer au plus tard le 05/09/2026
    Amende forfaitaire majorée : 375 €
    Contestation sur antai.gouv.fr dans les 45 jours.
- id: fines_agency_031
  sender_type: fines_agency
  letter_date: 2027-10-08
  deadline: 2027-11-07
  amount: {eur: 144.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES - Trésorerie Rhône Amendes
    Avis d'amende forfaitaire majorée
    Date d'envoi : 08/10/2027
    Montant initial : 68 €
    Montant majoré : 180 €
    Montant diminué de 20 % si vous payez dans les trente jours : 144 €
- id: fines_agency_032
  sender_type: fines_agency
  letter_date: 2026-04-14
  deadline: 2026-04-29
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVIS DE CONTRAVENTION
    www.antai.gouv.fr
    N° de l'avis Date de l'avis
    3718820456 14/04/2026
    M. KOVAL Andriy
    Excès de vitesse inférieur à 20 km/h
    Le 06/04/2026 à 17h52, RD 6, Melun
    Appareil vérifié le 19/11/2025
    VOUS RECONNAISSEZ L'INFRACTION
    Amende minorée : 90 € si vous payez dans les 15 jours
    Amende forfaitaire : 135 € entre 16 et 45 jours
    Amende majorée : 375 € au-delà
    VOUS CONTESTEZ
    Ne payez pas. Envoyez votre requête sous 45 jours.
    CS 41101 35911 Rennes Cedex 9
- id: fines_agency_033
  sender_type: fines_agency
  letter_date: 2026-09-17
  deadline: 2026-10-17
  amount: {eur: 300.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    TRÉSORERIE CONTRÔLE AUTOMATISÉ
    Finances publiques - CS 81239 Rennes
    AMENDE FORFAITAIRE MAJORÉE
    Date d'envoi : 17/09/2026
    Mme LOPEZ Carmen
    Infraction du 03/05/2026 : feu rouge
    Avis initial du 11/05/2026 resté impayé
    Titre exécutoire du 28/08/2026
    Montant de l'amende 375,00 €
    Si vous payez dans les 30 jours de la date d'envoi,
    ce montant est diminué de 20 %,
    soit 300,00 €.
    À défaut une saisie pourra être pratiquée.
    www.amendes.gouv.fr
    Télépaiement 0350 4126 7719 clé 42
- id: fines_agency_034
  sender_type: fines_agency
  letter_date: 2026-06-09
  deadline: 2026-09-14
  amount: {eur: 33.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Agence nationale de traitement automatisé
    des infractions
    AVIS DE PAIEMENT
    Forfait de post-stationnement
    Collectivité : Ville de Bordeaux
    M. MORALES Diego
    Constaté le 02/06/2026 à 11h08
    Date d'envoi de l'avis :
    09/06/2026
    Forfait 35,00 € - redevance déjà réglée 2,00 €
    Le montant du FPS dû est égal à 33,00 €
    Date limite pour payer votre FPS :
    14/09/2026
    Sans paiement, une majoration de 50 € s'ajoute.
    stationnement.gouv.fr
- id: fines_agency_035
  sender_type: fines_agency
  letter_date: 2026-12-10
  deadline: 2027-01-24
  amount: {eur: 35.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    REPUBLIQUE FRANCAISE
    AVIS DE C0NTRAVENTION
    Date de l'avis : 1O/12/2026
    M. HASSAN Ali
    Stationnement genant sur emplacement livraison
    Constate le 01/12/2026 par la police municipale
    de la Ville de Roubaix
    Aucun retrait de point
    Amende forfaitaire 35 €
    a regler jusqu'au 24/O1/2027 inclus
    Amende majoree 75 €
    a partir du 25/01/2027
    Le paiement vaut reconnaissance de l'infraction.
    Centre d'encaissement des amendes
    amendes.gouv.fr
- id: fines_agency_036
  sender_type: fines_agency
  letter_date: 2026-07-20
  deadline: 2026-08-04
  amount: {eur: 45.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Liberte Egalite Fraternite
    AVIS DE CONTRAVENTlON
    Numero 6129 0043 87
    Date de l'avis de contravention
    2O/07/2026
    Mme OYELARAN Bisi
    Vitesse limite 110 km/h - retenue 118 km/h
    le 12/07/2026 a 08h31, A63
    Montant de l'amende
    Minoree Forfaitaire Majoree
    45 € 68 € 180 €
    jusqu'au jusqu'au apres le
    O4/08/2026 03/09/2026 03/09/2026
    Cette infraction entraine un retrait de 1 point.
    Paiement : www.amendes.gouv.fr
    Contestation : www.antai.gouv.fr
    Officier du ministere public - Rennes
- id: fines_agency_037
  sender_type: fines_agency
  letter_date: 2026-05-06
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFFICIER DU MINISTÈRE PUBLIC
    Contrôle automatisé
    Centre national de traitement - ANTAI
    CS 41101 35911 Rennes Cedex 9
    Rennes, le 06/05/2026
    M. PETROV Ivan
    Avis n° 3620 1187 45 du 02/03/2026
    Monsieur,
    Vous avez contesté le 20 mars 2026, dans le délai de
    45 jours, l'infraction relevée le 22 février 2026.
    L'usurpation de vos plaques étant établie,
    j'ai décidé de classer ce dossier sans suite.
    Vous n'avez rien à payer et aucun point
    ne sera retiré de votre permis.
    Conservez ce courrier.
    L'officier du ministère public
- id: fines_agency_038
  sender_type: fines_agency
  letter_date: 2026-01-26
  deadline: 2026-03-12
  amount: {eur: 135.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ANTAI
    AVIS DE CONTRAVENTION
    N° 6044 9921 03
    Édité le 26.01.2026
    M. RAMOS Felipe
    Stationnement très gênant sur un trottoir
    Art. R. 417-11 du code de la route
    Le 17.01.2026 à 21h14, rue d'Alsace, Toulouse
    Cette infraction ne donne pas lieu à minoration.
    Vous devez payer l'amende forfaitaire de 135 €
    ou contester dans les quarante-cinq jours suivant
    la date de cet avis.
    À défaut, le montant sera porté à 375 €.
    Payer met fin à toute contestation.
    Chèque à l'ordre du Trésor public
    amendes.gouv.fr
- id: fines_agency_039
  sender_type: fines_agency
  letter_date: 2026-10-30
  deadline: 2026-11-14
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Agence nationa1e de traitement automatise des infractions
    AVIS DE CONTRAVENTION
    Date de l'avis 3O/10/2026
    Mme BAH Oumou
    Usage d'un telephone tenu en main
    Date de l'infraction 24/10/2026
    Service verbalisateur : gendarmerie de Meaux
    Si vous payez dans les l5 jours a compter de la date
    de l'avis, le montant est minore a 9O €.
    (delai porte a 30 jours par telepaiement)
    Ensuite, et jusqu'a 45 jours : 135 €
    Au-dela : 375 €
    Retrait de 3 points
    CARTE DE PAIEMENT
    N° de telepaiement 3336 1180 4472 91 cle 08
- id: fines_agency_040
  sender_type: fines_agency
  letter_date: 2026-08-03
  deadline: 2026-09-17
  amount: null
  is_scam: false
  is_serious: false
  text: |
    ANTAI - Centre national de traitement
    L'officier du ministère public
    35911 Rennes Cedex 9
    Le 03/08/2026
    Mme Lucia FERNANDEZ
    Objet : désignation de conducteur incomplète
    Avis de contravention du 22/06/2026
    Infraction du 14/06/2026
    Madame,
    Votre formulaire reçu le 15/07/2026 ne mentionne pas
    le numéro de permis de la personne désignée.
    Un nouveau délai de 45 jours, courant à partir de la
    date du présent courrier, vous est ouvert pour
    le compléter sur www.antai.gouv.fr.
    Ne joignez aucun paiement.
    Article 529-10 du code de procédure pénale
- id: fines_agency_041
  sender_type: fines_agency
  letter_date: 2026-03-05
  deadline: 2026-03-20
  amount: {eur: 22.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    AVIS DE CONTRAVENTION
    Date de l'infraction Date de l'avis
    24/02/2026 05/03/2026
    M. Tomasz NOWAK
    Changement de direction sans avertissement préalable
    Avenue Foch, Saint-Mandé - agent 441207
    Pour bénéficier du tarif minoré de 22 €, votre paiement
    doit être envoyé dans les 15 jours qui suivent
    la date de l'avis.
    Tarif normal : 35 €
    Tarif majoré, passé 45 jours : 75 €
    Le paiement entraîne la reconnaissance de l'infraction.
    Suivi du dossier : www.antai.gouv.fr
    Centre d'encaissement des amendes, Rennes
- id: fines_agency_042
  sender_type: fines_agency
  letter_date: 2026-11-05
  deadline: 2026-12-01
  amount: {eur: 375.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GENERALE DES FINANCES PUBLIQUES
    TRESORERIE AMENDES DE L'ESS0NNE
    Le O5/11/2026
    M. SOUMARE Bakary
    Ref. SOUM91044AA
    Amende forfaitaire majoree du 21/08/2026
    Controle automatise, infraction du 09/04/2026
    Monsieur,
    Je vous autorise a regler votre amende de 375,00 €
    selon le calendrier suivant :
    ler decembre 2026 125,00 €
    4 janvier 2027 125,00 €
    ler fevrier 2027 125,00 €
    Payez sur amendes.gouv.fr ou chez un buraliste agree.
    Tout retard entrainera une saisie sur votre compte.
    Le comptable public
- id: fines_agency_043
  sender_type: fines_agency
  letter_date: 2026-02-12
  deadline: null
  amount: {eur: 68.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Tresorerie du contro1e automatise
    Service des amendes
    CS 81239 35012 Rennes Cedex
    Le 12 fevrier 2O26
    Mme MARKOVIC Jelena
    Avis de contravention du 06/10/2025
    Madame,
    L'officier du ministere public a accueilli votre
    contestation le 20 janvier 2026.
    La consignation de 68,OO € que vous avez payee
    le 28/10/2025 va vous etre restituee.
    Votre RIB nous est bien parvenu.
    Le virement sera execute avant le 13 mars 2026.
    L'amende majoree de 180 € est annulee.
    Le comptable public
- id: fines_agency_044
  sender_type: fines_agency
  letter_date: 2027-01-19
  deadline: 2027-02-03
  amount: {eur: 45.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    AVIS DE CONTRAVENTION
    Numéro de l'avis 3718 440 921
    Date de l'avis de contravention
    19/01/2027
    M. MARTINS JOAO
    7 RUE DU LAVOIR
    28100 DREUX
    Le véhicule dont le certificat d'immatriculation est établi
    à votre nom a fait l'objet d'un contrôle automatisé.
    DESCRIPTION DE L'INFRACTION
    Excès de vitesse inférieur à 20 km/h
    Vitesse limite 80 km/h - vitesse retenue 87 km/h
    Date / heure : le 11/01/2027 à 17h42
    MONTANT DE L'AMENDE
    Amende minorée 45 € si vous payez dans les 15 jours
    Amende forfaitaire 68 € si vous payez dans les 45 jours
    Amende majorée 180 € au-delà
    Le paiement vaut reconnaissance de l'infraction.
    Pour contester, ne payez pas : www.antai.gouv.fr
    Appareil vérifié le 03/09/2026
    Centre automatisé de constatation des infractions routières
    35911 RENNES CEDEX 9
- id: fines_agency_045
  sender_type: fines_agency
  letter_date: 2026-10-06
  deadline: 2026-10-21
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ANTAl
    Agence nationale de traitement automatise des infractions
    AVIS DE C0NTRAVENTION
    Date de l'avis : O6/10/2O26
    Mme BELKACEM Lynda
    13200 ARLES
    Usage d'un telephone tenu en main par le conducteur
    Constate le 29/09/2026 a 08h12
    Art. R. 412-6-1 du code de la route
    Retrait de 3 points
    Tarif Montant Paiement
    Minore 9O € jusqu'au 2l/10/2026
    Forfaitaire 135 € jusqu'au 20/11/2026
    Majore 375 € a partir du 21/11/2026
    Cheque a l'ordre du Tresor public
    N° de telepaiement 3336 1190 4472 81 cle 40
- id: fines_agency_046
  sender_type: fines_agency
  letter_date: 2027-03-10
  deadline: 2027-06-15
  amount: {eur: 35.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVIS DE PAIEMENT
    Forfait de post-stationnement (FPS)
    Envoyé par l'ANTAI
    Date d'envoi de l'avis : 10/03/2027
    M. CHEN Haoran
    67100 Strasbourg
    Collectivité ayant institué la redevance : Ville de Colmar
    Absence de paiement constatée le 02/03/2027 à 11h06
    Lieu : 18 rue des Vignerons
    Véhicule : GH-418-ZT
    Le montant du FPS dû est égal à : 35 euros
    Date limite de paiement du FPS : 15/06/2027
    Payez sur www.stationnement.gouv.fr
    En cas de non-paiement, un titre exécutoire assorti
    d'une majoration sera émis à votre encontre.
    Article L. 2333-87 du code général des collectivités territoriales
- id: fines_agency_047
  sender_type: fines_agency
  letter_date: 2027-04-22
  deadline: 2027-05-22
  amount: {eur: 144.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    TRÉSORERIE CONTRÔLE AUTOMATISÉ
    CS 81239 35012 RENNES CEDEX
    AMENDE FORFAITAIRE MAJORÉE
    Avis du 22 avril 2027
    Monsieur Ousmane FALL
    87100 Limoges
    Infraction du 14/12/2026 : excès de vitesse
    L'avis de contravention du 21/12/2026 n'a été
    ni payé ni contesté.
    Titre exécutoire du 06/04/2027
    Montant de l'amende majorée : 180,00 €
    Si vous payez dans les 30 jours à compter de la date
    de cet avis, vous bénéficiez d'une diminution de 20 %
    et la somme à payer est ramenée à 144,00 €.
    Sans paiement, des poursuites seront engagées.
    www.amendes.gouv.fr
- id: fines_agency_048
  sender_type: fines_agency
  letter_date: 2026-11-24
  deadline: 2027-01-08
  amount: {eur: 135.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    REPUBLIQUE FRANCAlSE
    AVIS DE CONTRAVENTION
    N° 6204 771 O38
    Date de l'avis : 24/11/2026
    MME IVANOVA Mila
    06400 CANNES
    Stationnement tres genant sur un trottoir
    Le l7/11/2026 a 19h2O, avenue des Orangers
    Agent verbalisateur 0417 - police municipale
    Cette infraction n'entraine pas de retrait de point.
    Il n'existe pas de tarif minore pour cette infraction.
    Amende forfaitaire : l35 €
    a payer dans les 45 jours suivant la date de l'avis.
    Passe ce delai, elle sera portee a 375 €.
    Centre d'encaissement des amendes
    35908 Rennes Cedex 9
- id: fines_agency_049
  sender_type: fines_agency
  letter_date: 2027-02-03
  deadline: null
  amount: {eur: 68.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    ANTAI - Centre national de traitement
    L'officier du ministère public
    CS 41101 35911 Rennes Cedex 9
    Monsieur Bilal QURESHI
    60200 Compiègne
    Rennes, le 3 février 2027
    Objet : classement sans suite
    Monsieur,
    Vous avez contesté le 9 décembre 2026 l'avis de
    contravention du 30 novembre 2026.
    L'usurpation de vos plaques étant établie, j'ai décidé
    de ne pas vous poursuivre devant le tribunal de police.
    Votre consignation de 68 € vous sera remboursée
    automatiquement dans un délai de deux mois.
    Aucun point ne sera retiré.
    L'officier du ministère public
- id: fines_agency_050
  sender_type: fines_agency
  letter_date: 2027-05-18
  deadline: 2027-06-02
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVIS DE CONTRAVENTION
    NOTICE DE PAIEMENT
    N° de l'avis Date de l'avis
    3790 218 664 18/05/2027
    Mme Teresa MANALO
    75016 Paris
    Inobservation de l'arrêt imposé par un feu rouge
    le 09/05/2027 à 22h51
    AMENDE MINORÉE AMENDE FORFAITAIRE AMENDE MAJORÉE
    90 € 135 € 375 €
    Pour bénéficier du montant minoré, envoyez votre
    règlement au plus tard le 02/06/2027.
    Attention aux SMS frauduleux annonçant un « retard de
    paiement » avec un lien tel que amendes-antai-info.net.
    Le seul site de paiement est www.amendes.gouv.fr.
    Agence nationale de traitement automatisé des infractions
- id: fines_agency_051
  sender_type: fines_agency
  letter_date: 2026-07-15
  deadline: 2026-07-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Agence Nationale de Traitement
    Automatise des lnfractions
    M. TAMANG Pemba
    74400 CHAMONIX
    Rennes, le 15.O7.2026
    Dossier 3655 902 117
    Objet : designation incomplete
    Monsieur,
    Vous avez indique le 02.07.2026 qu'une autre personne
    conduisait lors de l'infraction du 13.06.2026.
    Sa date de naissance et son numero de permis manquent.
    Le formulaire complete doit nous etre renvoye
    avant le 3l juil. 2026.
    Ne joignez aucun paiement.
    A defaut, votre requete sera declaree irrecevable.
    Art. 529-10 du code de procedure penale
- id: fines_agency_052
  sender_type: fines_agency
  letter_date: 2027-01-14
  deadline: 2027-02-01
  amount: {eur: 750.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Trésorerie du contrôle automatisé
    Service des amendes
    Rennes, le 14 janvier 2027
    M. Florin DUMITRU
    77500 Chelles
    Réf. DUMI88041AA
    Objet : délai de paiement de vos amendes
    Monsieur,
    Vos deux amendes majorées de 375 € chacune (infractions
    des 4 mai et 19 juin 2026) représentent un total de 750 €.
    Je vous autorise à titre exceptionnel à vous en acquitter
    en cinq versements de 150 €, le premier devant intervenir
    le 1er février 2027 et le dernier le 1er juin 2027.
    Réglez sur amendes.gouv.fr ou chez un buraliste agréé.
    Tout manquement entraînera une saisie.
    Le comptable
- id: fines_agency_053
  sender_type: fines_agency
  letter_date: 2027-02-17
  deadline: 2027-03-04
  amount: {eur: 22.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVlS DE CONTRAVENTI0N
    www.antai.gouv.fr
    M. SAIDI Mehdi
    ne le 05/05/1999
    21200 BEAUNE
    Infraction relevee le O9/02/2027 a 07h55
    Changement de direction sans avertissement prealable
    Date d'envoi : 17/O2/2027
    Vous reconnaissez l'infraction
    Dans les l5 jours, le montant est minore :
    22 €
    Du 16e au 45e jour :
    35 €
    Apres 45 jours, il est majore :
    75 €
    Vous contestez : formulaire de requete sous 45 jours.
- id: fines_agency_054
  sender_type: fines_agency
  letter_date: 2026-09-14
  deadline: 2026-09-29
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    AVIS DE CONTRAVENTION
    Numéro de l'avis : 3718204455
    Date de l'avis : 14/09/2026
    M. BARZANI Aram
    21000 DIJON
    Excès de vitesse inférieur à 20 km/h
    Vitesse limite autorisée : 50 km/h
    Vitesse retenue : 58 km/h
    Le 06/09/2026 à 17h42
    Art. R. 413-14 du code de la route
    Appareil vérifié le 11/03/2026
    VOUS RECONNAISSEZ L'INFRACTION
    Amende forfaitaire : 135 €
    Si vous payez dans les 15 jours à compter
    de la date de l'avis, elle est minorée à 90 €.
    Sans paiement ni contestation dans les
    45 jours, elle est majorée à 375 €.
    Le paiement entraîne le retrait d'un point.
    VOUS CONTESTEZ
    N'effectuez pas de paiement.
    Rendez-vous sur www.antai.gouv.fr
    Centre national de traitement
    35911 RENNES CEDEX 9
- id: fines_agency_055
  sender_type: fines_agency
  letter_date: 2027-01-21
  deadline: 2027-02-20
  amount: {eur: 300.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    TRÉSORERIE DU CONTRÔLE AUTOMATISÉ
    CS 81239 RENNES
    AMENDES ET CONDAMNATIONS PÉCUNIAIRES
    Avis d'amende forfaitaire majorée
    Date d'envoi : 21.01.2027
    M. DIALLO Mamadou
    2 square des Lilas
    49000 ANGERS
    Référence 0350 4127 7781
    Infraction du 19.08.2026 à 08h11
    Usage d'un téléphone tenu en main
    Avis initial du 27.08.2026 : 135 €
    Titre exécutoire du 08.01.2027
    Amende majorée : 375,00 €
    Déjà versé : 0,00 €
    Si vous payez dans les 30 jours suivant
    la date d'envoi, vous bénéficiez d'une
    diminution de 20 %.
    Vous ne payez alors que 300,00 €.
    Paiement : www.amendes.gouv.fr
    Clé 41
    À défaut, vos comptes pourront être saisis.
    Article 530 du code de procédure pénale
    Le comptable public
- id: fines_agency_056
  sender_type: fines_agency
  letter_date: 2026-11-30
  deadline: 2027-02-28
  amount: {eur: 35.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ANTAI
    Avis de paiement
    Forfait de post-stationnement (FPS)
    Date d'envoi de l'avis : 3O/11/2026
    Mme SILVA Beatriz
    Collectivite : Ville de Bordeaux
    Constat le 23/11/2026 a 11h05
    Vehicule GH-418-KL
    Montant du FPS du : 35,00 euros
    Ce forfait doit etre regle dans les trois mois
    suivant la notification du present avis
    sur www.stationnement.gouv.fr
    A defaut, majoration de 50 euros minimum.
    Art. L. 2333-87 du code general
    des collectivites territoriales
- id: fines_agency_057
  sender_type: fines_agency
  letter_date: 2027-04-19
  deadline: null
  amount: {eur: 68.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    OFFICIER DU MINISTÈRE PUBLIC
    Contrôle automatisé - CNT Rennes
    Rennes, le 19 avril 2027
    M. Tomasz WOJCIK
    Avis de contravention 6120447789
    Monsieur,
    Vous avez contesté le 22 février 2027
    l'infraction relevée le 30 janvier 2027.
    J'ai décidé de classer l'affaire sans suite.
    La consignation de 68 € que vous avez versée
    vous sera restituée automatiquement
    dans un délai de deux mois.
    Aucun point ne sera retiré.
    Suivi du dossier : www.antai.gouv.fr
    L'officier du ministère public
- id: fines_agency_058
  sender_type: fines_agency
  letter_date: 2027-03-04
  deadline: 2027-04-18
  amount: {eur: 35.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Agence nationale de traitement
    automatisé des infractions
    AVIS DE CONTRAVENTION
    N° de l'avis Date de l'avis
    6048112930 04/03/2027
    Mme HORVAT Ivana
    10 rue du Port
    74000 ANNECY
    Stationnement gênant sur un
    emplacement de livraison
    Art. R. 417-10 du code de la route
    Date et heure : 25/02/2027 à 10h18
    Agent verbalisateur 00412
    Cette infraction n'entraîne pas
    de retrait de point.
    Montant de l'amende forfaitaire : 35 €
    Vous devez payer ou contester dans
    les 45 jours suivant la date de l'avis.
    Au-delà, le montant est majoré à 75 €.
    Le paiement vaut reconnaissance
    de l'infraction.
    Télépaiement 3336 0481 1293 01
    Clé 17
    www.amendes.gouv.fr
- id: fines_agency_059
  sender_type: fines_agency
  letter_date: 2026-06-11
  deadline: 2026-06-26
  amount: {eur: 45.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    REPUBLIQUE FRANCAISE
    ANTAI - Centre national de traitement
    NOTICE DE PAIEMENT
    Avis de contravention du 11/O6/2026
    M. SINGH Harpreet
    27 avenue du Stade
    95200 SARCELLES
    Vehicule FE-772-RT
    Infraction du 03/06/2026, A16
    Vitesse autorisee 110 km/h
    Vitesse retenue 118 km/h
    Amende minoree 45 €
    jusqu'au 26/O6/2026
    Amende forfaitaire 68 €
    jusqu'au 26/07/2026
    Amende majoree 18O €
    apres le 26/07/2026
    Par cheque a l'ordre du Tresor public,
    le cachet de la poste faisant foi.
    Joignez la carte de paiement.
    N'envoyez pas d'especes.
    Si vous payez, vous ne pouvez plus contester.
    Centre d'encaissement des amendes
    35908 RENNES CEDEX 9
- id: fines_agency_060
  sender_type: fines_agency
  letter_date: 2026-10-13
  deadline: 2026-11-13
  amount: {eur: 68.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Tresorerie Amendes de Lyon
    AVERTISSEMENT
    Forfait de post-stationnement majore
    Envoye le l3 octobre 2026
    Mme Ines CARVALHO
    Stationnement du 12/05/2026, Lyon 7e
    Titre executoire ANTAI du 28/09/2026
    Forfait impaye 35,00 €
    Majoration 5O,00 €
    Total 85,00 €
    En cas de paiement dans le delai d'un mois,
    la somme a payer est ramenee a 68,00 €.
    www.amendes.gouv.fr
    Reference 0690 7714 2208
    Le comptable public
- id: fines_agency_061
  sender_type: fines_agency
  letter_date: 2027-05-13
  deadline: 2027-05-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Centre national de traitement - ANTAI
    Service de l'officier du ministère public
    Rennes, le 13/05/2027
    Mme Joana LOPES
    Avis n° 3790021846 du 06/04/2027
    Madame,
    Vous indiquez avoir vendu le véhicule
    le 20 mars 2027, avant l'infraction.
    Le certificat de cession n'était pas joint.
    Faites-le-nous parvenir sous 15 jours,
    sans quoi la requête sera irrecevable.
    Ne réglez pas l'amende de 135 € pendant
    l'examen de votre contestation.
    Dépôt possible sur www.antai.gouv.fr
    L'officier du ministère public
- id: fines_agency_062
  sender_type: fines_agency
  letter_date: 2027-02-02
  deadline: 2027-02-17
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVlS DE CONTRAVENTION
    Republique francaise
    Date de l'avis de contravention
    O2/02/2027
    Numero 3802 1176 54
    Mme KAYA Zeynep
    16 rue du Stade
    25200 MONTBELIARD
    Inobservation de l'arret impose
    par un feu rouge
    Constatee le 24/01/2027 a 22hO6
    Art. R. 412-30 du code de la route
    Retrait de 4 points
    Tarif Delai Montant
    Minore dans les l5 jours 90 €
    Forfaitaire du 16e au 45e jour 135 €
    Majore apres 45 jours 375 €
    Les delais de paiement courent
    a partir de la date de l'avis.
    Un autre conducteur ?
    Ne payez pas, designez-le sur
    www.antai.gouv.fr
    Paiement : www.amendes.gouv.fr
    CNT CS 41101 RENNES
- id: fines_agency_063
  sender_type: fines_agency
  letter_date: 2026-04-16
  deadline: 2026-07-21
  amount: {eur: 50.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE - ANTAI
    AVIS DE PAIEMENT
    FORFAIT DE POST-STATIONNEMENT
    N° 21750001600019 26 1 099 412
    Date d'envoi : 16/04/2026
    M. OYELARAN Tunde
    9 rue Pasteur
    92120 MONTROUGE
    Première partie
    Collectivité : Ville de Paris
    Agent assermenté n° 1182
    Constat : 09/04/2026 à 14h22
    Lieu : rue d'Alésia
    Redevance déjà réglée : 0 €
    Le montant du FPS dû est de 50 €.
    Il a cessé de produire ses effets
    le 09/04/2026 à 20h00.
    Seconde partie
    Date limite de paiement de votre FPS :
    21/07/2026
    Internet : www.stationnement.gouv.fr
    En cas de non-paiement, un titre exécutoire
    assorti d'une majoration sera émis.
    Loi du 27 janvier 2014
- id: fines_agency_064
  sender_type: fines_agency
  letter_date: 2026-08-20
  deadline: 2026-09-15
  amount: {eur: 375.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    TRÉSORERIE SEINE-MARITIME AMENDES
    Rouen, le 20 août 2026
    M. Patrick ILUNGA
    Référence ILUN88104AA
    Objet : délais de paiement
    Monsieur,
    Pour l'amende forfaitaire majorée du 11 juin 2026
    (infraction du 2 février), vous devez 375,00 €.
    Je vous autorise à payer ainsi :
    15 septembre 2026 : 125,00 €
    15 octobre 2026 : 125,00 €
    16 novembre 2026 : 125,00 €
    Réglez sur amendes.gouv.fr ou chez un buraliste.
    Tout retard entraînera une saisie sur salaire.
    Le comptable public
- id: fines_agency_065
  sender_type: fines_agency
  letter_date: 2027-06-07
  deadline: 2027-07-22
  amount: {eur: 135.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ANTAI
    Avis de contravention n° 6155 0928 31
    Édité le 7 juin 2027
    Mme Wanjiru KAMAU
    Arrêt très gênant sur une piste cyclable
    Strasbourg, le 29 mai 2027 à 18h05
    Article R. 417-11 du code de la route
    Somme à payer : 135 €
    Aucune minoration pour cette infraction.
    Délai de paiement : quarante-cinq jours
    à compter de la date d'édition.
    Amende majorée ensuite : 375 €
    Scannez le QR code ou allez sur amendes.gouv.fr
    L'ANTAI n'envoie jamais de SMS de relance.
    Tout autre site de paiement est frauduleux.
- id: fines_agency_066
  sender_type: fines_agency
  letter_date: 2026-12-21
  deadline: 2027-01-05
  amount: {eur: 22.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    REPUBLIQUE FRANCAISE
    AVIS DE CONTRAVENTION
    Date de l'avis : 21/l2/2026
    M. ABDULLAH Karwan
    Changement de direction sans avertissement
    Le 12/12/2026 a O9h40, Poitiers
    Art. R. 412-10 du code de la route
    Amende forfaitaire : 35 €
    Montant minore : 22 € si vous reglez
    dans les 15 jours de la date ci-dessus.
    Montant majore : 75 € apres 45 jours.
    Payer, c'est reconnaitre l'infraction.
    www.amendes.gouv.fr
    Contestation : www.antai.gouv.fr
    CNT Rennes
- id: fines_agency_067
  sender_type: fines_agency
  letter_date: 2027-04-08
  deadline: 2027-05-08
  amount: {eur: 144.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Tresorerie du controle automatise
    AMENDE FORFAITAIRE MAJOREE
    Avis envoye le O8/04/2027
    Mme NDONG Clarisse
    Exces de vitesse du 14/11/2026, RN 10
    L'avis du 20/11/2026 est reste impaye.
    Montant de l'amende : 18O,00 €
    Montant diminue de 20 % : 144,00 €
    Pour beneficier de cette diminution, payez
    sous 30 jours a compter de l'envoi.
    Ensuite, la totalite sera exigible.
    Telepaiement 0350 9921 4407 cle 08
    www.amendes.gouv.fr
    Art. R. 49-6 du code de procedure penale
    Le comptable public
- id: fines_agency_068
  sender_type: fines_agency
  letter_date: 2026-03-09
  deadline: 2026-04-23
  amount: {eur: 135.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    OFFICIER DU MINISTÈRE PUBLIC
    près le Centre national de traitement
    CS 41101
    35911 RENNES CEDEX 9
    M. Bogdan ILIEV
    5 rue de la Forge
    57100 THIONVILLE
    Rennes, le 9 mars 2026
    Avis de contravention 6071 2284 90
    Objet : votre requête
    Monsieur,
    Vous avez contesté le 10 février 2026
    un stationnement sur trottoir
    relevé le 21 janvier 2026.
    Votre requête est irrecevable :
    elle n'est pas motivée.
    L'amende forfaitaire de 135 euros
    reste due.
    Un nouveau délai de paiement vous est
    ouvert, qui prendra fin le 23 avril 2026.
    Après quoi elle sera majorée à 375 euros.
    Paiement : www.amendes.gouv.fr
    Article 529-2 du code de procédure pénale
    L'officier du ministère public
- id: fines_agency_069
  sender_type: fines_agency
  letter_date: 2026-07-24
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Agence nationale de traitement automatisé
    des infractions
    Rennes, le 24 juillet 2026
    Mme Elena PETROVA
    Accusé d'enregistrement de désignation
    Madame,
    Le 20 juillet 2026, vous avez désigné un autre
    conducteur pour l'infraction du 2 juillet.
    L'avis n° 3744 1180 27, de 68 €, est annulé
    à votre égard. Vous n'avez rien à payer.
    Un nouvel avis sera envoyé à cette personne
    dans les 15 jours.
    Aucun point ne vous sera retiré.
    Conservez ce document.
    www.antai.gouv.fr
