# Fictional, model-labelled letters. Plainly worded letters inside heavy clutter, with recognition errors.
- id: batch8-01
  sender_type: tax_office
  letter_date: 2027-08-10
  deadline: null
  amount: {eur: 1236, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES
    Avis d'impôt 2027 sur les revenus 2026
    Centre des finances publiques de Caen
    Date de l'avis : 10/08/2027
    Mise en recouvrement : 31/08/2027
    Impôt dû : 3 410 €
    Acomptes et retenues : 2 174 €
    Reste à payer : 1 236 €
    Ce montant étant supérieur à 300 €, il fera l'objet de quatre prélèvements sur votre compte :
    1er prélèvement   27/09/2027   309 €
    2e prélèvement    25/10/2027   309 €
    3e prélèvement    25/11/2027   309 €
    4e prélèvement    27/12/2027   309 €
    Si vos coordonnées bancaires ont changé, vous pouvez les modifier jusqu'au 13 septembre 2027.
- id: batch8-02
  sender_type: tax_office
  letter_date: 2026-06-23
  deadline: 2026-07-23
  amount: null
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    SIP Lille Ouest - sip.lille-ouest@dgfip.finances.gouv.fr
    Lille, le 23 juin 2O26
    N° 2116-SD
    Objet : Mise en demeure de déposer une déclaration

    Monsieur,
    Votre déclaration des revenus 2025 aurait dû être déposée au plus tard le 4 juin 2026. À ce jour, elle ne
    m'est pas parvenue.
    Je vous demande de régulariser votre situation dans les 3O jours suivant la réception du présent
    courrier. Au-delà, la majoration passera de 10 % à 40 % (article 1728 du CGI).
    L'administration peut exercer son droit de reprise jusqu'au 31 décembre 2028.
    Le contrôleur des finances publiques
- id: batch8-03
  sender_type: tax_office
  letter_date: 2027-10-19
  deadline: 2027-11-10
  amount: {eur: 900, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Centre des Finances Publiques de Tarbes
    Tarbes, le 19 octobre 2027
    Objet : Plan de règlement

    Madame,
    Votre impôt de 1 200 € était payable le 15 septembre 2027. Compte tenu de votre versement de 300 €, le solde de
    900 € pourra être acquitté comme suit :
    10/11/2027 ........ 300 €
    10/12/2027 ........ 300 €
    10/01/2028 ........ 300 €
    Ces versements sont à effectuer à votre initiative : aucun prélèvement ne sera opéré.
    La majoration de 120 € sera remise si le plan est respecté.
- id: batch8-04
  sender_type: caf
  letter_date: 2026-03-13
  deadline: 2026-05-13
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf de la Haute-Garonne
    Toulouse, le 13 mars 2026
    N° allocataire : 2210447
    Objet : Votre demande de RSA du 02/02/2026

    Monsieur,
    Après étude, vous ne pouvez pas bénéficier du revenu de solidarité active : vos ressources des mois de
    novembre à janvier dépassent le montant forfaitaire.
    Vous pourrez refaire une demande si votre situation change.
    Le Directeur
    VOIES DE RECOURS
    Si vous contestez cette décision, vous devez, dans les deux mois à compter de sa réception, écrire au
    Président du conseil départemental. Son silence pendant deux mois vaut rejet ; vous disposerez alors de deux mois
    pour saisir le tribunal.
- id: batch8-05
  sender_type: caf
  letter_date: 2027-07-09
  deadline: null
  amount: {eur: 437.10, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    ALLOCATIONS FAMILIALES
    CAF DU FINISTERE
    Brest, le 9 juillet 2027

    Madame,
    Suite a la reception de votre titre de sejour le 1er juillet, vos droits, suspendus depuis le 1er avril, sont
    retablis.
    Avril 2027 : 145,70 €
    Mai 2027 : 145,70 €
    Juin 2027 : 145,70 €
    Un rappel de 437,1O € vous sera verse le 16 juillet 2027.
    Votre prochaine declaration trimestrielle sera disponible a partir du 1er septembre 2027.
    Delai de recours : 2 mois.
- id: batch8-06
  sender_type: health_insurance
  letter_date: 2027-11-25
  deadline: 2028-01-25
  amount: {eur: 264.90, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CPAM DE L'HÉRAULT
    29 cours Gambetta - 34934 Montpellier Cedex 9
    Montpellier, le 25/11/2027
    Référence créance : 2711 0458 22
    NOTIFICATION DE PAYER

    Monsieur,
    Les soins du 12/09/2027 vous ont été remboursés deux fois, les 18/09/2027 et 02/10/2027.
    Montant versé : 529,80 €
    Montant dû : 264,90 €
    Vous voudrez bien procéder au règlement de 264,90 € dans le délai de deux mois à compter de la réception de
    cette notification.
    Vous pouvez demander la rectification des informations dans un délai de 20 jours.
    Vous pouvez saisir la commission de recours amiable dans un délai de deux mois.
- id: batch8-07
  sender_type: health_insurance
  letter_date: 2026-04-20
  deadline: null
  amount: {eur: 31.50, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie
    Décompte du 20 avril 2026
    Assurée : Mme SILVA Joana
    Consultation spécialiste du 14/04/2026
    Montant payé : 60,00 €
    Base de remboursement : 47,86 €
    Participation forfaitaire : 2,00 €
    Montant remboursé : 31,50 €
    Date du virement : 22/04/2026
    Reste à charge avant mutuelle : 28,50 €
- id: batch8-08
  sender_type: prefecture
  letter_date: 2027-04-07
  deadline: 2027-04-22
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MINISTERE DE L'INTERIEUR
    Direction générale des étrangers en France
    Demande n° 7501202703150412
    Date : 07/04/2027
    Demande de complément

    Bonjour,
    L'agent en charge de votre demande déposée le 15/03/2027 sollicite les documents suivants :
    - justificatif de ressources d'au moins 891,80 € par mois
    - relevés de notes 2025-2026
    Vous disposez d'un délai de 15 jours pour répondre. Au terme de ce délai, la demande sera clôturée.
    Votre titre actuel expire le 18/04/2027.
    Le portail sera en maintenance le 12 avril 2027 de 20h à 23h.
- id: batch8-09
  sender_type: prefecture
  letter_date: 2026-09-30
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfecture d'Ille-et-Vilaine
    Rennes, le 30 septembre 2026
    ATTESTATION DE DÉCISION FAVORABLE

    Madame,
    Une carte de séjour valable du 01/10/2026 au 30/09/2028 va vous être délivrée. Elle est en cours de fabrication.
    Un SMS vous préviendra de sa disponibilité, en principe d'ici le 15 novembre 2026. Il est inutile de vous déplacer
    avant cette date.
    Pour le préfet, la cheffe de bureau
- id: batch8-10
  sender_type: ofii
  letter_date: 2027-06-15
  deadline: 2027-07-10
  amount: {eur: 100, direction: due}
  is_scam: false
  is_serious: false
  text: |
    OFII
    Direction territoriale de Paris
    Paris, le 15 juin 2027
    Objet : Validation de votre visa de long séjour

    Madame,
    Vous êtes entrée en France le 10 avril 2027 avec un visa valable du 1er avril 2027 au 31 mars 2028. Ce visa doit être
    validé dans les trois mois suivant l'arrivée.
    Nous vous invitons à effectuer cette démarche en ligne avant le 10 juillet 2027 et à acquitter la taxe de 100 € par
    timbre électronique. Passé cette date, un droit de régularisation de 300 € sera exigé.
- id: batch8-11
  sender_type: urssaf
  letter_date: 2027-09-03
  deadline: null
  amount: {eur: 512, direction: due}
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
- id: batch8-12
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
- id: batch8-13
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
- id: batch8-14
  sender_type: fines_agency
  letter_date: 2026-05-07
  deadline: 2026-05-22
  amount: {eur: 90, direction: due}
  is_scam: false
  is_serious: false
  text: |
    REPUBLIQUE FRANCAISE
    AVIS DE CONTRAVENTION
    Date de l'avis: 07.05.2026
    Vitesse limite 50 km/h - mesuree 63 km/h - retenue 58 km/h
    Le 30.04.2026 a 16h22
    Le montant de l'amende forfaitaire prevue pour cette contravention s'eleve a 135 EUR.
    Si vous payez dans les 15 jours a compter du 07.05.2026, le montant est ramene a 90 EUR (amende minoree).
    Ce delai est porte a 30 jours en cas de paiement par carte bancaire.
    Si vous ne payez pas ou ne contestez pas dans les 45 jours, le montant est majore: 375 EUR.
- id: batch8-15
  sender_type: town_hall
  letter_date: 2026-11-13
  deadline: 2026-11-28
  amount: {eur: 87.50, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Ville de Besançon
    Direction de l'Éducation
    Besançon, le 13 novembre 2026
    Objet : Rappel – factures de cantine impayées

    Madame, Monsieur,
    Facture de septembre (échue le 20/10/2026) : 49,00 €
    Facture d'octobre (échue le 10/11/2026) : 38,50 €
    Nous vous prions de bien vouloir régler la somme de 87,50 € sous quinzaine. À défaut, le dossier sera transmis au
    Trésor public.
    Les réservations pour les vacances de Noël sont ouvertes jusqu'au 25 novembre.
    Pour la Maire, l'Adjointe déléguée
- id: batch8-16
  sender_type: bank
  letter_date: 2027-06-03
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Crédit Agricole Centre Loire
    Bourges, le 3 juin 2027
    Objet : Bienvenue

    Monsieur,
    Votre compte a été ouvert le 1er juin 2027. Votre carte sera disponible en agence sous 8 jours et votre code vous
    parviendra séparément avant le 15 juin.
    Vous disposez d'un délai de rétractation de 14 jours.
    Votre banque ne vous demandera pas de communiquer votre code confidentiel.
    Cordialement
- id: batch8-17
  sender_type: landlord
  letter_date: 2026-02-09
  deadline: 2026-02-17
  amount: {eur: 1475, direction: due}
  is_scam: false
  is_serious: false
  text: |
    SCI LES GLYCINES
    Gérant : M. Lopez
    Avignon, le 9 février 2026
    Lettre recommandée avec accusé de réception

    Madame,
    Aux termes du bail signé le 15 août 2025, le loyer de 700 € et la provision de 37,50 € sont payables avant le 5 du mois.
    Janvier 2026 : 737,50 €
    Février 2026 : 737,50 €
    Je vous mets en demeure de me verser 1 475,00 € dans un délai de huit jours à compter de la réception de la présente.
    À défaut, je ferai délivrer un commandement de payer par commissaire de justice ; vous aurez alors six semaines pour
    payer avant résiliation du bail.
- id: batch8-18
  sender_type: landlord
  letter_date: 2027-10-04
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Lyon Métropole Habitat
    Lyon, le 4 octobre 2027
    Information aux locataires

    Madame, Monsieur,
    L'ascenseur sera remplacé entre le 18 octobre et le 19 novembre 2027. Les travaux devront être terminés par l'entreprise
    avant le 30 novembre. Le chauffage sera remis en route le 15 octobre.
    Ces travaux n'auront aucune incidence sur votre loyer.
- id: batch8-19
  sender_type: bailiff
  letter_date: 2026-12-08
  deadline: 2027-01-08
  amount: {eur: 640.25, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SELARL HUIS-ALLIANCE
    Commissaires de Justice
    Dijon, le 8 décembre 2026
    Objet : accord d'échéancier - dossier 88412

    Madame,
    Notre client accepte le règlement de votre dette de 640,25 € par versements mensuels de 80 €.
    Le premier versement devra nous parvenir le 8 janvier 2027, puis le 8 de chaque mois.
- id: batch8-20
  sender_type: court
  letter_date: 2027-04-01
  deadline: 2027-05-01
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL ADMINISTRATIF DE CERGY-PONTOISE
    Cergy, le 01/04/2027
    Dossier n° 2612345
    NOTIFICATION DE JUGEMENT

    Monsieur,
    J'ai l'honneur de vous adresser l'expédition du jugement du 25/03/2027 rejetant votre requête.
    La présente notification fait courir le délai d'appel qui est d'un mois.
    Le greffier en chef
- id: batch8-21
  sender_type: other
  letter_date: 2026-09-15
  deadline: 2026-10-15
  amount: {eur: 105, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CROUS de Versailles
    Le 15 septembre 2026

    Monsieur,
    La contribution de vie étudiante et de campus (105 €) n'a pas été acquittée. Elle est obligatoire pour valider votre
    inscription. Réglez-la sur cvec.etudiant.gouv.fr au plus tard le 15 octobre 2026.
- id: batch8-22
  sender_type: other
  letter_date: 2027-01-27
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    BULLETIN OFFICIEL DES ENTREPRISES
    Avis de parution
    Le 27/01/2027
    Votre société a été créée le 19/01/2027 (greffe du tribunal de commerce de Paris).
    Frais de publication : 186,00 €
    À régler sous 8 jours à l'ordre de BOE Ltd
    Offre commerciale sans caractère obligatoire.
- id: batch8-23
  sender_type: other
  letter_date: 2026-11-24
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    PRÉFECTURE - SERVICE RENDEZ-VOUS ÉTRANGERS
    Le 24 novembre 2026
    Un créneau vous est réservé le 8 décembre 2026. Pour le confirmer, merci de régler 89 € de frais de dossier par virement
    instantané sous 48 heures.
- id: batch8-24
  sender_type: other
  letter_date: 2027-05-28
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Centre de recouvrement des amendes
    Le 28 mai 2027
    Votre amende de 35 € sera majorée à 135 € sous 24 h. Réglez sur amendes-gouv-paiement.fr.
- id: batch8-25
  sender_type: caf
  letter_date: 2027-02-24
  deadline: 2027-03-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf du Tarn
    Albi, le 24 févr. 2027

    Monsieur,
    Votre déclaration trimestrielle de ressources (décembre, janvier, février) est à compléter
    entre le 1er et le 31 mars 2027.
    Le dernier paiement a été effectué le 5 février.
- id: batch8-26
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
- id: batch8-27
  sender_type: health_insurance
  letter_date: 2027-03-02
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM de la Vienne
    Poitiers, le 2 mars 2027

    Madame,
    Nous accusons réception de votre demande de Complémentaire santé solidaire. Notre décision vous sera communiquée dans un
    délai de deux mois. En l'absence de réponse au 2 mai 2027, votre demande sera considérée comme acceptée.
- id: batch8-28
  sender_type: prefecture
  letter_date: 2027-10-26
  deadline: 2027-11-05
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfecture du Var
    Bureau de la sécurité routière
    Toulon, le 26 octobre 2027

    Monsieur,
    Votre permis est suspendu pour quatre mois, jusqu'au 24 février 2028. Vous devez le restituer à mes services dans un délai de
    dix jours.
    Recours : dans les deux mois devant le tribunal administratif.
