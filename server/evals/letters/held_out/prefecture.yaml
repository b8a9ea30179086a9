# Fictional, model-labelled letters.
- id: held_out_prefecture_01
  text: |
    PRÉFET DE LA SEINE-SAINT-DENIS
    Liberté Égalité Fraternité
    Direction des étrangers et des naturalisations
    N° étranger : 9303881204
    M. Sohel MIAH
    3 rue Cartier-Bresson 93500 Pantin
    Bobigny, le 4 mars 2026
    CONVOCATION
    Monsieur,
    À la suite de votre demande du 12 janvier 2026,
    vous êtes invité à vous présenter le jeudi 26
    mars 2026 à 9 h 10, porte 2,
    pour la prise de vos empreintes.
    Apportez votre passeport et votre titre expirant le 18 mars 2026.
    Les rendez-vous sont gratuits : ne les achetez pas.
    Pour le préfet, la cheffe de bureau
  sender_type: prefecture
  letter_date: 2026-03-04
  deadline: 2026-03-26
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_02
  text: |
    PRÉFECTURE DU RHÔNE
    Direction des migrations et de l'intégration
    Arrêté n° 2026-69-1842
    portant refus de séjour et obligation
    de quitter le territoire français
    La préfète,
    Vu le code de l'entrée et du séjour des étrangers ;
    Vu l'accord franco-algérien du 27 décembre 1968 ;
    Considérant que M. Sofiane MERABET,
    né le 4 août 1993 à Sétif,
    est entré en France le 9 septembre 2021 ;
    Considérant qu'il ne poursuit plus d'études ;
    ARRÊTE
    Article 1 : La demande de titre est rejetée.
    Article 2 : L'intéressé est obligé de quitter le
    territoire français dans un délai de trente jours.
    Article 3 : Passé ce délai, il pourra être
    reconduit d'office dans son pays.
    Fait à Lyon, le 13 mai 2026
    Pour la préfète, le secrétaire général
    Voies et délais de recours
    Vous pouvez saisir le tribunal administratif
    dans le délai d'un mois.
    L'OFII propose une aide au retour.
  sender_type: prefecture
  letter_date: 2026-05-13
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_prefecture_03
  text: |
    PREFET DE LA GIRONDE
    Bureau du sejour
    2 esplanade Charles de Gaulle
    Mme Thi Hoa NGUYEN
    16 cours de l'Yser 33800 Bordeaux
    Bordeaux, le l6 fevrier 2026
    Madame,
    Votre carte de sejour, valable du 20/01/2026
    au 19/01/2030, est disponible.
    Remise sur rendez-vous : le 1O/03/2026 a 13h40.
    Vous devrez acquitter 225 € en timbres fiscaux
    (taxe 200 € + droit de timbre 25 €),
    en vente sur timbres.impots.gouv.fr ou chez un buraliste.
    Aucun paiement n'est accepte au guichet.
    Le chef de section
  sender_type: prefecture
  letter_date: 2026-02-16
  deadline: 2026-03-10
  amount: {eur: 225.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_prefecture_04
  text: |
    Sous-préfecture du Raincy
    Bureau des étrangers
    Dossier n° 9312 0027 114
    Mme Kavitha SIVAKUMAR
    8 allée des Pins 93190 Livry-Gargan
    Le Raincy, le 12 janvier 2027
    Demande de pièces complémentaires
    Madame,
    L'instruction de votre demande du 03/11/2026 nécessite :
    - un justificatif de domicile de moins de 6 mois ;
    - vos trois derniers bulletins de paie ;
    - une attestation de la CPAM.
    Un délai de quinze jours vous est imparti pour
    produire ces documents, faute de quoi
    votre dossier sera clôturé.
    L'agent instructeur
  sender_type: prefecture
  letter_date: 2027-01-12
  deadline: 2027-01-27
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_05
  text: |
    MINISTÈRE DE L'INTÉRIEUR
    Préfecture de l'Isère
    ATTESTATION DE PROLONGATION D'INSTRUCTION
    d'une demande de renouvellement de titre de séjour
    Nom : CASTILLO
    Prénom : Valeria
    Née le : 23/10/1997
    N° étranger : 3803119042
    Demande déposée le 02/04/2026
    Titre précédent expiré le 30/06/2026
    Ce document autorise votre présence en France
    du 06/07/2026 au 05/10/2026.
    Il maintient votre droit au travail.
    Vous serez informée de la décision dans votre espace.
    Document établi le 06/07/2026
  sender_type: prefecture
  letter_date: 2026-07-06
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_06
  text: |
    PRÉFET DE LA LOIRE-ATLANTIQUE
    Plateforme régionale de naturalisation
    6 quai Ceineray
    44035 Nantes Cedex 1
    Réf. 2025X 044812
    M. Ibrahima SOW
    2 rue de Québec
    44300 Nantes
    Nantes, le 22 FEV. 2027
    Objet : entretien d'assimilation
    Monsieur,
    Vous avez demandé la nationalité française
    le 17 septembre 2025.
    Votre entretien se tiendra le
    jeudi 1er avril 2027 à 10 heures.
    Vous présenterez les originaux suivants :
    - acte de naissance
    - titre de séjour
    - bordereau de situation fiscale
    - diplôme de français obtenu le 12 juin 2025
    Toute absence non justifiée entraînera le
    classement sans suite de votre demande.
    La responsable de la plateforme
    Décret n° 93-1362 du 30 décembre 1993
  sender_type: prefecture
  letter_date: 2027-02-22
  deadline: 2027-04-01
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_07
  text: |
    PREFECTURE DU HAUT-RHIN
    Service de l'immigration
    M. Hassan OUAZZANI
    14 rue du Ladhof 68000 Colmar
    Colmar, le 29 septembre 2O26
    Objet : regroupement familial
    Monsieur,
    Votre demande a ete enregistree par l'OFII le 6 janvier 2026.
    Vos ressources moyennes, de 1 085 € par mois,
    sont insuffisantes. J'ai decide de rejeter votre demande.
    Cette decision est sans effet sur votre propre sejour.
    Pour le prefet, le directeur
    Si vous entendez contester, il vous appartient de
    saisir le tribunal administratif de Strasbourg
    dans un de1ai de deux mois a compter de la notification.
  sender_type: prefecture
  letter_date: 2026-09-29
  deadline: 2026-11-29
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_08
  text: |
    PREFECTURE DE POLICE
    Delegation a l'immigration
    Paris, le 18/O3/2027
    ARRETE PORTANT OBLIGATI0N DE QUITTER
    LE TERRITOIRE FRANCAIS SANS DELAI
    Vu les articles L. 611-1 et L. 612-2 du CESEDA ;
    Considerant que M. Lamine CISSE, ne le 01/01/1995,
    ne justifie pas d'une entree reguliere ;
    Art. ler : Il est fait obligation a l'interesse
    de quitter sans delai le territoire.
    Art. 2 : Une interdiction de retour de deux ans
    est prononcee.
    Un recours peut etre depose au tribunal administratif
    dans le delai figurant sur la notice jointe.
    Notifie le 18/03/2027 a 16h05 avec un interprete.
  sender_type: prefecture
  letter_date: 2027-03-18
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_prefecture_09
  text: |
    PRÉFET DU CALVADOS
    Bureau du séjour
    Mme Nino BERIDZE
    5 rue de Bayeux 14000 Caen
    Caen, le 17 novembre 2026
    Décision favorable
    Madame,
    Une suite favorable a été réservée le 13 novembre
    à votre demande de carte pluriannuelle.
    Votre titre, valable jusqu'au 12 novembre 2028,
    est en cours de fabrication.
    Vous recevrez un SMS dans un délai de six semaines.
    Il est inutile de vous déplacer d'ici là.
    Pour le préfet et par délégation,
    M. Hamel
  sender_type: prefecture
  letter_date: 2026-11-17
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_10
  text: |
    Préfecture de la Loire-Atlantique
    CERT Échange de permis étrangers
    TSA 63527
    44035 Nantes Cedex 01
    Demande ANTS n° 26 0441 8820
    M. Rami HADDAD
    31 rue Pasteur
    21000 Dijon
    Nantes, le 09 juin 2026
    Monsieur,
    Vous sollicitez l'échange de votre permis
    libanais délivré le 14 février 2014.
    Votre dossier est recevable.
    Étape 1
    Téléchargez l'attestation de dépôt sécurisée,
    valable quatre mois.
    Étape 2
    Envoyez l'original de votre permis en recommandé.
    Il doit nous parvenir le 31 juillet 2026 au plus tard.
    Étape 3
    Votre permis français vous sera expédié
    sous trois mois.
    Le directeur du CERT
    Arrêté du 12 janvier 2012
  sender_type: prefecture
  letter_date: 2026-06-09
  deadline: 2026-07-31
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_11
  text: |
    Prefecture de la Moselle
    Guichet unique pour demandeurs d'asile
    Convocation pour l'enregistrement
    Remise le 03/05/2027
    Nom : SAFI Prenom : Zabihullah
    Ne le 21/03/2001
    Langue : pachto
    Entree declaree : 26/04/2027
    Date du RDV Heure Guichet
    O6/05/2027 08:30 4
    9 place de la Prefecture, Metz
    Presence obligatoire de toute la famille.
    Vous serez ensuite recu par un agent de l'OFII.
    Tout retard entraine l'annulation.
    Les bagages sont interdits.
  sender_type: prefecture
  letter_date: 2027-05-03
  deadline: 2027-05-06
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_12
  text: |
    PRÉFET DE L'HÉRAULT
    Pôle étudiants étrangers
    Mme Chen YU
    120 rue de la Roqueturière 34090 Montpellier
    Montpellier, le 27 août 2026
    Madame,
    Votre carte de séjour arrive à échéance
    le 15 décembre 2026.
    Nous vous demandons de déposer votre demande de
    renouvellement entre le 1er septembre 2026 et le
    16 octobre 2026 sur le site
    administration-etrangers-en-france.interieur.gouv.fr
    Un dépôt tardif expose à un droit de régularisation.
    Aucun dossier papier n'est accepté.
    La cheffe du pôle
  sender_type: prefecture
  letter_date: 2026-08-27
  deadline: 2026-10-16
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_13
  text: |
    PRÉFET DE LA HAUTE-VIENNE
    Bureau de l'asile et de l'éloignement
    1 rue de la Préfecture
    87031 Limoges
    LRAR 1A 204 118 9034 6
    Mme Esther MBUYI
    CADA, 4 rue du Clos
    87000 Limoges
    Limoges, le 2 décembre 2026
    Notification d'une mesure d'éloignement
    Madame,
    L'OFPRA a rejeté votre demande le 11 mars 2026.
    La CNDA a confirmé ce rejet le 23 octobre 2026.
    Par arrêté de ce jour, je vous fais obligation
    de quitter le territoire français (OQTF).
    Le délai de départ volontaire est de 30 jours.
    Votre attestation de demande d'asile est abrogée.
    Vous pouvez former un recours devant le
    tribunal administratif de Limoges
    dans le mois suivant la notification.
    Le recours gracieux ne prolonge pas ce délai.
    Pour le préfet,
    Le secrétaire général
    P.J. : arrêté, 4 pages
  sender_type: prefecture
  letter_date: 2026-12-02
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
- id: held_out_prefecture_14
  text: |
    PRÉFET DU LOIRET
    Cabinet
    M. Paulo DA COSTA
    7 rue Bannier 45000 Orléans
    Orléans, le 1er juin 2027
    Monsieur,
    Vous êtes français par décret du 9 mars 2027.
    J'ai le plaisir de vous convier à la cérémonie
    d'accueil dans la citoyenneté française
    le vendredi 2 juillet 2027 à 11 h,
    en présence du maire de votre commune.
    Merci de confirmer votre présence
    pour le vendredi 18 juin, dernier délai.
    Votre titre de séjour sera restitué sur place.
    La préfète
  sender_type: prefecture
  letter_date: 2027-06-01
  deadline: 2027-06-18
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_15
  text: |
    Sous-prefecture de Sarcelles
    Bureau des ressortissants etrangers
    M. Yonas BERHE
    1 allee Rodin 95140 Garges
    Sarcelles, le 15 avril 2O26
    Monsieur,
    Par lettre du 2 avril 2026, vous vous inquietez
    de l'avancement de votre dossier.
    Vous avez bien ete recu le 20 fevrier 2026 a 10h.
    Votre dossier est complet et vous ne faites l'objet
    d'aucune obligation de quitter le territoire.
    Mes services vous repondront avant le 3O juin 2026.
    Votre recepisse reste valable jusqu'au 19 aout 2026.
    Pour le sous-prefet,
    l'adjointe au chef de bureau
  sender_type: prefecture
  letter_date: 2026-04-15
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_16
  text: |
    PRÉFET DU VAR
    Bureau de l'immigration
    Mme Oksana LYSENKO
    18 avenue Gambetta 83400 Hyères
    Toulon, le 26 juillet 2027
    Objet : procédure contradictoire
    Madame,
    Vous détenez une carte valable jusqu'au 4 février 2029.
    Votre entreprise a été radiée le 30 avril 2027.
    J'envisage en conséquence de retirer ce titre.
    Avant toute décision, vous êtes invitée à présenter
    vos observations écrites sous dix jours
    à compter de la réception de ce pli.
    Vous pouvez vous faire assister d'un avocat.
    Pour le préfet, le directeur
  sender_type: prefecture
  letter_date: 2027-07-26
  deadline: 2027-08-05
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_prefecture_17
  text: |
    PREFECTURE DE LA VIENNE
    Bureau du sejour et de l'asile
    7 place Aristide Briand
    86021 Poitiers
    N° AGDREF 86O3004471
    M. Koffi AGBO
    Cite Descartes, ch. 118
    86000 Poitiers
    Poitiers, le 20/01/2026
    DERNIER RAPPEL
    Monsieur,
    Vous ne vous etes pas presente au rendez-vous
    du 8 janvier 2026.
    Votre titre etudiant vous attend depuis le
    11 decembre 2025.
    Venez le retirer jusqu'au 27 fevrier 2O26 inclus,
    du lundi au vendredi, de 8h45 a 12h.
    A apporter :
    - passeport
    - ancien titre
    - timbre fiscal d'un montant de 75 euros
    Un titre non retire est detruit.
    Le chef de bureau
    www.vienne.gouv.fr
  sender_type: prefecture
  letter_date: 2026-01-20
  deadline: 2026-02-27
  amount: {eur: 75.00, direction: due}
  is_scam: false
  is_serious: false
