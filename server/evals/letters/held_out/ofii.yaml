# Fictional, model-labelled letters.
- id: held_out_ofii_01
  text: |
    OFFICE FRANÇAIS DE L'IMMIGRATION
    ET DE L'INTÉGRATION
    Direction territoriale de Montrouge
    Mme Priya NAIR
    92130 Issy-les-Moulineaux
    Montrouge, le 20 janvier 2027
    Objet : visite médicale
    Madame,
    Vous avez validé votre VLS-TS le 4 décembre 2026.
    Vous êtes convoquée aux deux examens suivants :
    Radiographie pulmonaire 11/02/2027 08h30
    Visite médicale 16/02/2027 14h00
    Apportez votre carnet de vaccination et vos lunettes.
    Le certificat vous sera réclamé par la préfecture lors
    du renouvellement de votre visa, qui expire le 19/11/2027.
    La directrice territoriale
  sender_type: ofii
  letter_date: 2027-01-20
  deadline: 2027-02-11
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_ofii_02
  text: |
    0FII
    Direction territoriale de Grenoble
    M. BENSAID Nabil
    38130 ECHIROLLES
    Grenoble, le 2 septembre 2O26
    Contrat d'integration republicaine
    Monsieur,
    Entre en France le 21 juin 2026, vous etes attendu
    a une demi-journee d'accueil dans nos locaux
    LE LUNDI 28 SEPTEMBRE 2O26 A 8H15
    Au programme : test de francais, entretien
    personnalise et signature du contrat.
    Les enfants ne sont pas admis.
    Un interprete sera present.
    www.ofii.fr
    Loi n° 2016-274 du 7 mars 2016
  sender_type: ofii
  letter_date: 2026-09-02
  deadline: 2026-09-28
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_ofii_03
  text: |
    OFII - Direction territoriale de Lille
    Convocation à la formation civique
    Émise le 08/03/2027
    Madame Olena MARCHUK
    CIR n° 59-27-004418 signé le 01/03/2027
    Madame,
    Vous devez assister aux quatre journées ci-dessous :
    Jour 1 : sam. 3 avr. 2027
    Jour 2 : sam. 10 avr. 2027
    Jour 3 : sam. 15 mai 2027
    Jour 4 : sam. 12 juin 2027
    Horaires : 9 h - 17 h
    Lieu : Centre Passerelle, 40 rue des Tisserands, Tourcoing
    La formation et le déjeuner sont financés par l'État.
    Toute absence est signalée au préfet.
  sender_type: ofii
  letter_date: 2027-03-08
  deadline: 2027-04-03
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_ofii_04
  text: |
    Office français de l'immigration et de l'intégration
    Bureau de l'asile - Bordeaux
    Monsieur Abdul WAHIDI
    SPADA, boîte 3318, 33000 Bordeaux
    Bordeaux, le 22 décembre 2026
    Objet : intention de cessation des conditions
    matérielles d'accueil
    Monsieur,
    Vous ne vous êtes pas présenté aux convocations des
    24 novembre et 8 décembre 2026.
    J'envisage de mettre fin à votre hébergement et à votre
    allocation, acceptés le 6 août 2026.
    Vous disposez de quinze jours pour faire valoir
    vos observations par écrit.
    Le directeur territorial
    Articles L. 551-16 et D. 551-18 du CESEDA
  sender_type: ofii
  letter_date: 2026-12-22
  deadline: 2027-01-06
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_ofii_05
  text: |
    OFFICE FRANCAIS DE L'IMMIGRATI0N ET DE L'lNTEGRATION
    Direction territoriale de Creteil
    ATTESTATION DE DEPOT
    d'une demande de regroupement familial
    M. KONE Lassina
    94400 VITRY-SUR-SEINE
    Dossier complet enregistre le O3/O5/2027
    Beneficiaires :
    KONE Mariam, nee le 14/02/1992
    KONE Adama, ne le 29/09/2020
    Une enquete sur votre logement sera realisee par la mairie.
    Vous serez prevenu de sa date par courrier.
    Le prefet statuera dans un delai de six mois, soit
    au plus tard le 3 novembre 2027.
    Fait a Creteil, le lO mai 2027
  sender_type: ofii
  letter_date: 2027-05-10
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_ofii_06
  text: |
    RÉPUBLIQUE FRANÇAISE
    O.F.I.I. Marseille
    Service immigration familiale
    Mme Zahra MOUSSAOUI
    13015 Marseille
    Marseille, le 6 novembre 2026
    Madame,
    Votre dossier du 19 octobre 2026 ne peut être enregistré.
    Il manque :
    - vos douze derniers bulletins de salaire
    - le bail mentionnant votre loyer de 690 €
    - la traduction de l'acte de mariage du 12 août 2023
    Pièces à fournir avant le : 07-12-2026
    Passé ce délai, le dossier vous sera retourné.
    N'envoyez pas d'originaux.
    L'agent instructeur
  sender_type: ofii
  letter_date: 2026-11-06
  deadline: 2026-12-07
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_ofii_07
  text: |
    OFII
    Direction territoriale de Rennes
    Madame Esther LUKUSA
    CADA Les Ajoncs, 22000 Saint-Brieuc
    Rennes, le 17 février 2027
    Objet : allocation pour demandeur d'asile
    Madame,
    La naissance de votre enfant le 28 novembre 2026
    a été prise en compte.
    Une régularisation de 210,80 € en votre faveur, pour la
    période du 1er décembre 2026 au 31 janvier 2027, sera
    créditée sur votre carte ADA le 5 mars 2027.
    Aucune démarche n'est nécessaire.
    Ne communiquez jamais le code secret de votre carte,
    même à une personne se présentant comme notre agent.
    Le pôle asile
  sender_type: ofii
  letter_date: 2027-02-17
  deadline: null
  amount: {eur: 210.80, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_ofii_08
  text: |
    OFll - Direction territoriale de Reims
    Office francais de l'immigration et de l'integration
    M. THAPA Bikash
    10000 TROYES
    Reims, le 12/1O/2026
    Objet : absences en formation linguistique
    Monsieur,
    Vous vous etes engage le 4 mai 2026 a suivre
    200 heures de francais.
    L'organisme signale votre absence depuis le 2l septembre.
    Nous vous prions de justifier ces absences sous huitaine.
    A defaut, votre contrat d'integration republicaine,
    qui court jusqu'au 3 mai 2027, pourra etre resilie
    par le prefet.
    L'auditrice integration
  sender_type: ofii
  letter_date: 2026-10-12
  deadline: 2026-10-20
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_ofii_09
  text: |
    Office Français de l'Immigration et de l'Intégration
    Direction territoriale de Nice
    Mme Camila ROJAS
    06600 Antibes
    Nice, le 28 juin 2027
    Objet : clôture de votre contrat
    Madame,
    Vous avez été reçue en rendez-vous le 22 juin 2027
    pour votre entretien de fin de parcours.
    Formation civique : achevée le 14 novembre 2026
    Formation linguistique : achevée le 30 avril 2027
    Vous avez respecté l'ensemble de vos engagements.
    Conservez cette attestation sans limite de durée :
    aucun duplicata ne sera délivré.
    Avec nos félicitations,
    Le directeur territorial
  sender_type: ofii
  letter_date: 2027-06-28
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
