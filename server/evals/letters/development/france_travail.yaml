# Fictional, model-labelled letters with sender_type france_travail. The rules are tuned to them.
- id: france_travail_001
  sender_type: france_travail
  letter_date: 2027-01-19
  deadline: 2027-02-03
  amount: null
  is_scam: false
  is_serious: false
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
- id: france_travail_002
  sender_type: france_travail
  letter_date: 2026-11-03
  deadline: null
  amount: {eur: 1164.00, direction: refund}
  is_scam: false
  is_serious: false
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
- id: france_travail_003
  sender_type: france_travail
  letter_date: 2027-04-15
  deadline: 2027-05-15
  amount: {eur: 527.80, direction: due}
  is_scam: false
  is_serious: false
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
- id: france_travail_004
  sender_type: france_travail
  letter_date: 2027-06-03
  deadline: 2027-06-13
  amount: null
  is_scam: false
  is_serious: false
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
- id: france_travail_005
  sender_type: france_travail
  letter_date: 2026-10-28
  deadline: 2026-11-15
  amount: null
  is_scam: false
  is_serious: false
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
- id: france_travail_006
  sender_type: france_travail
  letter_date: 2027-07-12
  deadline: 2027-09-12
  amount: null
  is_scam: false
  is_serious: false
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
- id: france_travail_007
  sender_type: france_travail
  letter_date: 2027-02-25
  deadline: 2027-03-12
  amount: null
  is_scam: false
  is_serious: false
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
- id: france_travail_008
  sender_type: france_travail
  letter_date: null
  deadline: 2027-09-21
  amount: null
  is_scam: false
  is_serious: false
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
- id: france_travail_009
  sender_type: france_travail
  letter_date: 2026-12-09
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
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
- id: france_travail_010
  sender_type: france_travail
  letter_date: 2027-01-12
  deadline: 2027-01-26
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail Occitanie
    Agence de Nîmes Courbessac
    Nîmes, le 12 janvier 2027
    Identifiant : 4412398K

    Monsieur,
    Afin de faire le point sur votre recherche d'emploi, je vous attends le 26 janvier à 14h00.
    Cet entretien est obligatoire. Une absence peut entraîner votre radiation.
