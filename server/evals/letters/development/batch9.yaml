# Fictional, model-labelled letters. Common situations in new words, with clutter.
- id: batch9-01
  sender_type: tax_office
  letter_date: 2026-08-28
  deadline: 2026-10-15
  amount: {eur: 1093, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE — FINANCES PUBLIQUES
    TAXE FONCIÈRE 2026
    Service départemental des impôts fonciers, 3 rue du Stade, 25000 Besançon
    Avis édité le 28 août 2026 — mis en recouvrement le 31 août 2026
    Propriétaire au 1er janvier 2026 : M. DEMIR Kaan
    Part communale 812 €
    Part intercommunale 96 €
    Ordures ménagères 147 €
    Frais de gestion 38 €
    Montant de votre impôt 1 093 €
    Payable jusqu'au 15/10/2026 (20/10/2026 par internet ou smartphone).
    Mensualisation 2027 : adhésion possible jusqu'au 15 décembre 2026, première mensualité de 109 € le 15 janvier 2027.
- id: batch9-02
  sender_type: tax_office
  letter_date: 2027-05-03
  deadline: 2027-05-27
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Direction Générale des Finances Publiques
    SIP de Niort
    Niort, le 3 mai 2027

    Madame,
    Arrivée en France le 12 août 2026, vous êtes tenue de souscrire une déclaration de revenus. Pour votre
    département, le service de déclaration en ligne fermera le jeudi 27 mai 2027 à 23h59. Tout retard entraîne une
    majoration de 10 %.
    Une permanence d'aide est organisée le 11 mai de 9h à 12h à France Services.
    Veuillez agréer, Madame, mes salutations distinguées.
- id: batch9-03
  sender_type: caf
  letter_date: 2027-06-29
  deadline: 2027-07-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAF DE LA MOSELLE
    4 boulevard du Pontiffroy 57774 Metz Cedex 9
    Metz, le 29 juin 2027
    Objet : aide au logement étudiant

    Monsieur,
    Gardez-vous votre logement à la rentrée ? Nous avons besoin de le savoir pour continuer vos paiements.
    Répondez en ligne avant le 31 juillet. Sinon, votre aide s'arrêtera au 1er juillet.
    À bientôt sur caf.fr
    Votre Caf vous accueille uniquement sur rendez-vous du 12 juillet au 20 août.
- id: batch9-04
  sender_type: caf
  letter_date: 2026-02-20
  deadline: 2026-03-10
  amount: {eur: 1260, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caisse d'allocations familiales de l'Oise
    Beauvais, le 20 février 2026
    Objet : votre plan de remboursement

    Madame,
    Vous avez reconnu le 9 février devoir la somme de 1 260,00 € (indu d'APL de mars à novembre 2025).
    Nombre de mensualités : 12
    Montant de chaque mensualité : 105,00 €
    Date de la première mensualité : 10/03/2026
    Date de la dernière mensualité : 10/02/2027
    Mode de paiement : carte bancaire sur caf.fr
- id: batch9-05
  sender_type: caf
  letter_date: 2027-04-23
  deadline: null
  amount: {eur: 151.05, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CAF DU CHER
    Bourges, le 23 avril 2027

    Madame, Monsieur,
    Suite à la naissance de Lina le 2 avril 2027, les allocations familiales vous sont dues à partir de mai : 151,05 €
    par mois. Vous les toucherez pour la première fois le 5 juin 2027.
    Cette notification ne nécessite pas de réponse.
    Un recours amiable est ouvert pendant deux mois à compter de la réception de ce courrier.
- id: batch9-06
  sender_type: health_insurance
  letter_date: 2027-10-15
  deadline: 2027-11-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM DU RHÔNE
    69907 Lyon cedex 20
    Le 15 octobre 2027
    Objet : Maintien de vos droits

    Madame,
    Selon nos informations, votre titre de séjour vient à échéance le 31 octobre 2027. Vos frais de santé resteront pris
    en charge jusqu'au 30 avril 2028.
    Afin d'éviter la fermeture de vos droits, une copie de votre nouveau titre ou de votre récépissé est à déposer sur
    votre compte ameli pour le 15 novembre 2027.
    Cordialement,
    Octobre rose : dépistage gratuit jusqu'au 31 octobre.
- id: batch9-07
  sender_type: health_insurance
  letter_date: 2026-05-29
  deadline: 2026-06-18
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie - Échelon local du service médical
    Amiens, le 29/05/2026
    Arrêt prescrit du 02/04/2026 au 30/06/2026

    Monsieur,
    Afin de faire le point sur votre état de santé, nous vous prions de vous rendre au service médical le 18/06/2026 à
    11:20. Toute absence injustifiée entraînera la suspension de vos indemnités.
    Vos frais de déplacement sont remboursés sur la base de 0,30 €/km.
- id: batch9-08
  sender_type: prefecture
  letter_date: 2027-09-10
  deadline: 2027-10-10
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DE L'ESSONNE
    Boulevard de France - 91010 Évry-Courcouronnes
    Évry, le 10 septembre 2027
    Affaire suivie par : BSE/MD
    Objet : dossier incomplet
    Réf. : votre demande du 2 août 2027 ; décret n° 2021-313 du 24 mars 2021

    Madame,
    Je ne suis pas en mesure de poursuivre l'instruction de votre demande, l'autorisation de travail n'étant pas jointe.
    En application de l'article L. 114-5 du CRPA, je vous fixe un délai d'un mois pour la produire. Le délai d'instruction
    de quatre mois est suspendu jusqu'à sa réception.
- id: batch9-09
  sender_type: prefecture
  letter_date: 2026-04-02
  deadline: 2026-04-16
  amount: {eur: 225, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Préfecture du Haut-Rhin
    Colmar, le 2 avril 2026
    AVIS DE MISE À DISPOSITION
    Titre : carte de séjour temporaire - Fin de validité : 14/03/2027
    Rendez-vous de retrait : 16/04/2026 - 10:40
    Montant des timbres fiscaux à présenter : 225,00 €
- id: batch9-10
  sender_type: ofii
  letter_date: 2027-01-26
  deadline: 2027-02-25
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII - Direction territoriale de Grenoble
    Grenoble, le 26 janvier 2027

    Monsieur,
    Votre journée de formation civique du 9 février 2027 ne pouvant avoir lieu, elle est décalée au 25 février 2027,
    de 9h à 17h. Les journées des 4 et 11 mars sont maintenues. Le déjeuner est offert.
- id: batch9-11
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
- id: batch9-12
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
- id: batch9-13
  sender_type: fines_agency
  letter_date: 2027-03-29
  deadline: 2027-04-13
  amount: {eur: 45, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AGENCE NATIONALE DE TRAITEMENT AUTOMATISÉ DES INFRACTIONS
    Date d'envoi de l'avis : 29/03/2027
    Date de l'infraction : 20/03/2027
    COMBIEN PAYER ?
    45 € si vous payez avant le 13/04/2027
    68 € si vous payez entre le 14/04/2027 et le 13/05/2027
    180 € après le 13/05/2027
- id: batch9-14
  sender_type: town_hall
  letter_date: 2027-02-18
  deadline: 2027-03-11
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Mairie de Châteauroux - Service population
    Le 18 février 2027

    Monsieur,
    Suite à votre appel, nous vous confirmons votre rendez-vous du 11 mars 2027 à 15h20 pour le dépôt de votre dossier de
    Pacs. Les actes de naissance doivent dater de moins de six mois, donc être postérieurs au 11 septembre 2026.
- id: batch9-15
  sender_type: bank
  letter_date: 2027-07-13
  deadline: 2027-07-28
  amount: {eur: 158.40, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CRÉDIT MUTUEL DE BRETAGNE
    Caisse de Morlaix
    Morlaix, le 13 juillet 2027

    Monsieur,
    À ce jour, votre compte n° 0456 est à découvert de 158,40 €, sans autorisation. Un versement couvrant ce montant est
    requis avant le 28 juillet 2027.
    La présente lettre vous est facturée 14,50 €, prélevés le 2 août.
- id: batch9-16
  sender_type: landlord
  letter_date: 2027-08-16
  deadline: null
  amount: {eur: 742, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    AGENCE DU PORT - Location & Gestion
    Sète, le 16 août 2027

    Madame,
    Vous avez rendu les clés le 31 juillet 2027. Voici votre décompte de fin de bail :
    Dépôt de garantie versé : 780,00 €
    Taxe d'ordures ménagères : 38,00 €
    Solde à vous restituer : 742,00 €
    Nous procéderons au virement avant le 31 août 2027.
- id: batch9-17
  sender_type: landlord
  letter_date: 2026-11-03
  deadline: 2026-11-18
  amount: {eur: 655, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Logis Cévenols - Office public de l'habitat
    Alès, le 3 novembre 2026
    PREMIER RAPPEL

    Monsieur,
    Votre loyer d'octobre, d'un montant de 655,00 €, aurait dû nous parvenir le 5 octobre. Il s'agit sans doute d'un oubli.
    Nous vous remercions de bien vouloir y remédier dans les quinze jours.
    En cas de difficulté, notre conseillère sociale tient une permanence le 10 novembre de 14h à 17h.
- id: batch9-18
  sender_type: bailiff
  letter_date: 2027-09-27
  deadline: 2027-11-08
  amount: {eur: 2764.90, direction: due}
  is_scam: false
  is_serious: true
  text: |
    Maître Hugo PASQUIER - Commissaire de justice
    COMMANDEMENT DE PAYER LES LOYERS
    Signifié le vingt-sept septembre deux mille vingt-sept
    Loyers de juin à septembre 2027 (4 x 650,00) 2 600,00 €
    Coût du présent acte 164,90 €
    Total à régler 2 764,90 €
    Si vous n'avez pas payé dans les six semaines, le bail sera résilié de plein droit.
    Vous pouvez à tout moment demander au juge des délais dans la limite de trois ans.
- id: batch9-19
  sender_type: court
  letter_date: 2026-12-11
  deadline: 2027-02-04
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL ADMINISTRATIF DE MONTREUIL
    AVIS D'AUDIENCE
    Montreuil, le 11/12/2026

    Madame,
    J'ai l'honneur de vous informer que l'affaire enregistrée le 06/10/2026 est inscrite au rôle de l'audience publique du
    04/02/2027 qui se tiendra à 10:00. La décision sera rendue dans les quinze jours suivants.
- id: batch9-20
  sender_type: other
  letter_date: 2027-11-10
  deadline: 2027-11-25
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Université Grenoble Alpes - Scolarité
    Le 10 novembre 2027

    Madame,
    Votre inscription reste provisoire tant que la traduction de votre diplôme ne nous a pas été remise. Vous avez jusqu'au
    25 novembre. Les examens débutent le 13 décembre 2027 à 8h.
- id: batch9-21
  sender_type: other
  letter_date: 2027-03-17
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    OFFICE NATIONAL DES AUTO-ENTREPRENEURS
    Paris, le 17 mars 2027
    Rappel avant radiation
    Votre carte professionnelle n'a pas été éditée. Droits d'édition : 159 €, à régler avant le 27 mars.
    L'ONAE est un organisme privé. Adhésion non obligatoire.
- id: batch9-22
  sender_type: other
  letter_date: 2026-10-29
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    ASSURANCE MALADIE
    Le 29 octobre 2026
    Votre numéro de sécurité sociale sera désactivé. Pour l'éviter, réglez 49 € par virement sous 72 h et envoyez une
    copie de votre passeport à service-assures@outlook.com.
- id: batch9-23
  sender_type: other
  letter_date: 2027-06-24
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Centre de traitement des titres de séjour
    Le 24 juin 2027
    Pour accélérer votre dossier en préfecture, acquittez des frais de traitement de 199 € avant le 1er juillet sur
    www.sejour-express.fr.
- id: batch9-24
  sender_type: bank
  letter_date: 2026-08-14
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    BoursoBank
    Le 14 août 2026

    Bonjour,
    Le taux de votre Livret A a changé le 1er août 2026 et restera fixe jusqu'au 31 janvier 2027. Les intérêts seront
    versés le 31 décembre. Le plafond demeure de 22 950 €.
- id: batch9-25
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
