# Fictional, model-labelled letters.
- id: held_out_france_travail_01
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
  sender_type: france_travail
  letter_date: 2027-01-12
  deadline: 2027-01-27
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_france_travail_02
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
  sender_type: france_travail
  letter_date: 2026-10-08
  deadline: 2026-11-09
  amount: {eur: 842.16, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_france_travail_03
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
  sender_type: france_travail
  letter_date: 2027-03-02
  deadline: null
  amount: {eur: 1042.72, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_france_travail_04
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
  sender_type: france_travail
  letter_date: 2027-02-24
  deadline: 2027-03-06
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_france_travail_05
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
  sender_type: france_travail
  letter_date: 2027-04-20
  deadline: 2027-05-15
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_france_travail_06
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
  sender_type: france_travail
  letter_date: 2026-08-14
  deadline: 2026-10-14
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_france_travail_07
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
  sender_type: france_travail
  letter_date: 2027-02-09
  deadline: null
  amount: {eur: 7836.00, direction: info}
  is_scam: false
  is_serious: false
- id: held_out_france_travail_08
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
  sender_type: france_travail
  letter_date: 2026-12-01
  deadline: 2027-01-08
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_france_travail_09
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
  sender_type: france_travail
  letter_date: 2027-05-26
  deadline: 2027-06-11
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_france_travail_10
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
  sender_type: france_travail
  letter_date: 2026-11-16
  deadline: 2026-12-07
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_france_travail_11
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
  sender_type: france_travail
  letter_date: 2027-06-07
  deadline: 2027-07-07
  amount: {eur: 1160.90, direction: due}
  is_scam: false
  is_serious: false
