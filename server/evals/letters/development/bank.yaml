# Fictional, model-labelled letters with sender_type bank. The rules are tuned to them.
- id: bank_001
  sender_type: bank
  letter_date: 2027-01-25
  deadline: 2027-03-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    BANQUE DE L'ESTUAIRE
    Agence Nantes Graslin
    Mme Jennifer CALLOWAY
    16 rue des Armateurs
    44100 NANTES
    Nantes, le 25 janvier 2027
    Objet : mise à jour de vos informations
    Madame,
    La réglementation nous oblige à vérifier votre identité.
    Le titre de séjour que nous détenons a expiré le 31/12/2026.
    Merci de remettre à votre conseiller votre nouveau titre
    et l'auto-certification fiscale avant le 1er mars 2027.
    À défaut, l'usage de votre compte pourra être restreint.
    Nous ne vous demanderons jamais vos codes secrets.
    Votre conseiller, T. Guilbaud
    SA au capital de 84 500 000 € - RCS Nantes 000 214 873
- id: bank_002
  sender_type: bank
  letter_date: 2026-10-14
  deadline: 2026-10-29
  amount: {eur: 438.17, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CREDIT REGI0NAL DES ALPES
    Agence de Chambery
    M. Mamadou BARRY
    4 faubourg des Tanneries
    73OOO CHAMBERY
    Le l4 octobre 2026
    Compte de depot n° 0418 227 901
    Monsieur,
    Votre compte presente un solde debiteur de 438,l7 EUR.
    Votre decouvert autorise de 200,00 EUR a pris fin le
    30 septembre 2026.
    Nous vous prions de rembourser ce solde sous quinze jours.
    Chaque operation en depassement entraine une
    commission d'intervention de 8,00 EUR.
    Le directeur d'agence
    Banque cooperative a capital variable
- id: bank_003
  sender_type: bank
  letter_date: 2027-03-03
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Banque Solane
    Service clients
    M. Haruto ISHIKAWA
    38 rue des Orfèvres
    67000 STRASBOURG
    Paris, le 3 mars 2027
    Objet : évolution de votre convention de compte
    Monsieur,
    À compter du 1er juin 2027, vos relevés seront
    conservés en ligne pendant dix ans au lieu de cinq.
    Votre IBAN et votre carte, valable jusqu'au
    30 septembre 2029, restent inchangés.
    Vous n'avez aucune démarche à accomplir.
    Rappel : un faux conseiller peut vous appeler « en urgence »
    pour obtenir un code reçu par SMS. Raccrochez.
    Dépôts garantis jusqu'à 100 000 € par client.
    Banque Solane, SA au capital de 12 000 000 euros
- id: bank_004
  sender_type: bank
  letter_date: 2027-04-07
  deadline: 2027-06-07
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAISSE MUTUELLE DU PONANT
    Banque et assurances
    Madame Irina VOLKOVA
    10 rue des Cap-Horniers
    35400 SAINT-MALO
    Recommandé AR
    Le 7 avril 2027
    Objet : clôture de votre compte
    Madame,
    Nous mettons fin à la convention signée le 12 mai 2026.
    Pour information, le solde créditeur de votre compte
    au 6 avril 2027 est de 1 206,44 €.
    Vous devrez nous restituer votre carte et votre chéquier
    au plus tard le lundi 7 juin 2027.
    Sans autre compte, vous pouvez vous adresser
    à la Banque de France.
    Article L. 312-1 du code monétaire et financier
- id: bank_005
  sender_type: bank
  letter_date: 2026-09-17
  deadline: 2027-03-17
  amount: null
  is_scam: false
  is_serious: false
  text: |
    BANQUE DE FRANCE
    Eurosystème
    Succursale de Bobigny
    M. Farid WARDAK
    73 rue des Sablières
    93000 BOBIGNY
    Bobigny, le 17 septembre 2026
    Objet : droit au compte
    Monsieur,
    Après le refus qui vous a été opposé le 4 septembre 2026,
    nous avons désigné la Banque Solane, agence de Pantin,
    pour vous ouvrir un compte de dépôt.
    Vous devez vous y présenter dans un délai de six mois
    à compter de ce courrier, sous peine de caducité.
    La banque ouvrira le compte dans les trois jours
    ouvrés suivant la remise de vos pièces.
    Les services bancaires de base sont gratuits.
- id: bank_006
  sender_type: bank
  letter_date: 2027-05-19
  deadline: null
  amount: {eur: 329.90, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    BANQUE 0CCITANE DE CREDIT
    Service monetique
    Mme Rosa MAMANI
    2 rue des Pasteliers
    82OOO MONTAUBAN
    Toulouse, le l9 mai 2027
    Objet : operations frauduleuses
    Madame,
    Vous avez conteste le 10 mai 2027 deux paiements de
    299,00 € et 30,90 €, effectues apres un faux SMS
    de renouvellement de carte Vitale.
    Votre compte sera credite de 329,9O € le 21 mai 2027.
    Votre nouvelle carte arrivera sous huit jours.
    Ne communiquez jamais votre cryptogramme.
    Le service reclamations
    Le mediateur peut etre saisi dans un delai d'un an.
- id: bank_007
  sender_type: bank
  letter_date: 2027-08-09
  deadline: 2027-08-24
  amount: {eur: 401.76, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Banque du Val de Saône
    Recouvrement amiable
    Prêt auto n° 5518 2209 du 14/10/2026
    Monsieur Goran ILIC
    27 quai des Gabariers
    71000 MACON
    Mâcon, le 09/08/2027
    Monsieur,
    Deux mensualités de votre prêt restent impayées :
    Échéance du 05/07/2027 186,00 €
    Échéance du 05/08/2027 186,00 €
    Indemnités de retard 29,76 €
    Total de l'arriéré 401,76 €
    Nous vous invitons à régulariser d'ici au 24/08/2027.
    Sinon, le capital restant dû de 6.840,12 € pourra
    être exigé et l'incident déclaré à la Banque de France.
    Le chargé de recouvrement
- id: bank_008
  sender_type: bank
  letter_date: 2026-08-25
  deadline: 2026-09-03
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Banque des Trois Provinces
    Agence Limoges Carnot
    Mlle Aicha TRAORE
    Cite universitaire, bat. D
    87O00 LIMOGES
    Limoges, le 25 aout 2O26
    Madame,
    Nous vous remercions de votre demande du 20 aout.
    Pour signer votre convention de compte, votre conseillere
    vous accueillera le jeudi 3
    septembre 2026 a l6h30.
    Apportez votre passeport, votre visa et votre
    certificat de scolarite 2026/2027.
    A tres bientot,
    L'equipe de votre agence
    SA au capital de 31 2O0 000 EUR
- id: bank_009
  sender_type: bank
  letter_date: 2027-03-23
  deadline: 2027-04-02
  amount: {eur: 346.12, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Banque Régionale de l'Ouest
    Agence Angers Ralliement, 2 place de la Préfecture
    Angers, le 23 mars 2027

    Monsieur,
    Votre compte présente un solde débiteur de 346,12 €, au-delà de votre découvert autorisé
    de 200 €. Nous vous invitons à le régulariser sous 10 jours.
    Chaque incident donne lieu à une commission de 8 €.
    Veuillez agréer nos salutations.
    SA au capital de 58 200 000 € - RCS Angers
- id: bank_010
  sender_type: bank
  letter_date: 2026-10-12
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CRÉDIT DU LITTORAL
    Le 12 octobre 2026

    Chère cliente,
    Notre convention de compte évolue le 1er janvier 2027. Aucune démarche n'est nécessaire.
    Votre nouvelle carte vous sera envoyée avant le 30 novembre 2026.
    Profitez de 80 € offerts pour tout parrainage avant le 31 décembre 2026 !
    Ne communiquez jamais votre code confidentiel.
- id: bank_011
  sender_type: bank
  letter_date: 2027-05-03
  deadline: 2027-06-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caisse d'Épargne des Volcans
    Clermont-Ferrand, le 3 mai 2027

    Madame,
    La réglementation nous impose d'actualiser votre dossier. Merci de nous remettre d'ici le
    15 juin votre avis d'imposition et votre titre de séjour, le précédent expirant le 20 mai 2027.
    Service client : 0 892 70 12 12 (0,35 €/min)
- id: bank_012
  sender_type: bank
  letter_date: 2026-07-07
  deadline: 2026-09-07
  amount: null
  is_scam: false
  is_serious: false
  text: |
    LA BANQUE DU CENTRE
    Lettre recommandée avec AR
    Tours, le 7 juillet 2026

    Monsieur,
    Nous n'avons plus convenance à maintenir nos relations. Votre compte sera clôturé à l'issue
    d'un préavis de deux mois, soit le 7 septembre 2026. D'ici cette date, il vous appartient de
    nous restituer votre carte et de nous communiquer un nouveau RIB.
- id: bank_013
  sender_type: bank
  letter_date: 2027-02-04
  deadline: null
  amount: {eur: 24.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Crédit Mutuel de Colmar
    Colmar, le 4 février 2027
    Information préalable sur les frais d'incidents

    Madame,
    12/01/2027  Commission d'intervention   8,00 €
    19/01/2027  Commission d'intervention   8,00 €
    27/01/2027  Commission d'intervention   8,00 €
    Ces frais, d'un total de 24,00 €, seront débités de votre compte le 22/02/2027.
    Toute réclamation reçoit une réponse sous 15 jours ouvrables.
    Vos dépôts sont garantis à hauteur de 100 000 €.
- id: bank_014
  sender_type: bank
  letter_date: 2026-11-02
  deadline: 2026-11-17
  amount: {eur: 412.66, direction: due}
  is_scam: false
  is_serious: false
  text: |
    SOFICRÉDIT
    Service recouvrement
    Prêt personnel n° 4410 223
    Le 2 novembre 2026

    Monsieur,
    Deux échéances de votre prêt sont impayées, pour 412,66 €. À défaut de règlement sous 15 jours,
    nous prononcerons la déchéance du terme et le capital restant dû, soit 6 830,12 €, deviendra
    immédiatement exigible.
    Établissement de crédit agréé par l'ACPR
- id: bank_015
  sender_type: bank
  letter_date: 2027-04-26
  deadline: 2027-05-26
  amount: {eur: 650.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    BANQUE HORIZON
    Service des incidents - 26/04/2027

    Monsieur,
    Le chèque n° 0001245 de 650,00 EUR a été rejeté le 23/04/2027, votre solde n'étant que de 112,08 EUR.
    Des frais de 50,00 EUR ont été perçus.
    Nous vous laissons un mois pour constituer la provision, après quoi la Banque de France sera avisée.
- id: bank_016
  sender_type: bank
  letter_date: 2026-09-25
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Société Générale
    Paris, le 25 septembre 2026

    Madame,
    Nos conditions générales changent au 1er décembre 2026. L'absence de contestation de votre part avant
    le 1er décembre 2026 vaudra acceptation. Vous pouvez résilier sans frais avant cette date.
    Sincères salutations
    Cotisation carte à partir de 2 € par mois. Médiateur : réponse sous 90 jours.
- id: bank_017
  sender_type: bank
  letter_date: 2027-10-18
  deadline: 2027-10-29
  amount: {eur: 1215.70, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CIC NORD OUEST
    Agence de Lens - Votre conseillère : Julie Caron
    Lens, le 18 octobre 2027
    Compte n° 00020411801

    Madame,
    Depuis le 3 septembre, votre compte fonctionne en position débitrice. Au 15 octobre 2027, son solde
    ressort à -1 215,70 €, pour une autorisation de 400,00 €.
    Nous vous serions obligés de bien vouloir le recréditer pour le 29 octobre.
    Sans cela, une inscription au fichier des incidents pourra intervenir dans un délai de 30 jours.
    Prêt auto à 3,9 % jusqu'au 23 octobre 2027 : parlez-en à votre conseillère.
    Banque CIC Nord Ouest - SA au capital de 230 000 000 euros - ORIAS 07 008 437
- id: bank_018
  sender_type: bank
  letter_date: 2026-06-26
  deadline: null
  amount: {eur: 45.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    BNP PARIBAS
    Service Relations Clients
    Le 26 juin 2026

    Monsieur,
    Vous contestez des frais de 80,00 € prélevés le 2 juin. À titre commercial, nous vous
    rétrocédons 45,00 €, qui figureront sur votre compte sous 5 jours ouvrés.
    Si cette réponse ne vous satisfait pas, vous pouvez saisir le médiateur dans un délai d'un an.
- id: bank_019
  sender_type: bank
  letter_date: 2027-12-01
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    La Banque Postale
    Centre financier d'Orléans
    Orléans, le 1er décembre 2027

    Madame,
    Votre carte expire le 31 décembre 2027. La nouvelle vous attend dans ce pli ; vous pouvez utiliser
    l'ancienne jusqu'au 31 décembre. Une opération non autorisée doit être signalée dans les 13 mois.
    Plafond de retrait : 500 € sur 7 jours.
- id: bank_020
  sender_type: bank
  letter_date: 2026-04-09
  deadline: 2026-04-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    LCL
    Le 9 avril 2026

    Monsieur,
    Votre chéquier est disponible à votre agence. Sans retrait de votre part d'ici au 30 avril, il sera détruit.
    Envoi en recommandé possible (tarif en vigueur).
    Crédit Lyonnais, SA au capital de 2 037 713 591 €
- id: bank_021
  sender_type: bank
  letter_date: 2027-01-15
  deadline: null
  amount: {eur: 84.60, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Crédit Agricole Alpes Provence
    Récapitulatif annuel des frais 2026
    Le 15 janvier 2027
    Cotisation carte      48,00 €
    Tenue de compte       24,00 €
    Retraits hors réseau  12,60 €
    Total des frais payés en 2026   84,60 €
    Ce document vous est adressé à titre d'information.
- id: bank_022
  sender_type: bank
  letter_date: 2027-08-30
  deadline: 2027-09-29
  amount: null
  is_scam: false
  is_serious: false
  text: |
    BANQUE POPULAIRE DU SUD
    Direction de la conformité
    Perpignan, le 30 août 2027

    Monsieur,
    Malgré notre demande du 12 juillet, votre auto-certification de résidence fiscale nous fait toujours défaut.
    Si elle ne nous était pas remise dans les 30 jours, nous serions tenus d'en aviser l'administration
    fiscale, qui peut infliger une amende de 1 500 €.
- id: bank_023
  sender_type: bank
  letter_date: 2026-05-15
  deadline: null
  amount: {eur: 214.37, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caisse d'Epargne Normandie
    Le 15 mai 2026

    Madame,
    Les fonds de votre prêt de 5 000 € ont été débloqués le 12 mai. La première mensualité, de 214,37 €, sera
    prélevée le 5 juin 2026.
- id: bank_024
  sender_type: bank
  letter_date: 2026-12-14
  deadline: 2027-01-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Banque Populaire Val de France
    Agence de Blois - 02 54 00 00 00
    Blois, le 14 décembre 2026
    Objet : Mise à jour de votre dossier client

    Madame,
    Cliente depuis le 9 octobre 2024, vous nous aviez remis un titre de séjour qui a expiré le 30 novembre.
    Conformément à l'article L561-5 du Code monétaire et financier, nous vous remercions de nous transmettre
    votre nouveau titre avant le 15 janvier 2027.
    À défaut, vos moyens de paiement pourront être bloqués à partir du 1er février 2027.
    Votre conseiller
    OFFRE : 100 € de prime pour toute ouverture d'assurance vie avant le 31/12/2026.
    Société coopérative à capital variable. Opposition carte : 0 892 705 705 (0,35 €/min).
- id: bank_025
  sender_type: bank
  letter_date: 2027-03-15
  deadline: null
  amount: {eur: 130.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    SOCIÉTÉ GÉNÉRALE
    Le 15 mars 2027

    Monsieur,
    Votre carte Visa Premier, valable jusqu'au 30/04/2027, est renouvelée automatiquement. La cotisation
    annuelle de 130,00 € sera prélevée le 5 mai 2027.
    Solde de votre compte au 14/03/2027 : 2 418,09 €
    Plafond de paiement : 3 000 € sur 30 jours.
- id: bank_026
  sender_type: bank
  letter_date: 2027-06-03
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Crédit Agricole Centre Loire
    Bourges, le 3 juin 2027
    Objet : Bienvenue

    Monsieur,
    Votre compte a été ouvert le 1er juin 2027. Votre carte sera disponible en agence sous 8 jours et votre code vous
    parviendra séparément avant le 15 juin.
    Vous disposez d'un délai de rétractation de 14 jours.
    Votre banque ne vous demandera pas de communiquer votre code confidentiel.
    Cordialement
- id: bank_027
  sender_type: bank
  letter_date: 2027-07-13
  deadline: 2027-07-28
  amount: {eur: 158.40, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CRÉDIT MUTUEL DE BRETAGNE
    Caisse de Morlaix
    Morlaix, le 13 juillet 2027

    Monsieur,
    À ce jour, votre compte n° 0456 est à découvert de 158,40 €, sans autorisation. Un versement couvrant ce montant est
    requis avant le 28 juillet 2027.
    La présente lettre vous est facturée 14,50 €, prélevés le 2 août.
- id: bank_028
  sender_type: bank
  letter_date: 2026-08-14
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    BoursoBank
    Le 14 août 2026

    Bonjour,
    Le taux de votre Livret A a changé le 1er août 2026 et restera fixe jusqu'au 31 janvier 2027. Les intérêts seront
    versés le 31 décembre. Le plafond demeure de 22 950 €.
- id: bank_029
  sender_type: bank
  letter_date: 2026-09-07
  deadline: 2026-09-22
  amount: {eur: 273.55, direction: due}
  is_scam: false
  is_serious: false
  text: |
    La Banque Postale
    Le 7 septembre 2026

    Madame,
    Au 4 septembre, votre compte courant affichait un solde négatif de 273,55 €, et ce depuis plus de 30 jours.
    Merci d'effectuer un dépôt dans un délai de 15 jours.
    Taux débiteur : 16 %. Minimum forfaitaire d'agios : 3 € par trimestre.
    SA au capital de 6 585 350 218 €
- id: bank_030
  sender_type: bank
  letter_date: 2027-05-19
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CIC Est
    Strasbourg, le 19 mai 2027

    Monsieur,
    Votre agence déménagera le 14 juin 2027. Votre nouvelle conseillère prendra contact avec vous avant le 30 juin.
    Cordialement
    CIC Est, SA au capital de 225 000 000 €
- id: bank_031
  sender_type: bank
  letter_date: 2026-10-20
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    BANQUE POPULAIRE DU LITTORAL
    Agence Sète Centre
    M. ADEYEMI Tunde
    Sète, le 20 octobre 2026
    Votre sécurité
    Cher client,
    Des escrocs se font passer pour nos conseillers.
    Ils écrivent par exemple : « votre compte sera
    bloqué sous 48 heures, confirmez votre carte ».
    Nous ne vous demanderons jamais votre code secret
    ni de remettre votre carte à un coursier.
    Notre application évoluera le 3 novembre 2026.
    Vous n'avez rien à faire.
    Votre directrice d'agence
    SA au capital de 412 000 000 €
- id: bank_032
  sender_type: bank
  letter_date: 2026-01-19
  deadline: 2026-02-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    LA BANQUE POSTALE
    Centre financier d'Orléans
    Mme IVANOVA Olena
    Le 19 janvier 2026
    Mise à jour de votre dossier
    Madame,
    Le titre de séjour que nous détenons a expiré
    le 31 décembre 2025.
    Nous vous saurions gré de déposer le nouveau,
    avec votre dernier avis d'impôt, dans votre bureau
    de poste d'ici fin février 2026.
    Sinon l'usage de votre compte pourra être restreint.
    Ne communiquez jamais vos codes.
    Article L561-5 du code monétaire et financier
    Votre service clients
- id: bank_033
  sender_type: bank
  letter_date: 2026-08-11
  deadline: 2026-08-28
  amount: {eur: 436.18, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAISSE D'EPARGNE
    Agence Amiens Cathedrale
    Amiens, le 11 aout 2026
    M. KONE Ibrahim
    Monsieur,
    Depuis le 2 juillet 2026 votre compte depasse
    le decouvert autorise de 200,00 EUR.
    Au 10/08/2026 il est debiteur de 436,18 EUR.
    Nous comptons sur un versement couvrant cette
    somme le 28 a0ut 2026 au plus tard.
    Chaque incident peut etre facture 8,00 EUR.
    A defaut nous pourrons resilier l'autorisation
    et informer la Banque de France.
    Votre conseiller
    Capital de 1 000 000 000 euros
- id: bank_034
  sender_type: bank
  letter_date: 2026-04-08
  deadline: null
  amount: {eur: 45.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Crédit Mutuel
    Caisse de Laval Centre
    Le 8 avril 2026
    Mme WANJIRU Grace
    Renouvellement de votre carte
    Madame,
    Votre carte expire le 31 mai 2026.
    La nouvelle vous sera expédiée avant le 15 mai.
    Vos plafonds restent inchangés :
    Paiement 1 500 € sur 30 jours
    Retrait 400 € sur 7 jours
    La cotisation annuelle de 45,00 € sera débitée
    de votre compte le 5 juin 2026.
    Sincères salutations
    Votre conseillère
- id: bank_035
  sender_type: bank
  letter_date: 2026-09-10
  deadline: 2026-11-10
  amount: null
  is_scam: false
  is_serious: false
  text: |
    SOCIETE GENERALE
    Agence Toulon Liberte
    Lettre recommandee avec AR
    M. GHARBI Anis
    Toulon, le 1O septembre 2026
    Objet : preavis de cloture
    Monsieur,
    Nous n'avons plus convenance a maintenir votre
    compte ouvert le 14 fevrier 2023.
    Vous disposez d'un de1ai de deux mois a compter de
    ce jour pour nous restituer carte et chequier et
    nous communiquer vos nouvelles coordonnees bancaires.
    Pensez a prevenir vos organismes (CAF, CPAM, impots).
    Le solde vous sera vire dans les 30 jours
    suivant la cloture.
    Le directeur d'agence
    Article L312-1-1 du Code monetaire et financier
- id: bank_036
  sender_type: bank
  letter_date: 2026-06-30
  deadline: null
  amount: {eur: 842.16, direction: info}
  is_scam: false
  is_serious: false
  text: |
    CRÉDIT AGRICOLE CENTRE LOIRE
    Relevé de compte n° 6 édité le 30 juin 2026
    M. SAID Ahmed
    Compte de dépôt 7001 4428 913
    Ancien solde au 31.05.2026 310,56
    Date Libellé Débit Crédit
    02.06 Virement salaire 1 480,00
    05.06 Virement CAF du Loiret 112,00
    06.06 Prélèvement loyer 590,00
    15.06 DGFIP impôt 38,00
    29.06 Paiements carte 432,40
    Total des opérations 1 060,40 1 592,00
    Nouveau solde créditeur au 30.06.2026 842,16 €
    Découvert autorisé : 300 €
    Vos dépôts sont garantis jusqu'à 100 000 €.
    Page 1/1
- id: bank_037
  sender_type: bank
  letter_date: 2026-11-24
  deadline: 2026-11-27
  amount: {eur: 173.40, direction: due}
  is_scam: false
  is_serious: false
  text: |
    LCL
    Agence Nancy Saint-Jean
    Nancy, le 24 novembre 2026
    Mme MBALLA Estelle
    URGENT - Information préalable au rejet d'un chèque
    Madame,
    Le chèque n° 4410027 de 450,00 €, émis le 12/11/2026,
    s'est présenté ce jour. Votre solde est de 276,60 €.
    Pour éviter son rejet, vous devez verser 173,40 €
    sur votre compte avant le 27/11/2026 à 12 heures.
    Un rejet entraînerait une interdiction d'émettre
    des chèques pendant cinq ans et 50 € de frais.
    Contactez votre agence à son numéro habituel.
    Le directeur d'agence
    Article L131-73 du code monétaire et financier
- id: bank_038
  sender_type: bank
  letter_date: 2026-02-02
  deadline: 2026-03-02
  amount: null
  is_scam: false
  is_serious: false
  text: |
    BNP PARIBAS
    Agence Rennes Gare
    Rennes, le 2 février 2026
    M. John MILLER
    Autocertification de résidence fiscale
    Monsieur,
    Nous devons transmettre à l'administration fiscale,
    avant le 31 juillet de chaque année, la liste des comptes
    de nos clients imposables à l'étranger.
    Nous vous remercions de bien vouloir nous renvoyer,
    daté, signé et complété de votre numéro fiscal
    étranger, le formulaire ci-joint, et ce avant
    le lundi 2 mars prochain.
    Le défaut de réponse est passible d'une amende de 1 500 €.
    Une enveloppe T est jointe.
    Votre conseillère
- id: bank_039
  sender_type: bank
  letter_date: 2026-03-13
  deadline: 2026-03-28
  amount: {eur: 391.20, direction: due}
  is_scam: false
  is_serious: false
  text: |
    BANQUE POPULAIRE DU NORD
    Service recouvrement amiable
    Marcq-en-Barœul, le 13 mars 2026
    Mme Joy ADEBAYO
    Prêt personnel de 6 000 € du 18/09/2024
    MISE EN DEMEURE
    Madame,
    Échéance impayée du 05/02/2026 188,00 €
    Échéance impayée du 05/03/2026 188,00 €
    Indemnités 15,20 €
    Nous vous mettons en demeure de régler l'arriéré,
    soit 391,20 €, dans les quinze (15) jours.
    À défaut, le capital restant dû de 3 412,77 €
    deviendra exigible et le dossier sera confié
    à un commissaire de justice.
    Le responsable du service
- id: bank_040
  sender_type: bank
  letter_date: 2026-05-05
  deadline: 2026-05-20
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CIC Est
    Agence Reims Erlon
    Reims, le 5 mai 2O26
    M. ADAM Mahamat
    Objet : droit au compte
    Monsieur,
    La Banque de France nous a designes le 28 avril 2026
    pour vous ouvrir un compte de depot.
    Mme Henry vous attend a l'agence mercredi 2O mai
    a 15 h pour signer la convention.
    Apportez votre attestation de la prefecture, valable
    jusqu'au 9 octobre 2026, et votre domiciliation CCAS.
    Le compte sera ouvert sous trois jours ouvres.
    Les services bancaires de base sont gratuits.
    Le directeur d'agence
- id: bank_041
  sender_type: bank
  letter_date: 2026-12-04
  deadline: null
  amount: {eur: 249.99, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    BoursoBanque
    Service rec1amations cartes
    Le O4 decembre 2026
    Mme REYES Camila
    Dossier de fraude F-2611-0874
    Madame,
    Vous avez fait opposition le 25/11/2026 apres avoir
    saisi votre numero de carte sur le faux site
    amendes-antai-paiement.com.
    L'operation contestee du 24/11/2026 est annulee :
    nous recreditons votre compte de 249,99 €.
    Votre nouvelle carte arrivera sous 5 jours ouvres.
    Ne communiquez jamais vos codes, meme a un conseiller.
    Cordialement,
    Le service clients
- id: bank_042
  sender_type: bank
  letter_date: 2027-01-18
  deadline: 2027-03-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    BANQUE DES DEUX RIVES
    Agence Lyon Guillotière
    Mme Noor SIDDIQUI
    69007 Lyon
    Lyon, le 18 janvier 2027
    Objet : mise à jour obligatoire de votre dossier
    Chère cliente,
    La réglementation nous impose d'actualiser vos informations.
    Votre pièce d'identité a expiré le 30 novembre 2026.
    Merci de remettre à votre conseiller votre titre de séjour et
    votre dernier avis d'impôt avant le 1er mars 2027.
    À défaut, vos moyens de paiement pourront être bloqués.
    Passez en agence ou utilisez votre application habituelle.
    Nous ne vous demanderons jamais vos codes confidentiels.
    Votre directrice d'agence
    SA au capital de 412 500 000 € - RCS Lyon 400 118 227
- id: bank_043
  sender_type: bank
  letter_date: 2027-02-23
  deadline: 2027-03-03
  amount: {eur: 547.83, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CREDIT AGRlCOLE
    Agence de Montauban
    M. EL AMRI Said
    82OOO MONTAUBAN
    Le 23/O2/2027
    Compte n° 0048 2217 903
    Objet : compte debiteur
    Monsieur,
    Votre decouvert autorise de 200,00 EUR a pris fin
    le 31/01/2027.
    Votre compte presente ce jour un solde debiteur
    de 547,83 EUR, que nous vous demandons de
    rembourser sous 8 jours.
    Chaque operation irreguliere entraine 8,OO EUR de frais.
    Faute de regularisation, l'incident pourra etre declare
    a la Banque de France.
    Votre conseiller
    Societe cooperative a capital variable - ORIAS 07 000 418
- id: bank_044
  sender_type: bank
  letter_date: 2027-01-15
  deadline: null
  amount: {eur: 96.60, direction: info}
  is_scam: false
  is_serious: false
  text: |
    LA BANQUE POSTALE
    Centre financier d'Orléans
    MME ANDRIANINA VOLA
    18000 BOURGES
    Le 15 janvier 2027
    Récapitulatif annuel de frais
    du 1er janvier au 31 décembre 2026
    Tenue de compte 24,00 €
    Cotisation carte 45,00 €
    Virements hors zone SEPA 27,60 €
    Total des frais perçus en 2026 96,60 €
    Ce document n'est pas une facture.
    Il vous est adressé pour information.
    Article L. 314-7 du code monétaire et financier
    SA à directoire et conseil de surveillance
- id: bank_045
  sender_type: bank
  letter_date: 2026-09-07
  deadline: 2026-10-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caisse d'Epargne
    Agence de Douai Centre
    Recommandé avec accusé de réception
    Monsieur Reza FARAHANI
    59500 Douai
    Douai, le 7 septembre 2026
    Objet : clôture de votre compte de dépôt
    Monsieur,
    Nous mettons fin à la convention signée le 12 avril 2023.
    Votre compte sera clos le 12 novembre 2026, à l'issue
    d'un préavis d'au moins deux mois.
    Il vous appartient de nous restituer votre carte et de nous
    indiquer un nouveau RIB pour le 30 octobre 2026 dernier délai.
    La procédure du droit au compte vous reste ouverte.
    Le directeur d'agence
    Banque coopérative au capital de 980 000 000 euros
- id: bank_046
  sender_type: bank
  letter_date: 2027-05-10
  deadline: 2027-05-14
  amount: {eur: 225.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    S0CIETE GENERALE
    Agence Toulon Liberte
    Mme BARBOSA Ivone
    83000 TOULON
    Toulon, le 1O mai 2027
    INFORMATION PREALABLE AU REJET D'UN CHEQUE
    Madame,
    Le cheque n° 0000127 de 680,00 €, emis le 02/05/2027,
    a ete presente alors que votre solde est de 455,00 €.
    Pour eviter son rejet, vous devez verser 225,OO €
    sur votre compte avant le l4/O5/2027 a 11 heures.
    Un rejet entrainerait 50 € de frais et une interdiction
    d'emettre des cheques pendant cinq ans.
    Votre conseillere se tient a votre disposition.
    Le responsable d'agence
    Art. L. 131-73 du code monetaire et financier
- id: bank_047
  sender_type: bank
  letter_date: 2026-10-02
  deadline: null
  amount: {eur: 46.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Crédit Mutuel
    Caisse de Schiltigheim
    M. Goran JOVIC
    67300 Schiltigheim
    Le 2 octobre 2026
    Objet : renouvellement de votre carte bancaire
    Monsieur,
    Votre carte arrive à échéance le 30/11/2026.
    La nouvelle vous sera expédiée avant le 15/11/2026.
    Votre code secret ne change pas.
    La cotisation annuelle de 46,00 € sera débitée
    automatiquement de votre compte le 05/12/2026.
    Un faux conseiller peut vous appeler pour vous faire
    valider une opération urgente : raccrochez.
    Aucun coursier ne viendra chercher votre ancienne carte.
    Votre conseiller
- id: bank_048
  sender_type: bank
  letter_date: 2027-03-19
  deadline: 2027-04-03
  amount: {eur: 326.50, direction: due}
  is_scam: false
  is_serious: false
  text: |
    BNP PARIBAS
    Agence de recouvrement amiable
    Madame Chipo MOYO
    37300 Joué-lès-Tours
    Le 19 mars 2027
    Prêt personnel n° 6041 7782 du 14/06/2025
    Mise en demeure avant déchéance du terme
    Madame,
    Échéance du 04/02/2027 impayée : 163,25 €
    Échéance du 04/03/2027 impayée : 163,25 €
    Nous vous mettons en demeure de régler l'arriéré de
    326,50 € dans un délai maximum de quinze jours à réception.
    À défaut, le capital restant dû, soit 4 918,07 €,
    deviendrait exigible et nous saisirions le tribunal.
    Vous pourriez être inscrite au FICP pour cinq ans.
    Le service recouvrement
- id: bank_049
  sender_type: bank
  letter_date: 2026-08-21
  deadline: null
  amount: {eur: 369.99, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    LCL Banque et assurance
    Service reclamations monetique
    M. NKEMELU Chidi
    951OO ARGENTEUIL
    Villejuif, le 2l aout 2026
    Dossier fraude F-2608-11742
    Monsieur,
    Vous avez conteste le 11 aout 2026 deux paiements
    faits apres un faux SMS de livraison :
    08/08/2026 WEBSHOP LTD 249,99 €
    09/08/2026 WEBSHOP LTD 12O,00 €
    Nous vous remboursons la totalite, soit 369,99 €.
    Votre compte sera credite d'ici le 25 aout 2026.
    Ne saisissez jamais votre cryptogramme depuis un lien.
    Le mediateur peut etre saisi dans un delai d'un an.
    Le service relations clientele
- id: bank_050
  sender_type: bank
  letter_date: 2027-03-31
  deadline: 2027-04-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Banque Populaire
    Service conformité
    Ms Emily CARTER
    34000 Montpellier
    Montpellier, le 31 mars 2027
    Objet : auto-certification de résidence fiscale
    Madame,
    Vous êtes née aux États-Unis. L'accord du 14 novembre 2013
    nous oblige à recueillir votre numéro fiscal américain et
    à le transmettre à la direction générale des Finances publiques.
    Nous vous saurions gré de nous renvoyer le formulaire W-9
    signé dans le mois qui suit la date de la présente.
    Le défaut de réponse est passible d'une amende de 1 500 €.
    Une enveloppe préaffranchie est jointe.
    Le responsable conformité
    Société anonyme coopérative à capital variable
- id: bank_051
  sender_type: bank
  letter_date: 2027-01-12
  deadline: null
  amount: {eur: 94.80, direction: info}
  is_scam: false
  is_serious: false
  text: |
    BANQUE POPULAIRE DU VAL
    Agence Tours Centre
    Le 12 janvier 2027
    Mme Mei ZHOU
    Compte n° 3109 4471 002
    RELEVÉ ANNUEL DE FRAIS
    Du 01/01/2026 au 31/12/2026
    Tenue de compte 30,00 €
    Carte de débit 48,80 €
    Commissions d'intervention 16,00 €
    Total des frais perçus en 2026 : 94,80 €
    Ce document n'est pas une facture.
    Vous n'avez rien à régler.
    Art. L. 314-7 du code monétaire et financier
    SA au capital de 412 000 000 €
- id: bank_052
  sender_type: bank
  letter_date: 2026-04-14
  deadline: 2026-04-29
  amount: {eur: 386.12, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CRÉDIT AGRICOLE DES CAUSSES
    Agence de Millau
    Millau, le 14 avril 2026
    M. Ion POPESCU
    Objet : compte débiteur
    Monsieur,
    Votre compte fonctionne sans autorisation de
    découvert et présente depuis le 12 mars 2026
    un solde débiteur de 386,12 EUR.
    Nous vous demandons de couvrir cette somme
    d'ici le 29 avril.
    Chaque opération irrégulière est facturée 8 EUR,
    dans la limite de 80 EUR par mois.
    Votre conseillère
    Société coopérative à capital variable
- id: bank_053
  sender_type: bank
  letter_date: 2027-03-03
  deadline: 2027-04-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    LA BANQUE POSTALE
    Centre financier de Lyon
    Le 3 mars 2027
    M. Hamza IDRISSI
    Objet : mise à jour de votre dossier
    Monsieur,
    Le titre de séjour en notre possession
    a expiré le 14 février 2027.
    Merci de présenter le nouveau en bureau de poste
    ou dans votre espace client avant le 30 avril 2027.
    À défaut, votre carte pourra être bloquée
    et vos retraits limités à 100 € par semaine.
    Nous ne demandons jamais vos codes secrets.
    Le service clients
    Art. L. 561-5 du code monétaire et financier
- id: bank_054
  sender_type: bank
  letter_date: 2026-08-06
  deadline: 2026-08-21
  amount: {eur: 445.18, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAISSE D'ÉPARGNE DES FLANDRES
    Recouvrement amiable
    TSA 70112 Lille
    Mme Joy OSEI
    3 cour Saint-Louis
    59100 ROUBAIX
    Lille, le 6 août 2026
    Prêt personnel n° 4418 220
    Montant initial : 7 000,00 €
    Offre acceptée le 18/01/2025
    Madame,
    Deux échéances sont revenues impayées :
    05/07/2026 206,10 €
    05/08/2026 206,10 €
    Indemnité de retard 32,98 €
    Total de l'arriéré 445,18 €
    Nous vous mettons en demeure de le régler
    dans un délai de quinze (15) jours.
    À défaut, le capital restant dû, soit
    3 702,55 €, pourra devenir exigible.
    L'incident sera déclaré à la Banque de France
    à l'issue d'un délai de 30 jours.
    Le service recouvrement
    Banque coopérative régie par le code monétaire
- id: bank_055
  sender_type: bank
  letter_date: 2026-05-19
  deadline: null
  amount: {eur: 54.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    SOCIÉTÉ BANCAIRE DE L'OUEST
    Agence Brest Siam
    Le 19 mai 2026
    Mme Amina YUSUF
    Objet : renouvellement de votre carte
    Madame,
    Votre carte arrive à échéance le 30 juin 2026.
    La nouvelle vous sera expédiée avant le 15 juin.
    Sa cotisation annuelle de 54,00 € sera débitée
    automatiquement le 1er juillet 2026.
    Vos plafonds restent de 2 300 € en paiement
    et de 500 € en retrait.
    Aucun coursier ne viendra chercher l'ancienne :
    une telle demande est une escroquerie.
    Votre conseiller
- id: bank_056
  sender_type: bank
  letter_date: 2027-02-17
  deadline: 2027-04-17
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Credit Mutuel des Trois Rivieres
    Caisse de Laval
    Le 17 fevr. 2027
    M. Sergei VOLKOV
    Objet : cloture de votre compte
    Monsieur,
    Nous mettons fin a la convention
    signee le 6 octobre 2O23.
    Dans un delai de deux mois a compter de ce
    courrier, vous devrez nous restituer votre carte
    et votre chequier et nous fournir un nouveau RIB.
    Pour memoire, solde au 16/02/2027 : 912,44 €.
    La cloture est sans frais.
    Article L. 312-1-1 du code monetaire et financier
    Le directeur de caisse
- id: bank_057
  sender_type: bank
  letter_date: 2026-10-21
  deadline: null
  amount: {eur: 279.90, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    BNP PARIBAS
    Service reclamations monetique
    Le 21 octobre 2O26
    M. Andres CASTILLO
    Dossier F-2610-8841
    Monsieur,
    Vous avez conteste le l4 octobre deux paiements :
    09/10/2026 WEBSHOP 199,90 €
    10/10/2026 GAMEPAY 80,00 €
    Nous recreditons votre compte de 279,90 €.
    L'operation apparaitra sous 48 heures.
    Ne communiquez jamais un code recu par SMS,
    meme a une personne se disant conseiller.
    Le mediateur peut etre saisi pendant un an.
    Le responsable des reclamations
- id: bank_058
  sender_type: bank
  letter_date: 2027-04-27
  deadline: 2027-05-27
  amount: {eur: 620.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    LCL
    Unité incidents de paiement
    Agence de Melun
    Recommandé avec AR
    Mme Patience EKOUE
    6 square Corot
    77000 MELUN
    Le 27 avril 2027
    Objet : chèque rejeté
    Madame,
    Nous avons refusé le 26/04/2027 le
    paiement du chèque n° 4410023,
    émis le 15/04/2027.
    Montant du chèque : 620,00 €
    Solde disponible au rejet : 0,00 €
    Frais déjà débités : 50,00 €
    Il vous est interdit d'émettre des chèques
    pendant cinq ans, sauf régularisation.
    Versez la provision de 620,00 €
    dans les trente jours pour éviter
    un certificat de non-paiement.
    La Banque de France est informée.
    Art. L. 131-73 du code monétaire et financier
    Le directeur d'agence
- id: bank_059
  sender_type: bank
  letter_date: 2026-12-02
  deadline: null
  amount: {eur: 1342.76, direction: info}
  is_scam: false
  is_serious: false
  text: |
    CIC Est
    Agence de Belfort
    RELEVE DE COMPTE
    Edite le O2/12/2026
    M. Amir HOSSEINI
    Solde au 31/10/2026 804,16
    03/11 PRLV LOYER -540,00
    05/11 VIR CAF +168,00
    12/11 CB SUPERMARCHE -212,40
    16/11 PRLV DGFIP IMPOT -47,00
    27/11 VIR SALAIRE +1 170,00
    Solde crediteur au 3O/11/2026 : 1 342,76 €
    Decouvert autorise : 200 €
    Depots garantis jusqu'a 100 000 €
    Sous reserve des operations en cours
- id: bank_060
  sender_type: bank
  letter_date: 2026-03-10
  deadline: 2026-03-19
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Crédit Coopératif du Centre
    Agence de Bourges
    Le 10 mars 2026
    M. Mustafa ADAM
    Objet : droit au compte
    Monsieur,
    La Banque de France nous a désignés le 5 mars
    pour vous ouvrir un compte.
    Mme Leroy vous recevra le 19 mars à 14 h 30
    pour signer la convention.
    Apportez votre pièce d'identité et
    une attestation de domicile de moins de 3 mois.
    Les services de base sont gratuits.
    Le dépôt habituel de 20 € ne vous est pas demandé.
    Le directeur d'agence
- id: bank_061
  sender_type: bank
  letter_date: 2027-06-10
  deadline: 2027-06-18
  amount: {eur: 212.55, direction: due}
  is_scam: false
  is_serious: false
  text: |
    BANQUE DE SAVOIE ET DU LEMAN
    Agence de Chambery
    4 place du Chateau
    Mme Luana COSTA
    11 chemin des Vignes
    73000 CHAMBERY
    Le 1O juin 2027
    Compte 0044 1187 220
    Objet : depassement de decouvert
    Madame,
    Notre appel du 3 juin est reste sans suite.
    Situation au O9/06/2027 :
    Solde -512,55 €
    Decouvert autorise 300,00 €
    Depassement 212,55 €
    Nous vous prions de verser 212,55 €
    sous huitaine.
    Sinon, nous pourrons rejeter le
    prelevement de 64,00 € attendu
    le 25 juin 2027.
    Une offre pour clients fragiles existe
    a 3 € par mois.
    Votre conseiller
    SA au capital de 6 852 528 €
- id: bank_062
  sender_type: bank
  letter_date: 2026-09-30
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    BANQUE POPULAIRE DU LITTORAL
    Direction de la clientèle
    Septembre : information tarifaire
    Mme Jasmine LEE
    2 rue des Dunes
    62100 CALAIS
    Le 30 septembre 2026
    Chère cliente,
    Notre brochure tarifaire évolue
    le 1er janvier 2027.
    Service Avant Après
    Virement au guichet 4,50 € 5,00 €
    Chèque de banque 13,00 € 14,00 €
    Retrait hors réseau 1,00 € 1,20 €
    Réédition de code 9,00 € 9,50 €
    Les virements en ligne restent gratuits.
    Votre formule actuelle n'est pas concernée.
    Aucune démarche n'est à effectuer.
    Rappel de sécurité :
    nous ne vous demanderons jamais
    de valider une opération pour l'annuler
    ni de donner votre mot de passe.
    Le directeur de la clientèle
    Société coopérative de banque
- id: bank_063
  sender_type: bank
  letter_date: 2026-11-09
  deadline: 2026-11-25
  amount: {eur: 158.34, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Société Générale
    Centre de relation crédit
    Le 9 novembre 2026
    M. Babacar FALL
    Prêt étudiant 2231 0098
    Monsieur,
    La mensualité du 5 novembre n'a pas pu
    être prélevée, faute de provision.
    Montant à régulariser : 158,34 €
    Capital restant : 5 870,12 €
    Sans versement de votre part au 25 novembre 2026,
    une indemnité de 8 % sera appliquée.
    Votre prêt se termine le 5 mars 2030.
    Contactez votre agence en cas de difficulté.
    Le service crédit
- id: bank_064
  sender_type: bank
  letter_date: 2027-01-05
  deadline: 2027-02-04
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CREDIT AGRICOLE DU MAINE
    Service conformite
    Le O5 janvier 2027
    Mme Jennifer MILLER
    Objet : residence fiscale
    Madame,
    Notre demande du 16 novembre 2026
    est restee sans reponse.
    Veuillez nous retourner l'auto-certification
    signee sous 3O jours.
    Le defaut de reponse est signale a l'administration
    fiscale et passible d'une amende de 1 500 €.
    Vous pouvez la remettre a votre agence.
    Accord du 14 novembre 2013
    Le responsable conformite
- id: bank_065
  sender_type: bank
  letter_date: 2027-05-05
  deadline: 2027-05-31
  amount: {eur: 300.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caisse d'Épargne du Berry
    Agence de Châteauroux
    12 place de la République
    M. Zabihullah SAFI
    3 allée des Frênes
    36000 CHÂTEAUROUX
    Châteauroux, le 5 mai 2027
    Dossier microcrédit MC-27-0144
    Objet : votre apport personnel
    Monsieur,
    Vous avez accepté le 19 avril 2027
    notre offre pour l'achat d'un véhicule.
    Le délai de rétractation de 14 jours
    est maintenant écoulé.
    Prix du véhicule 4 300,00 €
    Montant financé 4 000,00 €
    Il vous reste à verser votre apport
    de 300,00 €, et ce avant le 31 mai.
    Nous paierons ensuite le garage
    sous trois jours.
    Les mensualités de 118,10 € seront
    prélevées à partir du 5 juillet 2027.
    Votre conseillère
    Banque coopérative, ORIAS 07 000 000
- id: bank_066
  sender_type: bank
  letter_date: 2026-06-16
  deadline: null
  amount: {eur: 64.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    La Banque Postale
    Service réclamations
    Le 16 juin 2026
    Mme Sira DEMBÉLÉ
    Réf. R-2606-1174
    Madame,
    Dans votre lettre du 28 mai, vous contestez
    89,00 € de frais prélevés en avril.
    Ils auraient dû être plafonnés à 25,00 €.
    Nous vous rétrocédons donc 64,00 €, qui seront
    portés au crédit de votre compte avant le 23 juin.
    Si cette réponse ne vous satisfait pas,
    vous pouvez saisir le médiateur dans un délai d'un an.
    Avec nos excuses,
    La chargée de réclamations
