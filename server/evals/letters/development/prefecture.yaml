# Fictional, model-labelled letters with sender_type prefecture. The rules are tuned to them.
- id: prefecture_001
  sender_type: prefecture
  letter_date: 2027-01-14
  deadline: 2027-02-09
  amount: {eur: 250.00, direction: due}
  is_scam: false
  is_serious: false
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
- id: prefecture_002
  sender_type: prefecture
  letter_date: 2026-11-12
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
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
- id: prefecture_003
  sender_type: prefecture
  letter_date: 2027-02-17
  deadline: 2027-03-04
  amount: null
  is_scam: false
  is_serious: false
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
- id: prefecture_004
  sender_type: prefecture
  letter_date: 2026-10-08
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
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
- id: prefecture_005
  sender_type: prefecture
  letter_date: 2027-03-01
  deadline: 2027-03-19
  amount: null
  is_scam: false
  is_serious: false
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
- id: prefecture_006
  sender_type: prefecture
  letter_date: 2027-04-06
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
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
- id: prefecture_007
  sender_type: prefecture
  letter_date: 2026-09-10
  deadline: 2026-11-10
  amount: null
  is_scam: false
  is_serious: false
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
- id: prefecture_008
  sender_type: prefecture
  letter_date: 2027-05-20
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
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
- id: prefecture_009
  sender_type: prefecture
  letter_date: 2027-06-14
  deadline: 2027-06-24
  amount: null
  is_scam: false
  is_serious: false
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
- id: prefecture_010
  sender_type: prefecture
  letter_date: 2026-12-14
  deadline: 2027-01-07
  amount: null
  is_scam: false
  is_serious: false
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
- id: prefecture_011
  sender_type: prefecture
  letter_date: 2027-07-05
  deadline: 2027-08-02
  amount: {eur: 40.00, direction: due}
  is_scam: false
  is_serious: false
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
- id: prefecture_012
  sender_type: prefecture
  letter_date: 2026-08-18
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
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
- id: prefecture_013
  sender_type: prefecture
  letter_date: 2027-09-06
  deadline: 2027-10-15
  amount: null
  is_scam: false
  is_serious: false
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
- id: prefecture_014
  sender_type: prefecture
  letter_date: 2027-02-04
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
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
- id: prefecture_015
  sender_type: prefecture
  letter_date: 2027-10-11
  deadline: 2027-10-29
  amount: null
  is_scam: false
  is_serious: false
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
- id: prefecture_016
  sender_type: prefecture
  letter_date: 2026-06-22
  deadline: 2026-07-10
  amount: {eur: 430.00, direction: due}
  is_scam: false
  is_serious: false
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
- id: prefecture_017
  sender_type: prefecture
  letter_date: 2027-02-02
  deadline: 2027-03-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DU RHÔNE
    Liberté Égalité Fraternité
    Direction des migrations
    Lyon, le 02 février 2027
    CONVOCATION
    Madame Amina DIALLO, née le 14/06/1995, n° étranger 6903123456
    Vous êtes invitée à vous présenter pour la prise de vos empreintes :
    Date : 09/03/2027
    Heure : 08h45
    Munissez-vous de votre passeport et d'un justificatif de domicile de moins de 6 mois.
- id: prefecture_018
  sender_type: prefecture
  letter_date: 2026-10-05
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    PRÉFECTURE DE LA MOSELLE
    Arrêté portant refus de séjour et obligation de quitter le territoire français
    Vu le code de l'entrée et du séjour des étrangers ;
    Considérant que M. KARIMI est entré en France le 3 mars 2022 ;
    Article 1 : La demande de titre de séjour est rejetée.
    Article 2 : M. KARIMI est obligé de quitter le territoire dans un délai de trente jours.
    Fait à Metz, le 5 octobre 2026
    Vous pouvez former un recours devant le tribunal administratif dans un délai d'un mois.
