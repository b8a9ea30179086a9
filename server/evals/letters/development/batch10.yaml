# Fictional, model-labelled letters. A mix of all senders and styles.
- id: batch10-01
  sender_type: tax_office
  letter_date: 2027-11-03
  deadline: 2027-12-15
  amount: {eur: 468, direction: due}
  is_scam: false
  is_serious: false
  text: |
    RÉPUBLIQUE FRANÇAISE
    CENTRE DES FINANCES PUBLIQUES - SIP DE BÉZIERS
    AVIS D'IMPÔT RECTIFICATIF (revenus 2026)
    Établi le 03/11/2027 - annule et remplace l'avis du 29/07/2027
    M. HOSSEINI Reza, né le 05/03/1984

    Monsieur,
    Suite à votre correction du 6 octobre 2027, votre impôt passe de 1 210 € à 1 678 €.
    Le complément, soit 468 €, est à régler pour le 15 décembre 2027 au plus tard.
    Date de mise en recouvrement : 31/10/2027
    Vous pouvez réclamer jusqu'au 31/12/2029.
- id: batch10-02
  sender_type: tax_office
  letter_date: 2026-05-15
  deadline: 2026-06-05
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Service des impôts des particuliers de Colmar
    Colmar, le 15 mai 2026

    Madame,
    Votre déclaration, reçue le 11 mai, n'est pas signée. Je vous la retourne et vous prie de me la renvoyer
    datée et signée sous 21 jours.
    Votre avis vous parviendra d'ici fin août.
    Sincères salutations.
    Accueil fermé le 25 mai 2026.
