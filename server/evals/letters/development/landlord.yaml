# Fictional, model-labelled letters, written without sight of the extractor.
- id: landlord_01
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
  sender_type: landlord
  letter_date: 2026-11-16
  deadline: 2026-11-24
  amount: {eur: 1380.00, direction: due}
  is_scam: false
  is_serious: false

- id: landlord_02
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
  sender_type: landlord
  letter_date: 2027-02-06
  deadline: null
  amount: {eur: 745.00, direction: info}
  is_scam: false
  is_serious: false

- id: landlord_03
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
  sender_type: landlord
  letter_date: 2027-03-24
  deadline: 2027-04-05
  amount: {eur: 362.58, direction: due}
  is_scam: false
  is_serious: false

- id: landlord_04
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
  sender_type: landlord
  letter_date: 2027-05-14
  deadline: 2027-06-14
  amount: null
  is_scam: false
  is_serious: false

- id: landlord_05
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
  sender_type: landlord
  letter_date: 2026-09-29
  deadline: null
  amount: {eur: 565.00, direction: refund}
  is_scam: false
  is_serious: false

- id: landlord_06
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
  sender_type: landlord
  letter_date: 2027-04-26
  deadline: 2027-05-31
  amount: {eur: 143.62, direction: due}
  is_scam: false
  is_serious: false

- id: landlord_07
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
  sender_type: landlord
  letter_date: 2027-02-18
  deadline: 2027-08-31
  amount: null
  is_scam: false
  is_serious: false

- id: landlord_08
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
  sender_type: landlord
  letter_date: 2027-06-09
  deadline: 2027-06-29
  amount: null
  is_scam: false
  is_serious: false

- id: landlord_09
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
  sender_type: landlord
  letter_date: 2026-12-07
  deadline: null
  amount: {eur: 826.56, direction: info}
  is_scam: false
  is_serious: false

- id: landlord_10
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
  sender_type: landlord
  letter_date: 2027-10-02
  deadline: 2027-10-20
  amount: {eur: 960.00, direction: due}
  is_scam: false
  is_serious: false
