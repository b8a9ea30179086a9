# Fictional, model-labelled letters, written without sight of the extractor.
- id: other_01
  text: |
    REGISTRE NATIONAL DES INDÉPENDANTS ET SOCIÉTÉS
    Service des inscriptions
    Bulletin n° 27-004418
    Mme Elif YILDIRIM
    9 rue des Brodeuses
    69003 LYON
    Paris, le 12 janvier 2027
    Entreprise créée le 04/01/2027
    Suite à votre immatriculation, veuillez régler les
    frais d'enregistrement de votre fiche.
    Montant HT 165,00 € - TVA 33,00 €
    TOTAL À PAYER : 198,00 €
    Règlement sous 8 jours par chèque à l'ordre de RNIS.
    Détachez le coupon ci-dessous.
    Offre facultative à caractère publicitaire, pour une
    parution dans un annuaire privé. CGV au verso.
  sender_type: other
  letter_date: 2027-01-12
  deadline: null
  amount: null
  is_scam: true
  is_serious: false

- id: other_02
  text: |
    Assurance Ma1adie
    Service national carte Vitale
    Le l8 novembre 2026
    Dossier CV-77120
    Cher(e) assure(e),
    Votre carte Vitale arrive a expiration.
    La nouvelle carte V3 est obligatoire a partir du
    ler decembre 2026.
    Pour la recevoir, reglez les frais d'expedition
    de 2,99 € avant le 25/11/2O26 sur
    www.ameli-renouvellement-vitale.com
    Munissez-vous de votre carte bancaire.
    Sans action, vos remboursements seront suspendus.
    Cordialement,
    Le service des assures
  sender_type: other
  letter_date: 2026-11-18
  deadline: null
  amount: null
  is_scam: true
  is_serious: false

- id: other_03
  text: |
    Énergie des Vallées
    Facture d'électricité du 2 mars 2027
    Client n° 5 018 442 771
    M. Rohan PERERA
    18 rue des Glaciers
    38000 GRENOBLE
    Consommation du 29/12/2026 au 27/02/2027
    Abonnement 26,10 €
    Consommation 71,34 €
    Taxes et TVA 36,83 €
    Total TTC 134,27 €
    À payer avant le 17/03/2027
    par carte sur www.energie-des-vallees.fr ou par chèque.
    Prochaine facture vers le 03/05/2027
    Prochain relevé vers le 28/04/2027
    SA au capital de 5 400 000 €
  sender_type: other
  letter_date: 2027-03-02
  deadline: 2027-03-17
  amount: {eur: 134.27, direction: due}
  is_scam: false
  is_serious: false

- id: other_04
  text: |
    RÉPUBLIQUE FRANÇAISE
    ANTAI - Service de recouvrement
    DERNIER RAPPEL
    Le 16/02/2027
    Dossier n° FR-8841207
    Madame, Monsieur,
    Une amende de stationnement de 35,00 € reste impayée.
    Sans règlement sous 48 heures, elle sera portée à
    135,00 € et 3 points seront retirés de votre permis.
    Scannez le QR code ou rendez-vous sur
    https://antai-amendes-gouv.info/dossier
    Seul le paiement par carte est accepté.
    La majoration vous sera remboursée sous 12 heures.
    Ne vous déplacez pas en trésorerie.
    L'agent verbalisateur
  sender_type: other
  letter_date: 2027-02-16
  deadline: null
  amount: null
  is_scam: true
  is_serious: false

- id: other_05
  text: |
    Direction Générale des Finances Publiques
    Cellule des remboursements
    Notification du 3 août 2027
    Référence : RMB-2027-55190
    Cher contribuable,
    Après le dernier calcul de votre impôt, vous êtes
    admissible à un remboursement de 486,30 €.
    Pour le percevoir, complétez le formulaire sur
    impots-gouv.remboursement-fiscal.net
    en indiquant votre numéro de carte bancaire,
    sa date d'expiration et son cryptogramme.
    Date limite : 10 août 2027
    Passé cette date, la somme sera perdue.
    Merci de votre confiance.
    Le conciliateur fiscal adjoint
  sender_type: other
  letter_date: 2027-08-03
  deadline: null
  amount: null
  is_scam: true
  is_serious: false

