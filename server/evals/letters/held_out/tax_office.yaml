# Fictional, model-labelled letters.
- id: held_out_tax_office_01
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    AVIS D'IMPÔT ÉTABLI EN 2026
    Impôt sur les revenus de 2025
    SIP ROUEN EST
    M. TESFAYE DAWIT
    14 RUE DES SAPINS 76000 ROUEN
    Vos références
    Numéro fiscal : 30 18 442 907 115
    Rôle : 016
    Date d'établissement : 09/07/2026
    Date de mise en recouvrement : 31/07/2026
    Somme qu'il vous reste à payer
    274,00 €
    Date limite de paiement : 15/09/2026
    Aucun compte bancaire n'étant connu, payez sur impots.gouv.fr.
    Revenu fiscal de référence : 23 418
    Retenue à la source prélevée en 2025 : 812
  sender_type: tax_office
  letter_date: 2026-07-09
  deadline: 2026-09-15
  amount: {eur: 274.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_02
  text: |
    FINANCES PUBLIQUES
    Service des impôts des particuliers d'Angers
    MME KOVALENKO IRYNA
    3 ALL DES TILLEULS 49100 ANGERS
    Impôt et prélèvements sociaux sur les revenus de 2025
    Date d'établissement : 22/07/2026
    Somme qu'il vous reste à payer 1 148,00 €
    Cette somme sera prélevée selon cet échéancier :
    25 septembre 2026 287,00 €
    26 octobre 2026 287,00 €
    25 novembre 2026 287,00 €
    28 décembre 2026 287,00 €
    Compte qui sera débité : FR76 1XXX XXXX XXXX 482
    Nom de la banque : CREDIT MUTUEL
    Vous n'avez rien à faire.
    Date de mise en recouvrement : 31/07/2026
  sender_type: tax_office
  letter_date: 2026-07-22
  deadline: null
  amount: {eur: 1148.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_03
  text: |
    DIRECTI0N GENERALE DES FINANCES PUBLlQUES
    SIP DE VILLEURBANNE
    M. BARRY Alpha
    69100 VILLEURBANNE
    Le l7 juillet 2O26
    Impot sur les revenus de 2025
    Total de l'impot net 640
    Retenue a la source 1 O53
    Somme qui vous est remboursee
    413,OO €
    Vous n'avez rien a faire. Le virement interviendra
    le 31 juillet 2026 sur le compte finissant par 771.
    L'administration fiscale ne demande jamais votre numero
    de carte bancaire pour un remboursement.
    Reclamation possible jusqu'au 31 decembre 2028
    (art. R*196-1 du livre des procedures fiscales).
  sender_type: tax_office
  letter_date: 2026-07-17
  deadline: null
  amount: {eur: 413.00, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_04
  text: |
    CENTRE DES FINANCES PUBLIQUES
    SIP MARSEILLE 4e - RECOUVREMENT
    Mme HADDOUCHE Nassima
    27 bd des Mûriers 13004 Marseille
    Marseille, le 16/11/2026
    LETTRE DE RELANCE
    Madame,
    Sauf erreur, vous n'avez pas réglé l'impôt ci-dessous, dont
    la date limite de paiement était fixée au 15/10/2026.
    Taxes foncières 2026, mise en recouvrement 31/08/2026
    Principal 890,00
    Majoration de 10 % 89,00
    Versements effectués 200,00
    Total restant dû 779,00 €
    Je vous invite à régulariser votre situation dans les trente
    jours suivant la notification de la présente lettre.
    Le comptable public
    Article 1730 du code général des impôts
  sender_type: tax_office
  letter_date: 2026-11-16
  deadline: 2026-12-16
  amount: {eur: 779.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_05
  text: |
    RÉPUBLIQUE FRANÇAISE
    Direction départementale des Finances publiques du Loiret
    Pôle de contrôle revenus / patrimoine
    Monsieur Rohan MEHTA
    45000 Orléans
    Orléans, le 8 février 2027
    Objet : demande de renseignements
    Monsieur,
    Sur votre déclaration déposée le 27 mai 2026, vous avez déduit
    4 800 € de pensions alimentaires versées à l'étranger.
    Je vous serais obligée de me communiquer les preuves
    de ces versements. Votre réponse est attendue pour le 12
    mars 2027.
    Cette demande ne revêt pas de caractère contraignant.
    L'inspectrice des Finances publiques
    Loi n° 2018-727 du 10 août 2018 : droit à l'erreur.
  sender_type: tax_office
  letter_date: 2027-02-08
  deadline: 2027-03-12
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_tax_office_06
  text: |
    FINANCES PUBLIQUES
    Service des impots des particuliers
    de Metz
    Accueil du lundi au vendredi 8h3O-12h
    Mme DOS ANJOS Celeste
    57070 METZ
    Metz, le 6 avril 2O27
    Objet : votre premiere declaration de revenus
    Madame,
    Vous residez en France depuis le ler mars 2026.
    Votre numero fiscal n'etant pas encore cree, vous devez
    utiliser le formulaire papier n° 2042 ci-joint et le poster
    au plus tard le mercredi l9 mai 2027 a minuit,
    le cachet de La Poste faisant foi.
    Votre avis vous sera adresse avant le 3l aout 2027.
    Le controleur principal
  sender_type: tax_office
  letter_date: 2027-04-06
  deadline: 2027-05-19
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_tax_office_07
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    SIP Lille Ouest
    M. OZDEMIR Kerem
    59160 Lomme
    Lille, le 12 octobre 2026
    OCTROI DE DÉLAIS DE PAIEMENT
    Monsieur,
    Suite à votre demande du 28 septembre 2026, j'accepte que
    votre dette de 1 260 € soit acquittée comme suit :
    N° Date Montant
    1 05/11/2026 420,00 €
    2 05/12/2026 420,00 €
    3 05/01/2027 420,00 €
    Il vous appartient d'effectuer chaque virement à ces dates.
    Tout retard rendra le plan caduc et pourra entraîner
    une saisie auprès de votre banque.
    Le comptable public
  sender_type: tax_office
  letter_date: 2026-10-12
  deadline: 2026-11-05
  amount: {eur: 1260.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_08
  text: |
    N° 2120-SD
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    SIP de Nanterre
    PROPOSITION DE RECTIFICATION
    Madame LIANG Shu
    92000 Nanterre
    Le 18 janvier 2027
    Madame,
    J'envisage de modifier votre imposition de l'année 2024 :
    des salaires de 6 210 € n'ont pas été déclarés.
    Vous disposez d'un délai de 30 jours à compter de la réception
    de cette proposition pour m'adresser vos observations.
    Sans réponse, elle sera considérée comme acceptée.
    Droits 683 €
    Intérêts de retard arrêtés au 31/01/2027 26 €
    Total à votre charge 709 €
    Articles L. 57 et L. 169 du livre des procédures fiscales
  sender_type: tax_office
  letter_date: 2027-01-18
  deadline: 2027-02-17
  amount: {eur: 709.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_09
  text: |
    CENTRE DES FlNANCES PUBLIQUES
    SIP TOULOUSE MIRAIL
    MISE EN DEMEURE DE PAYER
    Date : O4/O3/2O27
    M. SYLLA Fode
    31100 TOULOUSE
    Action 1M00021
    Impot sur le revenu 2025 mis en recouvrement le 30/09/2026
    Montant initial 1 520,00
    Majoration 152,00
    RESTE A PAYER 1 672,OO €
    Ma relance du 11/01/2027 est restee sans effet.
    A defaut de reglement dans un delai de huit jours suivant
    la notification du present acte, j'engagerai des poursuites,
    au besoin par voie d'huissier.
    Toute contestation doit etre portee dans les deux mois
    devant le directeur regional (art. L. 281 du LPF).
  sender_type: tax_office
  letter_date: 2027-03-04
  deadline: 2027-03-12
  amount: {eur: 1672.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_10
  text: |
    Liberté Égalité Fraternité
    FINANCES PUBLIQUES
    SIP de Brest
    Madame Paola RESTREPO
    29200 Brest
    Brest, le 2 mars 2027
    Objet : accès à votre espace en ligne
    Madame,
    Votre identité a été vérifiée le 24 février 2027.
    Votre numéro fiscal est le 30 27 118 604 339.
    Il vous permet de créer votre espace sur www.impots.gouv.fr
    quand vous le souhaitez.
    Soyez vigilante : des courriels frauduleux promettent un
    remboursement de 228,50 € si vous saisissez votre carte
    bancaire sous 48 heures. N'y répondez jamais.
    Le responsable du service
  sender_type: tax_office
  letter_date: 2027-03-02
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_tax_office_11
  text: |
    DIRECTION RÉGIONALE DES FINANCES PUBLIQUES
    Service des impôts des particuliers de Dijon
    M. Levan BERIDZE
    21000 Dijon
    Dijon, le 31 décembre 2026
    Affaire 2026/004417
    Objet : rejet de votre réclamation
    Monsieur,
    Le 14 septembre 2026, vous avez demandé le rattachement de
    votre fils né le 3 juin 1998. Celui-ci ayant dépassé la limite
    d'âge, votre réclamation est rejetée.
    Si vous entendez contester cette décision, vous pouvez saisir
    le tribunal administratif de Dijon dans le délai de deux
    mois à partir du jour de réception de cette lettre.
    L'inspecteur divisionnaire
    Article R*199-1 du livre des procédures fiscales
  sender_type: tax_office
  letter_date: 2026-12-31
  deadline: 2027-02-28
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_tax_office_12
  text: |
    FINANCES PUBLIQUES
    SIP DE NIMES
    AVIS DE DEGREVEMENT
    Mme EL IDRISSI Hanane
    3O9OO NIMES
    Nimes, le ler fevrier 2027
    Madame,
    Apres examen de votre reclamation du 9 decembre 2026,
    il vous a ete accorde un degrevement de 536 euros.
    Taxe d'habitation sur les residences secondaires 2026
    Role 780, mis en recouvrement le 31/1O/2026
    Cet impot ayant deja ete paye, la somme vous sera
    restituee automatiquement par virement sous 3 semaines.
    Voies de recours : tribunal administratif, dans les deux mois
    de la reception du present avis.
    L'agent des Finances publiques
  sender_type: tax_office
  letter_date: 2027-02-01
  deadline: null
  amount: {eur: 536.00, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_13
  text: |
    AVIS DE TAXES FONCIÈRES POUR 2026
    Direction générale des Finances publiques
    Commune de Limoges
    PROPRIÉTAIRE 4471 MBX2Q9
    M. WHITTAKER JOHN
    Date d'établissement Date de mise en recouvrement
    11/08/2026 31/08/2026
    Somme à payer Date limite de paiement
    1 304,00 € 15/10/2026
    Cotisation 2025 1 221 €
    Cotisation 2026 1 257 €
    Frais de gestion 47 €
    Payez en ligne sur impots.gouv.fr ou en flashant le code.
    Votre compte ne sera débité que le 26/10/2026.
    Au-delà de 300 €, le paiement dématérialisé est obligatoire.
    Réclamation recevable jusqu'au 31/12/2027.
  sender_type: tax_office
  letter_date: 2026-08-11
  deadline: 2026-10-15
  amount: {eur: 1304.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_14
  text: |
    DGFiP
    Service des impôts des entreprises de Bobigny
    M. RAHMAN Tanvir EI
    SIRET 912 000 447 00018
    93000 Bobigny
    le 19 nov. 2026
    Cotisation foncière des entreprises 2026
    Monsieur,
    Votre activité a débuté le 03/02/2025. L'exonération de
    première année a pris fin le 31/12/2025.
    Votre avis est disponible dans votre espace professionnel.
    Votre cotisation s'élève à 318 €.
    N'ayant pas opté pour le prélèvement automatique, vous avez
    jusqu'au 15 déc. minuit pour la régler en ligne.
    Une majoration de 5 % s'applique en cas de retard.
    Le chef de service comptable
  sender_type: tax_office
  letter_date: 2026-11-19
  deadline: 2026-12-15
  amount: {eur: 318.00, direction: due}
  is_scam: false
  is_serious: false
