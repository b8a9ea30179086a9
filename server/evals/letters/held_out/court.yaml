# Fictional, model-labelled letters.
- id: held_out_court_01
  text: |
    TRIBUNAL ADMINISTRATIF DE MELUN
    43 rue du Général de Gaulle
    77008 Melun Cedex
    Dossier n° 2607714-4
    M. Boubacar SANGARE c/ Préfecture du Val-de-Marne
    Melun, le 03/09/2026
    AVIS D'AUDIENCE
    Monsieur,
    Votre requête enregistrée le 12/05/2026 est inscrite
    au rôle de l'audience publique du 06/10/2026
    à 10:00, salle 2, à laquelle vous êtes convoqué.
    Vous pourrez y présenter des observations orales,
    en personne ou par un avocat.
    Le jugement vous sera notifié par courrier.
    Le greffier en chef
  sender_type: court
  letter_date: 2026-09-03
  deadline: 2026-10-06
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_court_02
  text: |
    COUR D'APPEL DE VERSAILLES
    TRIBUNAL JUDICIAIRE DE PONTOISE
    Juge aux affaires familiales
    Cabinet 3
    3 rue Victor Hugo
    95300 Pontoise
    N° RG 27/00412
    Mme Shirin AKTER
    5 rue des Chenes
    95140 Garges-les-Gonesse
    Pontoise, le 28 janvier 2O27
    CONVOCATION
    Madame,
    Une requete a ete deposee le 14 decembre 2026
    au sujet de la residence de l'enfant Rayan,
    ne le 2 aout 2019.
    Vous etes invitee a comparaitre le mardi l6
    mars 2027 a 14 h 00.
    Munissez-vous de votre avis d'imposition,
    de vos bulletins de paie et d'une attestation Caf.
    L'avocat n'est pas obligatoire.
    En votre absence, une decision pourra etre rendue.
    Les enfants ne sont pas admis a l'audience.
    Le greffier
  sender_type: court
  letter_date: 2027-01-28
  deadline: 2027-03-16
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_court_03
  text: |
    RÉPUBLIQUE FRANÇAISE
    Tribunal administratif de Lille
    Greffe de la 6e chambre
    Mme Nour HAMDAN
    8 rue d'Arras 59000 Lille
    Lille, le 27 mai 2026
    Affaire : HAMDAN c/ Caisse d'allocations familiales du Nord
    DEMANDE DE RÉGULARISATION
    Madame,
    Votre requête du 19 mai 2026 n'est pas accompagnée
    de la décision que vous attaquez.
    Je vous invite à la produire dans le délai de 15 jours
    suivant la réception de cette lettre.
    À défaut, votre requête pourra être rejetée
    comme irrecevable.
    La greffière
  sender_type: court
  letter_date: 2026-05-27
  deadline: 2026-06-11
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_court_04
  text: |
    CONSEIL DE PRUD'HOMMES DE BOBIGNY
    1-13 rue Michel de l'Hospital
    93005 Bobigny Cedex
    Section commerce
    RG F 25/03318
    NOTIFICATION D'UN JUGEMENT
    par lettre recommandée
    Demandeur :
    M. Harpreet SINGH
    12 avenue Henri Barbusse
    93120 La Courneuve
    Défendeur : SARL Netto Services
    Le greffier vous notifie le jugement rendu
    le 5 novembre 2026, après l'audience
    du 23 juin 2026,
    qui vous déboute de l'ensemble de vos demandes.
    Voie de recours ouverte : APPEL
    à porter devant la cour d'appel de Paris
    dans le délai d'un mois à compter de la
    réception de la présente notification.
    Vous devrez être représenté par un avocat
    ou un défenseur syndical.
    Fait à Bobigny, le 18 novembre 2026
    Le directeur de greffe
  sender_type: court
  letter_date: 2026-11-18
  deadline: 2026-12-18
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_court_05
  text: |
    COUR NATIONALE DU DROIT D'ASILE
    35 rue Cuvier 93558 Montreuil Cedex
    Recours n° 27004418
    M. Abdirahman FARAH
    CADA, 2 rue du Stade 03000 Moulins
    Montreuil, le O2/04/2027
    Monsieur,
    Votre recours contre la decision de l'OFPRA
    du 15 decembre 2026 sera examine a l'audience du
    12 mai 2O27 a 13h45, salle 9.
    Vous etes prie de vous y presenter
    trente minutes a l'avance.
    Un interprete en somali sera present gratuitement.
    La decision sera rendue le 2 juin 2027.
    Le secretaire d'audience
  sender_type: court
  letter_date: 2027-04-02
  deadline: 2027-05-12
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_court_06
  text: |
    TRIBUNAL DE POLICE DE TOULOUSE
    2 allées Jules Guesde
    31000 Toulouse
    Greffe des ordonnances pénales
    Minute n° 26/0884
    M. Levan KAPANADZE
    3 rue de Kiev
    31100 Toulouse
    Toulouse, le 10 mars 2026
    Notification d'ordonnance pénale
    Monsieur,
    Par ordonnance du 17 février 2026, vous avez été
    déclaré coupable de tapage nocturne,
    faits commis le 20 septembre 2025.
    Vous êtes condamné à :
    Amende 200,00 €
    Frais de procédure 31,00 €
    Total à payer 231,00 €
    Dans les trente jours de l'envoi de cette lettre,
    vous devez soit payer, soit former opposition
    auprès du greffe.
    En cas d'opposition, vous serez convoqué à une audience.
    Le greffier
    Article 527 du code de procédure pénale
  sender_type: court
  letter_date: 2026-03-10
  deadline: 2026-04-09
  amount: {eur: 231.00, direction: due}
  is_scam: false
  is_serious: true
