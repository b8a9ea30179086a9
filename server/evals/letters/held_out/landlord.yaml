# Fictional, model-labelled letters.
- id: held_out_landlord_01
  text: |
    VAL D'ERDRE HABITAT
    Office public de l'habitat
    AVIS D'ÉCHÉANCE
    Émis le 25/01/2027
    M. et Mme HAMIDI
    Bât. C logement 42
    44300 NANTES
    Période du 01/01/2027 au 31/01/2027
    Loyer principal 438,17
    Provision pour charges 96,40
    Stationnement 22,00
    APL versée par la Caf -214,00
    Réduction de loyer de solidarité -48,30
    Total à régler 294,27 €
    Payable avant le 08/02/2027
    Votre règlement du 06/01/2027 : 289,90 €. Merci.
    Cet avis ne vaut pas quittance.
  sender_type: landlord
  letter_date: 2027-01-25
  deadline: 2027-02-08
  amount: {eur: 294.27, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_landlord_02
  text: |
    Gérard PELLETIER
    4 route des Étangs
    01330 Villars-les-Dombes
    Monsieur Amadou SECK
    9 rue Neuve, 2e étage
    01000 Bourg-en-Bresse
    Villars, le 16 novembre 2026
    Monsieur,
    Je n'ai toujours pas reçu les loyers d'octobre et de novembre,
    de 520 € chacun, que le bail prévoit de payer le 5 du mois.
    Vous m'aviez promis un virement pour le 10 novembre.
    Je compte sur vous pour me verser ces 1040 € d'ici la fin
    du mois, faute de quoi je ferai appel à un huissier.
    Appelez-moi si vous avez des difficultés.
    Salutations,
    Votre propriétaire, G. Pelletier
  sender_type: landlord
  letter_date: 2026-11-16
  deadline: 2026-11-30
  amount: {eur: 1040.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_landlord_03
  text: |
    SCI LES GLYClNES
    11 quai des Tanneurs 87000 Limoges
    QUITTANCE DE L0YER
    Locataire : Mme TRAN Bich Ngoc
    Logement : 3 rue du Clocher, Limoges
    Periode : du ler au 31 mars 2027
    Loyer 47O,00 €
    Charges 45,00 €
    Total acquitte 515,OO €
    Je soussigne, gerant, declare avoir recu cette somme
    le O3/03/2027 et en donne quittance, sous reserve
    de tous mes droits.
    Fait a Limoges, le 8 mars 2O27
    A conserver trois ans.
    Loi n° 89-462 du 6 juillet 1989, article 21
  sender_type: landlord
  letter_date: 2027-03-08
  deadline: null
  amount: {eur: 515.00, direction: info}
  is_scam: false
  is_serious: false
- id: held_out_landlord_04
  text: |
    Cabinet Morel Immobilier
    Gestion locative - Syndic
    M. Kwame ASANTE
    38100 Grenoble
    Grenoble, le 12 mai 2027
    Objet : régularisation des charges locatives
    Monsieur,
    Exercice du 01/01/2026 au 31/12/2026
    Votre quote-part de dépenses 826,45 €
    Provisions appelées 960,00 €
    Solde en votre faveur 133,55 €
    Nous vous le virerons le 10 juin 2027.
    Les justificatifs sont consultables à l'agence
    pendant six mois.
    Votre gestionnaire
    SARL au capital de 30 000 € - Garantie financière 540 000 €
  sender_type: landlord
  letter_date: 2027-05-12
  deadline: null
  amount: {eur: 133.55, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_landlord_05
  text: |
    LOGIS DU HAINAUT - SA d'HLM
    Agence de Valenciennes
    Mme BANGOURA Mabinty
    59300 VALENCIENNES
    Ref. locataire 0771 42O
    Le 31 aout 2O26
    Objet : attestation d'assurance habitation
    Madame,
    L'attestation en notre possession couvrait votre
    logement jusqu'au 3O juin 2026.
    Veuillez nous faire parvenir la nouvelle dans un delai
    d'l mois a compter de ce jour.
    A defaut, nous souscrirons un contrat pour votre compte,
    refacture 4,10 € par mois avec le loyer.
    La chargee de clientele
    Article 7 g de la loi du 6 juillet 1989
  sender_type: landlord
  letter_date: 2026-08-31
  deadline: 2026-09-30
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_landlord_06
  text: |
    Madame Odile VASSEUR
    17 avenue du Parc 92330 Sceaux
    Monsieur Andrés PINEDA
    92220 Bagneux
    Lettre recommandée avec AR
    Sceaux, le 10 mai 2027
    Objet : congé pour reprise du logement meublé
    Monsieur,
    Le bail qui nous lie a pris effet le 1er septembre 2025.
    Je reprends le logement pour y loger ma fille Claire,
    née le 4 février 2005, qui commence un emploi à Paris.
    Vous devrez avoir libéré les lieux et rendu les clés
    le 31 août 2027.
    Le présent congé respecte le préavis de trois mois prévu
    par l'article 25-8 de la loi du 6 juillet 1989.
    La bailleresse
  sender_type: landlord
  letter_date: 2027-05-10
  deadline: 2027-08-31
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_landlord_07
  text: |
    Résidence étudiante Le Belvédère
    Service location
    Mlle Aigerim NURLANOVA
    Studio 318
    54500 Vandœuvre-lès-Nancy
    Le 3 juin 2027
    Objet : votre départ
    Madame,
    Nous avons reçu votre préavis le 31 mai 2027.
    Votre bail se terminera donc le 30 juin 2027.
    L'état des lieux de sortie aura lieu en votre présence
    le 29/06/27 à 11h00.
    Le studio devra être vide et nettoyé.
    Tout badge manquant est facturé 25 €.
    Le dépôt de garantie sera restitué sous un mois.
    Le gestionnaire
  sender_type: landlord
  letter_date: 2027-06-03
  deadline: 2027-06-29
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_landlord_08
  text: |
    AGENCE DU VIEUX P0RT
    Administrateur de biens
    M. MKRTCHYAN Aram
    13002 MARSEILLE
    Marseille, le l4 septembre 2026
    Objet : decompte de charges - bail du 01/02/2024
    Cher locataire,
    Eau froide 412,30
    Entretien 388,00
    Taxe d'ordures menageres (avis de taxe fonciere) 147,00
    Total des charges 947,3O
    Provisions versees 720,00
    Solde a votre charge 227€30
    Nous vous remercions de votre reglement
    pour le l5 oct. 2026.
    Un paiement fractionne est possible sur demande.
    Le service gerance
  sender_type: landlord
  letter_date: 2026-09-14
  deadline: 2026-10-15
  amount: {eur: 227.30, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_landlord_09
  text: |
    Seine Ouest Logement
    Votre bailleur social
    Monsieur Moussa DRAME
    78200 Mantes-la-Jolie
    Mantes, le 19 octobre 2026
    Enquête ressources et occupation 2027
    Monsieur,
    La loi nous impose de connaître la composition de votre
    foyer au 1er janvier 2027.
    Complétez le questionnaire et joignez l'avis d'impôt 2026
    sur les revenus 2025 de chaque occupant.
    RÉPONSE IMPÉRATIVE AVANT LE 20 NOVEMBRE 2026
    Les locataires qui ne répondent pas s'exposent à une pénalité
    de 7,62 € par mois et à 25 € de frais de dossier.
    La direction de la gestion locative
    Article L. 441-9 du code de la construction et de l'habitation
  sender_type: landlord
  letter_date: 2026-10-19
  deadline: 2026-11-20
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_landlord_10
  text: |
    lmmobiliere des Carmes
    Gestion locative
    Mme SHEVCHUK Oksana
    31400 TOULOUSE
    Toulouse, le 22/O3/2027
    Appel de loyer - avril 2027
    Madame,
    Votre loyer a ete revise a la date anniversaire du bail,
    le ler avril, selon l'indice de reference des loyers.
    Ancien loyer 610,00 €
    Nouveau loyer 616,34 €
    Charges 55,OO €
    Total du 671,34 €
    Conformement a votre mandat SEPA, ce montant fera
    l'objet d'un prelevement automatique le 06/04/2027.
    Ne pas envoyer de cheque.
  sender_type: landlord
  letter_date: 2027-03-22
  deadline: null
  amount: {eur: 671.34, direction: due}
  is_scam: false
  is_serious: false
