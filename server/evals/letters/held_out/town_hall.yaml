# Fictional, model-labelled letters.
- id: held_out_town_hall_01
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
  sender_type: town_hall
  letter_date: 2027-01-04
  deadline: 2027-03-12
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_town_hall_02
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
  sender_type: town_hall
  letter_date: 2026-12-04
  deadline: 2026-12-31
  amount: {eur: 74.70, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_town_hall_03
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
  sender_type: town_hall
  letter_date: 2027-03-22
  deadline: 2027-04-14
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_town_hall_04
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
  sender_type: town_hall
  letter_date: 2026-11-20
  deadline: null
  amount: {eur: 150.00, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_town_hall_05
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
  sender_type: town_hall
  letter_date: 2027-06-08
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_town_hall_06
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
  sender_type: town_hall
  letter_date: 2027-04-26
  deadline: 2027-05-11
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_town_hall_07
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
  sender_type: town_hall
  letter_date: 2027-01-21
  deadline: 2027-01-26
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_town_hall_08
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
  sender_type: town_hall
  letter_date: 2026-07-09
  deadline: 2026-09-09
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_town_hall_09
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
  sender_type: town_hall
  letter_date: null
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
