# Fictional, model-labelled letters, written without sight of the extractor.
- id: prefecture_01
  text: |
    PRÉFET DE LA HAUTE-SAVOIE
    Liberté Égalité Fraternité
    Bureau du séjour
    M. Arjun MEHTA
    N° étranger : 7403918264
    10 route des Alpages
    74100 ANNEMASSE
    Annecy, le 14 janvier 2027
    Objet : remise de votre titre
    Monsieur,
    Votre carte de séjour, valable du 02/12/2026 au
    01/12/2030, est disponible.
    Vous êtes convoqué le mardi 9 février 2027 à 9 h 40,
    guichet 6, muni de votre passeport, de votre ancien
    titre et de timbres fiscaux d'un montant de 250 €
    (taxe de 200 € et droit de timbre de 50 €),
    à acheter sur timbres.impots.gouv.fr.
    Pour le préfet, la cheffe de bureau
  sender_type: prefecture
  letter_date: 2027-01-14
  deadline: 2027-02-09
  amount: {eur: 250.00, direction: due}
  is_scam: false
  is_serious: false

- id: prefecture_02
  text: |
    PRÉFECTURE DE L'OISE
    Direction de la citoyenneté et des étrangers
    ARRÊTÉ n° 2026-60-1874
    portant refus de séjour et obligation de quitter
    le territoire français
    Vu la convention européenne du 4 novembre 1950 ;
    Vu le CESEDA, notamment son article L. 611-1 ;
    Considérant que M. Blaise NGOMA, né le 6 mars 1991,
    est entré en France le 18 septembre 2022 ;
    ARRÊTE
    Article 1er : La demande de titre est rejetée.
    Article 2 : M. NGOMA est obligé de quitter le territoire
    français dans un délai de trente jours.
    Article 3 : Passé ce délai, il pourra être reconduit d'office.
    Fait à Beauvais, le 12 novembre 2026
    Le secrétaire général
    Vous pouvez saisir le tribunal administratif d'Amiens
    dans le délai d'un mois suivant la notification.
  sender_type: prefecture
  letter_date: 2026-11-12
  deadline: null
  amount: null
  is_scam: false
  is_serious: true

- id: prefecture_03
  text: |
    PREFETE DU RH0NE
    Direction des migrations et de l'integration
    Mme Camila ROJAS VEGA
    33 rue des Teinturiers
    69OO7 LYON
    Lyon, le l7 fevrier 2027
    Demande n° 6901202701080412
    Madame,
    Votre demande de renouvellement du 8 janvier 2027 ne
    peut etre instruite en l'etat. Il manque :
    - vos releves de notes 2025-2026
    - un justificatif de domicile de moins de 6 mois
    - vos trois derniers releves de banque
    Vous disposez de quinze (l5) jours a compter de la
    reception du present courrier pour les produire.
    Votre titre actuel reste valable jusqu'au 3l mars 2027.
    L'agent instructeur
  sender_type: prefecture
  letter_date: 2027-02-17
  deadline: 2027-03-04
  amount: null
  is_scam: false
  is_serious: false

- id: prefecture_04
  text: |
    MINISTÈRE DE L'INTÉRIEUR
    Préfecture d'Indre-et-Loire
    ATTESTATION DE PROLONGATION D'INSTRUCTION
    d'une demande de renouvellement de titre de séjour
    Nom : ADEYEMI
    Prénom : Folake
    Née le : 25/01/2000
    Adresse : 7 rue des Mariniers, 37000 TOURS
    Demande déposée le : 03/07/2026
    Précédent titre expiré le : 30/09/2026
    Cette attestation autorise votre présence en France
    du 08/10/2026 au 07/01/2027.
    Elle maintient les droits attachés au titre précédent
    et permet de franchir les frontières Schengen.
    Fait à Tours, le 08/10/2026
    Article R. 431-15-1 du CESEDA
  sender_type: prefecture
  letter_date: 2026-10-08
  deadline: null
  amount: null
  is_scam: false
  is_serious: false

- id: prefecture_05
  text: |
    S0US-PREFECTURE DU RAINCY
    Bureau des etrangers
    CONVOCATION
    Emise le ler mars 2027
    M. Sivakumar THEVARAJAH
    ne le 14/11/1987
    2 allee des Charmilles, 93190 LIVRY-GARGAN
    Motif : prise d'empreintes
    Date et heure du rendez-vous
    l9/03/2O27 13:30
    Porte B - guichet 11
    Demande enregistree le 27/01/2027
    Presentez-vous 15 minutes avant l'heure avec votre
    passeport et 3 photos de moins de 6 mois.
    Les rendez-vous sont gratuits. Leur revente
    est une fraude : ne payez aucun intermediaire.
  sender_type: prefecture
  letter_date: 2027-03-01
  deadline: 2027-03-19
  amount: null
  is_scam: false
  is_serious: false

