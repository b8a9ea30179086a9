# Fictional, model-labelled letters.
- id: held_out_bailiff_01
  text: |
    SELARL MARTEL & ROUX
    Commissaires de justice associés
    9 rue de la Barre
    69002 Lyon
    Dossier 26.04.1187
    COMMANDEMENT DE PAYER
    visant la clause résolutoire
    L'AN DEUX MILLE VINGT-SIX
    ET LE QUATORZE AVRIL
    À : M. Ahmed SALEH
    41 rue Marietton 69009 Lyon
    À la demande de la SCI Vaise Patrimoine, bailleur,
    en vertu d'un bail du 15 janvier 2024,
    JE VOUS FAIS COMMANDEMENT de payer
    dans le délai de SIX SEMAINES à compter
    de la date du présent acte :
    Loyers de février à avril 2 175,00
    Droit proportionnel 18,12
    Coût de l'acte 125,52
    TOTAL DÛ 2 318,64 €
    Faute de paiement, le bail sera résilié et
    votre expulsion pourra être demandée.
    Vous pouvez saisir le fonds de solidarité logement.
    Article 24 de la loi du 6 juillet 1989
    Me C. Martel
  sender_type: bailiff
  letter_date: 2026-04-14
  deadline: 2026-05-26
  amount: {eur: 2318.64, direction: due}
  is_scam: false
  is_serious: true
- id: held_out_bailiff_02
  text: |
    SCP DUVAL - PERRET
    Huissiers de justice
    3 rue Carnot 60200 Compiegne
    C0MMANDEMENT AUX FINS DE SAISIE-VENTE
    Acte du 22/O9/2026
    Mme Precious OSEI
    7 square Bizet 60200 Compiegne
    En vertu d'un jugement du tribunal judiciaire
    rendu le 12 mars 2026 au profit de Finacredit
    Principal 1 240,00
    Interets 87,35
    Frais 148,74
    Total 1 476,O9 EUR
    Faute de payer dans un delai de HUIT JOURS,
    vous pourrez y etre contrainte par la saisie
    de vos biens meubles.
  sender_type: bailiff
  letter_date: 2026-09-22
  deadline: 2026-09-30
  amount: {eur: 1476.09, direction: due}
  is_scam: false
  is_serious: true
- id: held_out_bailiff_03
  text: |
    Maître Sophie ARNAUD
    Commissaire de justice
    22 cours Pierre Puget
    13006 Marseille
    SIGNIFICATION DE CONTRAINTE
    Le 3 février 2027
    À la requête de l'URSSAF PACA,
    20 avenue Viton, Marseille
    Destinataire : M. Vitalie CEBAN
    15 boulevard Oddo
    13015 Marseille
    Je vous remets copie d'une contrainte
    décernée le 26 janvier 2027.
    Cotisations 2025 2 960,00 €
    Majorations 148,00 €
    Coût du présent acte 76,22 €
    Solde à payer 3 184,22 €
    TRÈS IMPORTANT
    Vous devez régler cette somme à l'étude ou former
    opposition devant le pôle social du tribunal
    judiciaire dans les quinze jours de la présente
    signification.
    À défaut, la contrainte sera exécutée.
    Acte remis à domicile.
  sender_type: bailiff
  letter_date: 2027-02-03
  deadline: 2027-02-18
  amount: {eur: 3184.22, direction: due}
  is_scam: false
  is_serious: true
- id: held_out_bailiff_04
  text: |
    ACTA NORD
    Étude de commissaires de justice
    14 place du Théâtre 59300 Valenciennes
    M. Bilal CHERIF
    3 rue de Famars 59300 Valenciennes
    Le 10 décembre 2026
    Affaire : Énergie du Hainaut / CHERIF
    Monsieur,
    Nous sommes chargés du recouvrement amiable
    de la facture du 6 mai 2026, échue le 21 mai 2026.
    Somme réclamée : 612,37 €
    Votre paiement doit parvenir à l'étude
    avant le 28 décembre 2026.
    À défaut, notre client saisira la justice.
    Un paiement en plusieurs fois peut être étudié.
    Me Leclercq
  sender_type: bailiff
  letter_date: 2026-12-10
  deadline: 2026-12-28
  amount: {eur: 612.37, direction: due}
  is_scam: false
  is_serious: true