- id: france_travail_011
  sender_type: france_travail
  letter_date: 2026-05-19
  deadline: null
  amount: {eur: 38.42, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAIL
    Lille, le 19 mai 2026
    Objet : ouverture de droit à l'allocation d'aide au retour à l'emploi

    Madame,
    Le montant net de votre allocation journalière est de 38,42 euros. Il est calculé sur un
    salaire journalier de référence de 64,10 euros. Vous serez indemnisée à partir du
    2 juin 2026 pendant 365 jours au maximum.
    En cas de désaccord, vous pouvez déposer une réclamation dans les deux mois.
- id: france_travail_012
  sender_type: france_travail
  letter_date: 2026-11-17
  deadline: 2026-11-27
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail Grand Est
    Reims, le 17 novembre 2026
    Objet : avertissement avant sanction

    Monsieur,
    Vous ne vous êtes pas présenté au rendez-vous du 10 novembre 2026.
    Vous avez 10 jours pour nous transmettre vos observations écrites.
    Une décision sera prise dans les 15 jours suivants.
- id: france_travail_013
  sender_type: france_travail
  letter_date: 2027-03-30
  deadline: 2027-04-30
  amount: {eur: 912.75, direction: due}
  is_scam: false
  is_serious: false
  text: |
    France Travail Normandie
    Service trop-perçus
    CAEN, le 30 mars 2027

    Monsieur,
    Au cours de la période du 1er au 31 janvier 2027, vous avez perçu 1 240,00 euros
    d'allocations. Compte tenu de votre activité, 912,75 euros vous ont été versés à tort.
    Vous devez rembourser cette somme dans le délai d'un mois.
    Vous pouvez demander un effacement de dette ou former un recours dans les 2 mois.
- id: france_travail_014
  sender_type: france_travail
  letter_date: 2026-08-20
  deadline: 2026-09-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail
    Le 20 août 2026

    Madame,
    Votre inscription est enregistrée à compter du 18 août 2026. Pour rester inscrite, actualisez
    votre situation chaque mois. La prochaine période d'actualisation est ouverte du 28 août
    au 15 septembre 2026 inclus.
    Votre conseiller vous contactera avant le 10 septembre.
    Forum de l'emploi le 3 septembre 2026 de 9h à 17h, entrée libre.
- id: france_travail_015
  sender_type: france_travail
  letter_date: 2027-06-08
  deadline: 2027-08-08
  amount: null
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAIL PAYS DE LA LOIRE
    Le Mans, le 8 juin 2027

    Monsieur,
    Par lettre du 20 mai, vous étiez invité à présenter vos observations dans un délai de dix jours.
    En l'absence de motif légitime, je procède à votre radiation pour une durée d'un mois.
    Vous pourrez vous réinscrire à partir du 8 juillet 2027.
    Toute réclamation doit m'être adressée dans un délai de deux mois.
- id: france_travail_016
  sender_type: france_travail
  letter_date: 2026-12-03
  deadline: 2026-12-10
  amount: null
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAIL
    AGENCE PARIS 19
    Références : 20261203/CV12        PARIS, le 03 décembre 2026

    Madame,
    Votre conseillère vous appellera jeudi 10 décembre 2026 dans la matinée. Merci de rester
    joignable.
    Pensez aussi à vous actualiser chaque mois entre le 28 et le 15.
- id: france_travail_017
  sender_type: france_travail
  letter_date: 2027-04-14
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Pôle emploi devient France Travail
    Dijon, le 14 avril 2027

    Monsieur,
    Vos droits à l'allocation s'épuiseront le 22 mai 2027. Nous examinerons automatiquement leur
    rechargement et reviendrons vers vous avant le 15 mai 2027.
- id: france_travail_018
  sender_type: france_travail
  letter_date: 2027-02-01
  deadline: 2027-02-16
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail Bretagne
    Brest, le 1er février 2027

    Monsieur,
    Votre entretien du 9 février 2027 à 10h est reporté au 16 février 2027, même heure.
- id: france_travail_019
  sender_type: france_travail
  letter_date: 2027-09-02
  deadline: null
  amount: {eur: 1102.05, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    France Travail Hauts-de-France
    RELEVÉ DE SITUATION
    AMIENS, le 2 septembre 2027
    Période du 01/08/2027 au 31/08/2027
    Allocation brute      1 164,30
    Retenues sociales        62,25
    Net à payer           1 102,05 €
    Règlement du 02/09/2027 par virement sur votre compte.
    Il vous reste 214 jours d'indemnisation.
- id: france_travail_020
  sender_type: france_travail
  letter_date: 2026-10-22
  deadline: 2026-11-06
  amount: null
  is_scam: false
  is_serious: false
  text: |
    france travail
    Agence de Saint-Denis Stade
    Le 22/10/2026

    Madame,
    Nous ne pouvons pas encore calculer vos droits : l'attestation de votre employeur pour le contrat
    terminé le 30/09/2026 manque à votre dossier.
    Déposez-la dans votre espace personnel d'ici quinze jours.
    Salon de l'alternance : 4 novembre 2026, inscription jusqu'au 30 octobre.
- id: france_travail_021
  sender_type: france_travail
  letter_date: 2026-03-17
  deadline: 2026-04-02
  amount: null
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAIL
    Agence de Vénissieux
    17/03/2026

    Madame,
    Vous êtes inscrite à l'atelier « Valoriser son CV ».
    Quand : le jeudi 2 avril, de 9 h à 12 h
    Où : 3 rue Gambetta
    Vos frais de transport peuvent être pris en charge : demande à faire dans les 7 jours suivant l'atelier.
- id: france_travail_022
  sender_type: france_travail
  letter_date: 2027-11-09
  deadline: 2028-01-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail Île-de-France
    Le 9 novembre 2027
    Refus de l'allocation d'aide au retour à l'emploi

    Monsieur,
    Vous justifiez de 94 jours travaillés dans les 24 derniers mois, alors qu'il en faut 130.
    Vous pouvez faire une réclamation dans un délai de 2 mois, puis saisir le tribunal dans un délai de 2 ans.
- id: france_travail_023
  sender_type: france_travail
  letter_date: 2027-07-19
  deadline: 2027-08-15
  amount: {eur: 540.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    France Travail Auvergne-Rhône-Alpes
    Lyon, le 19 juillet 2027
    Objet : votre demande d'échelonnement

    Madame,
    Nous acceptons que le trop-perçu de 540,00 € notifié le 2 juillet soit remboursé à raison de 90,00 € par
    mois pendant 6 mois. Votre premier versement est à faire le 15 août 2027 ; le dernier, le 15 janvier 2028.
- id: france_travail_024
  sender_type: france_travail
  letter_date: 2026-09-03
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAIL
    Attestation des périodes d'inscription
    Je certifie que M. YILMAZ Emre est inscrit sur la liste des demandeurs d'emploi depuis le 12 mars 2026.
    Cette attestation est valable un mois.
    Fait à Belfort, le 3 septembre 2026
- id: france_travail_025
  sender_type: france_travail
  letter_date: 2027-10-01
  deadline: 2027-10-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail Provence-Alpes-Côte d'Azur
    Identifiant 7712045B - Inscrit depuis le 03/05/2027
    Marseille, le 1er octobre 2027
    Objet : Rappel d'actualisation

    Monsieur,
    Vous n'avez pas encore actualisé votre situation de septembre. L'actualisation est ouverte depuis le
    28 septembre et se termine le 15 octobre 2027 à minuit. À défaut, vous cesserez d'être inscrit le
    17 octobre.
    Job dating hôtellerie le 8 octobre de 9h à 12h : venez avec votre CV !
- id: france_travail_026
  sender_type: france_travail
  letter_date: 2026-02-12
  deadline: null
  amount: {eur: 1004.40, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAIL NOUVELLE-AQUITAINE
    Pau, le 12 février 2026
    Notification d'admission à l'ARE

    Madame,
    Vous êtes admise au bénéfice de l'allocation à compter du 20 février 2026.
    Salaire de référence : 21 600,00 €
    Durée : 548 jours, soit au plus tard jusqu'au 21 août 2027
    Vous percevrez 1 004,40 € pour un mois de 30 jours.
    Vous devez vous actualiser tous les mois.
- id: france_travail_027
  sender_type: france_travail
  letter_date: 2027-05-21
  deadline: 2027-06-21
  amount: {eur: 1318.60, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAIL
    Direction régionale Bretagne
    Rennes, le 21 mai 2027
    Objet : Mise en demeure avant poursuites

    Monsieur,
    Par lettre du 12 mars 2027, nous vous avons informé d'un trop-perçu de 1 518,60 €, à rembourser avant le 12 avril 2027.
    Après déduction de vos remboursements (200,00 €), la somme restant due est de 1 318,60 €.
    Nous vous mettons en demeure de la rembourser avant le 21 juin 2027.
    À défaut, une contrainte sera délivrée, à laquelle vous pourrez faire opposition dans les 15 jours.
- id: france_travail_028
  sender_type: france_travail
  letter_date: 2026-06-25
  deadline: 2026-07-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Pôle emploi - Agence de Massy
    Le 25 juin 2026

    Madame,
    Vous n'avez pas pu venir le 18 juin 2026. Nous vous fixons un nouveau rendez-vous :
    Date de l'entretien : 09/07/2026
    Horaire : 10h30
    Modalité : visioconférence
    Vos droits courent jusqu'au 30/06/2027.
- id: france_travail_029
  sender_type: france_travail
  letter_date: 2027-08-24
  deadline: 2027-09-08
  amount: {eur: 296.18, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAIL
    Agence de Saint-Nazaire
    Le 24 août 2027

    Madame,
    Votre employeur nous a signalé que vous avez travaillé du 5 au 16 juillet 2027. Nous vous avons donc trop versé
    296,18 euros.
    Merci de nous faire parvenir votre remboursement dans les quinze jours. Sans cela, nous le récupérerons sur vos
    allocations à compter du 1er octobre.
- id: france_travail_030
  sender_type: france_travail
  letter_date: 2027-03-12
  deadline: 2027-03-25
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail - Agence de Troyes
    Troyes, le 12 mars 2027

    Monsieur,
    Inscrit depuis le 1er mars, vous devez élaborer votre contrat d'engagement. Mme Petit vous recevra à cet effet le
    25/03/2027 à 10h45.
    N'oubliez pas de vous actualiser entre le 28 mars et le 15 avril.
- id: france_travail_031
  sender_type: france_travail
  letter_date: 2026-11-04
  deadline: null
  amount: {eur: 864.90, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    France Travail Centre-Val de Loire
    Le 4 novembre 2026
    Avis de paiement

    Madame,
    Au titre d'octobre 2026 (31 jours à 27,90 €), nous avons viré 864,90 € sur votre compte le 3 novembre.
    Fin prévisionnelle de vos droits : 18 mai 2027.
- id: france_travail_032
  sender_type: france_travail
  letter_date: 2026-06-08
  deadline: 2026-06-25
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail
    Agence Lille Vaucanson
    Mme DIALLO Mariama
    Identifiant 5520918K
    Lille, le 08 juin 2026
    Objet : modification de votre entretien
    Madame,
    Le rendez-vous prévu le 16 juin 2026 à 10h00
    ne peut être maintenu. Votre conseillère vous
    recevra le 25 juin 2026 à 14h15.
    Apportez votre CV.
    Une absence sans motif légitime peut entraîner
    une sanction.
    Le directeur d'agence
    francetravail.fr - 3949
- id: france_travail_033
  sender_type: france_travail
  letter_date: 2026-10-05
  deadline: 2026-10-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAlL OCCITANIE
    Controle de la recherche d'emploi
    M. MBEKI Paul
    Balma, le 5 0ctobre 2026
    Avertissement avant sanction
    Monsieur,
    Vous deviez retourner un questionnaire avant le
    25 septembre 2026. Nous ne l'avons pas recu.
    J'envisage de suspendre votre allocation pour
    une duree d'un mois.
    Vous disposez de dix jours pour presenter vos
    observations ecrites ou demander a etre entendu.
    Je statuerai ensuite dans les quinze jours.
    La responsable d'equipe
    Ref. GL 26-7731
- id: france_travail_034
  sender_type: france_travail
  letter_date: 2026-02-03
  deadline: null
  amount: {eur: 36.42, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    France Travail Normandie
    Mme DA COSTA Lucia
    Caen, le 3 février 2026
    Ouverture de droit à l'allocation d'aide
    au retour à l'emploi
    Madame,
    Suite à la fin de votre contrat du 9 janvier 2026,
    vous percevrez une allocation de 36,42 euros
    nets par jour, calculée sur un salaire journalier
    de référence de 58,10 euros.
    Vous êtes indemnisable à partir du 27 janvier 2026
    pour 410 jours au maximum.
    Une réclamation reste possible dans les deux mois.
    Le directeur
    Document à conserver
- id: france_travail_035
  sender_type: france_travail
  letter_date: 2026-08-31
  deadline: 2026-09-30
  amount: {eur: 847.55, direction: due}
  is_scam: false
  is_serious: false
  text: |
    France Travai1 Grand Est
    M. JOVANOVIC Marko
    Mulhouse, le 31 aout 2026
    Notification de trop-percu
    Monsieur,
    Du 1er mai au 30 juin 2026, nous vous avons verse
    en trop la somme de 847,55 euros.
    Motif : activite salariee non declaree
    Percu 2 104,20
    Du 1 256,65
    Vous devez nous rembourser dans un de1ai d'un mois.
    Vous pouvez demander un echelonnement.
    Contestation : dans les deux mois.
    Le directeur d'agence
    Identifiant 7781204P
- id: france_travail_036
  sender_type: france_travail
  letter_date: 2026-11-02
  deadline: 2026-11-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAIL
    Agence de Saint-Denis Pleyel
    M. HOSSAIN Imran
    Le O2 novembre 2026
    Objet : confirmation d'inscription
    Monsieur,
    Vous etes inscrit depuis le 19 octobre 2026
    en categorie 1.
    Pour le rester, actualisez votre situation
    d'octobre entre le 28 octobre et le l5
    novembre 2026 minuit sur francetravail.fr.
    Votre titre de sejour, verifie aupres de la
    prefecture, expire le 4 mars 2027.
    Un conseiller vous contactera sous 3 semaines.
    Le directeur d'agence
    3949 service gratuit
- id: france_travail_037
  sender_type: france_travail
  letter_date: 2026-03-24
  deadline: 2026-04-10
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail Bretagne
    Service indemnisation
    Brest, le 24 mars 2026
    Mme KOWALSKA Marta
    Objet : votre demande d'allocations
    Madame,
    Nous ne pouvons pas étudier votre demande du 17 mars.
    Il manque l'attestation employeur pour la période
    du 2 juin 2025 au 27 février 2026, ainsi que le
    formulaire U1 pour votre emploi en Pologne.
    La date butoir de réception de ces pièces est
    fixée au 10 avr. 2026.
    Nous vous répondrons dans les dix jours suivant
    leur réception.
    Veuillez agréer nos salutations distinguées.
    La directrice
- id: france_travail_038
  sender_type: france_travail
  letter_date: 2026-12-29
  deadline: 2027-02-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail Auvergne-Rhône-Alpes
    Agence d'Annemasse
    Le 29 décembre 2026
    M. Tenzin DORJE
    Refus de l'allocation d'aide au retour à l'emploi
    Monsieur,
    Nous ne pouvons donner une suite favorable à votre
    demande du 14 décembre 2026.
    Vous justifiez de 74 jours travaillés entre le
    1er décembre 2024 et le 30 novembre 2026,
    ce qui est insuffisant.
    Si vous n'êtes pas d'accord, adressez-nous une
    réclamation dans les deux mois suivant ce courrier.
    Renseignez-vous auprès de la Caf sur le RSA.
    Le directeur d'agence
- id: france_travail_039
  sender_type: france_travail
  letter_date: 2026-05-27
  deadline: 2026-06-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travai1
    Agence Perpignan Sud
    Le 27/O5/2026
    Mme BENALI Souad
    Objet : atelier « Reussir son CV »
    Madame,
    Lors de l'entretien du 21 mai 2026 vous avez
    accepte de suivre cet atelier.
    Votre place est reservee pour la session
    du O9/06/2026, de 9h00 a 12h30,
    chez Forma Sud, 18 avenue d'Espagne.
    Votre participation est obligatoire au titre
    de votre contrat d'engagement.
    Un bilan aura lieu le 30/06/2026.
    Votre conseiller
    Loi du 18 decembre 2023 pour le plein emploi
- id: france_travail_040
  sender_type: france_travail
  letter_date: 2026-07-02
  deadline: null
  amount: {eur: 1047.30, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    France Travail Nouvelle-Aquitaine
    RELEVÉ DE SITUATION
    Limoges, le 02 juillet 2026
    M. Samir HAMDI
    Identifiant 3309127T
    Actualisation enregistrée le 29/06/2026
    Allocation d'aide au retour à l'emploi
    Période du 01/06/2026 au 30/06/2026 : 30 jours
    Montant brut 1 101,00
    Retraite complémentaire 53,70
    Impôt sur le revenu 0,00
    Net payé 1 047,30 euros
    Virement émis vers votre banque le 02/07/2026.
    Au 30 juin 2026, il vous reste 214 jours de droits.
    Ce relevé peut vous être demandé par d'autres organismes.
- id: france_travail_041
  sender_type: france_travail
  letter_date: 2026-09-18
  deadline: 2026-10-20
  amount: {eur: 624.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAlL Hauts-de-France
    Service recouvrement
    Le 18 septembre 2026
    Mme NGOMA Prisca
    Votre demande d'echelonnement
    Madame,
    Le trop-percu de 624,00 euros notifie le 12 aout 2026
    etait a rembourser avant le 12 septembre 2026.
    Nous acceptons un paiement en six fois.
    Montant de chaque virement : 104,00 euros
    Premier virement a effectuer le : 2O octobre 2026
    Dernier virement : 20 mars 2027
    Rappelez la reference 20260812I04.
    Tout manquement rend le solde exigible.
    Le directeur
- id: france_travail_042
  sender_type: france_travail
  letter_date: 2026-01-08
  deadline: 2026-01-19
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail
    (anciennement Pôle emploi)
    Agence Tours Deux Lions
    Tours, le 8 janvier 2026
    M. Oleh TKACHENKO
    Entretien téléphonique
    Monsieur,
    Vous êtes inscrit depuis le 6 octobre 2025.
    Je vous appellerai le lundi 19/01 à 11h00
    au 06 39 98 55 02 pour faire le point.
    Vous devez être joignable à cette heure :
    ce rendez-vous est obligatoire.
    Ne vous déplacez pas à l'agence.
    À noter : forum de l'emploi le 14 janvier, entrée libre.
    Votre conseiller
- id: france_travail_043
  sender_type: france_travail
  letter_date: 2026-04-28
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail Provence-Alpes-Côte d'Azur
    Agence d'Aubagne
    ATTESTATION DES PÉRIODES D'INSCRIPTION
    Mme Leila SAADI
    née le 30 avril 1992
    Madame,
    Comme vous l'avez demandé le 27 avril 2026, nous
    certifions que vous avez été inscrite :
    du 03/02/2025 au 30/06/2025 catégorie 1
    du 01/07/2025 au 19/12/2025 catégorie 4
    Vous avez déclaré un emploi à compter du 5 janvier 2026
    et n'avez plus à vous actualiser avant le 15 du mois.
    Ce document peut être remis à la CAF ou à la préfecture.
    Fait à Aubagne, le 28 avril 2026
    Le directeur
- id: france_travail_044
  sender_type: france_travail
  letter_date: 2027-01-12
  deadline: 2027-01-27
  amount: null
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    France Travail
    Agence de Vaulx-en-Velin
    M. ABDALLA Osman
    5 CHEMIN DES ACACIAS
    69120 VAULX EN VELIN
    Références à rappeler
    numéro identifiant 4471902T
    VAULX EN VELIN, le 12 janvier 2027
    Objet : Rendez-vous avec votre conseillère
    Monsieur,
    Vous êtes inscrit depuis le 5 janvier 2027.
    Afin d'élaborer votre contrat d'engagement, nous vous
    recevrons en agence le mercredi 27 janvier 2027 à 10h15.
    Durée prévue : 45 minutes. Apportez votre CV.
    Ce rendez-vous est obligatoire.
    Le directeur de l'agence
    Loi n° 2023-1196 du 18 décembre 2023 pour le plein emploi
- id: france_travail_045
  sender_type: france_travail
  letter_date: 2026-10-08
  deadline: 2026-11-09
  amount: {eur: 842.16, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAlL OCCITANIE
    Mme SOUSA Marisa
    66OOO PERPIGNAN
    PERPIGNAN, le O8 octobre 2026
    Objet : Notification de trop-percu
    Madame,
    Nous vous avons verse en trop la somme de 842,l6 euros
    au titre de l'allocation d'aide au retour a l'emploi,
    du 01 juillet 2026 au 24 juillet 2026.
    Motif : vous avez percu des indemnites de la CPAM.
    Vous avez jusqu'au O9 novembre 2026 pour rembourser.
    Vous pouvez aussi demander un echelonnement ou un
    effacement de dette.
    Une contestation reste possible jusqu'au 08 decembre 2026.
    Le directeur de l'agence
    www.francetravail.fr - 3949
- id: france_travail_046
  sender_type: france_travail
  letter_date: 2027-03-02
  deadline: null
  amount: {eur: 1042.72, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    France Travail Grand Est
    Relevé de situation
    M. Artem BONDAR
    54000 Nancy
    Nancy, le 2 mars 2027
    Monsieur,
    Voici votre situation pour la période
    du 01/02/2027 au 28/02/2027, actualisée le 28/02/2027.
    Aide au retour à l'emploi : 28 jours
    Montant brut 1 094,80 €
    Retraite complémentaire 52,08 €
    Montant net qui vous est versé 1 042,72 €
    Virement émis le 02/03/2027. Comptez 3 à 5 jours
    selon votre établissement bancaire.
    Il vous reste 211 jours d'indemnisation.
    Document à conserver
- id: france_travail_047
  sender_type: france_travail
  letter_date: 2027-02-24
  deadline: 2027-03-06
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail Hauts-de-France
    Contrôle de la recherche d'emploi
    Madame Rim AL HASSAN
    62100 Calais
    Arras, le 24 février 2027
    Objet : avertissement avant sanction
    Madame,
    Le questionnaire que vous deviez retourner avant le
    15 février 2027 ne nous est pas parvenu, et vous étiez
    absente à l'entretien du 19 février 2027.
    J'envisage de suspendre votre allocation pendant un mois.
    Vous pouvez présenter vos observations écrites ou
    demander à être entendue dans un délai de dix jours
    à compter de la présentation de ce courrier.
    Ma décision interviendra dans les quinze jours suivants.
    La responsable d'équipe
- id: france_travail_048
  sender_type: france_travail
  letter_date: 2027-04-20
  deadline: 2027-05-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    france travail
    Agence Saint-Denis Stade
    M. JEAN-BAPTISTE Wilner
    932OO SAINT DENIS
    SAINT DENIS, le 2O avril 2027
    Objet : pensez a vous actualiser
    Monsieur,
    Pour rester inscrit sur la liste des demandeurs d'emploi,
    vous devez declarer votre situation chaque mois.
    Pour le mois d'avril, actualisez-vous
    du 28/O4/2027 au l5/05/2027 inclus
    sur francetravail.fr ou au 3949.
    Sans actualisation, vous cesserez d'etre inscrit.
    Les paiements debuteront le 03/05/2027.
    Cordialement,
    Votre conseiller
- id: france_travail_049
  sender_type: france_travail
  letter_date: 2026-08-14
  deadline: 2026-10-14
  amount: null
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAIL NOUVELLE-AQUITAINE
    Agence de Pau
    Mme Valentina CASTRO
    64000 Pau
    Pau, le 14 août 2026
    Objet : Refus de l'allocation d'aide au retour à l'emploi
    Madame,
    Nous ne pouvons donner une suite favorable à votre demande.
    Vous avez quitté volontairement votre emploi le
    31 juillet 2026, sans motif reconnu comme légitime.
    Vous restez inscrite et conservez l'accès à nos services.
    Si vous contestez cette décision, adressez-nous une
    réclamation dans un délai de 2 mois à compter
    de sa notification.
    La directrice
    Convention d'assurance chômage du 15 novembre 2024
- id: france_travail_050
  sender_type: france_travail
  letter_date: 2027-02-09
  deadline: null
  amount: {eur: 7836.00, direction: info}
  is_scam: false
  is_serious: false
  text: |
    France Travail services
    Attestation fiscale
    Monsieur Idir AIT SALEM
    90000 Belfort
    Identifiant 2209817M
    Le 9 février 2027
    Monsieur,
    Pour la période du 1er janvier au 31 décembre 2026,
    le montant imposable de vos allocations communiqué à la
    direction générale des Finances publiques est de :
    7 836 euros
    Il figurera sur votre déclaration de revenus préremplie.
    Ce document est adressé à titre d'information
    et n'appelle pas de réponse.
    France Travail ne demande jamais de mot de passe par SMS.
    Le directeur
- id: france_travail_051
  sender_type: france_travail
  letter_date: 2026-12-01
  deadline: 2027-01-08
  amount: null
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAIL (ex-Pole emploi)
    Agence du Havre Ville Haute
    Mme SOW Aissatou
    7662O LE HAVRE
    LE HAVRE, le ler decembre 2026
    Objet : fin de validite de votre titre de sejour
    Madame,
    Le titre presente a votre inscription le 17 mars 2026
    arrive a echeance le 2O janvier 2027.
    Pour maintenir votre inscription, deposez dans votre
    espace personnel le nouveau titre ou le recepisse de la
    prefecture avant le 8 jan-
    vier 2027.
    A defaut, votre inscription prendra fin le 21 janvier 2027.
    Le directeur d'agence
    Article R. 5221-48 du code du travail
- id: france_travail_052
  sender_type: france_travail
  letter_date: 2027-05-26
  deadline: 2027-06-11
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail Centre-Val de Loire
    M. Yonas HAILE
    41000 Blois
    Blois, le 26/05/2027
    Objet : réunion d'information collective
    Monsieur,
    Votre candidature à la formation « Français du bâtiment »,
    prévue du 06/09/2027 au 17/12/2027, est présélectionnée.
    Pour être retenu, votre participation à la réunion
    suivante est obligatoire.
    Quand ? Vendredi 11 juin, 9 h
    Où ? Agence de Blois, salle Chambord
    Le coût pédagogique de 3 150 € est entièrement
    financé par la Région.
    Cordialement,
    Votre conseillère
- id: france_travail_053
  sender_type: france_travail
  letter_date: 2026-11-16
  deadline: 2026-12-07
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France TravaiI Bourgogne-Franche-Comte
    Mme KARIMI Shirin
    71100 CHALON SUR SAONE
    Le 16 novembre 2O26
    Objet : demande de pieces
    Madame,
    Votre contrat de travail a pris fin le 3l octobre 2026.
    Nous ne pouvons pas calculer vos droits sans :
    - l'attestation employeur de la societe NETTOPRO
    - le bulletin de paie mentionnant la prime de 420,00 €
    Ces documents sont a nous retourner dans les 2l jours
    calendaires suivant la date de ce courrier.
    Utilisez le service Transmettre un document.
    Vous recevrez une reponse sous 10 jours.
    Le service indemnisation
    Identifiant 8830142B
- id: france_travail_054
  sender_type: france_travail
  letter_date: 2027-06-07
  deadline: 2027-07-07
  amount: {eur: 1160.90, direction: due}
  is_scam: false
  is_serious: false
  text: |
    France Travail Île-de-France
    Service contentieux
    Monsieur Nuno TAVARES
    91100 Corbeil-Essonnes
    Noisy-le-Grand, le 7 juin 2027
    MISE EN DEMEURE AVANT POURSUITES
    Monsieur,
    Par lettre du 15 mars 2027, nous vous avons réclamé
    1 560,90 € d'allocations versées à tort.
    Vous avez remboursé 400,00 € le 20 avril 2027.
    Nous vous mettons en demeure de payer le solde, soit
    1 160,90 €, sous un mois, c'est-à-dire pour le 7 juillet 2027.
    À défaut, nous pourrons émettre une contrainte, qui
    produit les effets d'un jugement du tribunal et permet
    une saisie par huissier.
    Le responsable du contentieux
    Article R. 5426-20 du code du travail
- id: france_travail_055
  sender_type: france_travail
  letter_date: 2027-04-06
  deadline: 2027-04-20
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail
    Agence de Lille Fives
    Identifiant 5521094K
    M. Yonas TESFAY
    Lille, le 6 avril 2027
    Objet : entretien de suivi
    Monsieur,
    L'entretien prévu le 13 avril 2027 est annulé,
    votre conseillère étant absente.
    Il est reporté au mardi 20 avril à 14h15.
    Votre présence est obligatoire.
    Apportez un CV à jour.
    Votre allocation de 34,12 € par jour est inchangée.
    Le directeur d'agence
    3949 service gratuit + prix appel
- id: france_travail_056
  sender_type: france_travail
  letter_date: 2026-11-02
  deadline: null
  amount: {eur: 1087.17, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAIL OCCITANIE
    Agence d'Albi
    Le 2 novembre 2026
    Mme Rima HADDAD
    Identifiant 7710235B
    AVIS DE PAIEMENT
    Aide au retour à l'emploi
    Période du 01/10/2026 au 31/10/2026
    31 jours à 35,07 €
    Prélèvement à la source 0,00 €
    Net payé 1 087,17 €
    Le virement parviendra à votre banque
    dans un délai de 5 jours.
    Il vous reste 214 jours de droits.
    Document à conserver
- id: france_travail_057
  sender_type: france_travail
  letter_date: 2026-07-20
  deadline: 2026-08-20
  amount: {eur: 524.30, direction: due}
  is_scam: false
  is_serious: false
  text: |
    France Travail Grand Est
    Service trop-perçus
    TSA 90001
    M. Besnik KRASNIQI
    7 rue du Canal
    10000 TROYES
    Troyes, le 20 juillet 2026
    Référence 20260720I04
    Objet : notification de trop-perçu
    Monsieur,
    Nous vous avons versé en trop la somme
    de 524,30 euros
    au cours de la période
    du 4 mai 2026 au 17 mai 2026.
    Motif : activité salariée non déclarée
    (salaire brut : 890,00 euros).
    Vous devez la rembourser au plus tard le
    20 août 2026.
    Vous pouvez demander un échelonnement
    ou un effacement de dette.
    Une contestation reste possible
    pendant deux mois.
    Article L. 5426-8-1 du code du travail
    La directrice
- id: france_travail_058
  sender_type: france_travail
  letter_date: 2027-01-14
  deadline: 2027-01-24
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail Normandie
    Controle de la recherche d'emploi
    TSA 21004
    Mme Esther ADEYEMI
    19 rue des Docks
    76600 LE HAVRE
    Identifiant 3348120T
    Le Havre, le 14 janv. 2027
    Objet : avertissement avant sanction
    Madame,
    Vous etes inscrite depuis le 2 juin 2026.
    Nous vous avions demande de retourner
    un questionnaire avant le 5 janvier 2O27.
    Nous n'avons rien recu.
    Ce manquement peut conduire a
    suspendre votre allocation,
    actuellement de 962 € par mois.
    Vous avez dix jours pour presenter
    vos observations ecrites ou
    demander a etre entendue.
    Notre decision interviendra ensuite
    dans les quinze jours.
    Article L. 5412-1 du code du travail
    Le responsable d'equipe
- id: france_travail_059
  sender_type: france_travail
  letter_date: 2027-05-07
  deadline: 2027-06-10
  amount: {eur: 810.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    France Travail Hauts-de-France
    Arras, le 7 mai 2O27
    M. Florin DUMITRU
    Objet : echeancier de remboursement
    Monsieur,
    Nous vous avons notifie le 12 avril 2027
    un trop-percu de 81O,00 €.
    Nous acceptons un remboursement en
    six versements de 135,00 €.
    Le premier est a effectuer par virement
    pour le 1O juin 2027, les suivants
    le 10 de chaque mois.
    Dernier versement : 10 novembre 2027.
    Rappelez la reference TP-44718.
    Le directeur d'agence
- id: france_travail_060
  sender_type: france_travail
  letter_date: 2026-03-16
  deadline: null
  amount: {eur: 6214.50, direction: info}
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAIL
    Agence de Mulhouse Drouot
    Le 16 mars 2026
    Mme Blerta GASHI
    Identifiant 2098841C
    ATTESTATION FISCALE
    Madame,
    Pour la période du 1er janvier au
    31 décembre 2025, nous avons déclaré à
    l'administration fiscale le montant suivant :
    Allocations imposables : 6 214,50 €
    Il figurera sur votre déclaration préremplie.
    Ce document n'appelle pas de réponse.
    Conservez-le pendant trois ans.
    Le directeur
- id: france_travail_061
  sender_type: france_travail
  letter_date: 2026-09-25
  deadline: 2026-10-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail Bretagne
    Lorient, le 25 septembre 2026
    Mme Maryam SAFI
    Objet : confirmation d'inscription
    Madame,
    Vous êtes inscrite depuis le 22 septembre 2026.
    Pour le rester, actualisez votre situation
    entre le 28 septembre et le 15 octobre 2026
    sur francetravail.fr ou au 3949.
    Indiquez vos heures et votre salaire brut
    (exemple : 35 heures, 420 €).
    Votre demande d'allocation sera examinée
    par nos services sous dix jours.
    Cordialement,
    La directrice d'agence
- id: france_travail_062
  sender_type: france_travail
  letter_date: 2027-02-26
  deadline: 2027-04-26
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail
    Auvergne-Rhône-Alpes
    Agence de Vaulx-en-Velin
    M. Henok ALEMU
    14 chemin des Barques
    69120 VAULX-EN-VELIN
    Identifiant 6619042R
    Le 26 février 2027
    Refus de l'allocation d'aide
    au retour à l'emploi
    Monsieur,
    Votre contrat a pris fin le 31 janvier 2027.
    Vous justifiez de 74 jours travaillés
    pour 6 105,00 € de salaires bruts.
    Cette durée est insuffisante.
    Votre demande du 8 février est rejetée.
    Si vous contestez cette décision,
    adressez-nous une réclamation
    dans les deux mois.
    Vous restez inscrit comme
    demandeur d'emploi.
    Convention du 15 novembre 2024
    relative à l'assurance chômage
    Le directeur d'agence
- id: france_travail_063
  sender_type: france_travail
  letter_date: 2026-06-04
  deadline: 2026-06-18
  amount: null
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    France Travail Pays de la Loire
    Agence d'Angers Roseraie
    Mme Zainab JALLOH
    8 boulevard des Ardoises
    49100 ANGERS
    Identifiant 4401928M
    Angers, le 04 juin 2026
    Objet : réunion d'information
    Madame,
    Comme évoqué le 27 mai, une formation
    d'aide à domicile débutera
    le 7 septembre 2026.
    Son coût, 4 200 €, est financé par la Région.
    Vous êtes inscrite à la réunion de sélection :
    Quand ?
    Jeu. 18/06/2026, 9h00 - 12h00
    Où ?
    Salle Loire, 1er étage
    Votre participation fait partie
    de votre contrat d'engagement.
    Les résultats vous seront donnés
    avant le 3 juillet.
    Votre conseiller
- id: france_travail_064
  sender_type: france_travail
  letter_date: 2027-03-11
  deadline: null
  amount: {eur: 146.20, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    France Travail Nouvelle-Aquitaine
    Niort, le ll mars 2027
    M. Edon SHALA
    Objet : aide a la mobilite
    Monsieur,
    Votre demande pour l'entretien d'embauche
    du 3 mars 2O27 est acceptee.
    Deplacement 108,75 €
    Repas 6,25 €
    Hebergement 31,20 €
    Nous vous versons 146,2O €.
    Le paiement interviendra sous huit jours.
    Une reclamation est possible dans les deux mois.
    Salutations,
    La directrice d'agence
- id: france_travail_065
  sender_type: france_travail
  letter_date: 2026-12-18
  deadline: 2027-01-18
  amount: {eur: 1372.64, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAIL ÎLE-DE-FRANCE
    Service contentieux
    Le 18 décembre 2026
    Mme Carmen ORTIZ
    Mise en demeure avant poursuites
    Madame,
    Notre lettre du 6 octobre 2026 vous réclamait
    1 572,64 € d'allocations versées à tort.
    Vous avez remboursé 200,00 € le 3 novembre.
    Nous vous mettons en demeure de payer le solde,
    soit 1 372,64 €, dans le délai d'un mois.
    À défaut, nous émettrons une contrainte
    ayant les effets d'un jugement.
    Article R. 5426-20 du code du travail
    Le responsable du contentieux
- id: france_travail_066
  sender_type: france_travail
  letter_date: 2026-04-27
  deadline: 2026-05-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail Corse
    Bastia, le 27 avril 2O26
    M. Said AKHDIM
    Objet : piece manquante
    Monsieur,
    Pour calculer vos droits, il nous faut
    l'attestation employeur du contrat
    du ler octobre 2025 au 31 mars 2026.
    Le solde de tout compte de 1 118,40 €
    que vous avez envoye ne la remplace pas.
    Date limite de retour : l2/05/2026
    Deposez-la dans votre espace personnel.
    Sans elle, votre demande sera classee.
    Cordialement,
    Le service indemnisation
- id: france_travail_067
  sender_type: france_travail
  letter_date: 2026-10-07
  deadline: null
  amount: {eur: 38.42, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    France Travail Bourgogne-Franche-Comté
    Agence de Mâcon
    Mme Tatiana CEBAN
    10 rue des Vendanges
    71000 MÂCON
    Identifiant 8820417D
    Le 7 octobre 2026
    Ouverture de droit à l'allocation
    d'aide au retour à l'emploi
    Madame,
    Votre demande est acceptée.
    Nous vous verserons une allocation
    nette de 38,42 € par jour.
    Elle est calculée sur un salaire
    journalier de référence de 62,50 €.
    Fin de contrat retenue : 18 septembre 2026
    Début d'indemnisation : 12 octobre 2026
    Durée maximale : 365 jours
    Le paiement a lieu en début de mois.
    Si vous n'êtes pas d'accord avec ce calcul,
    une réclamation est possible
    dans les deux mois.
    Article L. 5422-1 du code du travail
    La directrice d'agence
- id: france_travail_068
  sender_type: france_travail
  letter_date: 2027-06-15
  deadline: 2027-06-29
  amount: null
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAlL
    Agence de Nice Nord
    Le l5 juin 2027
    Mme Madina ISAEVA
    Identifiant 9014472S
    Rendez-vous telephonique
    Madame,
    Votre conseiller vous appellera
    le 29 juin 2O27 a 11h15.
    Vous devez etre joignable : cet entretien
    est obligatoire. Ne vous deplacez pas.
    Nous reverrons le projet defini le 2 mars
    (vendeuse, salaire souhaite 1 900 € brut).
    Vos droits courent jusqu'au 14 decembre 2027.
    Le directeur
- id: france_travail_069
  sender_type: france_travail
  letter_date: 2026-02-17
  deadline: 2026-03-04
  amount: {eur: 203.16, direction: due}
  is_scam: false
  is_serious: false
  text: |
    France Travail (ex-Pôle emploi)
    Agence de Dreux
    Le 17 février 2026
    M. Issa MAHAMAT
    Objet : régularisation d'une avance
    Monsieur,
    Le 2 février, nous vous avons versé
    une avance de 640,00 € pour janvier.
    D'après votre bulletin de paie, votre droit
    n'était que de 436,84 €.
    La différence, 203,16 €, est à nous
    rembourser sous 15 jours.
    Vous pouvez contester pendant deux mois.
    Référence : 20260217A02
    Le directeur d'agence
- id: france_travail_070
  sender_type: france_travail
  letter_date: 2027-04-23
  deadline: 2027-05-24
  amount: {eur: 377.40, direction: due}
  is_scam: false
  is_serious: false
  text: |
    France Travail Centre-Val de Loire
    Service des trop-percus
    TSA 80012
    Mme Marie-Ange DESIR
    5 rue des Tanneries
    45200 MONTARGIS
    Identifiant 1174402H
    Orleans, le 23/O4/2027
    Objet : refus d'effacement de dette
    Madame,
    Vous avez demande le 8 mars 2027
    l'effacement de votre dette.
    L'instance paritaire du 2O avril
    n'a pas accepte.
    Periode : du 11/01/2027 au 25/01/2027
    Motif : indemnites de la CPAM
    Montant initial 527,40 €
    Retenues effectuees 150,00 €
    Solde 377,4O €
    Nous attendons votre remboursement
    pour le lundi 24 mai 2027.
    Le mediateur regional peut etre saisi
    gratuitement.
    Le responsable du service
