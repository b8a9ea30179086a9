# Fictional, model-labelled letters.
- id: held_out_france_travail_01
  text: |
    France Travail
    Agence Lyon Part-Dieu
    Identifiant : 5518204T
    M. Yared GEBRE
    9 rue Paul Bert 69003 Lyon
    Lyon, le 13 janvier 2026
    Objet : votre premier entretien
    Monsieur,
    Vous êtes inscrit depuis le 8 janvier 2026.
    Pour établir votre contrat d'engagement,
    je vous recevrai à l'agence le 29 janvier 2026 à 15h00.
    Apportez un CV et votre titre de séjour.
    Ce rendez-vous est obligatoire.
    Votre conseillère,
    Julie Perrin
    3949 - francetravail.fr
  sender_type: france_travail
  letter_date: 2026-01-13
  deadline: 2026-01-29
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_france_travail_02
  text: |
    RÉPUBLIQUE FRANÇAISE
    France Travail Grand Est
    Agence de Mulhouse Drouot
    Références : 3390417 B
    Mme Drita BERISHA
    15 rue de l'Île Napoléon
    68100 Mulhouse
    Mulhouse, le 03 juin 2026
    Ouverture de droit à l'allocation
    d'aide au retour à l'emploi (ARE)
    Madame,
    Vous êtes admise au bénéfice de l'ARE.
    Vous percevrez une allocation nette de
    36,18 euros par jour.
    Elle est calculée sur un salaire journalier
    de référence de 58,40 euros.
    Fin de contrat retenue : 15 mai 2026
    Début d'indemnisation : 9 juin 2026
    Durée maximale : 365 jours
    Le paiement a lieu en début de mois.
    Le Directeur d'agence
    En cas de désaccord, vous pouvez déposer une
    réclamation dans les deux mois.
    Convention du 15 novembre 2024
  sender_type: france_travail
  letter_date: 2026-06-03
  deadline: null
  amount: {eur: 36.18, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_france_travail_03
  text: |
    FRANCE TRAVAIL OCCITANIE
    Service trop-percus
    M. Reda MANSOURI
    6 rue d'Oslo 34080 Montpellier
    Le O8 octobre 2026
    Notification de trop-percu n° 2026100801
    Monsieur,
    Nous vous avons verse en trop 795,96 euros
    pour la periode du 01/07/2026 au 22/07/2026.
    Motif : activite salariee non declaree.
    Vous devez rembourser cette somme au p1us tard
    le 9 novembre 2026.
    Vous pouvez demander un echelonnement, ou
    contester dans un delai de deux mois.
    Le Directeur
  sender_type: france_travail
  letter_date: 2026-10-08
  deadline: 2026-11-09
  amount: {eur: 795.96, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_france_travail_04
  text: |
    France Travail Hauts-de-France
    Contrôle de la recherche d'emploi
    Mme Gloria NZUZI
    20 rue de Cambrai 59500 Douai
    Le 17 février 2027
    Avertissement avant sanction
    Madame,
    Vous étiez convoquée le 9 février 2027 à 10 h
    et ne vous êtes pas présentée.
    Le questionnaire à retourner avant le 1er février
    ne nous est pas non plus parvenu.
    Vous avez dix jours calendaires pour nous
    faire connaître vos explications par écrit.
    Votre allocation pourrait sinon être suspendue.
    La conseillère chargée du contrôle
  sender_type: france_travail
  letter_date: 2027-02-17
  deadline: 2027-02-27
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_france_travail_05
  text: |
    France Travail
    Agence de Saint-Nazaire
    M. Pavlo SHEVCHUK
    4 rue d'Anjou 44600 Saint-Nazaire
    Le 22/03/2027
    Votre première actualisation
    Monsieur,
    Votre inscription a pris effet le 10/03/2027.
    Pour rester inscrit, déclarez votre situation
    du mois de mars
    entre le 28 mars et le 15 avril 2027
    sur francetravail.fr ou au 3949.
    Indiquez les heures travaillées et les salaires reçus.
    Sans actualisation, vous cesserez d'être inscrit.
    L'équipe de votre agence
  sender_type: france_travail
  letter_date: 2027-03-22
  deadline: 2027-04-15
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_france_travail_06
  text: |
    FRANCE TRAVAIL
    Direction regionale Ile-de-France
    Attestation fiscale annuelle
    M. Thierno BAH
    2 square Surcouf 91350 Grigny
    Le 8 fevrier 2O27
    Monsieur,
    Voici le montant que nous declarons a
    l'administration fiscale pour 2026 :
    Allocations imposables : 7 436 €
    Periode du O3/03/2026 au 31/10/2026
    Ce document est fourni a titre d'information.
    Il est inutile de le joindre a votre declaration.
    Nous vous conseillons de le conserver.
    Le Directeur regional
  sender_type: france_travail
  letter_date: 2027-02-08
  deadline: null
  amount: {eur: 7436.00, direction: info}
  is_scam: false
  is_serious: false
- id: held_out_france_travail_07
  text: |
    France Travail Bourgogne-Franche-Comté
    Agence de Belfort
    14 avenue Wilson
    90000 Belfort
    Identifiant 7120945 L
    Mme Amal DARWISH
    7 rue de Madrid
    90000 Belfort
    Belfort, le 28 avril 2026
    Objet : refus de l'allocation d'aide
    au retour à l'emploi
    Madame,
    Nous avons étudié votre demande du 14 avril 2026.
    À la fin de votre dernier contrat, le 31 mars 2026,
    vous totalisiez 74 jours travaillés.
    Cette durée est insuffisante.
    Nous ne pouvons donc pas vous indemniser.
    Vous restez inscrite et accompagnée.
    La Caf peut vous renseigner sur d'autres aides.
    Si vous contestez ce refus, adressez-nous une
    réclamation dans les 2 mois à compter de
    la présente notification.
    Veuillez agréer nos salutations.
    La Directrice de l'agence
  sender_type: france_travail
  letter_date: 2026-04-28
  deadline: 2026-06-28
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_france_travail_08
  text: |
    France Travail - Agence Nice Nord
    M. Edwin SANTOS
    31 bd Gorbella 06100 Nice
    Nice, le 2 septembre 2026
    Identifiant 4407712 C
    Objet : fin de validité de votre titre
    Monsieur,
    Votre titre de séjour expire le 30 septembre 2026.
    Pour que votre inscription se poursuive,
    transmettez-nous d'ici au 25 septembre
    votre nouveau titre ou l'attestation de prolongation
    délivrée par la préfecture.
    Utilisez le service « Transmettre un document ».
    Respectueusement,
    Le Directeur d'agence
  sender_type: france_travail
  letter_date: 2026-09-02
  deadline: 2026-09-25
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_france_travail_09
  text: |
    FRANCE TRAVAIL NORMANDIE
    Agence Evreux Brossolette
    Service formation
    Ref. 6631O08 P
    MME KONE SALIMATA
    10 RUE MOLIERE
    27000 EVREUX
    EVREUX, LE 12 MAI 2O27
    Reunion d'information collective
    Madame,
    Vous avez postule a la formation
    "Assistante de vie aux familles".
    Debut : 21 juin 2027
    Fin : 17 decembre 2027
    Cout pris en charge par la Region.
    Pour participer a la selection, presentez-vous
    LE JEUDI 27
    MAI 2027 A 9H
    au GRETA, 2 rue Pierre Semard.
    Prevoyez un stylo et une piece d'identite.
    Les resultats vous seront communiques
    avant le 4 juin 2027.
    Votre conseiller
    T. Lefebvre
  sender_type: france_travail
  letter_date: 2027-05-12
  deadline: 2027-05-27
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_france_travail_10
  text: |
    France Travail Nouvelle-Aquitaine
    Agence de Niort
    M. Abdelaziz YOUSIF
    5 rue Jules Siegfried 79000 Niort
    Niort, le 19 novembre 2026
    Aide à la mobilité : accord
    Monsieur,
    Vous vous êtes rendu à un entretien d'embauche
    le 5 novembre 2026.
    Vos justificatifs sont conformes.
    Nous vous attribuons une aide de 148€35
    pour vos frais de déplacement.
    Elle vous sera versée dans les huit jours.
    Bonne suite dans vos recherches,
    La Directrice
  sender_type: france_travail
  letter_date: 2026-11-19
  deadline: null
  amount: {eur: 148.35, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_france_travail_11
  text: |
    France Travail
    Agence de Clermont-Ferrand Jouhaux
    ATTESTATION D'INSCRIPTION
    Mme Daniela CIOBANU
    Nee le 09/12/1992
    18 rue de l'Oradou 63000 Clermont-Ferrand
    Le directeur atteste que vous etes inscrite sur la
    liste des demandeurs d'emploi en categorie 1
    depuis le O2 juin 2027.
    Derniere actualisation : 29 juillet 2027.
    Cette attestation peut etre presentee a la CPAM,
    a la Caf ou a votre mairie.
    Fait le 1O aout 2027
    France Travail ne vous demandera jamais de payer
    pour obtenir un emploi ou une formation.
  sender_type: france_travail
  letter_date: 2027-08-10
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_france_travail_12
  text: |
    FRANCE TRAVAIL
    Direction de la production
    Service contentieux
    TSA 40118
    35901 Rennes Cedex 9
    Lettre recommandée
    M. Nelson TAVARES
    12 rue de Gouédic
    22000 Saint-Brieuc
    Rennes, le 16 décembre 2026
    Mise en demeure avant poursuites
    Monsieur,
    Par lettre du 7 septembre 2026, nous vous avions
    demandé de rembourser 1 510,40 euros
    avant le 7 octobre 2026.
    Vous avez versé 300,00 euros le 2 octobre.
    Vous restez redevable de 1 210,40 euros.
    Nous vous mettons en demeure de payer ce solde
    sous un mois.
    Faute de quoi une contrainte, qui a les effets
    d'un jugement, pourra être délivrée.
    Référence à rappeler : 20260907T04
    Le responsable du contentieux
    Article R. 5426-20 du code du travail
  sender_type: france_travail
  letter_date: 2026-12-16
  deadline: 2027-01-16
  amount: {eur: 1210.40, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_france_travail_13
  text: |
    france travail
    Votre agence : Cergy Saint-Christophe
    Mme Tsering LHAMO
    Identifiant 8824016 R
    Madame,
    Nous ferons le point sur votre recherche d'emploi
    lors d'un rendez-vous téléphonique
    le 19/01/27 à 11h20.
    Ne vous déplacez pas : votre conseiller vous
    appellera au numéro figurant dans votre dossier.
    Vous devez être joignable à cette heure.
    Dernier entretien : 06/10/26
    L'appel peut s'afficher en numéro masqué.
    Cordialement,
    Votre conseiller
  sender_type: france_travail
  letter_date: null
  deadline: 2027-01-19
  amount: null
  is_scam: false
  is_serious: false
