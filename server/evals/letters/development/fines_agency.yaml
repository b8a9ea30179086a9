# Fictional, model-labelled letters, written without sight of the extractor.
- id: fines_agency_01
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
  sender_type: fines_agency
  letter_date: 2027-01-13
  deadline: 2027-01-28
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false

- id: fines_agency_02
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
  sender_type: fines_agency
  letter_date: 2026-10-09
  deadline: 2026-10-24
  amount: {eur: 45.00, direction: due}
  is_scam: false
  is_serious: false

- id: fines_agency_03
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
  sender_type: fines_agency
  letter_date: 2027-04-22
  deadline: 2027-05-22
  amount: {eur: 300.00, direction: due}
  is_scam: false
  is_serious: false

- id: fines_agency_04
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
  sender_type: fines_agency
  letter_date: 2027-02-08
  deadline: 2027-05-12
  amount: {eur: 35.00, direction: due}
  is_scam: false
  is_serious: false

- id: fines_agency_05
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
  sender_type: fines_agency
  letter_date: 2026-08-12
  deadline: 2026-08-27
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false

- id: fines_agency_06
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
  sender_type: fines_agency
  letter_date: 2027-06-01
  deadline: 2027-07-16
  amount: {eur: 35.00, direction: due}
  is_scam: false
  is_serious: false

- id: fines_agency_07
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
  sender_type: fines_agency
  letter_date: 2027-03-16
  deadline: null
  amount: {eur: 135.00, direction: refund}
  is_scam: false
  is_serious: false

- id: fines_agency_08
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
  sender_type: fines_agency
  letter_date: 2026-11-20
  deadline: 2026-12-05
  amount: {eur: 22.00, direction: due}
  is_scam: false
  is_serious: false

- id: fines_agency_09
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
  sender_type: fines_agency
  letter_date: 2027-08-17
  deadline: 2027-09-07
  amount: null
  is_scam: false
  is_serious: false

- id: fines_agency_10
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
  sender_type: fines_agency
  letter_date: 2027-10-05
  deadline: 2027-10-13
  amount: {eur: 180.00, direction: due}
  is_scam: false
  is_serious: false

- id: fines_agency_11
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
  sender_type: fines_agency
  letter_date: 2027-07-20
  deadline: 2027-08-04
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
