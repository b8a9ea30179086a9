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
