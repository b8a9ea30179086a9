# Fictional, model-labelled letters.
- id: held_out_bailiff_01
  text: |
    SELARL DUVERGER & ASSOCIÉS
    Commissaires de justice
    6 place du Palais 42000 Saint-Étienne
    COMMANDEMENT DE PAYER
    visant la clause résolutoire
    L'AN DEUX MILLE VINGT-SEPT ET LE DOUZE JANVIER
    À : M. Ilir BERISHA, né le 02/04/1985
    À LA DEMANDE DE : SCI du Furan, bailleur,
    en vertu d'un bail du 15 mars 2024,
    JE VOUS FAIS COMMANDEMENT de payer dans le délai
    de SIX SEMAINES les sommes suivantes :
    Loyers et charges au 05/01/2027 1 845,00
    Droit proportionnel 17,42
    Coût de l'acte 131,60
    TOTAL DÛ 1 994,02 €
    TRÈS IMPORTANT
    Faute de paiement, vous vous exposez à une procédure
    judiciaire de résiliation du bail et d'expulsion.
    Vous pouvez saisir le fonds de solidarité pour le logement.
    Article 24 de la loi n° 89-462 du 6 juillet 1989
  sender_type: bailiff
  letter_date: 2027-01-12
  deadline: 2027-02-23
  amount: {eur: 1994.02, direction: due}
  is_scam: false
  is_serious: true
- id: held_out_bailiff_02
  text: |
    SCP LAMBERT - ROCHE
    HUlSSIERS DE JUSTICE ASS0CIES
    SIGNIFICATION DE CONTRAINTE
    Acte du O9/11/2026
    A la requete de l'URSSAF Picardie
    A M. AKHTAR Imran, 02100 Saint-Quentin
    Je vous remets copie d'une contrainte decernee
    le 3 novembre 2026, apres mise en demeure du 20/08/2026.
    Cotisations 2 31O,00
    Majorations 115,00
    Frais d'acte 73,18
    Solde a payer 2 498,l8 €
    Vous devez regler cette somme ou former opposition devant
    le pole social du tribunal judiciaire dans les QUINZE JOURS
    de la presente signification.
    A defaut, la contrainte sera executee comme un jugement.
  sender_type: bailiff
  letter_date: 2026-11-09
  deadline: 2026-11-24
  amount: {eur: 2498.18, direction: due}
  is_scam: false
  is_serious: true
- id: held_out_bailiff_03
  text: |
    Maître Hélène CARPENTIER
    Commissaire de justice à Poitiers
    Madame Joy EDOKPOLO
    86100 Châtellerault
    Poitiers, le 6 avril 2027
    Dossier 270418 - TELCOM OUEST / EDOKPOLO
    DERNIER AVIS AVANT SAISIE
    Madame,
    L'ordonnance rendue contre vous le 8 décembre 2026
    est désormais exécutoire.
    Principal 389,90 € - intérêts 11,24 € - frais 102,66 €
    Vous restez devoir 503,80 €.
    Sans paiement en mon étude le vendredi 16 avril 2027
    au plus tard, je procéderai à la saisie de vos meubles,
    même en votre absence.
    Carte bancaire acceptée à l'étude ou par téléphone.
    Compte affecté ouvert à la Caisse des dépôts
  sender_type: bailiff
  letter_date: 2027-04-06
  deadline: 2027-04-16
  amount: {eur: 503.80, direction: due}
  is_scam: false
  is_serious: true
- id: held_out_bailiff_04
  text: |
    SAS ACTA LITTORAL
    Commissaires de justice associés
    DÉNONCIATION DE SAISIE-ATTRIBUTION
    Le 15 février 2027
    À Monsieur Sami BEN YOUSSEF, 17300 Rochefort
    Je vous remets copie du procès-verbal de saisie dressé le
    10 février 2027 entre les mains de la Banque Postale,
    en vertu d'un jugement du 22 septembre 2026,
    pour paiement de la somme totale de 3 207,55 €.
    TRÈS IMPORTANT
    Les contestations doivent être soulevées, à peine
    d'irrecevabilité, dans le délai d'un mois qui suit le présent
    acte, ce délai expirant le 15 mars 2027.
    Elles sont portées devant le juge de l'exécution.
    Une somme à caractère alimentaire reste à votre disposition.
    Article R. 211-3 du code des procédures civiles d'exécution
  sender_type: bailiff
  letter_date: 2027-02-15
  deadline: 2027-03-15
  amount: {eur: 3207.55, direction: due}
  is_scam: false
  is_serious: true