- id: prefecture_019
  sender_type: prefecture
  letter_date: 2027-06-01
  deadline: 2027-07-15
  amount: {eur: 250.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Sous-préfecture de Palaiseau
    Palaiseau, le 1er juin 2027

    Monsieur,
    Votre carte de séjour, valable du 12/05/2027 au 11/05/2029, est disponible.
    Vous devez la retirer au plus tard le 15 juillet 2027, muni de timbres fiscaux
    d'un montant de 250 euros (taxe de 200 € et droit de timbre de 50 €), achetés sur
    timbres.impots.gouv.fr.
- id: prefecture_020
  sender_type: prefecture
  letter_date: 2026-04-14
  deadline: 2026-05-14
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfecture de la Somme
    Amiens, le 14 avril 2026

    Madame,
    Votre demande de renouvellement est incomplète. Vous voudrez bien produire votre
    certificat de scolarité dans un délai d'un mois. À défaut, votre demande pourra faire
    l'objet d'un refus assorti d'une obligation de quitter le territoire français.
    Votre récépissé est valable jusqu'au 30 avril 2026.
- id: prefecture_021
  sender_type: prefecture
  letter_date: 2026-11-18
  deadline: 2026-12-14
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MINISTÈRE DE L'INTÉRIEUR
    Préfecture de Police
    Délégation à l'immigration
    Paris, le 18 novembre 2026

    Monsieur,
    En raison de travaux, le rendez-vous qui vous avait été fixé le 30 novembre 2026 à 10 h 00 ne
    peut être maintenu. Un nouveau créneau vous est attribué le lundi 14 décembre 2026 à 11 h 20.
    Votre attestation de prolongation reste valable jusqu'au 9 décembre 2026.
    La prise de rendez-vous est gratuite. Aucun intermédiaire ne peut vendre un rendez-vous prioritaire.
- id: prefecture_022
  sender_type: prefecture
  letter_date: 2027-04-27
  deadline: 2027-06-27
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DE LA LOIRE-ATLANTIQUE
    CERT échange de permis de conduire étrangers
    Nantes, le 27 AVR. 2027

    Madame,
    Vous avez sollicité le 3 février 2027 l'échange de votre permis. L'arrêté du 12 janvier 2012
    dispose que la demande doit être déposée dans le délai d'un an suivant l'acquisition de la
    résidence normale. Votre demande étant tardive, je suis au regret de la rejeter.
    Veuillez agréer, Madame, l'expression de ma considération.
    VOIES ET DÉLAIS DE RECOURS
    Dans un délai de deux mois à compter de sa notification, cette décision peut faire l'objet :
    - d'un recours gracieux auprès de mes services ;
    - d'un recours contentieux devant le tribunal administratif.
- id: prefecture_023
  sender_type: prefecture
  letter_date: 2027-02-17
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    LE PRÉFET DU VAL-D'OISE
    Cergy, le 17 février 2027
    Notification d'un arrêté

    Monsieur,
    Je vous notifie l'arrêté de ce jour par lequel je vous fais obligation de quitter le
    territoire français. Vous devez vous présenter le 24 février 2027 à 10h au commissariat pour
    remettre votre passeport. L'OFII peut vous accorder une aide au retour.
- id: prefecture_024
  sender_type: prefecture
  letter_date: 2026-12-15
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfecture du Doubs
    Plateforme de naturalisation
    Besançon, le 15 décembre 2026

    Madame,
    Votre dossier déposé le 2 décembre 2026 est complet. Une décision vous sera notifiée au plus tard le
    2 juin 2028. Il est inutile de nous contacter avant le 1er septembre 2027.
- id: prefecture_025
  sender_type: prefecture
  letter_date: 2027-01-13
  deadline: 2027-03-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Direction générale des étrangers en France
    Notification du 13/01/2027

    Bonjour,
    Votre titre de séjour arrive à expiration le 31 mai 2027. Vous devez en demander le
    renouvellement en ligne au plus tôt quatre mois et au plus tard deux mois avant cette date.
    Tout dépôt tardif donne lieu à un droit de visa de régularisation de 180 €.
- id: prefecture_026
  sender_type: prefecture
  letter_date: 2026-08-27
  deadline: 2026-09-18
  amount: {eur: 150.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    PREFECTURE DES ALPES-MARITIMES
    Bureau du séjour
    Nice, le 27/08/26

    Madame,
    Votre titre est prêt. Il vous sera remis au guichet 12 le 18/09/26 entre 9h00 et 11h30, contre
    un timbre fiscal de 150€.
    Tout titre non retiré dans un délai de six mois est détruit.
- id: prefecture_027
  sender_type: prefecture
  letter_date: 2026-05-12
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfet de la Vienne
    ATTESTATION DE PROLONGATION D'INSTRUCTION
    M. TRAORE Moussa a déposé le 03/02/2026 une demande de titre de séjour.
    Cette attestation autorise sa présence en France du 12/05/2026 au 11/08/2026. Elle lui permet de
    travailler jusqu'au 11/08/2026 et doit être accompagnée de l'ancien titre.
    Fait à Poitiers le 12/05/2026
- id: prefecture_028
  sender_type: prefecture
  letter_date: 2027-03-24
  deadline: 2027-04-23
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfecture de l'Hérault
    Montpellier, le 24 mars 2027
    Pièces manquantes :
    [x] Acte de naissance traduit
    [x] 3 derniers bulletins de paie
    Délai de réponse : 30 jours
    Le silence gardé pendant quatre mois par l'administration vaut rejet, contestable dans les deux mois.
- id: prefecture_029
  sender_type: prefecture
  letter_date: 2027-09-20
  deadline: 2027-10-19
  amount: {eur: 250.00, direction: due}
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
- id: prefecture_030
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
- id: prefecture_031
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
- id: prefecture_032
  sender_type: prefecture
  letter_date: 2027-07-12
  deadline: 2027-07-27
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfecture de Seine-et-Marne
    Melun, le 12 juillet 2027
    Procédure contradictoire

    Monsieur,
    Vous ne justifiez plus d'une inscription universitaire. J'envisage donc de retirer votre titre, valable
    jusqu'au 30 septembre 2028, et de prendre à votre encontre une obligation de quitter le territoire.
    Je vous invite à me faire part de vos observations sous quinze jours.
- id: prefecture_033
  sender_type: prefecture
  letter_date: 2026-03-03
  deadline: 2026-03-24
  amount: {eur: 255.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DE LA RÉGION OCCITANIE
    Plateforme interdépartementale de la naturalisation
    Toulouse, le 3 mars 2026

    Madame,
    Votre entretien d'assimilation se tiendra le 24 mars 2026 à 13h45.
    Apportez les originaux ainsi qu'un timbre fiscal à 255 €.
    L'administration dispose de 18 mois pour statuer.
- id: prefecture_034
  sender_type: prefecture
  letter_date: 2026-09-16
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Préfecture de l'Isère
    DÉCISION PORTANT OBLIGATION DE QUITTER LE
    TERRITOIRE FRANÇAIS SANS DÉLAI
    Grenoble, le 16 septembre 2026
    L'intéressé est assigné à résidence pour 45 jours et peut saisir le tribunal dans les 7 jours.
- id: prefecture_035
  sender_type: prefecture
  letter_date: 2027-12-06
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Agence nationale des titres sécurisés
    Charleville-Mézières, le 06/12/2027

    Monsieur,
    Votre permis de conduire français est en fabrication et vous sera livré dans un délai de 3 semaines.
    En cas d'absence, vous aurez 15 jours pour le retirer à La Poste.
    Certains sites privés facturent cette démarche jusqu'à 90 € : ils n'ont aucun lien avec l'État.
- id: prefecture_036
  sender_type: prefecture
  letter_date: 2027-05-31
  deadline: 2027-06-22
  amount: null
  is_scam: false
  is_serious: false
  text: |
    SOUS-PRÉFECTURE DE SARCELLES
    Bureau des étrangers
    Récépissé valable du 02/04/2027 au 01/07/2027
    Sarcelles, le 31 mai 2027
    Commission du titre de séjour

    Monsieur,
    La commission appelée à émettre un avis sur votre situation siégera le 22 juin 2027. Vous y serez entendu
    à 14 heures et pourrez être assisté d'un avocat.
- id: prefecture_037
  sender_type: prefecture
  letter_date: 2026-02-24
  deadline: 2026-03-17
  amount: {eur: 350.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Préfecture du Bas-Rhin
    Strasbourg, le 24 février 2026

    Madame,
    La délivrance de votre carte est subordonnée au paiement d'une taxe de 300 € et d'un droit de timbre de
    50 €, soit 350 €. Le justificatif d'achat est à téléverser sur votre compte ANEF dans les 21 jours.
- id: prefecture_038
  sender_type: prefecture
  letter_date: 2026-11-27
  deadline: 2027-01-08
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFECTURE DE LA SEINE-SAINT-DENIS
    1 esplanade Jean Moulin - 93007 Bobigny
    N° étranger : 9303 221 870
    Titre actuel expirant le : 20/12/2026
    Demande déposée le : 15/10/2026
    Bobigny, le 27 novembre 2026
    CONVOCATION

    Madame,
    Vous êtes convoquée dans le cadre du renouvellement de votre titre de séjour, qui expire le 20 décembre
    2026, le vendredi 8 janvier 2027 à 9h15, porte 1.
    Votre attestation de prolongation sera disponible en ligne le 15 décembre 2026.
    En cas d'empêchement, merci d'annuler au moins 72 heures avant.
    La préfecture sera fermée les 24 et 31 décembre 2026.
- id: prefecture_039
  sender_type: prefecture
  letter_date: 2027-08-18
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    RÉPUBLIQUE FRANÇAISE
    PRÉFET DU LOIRET
    Orléans, le 18 août 2027
    Objet : Refus de titre de séjour assorti d'une OQTF

    Monsieur,
    Faute de ressources suffisantes, votre demande du 2 février 2027 est refusée. Vous disposez d'un délai de
    30 jours, soit jusqu'au 17 septembre 2027, pour quitter le territoire français.
    Recours contentieux : un mois. Aide au retour : jusqu'à 1 200 €.
- id: prefecture_040
  sender_type: prefecture
  letter_date: 2026-06-10
  deadline: 2026-08-10
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFECTURE DE LA MARNE
    Châlons-en-Champagne, le 10 juin 2026
    Objet : Demande de naturalisation du 12 septembre 2025

    Monsieur,
    J'ai décidé d'ajourner votre demande à deux ans. Vous pourrez déposer une nouvelle demande à partir du
    10 juin 2028.
    Vous pouvez former un recours auprès du ministre dans un délai de deux mois à compter de la notification.
- id: prefecture_041
  sender_type: prefecture
  letter_date: 2027-04-07
  deadline: 2027-04-22
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MINISTERE DE L'INTERIEUR
    Direction générale des étrangers en France
    Demande n° 7501202703150412
    Date : 07/04/2027
    Demande de complément

    Bonjour,
    L'agent en charge de votre demande déposée le 15/03/2027 sollicite les documents suivants :
    - justificatif de ressources d'au moins 891,80 € par mois
    - relevés de notes 2025-2026
    Vous disposez d'un délai de 15 jours pour répondre. Au terme de ce délai, la demande sera clôturée.
    Votre titre actuel expire le 18/04/2027.
    Le portail sera en maintenance le 12 avril 2027 de 20h à 23h.
- id: prefecture_042
  sender_type: prefecture
  letter_date: 2026-09-30
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfecture d'Ille-et-Vilaine
    Rennes, le 30 septembre 2026
    ATTESTATION DE DÉCISION FAVORABLE

    Madame,
    Une carte de séjour valable du 01/10/2026 au 30/09/2028 va vous être délivrée. Elle est en cours de fabrication.
    Un SMS vous préviendra de sa disponibilité, en principe d'ici le 15 novembre 2026. Il est inutile de vous déplacer
    avant cette date.
    Pour le préfet, la cheffe de bureau
- id: prefecture_043
  sender_type: prefecture
  letter_date: 2027-10-26
  deadline: 2027-11-05
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfecture du Var
    Bureau de la sécurité routière
    Toulon, le 26 octobre 2027

    Monsieur,
    Votre permis est suspendu pour quatre mois, jusqu'au 24 février 2028. Vous devez le restituer à mes services dans un délai de
    dix jours.
    Recours : dans les deux mois devant le tribunal administratif.
- id: prefecture_044
  sender_type: prefecture
  letter_date: 2027-09-10
  deadline: 2027-10-10
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DE L'ESSONNE
    Boulevard de France - 91010 Évry-Courcouronnes
    Évry, le 10 septembre 2027
    Affaire suivie par : BSE/MD
    Objet : dossier incomplet
    Réf. : votre demande du 2 août 2027 ; décret n° 2021-313 du 24 mars 2021

    Madame,
    Je ne suis pas en mesure de poursuivre l'instruction de votre demande, l'autorisation de travail n'étant pas jointe.
    En application de l'article L. 114-5 du CRPA, je vous fixe un délai d'un mois pour la produire. Le délai d'instruction
    de quatre mois est suspendu jusqu'à sa réception.
- id: prefecture_045
  sender_type: prefecture
  letter_date: 2026-04-02
  deadline: 2026-04-16
  amount: {eur: 225.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Préfecture du Haut-Rhin
    Colmar, le 2 avril 2026
    AVIS DE MISE À DISPOSITION
    Titre : carte de séjour temporaire - Fin de validité : 14/03/2027
    Rendez-vous de retrait : 16/04/2026 - 10:40
    Montant des timbres fiscaux à présenter : 225,00 €
- id: prefecture_046
  sender_type: prefecture
  letter_date: 2027-06-04
  deadline: 2027-06-29
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfecture de la Côte-d'Or - Service régional d'immigration
    Dijon, le 4 juin 2027
    Récépissé délivré le 20/03/2027, expire le 19/06/2027

    Monsieur,
    Afin de relever vos empreintes, je vous prie de bien vouloir vous présenter
    le 29 juin 2027 à 09h00, cité Dampierre,
    muni de l'original de votre passeport.
    Le chef de bureau
- id: prefecture_047
  sender_type: prefecture
  letter_date: 2026-03-19
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    PRÉFECTURE DES YVELINES
    Versailles, le 19 mars 2026
    ARRÊTÉ
    Article 1 : Le renouvellement du titre de séjour de Mme CHEN est refusé.
    Article 2 : Mme CHEN est obligée de quitter le territoire français dans un délai de 30 jours.
    Article 3 : À l'expiration de ce délai, elle pourra être reconduite d'office.
- id: prefecture_048
  sender_type: prefecture
  letter_date: 2026-09-22
  deadline: 2026-10-13
  amount: {eur: 225.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DE L'ISÈRE
    Liberté Égalité Fraternité
    Bureau du droit au séjour
    Grenoble, le 22 SEP. 2026
    Madame NGUYEN Thi Lan
    née le 13/11/1994
    Madame,
    Votre carte, valable du 01/09/2026 au 31/08/2028,
    est fabriquée. Elle vous sera remise
    mardi 13 octobre à 9h40, guichet 6.
    Munissez-vous de timbres fiscaux :
    Taxe 200 €
    Droit de timbre 25 €
    Total 225 €
    et de votre récépissé expirant le 30/11/2026.
- id: prefecture_049
  sender_type: prefecture
  letter_date: 2026-06-11
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    PRÉFECTURE DU VAL-D'OISE
    Arrêté n° 2026-95-1874
    Vu le code de l'entrée et du séjour des étrangers ;
    Vu la demande présentée le 4 décembre 2025 par
    M. CAMARA Lamine, né le 2 février 1991 ;
    ARRÊTE
    Article 1 : La demande de titre est rejetée.
    Article 2 : L'intéressé est obligé de quitter le
    territoire français dans un délai de trente jours.
    Article 3 : Il pourra ensuite être reconduit d'office.
    Fait à Cergy, le 11 juin 2026
    Pour le préfet, la secrétaire générale
    Recours devant le tribunal administratif dans le
    délai d'un mois suivant la notification.
    Aide au retour : contactez l'OFII.
- id: prefecture_050
  sender_type: prefecture
  letter_date: 2026-04-02
  deadline: 2026-04-23
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Sous-préfecture du Raincy
    Bureau des étrangers
    Le Raincy, le 2 avril 2026
    M. SINGH Harpreet
    N° étranger 9303118820
    Monsieur,
    L'examen de votre demande du 12 janvier 2026
    nécessite une attestation Urssaf de moins de
    trois mois et votre attestation France Travail.
    Un délai de trois semaines vous est imparti
    pour produire ces documents.
    Votre attestation de prolongation reste valable
    jusqu'au 11 juillet 2026.
    Pour la sous-préfète,
    le chef de bureau
- id: prefecture_051
  sender_type: prefecture
  letter_date: 2026-01-27
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfet de la Sarthe
    Direction de la citoyenneté
    ATTESTATION DE DÉCISION FAVORABLE
    Mme ORTIZ Valentina
    Née le 18/06/1998 à Cali
    Demande déposée le 03/11/2025
    Une carte de séjour valable du 01/02/2026
    au 31/01/2027 va vous être délivrée.
    Elle est en cours de fabrication.
    Un SMS vous sera envoyé dans un délai de
    six semaines.
    Ce document autorise le franchissement
    des frontières de l'espace Schengen.
    Document établi le 27/01/2026
    Ministère de l'Intérieur
- id: prefecture_052
  sender_type: prefecture
  letter_date: 2026-03-16
  deadline: 2026-04-08
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFECTURE
    DE POLICE
    Délégation à l'immigration
    Réf. : 7504418823
    Madame Farida YUSUPOVA
    chez M. Lambert
    31 rue de Crimée 75019 Paris
    Paris, le lundi 16 mars 2026
    Madame,
    Faisant suite à votre dépôt en ligne du 2 février 2026,
    le relevé de vos empreintes a été fixé au 8
    avril 2026, 11 h 10, site de la Cité.
    Vous ne serez pas admise plus de 15 minutes en avance.
    Apportez un justificatif de domicile de moins de six mois
    (quittance de loyer, avis d'imposition).
    N'achetez pas de timbre fiscal à ce stade.
    Les rendez-vous sont gratuits. Leur revente est illégale.
    Le chef du 9e bureau
- id: prefecture_053
  sender_type: prefecture
  letter_date: 2026-07-31
  deadline: 2026-09-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DE LA LOIRE-ATLANTIQUE
    Centre d'expertise et de ressources titres
    Échange de permis étrangers
    Nantes, le 31 juillet 2026
    M. Luis QUISPE
    Monsieur,
    Vous avez sollicité le 6 mai 2026 l'échange de votre
    permis délivré le 21 septembre 2015.
    Selon l'arrêté du 12 janvier 2012, la demande devait
    être faite dans le délai d'un an suivant l'acquisition
    de la résidence normale, soit avant le 10 février 2026.
    Votre demande est en conséquence refusée.
    Pour le préfet, la directrice
    Voies et délais de recours
    Vous pouvez former un recours gracieux ou saisir le
    tribunal administratif dans un délai de deux
    mois à compter de la notification.
- id: prefecture_054
  sender_type: prefecture
  letter_date: 2026-10-06
  deadline: 2026-11-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PREFET DU BAS-RHlN
    Direction des migrations et de l'integration
    Strasbourg, le - 6 OCT. 2026
    Mme Aiko TANAKA
    Madame,
    Votre carte de sejour arrive a echeance
    le 31 janvier 2027.
    Votre demande de renouvellement est a deposer
    au plus tot le 12 octobre 2026 et au plus tard
    le 3O novembre 2026 sur
    administration-etrangers-en-france.interieur.gouv.fr
    Un depot tardif donne lieu a un droit de visa
    de regularisation.
    Aucun dossier papier n'est accepte.
    Pour le prefet et par delegation
    Art. R. 431-5 du CESEDA
- id: prefecture_055
  sender_type: prefecture
  letter_date: 2026-11-18
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    PREFECTURE DE LA MARNE
    Bureau de l'eloignement
    ARRETE PORTANT 0BLIGATION DE QUITTER
    LE TERRITOIRE FRANCAlS
    Vu la decision de l'OFPRA du 9 mars 2026 ;
    Vu la decision de la CNDA du 2 octobre 2026 ;
    Art. 1er : Mme GELASHVILI Nino doit quitter la France
    dans le delai de depart volontaire de 30 jours.
    Art. 2 : Le retour lui est interdit pendant un an.
    Art. 3 : Le secretaire general est charge de
    l'execution du present arrete.
    Chalons-en-Champagne, le 18 novembre 2026
    Le prefet
    Notifie le 23/11/2026 a 10h15
    Vous pouvez saisir le tribunal administratif
    dans le delai d'un mois.
- id: prefecture_056
  sender_type: prefecture
  letter_date: 2026-08-26
  deadline: 2026-09-29
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFÈTE DU RHÔNE
    Plateforme interdépartementale de naturalisation
    Lyon, le 26 août 2026
    Dossier 2025X 041877
    M. Nabil KHOURY
    Annule et remplace la convocation du 30 juillet 2026
    Monsieur,
    Votre entretien d'assimilation, initialement fixé au
    10 septembre 2026, est reporté au 29 septembre 2026,
    à la même heure (14 h).
    Présentez les originaux des pièces déposées
    le 17 novembre 2025 et votre bordereau de situation
    fiscale.
    Toute absence injustifiée entraîne le classement.
    La cheffe de plateforme
    Décret n° 93-1362 du 30 décembre 1993
- id: prefecture_057
  sender_type: prefecture
  letter_date: 2026-02-05
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    PRÉFET DES ALPES-MARITIMES
    Pôle éloignement
    NOTIFICATION D'UNE MESURE D'ÉLOIGNEMENT
    M. Walid JEBALI, né le 17/07/1997
    Par arrêté de ce jour, il vous est fait obligation de
    quitter sans délai le territoire français.
    Cette mesure est assortie d'une interdiction de retour
    d'une durée de deux ans.
    Votre visa avait expiré le 12 août 2025.
    VOIES ET DÉLAIS DE RECOURS
    Votre requête doit être enregistrée au greffe du
    tribunal administratif de Nice dans le délai d'un mois.
    Un recours gracieux ne prolonge pas ce délai.
    Vous pouvez avertir votre consulat et un avocat.
    Nice, le 05/02/2026 à 16h40
    L'agent notifiant L'interprète L'intéressé
- id: prefecture_058
  sender_type: prefecture
  letter_date: 2026-12-21
  deadline: 2027-01-05
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PREFET DE L'HERAULT
    Bureau de l'admission au sejour
    Montpellier, le 2l decembre 2026
    M. DIOP Cheikh
    Titre etudiant expirant le 14/02/2027
    Monsieur,
    Votre universite indique que vous n'etes plus inscrit
    depuis le 30 septembre 2026.
    J'envisage de retirer votre carte. Un tel retrait
    pourrait etre assorti d'une obligation de quitter
    le territoire. Aucune decision n'est prise a ce jour.
    Je vous invite a m'adresser vos observations dans un
    de1ai de quinze jours a reception de ce pli.
    Pour le prefet, le directeur
    Article L. 122-1 du code des relations entre
    le public et l'administration
- id: prefecture_059
  sender_type: prefecture
  letter_date: 2026-06-19
  deadline: 2026-07-10
  amount: {eur: 75.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    SOUS-PREFECTURE DE PALAlSEAU
    Pole etrangers - remise des titres
    Palaiseau, le 19/06/2026
    Mme SHARMA Anjali
    AGDREF 9103 5521 08
    Madame,
    Votre titre est disponible depuis le 15/06/2026.
    Venez le retirer sans rendez-vous entre le
    29/O6/2026 et le 1O/07/2026, de 13h30 a 15h30.
    Montant a acquitter : 75 euros
    en timbre electronique (timbres.impots.gouv.fr
    ou bureau de tabac).
    Ni especes ni carte au guichet.
    Validite du titre : 01/05/2026 - 30/04/2027
    Le chef de pole
- id: prefecture_060
  sender_type: prefecture
  letter_date: 2026-05-13
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DU DOUBS
    Bureau de l'admission au séjour
    Besançon, le 13 mai 2026
    Mme Amina WARSAME
    Madame,
    Par courrier du 27 avril 2026, vous vous inquiétez de
    l'avancement de votre demande du 9 février 2026.
    Votre dossier est complet : les pièces réclamées pour le
    20 mars 2026 ont été reçues à temps et vos empreintes
    ont été prises lors du rendez-vous du 2 avril.
    Mes services vous feront connaître ma décision
    avant le 30 juin 2026.
    Il n'est pas utile de vous déplacer.
    Pour le préfet,
    la cheffe de bureau
- id: prefecture_061
  sender_type: prefecture
  letter_date: 2027-01-15
  deadline: 2027-02-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DU RHÔNE
    Direction des migrations et de l'intégration
    N° étranger : 6903 118 274
    Madame Yasmine CHERIF
    née le 30/01/1996 à Sfax
    Lyon, le 15 janvier 2027
    CONVOCATION
    Madame,
    À la suite de votre demande du 3 novembre 2026, vous êtes
    invitée à vous présenter pour la prise de vos empreintes
    le mardi 9
    février 2027 à 13 h 45, guichet 12.
    Munissez-vous de votre passeport et de votre titre
    expirant le 28 janvier 2027.
    Les rendez-vous sont gratuits et ne peuvent être revendus.
    Pour la préfète, la cheffe de bureau
- id: prefecture_062
  sender_type: prefecture
  letter_date: 2026-10-26
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    PRÉFECTURE DE LA MOSELLE
    Arrêté n° 2026-57-1893 portant refus de séjour
    et obligation de quitter le territoire français
    Le préfet,
    Vu la convention européenne du 4 novembre 1950 ;
    Vu le CESEDA, notamment son article L. 611-1 ;
    Considérant que M. Besnik KRASNIQI, né le 8 mai 1988,
    est entré en France le 17 mars 2023 ;
    ARRÊTE
    Article 1 : La demande de titre de séjour est rejetée.
    Article 2 : L'intéressé est obligé de quitter le territoire
    dans un délai de trente jours à compter de la notification.
    Fait à Metz, le 26 octobre 2026
    Le secrétaire général
    Vous pouvez former un recours dans le délai d'un mois
    devant le tribunal administratif de Strasbourg.
- id: prefecture_063
  sender_type: prefecture
  letter_date: 2027-02-22
  deadline: 2027-03-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    S0US-PREFECTURE DU RAINCY
    Bureau des etrangers
    M. DIAWARA Sekou
    93190 LIVRY-GARGAN
    Le Raincy, le 22 fevrier 2O27
    Objet : demande de pieces complementaires
    Monsieur,
    L'instruction de votre dossier depose le l2 janvier 2027
    necessite les documents suivants :
    - autorisation de travail ;
    - attestation Urssaf de l'employeur de moins de 6 mois ;
    - justificatif de domicile de moins de trois mois.
    Un delai de quinze (l5) jours vous est imparti pour les
    produire, a peine de classement sans suite.
    Pour le sous-prefet et par delegation
    Art. L. 114-5 du CRPA
- id: prefecture_064
  sender_type: prefecture
  letter_date: 2026-02-10
  deadline: 2026-03-03
  amount: {eur: 225.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    PRÉFET D'INDRE-ET-LOIRE
    Bureau de l'immigration
    Madame Hana SATO
    37000 Tours
    Tours, le 10 février 2026
    Objet : remise de votre titre de séjour
    Madame,
    Votre carte, valable du 06/01/2026 au 05/01/2030, est prête.
    Nous vous attendons le 03/03/2026 à 9h20 pour son retrait.
    Vous devrez présenter un timbre fiscal de 225 euros :
    taxe 200 euros
    droit de timbre 25 euros
    Il s'achète par carte bancaire sur timbres.impots.gouv.fr
    ou chez un buraliste.
    Aucun paiement n'est accepté au guichet.
    Le chef de bureau
- id: prefecture_065
  sender_type: prefecture
  letter_date: 2027-01-07
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MINISTÈRE DE L'INTÉRIEUR
    Préfecture du Val-de-Marne
    ATTESTATION DE PROLONGATION D'INSTRUCTION
    d'une demande de renouvellement de titre de séjour
    Nom : ALVARADO
    Prénom : Ximena
    Date de naissance : 11/12/1994
    Adresse : 6 villa des Lilas 94200 Ivry-sur-Seine
    Le 18/09/2026, vous avez déposé une demande
    qui est toujours en cours d'instruction.
    Ce document autorise votre présence en France
    entre le 07/01/2027 et le 06/04/2027.
    Il maintient les droits attachés au titre précédent
    et permet de franchir les frontières de l'espace Schengen.
    Fait le 07/01/2027
- id: prefecture_066
  sender_type: prefecture
  letter_date: 2027-03-11
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    PREFECTURE DE P0LICE
    Delegation a l'immigration
    Paris, le l1 mars 2027
    Dossier 7504 991 306
    Vu le code de l'entree et du sejour des etrangers ;
    Vu la decision de la Cour nationale du droit d'asile
    du 14 janvier 2027 ;
    ARRETE
    Art. ler : Il est fait obligation a M. HOSSAIN Jamal de
    quitter le territoire francais sans delai.
    Art. 2 : Une interdiction de retour de douze mois
    est prononcee a son encontre.
    Notifie le 12/03/2027 a 15h1O avec un interprete.
    Recours : tribunal administratif de Paris, dans le
    delai d'un mois suivant la notification.
    Une aide au retour peut etre demandee a l'OFII.
- id: prefecture_067
  sender_type: prefecture
  letter_date: 2026-07-30
  deadline: 2026-09-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DE LA CÔTE-D'OR
    Plateforme d'accès à la nationalité française
    Monsieur Rachid AMRANI
    21300 Chenôve
    Dijon, le 30 juillet 2026
    Monsieur,
    Vous avez sollicité votre naturalisation et avez été reçu
    en entretien le 19 mai 2026.
    J'ai décidé d'ajourner votre demande à deux ans, votre
    insertion professionnelle n'étant pas pleinement réalisée.
    Pour le préfet, la directrice
    VOIES ET DÉLAIS DE RECOURS
    Cette décision peut faire l'objet, dans les deux mois suivant
    sa notification, d'un recours auprès du ministre chargé des
    naturalisations, à l'exclusion de tout autre recours.
    Décret n° 93-1362 du 30 décembre 1993, article 45
- id: prefecture_068
  sender_type: prefecture
  letter_date: 2027-04-14
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfecture du Haut-Rhin
    Service de l'immigration
    Monsieur Emre YILDIZ
    68200 Mulhouse
    Colmar, le 14 avril 2027
    Objet : regroupement familial
    Monsieur,
    Vous avez déposé le 2 septembre 2026 auprès de l'OFII une
    demande en faveur de votre épouse, née le 25 juin 1993.
    Au vu de l'avis du maire et de vos ressources mensuelles
    de 1 980 €, j'ai le plaisir de vous informer que
    j'y réserve une suite favorable.
    Le consulat sera avisé par mes soins sous quinzaine
    et prendra contact avec votre épouse.
    Pour le préfet, le chef de service
    Recours possible dans un délai de deux mois.
- id: prefecture_069
  sender_type: prefecture
  letter_date: 2026-12-07
  deadline: 2026-12-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PREFET DE LA HAUTE-GARONNE
    Bureau de l'admission au sejour
    Mme ZHOU Meilin
    314OO TOULOUSE
    Toulouse, le O7 DEC. 2O26
    Objet : procedure contradictoire
    Madame,
    Vous detenez une carte etudiant valable jusqu'au
    30 septembre 2027. Aucune inscription n'ayant ete
    produite, j'envisage de proceder a son retrait.
    Ce retrait pourrait etre assorti d'une obligation de
    quitter le territoire. Aucune decision n'est prise a ce jour.
    Vos observations ecrites devront me parvenir
    le 28 decembre 2O26 au plus tard.
    Pour le prefet, l'adjointe au chef de bureau
    Article L. 122-1 du CRPA
- id: prefecture_070
  sender_type: prefecture
  letter_date: 2027-06-02
  deadline: 2027-06-23
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DE LA LOIRE-ATLANTIQUE
    CERT échange de permis de conduire étrangers
    M. Karim NASSAR
    17000 La Rochelle
    Nantes, le 02/06/2027
    Demande n° 40 118 562 du 09/02/2027
    Monsieur,
    Votre demande d'échange est recevable.
    Veuillez nous envoyer en recommandé l'original de votre
    permis, délivré le 16/08/2014, dans les trois semaines
    suivant la date du présent courrier.
    L'attestation de dépôt sécurisée vous autorise
    à conduire pendant quatre mois.
    Suivi du dossier : permisdeconduire.ants.gouv.fr
    La directrice du centre
    Arrêté du 12 janvier 2012 modifié
- id: prefecture_071
  sender_type: prefecture
  letter_date: 2026-08-24
  deadline: 2026-10-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PREFECTURE DES YVELlNES
    Pole naturalisations
    Mme NDIAYE Coumba
    78190 TRAPPES
    Versailles, le 24 aout 2026
    ANNULE ET REMPLACE
    Madame,
    Votre entretien d'assimilation, initialement prevu le
    10 septembre 2026 a 10h00, ne pourra pas se tenir.
    Il est reporte au jeudi ler octobre 2O26 a 14h3O.
    Vous apporterez les originaux de vos actes d'etat civil
    et votre bordereau de situation fiscale.
    Presentez-vous 15 minutes avant l'heure indiquee.
    Nous vous prions d'excuser ce contretemps.
    Le chef de pole
- id: prefecture_072
  sender_type: prefecture
  letter_date: 2027-04-19
  deadline: 2027-07-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DU FINISTÈRE
    Service de l'immigration et de l'intégration
    M. Joseph MUKENDI
    29000 Quimper
    Quimper, le 19 avril 2027
    Objet : échéance de votre titre de séjour
    Monsieur,
    Votre carte pluriannuelle expire le 14 septembre 2027.
    La demande de renouvellement doit être déposée
    entre le 17 mai 2027 et le 15 juillet 2027 sur
    administration-etrangers-en-france.interieur.gouv.fr
    Un dépôt tardif donne lieu à un droit de visa de
    régularisation.
    Le point d'accueil numérique vous aide gratuitement.
    Il sera fermé du 2 au 20 août 2027.
    Le chef du service
- id: prefecture_073
  sender_type: prefecture
  letter_date: 2027-05-05
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    PRÉFÈTE DU LOIRET
    Bureau de l'éloignement
    Lettre recommandée 2C 180 044 7712 3
    Madame Nino GELASHVILI
    45400 Fleury-les-Aubrais
    Orléans, le 5 mai 2027
    Objet : notification d'une OQTF
    Madame,
    Vous trouverez ci-joint mon arrêté de ce jour refusant
    le renouvellement de votre titre et vous obligeant à
    quitter le territoire français.
    Un délai de départ volontaire de 30 jours vous est accordé.
    À son terme, la mesure pourra être exécutée d'office.
    Le maintien irrégulier est passible de 3 750 € d'amende.
    Les voies et délais de recours figurent en page 4.
    Pour la préfète, le secrétaire général
- id: prefecture_074
  sender_type: prefecture
  letter_date: 2026-11-18
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Sous-prefecture de Beziers
    Section sejour
    M. VARGAS Esteban
    345OO BEZIERS
    Beziers, le 18/11/2O26
    ACCUSE DE RECEPTION
    Monsieur,
    Votre demande de carte de resident nous est parvenue
    le l2/11/2026. Votre dossier est complet.
    Une reponse vous sera apportee avant le 12/03/2027.
    Il est inutile de vous deplacer ou de nous relancer.
    Le silence garde pendant quatre mois vaudrait decision
    implicite de rejet, alors susceptible de recours
    dans un delai de deux mois.
    Mefiez-vous des intermediaires qui vendent des creneaux.
    Pour le sous-prefet, l'agent instructeur
- id: prefecture_075
  sender_type: prefecture
  letter_date: 2027-03-02
  deadline: 2027-03-18
  amount: {eur: 225.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DU LOIRET
    Liberté Égalité Fraternité
    Direction des migrations
    Bureau du séjour
    Orléans, le 2 mars 2027
    Mme Lucía PAREDES
    14 rue des Tanneurs
    45000 ORLÉANS
    N° étranger : 4503118276
    Objet : remise de titre
    Madame,
    Votre carte, valable du 10/02/2027
    au 09/02/2029, est fabriquée.
    Vous êtes attendue le jeudi 18
    mars 2027 à 10 h 20, guichet 4.
    Munissez-vous de :
    - votre passeport
    - votre ancien titre
    - timbres fiscaux d'un montant de 225 €
    (taxe 200 €, droit de timbre 25 €)
    Achat sur timbres.impots.gouv.fr ou en bureau de tabac.
    Aucun paiement n'est accepté au guichet.
    Pour la préfète et par délégation,
    Le chef de bureau
- id: prefecture_076
  sender_type: prefecture
  letter_date: 2026-09-22
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    PRÉFET DE LA MARNE
    Service de l'immigration
    Arrêté n° 2026-51-774
    portant obligation de quitter
    le territoire français
    Le préfet,
    Vu la convention du 4 novembre 1950 ;
    Vu le CESEDA, notamment l'article L. 611-1 ;
    Considérant que M. Levan GELADZE,
    né le 17 février 1991,
    est entré en France le 8 mars 2024 ;
    que la CNDA a rejeté son recours
    le 30 juin 2026 ;
    qu'il déclare 420 € de ressources mensuelles ;
    ARRÊTE
    Art. 1 : L'intéressé est obligé de quitter le
    territoire dans un délai de trente jours.
    Art. 2 : Passé ce délai, il pourra être
    reconduit d'office.
    Fait à Châlons, le 22 septembre 2026
    Le secrétaire général
    Voies et délais de recours :
    tribunal administratif, dans le délai
    d'un mois suivant la notification.
- id: prefecture_077
  sender_type: prefecture
  letter_date: 2026-12-14
  deadline: 2027-01-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PREFECTURE DU BAS-RHIN
    Plateforme naturalisations
    Strasbourg, le l4 decembre 2026
    M. Anzor MAGOMEDOV
    Dossier 2026X 04418
    Monsieur,
    Votre demande du 3 avril 2026 est incomplete.
    Je vous mets en demeure de produire avant le 15
    janvier prochain :
    - votre acte de naissance traduit
    - le bordereau de situation fiscale P237
    Votre timbre de 55 € a bien ete recu.
    A defaut, le dossier sera classe sans suite
    (decret du 30 decembre 1993, art. 40).
    Pour le prefet, la cheffe de plateforme
- id: prefecture_078
  sender_type: prefecture
  letter_date: 2027-04-12
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DE L'ESSONNE
    Sous-préfecture de Palaiseau
    Le 12 avril 2027
    M. Vikram RAO
    Objet : regroupement familial
    Monsieur,
    Vous avez sollicité le 9 septembre 2026
    l'introduction en France de votre épouse.
    Au vu de votre logement de 41 m² et de vos
    ressources moyennes de 2 310 € par mois,
    j'ai décidé d'accueillir favorablement la demande.
    L'OFII transmettra le dossier au consulat
    dans un délai de quinze jours.
    Veuillez agréer mes salutations.
    Le sous-préfet
- id: prefecture_079
  sender_type: prefecture
  letter_date: 2026-04-08
  deadline: 2026-05-08
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MINISTERE DE L'INTERIEUR
    Prefecture de la Haute-Garonne
    Notification du O8/04/2026
    M. Kwame ASANTE
    Demande n° 3101202603170442
    Bonjour,
    L'instruction de votre demande de titre etudiant,
    deposee le 17/03/2026, necessite un complement :
    - releve de notes du ler semestre
    - preuve de ressources d'au moins 615 € par mois
    Vous disposez de 3O jours pour deposer ces
    documents dans votre espace ANEF.
    Passe ce delai, la demande sera cloturee.
    Votre titre actuel expire le 30/06/2026.
    L'agent instructeur
- id: prefecture_080
  sender_type: prefecture
  letter_date: 2026-12-31
  deadline: 2027-02-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DE LA LOIRE-ATLANTIQUE
    CERT échange de permis étrangers
    Nantes, le 31 décembre 2026
    M. Farid AZIMI
    Objet : refus d'échange de permis
    Monsieur,
    Votre premier titre de séjour vous a été remis
    le 10 février 2025. Vous aviez jusqu'au
    10 février 2026 pour demander l'échange.
    Votre demande du 4 septembre 2026 est donc rejetée.
    Vous pouvez former un recours devant le tribunal
    administratif dans un délai de deux mois
    à compter de la notification.
    Arrêté du 12 janvier 2012, article 4
    Pour le préfet, le directeur du centre
- id: prefecture_081
  sender_type: prefecture
  letter_date: 2027-01-06
  deadline: 2027-01-27
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PREFECTURE DE POLICE
    Delegation a l'immigration
    Paris, le O6/01/2027
    CONVOCATION
    M. Nimal PERERA
    Ne le 19/10/1988 a Kandy
    Recepisse valable jusqu'au 14/03/2027
    Motif : prise d'empreintes
    Date du rendez-vous : 27/O1/2027
    Horaire : 11h10
    Salle 3, rez-de-chaussee
    Presentez cette convocation a l'entree.
    Ce rendez-vous est gratuit. Des sites les
    revendent jusqu'a 150 € : ne payez jamais.
    Le chef du bureau
- id: prefecture_082
  sender_type: prefecture
  letter_date: 2026-06-15
  deadline: 2026-07-10
  amount: {eur: 75.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    PRÉFÈTE DE L'ALLIER
    Bureau des étrangers
    Moulins, le 15 juin 2026
    Mme Linh TRAN
    Madame,
    Votre carte de séjour « étudiant » est disponible.
    Venez la retirer sans rendez-vous
    du 22 juin au 10 juillet 2026, de 9 h à 12 h.
    Taxe à acquitter : soixante-quinze euros (75 €)
    par timbre électronique, acheté uniquement
    sur timbres.impots.gouv.fr ou chez un buraliste.
    Rapportez votre récépissé, qui expire
    le 31 août 2026.
    Pour la préfète,
    l'adjoint au chef de bureau
- id: prefecture_083
  sender_type: prefecture
  letter_date: 2026-10-09
  deadline: 2026-11-24
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PREFET DU NORD
    Direction de l'immigration
    et de l'integration
    Plateforme de la naturalisation
    Lille, le 9 octobre 2O26
    Mme Djamila BOUZID
    45 rue des Filatures
    59200 TOURCOING
    Ref. 2025P5901X0418
    Objet : entretien d'assimilation
    Madame,
    Votre dossier a ete declare complet
    le 3O juin 2026.
    Je vous prie de bien vouloir vous rendre
    dans mes services le 24 no-
    vembre 2026 a 14 heures.
    Apportez les originaux de vos actes,
    vos trois derniers bulletins de paie
    et le recu du timbre de 55 € deja paye.
    Une absence non justifiee entraine
    le classement de la demande.
    La decision interviendra sous 18 mois.
    Decret n° 93-1362 du 30 decembre 1993
    Le chef de la plateforme
- id: prefecture_084
  sender_type: prefecture
  letter_date: 2027-02-19
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    Préfecture du Rhône
    ATTESTATION DE PROLONGATION D'INSTRUCTION
    Délivrée le 19/02/2027
    Nom : MUKENDI
    Prénom : Sarah
    Née le 30/11/1995
    Demande de renouvellement déposée le 04/12/2026
    Titre précédent expiré le 17/02/2027
    Ce document autorise votre présence en France
    du 19/02/2027 jusqu'au 18/05/2027.
    Il maintient votre droit de travailler.
    Vous serez informée de la décision
    dans votre espace personnel.
    Article R. 431-15-1 du CESEDA
- id: prefecture_085
  sender_type: prefecture
  letter_date: 2026-07-16
  deadline: 2026-07-31
  amount: {eur: 225.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    PREFET DE SEINE-ET-MARNE
    Sous-prefecture de Torcy
    Bureau des etrangers
    Section sejour
    Torcy, le l6 juillet 2026
    M. Ravi KUMAR
    7 allee des Bois
    77420 CHAMPS-SUR-MARNE
    N° etranger 7703551902
    Objet : timbre fiscal manquant
    Monsieur,
    Une decision favorable a ete prise
    le 26 juin 2O26 sur votre demande.
    Le numero de timbre que vous avez fourni
    n'est pas valide.
    Taxe 200 €
    Droit de timbre 25 €
    Total a acquitter 225 €
    Vous voudrez bien nous adresser un
    nouveau timbre dans les quinze jours.
    Votre carte sera valable
    jusqu'au 25 juin 2030.
    Pour le sous-prefet,
    la cheffe de section
- id: prefecture_086
  sender_type: prefecture
  letter_date: 2026-05-21
  deadline: 2026-06-05
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DE LA SAVOIE
    Direction de la citoyenneté
    Bureau de l'immigration
    Recommandé avec AR
    Chambéry, le 21 mai 2026
    M. Dritan MARKU
    6 avenue des Thermes
    73100 AIX-LES-BAINS
    Objet : procédure contradictoire
    Monsieur,
    Vous détenez une carte « salarié »
    valable jusqu'au 9 octobre 2027.
    Votre contrat, rémunéré 1 950 € brut,
    aurait pris fin le 28 février 2026.
    J'envisage de retirer ce titre.
    Un retrait pourrait être assorti d'une
    obligation de quitter le territoire.
    Aucune décision n'est prise à ce jour.
    Un délai de quinze jours vous est imparti,
    à réception de la présente,
    pour présenter vos observations.
    Article L. 122-1 du code des relations
    entre le public et l'administration
    Pour le préfet, la directrice
- id: prefecture_087
  sender_type: prefecture
  letter_date: 2027-06-09
  deadline: 2027-07-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET D'ILLE-ET-VILAINE
    Direction des étrangers en France
    Rennes, le 9 juin 2027
    Mme Bolormaa BAT
    Objet : renouvellement de votre carte
    Madame,
    Votre carte de séjour expire le 30 septembre 2027.
    La demande de renouvellement est à déposer en ligne
    entre le 10 juin et le 31 juillet 2027.
    Un dépôt tardif donnerait lieu à un droit
    de visa de régularisation de 180 €.
    Aucun dossier papier n'est accepté.
    Un point d'accueil numérique peut vous aider.
    Article R. 431-5 du CESEDA
    Pour le préfet, le chef de bureau
- id: prefecture_088
  sender_type: prefecture
  letter_date: 2026-03-18
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    PRÉFET DES PYRÉNÉES-ORIENTALES
    Décision n° 26-66-0219
    OBLIGATION DE QUITTER LE TERRITOIRE
    FRANÇAIS SANS DÉLAI
    Vu le procès-verbal d'audition du 17 mars 2026 ;
    M. Sofiane MERAD, né le 06/06/1999, s'est maintenu
    en France après l'expiration de son visa
    le 12 octobre 2025 et détient 85 € en espèces.
    Article 1 : Il est obligé de quitter le territoire.
    Article 2 : Le retour lui est interdit pendant un an.
    Un recours peut être formé devant le tribunal
    administratif dans les 48 heures.
    Perpignan, le 18 mars 2026
    Notifié à 16 h 20 avec un interprète
    Pour le préfet, le directeur de cabinet
- id: prefecture_089
  sender_type: prefecture
  letter_date: 2026-08-11
  deadline: 2026-09-08
  amount: {eur: 25.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    PREFECTURE DE LA COTE-D'OR
    Service regional d'immigration
    Pole asile
    Dijon, le ll aout 2026
    M. Filmon KIDANE
    CADA, 4 rue des Ateliers
    21000 DIJON
    AGDREF 2103448810
    ANNULE ET REMPLACE
    la convocation du 28 juillet 2026
    Monsieur,
    Le guichet etant ferme, votre rendez-vous
    du 25 aout 2026 ne peut etre maintenu.
    Nouvelle date :
    mardi 8 septembre 2O26, 13h45
    Objet : remise de la carte de resident
    Protection accordee le 19 mars 2026
    A apporter :
    - cette lettre
    - votre attestation
    - un timbre fiscal de 25 € a acheter
    Venez seul, sauf besoin d'un interprete.
    Pour le prefet,
    la cheffe du pole
- id: prefecture_090
  sender_type: prefecture
  letter_date: 2027-03-31
  deadline: 2027-05-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DE L'HÉRAULT
    Plateforme interdépartementale
    de la naturalisation
    Montpellier, le 31 mars 2027
    M. Cheikh GUEYE
    14 rue des Arceaux
    34000 MONTPELLIER
    Dossier 2026X 01187
    Monsieur,
    Vous avez été reçu en entretien
    le 19 janvier 2027.
    Vos revenus, de 7 840 € en 2025,
    ne montrent pas une insertion
    professionnelle suffisante.
    J'ai décidé d'ajourner votre demande
    à deux ans.
    Une nouvelle demande sera possible
    à partir du 31 mars 2029.
    Pour le préfet, la secrétaire générale
    VOIES ET DÉLAIS DE RECOURS
    Recours obligatoire auprès du ministre
    chargé des naturalisations, dans les
    deux mois suivant la notification.
    Décret du 30 décembre 1993, article 45
