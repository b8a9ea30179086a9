# Fictional, model-labelled letters.
- id: held_out_urssaf_01
  text: |
    Urssaf
    Au service de notre protection sociale
    URSSAF ILE DE FRANCE
    93518 MONTREUIL CEDEX
    Nous contacter : 3698
    Références
    N° Siret 918 204 557 00012
    N° compte 117 1566 204 889
    MR COULIBALY DRISSA
    12 RUE DES FONDEURS
    93300 AUBERVILLIERS
    A MONTREUIL, le 5 avril 2027
    Monsieur,
    La déclaration de votre chiffre d'affaires pour la période
    du 1er janvier au 31 mars 2027 est ouverte.
    Elle est à effectuer au plus tard le 30 avril 2027 sur
    autoentrepreneur.urssaf.fr, même si vous n'avez rien encaissé.
    Pour mémoire, vous aviez déclaré 4 310 € de recettes
    au trimestre précédent.
    Cordialement,
    Le directeur
  sender_type: urssaf
  letter_date: 2027-04-05
  deadline: 2027-04-30
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_urssaf_02
  text: |
    URSSAF RH0NE-ALPES
    TSA 61021
    MISE EN DEMEURE
    Recommande avec AR
    MME PETROVA DARIA
    73000 CHAMBERY
    A VENISSIEUX, le 29 janvier 2O27
    Motif de mise en recouvrement : absence de versement
    Periode Cotisations Majorations Versements
    2E TRIM 26 1 12O,00 56,00 300,00
    3E TRIM 26 980,00 49,00 0,00
    TOTAL A PAYER 1 9O5,00 €
    Compte tenu des versements enregistres jusqu'au 26/01/2027.
    La presente constitue la mise en demeure obligatoire
    en vertu de l'article L244-2 du code de la securite sociale.
    A compter de sa reception, vous disposez d'un delai d'un
    mois pour regulariser votre situation.
    A defaut, nous serons fondes a engager des poursuites
    sans nouvel avis.
    Vous pouvez saisir la commission de recours amiable
    dans un delai de deux mois, a peine de forclusion.
    Le directeur (ou son delegataire)
  sender_type: urssaf
  letter_date: 2027-01-29
  deadline: 2027-02-28
  amount: {eur: 1905.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_urssaf_03
  text: |
    Urssaf service Cesu
    42961 Saint-Étienne Cedex 9
    Madame Margaret O'DONNELL
    24200 Sarlat-la-Canéda
    Le 12 février 2027
    AVIS DE PRÉLÈVEMENT
    N° Cesu : Z 4418 2290 70005
    Salariée : Mme LOPES Ana
    Période d'emploi : du 01/01/2027 au 31/01/2027
    Salaire net déclaré 240,00 €
    Cotisations salariales 67,18 €
    Cotisations patronales 101,44 €
    Total des cotisations 168,62 €
    Ce montant sera prélevé sur votre compte le 26/02/2027.
    Vous n'avez aucun règlement à nous adresser.
    www.cesu.urssaf.fr
  sender_type: urssaf
  letter_date: 2027-02-12
  deadline: null
  amount: {eur: 168.62, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_urssaf_04
  text: |
    Urssaf Aquitaine
    Travailleurs indépendants
    M. Matteo BRUNELLI
    64100 Bayonne
    À Bruges, le 23 juin 2026
    Régularisation des cotisations 2025
    Monsieur,
    Les Finances publiques nous ont transmis votre revenu
    professionnel de 2025, soit 14 220 €.
    Cotisations provisionnelles payées 6 904 €
    Cotisations définitives 6 287 €
    Votre compte présente un excédent de 617 €.
    Il vous sera remboursé dans un délai d'un mois
    sur le compte bancaire que nous connaissons.
    Le détail du calcul figure en annexe 1.
    La directrice régionale
  sender_type: urssaf
  letter_date: 2026-06-23
  deadline: null
  amount: {eur: 617.00, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_urssaf_05
  text: |
    URSSAF PAYS DE LA LOIRE
    Notification d'affiliation
    Madame Sofia MENDOZA
    53000 Laval
    Nantes, le 16 mars 2027
    Madame,
    Vous êtes auto-entrepreneuse depuis le 1er mars 2027.
    Votre Siret : 931 007 226 00015
    Activité : traduction et interprétation
    Votre calendrier de déclarations vous sera envoyé séparément.
    MISE EN GARDE
    Vous allez sans doute recevoir des courriers d'apparence
    officielle proposant l'inscription à un registre ou à un
    annuaire contre 198 € ou plus. Ces offres facultatives
    émanent de sociétés privées sans lien avec l'Urssaf.
    Ne les payez pas : votre immatriculation est gratuite.
    Votre conseiller Urssaf
  sender_type: urssaf
  letter_date: 2027-03-16
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_urssaf_06
  text: |
    Urssaf Provence-Alpes-Cote d'Azur
    M. GHARBI Anis
    84OOO AVIGNON
    A Marseille, le 3 septembre 2026
    Notification suite a demande de delais
    Monsieur,
    Nous acceptons votre proposition du 27 aout 2O26.
    Echeancier
    Date d'echeance | Montant | Mode de paiement
    2l/09/2026 | 362,00 | virement
    21/1O/2026 | 362,00 | virement
    23/11/2026 | 362,00 | virement
    21/12/2026 | 365,00 | virement
    Montant total de la dette : 1 451,00 euros
    Rappelez votre numero de compte sur chaque virement.
    Le non-respect d'une seule echeance entrainera la
    transmission du dossier a un commissaire de justice.
    Le gestionnaire du recouvrement
  sender_type: urssaf
  letter_date: 2026-09-03
  deadline: 2026-09-21
  amount: {eur: 1451.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_urssaf_07
  text: |
    Urssaf Lorraine
    APPEL DE COTISATIONS
    2e trimestre 2027
    Dr Elena IONESCU
    88000 Épinal
    Édité le 13/04/2027
    Base de calcul : revenus 2025, 31 600 €
    Maladie-maternité 214 €
    Allocations familiales 0 €
    CSG-CRDS 802 €
    Contribution aux unions professionnelles 158 €
    Montant à payer
    1 174 €
    Date d'exigibilité
    05/05/2027
    Pensez à valider votre télépaiement sur urssaf.fr.
    L'échéance suivante est fixée au 05/08/2027.
  sender_type: urssaf
  letter_date: 2027-04-13
  deadline: 2027-05-05
  amount: {eur: 1174.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_urssaf_08
  text: |
    URSSAF NORMANDIE
    Département contrôle
    M. Hasan DEMIRCI
    Restauration rapide
    27000 Évreux
    Rouen, le 9 octobre 2026
    Objet : avis de contrôle
    Monsieur,
    Je me présenterai dans votre établissement le mardi
    17 novembre 2026 vers 9 h 30, afin de vérifier l'application
    de la législation sociale à compter du 1er janvier 2024.
    Je vous remercie d'être présent ce jour-là et de tenir
    à ma disposition le livre des recettes et vos factures.
    Vous pouvez vous faire assister du conseil de votre choix.
    La charte du cotisant contrôlé est sur urssaf.fr.
    L'inspectrice du recouvrement
    Article R. 243-59 du code de la sécurité sociale
  sender_type: urssaf
  letter_date: 2026-10-09
  deadline: 2026-11-17
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_urssaf_09
  text: |
    Urssaf service PajempIoi
    43013 Le Puy-en-Velay Cedex
    Mme ADEYEMI Folake
    45140 ST JEAN DE LA RUELLE
    Le l9 mai 2O27
    N° employeur Y 7720 114 56 0003
    Madame,
    Le prelevement presente le 11 mai 2027 a ete rejete
    par votre banque pour provision insuffisante.
    Il concernait la garde de votre enfant en avril 2027.
    Salaire declare 612,00 €
    Aide de la Caf deduite 425,70 €
    Reste du l86,30 €
    Merci de nous regler ce solde par virement sous lO jours.
    Le service Pajemploi+ est suspendu dans l'attente.
    Le directeur
  sender_type: urssaf
  letter_date: 2027-05-19
  deadline: 2027-05-29
  amount: {eur: 186.30, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_urssaf_10
  text: |
    Urssaf Bretagne
    Gestion des comptes
    Monsieur Van Minh PHAM
    35300 Fougères
    Rennes, le 11 février 2027
    Objet : information avant radiation
    Monsieur,
    Vous n'avez déclaré aucun chiffre d'affaires entre le
    1er janvier 2025 et le 31 décembre 2026.
    Votre compte va donc être radié avec effet au 31/12/2026.
    Vous poursuivez votre activité ? Faites-le-nous savoir
    par votre messagerie en ligne. Aucune opposition ne sera
    prise en compte après le 15 mars 2027.
    Cordialement,
    Le responsable du service
    Article L. 613-4 du code de la sécurité sociale
  sender_type: urssaf
  letter_date: 2027-02-11
  deadline: 2027-03-15
  amount: null
  is_scam: false
  is_serious: false
