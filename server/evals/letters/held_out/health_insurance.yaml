# Fictional, model-labelled letters.
- id: held_out_health_insurance_01
  text: |
    l'Assurance Maladie
    Agir ensemble, protéger chacun
    Hauts-de-Seine
    M. Tenzin DORJEE
    7 rue Hoche 92700 Colombes
    Le 10 février 2026
    Objet : ouverture de vos droits
    Monsieur,
    Votre demande du 19 janvier 2026 est incomplète.
    Merci de nous envoyer sous 30 jours :
    [x] une copie intégrale d'acte de naissance
    [x] une preuve de résidence de plus de trois mois
    [ ] un relevé d'identité bancaire
    Joignez ce courrier à votre envoi.
    Votre correspondant
    CPAM 92026 Nanterre Cedex
  sender_type: health_insurance
  letter_date: 2026-02-10
  deadline: 2026-03-12
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_02
  text: |
    Assurance Ma1adie
    CPAM de la Savoie
    73015 Chambery Cedex
    Releve de vos remboursements
    Edite le O5/05/2026
    Mme Lucia FERRARO
    N° 2 91 04 99 127 033
    10 rue Juiverie
    73000 Chambery
    Periode du 01/04/2026 au 30/04/2026
    Date Nature Paye Verse
    03/04/2026 Consultation 30,00 21,00
    Participation forfaitaire -2,00
    03/04/2026 Pharmacie 18,40 11,96
    Franchise -2,00
    17/04/2026 Biologie 34,43 20,66
    Participation forfaitaire -2,00
    Total verse sur votre compte : 47,62 €
    Virement du 04/05/2026
    Ce decompte a ete transmis a votre mutuelle.
    Conservez ce releve deux ans.
    En cas de desaccord, vous avez deux mois pour
    saisir la commission de recours amiable.
    ameli.fr
  sender_type: health_insurance
  letter_date: 2026-05-05
  deadline: null
  amount: {eur: 47.62, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_03
  text: |
    Caisse primaire d'assurance maladie de l'Oise
    1 rue de Savoie 60013 Beauvais Cedex
    Créance n° 2609114 52
    M. Jean-Robert PIERRE
    3 rue Henri Dunant 60100 Creil
    Beauvais, le 21 septembre 2026
    Notification d'indu
    Monsieur,
    Nous vous avons versé des indemnités journalières
    du 6 au 14 juillet 2026 alors que vous aviez repris le travail.
    Soit 9 jours à 35,44 €.
    Vous avez ainsi perçu à tort 318,96 €.
    Vous avez deux mois à compter de la réception
    de ce courrier pour nous régler cette somme.
    La directrice comptable et financière
  sender_type: health_insurance
  letter_date: 2026-09-21
  deadline: 2026-11-21
  amount: {eur: 318.96, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_04
  text: |
    l'Assurance Maladie - Vaucluse
    Service Complémentaire santé solidaire
    Mme Khadija EL FASSI
    4 avenue Monclar 84000 Avignon
    Avignon, le 9 mars 2027
    Madame,
    Vos ressources, soit 8 412 €, sont inférieures au plafond.
    La Complémentaire santé solidaire vous est accordée
    sans participation financière
    du 01/04/2027 au 31/03/2028.
    Bénéficiaires : vous-même et Adam, né le 12/06/2020.
    Pensez à mettre à jour votre carte Vitale en pharmacie.
    Avec toute mon attention,
    Votre correspondant de l'Assurance Maladie
    Recours : deux mois, auprès de la commission de recours amiable.
  sender_type: health_insurance
  letter_date: 2027-03-09
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_05
  text: |
    ASSURANCE MALADIE DE PARIS
    Pole Aide medicale de l'Etat
    75948 Paris Cedex 19
    M. Moussa TRAORE
    Chez Association Accueil 18
    75018 Paris
    Paris, le l2 octobre 2026
    Monsieur,
    Votre carte AME expire le 31 janvier 2027.
    Pour eviter une rupture de droits, deposez votre
    dossier de renouvellement avant le 30 no-
    vembre 2026 avec une photo d'identite
    et vos justificatifs des douze derniers mois.
    Nous vous repondrons dans les deux mois.
    Le responsable du pole
  sender_type: health_insurance
  letter_date: 2026-10-12
  deadline: 2026-11-30
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_06
  text: |
    l'Assurance Maladie
    Service médical du Doubs
    2 rue Denis Papin
    25036 Besançon Cedex
    CONFIDENTIEL
    Mme Selam TESFAY
    6 rue de Cologne
    25000 Besançon
    Réf. 27/IJ/04418
    Besançon, le 14/04/2027
    CONVOCATION
    Madame,
    Vous êtes en arrêt de travail depuis le 11/01/2027,
    prolongé jusqu'au 16/05/2027.
    Le médecin-conseil souhaite vous examiner le
    JEUDI 29 AVRIL 2027
    à 08 h 50
    2e étage, salle B
    Apportez vos ordonnances et comptes rendus.
    En cas d'absence injustifiée, vos indemnités
    journalières pourront être suspendues.
    Le secrétariat médical
    Article L. 315-2 du code de la sécurité sociale
    3646 service gratuit + prix appel
  sender_type: health_insurance
  letter_date: 2027-04-14
  deadline: 2027-04-29
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_07
  text: |
    CPAM du Morbihan
    Centre national des soins à l'étranger
    56018 Vannes Cedex
    M. Nabil TRABELSI
    15 rue de Liège 56100 Lorient
    Vannes, le 18 août 2026
    Objet : refus de prise en charge
    Monsieur,
    Les soins reçus en Tunisie le 22 juin 2026 ne peuvent
    pas être remboursés : ils étaient programmés
    et n'avaient pas reçu notre accord.
    Pour contester, écrivez à la commission de recours
    amiable dans un délai de deux (2) mois
    suivant cette notification.
    Votre correspondante, A. Le Bihan
  sender_type: health_insurance
  letter_date: 2026-08-18
  deadline: 2026-10-18
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_08
  text: |
    l'Assurance Maladie
    CPAM de l'Aube 10030 Troyes Cedex
    Mme Marjan AHMADI
    2 rue Kleber 10000 Troyes
    Le 2l janvier 2027
    Votre carte Vitale
    Madame,
    Vous trouverez ci-dessous votre carte Vitale,
    emise le 15/01/2027.
    Elle est gratuite et utilisable des aujourd'hui.
    Elle n'a pas de date d'expiration.
    Un SMS vous reclame 1,99 € de frais d'envoi pour
    une "nouvelle carte Vitale" ? C'est une arnaque.
    Ne communiquez jamais votre numero de carte bancaire.
    Retrouvez nos conseils sur ameli.fr
  sender_type: health_insurance
  letter_date: 2027-01-21
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_09
  text: |
    l'Assurance Maladie
    Caisse primaire de l'Artois
    11 boulevard Allende
    62014 Arras Cedex
    M. Hamid NOORI
    8 rue Lamendin
    62300 Lens
    Né le 02/03/1991
    Arras, le 24 novembre 2026
    Complémentaire santé solidaire avec participation
    Monsieur,
    Votre demande du 30 octobre 2026 est acceptée.
    Ressources retenues : 12 260,00 €
    Votre participation annuelle à régler est de
    168,00 €, soit 14,00 € par mois.
    Pour ouvrir vos droits, renvoyez-nous :
    - le bulletin d'adhésion signé
    - le mandat de prélèvement
    - un RIB
    Date limite de retour : 18/12/2026
    Votre couverture débutera le 1er janvier 2027
    et prendra fin le 31 décembre 2027.
    Votre conseiller
    ameli.fr
  sender_type: health_insurance
  letter_date: 2026-11-24
  deadline: 2026-12-18
  amount: {eur: 168.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_10
  text: |
    CPAM des Yvelines
    78085 Yvelines Cedex 9
    RELEVÉ FISCAL
    Mme Ana MENDES
    19 rue des Garennes 78200 Mantes-la-Jolie
    Le 2 février 2027
    Madame,
    Pour la période du 1er janvier au 31 décembre 2026,
    le montant imposable de vos indemnités journalières
    est de 2 841,30 euros.
    Nous l'avons communiqué à la Direction générale
    des Finances publiques.
    Il figurera sur votre déclaration préremplie.
    Document à conserver.
    L'Assurance Maladie
  sender_type: health_insurance
  letter_date: 2027-02-02
  deadline: null
  amount: {eur: 2841.30, direction: info}
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_11
  text: |
    MSA Midi-Pyrenees Nord
    Sante - assurance maladie
    82014 Montauban Cedex
    M. Vasile MUNTEANU
    Lieu-dit Les Vergers 82200 Moissac
    Montauban, le 25 juin 2O26
    Objet : accident du 9 juin 2026
    Monsieur,
    Votre employeur nous a declare un accident du travail.
    Veuillez completer le questionnaire joint et
    nous le renvoyer dans les trois semaines.
    Notre decision vous sera adressee au plus tard
    le 14 septembre 2026.
    D'ici la, presentez votre carte Vitale pour vos soins.
    Le service prestations sante
  sender_type: health_insurance
  letter_date: 2026-06-25
  deadline: 2026-07-16
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_12
  text: |
    l'Assurance Maladie Haute-Savoie
    2 rue Robert Schuman 74984 Annecy Cedex 9
    Mme Blerta GASHI
    12 rue du Salève 74100 Annemasse
    Le 18/05/2027
    Madame,
    Nous avons reçu le 11/05/2027 l'attestation de salaire
    que nous demandions avant le 15/05/2027.
    Votre dossier maternité est complet.
    Du 19/04/2027 au 09/05/2027 : 21 jours à 49,28 € net.
    Un paiement de 1 034,88 € sera crédité
    sur votre compte le 21/05/2027.
    Les suivants auront lieu tous les 14 jours
    jusqu'au 08/08/2027.
    Votre caisse primaire
  sender_type: health_insurance
  letter_date: 2027-05-18
  deadline: null
  amount: {eur: 1034.88, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_13
  text: |
    l'Assurance Maladie
    Centre de numérisation carte Vitale
    Ma nouvelle carte Vitale
    M. Kofi MENSAH
    Né le 27/09/1994
    25 rue Nationale 37000 Tours
    La photo reçue le 14/10/2026 n'est pas conforme.
    Motif : visage trop sombre.
    1. Collez une nouvelle photo dans le cadre.
    2. Joignez la copie de votre pièce d'identité.
    3. Signez au stylo noir.
    Formulaire à renvoyer avant le 1er décembre 2026
    dans l'enveloppe jointe.
    La carte Vitale est gratuite.
    Ne pas plier, ne pas agrafer.
  sender_type: health_insurance
  letter_date: null
  deadline: 2026-12-01
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_14
  text: |
    CPAM DE LA CHARENTE-MARITIME
    Service recouvrement
    55 rue de Suede
    17014 La Rochelle Cedex 1
    AVIS DES SOMMES A PAYER
    Date : O7/06/2027
    Reference 2706 5518 04
    MME SMITH CAROL
    4 RUE DU MARAIS
    17300 ROCHEFORT
    Madame,
    Vous avez beneficie du tiers payant.
    Certaines sommes n'ont pas pu etre deduites
    de vos remboursements.
    Soins du 04/02/2025 au 19/12/2026
    Participations forfaitaires 44,00
    Franchises medicales 42,50
    MONTANT DU 86,5O EUR
    A payer avant le 07/07/2027
    - par carte depuis votre compte ameli
    - par cheque avec le talon ci-dessous
    Le Directeur comptable
    Loi du 13 aout 2004
    Talon a joindre a votre reglement
  sender_type: health_insurance
  letter_date: 2027-06-07
  deadline: 2027-07-07
  amount: {eur: 86.50, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_15
  text: |
    Centre d'examens de santé
    CPAM de Meurthe-et-Moselle
    M. Adam ISSA
    Foyer Les Acacias 54000 Nancy
    Nancy, le 23 mars 2026
    Monsieur,
    Vous vous êtes inscrit le 10 mars à un examen de prévention.
    Votre rendez-vous est fixé au 14 avr. 2026 à 7 h 45.
    Venez à jeun, avec votre carnet de vaccination
    et votre attestation de droits.
    L'examen dure environ 2 h 30.
    Il est pris en charge à 100 %.
    Vos résultats vous seront envoyés sous 15 jours.
    L'équipe du centre
    Ouvert du lundi au vendredi
  sender_type: health_insurance
  letter_date: 2026-03-23
  deadline: 2026-04-14
  amount: null
  is_scam: false
  is_serious: false
