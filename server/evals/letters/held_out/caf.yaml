# Fictional, model-labelled letters.
- id: held_out_caf_01
  text: |
    Caisse d'allocations familiales
    du Val-de-Marne
    94033 Créteil Cedex
    N° allocataire : 7741029 K
    Mme Awa SISSOKO
    14 allée des Sorbiers
    94400 Vitry-sur-Seine
    Le 12 mars 2026
    Notification de dette
    Madame,
    Vous avez déclaré le 2 février 2026 une reprise d'activité.
    Vos droits changent à partir du 01/10/2025.
    Prestation Reçu Droit
    RSA 1 520,10 € 835,80 €
    Vous nous devez 684,30 €.
    Vous disposez de 20 jours pour rembourser cette
    somme sur caf.fr, espace Mon Compte.
    En cas de désaccord, vous avez deux mois pour
    contester cette décision.
    Votre caisse d'Allocations familiales
    3230 (service gratuit + prix appel)
    La loi n° 78-17 du 6 janvier 1978 vous garantit
    un droit d'accès à vos données.
    Page 1/1
  sender_type: caf
  letter_date: 2026-03-12
  deadline: 2026-04-01
  amount: {eur: 684.30, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_caf_02
  text: |
    ALLOCATIONS FAMILIALES
    Caf du Rhone
    69409 Lyon Cedex O3
    M. Davit GELASHVILI
    3 rue Leon Blum 69100 Villeurbanne
    Lyon, le O8/09/2026
    Dossier 2210457
    Monsieur,
    Pour etudier votre demande d'aide au logement du
    24 aout 2026, il nous manque :
    - l'attestation de loyer remplie par votre bailleur
    - votre titre de sejour delivre par la prefecture
    Ces pieces sont a nous retourner pour le ler
    octobre 2026.
    Sans reponse, votre demande sera classee.
    Votre technicien conseil
  sender_type: caf
  letter_date: 2026-09-08
  deadline: 2026-10-01
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_03
  text: |
    Caf de Loire-Atlantique
    22 rue de Malville 44937 Nantes Cedex 9
    Vos prestations Caf
    Mme Linh PHAM
    8 rue du Port Boyer 44300 Nantes
    Le 5 janvier 2027
    Madame,
    Nous avons étudié vos droits à compter du 1er décembre 2026.
    Vous avez droit à l'allocation de logement sociale.
    Vous recevrez 213,00 € chaque mois.
    Ce calcul tient compte d'un loyer de 495,00 €.
    Le premier versement interviendra d'ici le 15 janvier 2027.
    Pensez à nous signaler tout changement de situation.
    Le Directeur
    Vous pouvez contester cette décision dans un délai
    de deux mois auprès de la commission de recours amiable.
  sender_type: caf
  letter_date: 2027-01-05
  deadline: null
  amount: {eur: 213.00, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_caf_04
  text: |
    CAISSE D'ALLOCATIONS FAMILIALES DU NORD
    59863 Lille Cedex 9
    Service prestations
    Matricule 1184420
    Monsieur Karim BELHADJ
    Appt 12
    51 rue de Lannoy
    59100 ROUBAIX
    Lille, le 17 juin 2026
    Objet : votre demande de prime d'activité
    Monsieur,
    Vous avez déposé une demande le 28 mai 2026.
    Nous ne pouvons pas y donner une suite favorable.
    Motif : vous ne justifiez pas de la durée requise
    de séjour avec autorisation de travail.
    Votre premier titre date du 03/04/2024.
    Si vous n'êtes pas d'accord, vous pouvez saisir
    la commission de recours amiable dans les deux
    mois qui suivent la réception de cette lettre.
    Ce recours est obligatoire avant de saisir
    le tribunal administratif.
    Pour la Directrice,
    S. Vandamme
    Art. L. 842-2 du code de la sécurité sociale
  sender_type: caf
  letter_date: 2026-06-17
  deadline: 2026-08-17
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_05
  text: |
    Caf de l'Hérault
    139 avenue de Lodève
    34943 Montpellier Cedex 9
    ATTESTATION DE PAIEMENT
    Le 03/11/2026
    Le directeur de la Caf certifie que
    Olena KOVAL, née le 19/07/1988,
    a perçu les prestations suivantes
    pour le mois de septembre 2026 :
    Aide personnalisée au logement 318,00 €
    Allocations familiales 151,05 €
    Prime d'activité 273,13 €
    Soit au total 742,18 €
    Enfants : Danylo né le 02/02/2015, Mila née le 30/11/2019
    Attestation délivrée compte tenu des informations
    connues à ce jour.
  sender_type: caf
  letter_date: 2026-11-03
  deadline: null
  amount: {eur: 742.18, direction: info}
  is_scam: false
  is_serious: false
- id: held_out_caf_06
  text: |
    Caf des Bouches-du-Rhône
    Service contrôle
    13348 Marseille Cedex 20
    Mme Zaïna M'MADI
    27 bd National 13003 Marseille
    Marseille, le 9 février 2027
    AVIS DE PASSAGE
    Madame,
    Je n'ai pas pu vous rencontrer le 4 février.
    Je me présenterai de nouveau à votre domicile
    le mardi 23 février entre 9 h et 12 h.
    Votre présence est indispensable.
    Préparez votre bail, votre avis d'impôt 2026 et
    vos relevés bancaires depuis le 01/01/2026.
    Le contrôleur assermenté
    P. Giordano
  sender_type: caf
  letter_date: 2027-02-09
  deadline: 2027-02-23
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_07
  text: |
    Caf de la Gironde
    Direction comptable et financiere
    Rue du Docteur Gabriel Pery
    33078 Bordeaux Cedex
    M. Tiago FERREIRA
    6 rue des Vignes
    33150 Cenon
    Le 2O avril 2026
    Creance IN5 001
    Objet : accord d'echeancier
    Monsieur,
    Suite a votre appel du 14/04/2026, nous acceptons
    que vous remboursiez votre dette de 96O,00 EUR
    en quatre fois, par virement ou carte bancaire.
    Echeance Montant
    15/O5/2026 240,00
    15/06/2026 240,00
    15/07/2026 240,00
    15/08/2026 240,00
    Rappelez votre numero d'allocataire 5520981.
    Tout retard rendra le solde exigible et le dossier
    pourra etre confie a un commissaire de justice.
    Le Directeur comptable
    caf.fr
  sender_type: caf
  letter_date: 2026-04-20
  deadline: 2026-05-15
  amount: {eur: 960.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_caf_08
  text: |
    Caf de Seine-Saint-Denis
    93024 Bobigny Cedex
    N° 8803316 B
    M. Rahim UDDIN
    90 av. Jean Jaurès 93300 Aubervilliers
    Le 14 décembre 2026
    RAPPEL - Déclaration trimestrielle
    Monsieur,
    Nous attendions votre déclaration pour le 30 novembre.
    Elle ne nous est pas parvenue.
    Vous avez jusqu'au 8 janvier pour vérifier
    et valider vos ressources dans l'appli Caf - Mon Compte.
    Passé ce délai, votre RSA sera suspendu.
    Attention aux faux SMS : la Caf ne vous demande
    jamais votre mot de passe ni votre code de carte.
    Votre Caf
  sender_type: caf
  letter_date: 2026-12-14
  deadline: 2027-01-08
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_09
  text: |
    Caf du Bas-Rhin
    22 route de l'Hopital 67092 Strasbourg
    Mme Elif YILDIZ
    4 rue de Bischwiller 67300 Schiltigheim
    le 22 juil. 2026
    Madame,
    Nous avons recu votre nouveau titre de sejour,
    valable jusqu'au l4/05/2028.
    Vos droits sont retablis pour la periode
    du 01/04/2026 au 30/06/2026.
    Montant mensuel : 375,48 €
    Nous vous devons 1 126,44 €.
    Ce rappel sera vire sous 5 jours sur votre
    compte au Credit Mutuel.
    Vous n'avez aucune demarche a faire.
    Votre caisse d'Al1ocations familiales
  sender_type: caf
  letter_date: 2026-07-22
  deadline: null
  amount: {eur: 1126.44, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_caf_10
  text: |
    Caisse d'Allocations familiales de l'Isère
    3 rue des Alliés
    38051 Grenoble Cedex 9
    Mme Grace OKAFOR
    11 place des Géants 38100 Grenoble
    Grenoble, le 16.03.2027
    Objet : enfant né à l'étranger
    Madame,
    Votre fils Samuel, né le 8 mai 2018, est arrivé
    en France le 12 février 2027.
    Merci de nous transmettre sous quinzaine le
    certificat de contrôle médical remis par l'OFII
    et son acte de naissance traduit.
    Nous pourrons alors calculer vos droits.
    Le service Familles
  sender_type: caf
  letter_date: 2027-03-16
  deadline: 2027-03-31
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_11
  text: |
    Caf de Haute-Garonne
    24 rue Riquet
    31046 Toulouse Cedex 9
    Allocataire 3098842
    M. Youssef AMRANI
    2 cheminement Le Tintoret
    31100 Toulouse
    Le 6 octobre 2026
    Objet : plan de remboursement
    Monsieur,
    Nous vous avons notifié un trop-perçu
    le 3 juillet 2026.
    Dette initiale 612,00 €
    Déjà remboursé 180,00 €
    Reste dû 432,00 €
    À partir du 5 novembre 2026, nous retiendrons
    automatiquement 54,00 € par mois
    sur vos allocations.
    La dernière retenue aura lieu le 5 juin 2027.
    Vous n'avez rien à nous envoyer.
    Le service recouvrement
    Nous contacter : 3230
    du lundi au vendredi de 9 h à 16 h 30
    Page 1 sur 1
  sender_type: caf
  letter_date: 2026-10-06
  deadline: null
  amount: {eur: 432.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_caf_12
  text: |
    Caf d'Ille-et-Vilaine
    Cours des Alliés 35028 Rennes Cedex 9
    Mme Sara HAILE
    5 square de Galicie 35200 Rennes
    Rennes, le 18 janvier 2027
    Madame,
    Des courriers frauduleux circulent à notre nom.
    Ils promettent une prime de 385 € et demandent de
    « confirmer votre carte bancaire sous 48 heures »
    ou de régler 4,90 € de frais de dossier.
    N'y répondez pas. Nos services sont gratuits.
    Notre seul site est www.caf.fr.
    Depuis le 4 janvier 2027, chaque changement de RIB
    donne lieu à un message de confirmation.
    La Directrice
  sender_type: caf
  letter_date: 2027-01-18
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_13
  text: |
    CAF DU VAL-D'OISE
    95018 CERGY PONTOISE CEDEX
    MME FATOUMATA CAMARA
    18 AV PAUL VALERY 95200 SARCELLES
    LE 24/08/26
    ALLOCATION DE RENTREE SCOLAIRE
    Madame,
    Votre fille Mariam a eu 16 ans le 11/O3/2026.
    Pour que nous puissions etudier votre droit,
    confirmez qu'elle est toujours scolarisee
    a la rentree du ler septembre 2026.
    Declaration a faire en ligne
    au plus tard le 3O sept. 2026.
    Ressources 2024 connues : 17 940 €
    Votre Caf vous remercie.
  sender_type: caf
  letter_date: 2026-08-24
  deadline: 2026-09-30
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_14
  text: |
    Caf de la Côte-d'Or
    Pôle accompagnement des familles
    8 boulevard Clemenceau
    21043 Dijon Cedex 9
    Affaire suivie par : Mme Roussel
    Mme Mariana SOUZA
    33 avenue du Lac
    21000 Dijon
    Dijon, le mardi 6 avril 2027
    Confirmation de rendez-vous
    Madame,
    Vous nous avez informés de votre séparation
    survenue le 14 mars 2027.
    Une travailleuse sociale vous recevra :
    Date : lundi 19/04/2027
    Heure : 14 h 15
    Lieu : accueil de Chenôve
    Durée : 45 minutes
    Apportez le jugement du tribunal, si vous en avez un,
    et votre dernière quittance de loyer.
    Cet entretien est gratuit et confidentiel.
    Cordialement,
    Le secrétariat
    Nos accueils seront fermés le 7 mai 2027.
  sender_type: caf
  letter_date: 2027-04-06
  deadline: 2027-04-19
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_15
  text: |
    Caf de Paris
    Service contentieux
    75656 Paris Cedex 13
    Recommandé AR 2C 118 440 7712 3
    M. Wei ZHANG
    71 rue de Crimée
    75019 Paris
    Paris, le 30 janvier 2026
    MISE EN DEMEURE
    Monsieur,
    Nos courriers des 9 octobre et 4 décembre 2025
    sont restés sans effet.
    Nature : allocation de logement
    Période : 01/01/2025 au 31/08/2025
    Indu initial : 2 104,00 €
    Retenues : 210,43 €
    Nous vous mettons en demeure de régler
    1 893,57 € dans le délai d'un mois à compter
    de la réception de la présente.
    À défaut, une contrainte vous sera signifiée
    par commissaire de justice, à vos frais.
    Le Directeur général
    Article R. 133-9-2 du code de la sécurité sociale
    Paiement en ligne sur caf.fr
  sender_type: caf
  letter_date: 2026-01-30
  deadline: 2026-02-28
  amount: {eur: 1893.57, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_caf_16
  text: |
    Allocations Familiales
    Caf du Loiret
    Place Saint-Charles 45946 Orleans Cedex 9
    M. Idriss MAHAMAT
    7 rue des Tulipes 45400 Fleury-les-Aubrais
    Bienvenue dans votre nouvelle Caf
    Monsieur,
    Vous avez demenage le 15 mai 2026.
    La Caf de la Sarthe nous a transmis votre dossier.
    Votre nouveau numero d'allocataire : 6O41177
    Vos paiements continuent sans interruption.
    Votre mot de passe reste le meme.
    Nous vous enverrons un releve de droits
    dans un delai de 30 jours.
    A bientot sur caf.fr
  sender_type: caf
  letter_date: null
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_17
  text: |
    Caf de la Moselle
    4 boulevard du Pontiffroy 57774 Metz Cedex 9
    Mme Arta KRASNIQI
    20 rue du Maine 57070 Metz
    Metz, le 11 mai 2027
    Objet : remise partielle de dette
    Madame,
    Réunie le 4 mai 2027, la commission a examiné
    votre demande du 22 mars 2027.
    Montant de la dette 1 102,00 €
    Remise accordée 826,50 €
    Solde à votre charge 275,50 €
    Comme vous ne percevez plus de prestations,
    votre règlement devra nous parvenir avant le 10
    juin 2027.
    La secrétaire de la commission
  sender_type: caf
  letter_date: 2027-05-11
  deadline: 2027-06-10
  amount: {eur: 275.50, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_caf_18
  text: |
    Caf du Puy-de-Dôme
    Rue Pélissier 63032 Clermont-Ferrand
    M. Andrés MOLINA
    Résidence Crous Dolet, logement 214
    63000 Clermont-Ferrand
    Le 19 octobre 2026
    Contrôle annuel de situation
    Monsieur,
    Vous êtes connu comme étudiant depuis le 01/09/2024.
    Un questionnaire sera ouvert dans Mon Compte.
    Vous devrez y répondre entre le 2 et le 20 novembre 2026.
    Sans réponse, votre aide au logement cessera
    le 1er décembre 2026.
    Cela ne prend que cinq minutes.
    Votre caisse d'Allocations familiales
  sender_type: caf
  letter_date: 2026-10-19
  deadline: 2026-11-20
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_19
  text: |
    Caf de l'Essonne
    91013 Evry Cedex
    Mme Nadia OUALI
    9 rue du Ravin 91350 Grigny
    Evry, le 3l decembre 2026
    Notification de fin de droit
    Madame,
    Le controle du 17 novembre 2026 a etabli que
    vous n'occupez plus le logement declare.
    Votre aide au logement est donc supprimee
    a compter du ler janvier 2027.
    Voies de recours
    Vous disposez d'un delai de 2 mois a reception
    de ce courrier pour former un recours
    administratif aupres de nos services.
    Le Directeur
  sender_type: caf
  letter_date: 2026-12-31
  deadline: 2027-02-28
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_caf_20
  text: |
    Caf de Maine-et-Loire
    Action sociale
    32 rue Louis Gain
    49927 Angers Cedex 9
    Dossier AFI 27-0912
    M. et Mme AL KHATIB
    3 square Dumont d'Urville
    49000 Angers
    Angers, le 2 juin 2027
    Aide à l'équipement du logement
    Madame, Monsieur,
    La commission du 27 mai 2027 vous accorde
    une aide non remboursable de 450 euros.
    Devis présenté :
    Lave-linge 329,00 €
    Réfrigérateur 249,00 €
    Pour la recevoir sur votre compte, retournez
    le coupon signé d'ici le 25 juin 2027.
    Au-delà, l'aide sera annulée.
    Nous effectuerons le virement sous 10 jours.
    La responsable de l'action sociale
    - - - - - - - - - -
    J'accepte l'aide proposée.
    Date : ___ Signature : ___
  sender_type: caf
  letter_date: 2027-06-02
  deadline: 2027-06-25
  amount: {eur: 450.00, direction: refund}
  is_scam: false
  is_serious: false