- id: other_06
  text: |
    PREFECTURE - SERVICE DES ETRANGERS
    Cellule des rendez-vous prioritaires
    M. Abdoulaye SOW
    Le 26 0ctobre 2026
    Monsieur,
    Un creneau vous est reserve le 12 novembre 2026 a 9h
    pour votre titre de sejour.
    Pour le confirmer, vous devez verser des frais de
    reservation de l50 euros avant le 30 octobre 2026.
    Achetez des coupons PCS ou Transcash au bureau de
    tabac et envoyez les codes par WhatsApp
    au 06 39 98 41 27, avec la photo de votre passeport.
    Sans paiement votre dossier sera annule et vous
    risquez l'expulsion.
    Le chef de service
  sender_type: other
  letter_date: 2026-10-26
  deadline: null
  amount: null
  is_scam: true
  is_serious: false

- id: other_07
  text: |
    MUTUELLE DES TR0IS CLOCHERS
    Assurance habitation
    Contrat H-2204187
    Mme Lucia BENITEZ
    7 rue des Remouleurs
    63OOO CLERMONT-FERRAND
    Niort, le l2 octobre 2026
    Avis d'echeance annuel
    Garanties du 01/11/2026 au 31/10/2027
    Mobilier assure : 8 000 € - franchise : 150 €
    Cotisation a payer : 118,4O € TTC
    Merci de nous adresser votre reglement
    au plus tard le 3l octobre 2026.
    L'attestation pour votre bailleur suivra.
    Entreprise regie par le code des assurances
  sender_type: other
  letter_date: 2026-10-12
  deadline: 2026-10-31
  amount: {eur: 118.40, direction: due}
  is_scam: false
  is_serious: false

- id: other_08
  text: |
    AFFICHAGE LÉGAL DES ENTREPRISES
    Pôle conformité
    AVIS DE MISE EN CONFORMITÉ
    Date : 20/04/2027
    M. Nikhil RAO, entrepreneur individuel
    3 rue des Cartonniers, 59800 LILLE
    Votre établissement, déclaré à l'Urssaf le 06/04/2027,
    ne figure pas dans notre fichier.
    Le défaut d'affichage obligatoire est puni d'une
    amende pouvant atteindre 1 500 €.
    Montant à régler : 214,80 €
    Date limite de paiement : 04/05/2027
    Retournez le talon avec votre chèque.
    Société privée indépendante de toute administration.
    Ce document est une offre commerciale et non une facture.
  sender_type: other
  letter_date: 2027-04-20
  deadline: null
  amount: null
  is_scam: true
  is_serious: false

- id: other_09
  text: |
    CAF - Allocations Familia1es
    Service des primes exceptionnelles
    Avis aux nouveaux residents
    Madame, Monsieur,
    Vous avez ete selectionne pour la prime d'installation
    2027 d'un montant de 89O,00 €.
    Afin de debloquer le versement, des frais de dossier
    de 29,90 € sont a regler sous 72 heures.
    Envoyez votre numero d'allocataire, votre mot de passe
    et une photo de votre carte bancaire a :
    caf.service.primes2027@gmail.com
    Le nombre de primes est limite.
    Ne contactez pas votre agence, elle ne gere
    pas ce dispositif.
    La direction nationale
  sender_type: other
  letter_date: null
  deadline: null
  amount: null
  is_scam: true
  is_serious: false

- id: other_10
  text: |
    Office de l'Immigration - France
    Département validation des visas
    Mme Ananya KRISHNAN
    Résidence des Facultés, 33600 PESSAC
    Paris, le 22 septembre 2026
    Madame,
    La validation de votre VLS-TS du 8 septembre 2026
    présente une anomalie.
    Pour éviter une obligation de quitter le territoire,
    vous devez déposer une caution de régularisation de
    480 € au plus tard le 29 septembre 2026,
    par mandat Western Union au nom de notre agent
    comptable, M. Roger Delmas.
    Envoyez le reçu à validation@ofii-france-visa.org
    Cette procédure est strictement confidentielle.
    Le directeur général
  sender_type: other
  letter_date: 2026-09-22
  deadline: null
  amount: null
  is_scam: true
  is_serious: false

