# Fictional, model-labelled letters. Typical letters of each sender.
- id: batch1-01
  sender_type: tax_office
  letter_date: 2026-07-24
  deadline: 2026-09-15
  amount: {eur: 1284, direction: due}
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    AVIS D'IMPÔT 2026
    Impôt sur les revenus de 2025
    SIP NANTES NORD
    Numéro fiscal : 30 12 456 789 012
    Référence de l'avis : 26 44 A123456 78
    Date d'établissement : 24/07/2026
    Date de mise en recouvrement : 31/07/2026

    Revenu fiscal de référence        31 420 €
    Impôt net                          2 904 €
    Retenue à la source déjà prélevée  1 620 €
    Somme qu'il vous reste à payer     1 284,00 €
    Date limite de paiement            15/09/2026

    Si vous payez en ligne, vous avez jusqu'au 20/09/2026.
    Une majoration de 10 % s'applique à toute somme non réglée (art. 1730 du CGI).
    Vous pouvez présenter une réclamation jusqu'au 31 décembre 2028.
- id: batch1-02
  sender_type: tax_office
  letter_date: 2026-07-28
  deadline: null
  amount: {eur: 412, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Centre des finances publiques de Dijon
    Service des impôts des particuliers
    Dijon, le 28 juillet 2026

    Madame,
    Le montant prélevé à la source en 2025 (1 902 €) est supérieur à votre impôt
    (1 490 €). La différence, soit 412 €, vous sera remboursée par virement le
    5 août 2026. Vous n'avez rien à faire.
    En cas de désaccord, vous pouvez déposer une réclamation avant le 31/12/2028.
    La DGFiP ne vous demandera jamais votre numéro de carte bancaire.
- id: batch1-03
  sender_type: tax_office
  letter_date: 2026-08-03
  deadline: null
  amount: {eur: 860, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES
    Avis d'impôt sur le revenu
    Date d'établissement : 03/08/2026
    Montant restant à payer : 860,00 €
    Cette somme sera prélevée automatiquement selon l'échéancier suivant :
    25 septembre 2026    215,00 €
    26 octobre 2026      215,00 €
    25 novembre 2026     215,00 €
    28 décembre 2026     215,00 €
    Compte à débiter : IBAN DE89 3704 0044 0532 0130 00
- id: batch1-04
  sender_type: tax_office
  letter_date: 2027-02-11
  deadline: 2027-03-13
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Direction départementale des finances publiques de l'Isère
    Affaire suivie par : Mme Roche
    Grenoble, le 11 février 2027
    Objet : demande de renseignements

    Monsieur,
    L'examen de votre déclaration déposée le 19 mai 2026 appelle des précisions.
    Je vous remercie de me faire parvenir, dans un délai de trente jours à compter de
    la réception de ce courrier, vos bulletins de salaire et votre contrat de travail.
    La loi n° 2018-727 du 10 août 2018 vous reconnaît un droit à l'erreur.
    Veuillez agréer, Monsieur, mes salutations distinguées.
- id: batch1-05
  sender_type: tax_office
  letter_date: 2026-10-20
  deadline: 2026-11-15
  amount: {eur: 1350, direction: due}
  is_scam: false
  is_serious: false
  text: |
    SERVICE DES IMPÔTS DES PARTICULIERS DE BREST
    Le 20/10/2026
    Objet : octroi de délais de paiement

    Madame,
    Suite à votre demande du 6 octobre, je vous accorde des délais pour régler votre
    dette de 1 350,00 €.
    Échéance     Date          Montant
    1            15/11/2026    450,00 €
    2            15/12/2026    450,00 €
    3            15/01/2027    450,00 €
    Les versements se font par virement. Tout retard rend le plan caduc.
    Le comptable public
- id: batch1-06
  sender_type: caf
  letter_date: 2027-03-04
  deadline: 2027-05-04
  amount: {eur: 642.18, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caf de la Gironde
    N° allocataire : 4471230
    Bordeaux, le 4 mars 2027

    Madame,
    Nous avons recalculé vos droits à partir du 01/09/2026. Vous avez reçu 1 904,40 €
    alors que vous aviez droit à 1 262,22 €. Vous nous devez 642,18 €.
    Nous retiendrons 56 € par mois sur vos allocations à partir du 5 avril 2027.
    Si vous n'êtes pas d'accord, vous disposez de deux mois pour contester cette
    décision auprès de la commission de recours amiable.
    Votre caisse d'Allocations familiales
- id: batch1-07
  sender_type: caf
  letter_date: 2026-11-09
  deadline: 2026-11-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAISSE D'ALLOCATIONS FAMILIALES DU NORD
    Le 9 novembre 2026

    Monsieur,
    Pour étudier votre demande d'aide au logement du 12 octobre 2026, il nous manque :
    - l'attestation de loyer complétée par votre bailleur
    - la copie de votre titre de séjour
    Merci de nous les envoyer avant le 30
    novembre 2026. Sans réponse, votre demande sera classée.
    3230 (service gratuit + prix appel)
- id: batch1-08
  sender_type: caf
  letter_date: 2027-01-18
  deadline: null
  amount: {eur: 213, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Allocations familiales - Caf de l'Hérault
    Montpellier, le 18/01/2027

    Bonjour,
    Vous avez droit à l'aide personnalisée au logement depuis le 1er décembre 2026.
    Son montant est de 213,00 € par mois. Le premier paiement aura lieu le 5 février 2027.
    Pensez à signaler tout changement de situation dans un délai d'un mois.
    Vous pouvez contester cette décision dans les deux mois devant la commission de
    recours amiable.
- id: batch1-09
  sender_type: caf
  letter_date: 2026-06-15
  deadline: 2026-08-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAF DU BAS-RHIN
    Strasbourg, le 15 juin 2026
    Objet : prime d'activité

    Monsieur,
    Nous ne pouvons pas donner une suite favorable à votre demande : vous ne détenez
    pas depuis cinq ans un titre de séjour autorisant à travailler.
    Voies de recours : la commission de recours amiable peut être saisie dans un délai de
    2 mois à compter de la réception de cette lettre.
- id: batch1-10
  sender_type: health_insurance
  letter_date: 2027-04-06
  deadline: 2027-04-21
  amount: null
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie
    CPAM de Seine-Saint-Denis
    Bobigny, le 6 avril 2027
    N° de sécurité sociale : 2 94 03 99 350 112 45

    Madame,
    Votre dossier d'ouverture de droits est incomplet. Veuillez nous retourner sous
    quinzaine votre acte de naissance et un RIB.
    Votre dossier sera ensuite traité dans un délai de 6 semaines.
    Avec toute notre considération.
- id: batch1-11
  sender_type: health_insurance
  letter_date: 2026-09-22
  deadline: 2026-11-22
  amount: {eur: 187.60, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caisse primaire d'assurance maladie du Loiret
    Date : 22/09/2026
    Objet : notification d'indu

    Monsieur,
    Nous vous avons versé à tort la somme de 187,60 € au titre d'indemnités journalières
    pour la période du 3 au 7 août 2026.
    Vous disposez d'un délai de deux mois pour régler cette somme.
    Passé ce délai, elle sera retenue sur vos prochains remboursements.
- id: batch1-12
  sender_type: health_insurance
  letter_date: 2026-12-02
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie de Paris
    Le 2 décembre 2026

    Madame,
    Votre Complémentaire santé solidaire est accordée du 01/01/2027 au 31/12/2027.
    Votre carte Vitale vous parviendra d'ici le 23 décembre 2026.
    Attention aux SMS frauduleux qui renvoient vers ameli-carte-vitale.com et réclament
    1,99 € de frais d'envoi : la carte Vitale est gratuite.
- id: batch1-13
  sender_type: health_insurance
  letter_date: 2027-05-10
  deadline: 2027-05-25
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Service médical de l'Assurance Maladie
    Toulouse, le 10 mai 2027

    Monsieur,
    Vous êtes en arrêt de travail depuis le 2 mars 2027. Le médecin-conseil vous recevra
    le mardi 25 mai 2027 à 10h15, 3 boulevard Escande.
    En cas d'empêchement, prévenez-nous 48 heures à l'avance.
- id: batch1-14
  sender_type: prefecture
  letter_date: 2027-02-02
  deadline: 2027-03-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DU RHÔNE
    Liberté Égalité Fraternité
    Direction des migrations
    Lyon, le 02 février 2027
    CONVOCATION
    Madame Amina DIALLO, née le 14/06/1995, n° étranger 6903123456
    Vous êtes invitée à vous présenter pour la prise de vos empreintes :
    Date : 09/03/2027
    Heure : 08h45
    Munissez-vous de votre passeport et d'un justificatif de domicile de moins de 6 mois.
- id: batch1-15
  sender_type: prefecture
  letter_date: 2026-10-05
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    PRÉFECTURE DE LA MOSELLE
    Arrêté portant refus de séjour et obligation de quitter le territoire français
    Vu le code de l'entrée et du séjour des étrangers ;
    Considérant que M. KARIMI est entré en France le 3 mars 2022 ;
    Article 1 : La demande de titre de séjour est rejetée.
    Article 2 : M. KARIMI est obligé de quitter le territoire dans un délai de trente jours.
    Fait à Metz, le 5 octobre 2026
    Vous pouvez former un recours devant le tribunal administratif dans un délai d'un mois.
- id: batch1-16
  sender_type: prefecture
  letter_date: 2027-06-01
  deadline: 2027-07-15
  amount: {eur: 250, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Sous-préfecture de Palaiseau
    Palaiseau, le 1er juin 2027

    Monsieur,
    Votre carte de séjour, valable du 12/05/2027 au 11/05/2029, est disponible.
    Vous devez la retirer au plus tard le 15 juillet 2027, muni de timbres fiscaux
    d'un montant de 250 euros (taxe de 200 € et droit de timbre de 50 €), achetés sur
    timbres.impots.gouv.fr.
- id: batch1-17
  sender_type: prefecture
  letter_date: 2026-04-14
  deadline: 2026-05-14
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfecture de la Somme
    Amiens, le 14 avril 2026

    Madame,
    Votre demande de renouvellement est incomplète. Vous voudrez bien produire votre
    certificat de scolarité dans un délai d'un mois. À défaut, votre demande pourra faire
    l'objet d'un refus assorti d'une obligation de quitter le territoire français.
    Votre récépissé est valable jusqu'au 30 avril 2026.
- id: batch1-18
  sender_type: ofii
  letter_date: 2026-09-08
  deadline: 2026-10-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFFICE FRANÇAIS DE L'IMMIGRATION ET DE L'INTÉGRATION
    Direction territoriale de Rennes
    Rennes, le 8 septembre 2026

    Madame, Monsieur,
    Dans le cadre du contrat d'intégration républicaine signé le 25 août 2026, vous êtes
    convoqué(e) à la formation civique :
    Jour 1 : jeudi 1er octobre 2026 de 9h à 17h
    Jour 2 : jeudi 8 octobre 2026 de 9h à 17h
    La formation est gratuite. Toute absence sera signalée à la préfecture.
- id: batch1-19
  sender_type: ofii
  letter_date: 2027-01-20
  deadline: 2027-04-04
  amount: {eur: 300, direction: due}
  is_scam: false
  is_serious: false
  text: |
    OFII
    Paris, le 20 janvier 2027

    Monsieur,
    Vous devez valider votre VLS-TS dans les trois mois suivant votre entrée en France,
    soit avant le 4 avril 2027, sur administration-etrangers-en-france.interieur.gouv.fr
    et acquitter une taxe de 300 €.
- id: batch1-20
  sender_type: urssaf
  letter_date: 2027-03-16
  deadline: 2027-04-16
  amount: {eur: 1098, direction: due}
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
- id: batch1-21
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
- id: batch1-22
  sender_type: urssaf
  letter_date: 2027-06-21
  deadline: null
  amount: {eur: 318, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Aquitaine
    A Bruges, le 21 juin 2027

    Madame,
    Après régularisation de vos cotisations 2026, votre compte présente un crédit de
    318 €. Nous vous rembourserons cette somme sous 30 jours.
    Cordialement,
- id: batch1-23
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
- id: batch1-24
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
- id: batch1-25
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
- id: batch1-26
  sender_type: fines_agency
  letter_date: 2027-02-19
  deadline: 2027-03-06
  amount: {eur: 90, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    AVIS DE CONTRAVENTION
    Numéro de l'avis : 6123456789
    Date de l'avis : 19/02/2027
    Excès de vitesse inférieur à 20 km/h constaté le 12/02/2027 à 17h42
    Amende forfaitaire : 135 €
    Si vous payez dans les 15 jours, le montant est minoré : 90 €
    Sans paiement ni contestation dans les 45 jours, le montant est majoré : 375 €
    Paiement sur www.amendes.gouv.fr. Le paiement vaut reconnaissance de l'infraction.
- id: batch1-27
  sender_type: fines_agency
  letter_date: 2026-08-13
  deadline: 2026-09-12
  amount: {eur: 300, direction: due}
  is_scam: false
  is_serious: false
  text: |
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    Trésorerie du contrôle automatisé
    AMENDE FORFAITAIRE MAJORÉE
    Date d'envoi : 13/08/2026
    L'amende de 135 € du 2 avril 2026 n'a pas été payée.
    Montant de l'amende majorée : 375,00 €
    En cas de paiement dans les 30 jours, ce montant est diminué de 20 %, soit 300,00 €.
- id: batch1-28
  sender_type: fines_agency
  letter_date: 2027-04-08
  deadline: 2027-07-08
  amount: {eur: 35, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ANTAI
    Avis de paiement - Forfait de post-stationnement
    Collectivité : Ville de Tours
    Date de constatation : 01/04/2027
    Date d'envoi de l'avis de paiement : 08/04/2027
    Le montant du FPS dû est de 35 euros.
    Date limite de paiement du FPS : 08/07/2027
- id: batch1-29
  sender_type: town_hall
  letter_date: 2027-02-22
  deadline: 2027-04-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    VILLE DE MONTREUIL
    Service éducation
    Montreuil, le 22 février 2027

    Chers parents,
    Les inscriptions scolaires se déroulent du 8 mars au 9 avril 2027. Apportez le livret de
    famille, un justificatif de domicile et le carnet de santé.
    La rentrée aura lieu le 2 septembre 2027.
    Le Maire
- id: batch1-30
  sender_type: town_hall
  letter_date: 2026-12-07
  deadline: 2026-12-31
  amount: {eur: 74.80, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Mairie de Saint-Priest
    Facture n° 2026-11-0456 du 07/12/2026
    Restauration scolaire - novembre 2026
    Quotient familial CAF : 812 €
    16 repas x 3,80 €          60,80 €
    Accueil du soir            14,00 €
    NET À PAYER                74,80 €
    À régler avant le 31/12/2026
- id: batch1-31
  sender_type: bank
  letter_date: 2027-03-23
  deadline: 2027-04-02
  amount: {eur: 346.12, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Banque Régionale de l'Ouest
    Agence Angers Ralliement, 2 place de la Préfecture
    Angers, le 23 mars 2027

    Monsieur,
    Votre compte présente un solde débiteur de 346,12 €, au-delà de votre découvert autorisé
    de 200 €. Nous vous invitons à le régulariser sous 10 jours.
    Chaque incident donne lieu à une commission de 8 €.
    Veuillez agréer nos salutations.
    SA au capital de 58 200 000 € - RCS Angers
- id: batch1-32
  sender_type: bank
  letter_date: 2026-10-12
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CRÉDIT DU LITTORAL
    Le 12 octobre 2026

    Chère cliente,
    Notre convention de compte évolue le 1er janvier 2027. Aucune démarche n'est nécessaire.
    Votre nouvelle carte vous sera envoyée avant le 30 novembre 2026.
    Profitez de 80 € offerts pour tout parrainage avant le 31 décembre 2026 !
    Ne communiquez jamais votre code confidentiel.
- id: batch1-33
  sender_type: bank
  letter_date: 2027-05-03
  deadline: 2027-06-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caisse d'Épargne des Volcans
    Clermont-Ferrand, le 3 mai 2027

    Madame,
    La réglementation nous impose d'actualiser votre dossier. Merci de nous remettre d'ici le
    15 juin votre avis d'imposition et votre titre de séjour, le précédent expirant le 20 mai 2027.
    Service client : 0 892 70 12 12 (0,35 €/min)
- id: batch1-34
  sender_type: landlord
  letter_date: 2026-11-16
  deadline: 2026-11-24
  amount: {eur: 1380, direction: due}
  is_scam: false
  is_serious: false
  text: |
    M. Paul Garnier
    8 rue des Lilas, 37000 Tours
    Tours, le 16 novembre 2026

    Monsieur,
    Sauf erreur, les loyers d'octobre et de novembre (690 € chacun) restent impayés, soit
    1 380 € au total. Je vous demande de régler cette somme sous huitaine, faute de quoi je
    confierai le dossier à un huissier et saisirai le tribunal, comme le prévoit le bail.
- id: batch1-35
  sender_type: landlord
  letter_date: 2027-04-19
  deadline: null
  amount: {eur: 96.40, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Val de Loire Habitat
    Orléans, le 19 avril 2027
    Objet : régularisation des charges 2026

    Madame,
    Charges réelles          863,60 €
    Provisions versées       960,00 €
    Solde en votre faveur     96,40 €
    Il sera déduit de votre avis d'échéance du 31 mai 2027.
    Les justificatifs sont consultables pendant six mois.
- id: batch1-36
  sender_type: landlord
  letter_date: 2026-08-24
  deadline: 2026-09-24
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Agence Bellevue Immobilier
    Gestion locative
    Nice, le 24/08/2026

    Madame,
    Votre attestation d'assurance habitation expire le 31/08/2026. Conformément à la loi du
    6 juillet 1989, la nouvelle attestation doit nous parvenir le 24/09/2026 au plus tard.
    Garantie financière Galian 120 000 €
- id: batch1-37
  sender_type: bailiff
  letter_date: 2027-01-14
  deadline: 2027-02-25
  amount: {eur: 2318.44, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SELARL MARTIN & ASSOCIÉS
    Commissaires de justice près le tribunal judiciaire de Créteil
    COMMANDEMENT DE PAYER VISANT LA CLAUSE RÉSOLUTOIRE
    L'AN DEUX MILLE VINGT-SEPT ET LE QUATORZE JANVIER
    À la demande de la SCI Les Tilleuls, en vertu d'un bail du 1er mars 2024,
    je vous fais commandement de payer dans le délai de SIX SEMAINES :
    Loyers impayés ........ 2 160,00 €
    Coût de l'acte ........ 158,44 €
    TOTAL ........ 2 318,44 €
- id: batch1-38
  sender_type: bailiff
  letter_date: 2026-06-09
  deadline: 2026-06-17
  amount: {eur: 489.30, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Étude Lefort, huissiers de justice
    Rouen, le 9 juin 2026
    Dossier : 26-04471 / URSSAF Normandie

    Madame,
    Nous sommes chargés de recouvrer la somme de 489,30 €. À défaut de paiement sous 8 jours,
    nous procéderons à la saisie de vos comptes.
- id: batch1-39
  sender_type: court
  letter_date: 2027-03-01
  deadline: 2027-05-06
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL JUDICIAIRE DE BOBIGNY
    Pôle social
    RG n° 27/00412
    Bobigny, le 1er mars 2027
    Affaire : Mme SOW c/ CAF de Seine-Saint-Denis
    Vous êtes convoquée à l'audience du jeudi 6 mai 2027 à 9 heures 30, salle 4.
    Le greffier
- id: batch1-40
  sender_type: court
  letter_date: 2026-09-29
  deadline: 2026-10-14
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Tribunal administratif de Melun
    Melun, le 29/09/2026
    Dossier n° 2609876

    Monsieur,
    Votre requête enregistrée le 21/09/2026 contre la préfecture n'est pas accompagnée de la
    décision attaquée. Je vous invite à la régulariser dans le délai de 15 jours suivant la
    réception de cette lettre.
- id: batch1-41
  sender_type: other
  letter_date: 2026-10-27
  deadline: 2026-11-12
  amount: {eur: 143.27, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Volta Énergie
    Facture du 27 octobre 2026
    N° client : 5 012 334 871
    Abonnement 28,40 €
    Consommation 90,99 €
    TVA 23,88 €
    Total TTC 143,27 €
    À payer avant le 12/11/2026. Prochaine facture vers le 27/12/2026.
- id: batch1-42
  sender_type: other
  letter_date: 2027-06-28
  deadline: 2027-07-20
  amount: {eur: 178, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Université de Poitiers
    Poitiers, le 28 juin 2027

    Madame,
    Votre candidature est acceptée. Finalisez votre inscription avant le 20 juillet 2027 en
    réglant les droits de 178 €. Les cours débutent le 6 septembre 2027.
    Pensez à votre demande d'aide au logement à la CAF.
- id: batch1-43
  sender_type: other
  letter_date: 2027-02-08
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    REGISTRE NATIONAL DES INDÉPENDANTS
    Paris, le 8 février 2027
    Suite à la création de votre entreprise, veuillez régler 198,00 € sous 8 jours pour votre
    inscription au registre.
    Offre facultative à caractère publicitaire. Société privée.
- id: batch1-44
  sender_type: other
  letter_date: 2026-11-03
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Assurance Maladie
    Le 3 novembre 2026
    Votre carte Vitale expire. Pour recevoir la nouvelle, réglez 2,90 € de frais d'expédition
    avant le 10 novembre 2026 sur www.ameli-renouvellement.info.
- id: batch1-45
  sender_type: other
  letter_date: 2027-03-12
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Service des amendes
    Le 12/03/2027
    DERNIER RAPPEL
    Vous avez une amende impayée de 35 €. Payez sous 48 heures par coupon PCS ou Transcash
    en envoyant le code au 07 55 12 34 56.
- id: batch1-46
  sender_type: other
  letter_date: 2026-09-14
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Direction générale des finances publiques
    Le 14 septembre 2026
    Vous bénéficiez d'un remboursement de 284,50 €. Pour le recevoir, renvoyez sous 72 heures
    le numéro de votre carte bancaire, sa date d'expiration et son cryptogramme.
- id: batch1-47
  sender_type: caf
  letter_date: null
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf du Var

    Madame,
    Merci de nous adresser votre bail dans un délai de quinze jours.
    Votre caisse d'Allocations familiales
- id: batch1-48
  sender_type: tax_office
  letter_date: 2026-09-04
  deadline: 2026-10-15
  amount: {eur: 912, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBL1QUES
    Taxe fonciere 2O26
    Date d'etab1issement : O4/09/2026
    Montant a payer : 9l2,00 €
    Au p1us tard le l5 0ctobre 2026
    Pour adherer au prelevement a l'echeance, vous avez jusqu'au 30/09/2026.