- id: held_out_bailiff_05
  text: |
    Etude de Me FABRE
    C0MMISSAIRE DE JUSTICE
    Mme LUNGU Doina
    11100 NARBONNE
    Narbonne, le 2O juillet 2026
    Affaire : Caf de l'Aude c/ LUNGU
    Madame,
    Mon mandant accepte votre offre du l0 juillet 2026.
    Le solde de votre dette est de 1 44O,00 euros.
    Vous verserez 120,00 euros par mois pendant 12 mois,
    et pour la premiere fois le 5 aout 2O26.
    Le dernier acompte interviendra le 5 juillet 2027.
    Au premier retard, l'execution forcee reprendra
    sans autre avis.
    Etude ouverte de 9h a 12h
    Membre d'une association agreee
  sender_type: bailiff
  letter_date: 2026-07-20
  deadline: 2026-08-05
  amount: {eur: 1440.00, direction: due}
  is_scam: false
  is_serious: true
- id: held_out_bailiff_06
  text: |
    SCP NOËL, PERRIN et TISSOT
    Commissaires de justice près le tribunal judiciaire de Melun
    COMMANDEMENT DE QUITTER LES LIEUX
    Date de l'acte : 21 avril 2027
    À Madame Béatrice NZUZI
    77190 Dammarie-les-Lys
    À la demande de la société Brie Habitat,
    en vertu d'un jugement du 9 février 2027
    signifié le 1er mars 2027,
    je vous fais commandement de libérer de toutes personnes
    et de tous biens le logement que vous occupez, et ce
    au plus tard le VINGT ET UN JUIN DEUX MILLE VINGT-SEPT.
    À défaut, il sera procédé à votre expulsion, si nécessaire
    avec le concours de la force publique.
    Vous pouvez demander des délais au juge de l'exécution.
    Copie du présent acte est adressée au préfet.
  sender_type: bailiff
  letter_date: 2027-04-21
  deadline: 2027-06-21
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_bailiff_07
  text: |
    SELARL JURIS-EST, huissiers de justice
    COMMANDEMENT AUX FINS DE SAlSIE-VENTE
    Signifie le 28/12/2O26
    A : M. MAGOMEDOV Ruslan
    68100 MULHOUSE
    Requerant : SA FINANCO-RHIN
    Titre : jugement du 16/06/2026
    Libelle Debit Credit
    Principal 2 75O,00
    Interets au 21/12/2026 94,37
    Frais 218,09
    Acomptes 600,00
    RESTE DU 2 462,46 EUR
    Faute de payer dans un delai de HUIT J0URS, vous pourrez
    y etre contraint par la vente forcee de vos biens meubles.
    Cout du present acte inclus : 88,12 EUR
    Art. R. 221-1 du code des procedures civiles d'execution
  sender_type: bailiff
  letter_date: 2026-12-28
  deadline: 2027-01-05
  amount: {eur: 2462.46, direction: due}
  is_scam: false
  is_serious: true
- id: held_out_bailiff_08
  text: |
    Office de Maître Antoine RIVIÈRE
    Commissaire de justice
    2 rue des Cordeliers, Laon
    AVIS DE PASSAGE
    Laon, le 11 mai 2027
    Monsieur Suleiman ADAM
    Je me suis présenté ce jour à 10 h 25 à votre domicile
    pour vous signifier un acte à la demande de la SCI Picarde.
    Personne n'ayant pu le recevoir, il a été déposé à l'étude.
    Vous devez le retirer dans le plus bref délai, muni
    d'une pièce d'identité, ou le faire retirer par une
    personne munie d'un pouvoir écrit.
    Du lundi au vendredi, 9 h - 12 h et 14 h - 17 h.
    L'étude sera fermée le 17 mai 2027.
    Articles 655 et 656 du code de procédure civile
  sender_type: bailiff
  letter_date: 2027-05-11
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
