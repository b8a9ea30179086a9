# Fictional, model-labelled letters, written without sight of the extractor.
- id: bailiff_01
  text: |
    SELARL BRUNEAU & CASTAING
    Commissaires de justice associés
    12 place du Présidial, 33000 Bordeaux
    COMMANDEMENT DE PAYER LES LOYERS
    Acte signifié le 2 février 2027
    À : M. Yacine MEBARKI, 7 rue des Chais, Bègles
    À la demande de la SCI Garonne Patrimoine, en vertu
    d'un bail du 10 avril 2026, je vous fais commandement
    de payer dans le délai de SIX SEMAINES :
    Loyers et charges impayés 2 160,00 €
    Droit proportionnel 21,14 €
    Coût du présent acte 137,32 €
    TOTAL DÛ 2 318,46 €
    À défaut, le bail sera résilié et votre expulsion
    pourra être demandée au tribunal.
    Vous pouvez saisir le fonds de solidarité pour le logement.
    Article 24 de la loi du 6 juillet 1989
  sender_type: bailiff
  letter_date: 2027-02-02
  deadline: 2027-03-16
  amount: {eur: 2318.46, direction: due}
  is_scam: false
  is_serious: true

- id: bailiff_02
  text: |
    Maitre Helene R0UVIERE
    Commissaire de justice
    3 rue du Palais Vieux, 30000 Nimes
    SIGNIFICATION DE CONTRAINTE
    Le 22 octobre 2O26
    A M. Dumitru RUSU, ne le 05/05/1983
    A la requete de l'URSSAF, je vous remets copie d'une
    contrainte emise le l3 octobre 2026, apres mise en
    demeure du 7 juillet 2026.
    Cotisations 1 596,00
    Majorations 79,00
    Frais d'acte 74,08
    Total a payer l 749,08 EUR
    Vous devez payer, ou former opposition devant le
    tribunal judiciaire, dans les QUINZE JOURS a compter
    de la date du present acte.
  sender_type: bailiff
  letter_date: 2026-10-22
  deadline: 2026-11-06
  amount: {eur: 1749.08, direction: due}
  is_scam: false
  is_serious: true

- id: bailiff_03
  text: |
    ÉTUDE LEMAIRE - DUCROCQ
    Huissiers de justice
    Dossier 27.04.1186 - Télécom Azur / ALVES
    Madame Marcia ALVES
    50 rue des Peigneurs
    59150 WATTRELOS
    Lille, le 13/04/2027
    DERNIER AVIS AVANT SAISIE
    Madame,
    L'ordonnance rendue le 11 décembre 2026 par le
    tribunal de proximité est désormais exécutoire.
    Principal 489,90 € - intérêts 18,25 € - frais 104,20 €
    Solde à régler : 612,35 €
    Sans paiement à l'étude avant le vendredi 23 avril 2027
    à 17 h, nous procéderons à la saisie de vos meubles.
    Paiement par carte bancaire, virement ou espèces.
    Tél. 03 53 01 72 40
  sender_type: bailiff
  letter_date: 2027-04-13
  deadline: 2027-04-23
  amount: {eur: 612.35, direction: due}
  is_scam: false
  is_serious: true

- id: bailiff_04
  text: |
    SCP ANDRIEU, FABRE ET ASSOCIÉS
    Titulaire d'un office de commissaire de justice
    DÉNONCIATION DE SAISIE-ATTRIBUTION
    L'AN DEUX MILLE VINGT-SEPT ET LE SEIZE JUIN
    (16/06/2027)
    À Monsieur Kofi MENSAH, 8 rue des Potiers, Muret
    Je vous remets copie de la saisie pratiquée le
    11 juin 2027 auprès de la Banque Occitane de Crédit,
    en vertu d'un jugement du 19 janvier 2027,
    pour paiement de la somme due de 1 087,70 €.
    Les contestations doivent être soulevées, à peine
    d'irrecevabilité, dans le délai d'un mois, qui
    expire le 16 juillet 2027, devant le juge de l'exécution.
    Une somme à caractère alimentaire reste disponible.
    Coût de l'acte, compris dans ce total : 91,20 €
  sender_type: bailiff
  letter_date: 2027-06-16
  deadline: 2027-07-16
  amount: {eur: 1087.70, direction: due}
  is_scam: false
  is_serious: true

- id: bailiff_05
  text: |
    SAS JURIS-L0IRE
    Commissaires de justice a Angers
    Ref. 88412 / Clinique des Ardoisieres
    Mme Nino KAPANADZE
    l9 rue des Tuffeaux
    49400 SAUMUR
    Angers, le l5 decembre 2026
    Madame,
    Le creancier accepte de suspendre l'execution du
    jugement du 24 septembre 2026.
    Votre dette totale de 1 44O,00 € sera payee en
    douze versements de 120,00 €.
    Premier versement a l'etude : 8 janv. 2027
    Dernier versement : 8 dec. 2027
    Au premier retard, la saisie reprendra sans preavis.
    Me Cormerais
  sender_type: bailiff
  letter_date: 2026-12-15
  deadline: 2027-01-08
  amount: {eur: 1440.00, direction: due}
  is_scam: false
  is_serious: true

- id: bailiff_06
  text: |
    Maître Olivier SANTONI
    Commissaire de justice
    5 boulevard des Mimosas, 06400 Cannes
    COMMANDEMENT AUX FINS DE SAISIE-VENTE
    Date de l'acte : 8 septembre 2027
    Destinataire : M. Viktor HALASZ, né le 1er août 1975
    Créancier : Banque du Littoral
    Titre : jugement du tribunal judiciaire de Grasse
    du 6 avril 2027, signifié le 3 mai 2027
    Principal : 3 200,00 €
    Intérêts arrêtés au 31/08/2027 : 96,55 €
    Frais : 257,64 €
    Acomptes à déduire : 500,00 €
    Reste à payer : 3 054,19 €
    Faute de paiement dans un délai de huit (8) jours,
    vous pourrez y être contraint par la vente de vos biens.
  sender_type: bailiff
  letter_date: 2027-09-08
  deadline: 2027-09-16
  amount: {eur: 3054.19, direction: due}
  is_scam: false
  is_serious: true
