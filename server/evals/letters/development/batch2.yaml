# Fictional, model-labelled letters. Long letters with several competing dates and amounts.
- id: batch2-01
  sender_type: tax_office
  letter_date: 2026-11-06
  deadline: 2026-12-06
  amount: {eur: 1012, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    Liberté Égalité Fraternité
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES          M. OKAFOR Chidi
    SIP DE MARSEILLE 4/13                              18 BD CHAVE
    Accueil du lundi au vendredi de 8h30 à 12h         13005 MARSEILLE
    LETTRE DE RELANCE                                  Marseille, le 6 nov. 2026

    Monsieur,
    Sauf erreur de ma part, vous n'avez pas réglé l'imposition ci-dessous, dont la date limite
    de paiement était fixée au 15/09/2026.
    Nature | Mise en recouvrement | Montant | Versements | Reste dû
    Impôt sur le revenu 2025 | 31/07/2026 | 1 120,00 € | 200,00 € | 920,00 €
    Majoration 10 % | 15/09/2026 | 92,00 € | 0,00 € | 92,00 €
    Total restant dû : 1 012,00 €
    Je vous invite à régulariser votre situation dans les trente jours suivant la notification de
    la présente lettre. Si votre paiement est intervenu dans les 8 derniers jours, ne tenez pas
    compte de ce courrier.
    Le centre sera fermé le 10 novembre 2026.
- id: batch2-02
  sender_type: tax_office
  letter_date: 2027-04-12
  deadline: 2027-05-20
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Ministère de l'Économie et des Finances
    Direction générale des Finances publiques
    Paris, le 12 avril 2027

    Madame,
    La campagne déclarative est ouverte depuis le 8 avril. S'agissant de votre première
    déclaration, elle est à déposer sur papier. La date limite de dépôt des déclarations
    papier est fixée au jeudi 20 mai 2027 à minuit, le cachet de la Poste faisant foi.
    Votre avis sera disponible entre le 23 juillet et le 6 août 2027.
    Tout paiement supérieur à 300 € se fait par voie dématérialisée.
- id: batch2-03
  sender_type: tax_office
  letter_date: 2027-01-25
  deadline: null
  amount: {eur: 538, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CENTRE DES FINANCES PUBLIQUES
    SIP TOULON
    AVIS DE DÉGRÈVEMENT
    Toulon, le 25 janvier 2027

    Monsieur,
    Votre réclamation du 14 décembre 2026 a été acceptée. Votre taxe d'habitation, d'un
    montant initial de 914 €, est ramenée à 376 €. Un dégrèvement de 538 € vous est accordé.
    Cette somme vous sera restituée avant le 28 février 2027.
    Si vous souhaitez contester cette décision, vous pouvez saisir le tribunal administratif dans
    un délai de deux mois.
- id: batch2-04
  sender_type: tax_office
  letter_date: 2026-12-01
  deadline: 2026-12-31
  amount: {eur: 1746, direction: due}
  is_scam: false
  is_serious: false
  text: |
    DGFIP - Pôle de contrôle revenus patrimoine
    N° 2120-SD
    PROPOSITION DE RECTIFICATION
    Le 1er décembre 2026

    Madame,
    J'envisage de modifier les éléments servant de base au calcul de votre impôt 2024, des
    salaires de 9 800 € ayant été omis.
    Dans le délai de 30 jours à compter de la réception de cette proposition, vous pouvez
    m'adresser vos observations ou votre acceptation. Sur demande, ce délai est prorogé de 30 jours.
    Conséquences financières :
    Droits                1 540 €
    Intérêts de retard       52 €
    Majoration              154 €
    Total                 1 746 €
- id: batch2-05
  sender_type: caf
  letter_date: 2027-02-15
  deadline: 2027-03-07
  amount: {eur: 1187.46, direction: due}
  is_scam: false
  is_serious: false
  text: |
    VOS PRESTATIONS CAF
    Caisse d'allocations familiales de l'Essonne
    2 impasse du Télégraphe 91013 EVRY CEDEX
    Votre numéro : 7781203            Le 15/02/2027

    Madame,
    Par courrier du 4 décembre 2026, nous vous avions demandé de rembourser avant le 4 février
    2027 un trop-perçu de 1 337,46 €. Vous avez versé 150,00 € le 10 janvier.
    Vous restez redevable de 1 187,46 €, que vous voudrez bien nous faire parvenir sous 20 jours.
    En cas de difficultés, un échéancier de 12 mensualités de 98,96 € peut vous être proposé.
    Le Directeur comptable et financier
    La loi punit quiconque se rend coupable de fraude (amende de 5 000 €).
- id: batch2-06
  sender_type: caf
  letter_date: 2026-09-01
  deadline: 2026-09-25
  amount: null
  is_scam: false
  is_serious: false
  text: |
    caf.fr
    Ma déclaration trimestrielle de ressources
    Édité le 01/09/2026

    Monsieur,
    Pour continuer à recevoir la prime d'activité, déclarez vos ressources de juin, juillet et août.
    Votre déclaration est attendue pour le 25 septembre.
    Le paiement du 5 octobre 2026 en dépend.
- id: batch2-07
  sender_type: caf
  letter_date: 2027-05-20
  deadline: null
  amount: {eur: 624, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CAF DE LA LOIRE
    St-Étienne, le 20 mai 2027

    Madame,
    Nous avons bien reçu, le 11 mai, les pièces demandées avant le 31 mai 2027. Votre dossier est
    à jour. Vos droits changent à compter du 01.02.2027.
    Nous vous devons 624,00 € pour la période de février à avril. Cette somme sera virée sur votre
    compte sous 10 jours. À partir de juin, vous recevrez 208,00 € par mois.
    Vous avez deux mois pour contester.
- id: batch2-08
  sender_type: health_insurance
  letter_date: 2027-03-09
  deadline: 2027-05-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    ASSURANCE MALADIE - CPAM DU PUY-DE-DÔME
    Service relations internationales
    Clermont-Ferrand, le 9 mars 2027
    Objet : soins reçus à l'étranger

    Monsieur,
    Vous nous avez transmis une facture pour des soins reçus au Maroc le 28 décembre 2026.
    Ces soins n'étant pas inopinés, ils ne peuvent donner lieu à remboursement.
    Si vous entendez contester cette décision, adressez votre demande motivée au secrétariat de
    la Commission de Recours Amiable dans les deux mois qui suivent cette notification.
- id: batch2-09
  sender_type: health_insurance
  letter_date: 2026-10-16
  deadline: null
  amount: {eur: 47.90, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    ameli.fr
    Relevé de remboursements
    Relevé établi le 16/10/2026
    Date          Nature           Payé       Base      Taux     Remboursé
    02/10/2026    Consultation     30,00      30,00     70 %     21,00
    05/10/2026    Radiologie       44,14      44,14     70 %     30,90
    Participation forfaitaire : - 4,00 €
    Total versé sur votre compte le 14/10/2026 : 47,90 €
    Conservez ce relevé pendant 2 ans.
    Vaccination contre la grippe : vous avez jusqu'au 31 janvier 2027.
- id: batch2-10
  sender_type: health_insurance
  letter_date: 2027-07-05
  deadline: 2027-08-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM de l'Oise
    BEAUVAIS, LE 5 JUILLET 2027

    Madame,
    Vos droits à la Complémentaire santé solidaire prennent fin le 30 septembre 2027. Pour
    éviter toute interruption, votre demande de renouvellement devra être déposée au
    plus tard un mois avant cette date, c'est-à-dire le 31 août 2027.
    Le plafond annuel de ressources est de 10 339 € pour une personne seule.
- id: batch2-11
  sender_type: prefecture
  letter_date: 2026-11-18
  deadline: 2026-12-14
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MINISTÈRE DE L'INTÉRIEUR
    Préfecture de Police
    Délégation à l'immigration
    Paris, le 18 novembre 2026

    Monsieur,
    En raison de travaux, le rendez-vous qui vous avait été fixé le 30 novembre 2026 à 10 h 00 ne
    peut être maintenu. Un nouveau créneau vous est attribué le lundi 14 décembre 2026 à 11 h 20.
    Votre attestation de prolongation reste valable jusqu'au 9 décembre 2026.
    La prise de rendez-vous est gratuite. Aucun intermédiaire ne peut vendre un rendez-vous prioritaire.
- id: batch2-12
  sender_type: prefecture
  letter_date: 2027-04-27
  deadline: 2027-06-27
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFET DE LA LOIRE-ATLANTIQUE
    CERT échange de permis de conduire étrangers
    Nantes, le 27 AVR. 2027

    Madame,
    Vous avez sollicité le 3 février 2027 l'échange de votre permis. L'arrêté du 12 janvier 2012
    dispose que la demande doit être déposée dans le délai d'un an suivant l'acquisition de la
    résidence normale. Votre demande étant tardive, je suis au regret de la rejeter.
    Veuillez agréer, Madame, l'expression de ma considération.
    VOIES ET DÉLAIS DE RECOURS
    Dans un délai de deux mois à compter de sa notification, cette décision peut faire l'objet :
    - d'un recours gracieux auprès de mes services ;
    - d'un recours contentieux devant le tribunal administratif.
- id: batch2-13
  sender_type: prefecture
  letter_date: 2027-02-17
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    LE PRÉFET DU VAL-D'OISE
    Cergy, le 17 février 2027
    Notification d'un arrêté

    Monsieur,
    Je vous notifie l'arrêté de ce jour par lequel je vous fais obligation de quitter le
    territoire français. Vous devez vous présenter le 24 février 2027 à 10h au commissariat pour
    remettre votre passeport. L'OFII peut vous accorder une aide au retour.
- id: batch2-14
  sender_type: ofii
  letter_date: 2027-03-15
  deadline: 2027-04-06
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Ofii - Direction territoriale de Montrouge
    221 avenue Pierre Brossolette
    N° AGDREF : 9203456781
    Visa valable du 10/01/2027 au 09/01/2028
    Montrouge, le 15/03/2027
    CONVOCATION À LA VISITE MÉDICALE
    1. Radiographie pulmonaire
    Le 06/04/2027 à 08:30 - Centre d'imagerie
    2. Examen clinique et accueil
    Le 08/04/2027 à 13:30 - dans nos locaux
    Si vous ne pouvez pas venir, écrivez-nous avant le 30/03/2027.
- id: batch2-15
  sender_type: ofii
  letter_date: 2026-06-22
  deadline: 2026-07-07
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Office Français de l'Immigration
    et de l'Intégration
    Lyon, le 22 juin 2026

    Madame,
    Vous étiez absente aux séances de formation linguistique des 8 et 15 juin 2026. Un délai de
    quinze (15) jours vous est laissé pour justifier ces absences. Votre contrat court jusqu'au
    3 février 2027.
- id: batch2-16
  sender_type: urssaf
  letter_date: 2026-12-10
  deadline: null
  amount: {eur: 2460, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF RHÔNE-ALPES
    Vénissieux, le 10 décembre 2026
    Votre échéancier de cotisations provisionnelles 2027

    Monsieur,
    Sur la base d'un revenu 2025 de 5 900 €, vos cotisations s'élèvent à 2 460 €.
    Vous avez choisi le prélèvement automatique trimestriel.
    05/02/2027   615 €
    05/05/2027   615 €
    05/08/2027   615 €
    05/11/2027   615 €
- id: batch2-17
  sender_type: urssaf
  letter_date: 2027-05-11
  deadline: 2027-06-05
  amount: {eur: 1530, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Urssaf PACA
    TSA 30136
    Le 11 mai 2027

    Madame,
    Nous acceptons votre demande de délai. Vous réglerez la somme de 1 530 € en six versements
    de 255 €, le 5 de chaque mois, le premier devant intervenir le 5 juin 2027 et le dernier le
    5 novembre 2027.
- id: batch2-18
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
- id: batch2-19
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
- id: batch2-20
  sender_type: fines_agency
  letter_date: 2026-10-09
  deadline: 2026-10-24
  amount: {eur: 22, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVIS DE CONTRAVENTION
    Agence nationale de traitement automatisé des infractions
    N° de l'avis          Date de l'avis
    3344556677            09/10/2026
    Date de l'infraction : 01/10/2026 à 08h12
    AMENDE MINORÉE        AMENDE FORFAITAIRE      AMENDE MAJORÉE
    22 €                  35 €                    75 €
    jusqu'au 24/10/2026   jusqu'au 23/11/2026     après le 23/11/2026
    Délai supplémentaire de 15 jours en cas de paiement par internet.
    Renseignements 0806 609 625
- id: batch2-21
  sender_type: fines_agency
  letter_date: 2027-06-14
  deadline: 2027-07-29
  amount: {eur: 135, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Centre national de traitement - Rennes
    AVIS DE CONTRAVENTION
    Date de l'avis de contravention : 14/06/2027
    Stationnement très gênant sur trottoir, le 05/06/2027.
    Cette infraction ne bénéficie pas d'un tarif minoré.
    Vous devez payer 135 € ou contester dans les 45 jours. Au-delà, l'amende sera portée à 375 €.
- id: batch2-22
  sender_type: fines_agency
  letter_date: 2027-01-28
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    L'Officier du Ministère Public
    près le tribunal de police de Lille
    Lille, le 28 janvier 2027

    Madame,
    Après examen de votre requête du 9 décembre 2026, j'ai décidé de classer sans suite l'avis de
    contravention n° 8877665544. Vous n'avez rien à payer.
- id: batch2-23
  sender_type: town_hall
  letter_date: 2026-09-21
  deadline: 2026-10-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE - DÉPARTEMENT DU GARD
    COMMUNE D'UZÈS
    Service de l'état civil
    Uzès, le vingt et un septembre deux mille vingt-six

    Madame, Monsieur,
    En vue de votre mariage prévu le samedi 12 décembre 2026 à 15 heures, l'officier d'état civil
    procédera à votre audition le douze octobre 2026 à dix heures, salle des fêtes.
- id: batch2-24
  sender_type: town_hall
  letter_date: 2027-03-02
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Ville de Pau
    Direction de la voirie
    Pau, le 2 mars 2027

    Madame, Monsieur,
    Des travaux auront lieu dans votre rue du 15 mars au 9 avril 2027. L'eau sera coupée le
    17 mars de 9h à 12h. Le stationnement sera interdit jusqu'au 9 avril.
    Une réunion publique d'information, ouverte à tous, se tiendra le 10 mars à 18h30.
    Ce chantier de 240 000 € est financé par la Ville.
- id: batch2-25
  sender_type: bank
  letter_date: 2026-07-07
  deadline: 2026-09-07
  amount: null
  is_scam: false
  is_serious: false
  text: |
    LA BANQUE DU CENTRE
    Lettre recommandée avec AR
    Tours, le 7 juillet 2026

    Monsieur,
    Nous n'avons plus convenance à maintenir nos relations. Votre compte sera clôturé à l'issue
    d'un préavis de deux mois, soit le 7 septembre 2026. D'ici cette date, il vous appartient de
    nous restituer votre carte et de nous communiquer un nouveau RIB.
- id: batch2-26
  sender_type: bank
  letter_date: 2027-02-04
  deadline: null
  amount: {eur: 24, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Crédit Mutuel de Colmar
    Colmar, le 4 février 2027
    Information préalable sur les frais d'incidents

    Madame,
    12/01/2027  Commission d'intervention   8,00 €
    19/01/2027  Commission d'intervention   8,00 €
    27/01/2027  Commission d'intervention   8,00 €
    Ces frais, d'un total de 24,00 €, seront débités de votre compte le 22/02/2027.
    Toute réclamation reçoit une réponse sous 15 jours ouvrables.
    Vos dépôts sont garantis à hauteur de 100 000 €.
- id: batch2-27
  sender_type: landlord
  letter_date: 2027-06-03
  deadline: null
  amount: {eur: 515, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Mme Hélène Vasseur
    12 chemin des Vignes
    21200 Beaune
                                  M. Li Wei
    Beaune, le 3 juin 2027

    Monsieur,
    À la suite de l'état des lieux du 14 mai, je retiens 85 € de nettoyage sur votre dépôt de
    garantie de 600 €. Vous trouverez ci-joint un chèque de 515 €.
    Bien à vous,
- id: batch2-28
  sender_type: landlord
  letter_date: 2026-12-21
  deadline: 2027-01-05
  amount: {eur: 548.30, direction: due}
  is_scam: false
  is_serious: false
  text: |
    OPH RIVES DE SEINE
    AVIS D'ÉCHÉANCE - JANVIER 2027
    Émis le 21/12/2026
    Période du 01/01/2027 au 31/01/2027
    Loyer principal               612,30
    Provision charges             118,00
    APL versée par la CAF        -182,00
    Solde antérieur                 0,00
    Montant à régler (EUR)        548,30
    Exigible le 05/01/2027
- id: batch2-29
  sender_type: landlord
  letter_date: 2027-01-11
  deadline: 2027-01-27
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Cabinet Moreau - administrateur de biens
    Le 11 janvier 2027

    Chère locataire,
    L'entreprise Thermix interviendra dans votre appartement le mercredi 27 janvier entre 8h et 12h
    pour l'entretien de la chaudière. Votre présence est indispensable.
- id: batch2-30
  sender_type: landlord
  letter_date: 2026-09-10
  deadline: 2027-03-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    SCI DU PARC
    Lyon, le 10 septembre 2026
    Objet : congé pour vendre

    Monsieur,
    Votre bail, conclu le 1er avril 2024, arrive à son terme. Vous devrez avoir libéré les lieux
    pour le 31 mars 2027.
- id: batch2-31
  sender_type: bailiff
  letter_date: 2027-04-20
  deadline: 2027-05-20
  amount: {eur: 1864.02, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SCP BERTIN - NOËL
    Commissaires de Justice Associés
    DÉNONCIATION DE SAISIE-ATTRIBUTION
    Acte signifié le 20 avril 2027
    En vertu d'un jugement rendu le 12 novembre 2026, une saisie a été pratiquée le 15 avril 2027
    entre les mains de la Banque Postale pour la somme de 1 864,02 €.
    Une somme à caractère alimentaire de 646,52 € est laissée à votre disposition.
    Les contestations doivent être soulevées, à peine d'irrecevabilité, dans le délai d'un mois
    qui suit la signification du présent acte, ce délai expirant le 20 mai 2027.
- id: batch2-32
  sender_type: court
  letter_date: 2026-11-24
  deadline: 2026-12-24
  amount: {eur: 2150, direction: due}
  is_scam: false
  is_serious: true
  text: |
    COUR D'APPEL DE DOUAI
    Tribunal de proximité de Roubaix
    NOTIFICATION D'UN JUGEMENT
    Roubaix, le 24 novembre 2026
    Par jugement du 10 novembre 2026, vous êtes condamné à payer à Nord Habitat la somme de
    2 150 euros.
    Cette décision est susceptible d'appel. Le délai est d'un mois à compter de la présente
    notification. Il est augmenté de deux mois pour les personnes qui demeurent à l'étranger.
    L'auteur d'un recours abusif peut être condamné à une amende civile de 10 000 euros.
- id: batch2-33
  sender_type: court
  letter_date: 2027-05-18
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Tribunal administratif de Lyon
    Le 18/05/2027

    Madame,
    J'accuse réception de votre requête, enregistrée le 12/05/2027. Elle a été communiquée au
    préfet, à qui un délai de 60 jours a été imparti pour présenter son mémoire.
    Vous serez avertie de la date de l'audience.
- id: batch2-34
  sender_type: other
  letter_date: 2027-01-06
  deadline: 2027-01-21
  amount: {eur: 89.97, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RECOFI - Société de recouvrement amiable
    Le 6 janvier 2027
    Créancier : Télémob
    AVANT POURSUITES JUDICIAIRES

    Monsieur,
    Malgré nos relances, trois factures de 29,99 € demeurent impayées. Nous vous mettons en demeure de
    payer 89,97 € sous quinze jours. Sinon un commissaire de justice sera saisi.
    Paiement par carte bancaire au 01 44 55 66 77 ou sur recofi-paiement.fr
- id: batch2-35
  sender_type: other
  letter_date: 2026-11-20
  deadline: null
  amount: {eur: 186.40, direction: due}
  is_scam: false
  is_serious: false
  text: |
    MUTUELLE DES DEUX RIVES
    Avis d'échéance assurance habitation
    Niort, le 20 novembre 2026

    Madame,
    Votre cotisation annuelle 2027 s'élève à 186,40 € TTC (contre 179,00 € en 2026). Elle sera
    prélevée le 5 janvier 2027. Franchise : 150 €.
    Vous disposez de vingt jours à compter de l'envoi de cet avis pour résilier si vous le souhaitez.
- id: batch2-36
  sender_type: other
  letter_date: 2027-05-05
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    PRÉFECTURE - SERVICE DES TITRES DE SÉJOUR
    Le 5 mai 2027
    Votre dossier est bloqué. Pour éviter une OQTF, versez 149 € de frais de régularisation avant le
    12 mai 2027 et envoyez la preuve à prefecture.titres@gmail.com.
- id: batch2-37
  sender_type: other
  letter_date: 2026-10-15
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    CENTRE D'AFFICHAGE LÉGAL
    Le 15/10/2026
    Rappel : l'affichage obligatoire est exigé sous peine d'une amende de 1 500 €.
    Montant à régler : 214,80 € avant le 30/10/2026
    CAL est une entreprise de droit privé. Le règlement vaut commande.
- id: batch2-38
  sender_type: other
  letter_date: 2027-01-19
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    Caisse d'Allocations Familiales
    Le 19 janvier 2027
    Une prime exceptionnelle de 740 € vous attend. Son versement est soumis au règlement préalable
    de 19,90 € de frais d'activation. Appelez le 0899 23 45 67 sous 5 jours.
- id: batch2-39
  sender_type: other
  letter_date: 2026-05-26
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    INFO-SIRET FRANCE
    Bulletin d'enregistrement
    Date : 26/05/2026
    Vérifiez vos données et retournez ce bulletin avec votre règlement de 289 € avant le 9 juin.
    Ce document constitue une proposition commerciale. Notre service ne se substitue pas aux
    formalités légales et n'est rattaché à aucun organisme public.
- id: batch2-40
  sender_type: prefecture
  letter_date: 2026-12-15
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfecture du Doubs
    Plateforme de naturalisation
    Besançon, le 15 décembre 2026

    Madame,
    Votre dossier déposé le 2 décembre 2026 est complet. Une décision vous sera notifiée au plus tard le
    2 juin 2028. Il est inutile de nous contacter avant le 1er septembre 2027.
- id: batch2-41
  sender_type: caf
  letter_date: 2026-04-07
  deadline: 2026-04-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAF DE PAR1S
    Paris, Ie 7 avriI 2026

    Monsieur,
    Un controleur se presentera a votre dornicile le rnardi 28 avri1 2026 a 9 h 3O.
    Merci de preparer vos quittances de loyer.
- id: batch2-42
  sender_type: urssaf
  letter_date: 2027-02-09
  deadline: 2027-03-01
  amount: {eur: 264, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF LORRAINE
    METZ, LE 09 FEVRIER 2027
    AVIS AMIABLE
    VOTRE PRELEVEMENT DU 31 JANVIER A ETE REJETE. LA SOMME DE 264 EUROS EST A
    NOUS ADRESSER AVANT
    LE 1ER MARS 2027.
- id: batch2-43
  sender_type: bank
  letter_date: 2026-11-02
  deadline: 2026-11-17
  amount: {eur: 412.66, direction: due}
  is_scam: false
  is_serious: false
  text: |
    SOFICRÉDIT
    Service recouvrement
    Prêt personnel n° 4410 223
    Le 2 novembre 2026

    Monsieur,
    Deux échéances de votre prêt sont impayées, pour 412,66 €. À défaut de règlement sous 15 jours,
    nous prononcerons la déchéance du terme et le capital restant dû, soit 6 830,12 €, deviendra
    immédiatement exigible.
    Établissement de crédit agréé par l'ACPR
- id: batch2-44
  sender_type: town_hall
  letter_date: null
  deadline: 2027-06-18
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Mairie d'Albi - Guichet famille
    Votre enfant a obtenu une place en crèche à partir du 30 août 2027.
    Coupon-réponse à retourner pour le vendredi 18 juin 2027, dernier délai.
- id: batch2-45
  sender_type: health_insurance
  letter_date: 2027-02-23
  deadline: 2027-03-25
  amount: {eur: 46, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie du Calvados
    Caen, le 23 février 2027
    Avis de sommes à payer

    Madame,
    Des franchises n'ont pas pu être déduites de vos remboursements (plafond : 50 € par an).
    Participations forfaitaires : 28,00 €
    Franchises médicales : 18,00 €
    Soit 46,00 €
    Ce montant est payable à 30 jours.
- id: batch2-46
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
