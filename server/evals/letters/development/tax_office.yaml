# Fictional, model-labelled letters, written without sight of the extractor.
- id: tax_office_01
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
  sender_type: tax_office
  letter_date: 2026-07-22
  deadline: 2026-09-15
  amount: {eur: 287.00, direction: due}
  is_scam: false
  is_serious: false

- id: tax_office_02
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
  sender_type: tax_office
  letter_date: 2027-07-09
  deadline: null
  amount: {eur: 642.00, direction: refund}
  is_scam: false
  is_serious: false

- id: tax_office_03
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
  sender_type: tax_office
  letter_date: 2026-10-13
  deadline: 2026-11-12
  amount: null
  is_scam: false
  is_serious: false

- id: tax_office_04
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
  sender_type: tax_office
  letter_date: 2026-11-05
  deadline: 2026-12-10
  amount: {eur: 1536.00, direction: due}
  is_scam: false
  is_serious: false

- id: tax_office_05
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
  sender_type: tax_office
  letter_date: 2026-07-24
  deadline: null
  amount: {eur: 1248.00, direction: due}
  is_scam: false
  is_serious: false

- id: tax_office_06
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
  sender_type: tax_office
  letter_date: 2027-02-01
  deadline: 2027-03-05
  amount: null
  is_scam: false
  is_serious: false

- id: tax_office_07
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
  sender_type: tax_office
  letter_date: 2027-08-10
  deadline: 2027-10-15
  amount: {eur: 1094.00, direction: due}
  is_scam: false
  is_serious: false

- id: tax_office_08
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
  sender_type: tax_office
  letter_date: 2027-01-18
  deadline: 2027-02-17
  amount: {eur: 816.20, direction: due}
  is_scam: false
  is_serious: false

- id: tax_office_09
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
  sender_type: tax_office
  letter_date: 2027-03-11
  deadline: null
  amount: null
  is_scam: false
  is_serious: false

- id: tax_office_10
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
  sender_type: tax_office
  letter_date: 2027-04-14
  deadline: 2027-06-14
  amount: null
  is_scam: false
  is_serious: false

- id: tax_office_11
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
  sender_type: tax_office
  letter_date: 2027-02-23
  deadline: null
  amount: {eur: 1375.00, direction: refund}
  is_scam: false
  is_serious: false

- id: tax_office_12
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
  sender_type: tax_office
  letter_date: null
  deadline: 2026-12-15
  amount: {eur: 918.00, direction: due}
  is_scam: false
  is_serious: false

- id: tax_office_13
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
  sender_type: tax_office
  letter_date: 2027-05-03
  deadline: 2027-05-12
  amount: null
  is_scam: false
  is_serious: false

- id: tax_office_14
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
  sender_type: tax_office
  letter_date: 2026-09-28
  deadline: 2026-10-28
  amount: null
  is_scam: false
  is_serious: false

- id: tax_office_15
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
  sender_type: tax_office
  letter_date: 2027-08-19
  deadline: 2027-09-30
  amount: {eur: 213.00, direction: refund}
  is_scam: false
  is_serious: false

- id: tax_office_16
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
  sender_type: tax_office
  letter_date: 2026-09-08
  deadline: null
  amount: null
  is_scam: false
  is_serious: false

- id: tax_office_17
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
  sender_type: tax_office
  letter_date: 2027-05-25
  deadline: 2027-07-01
  amount: null
  is_scam: false
  is_serious: false
