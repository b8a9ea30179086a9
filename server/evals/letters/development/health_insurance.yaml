# Fictional, model-labelled letters with sender_type health_insurance. The rules are tuned to them.
- id: health_insurance_001
  sender_type: health_insurance
  letter_date: 2026-10-19
  deadline: 2026-11-18
  amount: null
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie
    Agir ensemble, protéger chacun
    CPAM de Paris - Relations internationales
    Mme Rebecca HOLLOWAY
    23 villa des Glycines
    75014 PARIS
    Le 19 octobre 2026
    Objet : ouverture de vos droits
    Madame,
    Votre formulaire S1106, reçu le 28 septembre 2026,
    est incomplet. Merci de nous adresser dans un délai de
    30 jours :
    - une copie intégrale de votre acte de naissance
    - la confirmation de validation de votre visa
    - une preuve de résidence depuis le 15 juin 2026
    Passé ce délai, votre dossier sera classé sans suite.
    Votre correspondant de l'Assurance Maladie
    3646 (service gratuit + prix appel)
- id: health_insurance_002
  sender_type: health_insurance
  letter_date: 2027-01-05
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie
    Attestation de droits a l'assurance maladie
    Valable du O5/01/2027 au 04/01/2028
    sous reserve de changement de situation
    Organisme de rattachement : CPAM du Rhone
    Code gestion l0
    N° de securite sociale 1 96 03 99 999 041 27
    M. BENNANI Ilyas
    ne le 22/03/l996
    8 rue des Canuts Reunis
    69100 VILLEURBANNE
    a declare un medecin traitant
    Editee le 05/01/2O27
    Toute attestation anterieure est a detruire.
    Presentez ce document aux professionnels de sante.
    Loi du 6 janvier 1978 modifiee
