# Fictional, model-labelled letters, written without sight of the extractor.
- id: health_insurance_01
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
  sender_type: health_insurance
  letter_date: 2026-10-19
  deadline: 2026-11-18
  amount: null
  is_scam: false
  is_serious: false

- id: health_insurance_02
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
  sender_type: health_insurance
  letter_date: 2027-01-05
  deadline: null
  amount: null
  is_scam: false
  is_serious: false

- id: health_insurance_03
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
  sender_type: health_insurance
  letter_date: 2027-02-15
  deadline: null
  amount: {eur: 47.20, direction: refund}
  is_scam: false
  is_serious: false

- id: health_insurance_04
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
  sender_type: health_insurance
  letter_date: 2027-03-08
  deadline: 2027-05-10
  amount: {eur: 356.84, direction: due}
  is_scam: false
  is_serious: false

- id: health_insurance_05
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
  sender_type: health_insurance
  letter_date: 2026-12-01
  deadline: 2026-12-22
  amount: null
  is_scam: false
  is_serious: false

- id: health_insurance_06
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
  sender_type: health_insurance
  letter_date: 2027-04-19
  deadline: 2027-05-04
  amount: null
  is_scam: false
  is_serious: false

- id: health_insurance_07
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
  sender_type: health_insurance
  letter_date: 2026-12-31
  deadline: 2027-02-28
  amount: null
  is_scam: false
  is_serious: false

- id: health_insurance_08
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
  sender_type: health_insurance
  letter_date: 2027-06-10
  deadline: 2027-07-09
  amount: {eur: 168.00, direction: due}
  is_scam: false
  is_serious: false

- id: health_insurance_09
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
  sender_type: health_insurance
  letter_date: 2026-09-16
  deadline: null
  amount: null
  is_scam: false
  is_serious: false

- id: health_insurance_10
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
  sender_type: health_insurance
  letter_date: 2027-08-23
  deadline: 2027-09-24
  amount: null
  is_scam: false
  is_serious: false

- id: health_insurance_11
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
  sender_type: health_insurance
  letter_date: 2027-01-20
  deadline: 2027-01-28
  amount: null
  is_scam: false
  is_serious: false

- id: health_insurance_12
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
  sender_type: health_insurance
  letter_date: 2027-10-04
  deadline: null
  amount: {eur: 126.35, direction: refund}
  is_scam: false
  is_serious: false

- id: health_insurance_13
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
  sender_type: health_insurance
  letter_date: 2026-11-09
  deadline: 2026-12-01
  amount: null
  is_scam: false
  is_serious: false
