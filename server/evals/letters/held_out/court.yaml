# Fictional, model-labelled letters.
- id: held_out_court_01
  text: |
    COUR D'APPEL DE DOUAI
    TRIBUNAL JUDICIAIRE DE LILLE
    Pôle social
    N° RG 26/02214
    Mme Salma IDRISSOU
    59200 Tourcoing
    Lille, le 14 décembre 2026
    CONVOCATION
    Affaire : IDRISSOU contre Caf du Nord
    Votre recours, enregistré le 2 septembre 2026 contre
    la décision du 7 juillet 2026, sera appelé à l'audience du
    Jeudi 04 Mars 2027 à 09 H 00, salle E.
    Vous devez comparaître ou vous faire représenter.
    À défaut, un jugement pourra être rendu sur les seuls
    éléments fournis par votre adversaire.
    Le greffier
  sender_type: court
  letter_date: 2026-12-14
  deadline: 2027-03-04
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_court_02
  text: |
    TRIBUNAL ADMlNISTRATIF DE NANTES
    Nantes, le O2/O2/2027
    Dossier n° 2701488
    Monsieur Abdoulaye CAMARA c/ PREFECTURE DE LA SARTHE
    DEMANDE DE REGULARISATION
    Monsieur,
    Votre requete a ete enregistree le 27/01/2027.
    En application de l'article R. 412-1 du code de justice
    administrative, elle doit etre accompagnee de la
    decision attaquee.
    Je vous invite a la produire dans le delai de l5 jours
    suivant la reception de cette lettre.
    A defaut, la requete pourra etre rejetee pour
    irrecevabilite manifeste.
    Le greffier en chef,
    ou par delegation le greffier
  sender_type: court
  letter_date: 2027-02-02
  deadline: 2027-02-17
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_court_03
  text: |
    RÉPUBLIQUE FRANÇAISE
    Tribunal administratif de Toulouse
    Madame Roya HEIDARI
    81000 Albi
    Toulouse, le 13 octobre 2026
    NOTIFICATION DE JUGEMENT
    Madame,
    Je vous adresse l'expédition du jugement du 8 octobre 2026,
    rendu après l'audience du 24 septembre 2026, qui rejette
    votre requête contre le refus de regroupement familial
    opposé par le préfet du Tarn.
    La présente notification fait courir le délai d'appel,
    qui est de 2 mois.
    L'appel doit être présenté par un avocat devant la cour
    administrative d'appel de Toulouse.
    La greffière
  sender_type: court
  letter_date: 2026-10-13
  deadline: 2026-12-13
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_court_04
  text: |
    CONSEIL DE PRUD'HOMMES DE BOBIGNY
    Section commerce
    RG F 26/03871
    M. Shahin MIAH contre SARL Le Comptoir Doré
    Bobigny, le 26 janvier 2027
    Calendrier de mise en état
    Destinataire : M. MIAH, demandeur
    Aucun accord n'a été trouvé à la séance du 21 janvier 2027.
    L'affaire est renvoyée devant le bureau de jugement
    du 16 septembre 2027 à 13 h 30.
    Vous devrez communiquer vos pièces et vos arguments
    à la partie adverse avant le 26 mars 2027.
    L'employeur répondra avant le 28 mai 2027.
    Les pièces tardives pourront être écartées des débats.
    Le greffe
    Article R. 1454-1 du code du travail
  sender_type: court
  letter_date: 2027-01-26
  deadline: 2027-03-26
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_court_05
  text: |
    C0UR NATIONALE DU DROIT D'ASILE
    35 rue Cuvier 93558 Montreuil Cedex
    N° de recours 26O48817
    M. NOORZAI Hamid
    25200 MONTBELIARD
    Montreuil, le 5 mars 2O27
    AVIS D'AUDIENCE
    Monsieur,
    Votre recours contre la decision de l'OFPRA du
    l8 septembre 2026 est inscrit au role de l'audience
    publique qui se tiendra le l3 avril
    2027 a 14 heures, salle 9.
    Vous etes invite a vous y presenter avec cet avis.
    Un interprete en pachto vous assistera gratuitement.
    La decision sera lue le 4 mai 2027.
    Le chef de chambre
  sender_type: court
  letter_date: 2027-03-05
  deadline: 2027-04-13
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_court_06
  text: |
    TRIBUNAL DE POLICE DE CHARTRES
    Notification d'ordonnance pénale
    Minute n° 27/0412
    Monsieur Paulo CABRAL
    28110 Lucé
    Chartres, le 20 mai 2027
    Monsieur,
    Par ordonnance du 29 avril 2027, vous avez été condamné,
    pour un excès de vitesse commis le 6 décembre 2026, à :
    Amende contraventionnelle 250,00 €
    Droit fixe de procédure 62,00 €
    Total 312,00 €
    Vous devez acquitter ce total dans les trente jours de
    l'envoi de la présente lettre, à moins de former
    opposition au greffe dans le même délai.
    Le greffier
    Article 527 du code de procédure pénale
  sender_type: court
  letter_date: 2027-05-20
  deadline: 2027-06-19
  amount: {eur: 312.00, direction: due}
  is_scam: false
  is_serious: true
- id: held_out_court_07
  text: |
    TRIBUNAL ADMINISTRATIF
    DE CERGY-PONTOISE
    Madame Fatoumata KEBE
    95140 Garges-lès-Gonesse
    Cergy, le 17/06/2026
    Dossier 2609931-4
    ACCUSÉ DE RÉCEPTION D'UNE REQUÊTE
    Madame,
    Votre requête dirigée contre la décision de France Travail
    du 28/04/2026 a été enregistrée le 15/06/2026.
    Elle est communiquée à l'administration, qui dispose de
    60 jours pour présenter sa défense.
    Vous serez avertie de la date de l'audience en temps utile.
    Vous pouvez suivre le dossier sur citoyens.telerecours.fr.
    Le greffier en chef
  sender_type: court
  letter_date: 2026-06-17
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_court_08
  text: |
    MINISTERE DE LA JUSTlCE
    Tribunal judiciaire d'Evry-Courcouronnes
    Cabinet du juge aux affaires familiales
    M. OLIVEIRA Edson
    9135O GRIGNY
    Evry, le 3O septembre 2026
    RG 26/05120
    Monsieur,
    Par requete du 4 aout 2026, Mme PIRES demande que soit
    fixee la residence de l'enfant Lia, nee le 12/03/2021.
    Vous etes cite a comparaitre en personne le
    ler decembre 2O26 a 1Oh30, cabinet 5.
    Apportez votre avis d'imposition, vos trois derniers
    bulletins de salaire et votre attestation Caf.
    L'aide juridictionnelle peut etre demandee
    (loi n° 91-647 du 10 juillet 1991).
    La greffiere
  sender_type: court
  letter_date: 2026-09-30
  deadline: 2026-12-01
  amount: null
  is_scam: false
  is_serious: true