- id: other_11
  text: |
    Université des Rives de Loire
    Direction de la scolarité
    M. Omar AL-MASRI
    N° étudiant 22704418
    14 rue des Bateliers, 45100 ORLEANS
    Orléans, le 21 juin 2027
    Monsieur,
    Le jury du 17 juin 2027 vous a admis en master 2.
    Vous avez jusqu'au 5 juillet 2027 à 23h59 pour
    confirmer votre venue dans votre espace étudiant.
    Sans réponse, votre place sera proposée à un autre candidat.
    Les cours débuteront le 6 septembre 2027.
    Cette lettre peut être jointe à votre demande de
    titre de séjour auprès de la préfecture.
    La responsable de la scolarité
  sender_type: other
  letter_date: 2027-06-21
  deadline: 2027-07-05
  amount: null
  is_scam: false
  is_serious: false

- id: other_12
  text: |
    ÉTUDE DE MAÎTRE DUVAL
    Huissier de justice international
    Le 17 mai 2027
    Dossier 99-4471-X
    AVIS DE SAISIE IMMÉDIATE
    Madame, Monsieur,
    Vous êtes redevable de 742,00 € pour un abonnement
    non résilié. Nos agents viendront avec la police
    le 20 mai 2027 saisir vos biens.
    Pour annuler l'intervention, payez sous 24 heures
    en tickets Neosurf ou en cartes cadeaux,
    puis transmettez les codes à
    etude.duval.saisies@outlook.com
    Aucun justificatif ne sera envoyé avant paiement.
    N'en parlez pas à votre banque.
    Maître Duval
  sender_type: other
  letter_date: 2027-05-17
  deadline: null
  amount: null
  is_scam: true
  is_serious: false

- id: other_13
  text: |
    Banque So1ane
    Departement securite
    Paris, le 4 decembre 2O26
    Cher client,
    Une activite suspecte a ete detectee le 2 decembre.
    Votre carte doit etre remplacee en urgence.
    Placez-la dans l'enveloppe jointe et inscrivez votre
    code confidentiel a 4 chiffres sur le coupon.
    Un coursier la recuperera a votre domicile.
    Confirmez ensuite vos identifiants sur
    solane-securite-client.top
    avant le 9 decembre 2026, sinon votre compte sera
    definitivement bloque.
    Merci de votre cooperation.
    Le responsable anti-fraude
  sender_type: other
  letter_date: 2026-12-04
  deadline: null
  amount: null
  is_scam: true
  is_serious: false

- id: other_14
  text: |
    URSSAF
    Service régularisation des indépendants
    M. Paulo CARDOSO
    26 rue des Ferblantiers, 93400 SAINT-OUEN
    Le 8 juillet 2027
    Objet : activation de votre numéro SIRET
    Monsieur,
    Votre SIRET, attribué le 28 juin 2027, reste inactif.
    Des frais d'activation de 249,00 € sont exigibles
    avant le 16 juillet 2027, sous peine de radiation.
    Nos coordonnées bancaires ont changé. Faites un
    virement instantané sur ce compte uniquement :
    IBAN LT00 0000 0418 2276 9015
    Bénéficiaire : URS Gestion Ltd
    Contact : paiement@urssaf-regularisation.com
    Le service comptable
  sender_type: other
  letter_date: 2027-07-08
  deadline: null
  amount: null
  is_scam: true
  is_serious: false

