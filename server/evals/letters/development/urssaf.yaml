# Fictional, model-labelled letters with sender_type urssaf. The rules are tuned to them.
- id: urssaf_001
  sender_type: urssaf
  letter_date: 2027-01-06
  deadline: 2027-02-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Urssaf
    Au service de notre protection sociale
    Urssaf Pays de la Loire
    Mme Hannah WEISSMAN
    7 rue des Ardoisiers
    49800 TRELAZE
    SIRET 000 418 772 00014
    Le 6 janvier 2027
    Objet : votre première déclaration
    Madame,
    Vous êtes auto-entrepreneur depuis le 15 juillet 2026.
    Votre chiffre d'affaires du 15/07/2026 au 31/12/2026
    est à déclarer au plus tard le 1er février 2027,
    même s'il est nul, sur autoentrepreneur.urssaf.fr.
    Échéances suivantes : 30 avril 2027, 2 août 2027.
    Cordialement,
    Votre conseiller Urssaf
- id: urssaf_002
  sender_type: urssaf
  letter_date: 2027-03-17
  deadline: 2027-04-17
  amount: {eur: 1323.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF ILE-DE-FRANCE
    93518 M0NTREUIL CEDEX
    Recommande avec avis de reception
    MISE EN DEMEURE
    Le l7 mars 2027
    M. Tariq MAHMOOD
    22 rue des Plaines, 95200 SARCELLES
    Motif : absence de versement
    Periode : 4e trimestre 2026, exigible le 01/02/2027
    Cotisations 1 26O,00
    Majorations de retard 63,00
    Versements 0,00
    Total a payer 1 323,00 €
    Versements pris en compte jusqu'au 12/03/2027.
    Vous etes mis en demeure de regler cette somme dans le
    delai d'un mois a compter de la reception. A defaut,
    une contrainte sera signifiee par commissaire de justice.
    Recours amiable possible dans les deux mois.
    Le directeur
- id: urssaf_003
  sender_type: urssaf
  letter_date: 2026-09-09
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Urssaf Bretagne
    Notification d'affiliation
    M. Callum FRASER
    1 venelle du Goémon
    29100 DOUARNENEZ
    Rennes, le 9 septembre 2026
    Monsieur,
    Votre micro-entreprise est affiliée à compter du
    1er septembre 2026. Activité : traduction.
    Périodicité choisie : trimestrielle.
    Nous vous écrirons avant votre première déclaration.
    Soyez vigilant : des sociétés privées envoient aux
    créateurs des bulletins d'inscription à un « registre »
    ou à un annuaire, qui ressemblent à des factures.
    Ces offres sont facultatives. Ne les payez pas.
    L'immatriculation est gratuite.
    Le directeur régional
    www.urssaf.fr
- id: urssaf_004
  sender_type: urssaf
  letter_date: 2027-05-27
  deadline: 2027-06-15
  amount: {eur: 2070.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF RHÔNE-ALPES
    Compte 827 0000 2184 4410
    Madame Ioana DUMITRU
    35 avenue des Noyers
    26000 VALENCE
    À Vénissieux, le 27 mai 2027
    Accord de délai de paiement
    Madame,
    Nous vous accordons un échéancier pour vos cotisations,
    dont le montant s'élève à 2 070,00 €.
    Vous réglerez par virement :
    690,00 € le 15 juin 2027
    690,00 € le 15 juillet 2027
    690,00 € le 16 août 2027
    Cet accord, qui répond à votre demande du 20 mai,
    suppose le paiement des cotisations courantes.
    Votre gestionnaire
- id: urssaf_005
  sender_type: urssaf
  letter_date: 2026-11-26
  deadline: null
  amount: {eur: 174.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Aquitaine
    Service comptabi1ite
    M. Joao Pedro TEIXEIRA
    l0 rue des Chocolatiers
    641OO BAYONNE
    Le 26/1l/2026
    Objet : compte crediteur
    Monsieur,
    Vous avez corrige le 9 novembre 2026 votre chiffre
    d'affaires du 3e trimestre, ramene a 4 150 €.
    Votre compte presente un excedent de 174,00 € en
    votre faveur.
    Nous le virerons sous dix jours sur le compte
    bancaire que vous avez deja enregistre.
    Aucune demarche n'est necessaire.
    Le directeur comptable
- id: urssaf_006
  sender_type: urssaf
  letter_date: 2027-04-12
  deadline: 2027-04-30
  amount: {eur: 742.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    autoentrepreneur.urssaf.fr
    Urssaf Languedoc-Roussillon
    Récapitulatif de déclaration
    Document édité le 12/04/2027
    Mme Noor AL-KHATIB
    4 placette des Arceaux Bleus
    34200 SETE
    Période : du 01/01/2027 au 31/03/2027
    Déclaration reçue le 11/04/2027
    Chiffre d'affaires déclaré : 3 500 €
    Taux appliqué : 21,20 %
    Montant dû : 742 €
    Date d'exigibilité : 30/04/2027
    Aucun paiement n'est enregistré à ce jour.
    Il vous reste à payer en ligne pour éviter
    des majorations de retard.
- id: urssaf_007
  sender_type: urssaf
  letter_date: 2027-02-10
  deadline: 2027-04-10
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Urssaf Normandie
    Monsieur Idriss MAHAMAT
    53 quai des Morutiers
    76600 LE HAVRE
    Rouen, le 10 février 2027
    Objet : demande d'Acre
    Monsieur,
    Cette aide devait être demandée dans les 60 jours
    suivant votre début d'activité du 5 octobre 2026.
    Votre formulaire, reçu le 25 janvier 2027, est tardif.
    Nous avons le regret de rejeter votre demande.
    Il vous est possible de saisir la commission de recours
    amiable, sous peine de forclusion, dans un délai de deux
    mois à réception de cette décision.
    Le responsable de secteur
- id: urssaf_008
  sender_type: urssaf
  letter_date: 2027-08-05
  deadline: 2027-08-27
  amount: null
  is_scam: false
  is_serious: false
  text: |
    URSSAF Pr0vence-Alpes-Cote d'Azur
    Gestion des comptes
    M. Levan BERIDZE
    29 rue des Remparts Vieux
    84OOO AVIGNON
    Marseille, le 5 aout 2027
    Monsieur,
    Une plateforme de livraison nous a transmis vos
    recettes du ler janvier au 31 decembre 2026.
    Elles different de vos declarations.
    Merci de deposer votre livre des recettes dans la
    messagerie de votre espace sur urssaf.fr.
    Reponse attendue avant le : 27.O8.2027
    Vous beneficiez du droit a l'erreur institue par
    la loi du 10 aout 2018.
    Votre conseillere
- id: urssaf_009
  sender_type: urssaf
  letter_date: 2026-10-15
  deadline: null
  amount: {eur: 18640.00, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Centre-Val de Loire
    ATTESTATION FISCALE 2025
    Régime micro-social
    Délivrée le 15 octobre 2026
    Mme Yuki TANABE
    6 levée des Saules
    41000 BLOIS
    Code de sécurité : K7T2-QQ41-ZB90
    Madame,
    Nous attestons que vous avez déclaré, pour la période
    du 1er janvier au 31 décembre 2025, un chiffre
    d'affaires total de 18 640 €.
    Vous êtes à jour de vos obligations au 30/09/2026.
    Ce document n'est pas un appel de cotisations.
    La directrice
- id: urssaf_010
  sender_type: urssaf
  letter_date: 2027-09-20
  deadline: 2027-09-30
  amount: {eur: 96.48, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Cesu, un service des Urssaf
    Urssaf service Cesu
    N° employeur : Z 448 120 977
    Mme Margaret ELLWOOD
    Le Vieux Pressoir
    16500 CONFOLENS
    Saint-Étienne, le 20 septembre 2027
    Madame,
    Votre banque a rejeté notre prélèvement du
    31 août 2027, relatif au salaire net de 144,00 €
    déclaré pour juin.
    Nous vous demandons de régler les cotisations,
    soit 96€48, sous dix jours.
    Vous pouvez payer par carte bancaire depuis votre
    compte sur www.cesu.urssaf.fr.
    Pensez à y vérifier vos coordonnées bancaires.
    Le service recouvrement
- id: urssaf_011
  sender_type: urssaf
  letter_date: 2027-03-16
  deadline: 2027-04-16
  amount: {eur: 1098.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Île-de-France
    MISE EN DEMEURE
    Montreuil, le 16 mars 2027
    N° de compte : 117 1563 2214

    Période              Cotisations    Majorations    Total
    3e trimestre 2026    520,00         26,00          546,00
    4e trimestre 2026    526,00         26,00          552,00
    Total à payer : 1 098,00 €
    Nous vous mettons en demeure de régler cette somme dans le délai d'un mois à compter
    de la réception de la présente. À défaut, une contrainte pourra vous être signifiée par
    commissaire de justice.
- id: urssaf_012
  sender_type: urssaf
  letter_date: 2026-10-02
  deadline: 2026-10-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    URSSAF Bretagne - Service auto-entrepreneurs
    Le 2 octobre 2026

    Bonjour,
    N'oubliez pas de déclarer votre chiffre d'affaires du 3e trimestre, même nul, entre le
    5 octobre et le 31 octobre 2026 sur autoentrepreneur.urssaf.fr.
    Méfiez-vous des courriers de sociétés privées proposant une inscription payante à un
    registre : ces offres sont facultatives et sans lien avec l'Urssaf.
- id: urssaf_013
  sender_type: urssaf
  letter_date: 2027-06-21
  deadline: null
  amount: {eur: 318.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Aquitaine
    A Bruges, le 21 juin 2027

    Madame,
    Après régularisation de vos cotisations 2026, votre compte présente un crédit de
    318 €. Nous vous rembourserons cette somme sous 30 jours.
    Cordialement,
- id: urssaf_014
  sender_type: urssaf
  letter_date: 2026-12-10
  deadline: null
  amount: {eur: 2460.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF RHÔNE-ALPES
    Vénissieux, le 10 décembre 2026
    Votre échéancier de cotisations provisionnelles 2027

    Monsieur,
    Sur la base d'un revenu 2025 de 5 900 €, vos cotisations s'élèvent à 2 460 €.
    Vous avez choisi le prélèvement automatique trimestriel.
    05/02/2027   615 €
    05/05/2027   615 €
    05/08/2027   615 €
    05/11/2027   615 €
- id: urssaf_015
  sender_type: urssaf
  letter_date: 2027-05-11
  deadline: 2027-06-05
  amount: {eur: 1530.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Urssaf PACA
    TSA 30136
    Le 11 mai 2027

    Madame,
    Nous acceptons votre demande de délai. Vous réglerez la somme de 1 530 € en six versements
    de 255 €, le 5 de chaque mois, le premier devant intervenir le 5 juin 2027 et le dernier le
    5 novembre 2027.
- id: urssaf_016
  sender_type: urssaf
  letter_date: 2027-02-09
  deadline: 2027-03-01
  amount: {eur: 264.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF LORRAINE
    METZ, LE 09 FEVRIER 2027
    AVIS AMIABLE
    VOTRE PRELEVEMENT DU 31 JANVIER A ETE REJETE. LA SOMME DE 264 EUROS EST A
    NOUS ADRESSER AVANT
    LE 1ER MARS 2027.
- id: urssaf_017
  sender_type: urssaf
  letter_date: 2026-07-16
  deadline: 2026-07-31
  amount: {eur: 437.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    urssaf.fr
    Au service de notre protection sociale
    Date : 16 juillet 2026
    Accusé de réception de déclaration - 2e trimestre 2026
    Chiffre d'affaires déclaré : 2 040 €
    Cotisations : 433 €
    Formation professionnelle : 4 €
    Montant dû : 437 €
    Date d'exigibilité : 31 juillet 2026
    Aucun paiement n'a encore été enregistré.
    Prochaine déclaration : avant le 2 novembre 2026
- id: urssaf_018
  sender_type: urssaf
  letter_date: 2027-01-15
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    URSSAF Centre-Val de Loire
    Orléans, le 15 janvier 2027
    Notification d'affiliation

    Madame,
    Votre micro-entreprise est immatriculée depuis le 4 janvier 2027. L'Acre vous est accordée jusqu'au
    31 décembre 2027.
    Votre inscription au registre national des entreprises est gratuite. Des sociétés privées peuvent
    vous réclamer 200 € pour figurer dans un annuaire. Ces offres commerciales n'ont aucun lien avec
    l'administration.
- id: urssaf_019
  sender_type: urssaf
  letter_date: 2026-09-09
  deadline: 2026-09-24
  amount: {eur: 2207.14, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF DE PICARDIE
    DERNIER AVIS AVANT POURSUITES
    Amiens, le 9 septembre 2026

    Monsieur,
    Notre mise en demeure du 15 juillet, qui vous laissait un mois pour payer, est restée sans suite.
    Votre compte demeure débiteur de 2 207,14 €. Seul un règlement intervenant sous 15 jours évitera
    la transmission à un commissaire de justice.
- id: urssaf_020
  sender_type: urssaf
  letter_date: 2027-10-11
  deadline: 2027-11-05
  amount: {eur: 842.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Midi-Pyrénées
    Nous contacter : 3698
    Références : Siret 912 345 678 00014
    A Labège, le 11 octobre 2027
    RÉGULARISATION DES COTISATIONS 2026

    Madame,
    Revenus déclarés le 02/06/2027 : 18 400 €
    Cotisations définitives : 7 962 €
    Cotisations provisionnelles déjà appelées : 7 120 €
    Régularisation : 842 €
    Ce complément est à acquitter pour l'échéance du 5 novembre 2027, par télépaiement.
    Après cette date, une majoration de 5 % (42 €) sera appliquée.
    Webinaire retraite le 21 octobre 2027 à 11h.
- id: urssaf_021
  sender_type: urssaf
  letter_date: 2026-11-05
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    URSSAF Franche-Comté
    ATTESTATION DE VIGILANCE
    Besançon, le 5/11/2026
    Vous êtes à jour de vos obligations de déclaration et de paiement au 31/10/2026.
    Ce document peut être vérifié sur urssaf.fr jusqu'au 05/05/2027.
    Votre donneur d'ordre doit vous le redemander tous les six mois.
- id: urssaf_022
  sender_type: urssaf
  letter_date: 2026-05-13
  deadline: 2026-05-31
  amount: {eur: 58.90, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF Poitou-Charentes
    Poitiers, le 13 mai 2026
    Relance pour absence de déclaration

    Monsieur,
    Votre déclaration du 1er trimestre, attendue pour le 30 avril 2026, ne nous est pas parvenue.
    Une pénalité de 58,90 € a été appliquée. Déclarez et payez en ligne d'ici le 31 mai.
    À défaut, vos cotisations seront calculées sur une base forfaitaire de 9 712 €.
- id: urssaf_023
  sender_type: urssaf
  letter_date: 2027-07-20
  deadline: null
  amount: {eur: 126.00, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Bourgogne
    Dijon, le 20 juillet 2027

    Madame,
    Nous vous accordons la remise totale de vos majorations de retard, soit 126 €. Votre compte est soldé.
    Cette décision peut être contestée devant le tribunal judiciaire dans les deux mois.
- id: urssaf_024
  sender_type: urssaf
  letter_date: 2027-03-08
  deadline: 2027-03-23
  amount: {eur: 1310.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF NORD - PAS-DE-CALAIS
    CONTRAINTE
    Délivrée le 8 mars 2027 à Lille
    Mise en demeure du 12/01/2027
    Cotisations 1 400,00 €
    Majorations 70,00 €
    Versements - 160,00 €
    Sommes restant dues 1 310,00 €
    Le débiteur peut former opposition dans les quinze jours à compter de la notification.
- id: urssaf_025
  sender_type: urssaf
  letter_date: 2026-08-25
  deadline: null
  amount: {eur: 264.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Pays de la Loire
    Nantes, le 25 août 2026

    Monsieur,
    Vous avez réglé deux fois l'échéance du 31 juillet (264 €). L'excédent fera l'objet d'un virement à votre
    profit au plus tard le 10 septembre 2026.
- id: urssaf_026
  sender_type: urssaf
  letter_date: 2026-11-19
  deadline: 2026-12-04
  amount: {eur: 734.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF Languedoc-Roussillon
    23 allée de Delos - 34965 Montpellier
    Compte cotisant : 917 0000 1245 3321
    Montpellier, le 19 novembre 2026
    Objet : Relance amiable

    Monsieur,
    Sauf erreur de notre part, les cotisations du 3e trimestre 2026, exigibles le 31 octobre 2026, n'ont pas été
    réglées.
    Chiffre d'affaires déclaré | 3 300,00 €
    Cotisations | 699,00 €
    Majorations de retard | 35,00 €
    Total dû | 734,00 €
    Nous vous invitons à régulariser sous 15 jours.
    Prochaine échéance : 31 janvier 2027.
    Option pour le versement libératoire : à demander avant le 30 novembre 2026 si vous y avez intérêt.
- id: urssaf_027
  sender_type: urssaf
  letter_date: 2027-04-05
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Urssaf Alsace
    Strasbourg, le 5 avril 2027
    Objet : Changement d'adresse

    Madame,
    Nous avons enregistré votre nouvelle adresse à la date du 1er avril 2027. Un nouvel avis de situation vous
    sera envoyé avant le 30 avril 2027.
    Votre gestionnaire
    Rappel : les déclarations trimestrielles se font avant le 30 avril, le 31 juillet, le 31 octobre et le 31 janvier.
    Seuil de TVA : 37 500 €.
- id: urssaf_028
  sender_type: urssaf
  letter_date: 2027-09-03
  deadline: null
  amount: {eur: 512.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF Champagne-Ardenne
    Reims, le 3 septembre 2027
    Avis de prélèvement

    Monsieur,
    Suite à votre déclaration d'août (chiffre d'affaires : 2 415 €), vos cotisations s'établissent à 512,00 €.
    Conformément à votre mandat SEPA, ce montant sera débité le 30 septembre 2027.
    Date d'exigibilité : 30/09/2027
    Veuillez vous assurer que votre compte est approvisionné à cette date.
- id: urssaf_029
  sender_type: urssaf
  letter_date: 2026-02-26
  deadline: 2026-03-20
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Urssaf Corse
    Ajaccio, le 26 février 2026
    AVIS DE CONTRÔLE

    Madame,
    Je me présenterai à votre établissement le vendredi 20 mars 2026 vers 9 heures pour vérifier la période du
    1er janvier 2024 au 31 décembre 2025. Le contrôle ne pourra excéder trois mois.
    À l'issue, vous disposerez de 30 jours pour répondre à la lettre d'observations.
    L'inspecteur du recouvrement
- id: urssaf_030
  sender_type: urssaf
  letter_date: 2027-01-07
  deadline: 2027-02-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Urssaf Limousin
    Limoges, le 7 janvier 2027
    Votre calendrier de déclarations 2027

    Madame,
    Vous avez opté pour la déclaration trimestrielle.
    Période            Ouverture      Date limite
    4e trim. 2026      01/01/2027     01/02/2027
    1er trim. 2027     01/04/2027     30/04/2027
    2e trim. 2027      01/07/2027     02/08/2027
    Une pénalité de 58,90 € s'applique par déclaration manquante.
- id: urssaf_031
  sender_type: urssaf
  letter_date: 2026-06-05
  deadline: 2026-08-05
  amount: null
  is_scam: false
  is_serious: false
  text: |
    URSSAF Bretagne
    Rennes, le 5 juin 2026

    Monsieur,
    Votre demande d'Acre a été déposée le 20 mai 2026, soit plus de 60 jours après le début de votre activité. Nous ne
    pouvons y donner suite.
    Vous avez la faculté de saisir la commission de recours amiable sous deux mois.
- id: urssaf_032
  sender_type: urssaf
  letter_date: 2027-08-06
  deadline: 2027-08-31
  amount: {eur: 391.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Normandie
    Rouen, le 6 août 2027
    Siret : 901 234 567 00019

    Monsieur,
    Vous avez déclaré 1 845 € de chiffre d'affaires pour juillet, sans valider le paiement.
    Cotisations dues : 391,00 €
    À payer au plus tard le : 31/08/2027
    Facturation électronique obligatoire au 1er septembre 2027.
- id: urssaf_033
  sender_type: urssaf
  letter_date: 2026-04-28
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    URSSAF Île-de-France
    Le 28 avril 2026

    Madame,
    Votre cessation d'activité au 31 mars 2026 est enregistrée et votre compte est radié. Vous êtes à jour de vos
    cotisations. Une attestation vous sera transmise dans un délai de 30 jours.
- id: urssaf_034
  sender_type: urssaf
  letter_date: 2026-03-31
  deadline: 2026-04-30
  amount: {eur: 1893.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF AQUITAlNE
    3 rue Theodore Blanc 33520 Bruges
    A Bruges, le 31 mars 2O26
    M. PEREIRA Joao
    MISE EN DEMEURE
    Periode Cotisations Majorations Versements
    3E TRIM 25 1 100,00 55,00 250,00
    4E TRIM 25 941,00 47,00 0,00
    TOTAL A PAYER 1 893,OO
    Versements enregistres jusqu'au 26/03/2026.
    Vous etes tenu de regulariser dans le delai d'un
    mois a compter de la reception de la presente.
    A defaut, une contrainte vous sera signifiee par
    commissaire de justice.
    Art. L244-2 du code de la securite sociale
- id: urssaf_035
  sender_type: urssaf
  letter_date: 2026-05-12
  deadline: 2026-06-05
  amount: {eur: 1260.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Bretagne
    Auto-entrepreneurs
    Rennes, le 12/05/2026
    Mme POPESCU Ioana
    Madame,
    Suite à votre demande du 28/04/2026, nous vous
    accordons un délai pour votre dette de 1 260,00 €.
    Vous réglerez vous-même par carte ou virement :
    N° Échéance Montant
    1 05/06/2026 315,00 €
    2 05/07/2026 315,00 €
    3 05/08/2026 315,00 €
    4 05/09/2026 315,00 €
    Tout retard rend cet accord caduc.
    Votre gestionnaire
- id: urssaf_036
  sender_type: urssaf
  letter_date: 2026-01-14
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Urssaf Île-de-France
    93518 Montreuil Cedex
    Le 14 janvier 2026
    Mme FERREIRA Bruna
    Notification d'affiliation
    Madame,
    Votre activité est enregistrée depuis le 5 janvier 2026.
    Cette affiliation est gratuite.
    Des sociétés privées envoient des factures de
    200 à 300 € pour un « registre » à régler sous
    8 jours : ne les payez pas.
    Votre calendrier déclaratif vous parviendra
    avant le 31 mars 2026.
    Le directeur
    autoentrepreneur.urssaf.fr
- id: urssaf_037
  sender_type: urssaf
  letter_date: 2027-01-04
  deadline: 2027-02-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Urssaf Rhone-Alpes
    Venissieux, le 4 janv. 2027
    M. LIMA Rafael
    SIRET 912 004 771 00018
    Monsieur,
    Votre declaration de chiffre d'affaires est ouverte.
    Periode Ouverture Exigibilite
    4e trim. 2026 01/01/2027 O1/02/2027
    1er trim. 2027 01/04/2027 30/04/2027
    Declarez au plus tard a la date d'exigibilite,
    meme si votre chiffre d'affaires est nul.
    Pour memoire, 3e trimestre declare : 5 240 €
    Tout oubli entraine une penalite.
    Votre Urssaf
    3698
- id: urssaf_038
  sender_type: urssaf
  letter_date: 2026-06-22
  deadline: null
  amount: {eur: 418.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Provence-Alpes-Côte d'Azur
    20 avenue Viton, Marseille
    Le 22 juin 2026
    M. ROSSI Matteo
    Compte 937 2066 41877
    Régularisation de vos cotisations 2025
    Monsieur,
    L'administration fiscale nous a transmis vos revenus
    déclarés le 19 mai 2026 : 17 300 €.
    Cotisations provisionnelles réglées 7 902 €
    Cotisations définitives 7 484 €
    Votre compte présente un excédent de 418 €,
    qui vous sera restitué dans un délai d'un mois.
    Aucune action de votre part n'est nécessaire.
    Cordialement,
    Le directeur
- id: urssaf_039
  sender_type: urssaf
  letter_date: 2026-09-07
  deadline: 2026-09-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    URSSAF
    Service Pajemploi
    43013 Le Puy-en-Velay Cedex
    Le 7 septembre 2026
    Mme MARTINEZ Sofia
    N° employeur Y41 882 019
    Madame,
    Votre déclaration d'août, saisie le 31/08/2026,
    indique un salaire net de 612,00 €.
    Le nombre d'heures ne correspond pas au contrat.
    Nous restons dans l'attente d'une copie de celui-ci,
    que vous pouvez déposer dans votre messagerie
    jusqu'au 28 septembre 2026.
    Le complément de libre choix du mode de garde ouvert
    par votre Caf sera calculé sous 5 jours après réception.
    Votre conseiller Urssaf
- id: urssaf_040
  sender_type: urssaf
  letter_date: 2026-10-26
  deadline: 2026-11-05
  amount: {eur: 742.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Lorraine
    Travailleurs independants
    Metz, le 26/1O/2026
    M. BERISHA Arben
    APPEL DE COTISATlONS
    4e trimestre 2026
    Maladie-maternite 64
    Retraite de base 342
    Retraite complementaire 131
    Allocations familiales 0
    CSG-CRDS 205
    Montant a payer (en euros) 742
    Date d'exigibilite O5 novembre 2026
    Reglez par telepaiement sur urssaf.fr
    Base de calcul : revenus 2025 declares le 02/06/2026
    Des majorations s'appliquent en cas de retard.
- id: urssaf_041
  sender_type: urssaf
  letter_date: 2026-02-17
  deadline: null
  amount: {eur: 18460.00, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Pays de la Loire
    ATTESTATION FISCALE 2025
    Auto-entrepreneur
    Nantes, le 17 février 2026
    Mme OLIVEIRA Camila
    SIRET 903 118 442 00012
    Nous attestons que vous avez déclaré, pour la période
    du 1er janvier au 31 décembre 2025 :
    Ventes de marchandises 2 100 €
    Prestations de services 16 360 €
    Chiffre d'affaires total 18 460 €
    Vous n'avez pas opté pour le versement libératoire
    de l'impôt sur le revenu.
    Ces données sont transmises à la Direction générale
    des finances publiques.
    Document à conserver
- id: urssaf_042
  sender_type: urssaf
  letter_date: 2026-12-11
  deadline: null
  amount: {eur: 2640.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Centre-Val de Loire
    Olivet, le 11 décembre 2026
    Mme Hanna BONDAR
    Profession libérale
    Vos cotisations provisionnelles 2027
    Madame,
    Calculées sur votre revenu 2025, elles s'élèvent
    au total à 2 640 €.
    Vous avez choisi le prélèvement automatique trimestriel.
    05 février 2027 660 €
    05 mai 2027 660 €
    05 août 2027 660 €
    05 novembre 2027 660 €
    Mandat SEPA signé le 09/01/2025
    Ces sommes seront débitées sans démarche de votre part.
    Le directeur
- id: urssaf_043
  sender_type: urssaf
  letter_date: 2026-04-15
  deadline: 2026-05-21
  amount: null
  is_scam: false
  is_serious: false
  text: |
    URSSAF MIDI-PYRÉNÉES
    Département contrôle
    Labège, le 15 avril 2026
    M. Mehmet ARSLAN
    Restauration rapide
    AVIS DE CONTRÔLE
    Monsieur,
    Je me présenterai dans votre établissement le
    jeudi 21 mai 2026 vers 9 h 30 afin de vérifier
    l'application de la législation à compter du
    1er janvier 2023.
    Votre présence est nécessaire. Tenez à ma disposition
    le livre des recettes, les relevés de banque et
    les avis d'imposition.
    Vous pouvez être assisté du conseil de votre choix.
    L'inspectrice du recouvrement
    Article R243-59 du code de la sécurité sociale
- id: urssaf_044
  sender_type: urssaf
  letter_date: 2026-08-17
  deadline: 2026-08-31
  amount: {eur: 356.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Alsace
    TSA 60003 Strasbourg
    Le 17 aout 2O26
    Mme OZTURK Selin
    AVIS AMIABLE
    Madame,
    Votre telepaiement du 31 juillet 2026 a ete rejete
    par votre banque (provision insuffisante).
    2e trimestre 2026
    Chiffre d'affaires declare 1 680 €
    Cotisations restant dues 356 €
    Aucune majoration ne sera appliquee si votre
    reglement intervient d'ici au 3l aout.
    Rendez-vous sur autoentrepreneur.urssaf.fr.
    Prochaine declaration : 2 novembre 2026
    Votre gestionnaire
- id: urssaf_045
  sender_type: urssaf
  letter_date: 2026-11-27
  deadline: 2026-12-07
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Urssaf Normandie
    Centre de gestion des auto-entrepreneurs
    Le 27 novembre 2026
    M. Jean-Robert PIERRE
    Objet : immatriculation en attente
    Monsieur,
    Le guichet unique nous a transmis votre déclaration de
    début d'activité au 16 novembre 2026.
    La copie de votre titre de séjour est illisible.
    Merci d'en déposer une nouvelle, recto verso, sous
    10 jours calendaires, par la messagerie de urssaf.fr.
    Votre attestation sera alors disponible sous 72 heures.
    Nous ne vous demanderons jamais votre mot de passe.
    Cordialement,
    Votre conseiller
- id: urssaf_046
  sender_type: urssaf
  letter_date: 2027-04-05
  deadline: 2027-04-30
  amount: null
  is_scam: false
  is_serious: false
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
- id: urssaf_047
  sender_type: urssaf
  letter_date: 2027-01-29
  deadline: 2027-02-28
  amount: {eur: 1905.00, direction: due}
  is_scam: false
  is_serious: false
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
- id: urssaf_048
  sender_type: urssaf
  letter_date: 2027-02-12
  deadline: null
  amount: {eur: 168.62, direction: due}
  is_scam: false
  is_serious: false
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
- id: urssaf_049
  sender_type: urssaf
  letter_date: 2026-06-23
  deadline: null
  amount: {eur: 617.00, direction: refund}
  is_scam: false
  is_serious: false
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
- id: urssaf_050
  sender_type: urssaf
  letter_date: 2027-03-16
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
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
- id: urssaf_051
  sender_type: urssaf
  letter_date: 2026-09-03
  deadline: 2026-09-21
  amount: {eur: 1451.00, direction: due}
  is_scam: false
  is_serious: false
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
- id: urssaf_052
  sender_type: urssaf
  letter_date: 2027-04-13
  deadline: 2027-05-05
  amount: {eur: 1174.00, direction: due}
  is_scam: false
  is_serious: false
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
- id: urssaf_053
  sender_type: urssaf
  letter_date: 2026-10-09
  deadline: 2026-11-17
  amount: null
  is_scam: false
  is_serious: false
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
- id: urssaf_054
  sender_type: urssaf
  letter_date: 2027-05-19
  deadline: 2027-05-29
  amount: {eur: 186.30, direction: due}
  is_scam: false
  is_serious: false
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
- id: urssaf_055
  sender_type: urssaf
  letter_date: 2027-02-11
  deadline: 2027-03-15
  amount: null
  is_scam: false
  is_serious: false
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
- id: urssaf_056
  sender_type: urssaf
  letter_date: 2026-08-31
  deadline: 2026-09-30
  amount: {eur: 1323.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Aquitaine
    TSA 40017
    Recommandé avec AR
    Bruges, le 31 août 2026
    MME KOVAL OLENA
    3 ALLÉE DES PINS
    33600 PESSAC
    Compte 727 000006 5512
    MISE EN DEMEURE
    Motif : absence de versement
    Période Cotisations Majorations
    1er trim. 2026 700,00 35,00
    2e trim. 2026 560,00 28,00
    Sous-total 1 260,00 63,00
    TOTAL À PAYER 1 323,00 €
    Versements enregistrés jusqu'au 26/08/2026.
    Vous disposez d'un délai d'un mois à compter
    de la réception de la présente pour
    vous acquitter de votre dette.
    À défaut, une contrainte sera signifiée
    par commissaire de justice.
    Recours amiable possible dans les deux mois.
    Art. L. 244-2 du code de la sécurité sociale
    Le directeur
- id: urssaf_057
  sender_type: urssaf
  letter_date: 2027-03-10
  deadline: 2027-04-05
  amount: {eur: 960.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF Bretagne
    Rennes, le 1O mars 2027
    M. Joao MENDES
    SIRET 901 224 518 00017
    Objet : accord de delai de paiement
    Monsieur,
    Suite a votre demande du 2 mars, nous acceptons
    d'echelonner votre dette de 960,00 €.
    N° Date Montant
    1 O5/04/2027 320,00 €
    2 05/05/2027 320,00 €
    3 05/06/2027 320,00 €
    Effectuez chaque versement par carte en ligne.
    Tout retard annule le present accord.
    Votre gestionnaire
- id: urssaf_058
  sender_type: urssaf
  letter_date: 2027-02-04
  deadline: null
  amount: {eur: 18420.00, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Urssaf
    Service auto-entrepreneur
    Le 4 février 2027
    Mme Camila ROJAS
    SIRET 889 410 332 00021
    ATTESTATION FISCALE 2026
    Nous attestons que le chiffre d'affaires déclaré
    du 1er janvier au 31 décembre 2026
    s'élève à 18 420 €.
    dont prestations de services 15 100 €
    dont ventes 3 320 €
    Vous n'avez pas opté pour le versement libératoire.
    Ce document est à conserver.
    Code de sécurité : K7PL22QX
    Le directeur
- id: urssaf_059
  sender_type: urssaf
  letter_date: 2026-12-09
  deadline: null
  amount: {eur: 187.44, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Urssaf service Cesu
    Saint-Étienne, le 9 décembre 2026
    Mme Helen BROOKS
    N° employeur Z4418820
    AVIS DE PRÉLÈVEMENT
    Salariée : Mme Costa
    Période d'emploi : novembre 2026
    Heures : 20
    Salaire net déclaré : 260,00 €
    Cotisations salariales 73,10 €
    Cotisations patronales 114,34 €
    Montant total prélevé : 187,44 €
    Date de prélèvement : 31 décembre 2026
    Compte se terminant par 4471
    Aucune action n'est nécessaire.
- id: urssaf_060
  sender_type: urssaf
  letter_date: 2026-10-02
  deadline: 2026-11-02
  amount: null
  is_scam: false
  is_serious: false
  text: |
    URSSAF Provence-Alpes-Côte d'Azur
    Marseille, le 2 octobre 2026
    M. Diego VARGAS
    Auto-entrepreneur depuis le 06/04/2026
    Objet : votre première déclaration
    Monsieur,
    Votre déclaration de chiffre d'affaires
    est ouverte depuis le 1er octobre.
    Période : du 06/04/2026 au 30/09/2026
    Date limite de déclaration : 2 novembre 2026
    Elle est obligatoire même pour 0 €.
    Chaque déclaration manquante expose
    à une pénalité de 60,10 €.
    Seul site officiel : autoentrepreneur.urssaf.fr
    Votre conseiller
- id: urssaf_061
  sender_type: urssaf
  letter_date: 2027-06-21
  deadline: null
  amount: {eur: 642.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    URSSAF RHÔNE-ALPES
    Travailleurs indépendants
    TSA 61021
    Mme Yuki TANAKA
    Traductrice
    8 montée des Soeurs
    69004 LYON
    Vénissieux, le 21 juin 2027
    Régularisation des cotisations 2026
    Madame,
    Vos revenus nous ont été transmis
    par l'administration fiscale le 02/06/2027.
    Revenu professionnel 19 300 €
    Cotisations provisionnelles 7 410 €
    Cotisations définitives 6 768 €
    Différence -642 €
    Votre compte est créditeur de 642 €.
    Nous vous rembourserons ce montant
    au plus tard le 21 juillet 2027.
    Votre nouvel échéancier fera l'objet
    d'un envoi séparé.
    Art. L. 131-6-2 du code de la sécurité sociale
    Cordialement,
    Le directeur régional
- id: urssaf_062
  sender_type: urssaf
  letter_date: 2027-01-20
  deadline: 2027-02-05
  amount: {eur: 1094.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Île-de-France
    93518 MONTREUIL CEDEX
    Le 20 janvier 2027
    M. Tariq MAHMOOD
    Artisan peintre
    31 rue des Prés
    77500 CHELLES
    N° de compte 117 000155 8820
    APPEL DE COTISATIONS
    1er trimestre 2027
    Base provisoire : 11 200 €
    Maladie 42 €
    Retraite de base 497 €
    Retraite complémentaire 227 €
    Invalidité-décès 36 €
    CSG-CRDS 292 €
    Montant à payer Date limite
    1 094 € 05/02/2027
    Vous n'avez pas opté pour le prélèvement.
    Réglez par télépaiement sur urssaf.fr.
    Échéances suivantes :
    5 mai, 5 août et 5 novembre 2027
    Tout retard entraîne une majoration de 5 %.
    Le directeur
- id: urssaf_063
  sender_type: urssaf
  letter_date: 2026-05-05
  deadline: 2026-05-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    URSSAF LORRAINE
    Departement controle
    Metz, le 5 mai 2O26
    M. Kemal AYDIN
    Restauration rapide
    AVIS DE CONTROLE
    Monsieur,
    Je me presenterai dans votre etablissement
    le jeudi 28 mai 2026 vers 9h3O
    pour verifier la periode ouverte le ler janvier 2024.
    Merci d'etre present avec vos livres de recettes
    et toute facture superieure a 150 €.
    Vous pouvez vous faire assister d'un conseil.
    Art. R. 243-59 du code de la securite sociale
    L'inspectrice du recouvrement
- id: urssaf_064
  sender_type: urssaf
  letter_date: 2026-11-16
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Urssaf Centre-Val de Loire
    Le 16 novembre 2026
    Mme Sofia MARINO
    Notification d'affiliation
    Madame,
    Votre activité de coiffure à domicile est
    enregistrée depuis le 2 novembre 2026.
    Votre inscription est gratuite.
    Des sociétés privées envoient des factures
    d'environ 200 € pour un « registre » ou un
    affichage, à payer sous 8 jours.
    Ces offres ne viennent pas de nous : ignorez-les.
    Nous vous enverrons votre calendrier
    avant le 15 décembre.
    Le directeur
- id: urssaf_065
  sender_type: urssaf
  letter_date: 2027-04-14
  deadline: 2027-04-24
  amount: {eur: 318.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF Midi-Pyrénées
    Service recouvrement amiable
    31061 TOULOUSE CEDEX 9
    M. Ousmane NDIAYE
    Coursier
    5 rue des Violettes
    31200 TOULOUSE
    SIRET 912 004 771 00013
    Labège, le 14 avril 2027
    Dernier avis avant poursuites
    Monsieur,
    Votre télépaiement du 1er février 2027
    a été refusé par votre banque.
    Période : 4e trimestre 2026
    Chiffre d'affaires déclaré 2 900 €
    Cotisations 618 €
    Acompte du 10/03/2027 300 €
    Solde débiteur 318 €
    Nous vous invitons à solder votre compte
    sous dix jours.
    À défaut, des frais de commissaire
    de justice s'y ajouteront.
    Contact : 3698
    Votre gestionnaire
- id: urssaf_066
  sender_type: urssaf
  letter_date: 2026-09-09
  deadline: 2026-10-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Urssaf Poitou-Charentes
    Poitiers, le 9 septembre 2026
    Mme Gloria NZE
    Objet : votre demande d'Acre
    Madame,
    Votre demande d'exonération du 25 août 2026
    ne comporte pas l'attestation d'inscription
    à France Travail.
    Vous avez un mois à compter de la date de ce
    courrier pour nous l'envoyer par messagerie.
    Chiffre d'affaires prévu indiqué : 14 000 €.
    Une fois le dossier complet, nous vous
    répondrons sous 30 jours.
    Cordialement,
    Votre conseillère Urssaf
- id: urssaf_067
  sender_type: urssaf
  letter_date: 2026-03-13
  deadline: 2026-03-31
  amount: {eur: 96.30, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Urssaf service Pajemploi
    Le Puy-en-Velay, le l3 mars 2026
    Mme Alina STAN
    N° employeur Y5510288
    Objet : prelevement impaye
    Madame,
    Le prelevement du 6 mars 2026 a ete rejete.
    Garde de fevrier, salaire declare : 540,00 €
    Cotisations totales 421,80 €
    Prise en charge Caf 325,50 €
    Reste a votre charge 96,3O €
    Il ne sera pas represente.
    Faites un virement avant le 31/03/26.
    Aucune majoration n'est appliquee.
    Le directeur
- id: urssaf_068
  sender_type: urssaf
  letter_date: 2027-05-17
  deadline: 2027-07-17
  amount: null
  is_scam: false
  is_serious: false
  text: |
    URSSAF PICARDIE
    Gestion des comptes
    TSA 30044
    M. Sohail AKHTAR
    4 rue du Beffroi
    02100 SAINT-QUENTIN
    Amiens, le l7 mai 2027
    SIREN 940 118 662
    Objet : refus de l'Acre
    Monsieur,
    Vous avez demande le 26 avril 2O27 l'aide
    a la creation d'entreprise pour
    l'activite debutee le ler avril.
    Vous en avez deja beneficie
    jusqu'au 30 juin 2025,
    pour 1 104 € d'exoneration.
    Le delai de trois ans n'etant pas ecoule,
    votre demande est rejetee.
    Vous pouvez saisir la commission de
    recours amiable, a peine de forclusion,
    dans un delai de deux mois
    a compter de cette notification.
    Art. L. 131-6-4 du code de la securite sociale
    Le responsable du service
- id: urssaf_069
  sender_type: urssaf
  letter_date: 2026-07-01
  deadline: 2026-07-31
  amount: {eur: 508.80, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Urssaf - Auto-entrepreneur
    Accusé de déclaration
    Enregistré le 01/07/2026 à 19:42
    Mme Dilnoza KARIMOVA
    SIRET 922 410 087 00019
    Période : 2e trimestre 2026
    Chiffre d'affaires 2 400 €
    Taux 21,20 %
    Cotisations dues 508,80 €
    Paiement enregistré : aucun
    Date d'exigibilité : 31/07/2026
    Validez votre paiement au plus tard à cette date.
    Prochaine déclaration à partir du 01/10/2026.
    Conservez ce justificatif.
    autoentrepreneur.urssaf.fr
- id: urssaf_070
  sender_type: urssaf
  letter_date: 2027-03-01
  deadline: null
  amount: {eur: 87.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Alsace
    Strasbourg, le ler mars 2027
    M. Murat CELIK
    Objet : remise de majorations
    Monsieur,
    Votre demande du 8 fevrier 2O27 est acceptee.
    Vos cotisations de 1 740 € etant soldees,
    les majorations sont annulees en totalite.
    Comme vous les aviez deja payees,
    nous vous remboursons 87,00 €.
    Le virement sera fait dans les 15 jours.
    Votre compte est a jour.
    Recours possible devant le tribunal judiciaire
    dans les deux mois.
    Le directeur
- id: urssaf_071
  sender_type: urssaf
  letter_date: 2026-12-14
  deadline: 2027-01-15
  amount: {eur: 2148.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF NORMANDIE
    Travailleurs independants
    TSA 50100
    M. Ricardo SOUSA
    Macon
    2 route de la Mer
    14150 OUISTREHAM
    Caen, le l4 decembre 2026
    Compte 287 000004 1187
    Notification suite a radiation
    Monsieur,
    Votre activite a cesse le 3O septembre 2026.
    Nous avons calcule vos cotisations
    sur le revenu declare le 02/12/2026.
    Revenu 2026 21 400 €
    Cotisations definitives 8 988 €
    Deja regle 6 840 €
    Complement a payer 2 l48 €
    Ce complement est a regler d'ici le
    15 janv.
    2027.
    Votre mandat de prelevement est clos.
    Un echeancier peut etre demande sur urssaf.fr.
    Le directeur
