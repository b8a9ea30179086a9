# Fictional, model-labelled letters. Full pages with address blocks, legal notices, advertising and payment slips.
- id: batch4-01
  sender_type: tax_office
  letter_date: 2027-08-26
  deadline: 2027-09-15
  amount: {eur: 287, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Liberté • Égalité • Fraternité
    RÉPUBLIQUE FRANÇAISE
    Impôt sur les revenus de 2026
    Avis établi en 2027
    POUR VOUS RENSEIGNER
    Sur impots.gouv.fr, dans votre messagerie
    Par téléphone au 0 809 401 401 du lundi au vendredi de 8h30 à 19h
    Sur place : SIP ROUEN EST, 21 quai Jean Moulin
    MME PETRENKO OLENA
    APPT 12 RESIDENCE DU TRIBUNAL
    76000 ROUEN
    Rôle : 011      Établi le : 26/08/2027      Mis en recouvrement le : 31/08/2027
    Somme à payer
    287,00 €
    Au plus tard le 15/09/2027
    Détail : salaires 24 310 ; abattement 2 431 ; revenu imposable 21 879
    Impôt total 1 142 €   Déjà retenu par l'employeur 855 €
    Votre taux de 4,7 % s'applique dès le 01/09/2027 et jusqu'au 31/08/2028.
    ------------------------------------------
    TIP SEPA     Montant : 287,00 €
    En signant ce mandat vous autorisez votre banque à débiter votre compte. Une demande de
    remboursement doit être présentée dans les 8 semaines suivant la date de débit.
- id: batch4-02
  sender_type: caf
  letter_date: 2027-09-07
  deadline: 2027-09-27
  amount: {eur: 354.09, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ALLOCATIONS FAMILIALES                    MONSIEUR BARRY IBRAHIMA
    Caf de Meurthe-et-Moselle                 4 RUE DE LA MAIRIE
    21 rue de Saint-Lambert                   54500 VANDOEUVRE
    N° allocataire 0912345 K
    Réf. IN4/002                              Nancy, le 7 septembre 2027
    Notification de dette

    Monsieur,
    Vous nous avez signalé le 20 août 2027 votre déménagement du 31 mai 2027. Vous ne pouviez donc plus
    prétendre à l'allocation de logement (118,03 € par mois) de juin à août.
    Le montant à nous reverser est de 354,09 €.
    Vous ne percevez plus de prestations. Nous vous remercions d'effectuer ce remboursement dans les
    20 jours, par carte bancaire sur caf.fr.
    Vous pouvez contester dans les deux mois.
    Recevez, Monsieur, nos salutations distinguées.
    Nouveau ! Avant le 15 septembre 2027, téléchargez la nouvelle application Caf Mon Compte.
    Loi n° 78-17 du 6 janvier 1978 : réponse à vos demandes d'accès sous un mois.
- id: batch4-03
  sender_type: caf
  letter_date: 2026-12-18
  deadline: null
  amount: {eur: 152.45, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CAISSE D'ALLOCATIONS FAMILIALES DE LA DRÔME
    Valence, le 18 décembre 2026

    Madame,
    Vos droits ont été recalculés avec vos revenus de décembre 2025 à novembre 2026 (14 220 €).
    À partir de janvier 2027, votre aide au logement sera de 152,45 € au lieu de 139,00 €.
    Elle est versée le 5 de chaque mois ; premier versement à ce montant : 05/02/2027.
    Vous n'avez aucune démarche à faire.
    Bon à savoir
    Étudiants : si vous gardez votre logement cet été, dites-le nous avant le 30 juin 2027.
    Nos accueils ferment du 24 décembre au 2 janvier.
    Recours : dans un délai de deux mois, auprès du directeur de la Caf.
- id: batch4-04
  sender_type: health_insurance
  letter_date: 2027-10-04
  deadline: 2027-11-03
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM du Val-de-Marne
    94031 Créteil Cedex
    3646 Service gratuit + prix appel
    Assuré : M. RAHMAN Farid, né le 09/11/1988
    Numéro provisoire valable jusqu'au 15/10/2027
    Créteil, le 04 octobre 2027
    Objet : 2e relance

    Monsieur,
    Nous vous avons écrit le 2 septembre 2027 pour obtenir avant le 30 septembre une copie intégrale de
    votre acte de naissance. Nous ne l'avons pas reçue.
    Un dernier délai de 30 jours à compter de la date de ce courrier vous est accordé.
    Dès réception, votre numéro définitif sera attribué sous 15 jours.
    Votre correspondant de l'Assurance Maladie
    Mois sans tabac : inscrivez-vous avant le 31 octobre 2027 sur tabac-info-service.fr
- id: batch4-05
  sender_type: health_insurance
  letter_date: 2027-08-12
  deadline: null
  amount: {eur: 73.50, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    L'ASSURANCE MALADIE - Agir ensemble, protéger chacun
    Caisse de Savoie
    Chambéry, le 12 août 2027

    Madame,
    Nous avons traité la feuille de soins du 19 juillet 2027 (honoraires réglés : 120,00 €).
    La part prise en charge, 73,50 €, sera créditée sur votre compte le 17 août. Le reste à votre
    charge, 46,50 €, peut être couvert par votre mutuelle.
    Vous avez deux ans pour nous envoyer vos feuilles de soins.
    Si vous n'êtes pas d'accord, écrivez à la commission de recours amiable sous 2 mois.
- id: batch4-06
  sender_type: prefecture
  letter_date: 2027-09-20
  deadline: 2027-10-19
  amount: {eur: 250, direction: due}
  is_scam: false
  is_serious: false
  text: |
    PRÉFÈTE DE LA GIRONDE
    Direction des migrations et de l'intégration
    2 esplanade Charles de Gaulle - pref-etrangers@gironde.gouv.fr
    Bordeaux, le 20 septembre 2027
    Dossier : 3303-2027-08841

    Monsieur,
    J'ai le plaisir de vous informer qu'une suite favorable a été réservée à votre demande du 14 juin.
    La remise de votre carte pluriannuelle (validité : 01/10/2027 - 30/09/2031) aura lieu :
            MARDI 19 OCTOBRE 2027
            à 14 h 10 - Guichet 7
    Pensez à acheter, au plus tard 24 heures avant, un timbre électronique de 250 €. Il est valable
    12 mois. En cas de perte de l'ancien titre, 25 € supplémentaires sont dus.
    Tout changement d'adresse est à déclarer dans les trois mois.
    Pour la préfète et par délégation
- id: batch4-07
  sender_type: prefecture
  letter_date: 2026-07-09
  deadline: 2026-09-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFECTURE DU NORD
    Bureau de l'admission au séjour
    Lille, le 9 juillet 2026
    Recommandé avec AR n° 1A 204 556 7781 2

    Monsieur,
    Votre demande de regroupement familial, enregistrée par l'OFII le 12 novembre 2025, ne peut aboutir :
    vos ressources moyennes n'atteignent pas le minimum exigé.
    Cette décision n'emporte pas obligation de quitter le territoire.
    Il vous est loisible de former un recours gracieux dans les deux mois. Sans réponse dans un délai de
    quatre mois, il serait réputé rejeté.
- id: batch4-08
  sender_type: prefecture
  letter_date: 2027-11-08
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    PREFECTURE DE LA HAUTE-SAVOIE
    ARRETE N° 2027-74-0912 DU 8 NOVEMBRE 2027
    VU la decision de l'OFPRA du 12 mars 2027 ;
    ARRETE
    Article 1er : Il est fait obligation a Mme BERISHA Drita, nee le 02/05/1993 a Prizren (Kosovo), de
    nationalite kosovare, de quitter le territoire francais.
    Article 2 : Un delai de depart volontaire de 30 jours lui est accorde.
- id: batch4-09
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
- id: batch4-10
  sender_type: urssaf
  letter_date: 2027-10-11
  deadline: 2027-11-05
  amount: {eur: 842, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Midi-Pyrénées
    Nous contacter : 3698
    Références : Siret 912 345 678 00014
    A Labège, le 11 octobre 2027
    RÉGULARISATION DES COTISATIONS 2026

    Madame,
    Revenus déclarés le 02/06/2027 : 18 400 €
    Cotisations définitives : 7 962 €
    Cotisations provisionnelles déjà appelées : 7 120 €
    Régularisation : 842 €
    Ce complément est à acquitter pour l'échéance du 5 novembre 2027, par télépaiement.
    Après cette date, une majoration de 5 % (42 €) sera appliquée.
    Webinaire retraite le 21 octobre 2027 à 11h.
- id: batch4-11
  sender_type: france_travail
  letter_date: 2027-09-02
  deadline: null
  amount: {eur: 1102.05, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    France Travail Hauts-de-France
    RELEVÉ DE SITUATION
    AMIENS, le 2 septembre 2027
    Période du 01/08/2027 au 31/08/2027
    Allocation brute      1 164,30
    Retenues sociales        62,25
    Net à payer           1 102,05 €
    Règlement du 02/09/2027 par virement sur votre compte.
    Il vous reste 214 jours d'indemnisation.
- id: batch4-12
  sender_type: france_travail
  letter_date: 2026-10-22
  deadline: 2026-11-06
  amount: null
  is_scam: false
  is_serious: false
  text: |
    france travail
    Agence de Saint-Denis Stade
    Le 22/10/2026

    Madame,
    Nous ne pouvons pas encore calculer vos droits : l'attestation de votre employeur pour le contrat
    terminé le 30/09/2026 manque à votre dossier.
    Déposez-la dans votre espace personnel d'ici quinze jours.
    Salon de l'alternance : 4 novembre 2026, inscription jusqu'au 30 octobre.
- id: batch4-13
  sender_type: fines_agency
  letter_date: 2027-09-13
  deadline: 2027-09-28
  amount: {eur: 90, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Liberté Égalité Fraternité
    MINISTÈRE DE L'INTÉRIEUR
    AVIS DE CONTRAVENTION     N° 3789 0011 22     Avis du 13/09/2027
    Le véhicule dont le certificat d'immatriculation est à votre nom a fait l'objet d'un contrôle.
    Date / heure : le 04/09/2027 à 22h17
    Appareil vérifié le 11/01/2027, valable jusqu'au 10/01/2028
    Effet sur le permis : retrait de 1 point, restitué dans un délai de 6 mois.
    MONTANT DE L'AMENDE
    Minorée      90 €     du 13/09/2027 au 28/09/2027
    Forfaitaire  135 €    du 29/09/2027 au 28/10/2027
    Majorée      375 €    à partir du 29/10/2027
    Pour désigner un autre conducteur, vous avez 45 jours.
- id: batch4-14
  sender_type: fines_agency
  letter_date: 2026-11-30
  deadline: 2027-02-28
  amount: {eur: 50, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Avis de paiement
    FORFAIT DE POST-STATIONNEMENT (FPS)
    Ville de Bordeaux
    Date d'envoi : 30/11/2026
    Redevance déjà réglée : 2,50 €
    Montant du forfait : 52,50 €
    Montant restant dû : 50,00 €
    Ce forfait doit être réglé dans les trois mois. À défaut, une majoration de 50 € s'y ajoutera.
    Paiement : www.stationnement.gouv.fr
- id: batch4-15
  sender_type: town_hall
  letter_date: 2027-08-17
  deadline: 2027-09-16
  amount: {eur: 128.40, direction: due}
  is_scam: false
  is_serious: false
  text: |
    VILLE DE CHOLET - Régie enfance
    AVIS DES SOMMES À PAYER
    Comptable : Service de gestion comptable, Centre des finances publiques
    Date d'émission : 17/08/2027
    Centre de loisirs du 07/07/2027 au 25/07/2027 : 12 journées à 10,70 €
    Somme due : 128,40 €
    À payer dans les 30 jours suivant la réception du présent avis.
    Contestation : deux mois devant le tribunal.
    Inscriptions aux vacances d'automne jusqu'au 10 septembre 2027 sur le portail famille.
- id: batch4-16
  sender_type: town_hall
  letter_date: 2026-05-05
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Mairie de Dole
    Service élections
    Dole, le 5 mai 2026

    Monsieur,
    Votre inscription sur la liste électorale complémentaire a été validée le 30 avril 2026.
    Votre carte vous sera adressée au plus tard trois jours avant le prochain scrutin.
    Je vous prie d'agréer mes salutations.
    Le Maire
    Concours des balcons fleuris : bulletins à déposer avant le 31 mai 2026. Premier prix : 100 €.
- id: batch4-17
  sender_type: bank
  letter_date: 2027-10-18
  deadline: 2027-10-29
  amount: {eur: 1215.70, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CIC NORD OUEST
    Agence de Lens - Votre conseillère : Julie Caron
    Lens, le 18 octobre 2027
    Compte n° 00020411801

    Madame,
    Depuis le 3 septembre, votre compte fonctionne en position débitrice. Au 15 octobre 2027, son solde
    ressort à -1 215,70 €, pour une autorisation de 400,00 €.
    Nous vous serions obligés de bien vouloir le recréditer pour le 29 octobre.
    Sans cela, une inscription au fichier des incidents pourra intervenir dans un délai de 30 jours.
    Prêt auto à 3,9 % jusqu'au 23 octobre 2027 : parlez-en à votre conseillère.
    Banque CIC Nord Ouest - SA au capital de 230 000 000 euros - ORIAS 07 008 437
- id: batch4-18
  sender_type: bank
  letter_date: 2026-06-26
  deadline: null
  amount: {eur: 45, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    BNP PARIBAS
    Service Relations Clients
    Le 26 juin 2026

    Monsieur,
    Vous contestez des frais de 80,00 € prélevés le 2 juin. À titre commercial, nous vous
    rétrocédons 45,00 €, qui figureront sur votre compte sous 5 jours ouvrés.
    Si cette réponse ne vous satisfait pas, vous pouvez saisir le médiateur dans un délai d'un an.
- id: batch4-19
  sender_type: landlord
  letter_date: 2027-11-15
  deadline: 2027-11-30
  amount: {eur: 1046.22, direction: due}
  is_scam: false
  is_serious: false
  text: |
    LES RÉSIDENCES DU SUD
    Société anonyme d'HLM au capital de 1 250 000 €
    Réf. locataire : L/044812
    Toulouse, le 15 novembre 2027
    MISE EN DEMEURE

    Madame,
    Votre compte fait apparaître un retard de 1 046,22 € se décomposant ainsi :
    - échéance d'octobre : 523,11 €
    - échéance de novembre : 523,11 €
    Nous comptons sur votre règlement pour le 30 novembre 2027.
    Votre prochaine échéance (523,11 €) sera exigible le 5 décembre 2027.
    La CAF sera informée dans les deux mois. Trêve hivernale jusqu'au 31 mars 2028.
- id: batch4-20
  sender_type: landlord
  letter_date: 2026-05-18
  deadline: 2026-06-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    FONCIA LOIRE
    Nantes, le 18 mai 2026

    Monsieur,
    Nous accusons réception, le 13 mai, de votre congé. Votre préavis d'un mois prendra fin le 13 juin 2026.
    L'état des lieux de sortie est fixé au vendredi 12 juin 2026, 16h.
    Le dépôt de garantie vous sera restitué dans un délai maximal de deux mois.
- id: batch4-21
  sender_type: landlord
  letter_date: 2027-07-02
  deadline: null
  amount: {eur: 610, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Quittance de loyer
    Bailleur : M. René Faure
    Locataire : Mme Ana Costa
    Je soussigné déclare avoir reçu la somme de 610 euros au titre de la période du 1er juillet 2027 au
    31 juillet 2027.
    Loyer : 560 €   Charges : 50 €
    Fait à Vichy, le 2 juillet 2027
- id: batch4-22
  sender_type: bailiff
  letter_date: 2027-10-05
  deadline: 2027-11-05
  amount: {eur: 1377.91, direction: due}
  is_scam: false
  is_serious: true
  text: |
    ÉTUDE ROCHE & VIDAL
    Commissaires de Justice
    Ouvert de 9h à 12h - paiement en ligne : www.roche-vidal-justice.fr
    SIGNIFICATION D'ORDONNANCE D'INJONCTION DE PAYER
    LE CINQ OCTOBRE DEUX MILLE VINGT-SEPT
    Je vous remets copie d'une ordonnance rendue le 8 septembre 2027.
    Principal                 1 420,00
    Intérêts                     31,17
    Frais de procédure          126,74
    Acomptes à déduire          200,00
    SOLDE À PAYER EN EUROS    1 377,91
    TRÈS IMPORTANT : l'opposition doit être formée dans le délai d'UN MOIS à compter de la date
    indiquée en tête du présent acte.
- id: batch4-23
  sender_type: bailiff
  letter_date: 2026-07-15
  deadline: 2026-07-30
  amount: {eur: 3105.60, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Me Antoine GIRAUD
    Huissier de Justice
    Le 15/07/2026
    SIGNIFICATION DE CONTRAINTE à la requête de l'URSSAF
    Cotisations 2 890,00 €, majorations 144,00 €, coût 71,60 €, soit un total de 3 105,60 €.
    Faute de paiement ou d'opposition dans les quinze jours, la contrainte sera exécutée.
- id: batch4-24
  sender_type: court
  letter_date: 2027-09-09
  deadline: 2027-11-16
  amount: null
  is_scam: false
  is_serious: true
  text: |
    CONSEIL DE PRUD'HOMMES DE LYON
    20 boulevard Eugène Deruelle
    N° RG F 27/01873
    CONVOCATION DEVANT LE BUREAU DE CONCILIATION
    Saisine du 1er septembre 2027
    L'affaire qui vous oppose à la SARL Propre+ sera appelée le :
    16 Novembre 2027 à 08:45
    Vos pièces sont à communiquer à l'adversaire 15 jours avant l'audience.
    Fait à Lyon, le 09 Septembre 2027
- id: batch4-25
  sender_type: court
  letter_date: 2026-06-30
  deadline: 2026-07-31
  amount: null
  is_scam: false
  is_serious: true
  text: |
    RÉPUBLIQUE FRANÇAISE
    TRIBUNAL ADMINISTRATIF DE NANTES
    Ordonnance du 30 juin 2026
    Vu la requête de Mme Ali tendant à l'annulation de l'obligation de quitter le territoire du 3 mars 2026 ;
    La clôture de l'instruction est fixée au 31 juillet 2026 à 12 heures. Les mémoires produits après
    cette date ne seront pas examinés.
- id: batch4-26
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
- id: batch4-27
  sender_type: other
  letter_date: 2026-08-06
  deadline: null
  amount: {eur: 1454, direction: refund}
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
- id: batch4-28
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
- id: batch4-29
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
- id: batch4-30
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
- id: batch4-31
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
- id: batch4-32
  sender_type: tax_office
  letter_date: 2027-02-16
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Direction générale des Finances publiques
    Le 16 février 2027

    Madame, Monsieur,
    Des courriers circulent actuellement à notre nom. Ils invitent à payer 49 € sur le site
    impots-regularisation.net. Ils demandent aussi de saisir le numéro de votre carte bancaire sous 48 heures.
    Il s'agit d'une tentative d'escroquerie. Notre seul site est impots.gouv.fr.
- id: batch4-33
  sender_type: urssaf
  letter_date: 2026-11-05
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    URSSAF Franche-Comté
    ATTESTATION DE VIGILANCE
    Besançon, le 5/11/2026
    Vous êtes à jour de vos obligations de déclaration et de paiement au 31/10/2026.
    Ce document peut être vérifié sur urssaf.fr jusqu'au 05/05/2027.
    Votre donneur d'ordre doit vous le redemander tous les six mois.
- id: batch4-34
  sender_type: caf
  letter_date: 2027-06-17
  deadline: 2027-07-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf 13
    Marseille, le 17 juin 2027

    Madame,
    Votre titre de séjour n'est plus valable après le 14 juillet 2027.
    CE QUE VOUS DEVEZ FAIRE
    Quoi ?    Envoyer votre nouveau titre ou votre récépissé
    Quand ?    Avant le 1er juillet
    Comment ?    Sur caf.fr
- id: batch4-35
  sender_type: health_insurance
  letter_date: 2026-05-21
  deadline: 2026-06-15
  amount: {eur: 96, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie - Complémentaire santé solidaire
    Laval, le 21 mai 2026

    Monsieur,
    Compte tenu de vos ressources (12 870 €), vous avez droit à la Complémentaire santé solidaire avec
    participation financière. Celle-ci est de 8 € par mois, soit 96 € pour l'année.
    Le bulletin d'adhésion et le mandat de prélèvement doivent nous revenir signés avant le 15 juin 2026.
- id: batch4-36
  sender_type: tax_office
  letter_date: 2026-10-08
  deadline: 2026-10-22
  amount: null
  is_scam: false
  is_serious: false
  text: |
    SIP de Cergy
    Le 8 octobre 2026

    Monsieur,
    Comme convenu, un agent vous téléphonera le 22/10/2026 à 10h30 au sujet de votre avis mis en
    recouvrement le 31/10/2026.
- id: batch4-37
  sender_type: bank
  letter_date: 2027-12-01
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    La Banque Postale
    Centre financier d'Orléans
    Orléans, le 1er décembre 2027

    Madame,
    Votre carte expire le 31 décembre 2027. La nouvelle vous attend dans ce pli ; vous pouvez utiliser
    l'ancienne jusqu'au 31 décembre. Une opération non autorisée doit être signalée dans les 13 mois.
    Plafond de retrait : 500 € sur 7 jours.
