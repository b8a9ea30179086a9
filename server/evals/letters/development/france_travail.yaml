# Fictional, model-labelled letters, written without sight of the extractor.
- id: france_travail_01
  text: |
    France Travail
    Agence de Villeurbanne Perralière
    Identifiant : 4471902T
    M. Tesfalem GEBRE
    12 rue des Tullistes
    69100 VILLEURBANNE
    Villeurbanne, le 19 janvier 2027
    Objet : premier entretien
    Monsieur,
    Vous êtes inscrit depuis le 11 janvier 2027.
    Afin d'établir votre contrat d'engagement, nous vous
    donnons rendez-vous le mercredi 3 février 2027
    à 9h15. Apportez votre CV et votre titre de séjour.
    Cet entretien est obligatoire.
    Votre conseillère, N. Faure
    francetravail.fr - 3949
    Loi du 18 décembre 2023 pour le plein emploi
  sender_type: france_travail
  letter_date: 2027-01-19
  deadline: 2027-02-03
  amount: null
  is_scam: false
  is_serious: false

- id: france_travail_02
  text: |
    FRANCE TRAVAIL GRAND EST
    Mme Katarzyna SIKORA
    8 rue des Verriers
    54000 NANCY
    Nancy, le 03 novembre 2026
    Ouverture de droit à l'allocation d'aide au
    retour à l'emploi (ARE)
    Madame,
    À la suite de la fin de votre contrat le 30 septembre
    2026, vous êtes indemnisable à partir du 19 octobre 2026,
    pendant 365 jours au maximum.
    Vous percevrez 1 164,00 euros pour un mois de 30 jours
    (38,80 euros par jour).
    Le directeur de l'agence
    Si vous contestez cette décision, vous pouvez déposer
    une réclamation dans un délai de deux mois.
  sender_type: france_travail
  letter_date: 2026-11-03
  deadline: null
  amount: {eur: 1164.00, direction: refund}
  is_scam: false
  is_serious: false

- id: france_travail_03
  text: |
    France Travai1 Occitanie
    Reference : 2O270415-TP-01
    M. Andres VILLALOBOS
    41 avenue des Corbieres
    11OOO CARCASSONNE
    Le l5 avril 2027
    Objet : notification de trop-percu
    Monsieur,
    Du ler au 14 fevrier 2027, vous avez exerce une
    activite salariee payee 910,00 euros bruts.
    Nous vous avons verse en trop la somme de
    527,8O euros.
    Vous devez la rembourser dans un delai d'un mois.
    Vous pouvez demander un echelonnement, ou contester
    ce trop-percu dans les deux mois.
    Le directeur d'agence
    Article L. 5426-8-1 du code du travail
  sender_type: france_travail
  letter_date: 2027-04-15
  deadline: 2027-05-15
  amount: {eur: 527.80, direction: due}
  is_scam: false
  is_serious: false

- id: france_travail_04
  text: |
    France Travail Hauts-de-France
    Contrôle de la recherche d'emploi
    Madame Fatoumata CAMARA
    19 coron des Alouettes
    62300 LENS
    Lens, le 3 juin 2027
    Avertissement avant sanction
    Madame,
    Vous ne vous êtes pas présentée au rendez-vous
    du 26 mai 2027 à 14h00.
    Nous envisageons de suspendre votre allocation pour
    une durée d'un mois.
    Vous avez 10 jours calendaires pour nous faire part
    de vos observations écrites ou demander à être entendue.
    Le responsable d'équipe
    Décret du 30 mai 2025
  sender_type: france_travail
  letter_date: 2027-06-03
  deadline: 2027-06-13
  amount: null
  is_scam: false
  is_serious: false

- id: france_travail_05
  text: |
    FRANCE TRAVAIL
    (anciennement Pole emploi)
    Agence du Mans Gare
    M. Rustam ALIEV
    5 impasse des Ciriers
    721OO LE MANS
    Le 28 0ctobre 2026
    Monsieur,
    Votre inscription du 6 octobre 2026 est validee.
    Vous devez maintenant actualiser votre situation.
    Pour le mois d'octobre, faites-le entre le 28 octobre
    et le l5 novembre 2026 a minuit,
    sur francetravail.fr ou au 3949.
    Sans actualisation, vous cesserez d'etre inscrit.
    Votre conseiller
  sender_type: france_travail
  letter_date: 2026-10-28
  deadline: 2026-11-15
  amount: null
  is_scam: false
  is_serious: false

- id: france_travail_06
  text: |
    France Travail Bretagne
    Agence de Lorient
    Mme Chiara BELLUCCI
    2 quai des Thoniers
    56100 LORIENT
    Lorient, le 12 juillet 2027
    Objet : refus de l'allocation ARE
    Madame,
    Vous justifiez de 74 jours travaillés entre le
    1er juillet 2025 et le 30 juin 2027.
    Cette durée est insuffisante. Nous ne pouvons
    pas vous accorder l'allocation demandée.
    Si vous n'êtes pas d'accord, adressez-nous une
    réclamation dans les 2 mois suivant ce courrier.
    Vous restez inscrite comme demandeuse d'emploi.
    La directrice d'agence
  sender_type: france_travail
  letter_date: 2027-07-12
  deadline: 2027-09-12
  amount: null
  is_scam: false
  is_serious: false

- id: france_travail_07
  text: |
    France Travail Île-de-France
    Agence de Cachan
    M. Prakash GURUNG
    66 avenue de l'Aqueduc Neuf
    94230 CACHAN
    Le 25/02/2027
    Objet : pièce manquante
    Monsieur,
    Pour examiner votre demande du 17/02/2027, nous avons
    besoin de l'attestation de votre employeur, Brasserie
    des Deux Rives, pour le contrat du 04/05/2026
    au 31/01/2027.
    Document à transmettre pour le 12/03/2027 dernier délai.
    Vous recevrez notre décision sous 10 jours
    une fois le dossier complet.
    Le service indemnisation
  sender_type: france_travail
  letter_date: 2027-02-25
  deadline: 2027-03-12
  amount: null
  is_scam: false
  is_serious: false

- id: france_travail_08
  text: |
    France Travail
    Agence de Perigueux
    Mme Oksana MELNYK
    l7 rue des Truffiers
    24OOO PERIGUEUX
    Convocation a un atelier
    Madame,
    Comme decide lors de l'entretien du 30 aout 2027,
    vous participerez a l'atelier
    Faire reconnaitre un diplome etranger
    qui aura lieu le mardi 2l sept. 2027 de 9h a 12h
    dans les locaux de la mairie annexe.
    Munissez-vous de vos diplomes traduits.
    Toute absence doit etre justifiee.
    Votre conseiller
  sender_type: france_travail
  letter_date: null
  deadline: 2027-09-21
  amount: null
  is_scam: false
  is_serious: false

- id: france_travail_09
  text: |
    RÉPUBLIQUE FRANÇAISE
    France Travail Normandie
    M. Samuel OWUSU
    24 rue des Herbagers
    61000 ALENÇON
    Alençon, le 9 décembre 2026
    Attestation des périodes d'inscription
    Monsieur,
    Nous certifions que vous avez été inscrit sur la
    liste des demandeurs d'emploi :
    du 2 février 2026 au 30 avril 2026, catégorie 1
    du 1er septembre 2026 au 22 novembre 2026, catégorie 1
    Ce document peut être présenté à la Caf ou à votre
    caisse d'assurance maladie.
    Le directeur de l'agence
  sender_type: france_travail
  letter_date: 2026-12-09
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
