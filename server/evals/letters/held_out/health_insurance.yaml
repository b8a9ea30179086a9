# Fictional, model-labelled letters.
- id: held_out_health_insurance_01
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
  sender_type: health_insurance
  letter_date: 2027-01-13
  deadline: 2027-02-12
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_02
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
  sender_type: health_insurance
  letter_date: 2026-11-02
  deadline: null
  amount: {eur: 45.80, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_03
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
  sender_type: health_insurance
  letter_date: 2027-03-09
  deadline: 2027-05-10
  amount: {eur: 225.00, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_04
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
  sender_type: health_insurance
  letter_date: 2026-09-21
  deadline: 2026-10-08
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_05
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
  sender_type: health_insurance
  letter_date: 2027-02-16
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_06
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
  sender_type: health_insurance
  letter_date: 2027-04-30
  deadline: 2027-06-30
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_07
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
  sender_type: health_insurance
  letter_date: 2026-10-05
  deadline: 2026-11-30
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_08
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
  sender_type: health_insurance
  letter_date: 2027-03-18
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_09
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
  sender_type: health_insurance
  letter_date: 2026-05-12
  deadline: 2026-06-01
  amount: null
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_10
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
  sender_type: health_insurance
  letter_date: 2027-06-14
  deadline: 2027-07-16
  amount: {eur: 67.50, direction: due}
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_11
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
  sender_type: health_insurance
  letter_date: 2026-10-20
  deadline: null
  amount: {eur: 187.60, direction: refund}
  is_scam: false
  is_serious: false
- id: held_out_health_insurance_12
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
  sender_type: health_insurance
  letter_date: 2027-07-01
  deadline: 2027-08-02
  amount: null
  is_scam: false
  is_serious: false