- id: prefecture_06
  text: |
    PREFET DE LA MARNE
    Bureau de l'eloignement
    Notification d'une 0BLIGATION DE QUITTER LE
    TERRITOIRE FRANCAIS sans delai
    Madame Lali TSERETELI, nee le O9/08/1979
    Chalons-en-Champagne, le 6 avril 2027
    Madame,
    Votre demande d'asile a ete rejetee par l'OFPRA le
    15 octobre 2026, puis par la CNDA le 2 mars 2027.
    Par arrete de ce jour, il vous est fait obligation
    de quitter le territoire, avec interdiction de retour
    pendant un an.
    Vous pouvez former un recours devant le tribunal
    administratif dans un delai d'un mois.
    Le recours gracieux ne proroge pas ce delai.
    L'OFII propose une aide au retour volontaire.
    Pour le prefet et par delegation
  sender_type: prefecture
  letter_date: 2027-04-06
  deadline: null
  amount: null
  is_scam: false
  is_serious: true

- id: prefecture_07
  text: |
    Préfecture de la Loire-Atlantique
    Centre d'expertise et de ressources titres
    Échanges de permis de conduire étrangers
    Monsieur Karim BOUZID
    48 rue des Lavandières
    87000 LIMOGES
    Nantes, le 10 septembre 2026
    Monsieur,
    Vous avez demandé le 2 juin 2026 l'échange de votre
    permis délivré le 17 avril 2012.
    Selon l'arrêté du 12 janvier 2012, la demande devait
    être faite dans le délai d'un an suivant l'acquisition de
    votre résidence normale, soit avant le 20 février 2026.
    Je suis donc conduit à refuser cet échange.
    Un recours contentieux peut être exercé dans un délai
    de deux mois à compter de la notification.
    La directrice du CERT
  sender_type: prefecture
  letter_date: 2026-09-10
  deadline: 2026-11-10
  amount: null
  is_scam: false
  is_serious: false

- id: prefecture_08
  text: |
    PRÉFET DU DOUBS
    Service de l'immigration
    Mme Sara MOHAMMADI
    11 chemin des Horlogers
    25000 BESANÇON
    Besançon, le 20 mai 2027
    Attestation de décision favorable
    Madame,
    Une décision favorable a été prise le 18 mai 2027
    sur votre demande. Une carte pluriannuelle valable
    du 1er juin 2027 au 31 mai 2029 est en fabrication.
    Vous recevrez un SMS dans un délai de six semaines.
    Ne vous déplacez pas avant de l'avoir reçu.
    Pour le préfet, l'adjoint au chef de service
    La présente décision est susceptible de recours devant
    le tribunal administratif dans les deux mois.
  sender_type: prefecture
  letter_date: 2027-05-20
  deadline: null
  amount: null
  is_scam: false
  is_serious: false

- id: prefecture_09
  text: |
    PRÉFECTURE DE LA SOMME
    Bureau du droit au séjour
    Recommandé n° 2C 170 448 9921 3
    Monsieur Nabil CHERIF
    20 rue des Hortillons
    80000 AMIENS
    Amiens, le 14 juin 2027
    Objet : procédure contradictoire
    Monsieur,
    Vous détenez une carte « étudiant » valable jusqu'au
    30 octobre 2028. L'université m'indique que vous ne
    suivez plus les cours depuis le 1er février 2027.
    J'envisage de retirer ce titre.
    Vous êtes invité à présenter vos observations écrites
    dans les dix jours suivant la réception de ce pli.
    Aucune décision n'est prise à ce stade.
    Article L. 122-1 du code des relations entre le
    public et l'administration
  sender_type: prefecture
  letter_date: 2027-06-14
  deadline: 2027-06-24
  amount: null
  is_scam: false
  is_serious: false

- id: prefecture_10
  text: |
    Préfecture des Hauts-de-Seine
    Bureau du séjour des étrangers
    Monsieur et Madame LAMBERT-SUZUKI
    5 sente des Blanchisseuses
    92100 BOULOGNE-BILLANCOURT
    Nanterre, le 14 décembre 2026
    Madame, Monsieur,
    Dans le cadre de la demande de carte « vie privée et
    familiale » déposée le 5 octobre, vous êtes priés de
    vous présenter ensemble le jeudi 7 janvier à 11 h.
    Apportez l'acte du mariage célébré le 21 juin 2025
    et des preuves de vie commune (bail, avis d'impôt,
    attestation de la CPAM).
    Nos guichets sont fermés du 24 décembre 2026 au
    3 janvier 2027 inclus.
    Le chef de section
  sender_type: prefecture
  letter_date: 2026-12-14
  deadline: 2027-01-07
  amount: null
  is_scam: false
  is_serious: false

- id: prefecture_11
  text: |
    REPUBLIQUE FRANCAISE
    Prefecture de police
    Centre de ressources des echanges de permis
    Mme Ji-woo SEO
    l4 cite des Graveurs
    75O15 PARIS
    Paris, le 5 juillet 2027
    Madame,
    L'echange de votre permis coreen, demande le
    11 mars 2027, est accepte.
    Il reste a acquitter un droit de timbre de 4O euros.
    Achetez-le sur timbres.impots.gouv.fr et saisissez son
    numero sur permisdeconduire.ants.gouv.fr
    avant le 2 aout 2O27, delai de rigueur.
    Votre titre sera ensuite expedie sous 15 jours.
    Le chef du centre
  sender_type: prefecture
  letter_date: 2027-07-05
  deadline: 2027-08-02
  amount: {eur: 40.00, direction: due}
  is_scam: false
  is_serious: false

