# Fictional, model-labelled letters.
- id: held_out_bank_01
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
  sender_type: bank
  letter_date: 2027-01-18
  deadline: 2027-03-01
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_bank_02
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
  sender_type: bank
  letter_date: 2027-02-23
  deadline: 2027-03-03
  amount: {eur: 547.83, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_bank_03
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
  sender_type: bank
  letter_date: 2027-01-15
  deadline: null
  amount: {eur: 96.60, direction: info}
  is_scam: false
  is_serious: false
- id: held_out_bank_04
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
  sender_type: bank
  letter_date: 2026-09-07
  deadline: 2026-10-30
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_bank_05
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
  sender_type: bank
  letter_date: 2027-05-10
  deadline: 2027-05-14
  amount: {eur: 225.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_bank_06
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
  sender_type: bank
  letter_date: 2026-10-02
  deadline: null
  amount: {eur: 46.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_bank_07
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
  sender_type: bank
  letter_date: 2027-03-19
  deadline: 2027-04-03
  amount: {eur: 326.50, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_bank_08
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
  sender_type: bank
  letter_date: 2026-08-21
  deadline: null
  amount: {eur: 369.99, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_bank_09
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
  sender_type: bank
  letter_date: 2027-03-31
  deadline: 2027-04-30
  amount: null
  is_scam: false
  is_serious: false
