# Fictional, model-labelled letters, written without sight of the extractor.
- id: bank_01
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
  sender_type: bank
  letter_date: 2027-01-25
  deadline: 2027-03-01
  amount: null
  is_scam: false
  is_serious: false

- id: bank_02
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
  sender_type: bank
  letter_date: 2026-10-14
  deadline: 2026-10-29
  amount: {eur: 438.17, direction: due}
  is_scam: false
  is_serious: false

- id: bank_03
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
  sender_type: bank
  letter_date: 2027-03-03
  deadline: null
  amount: null
  is_scam: false
  is_serious: false

- id: bank_04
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
  sender_type: bank
  letter_date: 2027-04-07
  deadline: 2027-06-07
  amount: {eur: 1206.44, direction: info}
  is_scam: false
  is_serious: false

- id: bank_05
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
  sender_type: bank
  letter_date: 2026-09-17
  deadline: 2027-03-17
  amount: null
  is_scam: false
  is_serious: false

- id: bank_06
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
  sender_type: bank
  letter_date: 2027-05-19
  deadline: null
  amount: {eur: 329.90, direction: refund}
  is_scam: false
  is_serious: false

- id: bank_07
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
  sender_type: bank
  letter_date: 2027-08-09
  deadline: 2027-08-24
  amount: {eur: 401.76, direction: due}
  is_scam: false
  is_serious: false

- id: bank_08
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
  sender_type: bank
  letter_date: 2026-08-25
  deadline: 2026-09-03
  amount: null
  is_scam: false
  is_serious: false
