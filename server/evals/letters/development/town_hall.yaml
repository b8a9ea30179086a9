# Fictional, model-labelled letters with sender_type town_hall. The rules are tuned to them.
- id: town_hall_001
  sender_type: town_hall
  letter_date: 2027-02-12
  deadline: 2027-04-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    VILLE DE SAINT-AUBRIN
    Direction de l'éducation
    M. et Mme ACHTERBERG
    12 rue des Écoliers
    37550 SAINT-AUBRIN
    Saint-Aubrin, le 12 février 2027
    Madame, Monsieur,
    Votre fille Noor, née le 17 mai 2024, entrera en
    maternelle le 2 septembre 2027.
    Les inscriptions sont reçues en mairie
    du 1er mars au 9 avril 2027 inclus.
    Aucun dossier ne sera accepté après cette date.
    Apportez un acte de naissance, un justificatif de
    domicile de moins de trois mois et le carnet de santé.
    L'adjointe au maire chargée des écoles
    Loi du 26 juillet 2019 pour une école de la confiance
- id: town_hall_002
  sender_type: town_hall
  letter_date: 2026-11-04
  deadline: 2026-11-30
  amount: {eur: 61.80, direction: due}
  is_scam: false
  is_serious: false
  text: |
    MAIRIE DE VALM0NT-SUR-ORGE
    Regie periscolaire
    Facture n° 2026-10-0842 du O4/11/2026
    Famille RAHMANI
    3 allee des Noisetiers
    91360 VALMONT-SUR-ORGE
    Periode du 01/10/2026 au 3l/10/2026
    Quotient familial CAF : 742 €
    Cantine 12 x 3,65 43,80
    Garderie du soir 9 x 2,00 l8,00
    Solde anterieur 0,00
    NET A PAYER 61,80 €
    A regler avant le 3O/11/2026
    sur le portail famille ou au guichet.
    Les impayes sont transmis au Tresor public.
- id: town_hall_003
  sender_type: town_hall
  letter_date: 2027-06-18
  deadline: 2027-06-26
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Commune de Brézolles-les-Vignes
    Service des affaires scolaires
    CERTIFICAT D'INSCRIPTION
    Le maire certifie que l'enfant
    Danylo KOVALENKO, né le 09/02/2020,
    domicilié 4 rue du 14 Juillet,
    est affecté à l'école élémentaire des Coteaux
    pour l'année scolaire 2027-2028.
    Les parents doivent se présenter à la direction de
    l'école dans un délai de 8 jours pour l'admission,
    avec ce certificat et la preuve des vaccinations.
    La rentrée aura lieu le jeudi 2 septembre 2027.
    Fait en mairie, le 18 juin 2027
    Le maire,
    G. Marchandeau
- id: town_hall_004
  sender_type: town_hall
  letter_date: 2026-09-24
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Mairie de Pont-Lézan
    Le Maire
    Madame Abigail THORNTON
    2 place du Lavoir
    22290 PONT-LEZAN
    Le 24 septembre 2026
    Chère Madame,
    Le conseil municipal vous souhaite la bienvenue.
    Pour votre information, l'accueil de la mairie sera
    fermé pour travaux du 19 au 30 octobre 2026.
    À partir du 1er janvier 2027, la médiathèque ouvrira
    aussi le dimanche matin, comme décidé par la
    délibération du 7 juillet 2026.
    Vous trouverez ci-joint le guide des associations.
    Bien cordialement,
    Y. Le Goaziou
- id: town_hall_005
  sender_type: town_hall
  letter_date: 2027-01-21
  deadline: 2027-02-20
  amount: null
  is_scam: false
  is_serious: false
  text: |
    VILLE DE M0NTCLAIRAC
    Hotel de ville
    Recensement de la population 2027
    Aux habitants du 27 rue des Tisserands
    Montclairac, le 2l janvier 2027
    Madame, Monsieur,
    Votre logement est recense cette annee.
    La reponse est obligatoire (loi du 7 juin l951).
    Connectez-vous sur www.le-recensement-et-moi.fr
    avec le code d'acces et le mot de passe de la notice,
    et repondez d'ici le samedi 2O fevrier 2027.
    Le recensement est gratuit : ne repondez pas aux sites
    qui vous reclameraient de l'argent ou vos
    coordonnees bancaires.
    Le maire
- id: town_hall_006
  sender_type: town_hall
  letter_date: 2027-05-11
  deadline: 2027-05-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Ville de Clairefont
    Service petite enfance
    Mme Mei-Ling CHOU
    15 résidence des Peupliers
    78410 CLAIREFONT
    Clairefont, le 11 mai 2027
    Madame,
    La commission du 4 mai 2027 a attribué à votre fils Léo,
    né le 3 décembre 2026, une place à la crèche municipale
    à compter du 30 août 2027.
    Merci de confirmer votre accord par retour du coupon,
    le 28 mai 2027 au plus tard.
    À titre indicatif, le tarif mensuel est estimé à 286 €.
    Aucun paiement n'est demandé pour le moment.
    Pour le maire, l'adjoint délégué
