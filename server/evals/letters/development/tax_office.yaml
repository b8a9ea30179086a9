# Fictional, model-labelled letters with sender_type tax_office. The rules are tuned to them.
- id: tax_office_001
  sender_type: tax_office
  letter_date: 2026-07-22
  deadline: 2026-09-15
  amount: {eur: 287.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    Impôt sur les revenus de 2025
    Avis d'impôt établi en 2026
    SIP NANTES NORD
    M. OKAFOR CHIDI
    14 RUE DES TANNEURS
    44000 NANTES
    Vos références
    Numéro fiscal : 30 12 458 771 204
    Date d'établissement : 22/07/2026
    Date de mise en recouvrement : 31/07/2026
    Revenu fiscal de référence : 31 420
    Impôt net 2 591
    Retenue à la source prélevée en 2025 - 2 304
    Somme qu'il vous reste à payer
    287,00 €
    Date limite de paiement
    15/09/2026
    Tout retard entraîne une majoration de 10 %
    (article 1730 du code général des impôts).
    Réclamation possible jusqu'au 31 décembre 2028.
- id: tax_office_002
  sender_type: tax_office
  letter_date: 2027-07-09
  deadline: null
  amount: {eur: 642.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES
    Service des impôts des particuliers de Talence
    Mme LINDQVIST Astrid
    8 allée des Sureaux
    33400 TALENCE
    Avis établi le 9 juillet 2027
    IMPÔT SUR LES REVENUS DE 2026
    Salaires déclarés 27 880 €
    Impôt net 1 118 €
    Déjà prélevé par votre employeur 1 760 €
    Somme qui vous est remboursée 642 €
    Vous n'avez rien à faire : le virement sera effectué
    le 26 juillet 2027 sur votre compte ouvert à la
    Banque de l'Estuaire, terminé par 4471.
    L'administration fiscale ne vous demande jamais votre
    numéro de carte bancaire pour un remboursement.
    Méfiez-vous des SMS qui vous invitent à cliquer.
    Si vous souhaitez contester cet avis, vous pouvez
    déposer une réclamation jusqu'au 31 décembre 2029
    (art. R*196-1 du livre des procédures fiscales).
- id: tax_office_003
  sender_type: tax_office
  letter_date: 2026-10-13
  deadline: 2026-11-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    DIRECTI0N GENERALE DES FINANCES PUBLIQUES
    Centre des finances publiques
    SIP de Montreuil
    N° 2116-SD
    Lettre recommandee avec AR
    Monsieur Tenzin DORJE
    41 rue des Platrieres
    93l00 MONTREUIL
    Le l3 octobre 2O26
    MISE EN DEMEURE
    Monsieur,
    Sauf erreur, je n'ai pas recu votre declaration des
    revenus de 2025, qui devait etre deposee au plus tard
    le 19 mai 2026.
    Je vous invite a me la faire parvenir dans les trente
    jours suivant la reception de la presente lettre.
    A defaut, la majoration de 10 % sera portee a 40 %
    (article 1728 du code general des impots).
    La controleuse des finances publiques
    H. Vasseur
    Loi n° 2018-727 du 10 aout 2018 : droit a l'erreur
- id: tax_office_004
  sender_type: tax_office
  letter_date: 2026-11-05
  deadline: 2026-12-10
  amount: {eur: 1536.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Direction départementale des Finances publiques
    de l'Isère - SIP Grenoble Vercors
    Affaire suivie par : M. Perrin
    Madame Olena HRYTSENKO
    3 impasse du Drac
    38600 FONTAINE
    Grenoble, le 5 novembre 2026
    Objet : octroi de délais de paiement
    Madame,
    Par message du 19 octobre 2026, vous avez sollicité
    un étalement de votre impôt, mis en recouvrement le
    30 septembre 2026. J'accepte le plan suivant :
    Échéance Date Montant
    1 10/12/2026 384,00 €
    2 10/01/2027 384,00 €
    3 10/02/2027 384,00 €
    4 10/03/2027 384,00 €
    Total 1 536,00 €
    Il vous appartient d'effectuer chaque virement.
    Le non-respect d'une seule échéance rend le plan caduc.
    Le comptable public
- id: tax_office_005
  sender_type: tax_office
  letter_date: 2026-07-24
  deadline: null
  amount: {eur: 1248.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    SIP PARIS 11E
    M. ou Mme NAKAMURA
    62 PASSAGE DES ÉBÉNISTES
    75011 PARIS
    Avis d'impôt sur les revenus de 2025
    Établi le 24/07/2026
    Montant restant à payer : 1 248,00 €
    Cette somme sera prélevée automatiquement
    selon l'échéancier suivant :
    25 septembre 2026 312,00 €
    26 octobre 2026 312,00 €
    25 novembre 2026 312,00 €
    28 décembre 2026 312,00 €
    Compte débité : FR76 XXXX XXXX XXXX 0918
    Vous n'avez aucune démarche à effectuer.
    Revenu fiscal de référence : 68 305 €
    Nombre de parts : 2,00
- id: tax_office_006
  sender_type: tax_office
  letter_date: 2027-02-01
  deadline: 2027-03-05
  amount: null
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES
    Pole de controle revenus patrimoine du Rhone
    N° 751-SD
    M. Rafael MONTEIRO
    l9 montee des Soyeux
    69OO4 LYON
    Lyon, le ler fevrier 2027
    DEMANDE DE RENSEIGNEMENTS
    Monsieur,
    Selon les informations recues du Portugal, vous
    deteniez au 31 decembre 2025 un compte ouvert le
    12/06/2014, absent de votre declaration.
    Je vous remercie de m'adresser l'imprime 3916 et les
    releves annuels de votre banque pour le 5
    mars 2O27.
    Votre reponse peut etre deposee sur la messagerie
    securisee de impots.gouv.fr.
    L'inspecteur des finances publiques
    Article L. 10 du livre des procedures fiscales
- id: tax_office_007
  sender_type: tax_office
  letter_date: 2027-08-10
  deadline: 2027-10-15
  amount: {eur: 1094.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVIS DE TAXES FONCIÈRES POUR 2027
    votées et perçues par la commune de Ribérac
    et divers organismes
    Direction générale des Finances publiques
    M. WHITLOCK GRAHAM
    LIEU-DIT LES GRANGES HAUTES
    24600 RIBERAC
    Référence de l'avis : 27 24 4051182 63
    Date d'établissement 10/08/2027
    Mise en recouvrement 31/08/2027
    Cotisation 2026 : 1 041 €
    Taxe ordures ménagères : 188 €
    Frais de gestion : 41 €
    MONTANT À PAYER
    Au plus tard le 15/10/2027 1 094,00 €
    Toute somme supérieure à 300 € doit être réglée
    en ligne ou par prélèvement.
    Situation appréciée au 1er janvier 2027.
- id: tax_office_008
  sender_type: tax_office
  letter_date: 2027-01-18
  deadline: 2027-02-17
  amount: {eur: 816.20, direction: due}
  is_scam: false
  is_serious: false
  text: |
    TRÉSOR PUBLIC
    Centre des Finances publiques de Roubaix
    Service recouvrement
    Mme Samira BELKACEM
    27 rue des Fileuses
    59100 ROUBAIX
    Le 18/01/2027
    LETTRE DE RELANCE
    Madame,
    Votre impôt n'a pas été réglé à la date limite
    de paiement du 15/12/2026.
    Impôt sur le revenu 2025 : 742,00 €
    Majoration de 10 % : 74,20 €
    Versements effectués : 0,00 €
    Reste à payer : 816,20 €
    Je vous invite à régulariser dans un délai de 30 jours
    à compter de la notification de cette lettre, faute de
    quoi des poursuites pourront être engagées, au besoin
    par voie d'huissier.
    Le comptable public
- id: tax_office_009
  sender_type: tax_office
  letter_date: 2027-03-11
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    REPUBLIQUE FRANCAISE
    Service des impots des particuliers
    de Rennes Est
    Madame Thi Lan PHAM
    Nee le O4/09/1999 a Hue (Vietnam)
    5 square des Ajoncs
    35700 RENNES
    Rennes, le 1l mars 2027
    Objet : attribution de votre numero fiscal
    Madame,
    A la suite de votre passage a l'accueil le 22 fevrier
    2027, votre identite a ete verifiee.
    Votre numero fiscal est le 30 44 9O2 118 375.
    Il est personnel et ne changera pas. Il vous permet
    d'acceder a votre espace Finances publiques.
    Ce courrier est a conserver.
    L'agent des finances publiques
    Loi n° 78-17 du 6 janvier l978 modifiee
- id: tax_office_010
  sender_type: tax_office
  letter_date: 2027-04-14
  deadline: 2027-06-14
  amount: null
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    SIP de Strasbourg
    N° 4140-SD
    Monsieur Emre KARAHAN
    10 quai des Bateliers Rhénans
    67000 STRASBOURG
    Strasbourg, le 14 avril 2027
    Objet : rejet de votre réclamation
    Monsieur,
    Le 8 janvier 2027, vous avez demandé une demi-part
    supplémentaire pour votre fils né le 2 mai 1998.
    Il avait plus de 25 ans au 1er janvier 2025.
    Votre réclamation est donc rejetée.
    Si vous entendez contester cette décision, vous disposez
    d'un délai de deux mois à compter du jour de réception
    de cette lettre pour saisir le tribunal administratif.
    La saisine du conciliateur n'interrompt pas ce délai.
    L'inspectrice divisionnaire
    C. Hoffner
- id: tax_office_011
  sender_type: tax_office
  letter_date: 2027-02-23
  deadline: null
  amount: {eur: 1375.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES
    SIP T0ULOUSE RANGUEIL
    AVIS DE DEGREVEMENT
    Mme Priya RAGHAVAN
    77 chemin des Pastels
    314OO TOULOUSE
    Le 23 fevr. 2027
    Madame,
    Apres examen de votre reclamation du 14/12/2026,
    il vous est accorde un degrevement.
    Imposition initiale : 3 9l0 €
    Imposition rectifiee : 2 535 €
    La somme de 1 375 € vous sera remboursee par
    virement dans un delai de trois semaines, sans
    demarche de votre part.
    Cette decision peut etre portee devant le tribunal
    administratif dans les deux mois de sa reception.
    Le responsable du service
- id: tax_office_012
  sender_type: tax_office
  letter_date: null
  deadline: 2026-12-15
  amount: {eur: 918.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    impots.gouv.fr
    FINANCES PUBLIQUES
    Taxe d'habitation sur les résidences secondaires 2026
    Page 1/2
    M. VAN DER MEULEN JOOST
    RÉS. LES CISTES BÂT C
    83600 FREJUS
    Numéro de rôle : 780
    Date de mise en recouvrement : 31/10/2026
    Valeur locative brute 3 412
    Cotisation communale 765 €
    Majoration résidence secondaire 153 €
    Somme à payer 918 €
    à régler avant le 15 déc. 2026
    Occupation retenue au 01/01/2026
    Vos contacts : SIP de Fréjus
    Accueil du lundi au vendredi de 8h30 à 12h
- id: tax_office_013
  sender_type: tax_office
  letter_date: 2027-05-03
  deadline: 2027-05-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Centre des Finances publiques de Dijon
    Accueil des particuliers
    M. Ahmad NOORZAI
    2 cour des Vignerons
    21000 DIJON
    Dijon, le 3 mai 2027
    Confirmation de rendez-vous
    Monsieur,
    Comme convenu lors de votre appel du 29 avril,
    un agent vous recevra
    mercredi 12 mai à 10 h 20, box 4
    pour vous aider à remplir votre première déclaration.
    Munissez-vous de votre titre de séjour, de votre bail,
    de votre attestation CAF et de vos bulletins de paie
    depuis votre arrivée le 17 août 2026.
    Ce service est gratuit.
    Le service des impôts des particuliers
- id: tax_office_014
  sender_type: tax_office
  letter_date: 2026-09-28
  deadline: 2026-10-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GENERALE DES FlNANCES PUBLIQUES
    N° 2120-SD
    PR0POSITION DE RECTIFICATION
    Madame Carmen IBARRA
    6 rue des Micocouliers
    34070 MONTPELLIER
    Montpellier, le 28.09.2026
    Madame,
    J'ai examine votre declaration deposee le 2l mai 2025.
    Faute de justificatifs en reponse a ma lettre du
    3 juillet 2026, j'envisage de remettre en cause la
    deduction de vos frais reels.
    Vous disposez d'un delai de 3O jours a compter de la
    reception de cette proposition pour m'adresser vos
    observations ou votre acceptation. Sans reponse, elle
    sera consideree comme acceptee.
    N'effectuez aucun paiement a ce stade.
    Vous pouvez vous faire assister d'un conseil.
    Feuillet 1 sur 4
- id: tax_office_015
  sender_type: tax_office
  letter_date: 2027-08-19
  deadline: 2027-09-30
  amount: {eur: 213.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    Finances publiques - SIP de Caen
    M. Kwame ASANTE
    18 venelle aux Pommiers
    14000 CAEN
    Caen, le 19 août 2027
    Objet : remboursement en attente
    Monsieur,
    Nous vous devons 213 euros au titre de l'impôt sur
    vos revenus de 2026. Notre virement du 30 juillet 2027
    a été rejeté par votre banque (compte clos).
    Merci de mettre à jour vos coordonnées bancaires
    d'ici le 30 septembre 2027 dans votre espace sur
    impots.gouv.fr, ou de déposer un RIB à notre guichet.
    Aucuns frais ne vous seront demandés.
    Ne communiquez jamais votre numéro de carte.
    Le comptable public
- id: tax_office_016
  sender_type: tax_office
  letter_date: 2026-09-08
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    Gestion du prélèvement à la source
    Mme Giulia FERRANTE
    9 boulevard des Citronniers
    06300 NICE
    Nice, le 8 septembre 2026
    Madame,
    Vous avez signalé le 2 septembre 2026 la naissance
    de votre enfant, survenue le 11 août 2026.
    Votre taux passe de 7,4 % à 4,9 %.
    Votre employeur l'appliquera dans un délai maximal
    de deux mois. Ce taux est valable jusqu'au
    31 décembre 2026.
    Aucune action n'est attendue de votre part.
    Veuillez agréer, Madame, nos salutations distinguées.
    Votre service des impôts des particuliers
- id: tax_office_017
  sender_type: tax_office
  letter_date: 2027-05-25
  deadline: 2027-07-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES
    Service departemental des impots fonciers
    du Morbihan
    M. et Mme O'DRISCOLL
    4 hameau de Kerlouet
    563OO PONTIVY
    Vannes, le 25 mai 2O27
    Objet : declaration d'occupation
    Madame, Monsieur,
    Par acte du l6 octobre 2026, vous avez acquis une
    maison de 112 m2. Nous ne savons pas qui l'occupait
    au ler janvier 2027.
    Vous devez l'indiquer avant le ler
    juillet 2027 dans le service Gerer mes biens
    immobiliers sur impots.gouv.fr.
    Cette demarche est gratuite. Des societes proposent
    de la faire contre paiement : elles n'ont aucun lien
    avec l'administration.
    Article 1418 du CGI, loi du 28 decembre 2019
- id: tax_office_018
  sender_type: tax_office
  letter_date: 2026-07-24
  deadline: 2026-09-15
  amount: {eur: 1284.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    AVIS D'IMPÔT 2026
    Impôt sur les revenus de 2025
    SIP NANTES NORD
    Numéro fiscal : 30 12 456 789 012
    Référence de l'avis : 26 44 A123456 78
    Date d'établissement : 24/07/2026
    Date de mise en recouvrement : 31/07/2026

    Revenu fiscal de référence        31 420 €
    Impôt net                          2 904 €
    Retenue à la source déjà prélevée  1 620 €
    Somme qu'il vous reste à payer     1 284,00 €
    Date limite de paiement            15/09/2026

    Si vous payez en ligne, vous avez jusqu'au 20/09/2026.
    Une majoration de 10 % s'applique à toute somme non réglée (art. 1730 du CGI).
    Vous pouvez présenter une réclamation jusqu'au 31 décembre 2028.
- id: tax_office_019
  sender_type: tax_office
  letter_date: 2026-07-28
  deadline: null
  amount: {eur: 412.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Centre des finances publiques de Dijon
    Service des impôts des particuliers
    Dijon, le 28 juillet 2026

    Madame,
    Le montant prélevé à la source en 2025 (1 902 €) est supérieur à votre impôt
    (1 490 €). La différence, soit 412 €, vous sera remboursée par virement le
    5 août 2026. Vous n'avez rien à faire.
    En cas de désaccord, vous pouvez déposer une réclamation avant le 31/12/2028.
    La DGFiP ne vous demandera jamais votre numéro de carte bancaire.
- id: tax_office_020
  sender_type: tax_office
  letter_date: 2026-08-03
  deadline: null
  amount: {eur: 860.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES
    Avis d'impôt sur le revenu
    Date d'établissement : 03/08/2026
    Montant restant à payer : 860,00 €
    Cette somme sera prélevée automatiquement selon l'échéancier suivant :
    25 septembre 2026    215,00 €
    26 octobre 2026      215,00 €
    25 novembre 2026     215,00 €
    28 décembre 2026     215,00 €
    Compte à débiter : IBAN DE89 3704 0044 0532 0130 00
- id: tax_office_021
  sender_type: tax_office
  letter_date: 2027-02-11
  deadline: 2027-03-13
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Direction départementale des finances publiques de l'Isère
    Affaire suivie par : Mme Roche
    Grenoble, le 11 février 2027
    Objet : demande de renseignements

    Monsieur,
    L'examen de votre déclaration déposée le 19 mai 2026 appelle des précisions.
    Je vous remercie de me faire parvenir, dans un délai de trente jours à compter de
    la réception de ce courrier, vos bulletins de salaire et votre contrat de travail.
    La loi n° 2018-727 du 10 août 2018 vous reconnaît un droit à l'erreur.
    Veuillez agréer, Monsieur, mes salutations distinguées.
- id: tax_office_022
  sender_type: tax_office
  letter_date: 2026-10-20
  deadline: 2026-11-15
  amount: {eur: 1350.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    SERVICE DES IMPÔTS DES PARTICULIERS DE BREST
    Le 20/10/2026
    Objet : octroi de délais de paiement

    Madame,
    Suite à votre demande du 6 octobre, je vous accorde des délais pour régler votre
    dette de 1 350,00 €.
    Échéance     Date          Montant
    1            15/11/2026    450,00 €
    2            15/12/2026    450,00 €
    3            15/01/2027    450,00 €
    Les versements se font par virement. Tout retard rend le plan caduc.
    Le comptable public
- id: tax_office_023
  sender_type: tax_office
  letter_date: 2026-09-04
  deadline: 2026-10-15
  amount: {eur: 912.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBL1QUES
    Taxe fonciere 2O26
    Date d'etab1issement : O4/09/2026
    Montant a payer : 9l2,00 €
    Au p1us tard le l5 0ctobre 2026
    Pour adherer au prelevement a l'echeance, vous avez jusqu'au 30/09/2026.
- id: tax_office_024
  sender_type: tax_office
  letter_date: 2026-11-06
  deadline: 2026-12-06
  amount: {eur: 1012.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    Liberté Égalité Fraternité
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES          M. OKAFOR Chidi
    SIP DE MARSEILLE 4/13                              18 BD CHAVE
    Accueil du lundi au vendredi de 8h30 à 12h         13005 MARSEILLE
    LETTRE DE RELANCE                                  Marseille, le 6 nov. 2026

    Monsieur,
    Sauf erreur de ma part, vous n'avez pas réglé l'imposition ci-dessous, dont la date limite
    de paiement était fixée au 15/09/2026.
    Nature | Mise en recouvrement | Montant | Versements | Reste dû
    Impôt sur le revenu 2025 | 31/07/2026 | 1 120,00 € | 200,00 € | 920,00 €
    Majoration 10 % | 15/09/2026 | 92,00 € | 0,00 € | 92,00 €
    Total restant dû : 1 012,00 €
    Je vous invite à régulariser votre situation dans les trente jours suivant la notification de
    la présente lettre. Si votre paiement est intervenu dans les 8 derniers jours, ne tenez pas
    compte de ce courrier.
    Le centre sera fermé le 10 novembre 2026.
- id: tax_office_025
  sender_type: tax_office
  letter_date: 2027-04-12
  deadline: 2027-05-20
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Ministère de l'Économie et des Finances
    Direction générale des Finances publiques
    Paris, le 12 avril 2027

    Madame,
    La campagne déclarative est ouverte depuis le 8 avril. S'agissant de votre première
    déclaration, elle est à déposer sur papier. La date limite de dépôt des déclarations
    papier est fixée au jeudi 20 mai 2027 à minuit, le cachet de la Poste faisant foi.
    Votre avis sera disponible entre le 23 juillet et le 6 août 2027.
    Tout paiement supérieur à 300 € se fait par voie dématérialisée.
- id: tax_office_026
  sender_type: tax_office
  letter_date: 2027-01-25
  deadline: null
  amount: {eur: 538.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CENTRE DES FINANCES PUBLIQUES
    SIP TOULON
    AVIS DE DÉGRÈVEMENT
    Toulon, le 25 janvier 2027

    Monsieur,
    Votre réclamation du 14 décembre 2026 a été acceptée. Votre taxe d'habitation, d'un
    montant initial de 914 €, est ramenée à 376 €. Un dégrèvement de 538 € vous est accordé.
    Cette somme vous sera restituée avant le 28 février 2027.
    Si vous souhaitez contester cette décision, vous pouvez saisir le tribunal administratif dans
    un délai de deux mois.
- id: tax_office_027
  sender_type: tax_office
  letter_date: 2026-12-01
  deadline: 2026-12-31
  amount: {eur: 1746.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    DGFIP - Pôle de contrôle revenus patrimoine
    N° 2120-SD
    PROPOSITION DE RECTIFICATION
    Le 1er décembre 2026

    Madame,
    J'envisage de modifier les éléments servant de base au calcul de votre impôt 2024, des
    salaires de 9 800 € ayant été omis.
    Dans le délai de 30 jours à compter de la réception de cette proposition, vous pouvez
    m'adresser vos observations ou votre acceptation. Sur demande, ce délai est prorogé de 30 jours.
    Conséquences financières :
    Droits                1 540 €
    Intérêts de retard       52 €
    Majoration              154 €
    Total                 1 746 €
- id: tax_office_028
  sender_type: tax_office
  letter_date: 2026-09-02
  deadline: null
  amount: {eur: 1104.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    AVIS DE TAXES FONCIÈRES POUR 2026
    CENTRE DES FINANCES PUBLIQUES - SIP LIMOGES
    Vos références
    Numéro fiscal : 12 34 567 890 123
    Date d'établissement : 02/09/2026
    Date de mise en recouvrement : 30/09/2026
    Votre situation
    MONTANT DE VOS TAXES FONCIÈRES      1 104,00 €
    dont frais de gestion      38,00 €
    Date limite de paiement : 15/10/2026
    Vous êtes titulaire d'un contrat de prélèvement à l'échéance : le prélèvement aura lieu
    le 26/10/2026, sans démarche de votre part.
- id: tax_office_029
  sender_type: tax_office
  letter_date: 2026-07-30
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Direction Générale des Finances Publiques
    Avis de situation déclarative à l'impôt sur le revenu
    établi le 30/07/2026
    Déclarant 1 né le 04/11/1991
    Vous n'avez rien à payer au titre des revenus de 2025.
    Montant de votre impôt : 0 €
    Le service de correction en ligne reste accessible du 29 juillet au 30 novembre 2026.
    Réclamation possible jusqu'au 31/12/2028 (art. R*196-1 du LPF).
- id: tax_office_030
  sender_type: tax_office
  letter_date: 2027-03-18
  deadline: 2027-05-18
  amount: {eur: 1573.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    TRÉSOR PUBLIC
    Pôle de recouvrement spécialisé
    NOTIFICATION DE SAISIE ADMINISTRATIVE À TIERS DÉTENTEUR
    Nanterre le 18 mars 2027

    Madame,
    N'ayant pas obtenu le paiement de vos impôts, j'ai demandé ce jour à votre banque de me verser
    1.573,00 euros. Celle-ci est tenue de le faire dans les trente jours.
    Toute contestation doit être portée devant le directeur départemental dans le délai de deux mois
    à compter de la présente notification.
- id: tax_office_031
  sender_type: tax_office
  letter_date: 2027-05-06
  deadline: 2027-06-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Finances publiques - Gérer mes biens immobiliers
    Le 6 mai 2027

    Monsieur,
    Vous avez acquis un logement le 12 janvier 2027. Vous avez jusqu'au 30 juin 2027 inclus pour nous dire
    qui l'occupe. L'absence de déclaration est sanctionnée par une amende de 150 € par local.
- id: tax_office_032
  sender_type: tax_office
  letter_date: 2027-08-26
  deadline: 2027-09-15
  amount: {eur: 287.00, direction: due}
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
- id: tax_office_033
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
- id: tax_office_034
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
- id: tax_office_035
  sender_type: tax_office
  letter_date: 2027-11-04
  deadline: 2027-12-15
  amount: {eur: 731.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES
    AVIS DE TAXE D'HABITATION SUR LES RÉSIDENCES SECONDAIRES
    SIP LA ROCHELLE - 26 AV DE FETILLY
    Rôle n° 780 homologué le 20/10/2027
    Avis émis le 04/11/2027
    Valeur locative brute 3 120 €    Taux 23,43 %
    Cotisation 2026 : 702 €    Cotisation 2027 : 731 €    Variation : +29 €
    Votre impôt s'élève à 731 €. Il doit être payé au plus tard le 15 décembre 2027 (minuit).
    En cas de paiement en ligne, la somme sera prélevée le 27 décembre 2027.
    Payez en espèces chez un buraliste dans la limite de 300 €.
- id: tax_office_036
  sender_type: tax_office
  letter_date: 2026-03-10
  deadline: 2026-05-10
  amount: null
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GENERALE DES FINANCES PUBLIQUES
    Service des impots des particuliers de Meaux
    Meaux, le 1O mars 2O26
    Objet : Votre reclamation du 12 janvier 2026

    Monsieur,
    Vous demandez le rattachement de votre neveu a votre foyer. Apres un examen attentif, votre demande
    n'a pu etre admise, les conditions de l'article 196 du CGI n'etant pas reunies.
    Vous avez la possibilite de porter le litige devant le tribunal administratif dans les deux mois
    suivant la reception de cette lettre.
    L'inspectrice des finances publiques
- id: tax_office_037
  sender_type: tax_office
  letter_date: 2027-01-08
  deadline: null
  amount: {eur: 342.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    impots.gouv.fr
    Direction générale des Finances publiques
    Paris, le 8 janvier 2027

    Madame,
    Vous avez déclaré en 2026 des frais de garde ouvrant droit à un crédit d'impôt de 570 €.
    Une avance de 60 %, soit 342 €, sera versée sur votre compte le 15 janvier 2027.
    Le solde interviendra à l'été, après votre déclaration d'avril.
- id: tax_office_038
  sender_type: tax_office
  letter_date: 2027-06-14
  deadline: 2027-07-14
  amount: {eur: 2189.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    Direction régionale des Finances publiques de Bourgogne
    Service des impôts des particuliers de Chalon
    11 avenue Pierre Nugue - 71333 CHALON-SUR-SAÔNE
    Réception sur rendez-vous les lundi et jeudi de 8h45 à 12h
    Vos références : 0412 334 556 778
    Chalon-sur-Saône, le 14 juin 2027
    MISE EN DEMEURE DE PAYER
    (articles L. 257-0 A et L. 258 A du livre des procédures fiscales)

    Madame,
    Ma lettre de relance du 3 mars 2027 étant demeurée infructueuse, vous restez débitrice de l'impôt sur le
    revenu mis en recouvrement le 31 octobre 2026 (1 990,00 €) et de la majoration de 10 % (199,00 €).
    En conséquence, vous êtes tenue de vous libérer de la somme de 2 189,00 € dans un délai de trente jours.
    À l'expiration de ce délai, des poursuites seront engagées, dont les frais (maximum 500 €) seront à votre charge.
    Le comptable public
    Les contestations sont recevables pendant deux mois.
- id: tax_office_039
  sender_type: tax_office
  letter_date: 2026-09-11
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Centre des Finances publiques d'Auxerre
    Auxerre, le 11 septembre 2026
    Objet : attribution de votre numéro fiscal

    Monsieur,
    Votre identité a été vérifiée le 8 septembre. Vous pouvez dès à présent créer votre espace.
    Votre taux de prélèvement sera transmis à votre employeur, qui l'appliquera au plus tard le 30 novembre 2026.
    La prochaine campagne de déclaration ouvrira en avril 2027.
    Je vous prie de croire, Monsieur, à l'assurance de ma considération.
- id: tax_office_040
  sender_type: tax_office
  letter_date: 2026-08-05
  deadline: 2026-09-15
  amount: {eur: 1647.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    Liberté Égalité Fraternité
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    AVIS D'IMPÔT 2026 - IMPÔT SUR LES REVENUS DE L'ANNÉE 2025
    Page 1/2
    Vos références
    Numéro fiscal (C) : 27 11 908 334 120
    Référence de l'avis : 26 69 A 045 871 22
    Adresse d'imposition au 01/01/2026 : 14 RUE PAUL BERT 69003 LYON
    Date d'établissement : 05/08/2026
    Date de mise en recouvrement : 31/08/2026
    M. MBEKI Thabo, né le 17/02/1987
    Votre situation
    Impôt sur le revenu net ................ 4 212 €
    Prélèvement à la source 2025 ........... - 2 565 €
    SOLDE À PAYER .......................... 1 647 €
    Vous devez payer cette somme au plus tard le
    15 septembre 2026.
    Revenu fiscal de référence : 38 940 €   Nombre de parts : 1,00
    Plafond épargne retraite 2026 : 4 637 €
    Si vous souhaitez corriger votre déclaration, le service est ouvert jusqu'au 9 décembre 2026.
    Les dons versés avant le 31 décembre 2026 ouvrent droit à réduction dans la limite de 1 000 €.
- id: tax_office_041
  sender_type: tax_office
  letter_date: 2027-07-27
  deadline: null
  amount: {eur: 219.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Direction générale des Finances publiques
    SIP de Perpignan Têt
    24 avenue de la Côte Vermeille
    Mme Leïla BENSAÏD
    Perpignan, le 27 juillet 2027
    Objet : Impôt sur les revenus 2026 – restitution

    Madame,
    Vous avez déposé votre déclaration le 18 mai 2027, avant la date limite du 3 juin 2027.
    Montant de l'impôt : 604 €
    Retenue à la source prélevée en 2026 : 823 €
    Montant qui vous sera remboursé : 219 €
    Le virement sera effectué le 2 août 2027 sur le compte FR76 XXXX 4412.
    Votre nouveau taux s'appliquera à compter du 1er septembre 2027. Vous pouvez le modifier dans votre
    espace jusqu'au 10 décembre 2027.
    Réclamations : jusqu'au 31 décembre 2029.
    0 809 401 401 (service gratuit + prix de l'appel)
- id: tax_office_042
  sender_type: tax_office
  letter_date: 2027-09-17
  deadline: 2027-10-18
  amount: {eur: 96.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Trésorerie hospitalière de Metz
    Direction générale des finances publiques
    Metz, le 17 septembre 2027
    LETTRE DE RELANCE
    Titre n° 44120 émis le 02/07/2027
    Somme initiale : 146,00 € - Déjà réglé : 50,00 € - Reste à payer : 96,00 €
    Merci de régler avant le lundi 18 octobre 2027.
    Si votre paiement a déjà été effectué, ne tenez pas compte de ce courrier.
- id: tax_office_043
  sender_type: tax_office
  letter_date: 2027-08-10
  deadline: null
  amount: {eur: 1236.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES
    Avis d'impôt 2027 sur les revenus 2026
    Centre des finances publiques de Caen
    Date de l'avis : 10/08/2027
    Mise en recouvrement : 31/08/2027
    Impôt dû : 3 410 €
    Acomptes et retenues : 2 174 €
    Reste à payer : 1 236 €
    Ce montant étant supérieur à 300 €, il fera l'objet de quatre prélèvements sur votre compte :
    1er prélèvement   27/09/2027   309 €
    2e prélèvement    25/10/2027   309 €
    3e prélèvement    25/11/2027   309 €
    4e prélèvement    27/12/2027   309 €
    Si vos coordonnées bancaires ont changé, vous pouvez les modifier jusqu'au 13 septembre 2027.
- id: tax_office_044
  sender_type: tax_office
  letter_date: 2026-06-23
  deadline: 2026-07-23
  amount: null
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    SIP Lille Ouest - sip.lille-ouest@dgfip.finances.gouv.fr
    Lille, le 23 juin 2O26
    N° 2116-SD
    Objet : Mise en demeure de déposer une déclaration

    Monsieur,
    Votre déclaration des revenus 2025 aurait dû être déposée au plus tard le 4 juin 2026. À ce jour, elle ne
    m'est pas parvenue.
    Je vous demande de régulariser votre situation dans les 3O jours suivant la réception du présent
    courrier. Au-delà, la majoration passera de 10 % à 40 % (article 1728 du CGI).
    L'administration peut exercer son droit de reprise jusqu'au 31 décembre 2028.
    Le contrôleur des finances publiques
- id: tax_office_045
  sender_type: tax_office
  letter_date: 2027-10-19
  deadline: 2027-11-10
  amount: {eur: 900.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Centre des Finances Publiques de Tarbes
    Tarbes, le 19 octobre 2027
    Objet : Plan de règlement

    Madame,
    Votre impôt de 1 200 € était payable le 15 septembre 2027. Compte tenu de votre versement de 300 €, le solde de
    900 € pourra être acquitté comme suit :
    10/11/2027 ........ 300 €
    10/12/2027 ........ 300 €
    10/01/2028 ........ 300 €
    Ces versements sont à effectuer à votre initiative : aucun prélèvement ne sera opéré.
    La majoration de 120 € sera remise si le plan est respecté.
- id: tax_office_046
  sender_type: tax_office
  letter_date: 2026-08-28
  deadline: 2026-10-15
  amount: {eur: 1093.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE — FINANCES PUBLIQUES
    TAXE FONCIÈRE 2026
    Service départemental des impôts fonciers, 3 rue du Stade, 25000 Besançon
    Avis édité le 28 août 2026 — mis en recouvrement le 31 août 2026
    Propriétaire au 1er janvier 2026 : M. DEMIR Kaan
    Part communale 812 €
    Part intercommunale 96 €
    Ordures ménagères 147 €
    Frais de gestion 38 €
    Montant de votre impôt 1 093 €
    Payable jusqu'au 15/10/2026 (20/10/2026 par internet ou smartphone).
    Mensualisation 2027 : adhésion possible jusqu'au 15 décembre 2026, première mensualité de 109 € le 15 janvier 2027.
- id: tax_office_047
  sender_type: tax_office
  letter_date: 2027-05-03
  deadline: 2027-05-27
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Direction Générale des Finances Publiques
    SIP de Niort
    Niort, le 3 mai 2027

    Madame,
    Arrivée en France le 12 août 2026, vous êtes tenue de souscrire une déclaration de revenus. Pour votre
    département, le service de déclaration en ligne fermera le jeudi 27 mai 2027 à 23h59. Tout retard entraîne une
    majoration de 10 %.
    Une permanence d'aide est organisée le 11 mai de 9h à 12h à France Services.
    Veuillez agréer, Madame, mes salutations distinguées.
- id: tax_office_048
  sender_type: tax_office
  letter_date: 2027-11-03
  deadline: 2027-12-15
  amount: {eur: 468.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    CENTRE DES FINANCES PUBLIQUES - SIP DE BÉZIERS
    AVIS D'IMPÔT RECTIFICATIF (revenus 2026)
    Établi le 03/11/2027 - annule et remplace l'avis du 29/07/2027
    M. HOSSEINI Reza, né le 05/03/1984

    Monsieur,
    Suite à votre correction du 6 octobre 2027, votre impôt passe de 1 210 € à 1 678 €.
    Le complément, soit 468 €, est à régler pour le 15 décembre 2027 au plus tard.
    Date de mise en recouvrement : 31/10/2027
    Vous pouvez réclamer jusqu'au 31/12/2029.
- id: tax_office_049
  sender_type: tax_office
  letter_date: 2026-05-15
  deadline: 2026-06-05
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Service des impôts des particuliers de Colmar
    Colmar, le 15 mai 2026

    Madame,
    Votre déclaration, reçue le 11 mai, n'est pas signée. Je vous la retourne et vous prie de me la renvoyer
    datée et signée sous 21 jours.
    Votre avis vous parviendra d'ici fin août.
    Sincères salutations.
    Accueil fermé le 25 mai 2026.
- id: tax_office_050
  sender_type: tax_office
  letter_date: 2026-08-07
  deadline: 2026-10-15
  amount: {eur: 1146.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    AVIS D'IMPÔT 2026
    Taxes foncières
    SIP ANGERS OUEST
    M. OKAFOR DANIEL
    8 RUE DES LICES 49100 ANGERS
    Date d'établissement : 07/08/2026
    Date de mise en recouvrement : 31/08/2026
    Somme à payer
    1 146,00 €
    Date limite de paiement : 15/10/2026
    Cotisation 2025 1 088
    Cotisation 2026 1 102
    Frais de gestion 44
    Réclamation possible jusqu'au 31 décembre 2027.
- id: tax_office_051
  sender_type: tax_office
  letter_date: 2026-07-09
  deadline: null
  amount: {eur: 412.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLlQUES
    Impot sur les revenus de 2O25
    Avis etabli le 09/07/2026
    SIP DE NANTERRE
    MME SILVA ANA
    Revenu fiscal de reference 21 480
    Nombre de parts 1,00
    Impot net 796
    Retenue a la source 1 208
    MONTANT QUI VOUS SERA
    REMBOURSE 412,OO €
    Virement prevu le 24 juillet 2026.
    Vous n'avez aucune demarche a faire.
    Mise en recouvrement : 31/07/2026
    impots.gouv.fr
- id: tax_office_052
  sender_type: tax_office
  letter_date: 2026-10-12
  deadline: 2026-11-11
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Centre des finances publiques de Créteil
    Pôle de contrôle des revenus
    Le 12/10/2026
    M. BARRY Ousmane
    DEMANDE DE RENSEIGNEMENTS
    Monsieur,
    Dans votre déclaration déposée le 26 mai 2026,
    vous avez déduit 4 800 € de pensions alimentaires.
    Pourriez-vous m'adresser la preuve des virements
    et du lien de parenté ?
    Je vous remercie de me répondre dans les trente
    (30) jours suivant la réception de ce courrier.
    Article L. 10 du livre des procédures fiscales
    Loi du 10 août 2018 : droit à l'erreur
    La contrôleuse
- id: tax_office_053
  sender_type: tax_office
  letter_date: 2026-07-21
  deadline: null
  amount: {eur: 1284.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Direction generale des Finances publiques
    AVIS D'IMP0T sur les revenus de 2025
    SIP Marseille Prado
    M. NASSER Omar
    Date d'etablissement 21/07/2026
    Impot net 3 010
    Deja preleve a la source 1 726
    Somme qu'il vous reste a payer 1 284,00 €
    Elle sera prelevee automatiquement :
    25 septembre 2026 321,00 €
    26 octobre 2026 321,00 €
    25 novembre 2026 321,00 €
    28 decembre 2O26 321,00 €
    Compte FR76 30XX XXXX 4412
    Vous n'avez rien a envoyer.
- id: tax_office_054
  sender_type: tax_office
  letter_date: 2026-11-23
  deadline: 2026-12-23
  amount: {eur: 594.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES
    Service des impôts des particuliers de Pau
    LETTRE DE RELANCE
    Mme RUSU Elena
    Madame,
    Vous n'avez pas réglé l'impôt ci-dessous.
    Taxe foncière 2026
    Mise en recouvrement 31/08/2026
    Date limite de paiement 15/10/2026
    Principal 540,00 Majoration 54,00
    Total restant dû 594,00 €
    Je vous invite à régulariser dans les trente jours
    suivant la notification de cette lettre.
    À Pau, le 23/11/2026
    Le comptable public
- id: tax_office_055
  sender_type: tax_office
  letter_date: 2026-04-10
  deadline: 2026-06-04
  amount: null
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    Direction départementale des Finances publiques du Nord
    SIP de Tourcoing
    Tourcoing, le 10 avril 2026
    M. BELKACEM Yanis
    N° fiscal 30 18 442 907 115
    Monsieur,
    Vous avez demandé le 23 mars 2026 un accès à votre espace.
    Votre identité est maintenant vérifiée.
    Le service de déclaration est ouvert depuis le 9 avril.
    Les revenus perçus du 1er janvier au 31 décembre 2025
    sont à déclarer en ligne, pour votre département, jusqu'au
    jeudi 4 juin 2026 à 23 h 59.
    N'oubliez pas vos comptes ouverts à l'étranger.
    Votre avis sera disponible à partir du 24 juillet 2026.
    L'agent des Finances publiques
- id: tax_office_056
  sender_type: tax_office
  letter_date: 2026-09-25
  deadline: null
  amount: {eur: 287.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES
    SIP de Besancon
    Affaire 2026/4471
    Besancon, le 25/O9/2026
    Mme ABEBE Selam
    AVIS DE DEGREVEMENT
    Madame,
    Votre reclamation du 3 aout 2026 est acceptee.
    Taxe d'habitation 2025, mise en recouvrement
    le 31/10/2025, payable le 15/12/2025
    Montant initial 287 €
    Degrevement accorde 287 €
    Cet impot ayant ete paye, la somme de 287 € vous
    sera remboursee automatiquement par virement.
    Le tribunal administratif peut etre saisi dans les
    deux mois (art. R*199-1 du LPF).
    L'inspecteur des Finances pub1iques
- id: tax_office_057
  sender_type: tax_office
  letter_date: 2026-12-03
  deadline: 2027-01-15
  amount: {eur: 960.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Direction générale des Finances publiques
    SIP Évry - secteur recouvrement
    Le 3 décembre 2026
    M. FOFANA Adama
    OCTROI DE DÉLAIS DE PAIEMENT
    Monsieur,
    Votre impôt était exigible le 15 septembre 2026.
    À titre exceptionnel, j'accepte que vous régliez
    la somme de 960 € en trois virements :
    320 € le 15 janvier 2027
    320 € le 15 février 2027
    320 € le 15 mars 2027
    Aucun prélèvement ne sera mis en place : il vous
    revient d'ordonner chaque virement.
    La remise de la majoration sera examinée ensuite.
    Le comptable public
- id: tax_office_058
  sender_type: tax_office
  letter_date: 2026-11-04
  deadline: 2026-12-15
  amount: {eur: 318.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    DlRECTION GENERALE DES FINANCES PUBLIQUES
    Service des impots des entreprises de Nimes
    COTISATION FONCIERE DES ENTREPRISES 2O26
    M. AMRANI Said, micro-entrepreneur
    Etabli le 04/11/2026
    Mise en recouvrement
    Date limite de paiement
    31/10/2026
    l5/12/2026
    Base minimum 1 020
    Cotisation intercommunale 297
    Taxes annexes et frais 21
    MONTANT A PAYER 318,OO €
    Vous n'avez pas adhere au prelevement a l'echeance.
    Payez depuis votre espace professionnel.
    Reclamation jusqu'au 31/12/2027
- id: tax_office_059
  sender_type: tax_office
  letter_date: 2026-06-12
  deadline: 2026-07-12
  amount: {eur: 738.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    N° 2120-SD
    FINANCES PUBLIQUES
    Pôle de contrôle de Versailles
    Le 12 juin 2026
    Mme Priya NAIR
    PROPOSITION DE RECTIFICATION
    Madame,
    Votre réponse du 4 mai 2026 ne justifie pas les frais
    réels de 6 400 € déduits de vos revenus de 2024.
    Conséquences financières :
    Droits 720 €
    Intérêts de retard arrêtés au 30 juin 2026 18 €
    Total à votre charge 738 €
    Vous disposez d'un délai de 30 jours pour m'adresser
    vos observations ou votre acceptation. Sur demande,
    ce délai peut être prorogé de 30 jours.
    L'inspectrice
- id: tax_office_060
  sender_type: tax_office
  letter_date: 2026-03-09
  deadline: 2026-03-17
  amount: {eur: 1027.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLlQUES
    SIP DE SAINT-QUENTIN
    MISE EN DEMEURE DE PAYER
    M. DRAGOMIR Vasile
    Monsieur,
    Ma lettre de relance du 19/01/2026 est restee sans effet.
    Designation Montant Verse
    Impot sur le revenu 2024 1 170,00 260,00
    mis en recouvrement le 30/09/2025
    Majoration du 15/11/2025 117,00
    RESTE A PAYER l 027,00 €
    A defaut de paiement, j'engagerai des poursuites a
    l'issue d'un delai de huit jours suivant la
    notification de la presente.
    Fait le O9/03/2026
    Le comptable public
    Contestation dans les deux mois : art. L. 281 du LPF
- id: tax_office_061
  sender_type: tax_office
  letter_date: 2026-01-06
  deadline: null
  amount: {eur: 486.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Direction générale des Finances publiques
    Centre de contact
    Le 6 janvier 2026
    M. et Mme WOLDE
    Avance de réductions et crédits d'impôt
    Madame, Monsieur,
    Vos frais de garde de 2024 vous ont ouvert droit
    à un crédit d'impôt de 810 €.
    Une avance de 486 € vous sera versée
    le 15 janvier 2026 sur le compte que nous connaissons.
    Elle sera régularisée à l'été 2026.
    Soyez vigilants : de faux messages promettent un
    remboursement contre votre numéro de carte bancaire.
    L'administration ne le demande jamais.
    Seul site officiel : impots.gouv.fr
- id: tax_office_062
  sender_type: tax_office
  letter_date: 2026-07-28
  deadline: 2026-09-15
  amount: {eur: 2207.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVIS D'IMPOT 2O26
    Impot sur les revenus de 2025
    Centre des finances pub1iques de Lyon 3
    MME JOHNSON EMILY
    Vos references
    Role 011 - etabli le 28/07/2026
    Mis en recouvrement le 31/07/2026
    Revenu fiscal de reference 31 640
    Votre situation
    Somme a payer Au plus tard le
    2 2O7,00 € 15/O9/2026
    Aucun compte bancaire n'etant connu, vous devez
    payer vous-meme sur impots.gouv.fr.
    Votre compte ne sera debite que le 25/09/2026.
    Une majoration de 10 % s'applique en cas de retard.
- id: tax_office_063
  sender_type: tax_office
  letter_date: 2026-02-26
  deadline: 2026-04-26
  amount: null
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    SIP de Quimper
    Quimper, le 26 février 2026
    M. Liam O'BRIEN
    REJET DE VOTRE RÉCLAMATION
    Monsieur,
    Le 8 janvier 2026, vous avez demandé le rattachement
    de votre fils, né le 2 mars 1997, à votre foyer fiscal.
    Il avait plus de 25 ans au 1er janvier 2024.
    Votre demande ne peut donc être admise.
    L'imposition, déjà acquittée, est maintenue.
    Vous pouvez porter le litige devant le tribunal
    administratif de Rennes dans les deux mois à partir
    du jour de réception de cette lettre.
    La saisine du conciliateur n'interrompt pas ce délai.
    L'inspecteur divisionnaire
- id: tax_office_064
  sender_type: tax_office
  letter_date: 2026-07-09
  deadline: 2026-09-15
  amount: {eur: 274.00, direction: due}
  is_scam: false
  is_serious: false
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
- id: tax_office_065
  sender_type: tax_office
  letter_date: 2026-07-22
  deadline: null
  amount: {eur: 1148.00, direction: due}
  is_scam: false
  is_serious: false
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
- id: tax_office_066
  sender_type: tax_office
  letter_date: 2026-07-17
  deadline: null
  amount: {eur: 413.00, direction: refund}
  is_scam: false
  is_serious: false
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
- id: tax_office_067
  sender_type: tax_office
  letter_date: 2026-11-16
  deadline: 2026-12-16
  amount: {eur: 779.00, direction: due}
  is_scam: false
  is_serious: false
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
- id: tax_office_068
  sender_type: tax_office
  letter_date: 2027-02-08
  deadline: 2027-03-12
  amount: null
  is_scam: false
  is_serious: false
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
- id: tax_office_069
  sender_type: tax_office
  letter_date: 2027-04-06
  deadline: 2027-05-19
  amount: null
  is_scam: false
  is_serious: false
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
- id: tax_office_070
  sender_type: tax_office
  letter_date: 2026-10-12
  deadline: 2026-11-05
  amount: {eur: 1260.00, direction: due}
  is_scam: false
  is_serious: false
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
- id: tax_office_071
  sender_type: tax_office
  letter_date: 2027-01-18
  deadline: 2027-02-17
  amount: {eur: 709.00, direction: due}
  is_scam: false
  is_serious: false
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
- id: tax_office_072
  sender_type: tax_office
  letter_date: 2027-03-04
  deadline: 2027-03-12
  amount: {eur: 1672.00, direction: due}
  is_scam: false
  is_serious: false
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
- id: tax_office_073
  sender_type: tax_office
  letter_date: 2027-03-02
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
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
- id: tax_office_074
  sender_type: tax_office
  letter_date: 2026-12-31
  deadline: 2027-02-28
  amount: null
  is_scam: false
  is_serious: false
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
- id: tax_office_075
  sender_type: tax_office
  letter_date: 2027-02-01
  deadline: null
  amount: {eur: 536.00, direction: refund}
  is_scam: false
  is_serious: false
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
- id: tax_office_076
  sender_type: tax_office
  letter_date: 2026-08-11
  deadline: 2026-10-15
  amount: {eur: 1304.00, direction: due}
  is_scam: false
  is_serious: false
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
- id: tax_office_077
  sender_type: tax_office
  letter_date: 2026-11-19
  deadline: 2026-12-15
  amount: {eur: 318.00, direction: due}
  is_scam: false
  is_serious: false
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
- id: tax_office_078
  sender_type: tax_office
  letter_date: 2026-11-04
  deadline: 2026-12-15
  amount: {eur: 874.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    AVIS D'IMPÔT 2026
    Taxe d'habitation sur les résidences secondaires
    SIP DE VANNES
    M. OKAFOR Daniel
    6 rue des Ajoncs
    56000 VANNES
    Vos références
    Numéro fiscal : 30 18 442 907 115
    Rôle : 780
    Date d'établissement : 04/11/2026
    Date de mise en recouvrement : 31/10/2026
    Votre situation
    Somme à payer
    874,00 €
    Date limite de paiement
    15/12/2026
    Valeur locative brute 3 920
    Cotisation commune 541
    Intercommunalité 307
    Frais de gestion 26
    Rappel cotisation 2025 : 851 €
    Au-delà de 300 €, le paiement est dématérialisé.
    Réclamation possible jusqu'au 31/12/2027.
- id: tax_office_079
  sender_type: tax_office
  letter_date: 2026-07-09
  deadline: null
  amount: {eur: 412.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES
    Impot sur les revenus de 2025
    SIP de Cergy
    Avis etabli le O9/07/2026
    MME NGUYEN Thi Lan
    Revenu fiscal de reference 21 870
    Nombre de parts 1,00
    Impot net 694
    Retenue a la source 1 106
    Somme qui vous est remboursee
    412,00 €
    Le virement sera effectue le 24 juillet 2026.
    Vous n'avez rien a faire.
    Mise en recouvrement : 31/07/2026
    Reclamation possible jusqu'au 31 decembre 2028.
- id: tax_office_080
  sender_type: tax_office
  letter_date: 2027-02-16
  deadline: 2027-03-18
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Direction generale des Finances publiques
    Service des impots des particuliers de Pau
    Pau, le 16 fevrier 2027
    M. Omar FARAH
    Objet : demande de renseignements
    Monsieur,
    Dans votre declaration deposee le 19 mai 2026,
    vous avez deduit 3 600 € de pensions alimentaires.
    Je vous prie de m'adresser les preuves de
    ces versements dans un delai de 3O jours
    a compter de la reception de ce courrier.
    Cette demande ne constitue pas un redressement.
    Article L. 10 du livre des procedures fiscales
    Loi du 1O aout 2018 : droit a l'erreur
    La controleuse des finances publiques
- id: tax_office_081
  sender_type: tax_office
  letter_date: 2026-10-27
  deadline: 2026-11-26
  amount: {eur: 1028.50, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    Centre des Finances publiques
    SIP Marseille Prado
    Secteur recouvrement
    M. ARSLAN Emre
    22 traverse du Puits
    13008 MARSEILLE
    Le 27/10/2026
    LETTRE DE RELANCE
    Monsieur,
    Sauf erreur, vous n'avez pas payé :
    Impôt sur le revenu 2025
    Mis en recouvrement le 31/07/2026
    Date limite de paiement : 15/09/2026
    Principal 935,00 €
    Majoration 10 % 93,50 €
    Versements 0,00 €
    Reste à payer 1 028,50 €
    Je vous invite à régulariser dans les trente
    jours de la notification de cette lettre.
    Si vous venez de payer,
    n'en tenez pas compte.
    Article 1730 du code général des impôts
    Le comptable public
- id: tax_office_082
  sender_type: tax_office
  letter_date: 2027-08-12
  deadline: 2027-10-15
  amount: {eur: 1186.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    FINANCES PUBLIQUES
    TAXES FONCIÈRES 2027
    SDIF de la Sarthe
    M. CHEN Wei
    18 rue des Vignes
    72200 LA FLÈCHE
    Référence de l'avis : 27 72 4410882 19
    Établi le 12/08/2027
    Mise en recouvrement 31/08/2027
    Montant de vos taxes foncières
    1 186,00 €
    Au plus tard le 15/10/2027
    Commune Interco Ordures
    Taux 38,20 % 4,10 % 9,50 %
    Base 2 200 2 200 2 200
    Cotisation 840 90 209
    Frais de gestion 47
    Total de l'an dernier 1 149 €
    Si vous payez en ligne, votre compte
    sera débité le 25/10/2027.
    Tout retard entraîne une majoration de 10 %.
    Réclamation : jusqu'au 31 décembre 2028
    impots.gouv.fr
- id: tax_office_083
  sender_type: tax_office
  letter_date: 2026-12-10
  deadline: null
  amount: {eur: 356.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    SIP de Chartres
    Le 10 décembre 2026
    Mme Elif DEMIR
    AVIS DE DÉGRÈVEMENT
    Madame,
    Votre réclamation du 6 octobre 2026
    est admise en totalité.
    Impôt initial, déjà payé : 1 020 €
    Impôt recalculé : 664 €
    La somme de 356 € vous sera remboursée
    par virement sous trois semaines.
    Cette décision peut être portée devant le
    tribunal administratif dans les deux mois.
    L'inspecteur des finances publiques
- id: tax_office_084
  sender_type: tax_office
  letter_date: 2027-04-09
  deadline: 2027-05-20
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Finances publiques
    Service des impots des particuliers de Creil
    Creil, le 9 avril 2O27
    M. Bilal KHAN
    Objet : premiere declaration de revenus
    Monsieur,
    Suite a votre visite du ler avril,
    un numero fiscal vous a ete attribue.
    Vos revenus de 2026 sont a declarer sur le
    formulaire 2042 joint, a nous retourner au plus
    tard le jeudi 2O mai
    2027 a minuit.
    Salaires connus de nos services : 9 874 €.
    Votre avis sera disponible a partir du 26 juillet.
    L'agent des finances publiques
- id: tax_office_085
  sender_type: tax_office
  letter_date: 2026-10-06
  deadline: 2026-10-30
  amount: {eur: 1560.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GENERALE
    DES FINANCES PUBLIQUES
    SIP de Nanterre
    Cellule recouvrement
    Mme OLIVEIRA Marta
    2 rue des Suisses
    92000 NANTERRE
    Nanterre, le 6 oct. 2O26
    Octroi de delais de paiement
    Madame,
    En reponse a votre demande du 21/09/2026,
    je vous accorde un plan de reglement
    pour votre impot sur le revenu,
    mis en recouvrement le 31/07/2026.
    Montant total : 1 56O,00 €
    Versements a effectuer par virement :
    30/10/2026 390,00 €
    30/11/2026 390,00 €
    30/12/2026 390,00 €
    30/01/2027 390,00 €
    Le non-respect d'une echeance rend
    le solde immediatement exigible.
    Reference a rappeler : PL 26 4471
    Le comptable public
- id: tax_office_086
  sender_type: tax_office
  letter_date: 2027-07-22
  deadline: null
  amount: {eur: 1248.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    Avis d'impôt établi en 2027
    Impôt sur les revenus de 2026
    SIP Rennes Est
    M. HADDOU Yassine
    4 rue du Verger
    35700 RENNES
    Numéro fiscal 30 22 871 004 319
    Date d'établissement 22/07/2027
    Date de mise en recouvrement 31/07/2027
    Revenu fiscal de référence 34 610
    Impôt net 3 402
    Retenue à la source 2 154
    Somme qu'il vous reste à payer
    1 248,00 €
    Elle sera prélevée automatiquement
    selon cet échéancier :
    27 septembre 2027 312,00 €
    25 octobre 2027 312,00 €
    25 novembre 2027 312,00 €
    27 décembre 2027 312,00 €
    Compte débité : FR76 XXXX XXXX 4410
    Vous n'avez rien à faire.
    Réclamation possible jusqu'au 31/12/2029.
- id: tax_office_087
  sender_type: tax_office
  letter_date: 2026-05-18
  deadline: 2026-06-17
  amount: {eur: 742.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES
    N° 2120-SD
    Pôle de contrôle des revenus de Caen
    Le 18/05/2026
    M. Marek ZIELINSKI
    PROPOSITION DE RECTIFICATION
    Monsieur,
    Des salaires de 6 480 € perçus en 2024 ont été omis.
    Droits 713 €
    Intérêts arrêtés au 31/05/2026 29 €
    Total mis à votre charge 742 €
    Vous disposez d'un délai de trente jours pour
    m'adresser votre acceptation ou vos observations.
    Article L. 57 du livre des procédures fiscales
    L'inspectrice des finances publiques
- id: tax_office_088
  sender_type: tax_office
  letter_date: 2026-07-28
  deadline: null
  amount: {eur: 8412.00, direction: info}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLlQUES
    SIP de Roubaix
    Attestation de revenu fiscal
    Etablie le 28/O7/2026
    Mme BAH Kadiatou
    Revenus de l'annee 2025
    Declaration deposee le 12/05/2026
    Nombre de parts : 1,5
    Votre revenu fiscal de reference
    est de 8 412 €.
    Vous n'etes pas imposable.
    Ce document justifie de vos revenus
    aupres des organismes sociaux.
    Verification possible sur impots.gouv.fr
    Le responsable du service
- id: tax_office_089
  sender_type: tax_office
  letter_date: 2027-01-08
  deadline: 2027-03-08
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Direction generale des finances publiques
    SIP de Bayonne
    Le 8 janvier 2O27
    Mme Emily CLARKE
    Objet : rejet de votre reclamation
    Madame,
    Le 17 novembre 2026, vous avez demande la deduction
    de 2 350 € de frais de trajet.
    Faute de justificatif, votre demande est rejetee.
    L'impot mis en recouvrement le 3l juillet 2026,
    deja acquitte, est maintenu.
    Vous pouvez saisir le tribunal administratif de Pau
    dans les deux mois de la reception de cette lettre.
    Article R. 199-1 du livre des procedures fiscales
    Le controleur principal
- id: tax_office_090
  sender_type: tax_office
  letter_date: 2027-03-05
  deadline: 2027-03-31
  amount: {eur: 467.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    DGFiP
    Service des impôts des entreprises de Nîmes
    Le 5 mars 2027
    M. Anouar RIFI
    Cotisation foncière des entreprises 2026
    Monsieur,
    La date limite du 15 décembre 2026 est dépassée.
    Cotisation : 445 €
    Majoration de 5 % : 22 €
    Somme exigible : 467 €
    À titre exceptionnel, je vous laisse jusqu'à
    la fin du mois, soit le 31 mars 2027, pour payer
    dans votre espace professionnel impots.gouv.fr.
    Une saisie à tiers détenteur pourrait suivre.
    Le comptable des finances publiques
- id: tax_office_091
  sender_type: tax_office
  letter_date: 2026-12-22
  deadline: null
  amount: {eur: 540.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES
    Le 22 decembre 2O26
    M. et Mme NASSER
    Avance de reductions et credits d'impot
    Madame, Monsieur,
    Vos frais de garde de 2025 vous ont ouvert
    un credit d'impot de 900 €.
    Une avance de 54O €, soit 60 %, vous sera
    versee le 15 janvier 2027.
    Libelle : AVANCE CREDIMPOT
    Elle sera regularisee a l'ete 2027.
    Aucune demarche n'est necessaire.
    L'administration fiscale ne demande jamais
    de numero de carte pour un remboursement.
    La direction generale des Finances publiques
- id: tax_office_092
  sender_type: tax_office
  letter_date: 2027-02-23
  deadline: 2027-03-03
  amount: {eur: 913.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    Direction générale des Finances publiques
    SIP de Toulon Ouest
    M. BEN SALEM Hatem
    28 avenue des Pins
    83200 TOULON
    Toulon, le 23/02/2027
    MISE EN DEMEURE DE PAYER
    Monsieur,
    Ma relance du 18/11/2026
    est restée sans effet.
    Taxe foncière 2026
    Rôle 221
    Mise en recouvrement 31/08/2026
    Majoration appliquée le 15/10/2026
    Montant Majoration Versé
    1 030,00 103,00 220,00
    TOTAL DÛ : 913,00 €
    À défaut de paiement dans les huit jours
    suivant la notification, je ferai saisir
    vos biens par un huissier
    des finances publiques.
    Art. L. 257-0 B du livre des procédures fiscales
    Le comptable public
- id: tax_office_093
  sender_type: tax_office
  letter_date: 2026-09-16
  deadline: 2026-10-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Centre des finances publiques de Lens
    Accueil des particuliers
    Le 16/09/2026
    Mme Halyna TKACH
    Confirmation de rendez-vous
    Madame,
    Vous avez demandé à nous rencontrer au sujet
    de l'avis établi le 24/07/2026, qui retient
    une pension étrangère de 2 160 €.
    Nous vous recevrons le jeudi 1er octobre 2026
    à 9 h 15, box 3.
    Apportez une pièce d'identité et
    les relevés de votre caisse de retraite.
    En cas d'empêchement, annulez sur impots.gouv.fr.
    Le service des impôts des particuliers
- id: tax_office_094
  sender_type: tax_office
  letter_date: 2026-08-03
  deadline: 2026-09-15
  amount: {eur: 264.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GENERALE DES FlNANCES PUBLIQUES
    AVIS D'IMPOT 2O26
    Prelevements sociaux sur les revenus 2025
    SIP d'Annemasse
    MME ROSSI Giulia
    7 rue du Saleve
    74240 GAILLARD
    Numero fiscal 30 41 118 226 904
    Date d'etablissement
    Date de mise en recouvrement
    Date limite de paiement
    O3/08/2026
    31/07/2026
    15/09/2026
    Revenus fonciers nets 1 535
    CSG-CRDS 149
    Prelevement de solidarite 115
    MONTANT A PAYER 264,OO €
    Aucun compte bancaire n'est connu
    de nos services : cette somme
    ne sera pas prelevee.
    Payez en ligne ou chez un buraliste agree.
    Majoration de 10 % en cas de retard.
    Reclamation jusqu'au 31 decembre 2028
