# Fictional, model-labelled letters.
- id: held_out_other_01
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
  sender_type: other
  letter_date: 2027-01-11
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_02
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
  sender_type: other
  letter_date: 2027-03-22
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_03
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
  sender_type: other
  letter_date: 2027-02-04
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_04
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
  sender_type: other
  letter_date: 2026-09-02
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_05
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
  sender_type: other
  letter_date: 2027-04-08
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_06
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
  sender_type: other
  letter_date: 2026-11-16
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_07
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
  sender_type: other
  letter_date: 2027-05-19
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_08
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
  sender_type: other
  letter_date: 2027-01-14
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_09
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
  sender_type: other
  letter_date: 2026-10-27
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_10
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
  sender_type: other
  letter_date: 2027-03-03
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_11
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
  sender_type: other
  letter_date: 2027-06-09
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_12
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
  sender_type: other
  letter_date: null
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_13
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
  sender_type: other
  letter_date: 2027-02-24
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_14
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
  sender_type: other
  letter_date: 2026-10-07
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_15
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
  sender_type: other
  letter_date: 2027-01-13
  deadline: 2027-01-28
  amount: {eur: 168.31, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_other_16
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
  sender_type: other
  letter_date: 2027-06-22
  deadline: 2027-07-20
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_other_17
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
  sender_type: other
  letter_date: 2026-12-10
  deadline: null
  amount: {eur: 940.00, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_other_18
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
  sender_type: other
  letter_date: 2027-03-25
  deadline: 2027-04-04
  amount: {eur: 89.97, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_other_19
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
  sender_type: other
  letter_date: 2026-12-18
  deadline: 2027-01-12
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_other_20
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
  sender_type: other
  letter_date: 2027-02-01
  deadline: 2027-02-12
  amount: {eur: 165.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_other_21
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
  sender_type: other
  letter_date: 2026-10-08
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_other_22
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
  sender_type: other
  letter_date: 2027-04-15
  deadline: 2027-05-20
  amount: null
  is_scam: false
  is_serious: false