- id: held_out_bailiff_05
  text: |
    SAS JURIS OUEST
    Commissaires de justice
    6 quai Duguay-Trouin
    35000 Rennes
    DENONCIATION DE SAISIE-ATTRIBUTION
    Date de l'acte : 3l mars 2027
    Mme Oyuna BATBAYAR
    10 rue de Suisse
    35200 Rennes
    Je vous informe qu'une saisie a ete pratiquee
    le 26 mars 2027 sur votre compte ouvert
    a La Banque Postale,
    a la demande de M. Yves Morel,
    en vertu d'un jugement du 8 octobre 2026,
    pour paiement de la somme totale de 1 958,7O €.
    Une somme a caractere alimentaire
    est laissee a votre disposition.
    Les contestations doivent etre soulevees,
    a peine d'irrecevabilite, dans le delai d'UN MOIS
    qui suit la signification du present acte.
    Ce delai expire le 30 avril 2027.
    Elles sont portees devant le juge de l'execution.
    Me Le Gall
    Art. R. 211-3 du code des procedures civiles d'execution
  sender_type: bailiff
  letter_date: 2027-03-31
  deadline: 2027-04-30
  amount: {eur: 1958.70, direction: due}
  is_scam: false
  is_serious: true
- id: held_out_bailiff_06
  text: |
    Étude BERNARD & ASSOCIÉS
    Commissaires de justice
    5 rue Gambetta 51100 Reims
    AVIS DE PASSAGE
    Le 16/06/2026 à 11 h 20
    M. Dawit MEKONNEN
    8 rue de Neufchâtel 51100 Reims
    Nous nous sommes présentés ce jour pour vous
    signifier un jugement rendu le 21 mai 2026.
    Personne n'ayant pu recevoir l'acte, il est
    déposé à notre étude.
    Retirez-le dans le plus bref délai,
    muni d'une pièce d'identité.
    Ouvert de 9 h à 12 h et de 14 h à 17 h.
    Article 656 du code de procédure civile
  sender_type: bailiff
  letter_date: 2026-06-16
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_bailiff_07
  text: |
    SELARL LEXACT 93
    Commissaires de justice à Bobigny
    COMMANDEMENT DE QUITTER LES LIEUX
    Signifié le cinq mai deux mille vingt-sept
    À Mme Rose DESIR
    19 rue de la République 93700 Drancy
    À la demande de la SA d'HLM Logis Francilien,
    en vertu d'un jugement du 9 mars 2027
    du juge des contentieux de la protection,
    je vous fais commandement de libérer le logement
    de toute personne et de tout bien
    au plus tard le 5 juillet 2027.
    Passé cette date, il sera procédé à votre expulsion,
    au besoin avec le concours de la force publique.
    Vous pouvez demander des délais au juge de l'exécution.
    Copie transmise au préfet.
  sender_type: bailiff
  letter_date: 2027-05-05
  deadline: 2027-07-05
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_bailiff_08
  text: |
    Me Olivier GARNIER
    Huissier de Justice
    Commissaire de justice
    11 rue du Palais
    17000 La Rochelle
    Ref. a rappeler : 55 812 / OG
    M. Joao CORREIA
    4 rue des Salines
    17000 La Rochelle
    La Rochelle, le 25 aout 2O26
    Creancier : Caf de la Charente-Maritime
    Titre : contrainte du 02/04/2026
    Monsieur,
    Le creancier accepte votre offre du 18 aout.
    Solde du, frais compris : 1 800,00 €
    Vous verserez 150,00 € le 15 de chaque mois,
    et pour la premiere fois le l5 septembre 2026,
    jusqu'a complet paiement.
    La saisie de votre vehicule est suspendue
    tant que cet accord est respecte.
    Au premier retard, elle reprendra sans avis.
    Paiement a l'etude, par carte ou par virement.
    Salutations distinguees.
    Membre d'une association agreee
  sender_type: bailiff
  letter_date: 2026-08-25
  deadline: 2026-09-15
  amount: {eur: 1800.00, direction: due}
  is_scam: false
  is_serious: true
- id: held_out_bailiff_09
  text: |
    SCP FABRE et NICOLAS
    Commissaires de justice associés
    2 boulevard Victor Hugo
    30000 Nîmes
    ASSIGNATION
    Le 19 janvier 2027
    À la demande de Mme Odile Vidal,
    née le 3 juin 1951, propriétaire,
    j'ai, commissaire de justice soussigné,
    donné assignation à
    M. Mourad ZERROUKI
    6 rue Nationale, 30000 Nîmes
    d'avoir à comparaître le
    JEUDI 25 MARS 2027 À 9 HEURES
    devant le juge des contentieux de la protection.
    Objet de la demande
    Le commandement du 2 octobre 2026 est resté vain.
    Il vous est réclamé la somme de 3 420,00 €
    au titre des loyers dus au 31 décembre 2026.
    Si vous ne comparaissez pas, un jugement pourra
    être rendu sur les seuls éléments de votre adversaire.
    Vous pouvez demander l'aide juridictionnelle
    (loi du 10 juillet 1991).
    Me Fabre
  sender_type: bailiff
  letter_date: 2027-01-19
  deadline: 2027-03-25
  amount: {eur: 3420.00, direction: due}
  is_scam: false
  is_serious: true
