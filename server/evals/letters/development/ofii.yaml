# Fictional, model-labelled letters with sender_type ofii. The rules are tuned to them.
- id: ofii_001
  sender_type: ofii
  letter_date: 2026-10-20
  deadline: 2026-11-16
  amount: null
  is_scam: false
  is_serious: false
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
- id: ofii_002
  sender_type: ofii
  letter_date: 2027-01-11
  deadline: 2027-02-01
  amount: null
  is_scam: false
  is_serious: false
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
- id: ofii_003
  sender_type: ofii
  letter_date: 2027-02-22
  deadline: 2027-03-13
  amount: null
  is_scam: false
  is_serious: false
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
- id: ofii_004
  sender_type: ofii
  letter_date: 2026-10-05
  deadline: 2026-11-24
  amount: {eur: 100.00, direction: due}
  is_scam: false
  is_serious: false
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
- id: ofii_005
  sender_type: ofii
  letter_date: 2027-05-10
  deadline: 2027-05-25
  amount: null
  is_scam: false
  is_serious: false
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
- id: ofii_006
  sender_type: ofii
  letter_date: 2027-06-28
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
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
- id: ofii_007
  sender_type: ofii
  letter_date: 2027-03-30
  deadline: 2027-04-21
  amount: null
  is_scam: false
  is_serious: false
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
- id: ofii_008
  sender_type: ofii
  letter_date: 2026-07-16
  deadline: 2026-08-31
  amount: null
  is_scam: false
  is_serious: false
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
- id: ofii_009
  sender_type: ofii
  letter_date: 2026-09-08
  deadline: 2026-10-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFFICE FRANÇAIS DE L'IMMIGRATION ET DE L'INTÉGRATION
    Direction territoriale de Rennes
    Rennes, le 8 septembre 2026

    Madame, Monsieur,
    Dans le cadre du contrat d'intégration républicaine signé le 25 août 2026, vous êtes
    convoqué(e) à la formation civique :
    Jour 1 : jeudi 1er octobre 2026 de 9h à 17h
    Jour 2 : jeudi 8 octobre 2026 de 9h à 17h
    La formation est gratuite. Toute absence sera signalée à la préfecture.