- id: town_hall_007
  sender_type: town_hall
  letter_date: 2026-12-11
  deadline: null
  amount: {eur: 150.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    MAIRIE DE ROCHEBELLE
    Centre communal d'action sociale
    Monsieur Yonas HAILE
    9 montée des Mineurs
    42150 ROCHEBELLE
    Rochebelle, le 11 déc. 2026
    Monsieur,
    Réunie le 8 décembre, la commission a examiné votre
    demande concernant une facture d'énergie de 412,66 €.
    J'ai le plaisir de vous annoncer qu'une aide de
    150 euros vous est accordée.
    Elle sera versée sur votre compte avant le
    31 décembre 2026 et n'est pas remboursable.
    Veuillez agréer mes salutations.
    La maire, présidente du CCAS
- id: town_hall_008
  sender_type: town_hall
  letter_date: 2027-09-14
  deadline: 2027-10-05
  amount: null
  is_scam: false
  is_serious: false
  text: |
    C0MMUNE DE LA CHAPELLE-AUX-BRUYERES
    Services techniques
    M. Pieter DE WAAL
    8 route de l'Etang
    8744O LA CHAPELLE-AUX-BRUYERES
    Le l4 septembre 2027
    Objet : elagage
    Monsieur,
    Il a ete constate le 7 septembre 2027 que votre haie
    deborde sur la voie communale.
    Conformement a l'arrete municipal du 12 mars 2021,
    je vous demande de la tailler dans un delai de
    vingt et un jours a compter de la date de ce courrier.
    A defaut, les travaux seront executes a vos frais.
    Le Maire
- id: town_hall_009
  sender_type: town_hall
  letter_date: 2027-03-09
  deadline: 2027-03-27
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Mairie de Sainte-Orse-sur-Mer
    Service de l'état civil
    Mme Luciana PAREDES et M. Hugo BRETEL
    21 boulevard des Dunes
    85470 SAINTE-ORSE-SUR-MER
    Le 9 mars 2027
    Madame, Monsieur,
    Vous avez déposé le 2 mars 2027 un dossier pour un
    mariage envisagé le 19 juin 2027.
    Avant la publication des bans, vous êtes convoqués
    à une audition le sam. 27 mars 2027 à 10 h,
    à l'hôtel de ville (article 63 du code civil).
    Vous pouvez venir avec un interprète.
    Les bans seront ensuite affichés pendant dix jours.
    L'officier de l'état civil
- id: town_hall_010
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
- id: town_hall_011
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
- id: town_hall_012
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
- id: town_hall_013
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
- id: town_hall_014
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
- id: town_hall_015
  sender_type: town_hall
  letter_date: 2027-01-22
  deadline: 2027-02-20
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Hôtel de Ville - BP 40 - 56100 Lorient
    Lorient, le 22 janvier 2027

    Madame, Monsieur,
    Le recensement de la population a lieu cette année dans votre quartier. Répondre est obligatoire et
    gratuit. Le questionnaire en ligne est à remplir jusqu'au samedi 20 février sur le-recensement-et-moi.fr.
    Vœux du maire : le 29 janvier à 19 h au Palais des congrès.
- id: town_hall_016
  sender_type: town_hall
  letter_date: 2026-10-30
  deadline: null
  amount: {eur: 150.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CCAS de Villeurbanne
    Villeurbanne, le 30 octobre 2026

    Madame,
    La commission du 27 octobre a décidé de vous octroyer un secours de 150 euros pour votre facture
    d'électricité de 312,45 euros. Le Trésor public effectuera le virement dans un délai de trois semaines.
    La présente décision peut être déférée au tribunal administratif dans les deux mois.
- id: town_hall_017
  sender_type: town_hall
  letter_date: 2027-04-16
  deadline: 2027-07-16
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Mairie du 11e arrondissement
    Paris, le 16/04/2027

    Madame,
    Le livret de famille demandé le 2 mars est à votre disposition. Il sera conservé à l'accueil
    jusqu'au 16 juillet 2027 ; passé cette date, il faudra refaire une demande.
- id: town_hall_018
  sender_type: town_hall
  letter_date: 2027-08-17
  deadline: 2027-09-16
  amount: {eur: 128.40, direction: due}
  is_scam: false
  is_serious: false
  text: |
    VILLE DE CHOLET - Régie enfance
    AVIS DES SOMMES À PAYER
    Comptable : Service de gestion comptable, Centre des finances publiques
    Date d'émission : 17/08/2027
    Centre de loisirs du 07/07/2027 au 25/07/2027 : 12 journées à 10,70 €
    Somme due : 128,40 €
    À payer dans les 30 jours suivant la réception du présent avis.
    Contestation : deux mois devant le tribunal.
    Inscriptions aux vacances d'automne jusqu'au 10 septembre 2027 sur le portail famille.
- id: town_hall_019
  sender_type: town_hall
  letter_date: 2026-05-05
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Mairie de Dole
    Service élections
    Dole, le 5 mai 2026

    Monsieur,
    Votre inscription sur la liste électorale complémentaire a été validée le 30 avril 2026.
    Votre carte vous sera adressée au plus tard trois jours avant le prochain scrutin.
    Je vous prie d'agréer mes salutations.
    Le Maire
    Concours des balcons fleuris : bulletins à déposer avant le 31 mai 2026. Premier prix : 100 €.
- id: town_hall_020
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
- id: town_hall_021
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
- id: town_hall_022
  sender_type: town_hall
  letter_date: 2027-10-25
  deadline: 2027-11-12
  amount: {eur: 30.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Ville de Nancy
    Direction de la citoyenneté
    Nancy, le 25 octobre 2027

    Madame,
    Pour valider l'attestation d'accueil de votre mère (séjour du 18 décembre 2027 au 15 janvier 2028), il
    reste à nous remettre un timbre fiscal de 30 €. Nous vous attendons au guichet d'ici le 12 novembre.
- id: town_hall_023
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
- id: town_hall_024
  sender_type: town_hall
  letter_date: 2027-06-07
  deadline: 2027-07-02
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MAIRIE DE VITRY-SUR-SEINE
    2 avenue Youri-Gagarine
    Vitry, le 7 juin 2027
    Objet : Calcul du quotient familial 2027-2028

    Madame, Monsieur,
    Par délibération du 24 mars 2027, le conseil municipal a reconduit les tarifs. Votre quotient actuel est
    valable jusqu'au 31 août 2027.
    Pour le renouveler, déposez votre dossier entre le lundi 14 juin et le vendredi 2 juillet 2027.
    Sans dossier, le tarif maximal sera appliqué dès le 2 septembre.
    L'adjointe au maire
    Fête de la musique le 21 juin - Vide-grenier le 27 juin (emplacement 12 €, réservation avant le 18 juin)
- id: town_hall_025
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
- id: town_hall_026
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
- id: town_hall_027
  sender_type: town_hall
  letter_date: 2027-04-30
  deadline: 2027-05-21
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Ville de Saumur
    Saumur, le 30 avril 2027

    Madame, Monsieur,
    La préinscription de Sofia, née le 8 février 2024, est enregistrée pour la rentrée du 2 septembre. Il manque toutefois
    son certificat de vaccination, que nous vous remercions de déposer à l'accueil d'ici le vendredi 21 mai.
- id: town_hall_028
  sender_type: town_hall
  letter_date: 2026-02-03
  deadline: 2026-03-05
  amount: {eur: 52.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Commune de Gex - Régie de recettes
    Gex, le 3 février 2026
    Garderie de janvier : 13 présences à 4,00 €
    Total : 52,00 €
    Règlement à réception et au plus tard sous 30 jours.
- id: town_hall_029
  sender_type: town_hall
  letter_date: 2026-02-16
  deadline: 2026-04-03
  amount: null
  is_scam: false
  is_serious: false
  text: |
    VILLE DE VÉNISSIEUX
    Direction de l'éducation
    Le 16 février 2026
    Famille BENSAID
    4 allée des Cerisiers
    Madame, Monsieur,
    Votre fille Inès, née le 9 mai 2023, fera sa
    rentrée le 1er septembre 2026.
    Les inscriptions sont à effectuer du 9 mars au
    3 avril inclus à l'hôtel de ville.
    Pièces : livret de famille, carnet de santé,
    attestation CAF de moins de 3 mois.
    L'école vous sera indiquée avant le 12 juin.
    Pour le Maire,
    l'adjointe déléguée
- id: town_hall_030
  sender_type: town_hall
  letter_date: 2026-11-06
  deadline: 2026-11-30
  amount: {eur: 58.80, direction: due}
  is_scam: false
  is_serious: false
  text: |
    COMMUNE DE SAINT-HERBLAIN
    Régie périscolaire
    Facture n° 26-10877 du 06.11.2026
    M. et Mme OSMAN
    Prestations d'octobre 2026
    Quotient familial CAF : 612 €
    Restauration 12 x 2,40 28,80
    Accueil du soir 8 x 1,50 12,00
    Total du mois 40,80
    Solde antérieur 18,00
    Reste à régler 58,80 €
    Échéance 30.11.26
    Paiement sur le portail famille ou en mairie.
    Les impayés sont transmis au Trésor public
    à partir du 15.12.2026.
- id: town_hall_031
  sender_type: town_hall
  letter_date: 2026-05-26
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Mairie de Colomiers
    Services techniques
    Colomiers, le 26 mai 2026
    Aux riverains de l'allée du Vignemale
    Madame, Monsieur,
    Par délibération du 2 avril 2026, la commune a
    décidé de rénover l'éclairage de votre rue
    pour 84 000 €, entièrement à sa charge.
    Le chantier se déroulera du 15 juin au 10 juillet.
    L'entreprise devra remettre les trottoirs en état
    au plus tard le 17 juillet 2026.
    L'accès aux garages est maintenu.
    Merci de votre compréhension.
    Le Maire
    1 place Alex Raymond
- id: town_hall_032
  sender_type: town_hall
  letter_date: 2026-08-20
  deadline: 2026-09-10
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Centre communal d'action sociale
    Ville de Montreuil
    Montreuil, le 20 août 2026
    M. KEITA Moussa
    Élection de domicile n° 25-1402
    Monsieur,
    Votre domiciliation prend fin le 30 septembre 2026.
    Pour la renouveler, passez à l'accueil entre
    le 1er et le 10 septembre 2026.
    Aucun rendez-vous n'est nécessaire.
    Sans renouvellement, vos courriers de la CAF
    et de la CPAM seront retournés.
    Cette démarche est gratuite.
    Pour le maire, président du CCAS,
    la responsable
- id: town_hall_033
  sender_type: town_hall
  letter_date: 2026-01-12
  deadline: 2026-01-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    VILLE DE CHOLET
    Service population
    Cholet, le 12 janvier 2026
    Recensement de la population 2026
    Madame, Monsieur,
    Votre logement a été tiré au sort cette année.
    Merci de remplir le questionnaire sur
    le-recensement-et-moi.fr avant la fin du mois
    de janvier 2026, avec le code ci-dessous.
    Code d'accès : 4TZ 88K
    Répondre est obligatoire et gratuit.
    Aucune coordonnée bancaire ne vous sera demandée.
    Méfiez-vous des sites réclamant de l'argent.
    Loi n° 51-711 du 7 juin 1951
    Le Maire
    Hôtel de ville, BP 32135
- id: town_hall_034
  sender_type: town_hall
  letter_date: 2026-10-08
  deadline: 2026-11-07
  amount: {eur: 214.50, direction: due}
  is_scam: false
  is_serious: false
  text: |
    MAIRIE DE VILLEURBANNE
    Direction de la petite enfance
    Crèche municipale Les Lucioles
    Facture émise le 8 octobre 2026
    Mme ALVES Débora
    Enfant : Theo, né le 14/02/2025
    Accueil du 01/09/2026 au 30/09/2026
    Ressources retenues (source CAF) : 29 080 €
    Tarif horaire 1,50 €
    Heures facturées 143
    Participation familiale 214,50 €
    Payable à 30 jours, date d'émission.
    Chèque à l'ordre de la régie petite enfance
    ou CESU préfinancés.
    La crèche sera fermée du 24 décembre au 1er janvier.
    Conservez cette facture pour les impôts.
- id: town_hall_035
  sender_type: town_hall
  letter_date: 2026-06-03
  deadline: 2026-06-24
  amount: null
  is_scam: false
  is_serious: false
  text: |
    COMMUNE DE PLOUFRAGAN
    Police municipa1e
    Le O3 juin 2026
    M. MURPHY Sean
    7 rue des Ajoncs
    Monsieur,
    Il a ete constate le 28 mai 2026 que votre haie
    deborde sur le trottoir.
    Conformement a l'arrete municipal du 11 avril 2019,
    je vous demande de la tailler d'ici trois semaines.
    Un agent verifiera depuis la rue le 30 juin 2026.
    A defaut les travaux seront faits a vos frais et
    une amende pouvant atteindre 500 € sera encourue.
    Comptant sur votre civisme,
    Le Maire
- id: town_hall_036
  sender_type: town_hall
  letter_date: 2026-09-21
  deadline: null
  amount: {eur: 120.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Ville de Grenoble
    CCAS - aides facultatives
    Grenoble, le 21 septembre 2026
    Mme Blessing EZE
    Madame,
    La commission réunie le 17 septembre 2026 a examiné
    votre demande concernant une facture d'énergie
    de 310,44 € échue le 31 août 2026.
    J'ai le plaisir de vous annoncer l'attribution
    d'un secours de cent vingt euros (120 €).
    Il sera viré sur votre compte avant le 9 octobre.
    Cette aide n'est pas à rembourser.
    Un recours gracieux est possible pendant deux mois.
    Pour le maire,
    le vice-président du CCAS
- id: town_hall_037
  sender_type: town_hall
  letter_date: 2026-04-24
  deadline: 2026-05-22
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MAIRIE DU 11e ARRONDISSEMENT
    Etat civi1 - bureau des mariages
    Paris, le 24 avril 2026
    M. Kenji SATO et Mme Laure PETIT
    Madame, Monsieur,
    La ceremonie est envisagee le samedi 11 juillet 2026.
    Votre audition prealable se tiendra le 4 juin 2026 a 10h.
    Il nous manque toutefois le certificat de coutume,
    a deposer au guichet au plus tard 1e 22 mai 2026.
    Les bans seront ensuite affiches pendant dix jours.
    Les actes etrangers doivent dater de moins de six mois.
    Veuillez agreer nos salutations distinguees.
    Pour le maire,
    l'officier d'etat civil delegue
    Article 63 du code civil
- id: town_hall_038
  sender_type: town_hall
  letter_date: 2026-03-26
  deadline: 2026-04-25
  amount: {eur: 96.60, direction: due}
  is_scam: false
  is_serious: false
  text: |
    VILLE DE MEAUX
    Regie des centres de loisirs
    Meaux, le 26 mars 2O26
    Mme KABORE Salimata
    PREMIERE RELANCE
    Madame,
    Sauf erreur, ces factures restent ouvertes :
    N° Echue le Montant
    1187 31/01/2026 41,40
    1542 28/02/2026 55,20
    Soit un total de 96,6O €
    Je vous prie de vous en acquitter dans un delai
    de 30 jours. Le dossier sera sinon transmis au
    centre des finances publiques.
    Le CCAS peut vous aider en cas de difficulte.
    Pour le Maire, le regisseur
- id: town_hall_039
  sender_type: town_hall
  letter_date: 2026-07-16
  deadline: 2026-10-16
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Mairie de Bègles
    Accueil et formalités
    Bègles, le 16 juillet 2026
    Mme Aïcha MANSOURI
    12 rue Calixte-Camelle
    Objet : livret de famille
    Madame,
    Le duplicata demandé le 26 mai 2026 est arrivé.
    Vous devez venir le retirer en personne dans les
    trois mois suivant la date de ce courrier.
    Au-delà, il sera renvoyé au service émetteur.
    Munissez-vous de votre titre de séjour.
    Horaires d'été du 6 juillet au 28 août :
    8h30 - 13h, sans rendez-vous.
    Le service de l'état civil
- id: town_hall_040
  sender_type: town_hall
  letter_date: 2026-11-25
  deadline: 2026-12-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    VILLE D'AUBERVILLIERS
    Service communal d'hygiène et de santé
    Affaire suivie par M. Lenoir
    Le 25 nov. 2026
    Mme Rokia COULIBALY
    Madame,
    Vous avez signalé le 9 novembre des moisissures
    dans le logement dont vous êtes locataire.
    Une inspectrice se rendra chez vous le 9 déc. 2026
    à 14 h. Merci d'être présente pour lui ouvrir.
    De son côté, votre propriétaire a été invité à nous
    transmettre les diagnostics avant le 4 décembre 2026.
    Cette visite est gratuite.
    Pour le Maire,
    la directrice du service
- id: town_hall_041
  sender_type: town_hall
  letter_date: 2027-01-04
  deadline: 2027-03-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    VILLE DE MONTREUIL
    Direction de l'éducation
    Famille SIDIBE
    22 rue des Pêchers
    93100 Montreuil
    Montreuil, le 4 janvier 2027
    Objet : première inscription à l'école
    Madame, Monsieur,
    Votre fille Fanta, née le 16 mai 2024, entrera en
    maternelle le 2 septembre 2027.
    Vous devez l'inscrire à l'hôtel de ville. Les inscriptions
    sont reçues du lundi 18 janvier au vendredi 12 mars 2027.
    Pièces : acte de naissance, carnet de santé, justificatif
    de domicile de moins de 3 mois, attestation Caf.
    L'affectation vous sera communiquée avant le 11 juin 2027.
    L'adjointe au maire
- id: town_hall_042
  sender_type: town_hall
  letter_date: 2026-12-04
  deadline: 2026-12-31
  amount: {eur: 74.70, direction: due}
  is_scam: false
  is_serious: false
  text: |
    MAlRIE DE REZE
    Regie periscolaire
    FACTURE N° 2026-11-O4418
    Date de facture : O4/12/2026
    M. et Mme ALIYEV
    44400 REZE
    Periode du 02/11/2026 au 30/11/2026
    Quotient familial : 710
    Prestation Qte PU Montant
    Restauration 16 2,85 45,60
    Accueil du soir 9 1,90 17,1O
    Solde anterieur 12,00
    NET A PAYER 74,7O €
    Echeance : 3l/12/2026
    Reglement sur le portail famille, par cheque ou en especes.
    Les impayes sont transmis au Tresor public.
- id: town_hall_043
  sender_type: town_hall
  letter_date: 2027-03-22
  deadline: 2027-04-14
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Mairie du 18e arrondissement
    Service de l'état civil
    Mme Lucie GARNIER et M. Tarek MANSOUR
    75018 Paris
    Paris, le 22 mars 2027
    Objet : audition préalable au mariage
    Madame, Monsieur,
    Vous avez déposé votre dossier le 10 mars 2027, pour une
    cérémonie souhaitée le samedi 26 juin 2027.
    Avant la publication des bans, je vous prie de bien vouloir
    vous rendre ensemble au bureau 104 le quatorze avril
    2027 à quinze heures.
    Vous pouvez être accompagnés d'un interprète.
    Les bans seront ensuite affichés pendant dix jours.
    L'officier de l'état civil
    Article 63 du code civil
- id: town_hall_044
  sender_type: town_hall
  letter_date: 2026-11-20
  deadline: null
  amount: {eur: 150.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Ville de Niort
    Centre communal d'action sociale
    Madame Halima WARSAME
    79000 Niort
    Niort, le 20 novembre 2026
    Objet : aide au chauffage
    Madame,
    La commission du 17 novembre 2026 a étudié votre
    demande concernant une facture de gaz de 386,12 €.
    J'ai le plaisir de vous annoncer qu'un secours
    de 150 € vous est attribué.
    Il sera versé sur votre compte avant le 15 décembre 2026.
    Cette aide n'est pas à rembourser.
    Veuillez agréer, Madame, mes salutations distinguées.
    Pour le maire, la vice-présidente du CCAS
- id: town_hall_045
  sender_type: town_hall
  letter_date: 2027-06-08
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    COMMUNE DE SAINT-FONS
    Services techniques
    Aux habitants de la rue des Verriers
    Saint-Fons, le 8 juin 2027
    INFORMATION RIVERAINS
    Madame, Monsieur,
    Par délibération du 25 mars 2027, le conseil municipal a
    voté 240 000 € pour rénover l'éclairage de votre quartier.
    Les travaux débuteront le 28 juin 2027 et seront achevés
    au plus tard le 30 juillet 2027.
    L'accès aux immeubles et la collecte seront maintenus.
    Aucun agent n'est autorisé à entrer chez vous ni à
    vous demander de l'argent.
    Merci de votre compréhension.
    Le Maire
- id: town_hall_046
  sender_type: town_hall
  letter_date: 2027-04-26
  deadline: 2027-05-11
  amount: null
  is_scam: false
  is_serious: false
  text: |
    VILLE D'ANG0ULEME
    Hotel de ville - Service petite enfance
    Mme REYES Daniela
    16OOO ANGOULEME
    Angouleme, le 26 avril 2O27
    Objet : attribution d'une place en creche
    Madame,
    Une place est reservee a Mateo, ne le ler decembre 2026,
    a la creche Les Lucioles a partir du 30 aout 2027.
    Sans confirmation de votre part sous quinzaine,
    elle sera proposee a une autre famille.
    Retournez le coupon ci-dessous signe.
    Votre tarif sera calcule d'apres le bareme de la Caf.
    L'adjoint au maire
    - - - - - - - - - - - - - - -
    [ ] J'accepte la place [ ] Je la refuse
    Date : ../../.... Signature :
- id: town_hall_047
  sender_type: town_hall
  letter_date: 2027-01-21
  deadline: 2027-01-26
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Mairie de Vierzon
    Recensement de la population 2027
    Vierzon, le jeudi 21 janvier 2027
    Madame, Monsieur,
    Votre logement est recensé cette année.
    Votre réponse est obligatoire et gratuite.
    Connectez-vous à www.le-recensement-et-moi.fr
    Code d'accès : 18279 0412
    Mot de passe : voir la notice jointe
    Merci de répondre d'ici le mardi 26 janvier.
    Sinon, l'agent recenseur repassera à votre domicile.
    Aucune coordonnée bancaire ne vous sera demandée.
    Vos réponses ne sont transmises ni aux impôts ni
    à la préfecture.
    La maire
    Loi n° 51-711 du 7 juin 1951 sur le secret statistique
- id: town_hall_048
  sender_type: town_hall
  letter_date: 2026-07-09
  deadline: 2026-09-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    DÉPARTEMENT DU GARD
    MAIRIE D'ALÈS
    Affaires générales
    M. Youssef OUALI
    30100 Alès
    Alès, le 9 juillet 2026
    Objet : refus de validation d'une attestation d'accueil
    Monsieur,
    Vous souhaitez héberger trois personnes du 1er octobre
    au 20 décembre 2026.
    La visite du 2 juillet a montré que votre studio de 19 m²
    ne permet pas de les loger dans des conditions normales.
    Je refuse en conséquence de valider l'attestation.
    Il vous est possible de former un recours auprès du préfet
    dans un délai de deux mois à compter de ce refus.
    Le maire
- id: town_hall_049
  sender_type: town_hall
  letter_date: null
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Ville de Cholet
    Cabinet du maire
    BIENVENUE AUX N0UVEAUX HABITANTS
    Madame, Monsieur,
    Vous venez de vous installer dans notre commune et
    je suis heureux de vous y accueillir.
    Vous trouverez ci-joint le guide pratique 2O27.
    Depuis le ler septembre 2026, la mediatheque est
    gratuite pour tous les residents.
    Des ateliers de francais ont lieu chaque mardi
    au centre social, sans inscription.
    L'hotel de ville vous recoit du lundi au vendredi
    de 8h3O a 17h30.
    Bien cordialement,
    Le Maire
- id: town_hall_050
  sender_type: town_hall
  letter_date: 2026-12-03
  deadline: 2026-12-31
  amount: {eur: 86.40, direction: due}
  is_scam: false
  is_serious: false
  text: |
    VILLE DE BRON
    Régie périscolaire
    Facture n° 26-11-0882 du 03/12/2026
    Famille RAHMANI
    69500 BRON
    Période du 02/11/2026 au 30/11/2026
    Quotient familial CAF : 742 €
    Enfant : Sami, CE1
    Restauration 16 x 3,90 62,40
    Garderie 12 x 2,00 24,00
    Net à payer 86,40 €
    À régler pour le 31/12/26
    sur le portail famille ou en mairie.
    Passé ce délai, la facture est transmise
    au Trésor public.
- id: town_hall_051
  sender_type: town_hall
  letter_date: 2027-02-01
  deadline: 2027-04-02
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MAIRIE DE SAINT-HERBLAIN
    Service education
    Le ler fevrier 2027
    M. et Mme YILMAZ
    Objet : entree en maternelle
    Madame, Monsieur,
    Votre fille Ela, nee le 14 mai 2024,
    fera sa rentree le 2 septembre 2027.
    Vous devez l'inscrire entre le ler mars
    et le 2 avril 2O27 a l'hotel de ville.
    Pieces : livret de famille, justificatif
    de domicile de moins de 3 mois.
    A titre indicatif, un repas coute de 1 € a 5,80 €.
    Les affectations seront envoyees avant le 4 juin.
    L'adjointe au maire
- id: town_hall_052
  sender_type: town_hall
  letter_date: 2026-10-16
  deadline: null
  amount: {eur: 150.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Ville de Limoges
    Centre communal d'action sociale
    Limoges, le 16 octobre 2026
    Mme Mariam KEITA
    87000 LIMOGES
    Objet : aide exceptionnelle
    Madame,
    La commission réunie le 13 octobre a examiné
    votre demande concernant une facture
    de chauffage de 412,70 €.
    Une aide de 150 € vous est accordée.
    Elle sera virée sur votre compte sous 15 jours.
    Nos services restent à votre écoute.
    Pour le maire,
    la vice-présidente
- id: town_hall_053
  sender_type: town_hall
  letter_date: 2027-05-25
  deadline: 2027-06-15
  amount: {eur: 204.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    COMMUNE DE LUNEL
    Droits de place et marches
    Lunel, le 25 mai 2O27
    M. Hassan EL AMRI
    Emplacement n° 44
    Monsieur,
    Par deliberation du 15 decembre 2026, le conseil
    municipal a fixe le tarif a 34 € le metre.
    Pour 6 metres, votre redevance du
    troisieme trimestre est de 2O4 euros,
    payable au regisseur jusqu'au 15 juin 2027 inclus.
    L'autorisation court du ler juillet
    au 30 septembre 2027.
    Le Maire
    Hotel de ville, ouvert de 8h a 17h
- id: town_hall_054
  sender_type: town_hall
  letter_date: 2026-06-22
  deadline: 2026-07-22
  amount: {eur: 118.73, direction: due}
  is_scam: false
  is_serious: false
  text: |
    COMMUNE DE DIE
    Régie municipale de l'eau
    FACTURE - 1er semestre
    Date d'émission : 22/06/2026
    M. Peter VAN DIJK
    Compteur 18A4471, relevé le 09/06/2026
    Consommation : 24 m3
    Distribution 58,20
    Assainissement 47,33
    Redevances 13,20
    Montant TTC à payer : 118,73 €
    Payable sous 30 jours à compter de l'émission,
    en mairie ou sur payfip.gouv.fr
    Tarifs votés le 11 décembre 2025.
    Le régisseur
- id: town_hall_055
  sender_type: town_hall
  letter_date: 2027-03-22
  deadline: 2027-04-14
  amount: null
  is_scam: false
  is_serious: false
  text: |
    VILLE DE PERPIGNAN
    Direction de la population
    Service de l'état civil
    Affaire suivie par Mme Puig
    M. Rachid AMRANI
    Mme Julie SOLER
    2 rue des Orangers
    66000 PERPIGNAN
    Perpignan, le lundi 22 mars 2027
    Objet : audition préalable au mariage
    Madame, Monsieur,
    Vous avez déposé le 10 mars un dossier
    pour une célébration le 19 juin 2027.
    Conformément à l'article 63 du code civil,
    l'officier de l'état civil souhaite
    vous entendre.
    Nous vous attendons tous les deux
    le mercredi 14 avril 2027 à 11 h,
    à l'hôtel de ville, bureau 6.
    Apportez vos pièces d'identité.
    Les bans seront ensuite affichés
    pendant dix jours.
    Pour le Maire,
    l'adjoint délégué
- id: town_hall_056
  sender_type: town_hall
  letter_date: 2027-01-28
  deadline: 2027-02-12
  amount: {eur: 231.50, direction: due}
  is_scam: false
  is_serious: false
  text: |
    MAIRIE DE VITRY-SUR-SEINE
    Direction de la petite enfance
    Régie des crèches
    M. et Mme TRAORÉ
    9 voie des Peupliers
    94400 VITRY-SUR-SEINE
    Vitry, le 28 janvier 2027
    N/Réf. : PE/27/0114
    Objet : deuxième rappel
    Madame, Monsieur,
    Malgré notre lettre du 7 janvier, deux
    factures pour l'accueil d'Aïcha
    restent en souffrance.
    Mois Échéance Montant
    Octobre 30/11/2026 124,00 €
    Novembre 31/12/2026 107,50 €
    Total restant dû : 231,50 €
    Je vous remercie de vous en acquitter
    dans la quinzaine.
    À défaut, un titre de recette sera émis.
    Le CCAS peut vous recevoir
    en cas de difficulté.
    Pour le Maire,
    la régisseuse
- id: town_hall_057
  sender_type: town_hall
  letter_date: 2026-04-20
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Mairie de Cholet
    Service voirie
    Le 2O avril 2026
    Aux habitants de la rue des Tisserands
    Madame, Monsieur,
    La Ville renovera la chaussee
    du 11 mai au 5 juin 2026.
    Ce chantier de 184 000 € a ete vote
    le 9 fevrier par le conseil municipal.
    L'acces aux habitations et la collecte
    des dechets seront maintenus.
    Le marquage sera termine avant le l2 juin.
    Aucune demarche n'est attendue de votre part.
    Merci de votre comprehension.
    Le Maire
- id: town_hall_058
  sender_type: town_hall
  letter_date: 2026-09-10
  deadline: 2026-09-24
  amount: {eur: 30.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Ville de Montauban
    Accueil citoyens
    Le 10 septembre 2026
    M. Driss LAHLOU
    Objet : attestation d'accueil
    Monsieur,
    Vous souhaitez héberger votre mère
    du 15 décembre 2026 au 20 janvier 2027.
    Votre rendez-vous en mairie est confirmé
    pour le 24 sept. 2026 à 10 h 45.
    Vous devrez acquitter 30 € en timbre fiscal.
    Votre invitée devra être assurée
    à hauteur de 30 000 € au moins.
    Apportez votre bail et votre avis d'impôt.
    Pour le maire, l'agent délégué
- id: town_hall_059
  sender_type: town_hall
  letter_date: 2027-06-02
  deadline: 2027-06-20
  amount: {eur: 270.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    MAIRIE D'ALENCON
    Service enfance jeunesse
    Le 2 juin 2O27
    Mme Farzana AHMADI
    Objet : sejour d'ete de Zahir
    Madame,
    Votre fils est inscrit du 12 au 23 juillet 2027.
    Votre participation totale est de 27O €,
    a regler au guichet en trois fois :
    - 90 € avant le 20 juin
    - 90 € avant le 5 juillet
    - 90 € avant le 5 aout
    L'aide de la Caf (120 €) est deja deduite.
    Pour le Maire,
    le regisseur
- id: town_hall_060
  sender_type: town_hall
  letter_date: 2027-01-19
  deadline: 2027-01-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    VILLE DE TARBES
    Bureau du recensement
    Tarbes, le 19 janvier 2027
    Madame, Monsieur,
    Votre logement fait partie de l'enquête
    de recensement de cette année.
    Notre agent est passé le 18 janvier.
    Merci de répondre au questionnaire
    d'ici le samedi 30 janvier sur
    www.le-recensement-et-moi.fr
    Code d'accès : 4KX-27B
    La réponse est obligatoire (loi du 7 juin 1951,
    amende de 38 € en cas de refus).
    Le recensement est gratuit : ne payez aucun site.
    Le Maire
- id: town_hall_061
  sender_type: town_hall
  letter_date: 2026-11-06
  deadline: null
  amount: {eur: 42.90, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    COMMUNE DE LORMONT
    Régie de la restauration scolaire
    Le 6 novembre 2026
    M. Hakan ÖZTÜRK
    Monsieur,
    Vous nous avez signalé le 19 octobre une
    erreur sur la facture de septembre (70,20 €).
    Onze repas à 3,90 € ont en effet été
    comptés pendant l'absence de votre fille.
    Le trop-perçu de 42,90 € vous sera reversé
    par la mairie d'ici le 15 décembre 2026.
    Nous avons déjà votre RIB.
    Avec nos excuses,
    Pour le Maire,
    la régisseuse
- id: town_hall_062
  sender_type: town_hall
  letter_date: 2026-05-29
  deadline: 2026-06-19
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Mairie de Saint-Junien
    Police municipale
    Le 29 mai 2026
    M. John WHITAKER
    Objet : haie sur la voie publique
    Monsieur,
    Nos agents ont constaté le 26 mai que
    votre haie empêche le passage des piétons.
    Je vous demande de la tailler dans un délai
    de trois semaines à compter de ce jour.
    À défaut, la commune pourrait faire réaliser
    les travaux à vos frais (environ 350 €).
    Arrêté municipal du 14 mars 2019
    Salutations distinguées.
    Le Maire
- id: town_hall_063
  sender_type: town_hall
  letter_date: 2027-04-29
  deadline: 2027-05-29
  amount: {eur: 135.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    VILLE DE SAINT-DENIS
    Direction de la propreté
    Brigade verte
    M. Jamal UDDIN
    17 rue des Ursulines
    93200 SAINT-DENIS
    Le 29 avril 2027
    Constat n° 27-0912
    Objet : frais d'enlèvement
    Monsieur,
    Le 6 avril 2027, des cartons à votre nom
    ont été ramassés sur le trottoir.
    Vous aviez dix jours pour répondre
    à notre lettre du 9 avril.
    En application de la délibération
    du 17 décembre 2026, il vous est facturé :
    Déplacement 85,00 €
    Traitement 50,00 €
    Total 135,00 €
    Cette somme est payable à la régie
    municipale dans le délai d'un mois.
    La collecte des encombrants est gratuite
    sur rendez-vous.
    Pour le Maire, l'adjoint à la propreté
- id: town_hall_064
  sender_type: town_hall
  letter_date: 2026-08-25
  deadline: 2026-09-12
  amount: {eur: 78.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Ville de Vénissieux
    École municipale de musique
    Le 25 août 2026
    Mme Lucia FERNANDES
    Madame,
    Une place en éveil musical est proposée à Tiago.
    Les cours reprennent le 16 septembre.
    Pour un quotient de 610 €, le tarif annuel
    à régler est de 78 € au lieu de 240 €.
    Les paiements sont reçus en mairie
    du 1er au 12 septembre 2026.
    Au-delà, la place sera proposée
    à un autre enfant.
    Pour le Maire,
    l'adjointe à la culture
- id: town_hall_065
  sender_type: town_hall
  letter_date: 2027-02-18
  deadline: 2027-03-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MAIRIE DE CREIL
    CCAS - Service domiciliation
    Creil, le 18 fevrier 2O27
    M. Habib RAHIMI
    Monsieur,
    Vous etes domicilie chez nous depuis
    le 6 juillet 2026, pour un an.
    Votre dernier passage remonte au ler decembre.
    Quatre lettres vous attendent, dont une de la CPAM.
    Sans visite ni appel de votre part avant le
    ler mars 2027, nous mettrons fin
    a votre domiciliation.
    Accueil du lundi au vendredi, de 9h a 12h.
    Pour le maire, president du CCAS,
    la directrice
