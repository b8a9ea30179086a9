# Fictional, model-labelled letters.
- id: held_out_other_01
  text: |
    ASSURANCE MALADIE
    Service national de renouvellement
    Paris, le 5 février 2026
    Réf. CV3-77120
    Cher(e) assuré(e),
    Votre carte Vitale arrive à expiration.
    La nouvelle carte Vitale V3 est obligatoire.
    Commandez-la avant le 12 février 2026 sur
    www.ameli-carte-renouvellement.com
    Frais d'expédition : 2,95 €
    payables uniquement par carte bancaire.
    Sans action de votre part, vos remboursements
    seront définitivement suspendus.
    Cordialement,
    Votre conseiller Ameli
  sender_type: other
  letter_date: 2026-02-05
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_02
  text: |
    EDF
    Service clients
    TSA 21941
    62978 Arras Cedex 9
    Facture du 19/01/2026
    N° 31 440 782 115
    Mme Salma IDRISSI
    10 rue des Tanneurs
    68000 Colmar
    Point de livraison 05 1187 4402 9931
    Consommation du 17/11/2025 au 16/01/2026
    642 kWh
    Abonnement 23,46 €
    Électricité 84,92 €
    Taxes et contributions 28,98 €
    TVA 27,47 €
    Total TTC 164,83 €
    À payer avant le 03/02/2026
    Prochaine facture vers le 19/03/2026
    Prochain relevé vers le 16/03/2026
    Vous pouvez utiliser votre chèque énergie.
    Tout retard entraîne une pénalité minimale de 7,50 €.
    Retrouvez vos factures sur edf.fr
    Document à conserver 5 ans
  sender_type: other
  letter_date: 2026-01-19
  deadline: 2026-02-03
  amount: {eur: 164.83, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_other_03
  text: |
    REGISTRE NATIONAL DES ENTREPRENEURS INDÉPENDANTS
    Service des enregistrements
    66 avenue des Champs-Élysées
    75008 Paris
    FICHE D'ENREGISTREMENT
    Date : 02/06/2026
    Identifiant RNEI 442 871
    M. Souleymane TOURE
    Nettoyage de locaux
    4 rue Racine
    93140 Bondy
    Votre entreprise a été créée le 22/05/2026.
    Vérifiez vos données et retournez ce bulletin
    avec votre règlement sous 8 jours.
    Inscription au registre 165,00
    TVA 20 % 33,00
    Montant à régler 198,00 €
    Chèque à l'ordre de RNEI
    Sans paiement, votre fiche ne sera pas publiée.
    Date et signature :
    Offre facultative à caractère publicitaire.
    Société privée sans lien avec l'INSEE ou le greffe.
    Abonnement reconduit tacitement chaque année.
    CGV au verso
  sender_type: other
  letter_date: 2026-06-02
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_04
  text: |
    REPUBLIQUE FRANCAISE
    ANTAl - Service des amendes impayees
    DERNIER RAPPEL
    Le 13/1O/2026
    Dossier FR-889201
    Madame, Monsieur,
    Vous avez un retard de paiement de 35,00 €
    pour une infraction de stationnement.
    Regularisez sous 48h, sinon le montant
    passera a 375 € et votre permis sera suspendu.
    Scannez le QR code ou rendez-vous sur
    amendes-gouv-paiement.info
    Munissez-vous de votre carte bancaire.
    Aucun cheque ne sera accepte.
    Le service du recouvrement
  sender_type: other
  letter_date: 2026-10-13
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_05
  text: |
    Direction Générale des Finances Publiques
    Cellule des remboursements
    Le 2 mars 2027
    Cher contribuable,
    Après les derniers calculs de votre exercice fiscal,
    vous êtes admissible à recevoir un
    remboursement de 428,60 €.
    Pour l'obtenir, complétez le formulaire sur
    https://impots-gouv.remboursement-fr.net
    avant le 9 mars 2027.
    Il vous sera demandé le numéro de votre carte,
    sa date d'expiration et le cryptogramme.
    Passé cette date, la somme sera perdue.
    Le conciliateur fiscal adjoint
    Merci de ne pas contacter votre centre des impôts.
  sender_type: other
  letter_date: 2027-03-02
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_06
  text: |
    Mutuelle des Deux Rives
    Assurance habitation
    Avis d'échéance 2027
    Niort, le 20 novembre 2026
    M. Ismail WARDAK
    3 rue des Écoles 79000 Niort
    Contrat H 5520 118, appartement de 2 pièces
    Période du 01/01/2027 au 31/12/2027
    Mobilier assuré jusqu'à 12 000 €
    Franchise 150 €
    Cotisation annuelle TTC : 187,44 €
    Elle sera prélevée sur votre compte le 6 janvier 2027.
    Ne nous envoyez aucun règlement.
    L'attestation destinée à votre bailleur est jointe.
    Entreprise régie par le code des assurances
  sender_type: other
  letter_date: 2026-11-20
  deadline: null
  amount: {eur: 187.44, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_other_07
  text: |
    MINISTERE DE L'INTERIEUR
    Prefecture - Service des etrangers
    Cellule de traitement accelere
    Le 25 janvier 2O27
    Madame, Monsieur,
    Un creneau est disponible pour votre titre de sejour
    le 4 fevrier 2027 a 9h00.
    Pour le reserver, vous devez verser des frais
    de rendez-vous de 18O euros dans les 24 heures.
    Achetez des coupons PCS dans un bureau de tabac
    et envoyez les codes avec la photo du passeport a
    prefecture.rdv.etrangers@gmail.com
    Sans paiement, votre dossier sera annule
    et une OQTF sera prononcee.
    Le chef de service
  sender_type: other
  letter_date: 2027-01-25
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_08
  text: |
    CAF - Allocations Familiales
    Pôle des aides exceptionnelles
    17 août 2026
    Madame, Monsieur,
    Bonne nouvelle ! Votre foyer a été sélectionné pour
    la prime de solidarité de 615 €.
    Notre virement n'a pas pu aboutir.
    Confirmez votre identité dans les 3 jours sur
    caf-mesprimes.org
    en indiquant votre numéro de sécurité sociale,
    votre mot de passe et vos identifiants bancaires.
    Un conseiller vous appellera pour valider
    le code reçu par SMS.
    Ceci est notre dernier message.
    La direction des prestations
  sender_type: other
  letter_date: 2026-08-17
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_09
  text: |
    Collège Jean Moulin
    Service de l'intendance
    12 rue des Sports 28100 Dreux
    Aux parents de Yusuf ARSLAN, 5e B
    Dreux, le 19 mars 2027
    Madame, Monsieur,
    La classe visitera le Mont-Saint-Michel
    les 20 et 21 mai 2027.
    La participation demandée aux familles est de 48 €.
    Merci de remettre le règlement et l'autorisation
    signée au professeur principal
    pour le vendredi 9 avril.
    Le fonds social du collège peut vous aider.
    La mairie prend en charge le transport.
    La principale
  sender_type: other
  letter_date: 2027-03-19
  deadline: 2027-04-09
  amount: {eur: 48.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_other_10
  text: |
    LA BANQUE POSTALE
    Département sécurité et fraude
    Paris, le 4 décembre 2026
    Référence : SEC-20418
    COURRIER CONFIDENTIEL
    Cher client,
    Une opération suspecte de 899,00 €
    a été détectée le 2 décembre.
    Votre carte doit être remplacée.
    Suivez ces étapes avant le 11 décembre 2026 :
    1. Inscrivez votre code secret à 4 chiffres
    dans la case ci-dessous.
    2. Placez votre carte dans l'enveloppe jointe,
    sans abîmer la puce.
    3. Remettez le pli à notre coursier.
    Code : _ _ _ _
    Pour les besoins de l'enquête,
    n'en parlez pas à votre conseiller.
    Sans retour de votre part, tous vos comptes
    seront bloqués.
    Assistance : 07 56 00 41 18
    securite@labanquepostale-verif.com
    Le directeur de la sécurité
    Merci de votre confiance
  sender_type: other
  letter_date: 2026-12-04
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_11
  text: |
    AFFICHAGE LÉGAL DES ENTREPRISES
    Bureau central de conformité
    Notification du 10/05/2027
    Mme Ling ZHAO, micro-entreprise
    8 rue Voltaire 10000 Troyes
    AVIS DE MISE EN CONFORMITÉ
    Suite à votre immatriculation du 28/04/2027,
    votre affichage obligatoire n'est pas enregistré.
    Son absence est passible d'une amende de 1 500 €.
    Montant à acquitter : 214,80 €
    Date limite : 24/05/2027
    Paiement sur conformite-affichage-france.com
    Détachez le talon ci-dessous.
    Offre commerciale non obligatoire émanant d'une
    société indépendante de toute administration.
  sender_type: other
  letter_date: 2027-05-10
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_12
  text: |
    Maitre Jean DUPONT
    Huissier de justice international
    AVIS DE SAISIE IMMEDIATE
    Le 2l avril 2026
    A l'attention du debiteur,
    Vous restez devoir 487,5O € pour un abonnement impaye.
    Sans reglement sous 72 heures, nous viendrons
    avec la police saisir vos meubles.
    Seul moyen d'arreter la procedure :
    acheter des recharges Transcash et transmettre
    les codes par WhatsApp au 06 39 98 12 44.
    Aucun paiement a l'etude.
    Aucune contestation n'est possible.
    Contact : etude.dupont.huissier@outlook.fr
    Maitre Dupont
  sender_type: other
  letter_date: 2026-04-21
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_13
  text: |
    Centre hospitalier universitaire de Nîmes
    Consultations de cardiologie
    Place du Pr Robert Debré
    30029 Nîmes Cedex 9
    IPP 004417902
    Mme Fatima BOUKHARI
    Née le 30/01/1964
    2 place Galilée
    30900 Nîmes
    Nîmes, le 12/05/2026
    Madame,
    À la demande de votre médecin (courrier du 4 mai),
    nous vous confirmons votre rendez-vous avec
    le docteur Salles :
    Mardi 23 Juin 2026 à 10:40
    Bâtiment Carémeau Sud, niveau 1
    Passez d'abord au bureau des entrées avec :
    - une pièce d'identité
    - votre carte Vitale ou votre attestation CPAM
    - votre carte de mutuelle
    - vos dernières ordonnances
    Un interprète peut être joint par téléphone.
    Parking : 1,20 € de l'heure.
    Le secrétariat
  sender_type: other
  letter_date: 2026-05-12
  deadline: 2026-06-23
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_other_14
  text: |
    La Poste - Avis de passage
    Votre colis n° 6A 1187 4420 913
    n'a pas pu être distribué.
    Motif : affranchissement insuffisant
    Frais restant dus : 1,95 €
    Pour programmer une nouvelle livraison,
    flashez le code ci-contre
    ou saisissez l'adresse :
    laposte-relivraison-colis.top
    Vous avez 2 jours pour confirmer
    vos coordonnées et votre carte bancaire.
    Au-delà, le colis sera détruit.
    Ce colis ne peut pas être retiré
    en bureau de poste.
    Le service livraison
  sender_type: other
  letter_date: null
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_15
  text: |
    GENDARMERIE NATIONALE - EUROPOL
    Brigade de protection numérique
    CONVOCATION EN JUSTICE
    Paris, le 12 février 2027
    Mandat n° 0417/TJ/2027
    À votre attention,
    Après une saisie informatique, vous faites l'objet
    de poursuites devant le tribunal pour
    consultation de sites interdits.
    Envoyez vos justifications sous 72 heures à
    brigade.enquete.gouv@protonmail.com
    Un règlement à l'amiable de 4 850 € par virement
    ou en bitcoin permet de classer l'affaire discrètement.
    Sinon vous serez arrêté et votre famille informée.
    Le Directeur général
  sender_type: other
  letter_date: 2027-02-12
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_16
  text: |
    Mon Compte Formation
    en partenariat avec France Travai1
    Le O9/09/2026
    ALERTE : vos droits vont expirer
    Madame, Monsieur,
    Vous disposez de 1 85O € sur votre CPF.
    Ils seront definitivement perdus le 30 septembre 2026.
    Nous pouvons les convertir en cheque cadeau
    et vous offrir une tablette.
    Communiquez votre numero de securite sociale
    et votre mot de passe FranceConnect
    a votre conseiller au 07 57 00 22 19
    ou sur cpf-droits-activation.com
    Offre reservee aux 100 premiers appels.
    Le service des beneficiaires
  sender_type: other
  letter_date: 2026-09-09
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_17
  text: |
    Université de Lorraine
    Direction de la scolarité
    M. Rado RAKOTO
    Résidence Boudonville 54000 Nancy
    Nancy, le 28 juin 2027
    Monsieur,
    Le jury du 22 juin vous a admis en troisième année
    de licence d'informatique.
    Pour conserver votre place, procédez à votre
    inscription administrative en ligne.
    Ouverture du serveur : 5 juillet 2027
    Clôture des inscriptions : 16 juillet 2027
    Les cours commenceront le 6 septembre.
    Cette lettre peut être présentée à la préfecture.
    La responsable de la scolarité
  sender_type: other
  letter_date: 2027-06-28
  deadline: 2027-07-16
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_other_18
  text: |
    URSSAF
    Service régularisation des indépendants
    TSA 00001
    75000 Paris
    Le 15 avril 2027
    Dossier n° URS-2027-55018
    Objet : changement de coordonnées bancaires
    et solde impayé
    Cher cotisant,
    Un contrôle automatique fait apparaître :
    Cotisations 2026 341,00 €
    Frais de dossier 49,00 €
    Total 390,00 €
    Notre compte habituel étant en maintenance,
    n'utilisez pas votre espace en ligne.
    Effectuez un virement instantané
    au plus tard le 19 avril 2027 vers :
    Bénéficiaire : URS GESTION LTD
    IBAN : LT00 3250 0000 4471 0928
    Envoyez la preuve du virement à
    recouvrement@urssaf-regularisation.eu
    À défaut, votre SIRET sera supprimé.
    Le directeur du recouvrement
    Ne pas répondre par courrier
  sender_type: other
  letter_date: 2027-04-15
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_19
  text: |
    Office de l'Immigration et de l'Integration
    OFII - Bureau des certificats
    Paris le 1O juillet 2026
    Cher signataire,
    Votre formation civique est desormais payante.
    Pour recevoir votre certificat d'integration
    sans assister aux cours ni passer d'examen,
    reglez la somme de 29O € avant le 20 juillet 2026
    par Western Union au nom de notre agent comptable,
    M. Paul Martin.
    Transmettez le numero du transfert a
    ofii.certificats@yahoo.com
    Faute de paiement votre visa sera annule.
    Veuillez agreer nos salutation.
    Le Directeur
  sender_type: other
  letter_date: 2026-07-10
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_20
  text: |
    Orange
    Service clients internet
    M. Nikola JOVANOVIC
    14 rue de Belfort 25000 Besancon
    Le ll/08/2026
    N° client 044 718 2290
    Monsieur,
    Votre abonnement est resilie depuis le 24/07/2026.
    Nous avons bien recu votre Livebox le 03/08/2026.
    Votre facture de cloture fait apparaitre
    un avoir de 39,99 € TTC.
    Il vous sera rembourse sous 15 jours sur le compte
    habituellement preleve.
    Inutile de nous communiquer vos coordonnees bancaires.
    Votre service clients
  sender_type: other
  letter_date: 2026-08-11
  deadline: null
  amount: {eur: 39.99, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_other_21
  text: |
    Service comptabilité de votre agence
    Gestion des loyers
    Le 06/07/2027
    Objet : URGENT - nouveau RIB
    Cher locataire,
    Suite à un audit, notre banque a changé.
    Votre loyer de juillet n'a pas été reçu.
    Annulez votre prélèvement et virez 680,00 €
    avant le 9 juillet 2027 sur le compte suivant :
    Titulaire : M. K. Bernard
    IBAN ES00 2100 0000 5512 0473 8816
    Nos lignes étant en panne, n'appelez pas l'agence.
    Écrivez seulement à compta.loyers.gestion@hotmail.com
    Tout retard entraînera votre expulsion sous 48 h.
    La comptabilité
  sender_type: other
  letter_date: 2027-07-06
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_22
  text: |
    RECOVIA
    Société de recouvrement amiable
    25 rue de la Villette
    69003 Lyon
    Dossier 7741 0928
    Mme Alina MOLDOVAN
    7 rue du Puits
    26000 Valence
    Lyon, le 2 octobre 2026
    Créancier : Mobitel SAS, 4 rue Hoche, Paris
    RELANCE AVANT PROCÉDURE
    Madame,
    Notre client nous a confié vos factures impayées.
    Facture du 05/05/2026 71,85 €
    Facture du 05/06/2026 71,85 €
    Total exigible 143,70 €
    Nous vous invitons à payer sous dix jours,
    par chèque ou dans votre espace client Mobitel.
    À défaut, il pourra demander au tribunal une
    injonction de payer, signifiée par huissier.
    Si vous contestez cette dette, écrivez-nous.
    Les frais de recouvrement restent à la charge
    du créancier (article L. 111-8 du code des
    procédures civiles d'exécution).
    Activité déclarée au procureur de la République
  sender_type: other
  letter_date: 2026-10-02
  deadline: 2026-10-12
  amount: {eur: 143.70, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_other_23
  text: |
    Annuaire Officiel des Societes et de la TVA
    Registre europeen intracommunautaire
    Bruxelles - Paris
    APPEL DE COTISATION du 23/11/2O26
    M. Hakan CELIK
    Maconnerie generale
    SIREN 991 204 118
    Votre numero de TVA doit etre publie dans notre
    registre pour rester visible.
    Droit d'insertion annuel : 497,OO EUR
    Payable sous 14 jours
    IBAN BG00 UNCR 0000 1522 7718 04
    Le paiement vaut commande pour trois ans.
    Ceci est une offre et non une facture.
    Registre prive, inscription facultative.
  sender_type: other
  letter_date: 2026-11-23
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_24
  text: |
    OFPRA
    Office français de protection
    des réfugiés et apatrides
    201 rue Carnot
    94136 Fontenay-sous-Bois Cedex
    Dossier n° 27-01-04418
    Mme Freshta RAHIMI
    née le 11/09/1998
    CADA, 6 rue des Prés
    89000 Auxerre
    Fontenay-sous-Bois, le 24/02/2027
    Convocation à un entretien
    Madame,
    Votre demande d'asile a été introduite
    le 18 janvier 2027.
    Vous êtes priée de vous présenter à l'Office
    le 30/03/2027 à 09h00.
    L'entretien se déroulera en dari.
    Apportez l'attestation délivrée par la préfecture
    et les originaux de vos documents.
    Un avocat ou une association habilitée
    peut vous accompagner.
    Accès : RER A ou E, Val de Fontenay.
    Le chef de division
  sender_type: other
  letter_date: 2027-02-24
  deadline: 2027-03-30
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_other_25
  text: |
    Agence Nationale des Titres de Séjour
    ANEF - Service de fabrication
    Le 17 juin 2027
    Notification n° 5518-TS
    Madame, Monsieur,
    Votre carte de résident de 10 ans est approuvée.
    Elle est retenue dans notre centre d'expédition.
    Une taxe de déblocage de 149,00 € reste à payer
    dans un délai de 5 jours sur
    www.anef-interieur-gouv.fr.titre-sejour.online
    Les timbres fiscaux ne sont pas acceptés.
    Ne vous rendez pas en préfecture.
    Sans paiement, la carte sera détruite et vous
    serez en situation irrégulière.
    Le responsable de la fabrication
  sender_type: other
  letter_date: 2027-06-17
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_26
  text: |
    Association Passerelle des Langues
    Loi du 1er juillet 1901
    9 rue du Marché 72000 Le Mans
    M. Mustafa ADAM
    3 rue d'Irlande 72100 Le Mans
    Le Mans, le 18 décembre 2026
    Cher Mustafa,
    Bravo pour votre réussite à l'examen du 25 novembre !
    Nos locaux sont fermés jusqu'au 3 janvier inclus.
    L'aide aux démarches (Caf, préfecture, impôts)
    reste gratuite en 2027.
    Certaines personnes vendent des rendez-vous 150 €
    contre des coupons PCS : c'est une escroquerie.
    Toute l'équipe vous souhaite de bonnes fêtes.
    La présidente
  sender_type: other
  letter_date: 2026-12-18
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_other_27
  text: |
    INFORMATION MUNICIPALE
    Service du recensement et de l'hygiene
    AVIS A TOUS LES NOUVEAUX RESIDENTS
    Madame, Monsieur,
    Tout etranger installe dans la commune depuis
    le ler janvier 2026 doit figurer au
    registre communal des habitants.
    Votre foyer n'est pas encore recense.
    Frais d'inscription : 59 € par adulte
    A regler sous 7 jours sur
    mairie-recensement-en1igne.com
    Joignez la photo recto verso de votre carte bancaire.
    Tout refus est puni de 750 € d'amende.
    Cette demarche ne peut pas se faire au guichet.
    Le controleur communal
  sender_type: other
  letter_date: null
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
- id: held_out_other_28
  text: |
    Déménagements Lacroix
    ZA des Bruyères
    18000 Bourges
    DEVIS GRATUIT n° D-27-0812
    Date : 03/08/2027
    Mme Irina SOKOLOVA
    4 rue Moyenne
    18000 Bourges
    Trajet : Bourges - Orléans
    Volume estimé : 18 m3
    Date du déménagement : à convenir
    Désignation Prix HT
    Main-d'œuvre 560,00
    Véhicule et carburant 310,00
    Cartons 45,17
    Garantie 40,00
    Total HT 955,17
    TVA 20 % 191,03
    Estimation TTC 1 146,20 €
    Ce devis est indicatif et ne vous engage pas.
    Aucune somme n'est due à ce stade.
    Tarifs en vigueur depuis le 01/04/2027.
    SARL au capital de 30 000 €
    Merci de nous avoir consultés.
  sender_type: other
  letter_date: 2027-08-03
  deadline: null
  amount: {eur: 1146.20, direction: info}
  is_scam: false
  is_serious: false