- id: health_insurance_003
  sender_type: health_insurance
  letter_date: 2027-02-15
  deadline: null
  amount: {eur: 47.20, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    ameli.fr
    Caisse primaire d'assurance maladie de la Sarthe
    Relevé de remboursements du 15/02/2027
    Mme Esra DEMIRTAS
    12 rue des Étamines
    72000 LE MANS
    Date Nature Payé Taux Versé
    21/01/2027 Consultation 30,00 70 % 21,00
    Participation forfaitaire -2,00
    02/02/2027 Consultation 30,00 70 % 21,00
    Participation forfaitaire -2,00
    02/02/2027 Pharmacie 15,69 65 % 10,20
    Franchise -1,00
    Total versé sur votre compte : 47,20 €
    Ce décompte a été transmis à votre mutuelle.
    Conservez-le pendant deux ans.
    Contestation : commission de recours amiable sous deux mois.
- id: health_insurance_004
  sender_type: health_insurance
  letter_date: 2027-03-08
  deadline: 2027-05-10
  amount: {eur: 356.84, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CPAM DE LA LOIRE
    Service des créances
    Créance n° 2704418826
    Monsieur Vasile CIOBANU
    31 rue des Passementiers
    42000 SAINT-ETIENNE
    Saint-Étienne, le 8 mars 2027
    Notification d'indu
    Monsieur,
    Le 22 janvier 2027, nous vous avons versé à tort
    356,84 € d'indemnités journalières (11 jours à 32,44 €),
    car vous aviez repris le travail le 4 janvier 2027.
    Cette somme est à nous reverser avant le 10 mai 2027,
    par chèque ou virement.
    À défaut, elle sera récupérée sur vos prestations.
    Article L. 133-4-1 du code de la sécurité sociale.
    La directrice comptable et financière
- id: health_insurance_005
  sender_type: health_insurance
  letter_date: 2026-12-01
  deadline: 2026-12-22
  amount: null
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Ma1adie
    ILLE-ET-VILAINE
    Ma nouvelle carte Vitale
    M. Santiago ARBELAEZ
    6 allee des Korrigans
    352OO RENNES
    Le ler decembre 2026
    Monsieur,
    Votre numero definitif a ete certifie le 18/11/2026.
    Pour fabriquer votre carte Vitale, collez une photo sur
    le coupon, joignez la copie d'une piece d'identite et
    renvoyez le tout sous trois semaines.
    La carte Vitale est gratuite. Ne repondez pas aux SMS
    qui reclament des frais d'expedition ou votre numero
    de carte bancaire : il s'agit d'une escroquerie.
    Votre conseiller
    ameli.fr
- id: health_insurance_006
  sender_type: health_insurance
  letter_date: 2027-04-19
  deadline: 2027-05-04
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie
    Service médical de Seine-Maritime
    Mme Grace MBEKI
    Née le 07/07/1984
    40 rue des Drapiers
    76100 ROUEN
    Rouen, le 19/04/2027
    CONVOCATION
    Madame,
    Vous êtes en arrêt de travail depuis le 11 janvier 2027,
    prolongé jusqu'au 31 mai 2027.
    Le médecin-conseil vous examinera le
    04/05/2027 à 08h50, au 2e étage.
    Apportez vos ordonnances et comptes rendus.
    Une absence injustifiée entraîne la suspension
    de vos indemnités journalières.
    Le secrétariat médical
- id: health_insurance_007
  sender_type: health_insurance
  letter_date: 2026-12-31
  deadline: 2027-02-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caisse primaire d'assurance maladie
    des Pyrénées-Orientales
    Monsieur Douglas PRESCOTT
    3 cami de les Oliveres
    66400 CERET
    Perpignan, le 31 décembre 2026
    Objet : refus d'affiliation
    Monsieur,
    Entré en France le 9 novembre 2026 et sans activité,
    vous ne justifiez pas de trois mois de résidence.
    Votre demande de protection universelle maladie
    du 30 novembre 2026 est refusée.
    Pour contester, adressez une lettre motivée à la
    commission de recours amiable dans le délai de 2 mois
    suivant la présente notification.
    Pour le directeur, L. Pujol
    Articles L. 160-1 et D. 160-2 du CSS
- id: health_insurance_008
  sender_type: health_insurance
  letter_date: 2027-06-10
  deadline: 2027-07-09
  amount: {eur: 168.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie - CPAM de l'Essonne
    Complementaire sante solidaire
    Mme Adjoa KOUAME
    l5 square des Tilleuls
    91000 EVRY-COURC0URONNES
    Le 1O juin 2027
    Madame,
    Vos ressources, soit 12 480 € sur douze mois, vous
    ouvrent droit a la Complementaire sante solidaire
    avec participation financiere.
    Montant annuel a votre charge : 168,00 €,
    soit l4,00 € par mois.
    Retournez le bulletin d'adhesion et le mandat signes
    au plus tard le 9 juil. 2027.
    Votre couverture debutera le ler aout 2027 et prendra
    fin le 31 juillet 2028.
    Votre correspondant
- id: health_insurance_009
  sender_type: health_insurance
  letter_date: 2026-09-16
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM du Haut-Rhin
    Gestion des bénéficiaires
    M. Lukas BRENNEISEN
    19 rue des Cigognes
    68300 SAINT-LOUIS
    Mulhouse, le 16 septembre 2026
    Objet : rattachement de votre enfant
    Monsieur,
    Suite à votre demande du 25 août 2026, votre fille
    Mila, née le 12 octobre 2021, est rattachée à votre
    dossier à compter du 1er septembre 2026.
    Sa nouvelle attestation sera visible sous 48 heures
    dans votre compte ameli.
    Vous pourrez mettre à jour votre carte Vitale
    lors d'un prochain passage en pharmacie.
    Avec toute mon attention,
    Votre correspondant de l'Assurance Maladie
- id: health_insurance_010
  sender_type: health_insurance
  letter_date: 2027-08-23
  deadline: 2027-09-24
  amount: null
  is_scam: false
  is_serious: false
  text: |
    SECURITE S0CIALE
    l'Assurance Maladie du Gard
    Controle de la residence
    Madame Zohra MEZIANE
    28 impasse des Cigales
    3O9OO NIMES
    Nimes, le 23 aout 2027
    SECOND ENVOI
    Madame,
    Notre questionnaire du 21 juin, a renvoyer avant le
    21 juillet 2027, est reste sans reponse.
    Nous vous accordons un dernier delai, jusqu'au
    vendredi 24 septernbre 2027, pour justifier de six mois
    de presence en France (quittances, factures).
    Sans cela, vos droits seront fermes le ler novembre 2027.
    Le responsable du service
- id: health_insurance_011
  sender_type: health_insurance
  letter_date: 2027-01-20
  deadline: 2027-01-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie
    RISQUES PROFESSIONNELS
    CPAM des Yvelines
    M. Moussa KANTE
    1 rue des Carriers
    78200 MANTES-LA-JOLIE
    Date : 20 janvier 2027
    Date de l'accident : 13 janvier 2027
    Dossier : 270113784
    Monsieur,
    Votre employeur a déclaré votre accident le 14 janvier.
    Le certificat médical reçu est illisible.
    Veuillez nous en faire parvenir l'original sous huitaine.
    La caisse disposera ensuite de 30 jours pour se
    prononcer sur le caractère professionnel de l'accident.
    Votre correspondant risques professionnels
    Décret n° 2019-356 du 23 avril 2019
- id: health_insurance_012
  sender_type: health_insurance
  letter_date: 2027-10-04
  deadline: null
  amount: {eur: 126.35, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie
    Centre national des soins a l'etranger
    Mme Eleni PAPADAKI
    52 rue des Tonneliers
    5l100 REIMS
    Vannes, le O4.10.2027
    Madame,
    Vous avez demande la prise en charge de soins recus en
    Grece du 3 au 5 aout 2027.
    Depense engagee : 240,00 EUR
    Base retenue : 180,50 EUR
    Nous vous remboursons l26,35 EUR.
    Le virement interviendra d'ici le 15 octobre 2027.
    Vous pouvez transmettre ce decompte a votre mutuelle.
    Votre conseillere
    Tout recours doit etre forme dans les deux mois
    aupres de la commission de recours amiable.
- id: health_insurance_013
  sender_type: health_insurance
  letter_date: 2026-11-09
  deadline: 2026-12-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Centre d'examens de santé
    de la CPAM de la Vienne
    M. Hassan ABDELRAHIM
    Foyer des Trois Ponts, ch. 18
    86000 POITIERS
    Poitiers, le 9 nov. 2026
    Monsieur,
    Votre examen de prévention, initialement prévu le
    jeudi 19 novembre 2026, est annulé.
    Il est reporté au mardi 1er décembre 2026 à 7 h 45.
    Présentez-vous à l'accueil avec votre attestation de
    droits, votre carnet de vaccination et le questionnaire.
    Prévoyez environ 2 heures 30.
    L'examen est entièrement pris en charge.
    Les résultats vous seront envoyés sous 15 jours.
    Le secrétariat
    05 36 49 20 77
- id: health_insurance_014
  sender_type: health_insurance
  letter_date: 2027-04-06
  deadline: 2027-04-21
  amount: null
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie
    CPAM de Seine-Saint-Denis
    Bobigny, le 6 avril 2027
    N° de sécurité sociale : 2 94 03 99 350 112 45

    Madame,
    Votre dossier d'ouverture de droits est incomplet. Veuillez nous retourner sous
    quinzaine votre acte de naissance et un RIB.
    Votre dossier sera ensuite traité dans un délai de 6 semaines.
    Avec toute notre considération.
- id: health_insurance_015
  sender_type: health_insurance
  letter_date: 2026-09-22
  deadline: 2026-11-22
  amount: {eur: 187.60, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caisse primaire d'assurance maladie du Loiret
    Date : 22/09/2026
    Objet : notification d'indu

    Monsieur,
    Nous vous avons versé à tort la somme de 187,60 € au titre d'indemnités journalières
    pour la période du 3 au 7 août 2026.
    Vous disposez d'un délai de deux mois pour régler cette somme.
    Passé ce délai, elle sera retenue sur vos prochains remboursements.
- id: health_insurance_016
  sender_type: health_insurance
  letter_date: 2026-12-02
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie de Paris
    Le 2 décembre 2026

    Madame,
    Votre Complémentaire santé solidaire est accordée du 01/01/2027 au 31/12/2027.
    Votre carte Vitale vous parviendra d'ici le 23 décembre 2026.
    Attention aux SMS frauduleux qui renvoient vers ameli-carte-vitale.com et réclament
    1,99 € de frais d'envoi : la carte Vitale est gratuite.
- id: health_insurance_017
  sender_type: health_insurance
  letter_date: 2027-05-10
  deadline: 2027-05-25
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Service médical de l'Assurance Maladie
    Toulouse, le 10 mai 2027

    Monsieur,
    Vous êtes en arrêt de travail depuis le 2 mars 2027. Le médecin-conseil vous recevra
    le mardi 25 mai 2027 à 10h15, 3 boulevard Escande.
    En cas d'empêchement, prévenez-nous 48 heures à l'avance.
- id: health_insurance_018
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
- id: health_insurance_019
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
- id: health_insurance_020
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
- id: health_insurance_021
  sender_type: health_insurance
  letter_date: 2027-02-23
  deadline: 2027-03-25
  amount: {eur: 46.00, direction: due}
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
- id: health_insurance_022
  sender_type: health_insurance
  letter_date: 2026-08-11
  deadline: 2026-09-10
  amount: null
  is_scam: false
  is_serious: false
  text: |
    SÉCURITÉ SOCIALE
    l'Assurance
    Maladie
    HAUTE-GARONNE
    11 août 2026

    Bonjour Monsieur Silva,
    Il ne manque plus que votre photo pour fabriquer votre carte Vitale ! Collez-la sur le formulaire
    et postez le tout dans les 30 jours. Comptez ensuite trois semaines pour la recevoir.
    Votre attestation de droits est valable jusqu'au 10/08/2027.
    L'Assurance Maladie ne réclame en aucun cas de frais d'envoi ni vos coordonnées de carte bancaire.
- id: health_insurance_023
  sender_type: health_insurance
  letter_date: 2027-01-26
  deadline: null
  amount: {eur: 612.36, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CPAM DES YVELINES
    Versailles, le 26/01/2027

    Madame,
    Votre arrêt du 4 au 24 janvier 2027 a été indemnisé : 18 jours à 36,46 €, soit 656,28 € bruts.
    Après CSG et CRDS (43,92 €), un virement de 612,36 € a été émis ce jour ; il apparaîtra sur votre
    compte d'ici le 2 février.
    Rappel : tout arrêt de travail doit nous être envoyé dans les 48 heures.
- id: health_insurance_024
  sender_type: health_insurance
  letter_date: 2026-06-04
  deadline: 2026-08-04
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caisse Primaire d'Assurance Maladie de l'Artois
    Arras, le 4 juin 2026

    Monsieur,
    Le médecin conseil estime que votre arrêt de travail n'est plus médicalement justifié. Vos
    indemnités journalières s'arrêteront donc le 15 juin 2026.
    La commission médicale de recours amiable peut être saisie pendant deux mois à compter de la
    réception de ce courrier.
- id: health_insurance_025
  sender_type: health_insurance
  letter_date: 2027-06-02
  deadline: 2027-06-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM du Jura
    Lons-le-Saunier, le 2 juin 2027

    Madame,
    Nous vérifions chaque année la résidence de nos assurés. Le questionnaire ci-joint est à nous re-
    tourner, accompagné d'un justi-
    ficatif de domicile, au plus
    tard le 30
    juln 2027.
- id: health_insurance_026
  sender_type: health_insurance
  letter_date: 2027-10-04
  deadline: 2027-11-03
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM du Val-de-Marne
    94031 Créteil Cedex
    3646 Service gratuit + prix appel
    Assuré : M. RAHMAN Farid, né le 09/11/1988
    Numéro provisoire valable jusqu'au 15/10/2027
    Créteil, le 04 octobre 2027
    Objet : 2e relance

    Monsieur,
    Nous vous avons écrit le 2 septembre 2027 pour obtenir avant le 30 septembre une copie intégrale de
    votre acte de naissance. Nous ne l'avons pas reçue.
    Un dernier délai de 30 jours à compter de la date de ce courrier vous est accordé.
    Dès réception, votre numéro définitif sera attribué sous 15 jours.
    Votre correspondant de l'Assurance Maladie
    Mois sans tabac : inscrivez-vous avant le 31 octobre 2027 sur tabac-info-service.fr
- id: health_insurance_027
  sender_type: health_insurance
  letter_date: 2027-08-12
  deadline: null
  amount: {eur: 73.50, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    L'ASSURANCE MALADIE - Agir ensemble, protéger chacun
    Caisse de Savoie
    Chambéry, le 12 août 2027

    Madame,
    Nous avons traité la feuille de soins du 19 juillet 2027 (honoraires réglés : 120,00 €).
    La part prise en charge, 73,50 €, sera créditée sur votre compte le 17 août. Le reste à votre
    charge, 46,50 €, peut être couvert par votre mutuelle.
    Vous avez deux ans pour nous envoyer vos feuilles de soins.
    Si vous n'êtes pas d'accord, écrivez à la commission de recours amiable sous 2 mois.
- id: health_insurance_028
  sender_type: health_insurance
  letter_date: 2026-05-21
  deadline: 2026-06-15
  amount: {eur: 96.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie - Complémentaire santé solidaire
    Laval, le 21 mai 2026

    Monsieur,
    Compte tenu de vos ressources (12 870 €), vous avez droit à la Complémentaire santé solidaire avec
    participation financière. Celle-ci est de 8 € par mois, soit 96 € pour l'année.
    Le bulletin d'adhésion et le mandat de prélèvement doivent nous revenir signés avant le 15 juin 2026.
- id: health_insurance_029
  sender_type: health_insurance
  letter_date: 2026-02-17
  deadline: 2026-03-19
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM de la Marne
    Service risques professionnels
    Reims, le 17 février 2026
    Date de l'accident : 28 janvier 2026

    Monsieur,
    Des investigations sont nécessaires. Nous vous demandons de compléter sous 30 jours le questionnaire
    mis à votre disposition sur questionnaires-risquepro.ameli.fr.
    Vous pourrez ensuite consulter le dossier et formuler vos observations du 20 avril au 4 mai 2026.
    Notre décision vous sera adressée au plus tard le 12 mai 2026.
- id: health_insurance_030
  sender_type: health_insurance
  letter_date: 2027-09-14
  deadline: 2027-10-10
  amount: {eur: 480.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ASSURANCE MALADIE DE L'EURE
    Direction comptable et financière
    Évreux, le 14/09/2027
    Créance n° 2709-44120

    Madame,
    Nous donnons notre accord au paiement fractionné de votre dette de 480,00 €.
    1re échéance : 10/10/2027 — 120,00 €
    2e échéance : 10/11/2027 — 120,00 €
    3e échéance : 10/12/2027 — 120,00 €
    4e échéance : 10/01/2028 — 120,00 €
    Chaque règlement est à effectuer par virement.
- id: health_insurance_031
  sender_type: health_insurance
  letter_date: 2026-03-26
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie - CPAM Hainaut
    Valenciennes, le 26 mars 2026

    Monsieur,
    Votre affiliation est effective. Vous recevrez sous 15 jours un formulaire pour votre carte Vitale.
    Vous pouvez bénéficier d'un examen de prévention gratuit : n'hésitez pas à prendre rendez-vous avant
    le 31 décembre 2026.
- id: health_insurance_032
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
- id: health_insurance_033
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
- id: health_insurance_034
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
- id: health_insurance_035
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
- id: health_insurance_036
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
- id: health_insurance_037
  sender_type: health_insurance
  letter_date: 2027-11-25
  deadline: 2028-01-25
  amount: {eur: 264.90, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CPAM DE L'HÉRAULT
    29 cours Gambetta - 34934 Montpellier Cedex 9
    Montpellier, le 25/11/2027
    Référence créance : 2711 0458 22
    NOTIFICATION DE PAYER

    Monsieur,
    Les soins du 12/09/2027 vous ont été remboursés deux fois, les 18/09/2027 et 02/10/2027.
    Montant versé : 529,80 €
    Montant dû : 264,90 €
    Vous voudrez bien procéder au règlement de 264,90 € dans le délai de deux mois à compter de la réception de
    cette notification.
    Vous pouvez demander la rectification des informations dans un délai de 20 jours.
    Vous pouvez saisir la commission de recours amiable dans un délai de deux mois.
- id: health_insurance_038
  sender_type: health_insurance
  letter_date: 2026-04-20
  deadline: null
  amount: {eur: 31.50, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie
    Décompte du 20 avril 2026
    Assurée : Mme SILVA Joana
    Consultation spécialiste du 14/04/2026
    Montant payé : 60,00 €
    Base de remboursement : 47,86 €
    Participation forfaitaire : 2,00 €
    Montant remboursé : 31,50 €
    Date du virement : 22/04/2026
    Reste à charge avant mutuelle : 28,50 €
- id: health_insurance_039
  sender_type: health_insurance
  letter_date: 2027-03-02
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM de la Vienne
    Poitiers, le 2 mars 2027

    Madame,
    Nous accusons réception de votre demande de Complémentaire santé solidaire. Notre décision vous sera communiquée dans un
    délai de deux mois. En l'absence de réponse au 2 mai 2027, votre demande sera considérée comme acceptée.
- id: health_insurance_040
  sender_type: health_insurance
  letter_date: 2027-10-15
  deadline: 2027-11-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM DU RHÔNE
    69907 Lyon cedex 20
    Le 15 octobre 2027
    Objet : Maintien de vos droits

    Madame,
    Selon nos informations, votre titre de séjour vient à échéance le 31 octobre 2027. Vos frais de santé resteront pris
    en charge jusqu'au 30 avril 2028.
    Afin d'éviter la fermeture de vos droits, une copie de votre nouveau titre ou de votre récépissé est à déposer sur
    votre compte ameli pour le 15 novembre 2027.
    Cordialement,
    Octobre rose : dépistage gratuit jusqu'au 31 octobre.
- id: health_insurance_041
  sender_type: health_insurance
  letter_date: 2026-05-29
  deadline: 2026-06-18
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie - Échelon local du service médical
    Amiens, le 29/05/2026
    Arrêt prescrit du 02/04/2026 au 30/06/2026

    Monsieur,
    Afin de faire le point sur votre état de santé, nous vous prions de vous rendre au service médical le 18/06/2026 à
    11:20. Toute absence injustifiée entraînera la suspension de vos indemnités.
    Vos frais de déplacement sont remboursés sur la base de 0,30 €/km.
- id: health_insurance_042
  sender_type: health_insurance
  letter_date: 2027-02-05
  deadline: 2027-02-26
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie de la Dordogne
    Périgueux, le 5 février 2027

    Madame,
    La photo reçue le 29 janvier pour votre carte Vitale n'est pas conforme. Pourriez-vous nous en faire parvenir une
    nouvelle avant le 26 fevrier 2O27 ? Votre carte vous sera ensuite expédiée sous 15 jours, gratuitement.
    Attention : l'Assurance Maladie ne demande jamais de paiement pour la carte Vitale.
- id: health_insurance_043
  sender_type: health_insurance
  letter_date: 2026-10-23
  deadline: 2026-12-23
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM DE LA LOIRE
    Saint-Étienne, le 23 octobre 2026
    Objet : votre arrêt de travail du 5 au 16 octobre 2026

    Monsieur,
    Vous n'avez pas effectué 150 heures de travail au cours des trois mois précédant l'arrêt. Aucune indemnité ne peut
    donc vous être versée.
    Vous pouvez contester cette décision pendant deux mois en écrivant à la commission de recours amiable.
- id: health_insurance_044
  sender_type: health_insurance
  letter_date: 2026-05-04
  deadline: 2026-06-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Ma1adie
    SEINE-SAINT-DENIS
    M. RAHMAN Tarek
    Bobigny, le O4/O5/2026
    Objet : ouverture de droits
    Monsieur,
    Votre demande recue le 17 mars 2026 est incomplete.
    I1 manque :
    - acte de naissance traduit
    - titre de sejour delivre par la prefecture
    Sans retour de votre part d'ici le ler
    juin 2026, votre dossier sera classe sans suite.
    Avec toute mon attention,
    Votre correspondant
    3646 service gratuit + prix appel
- id: health_insurance_045
  sender_type: health_insurance
  letter_date: 2026-08-18
  deadline: 2026-10-18
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM de la Loire
    Service Complémentaire santé solidaire
    Mme AIT ALI Samira
    Saint-Étienne, le 18 août 2026
    Madame,
    Vous avez déposé une demande le 2 juillet 2026.
    Vos ressources du 01/06/2025 au 31/05/2026,
    soit 16 914 €, dépassent le plafond applicable.
    Je ne peux donc y réserver une suite favorable.
    Si vous souhaitez contester, vous avez deux mois
    à réception de ce courrier pour écrire à la
    commission de recours amiable.
    Vos droits actuels cessent le 30 septembre 2026.
    Votre correspondante
    ameli.fr
- id: health_insurance_046
  sender_type: health_insurance
  letter_date: 2026-03-20
  deadline: null
  amount: {eur: 31.60, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie du Finistere
    Releve de prestations
    edite le 2O mars 2026
    M. ALAMI Youssef
    Date Nature Paye Taux Verse
    03/03/2026 Consultation 30,00 70% 21,00
    Participation forfaitaire -2,00
    05/03/2026 Soins infirmiers 21,00 60% 12,60
    Total verse sur votre compte
    le 11/03/2026 : 31,60 euros
    Ces informations ont ete transmises
    a votre mutuelle.
    Conservez ce releve deux ans.
    Attention aux faux SMS : la carte Vitale est gratuite.
    ameli.fr
- id: health_insurance_047
  sender_type: health_insurance
  letter_date: 2026-09-28
  deadline: 2026-10-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Service médical
    Assurance Maladie Côte-d'Or
    Dijon, le 28 septembre 2026
    Mme KAYA Elif
    Arrêt de travail du 06/07/2026
    prolongé jusqu'au 31/10/2026
    Madame,
    Le médecin-conseil souhaite faire le point avec vous.
    Nous vous attendons :
    Date : ven. 09/10/26
    Heure : 10 h 20
    Lieu : 1D boulevard de Champagne
    Apportez vos comptes rendus récents.
    En cas d'absence vos indemnités seront suspendues.
    Le secrétariat
- id: health_insurance_048
  sender_type: health_insurance
  letter_date: 2026-10-14
  deadline: 2026-12-14
  amount: {eur: 326.76, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAISSE PRlMAIRE D'ASSURANCE MALADIE
    DU PUY-DE-D0ME
    Service recouvrement
    Creance n° 2610044871
    Clermont-Ferrand, le l4 octobre 2026
    M. GOMES Nelson
    Monsieur,
    Des indemnites journalieres vous ont ete versees
    le 28/08/2026 pour la periode du 17/08/2026 au
    25/08/2026 alors que vous aviez repris le travail.
    Le montant regle a tort s'eleve a 326,76 euros.
    Vous avez deux mois a compter de la reception de
    cette notification pour vous en acquitter.
    Passe ce delai, la somme sera recuperee sur vos
    prochains remboursements.
    Le directeur comptable et financier
    Art. L.133-4-1 du code de la securite sociale
- id: health_insurance_049
  sender_type: health_insurance
  letter_date: 2026-02-23
  deadline: 2026-03-10
  amount: null
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie
    Agir ensemble, protéger chacun
    Haute-Garonne
    Le 23 février 2026
    Mme VARGAS Paula
    Votre carte Vitale
    Madame,
    Votre numéro définitif a été attribué le 16 février 2026.
    Pour fabriquer votre carte, collez une photo sur le
    formulaire joint, ajoutez la copie de votre pièce
    d'identité et renvoyez le tout sous quinzaine.
    Vous pouvez aussi le faire sur ameli.fr.
    La carte est gratuite. Elle vous parviendra environ
    trois semaines plus tard.
    Votre attestation est valable jusqu'au 22/02/2027.
    Votre correspondant
- id: health_insurance_050
  sender_type: health_insurance
  letter_date: 2026-06-04
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM de Paris
    Aide médicale de l'État
    75948 Paris Cedex 19
    Le 4 juin 2026
    M. DIABY Lassana
    Monsieur,
    Votre demande du 14 avril 2026 est acceptée.
    Vous êtes couvert du 14/04/2026 au 13/04/2027.
    Votre carte est en cours de fabrication : nous
    vous écrirons avant le 30 juin 2026.
    D'ici là, ce courrier justifie de vos droits
    auprès des professionnels de santé.
    Toute décision peut être contestée dans les deux mois
    devant le tribunal administratif.
    Votre correspondant de l'Assurance Maladie
    Article L251-1 du code de l'action sociale et des familles
- id: health_insurance_051
  sender_type: health_insurance
  letter_date: 2026-11-12
  deadline: 2026-12-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie du Val-de-Marne
    94031 Creteil Cedex
    Le l2/11/2026
    Mme TOURE Kadiatou
    Comp1ementaire sante solidaire
    Madame,
    Vos droits, ouverts le 1er fevrier 2026, prennent
    fin le 31 janvier 2027.
    Ils ne sont pas reconduits automatiquement.
    Pour eviter toute interruption, votre dossier
    doit nous etre parvenu le 31 decem-
    bre 2026 au plus tard.
    Joignez votre avis d'impot 2026.
    Nous repondrons dans un delai de deux mois.
    Votre correspondante
    ameli.fr - 3646
- id: health_insurance_052
  sender_type: health_insurance
  letter_date: 2026-01-15
  deadline: 2026-02-06
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie de l'Oise
    Service recours contre tiers
    1 rue de Savoie 60013 Beauvais Cedex
    M. Moses KAMARA
    N° 1 88 04 99 342 118
    Date : 15 janvier 2026
    Accident du 19 décembre 2025
    Monsieur,
    Nous avons pris en charge 1 412,60 € de soins à la suite
    de votre hospitalisation du 19 au 21 décembre 2025.
    Un tiers est peut-être responsable de cet accident.
    Votre réponse au questionnaire figurant au dos est
    souhaitée pour le 6 févr. 2026.
    Joignez, le cas échéant, le constat amiable.
    Cela ne modifie pas vos remboursements.
    Votre correspondant
    Loi n° 85-677 du 5 juillet 1985
- id: health_insurance_053
  sender_type: health_insurance
  letter_date: 2026-07-27
  deadline: 2026-08-26
  amount: {eur: 47.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CPAM DE LA DROME
    AVIS DE SOMMES A PAYER
    Valence, le 27/O7/2026
    M. MANUKYAN Aram
    Monsieur,
    Avec le tiers payant, certaines sommes n'ont pas pu
    etre retenues sur vos remboursements.
    Soins du 04/02/2025 au 18/12/2025
    Participations forfaitaires 28,00 €
    Franchises medicales 19,00 €
    Total 47,OO €
    Reglez sous 3O jours par carte bancaire depuis
    votre compte sur ameli.fr, ou par cheque.
    Nous ne demandons jamais vos coordonnees
    bancaires par SMS.
    Le directeur comptable et financier
- id: health_insurance_054
  sender_type: health_insurance
  letter_date: 2026-04-09
  deadline: 2026-04-29
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caisse primaire d'assurance maladie de l'Ain
    Risques professionnels
    Bourg-en-Bresse, le 9 avril 2026
    M. Carlos TAVARES
    Accident du travail du 23 mars 2026
    Monsieur,
    Votre dossier est complet depuis le 1er avril 2026
    mais des investigations sont nécessaires.
    Nous vous demandons de compléter, sous 20 jours,
    le questionnaire disponible sur
    questionnaires-risquepro.ameli.fr
    Vous pourrez consulter le dossier du 10 au 22 juin 2026.
    Nous vous adresserons notre décision au plus tard
    le 30 juin 2026.
    Votre correspondant
- id: health_insurance_055
  sender_type: health_insurance
  letter_date: 2026-12-08
  deadline: null
  amount: {eur: 412.94, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie
    Maine-et-Loire
    Angers, le 8 décembre 2026
    Mme Esther OKORO
    Objet : votre réclamation
    Madame,
    Vous deviez nous adresser votre arrêt de travail sous
    48 heures, ce que vous avez bien fait le 3 novembre.
    Le retard vient de nos services et nous le regrettons.
    Du 02/11 au 04/11/2026 : carence
    Du 05/11 au 15/11/2026 : 11 jours à 37,54 €
    Nous procédons ce jour au règlement de 412,94 €
    en votre faveur.
    Comptez trois jours de délai bancaire.
    Avec toute mon attention,
    Votre correspondante
- id: health_insurance_056
  sender_type: health_insurance
  letter_date: 2026-05-22
  deadline: 2026-06-15
  amount: {eur: 168.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ASSURANCE MALADlE DU VAR
    Toulon, le 22 mai 2026
    M. BOUAZIZ Nizar
    Complementaire sante solidaire avec participation
    Monsieur,
    Au vu de vos ressources (12 380 €), votre demande
    du 20 avril 2026 est acceptee.
    Votre participation annuelle a payer est de 168 €,
    soit 14 € par mois.
    Pour que vos droits s'ouvrent au ler juillet 2026,
    le bulletin d'adhesion et le mandat de prelevement
    sont a nous retourner signes avant le l5 juin 2026.
    Votre attestation suivra sous dix jours.
    Votre correspondant
    Recours possible dans les deux mois.
- id: health_insurance_057
  sender_type: health_insurance
  letter_date: 2027-01-13
  deadline: 2027-02-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie
    Agir ensemble, protéger chacun
    Essonne
    Mme Luana FERRAZ
    91300 Massy
    Évry, le 13 janvier 2027
    Objet : ouverture de vos droits
    Madame,
    Votre demande reçue le 21/12/2026 est incomplète.
    Merci de nous retourner sous 30 jours, avec ce courrier :
    [x] une copie intégrale de votre acte de naissance
    [x] la confirmation de validation de votre visa
    [ ] un relevé d'identité bancaire
    À défaut, votre dossier sera classé sans suite.
    Votre correspondant de l'Assurance Maladie
    3646 - ameli.fr
- id: health_insurance_058
  sender_type: health_insurance
  letter_date: 2026-11-02
  deadline: null
  amount: {eur: 45.80, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CPAM DU CALVAD0S
    Releve de vos remboursements
    edite le O2/11/2O26
    M. IDRISS Mahamat
    14000 CAEN
    Periode du 01/10/2026 au 31/10/2026
    Date Nature Paye Taux Verse
    06/10/2026 Consultation 30,00 70% 21,00
    Participation forfaitaire -2,00
    l4/10/2026 Biologie 48,00 60% 28,80
    Participation forfaitaire -2,00
    Total verse sur votre compte : 45,8O €
    Ces informations ont ete transmises a votre mutuelle.
    Conservez ce releve pendant deux ans.
    Toute contestation est a adresser dans les 2 mois
    a la commission de recours amiable.
- id: health_insurance_059
  sender_type: health_insurance
  letter_date: 2027-03-09
  deadline: 2027-05-10
  amount: {eur: 225.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caisse primaire d'assurance maladie de la Marne
    Direction comptable et financière
    Monsieur Oleh SAVCHUK
    51100 Reims
    Reims, le 9 mars 2027
    Objet : notification d'indu n° 2703381
    Monsieur,
    Nous vous avons versé 1 012,50 € d'indemnités journalières
    pour la période du 4 au 30 janvier 2027. Or vous avez repris
    le travail le 25 janvier 2027.
    La somme de 225,00 € vous a donc été réglée à tort.
    Vous voudrez bien nous la rembourser avant le 10 mai 2027,
    par virement ou par chèque.
    À défaut, elle sera récupérée sur vos prestations à venir.
    Le service des créances
    Article L. 133-4-1 du code de la sécurité sociale
- id: health_insurance_060
  sender_type: health_insurance
  letter_date: 2026-09-21
  deadline: 2026-10-08
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie
    Service médical de la Drôme
    Mme Anahit SARGSYAN
    Née le 22/08/1979
    26000 Valence
    Le 21 septembre 2026
    CONVOCATION
    Madame,
    Vous êtes en arrêt de travail depuis le 15 juin 2026,
    prolongé jusqu'au 25 octobre 2026.
    Le médecin-conseil vous recevra :
    Date : jeudi 08/10/2026
    Heure : 10 h 40
    Lieu : 2e étage, porte B
    Apportez vos ordonnances et comptes rendus.
    Toute absence injustifiée suspend vos indemnités.
- id: health_insurance_061
  sender_type: health_insurance
  letter_date: 2027-02-16
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie Haute-Savoie
    M. Diego QUISPE
    74100 Annemasse
    Annecy, le 16 février 2027
    Votre carte Vitale
    Monsieur,
    Nous avons bien reçu votre photo le 8 février 2027.
    Votre nouvelle carte Vitale est en cours de fabrication.
    Vous la recevrez dans un délai de trois semaines.
    Votre attestation reste valable jusqu'au 15/02/2028.
    La carte Vitale est gratuite et n'expire pas.
    Si un SMS vous réclame 1,95 € de frais d'expédition,
    il s'agit d'une escroquerie : ne cliquez pas sur le lien
    et ne communiquez pas vos coordonnées bancaires.
    Avec toute mon attention,
    Votre conseiller
- id: health_insurance_062
  sender_type: health_insurance
  letter_date: 2027-04-30
  deadline: 2027-06-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CPAM de Seine-et-Marne
    Service Complementaire sante solidaire
    Mme TOURE Kadiatou
    771OO MEAUX
    Le 3O avril 2027
    Objet : refus d'attribution
    Madame,
    Vos ressources du ler mars 2026 au 28 fevrier 2027
    s'elevent a 17 904,00 €. Elles depassent le plafond
    applicable a votre foyer.
    La Complementaire sante solidaire ne peut donc
    pas vous etre accordee.
    Un recours peut etre forme aupres de la commission de
    recours amiable dans les deux mois qui suivent la
    reception de cette lettre.
    Votre correspondant
- id: health_insurance_063
  sender_type: health_insurance
  letter_date: 2026-10-05
  deadline: 2026-11-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    SÉCURITÉ SOCIALE
    l'Assurance Maladie - Seine-Saint-Denis
    Pôle Aide médicale de l'État
    M. SINGH Gurpreet
    93120 La Courneuve
    Bobigny, le 5 octobre 2026
    Monsieur,
    Vos droits à l'AME, ouverts le 1er février 2026,
    prendront fin le 31 janvier 2027.
    Le renouvellement n'est pas automatique.
    Date limite de retour du dossier : 30 novembre
    2026
    Joignez une photo et un justificatif de résidence.
    Nous vous répondrons dans un délai de deux mois.
    Cette démarche est gratuite.
    Le responsable du pôle
- id: health_insurance_064
  sender_type: health_insurance
  letter_date: 2027-03-18
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    ameli.fr
    Attestation de droits a l'assurance maladie
    Valable du l8/O3/2027 au 17/03/2028
    sous reserve de changement de situation
    Organisme de rattachement : CPAM de la Vienne
    Code gestion 89
    Beneficiaire : RAKOTO Miora
    Nee le 07/07/2003
    a declare un medecin traitant
    Mme RAKOTO Miora
    86OOO POITIERS
    Document edite le 18/03/2027
    Toute attestation anterieure est a detruire.
    La loi rend passible d'amende quiconque se rend
    coupable de fraude (art. 441-1 du code penal).
- id: health_insurance_065
  sender_type: health_insurance
  letter_date: 2026-05-12
  deadline: 2026-06-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie - Risques professionnels
    CPAM de l'Oise
    M. Mamadu BALDE
    60100 Creil
    Date 12 mai 2026
    Date de l'accident 28 avril 2026
    Monsieur,
    Votre dossier est complet depuis le 5 mai 2026, mais des
    investigations complémentaires sont nécessaires.
    Nous vous demandons de compléter, sous 20 jours, le
    questionnaire à votre disposition sur
    https://questionnaires-risquepro.ameli.fr
    Vous pourrez ensuite consulter les pièces du
    13 juillet 2026 au 24 juillet 2026.
    Nous vous adresserons notre décision au plus tard
    le 3 août 2026.
- id: health_insurance_066
  sender_type: health_insurance
  letter_date: 2027-06-14
  deadline: 2027-07-16
  amount: {eur: 67.50, direction: due}
  is_scam: false
  is_serious: false
  text: |
    I'Assurance MaIadie
    Alpes-Maritimes
    AVIS DES SOMMES A PAYER
    du 14/O6/2027
    Mme GOMES Edna
    06300 NICE
    Madame,
    Vous avez beneficie du tiers payant pour des soins
    recus du 03/02/2026 au 19/04/2027. Restent a votre charge :
    Participations forfaitaires 38,00 €
    Franchises medicales 29,50 €
    TOTAL 67,5O €
    A regler pour le l6/07/27
    par carte bancaire depuis votre compte ameli
    ou par cheque avec le talon ci-dessous.
    Loi n° 2004-810 du 13 aout 2004
- id: health_insurance_067
  sender_type: health_insurance
  letter_date: 2026-10-20
  deadline: null
  amount: {eur: 187.60, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CPAM du Morbihan
    Centre national des soins à l'étranger
    Monsieur Samir KHOURY
    56100 Lorient
    Vannes, le 20 octobre 2026
    Réf. CNSE 26-771902
    Monsieur,
    Vous nous avez transmis une facture de 340,00 € pour des
    soins reçus en Grèce le 11 août 2026.
    Après étude, notre participation s'élève à 187,60 €.
    Cette somme sera virée sur votre compte sous dix jours.
    Votre mutuelle peut éventuellement prendre en charge
    la différence de 152,40 €.
    Voies de recours : commission de recours amiable,
    dans un délai de deux mois.
    Votre correspondante
- id: health_insurance_068
  sender_type: health_insurance
  letter_date: 2027-07-01
  deadline: 2027-08-02
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caisse Primaire d'Assurance Maladie
    du Doubs
    Madame Selam GEBRE
    25000 Besançon
    Besançon, le 1er juillet 2027
    Objet : contrôle de votre résidence en France
    Madame,
    Notre demande du 20 mai 2027 est restée sans réponse.
    La prise en charge de vos frais de santé suppose de résider
    en France au moins six mois par an.
    Faute de recevoir vos trois dernières quittances de loyer
    ou une attestation de la Caf d'ici au 2 août prochain,
    nous fermerons vos droits à compter du 16 septembre 2027.
    Vous pouvez déposer ces documents à l'accueil.
    Le service gestion des bénéficiaires
- id: health_insurance_069
  sender_type: health_insurance
  letter_date: 2026-10-12
  deadline: null
  amount: {eur: 43.60, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie
    CPAM de l'Isere
    Releve du 12/1O/2026
    M. Tenzin DORJE
    38100 GRENOBLE
    Date Nature Paye Taux Rembourse
    28/09/2026 Consultation 30,00 70% 21,00
    participation forfaitaire -2,00
    02/10/2026 Radiologie 38,00 70% 26,60
    participation forfaitaire -2,00
    Total verse sur votre compte : 43,6O €
    Regle le 09/10/2026
    Ces informations ont ete transmises
    a votre organisme complementaire.
    Conservez ce releve pendant 2 ans.
- id: health_insurance_070
  sender_type: health_insurance
  letter_date: 2027-01-29
  deadline: 2027-03-29
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caisse primaire d'assurance maladie du Doubs
    Service indemnités journalières
    Besançon, le 29 janvier 2027
    Mme Fatou SOW
    Objet : refus d'indemnisation
    Madame,
    Votre arrêt du 4 au 15 janvier 2027
    ne peut pas être indemnisé : vous ne justifiez
    ni de 150 heures de travail ni d'un salaire
    cumulé d'au moins 12 200,30 €.
    Vous pouvez contester cette décision auprès de
    la commission de recours amiable dans les deux
    mois suivant la réception de ce courrier.
    Art. R. 313-3 du code de la sécurité sociale
    Votre correspondant
- id: health_insurance_071
  sender_type: health_insurance
  letter_date: 2026-03-23
  deadline: 2026-05-23
  amount: {eur: 268.80, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ASSURANCE MALADIE
    CPAM de Seine-Saint-Denis
    Direction comptable
    Créance n° 2603 1188 42
    M. Rahim UDDIN
    40 rue des Postes
    93300 AUBERVILLIERS
    Bobigny, le 23 mars 2026
    Notification d'indu
    Monsieur,
    Le 17 février 2026, nous vous avons versé
    672,00 € d'indemnités journalières.
    Or vous avez repris le travail
    le 9 février 2026.
    8 jours à 33,60 € ont été réglés à tort.
    Vous êtes redevable de 268,80 €.
    Vous disposez de deux mois pour
    nous régler, par chèque ou depuis
    votre compte ameli.
    Passé ce délai, nous retiendrons la somme
    sur vos prochains remboursements.
    Article L. 133-4-1 du code
    de la sécurité sociale
    La directrice comptable et financière
- id: health_insurance_072
  sender_type: health_insurance
  letter_date: 2027-05-10
  deadline: 2027-06-10
  amount: {eur: 168.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie - Gironde
    Complémentaire santé solidaire
    Bordeaux, le 10 mai 2027
    M. Luis HERRERA, né le 12/12/1989
    Monsieur,
    Vos ressources (12 480 €) vous ouvrent droit
    à la Complémentaire avec participation.
    Participation annuelle à régler : 168 €,
    soit 14 € par mois.
    Retournez le bulletin d'adhésion et le mandat
    signés, au plus tard le 10 juin 2027.
    Vos droits couvriront la période
    du 01/07/2027 au 30/06/2028.
    Avec toute mon attention,
    Votre correspondant CPAM
- id: health_insurance_073
  sender_type: health_insurance
  letter_date: 2027-02-22
  deadline: 2027-03-11
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Service medical de l'Assurance Maladie
    Echelon local d'Avignon
    Le 22 fevrier 2O27
    M. Mourad ZIANI
    NIR 1 84 06 99 350 112
    Convocation
    Monsieur,
    Vous etes en arret depuis le 9 novembre 2026.
    Le medecin-conseil vous recevra le
    ll mars 2027 a 15h40.
    Apportez vos comptes rendus et ordonnances.
    Sans motif valable d'absence, vos indemnites
    de 38,14 € par jour seront suspendues.
    Article L. 315-2 du code de la securite sociale
    Le secretariat medical
- id: health_insurance_074
  sender_type: health_insurance
  letter_date: 2026-07-15
  deadline: 2026-08-17
  amount: {eur: 47.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie des Yvelines
    Service recouvrement
    78085 YVELINES CEDEX 9
    Mme Rosa QUISPE
    11 rue de la Gare
    78200 MANTES-LA-JOLIE
    Le 15 juil. 2026
    AVIS DES SOMMES À PAYER
    Madame,
    Vous avez bénéficié du tiers payant.
    Les sommes suivantes n'ont pas pu être
    déduites de vos remboursements.
    Soins du 03/02/2025 au 28/04/2026
    Participations forfaitaires 22,00 €
    Franchises médicaments 21,00 €
    Franchises transports 4,00 €
    Total 47,00 €
    Échéance de paiement : 17-08-2026
    Payez par carte dans votre compte ameli
    ou par chèque à l'agent comptable.
    Un doute sur ce courrier ?
    Appelez le 3646.
    Loi du 13 août 2004
    Le directeur comptable
- id: health_insurance_075
  sender_type: health_insurance
  letter_date: 2026-09-08
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie
    CPAM du Finistère
    Relations avec les assurés
    Mme Olha BONDAR
    5 venelle du Port
    29000 QUIMPER
    Le 8 septembre 2026
    Objet : votre carte Vitale
    Madame,
    Nous avons reçu votre photo
    le 31 août 2026.
    Votre carte vous parviendra
    sous trois semaines.
    Elle est entièrement gratuite.
    SOYEZ VIGILANTE
    Des SMS réclament 1,99 € de frais
    d'envoi « sous 48 heures ».
    Ce sont des tentatives de fraude.
    Ne cliquez pas sur le lien et
    ne donnez jamais votre numéro de
    carte bancaire.
    Signalez-les au 33700.
    Votre correspondant
    ameli.fr
- id: health_insurance_076
  sender_type: health_insurance
  letter_date: 2027-06-03
  deadline: null
  amount: {eur: 504.28, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CPAM de la Côte-d'Or
    Dijon, le 3 juin 2027
    M. Ibrahim CONDÉ
    Paiement d'indemnités journalières
    Arrêt du 10/05/2027 au 27/05/2027
    Carence : 3 jours
    15 jours à 36,03 € 540,45 €
    CSG et CRDS -36,17 €
    Montant net versé 504,28 €
    Virement émis le 02/06/2027
    Ce relevé valide vos droits à la retraite :
    conservez-le sans limite de durée.
    Toute contestation est à adresser à la commission
    de recours amiable sous deux mois.
    Votre Assurance Maladie
- id: health_insurance_077
  sender_type: health_insurance
  letter_date: 2026-01-30
  deadline: 2026-02-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caisse primaire d'assurance maladie de Paris
    Le 30 janvier 2026
    Mme Valentina GOMEZ
    Numéro provisoire 8 95 03 99 419 002
    Objet : ouverture de vos droits
    Madame,
    Votre demande du 8 décembre 2025
    est en attente de deux documents :
    - copie intégrale d'acte de naissance
    - relevé d'identité bancaire
    Sans réponse de votre part d'ici un mois,
    votre dossier sera classé.
    Gardez la feuille de soins du 12 janvier (30 €) :
    elle sera étudiée plus tard.
    Votre correspondante
- id: health_insurance_078
  sender_type: health_insurance
  letter_date: 2027-03-17
  deadline: 2027-04-16
  amount: {eur: 91.50, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CPAM de la Moselle
    Metz, le 17 mars 2027
    Mme Drita BERISHA
    Objet : double remboursement
    Madame,
    Vos soins dentaires du 19 janvier 2027,
    facturés 152,50 €, vous ont été remboursés deux
    fois, les 26 janvier et 2 février.
    Nous vous prions de nous reverser 91,50 €
    dans les 30 jours.
    Vous pouvez aussi saisir la commission
    de recours amiable dans les deux mois.
    Veuillez excuser cette erreur.
    Le service comptable
    L'Assurance Maladie
- id: health_insurance_079
  sender_type: health_insurance
  letter_date: 2026-11-25
  deadline: 2026-12-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    L'Assurance Maladie - Val-de-Marne
    Pôle aide médicale de l'État
    Créteil, le 25 novembre 2026
    M. Souleymane KANTÉ
    Objet : renouvellement de l'AME
    Monsieur,
    Vos droits prennent fin le 28 février 2027.
    Pour éviter une rupture, déposez votre dossier
    avant le 31 déc. 2026.
    Joignez une photo, une preuve de résidence
    et vos ressources des douze derniers mois.
    L'an dernier, vous aviez déclaré 5 400 €.
    Nous répondons dans un délai de deux mois.
    La démarche est gratuite.
    Votre caisse primaire
- id: health_insurance_080
  sender_type: health_insurance
  letter_date: 2026-06-29
  deadline: 2026-07-20
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MSA du Languedoc
    Assurance maladie des salaries agricoles
    Le 29 juin 2O26
    M. Brahim OUKILI
    Objet : accident du travail du l7 juin 2026
    Monsieur,
    Votre employeur a emis des reserves.
    Completez le questionnaire joint
    et retournez-le sous 21 jours.
    Nous rendrons notre decision
    au plus tard le 21 septembre 2026.
    Salaire de reference declare : 1 823,03 €.
    Vos soins restent pris en charge.
    Le service sante
    Code rural et de la peche maritime
- id: health_insurance_081
  sender_type: health_insurance
  letter_date: 2027-04-07
  deadline: null
  amount: {eur: 412.50, direction: info}
  is_scam: false
  is_serious: false
  text: |
    CPAM du Loiret
    Le 7 avril 2O27
    Mme Amal DARWISH
    Objet : estimation sur devis dentaire
    Madame,
    Vous nous avez soumis un devis du 22 mars 2027.
    A titre indicatif, nous estimons notre
    prise en charge a 412,5O €.
    Cette simulation ne constitue ni une facture
    ni un avis de paiement.
    Elle repose sur les tarifs en vigueur
    au ler janvier 2027.
    Votre mutuelle peut completer ce montant.
    Avec toute mon attention,
    Votre conseiller de l'Assurance Maladie
- id: health_insurance_082
  sender_type: health_insurance
  letter_date: 2026-04-03
  deadline: null
  amount: {eur: 118.20, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie
    Centre national des soins à l'étranger
    CPAM du Morbihan
    Mme Teresa BAPTISTA
    6 rue des Hortensias
    56100 LORIENT
    Vannes, le 3 avril 2026
    Dossier SE-26-044187
    Objet : soins reçus au Portugal
    Madame,
    Nous avons traité votre demande
    du 19 janvier 2026.
    Soins du 27/12/2025
    Dépense engagée 210,00 €
    Base retenue 171,71 €
    Taux 70 %
    Participation forfaitaire 2,00 €
    Montant remboursé 118,20 €
    Reste à charge 91,80 €
    Le virement apparaîtra sous 5 jours.
    En cas de désaccord, la commission
    de recours amiable peut être saisie
    dans un délai de deux mois.
    Votre correspondant
- id: health_insurance_083
  sender_type: health_insurance
  letter_date: 2026-08-13
  deadline: 2026-09-10
  amount: {eur: 63.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CPAM de Roubaix-Tourcoing
    Service Complementaire sante solidaire
    Le 13 aout 2O26
    Mme Naima HAMDI
    Objet : participations impayees
    Madame,
    Les prelevements de 21 € des 5 juin,
    5 juillet et 5 aout ont ete rejetes.
    Vous nous devez 63,OO €.
    Regularisez votre situation avant le 1O sep-
    tembre 2026, sinon votre droit sera suspendu.
    Il est normalement ouvert jusqu'au 31 mars 2027.
    Paiement par cheque ou sur votre compte ameli.
    Le directeur comptable
    Assurance Maladie
- id: health_insurance_084
  sender_type: health_insurance
  letter_date: 2027-01-07
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    l'Assurance Maladie
    ATTESTATION DE DROITS
    Éditée le 07/01/2027
    Valable du 07/01/2027 au 06/01/2028
    sous réserve de changement de situation
    Organisme : CPAM de la Haute-Vienne
    Code gestion 10
    Assuré : M. Alpha BARRY
    Né le 15/02/2000
    Médecin traitant déclaré le 03/09/2026
    Complémentaire santé solidaire
    sans participation jusqu'au 31/10/2027
    Tiers payant intégral
    Présentez ce document aux professionnels de santé.
    Toute attestation antérieure est à détruire.
- id: health_insurance_085
  sender_type: health_insurance
  letter_date: 2026-10-29
  deadline: 2026-11-13
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Assurance Maladie de l'Aube
    Troyes, le 29 octobre 2O26
    M. Tamaz LOMIDZE
    Objet : Ma nouvelle carte Vitale
    Monsieur,
    La photo recue le l5 octobre est trop sombre.
    Nous ne pouvons pas fabriquer votre carte.
    Renvoyez le formulaire avec une nouvelle photo
    et une copie de votre piece d'identite
    dans les 15 jours, avec l'enveloppe jointe.
    Vous pouvez aussi le faire sur ameli.fr.
    La carte est gratuite : ne joignez aucun paiement.
    Votre attestation reste valable
    jusqu'au 30/09/2027.
    Votre CPAM