- id: prefecture_12
  text: |
    PRÉFET DE LA HAUTE-VIENNE
    Arrêté du 18 août 2026
    Le préfet,
    Vu l'accord franco-algérien du 27 décembre 1968 ;
    Vu la demande présentée le 9 février 2026 par
    M. Sofiane LARBI, né le 30 mai 1997 ;
    Considérant l'absence de progression dans ses études ;
    DÉCIDE
    Art. 1 - Le renouvellement du certificat de résidence
    est refusé.
    Art. 2 - Il est fait obligation à l'intéressé de quitter
    le territoire français au plus tard le 21 septembre 2026.
    Art. 3 - Le pays de renvoi est l'Algérie.
    Limoges, le 18 août 2026
    Voies et délais de recours : un mois, devant le
    tribunal administratif de Limoges.
    L'aide juridictionnelle peut être demandée.
  sender_type: prefecture
  letter_date: 2026-08-18
  deadline: null
  amount: null
  is_scam: false
  is_serious: true

- id: prefecture_13
  text: |
    PRÉFET DES CÔTES-D'ARMOR
    Pôle séjour
    M. Edwin MACARAEG
    Le Clos des Serres
    22500 PAIMPOL
    Saint-Brieuc, le 06-09-2027
    Objet : renouvellement de votre carte « salarié »
    Monsieur,
    Votre carte arrive à expiration le 15-12-2027.
    Votre dossier est à envoyer par voie postale.
    Date limite de dépôt : 15-10-2027
    Joignez l'autorisation de travail, vos trois derniers
    bulletins de paie et l'attestation Urssaf de l'employeur.
    Depuis le 1er janvier 2026, une première carte
    pluriannuelle suppose la réussite à l'examen civique.
    Un dépôt tardif entraîne un droit supplémentaire.
    La cheffe de pôle
  sender_type: prefecture
  letter_date: 2027-09-06
  deadline: 2027-10-15
  amount: null
  is_scam: false
  is_serious: false

- id: prefecture_14
  text: |
    PREFECTURE DU CALVAD0S
    Service de l'immigration
    Madame Amina YUSUF
    9 rue du 6 Juin
    142OO HEROUVILLE-SAINT-CLAIR
    Caen, le 4 fevrier 2O27
    Objet : changement d'adresse
    Madame,
    Vous avez declare le l9 janvier 2027 votre demenagement
    du 2 janvier, soit dans le delai de trois mois prevu
    par la reglementation.
    Votre nouvelle adresse est enregistree et votre dossier
    a ete transfere par la prefecture de l'Orne.
    Votre carte demeure valable jusqu'au 8 aout 2029.
    Ce courrier n'appelle pas de reponse.
    Le chef de bureau
  sender_type: prefecture
  letter_date: 2027-02-04
  deadline: null
  amount: null
  is_scam: false
  is_serious: false

- id: prefecture_15
  text: |
    PRÉFET DE LA CÔTE-D'OR
    Plateforme des naturalisations
    Mme Valentina SOKOLOVA
    26 rue des Faïenciers
    58000 NEVERS
    Dijon, le 11 octobre 2027
    Madame,
    Votre entretien d'assimilation est fixé au
    mercredi 24 novembre 2027 à 14 h.
    Au préalable, vous devez impérativement nous envoyer
    votre bordereau de situation fiscale P237, délivré par
    le centre des finances publiques, avant le
    29 octobre 2027.
    Sans cette pièce, l'entretien sera annulé.
    Le responsable de la plateforme
    Décret n° 93-1362 du 30 décembre 1993
  sender_type: prefecture
  letter_date: 2027-10-11
  deadline: 2027-10-29
  amount: null
  is_scam: false
  is_serious: false

- id: prefecture_16
  text: |
    Sous-préfecture de Béziers
    Accueil des étrangers
    M. Ousmane FALL
    15 rue des Vendangeurs
    34500 BEZIERS
    Béziers, le 22 juin 2026
    Monsieur,
    Votre titre a expiré le 30 avril 2026 et vous n'en avez
    demandé le renouvellement que le 26 mai 2026.
    Les sommes suivantes sont dues en timbres fiscaux :
    Renouvellement ........ 250 €
    Dépôt tardif ........ 180 €
    TOTAL À ACQUITTER ........ 430 €
    Vous voudrez bien vous présenter avec ces timbres le
    VENDREDI 10 JUILLET 2026 À 8H45.
    Ni espèces ni chèques ne sont acceptés.
    Pour le sous-préfet, la secrétaire générale
  sender_type: prefecture
  letter_date: 2026-06-22
  deadline: 2026-07-10
  amount: {eur: 430.00, direction: due}
  is_scam: false
  is_serious: false
