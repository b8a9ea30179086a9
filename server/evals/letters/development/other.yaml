# Fictional, model-labelled letters with sender_type other, including scams. The rules are tuned to them.
- id: other_001
  sender_type: other
  letter_date: 2027-01-12
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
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
- id: other_002
  sender_type: other
  letter_date: 2026-11-18
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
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
- id: other_003
  sender_type: other
  letter_date: 2027-03-02
  deadline: 2027-03-17
  amount: {eur: 134.27, direction: due}
  is_scam: false
  is_serious: false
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
- id: other_004
  sender_type: other
  letter_date: 2027-02-16
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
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
- id: other_005
  sender_type: other
  letter_date: 2027-08-03
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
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
- id: other_006
  sender_type: other
  letter_date: 2026-10-26
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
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
- id: other_007
  sender_type: other
  letter_date: 2026-10-12
  deadline: 2026-10-31
  amount: {eur: 118.40, direction: due}
  is_scam: false
  is_serious: false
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
- id: other_008
  sender_type: other
  letter_date: 2027-04-20
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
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
- id: other_009
  sender_type: other
  letter_date: null
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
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
- id: other_010
  sender_type: other
  letter_date: 2026-09-22
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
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
- id: other_011
  sender_type: other
  letter_date: 2027-06-21
  deadline: 2027-07-05
  amount: null
  is_scam: false
  is_serious: false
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
- id: other_012
  sender_type: other
  letter_date: 2027-05-17
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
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
- id: other_013
  sender_type: other
  letter_date: 2026-12-04
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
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
- id: other_014
  sender_type: other
  letter_date: 2027-07-08
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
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
- id: other_015
  sender_type: other
  letter_date: 2027-04-28
  deadline: 2027-05-12
  amount: {eur: 89.97, direction: due}
  is_scam: false
  is_serious: false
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
- id: other_016
  sender_type: other
  letter_date: 2026-08-20
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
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
- id: other_017
  sender_type: other
  letter_date: 2026-11-10
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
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
- id: other_018
  sender_type: other
  letter_date: 2027-09-27
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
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
- id: other_019
  sender_type: other
  letter_date: 2027-02-03
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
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
- id: other_020
  sender_type: other
  letter_date: 2027-01-27
  deadline: 2027-02-25
  amount: null
  is_scam: false
  is_serious: false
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
- id: other_021
  sender_type: other
  letter_date: 2026-10-27
  deadline: 2026-11-12
  amount: {eur: 143.27, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Volta Énergie
    Facture du 27 octobre 2026
    N° client : 5 012 334 871
    Abonnement 28,40 €
    Consommation 90,99 €
    TVA 23,88 €
    Total TTC 143,27 €
    À payer avant le 12/11/2026. Prochaine facture vers le 27/12/2026.
- id: other_022
  sender_type: other
  letter_date: 2027-06-28
  deadline: 2027-07-20
  amount: {eur: 178.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Université de Poitiers
    Poitiers, le 28 juin 2027

    Madame,
    Votre candidature est acceptée. Finalisez votre inscription avant le 20 juillet 2027 en
    réglant les droits de 178 €. Les cours débutent le 6 septembre 2027.
    Pensez à votre demande d'aide au logement à la CAF.
- id: other_023
  sender_type: other
  letter_date: 2027-02-08
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    REGISTRE NATIONAL DES INDÉPENDANTS
    Paris, le 8 février 2027
    Suite à la création de votre entreprise, veuillez régler 198,00 € sous 8 jours pour votre
    inscription au registre.
    Offre facultative à caractère publicitaire. Société privée.
- id: other_024
  sender_type: other
  letter_date: 2026-11-03
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Assurance Maladie
    Le 3 novembre 2026
    Votre carte Vitale expire. Pour recevoir la nouvelle, réglez 2,90 € de frais d'expédition
    avant le 10 novembre 2026 sur www.ameli-renouvellement.info.
- id: other_025
  sender_type: other
  letter_date: 2027-03-12
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Service des amendes
    Le 12/03/2027
    DERNIER RAPPEL
    Vous avez une amende impayée de 35 €. Payez sous 48 heures par coupon PCS ou Transcash
    en envoyant le code au 07 55 12 34 56.
- id: other_026
  sender_type: other
  letter_date: 2026-09-14
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Direction générale des finances publiques
    Le 14 septembre 2026
    Vous bénéficiez d'un remboursement de 284,50 €. Pour le recevoir, renvoyez sous 72 heures
    le numéro de votre carte bancaire, sa date d'expiration et son cryptogramme.
- id: other_027
  sender_type: other
  letter_date: 2027-01-06
  deadline: 2027-01-21
  amount: {eur: 89.97, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RECOFI - Société de recouvrement amiable
    Le 6 janvier 2027
    Créancier : Télémob
    AVANT POURSUITES JUDICIAIRES

    Monsieur,
    Malgré nos relances, trois factures de 29,99 € demeurent impayées. Nous vous mettons en demeure de
    payer 89,97 € sous quinze jours. Sinon un commissaire de justice sera saisi.
    Paiement par carte bancaire au 01 44 55 66 77 ou sur recofi-paiement.fr
- id: other_028
  sender_type: other
  letter_date: 2026-11-20
  deadline: null
  amount: {eur: 186.40, direction: due}
  is_scam: false
  is_serious: false
  text: |
    MUTUELLE DES DEUX RIVES
    Avis d'échéance assurance habitation
    Niort, le 20 novembre 2026

    Madame,
    Votre cotisation annuelle 2027 s'élève à 186,40 € TTC (contre 179,00 € en 2026). Elle sera
    prélevée le 5 janvier 2027. Franchise : 150 €.
    Vous disposez de vingt jours à compter de l'envoi de cet avis pour résilier si vous le souhaitez.
- id: other_029
  sender_type: other
  letter_date: 2027-05-05
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    PRÉFECTURE - SERVICE DES TITRES DE SÉJOUR
    Le 5 mai 2027
    Votre dossier est bloqué. Pour éviter une OQTF, versez 149 € de frais de régularisation avant le
    12 mai 2027 et envoyez la preuve à prefecture.titres@gmail.com.
- id: other_030
  sender_type: other
  letter_date: 2026-10-15
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    CENTRE D'AFFICHAGE LÉGAL
    Le 15/10/2026
    Rappel : l'affichage obligatoire est exigé sous peine d'une amende de 1 500 €.
    Montant à régler : 214,80 € avant le 30/10/2026
    CAL est une entreprise de droit privé. Le règlement vaut commande.
- id: other_031
  sender_type: other
  letter_date: 2027-01-19
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Caisse d'Allocations Familiales
    Le 19 janvier 2027
    Une prime exceptionnelle de 740 € vous attend. Son versement est soumis au règlement préalable
    de 19,90 € de frais d'activation. Appelez le 0899 23 45 67 sous 5 jours.
- id: other_032
  sender_type: other
  letter_date: 2026-05-26
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    INFO-SIRET FRANCE
    Bulletin d'enregistrement
    Date : 26/05/2026
    Vérifiez vos données et retournez ce bulletin avec votre règlement de 289 € avant le 9 juin.
    Ce document constitue une proposition commerciale. Notre service ne se substitue pas aux
    formalités légales et n'est rattaché à aucun organisme public.
- id: other_033
  sender_type: other
  letter_date: 2027-03-19
  deadline: 2027-04-18
  amount: {eur: 96.50, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CENTRE HOSPITALIER DE VALENCE
    AVIS DES SOMMES À PAYER
    Titre émis le 19/03/2027
    Passage aux urgences du 02/02/2027
    Total des soins 321,67 €
    Part Assurance Maladie 225,17 €
    À votre charge 96,50 €
    Règlement à l'ordre du Trésor public sous 30 jours, ou sur payfip.gouv.fr
- id: other_034
  sender_type: other
  letter_date: 2026-09-17
  deadline: 2026-09-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    TRANSPORTS LEBRUN SAS
    Vitrolles, le 17 septembre 2026

    Monsieur,
    Votre titre de séjour expirant le 15 octobre 2026, je vous saurais gré de remettre au service du
    personnel, avant la fin du mois, le récépissé délivré par la préfecture.
- id: other_035
  sender_type: other
  letter_date: 2027-06-10
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    SERVICE NATIONAL CRIT'AIR
    Le 10 juin 2027
    Nos fichiers indiquent que votre véhicule n'a pas de vignette. Commandez-la pour 59,90 € avant le
    20 juin sur vignette-officielle.org, sous peine d'une amende de 135 €.
- id: other_036
  sender_type: other
  letter_date: 2026-12-14
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    AVIS DE CONTRAVENTION
    ANTAI - République française
    Date : 14/12/2026
    Scannez le QR code pour payer 35 € sous 2 jours, ou rendez-vous sur www.paiement-pv-enligne.com.
- id: other_037
  sender_type: other
  letter_date: 2027-02-12
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Banque Postale - Service sécurité
    Le 12 février 2027
    Une opération frauduleuse a été détectée. Un coursier passera demain. Remettez-lui votre carte
    bancaire avec votre code confidentiel sous enveloppe.
- id: other_038
  sender_type: other
  letter_date: 2026-08-19
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    OFFICE EUROPÉEN DES MARQUES ET SOCIÉTÉS
    Avis de paiement du 19/08/2026
    Publication de votre SIREN au Répertoire européen des entreprises : 496,00 €
    Paiement sous 10 jours. IBAN : LT12 1000 0111 0100 1000
- id: other_039
  sender_type: other
  letter_date: 2027-04-09
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Assistance Démarches Étrangers
    Paris, le 9 avril 2027
    Obtenez votre numéro de sécurité sociale définitif ! Pour finaliser votre dossier, une contribution de
    79 € doit nous être adressée sous 7 jours, faute de quoi vos droits seront suspendus.
- id: other_040
  sender_type: other
  letter_date: 2026-11-12
  deadline: null
  amount: {eur: 58.20, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    AQUALYS - Service des eaux
    Date de facture : 12/11/2026
    Consommation annuelle : 301,80 €
    Mensualités prélevées : 360,00 €
    Trop-perçu : 58,20 €
    Ce montant vous sera remboursé le 26/11/2026.
- id: other_041
  sender_type: other
  letter_date: 2027-09-24
  deadline: 2027-10-09
  amount: {eur: 64.98, direction: due}
  is_scam: false
  is_serious: false
  text: |
    NEOBOX
    Service Clients - TSA 70012
    Le 24 septembre 2027

    Cher client,
    Votre banque a rejeté le prélèvement du 15 septembre. Votre facture de 59,98 €, augmentée de 5,00 € de
    frais de gestion, porte votre solde à 64,98 €.
    Pour éviter la coupure de votre ligne, un paiement par carte est nécessaire d'ici le 9 octobre.
    La fibre à 19,99 €/mois : offre valable jusqu'au 30 septembre 2027.
- id: other_042
  sender_type: other
  letter_date: 2026-08-06
  deadline: null
  amount: {eur: 1454.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Crous de Lorraine
    Notification d'attribution
    Nancy, le 6 août 2026

    Madame,
    Une bourse d'un montant annuel de 1 454 € vous est attribuée, payable en dix mensualités de 145,40 €.
    La première sera mise en paiement avant le 5 septembre 2026.
    Recours possible auprès du recteur dans les deux mois.
- id: other_043
  sender_type: other
  letter_date: 2027-10-21
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    MINISTÈRE DES FINANCES
    Cellule de recouvrement
    Le 21 octobre 2027
    Un arriéré de 486 € a été constaté. Pour éviter la saisie de vos biens, effectuez sous 48h un virement
    sur le compte de notre agent : ES91 2100 0418 4502 0005 1332. Ne contactez pas votre centre des impôts.
- id: other_044
  sender_type: other
  letter_date: 2027-08-03
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    OFII - Validation des visas
    Paris, le 3 août 2027
    Votre visa sera annulé le 10 août. Contactez l'agent Martin sur WhatsApp au 06 44 12 90 33 pour payer
    les 320 € de pénalité.
- id: other_045
  sender_type: other
  letter_date: 2026-09-28
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    MON COMPTE FORMATION
    Le 28/09/2026
    Vos droits CPF de 2 400 € expirent le 15 octobre 2026. Pour les conserver, retournez ce coupon avec
    votre numéro de sécurité sociale et vos identifiants FranceConnect.
- id: other_046
  sender_type: other
  letter_date: 2027-11-02
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    KBIS-FORMALITÉS
    Service des immatriculations
    Le 2 novembre 2027
    APPEL DE COTISATION - auto-entrepreneur
    Votre déclaration à l'Urssaf a été publiée. Frais d'enregistrement : 174,00 €. Échéance : 16/11/2027.
    *Prestation optionnelle proposée par KF Ltd, qui n'est pas un organisme public.
- id: other_047
  sender_type: other
  letter_date: 2027-04-13
  deadline: 2027-04-27
  amount: {eur: 120.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    SNCF Voyageurs - Centre de recouvrement
    Le 13 avril 2027
    Procès-verbal du 2 avril 2027 : absence de titre de transport
    Indemnité forfaitaire 70 € + frais de dossier 50 € = 120 €
    Réglez avant le 27/04/2027 sur www.contravention-sncf.fr. Sinon, le Trésor public recouvrera une amende
    majorée de 180 €.
- id: other_048
  sender_type: other
  letter_date: 2026-06-02
  deadline: 2026-07-02
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MACIF Assurances
    Niort, le 2 juin 2026
    Sinistre n° 26-884120 du 24 mai 2026

    Monsieur,
    Pour poursuivre l'instruction du dégât des eaux, il nous faudrait le constat signé par votre voisin ainsi
    qu'un devis, sous un mois.
- id: other_049
  sender_type: other
  letter_date: 2027-05-17
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Assurance Maladie - Service des remboursements
    Le 17 mai 2027
    Un remboursement de 318,45 € est en attente. Confirmez vos coordonnées bancaires avant le 24 mai sur
    https://mon-espace-remboursement.net/assure, sinon il sera perdu.
- id: other_050
  sender_type: other
  letter_date: 2026-07-13
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    REGISTRE GÉNÉRAL DES ENTREPRISES ET COMMERCES
    Facture n° 55120 du 13/07/2026
    Insertion fiche société 240,00 € HT, 288,00 € TTC
    Date limite de règlement : 27/07/2026
    CGV : le client souscrit pour 24 mois. Cette insertion n'est pas obligatoire.
- id: other_051
  sender_type: other
  letter_date: 2027-09-29
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    FRANCE TITRES SERVICES
    Le 29 septembre 2027
    Votre permis doit être échangé. Nous nous chargeons de la démarche pour 129 €, à payer avant le 15 octobre.
    Service d'accompagnement privé, indépendant de l'administration.
- id: other_052
  sender_type: other
  letter_date: 2026-04-24
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    CAF - Service national des aides
    Le 24 avril 2026
    Votre dossier est suspendu. Réactivez-le sous 3 jours sur caf-mondossier.fr (participation : 4,99 €).
- id: other_053
  sender_type: other
  letter_date: 2027-07-26
  deadline: 2027-08-25
  amount: {eur: 142.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ASSURANCES DU LITTORAL
    Le 26 juillet 2027
    Mise en demeure (article L. 113-3 du code des assurances)
    Votre prime de 142 €, échue le 1er juillet, n'est pas réglée. Vos garanties seront suspendues 30 jours après
    l'envoi de cette lettre si vous n'avez pas payé, et le contrat résilié 10 jours plus tard.
- id: other_054
  sender_type: other
  letter_date: 2026-12-09
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Maison départementale des personnes handicapées du Tarn
    Albi, le 9 décembre 2026

    Madame,
    Votre dossier est recevable. La commission dispose de quatre mois pour se prononcer, soit jusqu'au
    9 avril 2027. Sa décision sera transmise à la CAF.
- id: other_055
  sender_type: other
  letter_date: 2027-03-03
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Direction des Finances Publiques
    AVIS DE REMBOURSEMENT
    Le 03/03/2027
    Après calcul, vous êtes éligible à 472,80 €. Remplissez le formulaire sur impots.gouv.fr.dossier-client.com
    dans les 48 heures.
- id: other_056
  sender_type: other
  letter_date: 2026-06-08
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    AGENCE FRANÇAISE DE MISE EN CONFORMITÉ RGPD
    Le 8 juin 2026
    Votre établissement n'est pas déclaré conforme. Sanction encourue : 20 000 €. Régularisez sous 7 jours en
    réglant 690 €.
    L'AFMC est une société commerciale ; ce courrier n'émane pas de la CNIL.
- id: other_057
  sender_type: other
  letter_date: 2027-12-02
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Étude de Maître Legrand, huissier
    Le 2 décembre 2027
    Saisie de vos meubles demain. Pour l'annuler, achetez pour 450 € de cartes prépayées chez un buraliste et
    transmettez les codes par SMS.
- id: other_058
  sender_type: other
  letter_date: 2027-02-26
  deadline: null
  amount: {eur: 78.36, direction: due}
  is_scam: false
  is_serious: false
  text: |
    EDF - Service Clients
    Facture du 26/02/2027 n° 33 120 884 551
    Consommation du 24/12/2026 au 23/02/2027
    Total HT 65,30 €
    TVA 13,06 €
    Montant TTC 78,36 €
    Prélevé le 15/03/2027
    Prochain relevé vers le 23/04/2027
    Chèque énergie : utilisez-le avant le 31 mars 2027.
- id: other_059
  sender_type: other
  letter_date: 2026-10-06
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    REGISTRE DES SOCIÉTÉS ET DES INDÉPENDANTS - RSI FRANCE
    Service enregistrement
    Paris, le 6 octobre 2026
    SIREN 934 112 870 - Création le 28/09/2026
    Objet : Finalisation de votre enregistrement

    Madame, Monsieur,
    Afin de finaliser votre dossier, merci de régler 249,00 € avant le 20 octobre 2026.
    Cordialement
    Cette offre facultative est émise par une société privée non affiliée à l'INSEE ou à l'URSSAF.
- id: other_060
  sender_type: other
  letter_date: 2027-07-08
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    SERVICE CARTE VITALE
    Le 8 juillet 2027

    Cher assuré,
    La carte Vitale V3 devient obligatoire. Des frais de 24,90 € sont à régler sous 5 jours, sans quoi vos
    remboursements seront suspendus. Rendez-vous sur www.ma-cartevitale-v3.com.
- id: other_061
  sender_type: other
  letter_date: 2026-09-15
  deadline: 2026-10-15
  amount: {eur: 105.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CROUS de Versailles
    Le 15 septembre 2026

    Monsieur,
    La contribution de vie étudiante et de campus (105 €) n'a pas été acquittée. Elle est obligatoire pour valider votre
    inscription. Réglez-la sur cvec.etudiant.gouv.fr au plus tard le 15 octobre 2026.
- id: other_062
  sender_type: other
  letter_date: 2027-01-27
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    BULLETIN OFFICIEL DES ENTREPRISES
    Avis de parution
    Le 27/01/2027
    Votre société a été créée le 19/01/2027 (greffe du tribunal de commerce de Paris).
    Frais de publication : 186,00 €
    À régler sous 8 jours à l'ordre de BOE Ltd
    Offre commerciale sans caractère obligatoire.
- id: other_063
  sender_type: other
  letter_date: 2026-11-24
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    PRÉFECTURE - SERVICE RENDEZ-VOUS ÉTRANGERS
    Le 24 novembre 2026
    Un créneau vous est réservé le 8 décembre 2026. Pour le confirmer, merci de régler 89 € de frais de dossier par virement
    instantané sous 48 heures.
- id: other_064
  sender_type: other
  letter_date: 2027-05-28
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Centre de recouvrement des amendes
    Le 28 mai 2027
    Votre amende de 35 € sera majorée à 135 € sous 24 h. Réglez sur amendes-gouv-paiement.fr.
- id: other_065
  sender_type: other
  letter_date: 2027-11-10
  deadline: 2027-11-25
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Université Grenoble Alpes - Scolarité
    Le 10 novembre 2027

    Madame,
    Votre inscription reste provisoire tant que la traduction de votre diplôme ne nous a pas été remise. Vous avez jusqu'au
    25 novembre. Les examens débutent le 13 décembre 2027 à 8h.
- id: other_066
  sender_type: other
  letter_date: 2027-03-17
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    OFFICE NATIONAL DES AUTO-ENTREPRENEURS
    Paris, le 17 mars 2027
    Rappel avant radiation
    Votre carte professionnelle n'a pas été éditée. Droits d'édition : 159 €, à régler avant le 27 mars.
    L'ONAE est un organisme privé. Adhésion non obligatoire.
- id: other_067
  sender_type: other
  letter_date: 2026-10-29
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    ASSURANCE MALADIE
    Le 29 octobre 2026
    Votre numéro de sécurité sociale sera désactivé. Pour l'éviter, réglez 49 € par virement sous 72 h et envoyez une
    copie de votre passeport à service-assures@outlook.com.
- id: other_068
  sender_type: other
  letter_date: 2027-06-24
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Centre de traitement des titres de séjour
    Le 24 juin 2027
    Pour accélérer votre dossier en préfecture, acquittez des frais de traitement de 199 € avant le 1er juillet sur
    www.sejour-express.fr.
- id: other_069
  sender_type: other
  letter_date: 2026-03-24
  deadline: null
  amount: {eur: 29.99, direction: due}
  is_scam: false
  is_serious: false
  text: |
    TÉLÉMOB
    Votre facture mobile du 24/03/2026
    Forfait du 24/03 au 23/04 : 24,99 €
    Appels internationaux : 5,00 €
    Total prélevé le 03/04/2026 : 29,99 €
    Engagement jusqu'au 12/11/2026
- id: other_070
  sender_type: other
  letter_date: 2027-04-15
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    INFO-REGISTRE SOCIÉTÉS
    Le 15 avril 2027
    Votre entreprise vient d'être immatriculée. Référencement obligatoire* : 237,60 € TTC, à régler sous 10 jours.
    *Obligatoire pour paraître sur notre site. Document à caractère publicitaire.
- id: other_071
  sender_type: other
  letter_date: 2026-08-31
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    CAF - Pôle régularisation
    Le 31 août 2026
    Un rappel de 612 € vous est dû. Validez votre carte bancaire avant le 4 septembre sur www.allocataire-versement.com.
- id: other_072
  sender_type: other
  letter_date: 2026-05-19
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    ASSURANCE MALADIE
    Service carte Vitale
    Le 19/05/2026
    Dossier CV-88213
    Cher(e) assuré(e),
    Votre carte Vitale arrive à expiration.
    La nouvelle carte V3 est obligatoire.
    Commandez-la avant le 22/05/2026 sur
    ameli-renouvellement-vitale.com
    Frais d'expédition : 1,95 €
    par carte bancaire uniquement.
    Passé cette date vos remboursements
    seront gelés.
    Cordialement,
    Votre conseiller
- id: other_073
  sender_type: other
  letter_date: 2026-07-06
  deadline: null
  amount: {eur: 143.87, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ÉNERGIE DU VAL
    Facture d'électricité du 06/07/2026
    N° client 6 014 228 973
    M. CHEN Wei
    22 rue Nationale 37000 Tours
    Consommation du 04/05/26 au 03/07/26
    Abonnement 27,40 €
    Consommation et accise 92,49 €
    TVA 23,98 €
    Total TTC 143,87 €
    Ce montant sera prélevé le 21/07/2026
    sur votre compte Crédit Agricole.
    Prochaine facture vers le 06/09/2026.
    Service clients du lundi au samedi
    SA au capital de 8 200 000 euros
- id: other_074
  sender_type: other
  letter_date: 2026-03-05
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    REGISTRE EUROPEEN DES INDEPENDANTS
    Service des immatriculations
    Date : O5/03/2026
    YILMAZ EMRE EI
    Creation du 24/02/2026
    FICHE D'ENREGISTREMENT
    Publication de votre SIREN 245,00
    TVA 49,00
    Net a payer 294,00 EUR
    Reglement sous 8 jours par cheque
    a l'ordre de R.E.I.
    Retournez le coupon ci-dessous.
    Offre facultative d'insertion dans un annuaire
    prive, sans lien avec l'INSEE ou l'Urssaf.
    CGV au verso
- id: other_075
  sender_type: other
  letter_date: null
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    ANTAI
    République Française
    RAPPEL AMENDE IMPAYÉE
    Référence 7730-FR
    Madame, Monsieur,
    Un stationnement gênant a été relevé.
    Montant : 35,00 €
    Sans paiement sous 48 heures, il passera
    à 135,00 € et 3 points seront retirés.
    Scannez le QR code ou allez sur
    www.antai-reglement-dossier.net
    Munissez-vous de votre carte bancaire.
    Aucun autre moyen n'est accepté.
    Service national du recouvrement
    Ne pas répondre
- id: other_076
  sender_type: other
  letter_date: 2026-07-15
  deadline: 2026-09-04
  amount: {eur: 254.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    UNIVERSITÉ DE POITIERS
    Scolarité des masters
    Poitiers, le 15 juillet 2026
    Mme ZHOU Lin
    Madame,
    Votre admission a été prononcée le 24 juin.
    Vous avez jusqu'au vendredi 4 sept. 2026 minuit
    pour finaliser votre inscription et acquitter
    les droits de 254 €.
    Les cours débuteront le 14 septembre.
    Pensez à vous affilier à l'Assurance Maladie
    et à valider votre visa.
    Le certificat de scolarité vous sera demandé
    par la préfecture.
    La responsable de scolarité
- id: other_077
  sender_type: other
  letter_date: 2026-08-25
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Direction Generale des Finances Publique
    Service des remboursement
    Paris le 25 aout 2026
    Cher contribuable,
    Apres les derniers calculs de votre exercice
    vous etes admissible a recevoir 328,50 €.
    Pour debloquer les fonds envoyez :
    - numero de carte bancaire
    - date d'expiration et cryptogramme
    - copie de piece d'identite
    a dgfip.remboursement@outlook.fr
    avant le 31 aout 2026.
    Au-dela la somme sera perdue.
    Le conciliateur fiscal
    Ref 00981-RB
- id: other_078
  sender_type: other
  letter_date: 2026-10-01
  deadline: 2026-10-12
  amount: {eur: 219.90, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RECOUVEO SAS
    Recouvrement amiable de créances
    Lyon, le 1er octobre 2026
    M. ABDI Yusuf
    Créancier : Club Forme Plus
    Monsieur,
    La facture échue le 15/06/2026 demeure impayée.
    Somme réclamée : 219€90
    Votre paiement devra être entre nos mains
    le 12 courant, dernier délai.
    Notre client pourrait ensuite demander au tribunal
    une injonction de payer, exécutée par huissier.
    Chèque à l'ordre de Recouveo.
    Articles R124-1 et suivants du code des
    procédures civiles d'exécution
- id: other_079
  sender_type: other
  letter_date: 2026-12-02
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    PREFECTURE - SERVICE DES ETRANGERS
    Cellule des rendez-vous prioritaires
    Le 2 decembre 2O26
    Madame, Monsieur,
    Un creneau vous est reserve le 14/12/2026 a 9h
    pour votre titre de sejour.
    Pour le confirmer, reglez 150 € de frais
    de reservation en coupons Transcash
    et envoyez les codes par WhatsApp
    au 06 39 98 41 20 sous 72 heures.
    A defaut une obligation de quitter le territoire
    sera prononcee.
    Ne vous presentez pas au guichet.
    Le chef de cellule
    Dossier 2026/PR/551
- id: other_080
  sender_type: other
  letter_date: 2026-02-11
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Caisse d'Allocation Familiale
    Centre national des primes
    Le 11 février 2026
    Notification N° 55-20931
    Madame, Monsieur,
    Vous faites partie des foyers sélectionnés pour
    la prime d'installation de 780,00 €.
    Son déblocage est soumis au paiement préalable
    de frais de dossier de 29,90 €, remboursés ensuite.
    Connectez-vous d'ici le 18 février 2026 :
    https://caf.fr.prime-foyer.info/valider
    Votre numéro allocataire et votre mot de passe
    vous seront demandés.
    Attention aux fraudes : seul ce lien est officiel.
    La Direction
- id: other_081
  sender_type: other
  letter_date: 2026-11-20
  deadline: 2027-01-10
  amount: {eur: 168.40, direction: due}
  is_scam: false
  is_serious: false
  text: |
    MUTUELLE DES TROIS VALLÉES
    Assurance habitation
    Niort, le 20 novembre 2026
    Mme PHAM Thu
    Sociétaire 7 712 004
    AVIS D'ÉCHÉANCE
    Garanties du 01/01/2027 au 31/12/2027
    Appartement 2 pièces, qualité : locataire
    Mobilier garanti jusqu'à 12 000 €
    Franchise 150 €
    Cotisation HT 143,10 €
    Taxes 25,30 €
    Cotisation TTC 168,40 €
    Votre règlement est attendu au plus tard le 10/01/2027,
    par chèque ou depuis votre espace personnel.
    Entreprise régie par le code des assurances
- id: other_082
  sender_type: other
  letter_date: 2026-06-17
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    ETUDE DE MAITRE BERNARD
    Huissier de justice international
    Le 17/06/2O26
    AVIS DE SAISIE IMMEDIATE
    A l'attention de l'occupant
    Une dette de 890 euros est inscrite a votre nom.
    Le creancier souhaite rester confidentiel.
    Nous viendrons avec la police le 19/06/2026.
    Pour annuler, payez sous 24 heures par mandat
    Western Union ou recharges PCS.
    Envoyez la photo du recu a
    maitre.bernard.justice@gmail.com
    N'en parlez ni a votre banque ni a un avocat,
    cela aggraverait votre dossier.
    Maitre Bernard
- id: other_083
  sender_type: other
  letter_date: 2026-09-09
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    MINISTÈRE DE LA TRANSITION ÉCOLOGIQUE
    Bureau des vignettes
    Le 9 septembre 2026
    Au titulaire du certificat d'immatriculation
    Objet : mise en conformité Crit'Air
    Nos fichiers indiquent que votre véhicule n'a pas
    la vignette édition 2027.
    Votre ancienne vignette sera désactivée
    le 30 septembre 2026.
    Commandez la nouvelle sous 5 jours :
    critair-gouv-commande.com
    Tarif réglementé : 49,90 €
    À défaut une amende de 375 € sera
    automatiquement prélevée.
    Le directeur des contrôles
- id: other_084
  sender_type: other
  letter_date: 2026-04-16
  deadline: 2026-05-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CENTRE HOSPITALIER DE MONTAUBAN
    Pôle chirurgie
    Montauban, le 16/04/2026
    Mme Zahra MOHAMMADI
    Née le 21/05/1979
    Madame,
    Votre intervention est programmée le 27 mai 2026.
    Auparavant, la consultation d'anesthésie, obligatoire,
    aura lieu le 12 mai 2026 à 15h20, bâtiment B.
    Passez d'abord aux admissions avec :
    - carte Vitale ou attestation de la CPAM
    - carte de mutuelle
    - ordonnances de moins de 3 mois
    Chambre individuelle sur demande : 55 € par jour.
    Le secrétariat
- id: other_085
  sender_type: other
  letter_date: 2026-10-22
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    La Banque Posta1e
    Departement anti-fraude
    Le 22 octobre 2026
    Cher client,
    Un paiement suspect de 1 249,00 € a ete detecte.
    Votre carte doit etre remplacee.
    1. Inscrivez votre code confidentiel sur le coupon.
    2. Glissez-le avec votre carte, sans la couper,
    dans l'enveloppe jointe.
    3. Remettez-la a notre coursier, qui passera
    le 26 octobre 2O26.
    Sans cela votre compte sera ferme.
    Votre agence n'est pas informee de cette enquete.
    Ligne directe : 06 39 98 07 55
    Le responsable securite
- id: other_086
  sender_type: other
  letter_date: 2026-08-05
  deadline: 2026-08-20
  amount: {eur: 64.98, direction: due}
  is_scam: false
  is_serious: false
  text: |
    NOVA MOBILE
    Service clients TSA 70014
    Le 5 aout 2026
    M. KHAN Bilal
    Ligne 06 39 98 12 74
    Monsieur,
    Votre banque a rejete le prelevement du 28/07/2026.
    Facture de juin 32,49 €
    Facture de juillet 32,49 €
    Total impaye 64,98 €
    Votre ligne sera suspendue si nous n'avons pas
    recu votre paiement le 2O/08/2026.
    Reglez par carte bancaire dans votre espace client
    habituel ou en boutique.
    Votre engagement court jusqu'au 14/02/2027.
    Le service recouvrement
- id: other_087
  sender_type: other
  letter_date: 2026-04-03
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    OFFICE DE L'IMMIGRATION - OFII
    Service des attestations
    Paris, le 3 avril 2026
    Madame, Monsieur,
    Votre formation civique est désormais payante.
    Pour conserver votre place et votre visa, vous devez
    acquitter les frais d'inscription de 189 €
    au plus tard le 10 avril 2026.
    Virement instantané à notre agent comptable :
    M. Kevin Morel
    IBAN LT12 3250 0000 0000 0417
    Preuve à envoyer à ofii.convocations@proton.me
    L'attestation vous sera délivrée sans avoir
    à assister aux cours.
    Le directeur général
- id: other_088
  sender_type: other
  letter_date: 2026-01-29
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    INSTITUT NATIONAL DE L'AFFICHAGE LÉGAL
    Pôle conformité des entreprises
    Paris, le 29 janvier 2026
    Mme TRAN Mai, entrepreneur individuel
    AVIS DE RÉGULARISATION
    Votre immatriculation du 16 janvier 2026 n'est pas
    finalisée dans notre registre national.
    Droits d'inscription et affichage 198,72 €
    Date limite de règlement : 12/02/2026
    Le défaut d'affichage est puni de 7 500 € d'amende.
    Paiement : www.registre-affichage-legal.eu
    ou par chèque à l'ordre de INAL Ltd.
    Talon à détacher
    Société commerciale de droit privé. Offre non obligatoire.
    Tout paiement vaut abonnement de trois ans.
- id: other_089
  sender_type: other
  letter_date: 2026-09-15
  deadline: 2026-09-25
  amount: {eur: 14.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    École élémentaire Jean-Moulin
    Académie de Créteil
    Classe de CE2 de Mme Robin
    Mardi 15 septembre 2026
    Chers parents,
    Les élèves visiteront le château de Vincennes
    le jeudi 8 octobre, de 9 h à 16 h.
    La mairie finance le car (380 €).
    La participation demandée est de 14 € par enfant.
    Merci de rapporter le coupon signé et le règlement
    pour le vendredi 25 septembre.
    Prévoir un pique-nique.
    La maîtresse
    Je soussigné(e) ..............
    autorise mon enfant à participer à la sortie.
- id: other_090
  sender_type: other
  letter_date: 2026-07-08
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Mon Compte Formation
    en partenariat avec France Travai1
    Le O8/07/2026
    DERNIER RAPPEL
    Madame, Monsieur,
    Vos droits de 2 400 € expirent le 31 juillet 2026.
    Vous pouvez exceptionnellement les convertir en
    argent verse sur votre compte.
    Renvoyez-nous des aujourd'hui :
    - votre numero de securite sociale
    - votre mot de passe FranceConnect
    - votre RIB
    ou saisissez-les sur moncompte-formation-solde.org
    Une tablette vous est offerte.
    Le service des droits
- id: other_091
  sender_type: other
  letter_date: 2026-03-18
  deadline: null
  amount: {eur: 153.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    CROUS de Normandie
    Service social étudiant
    Rouen, le 18 mars 2026
    M. Yao KOUASSI
    INE 0931 2204 7AB
    Monsieur,
    Après votre entretien du 5 mars 2026, la commission
    vous attribue une aide ponctuelle de 153 €.
    Le paiement interviendra sous dix jours sur le RIB
    que vous avez déjà fourni.
    Aucuns frais ne sont demandés pour l'obtenir.
    Elle se cumule avec l'aide au logement de la CAF.
    Voies de recours : deux mois à compter de la notification.
    La directrice générale
- id: other_092
  sender_type: other
  letter_date: 2026-11-10
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    GESTION LOCATIVE - SERVICE COMPTABLE
    Le 10 novembre 2026
    À tous les locataires
    URGENT : changement de coordonnées bancaires
    Madame, Monsieur,
    Le compte de votre propriétaire est bloqué pour audit.
    Annulez votre virement habituel et versez le loyer
    de décembre, soit 690 €, sous 48 h sur le compte
    de notre partenaire à l'étranger :
    Titulaire : J. Smith Trading
    IBAN MT84 MALT 0000 0000 0000 4471
    N'appelez pas l'agence, nos lignes sont en panne.
    Envoyez la preuve à compta.loyers2026@gmail.com.
    Sans paiement, vos serrures seront changées le 16/11/2026.
    La comptabilité
- id: other_093
  sender_type: other
  letter_date: 2026-05-28
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    URSSAF - RECOUVREMENT NATIONAL
    Cellule de regu1arisation
    Le 28 mai 2026
    Cher auto-entrepreneur,
    Votre numero SIRET n'a pas ete active.
    Des frais d'activation obligatoires de 89,00 €
    restent dus depuis votre inscription.
    Echeance : O2/06/2026
    Reglez uniquement sur notre nouveau portail
    www.urssaf-regularisation-pro.net
    Ce montant n'apparait pas dans votre espace habituel.
    Sans paiement, votre entreprise sera radiee et un
    huissier sera mandate.
    Le directeur du recouvrement
    Article L.244 du code des entreprises
- id: other_094
  sender_type: other
  letter_date: 2026-10-15
  deadline: 2026-10-29
  amount: {eur: 126.73, direction: due}
  is_scam: false
  is_serious: false
  text: |
    EAUX DU PAYS D'AUGE
    Facture n° 2026-884102
    du l5 octobre 2026
    M. NGUYEN Van Duc
    Releve du 07/10/2026 : 412 m3
    Releve du 09/04/2026 : 381 m3
    Distribution de l'eau 61,20 €
    Collecte des eaux usees 48,90 €
    Organismes publics 16,63 €
    NET A PAYER l26,73 €
    A regler dans les 14 jours suivant la date
    de la facture, par TIP ou en ligne.
    Prix du litre : 0,004 €
    Prochain releve : avril 2027
    En cas de difficulte, contactez le CCAS de votre mairie.
- id: other_095
  sender_type: other
  letter_date: 2026-12-15
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    GENDARMERIE NATIONALE - EUROPOL
    Tribunal de grande instance de Paris
    CONVOCATION JUDICIAIRE
    Le 15 décembre 2026
    À votre attention,
    Après une saisie informatique, vous faites l'objet
    de plusieurs poursuites.
    Vous êtes prié de vous justifier dans un délai
    strict de 72 heures à l'adresse
    brigade.mandats.justice@yahoo.com
    Un règlement à l'amiable de 4 800 € en bitcoin
    permet le classement confidentiel du dossier.
    Passé ce délai, un mandat d'arrêt sera émis
    et votre titre de séjour annulé.
    Le Général, directeur de la brigade
- id: other_096
  sender_type: other
  letter_date: 2027-01-11
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Assurance Maladie
    Service national des cartes
    Paris, le 11 janvier 2027
    Réf. CV3-882041
    Objet : votre carte Vitale arrive à expiration
    Cher(e) assuré(e),
    Votre carte ne sera plus acceptée par les professionnels
    de santé à compter du 25 janvier 2027.
    Commandez la nouvelle version avant le 18 janvier 2027 sur
    www.ameli-nouvelle-vitale.com
    Une participation de 2,99 € aux frais d'envoi est à régler
    par carte bancaire.
    Sans action de votre part, vos remboursements
    seront suspendus.
    Le service des assurés
- id: other_097
  sender_type: other
  letter_date: 2027-03-22
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    REGISTRE FRANÇAIS DES INDÉPENDANTS ET SOCIÉTÉS
    Fiche d'enregistrement
    Date : 22/03/2027
    MENDOZA SOFIA EI
    53000 LAVAL
    Création d'entreprise du 01/03/2027
    Code APE 7430Z
    Enregistrement de vos données 2027
    Montant HT 197,50 €
    TVA 20 % 39,50 €
    Total à régler 237,00 €
    Paiement sous 8 jours par chèque à l'ordre de RFIS
    Coupon à détacher et à retourner signé
    Offre facultative à caractère publicitaire pour une parution
    dans un annuaire privé, sans lien avec le RCS ni l'Insee.
    Reconduction tacite, voir CGV au verso.
- id: other_098
  sender_type: other
  letter_date: 2027-02-04
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    REPUBLIQUE FRANCAISE
    ANTAl - Service recouvrement
    DERNIER RAPPEL
    Le O4/O2/2027
    Dossier FR-7719024
    Madame, Monsieur,
    Une amende de stationnement de 35,OO € reste impayee.
    Sans reglement sous 48 heures, elle passera a 135,00 €
    et 3 points seront retires de votre permis.
    Scannez le QR code ou rendez-vous sur
    https://antai-gouv.reglement-dossier.net
    Seul le paiement par carte est accepte.
    Vous serez rembourse sous 12 h en cas d'erreur.
    Ne repondez pas a ce courrier.
    L'officier du ministere public
- id: other_099
  sender_type: other
  letter_date: 2026-09-02
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Direction Générale des Finances Publiques
    Cellule des restitutions
    Le 2 septembre 2026
    Notification de remboursement n° 40771
    Cher contribuable,
    Après les derniers calculs de votre exercice fiscal,
    vous êtes admissible à recevoir 386,40 €.
    Pour l'obtenir, complétez le coupon :
    Numéro de carte bancaire : ________________
    Date d'expiration : __/__
    Les 3 chiffres au dos : ___
    Envoyez-en la photo avant le 12 septembre 2026 à
    restitution.dgfip.cellule@outlook.com
    Passé ce délai, la somme sera perdue.
    Le conciliateur fiscal adjoint
- id: other_100
  sender_type: other
  letter_date: 2027-04-08
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    PRÉFECTURE - SERVICE DES ÉTRANGERS
    Cellule des rendez-vous prioritaires
    Bobigny, le 8 avril 2027
    Madame, Monsieur,
    Un créneau s'est libéré pour le renouvellement de votre
    titre de séjour le 22 avril 2027 à 9 h 10.
    Pour le garder, réglez les frais de réservation de 180 €
    avant le 12 avril 2027.
    Achetez des recharges PCS ou Transcash au bureau de
    tabac et envoyez les codes par WhatsApp
    au 06 39 98 41 07, avec la photo de votre passeport.
    Ne vous présentez pas à l'accueil pour cette démarche.
    Sans paiement, votre dossier sera annulé et une
    obligation de quitter le territoire sera prononcée.
    Le chef de cellule
- id: other_101
  sender_type: other
  letter_date: 2026-11-16
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    ALL0CATIONS FAMILIALES
    Centre national des primes
    Le l6 novembre 2O26
    Cher allocataire,
    Vous n'avez pas reclame votre prime exceptionnelle
    de fin d'annee de 459,OO €.
    Notre virement a echoue.
    Confirmez votre identifiant, votre mot de passe et vos
    coordonnees bancaires dans les 72 heures sur :
    mon-espace-caf.info/prime
    Un conseiller vous appellera ensuite pour recueillir
    le code recu par SMS.
    A defaut, toutes vos aides seront bloquees.
    Merci de votre confiance.
    La direction
- id: other_102
  sender_type: other
  letter_date: 2027-05-19
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    GENDARMERIE NATIONALE - EUROPOL
    Brigade de protection numérique
    CONVOCATION EN JUSTICE
    Paris, le 19 mai 2027
    À votre attention,
    Après une saisie informatique, vous faites l'objet de
    poursuites pour consultation de contenus interdits.
    Envoyez vos justifications sous 72 heures à
    brigade.enquetes.tribunal@gmail.com
    Un règlement à l'amiable de 4 850 € permet de classer
    l'affaire en toute discrétion.
    Passé ce délai, un mandat d'arrêt sera émis et votre
    dossier sera communiqué à votre famille et aux médias.
    N'en parlez à personne.
    Le général, chef de brigade
- id: other_103
  sender_type: other
  letter_date: 2027-01-14
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    OFFICE DE L'AFFICHAGE LÉGAL
    Service conformité des entreprises
    RAPPEL - AFFICHAGE OBLIGATOIRE 2027
    Émis le 14/01/2027
    COULIBALY DRISSA, micro-entrepreneur
    93300 Aubervilliers
    Votre établissement n'apparaît pas comme étant à jour.
    Le défaut d'affichage est puni de 1 500 € d'amende.
    Mise en conformité 165,00 € HT
    Net à payer 198,00 € TTC
    Date limite : 29/01/2027
    Joignez le talon à votre chèque.
    Société commerciale indépendante de toute administration.
    Ce document n'est pas une facture ; tout paiement
    vaut bon de commande ferme.
- id: other_104
  sender_type: other
  letter_date: 2026-10-27
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    CABINET MAITRE DUPUIS
    Huissier de justice international
    Le 27/1O/2026
    AVIS DE SAISIE IMMEDlATE
    Cher client,
    Vous avez une dette de 968,5O € envers un de nos
    partenaires, dont le nom est confidentiel.
    Nos agents viendront avec la police le 30/10/2026.
    Pour annuler l'intervention, envoyez la somme sous
    24 heures par Western Union a notre comptable,
    M. Jean KOFFI, puis transmettez le numero du transfert a
    etude.dupuis.saisies@yahoo.com
    Aucun cheque ni echeancier ne sera accepte.
    Inutile de contacter votre banque.
    Maitre Dupuis
- id: other_105
  sender_type: other
  letter_date: 2027-03-03
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    OFII
    Pôle national de validation
    Paris, le 3 mars 2027
    Objet : frais d'inscription à la formation civique
    Madame, Monsieur,
    Votre contrat d'intégration républicaine est en attente.
    Pour l'activer, vous devez acquitter des frais de dossier
    de 149 € au plus tard le 10 mars 2027.
    Virement instantané uniquement :
    Bénéficiaire : INTEGRA SERVICES UAB
    IBAN LT00 3250 0000 4471 9920
    Preuve de paiement à envoyer à contact@ofii-validation.org
    À défaut, votre visa sera annulé définitivement.
    Salutations républicaines,
    Le directeur des validations
- id: other_106
  sender_type: other
  letter_date: 2027-06-09
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    La Banque Postale
    Direction de la sécurité
    Paris, le 9 juin 2027
    Objet : remplacement préventif de votre carte
    Madame, Monsieur,
    La puce de votre carte présente une faille de sécurité.
    Nous procédons gratuitement à son échange.
    1. Glissez votre carte, sans la couper, dans l'enveloppe jointe.
    2. Inscrivez votre code confidentiel sur le bordereau,
    afin que nous le reportions sur la nouvelle carte.
    3. Postez le tout avant le 16 juin 2027.
    Un coursier peut également passer à votre domicile.
    Sans retour de votre part, votre compte sera restreint.
    Nous vous remercions de votre fidélité.
    Le directeur de la sécurité
- id: other_107
  sender_type: other
  letter_date: null
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Mon Compte F0rmation
    en partenariat avec France Travail
    AVIS D'EXPIRATION DE VOS DROITS
    Madame, Monsieur,
    Vous disposez de 1 85O € de droits a la formation.
    lls seront definitivement supprimes le 31 decembre 2026.
    Bonne nouvelle : vous pouvez les convertir en argent
    et recevoir une tablette en cadeau.
    Indiquez votre numero de securite sociale et votre
    mot de passe FranceConnect sur
    www.cpf-gouv-conversion.fr
    ou par telephone au 01 99 00 27 64.
    Offre reservee aux 500 premiers inscrits.
    Agissez des aujourd'hui !
    Le service des droits
- id: other_108
  sender_type: other
  letter_date: 2027-02-24
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Service comptabilité de votre bailleur
    À l'attention de tous les locataires
    Le 24 février 2027
    URGENT : changement de RIB
    Madame, Monsieur,
    À la suite d'un audit, notre compte habituel est fermé.
    Annulez dès aujourd'hui votre prélèvement et virez le loyer
    de mars avant le 1er mars 2027 sur notre nouveau compte :
    Titulaire : M. K. LEROY
    IBAN ES00 0049 0000 1177 2045 8831
    N'appelez pas l'agence, nos lignes sont en dérangement.
    Envoyez la capture du virement à
    compta.loyers.gestion@hotmail.com
    Tout retard entraînera 90 € de pénalités et l'expulsion.
    La comptabilité
- id: other_109
  sender_type: other
  letter_date: 2026-10-07
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    URSSAF
    Departement des immatriculations
    Montreuil, le 7 octobre 2O26
    Objet : activation de votre numero SIRET
    Madame, Monsieur,
    Votre auto-entreprise a ete declaree le 28/09/2026.
    Votre numero reste provisoire tant que le droit
    d'activation de 89,9O € n'a pas ete regle.
    Payez dans un delai de 5 jours sur notre portail :
    urssaf.fr.activation-siret.eu
    Munissez-vous de votre carte bancaire.
    Faute de paiement, vous serez radie et poursuivi
    pour travail dissimule.
    Le directeur des immatriculations
    Loi n° 2008-776 du 4 aout 2008
- id: other_110
  sender_type: other
  letter_date: 2027-01-13
  deadline: 2027-01-28
  amount: {eur: 168.31, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Énergie du Centre
    Service clients - TSA 20417
    Mme Asmeret TEKLE
    36000 Châteauroux
    Facture d'électricité du 13/01/2027
    N° client 5 018 447 203
    Consommation du 12/11/2026 au 11/01/2027 : 684 kWh
    Abonnement 26,10 €
    Consommation 92,34 €
    Taxes et TVA 49,87 €
    Total TTC 168,31 €
    À payer avant le 28/01/2027
    Prochaine facture vers le 13/03/2027
    Réglez par carte bancaire, TIP ou chèque énergie.
    En cas de difficulté, contactez le CCAS de votre mairie.
    SA au capital de 12 400 000 €
- id: other_111
  sender_type: other
  letter_date: 2027-06-22
  deadline: 2027-07-20
  amount: null
  is_scam: false
  is_serious: false
  text: |
    UNIVERSITÉ DE PICARDIE
    Direction de la scolarité
    Monsieur Koffi AGBEKO
    80000 Amiens
    Amiens, le 22 juin 2027
    Objet : admission en master 1 de chimie
    Monsieur,
    Le jury réuni le 15 juin 2027 a retenu votre candidature.
    Vous devez procéder à votre inscription administrative.
    Ouverture des inscriptions : 6 juillet 2027
    Clôture des inscriptions : 20 juillet 2027
    Au-delà, vous serez réputé avoir renoncé à votre place.
    La rentrée aura lieu le 6 septembre 2027.
    Cette lettre peut être présentée à la préfecture pour
    le renouvellement de votre titre de séjour.
    La responsable de la scolarité
- id: other_112
  sender_type: other
  letter_date: 2026-12-10
  deadline: null
  amount: {eur: 940.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    MUTUELLE DES TROIS VALLEES
    Assurances habitation - Service sinistres
    M. ROSSI Gianluca
    732OO ALBERTVILLE
    Le 1O decembre 2026
    Sinistre 26-44810 : degat des eaux du 02/11/2026
    Monsieur,
    L'expert, passe le 24 novembre en presence de votre
    proprietaire, a evalue vos dommages a 1 O90,00 €.
    Franchise contractuelle : 150,00 €
    Indemnite vous revenant : 94O,00 €
    Nous effectuerons le virement sous 5 jours.
    Toute action derivant du contrat se prescrit par deux ans
    (article L. 114-1 du code des assurances).
    Votre gestionnaire
- id: other_113
  sender_type: other
  letter_date: 2027-03-25
  deadline: 2027-04-04
  amount: {eur: 89.97, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CRÉANCES ATLANTIQUE SAS
    Société de recouvrement amiable
    Madame Lina HADDAD
    85000 La Roche-sur-Yon
    Nantes, le 25 mars 2027
    Créancier : Mobilis Télécom, 8 rue du Port, Nantes
    Madame,
    Notre client nous a confié sa facture du 5 décembre 2026,
    échue le 20 décembre 2026.
    Principal : 89,97 €. Aucun frais ne s'y ajoute.
    Nous vous invitons à régler cette somme sous dix jours,
    par chèque ou directement auprès du créancier.
    À défaut, celui-ci pourra saisir le tribunal et mandater
    un commissaire de justice.
    Votre chargée de dossier
    Activité régie par les articles R. 124-1 et suivants
    du code des procédures civiles d'exécution
- id: other_114
  sender_type: other
  letter_date: 2026-12-18
  deadline: 2027-01-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CENTRE H0SPITALIER DE ROANNE
    Consultations externes - Cardiologie
    Mme DOGAN Elif
    Nee le 09/01/1968
    42300 ROANNE
    Roanne, le l8 decembre 2026
    Madame,
    A la demande de votre medecin, nous vous confirmons
    votre RDV du mardi l2 janvier a 15h2O
    avec le Dr Lemoine, batiment B.
    Passez d'abord au bureau des entrees avec votre carte
    Vitale ou votre attestation de l'Assurance Maladie
    et votre ordonnance du 4 decembre 2026.
    ll n'est pas necessaire d'etre a jeun.
    Le secretariat
- id: other_115
  sender_type: other
  letter_date: 2027-02-01
  deadline: 2027-02-12
  amount: {eur: 165.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Collège Jean-Moulin
    Service d'intendance
    Aux parents des élèves de 5e B
    Le 1er février 2027
    Objet : séjour en Auvergne du 10 au 14 mai 2027
    Madame, Monsieur,
    La participation des familles est fixée à 165 € au total,
    payable en trois chèques à remettre à l'intendance :
    55 € pour le 12 février
    55 € pour le 12 mars
    55 € pour le 9 avril
    La mairie finance le transport à hauteur de 1 200 €.
    Le fonds social du collège peut vous aider,
    en toute confidentialité.
    La principale
- id: other_116
  sender_type: other
  letter_date: 2026-10-08
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Insee
    Institut national de la statistique et des études économiques
    Certificat d'inscription au répertoire Sirene
    Le 8 octobre 2026
    Monsieur Nazar HRYTSENKO
    10000 Troyes
    Identifiant Siren : 940 226 718
    Activité principale : travaux de peinture
    Date de prise d'activité : 01/10/2026
    Ces informations proviennent du Registre national des
    entreprises et ont été communiquées à l'Urssaf.
    L'inscription au répertoire est entièrement gratuite.
    Des sociétés privées imitent nos courriers et réclament
    des frais d'enregistrement : n'y donnez pas suite.
    Conservez ce certificat.
- id: other_117
  sender_type: other
  letter_date: 2027-04-15
  deadline: 2027-05-20
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFPRA
    Office français de protection des réfugiés et apatrides
    Madame Marie-Ange ILUNGA
    49000 Angers
    Fontenay-sous-Bois, le 15 avril 2027
    Dossier 27-03-04471
    Madame,
    Votre demande d'asile, enregistrée en préfecture le
    2 mars 2027, a été introduite le 18 mars 2027.
    Vous êtes priée de vous présenter pour un entretien
    le 20 / 05 / 2027 à 09:00
    Vous serez entendue en lingala.
    Apportez votre attestation, valable jusqu'au 01/01/2028.
    En cas d'absence sans motif légitime, l'Office
    pourra clore l'examen de votre demande.
    Pour le directeur général
- id: other_118
  sender_type: other
  letter_date: 2027-01-18
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    ASSURANCE MALADIE
    Cellule de renouvellement
    Le 18 janvier 2027
    Dossier CV-99120
    Cher assuré,
    Votre carte Vitale expire le 31 janvier 2027.
    La nouvelle carte V4 est obligatoire.
    Pour la recevoir, réglez les frais
    d'expédition de 2,95 € sous 72 heures sur
    www.ameli-carte-renouv.com
    Munissez-vous de votre carte bancaire.
    Sans action, vos remboursements seront
    définitivement suspendus.
    Cordialement,
    Votre conseiller
- id: other_119
  sender_type: other
  letter_date: 2026-11-19
  deadline: null
  amount: {eur: 132.58, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Énergie des Vallées
    Service clients
    Facture d'électricité du 19 nov. 2026
    M. Paulo TAVARES
    Client 60 118 442
    Consommation du 17/09 au 16/11/2026
    Abonnement 26,40 €
    Consommation 68,10 €
    Taxes et TVA 38,08 €
    Total TTC 132,58 €
    Ce montant sera prélevé le 04/12/2026.
    Vous n'avez aucune démarche à faire.
    Prochaine facture vers le 19/01/2027.
    Prochain relevé vers le 16/01/2027.
    Votre contrat
    Souscrit le 02/05/2025
    Option base, 6 kVA
    Lieu de consommation :
    9 rue du Lavoir, 65100 LOURDES
    Ancien index 8 114
    Nouvel index 8 622
    Facture précédente : 98,12 €, réglée le 05/10/2026
    Tarifs en vigueur au 1er août 2026
    SA au capital de 8 500 000 €
- id: other_120
  sender_type: other
  letter_date: 2026-10-08
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    REGISTRE NATIONAL DES INDÉPENDANTS
    Service des enregistrements
    Date : 08/10/2026
    KOVAC MILAN EI
    12 rue Haute
    68100 MULHOUSE
    SIREN 934 118 207
    Création : 29/09/2026
    FICHE D'ENREGISTREMENT
    Suite à votre immatriculation,
    veuillez vérifier vos données
    et retourner le coupon.
    Inscription au registre 165,00
    TVA 20 % 33,00
    TOTAL À PAYER 198,00 €
    Paiement sous 8 jours
    Chèque à l'ordre de RNI
    Sans paiement, vos données
    ne seront pas publiées.
    Signature :
    Offre facultative à caractère publicitaire.
    Société privée sans lien avec
    le greffe ou l'INSEE.
    RNI Ltd, Tallinn
- id: other_121
  sender_type: other
  letter_date: 2027-06-14
  deadline: 2027-07-09
  amount: {eur: 310.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CROUS de Poitiers
    Service vie étudiante
    Poitiers, le 14 juin 2027
    Mme Hana SATO
    Objet : séjour culturel d'été
    Madame,
    Votre candidature au séjour du 2 au 9 août
    2027 est retenue.
    Coût réel du séjour : 520 €
    Prise en charge : 210 €
    Votre participation s'élève à 310 €.
    Elle doit nous parvenir le 9 juillet 2027
    dernier délai, faute de quoi votre place
    sera attribuée à un autre étudiant.
    Le service culturel
- id: other_122
  sender_type: other
  letter_date: null
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    ANTAl - Service des amendes
    DERNIER RAPPEL
    Dossier n° 7781-FR
    Madame, Monsieur,
    Vous avez un retard de paiement de 35,00 €
    pour stationnement.
    Sans reglement sous 48h, le montant sera
    porte a 135,00 € et 3 points seront retires.
    Scannez le QR code ou allez sur
    antai-dossier-paiement.net
    Saisissez votre numero de carte
    et son cryptogramme.
    Aucun cheque accepte.
    Ne contactez pas votre tresorerie.
    L'officier du recouvrement
- id: other_123
  sender_type: other
  letter_date: 2027-03-08
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Direction Générale des Impôts Publics
    Service remboursement
    Paris, le 8 mars 2027
    Référence RB-20977
    Cher contribuable,
    Après les derniers calculs de votre activité,
    vous êtes admissible à un remboursement
    de 328,60 €.
    Pour le recevoir, envoyez avant le 12 mars 2027
    une photo recto verso de votre carte bancaire à
    remboursement.dgfip@outlook.com
    Passé cette date la somme sera perdue.
    Merci de votre confiance.
    Le conciliateur fiscal adjoint
    Tous droits réservés
- id: other_124
  sender_type: other
  letter_date: 2026-06-02
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    PREFECTURE - POLE ETRANGERS
    Service des creneaux prioritaires
    Le 2 juin 2O26
    Madame, Monsieur,
    Un rendez-vous pour votre titre de sejour
    est pre-reserve le 16 juin 2026 a 9h.
    Pour le confirmer, des frais de reservation
    de 180 € sont exiges avant le 5 juin.
    Achetez des coupons PCS ou Transcash
    et envoyez les codes par WhatsApp
    au 06 39 98 44 10.
    Sans paiement, une obligation de quitter
    le territoire sera prononcee.
    Ne vous deplacez pas au guichet.
    L'agent instructeur
- id: other_125
  sender_type: other
  letter_date: 2026-09-21
  deadline: 2026-10-21
  amount: {eur: 163.20, direction: due}
  is_scam: false
  is_serious: false
  text: |
    MUTUELLE DU LITTORAL ASSURANCES
    Service cotisations
    79000 NIORT
    Mme Daria IVANOVA
    15 quai des Mouettes
    17000 LA ROCHELLE
    Niort, le 21 septembre 2026
    Sociétaire 5510284
    Contrat habitation H-2
    Mise en demeure
    Madame,
    Votre cotisation, échue le 1er août 2026,
    reste impayée malgré notre rappel
    du 25 août.
    Cotisation annuelle 151,20 €
    Frais de recommandé 12,00 €
    Somme due 163,20 €
    Faute de paiement dans les 30 jours
    suivant l'envoi de cette lettre,
    vos garanties seront suspendues.
    Nous résilierons le contrat 10 jours plus tard.
    Article L. 113-3 du code des assurances
    Le responsable des cotisations
    Société d'assurance mutuelle
- id: other_126
  sender_type: other
  letter_date: 2026-12-01
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    CAF - Service des primes
    Notification du 1er décembre 2026
    Réf. NOEL-26-4410
    Cher allocataire,
    Une prime exceptionnelle de 457,35 €
    est en attente sur votre dossier.
    Pour la débloquer, acquittez les frais de
    traitement de 14,90 € avant le 6 décembre
    à l'adresse suivante :
    https://caf-mes-primes.info
    Vous devrez saisir votre mot de passe
    et vos coordonnées de carte.
    Aucun rappel ne sera envoyé.
    Bien à vous,
    La direction nationale
- id: other_127
  sender_type: other
  letter_date: 2027-01-11
  deadline: 2027-02-05
  amount: null
  is_scam: false
  is_serious: false
  text: |
    UNIVERSITÉ DE LORRAINE
    Scolarité des masters
    Nancy, le 11 janvier 2027
    Mme Aigerim SADYKOVA
    N° étudiant 32604418
    Objet : convention de stage
    Madame,
    Votre stage se déroulera du 1er mars
    au 27 août 2027, avec une gratification
    de 700 € par mois.
    Les trois exemplaires signés sont attendus
    au secrétariat pour le vendredi 5 février.
    Sans convention, le stage ne peut commencer.
    Bien cordialement,
    La responsable de scolarité
- id: other_128
  sender_type: other
  letter_date: 2027-02-09
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    CABINET DE MAITRE DUPONT
    Huissier de justice international
    Paris, le 9 fevrier 2O27
    AVIS DE SAISIE IMMEDIATE
    A l'attention de l'occupant
    Vous etes redevable de 1 249,00 € pour un
    abonnement a une loterie.
    Nos agents viendront avec la police le
    12 fevrier 2027 saisir vos biens.
    Pour annuler, envoyez 490 € par Western Union
    sous 24 heures a notre tresorier.
    Contact : etude.dupont.saisie@gmail.com
    N'en parlez pas a votre banque.
    Tout refus entraine une peine de prison.
    Maitre Dupont
- id: other_129
  sender_type: other
  letter_date: 2026-08-10
  deadline: 2026-08-24
  amount: {eur: 122.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    TRANSPORTS DE L'AGGLO
    Service recouvrement des infractions
    Le 10 août 2026
    M. Samuel GEBRE
    PV n° 0774120 du 17/07/2026, ligne 4
    Monsieur,
    Vous avez voyagé sans titre valable et
    n'avez pas réglé sur place.
    Indemnité forfaitaire 72 €
    Frais de dossier 50 €
    Montant dû 122 €
    À régler en agence d'ici au 24 août 2026.
    À défaut, le dossier ira au Trésor public
    et l'amende sera portée à 180 €.
    Société d'économie mixte au capital de 900 000 €
- id: other_130
  sender_type: other
  letter_date: 2027-04-15
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    SERVICE DE VALIDATION DES VISAS
    Partenaire OFII France
    Bureau central
    75008 PARIS
    Le 15 avril 2027
    Mme Leila SHIRAZI
    Résidence du Parc
    33400 TALENCE
    Dossier VLS-27-00918
    Madame,
    Votre inscription à la formation civique
    obligatoire n'est pas finalisée.
    Frais d'inscription 149,00 €
    Certificat d'intégration 90,00 €
    Total 239,00 €
    À verser avant le 22 avril 2027
    par virement instantané.
    Bénéficiaire : M. K. Martin
    IBAN LT00 0000 1111 2222 3333
    Envoyez la preuve à
    dossier@ofii-validation-gouv.com
    Sans paiement, votre visa sera annulé
    et vous devrez quitter la France.
    Le directeur des validations
- id: other_131
  sender_type: other
  letter_date: 2026-09-17
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    OFFICE DE L'AFFICHAGE LÉGAL
    Bulletin de conformité 2026
    Émis le 17/09/2026
    EI FATIMA ZAHRA COUTURE
    Entreprise créée le 04/09/2026
    RAPPEL : AFFICHAGE OBLIGATOIRE
    Tout manquement est passible
    d'une amende de 1 500 €.
    Montant à régler : 214,80 €
    Date limite : 28/09/2026
    Retournez le coupon avec votre chèque
    ou payez sur registre-affichage-officiel.eu
    Offre commerciale non obligatoire, émise par une
    société indépendante de toute administration.
    Le paiement vaut abonnement de 36 mois.
- id: other_132
  sender_type: other
  letter_date: 2027-03-30
  deadline: null
  amount: {eur: 76.41, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    GAZ DE L'EST
    Service résiliations
    TSA 20455
    M. Pavel NOVAK
    3 rue du Moulin
    67500 HAGUENAU
    Facture de clôture du 30/03/2027
    N° 2703 55120
    Contrat résilié le 22/03/2027
    Ancien index 4 118
    Nouvel index 4 502
    Abonnement 88,20 €
    Consommation 341,46 €
    Taxes 133,93 €
    Total TTC 563,59 €
    Mensualités déjà payées -640,00 €
    Total en votre faveur 76,41 €
    Nous vous rembourserons par virement
    dans un délai de 14 jours.
    Votre mandat de prélèvement est annulé.
    En cas de litige, vous pouvez saisir
    le médiateur national de l'énergie.
    Merci de votre fidélité.
    SA au capital de 12 000 000 €
- id: other_133
  sender_type: other
  letter_date: 2026-08-27
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    La Banque Postale Securite
    Departement anti-fraude
    Le 27 aout 2O26
    Cher(e) client(e),
    Un debit suspect de 899,00 € a ete detecte.
    Votre carte doit etre remplacee d'urgence.
    Renvoyez-la dans l'enveloppe jointe
    avant le ler septembre 2026,
    sans abimer la puce, et inscrivez
    votre code confidentiel ici : _ _ _ _
    Vous pouvez aussi scanner le QR code :
    labanquepostale-certicode.top
    Sinon votre compte sera ferme.
    Ce courrier est confidentiel.
    Le service securite
- id: other_134
  sender_type: other
  letter_date: 2027-05-11
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    MON COMPTE FORMATION
    Centre national des droits
    Le 11 mai 2027
    DERNIER AVIS
    Madame, Monsieur,
    Vos droits de 2 140 € expirent le 31 mai 2027.
    Nous pouvons les convertir en argent
    versé sur votre compte.
    Retournez votre numéro de sécurité sociale,
    votre mot de passe FranceConnect
    et 39 € de frais de déblocage.
    Réponse sous 5 jours sur
    cpf-gouv-retrait.com
    Ne laissez pas l'État reprendre votre argent.
    Le service des bénéficiaires
- id: other_135
  sender_type: other
  letter_date: 2026-10-14
  deadline: 2026-10-26
  amount: {eur: 57.98, direction: due}
  is_scam: false
  is_serious: false
  text: |
    NOVA MOBILE
    Service clients
    Le 14.10.2026
    M. Kofi MENSAH
    Ligne 06 39 98 12 77
    Objet : prélèvement rejeté
    Bonjour,
    Votre banque a rejeté le prélèvement
    du 08.10.2026.
    Il vous reste 57€98 à régler.
    Payez par carte dans votre espace client
    avant le 26.10.2026 pour éviter la coupure.
    La remise en service serait facturée 10€.
    Prochaine facture : 01.11.2026
    Votre service clients
- id: other_136
  sender_type: other
  letter_date: 2026-11-12
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    GENDARMERIE NATIONALE - EUROPOL
    Brigade de protection numerique
    CONVOCATION JUDICIAIRE
    Le l2 novembre 2026
    A votre attention,
    Vous faites l'objet de poursuites apres
    une saisie informatique.
    Loi 390-1 de mars 2007
    Une amende amiable de 4 850 € permet
    de classer le dossier en toute discretion.
    Reglement en bitcoin ou en cartes cadeaux
    dans un delai strict de 72 heures.
    Ecrivez a : brigade.tribunal.paris@proton.me
    Sinon un mandat d'arret sera lance.
    Le General directeur
- id: other_137
  sender_type: other
  letter_date: 2027-02-10
  deadline: 2027-03-03
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFPRA
    Office français de protection des réfugiés et apatrides
    Fontenay-sous-Bois, le 10/02/2027
    M. Tashi NORBU
    Dossier 27-01-04418
    Convocation à un entretien
    Monsieur,
    Votre demande a été introduite le 14/01/2027.
    Vous êtes invité à vous présenter à l'Office
    le 03/03/2027 à 09:00.
    L'entretien se déroulera en tibétain.
    Apportez les originaux de vos documents et
    l'attestation délivrée par la préfecture.
    Convention de Genève du 28 juillet 1951
    Le chef de division
- id: other_138
  sender_type: other
  letter_date: 2027-01-27
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    INFO-KBIS EUROPE
    Répertoire central des sociétés
    Service facturation
    Avis n° 2027/00871
    Date : 27 janvier 2027
    SASU NOOR TRANSPORT
    3 rue de l'Industrie
    93120 LA COURNEUVE
    Parution au BODACC : 19/01/2027
    APPEL DE COTISATION
    Attribution du numéro de TVA 240,00
    Publication annuelle 156,00
    Frais de dossier 24,00
    Net à payer 420,00 EUR
    Échéance : 10/02/2027
    Virement uniquement
    IBAN BG00 TEST 0000 1234 5678 90
    Sans règlement, votre fiche sera radiée
    de notre répertoire.
    Conditions : la présente est une offre
    d'insertion dans un annuaire privé.
    Elle ne remplace aucune formalité légale.
    Reconduction tacite chaque année.
    For juridique : Sofia
- id: other_139
  sender_type: other
  letter_date: 2026-07-06
  deadline: 2026-09-04
  amount: {eur: 254.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Université de Tours
    Direction de la formation
    Service des inscriptions
    M. Thiago ALMEIDA
    Résidence Grandmont
    37200 TOURS
    Tours, le 6 juillet 2026
    Objet : inscription en master 1
    Monsieur,
    Le jury du 19 juin a retenu
    votre candidature.
    Les cours débutent le 14 septembre 2026.
    Droits différenciés 3 941 €
    Exonération partielle -3 687 €
    Droits à acquitter 254 €
    Le paiement s'effectue en ligne.
    Clôture des inscriptions :
    vendredi 4 septembre 2026
    Votre attestation CVEC (105 €)
    nous est bien parvenue.
    Le service est fermé
    du 24 juillet au 19 août.
    Arrêté du 19 avril 2019
    Le directeur de la formation
- id: other_140
  sender_type: other
  letter_date: null
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    SERVICE POSTAL DES DOUANES
    AVIS DE PASSAGE
    Pli n° FR 8841 2207
    Expéditeur : Préfecture
    Contenu : titre de séjour
    Nous n'avons pas pu livrer votre document.
    Des frais de nouvelle présentation
    de 3,49 € sont à régler sous 2 jours.
    Flashez le code ou tapez
    laposte-relivraison-ants.click
    Carte bancaire uniquement.
    Confirmez ensuite le code reçu par SMS
    à notre opérateur.
    Tout pli non réclamé sera détruit.
    Votre facteur
- id: other_141
  sender_type: other
  letter_date: 2026-04-24
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    CENTRE NATIONAL D'IMMATRICULATION
    SOCIALE DES ÉTUDIANTS
    Agréé Sécurité sociale
    BP 9918 PARIS
    Le 24 avril 2026
    M. Chinedu EZE
    Cité universitaire, bât. B
    63000 CLERMONT-FERRAND
    Dossier NIR-26-77120
    Objet : votre numéro définitif
    Monsieur,
    Votre numéro provisoire sera
    supprimé le 4 mai 2026.
    L'attribution du numéro définitif
    est désormais payante.
    Immatriculation 69,00 €
    Fabrication carte Vitale 20,00 €
    Total à régler 89,00 €
    Payez avant le 30 avril 2026 sur
    www.secu-etudiants-ameli.online
    Votre CPAM n'a pas accès à ce dossier :
    inutile de la contacter.
    Sans paiement, la préfecture sera avertie.
    Le service des immatriculations
- id: other_142
  sender_type: other
  letter_date: 2026-07-13
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    URSSAF RECOUVREMENT NATIONAL
    Le 13 juillet 2O26
    Objet : changement de coordonnees bancaires
    Cher cotisant,
    Votre compte presente un impaye de 684,00 €.
    Notre site etant en maintenance, ne payez pas
    depuis votre espace habituel.
    Effectuez un virement immediat sur
    notre nouveau compte :
    ES00 0000 4444 5555 6666 7777
    Titulaire : GLOBAL PAY SL
    Delai : avant le 16 juillet 2026
    Preuve a envoyer a urssaf-regul@mail.com
    Sinon votre SIRET sera supprime.
    Le chef du recouvrement
- id: other_143
  sender_type: other
  letter_date: 2027-04-20
  deadline: 2027-05-20
  amount: {eur: 96.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CENTRE HOSPITALIER DU VAL VERT
    Bureau des entrées
    Facture n° 27-118420
    Émise le 20/04/2027
    Patiente : Mme Hiba SALEH
    Née le 08/09/1993
    Séjour du 22/03/2027 au 25/03/2027
    Frais de séjour 2 840,00 €
    Part Assurance Maladie -2 840,00 €
    Forfait journalier 80,00 €
    Télévision 16,00 €
    À votre charge : 96,00 €
    Règlement à 30 jours, date de facture.
    Votre mutuelle peut vous rembourser ce forfait.
    Le régisseur de l'hôpital
- id: other_144
  sender_type: other
  letter_date: 2027-03-16
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    FRANCE TRAVAIL RECRUTEMENT
    Cellule emploi des étrangers
    Le 16 mars 2027
    Félicitations,
    Vous êtes retenu sans entretien pour un poste
    de magasinier payé 2 900 € net,
    à partir du 5 avril 2027.
    Pour activer votre inscription et
    votre autorisation de travail,
    versez 120 € de frais de dossier
    en recharges Neosurf avant le 20 mars.
    Envoyez les codes et votre passeport à
    francetravail.embauche@yahoo.com
    Places limitées.
    Le directeur des embauches
- id: other_145
  sender_type: other
  letter_date: 2026-11-27
  deadline: null
  amount: {eur: 1486.22, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    SARL BÂTI-SUD
    Service paie
    Narbonne, le 27 novembre 2026
    M. Yaya COULIBALY
    Objet : salaire de novembre
    Période du 01/11/2026 au 30/11/2026
    Date d'entrée : 09/03/2026
    Salaire brut 1 905,41 €
    Cotisations Urssaf et retraite 419,19 €
    Impôt à la source 0,00 €
    Net à payer au salarié 1 486,22 €
    Nous virerons ce montant sur votre compte
    le 30/11/2026.
    Congés acquis : 22 jours
    Document à conserver sans limitation de durée
- id: other_146
  sender_type: other
  letter_date: 2026-10-22
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Service comptabilite de votre bailleur
    Le 22 octobre 2O26
    URGENT - NOUVEAU RIB
    Cher locataire,
    Suite a un audit, notre compte est bloque.
    Votre loyer de novembre, 720,00 €, doit etre
    vire avant le 28 octobre sur le compte
    personnel de notre comptable :
    Mme A. Smith
    IBAN MT00 TEST 0000 0000 1234
    N'appelez pas l'agence, nos lignes sont coupees.
    Confirmez uniquement a
    gestion.loyers.service@gmail.com
    Tout retard entrainera l'expulsion sous 48h.
    La comptabilite
- id: other_147
  sender_type: other
  letter_date: 2026-12-04
  deadline: 2026-12-19
  amount: {eur: 249.50, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RECOUVRA SAS
    Societe de recouvrement amiable
    Le O4/12/2026
    Mme Paola MENDEZ
    Creancier : Club Forme Plus
    Madame,
    Votre abonnement du 10 janvier 2026 est impaye.
    Principal 239,60 €
    Interets 9,90 €
    Total reclame 249,5O €
    Adressez-nous ce montant sous quinzaine.
    A defaut, notre client pourra saisir le tribunal
    et mandater un commissaire de justice.
    Art. R. 124-4 du code des procedures civiles d'execution
    SAS au capital de 50 000 €
- id: other_148
  sender_type: other
  letter_date: 2027-06-01
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    MINISTÈRE DE LA TRANSITION ROUTIÈRE
    Service Crit'Air
    Paris, le 1er juin 2027
    Au titulaire du véhicule
    Madame, Monsieur,
    Votre vignette n'est plus conforme
    depuis le décret du 2 mai 2027.
    Commandez la nouvelle avant le 10 juin 2027
    au tarif réglementé de 59,90 €.
    Site unique : www.critair-gouv-fr.org
    Renseignez votre carte bancaire et
    vos identifiants de banque en ligne.
    À défaut : amende de 750 € et
    immobilisation immédiate du véhicule.
    Le délégué ministériel
