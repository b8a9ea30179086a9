# Fictional, model-labelled letters.
- id: held_out_bank_01
  text: |
    LA BANQUE POSTALE
    Centre financier
    45900 La Source Chèques
    Relevé de votre CCP n° 3
    Édité le 2 mars 2026
    MME ACHIENG MARY
    5 RUE DES CARMES
    45000 ORLEANS
    Ancien solde au 30/01/2026 884,12
    Date Opération Débit Crédit
    03/02 VIR SALAIRE 1 426,30
    05/02 VIR CAF DU LOIRET 187,00
    05/02 PRLV LOYER 590,00
    09/02 PRLV EDF 64,00
    12/02 CB SUPERMARCHE 211,85
    16/02 RETRAIT DAB 200,00
    23/02 VIR EMIS 400,00
    Total des opérations 1 465,85 1 613,30
    Nouveau solde au 27/02/2026 + 1 032,57 €
    Découvert autorisé : 300 €
    Vos dépôts sont couverts par le Fonds de garantie.
    La Banque Postale, société anonyme
    115 rue de Sèvres 75275 Paris Cedex 06
    Page 1/1
  sender_type: bank
  letter_date: 2026-03-02
  deadline: null
  amount: {eur: 1032.57, direction: info}
  is_scam: false
  is_serious: false
