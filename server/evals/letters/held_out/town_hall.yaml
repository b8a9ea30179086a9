# Fictional, model-labelled letters.
- id: held_out_town_hall_01
  text: |
    VILLE DE MONTREUIL
    Régie des activités périscolaires
    Place Jean Jaurès
    93100 Montreuil
    FACTURE n° 2026-09-11842
    du 07/10/2026
    Famille DOUCOURE
    33 rue de Rosny
    93100 Montreuil
    Quotient familial : 612 €
    Période du 01/09/2026 au 30/09/2026
    Enfant : Aïssata, CE1
    Activité Qté Tarif Total
    Cantine 17 2,40 40,80
    Accueil du soir 12 1,15 13,80
    Centre de loisirs 4 4,20 16,80
    Solde antérieur 0,00
    NET À PAYER 71,40 €
    Échéance : 31/10/2026
    Règlement sur le portail famille
    ou à l'accueil de la mairie.
    Les impayés sont transmis au Trésor public.
    Activités financées avec le soutien de la Caf.
    Le régisseur
  sender_type: town_hall
  letter_date: 2026-10-07
  deadline: 2026-10-31
  amount: {eur: 71.40, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_town_hall_02
  text: |
    Mairie de Villeurbanne
    Direction de l'éducation
    M. et Mme HAKOBYAN
    7 rue du 4 Août 1789 69100 Villeurbanne
    Villeurbanne, le 1er février 2027
    Madame, Monsieur,
    Votre fille Ani, née le 16 mai 2024, entrera
    à l'école maternelle le 2 septembre 2027.
    Vous devez l'inscrire du 1er mars au 2 avril 2027
    à l'hôtel de ville ou en ligne.
    Pièces : livret de famille, justificatif de domicile,
    carnet de santé, attestation Caf.
    L'école vous sera indiquée avant le 31 mai.
    Pour le maire,
    l'adjointe à l'éducation
  sender_type: town_hall
  letter_date: 2027-02-01
  deadline: 2027-04-02
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_town_hall_03
  text: |
    COMMUNE DE SAINT-JUNIEN
    Service des elections
    M. Willem JANSEN
    Le Mas 87200 Saint-Junien
    Le 9 avri1 2026
    Monsieur,
    Suite a votre demande du 3O mars 2026,
    vous etes inscrit sur la liste electorale
    complementaire, en qualite de citoyen europeen.
    Bureau de vote n° 4, salle des fetes.
    Votre carte vous sera envoyee par la poste
    avant le prochain scrutin.
    Recevez mes sinceres salutations.
    Le Maire
    Loi n° 2016-1048 du ler aout 2016
  sender_type: town_hall
  letter_date: 2026-04-09
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_town_hall_04
  text: |
    VILLE DE TOURS
    Service de l'état civil
    1 à 3 rue des Minimes
    37926 Tours Cedex 9
    Bureau des mariages
    Dossier M-2027-118
    Mme Inès MOREAU
    M. Hamza TAHIRI
    22 rue Blaise Pascal
    37000 Tours
    Tours, le 11 mars 2027
    Objet : audition préalable
    Madame, Monsieur,
    Vous souhaitez vous marier le samedi 12 juin 2027.
    Votre dossier a été déposé le 2 mars.
    Avant la publication des bans, l'officier d'état civil
    doit vous entendre (article 63 du code civil).
    Nous vous prions de venir ensemble en mairie
    le mercredi 7 avril 2027 à 16 h.
    Un interprète de votre choix peut vous accompagner.
    Les bans seront ensuite affichés pendant dix jours.
    Pour le Maire,
    L'officier d'état civil délégué
    B. Gaultier
  sender_type: town_hall
  letter_date: 2027-03-11
  deadline: 2027-04-07
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_town_hall_05
  text: |
    Mairie de Pontivy
    Services techniques
    M. Florin RUSU
    9 rue des Ajoncs 56300 Pontivy
    Pontivy, le 22 juin 2026
    Objet : haie débordant sur le trottoir
    Monsieur,
    Le 16 juin, la police municipale a constaté que
    votre haie gêne le passage des piétons.
    Je vous demande de la tailler dans un délai de
    3 semaines à compter de ce jour,
    conformément à l'arrêté municipal du 4 mars 2019.
    À défaut, la commune pourra faire exécuter
    les travaux à vos frais et saisir le tribunal.
    La Maire
  sender_type: town_hall
  letter_date: 2026-06-22
  deadline: 2026-07-13
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_town_hall_06
  text: |
    Ville du Havre
    Centre communal d'action sociale
    Mme Aster KIDANE
    14 rue Labedoyere 76600 Le Havre
    Le Havre, le 3 decembre 2O26
    Madame,
    La commission des aides, reunie le 1er decembre,
    a etudie votre facture d'electricite de 412,77 €.
    Elle vous accorde un secours de 15O,00 €.
    Cette aide sera versee sur votre compte
    aux alentours du 18 decembre.
    Elle n'est pas a rembourser.
    Pour le Maire, president du CCAS,
    la vice-presidente
    Hotel de ville - CS 40051
  sender_type: town_hall
  letter_date: 2026-12-03
  deadline: null
  amount: {eur: 150.00, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_town_hall_07
  text: |
    MAIRIE D'ARGENTEUIL
    Affaires générales
    M. Rachid AIT ALI
    6 allée Mozart 95100 Argenteuil
    Argenteuil, le 15 janv. 2026
    Objet : attestation d'accueil
    Monsieur,
    Vous souhaitez héberger votre mère
    du 10 avril au 30 juin 2026.
    Il manque à votre dossier le timbre fiscal de 30 €,
    à acheter sur timbres.impots.gouv.fr.
    Merci de le déposer au guichet 5 au plus tard
    le 6 févr. 2026.
    L'attestation sera prête huit jours après.
    Pour le maire, l'agent délégué
  sender_type: town_hall
  letter_date: 2026-01-15
  deadline: 2026-02-06
  amount: {eur: 30.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_town_hall_08
  text: |
    Commune de Lunel
    Hôtel de ville, 240 avenue Victor Hugo
    Aux habitants du quartier des Abrivados
    Lunel, le 7 janvier 2027
    RECENSEMENT DE LA POPULATION
    Madame, Monsieur,
    Votre logement a été tiré au sort cette année.
    Vos codes personnels seront déposés dans votre boîte
    à partir du 21 janvier.
    Répondez sur le-recensement-et-moi.fr
    avant le samedi 20 février.
    La réponse est obligatoire (loi du 7 juin 1951).
    Le recensement est gratuit : tout site qui vous
    réclame de l'argent est frauduleux.
    Le Maire
  sender_type: town_hall
  letter_date: 2027-01-07
  deadline: 2027-02-20
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_town_hall_09
  text: |
    VILLE DE NANCY
    Direction de la voirie
    Information aux riverains
    Rue de Phalsbourg
    Nancy, le l2 aout 2026
    Madame, Monsieur,
    La Ville renove l'eclairage de votre rue.
    Les travaux commenceront le 31 aout et
    s'acheveront au plus tard le 25 septembre 2026.
    Ce chantier de 84 000 € est finance par la commune.
    L'acces aux immeubles et la collecte
    des dechets sont maintenus.
    Merci de votre comprehension.
    L'adjoint au maire
    delegue a l'espace public
  sender_type: town_hall
  letter_date: 2026-08-12
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_town_hall_10
  text: |
    Ville de Vaulx-en-Velin
    Service enfance et vacances
    Place de la Nation
    69120 Vaulx-en-Velin
    Mme Mariam SYLLA
    3 chemin de la Ferme
    69120 Vaulx-en-Velin
    Le 14/O5/2027
    Sejour d'ete : place attribuee
    Madame,
    Votre fils Ismael est retenu pour le sejour
    en Ardeche du 12 au 23 juillet 2027.
    Cout reel du sejour 780,00 €
    Part de la Ville 534,00 €
    Total du par la famille 246,00 €
    Paiement en trois fois a la regie :
    ler versement 82,00 € le ler juin 2027
    2e versement 82,00 € le 15 juin 2027
    3e versement 82,00 € le 30 juin 2027
    Sans le premier versement, la place sera
    proposee a un autre enfant.
    Cheques-vacances acceptes.
    Pour la Maire,
    l'adjoint a l'enfance
  sender_type: town_hall
  letter_date: 2027-05-14
  deadline: 2027-06-01
  amount: {eur: 246.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_town_hall_11
  text: |
    Mairie de Cholet
    Service scolaire
    M. Khaled OSMAN
    18 avenue de l'Europe 49300 Cholet
    Cholet, le 21 juin 2027
    Objet : demande de dérogation
    Monsieur,
    La commission du 15 juin n'a pas retenu votre demande
    pour l'école Buffon, faute de place.
    Votre fils reste affecté à son école de secteur
    pour la rentrée du 2 septembre 2027.
    Le Maire
    Ce refus peut faire l'objet d'un recours devant le
    tribunal administratif de Nantes dans un délai de
    deux mois à compter de sa notification.
  sender_type: town_hall
  letter_date: 2027-06-21
  deadline: 2027-08-21
  amount: null
  is_scam: false
  is_serious: false
