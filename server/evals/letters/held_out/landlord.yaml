# Fictional, model-labelled letters.
- id: held_out_landlord_01
  text: |
    VAL DE SEINE HABITAT
    Office public de l'habitat
    18 rue des Peupliers
    78130 Les Mureaux
    AVIS D'ÉCHÉANCE
    Février 2026
    Émis le 23/02/2026
    Locataire n° 044718/02
    M. et Mme SY
    Bât. D, logement 42
    6 rue Bizet
    78130 Les Mureaux
    Solde au 23/01/2026 356,71
    Votre règlement du 04/02 -356,71
    Loyer principal 468,35
    Provision charges 96,20
    Provision chauffage 71,00
    APL versée par la Caf -231,00
    Réduction de loyer de solidarité -47,84
    À PAYER 356,71 €
    avant le 05/03/2026
    Par carte sur votre espace locataire
    ou auprès de votre gardien.
    Cet avis ne vaut pas quittance.
  sender_type: landlord
  letter_date: 2026-02-23
  deadline: 2026-03-05
  amount: {eur: 356.71, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_landlord_02
  text: |
    Mme Françoise Delorme
    Propriétaire
    3 chemin des Vignes 21200 Beaune
    QUITTANCE DE LOYER
    Locataire : M. Arjun MEHTA
    Logement : 15 rue Berbisey, Dijon
    Période du 1er au 30 juin 2026
    Loyer 660,00 €
    Charges 60,00 €
    Total acquitté 720,00 €
    Je déclare avoir reçu cette somme le 3 juin 2026
    et en donne quittance, sous réserve de mes droits.
    Fait à Beaune, le 8 juin 2026
    F. Delorme
    À conserver trois ans.
  sender_type: landlord
  letter_date: 2026-06-08
  deadline: null
  amount: {eur: 720.00, direction: info}
  is_scam: false
  is_serious: false
- id: held_out_landlord_03
  text: |
    SCI LES GLYCINES
    8 avenue Foch 42300 Roanne
    M. Yassine KHELIFI
    2 rue Mulsant 42300 Roanne
    Roanne, le l5 mars 2027
    Lettre recommandee AR
    Objet : loyers impayes
    Monsieur,
    Selon le bail du ler septembre 2025, votre loyer
    de 645 € est payable le 5 de chaque mois.
    Fevrier et mars n'ont pas ete regles.
    Je vous mets en demeure de me verser 1 29O €
    sous 8 jours a compter de la presente.
    Sinon, je ferai delivrer un commandement de payer
    par huissier et saisirai le tribunal.
    Le gerant, votre bailleur
  sender_type: landlord
  letter_date: 2027-03-15
  deadline: 2027-03-23
  amount: {eur: 1290.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_landlord_04
  text: |
    Garonne Logement - ESH
    Agence des Pradettes
    Gestion locative
    Mme Rahel ALEMU
    Appt 31, 4 rue Julien Forgues 31100 Toulouse
    Toulouse, le 17 septembre 2026
    Madame,
    L'attestation d'assurance de votre logement
    a pris fin le 31 août 2026.
    Tout locataire doit être assuré
    (article 7 de la loi du 6 juillet 1989).
    Faites-nous parvenir la nouvelle attestation
    pour le 10 octobre prochain.
    Vous pouvez la remettre à votre gardien.
    La chargée de clientèle
  sender_type: landlord
  letter_date: 2026-09-17
  deadline: 2026-10-10
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_landlord_05
  text: |
    Cabinet Lemoine Immobilier
    Gérance locative
    27 rue Jeanne d'Arc
    76000 Rouen
    Mandat 1182 - lot 14
    Mme Ji-woo PARK
    9 rue Eau de Robec
    76000 Rouen
    Rouen, le 26 avril 2027
    Régularisation des charges locatives
    Exercice du 01/01/2026 au 31/12/2026
    Madame,
    Voici le décompte établi pour votre bailleur.
    Poste Immeuble Votre part
    Eau froide 4 120,00 206,00
    Entretien 6 874,40 343,72
    Ordures ménagères 3 120,00 156,00
    Total de vos charges 705,72
    Provisions versées 840,00
    Solde créditeur en votre faveur 134,28 €
    Nous vous le rembourserons par virement
    le 10 mai 2027.
    Les justificatifs sont consultables pendant six mois.
    Votre gestionnaire
    Garantie financière : 120 000 €
  sender_type: landlord
  letter_date: 2027-04-26
  deadline: null
  amount: {eur: 134.28, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_landlord_06
  text: |
    ALPES RESIDENCES HLM
    Service patrimoine
    A l'attention de M. BAJRAMI, locataire
    Logement 208, Les Edelweiss 73000 Chambery
    Le O9/11/2026
    Entretien obligatoire de la chaudiere
    Monsieur,
    Vous etiez absent lors du passage du 22/10/2026.
    Notre prestataire reviendra
    le jeudi 26/ll/2026 de 8h a 12h.
    Merci d'etre present ou de confier vos cles
    au gardien ce jour-la.
    Cette visite est comprise dans vos charges.
    Votre bailleur vous remercie.
    Le responsable de secteur
  sender_type: landlord
  letter_date: 2026-11-09
  deadline: 2026-11-26
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_landlord_07
  text: |
    M. Gérard Fontaine
    14 route de Vannes 44100 Nantes
    à Mme Teresa MACHADO
    5 rue de la Ville en Bois 44100 Nantes
    Nantes, le 22 janvier 2027
    Objet : congé pour reprise
    Madame,
    Je vous loue cet appartement depuis le 1er septembre 2024.
    Je souhaite le reprendre pour y loger ma fille,
    née le 7 mars 2004, et ne renouvellerai pas le bail.
    Vous devrez avoir libéré les lieux et rendu les clés
    au plus tard le trente et un août 2027.
    Ce congé est donné en application de l'article 15
    de la loi du 6 juillet 1989.
    Sincères salutations,
    G. Fontaine, propriétaire
  sender_type: landlord
  letter_date: 2027-01-22
  deadline: 2027-08-31
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_landlord_08
  text: |
    Agence du Beffroi - Location et gestion
    4 place des Heros 62000 Arras
    M. Tomasz WOJCIK
    17 rue de Lille 59100 Roubaix
    Arras, le 2O juillet 2026
    Solde de votre compte locataire
    Monsieur,
    L'etat des lieux de sortie a eu lieu le 30 juin 2026.
    Depot de garantie 580,00 €
    Nettoyage du four -45,00 €
    Badge manquant -30,00 €
    Somme a vous restituer 5O5,00 €
    Le virement partira avant le 31 juillet.
    Nous vous souhaitons une bonne installation.
    Le service gerance
  sender_type: landlord
  letter_date: 2026-07-20
  deadline: null
  amount: {eur: 505.00, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_landlord_09
  text: |
    Habitat du Pays Messin
    Bailleur social
    Service prévention des impayés
    10 rue du Chanoine Collin
    57000 Metz
    Contrat de location 77120
    Mme Lirije SHALA
    2 rue du Béarn
    57070 Metz
    PLAN D'APUREMENT
    Suite à notre entretien du 20 octobre 2026,
    vous reconnaissez devoir la somme de
    mille quatre-vingts euros (1 080,00 €)
    au titre des loyers de juillet à septembre.
    Vous la rembourserez en 18 versements de 60,00 €,
    en plus du loyer courant de 412,55 €.
    Première échéance à régler : 10 novembre 2026
    Dernière échéance : 10 avril 2028
    Paiement au guichet ou par virement.
    Une copie est adressée à la Caf pour le maintien
    de votre aide au logement.
    Tout manquement rendra ce plan caduc.
    Fait à Metz en deux exemplaires,
    le 26 octobre 2026
    La conseillère sociale
  sender_type: landlord
  letter_date: 2026-10-26
  deadline: 2026-11-10
  amount: {eur: 1080.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_landlord_10
  text: |
    Résidences Étudiantes Océane
    Gestion des locations
    M. Amine LAHLOU
    Studio 305, 3 av. Le Gorgeu 29200 Brest
    Brest, le 25 mai 2027
    Révision annuelle du loyer
    Monsieur,
    Votre bail prévoit une révision chaque 1er juillet.
    Ancien loyer hors charges 562,00 €
    Nouveau loyer hors charges 568,54 €
    Charges 50,00 €
    Nouvelle mensualité à payer : 618,54 €
    Elle sera prélevée automatiquement dès le 5 juillet 2027.
    Votre mandat SEPA reste valable, vous n'avez rien à faire.
    La responsable de résidence
  sender_type: landlord
  letter_date: 2027-05-25
  deadline: null
  amount: {eur: 618.54, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_landlord_11
  text: |
    OPH Plaine et Coteaux
    Direction de la gestion locative
    BP 114
    94400 Vitry-sur-Seine
    Ref. locataire 30 5518 7
    M. NDONG Pierre
    Esc. 2, porte 17
    8 rue Camille Groult
    94400 Vitry-sur-Seine
    Vitry, le 15 octobre 2O26
    ENQUETE RESSOURCES 2027
    Monsieur,
    Comme chaque bailleur social, nous devons connaitre
    les revenus des occupants de nos logements.
    Retournez le questionnaire dans un delai d'l mois
    avec la copie de :
    - votre avis d'impot 2026 sur les revenus 2025
    - votre titre de sejour
    Indiquez la composition du foyer au ler janvier 2027.
    En l'absence de reponse, une penalite de 7,62 €
    par mois de retard pourrait etre appliquee.
    Nous vous remercions de votre cooperation.
    La directrice de la clientele
    Art. L. 442-5 du code de la construction
  sender_type: landlord
  letter_date: 2026-10-15
  deadline: 2026-11-15
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_landlord_12
  text: |
    Foncière Saint-Roch
    Administrateur de biens
    Mme Nasrin KARIMI, locataire
    20 rue de l'Aiguillerie 34000 Montpellier
    Montpellier, le 9 juin 2027
    Objet : charges 2026
    Madame,
    Les comptes de l'immeuble ont été approuvés le 18 mai.
    Dépenses récupérables : 1 187,90 €
    Provisions déjà appelées : 960,00 €
    Il en résulte un complément de 227,90 € à votre charge,
    que nous vous remercions de régler d'ici la fin
    du mois de juin 2027.
    Votre provision mensuelle passera à 99 € en septembre.
    Pour le propriétaire,
    le service location
  sender_type: landlord
  letter_date: 2027-06-09
  deadline: 2027-06-30
  amount: {eur: 227.90, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_landlord_13
  text: |
    IMMO CAPITOLE GESTION
    Service locations
    5 rue de Metz
    31000 Toulouse
    Bail n° L-20931
    M. Diego QUISPE
    12 rue Pargaminières
    31000 Toulouse
    Toulouse, le 16 août 2027
    Objet : votre départ
    Monsieur,
    Nous avons reçu votre congé le 12 août 2027.
    Votre préavis d'un mois se termine
    le 12 septembre 2027.
    L'état des lieux de sortie est fixé au
    vendredi 10 septembre 2027 à 17 h,
    en votre présence.
    Le logement devra être vide et nettoyé.
    Pensez à rapporter toutes les clés.
    Le sort du dépôt de garantie vous sera
    indiqué dans les deux mois suivants.
    Cordialement,
    Votre gestionnaire locatif
    SARL au capital de 15 000 €
  sender_type: landlord
  letter_date: 2027-08-16
  deadline: 2027-09-10
  amount: null
  is_scam: false
  is_serious: false