- id: held_out_bank_02
  text: |
    Crédit Agricole Centre-est
    Agence de Mâcon Gare
    M. Jamal NASSER
    4 rue Lacretelle 71000 Mâcon
    Mâcon, le 15 septembre 2026
    IMPORTANT : mise à jour de votre dossier
    Monsieur,
    La réglementation nous oblige à vérifier vos informations.
    Votre pièce d'identité a expiré le 31/07/2026.
    Merci de présenter un document en cours de validité
    avant le 30/10/2026, en agence ou dans Ma Banque.
    À défaut, votre carte pourra être bloquée.
    Nous ne vous demanderons jamais vos codes
    par téléphone, e-mail ou SMS.
    Votre conseillère, L. Chevalier
  sender_type: bank
  letter_date: 2026-09-15
  deadline: 2026-10-30
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_bank_03
  text: |
    SOCIETE GENERALE
    Agence Marseille Castellane
    Mme Carmen ORTIZ
    12 rue de Lodi 13006 Marseille
    Le ll fevrier 2027
    Objet : compte debiteur
    Madame,
    Depuis le 18 janvier 2027, votre compte fonctionne
    a decouvert sans autorisation.
    Son solde est debiteur de 463,8O EUR.
    Nous vous prions de verser cette somme
    dans les quinze jours.
    Chaque operation sans provision entraine une
    commission d'intervention de 8,00 EUR.
    Le directeur d'agence
    SA au capital de 1 000 395 971,25 EUR
  sender_type: bank
  letter_date: 2027-02-11
  deadline: 2027-02-26
  amount: {eur: 463.80, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_bank_04
  text: |
    Caisse d'Épargne Hauts de France
    Direction de la relation client
    M. Ali REZAEI
    2 place Vogel 80000 Amiens
    Lille, le 20 octobre 2026
    Votre nouvelle carte
    Cher client,
    Votre carte actuelle expire le 30 novembre 2026.
    Sa remplaçante vous sera expédiée à domicile
    d'ici le 15 novembre.
    Votre code confidentiel ne change pas.
    Vos plafonds restent de 1 500 € pour les paiements
    et de 500 € pour les retraits.
    Aucun coursier ne viendra récupérer votre ancienne carte.
    Merci de votre confiance.
  sender_type: bank
  letter_date: 2026-10-20
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_bank_05
  text: |
    BNP PARIBAS
    Agence de recouvrement amiable
    TSA 70012
    92894 Nanterre Cedex 9
    Prêt personnel n° 0061 4471 208
    M. Fabrice ILUNGA
    7 rue des Acacias
    77100 Meaux
    Nanterre, le 13 avril 2027
    Monsieur,
    Vous avez emprunté 6 000,00 € le 12 juin 2025.
    Deux mensualités sont revenues impayées :
    04/03/2027 180,15 €
    04/04/2027 180,15 €
    Indemnité de retard 28,82 €
    Total de l'arriéré 389,12 €
    Nous attendons votre règlement pour le
    23 avril 2027 dernier délai.
    Sinon, nous pourrons exiger le capital restant,
    soit 2 688,40 €, et déclarer l'incident
    à la Banque de France.
    Appelez-nous si vous rencontrez des difficultés.
    Le chargé de recouvrement
    RCS Paris - intermédiaire en assurance
  sender_type: bank
  letter_date: 2027-04-13
  deadline: 2027-04-23
  amount: {eur: 389.12, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_bank_06
  text: |
    LCL
    Agence Paris Barbès
    M. Ousmane DRAME
    Domiciliation Solidarité Nord 75018 Paris
    Paris, le 21 mai 2026
    Objet : droit au compte
    Monsieur,
    La Banque de France nous a désignés le 19 mai 2026
    pour vous ouvrir un compte de dépôt.
    Nous vous donnons rendez-vous à l'agence
    jeudi 4 juin à 10h30 pour signer la convention.
    Apportez votre passeport et votre attestation
    d'élection de domicile.
    Les services bancaires de base sont gratuits.
    La directrice d'agence
  sender_type: bank
  letter_date: 2026-05-21
  deadline: 2026-06-04
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_bank_07
  text: |
    Credit Mutuel
    Caisse de Strasbourg Neudorf
    Mme Zarina AKHMEDOVA
    28 route du Polygone 67100 Strasbourg
    Le O2/07/2027
    Votre reclamation du 17 juin
    Chere societaire,
    Apres examen, les frais de rejet debites
    entre le 5 mars et le 12 mai 2027 n'etaient pas dus.
    Nous recreditons votre compte de 96,OO €.
    L'operation apparaitra sous 72 heures.
    Avec nos excuses,
    Le directeur
    Si cette reponse ne vous satisfait pas, le mediateur
    peut etre saisi dans un delai d'un an.
  sender_type: bank
  letter_date: 2027-07-02
  deadline: null
  amount: {eur: 96.00, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_bank_08
  text: |
    BANQUE POPULAIRE OCCITANE
    Agence d'Albi Vigan
    12 place du Vigan
    81000 Albi
    Recommandé avec avis de réception
    M. Sergueï VOLKOV
    3 rue Rinaldi
    81000 Albi
    Albi, le 7 juillet 2026
    Objet : clôture de votre compte
    Monsieur,
    Nous mettons fin à la convention de compte
    signée le 22 novembre 2022.
    La clôture interviendra après un préavis
    de deux mois.
    Il vous appartient, avant le 7 septembre 2026, de :
    - restituer votre carte et votre chéquier
    - nous indiquer vos nouvelles coordonnées bancaires
    - prévenir votre employeur, la Caf et la CPAM
    Le solde éventuel vous sera ensuite viré.
    La clôture est sans frais.
    Veuillez agréer nos salutations distinguées.
    Le directeur d'agence
    Article L. 312-1-1 du code monétaire et financier
  sender_type: bank
  letter_date: 2026-07-07
  deadline: 2026-09-07
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_bank_09
  text: |
    CIC Ouest
    Récapitulatif annuel des frais
    Année 2026
    Mme Beatriz GOMES
    6 rue Saint-Aubin 49100 Angers
    Le 15 janvier 2027
    Tenue de compte 24,00 €
    Cotisation carte 45,00 €
    Virements internationaux 36,00 €
    Intérêts débiteurs 13,60 €
    Total des frais payés en 2026 : 118,60 €
    Ceci n'est pas une facture.
    Ces frais figurent déjà sur vos relevés.
    Document établi en application de la loi
    du 3 janvier 2008.
    Banque CIC Ouest, Nantes
  sender_type: bank
  letter_date: 2027-01-15
  deadline: null
  amount: {eur: 118.60, direction: info}
  is_scam: false
  is_serious: false
- id: held_out_bank_10
  text: |
    BRED Banque Populaire
    Agence de Creteil Soleil
    M. Ravi PERERA
    9 rue Falkirk 94000 Creteil
    Creteil, le 16 nov. 2O26
    Avis de prelevement de cotisation
    Monsieur,
    Votre carte Visa a ete souscrite le 10/12/2023.
    Sa cotisation annuelle de 44,00 € sera
    debitee de votre compte le 1O decembre 2026.
    Vous n'avez aucune demarche a effectuer.
    Vos garanties d'assistance sont reconduites
    jusqu'au 9 decembre 2027.
    Bien cordialement,
    Votre conseiller
  sender_type: bank
  letter_date: 2026-11-16
  deadline: null
  amount: {eur: 44.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_bank_11
  text: |
    Crédit Coopératif
    Agence de Grenoble
    29 avenue Félix Viallet
    38000 Grenoble
    Compte n° 0412 7789 031
    Mme Fanta KABA
    4 galerie de l'Arlequin
    38100 Grenoble
    Le 24 mai 2027
    URGENT
    Information préalable au rejet d'un chèque
    Madame,
    Le chèque n° 0004417, émis le 15 mai 2027
    pour 540,00 €, a été présenté ce jour.
    Votre solde disponible n'est que de 327,55 €.
    Somme à verser sur votre compte : 212,45 €
    Approvisionnez-le sous 48 heures, par virement
    ou par dépôt d'espèces à l'agence.
    À défaut, la banque rejettera le chèque et
    il vous sera interdit d'en émettre pendant cinq ans.
    Votre conseiller reste à votre écoute.
    Le directeur d'agence
    Article L. 131-73 du code monétaire et financier
    Société coopérative de banque à capital variable
  sender_type: bank
  letter_date: 2027-05-24
  deadline: 2027-05-26
  amount: {eur: 212.45, direction: due}
  is_scam: false
  is_serious: false
