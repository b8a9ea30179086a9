# Fictional, model-labelled letters.
- id: held_out_prefecture_01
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
  sender_type: prefecture
  letter_date: 2027-01-15
  deadline: 2027-02-09
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_02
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
  sender_type: prefecture
  letter_date: 2026-10-26
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_prefecture_03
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
  sender_type: prefecture
  letter_date: 2027-02-22
  deadline: 2027-03-09
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_04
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
  sender_type: prefecture
  letter_date: 2026-02-10
  deadline: 2026-03-03
  amount: {eur: 225.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_prefecture_05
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
  sender_type: prefecture
  letter_date: 2027-01-07
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_06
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
  sender_type: prefecture
  letter_date: 2027-03-11
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_prefecture_07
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
  sender_type: prefecture
  letter_date: 2026-07-30
  deadline: 2026-09-30
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_08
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
  sender_type: prefecture
  letter_date: 2027-04-14
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_09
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
  sender_type: prefecture
  letter_date: 2026-12-07
  deadline: 2026-12-28
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_10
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
  sender_type: prefecture
  letter_date: 2027-06-02
  deadline: 2027-06-23
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_11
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
  sender_type: prefecture
  letter_date: 2026-08-24
  deadline: 2026-10-01
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_12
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
  sender_type: prefecture
  letter_date: 2027-04-19
  deadline: 2027-07-15
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_13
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
  sender_type: prefecture
  letter_date: 2027-05-05
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_prefecture_14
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
  sender_type: prefecture
  letter_date: 2026-11-18
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
