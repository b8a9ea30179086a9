# Fictional, model-labelled letters. Everyday letters with one or two traps each, some badly recognised.
- id: batch5-01
  sender_type: tax_office
  letter_date: 2027-11-04
  deadline: 2027-12-15
  amount: {eur: 731, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES
    AVIS DE TAXE D'HABITATION SUR LES RÉSIDENCES SECONDAIRES
    SIP LA ROCHELLE - 26 AV DE FETILLY
    Rôle n° 780 homologué le 20/10/2027
    Avis émis le 04/11/2027
    Valeur locative brute 3 120 €    Taux 23,43 %
    Cotisation 2026 : 702 €    Cotisation 2027 : 731 €    Variation : +29 €
    Votre impôt s'élève à 731 €. Il doit être payé au plus tard le 15 décembre 2027 (minuit).
    En cas de paiement en ligne, la somme sera prélevée le 27 décembre 2027.
    Payez en espèces chez un buraliste dans la limite de 300 €.
- id: batch5-02
  sender_type: tax_office
  letter_date: 2026-03-10
  deadline: 2026-05-10
  amount: null
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GENERALE DES FINANCES PUBLIQUES
    Service des impots des particuliers de Meaux
    Meaux, le 1O mars 2O26
    Objet : Votre reclamation du 12 janvier 2026

    Monsieur,
    Vous demandez le rattachement de votre neveu a votre foyer. Apres un examen attentif, votre demande
    n'a pu etre admise, les conditions de l'article 196 du CGI n'etant pas reunies.
    Vous avez la possibilite de porter le litige devant le tribunal administratif dans les deux mois
    suivant la reception de cette lettre.
    L'inspectrice des finances publiques
- id: batch5-03
  sender_type: tax_office
  letter_date: 2027-01-08
  deadline: null
  amount: {eur: 342, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    impots.gouv.fr
    Direction générale des Finances publiques
    Paris, le 8 janvier 2027

    Madame,
    Vous avez déclaré en 2026 des frais de garde ouvrant droit à un crédit d'impôt de 570 €.
    Une avance de 60 %, soit 342 €, sera versée sur votre compte le 15 janvier 2027.
    Le solde interviendra à l'été, après votre déclaration d'avril.
- id: batch5-04
  sender_type: caf
  letter_date: 2027-03-22
  deadline: 2027-04-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf du Morbihan - 70 rue de Sainte-Anne - 56018 Vannes
    Vannes, le 22 mars 2027
    CONTRÔLE DE SITUATION

    Madame,
    Dans le cadre de nos contrôles, nous souhaitons vérifier votre situation depuis le 1er janvier 2026.
    Nous vous demandons de compléter le questionnaire joint et de le renvoyer sous trois semaines avec
    vos relevés bancaires. Passé ce délai, vos prestations seront suspendues à compter du 1er mai 2027.
    Le contrôleur assermenté
- id: batch5-05
  sender_type: caf
  letter_date: 2026-08-18
  deadline: 2026-10-18
  amount: {eur: 389.70, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAISSE D'ALLOCATIONS FAMILIALES DE LA SARTHE
    Le 18 août 2026

    Monsieur,
    Vos salaires d'avril à juin n'avaient pas été pris en compte. Après régularisation, il apparaît que
    389,70 € de RSA vous ont été payés alors qu'ils n'étaient pas dus.
    Vous n'avez rien à faire : 55 € seront retenus chaque mois sur vos prestations dès le 5 septembre.
    Cette décision peut faire l'objet d'un recours auprès du président du conseil départemental dans un
    délai de deux mois.
- id: batch5-06
  sender_type: caf
  letter_date: 2027-10-12
  deadline: null
  amount: {eur: 1084.43, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CAF 92
    Nanterre, le 12 octobre 2027
    Objet : prime à la naissance

    Madame,
    Nous avons enregistré votre déclaration de grossesse (naissance prévue le 20 janvier 2028).
    Vous remplissez les conditions de la prime à la naissance. Elle s'élève à 1 084,43 € et son paiement
    est prévu avant le 10 novembre 2027.
- id: batch5-07
  sender_type: health_insurance
  letter_date: 2026-02-17
  deadline: 2026-03-19
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM de la Marne
    Service risques professionnels
    Reims, le 17 février 2026
    Date de l'accident : 28 janvier 2026

    Monsieur,
    Des investigations sont nécessaires. Nous vous demandons de compléter sous 30 jours le questionnaire
    mis à votre disposition sur questionnaires-risquepro.ameli.fr.
    Vous pourrez ensuite consulter le dossier et formuler vos observations du 20 avril au 4 mai 2026.
    Notre décision vous sera adressée au plus tard le 12 mai 2026.
- id: batch5-08
  sender_type: health_insurance
  letter_date: 2027-09-14
  deadline: 2027-10-10
  amount: {eur: 480, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ASSURANCE MALADIE DE L'EURE
    Direction comptable et financière
    Évreux, le 14/09/2027
    Créance n° 2709-44120

    Madame,
    Nous donnons notre accord au paiement fractionné de votre dette de 480,00 €.
    1re échéance : 10/10/2027 — 120,00 €
    2e échéance : 10/11/2027 — 120,00 €
    3e échéance : 10/12/2027 — 120,00 €
    4e échéance : 10/01/2028 — 120,00 €
    Chaque règlement est à effectuer par virement.
- id: batch5-09
  sender_type: health_insurance
  letter_date: 2026-03-26
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie - CPAM Hainaut
    Valenciennes, le 26 mars 2026

    Monsieur,
    Votre affiliation est effective. Vous recevrez sous 15 jours un formulaire pour votre carte Vitale.
    Vous pouvez bénéficier d'un examen de prévention gratuit : n'hésitez pas à prendre rendez-vous avant
    le 31 décembre 2026.
- id: batch5-10
  sender_type: prefecture
  letter_date: 2027-07-12
  deadline: 2027-07-27
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfecture de Seine-et-Marne
    Melun, le 12 juillet 2027
    Procédure contradictoire

    Monsieur,
    Vous ne justifiez plus d'une inscription universitaire. J'envisage donc de retirer votre titre, valable
    jusqu'au 30 septembre 2028, et de prendre à votre encontre une obligation de quitter le territoire.
    Je vous invite à me faire part de vos observations sous quinze jours.
- id: batch5-11
  sender_type: prefecture
  letter_date: 2026-03-03
  deadline: 2026-03-24
  amount: {eur: 255, direction: due}
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DE LA RÉGION OCCITANIE
    Plateforme interdépartementale de la naturalisation
    Toulouse, le 3 mars 2026

    Madame,
    Votre entretien d'assimilation se tiendra le 24 mars 2026 à 13h45.
    Apportez les originaux ainsi qu'un timbre fiscal à 255 €.
    L'administration dispose de 18 mois pour statuer.
- id: batch5-12
  sender_type: prefecture
  letter_date: 2026-09-16
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Préfecture de l'Isère
    DÉCISION PORTANT OBLIGATION DE QUITTER LE
    TERRITOIRE FRANÇAIS SANS DÉLAI
    Grenoble, le 16 septembre 2026
    L'intéressé est assigné à résidence pour 45 jours et peut saisir le tribunal dans les 7 jours.
- id: batch5-13
  sender_type: ofii
  letter_date: 2027-08-09
  deadline: 2027-09-08
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFFICE FRANCAIS DE L'IMMIGRATION ET DE L'INTEGRATION
    Service du regroupement familial
    Bobigny, le 9 aout 2027

    Monsieur,
    Votre dossier recu le 26 juillet 2027 ne peut etre enregistre en l'etat.
    Pieces a fournir : bail, 12 derniers bulletins de salaire.
    Ces documents sont attendus dans un delai de 30 jours. La mairie procedera ensuite a la visite du
    logement dans un delai de 2 mois.
- id: batch5-14
  sender_type: ofii
  letter_date: 2026-04-21
  deadline: 2026-06-21
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII
    Direction territoriale de Metz
    Metz, le 21 avril 2026

    Madame,
    Vous n'avez pas suivi les formations prescrites. Votre contrat d'intégration républicaine est en
    conséquence résilié à compter de ce jour.
    Un recours peut être formé dans un délai de deux mois.
- id: batch5-15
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
- id: batch5-16
  sender_type: urssaf
  letter_date: 2027-07-20
  deadline: null
  amount: {eur: 126, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Bourgogne
    Dijon, le 20 juillet 2027

    Madame,
    Nous vous accordons la remise totale de vos majorations de retard, soit 126 €. Votre compte est soldé.
    Cette décision peut être contestée devant le tribunal judiciaire dans les deux mois.
- id: batch5-17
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
- id: batch5-18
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
- id: batch5-19
  sender_type: fines_agency
  letter_date: 2026-02-06
  deadline: 2026-03-23
  amount: {eur: 35, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ANTAI
    AVIS DE CONTRAVENTI0N
    Date de l'avis : O6/O2/2O26
    Stationnement genant - infraction du 29/O1/2O26
    Montant de l'amende : 35 €
    Paiement ou contestation : 45 jours a compter de la date de l'avis
    Montant majore en l'absence de paiement : 75 €
- id: batch5-20
  sender_type: fines_agency
  letter_date: 2027-07-01
  deadline: 2027-07-16
  amount: {eur: 90, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVIS DE CONTRAVENTION
    Rennes, le 1er juillet 2027
    Usage d'un téléphone tenu en main, le 23/06/2027
    Vous pouvez payer 90 € (amende minorée) jusqu'au 16/07/2027, puis 135 € jusqu'au 15/08/2027.
    Ensuite l'amende passe à 375 €.
    Attention aux faux SMS : le seul site de paiement est amendes.gouv.fr.
- id: batch5-21
  sender_type: fines_agency
  letter_date: 2026-12-04
  deadline: 2027-01-03
  amount: {eur: 180, direction: due}
  is_scam: false
  is_serious: false
  text: |
    TRÉSORERIE PARIS AMENDES 2E DIVISION
    Le 04/12/2026
    DERNIER AVIS AVANT POURSUITES
    Infraction du 11/03/2026 - amende forfaitaire 68 €, majorée le 15/07/2026
    Somme due : 180,00 €
    À régler sous 30 jours.
- id: batch5-22
  sender_type: town_hall
  letter_date: 2027-05-25
  deadline: 2027-06-24
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MAIRIE DE SAINT-AVÉ
    Police municipale
    Le 25 mai 2027

    Monsieur,
    Votre haie empiète sur le trottoir. Je vous enjoins de procéder à son élagage sous 30 jours, faute de
    quoi les travaux seront réalisés à vos frais et vous encourrez une amende de 500 €.
- id: batch5-23
  sender_type: town_hall
  letter_date: 2026-06-16
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Ville de Roubaix
    Roubaix, le 16 juin 2026

    Madame,
    Votre fils Adam est bien inscrit à l'école Jules-Ferry. La rentrée des classes est fixée au mardi
    1er septembre 2026. Le dossier est complet.
- id: batch5-24
  sender_type: bank
  letter_date: 2026-04-09
  deadline: 2026-04-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    LCL
    Le 9 avril 2026

    Monsieur,
    Votre chéquier est disponible à votre agence. Sans retrait de votre part d'ici au 30 avril, il sera détruit.
    Envoi en recommandé possible (tarif en vigueur).
    Crédit Lyonnais, SA au capital de 2 037 713 591 €
- id: batch5-25
  sender_type: bank
  letter_date: 2027-01-15
  deadline: null
  amount: {eur: 84.60, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Crédit Agricole Alpes Provence
    Récapitulatif annuel des frais 2026
    Le 15 janvier 2027
    Cotisation carte      48,00 €
    Tenue de compte       24,00 €
    Retraits hors réseau  12,60 €
    Total des frais payés en 2026   84,60 €
    Ce document vous est adressé à titre d'information.
- id: batch5-26
  sender_type: landlord
  letter_date: 2027-09-06
  deadline: 2027-10-06
  amount: {eur: 212.80, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Immobilière des Quais
    Service gérance
    Le Havre, le 6 septembre 2027
    Décompte de sortie

    Madame,
    Remise en peinture           540,00 €
    Régularisation de charges    152,80 €
    Total des retenues           692,80 €
    Dépôt de garantie           -480,00 €
    Solde en notre faveur        212,80 €
    Merci de nous le faire parvenir dans le mois.
- id: batch5-27
  sender_type: landlord
  letter_date: 2026-10-26
  deadline: null
  amount: {eur: 587.15, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CDC Habitat
    Avis d'échéance du 26/10/2026
    Loyer 498,15 €
    Charges 89,00 €
    Total 587,15 €
    Prélèvement automatique le 05/11/2026 sur votre compte. Ne rien envoyer.
- id: batch5-28
  sender_type: bailiff
  letter_date: 2026-03-12
  deadline: 2026-03-20
  amount: {eur: 1542.38, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SCP LAMBERT-FAURE
    Commissaires de justice associés
    COMMANDEMENT DE PAYER AUX FINS DE SAISIE-VENTE
    Date de l'acte : 12 mars 2026
    Principal : 1 300,00 € ; intérêts : 84,10 € ; frais : 158,28 €
    Total : 1 542,38 €
    Faute par vous de payer dans un délai de HUIT JOURS, vous pourrez y être contraint par la saisie de vos
    meubles. Vous disposerez alors d'un mois pour les vendre à l'amiable.
- id: batch5-29
  sender_type: bailiff
  letter_date: 2027-08-23
  deadline: 2027-09-09
  amount: {eur: 764, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Office de Me Nadia Benali, commissaire de justice
    AVIS DE PASSAGE
    Lyon, le 23 août 2027
    Je me suis présentée ce jour à votre domicile pour une dette de 764 euros.
    Je reviendrai le 9 septembre 2027 à 8 heures. Vous êtes invité à être présent.
- id: batch5-30
  sender_type: court
  letter_date: 2026-05-28
  deadline: 2026-07-12
  amount: {eur: 431, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Tribunal judiciaire de Nîmes
    NOTIFICATION D'ORDONNANCE PÉNALE
    Envoyée le 28/05/2026
    Amende : 400 €. Droit fixe de procédure : 31 €. Total : 431 €.
    Vous pouvez faire opposition dans un délai de 45 jours à compter de la date d'envoi de cette lettre.
- id: batch5-31
  sender_type: court
  letter_date: 2027-10-14
  deadline: 2028-01-18
  amount: null
  is_scam: false
  is_serious: true
  text: |
    MINISTÈRE DE LA JUSTICE
    Juge aux affaires familiales
    Versailles, le 14 octobre 2027

    Madame,
    Suite à la requête déposée le 1er octobre, l'affaire sera examinée le 18 janvier à 10 h 30, cabinet 3.
    Vous devez comparaître en personne.
- id: batch5-32
  sender_type: other
  letter_date: 2027-04-13
  deadline: 2027-04-27
  amount: {eur: 120, direction: due}
  is_scam: false
  is_serious: false
  text: |
    SNCF Voyageurs - Centre de recouvrement
    Le 13 avril 2027
    Procès-verbal du 2 avril 2027 : absence de titre de transport
    Indemnité forfaitaire 70 € + frais de dossier 50 € = 120 €
    Réglez avant le 27/04/2027 sur www.contravention-sncf.fr. Sinon, le Trésor public recouvrera une amende
    majorée de 180 €.
- id: batch5-33
  sender_type: other
  letter_date: 2026-06-02
  deadline: 2026-07-02
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MACIF Assurances
    Niort, le 2 juin 2026
    Sinistre n° 26-884120 du 24 mai 2026

    Monsieur,
    Pour poursuivre l'instruction du dégât des eaux, il nous faudrait le constat signé par votre voisin ainsi
    qu'un devis, sous un mois.
- id: batch5-34
  sender_type: other
  letter_date: 2027-05-17
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Assurance Maladie - Service des remboursements
    Le 17 mai 2027
    Un remboursement de 318,45 € est en attente. Confirmez vos coordonnées bancaires avant le 24 mai sur
    https://mon-espace-remboursement.net/assure, sinon il sera perdu.
- id: batch5-35
  sender_type: other
  letter_date: 2026-07-13
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    REGISTRE GÉNÉRAL DES ENTREPRISES ET COMMERCES
    Facture n° 55120 du 13/07/2026
    Insertion fiche société 240,00 € HT, 288,00 € TTC
    Date limite de règlement : 27/07/2026
    CGV : le client souscrit pour 24 mois. Cette insertion n'est pas obligatoire.
- id: batch5-36
  sender_type: other
  letter_date: 2027-09-29
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    FRANCE TITRES SERVICES
    Le 29 septembre 2027
    Votre permis doit être échangé. Nous nous chargeons de la démarche pour 129 €, à payer avant le 15 octobre.
    Service d'accompagnement privé, indépendant de l'administration.
- id: batch5-37
  sender_type: other
  letter_date: 2026-04-24
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    CAF - Service national des aides
    Le 24 avril 2026
    Votre dossier est suspendu. Réactivez-le sous 3 jours sur caf-mondossier.fr (participation : 4,99 €).
- id: batch5-38
  sender_type: prefecture
  letter_date: 2027-12-06
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Agence nationale des titres sécurisés
    Charleville-Mézières, le 06/12/2027

    Monsieur,
    Votre permis de conduire français est en fabrication et vous sera livré dans un délai de 3 semaines.
    En cas d'absence, vous aurez 15 jours pour le retirer à La Poste.
    Certains sites privés facturent cette démarche jusqu'à 90 € : ils n'ont aucun lien avec l'État.
- id: batch5-39
  sender_type: caf
  letter_date: null
  deadline: 2027-02-28
  amount: {eur: 215, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAF de la Vendée
    Madame,
    Comme indiqué dans notre lettre du 14 décembre 2026, vous devez 215 €. L'échéance du 15 janvier 2027
    n'a pas été honorée. Merci de payer avant le 28 février 2027.
