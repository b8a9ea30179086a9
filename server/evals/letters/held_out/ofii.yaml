# Fictional, model-labelled letters.
- id: held_out_ofii_01
  text: |
    OFII
    OFFICE FRANÇAIS DE L'IMMIGRATION
    ET DE L'INTÉGRATION
    Direction territoriale de Montrouge
    221 avenue Pierre Brossolette
    92120 Montrouge
    N° AGDREF : 9203557810
    Mme Rania CHAABANE
    26 rue de la Mairie
    92320 Châtillon
    Montrouge, le 24 février 2026
    Objet : contrat d'intégration républicaine
    Madame,
    Vous avez validé votre visa de long séjour
    le 15 janvier 2026.
    Vous êtes convoquée à une demi-journée d'accueil
    le 17/03/2026 à 08h30
    Au programme :
    - un test de français écrit et oral
    - un entretien avec un auditeur
    - la signature du contrat
    La préfecture sera informée de toute absence.
    Nos locaux ne permettent pas d'accueillir les enfants.
    La directrice territoriale
    Loi n° 2016-274 du 7 mars 2016
  sender_type: ofii
  letter_date: 2026-02-24
  deadline: 2026-03-17
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_ofii_02
  text: |
    Office Francais de l'Immigration et de l'lntegration
    DT Toulouse - service medical
    7 rue Arthur Rimbaud 31203 Toulouse
    M. Daniel KIM
    44 rue des Filatiers 31000 Toulouse
    Toulouse, le O5/10/2026
    Monsieur,
    Vous devez vous rendre aux deux rendez-vous suivants.
    VISITE MEDICALE
    le 28/10/2026 a 14h00, dans nos locaux
    RADIOGRAPHIE PULMONAIRE (prealable)
    le 2l/10/2026 a 09h15, cabinet des Minimes
    Apportez vos lunettes et votre carnet de vaccination.
    Visa valable du 20/08/2026 au 19/08/2027.
    Il n'est pas necessaire d'etre a jeun.
    Le secretariat
  sender_type: ofii
  letter_date: 2026-10-05
  deadline: 2026-10-21
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_ofii_03
  text: |
    RÉPUBLIQUE FRANÇAISE
    OFII - Direction territoriale de Lille
    2 rue de Tenremonde
    59000 Lille
    CONVOCATION À LA FORMATION CIVIQUE
    Contrat n° 59-27-00318
    signé le 19 janvier 2027
    M. Mamadou DIALLO
    né le 06/06/1990
    12 rue de Menin
    59200 Tourcoing
    Monsieur,
    Vous êtes inscrit aux quatre journées obligatoires.
    Session Date Horaires
    Jour 1 sam. 13 févr. 2027 9h-17h
    Jour 2 sam. 20 févr. 2027 9h-17h
    Jour 3 sam. 13 mars 2027 9h-17h
    Jour 4 sam. 10 avril 2027 9h-17h
    Lieu : Forma Nord, 8 rue de l'Alma, Roubaix
    Le déjeuner est offert.
    Présentez cette convocation à l'entrée.
    Une attestation vous sera remise chaque jour.
    Fait à Lille, le 26 janvier 2027
    L'auditrice, N. Carpentier
  sender_type: ofii
  letter_date: 2027-01-26
  deadline: 2027-02-13
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_ofii_04
  text: |
    Office français de l'immigration et de l'intégration
    Direction territoriale de Rennes
    ATTESTATION DE DÉPÔT
    d'une demande de regroupement familial
    M. Farid HAMDANI
    3 cours du Danube 35200 Rennes
    Rennes, le 14 septembre 2026
    Monsieur,
    Votre dossier complet a été enregistré le 08/09/2026.
    Bénéficiaire : Lina HAMDANI, née le 17/02/1995.
    La mairie vérifiera vos conditions de logement.
    Le préfet statuera dans un délai de six mois.
    Nous ne vous demandons aucune autre pièce.
    Conservez cette attestation.
    Le directeur territorial
  sender_type: ofii
  letter_date: 2026-09-14
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_ofii_05
  text: |
    OFII Direction territoriale de Strasbourg
    Pôle asile
    4 rue Gustave Doré 67000 Strasbourg
    M. Giorgi LOMIDZE
    SPADA, boîte 4410, 67000 Strasbourg
    Le 22 avril 2027
    Objet : intention de cessation des conditions
    matérielles d'accueil
    Monsieur,
    Vous avez accepté notre offre le 9 décembre 2026.
    Vous avez quitté votre hébergement le 6 avril 2027
    sans prévenir le gestionnaire.
    Vous disposez de 15 jours pour nous faire
    parvenir vos observations.
    Sans réponse, l'allocation pour demandeur d'asile
    pourra prendre fin.
    La directrice territoriale
  sender_type: ofii
  letter_date: 2027-04-22
  deadline: 2027-05-07
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_ofii_06
  text: |
    0FII
    Direction territoriale de Marseille
    Service regroupement familial
    61 boulevard Rabatau
    13295 Marseille Cedex 08
    Dossier RF 13-26-0772
    M. Said ABDOU
    Bat. C, 4e etage
    9 rue de Lyon
    13015 Marseille
    Marseille, le ll juin 2026
    Enquete logement
    Monsieur,
    Dans le cadre de votre demande du 3 fevrier 2026,
    notre enqueteur visitera votre appartement
    le mardi 3O juin 2026 dans la matinee.
    Vous devez etre present et lui montrer :
    - le bail signe le 01/10/2023
    - la derniere quittance de loyer
    - l'attestation d'assurance habitation
    La visite est gratuite. L'enqueteur porte une
    carte professionnelle et ne demande jamais d'argent.
    Veuillez agreer nos salutations distinguees.
    Le responsable du service
  sender_type: ofii
  letter_date: 2026-06-11
  deadline: 2026-06-30
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_ofii_07
  text: |
    OFII
    Direction territoriale de Dijon
    ATTESTATION D'ASSIDUITÉ
    Formation linguistique
    Mme Somchit WONGSA
    née le 14 avril 1987
    a suivi la formation prescrite dans le cadre du
    contrat d'intégration républicaine
    du 5 octobre 2026 au 19 mars 2027.
    Heures prescrites : 200
    Heures suivies : 196
    Évaluation finale passée le 19 mars 2027 à 9 h.
    Formation entièrement financée par l'État.
    Aucun duplicata ne sera délivré.
    Dijon, le 30/03/2027
    Le directeur territorial
  sender_type: ofii
  letter_date: 2027-03-30
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_ofii_08
  text: |
    Office français de l'immigration et de l'intégration
    Direction de l'asile
    44 rue Bargue 75732 Paris Cedex 15
    Mme Hodan WARSAME
    HUDA Les Tilleuls 51000 Châlons-en-Champagne
    Paris, le 9 déc. 2026
    Objet : régularisation de votre allocation (ADA)
    Madame,
    Votre réclamation du 16 novembre a été examinée.
    L'allocation ne vous avait pas été payée
    du 1er juillet au 31 août 2026, soit 62 jours.
    La somme de 421,60 € sera chargée sur votre carte
    au plus tard le 5 janvier 2027.
    Votre code reste inchangé.
    Nous vous prions d'excuser ce retard.
    Le chef du pôle ADA
  sender_type: ofii
  letter_date: 2026-12-09
  deadline: null
  amount: {eur: 421.60, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_ofii_09
  text: |
    OFFICE FRANÇAIS DE L'IMMIGRATION ET DE L'INTÉGRATION
    Direction territoriale de Cergy
    Immeuble Ordinal
    Rue des Chauffours
    95002 Cergy-Pontoise
    Bureau de l'immigration familiale
    M. Arshad MEHMOOD
    21 avenue du 8 Mai 1945
    95400 Villiers-le-Bel
    Cergy, le 31 mai 2027
    N/Réf : 95/27/1406
    Objet : dossier incomplet
    Monsieur,
    Votre formulaire, reçu le 18 mai 2027,
    ne peut pas être enregistré en l'état.
    Pièces manquantes :
    1. acte de mariage du 22 août 2025, traduit
    2. bulletins de salaire de mars et avril 2027
    3. dernier avis d'imposition
    Vous voudrez bien nous les adresser d'ici un mois.
    À l'expiration de ce délai, votre dossier
    vous sera retourné.
    Pour le directeur territorial,
    E. Marchal
    www.ofii.fr
  sender_type: ofii
  letter_date: 2027-05-31
  deadline: 2027-06-30
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_ofii_10
  text: |
    OFII - DT de Grenoble
    Parc de l'Alliance, 76 rue des Allies
    Mme Ayse DEMIR
    5 av. de la Republique 38130 Echirolles
    Grenoble, le l9 aout 2026
    Entree en formation de francais
    Madame,
    Au vu du test passe le 2 juillet 2026,
    un parcours de 400 heures vous est propose.
    Vous etes attendue pour votre premier cours
    lundi 7 septembre a 13 h 3O
    au centre Alpes Langues, salle 6.
    Fin previsionnelle : 26 fevrier 2027.
    Les cours sont gratuits.
    Le service accueil et integration
  sender_type: ofii
  letter_date: 2026-08-19
  deadline: 2026-09-07
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_ofii_11
  text: |
    Office français de l'immigration
    et de l'intégration
    Direction territoriale de Bordeaux
    55 rue Saint-Sernin
    M. Luis ARANGO
    9 rue Fondaudège 33000 Bordeaux
    Bordeaux, le 4 février 2027
    ANNULE ET REMPLACE notre courrier du 21 janvier
    Monsieur,
    Votre entretien de fin de contrat, initialement prévu
    le 16 février 2027, ne pourra pas avoir lieu.
    Il est reporté au 2 mars 2027 à 11 h.
    Munissez-vous de vos attestations de formation.
    Avec nos excuses pour ce changement,
    L'auditeur intégration
  sender_type: ofii
  letter_date: 2027-02-04
  deadline: 2027-03-02
  amount: null
  is_scam: false
  is_serious: false
