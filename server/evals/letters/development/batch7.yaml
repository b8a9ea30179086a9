# Fictional, model-labelled letters. Plainly worded letters inside heavy clutter.
- id: batch7-01
  sender_type: tax_office
  letter_date: 2026-08-05
  deadline: 2026-09-15
  amount: {eur: 1647, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    Liberté Égalité Fraternité
    DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES
    AVIS D'IMPÔT 2026 - IMPÔT SUR LES REVENUS DE L'ANNÉE 2025
    Page 1/2
    Vos références
    Numéro fiscal (C) : 27 11 908 334 120
    Référence de l'avis : 26 69 A 045 871 22
    Adresse d'imposition au 01/01/2026 : 14 RUE PAUL BERT 69003 LYON
    Date d'établissement : 05/08/2026
    Date de mise en recouvrement : 31/08/2026
    M. MBEKI Thabo, né le 17/02/1987
    Votre situation
    Impôt sur le revenu net ................ 4 212 €
    Prélèvement à la source 2025 ........... - 2 565 €
    SOLDE À PAYER .......................... 1 647 €
    Vous devez payer cette somme au plus tard le
    15 septembre 2026.
    Revenu fiscal de référence : 38 940 €   Nombre de parts : 1,00
    Plafond épargne retraite 2026 : 4 637 €
    Si vous souhaitez corriger votre déclaration, le service est ouvert jusqu'au 9 décembre 2026.
    Les dons versés avant le 31 décembre 2026 ouvrent droit à réduction dans la limite de 1 000 €.
- id: batch7-02
  sender_type: tax_office
  letter_date: 2027-07-27
  deadline: null
  amount: {eur: 219, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Direction générale des Finances publiques
    SIP de Perpignan Têt
    24 avenue de la Côte Vermeille
    Mme Leïla BENSAÏD
    Perpignan, le 27 juillet 2027
    Objet : Impôt sur les revenus 2026 – restitution

    Madame,
    Vous avez déposé votre déclaration le 18 mai 2027, avant la date limite du 3 juin 2027.
    Montant de l'impôt : 604 €
    Retenue à la source prélevée en 2026 : 823 €
    Montant qui vous sera remboursé : 219 €
    Le virement sera effectué le 2 août 2027 sur le compte FR76 XXXX 4412.
    Votre nouveau taux s'appliquera à compter du 1er septembre 2027. Vous pouvez le modifier dans votre
    espace jusqu'au 10 décembre 2027.
    Réclamations : jusqu'au 31 décembre 2029.
    0 809 401 401 (service gratuit + prix de l'appel)
- id: batch7-03
  sender_type: caf
  letter_date: 2027-01-21
  deadline: 2027-02-20
  amount: {eur: 873.54, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAF DE L'ISÈRE
    3 rue des Alliés - 38051 Grenoble Cedex 9
    www.caf.fr - Tél. 3230
    N° allocataire : 1 882 004
    Dossier suivi par : Service recouvrement
    Madame Fatou NDIAYE
    Grenoble, le 21 janvier 2027
    Objet : Notification de trop-perçu

    Madame,
    Suite à votre déclaration du 6 janvier 2027, nous avons réexaminé vos droits à la prime d'activité
    pour la période du 01/07/2026 au 31/12/2026.
    Montant perçu : 1 420,14 €
    Montant auquel vous aviez droit : 546,60 €
    Montant du trop-perçu : 873,54 €
    Nous vous demandons de rembourser cette somme dans un délai de 30 jours à compter de la date de ce
    courrier. Vous pouvez également demander un paiement en 6 mensualités de 145,59 €.
    Votre prochain paiement, de 91,10 €, interviendra le 5 février 2027.
    Voies de recours : vous disposez de deux mois pour saisir la commission de recours amiable.
    Le Directeur
    Décret n° 2019-1506 du 30 décembre 2019. Vos données sont conservées 6 ans.
- id: batch7-04
  sender_type: caf
  letter_date: 2026-10-02
  deadline: null
  amount: {eur: 247, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Caisse d'Allocations Familiales du Puy-de-Dôme
    Clermont-Ferrand, le 02/10/2026
    N° allocataire 0456123
    Objet : Notification de droits

    Monsieur,
    Votre demande d'aide au logement déposée le 04/09/2026 a été étudiée.
    Loyer pris en compte : 430,00 €
    Ressources retenues : 6 800 €
    Montant mensuel de l'aide : 247,00 €
    Date d'effet : 01/10/2026
    Premier versement : 05/11/2026
    Prochaine révision : 01/01/2027
    Vous devez nous signaler sans délai tout changement.
    En cas de désaccord, vous pouvez adresser un recours dans un délai de deux mois à compter de la
    réception de cette notification.
    INFO : Demandez le Pass'Sport (70 €) avant le 31 décembre 2026 !
- id: batch7-05
  sender_type: health_insurance
  letter_date: 2027-05-12
  deadline: 2027-06-11
  amount: null
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie
    CPAM de Loire-Atlantique - 44958 Nantes Cedex 9
    N° de sécurité sociale : 1 91 06 99 216 043 77
    Réf. : GDB/2027/05/8812
    Nantes, le 12 mai 2027
    Objet : Pièces manquantes

    Monsieur,
    Nous avons bien reçu votre demande le 28 avril 2027. Afin de poursuivre son traitement, merci de nous
    faire parvenir les documents suivants :
    • copie de votre titre de séjour (valable au moins jusqu'au 31/05/2027) ;
    • justificatif de domicile daté de moins de 3 mois ;
    • relevé d'identité bancaire,
    avant le 11 juin 2027.
    Sans réponse de votre part à cette date, votre dossier sera classé sans suite.
    Votre accueil de Beaulieu sera en travaux jusqu'au 28 mai 2027.
    Cordialement,
    Le saviez-vous ? La consultation est remboursée sur la base de 30 €.
- id: batch7-06
  sender_type: health_insurance
  letter_date: 2026-07-07
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM DU GERS
    Auch, le 7 juillet 2026
    ATTESTATION DE DROITS
    Valable du 07/07/2026 au 06/07/2027 sous réserve de changement dans la situation de l'assuré
    Bénéficiaire : KOVAL Iryna, née le 30/01/1985
    Médecin traitant déclaré le 15/06/2026
    Pensez à mettre à jour votre carte Vitale une fois par an en pharmacie.
    Participation forfaitaire : 2 € par consultation depuis le 15 mai 2024.
    Toute attestation antérieure est à détruire.
- id: batch7-07
  sender_type: prefecture
  letter_date: 2026-11-27
  deadline: 2027-01-08
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFECTURE DE LA SEINE-SAINT-DENIS
    1 esplanade Jean Moulin - 93007 Bobigny
    N° étranger : 9303 221 870
    Titre actuel expirant le : 20/12/2026
    Demande déposée le : 15/10/2026
    Bobigny, le 27 novembre 2026
    CONVOCATION

    Madame,
    Vous êtes convoquée dans le cadre du renouvellement de votre titre de séjour, qui expire le 20 décembre
    2026, le vendredi 8 janvier 2027 à 9h15, porte 1.
    Votre attestation de prolongation sera disponible en ligne le 15 décembre 2026.
    En cas d'empêchement, merci d'annuler au moins 72 heures avant.
    La préfecture sera fermée les 24 et 31 décembre 2026.
- id: batch7-08
  sender_type: prefecture
  letter_date: 2027-08-18
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    RÉPUBLIQUE FRANÇAISE
    PRÉFET DU LOIRET
    Orléans, le 18 août 2027
    Objet : Refus de titre de séjour assorti d'une OQTF

    Monsieur,
    Faute de ressources suffisantes, votre demande du 2 février 2027 est refusée. Vous disposez d'un délai de
    30 jours, soit jusqu'au 17 septembre 2027, pour quitter le territoire français.
    Recours contentieux : un mois. Aide au retour : jusqu'à 1 200 €.
- id: batch7-09
  sender_type: ofii
  letter_date: 2027-02-08
  deadline: 2027-03-03
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFFICE FRANÇAIS DE L'IMMIGRATION ET DE L'INTÉGRATION
    Direction territoriale de Lille - 2 rue de Tenremonde
    Ouvert du lundi au vendredi 8h30-12h / 13h30-16h30
    Lille, le 08 février 2027
    Date d'entrée en France : 05/01/2027
    Date de validation du visa : 18/01/2027

    Monsieur,
    Vous êtes invité à vous présenter à la visite d'accueil qui aura lieu le :
    Mercredi 3 mars 2027 à 8h30
    Merci d'apporter votre passeport et la confirmation de validation de votre VLS-TS.
    Les formations civiques suivantes sont prévues les 17 mars, 24 mars et 7 avril 2027.
    Loi n° 2024-42 du 26 janvier 2024.
- id: batch7-10
  sender_type: urssaf
  letter_date: 2026-11-19
  deadline: 2026-12-04
  amount: {eur: 734, direction: due}
  is_scam: false
  is_serious: false
  text: |
    URSSAF Languedoc-Roussillon
    23 allée de Delos - 34965 Montpellier
    Compte cotisant : 917 0000 1245 3321
    Montpellier, le 19 novembre 2026
    Objet : Relance amiable

    Monsieur,
    Sauf erreur de notre part, les cotisations du 3e trimestre 2026, exigibles le 31 octobre 2026, n'ont pas été
    réglées.
    Chiffre d'affaires déclaré | 3 300,00 €
    Cotisations | 699,00 €
    Majorations de retard | 35,00 €
    Total dû | 734,00 €
    Nous vous invitons à régulariser sous 15 jours.
    Prochaine échéance : 31 janvier 2027.
    Option pour le versement libératoire : à demander avant le 30 novembre 2026 si vous y avez intérêt.
- id: batch7-11
  sender_type: france_travail
  letter_date: 2027-10-01
  deadline: 2027-10-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail Provence-Alpes-Côte d'Azur
    Identifiant 7712045B - Inscrit depuis le 03/05/2027
    Marseille, le 1er octobre 2027
    Objet : Rappel d'actualisation

    Monsieur,
    Vous n'avez pas encore actualisé votre situation de septembre. L'actualisation est ouverte depuis le
    28 septembre et se termine le 15 octobre 2027 à minuit. À défaut, vous cesserez d'être inscrit le
    17 octobre.
    Job dating hôtellerie le 8 octobre de 9h à 12h : venez avec votre CV !
- id: batch7-12
  sender_type: france_travail
  letter_date: 2026-02-12
  deadline: null
  amount: {eur: 1004.40, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    FRANCE TRAVAIL NOUVELLE-AQUITAINE
    Pau, le 12 février 2026
    Notification d'admission à l'ARE

    Madame,
    Vous êtes admise au bénéfice de l'allocation à compter du 20 février 2026.
    Salaire de référence : 21 600,00 €
    Durée : 548 jours, soit au plus tard jusqu'au 21 août 2027
    Vous percevrez 1 004,40 € pour un mois de 30 jours.
    Vous devez vous actualiser tous les mois.
- id: batch7-13
  sender_type: fines_agency
  letter_date: 2027-11-22
  deadline: 2027-12-07
  amount: {eur: 90, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVIS DE CONTRAVENTION
    Numéro de l'avis 8123 4409 21
    Date de l'avis de contravention 22/11/2027
    DESCRIPTION DE L'INFRACTION
    Inobservation de l'arrêt imposé par un feu rouge - Art. R. 412-30
    Date/heure : 15/11/2027 à 07h52
    Montant de l'amende | Délai | Date limite
    Amende minorée 90,00 € | 15 jours | 07/12/2027
    Amende forfaitaire 135,00 € | 45 jours | 06/01/2028
    Amende majorée 375,00 € | au-delà | -
    Retrait de 4 points. Stage de récupération : environ 250 €.
    Par téléphone : 0811 10 10 10 (0,05 € par minute + prix d'un appel)
- id: batch7-14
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
- id: batch7-15
  sender_type: bank
  letter_date: 2026-12-14
  deadline: 2027-01-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Banque Populaire Val de France
    Agence de Blois - 02 54 00 00 00
    Blois, le 14 décembre 2026
    Objet : Mise à jour de votre dossier client

    Madame,
    Cliente depuis le 9 octobre 2024, vous nous aviez remis un titre de séjour qui a expiré le 30 novembre.
    Conformément à l'article L561-5 du Code monétaire et financier, nous vous remercions de nous transmettre
    votre nouveau titre avant le 15 janvier 2027.
    À défaut, vos moyens de paiement pourront être bloqués à partir du 1er février 2027.
    Votre conseiller
    OFFRE : 100 € de prime pour toute ouverture d'assurance vie avant le 31/12/2026.
    Société coopérative à capital variable. Opposition carte : 0 892 705 705 (0,35 €/min).
- id: batch7-16
  sender_type: landlord
  letter_date: 2027-05-10
  deadline: 2027-06-09
  amount: {eur: 238.47, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CITYA BELVÉDÈRE
    Carte professionnelle CPI 3101 2018 000 - Garantie financière 4 500 000 €
    Toulouse, le 10 mai 2027
    Bail du 01/09/2025 - Lot 42
    Objet : Régularisation annuelle des charges (01/01/2026 – 31/12/2026)

    Monsieur,
    Total des charges récupérables : 1 078,47 €
    Total des provisions versées : 840,00 €
    Solde à votre charge : 238,47 €
    Nous vous remercions de régler ce solde dans un délai de 30 jours.
    Votre provision mensuelle passera de 70 € à 90 € au 1er juin 2027.
    Les pièces peuvent être consultées à l'agence jusqu'au 10 novembre 2027.
    Assemblée générale des copropriétaires le 27 mai 2027 à 18h.
- id: batch7-17
  sender_type: landlord
  letter_date: 2026-03-02
  deadline: null
  amount: {eur: 712.84, direction: info}
  is_scam: false
  is_serious: false
  text: |
    NEXITY Gestion
    Lyon, le 2 mars 2026
    Objet : Révision annuelle du loyer

    Madame,
    Loyer actuel : 705,00 €
    IRL du 4e trimestre 2025 publié le 15 janvier 2026 : 145,78
    Nouveau loyer hors charges : 712,84 €
    Ce montant s'appliquera à compter de l'échéance du 1er avril 2026.
- id: batch7-18
  sender_type: bailiff
  letter_date: 2027-06-21
  deadline: 2027-06-29
  amount: {eur: 987.15, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SCP MOREL & FABRE
    Commissaires de justice associés
    8 place du Palais - 30000 Nîmes
    Dossier n° 27.06.1182
    Créancier : Banque du Midi
    Nîmes, le 21 juin 2027
    DERNIER AVIS AVANT SAISIE

    Monsieur,
    En vertu d'une ordonnance du tribunal judiciaire du 9 février 2027, signifiée le 3 mars 2027, vous devez :
    Principal 850,00 €
    Intérêts au 21/06/2027 22,75 €
    Frais 214,40 €
    Acompte reçu le 05/04/2027 -100,00 €
    Total restant dû 987,15 €
    À défaut de règlement sous HUIT JOURS, nous procéderons à la saisie le 6 juillet 2027 à partir de 8h.
- id: batch7-19
  sender_type: court
  letter_date: 2026-04-16
  deadline: 2026-06-09
  amount: null
  is_scam: false
  is_serious: true
  text: |
    TRIBUNAL JUDICIAIRE DE MARSEILLE
    Pôle de proximité
    N° RG 26/02231 - Portalis DBW3-W-B7K
    Marseille, le 16 avril 2026
    AVIS DE RENVOI
    Demandeur : SCI Les Oliviers
    L'affaire appelée à l'audience du 14 avril 2026 a été renvoyée à l'audience du 9 juin 2026 à 14 heures.
    Faute de comparaître, vous vous exposez à ce qu'un jugement soit rendu contre vous.
    Aide juridictionnelle : plafond de ressources 12 862 € par an.
- id: batch7-20
  sender_type: other
  letter_date: 2027-02-26
  deadline: null
  amount: {eur: 78.36, direction: due}
  is_scam: false
  is_serious: false
  text: |
    EDF - Service Clients
    Facture du 26/02/2027 n° 33 120 884 551
    Consommation du 24/12/2026 au 23/02/2027
    Total HT 65,30 €
    TVA 13,06 €
    Montant TTC 78,36 €
    Prélevé le 15/03/2027
    Prochain relevé vers le 23/04/2027
    Chèque énergie : utilisez-le avant le 31 mars 2027.
- id: batch7-21
  sender_type: other
  letter_date: 2026-10-06
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    REGISTRE DES SOCIÉTÉS ET DES INDÉPENDANTS - RSI FRANCE
    Service enregistrement
    Paris, le 6 octobre 2026
    SIREN 934 112 870 - Création le 28/09/2026
    Objet : Finalisation de votre enregistrement

    Madame, Monsieur,
    Afin de finaliser votre dossier, merci de régler 249,00 € avant le 20 octobre 2026.
    Cordialement
    Cette offre facultative est émise par une société privée non affiliée à l'INSEE ou à l'URSSAF.
- id: batch7-22
  sender_type: other
  letter_date: 2027-07-08
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    SERVICE CARTE VITALE
    Le 8 juillet 2027

    Cher assuré,
    La carte Vitale V3 devient obligatoire. Des frais de 24,90 € sont à régler sous 5 jours, sans quoi vos
    remboursements seront suspendus. Rendez-vous sur www.ma-cartevitale-v3.com.
- id: batch7-23
  sender_type: tax_office
  letter_date: 2027-09-17
  deadline: 2027-10-18
  amount: {eur: 96, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Trésorerie hospitalière de Metz
    Direction générale des finances publiques
    Metz, le 17 septembre 2027
    LETTRE DE RELANCE
    Titre n° 44120 émis le 02/07/2027
    Somme initiale : 146,00 € - Déjà réglé : 50,00 € - Reste à payer : 96,00 €
    Merci de régler avant le lundi 18 octobre 2027.
    Si votre paiement a déjà été effectué, ne tenez pas compte de ce courrier.
- id: batch7-24
  sender_type: urssaf
  letter_date: 2027-04-05
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Urssaf Alsace
    Strasbourg, le 5 avril 2027
    Objet : Changement d'adresse

    Madame,
    Nous avons enregistré votre nouvelle adresse à la date du 1er avril 2027. Un nouvel avis de situation vous
    sera envoyé avant le 30 avril 2027.
    Votre gestionnaire
    Rappel : les déclarations trimestrielles se font avant le 30 avril, le 31 juillet, le 31 octobre et le 31 janvier.
    Seuil de TVA : 37 500 €.
- id: batch7-25
  sender_type: bank
  letter_date: 2027-03-15
  deadline: null
  amount: {eur: 130, direction: due}
  is_scam: false
  is_serious: false
  text: |
    SOCIÉTÉ GÉNÉRALE
    Le 15 mars 2027

    Monsieur,
    Votre carte Visa Premier, valable jusqu'au 30/04/2027, est renouvelée automatiquement. La cotisation
    annuelle de 130,00 € sera prélevée le 5 mai 2027.
    Solde de votre compte au 14/03/2027 : 2 418,09 €
    Plafond de paiement : 3 000 € sur 30 jours.
- id: batch7-26
  sender_type: prefecture
  letter_date: 2026-06-10
  deadline: 2026-08-10
  amount: null
  is_scam: false
  is_serious: false
  text: |
    PRÉFECTURE DE LA MARNE
    Châlons-en-Champagne, le 10 juin 2026
    Objet : Demande de naturalisation du 12 septembre 2025

    Monsieur,
    J'ai décidé d'ajourner votre demande à deux ans. Vous pourrez déposer une nouvelle demande à partir du
    10 juin 2028.
    Vous pouvez former un recours auprès du ministre dans un délai de deux mois à compter de la notification.
- id: batch7-27
  sender_type: caf
  letter_date: 2027-12-06
  deadline: 2027-12-27
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAF DE L'AUDE
    Carcassonne le 06 décembre 2027

    Madame,
    Votre titre de séjour arrive à expiration le 15 décembre 2027. Pour éviter la suspension de vos prestations,
    transmettez-nous la copie de votre nouveau titre dans les 21 jours.
    Prochain paiement : 5 janvier 2028.
