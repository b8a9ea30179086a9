# Fictional, model-labelled letters.
- id: held_out_tax_office_01
  text: |
    RÉPUBLIQUE FRANÇAISE
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    AVIS D'IMPÔT 2026
    Taxes foncières
    SIP LE MANS
    33 av. du Général de Gaulle
    M. POPESCU ION
    12 RUE DES LILAS
    72100 LE MANS
    Vos références
    Numéro fiscal : 30 12 884 551 207
    Référence de l'avis : 26 72 4410982 33
    Date d'établissement : 21/08/2026
    Date de mise en recouvrement : 31/08/2026
    Somme à payer
    1 147,00 €
    Date limite de paiement
    15/10/2026
    Commune 842
    Intercommunalité 96
    Ordures ménagères 168
    Frais de gestion 41
    Cotisation 2025 : 1 109 €
    Payez sur impots.gouv.fr
  sender_type: tax_office
  letter_date: 2026-08-21
  deadline: 2026-10-15
  amount: {eur: 1147.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_02
  text: |
    FINANCES PUBLIQUES
    Impôt sur les revenus de 2025
    Avis établi le 09/07/2026
    SIP Nanterre
    MME DIOP AMINATA
    4 RUE DES ORMES 92000 NANTERRE
    Revenu fiscal de référence 24 310
    Impôt net 812
    Retenue à la source 1 198
    Montant qui vous sera remboursé : 386,00 €
    Le virement sera effectué le 24 juillet 2026
    sur le compte FR76 XXXX XXXX 4471.
    Vous n'avez rien à faire.
    Mise en recouvrement : 31/07/2026
    Réclamation possible jusqu'au 31 décembre 2028.
  sender_type: tax_office
  letter_date: 2026-07-09
  deadline: null
  amount: {eur: 386.00, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_03
  text: |
    DIRECTION GENERALE DES FINANCES PUBLIQUES
    Centre des finances publiques
    SIP de Nice Est
    AVIS D'IMPOT 2O26
    sur les revenus de 2025
    M. ROSSI MATTEO
    8 RUE BARLA
    06300 NICE
    N° fiscal 18 40 227 913 O55
    Date d'etablissement 16/07/2026
    Mise en recouvrement 31/07/2026
    Total de l'impot 3 902
    Deja preleve 2 618
    Il vous reste a payer 1 284,00 €
    Cette somme sera prelevee automatiquement
    selon l'echeancier suivant :
    25 septembre 2026 321,00 €
    26 octobre 2026 321,00 €
    25 novembre 2026 321,00 €
    28 decembre 2026 321,00 €
    Compte debite : FR76 XXXX 0918
    Aucune demarche n'est necessaire.
    Revenu fiscal de reference 36 120
    Nombre de parts 1,00
  sender_type: tax_office
  letter_date: 2026-07-16
  deadline: null
  amount: {eur: 1284.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_04
  text: |
    Direction départementale des Finances publiques du Gard
    Service des impôts des particuliers de Nîmes
    N° 751-SD
    Mme Samira BOUZID
    17 rue Vincent Faïta 30000 Nîmes
    Nîmes, le 10 novembre 2026
    Demande de renseignements
    Madame,
    Sur votre déclaration signée le 18 mai 2026, vous avez
    déduit une pension alimentaire de 4 800 €.
    Je vous remercie de m'adresser les preuves des
    versements dans un délai de trente jours à compter
    de la réception de cette lettre.
    La loi du 10 août 2018 vous reconnaît un droit à l'erreur.
    Le contrôleur des finances publiques
    H. Teissier
  sender_type: tax_office
  letter_date: 2026-11-10
  deadline: 2026-12-10
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_tax_office_05
  text: |
    FINANCES PUBLIQUES
    SIP de Reims
    136 rue Gambetta 51080 Reims Cedex
    LETTRE DE RELANCE
    M. Armen SARGSYAN
    2 allée des Picards 51100 Reims
    Le 14/01/2027
    Monsieur,
    Sauf erreur, vous n'avez pas réglé l'impôt ci-dessous,
    dont la date limite était le 15/11/2026.
    Impôt sur le revenu 2025 630,00
    Majoration 10 % 63,00
    Total restant dû 693,00 €
    Je vous invite à régulariser dans les 30 jours.
    À défaut, une saisie pourra être faite sur votre compte.
    Le comptable public
  sender_type: tax_office
  letter_date: 2027-01-14
  deadline: 2027-02-13
  amount: {eur: 693.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_06
  text: |
    Direction générale des Finances publiques
    Service des impôts des particuliers de Brest
    ATTESTATION DE REVENU FISCAL
    Mme Hawa BARRY
    née le 05/01/1996
    14 rue de Siam 29200 Brest
    Je soussigné, inspecteur des finances publiques,
    atteste que votre revenu fiscal de référence
    pour l'année 2025 s'élève à 9 870 €.
    Nombre de parts : 1,5
    Vous n'êtes pas imposable.
    Ce document peut être remis à la Caf,
    à la mairie ou à un bailleur.
    Fait à Brest, le 27 avril 2027
    Y. Le Goff
  sender_type: tax_office
  letter_date: 2027-04-27
  deadline: null
  amount: {eur: 9870.00, direction: info}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_07
  text: |
    FINANCES PUBLIQUES
    SIP Saint-Denis
    35 rue Auguste Poullain
    M. Sekou KEITA
    5 rue Gabriel Peri 93200 Saint-Denis
    Saint-Denis, le 7 avri1 2026
    Objet : premiere declaration de revenus
    Monsieur,
    Suite a votre passage du 31 mars, vous trouverez
    ci-joint le formulaire 2042.
    Indiquez vos revenus du ler janvier au 31 decembre 2025.
    La declaration papier doit etre deposee au plus
    tard le mardi l9 mai 2026 a minuit,
    le cachet de La Poste faisant foi.
    Votre avis vous parviendra avant le 31 aout 2026.
    L'agent des finances publiques
  sender_type: tax_office
  letter_date: 2026-04-07
  deadline: 2026-05-19
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_tax_office_08
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    Pôle de contrôle revenus/patrimoine
    21 quai Jean Moulin
    76037 Rouen Cedex
    N° 2120-SD
    Mme Priya NAIR
    40 rue Beauvoisine
    76000 Rouen
    Le 3 mars 2027
    PROPOSITION DE RECTIFICATION
    Madame,
    Après votre réponse du 12 janvier 2027, j'envisage
    de modifier votre impôt sur les revenus de 2024.
    Salaires omis : 4 700 €
    Conséquences financières
    Droits 1 410 €
    Intérêts de retard 61 €
    Majoration 141 €
    Total à votre charge 1 612 €
    Intérêts arrêtés au 31 mars 2027.
    Vous disposez d'un délai de 30 jours pour m'adresser
    vos observations ou votre acceptation.
    Votre silence vaudra acceptation.
    L'inspectrice, C. Lemarchand
  sender_type: tax_office
  letter_date: 2027-03-03
  deadline: 2027-04-02
  amount: {eur: 1612.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_09
  text: |
    Centre des Finances publiques de Mulhouse
    SIP - cellule recouvrement
    M. Besnik HOXHA
    9 rue de Bâle 68100 Mulhouse
    Mulhouse, le 27 oct. 2026
    Octroi de délais de paiement
    Monsieur,
    J'accepte votre demande du 13 octobre.
    Vous effectuerez vous-même les virements suivants :
    1) 20 nov. 2026 290,00 €
    2) 20 déc. 2026 290,00 €
    3) 20 janv. 2027 290,00 €
    Total 870,00 €
    Rôle mis en recouvrement le 31 juillet 2026.
    Le plan sera caduc au premier incident.
    Le comptable public
  sender_type: tax_office
  letter_date: 2026-10-27
  deadline: 2026-11-20
  amount: {eur: 870.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_10
  text: |
    Direction regionale des Finances pub1iques
    SIP de Caen
    6 place Gambetta 14048 Caen
    Mme Iryna BONDAR
    22 rue d'Auge 14000 Caen
    Caen, le 15 fevrier 2O27
    Rejet de votre reclamation
    Madame,
    Le 7 decembre 2026, vous avez demande une demi-part
    en qualite de parent isole.
    Vous ne viviez pas seule au ler janvier 2025.
    Votre reclamation est donc rejetee.
    Vous pouvez porter le litige devant le tribunal
    administratif de Caen dans le delai de deux mois
    a partir du jour de reception de cette lettre.
    L'inspecteur divisionnaire
  sender_type: tax_office
  letter_date: 2027-02-15
  deadline: 2027-04-15
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_tax_office_11
  text: |
    RÉPUBLIQUE FRANÇAISE
    Finances publiques - SIP d'Annecy
    AVIS DE DÉGRÈVEMENT
    M. John WHITAKER
    3 chemin du Belvédère 74000 Annecy
    Le 8 décembre 2026
    Monsieur,
    Votre réclamation du 12/11/2026 est acceptée.
    Taxe d'habitation 2026, rôle 780
    Imposition initiale, déjà payée : 1 310 €
    Un dégrèvement de 524 € vous est accordé.
    Il vous sera remboursé par virement sous trois semaines.
    Le contrôleur principal
    Cette décision peut être contestée dans les deux mois
    devant le tribunal administratif.
  sender_type: tax_office
  letter_date: 2026-12-08
  deadline: null
  amount: {eur: 524.00, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_12
  text: |
    Direction générale des Finances publiques
    SIP de Tours
    40 rue Édouard Vaillant 37060 Tours
    Mme Yuki TANAKA
    6 rue Colbert 37000 Tours
    Tours, le 19 février 2026
    Objet : attribution d'un numéro fiscal
    Madame,
    Votre identité a été vérifiée le 16 février 2026.
    Votre numéro fiscal est le 30 55 018 774 912.
    Il vous permet de créer votre espace sur impots.gouv.fr
    et d'y enregistrer vos coordonnées bancaires.
    Soyez vigilante : nous ne demandons jamais de numéro
    de carte pour un remboursement.
    Le service d'accueil
  sender_type: tax_office
  letter_date: 2026-02-19
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_tax_office_13
  text: |
    DIRECTI0N GENERALE DES FINANCES PUBLIQUES
    Taxe d'habitation sur les residences secondaires
    SIP DE PERIGUEUX
    15 RUE DU 26E RI
    MME DE VRIES ANNEKE
    LE BOURG
    24460 AGONAC
    Numero fiscal 07 61 320 448 190
    Role 781
    Etabli le 22/1O/2026
    Mis en recouvrement le 31/10/2026
    Situation au 01/01/2026
    Valeur locative 1 640
    Taux 16,34 %
    Montant de votre impot 268,00 €
    A regler au plus tard le 15/12/2O26
    Si vous payez en ligne, votre compte
    sera debite le 28/12/2026.
    Tout retard entraine une majoration de 10 %.
    Reclamation : jusqu'au 31/12/2027
    TIP SEPA
    Datez et signez
    CENTRE D'ENCAISSEMENT 59885 LILLE CEDEX 9
    240761320448 26800
  sender_type: tax_office
  letter_date: 2026-10-22
  deadline: 2026-12-15
  amount: {eur: 268.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_14
  text: |
    FINANCES PUBLIQUES
    Pôle de recouvrement spécialisé de la Loire
    11 rue Mi-Carême 42000 Saint-Étienne
    M. Mehmet KAYA
    30 rue Bergson 42000 Saint-Étienne
    Le 20 mai 2027
    MISE EN DEMEURE DE PAYER
    Impôt Mise en recouvrement Reste dû
    Revenus 2024 30/09/2026 1 850,00 €
    Majoration 15/11/2026 185,00 €
    TOTAL 2 035,00 €
    Faute de paiement dans les huit jours suivant
    la notification, j'engagerai des poursuites,
    y compris par huissier des finances publiques.
    Une contestation reste possible pendant deux mois.
    Le comptable public
  sender_type: tax_office
  letter_date: 2027-05-20
  deadline: 2027-05-28
  amount: {eur: 2035.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_15
  text: |
    Finances publiques
    Service des impôts des particuliers de Pau
    M. et Mme OLIVEIRA
    2 avenue du Loup 64000 Pau
    Pau, le 06/09/2027
    Prélèvement à la source
    Madame, Monsieur,
    Vous avez signalé une naissance le 28/08/2027.
    Revenus estimés du foyer : 52 000 €
    Votre taux passe de 4,6 % à 3,1 %.
    Votre employeur l'appliquera dans un délai
    maximal de deux mois.
    Ce taux est valable jusqu'au 31 décembre 2027.
    Aucune action n'est attendue de votre part.
    La responsable du service
  sender_type: tax_office
  letter_date: 2027-09-06
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_tax_office_16
  text: |
    CENTRE DES FINANCES PUBLIQUES
    SIP Amiens
    1 rue Pierre Rollin 80023 Amiens
    M. Omar ABDALLA
    12 rue Winston Churchill 80080 Amiens
    Amiens, le 04-06-2026
    Monsieur,
    Votre declaration recue le 15-05-2026 ne precise pas
    votre date d'arrivee en France.
    Afin de la completer ensemble, nous vous attendons
    le 16-O6-2026 a 10h20, box 3.
    Munissez-vous de votre passeport et de votre
    attestation fiscale France Travail.
    Salutations distinguees,
    L. Caron, agent d'accueil
  sender_type: tax_office
  letter_date: 2026-06-04
  deadline: 2026-06-16
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_tax_office_17
  text: |
    Direction générale des Finances publiques
    Service des impôts des entreprises
    de Toulon
    20 place Noël Blache
    83081 Toulon Cedex
    SIRET 912 004 557 00018
    Mme Camila REYES
    Micro-entrepreneuse
    5 rue d'Alger
    83000 Toulon
    Toulon, le 8 novembre 2027
    Cotisation foncière des entreprises
    Madame,
    Votre activité a débuté le 3 février 2025.
    Base minimum 980 €
    Cotisation 303 €
    Frais de gestion 9 €
    Net à payer 312 €
    Vous n'avez pas adhéré au prélèvement.
    Le paiement en ligne est à effectuer avant le
    15 décembre
    2027 minuit.
    Cet impôt est distinct de vos cotisations Urssaf.
    Le chef de service comptable
  sender_type: tax_office
  letter_date: 2027-11-08
  deadline: 2027-12-15
  amount: {eur: 312.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_tax_office_18
  text: |
    FINANCES PUBLIQUES
    SIP de Limoges
    30 rue Cruveilhier 87037 Limoges
    M. Alpha BALDE
    8 allée Fabre d'Églantine 87280 Limoges
    Limoges, le 3 août 2026
    Monsieur,
    Vous bénéficiez d'un remboursement d'impôt de 157 €.
    Notre virement du 24 juillet a été rejeté par votre
    banque (compte clôturé).
    Merci de mettre à jour vos coordonnées bancaires
    avant le 4 septembre 2026, dans votre espace
    sur www.impots.gouv.fr ou à notre guichet.
    Cette démarche est gratuite.
    Le comptable public
  sender_type: tax_office
  letter_date: 2026-08-03
  deadline: 2026-09-04
  amount: {eur: 157.00, direction: refund}
  is_scam: false
  is_serious: false