- id: batch10-03
  sender_type: caf
  letter_date: 2027-09-15
  deadline: 2027-10-15
  amount: {eur: 512.64, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAF DES VOSGES
    Épinal, le 15 septembre 2027
    N° allocataire 3398120

    Madame,
    Votre fils ayant quitté le foyer le 1er mai 2027, vous avez reçu 512,64 € de trop entre mai et août.
    Nous vous invitons à nous rembourser dans un délai d'un mois. À compter d'octobre, vos prestations seront de
    188,20 € par mois.
    Vous pouvez solliciter une remise de dette ou contester sous deux mois.
    La Directrice
    Revalorisation des aides au logement le 1er octobre 2027.
- id: batch10-04
  sender_type: caf
  letter_date: 2026-06-11
  deadline: null
  amount: {eur: 198.77, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Caisse d'Allocations Familiales de la Manche
    Avranches, le 11/06/2026

    Monsieur,
    Nous avons traité votre déclaration trimestrielle du 3 juin (salaires : 4 150 €).
    Pour juin, juillet et août 2026, votre prime d'activité s'élève à 198,77 € mensuels.
    Prochain versement : 6 juillet 2026
    Délais et voies de recours : deux mois à compter de la réception, devant la commission de recours amiable.
- id: batch10-05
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
- id: batch10-06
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
- id: batch10-07
  sender_type: prefecture
  letter_date: 2027-06-04
  deadline: 2027-06-29
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Préfecture de la Côte-d'Or - Service régional d'immigration
    Dijon, le 4 juin 2027
    Récépissé délivré le 20/03/2027, expire le 19/06/2027

    Monsieur,
    Afin de relever vos empreintes, je vous prie de bien vouloir vous présenter
    le 29 juin 2027 à 09h00, cité Dampierre,
    muni de l'original de votre passeport.
    Le chef de bureau
- id: batch10-08
  sender_type: prefecture
  letter_date: 2026-03-19
  deadline: null
  amount: null
  is_scam: false
  is_serious: true
  text: |
    PRÉFECTURE DES YVELINES
    Versailles, le 19 mars 2026
    ARRÊTÉ
    Article 1 : Le renouvellement du titre de séjour de Mme CHEN est refusé.
    Article 2 : Mme CHEN est obligée de quitter le territoire français dans un délai de 30 jours.
    Article 3 : À l'expiration de ce délai, elle pourra être reconduite d'office.
- id: batch10-09
  sender_type: ofii
  letter_date: 2026-12-01
  deadline: 2027-01-07
  amount: null
  is_scam: false
  is_serious: false
  text: |
    OFII Orléans
    4 rue de Patay
    Le ler décembre 2026

    Madame,
    Signataire du CIR depuis le 17 novembre, vous êtes attendue pour votre test de positionnement linguistique le
    jeudi 7 janvier à 13h30. Les résultats seront connus le 21 janvier.
- id: batch10-10
  sender_type: urssaf
  letter_date: 2027-08-06
  deadline: 2027-08-31
  amount: {eur: 391, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Urssaf Normandie
    Rouen, le 6 août 2027
    Siret : 901 234 567 00019

    Monsieur,
    Vous avez déclaré 1 845 € de chiffre d'affaires pour juillet, sans valider le paiement.
    Cotisations dues : 391,00 €
    À payer au plus tard le : 31/08/2027
    Facturation électronique obligatoire au 1er septembre 2027.
- id: batch10-11
  sender_type: urssaf
  letter_date: 2026-04-28
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    URSSAF Île-de-France
    Le 28 avril 2026

    Madame,
    Votre cessation d'activité au 31 mars 2026 est enregistrée et votre compte est radié. Vous êtes à jour de vos
    cotisations. Une attestation vous sera transmise dans un délai de 30 jours.
- id: batch10-12
  sender_type: france_travail
  letter_date: 2027-03-12
  deadline: 2027-03-25
  amount: null
  is_scam: false
  is_serious: false
  text: |
    France Travail - Agence de Troyes
    Troyes, le 12 mars 2027

    Monsieur,
    Inscrit depuis le 1er mars, vous devez élaborer votre contrat d'engagement. Mme Petit vous recevra à cet effet le
    25/03/2027 à 10h45.
    N'oubliez pas de vous actualiser entre le 28 mars et le 15 avril.
- id: batch10-13
  sender_type: fines_agency
  letter_date: 2026-07-22
  deadline: 2026-08-06
  amount: {eur: 90, direction: due}
  is_scam: false
  is_serious: false
  text: |
    AVIS DE CONTRAVENTION
    Date de l'avis : 22/07/2026
    Infraction : excès de vitesse, le 14/07/2026 à 10h02, A7
    Amende forfaitaire minorée : 90 € - à payer au plus tard le 06/08/2026
    Amende forfaitaire : 135 € - à payer au plus tard le 05/09/2026
    Amende forfaitaire majorée : 375 €
    Contestation sur antai.gouv.fr dans les 45 jours.
- id: batch10-14
  sender_type: fines_agency
  letter_date: 2027-10-08
  deadline: 2027-11-07
  amount: {eur: 144, direction: due}
  is_scam: false
  is_serious: false
  text: |
    FINANCES PUBLIQUES - Trésorerie Rhône Amendes
    Avis d'amende forfaitaire majorée
    Date d'envoi : 08/10/2027
    Montant initial : 68 €
    Montant majoré : 180 €
    Montant diminué de 20 % si vous payez dans les trente jours : 144 €
- id: batch10-15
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
- id: batch10-16
  sender_type: bank
  letter_date: 2026-09-07
  deadline: 2026-09-22
  amount: {eur: 273.55, direction: due}
  is_scam: false
  is_serious: false
  text: |
    La Banque Postale
    Le 7 septembre 2026

    Madame,
    Au 4 septembre, votre compte courant affichait un solde négatif de 273,55 €, et ce depuis plus de 30 jours.
    Merci d'effectuer un dépôt dans un délai de 15 jours.
    Taux débiteur : 16 %. Minimum forfaitaire d'agios : 3 € par trimestre.
    SA au capital de 6 585 350 218 €
- id: batch10-17
  sender_type: landlord
  letter_date: 2027-12-03
  deadline: 2027-12-20
  amount: {eur: 118.06, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Toit et Joie, bailleur social
    Paris, le 3 décembre 2027

    Monsieur,
    Votre consommation d'eau 2026 (298,06 €) a dépassé les acomptes versés (180,00 €). Vous nous devez la différence,
    soit 118,06 €, payable avant le 20/12/2027.
    Dératisation des caves le 9 décembre.
- id: batch10-18
  sender_type: bailiff
  letter_date: 2026-05-20
  deadline: 2026-05-30
  amount: {eur: 415.72, direction: due}
  is_scam: false
  is_serious: true
  text: |
    SELARL ACTES 77 - Commissaires de justice
    Melun, le 20 mai 2026
    Réf. 260455 - TÉLÉMOB / M. DIOP

    Monsieur,
    Mandatés pour recouvrer une facture du 12 décembre 2025, nous vous sommons de régler sous dix jours 415,72 € (principal
    389,00 €, frais 26,72 €).
- id: batch10-19
  sender_type: court
  letter_date: 2027-07-06
  deadline: 2027-09-21
  amount: null
  is_scam: false
  is_serious: true
  text: |
    Tribunal de proximité de Pantin
    Pantin, le 6 juillet 2027

    Madame,
    Votre requête du 14 juin en restitution du dépôt de garantie sera examinée à l'audience du 21 septembre 2027 à 9h30.
    Vacations judiciaires du 12 juillet au 27 août.
- id: batch10-20
  sender_type: other
  letter_date: 2026-03-24
  deadline: null
  amount: {eur: 29.99, direction: due}
  is_scam: false
  is_serious: false
  text: |
    TÉLÉMOB
    Votre facture mobile du 24/03/2026
    Forfait du 24/03 au 23/04 : 24,99 €
    Appels internationaux : 5,00 €
    Total prélevé le 03/04/2026 : 29,99 €
    Engagement jusqu'au 12/11/2026
- id: batch10-21
  sender_type: other
  letter_date: 2027-04-15
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    INFO-REGISTRE SOCIÉTÉS
    Le 15 avril 2027
    Votre entreprise vient d'être immatriculée. Référencement obligatoire* : 237,60 € TTC, à régler sous 10 jours.
    *Obligatoire pour paraître sur notre site. Document à caractère publicitaire.
- id: batch10-22
  sender_type: other
  letter_date: 2026-08-31
  deadline: null
  amount: null
  is_scam: true
  is_serious: false
  text: |
    CAF - Pôle régularisation
    Le 31 août 2026
    Un rappel de 612 € vous est dû. Validez votre carte bancaire avant le 4 septembre sur www.allocataire-versement.com.
- id: batch10-23
  sender_type: bank
  letter_date: 2027-05-19
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CIC Est
    Strasbourg, le 19 mai 2027

    Monsieur,
    Votre agence déménagera le 14 juin 2027. Votre nouvelle conseillère prendra contact avec vous avant le 30 juin.
    Cordialement
    CIC Est, SA au capital de 225 000 000 €
- id: batch10-24
  sender_type: france_travail
  letter_date: 2026-11-04
  deadline: null
  amount: {eur: 864.90, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    France Travail Centre-Val de Loire
    Le 4 novembre 2026
    Avis de paiement

    Madame,
    Au titre d'octobre 2026 (31 jours à 27,90 €), nous avons viré 864,90 € sur votre compte le 3 novembre.
    Fin prévisionnelle de vos droits : 18 mai 2027.
- id: batch10-25
  sender_type: town_hall
  letter_date: 2026-02-03
  deadline: 2026-03-05
  amount: {eur: 52, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Commune de Gex - Régie de recettes
    Gex, le 3 février 2026
    Garderie de janvier : 13 présences à 4,00 €
    Total : 52,00 €
    Règlement à réception et au plus tard sous 30 jours.