- id: other_15
  text: |
    RECOVAL
    Société de recouvrement amiable
    Mandatée par Télécom Azur, 4 rue du Port, Nice
    Monsieur Jawad HOSSEINI
    35 rue des Couteliers
    63300 THIERS
    Le 28 avril 2027
    URGENT - RELANCE
    Monsieur,
    Trois factures de 29,99 €, échues les 10 janvier,
    10 février et 10 mars 2027, demeurent impayées.
    Veuillez régler la somme de 89,97 € sous 14 jours,
    par chèque ou directement auprès de Télécom Azur.
    À défaut, notre client pourra saisir le tribunal.
    Les frais de recouvrement restent à la charge du créancier
    (art. L. 111-8 du code des procédures civiles d'exécution).
  sender_type: other
  letter_date: 2027-04-28
  deadline: 2027-05-12
  amount: {eur: 89.97, direction: due}
  is_scam: false
  is_serious: false

- id: other_16
  text: |
    Répertoire Européen des Numéros de TVA
    Bureau central d'enregistrement
    Madame Saskia VERHOEVEN
    Atelier du Moulin, 46100 FIGEAC
    Le 20.08.2026
    Objet : vérification de vos données SIRENE
    Madame,
    Contrôlez les informations ci-dessous et retournez
    ce formulaire signé avant le 04.09.2026,
    faute de quoi votre fiche sera supprimée.
    Activité : céramique - Création : 03.08.2026
    Date et signature :
    La signature vaut commande d'une insertion dans notre
    registre privé, au prix de 877 € par an pour trois ans.
    Inscription non obligatoire, sans lien avec l'INSEE
    ni avec une institution de l'Union européenne.
  sender_type: other
  letter_date: 2026-08-20
  deadline: null
  amount: null
  is_scam: true
  is_serious: false

- id: other_17
  text: |
    Association Passerelle Accueil
    Permanence d'aide aux nouveaux arrivants
    5 rue de la Fraternité, 21000 Dijon
    Dijon, le 10 novembre 2026
    Chers adhérents,
    Depuis le 15 octobre, plusieurs d'entre vous ont reçu de
    faux courriers de la préfecture ou de la Caf.
    Ils exigent un paiement par coupons PCS ou par
    Western Union « sous 48 heures ». C'est une arnaque.
    Un rendez-vous en préfecture est toujours gratuit.
    Ne payez rien et ne donnez jamais votre
    numéro de carte bancaire.
    Vous trouverez des conseils sur cybermalveillance.gouv.fr.
    Nos bénévoles peuvent relire vos courriers avec vous.
    La présidente
  sender_type: other
  letter_date: 2026-11-10
  deadline: null
  amount: null
  is_scam: false
  is_serious: false

- id: other_18
  text: |
    CENTRE D'IMMATRICULATION SOCIALE
    DES ÉTUDIANTS INTERNATIONAUX
    M. Chen YUXUAN
    Résidence Les Cèdres, 54500 VANDOEUVRE
    Le 27 septembre 2027
    Monsieur,
    Vous n'avez pas encore de numéro de sécurité sociale.
    Son attribution et l'édition de votre carte Vitale
    sont soumises à des frais de dossier de 79 €.
    Cette somme doit être acquittée au plus tard le
    11 octobre 2027 sur www.secu-etudiants-inscription.com
    Tout retard sera signalé à la préfecture.
    Référence à rappeler : ETU-27-30418
    Veuillez agréer nos salutations.
    Le bureau des affiliations
  sender_type: other
  letter_date: 2027-09-27
  deadline: null
  amount: null
  is_scam: true
  is_serious: false

- id: other_19
  text: |
    GENDARMERIE NATIONALE - EUROPOL
    Brigade de protection numérique
    CONVOCATION JUDICIAIRE
    Paris, le 3 février 2027
    Mandat n° 0041/BPN/27
    À votre attention,
    Après une saisie informatique, vous faites l'objet de
    poursuites devant le tribunal pour plusieurs infractions.
    Vous pouvez éviter le procès en réglant une amende
    transactionnelle de 3 850 € dans un délai de 72 heures.
    Écrivez à brigade.convocation.justice@gmail.com
    pour recevoir le compte à créditer.
    Sans réponse, un mandat d'arrêt sera émis et votre
    dossier sera transmis à vos proches et aux médias.
    Le commissaire général
  sender_type: other
  letter_date: 2027-02-03
  deadline: null
  amount: null
  is_scam: true
  is_serious: false

- id: other_20
  text: |
    CENTRE H0SPITALIER DU VAL D'ARGENT
    Consultations externes
    Mme Hodan WARSAME
    Nee le 2O/10/1992
    8 rue des Sources, 95100 ARGENTEUIL
    Le 27 janvier 2O27
    Madame,
    Nous vous confirmons votre rendez-vous avec le
    Dr Lenormand le 25 fevrier 2027 a l0h40,
    batiment C, porte 4.
    Passez d'abord aux admissions avec votre carte Vitale
    ou votre attestation de la CPAM, et l'ordonnance
    du 14 janvier 2027.
    En cas d'empechement, appelez le 01 99 00 36 52.
    Le secretariat
  sender_type: other
  letter_date: 2027-01-27
  deadline: 2027-02-25
  amount: null
  is_scam: false
  is_serious: false
