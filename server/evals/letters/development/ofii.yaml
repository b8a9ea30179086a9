# Fictional, model-labelled letters, written without sight of the extractor.
- id: ofii_01
  text: |
    OFII
    Office français de l'immigration et de l'intégration
    Direction territoriale de Montrouge
    Mme Daniela CASTAÑO
    18 rue des Carrières Neuves
    92240 MALAKOFF
    Montrouge, le 20/10/2026
    CONVOCATION À LA VISITE MÉDICALE
    Madame,
    Entrée en France le 29/08/2026, vous avez validé votre
    visa de long séjour le 07/09/2026.
    Nous vous prions de vous présenter
    le 16/11/2026 à 08:30
    avec votre passeport et votre carnet de vaccination.
    Le certificat vous sera demandé par la préfecture
    lors du renouvellement de votre titre.
    Arrêté du 11 janvier 2006 relatif à la visite médicale
  sender_type: ofii
  letter_date: 2026-10-20
  deadline: 2026-11-16
  amount: null
  is_scam: false
  is_serious: false

- id: ofii_02
  text: |
    0FFICE FRANCAIS DE L'IMMIGRATION
    ET DE L'INTEGRATI0N
    Direction territoriale de Bordeaux
    M. Jamshid RAHIMOV
    3 cours des Tonnelles
    33310 LORMONT
    Bordeaux, le ll janvier 2027
    Objet : contrat d'integration republicaine
    Monsieur,
    Vous etes attendu a la demi-journee d'accueil du
    lundi ler
    fevrier 2027 a l3h15.
    Elle comprend un test de francais, un entretien et la
    signature du contrat, conclu pour un an.
    Votre presence est obligatoire.
    La directrice territoriale
    Loi n° 2024-42 du 26 janvier 2024
  sender_type: ofii
  letter_date: 2027-01-11
  deadline: 2027-02-01
  amount: null
  is_scam: false
  is_serious: false

- id: ofii_03
  text: |
    OFII - Direction territoriale de Lille
    Formation civique
    CIR n° 59-27-004412 signé le 16 février 2027
    Madame Blessing EZE
    60 rue des Brasseurs
    59000 LILLE
    Lille, le 22 février 2027
    Madame,
    Vous êtes convoquée aux quatre journées obligatoires :
    Jour 1 : samedi 13 mars 2027
    Jour 2 : samedi 20 mars 2027
    Jour 3 : samedi 10 avril 2027
    Jour 4 : samedi 24 avril 2027
    Horaires : 9 h - 17 h, repas fourni
    Lieu : Institut Passerelles, salle 2
    Un interprète en anglais est prévu.
    La formation est financée par l'État.
  sender_type: ofii
  letter_date: 2027-02-22
  deadline: 2027-03-13
  amount: null
  is_scam: false
  is_serious: false

- id: ofii_04
  text: |
    Office Français de l'Immigration et de l'Intégration
    Direction territoriale de Grenoble
    M. Nguyen Van KHOA
    Résidence Belledonne, log. 407
    38400 SAINT-MARTIN-D'HERES
    Le 5 octobre 2026
    Monsieur,
    Votre visa « étudiant », valable du 20 août 2026 au
    19 août 2027, n'est pas encore validé.
    Compte tenu de votre arrivée le 24 août 2026, vous
    devez le valider en ligne avant le 24 novembre 2026
    et régler à cette occasion une taxe de 100 €,
    par carte bancaire ou timbre électronique, sur
    administration-etrangers-en-france.interieur.gouv.fr
    À défaut, vous ne serez plus en séjour régulier.
    Le service accueil
  sender_type: ofii
  letter_date: 2026-10-05
  deadline: 2026-11-24
  amount: {eur: 100.00, direction: due}
  is_scam: false
  is_serious: false

- id: ofii_05
  text: |
    OFll
    Office francais de l'immigration et de l'integration
    Direction territoriale de Marseille
    M. Mahmoud SALEH
    71 boulevard des Savonniers
    13OO3 MARSEILLE
    Le 1O mai 2027
    Objet : absences en formation linguistique
    Monsieur,
    L'organisme nous signale vos absences des 19, 20 et
    27 avril 2027. Vous avez suivi 84 heures sur 400.
    Merci de nous adresser vos justificatifs dans les
    l5 jours suivant la date de la presente.
    A defaut, le prefet pourra resilier le contrat que
    vous avez signe le 8 decembre 2026.
    L'auditrice integration
  sender_type: ofii
  letter_date: 2027-05-10
  deadline: 2027-05-25
  amount: null
  is_scam: false
  is_serious: false

- id: ofii_06
  text: |
    RÉPUBLIQUE FRANÇAISE
    OFII
    Direction territoriale de Nantes
    ATTESTATION D'ASSIDUITÉ
    Le directeur territorial atteste que
    Madame Mariam KEITA
    née le 15 janvier 1993 à Ségou
    n° AGDREF 4403771905
    a suivi les quatre journées de formation civique
    les 11 mai, 18 mai, 8 juin et 22 juin 2027,
    prévues par son contrat du 2 avril 2027.
    Document à conserver sans limite de durée.
    Il pourra vous être demandé par la préfecture.
    Aucun duplicata ne sera délivré.
    Fait à Nantes le 28 juin 2027
    Pour servir et valoir ce que de droit
  sender_type: ofii
  letter_date: 2027-06-28
  deadline: null
  amount: null
  is_scam: false
  is_serious: false

- id: ofii_07
  text: |
    Office francais de l'immigration
    et de l'integration
    Bureau du regroupement familial - Cergy
    M. Abdelkader ZEROUAL
    8 rue des Chenes Pourpres
    95OOO CERGY
    Cergy, le 3O/03/2027
    Monsieur,
    Votre dossier a ete enregistre le 12/02/2027.
    Le prefet statue dans un delai de six mois.
    A la demande de la mairie, notre enqueteur visitera
    votre logement le 2l avr. 2027 entre 14h et 17h.
    Vous devez etre present et lui montrer votre bail
    ainsi que votre derniere quittance.
    Cette visite ne donne lieu a aucun paiement.
    Le responsable du bureau
  sender_type: ofii
  letter_date: 2027-03-30
  deadline: 2027-04-21
  amount: null
  is_scam: false
  is_serious: false

- id: ofii_08
  text: |
    OFII Strasbourg
    Service de l'immigration familiale
    Dossier RF 67/2026/0918
    Madame Anahit SARGSYAN
    14 rue des Potiers
    67500 HAGUENAU
    Strasbourg, le 16 juillet 2026
    Madame,
    Nous avons reçu le 30 juin 2026 votre demande en
    faveur de votre époux, né le 4 décembre 1985.
    L'acte de mariage du 12 septembre 2019 doit être
    traduit par un traducteur assermenté.
    Faute de recevoir cette traduction d'ici au trente et un
    août 2026, nous vous retournerons le dossier.
    L'attestation de dépôt ne sera délivrée qu'une fois
    le dossier complet.
    Le directeur territorial
  sender_type: ofii
  letter_date: 2026-07-16
  deadline: 2026-08-31
  amount: null
  is_scam: false
  is_serious: false
