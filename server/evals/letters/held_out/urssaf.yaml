# Fictional, model-labelled letters.
- id: held_out_urssaf_01
  text: |
    Urssaf
    Au service de notre protection sociale
    Urssaf Île-de-France 93518 Montreuil Cedex
    M. Bakary FOFANA
    Livraison à vélo
    16 rue Myrha 75018 Paris
    SIRET 934 118 260 00014
    Le 3 avril 2026
    Monsieur,
    Votre chiffre d'affaires du 1er trimestre
    (01/01/2026 - 31/03/2026) est à déclarer
    sur autoentrepreneur.urssaf.fr
    Date d'exigibilité : 30/04/2026
    La déclaration est obligatoire même si le montant est de 0 €.
    Cordialement,
    Le Directeur
  sender_type: urssaf
  letter_date: 2026-04-03
  deadline: 2026-04-30
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_urssaf_02
  text: |
    URSSAF RHONE-ALPES
    TSA 61021
    69833 SAINT PRIEST CEDEX 9
    MISE EN DEMEURE
    Recommande avec AR
    Le 3l/08/2026
    N° compte 827 2184 40913
    M. STOICA MARIUS
    18 RUE ANATOLE FRANCE
    69200 VENISSIEUX
    Motif : absence de versement
    Periode Cotisations Majorations
    4e TRIM 25 1 120,00 56,00
    ler TRIM 26 1 020,00 51,00
    Sous-total 2 140,00 107,00
    TOTAL A PAYER 2 247,OO €
    Versements enregistres jusqu'au 26/08/2026.
    Vous etes tenu de regulariser votre situation
    dans le delai d'un mois suivant la reception.
    A defaut, nous engagerons des poursuites
    sans nouvel avis.
    La commission de recours amiable peut etre
    saisie dans les deux mois.
    Le Directeur
    Art. L244-2 du code de la securite sociale
  sender_type: urssaf
  letter_date: 2026-08-31
  deadline: 2026-09-30
  amount: {eur: 2247.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_urssaf_03
  text: |
    Urssaf Bretagne
    Travailleurs indépendants
    Mme Emma LINDQVIST
    7 rue Kéréon 29000 Quimper
    Rennes, le 15 juin 2027
    Régularisation de vos cotisations 2026
    Madame,
    Nous avons reçu vos revenus 2026 : 18 450 €.
    Cotisations provisionnelles payées 7 904 €
    Cotisations définitives 7 266 €
    Différence en votre faveur 638 €
    Votre compte étant à jour, nous vous
    rembourserons ce montant avant le 15 juillet 2027.
    Votre conseiller
    3698 service gratuit + prix appel
  sender_type: urssaf
  letter_date: 2027-06-15
  deadline: null
  amount: {eur: 638.00, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_urssaf_04
  text: |
    URSSAF Pays de la Loire
    ATTESTATION FISCALE 2026
    Régime micro-entrepreneur
    Établie le 20/01/2027
    Mme Joy ADEYEMI
    Coiffure à domicile
    2 rue du Moulin 44800 Saint-Herblain
    Début d'activité : 12/05/2024
    Nous certifions que le chiffre d'affaires total
    déclaré pour l'année 2026 est de 14 320 €.
    Nature : prestations de services
    Option pour le versement libératoire : non
    Ces données sont transmises aux Finances publiques.
    Ce document n'est pas un appel de cotisations.
    La Directrice
  sender_type: urssaf
  letter_date: 2027-01-20
  deadline: null
  amount: {eur: 14320.00, direction: info}
  is_scam: false
  is_serious: false
- id: held_out_urssaf_05
  text: |
    Urssaf Provence-Alpes-Côte d'Azur
    20 avenue Viton
    13299 Marseille Cedex 20
    Recouvrement amiable
    Compte 937 2066 1180
    M. Walid JLASSI
    Peinture en bâtiment
    3 rue Pertinax
    06000 Nice
    Le 12 novembre 2026
    Accord de délai de paiement
    Monsieur,
    Nous donnons une suite favorable à votre
    proposition du 5 novembre.
    Votre dette de 1 530,00 € sera réglée en
    six mensualités de 255,00 €.
    Le premier versement est attendu le 7 décembre
    2026, les suivants le 7 de chaque mois
    jusqu'au 7 mai 2027.
    Mode de règlement : carte bancaire, à votre
    initiative, dans votre espace urssaf.fr.
    Les cotisations courantes restent dues.
    Votre gestionnaire,
    F. Bianchi
  sender_type: urssaf
  letter_date: 2026-11-12
  deadline: 2026-12-07
  amount: {eur: 1530.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_urssaf_06
  text: |
    Urssaf Aquitaine
    3 rue Theodore Blanc 33084 Bordeaux
    Mme Sofia PETROVA
    11 rue Carnot 64000 Pau
    Le 26 mai 2O26
    Notification d'affiliation
    Madame,
    Votre activite de traductrice est enregistree
    a compter du l8/05/2026.
    SIRET : 990 412 738 00011
    Periodicite choisie : trimestrielle
    Mise en garde : des societes privees proposent une
    inscription payante (souvent 198 €) a un "registre"
    a regler sous 8 jours. Ces offres n'ont aucun lien
    avec l'Urssaf. Votre affiliation est gratuite.
    Le Directeur regional
  sender_type: urssaf
  letter_date: 2026-05-26
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_urssaf_07
  text: |
    Urssaf service Cesu
    63 rue de la Montat 42961 Saint-Étienne Cedex 9
    AVIS DE PRÉLÈVEMENT
    Édité le 5 mars 2027
    M. Peter HOFMANN
    4 impasse des Chênes 30700 Uzès
    Salariée : Mme R. Lopes
    Période d'emploi : février 2027
    Salaire net déclaré : 240,00 €
    Cotisations salariales 67,20 €
    Cotisations patronales 120,22 €
    Montant total prélevé : 187,42 €
    Le prélèvement automatique aura lieu le 31 mars 2027
    sur votre compte se terminant par 5530.
    N'envoyez pas de chèque.
  sender_type: urssaf
  letter_date: 2027-03-05
  deadline: null
  amount: {eur: 187.42, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_urssaf_08
  text: |
    URSSAF Nord - Pas-de-Calais
    Gestion des comptes
    M. Nasir AHMADZAI
    50 rue Jules Guesde 59000 Lille
    Lille, le 15.07.26
    Objet : justificatif de sejour
    Monsieur,
    Le titre figurant a votre dossier a expire
    le 30.06.26.
    Pour maintenir votre compte auto-entrepreneur,
    deposez le nouveau titre ou le recepisse de la
    prefecture dans votre messagerie en ligne.
    Reponse attendue pour le l4.08.26.
    Sans ce document, nous ne pourrons plus delivrer
    d'attestation de vigi1ance.
    Votre conseillere
  sender_type: urssaf
  letter_date: 2026-07-15
  deadline: 2026-08-14
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_urssaf_09
  text: |
    Urssaf Lorraine
    Département contrôle
    6 rue Pasteur
    57032 Metz Cedex 1
    Inspecteur : M. Schmitt
    Mme Mei LIN
    Traiteur Lin
    13 rue Saint-Dizier
    54000 Nancy
    Metz, le 9 avril 2027
    AVIS DE CONTRÔLE
    Madame,
    Je me présenterai dans votre établissement
    le mardi onze mai 2027 vers 9 h 30
    pour vérifier vos déclarations à compter du
    1er janvier 2024.
    Je vous remercie d'être présente et de tenir
    à ma disposition :
    - le livre des recettes
    - les factures d'achat
    - les relevés de banque
    Vous pouvez être assistée du conseil de votre choix.
    La charte du cotisant contrôlé est sur urssaf.fr.
    L'inspecteur du recouvrement
    Article R. 243-59 du code de la sécurité sociale
  sender_type: urssaf
  letter_date: 2027-04-09
  deadline: 2027-05-11
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_urssaf_10
  text: |
    Urssaf Centre-Val de Loire
    Place du Général de Gaulle
    45955 Orléans Cedex 9
    APPEL DE COTISATIONS
    3e trimestre 2027
    Date d'émission 13/07/2027
    M. Carlos VEGA
    Menuisier
    8 rue des Ponts
    41000 Blois
    Maladie-maternité 112
    Retraite de base 431
    Retraite complémentaire 168
    Invalidité-décès 31
    CSG-CRDS 172
    Montant à payer Au plus tard le
    914 € 05/08/2027
    Pour mémoire
    Échéance du 05/05/2027 : 914 €, réglée
    Prochaine échéance : 05/11/2027
    Validez votre télépaiement sur urssaf.fr
    Une difficulté ? Demandez un délai en ligne.
    Le Directeur
    1/1
  sender_type: urssaf
  letter_date: 2027-07-13
  deadline: 2027-08-05
  amount: {eur: 914.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_urssaf_11
  text: |
    Urssaf Normandie
    61 rue Pierre Renaudel 76040 Rouen
    Mme Binta NDIAYE
    3 rue de Verdun 76600 Le Havre
    le 2O mars 2026
    Relance amiable
    Madame,
    Votre prelevement du 4 mars 2026 a ete rejete
    par votre banque pour provision insuffisante.
    Chiffre d'affaires declare : 1 613 €
    Votre compte presente un solde debiteur de 342 €.
    Merci de le regler sous 1O jours par carte
    dans votre espace personnel.
    Si vous avez deja paye, ne tenez pas compte de ce courrier.
    Le service recouvrement
  sender_type: urssaf
  letter_date: 2026-03-20
  deadline: 2026-03-30
  amount: {eur: 342.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_urssaf_12
  text: |
    Urssaf Languedoc-Roussillon
    23 allée de Délos 34965 Montpellier
    M. Ilyas BENNANI
    2 rue Foch 66000 Perpignan
    Montpellier, le 14 octobre 2026
    Objet : votre demande d'Acre
    Monsieur,
    Vous avez créé votre activité le 1er septembre 2026.
    Ayant déjà bénéficié de cette exonération en 2025,
    vous ne pouvez pas y prétendre de nouveau.
    Votre demande est refusée.
    Cette décision est susceptible de recours devant
    notre commission de recours amiable, sous deux mois
    à peine de forclusion.
    Le responsable du service
  sender_type: urssaf
  letter_date: 2026-10-14
  deadline: 2026-12-14
  amount: null
  is_scam: false
  is_serious: false
