# Fictional, model-labelled letters, written without sight of the extractor.
- id: court_01
  text: |
    TRIBUNAL JUDICIAIRE DE CRÉTEIL
    Pôle social - Greffe
    N° RG 26/01874
    Madame Salma IDRISSI
    4 rue des Pépinières
    94600 CHOISY-LE-ROI
    Créteil, le 15 janvier 2027
    CONVOCATION À L'AUDIENCE
    Affaire : IDRISSI c/ CAF du Val-de-Marne
    Votre recours du 21 septembre 2026 contre la décision
    du 28 juillet 2026 sera examiné à l'audience du
    jeudi 11 mars 2027 à 13 h 30, salle B.
    Vous devez comparaître ou vous faire représenter.
    En votre absence, un jugement pourra être rendu sur
    les seuls éléments fournis par votre adversaire.
    Le greffier
  sender_type: court
  letter_date: 2027-01-15
  deadline: 2027-03-11
  amount: null
  is_scam: false
  is_serious: true

- id: court_02
  text: |
    TRIBUNAL ADMlNISTRATIF DE LYON
    Dossier n° 26O9417
    M. Elvin MAMMADOV c/ Prefecture du Rhone
    Monsieur Elvin MAMMADOV
    23 rue des Veloutiers
    6912O VAULX-EN-VELIN
    Lyon, le 27/11/2026
    DEMANDE DE REGULARISATION
    Monsieur,
    Votre requete, enregistree le 2O/11/2026, n'est pas
    accompagnee de la decision attaquee.
    Je vous invite a la produire dans le delai de l5 jours
    suivant la reception de cette lettre.
    A defaut, la requete pourra etre rejetee comme
    irrecevable (art. R. 412-1 du code de justice administrative).
    Le greffier en chef
  sender_type: court
  letter_date: 2026-11-27
  deadline: 2026-12-12
  amount: null
  is_scam: false
  is_serious: true

- id: court_03
  text: |
    RÉPUBLIQUE FRANÇAISE
    Tribunal administratif de Rennes
    Le greffe
    Madame Precious ADEBAYO
    6 square des Bruyères
    35000 RENNES
    Rennes, le 5 mai 2027
    NOTIFICATION DE JUGEMENT
    Madame,
    Par jugement du 29 avril 2027, rendu après l'audience
    du 8 avril 2027, le tribunal a rejeté votre requête
    contre le refus de regroupement familial du 3 février 2026.
    Si vous estimez devoir faire appel, il vous appartient
    de saisir la cour administrative d'appel de Nantes
    dans un délai de 2 mois, par l'intermédiaire d'un avocat.
    La greffière
  sender_type: court
  letter_date: 2027-05-05
  deadline: 2027-07-05
  amount: null
  is_scam: false
  is_serious: true

- id: court_04
  text: |
    Cour d'appel de Dijon
    TRIBUNAL DE POLICE DE CHALON-SUR-SAÔNE
    Notification d'ordonnance pénale
    Expédiée le 18 mars 2027
    M. Stefan DIMITROV, né le 12 juin 1990
    15 rue des Tuiliers, 71200 LE CREUSOT
    Par ordonnance du 23 février 2027, vous avez été
    condamné pour un excès de vitesse commis
    le 4 octobre 2026.
    Amende : 269,00 €
    Droit fixe de procédure : 62,00 €
    Total à payer : 331,00 €
    Vous devez régler cette somme ou former opposition
    dans un délai de trente jours à compter de l'envoi
    de la présente lettre.
    Le greffier
  sender_type: court
  letter_date: 2027-03-18
  deadline: 2027-04-17
  amount: {eur: 331.00, direction: due}
  is_scam: false
  is_serious: true

- id: court_05
  text: |
    C0NSEIL DE PRUD'HOMMES DE BOBIGNY
    Section commerce
    RG F 26/O2291
    M. Lassana DIARRA
    32 rue des Fondeurs
    933OO AUBERVILLIERS
    Le 1l septembre 2026
    Convocation devant le bureau de conciliation
    Defendeur : SARL Net Eclair Services
    Suite a votre saisine du 31 aout 2026, le greffier
    vous invite a comparaitre a la seance du mardi 2O
    octobre 2026 a 9 heures.
    Vous pouvez etre assiste d'un avocat ou d'un
    defenseur syndical.
    Decret n° 2016-660 du 20 mai 2016
  sender_type: court
  letter_date: 2026-09-11
  deadline: 2026-10-20
  amount: null
  is_scam: false
  is_serious: true

- id: court_06
  text: |
    Tribunal judiciaire de Tours
    Greffe du juge aux affaires familiales
    N° RG 27/02210
    Madame Olga PETRENKO
    12 allée des Closeries
    37300 JOUE-LES-TOURS
    Tours, le 30 août 2027
    Calendrier de procédure
    Madame,
    L'affaire concernant votre fils, né le 6 janvier 2019,
    sera appelée à l'audience du 18 novembre 2027 à 10 h.
    Vos pièces doivent être déposées au greffe
    avant le premier octobre 2027.
    La partie adverse répondra avant le 29 octobre 2027.
    Les pièces tardives pourront être écartées.
    La greffière
  sender_type: court
  letter_date: 2027-08-30
  deadline: 2027-10-01
  amount: null
  is_scam: false
  is_serious: true
