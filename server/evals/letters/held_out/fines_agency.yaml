# Fictional, model-labelled letters.
- id: held_out_fines_agency_01
  text: |
    RÉPUBLIQUE FRANÇAISE
    AVIS DE CONTRAVENTION
    Numéro de l'avis 3718 440 921
    Date de l'avis de contravention
    19/01/2027
    M. MARTINS JOAO
    7 RUE DU LAVOIR
    28100 DREUX
    Le véhicule dont le certificat d'immatriculation est établi
    à votre nom a fait l'objet d'un contrôle automatisé.
    DESCRIPTION DE L'INFRACTION
    Excès de vitesse inférieur à 20 km/h
    Vitesse limite 80 km/h - vitesse retenue 87 km/h
    Date / heure : le 11/01/2027 à 17h42
    MONTANT DE L'AMENDE
    Amende minorée 45 € si vous payez dans les 15 jours
    Amende forfaitaire 68 € si vous payez dans les 45 jours
    Amende majorée 180 € au-delà
    Le paiement vaut reconnaissance de l'infraction.
    Pour contester, ne payez pas : www.antai.gouv.fr
    Appareil vérifié le 03/09/2026
    Centre automatisé de constatation des infractions routières
    35911 RENNES CEDEX 9
  sender_type: fines_agency
  letter_date: 2027-01-19
  deadline: 2027-02-03
  amount: {eur: 45.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_02
  text: |
    ANTAl
    Agence nationale de traitement automatise des infractions
    AVIS DE C0NTRAVENTION
    Date de l'avis : O6/10/2O26
    Mme BELKACEM Lynda
    13200 ARLES
    Usage d'un telephone tenu en main par le conducteur
    Constate le 29/09/2026 a 08h12
    Art. R. 412-6-1 du code de la route
    Retrait de 3 points
    Tarif Montant Paiement
    Minore 9O € jusqu'au 2l/10/2026
    Forfaitaire 135 € jusqu'au 20/11/2026
    Majore 375 € a partir du 21/11/2026
    Cheque a l'ordre du Tresor public
    N° de telepaiement 3336 1190 4472 81 cle 40
  sender_type: fines_agency
  letter_date: 2026-10-06
  deadline: 2026-10-21
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_03
  text: |
    AVIS DE PAIEMENT
    Forfait de post-stationnement (FPS)
    Envoyé par l'ANTAI
    Date d'envoi de l'avis : 10/03/2027
    M. CHEN Haoran
    67100 Strasbourg
    Collectivité ayant institué la redevance : Ville de Colmar
    Absence de paiement constatée le 02/03/2027 à 11h06
    Lieu : 18 rue des Vignerons
    Véhicule : GH-418-ZT
    Le montant du FPS dû est égal à : 35 euros
    Date limite de paiement du FPS : 15/06/2027
    Payez sur www.stationnement.gouv.fr
    En cas de non-paiement, un titre exécutoire assorti
    d'une majoration sera émis à votre encontre.
    Article L. 2333-87 du code général des collectivités territoriales
  sender_type: fines_agency
  letter_date: 2027-03-10
  deadline: 2027-06-15
  amount: {eur: 35.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_04
  text: |
    TRÉSORERIE CONTRÔLE AUTOMATISÉ
    CS 81239 35012 RENNES CEDEX
    AMENDE FORFAITAIRE MAJORÉE
    Avis du 22 avril 2027
    Monsieur Ousmane FALL
    87100 Limoges
    Infraction du 14/12/2026 : excès de vitesse
    L'avis de contravention du 21/12/2026 n'a été
    ni payé ni contesté.
    Titre exécutoire du 06/04/2027
    Montant de l'amende majorée : 180,00 €
    Si vous payez dans les 30 jours à compter de la date
    de cet avis, vous bénéficiez d'une diminution de 20 %
    et la somme à payer est ramenée à 144,00 €.
    Sans paiement, des poursuites seront engagées.
    www.amendes.gouv.fr
  sender_type: fines_agency
  letter_date: 2027-04-22
  deadline: 2027-05-22
  amount: {eur: 144.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_05
  text: |
    REPUBLIQUE FRANCAlSE
    AVIS DE CONTRAVENTION
    N° 6204 771 O38
    Date de l'avis : 24/11/2026
    MME IVANOVA Mila
    06400 CANNES
    Stationnement tres genant sur un trottoir
    Le l7/11/2026 a 19h2O, avenue des Orangers
    Agent verbalisateur 0417 - police municipale
    Cette infraction n'entraine pas de retrait de point.
    Il n'existe pas de tarif minore pour cette infraction.
    Amende forfaitaire : l35 €
    a payer dans les 45 jours suivant la date de l'avis.
    Passe ce delai, elle sera portee a 375 €.
    Centre d'encaissement des amendes
    35908 Rennes Cedex 9
  sender_type: fines_agency
  letter_date: 2026-11-24
  deadline: 2027-01-08
  amount: {eur: 135.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_06
  text: |
    ANTAI - Centre national de traitement
    L'officier du ministère public
    CS 41101 35911 Rennes Cedex 9
    Monsieur Bilal QURESHI
    60200 Compiègne
    Rennes, le 3 février 2027
    Objet : classement sans suite
    Monsieur,
    Vous avez contesté le 9 décembre 2026 l'avis de
    contravention du 30 novembre 2026.
    L'usurpation de vos plaques étant établie, j'ai décidé
    de ne pas vous poursuivre devant le tribunal de police.
    Votre consignation de 68 € vous sera remboursée
    automatiquement dans un délai de deux mois.
    Aucun point ne sera retiré.
    L'officier du ministère public
  sender_type: fines_agency
  letter_date: 2027-02-03
  deadline: null
  amount: {eur: 68.00, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_07
  text: |
    AVIS DE CONTRAVENTION
    NOTICE DE PAIEMENT
    N° de l'avis Date de l'avis
    3790 218 664 18/05/2027
    Mme Teresa MANALO
    75016 Paris
    Inobservation de l'arrêt imposé par un feu rouge
    le 09/05/2027 à 22h51
    AMENDE MINORÉE AMENDE FORFAITAIRE AMENDE MAJORÉE
    90 € 135 € 375 €
    Pour bénéficier du montant minoré, envoyez votre
    règlement au plus tard le 02/06/2027.
    Attention aux SMS frauduleux annonçant un « retard de
    paiement » avec un lien tel que amendes-antai-info.net.
    Le seul site de paiement est www.amendes.gouv.fr.
    Agence nationale de traitement automatisé des infractions
  sender_type: fines_agency
  letter_date: 2027-05-18
  deadline: 2027-06-02
  amount: {eur: 90.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_08
  text: |
    Agence Nationale de Traitement
    Automatise des lnfractions
    M. TAMANG Pemba
    74400 CHAMONIX
    Rennes, le 15.O7.2026
    Dossier 3655 902 117
    Objet : designation incomplete
    Monsieur,
    Vous avez indique le 02.07.2026 qu'une autre personne
    conduisait lors de l'infraction du 13.06.2026.
    Sa date de naissance et son numero de permis manquent.
    Le formulaire complete doit nous etre renvoye
    avant le 3l juil. 2026.
    Ne joignez aucun paiement.
    A defaut, votre requete sera declaree irrecevable.
    Art. 529-10 du code de procedure penale
  sender_type: fines_agency
  letter_date: 2026-07-15
  deadline: 2026-07-31
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_09
  text: |
    Trésorerie du contrôle automatisé
    Service des amendes
    Rennes, le 14 janvier 2027
    M. Florin DUMITRU
    77500 Chelles
    Réf. DUMI88041AA
    Objet : délai de paiement de vos amendes
    Monsieur,
    Vos deux amendes majorées de 375 € chacune (infractions
    des 4 mai et 19 juin 2026) représentent un total de 750 €.
    Je vous autorise à titre exceptionnel à vous en acquitter
    en cinq versements de 150 €, le premier devant intervenir
    le 1er février 2027 et le dernier le 1er juin 2027.
    Réglez sur amendes.gouv.fr ou chez un buraliste agréé.
    Tout manquement entraînera une saisie.
    Le comptable
  sender_type: fines_agency
  letter_date: 2027-01-14
  deadline: 2027-02-01
  amount: {eur: 750.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_fines_agency_10
  text: |
    AVlS DE CONTRAVENTI0N
    www.antai.gouv.fr
    M. SAIDI Mehdi
    ne le 05/05/1999
    21200 BEAUNE
    Infraction relevee le O9/02/2027 a 07h55
    Changement de direction sans avertissement prealable
    Date d'envoi : 17/O2/2027
    Vous reconnaissez l'infraction
    Dans les l5 jours, le montant est minore :
    22 €
    Du 16e au 45e jour :
    35 €
    Apres 45 jours, il est majore :
    75 €
    Vous contestez : formulaire de requete sous 45 jours.
  sender_type: fines_agency
  letter_date: 2027-02-17
  deadline: 2027-03-04
  amount: {eur: 22.00, direction: due}
  is_scam: false
  is_serious: false