- id: held_out_court_07
  text: |
    Tribunal judiciaire de Nantes
    Bureau d'aide juridictionnelle
    Décision du 2 juillet 2026
    N° 2026/006120
    Mme Mariama CONDE
    1 rue du Jamet 44100 Nantes
    Vu la loi du 10 juillet 1991,
    Vu la demande présentée le 4 juin 2026,
    Vu le revenu fiscal de référence de 6 240 €,
    ACCORDE L'AIDE JURIDICTIONNELLE TOTALE
    pour la procédure en cours RG 26/01877.
    Maître Guillou, avocate, est désignée
    et prendra contact avec vous.
    Ses honoraires sont pris en charge par l'État.
    Le président du bureau
  sender_type: court
  letter_date: 2026-07-02
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_court_08
  text: |
    TRIBUNAL JUDICIAIRE DE DIJON
    Pole social
    13 boulevard Clemenceau
    M. Tarek MASRI
    6 rue d'York 21000 Dijon
    Dijon, le l4 juin 2027
    Recours contre : CPAM de la Cote-d'Or
    Accuse de reception
    Monsieur,
    Votre recours, poste le 7 juin 2027, a ete
    enregistre sous le numero RG 27/OO391.
    La caisse dispose de deux mois pour nous
    transmettre son dossier.
    La date de l'audience vous sera indiquee ulterieurement.
    Le greffe
  sender_type: court
  letter_date: 2027-06-14
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_court_09
  text: |
    Tribunal de proximité de Villeurbanne
    3 rue du Docteur Papillon
    69100 Villeurbanne
    Service civil
    RG 11-26-002204
    Société Rhône Habitat, bailleur
    contre
    Mme Edona MORINA
    24 rue Flachet
    69100 Villeurbanne
    Le 19 février 2027
    AVIS DE RENVOI ET CALENDRIER
    Madame,
    À l'audience du 16 février 2027, le juge
    a renvoyé l'affaire au 18 mai 2027 à 9 h.
    Il a fixé le calendrier suivant.
    Vous devrez communiquer vos pièces et arguments
    avant le 19 mars 2027.
    La partie adverse y répondra
    avant le 23 avril 2027.
    Les pièces tardives pourront être écartées.
    Aucun autre renvoi ne sera accordé.
    La greffière
    Article 446-2 du code de procédure civile
  sender_type: court
  letter_date: 2027-02-19
  deadline: 2027-03-19
  amount: null
  is_scam: false
  is_serious: true
