# Fictional, model-labelled letters, written without sight of the extractor.
- id: town_hall_01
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
  sender_type: town_hall
  letter_date: 2027-02-12
  deadline: 2027-04-09
  amount: null
  is_scam: false
  is_serious: false

- id: town_hall_02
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
  sender_type: town_hall
  letter_date: 2026-11-04
  deadline: 2026-11-30
  amount: {eur: 61.80, direction: due}
  is_scam: false
  is_serious: false

- id: town_hall_03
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
  sender_type: town_hall
  letter_date: 2027-06-18
  deadline: 2027-06-26
  amount: null
  is_scam: false
  is_serious: false

- id: town_hall_04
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
  sender_type: town_hall
  letter_date: 2026-09-24
  deadline: null
  amount: null
  is_scam: false
  is_serious: false

- id: town_hall_05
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
  sender_type: town_hall
  letter_date: 2027-01-21
  deadline: 2027-02-20
  amount: null
  is_scam: false
  is_serious: false

- id: town_hall_06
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
  sender_type: town_hall
  letter_date: 2027-05-11
  deadline: 2027-05-28
  amount: {eur: 286.00, direction: info}
  is_scam: false
  is_serious: false

- id: town_hall_07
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
  sender_type: town_hall
  letter_date: 2026-12-11
  deadline: null
  amount: {eur: 150.00, direction: refund}
  is_scam: false
  is_serious: false

- id: town_hall_08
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
  sender_type: town_hall
  letter_date: 2027-09-14
  deadline: 2027-10-05
  amount: null
  is_scam: false
  is_serious: false

- id: town_hall_09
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
  sender_type: town_hall
  letter_date: 2027-03-09
  deadline: 2027-03-27
  amount: null
  is_scam: false
  is_serious: false
