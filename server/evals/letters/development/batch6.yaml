# Fictional, model-labelled letters. Formal administrative prose.
- id: batch6-01
  sender_type: tax_office
  letter_date: 2027-06-14
  deadline: 2027-07-14
  amount: {eur: 2189, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    Direction régionale des Finances publiques de Bourgogne
    Service des impôts des particuliers de Chalon
    11 avenue Pierre Nugue - 71333 CHALON-SUR-SAÔNE
    Réception sur rendez-vous les lundi et jeudi de 8h45 à 12h
    Vos références : 0412 334 556 778
    Chalon-sur-Saône, le 14 juin 2027
    MISE EN DEMEURE DE PAYER
    (articles L. 257-0 A et L. 258 A du livre des procédures fiscales)

    Madame,
    Ma lettre de relance du 3 mars 2027 étant demeurée infructueuse, vous restez débitrice de l'impôt sur le
    revenu mis en recouvrement le 31 octobre 2026 (1 990,00 €) et de la majoration de 10 % (199,00 €).
    En conséquence, vous êtes tenue de vous libérer de la somme de 2 189,00 € dans un délai de trente jours.
    À l'expiration de ce délai, des poursuites seront engagées, dont les frais (maximum 500 €) seront à votre charge.
    Le comptable public
    Les contestations sont recevables pendant deux mois.
- id: batch6-02
  sender_type: tax_office
  letter_date: 2026-09-11
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Centre des Finances publiques d'Auxerre
    Auxerre, le 11 septembre 2026
    Objet : attribution de votre numéro fiscal

    Monsieur,
    Votre identité a été vérifiée le 8 septembre. Vous pouvez dès à présent créer votre espace.
    Votre taux de prélèvement sera transmis à votre employeur, qui l'appliquera au plus tard le 30 novembre 2026.
    La prochaine campagne de déclaration ouvrira en avril 2027.
    Je vous prie de croire, Monsieur, à l'assurance de ma considération.
- id: batch6-03
  sender_type: caf
  letter_date: 2027-11-18
  deadline: 2027-12-17
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caisse d'Allocations familiales du Haut-Rhin
    Mulhouse, le 18 novembre 2027
    Matricule 5523019

    Madame, Monsieur,
    Les services fiscaux n'ont pas pu nous communiquer vos ressources de l'année 2026. Sans elles, il nous
    est impossible de calculer vos droits au 1er janvier 2028.
    Il vous suffit de les saisir dans la rubrique Mon Compte, le 17 décembre 2027 dernier délai.
    Restant à votre disposition,
    Votre Caf
- id: batch6-04
  sender_type: caf
  letter_date: 2026-05-06
  deadline: 2026-06-05
  amount: {eur: 2041.33, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAF DE LA HAUTE-VIENNE
    Limoges, le 6 mai 2026

    Monsieur,
    À la suite du contrôle du 9 avril 2026, vos droits ont été révisés.
    Prestation        Période                 Montant
    RSA               09/2025 à 02/2026       1 612,88 €
    Prime de Noël     12/2025                 152,45 €
    APL               01/2026 à 02/2026       276,00 €
    L'ensemble représente 2 041,33 €, qu'il convient de nous restituer avant le 5 juin 2026.
    Une demande de remise de dette reste possible.
- id: batch6-05
  sender_type: caf
  letter_date: 2027-08-05
  deadline: null
  amount: {eur: 176, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Caf de Maine-et-Loire
    Angers, le 5 août 2027

    Madame,
    Votre demande du 9 juillet a reçu une réponse positive. À compter d'août 2027, nous verserons chaque mois
    176 € directement à votre bailleur, qui les déduira de votre loyer de 495 €.
    Votre droit sera réexaminé le 1er novembre 2027.
    Vous n'êtes pas d'accord ? Vous avez 2 mois pour nous écrire.
- id: batch6-06
  sender_type: health_insurance
  letter_date: 2026-11-10
  deadline: 2027-01-10
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAISSE PRIMAIRE D'ASSURANCE MALADIE DES BOUCHES-DU-RHÔNE
    Marseille, le 10 novembre 2026
    Objet : votre demande d'aide médicale de l'État

    Monsieur,
    Les pièces produites n'établissent pas que vous résidez en France depuis plus de trois mois. Le bénéfice
    de cette aide ne peut dès lors vous être reconnu.
    Cette décision est susceptible de recours dans les 2 mois suivant sa notification.
- id: batch6-07
  sender_type: health_insurance
  letter_date: 2027-04-29
  deadline: 2027-05-14
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie de la Côte-d'Or
    Dijon, le 29 avril 2027

    Madame,
    Notre virement du 22 avril nous a été retourné, votre compte étant clos. Pour que vos remboursements
    reprennent, un nouveau relevé d'identité bancaire nous est nécessaire d'ici le 14 mai.
- id: batch6-08
  sender_type: prefecture
  letter_date: 2027-05-31
  deadline: 2027-06-22
  amount: null
  is_scam: false
  is_serious: false
  text: |
    SOUS-PRÉFECTURE DE SARCELLES
    Bureau des étrangers
    Récépissé valable du 02/04/2027 au 01/07/2027
    Sarcelles, le 31 mai 2027
    Commission du titre de séjour

    Monsieur,
    La commission appelée à émettre un avis sur votre situation siégera le 22 juin 2027. Vous y serez entendu
    à 14 heures et pourrez être assisté d'un avocat.
- id: batch6-09
  sender_type: prefecture
  letter_date: 2026-02-24
  deadline: 2026-03-17
  amount: {eur: 350, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Préfecture du Bas-Rhin
    Strasbourg, le 24 février 2026

    Madame,
    La délivrance de votre carte est subordonnée au paiement d'une taxe de 300 € et d'un droit de timbre de
    50 €, soit 350 €. Le justificatif d'achat est à téléverser sur votre compte ANEF dans les 21 jours.
- id: batch6-10
  sender_type: ofii
  letter_date: 2027-10-07
  deadline: 2027-10-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Office français de l'immigration et de l'intégration
    Direction territoriale de Toulouse - 7 rue Arthur Rimbaud
    Toulouse, le 7 octobre 2027
    2e CONVOCATION

    Monsieur,
    Convoqué le 30 septembre 2027 à 9h, vous ne vous êtes pas présenté. Une dernière date vous est proposée :
    jeudi 28 octobre 2027, 8h30.
    Votre visa expire le 14 mars 2028.
- id: batch6-11
  sender_type: urssaf
  letter_date: 2027-03-08
  deadline: 2027-03-23
  amount: {eur: 1310, direction: due}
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
- id: batch6-12
  sender_type: urssaf
  letter_date: 2026-08-25
  deadline: null
  amount: {eur: 264, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Pays de la Loire
    Nantes, le 25 août 2026

    Monsieur,
    Vous avez réglé deux fois l'échéance du 31 juillet (264 €). L'excédent fera l'objet d'un virement à votre
    profit au plus tard le 10 septembre 2026.
- id: batch6-13
  sender_type: france_travail
  letter_date: 2027-07-19
  deadline: 2027-08-15
  amount: {eur: 540, direction: due}
  is_scam: false
  is_serious: false
  text: |
    France Travail Auvergne-Rhône-Alpes
    Lyon, le 19 juillet 2027
    Objet : votre demande d'échelonnement

    Madame,
    Nous acceptons que le trop-perçu de 540,00 € notifié le 2 juillet soit remboursé à raison de 90,00 € par
    mois pendant 6 mois. Votre premier versement est à faire le 15 août 2027 ; le dernier, le 15 janvier 2028.
- id: batch6-14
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
- id: batch6-15
  sender_type: fines_agency
  letter_date: 2027-05-04
  deadline: 2027-05-19
  amount: {eur: 45, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE - ANTAI
    Avis de contravention n° 6540 0912 33 du 04/05/2027
    Infraction relevée le 27/04/2027 à 11h05, RD 906
    Montants
    Amende minorée : 45 € (paiement sous 15 jours, porté à 30 jours par internet)
    Amende forfaitaire : 68 € (sous 45 jours, ou 60 jours par internet)
    Amende majorée : 180 €
- id: batch6-16
  sender_type: fines_agency
  letter_date: 2026-09-22
  deadline: 2026-10-22
  amount: {eur: 135, direction: due}
  is_scam: false
  is_serious: false
  text: |
    OFFICIER DU MINISTÈRE PUBLIC
    Contrôle automatisé - CS 41101 - 35911 Rennes
    Rennes, le 22 septembre 2026

    Monsieur,
    Votre requête reçue le 1er septembre est irrecevable, l'original de l'avis n'y étant pas joint. Le tarif
    minoré de 90 € n'est plus applicable. L'amende de 135 € est à acquitter avant le 22 octobre 2026, à peine
    de majoration à 375 €.
- id: batch6-17
  sender_type: town_hall
  letter_date: 2027-10-25
  deadline: 2027-11-12
  amount: {eur: 30, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Ville de Nancy
    Direction de la citoyenneté
    Nancy, le 25 octobre 2027

    Madame,
    Pour valider l'attestation d'accueil de votre mère (séjour du 18 décembre 2027 au 15 janvier 2028), il
    reste à nous remettre un timbre fiscal de 30 €. Nous vous attendons au guichet d'ici le 12 novembre.
- id: batch6-18
  sender_type: town_hall
  letter_date: 2026-03-30
  deadline: null
  amount: {eur: 61.20, direction: due}
  is_scam: false
  is_serious: false
  text: |
    COMMUNE DE PLOEMEUR
    Facturation périscolaire - Date de facture : 30/03/2026
    18 repas à 3,40 € : 61,20 €
    Montant prélevé le 15/04/2026 : 61,20 €
    Toute réclamation doit être faite sous 15 jours.
- id: batch6-19
  sender_type: bank
  letter_date: 2027-08-30
  deadline: 2027-09-29
  amount: null
  is_scam: false
  is_serious: false
  text: |
    BANQUE POPULAIRE DU SUD
    Direction de la conformité
    Perpignan, le 30 août 2027

    Monsieur,
    Malgré notre demande du 12 juillet, votre auto-certification de résidence fiscale nous fait toujours défaut.
    Si elle ne nous était pas remise dans les 30 jours, nous serions tenus d'en aviser l'administration
    fiscale, qui peut infliger une amende de 1 500 €.
- id: batch6-20
  sender_type: bank
  letter_date: 2026-05-15
  deadline: null
  amount: {eur: 214.37, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caisse d'Epargne Normandie
    Le 15 mai 2026

    Madame,
    Les fonds de votre prêt de 5 000 € ont été débloqués le 12 mai. La première mensualité, de 214,37 €, sera
    prélevée le 5 juin 2026.
- id: batch6-21
  sender_type: landlord
  letter_date: 2027-03-11
  deadline: 2027-03-21
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Paris Habitat
    Direction des attributions
    Paris, le 11 mars 2027

    Madame,
    La commission vous a attribué un trois-pièces, disponible le 15 avril 2027.
    Vous bénéficiez d'un délai de dix jours pour accepter cette offre ; votre silence vaudra refus.
- id: batch6-22
  sender_type: landlord
  letter_date: 2026-07-08
  deadline: 2026-07-20
  amount: {eur: 1130, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Sylvie Marchand
    5 impasse des Roses, 33600 Pessac
    Le 8 juillet 2026

    Bonjour Carlos,
    Je n'ai toujours rien reçu pour juin ni pour juillet. Avec un loyer de 565 €, cela fait 1 130 €.
    Pourriez-vous faire le nécessaire d'ici le 20 ? Je compte sur un virement le 20 juillet au plus tard.
    Je serai absente de l'appartement du dessus du 12 au 18 juillet.
- id: batch6-23
  sender_type: bailiff
  letter_date: 2027-02-02
  deadline: 2027-03-02
  amount: null
  is_scam: false
  is_serious: true
  text: |
    SELAS JURIS-OUEST
    Commissaires de justice à Vannes
    COMMANDEMENT DE JUSTIFIER D'UNE ASSURANCE
    L'an deux mil vingt-sept et le deux février
    Il vous est fait commandement d'avoir, dans le délai d'UN MOIS, à justifier d'une assurance des lieux loués.
- id: batch6-24
  sender_type: court
  letter_date: 2027-01-19
  deadline: 2027-02-03
  amount: null
  is_scam: false
  is_serious: true
  text: |
    COUR NATIONALE DU DROIT D'ASILE
    Montreuil, le 19 janvier 2027

    Monsieur,
    Votre recours, enregistré le 11 janvier, n'est pas signé. À peine d'irrecevabilité, un exemplaire signé de
    votre recours devra parvenir au greffe dans les quinze jours.
- id: batch6-25
  sender_type: court
  letter_date: 2026-10-01
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Tribunal judiciaire de Tours
    Greffe civil
    Tours, le 1er octobre 2026
    AVIS DE PROROGATION
    Le délibéré de l'affaire plaidée à l'audience du 3 septembre est prorogé au 5 novembre 2026 à 14h. Vous
    n'avez pas à vous déplacer.
- id: batch6-26
  sender_type: other
  letter_date: 2027-07-26
  deadline: 2027-08-25
  amount: {eur: 142, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ASSURANCES DU LITTORAL
    Le 26 juillet 2027
    Mise en demeure (article L. 113-3 du code des assurances)
    Votre prime de 142 €, échue le 1er juillet, n'est pas réglée. Vos garanties seront suspendues 30 jours après
    l'envoi de cette lettre si vous n'avez pas payé, et le contrat résilié 10 jours plus tard.
- id: batch6-27
  sender_type: other
  letter_date: 2026-12-09
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Maison départementale des personnes handicapées du Tarn
    Albi, le 9 décembre 2026

    Madame,
    Votre dossier est recevable. La commission dispose de quatre mois pour se prononcer, soit jusqu'au
    9 avril 2027. Sa décision sera transmise à la CAF.
- id: batch6-28
  sender_type: other
  letter_date: 2027-03-03
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Direction des Finances Publiques
    AVIS DE REMBOURSEMENT
    Le 03/03/2027
    Après calcul, vous êtes éligible à 472,80 €. Remplissez le formulaire sur impots.gouv.fr.dossier-client.com
    dans les 48 heures.
- id: batch6-29
  sender_type: other
  letter_date: 2026-06-08
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    AGENCE FRANÇAISE DE MISE EN CONFORMITÉ RGPD
    Le 8 juin 2026
    Votre établissement n'est pas déclaré conforme. Sanction encourue : 20 000 €. Régularisez sous 7 jours en
    réglant 690 €.
    L'AFMC est une société commerciale ; ce courrier n'émane pas de la CNIL.
- id: batch6-30
  sender_type: other
  letter_date: 2027-12-02
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Étude de Maître Legrand, huissier
    Le 2 décembre 2027
    Saisie de vos meubles demain. Pour l'annuler, achetez pour 450 € de cartes prépayées chez un buraliste et
    transmettez les codes par SMS.
- id: batch6-31
  sender_type: health_insurance
  letter_date: 2027-09-01
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM de l'Allier
    Moulins, le 1er septembre 2027

    Monsieur,
    Le Dr Morel est enregistré comme votre médecin traitant depuis le 24 août 2027.
    Avec toute notre attention,
    Votre correspondant
    SOYEZ VIGILANT
    Un SMS vous demande de régler des frais d'envoi de 0,95 € pour une nouvelle carte Vitale ?
    Il vous invite à saisir les coordonnées de votre carte bancaire ? Supprimez-le.
- id: batch6-32
  sender_type: ofii
  letter_date: 2026-08-04
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MINISTÈRE DE L'INTÉRIEUR
    OFII - Direction territoriale de Nice
    Le 04/08/2026

    Madame,
    Vous êtes dispensée de formation linguistique. Vous serez convoquée à la formation civique dans un délai de
    deux mois. D'ici là, signalez-nous tout changement d'adresse.
