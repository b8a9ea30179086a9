# Fictional, model-labelled letters with sender_type landlord. The rules are tuned to them.
- id: landlord_001
  sender_type: landlord
  letter_date: 2026-11-16
  deadline: 2026-11-24
  amount: {eur: 1380.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Cabinet Delorme Immobilier
    Gestion locative
    M. Emeka NWOSU
    5 rue des Bonnetiers, 2e étage
    10000 TROYES
    Troyes, le 16 novembre 2026
    Objet : loyers impayés
    Monsieur,
    Selon votre bail du 1er mars 2026, le loyer de 690,00 €
    est payable le 5 de chaque mois.
    Les termes d'octobre et de novembre restent impayés.
    Nous vous mettons en demeure de régler 1 380,00 €
    sous huit jours à réception de la présente.
    Passé ce délai, le dossier sera remis à un commissaire
    de justice et la CAF sera informée.
    La gestionnaire
    SARL au capital de 15 000 € - Garantie financière 120 000 €
- id: landlord_002
  sender_type: landlord
  letter_date: 2027-02-06
  deadline: null
  amount: {eur: 745.00, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Mme Colette VIGNERON
    14 chemin des Amandiers
    13100 AIX-EN-PROVENCE
    à M. Matteo RICCIARDI
    3 rue des Fontainiers
    13100 AIX-EN-PROVENCE
    QUITTANCE DE LOYER
    Période du 1er au 28 février 2027
    Je soussignée, propriétaire du logement, déclare avoir
    reçu de mon locataire le 3 février 2027 la somme de
    745,00 € et lui en donne quittance.
    Loyer : 680,00 €
    Provision pour charges : 65,00 €
    Fait à Aix, le 6 février 2027
    C. Vigneron
    Article 21 de la loi du 6 juillet 1989
- id: landlord_003
  sender_type: landlord
  letter_date: 2027-03-24
  deadline: 2027-04-05
  amount: {eur: 362.58, direction: due}
  is_scam: false
  is_serious: false
  text: |
    HABITAT DES DEUX RIVES
    Office public de l'habitat
    AVIS D'ECHEANCE - avril 2027
    Emis le 24/O3/2027
    Locataire n° 048812
    Mme Khadija OUAZZANI
    l1 square des Peupliers, 51100 REIMS
    Loyer principal 468,20
    Provision charges 112,38
    Stationnement 25,00
    APL versee par la CAF -243,OO
    Solde au 23/03/2027 0,00
    Montant a regler 362,58 €
    Payable avant le O5/04/2027
    Cet avis ne vaut pas quittance.
- id: landlord_004
  sender_type: landlord
  letter_date: 2027-05-14
  deadline: 2027-06-14
  amount: null
  is_scam: false
  is_serious: false
  text: |
    SCI Les Marronniers
    8 cours des Platanes, 69006 Lyon
    Madame Zeynep AKSOY
    17 rue des Moulinets
    69008 LYON
    Lyon, le 14 mai 2027
    Objet : assurance de votre logement
    Madame,
    L'attestation remise à la signature du bail couvrait
    la période du 1er mai 2026 au 30 avril 2027.
    En tant que bailleur, nous vous remercions de nous
    fournir la nouvelle sous un mois.
    Sans elle, nous souscrirons une assurance pour votre
    compte (loi n° 89-462 du 6 juillet 1989, article 7).
    Le gérant,
    B. Charrel
- id: landlord_005
  sender_type: landlord
  letter_date: 2026-09-29
  deadline: null
  amount: {eur: 565.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    AGENCE DU BEFFR0I
    Location - Gerance
    M. Tomasz KACZMAREK
    9 rue des Houblonniers
    62OOO ARRAS
    Arras, le 29 septembre 2O26
    Objet : depot de garantie
    Monsieur,
    Apres l'etat des lieux de sortie du 3l aout 2026,
    voici le decompte de votre location :
    Depot de garantie verse 650,00 €
    Nettoyage - 85,00 €
    Solde en votre faveur 565,00 €
    Nous vous le restituerons par virement au plus tard
    le 31 octobre 2026.
    Le service gerance
- id: landlord_006
  sender_type: landlord
  letter_date: 2027-04-26
  deadline: 2027-05-31
  amount: {eur: 143.62, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Gérance Saint-Roch
    Administrateur de biens
    M. et Mme FERNANDO
    44 avenue des Arbousiers
    34080 MONTPELLIER
    Le 26 avril 2027
    Régularisation des charges locatives
    Exercice du 01/01/2026 au 31/12/2026
    Eau froide 318,40 €
    Chauffage 602,22 €
    Ordures ménagères 183,00 €
    Total des dépenses 1 103,62 €
    Provisions versées 960,00 €
    Il reste à votre charge 143,62 €, à nous faire
    parvenir pour le 31 mai prochain.
    Les justificatifs sont consultables pendant six mois.
    Pour le propriétaire, le gestionnaire
- id: landlord_007
  sender_type: landlord
  letter_date: 2027-02-18
  deadline: 2027-08-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Jean-Marc TISSERAND
    6 rue des Acacias, 25300 Pontarlier
    Madame Amara OKONKWO
    13 rue des Salines
    25000 BESANÇON
    Lettre recommandée avec AR
    Pontarlier, le 18 février 2027
    Objet : congé pour reprise
    Madame,
    Je vous loue un meublé depuis le 1er septembre 2026.
    Je souhaite le reprendre pour y loger ma fille Élise,
    née le 22 avril 2005.
    Respectant le préavis légal de trois mois, je vous
    donne congé. Vous devrez avoir libéré les lieux et
    rendu les clés le 31 août 2027 au plus tard.
    Veuillez agréer mes salutations.
    Votre propriétaire
- id: landlord_008
  sender_type: landlord
  letter_date: 2027-06-09
  deadline: 2027-06-29
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Residence etudiante Les Alizes
    Bureau de gestion locative
    M. Minh Quan LE
    Studio 3l2
    8O000 AMIENS
    Amiens, le 9 juin 2027
    Monsieur,
    Nous avons recu votre preavis le 3 juin 2027.
    Votre bail prendra donc fin le 3 juillet 2027.
    L'etat des lieux de sortie est fixe au
    29 juin 2O27 a 11h. Votre presence est requise.
    Le studio devra etre vide et nettoye.
    Le depot de garantie vous sera rendu dans un delai
    d'un mois apres la remise des cles.
    La responsable de residence
- id: landlord_009
  sender_type: landlord
  letter_date: 2026-12-07
  deadline: null
  amount: {eur: 826.56, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Foncière des Coteaux
    Service locataires
    Mme Ingrid SOLBERG
    28 rue des Vignes Blanches
    92500 RUEIL-MALMAISON
    Le 7 décembre 2026
    Objet : information sur la révision annuelle
    Madame,
    Votre bail du 15 janvier 2026 prévoit une révision
    selon l'indice de référence des loyers.
    Pour information, le loyer révisé sera de 826,56 €
    à compter du 15 janvier 2027, contre 820,00 € à ce jour.
    Votre prélèvement sera ajusté automatiquement.
    Ce courrier n'est pas un appel de loyer et ne
    demande aucune action de votre part.
    Votre gestionnaire
- id: landlord_010
  sender_type: landlord
  letter_date: 2027-10-02
  deadline: 2027-10-20
  amount: {eur: 960.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Paul et Odile MARCHAIS
    La Grange Neuve, 79200 Parthenay
    Monsieur Wilson DESROSIERS
    2 rue des Chamoiseurs
    79000 NIORT
    Parthenay, 2 octobre 2027
    Cher Monsieur,
    Comme convenu au téléphone le 28 septembre, nous
    acceptons d'étaler votre retard de loyer.
    Vous nous devez en tout 960 euros
    (neuf cent soixante euros).
    Vous ferez quatre virements de 240 euros, le premier
    le 20 octobre 2027 et le dernier le 20 janvier 2028,
    en plus du loyer habituel de 480 euros.
    Bien à vous,
    Vos propriétaires
- id: landlord_011
  sender_type: landlord
  letter_date: 2026-11-16
  deadline: 2026-11-24
  amount: {eur: 1380.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    M. Paul Garnier
    8 rue des Lilas, 37000 Tours
    Tours, le 16 novembre 2026

    Monsieur,
    Sauf erreur, les loyers d'octobre et de novembre (690 € chacun) restent impayés, soit
    1 380 € au total. Je vous demande de régler cette somme sous huitaine, faute de quoi je
    confierai le dossier à un huissier et saisirai le tribunal, comme le prévoit le bail.
- id: landlord_012
  sender_type: landlord
  letter_date: 2027-04-19
  deadline: null
  amount: {eur: 96.40, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Val de Loire Habitat
    Orléans, le 19 avril 2027
    Objet : régularisation des charges 2026

    Madame,
    Charges réelles          863,60 €
    Provisions versées       960,00 €
    Solde en votre faveur     96,40 €
    Il sera déduit de votre avis d'échéance du 31 mai 2027.
    Les justificatifs sont consultables pendant six mois.
- id: landlord_013
  sender_type: landlord
  letter_date: 2026-08-24
  deadline: 2026-09-24
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Agence Bellevue Immobilier
    Gestion locative
    Nice, le 24/08/2026

    Madame,
    Votre attestation d'assurance habitation expire le 31/08/2026. Conformément à la loi du
    6 juillet 1989, la nouvelle attestation doit nous parvenir le 24/09/2026 au plus tard.
    Garantie financière Galian 120 000 €
- id: landlord_014
  sender_type: landlord
  letter_date: 2027-06-03
  deadline: null
  amount: {eur: 515.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Mme Hélène Vasseur
    12 chemin des Vignes
    21200 Beaune
                                  M. Li Wei
    Beaune, le 3 juin 2027

    Monsieur,
    À la suite de l'état des lieux du 14 mai, je retiens 85 € de nettoyage sur votre dépôt de
    garantie de 600 €. Vous trouverez ci-joint un chèque de 515 €.
    Bien à vous,
- id: landlord_015
  sender_type: landlord
  letter_date: 2026-12-21
  deadline: 2027-01-05
  amount: {eur: 548.30, direction: due}
  is_scam: false
  is_serious: false
  text: |
    OPH RIVES DE SEINE
    AVIS D'ÉCHÉANCE - JANVIER 2027
    Émis le 21/12/2026
    Période du 01/01/2027 au 31/01/2027
    Loyer principal               612,30
    Provision charges             118,00
    APL versée par la CAF        -182,00
    Solde antérieur                 0,00
    Montant à régler (EUR)        548,30
    Exigible le 05/01/2027
- id: landlord_016
  sender_type: landlord
  letter_date: 2027-01-11
  deadline: 2027-01-27
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Cabinet Moreau - administrateur de biens
    Le 11 janvier 2027

    Chère locataire,
    L'entreprise Thermix interviendra dans votre appartement le mercredi 27 janvier entre 8h et 12h
    pour l'entretien de la chaudière. Votre présence est indispensable.
- id: landlord_017
  sender_type: landlord
  letter_date: 2026-09-10
  deadline: 2027-03-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    SCI DU PARC
    Lyon, le 10 septembre 2026
    Objet : congé pour vendre

    Monsieur,
    Votre bail, conclu le 1er avril 2024, arrive à son terme. Vous devrez avoir libéré les lieux
    pour le 31 mars 2027.
- id: landlord_018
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
- id: landlord_019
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
- id: landlord_020
  sender_type: landlord
  letter_date: null
  deadline: 2026-12-05
  amount: {eur: 720.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Monsieur,
    Je n'ai pas reçu le loyer exigible le 5 novembre 2026. Merci de me virer les 720 euros
    avant le 5 décembre 2026.
    Votre propriétaire, A. Blanc
- id: landlord_021
  sender_type: landlord
  letter_date: 2027-11-15
  deadline: 2027-11-30
  amount: {eur: 1046.22, direction: due}
  is_scam: false
  is_serious: false
  text: |
    LES RÉSIDENCES DU SUD
    Société anonyme d'HLM au capital de 1 250 000 €
    Réf. locataire : L/044812
    Toulouse, le 15 novembre 2027
    MISE EN DEMEURE

    Madame,
    Votre compte fait apparaître un retard de 1 046,22 € se décomposant ainsi :
    - échéance d'octobre : 523,11 €
    - échéance de novembre : 523,11 €
    Nous comptons sur votre règlement pour le 30 novembre 2027.
    Votre prochaine échéance (523,11 €) sera exigible le 5 décembre 2027.
    La CAF sera informée dans les deux mois. Trêve hivernale jusqu'au 31 mars 2028.
- id: landlord_022
  sender_type: landlord
  letter_date: 2026-05-18
  deadline: 2026-06-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    FONCIA LOIRE
    Nantes, le 18 mai 2026

    Monsieur,
    Nous accusons réception, le 13 mai, de votre congé. Votre préavis d'un mois prendra fin le 13 juin 2026.
    L'état des lieux de sortie est fixé au vendredi 12 juin 2026, 16h.
    Le dépôt de garantie vous sera restitué dans un délai maximal de deux mois.
- id: landlord_023
  sender_type: landlord
  letter_date: 2027-07-02
  deadline: null
  amount: {eur: 610.00, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Quittance de loyer
    Bailleur : M. René Faure
    Locataire : Mme Ana Costa
    Je soussigné déclare avoir reçu la somme de 610 euros au titre de la période du 1er juillet 2027 au
    31 juillet 2027.
    Loyer : 560 €   Charges : 50 €
    Fait à Vichy, le 2 juillet 2027
- id: landlord_024
  sender_type: landlord
  letter_date: 2027-09-06
  deadline: 2027-10-06
  amount: {eur: 212.80, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Immobilière des Quais
    Service gérance
    Le Havre, le 6 septembre 2027
    Décompte de sortie

    Madame,
    Remise en peinture           540,00 €
    Régularisation de charges    152,80 €
    Total des retenues           692,80 €
    Dépôt de garantie           -480,00 €
    Solde en notre faveur        212,80 €
    Merci de nous le faire parvenir dans le mois.
- id: landlord_025
  sender_type: landlord
  letter_date: 2026-10-26
  deadline: null
  amount: {eur: 587.15, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CDC Habitat
    Avis d'échéance du 26/10/2026
    Loyer 498,15 €
    Charges 89,00 €
    Total 587,15 €
    Prélèvement automatique le 05/11/2026 sur votre compte. Ne rien envoyer.
- id: landlord_026
  sender_type: landlord
  letter_date: 2027-03-11
  deadline: 2027-03-21
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Paris Habitat
    Direction des attributions
    Paris, le 11 mars 2027

    Madame,
    La commission vous a attribué un trois-pièces, disponible le 15 avril 2027.
    Vous bénéficiez d'un délai de dix jours pour accepter cette offre ; votre silence vaudra refus.
- id: landlord_027
  sender_type: landlord
  letter_date: 2026-07-08
  deadline: 2026-07-20
  amount: {eur: 1130.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Sylvie Marchand
    5 impasse des Roses, 33600 Pessac
    Le 8 juillet 2026

    Bonjour Carlos,
    Je n'ai toujours rien reçu pour juin ni pour juillet. Avec un loyer de 565 €, cela fait 1 130 €.
    Pourriez-vous faire le nécessaire d'ici le 20 ? Je compte sur un virement le 20 juillet au plus tard.
    Je serai absente de l'appartement du dessus du 12 au 18 juillet.
- id: landlord_028
  sender_type: landlord
  letter_date: 2027-05-10
  deadline: 2027-06-09
  amount: {eur: 238.47, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CITYA BELVÉDÈRE
    Carte professionnelle CPI 3101 2018 000 - Garantie financière 4 500 000 €
    Toulouse, le 10 mai 2027
    Bail du 01/09/2025 - Lot 42
    Objet : Régularisation annuelle des charges (01/01/2026 – 31/12/2026)

    Monsieur,
    Total des charges récupérables : 1 078,47 €
    Total des provisions versées : 840,00 €
    Solde à votre charge : 238,47 €
    Nous vous remercions de régler ce solde dans un délai de 30 jours.
    Votre provision mensuelle passera de 70 € à 90 € au 1er juin 2027.
    Les pièces peuvent être consultées à l'agence jusqu'au 10 novembre 2027.
    Assemblée générale des copropriétaires le 27 mai 2027 à 18h.
- id: landlord_029
  sender_type: landlord
  letter_date: 2026-03-02
  deadline: null
  amount: {eur: 712.84, direction: info}
  is_scam: false
  is_serious: false
  text: |
    NEXITY Gestion
    Lyon, le 2 mars 2026
    Objet : Révision annuelle du loyer

    Madame,
    Loyer actuel : 705,00 €
    IRL du 4e trimestre 2025 publié le 15 janvier 2026 : 145,78
    Nouveau loyer hors charges : 712,84 €
    Ce montant s'appliquera à compter de l'échéance du 1er avril 2026.
- id: landlord_030
  sender_type: landlord
  letter_date: 2026-02-09
  deadline: 2026-02-17
  amount: {eur: 1475.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    SCI LES GLYCINES
    Gérant : M. Lopez
    Avignon, le 9 février 2026
    Lettre recommandée avec accusé de réception

    Madame,
    Aux termes du bail signé le 15 août 2025, le loyer de 700 € et la provision de 37,50 € sont payables avant le 5 du mois.
    Janvier 2026 : 737,50 €
    Février 2026 : 737,50 €
    Je vous mets en demeure de me verser 1 475,00 € dans un délai de huit jours à compter de la réception de la présente.
    À défaut, je ferai délivrer un commandement de payer par commissaire de justice ; vous aurez alors six semaines pour
    payer avant résiliation du bail.
- id: landlord_031
  sender_type: landlord
  letter_date: 2027-10-04
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Lyon Métropole Habitat
    Lyon, le 4 octobre 2027
    Information aux locataires

    Madame, Monsieur,
    L'ascenseur sera remplacé entre le 18 octobre et le 19 novembre 2027. Les travaux devront être terminés par l'entreprise
    avant le 30 novembre. Le chauffage sera remis en route le 15 octobre.
    Ces travaux n'auront aucune incidence sur votre loyer.
- id: landlord_032
  sender_type: landlord
  letter_date: 2027-08-16
  deadline: null
  amount: {eur: 742.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    AGENCE DU PORT - Location & Gestion
    Sète, le 16 août 2027

    Madame,
    Vous avez rendu les clés le 31 juillet 2027. Voici votre décompte de fin de bail :
    Dépôt de garantie versé : 780,00 €
    Taxe d'ordures ménagères : 38,00 €
    Solde à vous restituer : 742,00 €
    Nous procéderons au virement avant le 31 août 2027.
- id: landlord_033
  sender_type: landlord
  letter_date: 2026-11-03
  deadline: 2026-11-18
  amount: {eur: 655.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Logis Cévenols - Office public de l'habitat
    Alès, le 3 novembre 2026
    PREMIER RAPPEL

    Monsieur,
    Votre loyer d'octobre, d'un montant de 655,00 €, aurait dû nous parvenir le 5 octobre. Il s'agit sans doute d'un oubli.
    Nous vous remercions de bien vouloir y remédier dans les quinze jours.
    En cas de difficulté, notre conseillère sociale tient une permanence le 10 novembre de 14h à 17h.
- id: landlord_034
  sender_type: landlord
  letter_date: 2027-12-03
  deadline: 2027-12-20
  amount: {eur: 118.06, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Toit et Joie, bailleur social
    Paris, le 3 décembre 2027

    Monsieur,
    Votre consommation d'eau 2026 (298,06 €) a dépassé les acomptes versés (180,00 €). Vous nous devez la différence,
    soit 118,06 €, payable avant le 20/12/2027.
    Dératisation des caves le 9 décembre.
- id: landlord_035
  sender_type: landlord
  letter_date: 2026-04-22
  deadline: 2026-05-31
  amount: {eur: 187.42, direction: due}
  is_scam: false
  is_serious: false
  text: |
    HABITAT DES DEUX RIVES
    Office public de l'habitat
    Rouen, 1e 22 avri1 2026
    Mme TESFAYE Hana, logement 0412
    Regularisation des charges locatives
    du 01/01/2025 au 31/12/2025
    Eau froide 318,10
    Chauffage 842,77
    Entretien 226,55
    Total des depenses 1 387,42
    Provisions versees 1 200,00
    Solde en notre faveur 187,42 €
    Ce complement est payable pour le 3l mai 2026.
    Justificatifs consultables pendant six mois.
    Loi du 6 juillet 1989, art. 23
- id: landlord_036
  sender_type: landlord
  letter_date: 2026-06-07
  deadline: null
  amount: {eur: 720.00, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Gérard Fontaine
    5 chemin des Vignes
    21000 Dijon
    QUITTANCE DE LOYER
    Période : du 1er au 30 juin 2026
    Locataire : M. Arjun PATEL
    Je soussigné, propriétaire du logement situé
    18 rue Berbisey, déclare avoir reçu le 4 juin 2026
    la somme de 720 euros et en donne quittance.
    Loyer 660 €
    Charges 60 €
    Cette quittance annule tous les reçus antérieurs.
    À conserver trois ans.
    Fait à Dijon le 7 juin 2026
    G. Fontaine
- id: landlord_037
  sender_type: landlord
  letter_date: 2026-11-16
  deadline: 2026-11-26
  amount: {eur: 935.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CABINET ORSINI - Gestion locative
    Nice, le 16 novembre 2026
    Recommandé AR
    M. BEN SALAH Karim
    Monsieur,
    Votre loyer était exigible le 5 novembre 2026.
    Votre compte locataire s'établit ainsi :
    Reliquat d'octobre 310,00 €
    Terme de novembre 810,00 €
    Allocation CAF -185,00 €
    Solde débiteur 935,00 €
    Merci de l'apurer sous 10 jours, faute de quoi nous
    saisirons un commissaire de justice puis le tribunal.
    La gestionnaire
    Garantie financière 120 000 €
- id: landlord_038
  sender_type: landlord
  letter_date: 2026-09-14
  deadline: 2026-10-14
  amount: null
  is_scam: false
  is_serious: false
  text: |
    LOGIS ALPIN - SA d'HLM
    Chambery, le l4 septembre 2026
    M. et Mme DEMIR
    Bat. C, porte 31
    Objet : assurance habitation
    Madame, Monsieur,
    Votre attestation est perimee depuis le 31/08/2026.
    Notre rappel du 20/08/2026 est reste sans effet.
    Il vous appartient de remettre la nouvelle au
    gardien dans le mois qui suit la presente.
    Sinon nous souscrirons un contrat pour votre
    compte, refacture 4,10 € par mois.
    Article 7 g de la loi du 6 juillet 1989
    Votre bailleur
    Le charge de clientele
- id: landlord_039
  sender_type: landlord
  letter_date: 2026-08-12
  deadline: null
  amount: {eur: 512.50, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    AGENCE DU BEFFROI
    Transactions - Gérance - Syndic
    Arras, le 12/08/2026
    Mme Noor SALEH
    Ancien logement : 6 rue Ronville, lot 14
    ARRÊTÉ DE COMPTE LOCATAIRE SORTANT
    Entrée 01/09/2024 Sortie 30/06/2026
    Débit Crédit
    Dépôt de garantie 640,00
    Nettoyage de la hotte 45,00
    Ordures ménagères 82,50
    Totaux 127,50 640,00
    Solde en votre faveur 512,50 €
    Nous effectuerons le virement sous huit jours.
    Veuillez agréer, Madame, nos salutations.
    Le service comptabilité
    Carte professionnelle valable jusqu'au 17/03/2028
- id: landlord_040
  sender_type: landlord
  letter_date: 2026-09-24
  deadline: 2026-10-05
  amount: {eur: 341.67, direction: due}
  is_scam: false
  is_serious: false
  text: |
    VAL DE SEINE HABITAT
    AVIS D'ECHEANCE - OCTOBRE 2O26
    Emis le 24/09/26
    Locataire : MME NDIAYE AWA
    Contrat L/44018 du 12/05/2022
    Loyer principal 438,20
    Provision charges 121,00
    Stationnement 25,00
    APL versee par la CAF -196,00
    Reduction loyer solidarite -46,53
    Votre reglement du 04/09/26 341,67
    Solde anterieur 0,00
    NET A PAYER A REGLER AVANT LE
    341,67 € O5/10/26
    Cet avis ne vaut pas quittance.
    TIP SEPA a dater et signer
- id: landlord_041
  sender_type: landlord
  letter_date: 2026-03-02
  deadline: 2026-03-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Mme Odile Perrin
    14 route de Genas, Bron
    À Monsieur Samuel ETO
    Bron, le 2 mars 2026
    Monsieur,
    J'ai bien reçu le 28 février votre congé pour le
    studio meublé que je vous loue depuis le 1er octobre 2024.
    Votre préavis est d'un mois.
    Je vous donne rendez-vous sur place le 31 mars
    à 18 h pour l'état des lieux et la remise des clés.
    Le loyer de mars est déjà réglé, je vous en remercie.
    Si tout est en ordre, je vous rendrai le dépôt de
    garantie au plus tard le 30 avril.
    Bien cordialement,
    Votre propriétaire
    O. Perrin
- id: landlord_042
  sender_type: landlord
  letter_date: null
  deadline: 2026-11-19
  amount: null
  is_scam: false
  is_serious: false
  text: |
    RÉSIDENCE LES PEUPLIERS
    Votre bailleur Nord Logis vous informe
    AVIS AUX LOCATAIRES
    Bâtiments A et B
    Entretien annuel des chaudières
    Vous étiez absent lors du passage du 22 octobre 2026.
    Un second et dernier passage aura lieu le
    JEUDI 19 NOVEMBRE 2026
    de 8 h à 12 h.
    Vous devez laisser l'accès à votre logement
    ou confier vos clés au gardien.
    La visite est comprise dans vos charges.
    Tout déplacement supplémentaire sera facturé 48 €.
    Le technicien ne demande jamais d'argent.
    Décret n° 2009-649 du 9 juin 2009
    L'agence de proximité
- id: landlord_043
  sender_type: landlord
  letter_date: 2026-10-12
  deadline: 2026-11-13
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OPH DE LA METROP0LE
    Service gestion locative
    Le Havre, le 12 octobre 2026
    M. et Mme SYLLA - logement 2207
    ENQUETE RESSOURCES 2027
    Chers locataires,
    Indiquez les occupants du logement au ler janvier 2027
    et joignez l'avis d'impot 2026 sur les revenus 2025.
    Retour imperatif : 13/11/2O26
    Par courrier ou a la loge du gardien.
    Sans reponse, nous appliquerons un supplement de loyer
    des le 1er janvier 2027, ainsi que 25 € de frais
    de dossier.
    Le directeur de la clientele
    Art. L441-9 du code de la construction et de l'habitation
- id: landlord_044
  sender_type: landlord
  letter_date: 2026-01-20
  deadline: 2026-02-10
  amount: {eur: 1350.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FONCIÈRE SAINT-ROCH
    Administration de biens
    Nîmes, le 20 janvier 2026
    M. Edwin CASTRO, locataire
    PLAN D'APUREMENT
    Monsieur,
    Suite à notre entretien du 14 janvier, votre dette
    de loyer est arrêtée à mille trois cent cinquante
    euros (1 350 €).
    En plus du loyer courant, vous verserez :
    1re échéance 10-02-2026 450 €
    2e échéance 10-03-2026 450 €
    3e échéance 10-04-2026 450 €
    Nous en informerons la Caf avant le 31 janvier 2026
    afin de maintenir votre aide au logement.
    Pour le bailleur, le gestionnaire
- id: landlord_045
  sender_type: landlord
  letter_date: 2026-06-25
  deadline: null
  amount: {eur: 574.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RESIDENCE ETUDIANTE LE CAMPUS
    Gestion locative - Ta1ence
    Appel de loyer du 25/O6/2026
    Mlle WANG Yue - studio 318
    Periode du 01/07/2026 au 31/07/2026
    Loyer 505,00
    Forfait charges 55,00
    Internet 14,00
    Total de l'echeance 574,OO €
    Mode de reglement : prelevement SEPA
    Date de prelevement : 06/07/2026
    Merci de ne pas envoyer de cheque.
    Depot de garantie detenu : 505,00 €
    Fin du bail : 31/08/2027
    Cet avis n'est pas une quittance.
- id: landlord_046
  sender_type: landlord
  letter_date: 2026-02-20
  deadline: 2026-08-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Indivision Morvan
    8 venelle du Port, Vannes
    Recommandée avec avis de réception
    Vannes, le 20 février 2026
    M. et Mme HAIDARI
    Objet : congé pour reprise
    Madame, Monsieur,
    Le bail qui a pris effet le 1er septembre 2023
    ne sera pas renouvelé : notre fille, née le
    4 avril 2001, habitera le logement.
    Le préavis légal de six mois étant respecté, vous devrez
    avoir libéré les lieux et rendu les clés le
    31 août 2026 à minuit.
    Nous restituerons le dépôt de garantie dans le mois.
    Les bailleurs
    Article 15 de la loi du 6 juillet 1989
- id: landlord_047
  sender_type: landlord
  letter_date: 2027-01-25
  deadline: 2027-02-08
  amount: {eur: 294.27, direction: due}
  is_scam: false
  is_serious: false
  text: |
    VAL D'ERDRE HABITAT
    Office public de l'habitat
    AVIS D'ÉCHÉANCE
    Émis le 25/01/2027
    M. et Mme HAMIDI
    Bât. C logement 42
    44300 NANTES
    Période du 01/01/2027 au 31/01/2027
    Loyer principal 438,17
    Provision pour charges 96,40
    Stationnement 22,00
    APL versée par la Caf -214,00
    Réduction de loyer de solidarité -48,30
    Total à régler 294,27 €
    Payable avant le 08/02/2027
    Votre règlement du 06/01/2027 : 289,90 €. Merci.
    Cet avis ne vaut pas quittance.
- id: landlord_048
  sender_type: landlord
  letter_date: 2026-11-16
  deadline: 2026-11-30
  amount: {eur: 1040.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Gérard PELLETIER
    4 route des Étangs
    01330 Villars-les-Dombes
    Monsieur Amadou SECK
    9 rue Neuve, 2e étage
    01000 Bourg-en-Bresse
    Villars, le 16 novembre 2026
    Monsieur,
    Je n'ai toujours pas reçu les loyers d'octobre et de novembre,
    de 520 € chacun, que le bail prévoit de payer le 5 du mois.
    Vous m'aviez promis un virement pour le 10 novembre.
    Je compte sur vous pour me verser ces 1040 € d'ici la fin
    du mois, faute de quoi je ferai appel à un huissier.
    Appelez-moi si vous avez des difficultés.
    Salutations,
    Votre propriétaire, G. Pelletier
- id: landlord_049
  sender_type: landlord
  letter_date: 2027-03-08
  deadline: null
  amount: {eur: 515.00, direction: info}
  is_scam: false
  is_serious: false
  text: |
    SCI LES GLYClNES
    11 quai des Tanneurs 87000 Limoges
    QUITTANCE DE L0YER
    Locataire : Mme TRAN Bich Ngoc
    Logement : 3 rue du Clocher, Limoges
    Periode : du ler au 31 mars 2027
    Loyer 47O,00 €
    Charges 45,00 €
    Total acquitte 515,OO €
    Je soussigne, gerant, declare avoir recu cette somme
    le O3/03/2027 et en donne quittance, sous reserve
    de tous mes droits.
    Fait a Limoges, le 8 mars 2O27
    A conserver trois ans.
    Loi n° 89-462 du 6 juillet 1989, article 21
- id: landlord_050
  sender_type: landlord
  letter_date: 2027-05-12
  deadline: null
  amount: {eur: 133.55, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Cabinet Morel Immobilier
    Gestion locative - Syndic
    M. Kwame ASANTE
    38100 Grenoble
    Grenoble, le 12 mai 2027
    Objet : régularisation des charges locatives
    Monsieur,
    Exercice du 01/01/2026 au 31/12/2026
    Votre quote-part de dépenses 826,45 €
    Provisions appelées 960,00 €
    Solde en votre faveur 133,55 €
    Nous vous le virerons le 10 juin 2027.
    Les justificatifs sont consultables à l'agence
    pendant six mois.
    Votre gestionnaire
    SARL au capital de 30 000 € - Garantie financière 540 000 €
- id: landlord_051
  sender_type: landlord
  letter_date: 2026-08-31
  deadline: 2026-09-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    LOGIS DU HAINAUT - SA d'HLM
    Agence de Valenciennes
    Mme BANGOURA Mabinty
    59300 VALENCIENNES
    Ref. locataire 0771 42O
    Le 31 aout 2O26
    Objet : attestation d'assurance habitation
    Madame,
    L'attestation en notre possession couvrait votre
    logement jusqu'au 3O juin 2026.
    Veuillez nous faire parvenir la nouvelle dans un delai
    d'l mois a compter de ce jour.
    A defaut, nous souscrirons un contrat pour votre compte,
    refacture 4,10 € par mois avec le loyer.
    La chargee de clientele
    Article 7 g de la loi du 6 juillet 1989
- id: landlord_052
  sender_type: landlord
  letter_date: 2027-05-10
  deadline: 2027-08-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Madame Odile VASSEUR
    17 avenue du Parc 92330 Sceaux
    Monsieur Andrés PINEDA
    92220 Bagneux
    Lettre recommandée avec AR
    Sceaux, le 10 mai 2027
    Objet : congé pour reprise du logement meublé
    Monsieur,
    Le bail qui nous lie a pris effet le 1er septembre 2025.
    Je reprends le logement pour y loger ma fille Claire,
    née le 4 février 2005, qui commence un emploi à Paris.
    Vous devrez avoir libéré les lieux et rendu les clés
    le 31 août 2027.
    Le présent congé respecte le préavis de trois mois prévu
    par l'article 25-8 de la loi du 6 juillet 1989.
    La bailleresse
- id: landlord_053
  sender_type: landlord
  letter_date: 2027-06-03
  deadline: 2027-06-29
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Résidence étudiante Le Belvédère
    Service location
    Mlle Aigerim NURLANOVA
    Studio 318
    54500 Vandœuvre-lès-Nancy
    Le 3 juin 2027
    Objet : votre départ
    Madame,
    Nous avons reçu votre préavis le 31 mai 2027.
    Votre bail se terminera donc le 30 juin 2027.
    L'état des lieux de sortie aura lieu en votre présence
    le 29/06/27 à 11h00.
    Le studio devra être vide et nettoyé.
    Tout badge manquant est facturé 25 €.
    Le dépôt de garantie sera restitué sous un mois.
    Le gestionnaire
- id: landlord_054
  sender_type: landlord
  letter_date: 2026-09-14
  deadline: 2026-10-15
  amount: {eur: 227.30, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AGENCE DU VIEUX P0RT
    Administrateur de biens
    M. MKRTCHYAN Aram
    13002 MARSEILLE
    Marseille, le l4 septembre 2026
    Objet : decompte de charges - bail du 01/02/2024
    Cher locataire,
    Eau froide 412,30
    Entretien 388,00
    Taxe d'ordures menageres (avis de taxe fonciere) 147,00
    Total des charges 947,3O
    Provisions versees 720,00
    Solde a votre charge 227€30
    Nous vous remercions de votre reglement
    pour le l5 oct. 2026.
    Un paiement fractionne est possible sur demande.
    Le service gerance
- id: landlord_055
  sender_type: landlord
  letter_date: 2026-10-19
  deadline: 2026-11-20
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Seine Ouest Logement
    Votre bailleur social
    Monsieur Moussa DRAME
    78200 Mantes-la-Jolie
    Mantes, le 19 octobre 2026
    Enquête ressources et occupation 2027
    Monsieur,
    La loi nous impose de connaître la composition de votre
    foyer au 1er janvier 2027.
    Complétez le questionnaire et joignez l'avis d'impôt 2026
    sur les revenus 2025 de chaque occupant.
    RÉPONSE IMPÉRATIVE AVANT LE 20 NOVEMBRE 2026
    Les locataires qui ne répondent pas s'exposent à une pénalité
    de 7,62 € par mois et à 25 € de frais de dossier.
    La direction de la gestion locative
    Article L. 441-9 du code de la construction et de l'habitation
- id: landlord_056
  sender_type: landlord
  letter_date: 2027-03-22
  deadline: null
  amount: {eur: 671.34, direction: due}
  is_scam: false
  is_serious: false
  text: |
    lmmobiliere des Carmes
    Gestion locative
    Mme SHEVCHUK Oksana
    31400 TOULOUSE
    Toulouse, le 22/O3/2027
    Appel de loyer - avril 2027
    Madame,
    Votre loyer a ete revise a la date anniversaire du bail,
    le ler avril, selon l'indice de reference des loyers.
    Ancien loyer 610,00 €
    Nouveau loyer 616,34 €
    Charges 55,OO €
    Total du 671,34 €
    Conformement a votre mandat SEPA, ce montant fera
    l'objet d'un prelevement automatique le 06/04/2027.
    Ne pas envoyer de cheque.
- id: landlord_057
  sender_type: landlord
  letter_date: 2027-03-15
  deadline: 2027-03-23
  amount: {eur: 1140.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    SCI LES GLYCINES
    8 chemin du Moulin
    30000 NIMES
    M. Karim BELAID
    Appartement 12
    30900 NIMES
    Nimes, le l5 mars 2027
    Lettre recommandee
    Objet : loyers impayes
    Monsieur,
    Selon le bail du ler juillet 2024, le loyer
    est payable le 5 de chaque mois.
    Fevrier 2027 670,00 €
    Mars 2027 670,00 €
    Votre virement du 22/02 -200,00 €
    Reste du 1 14O,00 €
    Je vous mets en demeure de regler cette
    somme sous huit jours.
    Faute de quoi j'informerai la CAF et
    confierai le dossier a un huissier.
    Loi n° 89-462 du 6 juillet 1989, art. 7
    Salutations distinguees.
    Le gerant, votre bailleur
    P. Roussel
- id: landlord_058
  sender_type: landlord
  letter_date: 2026-09-07
  deadline: null
  amount: {eur: 715.00, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Cabinet Delorme Gestion locative
    4 place Carnot, Nancy
    QUITTANCE DE LOYER
    Locataire : Mme Sara AMINI
    Lot 27, 9 rue Verte
    Période du 1er au 30 septembre 2026
    Loyer 640,00 €
    Provision pour charges 75,00 €
    Total acquitté 715,00 €
    Paiement reçu le 03/09/2026
    Dont quittance, sous réserve de nos droits.
    Elle annule tout reçu pour acompte.
    À conserver trois ans.
    Fait à Nancy le 7 septembre 2026
    Le gestionnaire
- id: landlord_059
  sender_type: landlord
  letter_date: 2027-05-18
  deadline: null
  amount: {eur: 117.35, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    OPH LOIRE HABITAT
    Service des charges locatives
    Agence Nord
    Saint-Étienne, le 18 mai 2027
    M. et Mme ABDI
    Bât. C, logement 31
    42000 SAINT-ÉTIENNE
    Contrat L/20841
    RÉGULARISATION DES CHARGES
    Du 01/01/2026 au 31/12/2026
    Poste Votre part
    Eau froide 288,40
    Chauffage 602,15
    Ascenseur 74,10
    Ordures ménagères 118,00
    Total des dépenses 1 082,65
    Provisions versées 1 200,00
    Solde en votre faveur 117,35 €
    Il vous sera remboursé par virement
    le 10 juin 2027.
    Les justificatifs sont à votre disposition
    pendant six mois.
    Décret du 26 août 1987
    La responsable d'agence
- id: landlord_060
  sender_type: landlord
  letter_date: 2026-10-30
  deadline: 2026-11-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Résidences du Rhône, SA d'HLM
    Gestion locative
    Villeurbanne, le 30 octobre 2026
    M. Dawit BEKELE
    Logement 0418
    Objet : assurance habitation
    Cher locataire,
    Votre attestation a pris fin le 30/09/2026.
    Veuillez nous remettre la nouvelle dans
    le mois qui suit la présente lettre.
    Sinon, nous souscrirons une assurance pour
    votre compte, refacturée 4,60 € par mois.
    Article 7 g de la loi du 6 juillet 1989
    Cordialement,
    La chargée de clientèle
- id: landlord_061
  sender_type: landlord
  letter_date: 2026-11-23
  deadline: 2026-12-05
  amount: {eur: 347.62, direction: due}
  is_scam: false
  is_serious: false
  text: |
    HABITAT 44 SUD
    Office public de l'habitat
    AVIS D'ÉCHÉANCE
    Décembre 2026
    Émis le 23/11/2026
    Mme Salma OSMAN
    4 allée des Cormiers
    44400 REZÉ
    Compte locataire 118420
    Entrée dans les lieux : 15/03/2025
    Solde au 31/10/2026 347,62
    Règlement du 04/11/2026 -347,62
    Loyer principal 438,10
    Stationnement 22,00
    Provision charges 96,52
    APL versée par la CAF -168,00
    Réduction loyer solidarité -41,00
    NET À PAYER
    347,62 €
    À payer avant le
    05/12/2026
    Cet avis ne vaut pas quittance.
    Nos bureaux seront fermés le 24 décembre.
    Coupon à joindre au règlement
- id: landlord_062
  sender_type: landlord
  letter_date: 2027-06-08
  deadline: null
  amount: {eur: 495.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Mme Odile Garnier
    12 rue des Écoles, Angoulême
    M. Juan MORALES
    Angoulême, le 8 juin 2027
    Objet : dépôt de garantie
    Monsieur,
    Vous m'avez rendu les clés du studio
    le 15 mai 2027. Voici le décompte :
    Dépôt versé à la signature du bail : 560 €
    Remplacement d'un badge : 25 €
    Ordures ménagères : 40 €
    Je vous restitue donc 495 €.
    Je ferai le virement avant le 15 juin.
    Bonne continuation,
    Votre ancienne propriétaire
- id: landlord_063
  sender_type: landlord
  letter_date: 2026-05-26
  deadline: 2026-06-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    FONCIÈRE DU CANAL
    Gérance locative
    Toulouse, le 26 mai 2026
    Mme Chiara RUSSO
    Bail n° 7741
    Objet : votre congé
    Madame,
    Nous avons reçu votre congé le 12 mai 2026.
    Votre préavis s'achève le 12 juin 2026.
    L'état des lieux de sortie est fixé au
    mardi 9 juin 2026 à 16 h, en votre présence.
    Le logement devra être vide et propre.
    Le sort du dépôt de garantie (610 €)
    dépendra des constats effectués.
    Votre gestionnaire
- id: landlord_064
  sender_type: landlord
  letter_date: 2027-02-24
  deadline: 2027-03-15
  amount: {eur: 1260.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ADOMIA RÉSIDENCES
    Bailleur social
    Service précontentieux
    M. Abdoulaye SY
    Résidence des Tilleuls, n° 214
    91000 ÉVRY
    Évry, le 24 février 2027
    PLAN D'APUREMENT
    Monsieur,
    Lors de notre entretien du 18 février,
    vous avez reconnu une dette locative
    de 1 260 € arrêtée au 31/01/2027.
    Vous vous engagez à la régler en
    12 mensualités de 105 €,
    en plus du loyer courant de 420 €.
    Première mensualité : 15 mars 2027
    Dernière mensualité : 15 février 2028
    Mode de règlement : carte bancaire à l'accueil
    Le respect de ce plan permet
    le maintien de votre APL.
    En cas de manquement, nous saisirons
    le tribunal judiciaire.
    La responsable de résidence
    Copie : Caf de l'Essonne
- id: landlord_065
  sender_type: landlord
  letter_date: 2027-04-13
  deadline: 2027-05-13
  amount: {eur: 184.27, direction: due}
  is_scam: false
  is_serious: false
  text: |
    IMMO CENTRE GESTION
    Administrateur de biens
    Orléans, le 13 avril 2027
    Locataire : M. Hung VO
    Objet : charges 2026
    Monsieur,
    Les comptes ont été approuvés le 25 mars 2027.
    Charges récupérables : 1 024,27 €
    Provisions appelées : 840,00 €
    Complément à votre charge : 184,27 €
    Nous vous saurions gré de le régler sous un mois.
    Votre provision passera à 85 € par mois
    à compter du 1er juillet 2027.
    Le service gérance
    Garantie financière : 620 000 €
- id: landlord_066
  sender_type: landlord
  letter_date: 2026-09-28
  deadline: 2026-10-13
  amount: null
  is_scam: false
  is_serious: false
  text: |
    VAL D'OISE LOGIS - ESH
    Agence d'Argenteuil
    Le 28 septembre 2O26
    Mme Rokia SANOGO, logement 52
    Objet : entretien de la chaudiere
    Chere locataire,
    La derniere visite date du 7 octobre 2025.
    Notre prestataire passera chez vous le
    mardi l3 octobre, entre 8h et 12h.
    Vous devez etre presente ou confier
    vos cles au gardien.
    La visite est comprise dans vos charges.
    Un second deplacement serait facture 45 €.
    Cordialement,
    Votre bailleur
- id: landlord_067
  sender_type: landlord
  letter_date: 2026-12-15
  deadline: null
  amount: {eur: 663.71, direction: due}
  is_scam: false
  is_serious: false
  text: |
    M. et Mme Bernard Colin
    Propriétaires bailleurs
    À Mme Oksana LYSENKO
    Vichy, le 15 décembre 2026
    Objet : révision annuelle du loyer
    Madame,
    Le bail du 1er février 2025 prévoit une
    révision selon l'indice de référence des loyers.
    Ancien loyer : 598,00 €
    Loyer révisé : 603,71 €
    Charges : 60,00 €
    Nous prélèverons donc 663,71 €
    à partir du 5 février 2027.
    Votre mandat reste valable, vous n'avez rien à faire.
    Bien cordialement
- id: landlord_068
  sender_type: landlord
  letter_date: 2027-01-13
  deadline: 2027-01-20
  amount: {eur: 590.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Jacques Perrot
    7 rue du Four, Auxerre
    Auxerre, 13 janvier 2027
    Monsieur Tesfaye,
    Sauf erreur de ma part, je n'ai pas reçu
    le loyer de janvier, qui était dû le 5.
    Il s'agit sans doute d'un oubli.
    Pourriez-vous me virer les 590 euros
    (550 de loyer et 40 de charges)
    d'ici mercredi 20 janvier ?
    Je vous enverrai la quittance aussitôt.
    Par ailleurs, la cage d'escalier sera
    repeinte à partir du 8 février.
    Bien à vous,
    J. Perrot, propriétaire
- id: landlord_069
  sender_type: landlord
  letter_date: 2026-06-24
  deadline: 2026-07-01
  amount: {eur: 1285.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AGENCE DES HALLES
    Location - Gérance
    18 rue du Commerce
    51100 REIMS
    Mme Ji-woo PARK
    Reims, le 24 juin 2026
    Réf. bail 26-0418
    Objet : votre entrée dans les lieux
    Madame,
    Votre bail, signé le 22 juin,
    prend effet le 6 juillet 2026
    pour trois ans.
    Voici les sommes à verser :
    Premier loyer, au prorata 445,00 €
    Dépôt de garantie 530,00 €
    Honoraires 310,00 €
    TOTAL 1 285,00 €
    Les fonds devront être sur notre compte
    le 1er juillet au plus tard.
    Sans cela, les clés ne seront pas remises.
    Notre RIB est celui annexé au bail ;
    il ne change jamais par courriel.
    Pour le bailleur, la gestionnaire
    Carte professionnelle CPI 5102 2024
- id: landlord_070
  sender_type: landlord
  letter_date: 2027-03-26
  deadline: 2027-09-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    SCI DU VIEUX PORT
    Représentée par M. Lemaire
    5 quai Vauban, Cherbourg
    M. et Mme AL MASRI
    22 rue des Cordiers
    50100 CHERBOURG
    Le 26 mars 2027
    Remis en main propre
    Objet : congé pour reprise
    Madame, Monsieur,
    Vous louez notre appartement depuis
    le 1er octobre 2024, pour 640 € par mois.
    Nous ne renouvellerons pas le bail :
    notre associée, Mme Léa Lemaire,
    va y établir sa résidence principale.
    Le préavis légal est de six mois.
    Vous devrez avoir libéré le logement
    et rendu les clés le 30 septembre 2027.
    Vous pouvez partir plus tôt, en ne payant
    que le temps d'occupation.
    Une notice d'information est jointe.
    Article 15 de la loi du 6 juillet 1989
    Le bailleur
    R. Lemaire
- id: landlord_071
  sender_type: landlord
  letter_date: 2026-10-15
  deadline: 2026-11-16
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Grand Dijon Logement - OPH
    Service des enquetes locataires
    Le l5 octobre 2026
    M. et Mme HASANI
    Enquete ressources 2027
    Madame, Monsieur,
    Votre bailleur doit connaitre les occupants
    de votre logement au ler janvier 2027.
    Questionnaire a retourner pour le
    16 NOVEMBRE 2O26
    avec votre avis d'impot 2026.
    Sans reponse, une penalite de 7,62 € par mois
    et 25 € de frais pourront etre appliques.
    Art. L. 441-9 du code de la construction
    La directrice de la gestion locative
- id: landlord_072
  sender_type: landlord
  letter_date: 2026-07-21
  deadline: 2026-08-10
  amount: {eur: 236.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    STUDÉA CAMPUS GESTION
    Service locataires sortants
    Le 21 juillet 2026
    M. Arjun MEHTA
    Studio 308, quitté le 30 juin 2026
    Arrêté de compte locatif
    Remise en peinture 480,00 €
    Plaque de cuisson 190,00 €
    Ménage 86,00 €
    Total des réparations 756,00 €
    Dépôt de garantie à déduire 520,00 €
    Solde en notre faveur 236,00 €
    Merci de nous l'adresser sous vingt jours.
    Décret du 26 août 1987 sur les réparations locatives
    Le gestionnaire, pour le bailleur
