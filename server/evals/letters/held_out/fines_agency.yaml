# Fictional, model-labelled letters.
- id: held_out_fines_agency_01
  text: |
    RÉPUBLIQUE FRANÇAISE
    AVIS DE CONTRAVENTION
    Numéro de l'avis 3718 4402 96
    Date de l'avis 18/05/2026
    M. ZOUARI ANIS
    14 RUE DU STADE
    38300 BOURGOIN-JALLIEU
    Excès de vitesse inférieur à 20 km/h
    Vitesse limite : 50 km/h
    Vitesse retenue : 58 km/h
    Constaté le 09/05/2026 à 17h42
    Appareil vérifié le 12/11/2025
    VOUS RECONNAISSEZ L'INFRACTION
    Amende minorée 90 €
    si vous payez dans les 15 jours
    Amende forfaitaire 135 €
    si vous payez entre 16 et 45 jours
    Amende majorée 375 €
    au-delà de 45 jours
    Les délais courent à compter de la date de l'avis.
    Paiement : www.amendes.gouv.fr
    VOUS CONTESTEZ
    Ne payez pas. Requête sous 45 jours sur www.antai.gouv.fr
    L'officier du ministère public
    CS 41101 35911 Rennes Cedex 9
  sender_type: fines_agency
  letter_date: 2026-05-18
  deadline: 2026-06-02
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_02
  text: |
    ANTAI
    Agence nationale de traitement automatise des infractions
    Avis de contravention du 1O/09/2026
    N° 6120 7793 41
    MME IVANOVA DARIA
    2 RUE VAUBAN 25000 BESANCON
    Infraction relevee le 30/08/2026 sur l'A36
    Vitesse retenue 137 km/h pour 130
    Tarif Montant Jusqu'au
    Minore 45 € 25/O9/2026
    Forfaitaire 68 € 25/10/2026
    Majore 18O € ensuite
    Le paiement vaut reconnaissance de l'infraction.
    Telepaiement 3336 1207 7934 11 cle 52
    amendes.gouv.fr
  sender_type: fines_agency
  letter_date: 2026-09-10
  deadline: 2026-09-25
  amount: {eur: 45.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_03
  text: |
    Liberté Égalité Fraternité
    AVIS DE CONTRAVENTION
    Centre national de traitement - Rennes
    Date de l'avis de contravention : 11/01/2027
    M. Samuel ETOUNDI
    8 rue de la Paix 77000 Melun
    Stationnement gênant sur un emplacement de livraison
    Le 04/01/2027 à 10h12, rue Saint-Aspais
    Agent verbalisateur : police municipale
    Montant de l'amende forfaitaire : 35 €
    À payer dans les 45 jours suivant la date de l'avis.
    Sans paiement ni contestation, elle sera portée à 75 €.
    Cette infraction n'entraîne pas de retrait de point.
    www.amendes.gouv.fr
    Art. R. 417-10 du code de la route
  sender_type: fines_agency
  letter_date: 2027-01-11
  deadline: 2027-02-25
  amount: {eur: 35.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_04
  text: |
    TRÉSORERIE DU CONTRÔLE AUTOMATISÉ
    CS 81239
    35012 Rennes Cedex
    AMENDE FORFAITAIRE MAJORÉE
    Date d'envoi : 05/11/2026
    Référence 0350 4126 7718 03
    Mme Leïla HAMIDI
    40 avenue de Paris
    71100 Chalon-sur-Saône
    Infraction du 21/06/2026 à 08h03
    Inobservation d'un feu rouge
    L'avis initial du 29/06/2026 est resté impayé.
    Décision de l'officier du ministère public
    près le tribunal de police du 19/10/2026.
    Montant de l'amende : 375,00 €
    Si vous payez dans les 30 jours à compter de la
    date d'envoi, vous bénéficiez d'une diminution
    de 20 % et ne réglez que 300,00 €.
    Passé ce délai, la totalité est exigible et
    des saisies pourront être engagées.
    Paiement sur amendes.gouv.fr
    ou chez un buraliste agréé.
    Le comptable public
    Article 707-2 du code de procédure pénale
  sender_type: fines_agency
  letter_date: 2026-11-05
  deadline: 2026-12-05
  amount: {eur: 300.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_05
  text: |
    ANTAI
    AVIS DE PAIEMENT
    Forfait de post-stationnement (FPS)
    N° 21330063500017 27 1 061 204 118
    Date d'envoi : 08/03/2027
    M. Jorge PINTO
    5 rue des Faures
    33000 Bordeaux
    Collectivité : Ville de Bordeaux
    Constat : 02/03/2027 à 14h26
    Lieu : cours Victor Hugo
    Véhicule : GH-412-TR
    Montant du forfait 35,00 €
    Redevance déjà réglée 2,00 €
    Montant du FPS dû 33,00 €
    Date limite de paiement de votre FPS :
    08/06/2027
    Payez sur www.stationnement.gouv.fr
    En cas de non-paiement, un titre exécutoire
    assorti d'une majoration sera émis.
    Agent assermenté n° 0417
    Article L. 2333-87 du code général
    des collectivités territoriales
    Carte de paiement à détacher
  sender_type: fines_agency
  letter_date: 2027-03-08
  deadline: 2027-06-08
  amount: {eur: 33.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_06
  text: |
    Officier du ministère public
    Contrôle automatisé - ANTAI
    CS 41101 35911 Rennes Cedex 9
    M. Aziz RAKHIMOV
    6 rue du Canal 67400 Illkirch
    Rennes, le 28 juillet 2026
    Avis de contravention n° 4410 2873 55 du 02/06/2026
    Monsieur,
    Vous avez contesté l'amende de 135 € le 15 juin 2026.
    Le véhicule ayant été vendu le 11 avril 2026,
    j'ai décidé de classer ce dossier sans suite.
    Vous n'avez rien à payer.
    Aucun point ne sera retiré de votre permis.
    Veuillez agréer mes salutations.
    L'officier du ministère public
  sender_type: fines_agency
  letter_date: 2026-07-28
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_07
  text: |
    AVIS DE C0NTRAVENTION
    www.antai.gouv.fr
    Date de l'avis
    l9/04/2027
    N° 6654 0192 87
    MME MARTINEZ PAOLA
    27 RUE DE LA GARE
    86000 POITIERS
    DESCRIPTION DE L'INFRACTION
    Usage d'un telephone tenu en main
    par le conducteur d'un vehicule
    Art. R. 412-6-1 du code de la route
    Date : 13/O4/2027 a 18h20
    Lieu : avenue de Nantes
    Retrait de 3 points
    NOTICE DE PAIEMENT
    Le montant de l'amende est de 135 €.
    Il est ramene a 9O € (montant minore) en cas de
    paiement dans un delai de l5 jours a compter
    de la date de l'avis.
    Apres 45 jours, il passe a 375 €.
    Cheque a l'ordre du Tresor public
    Centre d'encaissement des amendes
    35908 Rennes Cedex 9
  sender_type: fines_agency
  letter_date: 2027-04-19
  deadline: 2027-05-04
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_08
  text: |
    Trésorerie du contrôle automatisé
    Service des amendes
    35012 Rennes Cedex
    M. Chinedu EZE
    11 rue Thiers 88000 Épinal
    Le 17/03/2026
    Objet : restitution de consignation
    Monsieur,
    Votre contestation du 8 décembre 2025 a été admise
    le 24 février 2026.
    La consignation de 68,00 € que vous aviez payée
    va vous être restituée.
    Le virement sera émis dans un délai d'un mois
    sur le compte dont vous avez fourni le RIB.
    Le comptable public
  sender_type: fines_agency
  letter_date: 2026-03-17
  deadline: null
  amount: {eur: 68.00, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_09
  text: |
    Agence nationale de traitement automatisé des infractions
    AVIS DE CONTRAVENTION n° 7781 2046 30
    Édité le 21 décembre 2026
    Mme Hana NOVAK
    3 quai Perrière 38000 Grenoble
    Changement de direction sans avertissement préalable
    Faits du 14 décembre 2026
    Combien payer ?
    Jusqu'au 5 janvier 2027 : 22 € (amende minorée)
    Du 6 janvier au 4 février 2027 : 35 €
    À partir du 5 février 2027 : 75 €
    Comment payer ?
    Application amendes.gouv ou buraliste agréé.
    Attention : payer met fin à toute contestation.
    L'ANTAI n'envoie jamais de relance par SMS.
  sender_type: fines_agency
  letter_date: 2026-12-21
  deadline: 2027-01-05
  amount: {eur: 22.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_10
  text: |
    TRESORERIE AMENDES DE L'ESSONNE
    Recouvrement des amendes
    91011 Evry Cedex
    DERNIER AVIS AVANT POURSUITES
    du 1O juin 2027
    M. COULIBALY ADAMA
    4 RUE DU LAC 91170 VIRY-CHATILLON
    Amende forfaitaire majoree du 11/02/2027
    Infraction du 03/10/2026
    Montant initial 180,00
    Acompte recu 50,00
    Reste a payer 13O,00 EUR
    Reglez sous huitaine sur amendes.gouv.fr
    pour eviter une saisie sur votre salaire ou
    l'intervention d'un commissaire de justice.
    Le comptable
  sender_type: fines_agency
  letter_date: 2027-06-10
  deadline: 2027-06-18
  amount: {eur: 130.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_11
  text: |
    Centre national de traitement des infractions routières
    ANTAI - service des contestations
    M. Minh TRAN
    19 rue Massenet 94500 Champigny
    Rennes, le 6 août 2026
    Dossier 5508 1127 64
    Monsieur,
    Vous avez désigné un autre conducteur pour
    l'infraction du 2 juillet 2026.
    Votre formulaire ne comporte pas son numéro de permis.
    Renvoyez-le complété, en recommandé, avant le
    vendredi 28 août 2026.
    À défaut, votre requête sera déclarée irrecevable.
    Ne joignez aucun paiement.
    L'officier du ministère public
  sender_type: fines_agency
  letter_date: 2026-08-06
  deadline: 2026-08-28
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_12
  text: |
    République française - ANTAI
    Avis de paiement du forfait de post-stationnement
    Envoyé le 30/11/2026
    Mme Noor AL SAYED
    13 rue Solférino 59000 Lille
    Pour le compte de la commune de Lille
    Absence de paiement constatée le 24/11/2026 à 11h05
    Véhicule FB-907-QK
    Le forfait a cessé de produire ses effets à 19h00.
    Somme due : 50 euros
    Vous devez l'acquitter dans les trois mois
    suivant la notification du présent avis.
    Par internet : stationnement.gouv.fr
    Par chèque : à l'ordre du Trésor public
    Aucun paiement fractionné n'est accepté.
  sender_type: fines_agency
  letter_date: 2026-11-30
  deadline: 2027-02-28
  amount: {eur: 50.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_13
  text: |
    REPUBLIQUE FRANCAISE
    Avis de contravention
    Agence Nationale de Traitement
    Automatisé des Infractions
    N° de l'avis Date de l'avis
    8830 5561 02 23/07/2027
    M. OZTURK EMRE
    52 ROUTE DE GENEVE
    01100 OYONNAX
    Votre véhicule a été contrôlé
    le 14/07/2027 à 22h51, D984
    Vitesse mesurée 108 km/h
    Vitesse retenue 102 km/h
    Vitesse autorisée 80 km/h
    AMENDE FORFAITAIRE
    135 €
    paiement au plus tard le 06/09/2027
    AMENDE MINORÉE
    90 €
    paiement au plus tard le 07/08/2027
    AMENDE MAJORÉE
    375 €
    Suivez votre dossier sur antai.gouv.fr
    Traitement autorisé par arrêté du 13 octobre 2004
  sender_type: fines_agency
  letter_date: 2027-07-23
  deadline: 2027-08-07
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
