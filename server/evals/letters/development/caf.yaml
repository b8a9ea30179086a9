# Fictional, model-labelled letters with sender_type caf. The rules are tuned to them.
- id: caf_001
  sender_type: caf
  letter_date: 2026-10-06
  deadline: 2026-10-27
  amount: null
  is_scam: false
  is_serious: false
  text: |
    ALLOCATIONS FAMILIALES
    Caf de la Haute-Garonne
    N° allocataire : 2841937 K
    MME DIALLO MARIAMA
    APT 32 - 11 RUE DES BRIQUETIERS
    31200 TOULOUSE
    Le 6 octobre 2026
    Madame,
    Vous avez demandé une aide au logement le 14 septembre
    2026. Pour étudier vos droits, il nous manque :
    - la copie recto verso de votre titre de séjour
    - l'attestation de loyer remplie par votre bailleur
    - votre avis d'impôt, si vous en avez un
    Ces documents doivent nous parvenir au plus tard le 27
    octobre 2026. Sans réponse, votre demande sera classée.
    Votre caisse d'Allocations familiales
    caf.fr, rubrique Mon Compte
    La loi 78-17 du 6 janvier 1978 vous garantit un droit
    d'accès aux données qui vous concernent.
- id: caf_002
  sender_type: caf
  letter_date: 2027-02-09
  deadline: null
  amount: {eur: 231.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Caf du Bas-Rhin
    Notification de droits
    Dossier 1190452
    M. Mateusz WRONA
    25 rue du Houblon
    67300 SCHILTIGHEIM
    Le 09/02/2027
    Monsieur,
    Nous avons étudié votre demande du 12/01/2027.
    Pour un loyer de 540,00 €, vous avez droit à l'aide
    personnalisée au logement à partir du 1er février 2027.
    Vous recevrez 231,00 € par mois.
    Le premier paiement aura lieu le 5 mars 2027.
    Pensez à nous signaler tout changement de situation.
    Votre caisse d'Allocations familiales
    En cas de désaccord, vous avez deux mois à compter de
    la réception de ce courrier pour saisir la commission
    de recours amiable.
- id: caf_003
  sender_type: caf
  letter_date: 2026-11-17
  deadline: 2026-12-07
  amount: {eur: 684.51, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAISSE D'ALL0CATIONS FAMILIALES
    DES BOUCHES-DU-RHONE
    Service recouvrement
    Mme Nour HADDAD
    l2 traverse des Calanques
    13OO9 MARSEILLE
    Marseille, le 17 novembre 2O26
    Notification de dette - creance IN4 001
    Madame,
    Vous travaillez depuis le ler juin 2026. Nous avons
    recalcule vos droits du 01/07/2026 au 30/09/2026.
    Vous avez recu 1 023,00 € alors que vous aviez
    droit a 338,49 €.
    Vous nous devez 684,51 €.
    Merci de nous rembourser sous 20 jours, par carte
    depuis votre espace sur caf.fr ou par virement.
    Vous pouvez contester dans un delai de deux mois
    ou demander une remise de dette.
    Le directeur comptable et financier
- id: caf_004
  sender_type: caf
  letter_date: 2027-01-12
  deadline: 2027-03-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf de l'Hérault
    N° 3308714 B
    Monsieur Wei ZHANG
    Résidence Les Garrigues, studio 214
    34090 MONTPELLIER
    Le 12 janvier 2027
    Objet : votre demande d'aide au logement
    Monsieur,
    Nous ne pouvons pas donner une suite favorable à
    votre demande du 20 novembre 2026.
    Depuis le 1er juillet 2026, les étudiants dans votre
    situation doivent être boursiers sur critères sociaux,
    salariés ou alternants.
    Vous pouvez contester ce refus dans les deux mois
    qui suivent la réception de cette lettre, en écrivant
    à la commission de recours amiable.
    La directrice
- id: caf_005
  sender_type: caf
  letter_date: 2027-03-22
  deadline: 2027-04-08
  amount: null
  is_scam: false
  is_serious: false
  text: |
    ALLOCATIONS FAMILIALES
    Caf du Nord - service controle
    M. et Mme TESFAYE
    7 cour des Dentellieres
    592OO TOURCOING
    Lille, le 22 mars 2027
    AVIS DE PASSAGE
    Madame, Monsieur,
    Je n'ai pas pu vous rencontrer le 16 mars 2027.
    Je me presenterai de nouveau a votre domicile le
    jeudi O8 avril 2027 entre 9h et l2h.
    Votre presence est indispensable.
    Preparez vos passeports, les certificats de scolarite
    et vos releves bancaires depuis le ler janvier 2026.
    En cas d'empechement : 03 53 01 44 18
    P. Delannoy, controleur assermente
    Article L. 114-10 du code de la securite sociale
- id: caf_006
  sender_type: caf
  letter_date: 2026-12-03
  deadline: null
  amount: {eur: 467.92, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Caf de Loire-Atlantique
    ATTESTATION DE PAIEMENT
    Éditée le 03/12/2026
    Mme Ana Paula SOARES
    30 rue des Chalands
    44400 REZE
    Le directeur certifie que Mme SOARES,
    née le 18/02/1988, a perçu pour novembre 2026 :
    Allocation de logement 315,00 €
    Allocations familiales 152,92 €
    Soit un total de 467,92 €
    Enfants pris en compte :
    Tiago, né le 09/05/2016
    Inês, née le 27/10/2019
    Attestation délivrée pour information, compte tenu
    des éléments connus à ce jour, pour faire valoir
    ce que de droit.
- id: caf_007
  sender_type: caf
  letter_date: 2027-04-02
  deadline: 2027-04-25
  amount: null
  is_scam: false
  is_serious: false
  text: |
    caf.fr
    Caisse d'allocations familiales du Loiret
    Prime d'activité
    M. Ibrahim SYLLA
    16 rue des Vinaigriers
    45000 ORLEANS
    02/04/2027
    Monsieur,
    Votre déclaration de ressources pour la période
    du 01/12/2026 au 28/02/2027 est préremplie.
    Vous avez jusqu'au 25/04/27 pour la vérifier et la
    valider dans l'application Caf - Mon Compte.
    Sinon, le paiement prévu le 05/05/2027 ne pourra pas
    être effectué.
    Vérifiez aussi les sommes versées par France Travail
    et par l'Assurance Maladie.
    Votre Caf
- id: caf_008
  sender_type: caf
  letter_date: 2027-05-18
  deadline: 2027-06-05
  amount: {eur: 900.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caf de Seine-Saint-Denis
    Agence comptable
    Ref : 7745120 / IM4-2
    Madame Rukhsana BEGUM
    58 avenue des Maraichers
    93120 LA C0URNEUVE
    Le l8 mai 2027
    Madame,
    Nous acceptons votre proposition du 4 mai 2027.
    Votre dette, d'un montant total de 9OO,00 €, sera
    reglee en 12 mensualites de 75,00 €.
    Vous devrez effectuer le premier versement le
    5 juin 2027, puis le 5 de chaque mois, le dernier
    intervenant le 5 mai 2028.
    Reglez par virement en rappelant votre reference.
    En cas d'impaye, le solde sera exigible.
    Le service recouvrement
- id: caf_009
  sender_type: caf
  letter_date: 2026-09-21
  deadline: null
  amount: {eur: 1142.40, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Caisse d'Allocations familiales de la Gironde
    Allocataire 5521083
    Monsieur Davit GELASHVILI
    4 rue des Gabarres
    33150 CENON
    Bordeaux, le 21 sept. 2026
    Monsieur,
    Nous vous avions demandé votre titre de séjour avant
    le 31 août 2026. Nous l'avons bien reçu : il est
    valable jusqu'au 14 juillet 2027.
    Vos droits sont rétablis de mai à août 2026,
    à raison de 285,60 € par mois.
    Un rappel de 1 142,40 € sera viré sur votre compte
    sous 5 jours.
    Votre dossier est à jour.
    Votre Caf
    Voies de recours : commission de recours amiable,
    dans un délai de deux mois.
- id: caf_010
  sender_type: caf
  letter_date: 2027-06-07
  deadline: 2027-06-22
  amount: null
  is_scam: false
  is_serious: false
  text: |
    ALLOCATIONS FAMILIALES
    Caf du Puy-de-Dôme
    Madame Yesenia QUISPE
    21 rue de la Pouzzolane
    63000 CLERMONT-FERRAND
    Clermont-Ferrand, le 7 juin
    2027
    Objet : enfants nés à l'étranger
    Madame,
    Vous avez déclaré l'arrivée le 24 avril 2027 de
    Mateo, né le 3 mars 2015, et de Luz, née le 30 juin 2018.
    Veuillez nous retourner sous quinzaine le certificat
    médical remis par l'OFII pour chacun d'eux, avec
    leur acte de naissance traduit.
    Nous répondrons dans le mois qui suit votre envoi.
    Votre technicien conseil
    Article D. 512-2 du code de la sécurité sociale
- id: caf_011
  sender_type: caf
  letter_date: 2026-11-24
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf du Val-de-Marne
    Information à tous nos allocataires
    M. Sergiu MUNTEANU
    9 allée des Lilas Blancs
    94400 VITRY-SUR-SEINE
    Créteil, le 24 novembre 2026
    ATTENTION AUX FAUX MESSAGES
    Monsieur,
    Des escrocs écrivent en notre nom : « Une prime vous
    attend, confirmez votre carte bancaire sous 48 heures ».
    D'autres sites facturent des frais de dossier.
    Toutes les démarches auprès de la Caf sont gratuites.
    Nous ne demandons jamais votre mot de passe
    ni le cryptogramme de votre carte.
    Notre seul site est www.caf.fr.
    Un SMS suspect se signale au 33700.
    La direction
- id: caf_012
  sender_type: caf
  letter_date: 2027-01-26
  deadline: 2027-02-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf de l'lsere
    N° allocataire 4O17726
    Mme Farida AMIRI
    13 place des Gantiers
    38130 ECHIROLLES
    Le 26/O1/2027
    Objet : votre titre de sejour
    Madame,
    Le titre enregistre dans votre dossier, delivre
    le 15/03/2026, expire le 14/03/2027.
    Pour eviter l'arret de vos prestations, transmettez
    votre nouveau titre ou l'attestation de la prefecture
    avant le 28/O2/2O27.
    Une photo lisible suffit, depuis Mon Compte.
    Si vous l'avez deja fait, ignorez ce courrier.
    Votre caisse d'Allocations familiales
- id: caf_013
  sender_type: caf
  letter_date: 2027-03-04
  deadline: null
  amount: {eur: 318.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caisse d'allocations familiales du Finistère
    Dossier n° 0876215
    M. Oumar BA
    2 rampe des Cordiers
    29200 BREST
    Brest, le 4 mars 2027
    Objet : modalités de remboursement
    Monsieur,
    Le 19 février 2027, vous avez reconnu le trop-perçu
    notifié le 28 janvier et choisi la retenue sur prestations.
    Vous restez redevable de 318,00 €.
    Nous retiendrons automatiquement 53,00 € par mois sur
    vos allocations à partir du 5 avril 2027.
    Vous n'avez rien à faire et aucun règlement
    à nous envoyer.
    Le service comptable
- id: caf_014
  sender_type: caf
  letter_date: 2026-08-27
  deadline: 2026-09-14
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf de Maine-et-Loire
    Pôle travail social
    Madame Halyna BONDAR
    17 rue du 8 Mai 1945
    49100 ANGERS
    Angers, le jeudi 27 août 2026
    Madame,
    Vous nous avez signalé votre séparation en date du
    10 juillet 2026. Pour faire le point sur vos droits,
    je vous attends :
    Date : lundi 14 septembre 2026
    Heure : 14 h 15
    Lieu : permanence Caf, mairie de quartier,
    3 place du 11 Novembre
    Un interprète sera présent.
    S. Guérineau
    Assistante de service social
- id: caf_015
  sender_type: caf
  letter_date: 2026-09-02
  deadline: 2026-10-02
  amount: null
  is_scam: false
  is_serious: false
  text: |
    ALLOCATI0NS FAMILIALES
    Caf de la Moselle
    M. Arben KRASNIQI
    44 rue des Mirabelliers
    57O70 METZ
    Metz, le 2 septembre 2026
    Objet : allocation de rentree scolaire
    Monsieur,
    Votre fille Drita, nee le l2 avril 2010, a eu 16 ans.
    Pour que nous puissions etudier ce droit, vous devez
    confirmer qu'elle est toujours scolarisee ou en
    apprentissage pour l'annee 2026-2027.
    Faites cette declaration dans un delai d'un
    mois a compter de la date de ce courrier.
    Inutile de vous deplacer.
    Votre Caf
    Reglement (UE) 2016/679 du 27 avril 2016
- id: caf_016
  sender_type: caf
  letter_date: 2027-07-15
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf de la Côte-d'Or
    Nouveau numéro allocataire : 6620148
    Mme Min-seo HAN
    5 ruelle des Cassis
    21200 BEAUNE
    Le 15 juillet 2027
    Bienvenue dans votre nouvelle Caf
    Madame,
    Après votre déménagement du 12 juin 2027, la Caf de
    Paris nous a transmis votre dossier le 6 juillet.
    Il est complet. Nous en terminerons l'examen au plus
    tard le 20 août 2027.
    Il est inutile de nous appeler ou de renvoyer vos pièces.
    Votre mot de passe reste le même.
    Cordialement,
    Votre caisse d'Allocations familiales
- id: caf_017
  sender_type: caf
  letter_date: 2027-09-13
  deadline: 2027-10-11
  amount: {eur: 402.75, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caf du Var
    Commission de recours amiable
    M. Youssef EL IDRISSI
    36 chemin des Oursins
    83500 LA SEYNE-SUR-MER
    Toulon, le 13 septembre 2027
    Objet : remise partielle de dette
    Monsieur,
    La commission réunie le 7 septembre 2027 a examiné
    votre demande du 21 juin 2027.
    Dette initiale : 1 611,00 €
    Remise accordée : 1 208,25 €
    Solde à rembourser : 402,75 €
    Votre règlement est attendu pour le 11 octobre 2027.
    Cette décision peut être contestée devant le tribunal
    administratif de Toulon dans un délai de deux mois.
    Le secrétariat de la commission
- id: caf_018
  sender_type: caf
  letter_date: 2027-03-04
  deadline: 2027-05-04
  amount: {eur: 642.18, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caf de la Gironde
    N° allocataire : 4471230
    Bordeaux, le 4 mars 2027

    Madame,
    Nous avons recalculé vos droits à partir du 01/09/2026. Vous avez reçu 1 904,40 €
    alors que vous aviez droit à 1 262,22 €. Vous nous devez 642,18 €.
    Nous retiendrons 56 € par mois sur vos allocations à partir du 5 avril 2027.
    Si vous n'êtes pas d'accord, vous disposez de deux mois pour contester cette
    décision auprès de la commission de recours amiable.
    Votre caisse d'Allocations familiales
- id: caf_019
  sender_type: caf
  letter_date: 2026-11-09
  deadline: 2026-11-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAISSE D'ALLOCATIONS FAMILIALES DU NORD
    Le 9 novembre 2026

    Monsieur,
    Pour étudier votre demande d'aide au logement du 12 octobre 2026, il nous manque :
    - l'attestation de loyer complétée par votre bailleur
    - la copie de votre titre de séjour
    Merci de nous les envoyer avant le 30
    novembre 2026. Sans réponse, votre demande sera classée.
    3230 (service gratuit + prix appel)
- id: caf_020
  sender_type: caf
  letter_date: 2027-01-18
  deadline: null
  amount: {eur: 213.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Allocations familiales - Caf de l'Hérault
    Montpellier, le 18/01/2027

    Bonjour,
    Vous avez droit à l'aide personnalisée au logement depuis le 1er décembre 2026.
    Son montant est de 213,00 € par mois. Le premier paiement aura lieu le 5 février 2027.
    Pensez à signaler tout changement de situation dans un délai d'un mois.
    Vous pouvez contester cette décision dans les deux mois devant la commission de
    recours amiable.
- id: caf_021
  sender_type: caf
  letter_date: 2026-06-15
  deadline: 2026-08-15
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAF DU BAS-RHIN
    Strasbourg, le 15 juin 2026
    Objet : prime d'activité

    Monsieur,
    Nous ne pouvons pas donner une suite favorable à votre demande : vous ne détenez
    pas depuis cinq ans un titre de séjour autorisant à travailler.
    Voies de recours : la commission de recours amiable peut être saisie dans un délai de
    2 mois à compter de la réception de cette lettre.
- id: caf_022
  sender_type: caf
  letter_date: null
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf du Var

    Madame,
    Merci de nous adresser votre bail dans un délai de quinze jours.
    Votre caisse d'Allocations familiales
- id: caf_023
  sender_type: caf
  letter_date: 2027-02-15
  deadline: 2027-03-07
  amount: {eur: 1187.46, direction: due}
  is_scam: false
  is_serious: false
  text: |
    VOS PRESTATIONS CAF
    Caisse d'allocations familiales de l'Essonne
    2 impasse du Télégraphe 91013 EVRY CEDEX
    Votre numéro : 7781203            Le 15/02/2027

    Madame,
    Par courrier du 4 décembre 2026, nous vous avions demandé de rembourser avant le 4 février
    2027 un trop-perçu de 1 337,46 €. Vous avez versé 150,00 € le 10 janvier.
    Vous restez redevable de 1 187,46 €, que vous voudrez bien nous faire parvenir sous 20 jours.
    En cas de difficultés, un échéancier de 12 mensualités de 98,96 € peut vous être proposé.
    Le Directeur comptable et financier
    La loi punit quiconque se rend coupable de fraude (amende de 5 000 €).
- id: caf_024
  sender_type: caf
  letter_date: 2026-09-01
  deadline: 2026-09-25
  amount: null
  is_scam: false
  is_serious: false
  text: |
    caf.fr
    Ma déclaration trimestrielle de ressources
    Édité le 01/09/2026

    Monsieur,
    Pour continuer à recevoir la prime d'activité, déclarez vos ressources de juin, juillet et août.
    Votre déclaration est attendue pour le 25 septembre.
    Le paiement du 5 octobre 2026 en dépend.
- id: caf_025
  sender_type: caf
  letter_date: 2027-05-20
  deadline: null
  amount: {eur: 624.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CAF DE LA LOIRE
    St-Étienne, le 20 mai 2027

    Madame,
    Nous avons bien reçu, le 11 mai, les pièces demandées avant le 31 mai 2027. Votre dossier est
    à jour. Vos droits changent à compter du 01.02.2027.
    Nous vous devons 624,00 € pour la période de février à avril. Cette somme sera virée sur votre
    compte sous 10 jours. À partir de juin, vous recevrez 208,00 € par mois.
    Vous avez deux mois pour contester.
- id: caf_026
  sender_type: caf
  letter_date: 2026-04-07
  deadline: 2026-04-28
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAF DE PAR1S
    Paris, Ie 7 avriI 2026

    Monsieur,
    Un controleur se presentera a votre dornicile le rnardi 28 avri1 2026 a 9 h 3O.
    Merci de preparer vos quittances de loyer.
- id: caf_027
  sender_type: caf
  letter_date: 2026-10-13
  deadline: 2026-11-13
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf
    Touraine
    Dossier suivi par l'unité 4
    M. et Mme HADDAD
                                       Tours, le mardi 13 octobre 2026
    Objet : votre enfant a 18 ans le 2 décembre 2026

    Madame, Monsieur,
    Afin que vos allocations continuent d'être versées après le 2 décembre 2026, nous avons besoin de
    son certificat de scolarité. Si ce document ne nous est pas parvenu le 13 novembre 2026, nous
    serons contraints d'interrompre le paiement.
    Bon à savoir : la prime de Noël sera versée le 16 décembre.
- id: caf_028
  sender_type: caf
  letter_date: 2027-04-02
  deadline: 2027-05-10
  amount: {eur: 780.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAISSE D'ALLOCATIONS FAMILIALES DE L'AIN
    Service recouvrement
    Bourg-en-Bresse, le 2 avril 2027

    Monsieur,
    La commission a examiné le 25 mars votre demande de remise de dette.
    Dette initiale : 1 300,00 €
    Remise accordée : 520,00 €
    Solde à rembourser : 780,00 €
    Nous vous proposons de le régler en 6 fois :
    - 130,00 € le 10 mai 2027
    - 130,00 € le 10 juin 2027
    - puis 130,00 € chaque mois jusqu'au 10 octobre 2027
- id: caf_029
  sender_type: caf
  letter_date: 2027-02-03
  deadline: null
  amount: {eur: 486.21, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Allocations Familiales
    ATTESTATION DE PAIEMENT
    Le 03/02/2027
    Le directeur de la Caf de l'Aube certifie que Mme NGUYEN Lan, née le 22/08/1990, a perçu pour
    janvier 2027 :
    Aide personnalisée au logement     281,00 €
    Prime d'activité                   205,21 €
    Soit au total                      486,21 €
    Attestation délivrée compte tenu des informations connues à ce jour.
- id: caf_030
  sender_type: caf
  letter_date: 2026-07-21
  deadline: null
  amount: {eur: 423.48, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CAF DU GARD
    Nîmes, le 21 juillet 2026

    Madame,
    L'allocation de rentrée scolaire, 423,48 €, arrivera sur votre compte au plus tard le 25 août 2026,
    vos ressources ne dépassant pas le plafond de 28 444 €.
    Si vous ne pouvez pas vous déplacer, appelez le 3230.
    Voies de recours : deux mois à compter de la notification.
- id: caf_031
  sender_type: caf
  letter_date: 2027-09-07
  deadline: 2027-09-27
  amount: {eur: 354.09, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ALLOCATIONS FAMILIALES                    MONSIEUR BARRY IBRAHIMA
    Caf de Meurthe-et-Moselle                 4 RUE DE LA MAIRIE
    21 rue de Saint-Lambert                   54500 VANDOEUVRE
    N° allocataire 0912345 K
    Réf. IN4/002                              Nancy, le 7 septembre 2027
    Notification de dette

    Monsieur,
    Vous nous avez signalé le 20 août 2027 votre déménagement du 31 mai 2027. Vous ne pouviez donc plus
    prétendre à l'allocation de logement (118,03 € par mois) de juin à août.
    Le montant à nous reverser est de 354,09 €.
    Vous ne percevez plus de prestations. Nous vous remercions d'effectuer ce remboursement dans les
    20 jours, par carte bancaire sur caf.fr.
    Vous pouvez contester dans les deux mois.
    Recevez, Monsieur, nos salutations distinguées.
    Nouveau ! Avant le 15 septembre 2027, téléchargez la nouvelle application Caf Mon Compte.
    Loi n° 78-17 du 6 janvier 1978 : réponse à vos demandes d'accès sous un mois.
- id: caf_032
  sender_type: caf
  letter_date: 2026-12-18
  deadline: null
  amount: {eur: 152.45, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CAISSE D'ALLOCATIONS FAMILIALES DE LA DRÔME
    Valence, le 18 décembre 2026

    Madame,
    Vos droits ont été recalculés avec vos revenus de décembre 2025 à novembre 2026 (14 220 €).
    À partir de janvier 2027, votre aide au logement sera de 152,45 € au lieu de 139,00 €.
    Elle est versée le 5 de chaque mois ; premier versement à ce montant : 05/02/2027.
    Vous n'avez aucune démarche à faire.
    Bon à savoir
    Étudiants : si vous gardez votre logement cet été, dites-le nous avant le 30 juin 2027.
    Nos accueils ferment du 24 décembre au 2 janvier.
    Recours : dans un délai de deux mois, auprès du directeur de la Caf.
- id: caf_033
  sender_type: caf
  letter_date: 2027-06-17
  deadline: 2027-07-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf 13
    Marseille, le 17 juin 2027

    Madame,
    Votre titre de séjour n'est plus valable après le 14 juillet 2027.
    CE QUE VOUS DEVEZ FAIRE
    Quoi ?    Envoyer votre nouveau titre ou votre récépissé
    Quand ?    Avant le 1er juillet
    Comment ?    Sur caf.fr
- id: caf_034
  sender_type: caf
  letter_date: 2027-03-22
  deadline: 2027-04-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf du Morbihan - 70 rue de Sainte-Anne - 56018 Vannes
    Vannes, le 22 mars 2027
    CONTRÔLE DE SITUATION

    Madame,
    Dans le cadre de nos contrôles, nous souhaitons vérifier votre situation depuis le 1er janvier 2026.
    Nous vous demandons de compléter le questionnaire joint et de le renvoyer sous trois semaines avec
    vos relevés bancaires. Passé ce délai, vos prestations seront suspendues à compter du 1er mai 2027.
    Le contrôleur assermenté
- id: caf_035
  sender_type: caf
  letter_date: 2026-08-18
  deadline: 2026-10-18
  amount: {eur: 389.70, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAISSE D'ALLOCATIONS FAMILIALES DE LA SARTHE
    Le 18 août 2026

    Monsieur,
    Vos salaires d'avril à juin n'avaient pas été pris en compte. Après régularisation, il apparaît que
    389,70 € de RSA vous ont été payés alors qu'ils n'étaient pas dus.
    Vous n'avez rien à faire : 55 € seront retenus chaque mois sur vos prestations dès le 5 septembre.
    Cette décision peut faire l'objet d'un recours auprès du président du conseil départemental dans un
    délai de deux mois.
- id: caf_036
  sender_type: caf
  letter_date: 2027-10-12
  deadline: null
  amount: {eur: 1084.43, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CAF 92
    Nanterre, le 12 octobre 2027
    Objet : prime à la naissance

    Madame,
    Nous avons enregistré votre déclaration de grossesse (naissance prévue le 20 janvier 2028).
    Vous remplissez les conditions de la prime à la naissance. Elle s'élève à 1 084,43 € et son paiement
    est prévu avant le 10 novembre 2027.
- id: caf_037
  sender_type: caf
  letter_date: null
  deadline: 2027-02-28
  amount: {eur: 215.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAF de la Vendée
    Madame,
    Comme indiqué dans notre lettre du 14 décembre 2026, vous devez 215 €. L'échéance du 15 janvier 2027
    n'a pas été honorée. Merci de payer avant le 28 février 2027.
- id: caf_038
  sender_type: caf
  letter_date: 2027-11-18
  deadline: 2027-12-17
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caisse d'Allocations familiales du Haut-Rhin
    Mulhouse, le 18 novembre 2027
    Matricule 5523019

    Madame, Monsieur,
    Les services fiscaux n'ont pas pu nous communiquer vos ressources de l'année 2026. Sans elles, il nous
    est impossible de calculer vos droits au 1er janvier 2028.
    Il vous suffit de les saisir dans la rubrique Mon Compte, le 17 décembre 2027 dernier délai.
    Restant à votre disposition,
    Votre Caf
- id: caf_039
  sender_type: caf
  letter_date: 2026-05-06
  deadline: 2026-06-05
  amount: {eur: 2041.33, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAF DE LA HAUTE-VIENNE
    Limoges, le 6 mai 2026

    Monsieur,
    À la suite du contrôle du 9 avril 2026, vos droits ont été révisés.
    Prestation        Période                 Montant
    RSA               09/2025 à 02/2026       1 612,88 €
    Prime de Noël     12/2025                 152,45 €
    APL               01/2026 à 02/2026       276,00 €
    L'ensemble représente 2 041,33 €, qu'il convient de nous restituer avant le 5 juin 2026.
    Une demande de remise de dette reste possible.
- id: caf_040
  sender_type: caf
  letter_date: 2027-08-05
  deadline: null
  amount: {eur: 176.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Caf de Maine-et-Loire
    Angers, le 5 août 2027

    Madame,
    Votre demande du 9 juillet a reçu une réponse positive. À compter d'août 2027, nous verserons chaque mois
    176 € directement à votre bailleur, qui les déduira de votre loyer de 495 €.
    Votre droit sera réexaminé le 1er novembre 2027.
    Vous n'êtes pas d'accord ? Vous avez 2 mois pour nous écrire.
- id: caf_041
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
- id: caf_042
  sender_type: caf
  letter_date: 2026-10-02
  deadline: null
  amount: {eur: 247.00, direction: refund}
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
- id: caf_043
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
- id: caf_044
  sender_type: caf
  letter_date: 2026-03-13
  deadline: 2026-05-13
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf de la Haute-Garonne
    Toulouse, le 13 mars 2026
    N° allocataire : 2210447
    Objet : Votre demande de RSA du 02/02/2026

    Monsieur,
    Après étude, vous ne pouvez pas bénéficier du revenu de solidarité active : vos ressources des mois de
    novembre à janvier dépassent le montant forfaitaire.
    Vous pourrez refaire une demande si votre situation change.
    Le Directeur
    VOIES DE RECOURS
    Si vous contestez cette décision, vous devez, dans les deux mois à compter de sa réception, écrire au
    Président du conseil départemental. Son silence pendant deux mois vaut rejet ; vous disposerez alors de deux mois
    pour saisir le tribunal.
- id: caf_045
  sender_type: caf
  letter_date: 2027-07-09
  deadline: null
  amount: {eur: 437.10, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    ALLOCATIONS FAMILIALES
    CAF DU FINISTERE
    Brest, le 9 juillet 2027

    Madame,
    Suite a la reception de votre titre de sejour le 1er juillet, vos droits, suspendus depuis le 1er avril, sont
    retablis.
    Avril 2027 : 145,70 €
    Mai 2027 : 145,70 €
    Juin 2027 : 145,70 €
    Un rappel de 437,1O € vous sera verse le 16 juillet 2027.
    Votre prochaine declaration trimestrielle sera disponible a partir du 1er septembre 2027.
    Delai de recours : 2 mois.
- id: caf_046
  sender_type: caf
  letter_date: 2027-02-24
  deadline: 2027-03-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf du Tarn
    Albi, le 24 févr. 2027

    Monsieur,
    Votre déclaration trimestrielle de ressources (décembre, janvier, février) est à compléter
    entre le 1er et le 31 mars 2027.
    Le dernier paiement a été effectué le 5 février.
- id: caf_047
  sender_type: caf
  letter_date: 2027-06-29
  deadline: 2027-07-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAF DE LA MOSELLE
    4 boulevard du Pontiffroy 57774 Metz Cedex 9
    Metz, le 29 juin 2027
    Objet : aide au logement étudiant

    Monsieur,
    Gardez-vous votre logement à la rentrée ? Nous avons besoin de le savoir pour continuer vos paiements.
    Répondez en ligne avant le 31 juillet. Sinon, votre aide s'arrêtera au 1er juillet.
    À bientôt sur caf.fr
    Votre Caf vous accueille uniquement sur rendez-vous du 12 juillet au 20 août.
- id: caf_048
  sender_type: caf
  letter_date: 2026-02-20
  deadline: 2026-03-10
  amount: {eur: 1260.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caisse d'allocations familiales de l'Oise
    Beauvais, le 20 février 2026
    Objet : votre plan de remboursement

    Madame,
    Vous avez reconnu le 9 février devoir la somme de 1 260,00 € (indu d'APL de mars à novembre 2025).
    Nombre de mensualités : 12
    Montant de chaque mensualité : 105,00 €
    Date de la première mensualité : 10/03/2026
    Date de la dernière mensualité : 10/02/2027
    Mode de paiement : carte bancaire sur caf.fr
- id: caf_049
  sender_type: caf
  letter_date: 2027-04-23
  deadline: null
  amount: {eur: 151.05, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    CAF DU CHER
    Bourges, le 23 avril 2027

    Madame, Monsieur,
    Suite à la naissance de Lina le 2 avril 2027, les allocations familiales vous sont dues à partir de mai : 151,05 €
    par mois. Vous les toucherez pour la première fois le 5 juin 2027.
    Cette notification ne nécessite pas de réponse.
    Un recours amiable est ouvert pendant deux mois à compter de la réception de ce courrier.
- id: caf_050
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
- id: caf_051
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
- id: caf_052
  sender_type: caf
  letter_date: 2026-03-12
  deadline: 2026-04-01
  amount: {eur: 684.30, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caf du Rhône
    67 bd Vivier Merle 69409 Lyon
    N° allocataire 4471902
    Mme HADDAD Rima
    Le 12 mars 2026
    Madame,
    Nous avons recalculé vos droits à partir du 01.09.2025.
    Vous avez reçu 1 926,30 € alors que vous aviez
    droit à 1 242,00 €.
    Vous nous devez 684,30 €.
    Vous ne percevez plus de prestations. Votre règlement
    doit donc nous parvenir sous vingt jours.
    En cas de désaccord, vous disposez de deux mois pour
    saisir la commission de recours amiable.
    Votre caisse d'Allocations familiales
- id: caf_053
  sender_type: caf
  letter_date: 2026-09-03
  deadline: null
  amount: {eur: 238.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    ALLOCATIONS FAMILIALES
    Caf de l'Hérault
    M. ROJAS Mateo
    Résidence Vert-Bois, Montpellier
    Le 3 septembre 2026
    Monsieur,
    Nous avons étudié votre demande du 10 août 2026.
    Pour un loyer de 495 €, votre aide au logement
    s'élève à 238,00 € par mois.
    Vous recevrez le premier versement le 5 octobre.
    Signalez sans attendre tout changement.
    Cette décision peut être contestée dans un délai
    de deux mois à compter de sa réception.
    Le directeur
    caf.fr - 3230
- id: caf_054
  sender_type: caf
  letter_date: 2026-12-18
  deadline: 2027-01-07
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf du Bas-Rhin
    Service contrôle
    Strasbourg, le 18 décembre 2026
    Mme GRIGORYAN Ani
    Dossier 1190442
    Madame,
    Je me suis présenté chez vous le 15 décembre
    sans vous trouver.
    Je repasserai à votre domicile le jeudi 7 janvier
    entre 9 h et 12 h. Votre présence est indispensable.
    Préparez vos relevés bancaires depuis le
    1er janvier 2025 et votre bail.
    Tout refus entraîne la suspension des prestations.
    Le contrôleur assermenté
    Article L114-10 du code de la sécurité sociale
- id: caf_055
  sender_type: caf
  letter_date: 2026-11-09
  deadline: 2026-12-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAF DE LA GIR0NDE
    Rue du Docteur Gabriel Peri
    Mme SOW Aminata
    Le O9/11/2026
    Votre titre de sejour
    Madame,
    Votre titre est valable jusqu'au 20 novembre 2026.
    Pour continuer a recevoir vos prestations
    (actuellement 512,44 € par mois), transmettez
    le nouveau titre ou le recepisse de la prefecture.
    Document attendu pour le : 01 DEC 2026
    Rubrique Mon Compte sur caf.fr
    Inutile de vous deplacer.
    Votre Caf
    Loi du 6 janvier 1978 modifiee
- id: caf_056
  sender_type: caf
  letter_date: 2026-06-30
  deadline: 2026-08-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caisse d'allocations familiales du Gard
    Nîmes, le 30 juin 2026
    M. EL FASSI Hamid
    N° 0882231
    Objet : prime d'activité
    Monsieur,
    Vous avez fait une demande le 4 juin 2026.
    Vous ne remplissez pas la condition de durée
    de séjour. Vous ne pouvez donc pas en bénéficier.
    Vos autres droits ne changent pas.
    VOIES DE RECOURS
    La commission de recours amiable peut être saisie
    dans les 2 mois qui suivent cette notification.
    La directrice
    Article L842-2 du code de la sécurité sociale
- id: caf_057
  sender_type: caf
  letter_date: 2026-04-27
  deadline: null
  amount: {eur: 573.18, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Caf de Loire-Atlantique
    22 rue de Malville 44937 Nantes Cedex 9
    Vos prestations Caf
    N° 2093317 B
    Mme MUKENDI Grâce
    Le 27/04/2026
    Madame,
    Nous vous avions demandé votre bail pour le 15 avril 2026.
    Nous l'avons bien reçu et votre dossier est à jour.
    Vos droits changent à partir du 01.01.2026.
    Janvier 191,06
    Février 191,06
    Mars 191,06
    Nous vous devons 573,18 €.
    Cette somme sera sur votre compte d'ici le 6 mai 2026.
    Votre caisse d'Allocations familiales
    Recours : deux mois à compter de la réception.
- id: caf_058
  sender_type: caf
  letter_date: 2026-07-13
  deadline: null
  amount: {eur: 432.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caf des Yvelines
    Allocataire 7702154
    M. et Mme THAPA
    Le 13 juillet 2026
    Madame, Monsieur,
    France Travail nous a signalé une reprise d'emploi
    au 2 mars 2026.
    Vous avez perçu 432,00 € en trop.
    Pour rembourser cette dette, nous retiendrons
    54,00 € chaque mois sur vos allocations à partir
    du 5 août 2026.
    Vous n'avez aucun paiement à nous envoyer.
    La dernière retenue aura lieu le 5 mars 2027.
    Suivez votre solde dans Mon Compte.
    Votre Caf
    caf.fr
- id: caf_059
  sender_type: caf
  letter_date: 2026-01-22
  deadline: 2026-02-05
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAF DU PAS-DE-CALAlS
    Antenne de Lens
    Mme AL KHATIB Lina
    Lens, le 22 janvier 2O26
    Madame,
    Vous nous avez signale votre separation
    intervenue le 3 janvier 2026.
    Comme convenu par telephone, Mme Caron,
    travailleuse sociale, vous accueillera
    jeudi 5 fevrier a 14 h 30
    au point d'accueil, rue de la Gare.
    Apportez votre livret de famille et, si vous
    l'avez, le jugement du tribunal.
    Nos bureaux seront fermes le 30 janvier.
    Votre Caf
    3230 prix d'un appel local
- id: caf_060
  sender_type: caf
  letter_date: 2026-08-28
  deadline: 2026-09-12
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caisse d'allocations familiales
    de Meurthe-et-Moselle
    Le 28 août 2026
    M. LI Jun
    Dossier 1408823
    RAPPEL
    Monsieur,
    Par lettre du 24 juillet 2026, nous vous demandions de
    fournir avant le 14 août 2026 l'attestation de loyer
    remplie par votre bailleur.
    Elle ne nous est pas parvenue.
    Nous vous accordons un délai supplémentaire de
    15 jours à compter de la date de ce courrier.
    Ensuite, votre demande d'aide au logement sera classée.
    Si vous l'avez déjà envoyée, ignorez ce rappel.
    Votre Caf
- id: caf_061
  sender_type: caf
  letter_date: 2026-10-02
  deadline: null
  amount: {eur: 687.52, direction: info}
  is_scam: false
  is_serious: false
  text: |
    ALLOCATIONS FAMlLIALES
    Caf de la Somme
    ATTESTATION DE PAIEMENT
    Le O2/10/2026
    Le directeur certifie que
    Mme YILDIZ Derya, nee le 04/12/1990,
    a percu pour le mois de septembre 2026 :
    Aide personnalisee au logement 339,87 €
    Allocation de base - Paje 196,60 €
    Allocations familiales 151,05 €
    Soit au total 687,52 €
    Quotient familial : 548 €
    Enfants : Can, ne le 11/10/2020 ; Ela, nee le 15/11/2025
    Attestation delivree compte tenu des informations
    connues a ce jour, pour faire valoir ce que de droit.
- id: caf_062
  sender_type: caf
  letter_date: 2026-05-11
  deadline: 2026-06-10
  amount: {eur: 900.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caf de Seine-et-Marne
    Direction comptable et financière
    Melun, le 11 mai 2026
    M. Patrick LUKUSA
    Créance IN5/002
    Monsieur,
    Le 5 mai 2026, la commission a examiné votre demande.
    Dette initiale 1 500,00 €
    Remise accordée 600,00 €
    Reste à rembourser 900,00 €
    Vous pouvez vous en libérer en 18 versements de 50 €.
    Le premier devra intervenir le 10 juin 2026,
    les suivants le 10 de chaque mois,
    jusqu'au 10 novembre 2027.
    Paiement par carte sur caf.fr ou par virement.
    Le directeur comptable
- id: caf_063
  sender_type: caf
  letter_date: 2026-02-18
  deadline: 2026-03-18
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf de Vauc1use
    218 bd Pierre Boulle Avignon
    Le l8 fevrier 2026
    Mme CHERIF Amel
    Procedure contradictoire
    Madame,
    Lors du controle du 27 janvier 2026, nous avons releve
    un sejour hors de France du 3 juin au 21 octobre 2025
    et des virements non declares pour 2 350 €.
    Aucune decision n'est encore prise.
    Vous avez un mois, a dater de la presente, pour nous
    faire connaitre vos explications.
    Vos droits seront ensuite reexamines.
    Vous pouvez vous faire assister.
    Le controleur
    Droit a l'erreur : loi du 10 aout 2018
- id: caf_064
  sender_type: caf
  letter_date: 2026-08-04
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf du Calvados
    8 avenue du Six Juin, Caen
    Le 4 août 2026
    Mme Dalia IBRAHIM
    Nouveau numéro : 1877204
    Madame,
    Suite à votre déménagement du 1er juillet 2026,
    votre dossier nous a été transféré.
    Nous l'étudierons d'ici le 28 août 2026.
    Il est inutile de renvoyer vos justificatifs.
    Attention : des messages imitant la Caf renvoient vers
    des sites comme caf-versement.com et réclament des
    frais de dossier. N'y répondez pas.
    Nos services sont gratuits.
    Votre Caf - www.caf.fr
- id: caf_065
  sender_type: caf
  letter_date: 2027-01-05
  deadline: 2027-01-31
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAF DE LA HAUTE-VIENNE
    Le 5 janvier 2027
    M. Abel GEBRE
    N° 0561187
    Déclaration trimestrielle RSA
    Monsieur,
    Vérifiez les ressources préremplies :
    Septembre 2026 312 €
    Octobre 2026 0 €
    Novembre 2026 148 €
    Validez votre déclaration sur caf.fr dès maintenant
    et sans dépasser le 31/01/2027.
    Sans elle, nous ne pourrons pas effectuer
    le paiement du 5 février 2027.
    Votre caisse d'Allocations familiales
    La loi punit toute fausse déclaration.
- id: caf_066
  sender_type: caf
  letter_date: 2026-09-29
  deadline: 2026-10-20
  amount: {eur: 152.45, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caf de l'Aube
    Service recouvrement
    Troyes, 1e 29 septembre 2026
    Mme MOHAMED Hodan
    MISE EN DEMEURE
    Madame,
    Le 16 juin 2026 nous vous avons reclame une prime
    versee a tort en decembre 2025. Le delai fixe au
    16 aout 2026 est depasse.
    Vous restez redevable de l52,45 EUR.
    Un ultime delai, expirant le 2O octobre 2026,
    vous est laisse pour payer.
    Nous pourrons ensuite faire signifier une contrainte
    par huissier, a vos frais.
    Le directeur comptable et financier
- id: caf_067
  sender_type: caf
  letter_date: 2027-01-11
  deadline: 2027-02-05
  amount: null
  is_scam: false
  is_serious: false
  text: |
    ALLOCATIONS FAMILIALES
    Caf de l'Isère
    N° allocataire : 2280417 K
    MME NGUYEN THI LAN
    38400 ST MARTIN D HERES
    Le 11 janvier 2027
    Madame,
    Vous avez demandé une aide au logement le 14 décembre 2026.
    Pour étudier vos droits, il nous manque :
    - l'attestation de loyer remplie par votre bailleur,
    - la copie recto verso de votre titre de séjour.
    Merci de nous transmettre ces pièces d'ici le 5 février 2027
    sur caf.fr, rubrique Mon Compte.
    Votre caisse d'Allocations familiales
    3230 service gratuit + prix appel
    La loi du 6 janvier 1978 vous garantit un droit d'accès.
- id: caf_068
  sender_type: caf
  letter_date: 2027-02-23
  deadline: 2027-03-15
  amount: {eur: 484.20, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caf du Bas-Rhin
    VOS PRESTATI0NS CAF
    M. AHMADZAI Farid
    672OO STRASBOURG
    Le 23 fevrier 2O27
    Notification de dette
    Monsieur,
    Vos ressources ont change. Nous avons recalcule vos droits
    du O1/O8/2026 au 31/01/2027.
    Vous avez recu 1 386,00 € de prime d'activite alors que
    vous aviez droit a 901,80 €.
    Vous nous devez 484,2O €.
    Vous devez rembourser cette somme dans un delai de 2O jours.
    En cas de desaccord, vous disposez de deux mois pour
    saisir la commission de recours amiable.
    Le directeur comptable et financier
- id: caf_069
  sender_type: caf
  letter_date: 2026-10-06
  deadline: null
  amount: {eur: 588.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Caisse d'allocations familiales de la Gironde
    Dossier 7714020
    Madame Awa CISSOKO
    33150 Cenon
    Bordeaux, le 6 octobre 2026
    Madame,
    Nous avons étudié vos droits à partir du 1er juillet 2026.
    Allocation de logement
    juillet 2026 196,00 €
    août 2026 196,00 €
    septembre 2026 196,00 €
    Nous vous devons 588,00 €.
    Ce rappel sera sur votre compte d'ici le 13 octobre 2026.
    Votre Caf
    En cas de désaccord, vous pouvez contester cette décision
    dans un délai de deux mois à compter de sa réception.
- id: caf_070
  sender_type: caf
  letter_date: 2027-05-03
  deadline: 2027-05-18
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAF DU VAL-D'OISE
    Service contrôle
    M. et Mme PERERA
    95200 SARCELLES
    Cergy, le 03/05/2027
    AVIS DE PASSAGE
    Madame, Monsieur,
    Je n'ai pas pu vous rencontrer le 27 avril dernier.
    Un nouveau rendez-vous est fixé à votre domicile le
    mardi 18 mai entre 9 h et 12 h.
    Votre présence est indispensable. Préparez vos passeports,
    votre bail, votre avis d'impôt et vos relevés bancaires
    depuis le 01/01/2026.
    En cas d'absence, vos prestations seront suspendues.
    Le contrôleur assermenté
    Art. L. 114-10 du code de la sécurité sociale
- id: caf_071
  sender_type: caf
  letter_date: 2026-12-08
  deadline: null
  amount: {eur: 455.36, direction: info}
  is_scam: false
  is_serious: false
  text: |
    caf.fr
    ATTESTATION DE PAIEMENT
    N° allocataire 0551862
    MME MBEMBA GRACE
    72100 LE MANS
    Le 08/12/2026
    Le directeur de la Caf de la Sarthe certifie que
    GRACE MBEMBA, née le 19/04/1991, a perçu les
    prestations suivantes pour le mois de novembre 2026 :
    Aide personnalisée au logement 281,00 €
    Prime d'activité 174,36 €
    Soit au total 455,36 €
    Enfant pris en compte : Noé, né le 02/10/2019
    Quotient familial : 642 €
    Attestation délivrée compte tenu des informations
    connues à ce jour, pour faire valoir ce que de droit.
- id: caf_072
  sender_type: caf
  letter_date: 2027-03-15
  deadline: 2027-04-01
  amount: null
  is_scam: false
  is_serious: false
  text: |
    ALLOCATlONS FAMILIALES
    Caf de l'Herault
    M. BOUZID Walid
    34080 MONTPELLIER
    Le l5 mars 2027
    Revenu de solidarite active
    Monsieur,
    Votre declaration trimestrielle etait attendue
    le 5 mars 2027. Nous ne l'avons pas recue.
    Sans validation de votre part avant le ler
    avril 2O27, le versement sera interrompu.
    Verifiez le montant net social prerempli et ajoutez
    les allocations versees par France Travail.
    La demarche est gratuite sur caf.fr.
    Votre caisse d'Allocations familiales
    IDX B 1104201 V 341
- id: caf_073
  sender_type: caf
  letter_date: 2026-06-17
  deadline: 2026-08-17
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf de Loire-Atlantique
    44937 Nantes Cedex 9
    Madame Mariam YUSUF
    44800 Saint-Herblain
    Nantes, le 17 juin 2026
    Objet : votre demande de prime d'activité
    Madame,
    Nous avons examiné votre demande du 2 juin 2026.
    Nous ne pouvons pas y donner une suite favorable :
    votre premier titre de séjour date du 12 janvier 2024 et
    la condition d'ancienneté de séjour n'est pas remplie.
    Vous avez deux mois à compter de la réception de ce
    courrier pour contester ce refus, par lettre adressée à la
    commission de recours amiable.
    La directrice
    Article L. 842-2 du code de la sécurité sociale
- id: caf_074
  sender_type: caf
  letter_date: 2026-09-14
  deadline: null
  amount: {eur: 392.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caf de la Somme
    Service recouvrement
    Créance IN5 002
    M. POPESCU Ionut
    80000 Amiens
    Le 14/09/2026
    Monsieur,
    Nous vous avons informé le 02/07/2026 d'un trop-perçu
    d'aide au logement.
    Le solde de votre dette est de 392,00 €.
    Nous retiendrons 56,00 € chaque mois sur vos allocations
    à partir du 05/10/2026 et jusqu'au 05/04/2027.
    Ces retenues sont automatiques : ne nous envoyez
    aucun paiement.
    Suivez vos remboursements dans Mon Compte.
    L'agent comptable
- id: caf_075
  sender_type: caf
  letter_date: 2027-01-21
  deadline: 2027-02-10
  amount: {eur: 750.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAISSE D'ALLOCATIONS FAMILIALES DU VAR
    Mme TRABELSI Ines
    83200 TOULON
    Toulon, le 2l/O1/2O27
    Objet : accord de remboursement echelonne
    Madame,
    Comme convenu par telephone le 19/01/2027, vous reglerez
    votre dette de 75O,00 € en 10 mensualites de 75,00 €.
    Premier versement : l0/02/2027
    Dernier versement : 10/11/2027
    Payez chaque mois par carte bancaire sur caf.fr,
    espace Mon Compte, rubrique Mes dettes.
    Si une echeance n'est pas respectee, la totalite
    deviendra exigible.
    Le service recouvrement
    Ref. 831 IM3 / 0098812
- id: caf_076
  sender_type: caf
  letter_date: 2027-04-09
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf de Paris
    75656 Paris Cedex 13
    Monsieur Tenzin NORBU
    75019 Paris
    Le 9 avril 2027
    Objet : changement de coordonnées bancaires
    Monsieur,
    Votre nouveau RIB a été enregistré le 7 avril 2027.
    Il sera utilisé dès le paiement du 5 mai 2027.
    Si vous êtes à l'origine de ce changement, vous n'avez
    aucune démarche à effectuer.
    ATTENTION AUX FAUX SMS
    Des sites comme caf-dossier-allocataire.com réclament des
    frais de dossier ou votre numéro de carte bancaire.
    La Caf ne vous les demandera jamais. Un seul site : caf.fr
    Votre Caf
- id: caf_077
  sender_type: caf
  letter_date: 2026-08-04
  deadline: 2026-09-04
  amount: null
  is_scam: false
  is_serious: false
  text: |
    MME OKAFOR BLESSING
    8 RUE DU PUITS VERT
    42000 ST ETIENNE
    Caf de la Loire
    N° 1439907 B
    Le 4 août 2026
    Madame,
    Le titre de séjour figurant à votre dossier est valable
    jusqu'au 31 octobre 2026.
    Pour éviter une interruption de vos prestations
    (actuellement 512,44 € par mois), adressez-nous sous
    un mois la preuve du dépôt de votre demande de
    renouvellement auprès de la préfecture.
    Une photo lisible envoyée depuis l'application suffit.
    Nous la traiterons dans les 15 jours.
    Votre gestionnaire conseil
- id: caf_078
  sender_type: caf
  letter_date: 2026-11-27
  deadline: null
  amount: {eur: 98.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Caf du Puy-de-Dome
    Secretariat de la commission de recours amiable
    M. HOXHA Arben
    631OO CLERMONT-FERRAND
    Le 27 novembre 2O26
    Objet : remise de dette
    Monsieur,
    La commission reunie le l9 novembre 2026 a examine
    votre demande du 30 septembre 2026.
    Elle vous accorde une remise totale de votre dette
    de 618,40 €. Vous ne nous devez plus rien.
    Les retenues deja effectuees, soit 98,OO €, vous seront
    reversees au plus tard le 7 decembre 2026.
    Cette decision peut etre contestee dans les deux mois
    devant le tribunal administratif.
    La secretaire de la commission
- id: caf_079
  sender_type: caf
  letter_date: 2027-05-25
  deadline: 2027-06-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf d'Ille-et-Vilaine
    Pôle étudiants
    Mlle PARK Jiwoo
    Résidence Les Ormes, studio 214
    35700 Rennes
    Rennes, le 25 mai 2027
    Gardez-vous votre logement cet été ?
    Madame,
    Vous bénéficiez d'une aide au logement depuis le
    1er octobre 2026.
    Pour continuer à la recevoir, vous devez confirmer votre
    situation en ligne entre le 7 et le 30 juin 2027.
    Sans confirmation, l'aide cessera à compter du
    1er juillet 2027.
    Cordialement,
    Votre caisse d'Allocations familiales
- id: caf_080
  sender_type: caf
  letter_date: 2026-12-02
  deadline: 2027-01-04
  amount: {eur: 1130.75, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAF DU N0RD
    Recommande avec avis de reception
    M. KAMARA Ibrahim
    59100 ROUBAIX
    Lille, le 02.12.2026
    DERNIER RAPPEL - MISE EN DEMEURE
    Monsieur,
    Notre courrier du 08.09.2026 vous demandait de payer
    avant le 08.10.2026 un indu de 1.430,75 €.
    Apres votre versement de 300,00 €, vous restez
    redevable de 1.130,75 €.
    Votre reglement devra nous parvenir au plus
    tard le O4.O1.2027.
    Passe cette date, une contrainte pourra vous etre
    signifiee par commissaire de justice, a vos frais.
    Le directeur
- id: caf_081
  sender_type: caf
  letter_date: 2027-02-08
  deadline: 2027-02-23
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf de la Somme
    N° allocataire 4471902
    Mme Awa CISSÉ
    80000 AMIENS
    Le 8 février 2027
    Madame,
    Vous nous avez signalé votre déménagement
    du 16 janvier 2027.
    Pour étudier votre aide au logement, il manque :
    - l'attestation de loyer signée du bailleur
    - votre titre de séjour recto verso
    Merci de nous les adresser sous quinzaine.
    Loyer déclaré : 485 € hors charges.
    Votre caisse d'Allocations familiales
    Loi du 6 janvier 1978 : droit d'accès sur caf.fr
- id: caf_082
  sender_type: caf
  letter_date: 2026-06-17
  deadline: 2026-07-07
  amount: {eur: 738.45, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ALLOCATIONS FAMILIALES
    Caf de l'Hérault
    Service recouvrement
    N° allocataire : 1829004
    M. Samir OUALI
    5 rue des Lauriers
    34500 BÉZIERS
    Le 17 juin 2026
    Notification de dette
    Monsieur,
    Nous avons recalculé vos droits
    à partir du 1er janvier 2026.
    Pour la prime d'activité,
    vous avez reçu 1 204,20 €
    alors que vous aviez droit à 465,75 €.
    Vous nous devez donc 738,45 €.
    Remboursez cette somme dans les 20 jours
    sur caf.fr, rubrique Mon Compte.
    En cas de difficultés, contactez-nous.
    En cas de désaccord, vous avez deux mois
    pour saisir la commission de recours amiable.
    Art. L. 553-2 du code de la sécurité sociale
    Le directeur comptable
    Tél. 3230
- id: caf_083
  sender_type: caf
  letter_date: 2027-04-21
  deadline: null
  amount: {eur: 636.00, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Caf du Calvados
    Caen, le 21 avril 2027
    Mme Irina MELNIK
    Dossier 0932217
    Vos prestations
    Madame,
    Nous avons étudié vos droits depuis janvier 2027.
    Votre allocation de logement est de 212 € par mois.
    Pour janvier à mars, nous vous devons 636,00 €.
    Ce rappel sera versé d'ici le 28 avril 2027.
    Vous pouvez contester cette décision dans
    un délai de deux mois.
    Attention aux faux SMS : la Caf ne demande
    jamais votre numéro de carte bancaire.
    Votre Caf
- id: caf_084
  sender_type: caf
  letter_date: 2026-09-03
  deadline: 2026-09-17
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAISSE D'ALLOCATIONS FAMILIALES DU VAR
    Service controle
    Toulon, le O3/09/2026
    Mme Zahra BENNANI
    Allocataire 2210458
    Avis de passage
    Madame,
    Je me suis presente chez vous le ler septembre
    sans pouvoir vous rencontrer.
    Je repasserai le jeudi l7 septembre 2026
    entre 9h et 12h. Votre presence est indispensable.
    Preparez vos releves bancaires depuis mars.
    En cas d'absence, vos prestations (584,20 €
    par mois) pourront etre suspendues.
    Le controleur assermente
- id: caf_085
  sender_type: caf
  letter_date: 2026-11-10
  deadline: 2026-11-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf du Puy-de-Dôme
    Clermont-Ferrand, le 10 novembre 2026
    M. Ali REZAI
    N° 0771834
    Votre déclaration trimestrielle RSA
    Monsieur,
    Nous n'avons pas vos ressources pour la période
    du 1er août au 31 octobre 2026.
    Vous avez jusqu'au 30 novembre pour
    les déclarer sur caf.fr.
    Sans cela, le paiement du 5 décembre
    ne pourra pas être effectué.
    Dernier montant net social connu : 310 €.
    Cette démarche est gratuite.
    Votre caisse d'Allocations familiales
- id: caf_086
  sender_type: caf
  letter_date: 2027-03-19
  deadline: 2027-05-19
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caisse d'allocations familiales de la Loire
    Le l9 mars 2027
    M. Gor PETROSYAN
    Allocataire 1550923
    Objet : votre demande de RSA
    Monsieur,
    Nous ne pouvons pas donner une suite favorable
    a votre demande du 22 fevrier 2O27.
    Vous ne detenez pas depuis cinq ans un titre
    de sejour autorisant a travailler.
    Ressources trimestrielles declarees : 930 €.
    Pour contester, adressez un recours au president
    du conseil departemental dans un delai de 2 mois
    a reception de cette lettre.
    Votre Caf
- id: caf_087
  sender_type: caf
  letter_date: 2026-08-24
  deadline: null
  amount: {eur: 480.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAF DE MEURTHE-ET-MOSELLE
    21 rue de Saint-Lambert
    Nancy
    Mme Hodan WARSAME
    7 rue des Acacias
    54500 VANDOEUVRE
    Dossier 0884412
    Le 24 août 2026
    Votre plan de remboursement
    Madame,
    Comme convenu lors de votre appel
    du 18 août 2026, votre dette
    d'aide au logement de 480,00 €
    sera récupérée automatiquement.
    Nous retiendrons 60,00 € par mois
    sur vos prestations.
    Première retenue : 05/09/2026
    Dernière retenue : 05/04/2027
    Prestations avant retenue 512,30 €
    Prestations après retenue 452,30 €
    Vous n'avez aucun règlement à nous envoyer.
    Votre caisse d'Allocations familiales
    caf.fr - 3230
    Loi Informatique et libertés du 6 janvier 1978
- id: caf_088
  sender_type: caf
  letter_date: 2027-01-15
  deadline: null
  amount: {eur: 684.00, direction: info}
  is_scam: false
  is_serious: false
  text: |
    Caf de la Vienne
    ATTESTATION DE QUOTIENT FAMILIAL
    Éditée le 15/01/2027
    Mme Nasrin AKTER
    N° allocataire 0641187
    Le directeur certifie que, pour le mois
    de décembre 2026, votre quotient
    familial est de 684 €.
    Enfants pris en compte :
    Rafi, né le 11/04/2018
    Mina, née le 27/09/2021
    Attestation délivrée compte tenu des
    informations connues à ce jour.
    Pour faire valoir ce que de droit.
    Le directeur
- id: caf_089
  sender_type: caf
  letter_date: 2026-05-12
  deadline: 2026-06-12
  amount: {eur: 152.45, direction: due}
  is_scam: false
  is_serious: false
  text: |
    ALLOCATIONS FAMlLIALES
    Caf de l'Oise
    Beauvais, le 12/O5/2026
    M. Jean-Baptiste PIERRE
    MISE EN DEMEURE
    Monsieur,
    Par lettre du 9 fevrier 2026, nous vous demandions
    de rembourser avant le 9 avril la prime
    de fin d'annee percue a tort.
    Vous restez redevable de l52,45 €.
    Votre paiement doit nous parvenir
    le 12 juin 2026 au plus tard.
    Ensuite, une contrainte pourra etre delivree.
    Creance ING 001
    La directrice comptable
- id: caf_090
  sender_type: caf
  letter_date: 2026-08-05
  deadline: null
  amount: {eur: 846.96, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Caf des Bouches-du-Rhône
    Marseille, le 5 août 2026
    Mme Echata MADI
    Allocataire 3390127
    Allocation de rentrée scolaire
    Madame,
    Vos ressources de 2024 (16 240 €)
    sont inférieures au plafond.
    Naïm, né le 02/03/2017 : 423,48 €
    Inaya, née le 19/06/2019 : 423,48 €
    Vous recevrez 846,96 € le 18 août 2026.
    Aucun justificatif n'est nécessaire.
    Voies de recours : commission de recours amiable,
    deux mois à compter de la réception.
    Votre Caf
- id: caf_091
  sender_type: caf
  letter_date: 2027-05-27
  deadline: 2027-06-30
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf du Haut-Rhin
    Service prestations
    68084 MULHOUSE CEDEX
    Mme Anahit GRIGORYAN
    2 rue des Cigognes
    68000 COLMAR
    N° 1187740
    Le 27 mai 2O27
    Votre titre de sejour
    Madame,
    Le titre figurant a votre dossier
    expire le l4 juin 2027.
    Vous percevez actuellement :
    Allocations familiales 151,05 €
    Aide au logement 274,00 €
    Pour eviter une interruption,
    transmettez-nous le nouveau titre ou
    l'attestation de la prefecture avant le
    3O juin 2027.
    Une photo lisible suffit, depuis
    l'application Caf - Mon Compte.
    Si c'est deja fait, ne tenez pas
    compte de ce courrier.
    Votre caisse d'Allocations familiales
- id: caf_092
  sender_type: caf
  letter_date: 2026-10-26
  deadline: 2026-11-20
  amount: {eur: 310.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    CAISSE D'ALLOCATIONS FAMILIALES
    DE LA HAUTE-SAVOIE
    Secrétariat de la commission
    M. Nuno PEREIRA
    18 route des Alpes
    74100 ANNEMASSE
    Allocataire 0920471
    Annecy, le 26 octobre 2026
    Votre demande de remise de dette
    Monsieur,
    Le 2 septembre 2026, vous avez demandé
    l'annulation de votre dette.
    La commission du 20 octobre 2026
    vous accorde une remise partielle.
    Dette initiale 1 240,00 €
    Remise accordée 930,00 €
    Reste à rembourser 310,00 €
    Comme vous ne recevez plus de prestations,
    merci de régler ce solde
    pour le 20 novembre 2026.
    Cette décision peut être contestée
    au tribunal administratif
    dans les deux mois.
    La secrétaire de la commission
- id: caf_093
  sender_type: caf
  letter_date: 2027-02-03
  deadline: 2027-02-16
  amount: null
  is_scam: false
  is_serious: false
  text: |
    Caf de Loir-et-Cher
    Pôle accompagnement social
    Blois, le 3 février 2027
    Mme Ruth KABEYA
    Madame,
    Vous avez déclaré une séparation
    survenue le 10 janvier 2027.
    Pour faire le point sur vos droits,
    je vous donne rendez-vous
    mardi 16/02 à 9 h 30 à l'accueil de Blois.
    Apportez votre bail et tout document sur la
    pension de 120 € évoquée au téléphone.
    Vous pouvez venir avec vos enfants.
    Cordialement,
    La travailleuse sociale de la Caf
- id: caf_094
  sender_type: caf
  letter_date: 2027-01-22
  deadline: 2027-02-15
  amount: {eur: 1146.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caf de la Seine-Maritime
    Service recouvrement
    76017 ROUEN CEDEX
    Mme Blessing OKORO
    13 rue des Falaises
    76200 DIEPPE
    N° allocataire 2047719
    Rouen, le 22 janvier 2027
    Accord d'échelonnement
    Madame,
    Un indu d'allocation de logement vous a
    été notifié le 4 décembre 2026,
    pour les mois de juin à novembre.
    Montant total de la dette : 1 146,00 €
    Nombre de versements : 12
    Montant de chaque versement : 95,50 €
    Vous effectuerez le premier le 15 février
    2027, puis un chaque mois
    jusqu'au 15 janvier 2028.
    Le paiement se fait par carte sur caf.fr.
    Il n'y a pas de prélèvement automatique.
    En cas d'oubli, le solde sera
    exigible en une fois.
    Le directeur comptable et financier
- id: caf_095
  sender_type: caf
  letter_date: 2026-12-11
  deadline: null
  amount: null
  is_scam: false
  is_serious: false
  text: |
    CAF DE L'AIN
    Bourg-en-Bresse, le ll decembre 2026
    M. Yusuf DOGAN
    Objet : transfert de votre dossier
    Monsieur,
    Suite a votre demenagement du ler novembre,
    la Caf du Jura nous a transmis votre dossier.
    Votre nouveau numero est le 1420876.
    Ressources annuelles enregistrees : 17 9OO €
    Loyer enregistre : 560 €
    Nous etudierons vos droits
    d'ici le 8 janvier 2027.
    Il est inutile de refaire une demande.
    Bienvenue dans l'Ain.
    Votre caisse d'Allocations familiales
- id: caf_096
  sender_type: caf
  letter_date: 2026-04-09
  deadline: 2026-05-09
  amount: null
  is_scam: false
  is_serious: false
  text: |
    ALLOCATIONS FAMILIALES
    Caf du Gard
    Service vérifications
    M. Mohamed EL IDRISSI
    3 impasse des Cigales
    30100 ALÈS
    N° 1766203
    Nîmes, le 9 avril 2026
    Contrôle de vos ressources
    Monsieur,
    Nous comparons chaque année vos
    déclarations avec celles des impôts.
    Pour l'année 2024 :
    Déclaré à la Caf 11 200 €
    Connu des impôts 14 650 €
    Pour expliquer cet écart, envoyez-nous
    vos bulletins de salaire de janvier
    à décembre 2024.
    Votre réponse est attendue
    dans un délai d'un mois.
    Aucune somme ne vous est réclamée à ce stade.
    Vous avez droit à l'erreur
    (loi du 10 août 2018).
    Le technicien conseil
- id: caf_097
  sender_type: caf
  letter_date: 2027-06-04
  deadline: null
  amount: {eur: 1084.43, direction: refund}
  is_scam: false
  is_serious: false
  text: |
    Caf de la Drôme
    Valence, le 4 juin 2027
    Mme Shirin YOUSEFI
    Dossier 0618842
    Prime à la naissance
    Madame,
    Vous attendez un enfant pour le 20 août 2027.
    Vos ressources de 22 150 € respectent le plafond.
    Vous avez droit à une prime de 1 084,43 €.
    Elle arrivera sur votre compte
    au plus tard le 7 juillet 2027.
    Votre dossier est complet.
    Vous disposez de deux mois pour contester
    cette décision si vous le souhaitez.
    Votre Caf
- id: caf_098
  sender_type: caf
  letter_date: 2026-03-20
  deadline: 2026-04-20
  amount: {eur: 265.00, direction: due}
  is_scam: false
  is_serious: false
  text: |
    Caf du Val-d'Oise
    Direction
    Cergy, le 2O mars 2026
    M. Junior MAKIESE
    Notification de penalite
    Monsieur,
    Vous n'avez pas declare votre sejour a l'etranger
    du 2 mai au 30 septembre 2025.
    Apres vos observations du l2 fevrier 2026,
    je prononce une penalite de 265 €.
    L'indu de 1 325 € est deja rembourse.
    La penalite est a payer dans le delai d'un mois.
    Recours : tribunal judiciaire, sous deux mois.
    Art. L. 114-17 du code de la securite sociale
    La directrice