- id: ofii_010
  sender_type: ofii
  letter_date: 2027-01-20
  deadline: 2027-04-04
  amount: {eur: 300.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    OFII
    Paris, le 20 janvier 2027

    Monsieur,
    Vous devez valider votre VLS-TS dans les trois mois suivant votre entrée en France,
    soit avant le 4 avril 2027, sur administration-etrangers-en-france.interieur.gouv.fr
    et acquitter une taxe de 300 €.
- id: ofii_011
  sender_type: ofii
  letter_date: 2027-03-15
  deadline: 2027-04-06
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Ofii - Direction territoriale de Montrouge
    221 avenue Pierre Brossolette
    N° AGDREF : 9203456781
    Visa valable du 10/01/2027 au 09/01/2028
    Montrouge, le 15/03/2027
    CONVOCATION À LA VISITE MÉDICALE
    1. Radiographie pulmonaire
    Le 06/04/2027 à 08:30 - Centre d'imagerie
    2. Examen clinique et accueil
    Le 08/04/2027 à 13:30 - dans nos locaux
    Si vous ne pouvez pas venir, écrivez-nous avant le 30/03/2027.
- id: ofii_012
  sender_type: ofii
  letter_date: 2026-06-22
  deadline: 2026-07-07
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Office Français de l'Immigration
    et de l'Intégration
    Lyon, le 22 juin 2026

    Madame,
    Vous étiez absente aux séances de formation linguistique des 8 et 15 juin 2026. Un délai de
    quinze (15) jours vous est laissé pour justifier ces absences. Votre contrat court jusqu'au
    3 février 2027.
- id: ofii_013
  sender_type: ofii
  letter_date: 2026-11-25
  deadline: 2027-01-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII - DT Strasbourg
    Le 25 novembre 2026

    Monsieur,
    Au vu de votre test du 19 novembre, 200 heures de français vous ont été prescrites. Vos cours
    commenceront le 12 janvier à 9 h au centre Alpha, contact@alpha-formation.org.
    Ils s'achèveront au plus tard le 30 juin 2027.
- id: ofii_014
  sender_type: ofii
  letter_date: 2027-05-27
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Office français de l'immigration et de l'intégration
    Marseille, le 27 mai 2027

    Madame,
    Vous avez suivi les quatre journées de formation civique les 6, 13, 20 et 21 mai 2027. Votre contrat
    est respecté. Gardez l'attestation jointe : la préfecture vous la demandera lors du
    renouvellement de votre titre, qui expire le 14 février 2028.
- id: ofii_015
  sender_type: ofii
  letter_date: 2026-10-19
  deadline: 2026-11-17
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII
    Direction territoriale de Créteil
    13-15 rue Claude Nicolas Ledoux
    Date d'édition : 19/10/2026
    Entrée en France : 28/08/2026     Visa validé le : 10/09/2026     Taxe acquittée

    Madame,
    Nous avons le plaisir de vous convier à la demi-journée d'accueil.
    Date          Heure      Lieu
    17/11/2026    08h15      Salle 2, 1er étage
    Merci d'arriver 15 minutes avant. Un report peut être demandé jusqu'à 7 jours avant la date.
    Les 4 jours de formation civique devront être suivis dans les 6 mois suivant la signature.
- id: ofii_016
  sender_type: ofii
  letter_date: 2027-08-09
  deadline: 2027-09-08
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFFICE FRANCAIS DE L'IMMIGRATION ET DE L'INTEGRATION
    Service du regroupement familial
    Bobigny, le 9 aout 2027

    Monsieur,
    Votre dossier recu le 26 juillet 2027 ne peut etre enregistre en l'etat.
    Pieces a fournir : bail, 12 derniers bulletins de salaire.
    Ces documents sont attendus dans un delai de 30 jours. La mairie procedera ensuite a la visite du
    logement dans un delai de 2 mois.
- id: ofii_017
  sender_type: ofii
  letter_date: 2026-04-21
  deadline: 2026-06-21
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII
    Direction territoriale de Metz
    Metz, le 21 avril 2026

    Madame,
    Vous n'avez pas suivi les formations prescrites. Votre contrat d'intégration républicaine est en
    conséquence résilié à compter de ce jour.
    Un recours peut être formé dans un délai de deux mois.
- id: ofii_018
  sender_type: ofii
  letter_date: 2027-10-07
  deadline: 2027-10-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Office français de l'immigration et de l'intégration
    Direction territoriale de Toulouse - 7 rue Arthur Rimbaud
    Toulouse, le 7 octobre 2027
    2e CONVOCATION

    Monsieur,
    Convoqué le 30 septembre 2027 à 9h, vous ne vous êtes pas présenté. Une dernière date vous est proposée :
    jeudi 28 octobre 2027, 8h30.
    Votre visa expire le 14 mars 2028.
- id: ofii_019
  sender_type: ofii
  letter_date: 2026-08-04
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MINISTÈRE DE L'INTÉRIEUR
    OFII - Direction territoriale de Nice
    Le 04/08/2026

    Madame,
    Vous êtes dispensée de formation linguistique. Vous serez convoquée à la formation civique dans un délai de
    deux mois. D'ici là, signalez-nous tout changement d'adresse.
- id: ofii_020
  sender_type: ofii
  letter_date: 2027-02-08
  deadline: 2027-03-03
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFFICE FRANÇAIS DE L'IMMIGRATION ET DE L'INTÉGRATION
    Direction territoriale de Lille - 2 rue de Tenremonde
    Ouvert du lundi au vendredi 8h30-12h / 13h30-16h30
    Lille, le 08 février 2027
    Date d'entrée en France : 05/01/2027
    Date de validation du visa : 18/01/2027

    Monsieur,
    Vous êtes invité à vous présenter à la visite d'accueil qui aura lieu le :
    Mercredi 3 mars 2027 à 8h30
    Merci d'apporter votre passeport et la confirmation de validation de votre VLS-TS.
    Les formations civiques suivantes sont prévues les 17 mars, 24 mars et 7 avril 2027.
    Loi n° 2024-42 du 26 janvier 2024.
- id: ofii_021
  sender_type: ofii
  letter_date: 2027-06-15
  deadline: 2027-07-10
  amount: {eur: 100.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    OFII
    Direction territoriale de Paris
    Paris, le 15 juin 2027
    Objet : Validation de votre visa de long séjour

    Madame,
    Vous êtes entrée en France le 10 avril 2027 avec un visa valable du 1er avril 2027 au 31 mars 2028. Ce visa doit être
    validé dans les trois mois suivant l'arrivée.
    Nous vous invitons à effectuer cette démarche en ligne avant le 10 juillet 2027 et à acquitter la taxe de 100 € par
    timbre électronique. Passé cette date, un droit de régularisation de 300 € sera exigé.
- id: ofii_022
  sender_type: ofii
  letter_date: 2027-01-26
  deadline: 2027-02-25
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII - Direction territoriale de Grenoble
    Grenoble, le 26 janvier 2027

    Monsieur,
    Votre journée de formation civique du 9 février 2027 ne pouvant avoir lieu, elle est décalée au 25 février 2027,
    de 9h à 17h. Les journées des 4 et 11 mars sont maintenues. Le déjeuner est offert.
- id: ofii_023
  sender_type: ofii
  letter_date: 2026-12-01
  deadline: 2027-01-07
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII Orléans
    4 rue de Patay
    Le ler décembre 2026

    Madame,
    Signataire du CIR depuis le 17 novembre, vous êtes attendue pour votre test de positionnement linguistique le
    jeudi 7 janvier à 13h30. Les résultats seront connus le 21 janvier.
- id: ofii_024
  sender_type: ofii
  letter_date: 2026-02-09
  deadline: 2026-03-03
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII
    Direction territoriale de Nantes
    93 bis rue de la Commune de 1871
    Nantes, le 9 février 2026
    M. SAFI Jawad
    CONVOCATION FORMATION CIVIQUE
    Contrat signé le 28/01/2026
    Vous êtes inscrit aux journées suivantes :
    Jour Date Horaires
    J1 03/03/2026 9h-17h
    J2 04/03/2026 9h-17h
    J3 24/03/2026 9h-17h
    J4 14/04/2026 9h-17h
    Présence obligatoire. Le repas est offert.
    En cas d'empêchement, prévenez 48 h à l'avance.
- id: ofii_025
  sender_type: ofii
  letter_date: 2026-10-27
  deadline: 2026-11-16
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Office Francais de l'lmmigration
    et de l'lntegration
    DT de Montrouge
    Le 27/1O/2026
    Mme KIM Soo-jin
    Visa valide le 14/09/2026
    Madame,
    Vous voudrez bien vous presenter :
    Visite medicale
    le 19/11/2026 a 13h30 dans nos locaux
    Radiographie prealable
    le l6/11/2026 a 8h45, centre d'imagerie Brossolette
    Apportez passeport et carnet de vaccination.
    Aucun paiement ne sera demande.
    La directrice territoriale
- id: ofii_026
  sender_type: ofii
  letter_date: 2026-07-02
  deadline: 2026-07-17
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFFICE FRANÇAIS DE L'IMMIGRATION ET DE L'INTÉGRATION
    Direction territoriale de Reims
    Reims, le 2 juillet 2026
    M. AHMADI Reza
    Intention de cessation des conditions
    matérielles d'accueil
    Monsieur,
    Vous ne vous êtes pas rendu aux convocations
    de la préfecture des 9 et 23 juin 2026.
    Nous envisageons de mettre fin à l'allocation
    acceptée le 3 février 2026.
    Vos observations seront reçues pendant quinze jours
    à compter de la notification du présent courrier.
    Le directeur territorial
    Article L. 551-16 du CESEDA
- id: ofii_027
  sender_type: ofii
  letter_date: 2026-12-07
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII - Direction territoriale de Dijon
    ATTESTATION DE FIN DE FORMATION
    Contrat d'intégration républicaine
    signé le 12 mars 2026
    Mme SHEVCHENKO Iryna
    née le 7 janvier 1987
    a suivi 200 heures de français
    du 4 mai 2026 au 27 novembre 2026.
    Elle s'est présentée au test final
    le 30 novembre 2026 à 9h00.
    Niveau atteint : A2
    Une copie sera transmise au préfet sous 15 jours.
    Aucun duplicata ne sera délivré.
    Fait à Dijon, le 7 décembre 2026
    Le directeur territorial
- id: ofii_028
  sender_type: ofii
  letter_date: 2026-05-18
  deadline: 2026-06-02
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Office français de l'immigration et de l'intégration
    Direction territoriale de Lyon
    Service du regroupement familial
    Lyon, le 18 mai 2026
    M. CISSE Abdoulaye
    Dossier déposé le 20/01/2026
    Monsieur,
    Dans le cadre de votre demande pour votre épouse,
    née le 03/06/1995, un enquêteur visitera votre
    logement le mardi 2 juin 2026 dans la matinée.
    Vous devez être présent et tenir à sa disposition :
    - le bail et la dernière quittance
    - l'attestation d'assurance
    Ressources déclarées : 1 940 € par mois.
    Le préfet dispose de six mois à compter du dépôt
    du dossier complet pour statuer.
    L'enquêteur logement
- id: ofii_029
  sender_type: ofii
  letter_date: 2026-08-24
  deadline: 2026-09-14
  amount: null
  is_scam: false
  is_serious: false
  text: |
    0FII
    Direction territoria1e de Marseille
    61 bd Rabatau
    Marseille, le 24 aout 2026
    M. TEKLE Yonas
    DEUXIEME CONVOCATlON
    Monsieur,
    Vous etiez convoque le 21 juillet 2026 a 8h30 pour
    signer le contrat d'integration republicaine.
    Vous ne vous etes pas presente.
    Une nouvelle date vous est attribuee :
    LUNDI l4 SEPTEMBRE 2O26 - 13H00
    Prevoyez une demi-journee.
    Toute nouvelle absence sera signalee a la prefecture
    des Bouches-du-Rhone.
    La directrice territoriale
- id: ofii_030
  sender_type: ofii
  letter_date: 2026-03-19
  deadline: null
  amount: {eur: 440.20, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    OFII
    Direction territoriale de Rouen
    Pôle asile
    Rouen, le 19 mars 2026
    M. Omid NOORI
    Allocation pour demandeur d'asile
    Monsieur,
    Suite à votre réclamation du 24 février 2026, nous
    constatons que la période du 1er au 31 janvier 2026
    ne vous a pas été payée.
    31 jours x 14,20 €
    Un rappel de 440,20 € sera crédité sur votre carte
    au plus tard le 7 avril 2026.
    Il est inutile de vous déplacer.
    Ne confiez jamais votre carte ni son code à un tiers.
    Le directeur territorial
- id: ofii_031
  sender_type: ofii
  letter_date: 2026-12-14
  deadline: 2027-01-13
  amount: null
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    Office français de l'immigration
    et de l'intégration - Cergy
    Le 14 décembre 2026
    Mme Meriem ZIANI
    Regroupement familial n° 95-26-3310
    Madame,
    Votre dossier reçu le 30 novembre 2026 ne peut pas
    être enregistré en l'état. Pièces manquantes :
    [x] 12 derniers bulletins de salaire
    [x] acte de mariage de moins de 3 mois
    [ ] attestation de la CAF
    Si elles ne nous sont pas parvenues à l'expiration
    d'un délai de trente jours, le dossier vous sera
    retourné.
    Le bureau du regroupement familial
- id: ofii_032
  sender_type: ofii
  letter_date: 2026-04-20
  deadline: 2026-05-11
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Office Français de l'Immigration et de l'Intégration
    Direction territoriale de Bordeaux
    PRESCRIPTION DE FORMATION LINGUISTIQUE
    Mme Nasrin AKTER, née le 11/02/1996
    CIR n° 33-26-01877
    Test de positionnement passé le 20/04/2026
    Parcours prescrit : 400 heures
    Organisme : Alpha Gironde, 40 rue Achard
    Date d'entrée en formation : 11/05/2026 à 9h00
    Évaluation intermédiaire : 24/07/2026
    Date de fin prévisionnelle : 30/10/2026
    Présentez-vous le premier jour avec ce document.
    La formation est entièrement financée par l'État.
    Remis à Bordeaux, le 20/04/2026
    L'auditrice d'intégration
- id: ofii_033
  sender_type: ofii
  letter_date: 2026-06-09
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII
    Direction territoriale de Strasbourg
    ATTESTATION DE DÉPÔT
    d'une demande de regroupement familial
    M. Kofi MENSAH
    né le 25/12/1984
    Votre dossier, reçu le 13 avril 2026 et complété le
    28 mai 2026, est enregistré sous le n° 67-26-0914.
    Bénéficiaire : Mme Ama MENSAH, épouse
    Le maire dispose de deux mois pour vérifier vos
    conditions de logement et de ressources.
    Le préfet doit se prononcer dans un délai de six mois,
    soit au plus tard le 9 décembre 2026.
    Aucune autre pièce n'est attendue.
    Strasbourg, le 9 juin 2026
    La directrice territoriale
- id: ofii_034
  sender_type: ofii
  letter_date: 2026-09-11
  deadline: 2026-09-18
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFFICE FRANCAlS DE L'IMMIGRATION
    ET DE L'INTEGRATI0N
    Direction territoriale de Lille
    REFUS DES CONDITIONS MATERIELLES D'ACCUEIL
    M. BALDE Mamadou, ne le 01/01/1999
    Demande d'asile enregistree le 10/09/2026
    Vous etes entre en France le 2 mars 2026 et n'avez
    pas demande l'asile dans le delai de 90 jours.
    L'hebergement et l'allocation vous sont refuses.
    Fait a Lille, le 11/O9/2026
    Le directeur territorial
    Cette decision peut etre contestee devant le tribunal
    administratif dans un delai de sept jours suivant
    sa notification.
    Remis en main propre, avec interprete.
- id: ofii_035
  sender_type: ofii
  letter_date: 2027-01-06
  deadline: 2027-01-22
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII
    Direction territoriale de Toulouse
    7 rue Arthur Rimbaud
    Toulouse, le 6 janvier 2027
    M. Pedro ALMEIDA
    Entretien de fin de contrat
    Monsieur,
    Vos formations se sont achevées le 11 décembre 2026.
    Votre entretien de bilan est prévu le 9 février 2027
    à 10 h 15.
    Vous devez confirmer votre venue en renvoyant le
    coupon ci-dessous avant le vingt-deux janvier 2027,
    sans quoi le créneau sera réattribué.
    Apportez votre attestation d'inscription à France Travail.
    La directrice territoriale
    [ ] Je serai présent [ ] Je demande une autre date
- id: ofii_036
  sender_type: ofii
  letter_date: 2027-01-20
  deadline: 2027-02-11
  amount: null
  is_scam: false
  is_serious: false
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
- id: ofii_037
  sender_type: ofii
  letter_date: 2026-09-02
  deadline: 2026-09-28
  amount: null
  is_scam: false
  is_serious: false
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
- id: ofii_038
  sender_type: ofii
  letter_date: 2027-03-08
  deadline: 2027-04-03
  amount: null
  is_scam: false
  is_serious: false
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
- id: ofii_039
  sender_type: ofii
  letter_date: 2026-12-22
  deadline: 2027-01-06
  amount: null
  is_scam: false
  is_serious: false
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
- id: ofii_040
  sender_type: ofii
  letter_date: 2027-05-10
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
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
- id: ofii_041
  sender_type: ofii
  letter_date: 2026-11-06
  deadline: 2026-12-07
  amount: null
  is_scam: false
  is_serious: false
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
- id: ofii_042
  sender_type: ofii
  letter_date: 2027-02-17
  deadline: null
  amount: {eur: 210.80, direction: refund}
  is_scam: false
  is_serious: false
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
- id: ofii_043
  sender_type: ofii
  letter_date: 2026-10-12
  deadline: 2026-10-20
  amount: null
  is_scam: false
  is_serious: false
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
- id: ofii_044
  sender_type: ofii
  letter_date: 2027-06-28
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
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
- id: ofii_045
  sender_type: ofii
  letter_date: 2026-05-11
  deadline: 2026-06-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII
    Office francais de l'immigration et de l'integration
    Direction territoriale de Reims
    Reims, le 11 mai 2O26
    M. Idris HAROUN
    CONVOCATION - FORMATION CIVIQUE
    Monsieur,
    Suite au contrat signe le 28 avril 2026,
    vous devez suivre les journees suivantes :
    Jour 1 : lundi ler juin 2026 a 9h
    Jour 2 : mardi 2 juin 2026
    Jour 3 : lundi 15 juin 2026
    Jour 4 : lundi 29 juin 2026
    La formation et le repas sont gratuits.
    Le directeur territorial
- id: ofii_046
  sender_type: ofii
  letter_date: 2027-02-15
  deadline: 2027-03-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Office Français de l'Immigration
    et de l'Intégration
    Direction territoriale de Nantes
    Nantes, le 15/02/2027
    Mme Priya NAIR
    Visa valable du 05/01/2027 au 04/01/2028
    Madame,
    Vous avez validé votre VLS-TS le 20/01/2027
    (taxe de 200 € déjà acquittée).
    Votre visite médicale aura lieu :
    Date : 09/03/2027
    Heure : 08:30
    Apportez votre carnet de vaccination.
    Il n'est pas nécessaire d'être à jeun.
    Le service médical
- id: ofii_047
  sender_type: ofii
  letter_date: 2026-08-18
  deadline: null
  amount: {eur: 421.60, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    OFII - Direction territoriale de Dijon
    Pôle asile
    Dijon, le 18 août 2026
    M. Jawad NOORI
    Objet : allocation pour demandeur d'asile
    Monsieur,
    Après examen de votre réclamation du 27 juillet,
    vos droits sont rétablis.
    Une régularisation de 421,60 € (62 jours à 6,80 €)
    sera créditée sur votre carte ADA
    au plus tard le 5 septembre 2026.
    Votre attestation est valable jusqu'au 11/01/2027.
    Il est inutile de vous déplacer.
    Article L. 553-1 du CESEDA
    La directrice territoriale
- id: ofii_048
  sender_type: ofii
  letter_date: 2026-03-05
  deadline: 2026-03-20
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFFICE FRANCAIS DE L'lMMIGRATION
    ET DE L'INTEGRATION
    Cergy, le 5 mars 2026
    M. Abdul WAHID
    Objet : intention de cessation des
    conditions materielles d'accueil
    Monsieur,
    Vous ne vous etes pas presente en prefecture
    les 10 et 24 fevrier 2026.
    Nous envisageons de mettre fin a votre
    hebergement et a l'allocation de 6,80 € par jour.
    Vous disposez d'un delai de l5 jours pour
    faire parvenir vos observations ecrites.
    Article L. 551-16 du CESEDA
    Le directeur territorial
- id: ofii_049
  sender_type: ofii
  letter_date: 2026-10-19
  deadline: 2026-11-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    OFII
    Direction territoriale de Montpellier
    Service accueil et intégration
    Montpellier, le 19 octobre 2026
    Mme Noura AL KHATIB
    Née le 02/07/1992
    3 place du Marché
    34200 SÈTE
    N° AGDREF 3403229914
    Contrat d'intégration républicaine
    Madame,
    Entrée en France le 24 août 2026, vous
    êtes conviée à une demi-journée d'accueil.
    Veuillez vous présenter le
    JEUDI 12 NOVEMBRE 2026 À 13H00
    Au programme :
    - test de français
    - entretien individuel
    - signature du contrat
    Un interprète sera présent.
    Parking voisin payant (2 € de l'heure).
    Article L. 413-2 du CESEDA
    La directrice territoriale
- id: ofii_050
  sender_type: ofii
  letter_date: 2027-04-02
  deadline: 2027-04-23
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Office français de l'immigration et de l'intégration
    Bureau du regroupement familial
    Créteil, le 2 avril 2027
    M. Lamine BA
    Monsieur,
    Votre dossier, reçu le 15 mars 2027, ne peut
    pas être enregistré en l'état. Il manque :
    - le bulletin de paie de décembre 2026
    - la dernière quittance (loyer déclaré : 820 €)
    - l'acte du mariage célébré le 08/08/2024
    Merci de les transmettre sous trois semaines.
    Le préfet statuera dans les six mois
    suivant le dépôt du dossier complet.
    Salutations distinguées.
    L'instructrice
- id: ofii_051
  sender_type: ofii
  letter_date: 2026-11-05
  deadline: 2026-12-12
  amount: {eur: 50.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    OFll
    Direction territoriale de Lille
    Lille, le 5 novembre 2O26
    M. Minh LE
    Objet : visa non valide
    Monsieur,
    Vous etes entre en France le 12 septembre 2026
    avec un visa de long sejour etudiant.
    Il vous appartient de le valider au plus tard
    le l2 decembre 2026 sur
    administration-etrangers-en-france.interieur.gouv.fr
    et d'acquitter la taxe de 50 € par timbre fiscal.
    Sinon, votre sejour deviendra irregulier.
    Office francais de l'immigration et de l'integration
    Le directeur territorial
- id: ofii_052
  sender_type: ofii
  letter_date: 2027-03-24
  deadline: 2027-04-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Office français de l'immigration et de l'intégration
    Direction territoriale de Besançon
    Le 24 mars 2027
    M. Sayed HASHIMI
    Objet : formation linguistique
    Monsieur,
    Vous étiez convoqué le 15 mars 2027
    et ne vous êtes pas présenté.
    Une nouvelle entrée en formation vous est fixée
    au lundi 12 avril 2027, à 8 h 45.
    Le parcours de 400 heures finira le 30 septembre.
    Une seconde absence serait signalée
    à la préfecture.
    Le trajet en bus (1,60 €) n'est pas pris en charge.
    L'auditrice
- id: ofii_053
  sender_type: ofii
  letter_date: 2026-12-07
  deadline: 2026-12-14
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII
    Direction territoriale de Bordeaux
    Service de l'asile
    Remis en main propre
    Bordeaux, le 7 décembre 2026
    Mme Nino KAPANADZE
    Née le 21/01/1990
    N° 3303771204
    REFUS DES CONDITIONS
    MATÉRIELLES D'ACCUEIL
    Madame,
    Entrée en France le 2 juin 2026, vous avez
    demandé l'asile le 4 décembre 2026,
    soit au-delà du délai de 90 jours,
    sans motif légitime.
    L'hébergement et l'allocation
    (6,80 € par jour) vous sont refusés.
    Vous pouvez contester cette décision
    devant le tribunal administratif
    dans un délai de sept jours
    suivant sa notification.
    Article L. 551-15 du CESEDA
    Pour le directeur général,
    la directrice territoriale
- id: ofii_054
  sender_type: ofii
  letter_date: 2027-05-14
  deadline: 2027-06-02
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFFICE FRANCAIS DE L'IMMIGRATION
    ET DE L'INTEGRATION - Grenoble
    Le l4 mai 2027
    M. Nizar TRABELSI
    Regroupement familial : enquete logement
    Monsieur,
    Votre dossier a ete enregistre le 8 mars 2027.
    Un enqueteur visitera votre domicile
    le O2 juin 2027 entre 14h et 17h.
    Votre presence est requise.
    Preparez le bail et la derniere quittance.
    Loyer declare : 690 € ; salaire moyen : 1 940 €.
    La visite est gratuite.
    Notre avis sera transmis au prefet.
    Le responsable du service
- id: ofii_055
  sender_type: ofii
  letter_date: 2026-02-12
  deadline: 2026-03-04
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII - Direction territoriale de Marseille
    Le 12 février 2026
    M. Alejandro RUIZ
    Dossier 130 884 221
    Convocations
    Monsieur,
    Vous devez vous rendre aux deux rendez-vous suivants.
    Visite médicale et accueil :
    le 10 mars 2026 à 8 h 30, dans nos locaux
    Radiographie préalable :
    le 4 mars 2026 à 15 h, centre d'imagerie du Prado
    Apportez le passeport et la confirmation
    de validation du visa du 22 janvier 2026.
    Ces examens sont sans frais.
    Le directeur territorial
- id: ofii_056
  sender_type: ofii
  letter_date: 2027-01-12
  deadline: 2027-01-17
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Office français de l'immigration et de l'intégration
    Direction territoriale de Paris
    Le 12 janvier 2027
    M. Abdirahman NUR
    Notification d'orientation vers un hébergement
    Monsieur,
    Votre demande d'asile date du 8 janvier 2027.
    Une place vous est réservée au CAES de Nevers.
    Vous devez vous y présenter dans un délai
    de 5 jours à compter de la présente.
    Le billet de train (valeur 34 €) vous est offert.
    Une absence mettrait fin aux conditions
    matérielles d'accueil.
    Article R. 551-3 du CESEDA
    L'auditeur asile
- id: ofii_057
  sender_type: ofii
  letter_date: 2026-09-18
  deadline: 2026-10-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII
    Direction territoriale de Toulouse
    Toulouse, le l8/09/2026
    Mme Josephine MBALA
    Objet : remplacement de votre carte ADA
    Madame,
    Vous avez declare votre carte perdue le 11/09/2026.
    La nouvelle est a retirer a notre accueil
    jusqu'au vendredi 9 octobre 2O26.
    Apportez votre attestation de demande d'asile,
    valable jusqu'au 02/02/2027.
    Le solde de l'ancienne (41,20 €) est conserve.
    Le remplacement est gratuit.
    Ne donnez votre code a personne.
    Le pole asile
- id: ofii_058
  sender_type: ofii
  letter_date: 2026-06-08
  deadline: 2026-06-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    Office français de l'immigration
    et de l'intégration
    Direction territoriale de Limoges
    Mme Rania HAMWI
    6 rue des Émailleurs
    19100 BRIVE
    Limoges, le 8 juin 2026
    CIR n° 87-25-00912
    Objet : entretien de fin de contrat
    Madame,
    Votre contrat a été signé
    le 3 juillet 2025.
    Formation civique achevée le 14/11/2025
    Formation linguistique achevée le 22/05/2026
    Un bilan est maintenant nécessaire.
    Il se tiendra dans nos locaux le mardi 30
    juin 2026 à 10 h 30 ; merci d'être ponctuelle.
    Nous parlerons du test de français,
    dont le prix (140 €) est payé par l'État,
    et de votre suivi par France Travail.
    Apportez vos attestations de présence.
    Veuillez agréer nos salutations.
    Le directeur territorial
