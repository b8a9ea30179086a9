# Fictional, model-labelled letters.
- id: held_out_caf_01
  text: |
    ALLOCATIONS FAMILIALES
    Caf de l'Isère
    N° allocataire : 2280417 K
    MME NGUYEN THI LAN
    38400 ST MARTIN D HERES
    Le 11 janvier 2027
    Madame,
    Vous avez demandé une aide au logement le 14 décembre 2026.
    Pour étudier vos droits, il nous manque :
    - l'attestation de loyer remplie par votre bailleur,
    - la copie recto verso de votre titre de séjour.
    Merci de nous transmettre ces pièces d'ici le 5 février 2027
    sur caf.fr, rubrique Mon Compte.
    Votre caisse d'Allocations familiales
    3230 service gratuit + prix appel
    La loi du 6 janvier 1978 vous garantit un droit d'accès.
  sender_type: caf
  letter_date: 2027-01-11
  deadline: 2027-02-05
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_02
  text: |
    Caf du Bas-Rhin
    VOS PRESTATI0NS CAF
    M. AHMADZAI Farid
    672OO STRASBOURG
    Le 23 fevrier 2O27
    Notification de dette
    Monsieur,
    Vos ressources ont change. Nous avons recalcule vos droits
    du O1/O8/2026 au 31/01/2027.
    Vous avez recu 1 386,00 € de prime d'activite alors que
    vous aviez droit a 901,80 €.
    Vous nous devez 484,2O €.
    Vous devez rembourser cette somme dans un delai de 2O jours.
    En cas de desaccord, vous disposez de deux mois pour
    saisir la commission de recours amiable.
    Le directeur comptable et financier
  sender_type: caf
  letter_date: 2027-02-23
  deadline: 2027-03-15
  amount: {eur: 484.20, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_caf_03
  text: |
    Caisse d'allocations familiales de la Gironde
    Dossier 7714020
    Madame Awa CISSOKO
    33150 Cenon
    Bordeaux, le 6 octobre 2026
    Madame,
    Nous avons étudié vos droits à partir du 1er juillet 2026.
    Allocation de logement
    juillet 2026 196,00 €
    août 2026 196,00 €
    septembre 2026 196,00 €
    Nous vous devons 588,00 €.
    Ce rappel sera sur votre compte d'ici le 13 octobre 2026.
    Votre Caf
    En cas de désaccord, vous pouvez contester cette décision
    dans un délai de deux mois à compter de sa réception.
  sender_type: caf
  letter_date: 2026-10-06
  deadline: null
  amount: {eur: 588.00, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_caf_04
  text: |
    CAF DU VAL-D'OISE
    Service contrôle
    M. et Mme PERERA
    95200 SARCELLES
    Cergy, le 03/05/2027
    AVIS DE PASSAGE
    Madame, Monsieur,
    Je n'ai pas pu vous rencontrer le 27 avril dernier.
    Un nouveau rendez-vous est fixé à votre domicile le
    mardi 18 mai entre 9 h et 12 h.
    Votre présence est indispensable. Préparez vos passeports,
    votre bail, votre avis d'impôt et vos relevés bancaires
    depuis le 01/01/2026.
    En cas d'absence, vos prestations seront suspendues.
    Le contrôleur assermenté
    Art. L. 114-10 du code de la sécurité sociale
  sender_type: caf
  letter_date: 2027-05-03
  deadline: 2027-05-18
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_05
  text: |
    caf.fr
    ATTESTATION DE PAIEMENT
    N° allocataire 0551862
    MME MBEMBA GRACE
    72100 LE MANS
    Le 08/12/2026
    Le directeur de la Caf de la Sarthe certifie que
    GRACE MBEMBA, née le 19/04/1991, a perçu les
    prestations suivantes pour le mois de novembre 2026 :
    Aide personnalisée au logement 281,00 €
    Prime d'activité 174,36 €
    Soit au total 455,36 €
    Enfant pris en compte : Noé, né le 02/10/2019
    Quotient familial : 642 €
    Attestation délivrée compte tenu des informations
    connues à ce jour, pour faire valoir ce que de droit.
  sender_type: caf
  letter_date: 2026-12-08
  deadline: null
  amount: {eur: 455.36, direction: info}
  is_scam: false
  is_serious: false
- id: held_out_caf_06
  text: |
    ALLOCATlONS FAMILIALES
    Caf de l'Herault
    M. BOUZID Walid
    34080 MONTPELLIER
    Le l5 mars 2027
    Revenu de solidarite active
    Monsieur,
    Votre declaration trimestrielle etait attendue
    le 5 mars 2027. Nous ne l'avons pas recue.
    Sans validation de votre part avant le ler
    avril 2O27, le versement sera interrompu.
    Verifiez le montant net social prerempli et ajoutez
    les allocations versees par France Travail.
    La demarche est gratuite sur caf.fr.
    Votre caisse d'Allocations familiales
    IDX B 1104201 V 341
  sender_type: caf
  letter_date: 2027-03-15
  deadline: 2027-04-01
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_07
  text: |
    Caf de Loire-Atlantique
    44937 Nantes Cedex 9
    Madame Mariam YUSUF
    44800 Saint-Herblain
    Nantes, le 17 juin 2026
    Objet : votre demande de prime d'activité
    Madame,
    Nous avons examiné votre demande du 2 juin 2026.
    Nous ne pouvons pas y donner une suite favorable :
    votre premier titre de séjour date du 12 janvier 2024 et
    la condition d'ancienneté de séjour n'est pas remplie.
    Vous avez deux mois à compter de la réception de ce
    courrier pour contester ce refus, par lettre adressée à la
    commission de recours amiable.
    La directrice
    Article L. 842-2 du code de la sécurité sociale
  sender_type: caf
  letter_date: 2026-06-17
  deadline: 2026-08-17
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_08
  text: |
    Caf de la Somme
    Service recouvrement
    Créance IN5 002
    M. POPESCU Ionut
    80000 Amiens
    Le 14/09/2026
    Monsieur,
    Nous vous avons informé le 02/07/2026 d'un trop-perçu
    d'aide au logement.
    Le solde de votre dette est de 392,00 €.
    Nous retiendrons 56,00 € chaque mois sur vos allocations
    à partir du 05/10/2026 et jusqu'au 05/04/2027.
    Ces retenues sont automatiques : ne nous envoyez
    aucun paiement.
    Suivez vos remboursements dans Mon Compte.
    L'agent comptable
  sender_type: caf
  letter_date: 2026-09-14
  deadline: null
  amount: {eur: 392.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_caf_09
  text: |
    CAISSE D'ALLOCATIONS FAMILIALES DU VAR
    Mme TRABELSI Ines
    83200 TOULON
    Toulon, le 2l/O1/2O27
    Objet : accord de remboursement echelonne
    Madame,
    Comme convenu par telephone le 19/01/2027, vous reglerez
    votre dette de 75O,00 € en 10 mensualites de 75,00 €.
    Premier versement : l0/02/2027
    Dernier versement : 10/11/2027
    Payez chaque mois par carte bancaire sur caf.fr,
    espace Mon Compte, rubrique Mes dettes.
    Si une echeance n'est pas respectee, la totalite
    deviendra exigible.
    Le service recouvrement
    Ref. 831 IM3 / 0098812
  sender_type: caf
  letter_date: 2027-01-21
  deadline: 2027-02-10
  amount: {eur: 750.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_caf_10
  text: |
    Caf de Paris
    75656 Paris Cedex 13
    Monsieur Tenzin NORBU
    75019 Paris
    Le 9 avril 2027
    Objet : changement de coordonnées bancaires
    Monsieur,
    Votre nouveau RIB a été enregistré le 7 avril 2027.
    Il sera utilisé dès le paiement du 5 mai 2027.
    Si vous êtes à l'origine de ce changement, vous n'avez
    aucune démarche à effectuer.
    ATTENTION AUX FAUX SMS
    Des sites comme caf-dossier-allocataire.com réclament des
    frais de dossier ou votre numéro de carte bancaire.
    La Caf ne vous les demandera jamais. Un seul site : caf.fr
    Votre Caf
  sender_type: caf
  letter_date: 2027-04-09
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_11
  text: |
    MME OKAFOR BLESSING
    8 RUE DU PUITS VERT
    42000 ST ETIENNE
    Caf de la Loire
    N° 1439907 B
    Le 4 août 2026
    Madame,
    Le titre de séjour figurant à votre dossier est valable
    jusqu'au 31 octobre 2026.
    Pour éviter une interruption de vos prestations
    (actuellement 512,44 € par mois), adressez-nous sous
    un mois la preuve du dépôt de votre demande de
    renouvellement auprès de la préfecture.
    Une photo lisible envoyée depuis l'application suffit.
    Nous la traiterons dans les 15 jours.
    Votre gestionnaire conseil
  sender_type: caf
  letter_date: 2026-08-04
  deadline: 2026-09-04
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_12
  text: |
    Caf du Puy-de-Dome
    Secretariat de la commission de recours amiable
    M. HOXHA Arben
    631OO CLERMONT-FERRAND
    Le 27 novembre 2O26
    Objet : remise de dette
    Monsieur,
    La commission reunie le l9 novembre 2026 a examine
    votre demande du 30 septembre 2026.
    Elle vous accorde une remise totale de votre dette
    de 618,40 €. Vous ne nous devez plus rien.
    Les retenues deja effectuees, soit 98,OO €, vous seront
    reversees au plus tard le 7 decembre 2026.
    Cette decision peut etre contestee dans les deux mois
    devant le tribunal administratif.
    La secretaire de la commission
  sender_type: caf
  letter_date: 2026-11-27
  deadline: null
  amount: {eur: 98.00, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_caf_13
  text: |
    Caf d'Ille-et-Vilaine
    Pôle étudiants
    Mlle PARK Jiwoo
    Résidence Les Ormes, studio 214
    35700 Rennes
    Rennes, le 25 mai 2027
    Gardez-vous votre logement cet été ?
    Madame,
    Vous bénéficiez d'une aide au logement depuis le
    1er octobre 2026.
    Pour continuer à la recevoir, vous devez confirmer votre
    situation en ligne entre le 7 et le 30 juin 2027.
    Sans confirmation, l'aide cessera à compter du
    1er juillet 2027.
    Cordialement,
    Votre caisse d'Allocations familiales
  sender_type: caf
  letter_date: 2027-05-25
  deadline: 2027-06-30
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_14
  text: |
    CAF DU N0RD
    Recommande avec avis de reception
    M. KAMARA Ibrahim
    59100 ROUBAIX
    Lille, le 02.12.2026
    DERNIER RAPPEL - MISE EN DEMEURE
    Monsieur,
    Notre courrier du 08.09.2026 vous demandait de payer
    avant le 08.10.2026 un indu de 1.430,75 €.
    Apres votre versement de 300,00 €, vous restez
    redevable de 1.130,75 €.
    Votre reglement devra nous parvenir au plus
    tard le O4.O1.2027.
    Passe cette date, une contrainte pourra vous etre
    signifiee par commissaire de justice, a vos frais.
    Le directeur
  sender_type: caf
  letter_date: 2026-12-02
  deadline: 2027-01-04
  amount: {eur: 1130.75, direction: due}
  is_scam: false
  is_serious: false
